import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Schemas } from '@/src/api/types';
import { HttpError } from '@/test/fake-server';
import { createDocument, createDocumentRequest, createPage } from '@/test/fixtures';
import { advanceTime, pressControl, runAndFlush, TestApp } from '@/test/test-app';
import { FakeDocumentRoutes } from '@/test/uploads/fake-document-routes';
import { storeJob } from '@/test/uploads/store-job';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

async function openDetailView() {
  await app.launchSignedIn();
  await screen.findByRole('tab', { name: 'Documents' });
  await runAndFlush(() => router.push('/documents/document-1'));
}

async function openUploadedDocument(fields: Partial<Schemas['DocumentDetailResponse']>) {
  app.server.setHandler('get', '/firms/{firmId}/documents/{documentId}', () =>
    createDocument(fields),
  );
  await openDetailView();
}

it('explains that an unknown document cannot be found', async () => {
  await openDetailView();

  expect(await screen.findByText("We can't find this document")).toBeVisible();
});

describe('an uploaded document', () => {
  it('shows its fields', async () => {
    await openUploadedDocument({
      gstAmount: '8.38',
      supplierBusinessNumber: '51824753556',
      note: 'Van',
    });

    for (const text of ['Coastal Fuel', '$92.15', '7 Jan 2027', '$8.38', '51 824 753 556', 'Van']) {
      expect(await screen.findByText(text)).toBeVisible();
    }
  });

  it('says that the accountant needs the password of a locked PDF', async () => {
    await openUploadedDocument({ mimeType: 'application/pdf', isPasswordProtected: true });

    expect(await screen.findByText(/accountant will need its password/)).toBeVisible();
  });

  it('shares the chosen page under a readable name', async () => {
    await openUploadedDocument({ pageCount: 2 });
    await pressControl('Share');

    await pressControl(/Page 2/);

    expect(app.services.fileSharing.sharedFiles).toEqual([
      { uri: 'file:///cache/Coastal Fuel 2027-01-07 (2).jpg', mimeType: 'image/jpeg' },
    ]);
  });
});

describe('a queued document', () => {
  beforeEach(async () => {
    app.server.setError('post', '/firms/{firmId}/documents', new HttpError(500, 'internal_error'));
    app.server.setHandler('get', '/firms/{firmId}/requests', () =>
      createPage([createDocumentRequest()]),
    );
    await storeJob(app, { supplier: 'Wattle St Cafe', requestId: 'request-1' });
    await openDetailView();
    await screen.findByText('Queued');
  });

  it('names its request', () => {
    expect(screen.getByRole('button', { name: /Fuel receipts/ })).toBeVisible();
  });

  it('stays open as it becomes uploaded', async () => {
    new FakeDocumentRoutes(app.server, app.services.fileStorage);
    app.server.setHandler(
      'get',
      '/firms/{firmId}/documents/{documentId}',
      () => new Promise(() => {}),
    );

    await advanceTime(5000);

    expect(screen.getByText('Wattle St Cafe')).toBeVisible();
    expect(screen.getByText(/^Uploaded/)).toBeVisible();
  });

  it('is kept when the client declines to discard it', async () => {
    await pressControl('Discard');

    await pressControl('Keep it');

    expect(app.services.fileStorage.listAllPaths()).toHaveLength(1);
  });

  it('closes once it is discarded', async () => {
    await pressControl('Discard');

    await pressControl('Discard document');

    expect(await screen.findByRole('tab', { name: 'Documents' })).toBeVisible();
  });
});
