import { screen } from '@testing-library/react-native';

import { showToast } from '@/src/shared/feedback/toast';
import { HttpError } from '@/test/fake-server';
import { advanceTime, enterText, pressControl, runAndFlush, TestApp } from '@/test/test-app';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  await app.launch();
});

async function requestCode(email = 'sam@example.com') {
  await enterText('Email', email);
  await pressControl('Send code');
}

it("hides the previous session's toast at sign-in", async () => {
  await requestCode();
  await runAndFlush(() => showToast('info', 'New message from Ridgeline Tax'));

  await enterText('6-digit code', '123456');

  expect(screen.queryByText('New message from Ridgeline Tax')).not.toBeOnTheScreen();
});

describe('email step', () => {
  it('sends the address trimmed and in lower case', async () => {
    await requestCode('  Sam@Example.com ');

    expect(app.server.getRequests('post', '/auth/code')).toMatchObject([
      { body: { email: 'sam@example.com' } },
    ]);
  });

  it('shows an inline error for an incomplete address', async () => {
    await requestCode('sam@');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
  });

  it('keeps the address when the server is unreachable', async () => {
    await app.setOnline(false);

    await requestCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can't connect/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
  });

  it('accepts an earlier code without replacing it', async () => {
    await enterText('Email', 'sam@example.com');
    await pressControl('I already have a code');

    await enterText('6-digit code', '123456');

    expect(await screen.findByRole('tab', { name: 'Requests' })).toBeOnTheScreen();
    expect(app.server.getRequests('post', '/auth/code')).toEqual([]);
  });

  it('shows the wait time of a 429', async () => {
    const error = new HttpError(429, 'rate_limited', { retryAfterSeconds: 290 });
    app.server.setError('post', '/auth/code', error);

    await requestCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in 5 minutes/);
  });
});

describe('code step', () => {
  beforeEach(() => requestCode());

  it('signs in when the sixth digit is entered', async () => {
    await enterText('6-digit code', '482913');

    expect(await screen.findByText('Harbour Accounting')).toBeOnTheScreen();
  });

  it.each(['482 913', 'Your code is 482913.', '４８２９１３'])(
    'accepts the pasted text "%s"',
    async (text) => {
      await enterText('6-digit code', text);

      expect(app.server.getRequests('post', '/auth/verify')).toMatchObject([
        { body: { code: '482913' } },
      ]);
    },
  );

  it('shows an inline error for a wrong code', async () => {
    app.server.setError('post', '/auth/verify', new HttpError(401, 'invalid_code'));

    await enterText('6-digit code', '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  it('keeps the code for another attempt after a connection failure', async () => {
    await app.setOnline(false);
    await enterText('6-digit code', '482913');
    await app.setOnline(true);

    await pressControl('Sign in');

    expect(await screen.findByText('Harbour Accounting')).toBeOnTheScreen();
  });

  it('counts down to the next code', async () => {
    await advanceTime(18_250);

    expect(screen.getByText('Send a new code in 0:42')).toBeOnTheScreen();
  });

  it('sends a new code after the countdown', async () => {
    await advanceTime(61_000);

    await pressControl('Send a new code');

    expect(app.server.getRequests('post', '/auth/code')).toHaveLength(2);
  });
});
