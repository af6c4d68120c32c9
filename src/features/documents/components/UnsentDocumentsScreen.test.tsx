import { screen } from '@testing-library/react-native';

import { HttpError } from '@/test/fake-server';
import { HARBOUR_FIRM } from '@/test/fixtures';
import { advanceTime, pressControl, TestApp } from '@/test/test-app';
import { FakeDocumentRoutes } from '@/test/uploads/fake-document-routes';
import { storeJob } from '@/test/uploads/store-job';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  app.server.setFirms([]);
  app.server.setError(
    'post',
    '/firms/{firmId}/documents',
    new HttpError(403, 'membership_required'),
  );
  await storeJob(app, { id: 'cafe', supplier: 'Wattle St Cafe' }, ['receipt']);
  await app.launchSignedIn();
});

it("counts a removed workspace's unsent documents when no workspace is left", async () => {
  expect(await screen.findByText(/^1 document can no longer be sent/)).toBeVisible();
});

it('saves a copy of the file', async () => {
  const { fileSharing, fileStorage } = app.services;
  await pressControl('View');

  await pressControl('Save a copy');

  const sharedContents = fileSharing.sharedFiles.map(({ uri }) => fileStorage.readFile(uri));
  expect(sharedContents).toEqual([Buffer.from('receipt')]);
});

it('deletes the files once the discard is confirmed', async () => {
  await pressControl('View');
  await pressControl('Discard');

  await pressControl('Discard document');

  expect(app.services.fileStorage.listAllPaths()).toEqual([]);
});

it('sends the documents when the client rejoins the firm', async () => {
  const routes = new FakeDocumentRoutes(app.server, app.services.fileStorage);
  app.server.setFirms([HARBOUR_FIRM]);

  await app.setAppState('active');
  await advanceTime(1000);

  expect(routes.getUploadedPages()).toEqual({ cafe: ['receipt'] });
});
