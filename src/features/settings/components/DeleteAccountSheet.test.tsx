import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { HttpError } from '@/test/fake-server';
import { HARBOUR_FIRM, RIDGELINE_FIRM } from '@/test/fixtures';
import { advanceTime, enterText, pressControl, TestApp } from '@/test/test-app';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';
const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  app.server.setHandler('delete', '/me', () => undefined);
  app.server.setFirms([HARBOUR_FIRM, RIDGELINE_FIRM]);
  await app.launchSignedIn('/settings');
  await pressControl('Delete account');
});

async function confirmDeletion() {
  await enterText(CONFIRMATION_LABEL, 'DELETE');
  await pressControl('Delete account');
}

it('disables the button until the word is complete', async () => {
  await enterText(CONFIRMATION_LABEL, 'DELET');

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

it('requires the word again after the sheet was closed', async () => {
  await enterText(CONFIRMATION_LABEL, 'DELETE');
  await pressControl('Keep my account');
  await advanceTime(1000);

  await pressControl('Delete account');

  expect(screen.getByLabelText(CONFIRMATION_LABEL)).toHaveDisplayValue('');
});

it('exports the documents of a firm that is not the current one', async () => {
  const downloadToCache = jest.spyOn(app.services.fileStorage, 'downloadToCache');

  await pressControl(/Ridgeline Tax/);

  expect(downloadToCache.mock.lastCall?.[0].url).toContain('/firm-ridgeline/documents/export');
});

it('confirms the deletion on the Sign-in screen', async () => {
  await confirmDeletion();

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
});

it('stays open with an error while offline', async () => {
  await app.setOnline(false);

  await confirmDeletion();

  expect(screen.getByRole('alert')).toHaveTextContent(/Can't connect/);
});

it('reports a failure that follows the closing of the sheet', async () => {
  app.server.setHandler(
    'delete',
    '/me',
    () => new Promise((_resolve, reject) => setTimeout(reject, 3000, NETWORK_ERROR)),
  );
  await confirmDeletion();
  await pressControl('Close');

  await advanceTime(3000);

  expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
});

describe('when the response is lost', () => {
  const ACCOUNT_DELETED_ERROR = new HttpError(401, 'account_deleted');

  beforeEach(() => app.server.setHandler('delete', '/me', () => Promise.reject(NETWORK_ERROR)));

  it('detects the deletion at once', async () => {
    app.server.setError('get', '/me', ACCOUNT_DELETED_ERROR);

    await confirmDeletion();

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  });

  it('detects a late commit within 5 seconds', async () => {
    await confirmDeletion();
    app.server.setError('get', '/me', ACCOUNT_DELETED_ERROR);

    await advanceTime(5000);

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
});
