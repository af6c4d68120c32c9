import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { DocumentRequest } from '@/src/features/requests/lib/document-request';
import { HttpError } from '@/test/fake-server';
import { createDocumentRequest, createPage, HARBOUR_FIRM } from '@/test/fixtures';
import { pressControl, runAndFlush, TestApp } from '@/test/test-app';

const FULFILLED = { status: 'fulfilled', fulfilledAt: '2027-01-08T12:00:00' } as const;

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

function serveRequests(...requests: Partial<DocumentRequest>[]) {
  app.server.setHandler('get', '/firms/{firmId}/requests', () =>
    createPage(requests.map(createDocumentRequest)),
  );
}

function emitRequestChange() {
  return app.emitServerEvent('request:changed', {
    firmId: HARBOUR_FIRM.id,
    requestId: 'request-1',
  });
}

describe('list', () => {
  it.each([
    ['2027-01-05', 'Overdue · was due 5 Jan'],
    ['2027-01-09', 'Due today'],
    ['2027-01-10', 'Due tomorrow'],
    ['2027-01-28', 'Due 28 Jan'],
  ])('labels a request due on %s as "%s"', async (dueDate, expectedLabel) => {
    serveRequests({ dueDate });

    await app.launchSignedIn();

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('summarises what is left to send', async () => {
    serveRequests({ dueDate: '2027-01-05' }, { id: 'open' }, { id: 'fulfilled', ...FULFILLED });

    await app.launchSignedIn();

    expect(await screen.findByText('2 things to send')).toBeOnTheScreen();
    expect(screen.getByText("1 is overdue. You've sent 1 of 3.")).toBeOnTheScreen();
  });

  it('includes an open request from a later page', async () => {
    app.server.setHandler('get', '/firms/{firmId}/requests', ({ query }) =>
      query.cursor
        ? createPage([createDocumentRequest({ id: 'oldest', title: 'Logbook' })])
        : createPage([createDocumentRequest(FULFILLED)], 'page-2'),
    );

    await app.launchSignedIn();

    expect(await screen.findByText('Logbook')).toBeOnTheScreen();
  });

  it.each([
    ['its event', emitRequestChange],
    ['foregrounding', () => app.setAppState('active')],
  ])('shows a new request after %s', async (_description, notifyApp) => {
    await app.launchSignedIn();
    serveRequests({ title: 'Logbook' });

    await notifyApp();

    expect(screen.getByText('Logbook')).toBeOnTheScreen();
  });

  it('loads the requests on Retry after a failure', async () => {
    app.server.setError('get', '/firms/{firmId}/requests', new HttpError(500, 'internal_error'));
    await app.launchSignedIn();
    serveRequests({ title: 'Logbook' });

    await pressControl('Retry');

    expect(screen.getByText('Logbook')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('accepts more documents for a fulfilled request', async () => {
    serveRequests(FULFILLED);
    await app.launchSignedIn();

    await pressControl('Fulfilled (1)');
    await pressControl(/Fuel receipts/);

    expect(screen.getByRole('button', { name: 'Add document' })).toBeOnTheScreen();
  });

  describe('when the request is cancelled', () => {
    beforeEach(async () => {
      serveRequests({ status: 'open' });
      await app.launchSignedIn();
      await pressControl(/Fuel receipts/);
      serveRequests({ status: 'cancelled' });
      await emitRequestChange();
    });

    it('says that there is nothing to send', () => {
      expect(screen.getByText(/Harbour Accounting no longer needs this/)).toBeOnTheScreen();
    });

    it('hides Add document', () => {
      expect(screen.queryByRole('button', { name: 'Add document' })).toBeNull();
    });
  });

  it('leads back to the list from an unknown request', async () => {
    await app.launchSignedIn();
    await runAndFlush(() => router.push('/requests/unknown'));

    await pressControl('See your requests');

    expect(screen.getByText('No requests yet')).toBeOnTheScreen();
  });
});
