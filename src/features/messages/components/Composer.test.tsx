import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Schemas } from '@/src/api/types';
import { FakeMessageThread, serveMessageThreads } from '@/test/fake-message-thread';
import {
  createDocument,
  createDocumentRequest,
  createPage,
  HARBOUR_FIRM,
  RIDGELINE_FIRM,
} from '@/test/fixtures';
import { advanceTime, enterText, pressControl, runAndFlush, TestApp } from '@/test/test-app';

const NOT_SENT = /Not sent – tap to retry/;

let app: TestApp;
let thread: FakeMessageThread;

beforeEach(async () => {
  app = new TestApp();
  thread = new FakeMessageThread();
  serveMessageThreads(app, [thread, new FakeMessageThread(RIDGELINE_FIRM.id)]);
  const { server } = app;
  server.setFirms([HARBOUR_FIRM, RIDGELINE_FIRM]);
  server.setHandler('get', '/firms/{firmId}/requests', () => createPage([createDocumentRequest()]));
  server.setHandler('get', '/firms/{firmId}/documents/{documentId}', () => createDocument());
  await app.launchSignedIn();
  await pressControl('Messages', 'tab');
});

async function sendMessage(text: string) {
  await enterText('Message', text);
  await pressControl('Send message');
}

describe('sending', () => {
  it('blocks a message of only whitespace', async () => {
    await enterText('Message', ' \n ');

    expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  });

  it('says by how much a message is too long', async () => {
    await enterText('Message', '🧾'.repeat(2003));

    expect(screen.getByRole('alert')).toHaveTextContent('Too long by 3 characters');
  });

  it.each([
    [9000, 'Sending…'],
    [10_000, NOT_SENT],
  ])('shows an unacknowledged message after %d ms as %s', async (durationMs, expectedCaption) => {
    app.socket.setHandler('message:send', () => new Promise(() => undefined));
    await sendMessage('Hello');

    await advanceTime(durationMs);

    expect(screen.getByText('Hello')).toBeOnTheScreen();
    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  it('shows one sent bubble when the event arrives without the acknowledgement', async () => {
    app.socket.setHandler('message:send', (payload: Schemas['MessageSendPayload']) => {
      app.socket.emit('message:new', thread.addMessage('client', payload));
      return new Promise(() => undefined);
    });
    await sendMessage('Hello');

    await advanceTime(10_000);

    expect(screen.getAllByText('Hello')).toHaveLength(1);
    expect(screen.queryByText(NOT_SENT)).toBeNull();
  });

  describe('when the server refuses a message', () => {
    beforeEach(async () => {
      app.socket.setHandler('message:send', () => ({
        message: null,
        error: { code: 'rate_limited' },
      }));
      await sendMessage('Hello');
    });

    it('keeps the message', () => {
      expect(screen.getByRole('button', { name: NOT_SENT })).toHaveTextContent(/Hello/);
    });

    it('shows the reason', () => {
      expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
    });
  });

  it('sends over HTTP while the socket is disconnected', async () => {
    app.socket.disconnect();

    await sendMessage(' Hello ');

    expect(thread.messages).toMatchObject([{ body: 'Hello' }]);
  });

  it('retries over HTTP after the socket gave no acknowledgement', async () => {
    app.socket.setHandler('message:send', () => new Promise(() => undefined));
    await sendMessage('Hello');
    await advanceTime(10_000);

    await pressControl(NOT_SENT);

    expect(thread.messages).toMatchObject([{ body: 'Hello' }]);
  });

  it('sends a message that failed offline when it is tapped after a restart', async () => {
    await app.setOnline(false);
    await sendMessage('Hello');
    await app.restart('/messages');
    await app.setOnline(true);

    await pressControl(NOT_SENT);

    expect(thread.messages).toMatchObject([{ body: 'Hello' }]);
  });

  it('discards an unsent message after confirmation', async () => {
    await app.setOnline(false);
    await sendMessage('Hello');

    await pressControl('Discard unsent message');
    await pressControl('Discard');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('asking about something', () => {
  async function pressRequestAction(label: string) {
    await pressControl('Requests', 'tab');
    await pressControl(/Fuel receipts/);
    await pressControl(label);
  }

  it('keeps text that was typed before a restart', async () => {
    await enterText('Message', 'Hi Mia');

    await app.restart('/messages');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi Mia');
  });

  it('appends the suggestion to restored text', async () => {
    await enterText('Message', 'Hi Mia');
    await app.restart();

    await pressRequestAction('Ask about this');

    expect(screen.getByLabelText('Message')).toHaveProp(
      'value',
      'Hi Mia\n\nAbout “Fuel receipts”: ',
    );
  });

  it('names the same request again for a second question', async () => {
    await pressRequestAction('Ask about this');
    await pressControl('Send message');

    await pressRequestAction('Ask about this');

    expect(screen.getByLabelText('Message')).toHaveProp('value', 'About “Fuel receipts”: ');
  });

  it('attaches the document that the route names', async () => {
    await runAndFlush(() => router.navigate('/messages?documentId=document-1'));

    expect(screen.getByText('Coastal Fuel')).toBeOnTheScreen();
  });

  it("does not attach that document to the next firm's draft", async () => {
    await runAndFlush(() => router.push('/documents/document-1'));
    await runAndFlush(() => router.dismissTo('/messages?documentId=document-1'));

    await pressControl(/switch firm/);
    await pressControl(/Ridgeline Tax/, 'radio');
    await pressControl('Messages', 'tab');

    expect(screen.queryByRole('button', { name: 'Remove attachment' })).toBeNull();
  });
});
