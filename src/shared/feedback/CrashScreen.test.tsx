import { screen } from '@testing-library/react-native';

import { createDocument } from '@/test/fixtures';
import { pressControl, TestApp } from '@/test/test-app';

it('leads back to the workspace from a screen that throws on every render', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = new TestApp();
  app.server.setHandler('get', '/firms/{firmId}/documents/{documentId}', () =>
    createDocument({ docDate: 'invalid' }),
  );
  await app.launchSignedIn('/documents/document-1');

  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Requests' })).toBeOnTheScreen();
});
