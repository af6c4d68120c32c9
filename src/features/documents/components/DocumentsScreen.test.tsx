import { screen } from '@testing-library/react-native';
import axios from 'axios';

import { waitForDelay } from '@/src/shared/lib/delay';
import * as badgeModule from '@/src/shared/ui/Badge';
import { HttpError } from '@/test/fake-server';
import { createDocument, createPage } from '@/test/fixtures';
import { advanceTime, enterText, pressControl, runAndFlush, TestApp } from '@/test/test-app';
import { FakeDocumentRoutes } from '@/test/uploads/fake-document-routes';
import { FakeNetwork } from '@/test/uploads/fake-network';
import { storeJob } from '@/test/uploads/store-job';

const LIST_PATH = '/firms/{firmId}/documents';
const DOCUMENTS = [
  createDocument({ id: 'fuel', supplier: 'Coastal Fuel' }),
  createDocument({ id: 'phone', supplier: 'Southern Mobile', category: 'invoice' }),
];
const renderBadge = jest.spyOn(badgeModule, 'Badge');

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

async function openDocumentsTab() {
  await app.launchSignedIn();
  await pressControl('Documents', 'tab');
}

it('offers the first document when there is none', async () => {
  await openDocumentsTab();

  expect(await screen.findByRole('button', { name: 'Send your first document' })).toBeVisible();
});

it('loads the list on Retry after a failure', async () => {
  app.server.setError('get', LIST_PATH, new HttpError(500, 'internal_error'));
  await openDocumentsTab();
  await screen.findByText(/went wrong at our end/);
  app.server.setHandler('get', LIST_PATH, () => createPage(DOCUMENTS));

  await pressControl('Retry');

  expect(await screen.findByText('Coastal Fuel')).toBeOnTheScreen();
});

it('does not repeat a failed request for the next page', async () => {
  app.server.setHandler('get', LIST_PATH, async ({ query }) => {
    if (!query.cursor) return createPage(DOCUMENTS, 'next');
    await waitForDelay(100);
    throw new HttpError(500, 'internal_error');
  });
  await openDocumentsTab();

  for (let renderCount = 0; renderCount < 5; renderCount += 1) await advanceTime(200);

  expect(app.server.getRequests('get', LIST_PATH).filter(({ query }) => query.cursor)).toHaveLength(
    1,
  );
});

describe('filters and export', () => {
  beforeEach(async () => {
    app.server.setHandler('get', LIST_PATH, () => createPage(DOCUMENTS));
    await openDocumentsTab();
    await screen.findByText('Coastal Fuel');
  });

  it('requests the dates of the chosen financial year', async () => {
    await pressControl('Period: Any date');

    await pressControl('2025–26', 'radio');

    const query = app.server.getRequests('get', LIST_PATH).at(-1)?.query;
    expect(query).toEqual({ dateFrom: '2025-07-01', dateTo: '2026-06-30' });
  });

  it('shows a total for each currency', async () => {
    app.server.setHandler('get', '/firms/{firmId}/documents/summary', () => ({
      count: 2,
      totals: [
        { currency: 'AUD', total: '1200.50', gstAmount: '0.00' },
        { currency: 'USD', total: '29.00', gstAmount: '0.00' },
      ],
    }));

    await pressControl('Receipts', 'radio');

    expect(await screen.findByText('$1,200.50')).toBeOnTheScreen();
    expect(screen.getByText(/USD\s29\.00/)).toBeOnTheScreen();
  });

  it('searches the loaded documents while offline', async () => {
    await app.setOnline(false);

    await enterText('Search documents', 'mobile');
    await advanceTime(1000);

    expect(screen.getByText('Southern Mobile')).toBeOnTheScreen();
    expect(screen.queryByText('Coastal Fuel')).toBeNull();
  });

  it('does not share an export that finishes after the session has ended', async () => {
    app.services.fileStorage.downloadToCache = () =>
      new Promise((resolve) => setTimeout(() => resolve('file:///cache/export.zip'), 60_000));
    await pressControl('Export');
    app.server.setError('get', LIST_PATH, new HttpError(401, 'unauthenticated'));
    await app.setAppState('active');

    await advanceTime(60_000);

    expect(app.services.fileSharing.sharedFiles).toEqual([]);
  });

  it('shows an error when the export fails', async () => {
    app.services.fileStorage.downloadError = new Error('the download failed');

    await pressControl('Export');

    expect(await screen.findByText(/couldn't export/)).toBeOnTheScreen();
  });
});

describe('unsent documents', () => {
  let network: FakeNetwork;

  beforeEach(async () => {
    new FakeDocumentRoutes(app.server, app.services.fileStorage);
    network = new FakeNetwork(app.server.adapter);
    axios.defaults.adapter = (config) =>
      config.url?.endsWith('/files') ? network.adapter(config) : app.server.adapter(config);
    await storeJob(app, { id: 'cafe', supplier: 'Wattle St Cafe' });
    await storeJob(app, { id: 'hardware', supplier: 'Northside Hardware' });
  });

  it('counts them after a cold start without a network', async () => {
    network.isOnline = false;
    await app.launchSignedIn();
    await app.setOnline(false);

    await app.restart('/documents');

    expect(await screen.findByText(/^2 documents are still on this phone/)).toBeOnTheScreen();
  });

  it('renders the badge of one row for a progress event', async () => {
    network.faults = ['pause', 'pause'];
    await openDocumentsTab();
    await screen.findAllByText('Uploading 0%');
    renderBadge.mockClear();

    await runAndFlush(() => network.pausedRequests[0]?.emitProgress(40, 100));

    expect(renderBadge.mock.calls.map(([{ label }]) => label)).toEqual(['Uploading 40%']);
  });

  it('shows a row as uploaded without fetching the list again', async () => {
    network.faults = ['pause', 'pause'];
    await openDocumentsTab();
    await screen.findAllByText('Uploading 0%');
    app.server.setError('get', LIST_PATH, new HttpError(500, 'internal_error'));

    await runAndFlush(() => network.pausedRequests[0]?.resume());

    expect(screen.getByRole('button', { name: /Wattle St Cafe/ })).toHaveTextContent(/Uploaded/);
  });

  it('counts a failed upload on the Documents tab', async () => {
    network.faults = [{ status: 415 }];

    await app.launchSignedIn();

    expect(
      await screen.findByRole('tab', { name: 'Documents, 1 document failed to send' }),
    ).toBeOnTheScreen();
  });

  it('gives the reason for a failure', async () => {
    network.faults = [{ status: 415 }];

    await openDocumentsTab();

    expect(await screen.findByText('Failed · wrong file type')).toBeOnTheScreen();
  });

  it('reports a failure while another tab is open', async () => {
    network.faults = [{ status: 415 }];

    await app.launchSignedIn();

    expect(await screen.findByText(/didn't reach Harbour Accounting/)).toBeOnTheScreen();
  });

  it.each([
    ['Retry Wattle St Cafe', 1],
    ['Retry all', 2],
  ])('uploads on "%s"', async (buttonName, expectedCount) => {
    network.faults = [{ status: 422 }, { status: 422 }];
    await openDocumentsTab();

    await pressControl(buttonName);

    expect(await screen.findAllByText('Uploaded')).toHaveLength(expectedCount);
  });
});
