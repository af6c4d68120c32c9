import { screen } from '@testing-library/react-native';

import { takePhoto } from '@/test/capture-steps';
import { FakeMessageThread, serveMessageThreads } from '@/test/fake-message-thread';
import { HttpError } from '@/test/fake-server';
import { HARBOUR_FIRM, RIDGELINE_FIRM } from '@/test/fixtures';
import { advanceTime, pressControl, TestApp } from '@/test/test-app';

let app: TestApp;
let harbourThread: FakeMessageThread;
let ridgelineThread: FakeMessageThread;

beforeEach(async () => {
  app = new TestApp();
  harbourThread = new FakeMessageThread();
  ridgelineThread = new FakeMessageThread(RIDGELINE_FIRM.id);
  serveMessageThreads(app, [harbourThread, ridgelineThread]);
  app.server.setFirms([HARBOUR_FIRM, RIDGELINE_FIRM]);
  await app.launchSignedIn();
});

function deliverMessage(thread: FakeMessageThread, body?: string) {
  return app.emitServerEvent('message:new', thread.addAccountantMessage(body));
}

describe('on the Messages tab', () => {
  beforeEach(() => pressControl('Messages', 'tab'));

  it('marks a new message as read', async () => {
    await deliverMessage(harbourThread);

    expect(harbourThread.readSequences.client).toBe(1);
  });

  it('leaves a message unread while the app is in the background', async () => {
    await app.setAppState('background');

    await deliverMessage(harbourThread);

    expect(harbourThread.readSequences.client).toBe(0);
  });

  it('leaves a message unread behind the app lock', async () => {
    await pressControl('Settings');
    await pressControl(/App lock/, 'switch');
    app.services.deviceAuthenticator.isUserRecognized = false;
    await app.restart('/messages');

    await deliverMessage(harbourThread);

    expect(harbourThread.readSequences.client).toBe(0);
  });

  it('shows no notice for a message that is on screen', async () => {
    await deliverMessage(harbourThread);

    expect(screen.queryByText(/New message from/)).toBeNull();
  });

  it('shows a message whose event was lost within 30 seconds', async () => {
    harbourThread.addAccountantMessage('Your BAS is lodged.');

    await advanceTime(30_000);

    expect(screen.getByText('Your BAS is lodged.')).toBeOnTheScreen();
  });

  it('shows that the accountant has read a message', async () => {
    const message = harbourThread.addMessage('client', { id: 'own-1', body: 'Hello' });
    await app.emitServerEvent('message:new', message);

    await app.emitServerEvent('message:read', {
      firmId: HARBOUR_FIRM.id,
      readerRole: 'accountant',
      sequence: message.sequence,
    });

    expect(screen.getByText('9:32 am · Read')).toBeOnTheScreen();
  });

  it('loads the thread on Retry after a failure', async () => {
    app.server.setError('get', '/firms/{firmId}/messages', new HttpError(500, 'internal_error'));
    await app.restart('/messages');
    serveMessageThreads(app, [harbourThread, ridgelineThread]);
    harbourThread.addAccountantMessage('Your BAS is lodged.');

    await pressControl('Retry');

    expect(screen.getByText('Your BAS is lodged.')).toBeOnTheScreen();
  });
});

describe('on another tab', () => {
  it('leaves a message unread after the client left the thread', async () => {
    await pressControl('Messages', 'tab');
    await pressControl('Requests', 'tab');

    await deliverMessage(harbourThread);

    expect(screen.getByRole('tab', { name: 'Messages, 1 unread message' })).toBeOnTheScreen();
  });

  it('counts the messages that arrived while offline', async () => {
    await app.setOnline(false);
    harbourThread.addAccountantMessages(2);

    await app.setOnline(true);

    expect(screen.getByRole('tab', { name: 'Messages, 2 unread messages' })).toBeOnTheScreen();
  });

  it("counts another firm's message in the firm switcher", async () => {
    await pressControl(/switch firm/);

    await deliverMessage(ridgelineThread);

    expect(screen.getByRole('radio', { name: /Ridgeline Tax/ })).toHaveTextContent(/1 unread/);
  });

  it.each([
    [HARBOUR_FIRM.name, () => harbourThread],
    [RIDGELINE_FIRM.name, () => ridgelineThread],
  ])('opens the thread with %s from its notice', async (firmName, getThread) => {
    await deliverMessage(getThread(), 'Your BAS is lodged.');

    await pressControl(`New message from ${firmName}`);

    expect(screen.getByText('Your BAS is lodged.')).toBeOnTheScreen();
  });

  it("opens another firm's thread once an open review has been sent", async () => {
    await takePhoto(app);
    await deliverMessage(ridgelineThread, 'Your BAS is lodged.');
    await pressControl('New message from Ridgeline Tax');
    await pressControl('Close');

    await pressControl('Send to Harbour Accounting');

    expect(await screen.findByText('Your BAS is lodged.')).toBeOnTheScreen();
  });
});
