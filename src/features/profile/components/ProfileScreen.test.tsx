import { screen } from '@testing-library/react-native';

import { HttpError } from '@/test/fake-server';
import { setProfileRoutes } from '@/test/profile-routes';
import { enterText, pressControl, TestApp } from '@/test/test-app';

let app: TestApp;
let getSavedProfile: ReturnType<typeof setProfileRoutes>;

beforeEach(() => {
  app = new TestApp();
  getSavedProfile = setProfileRoutes(app.server, { maskedTaxRef: '*** *** 782' });
});

async function openProfile() {
  await app.launchSignedIn('/settings');
  await pressControl(/Edit your details/);
}

it('loads the form on Retry after a failure', async () => {
  app.server.isReachable = false;
  await openProfile();
  app.server.isReachable = true;

  await pressControl('Retry');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Sam Taylor');
});

describe('saving', () => {
  beforeEach(openProfile);

  it('sends numbers without their separators', async () => {
    await enterText('Phone', '(02) 5550 1234');
    await enterText('ABN', '51 824 753 556');

    await pressControl('Save');

    expect(getSavedProfile()).toMatchObject({
      phone: '+61255501234',
      businessNumber: '51824753556',
    });
  });

  it('asks for a name instead of sending a blank one', async () => {
    await enterText('Full name', ' ');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter your full name/);
    expect(app.server.getRequests('patch', '/me')).toEqual([]);
  });

  it("shows the server's field error as that field's message", async () => {
    const fieldErrors = [{ field: 'phone', code: 'invalid_phone', message: 'phone is invalid' }];
    app.server.setError('patch', '/me', new HttpError(422, 'validation_failed', { fieldErrors }));
    await enterText('Phone', '0491 570 156');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check this number/);
  });

  it('keeps the edits when the server is unreachable', async () => {
    await enterText('Postal address', '12 Banksia St');
    await app.setOnline(false);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't connect/);
    expect(screen.getByLabelText('Postal address')).toHaveDisplayValue('12 Banksia St');
  });
});

describe('saved tax file number', () => {
  beforeEach(openProfile);

  it('is unchanged when another field is saved', async () => {
    await enterText('Full name', 'Sam Lee');

    await pressControl('Save');

    expect(getSavedProfile()).toMatchObject({ fullName: 'Sam Lee', maskedTaxRef: '*** *** 782' });
  });

  it('is masked again after it is replaced', async () => {
    await pressControl('Replace');
    await enterText('Tax file number', '876 543 210');

    await pressControl('Save');

    expect(screen.getByLabelText('Tax file number')).toHaveDisplayValue('*** *** 210');
  });

  it('can be removed', async () => {
    await pressControl('Remove');

    await pressControl('Save');

    expect(getSavedProfile().maskedTaxRef).toBeNull();
  });

  it('is unchanged after an invalid replacement is undone', async () => {
    await enterText('Full name', 'Sam Lee');
    await pressControl('Replace');
    await enterText('Tax file number', '123');
    await pressControl('Undo');

    await pressControl('Save');

    expect(getSavedProfile()).toMatchObject({ fullName: 'Sam Lee', maskedTaxRef: '*** *** 782' });
  });
});

describe('unsaved edits', () => {
  beforeEach(async () => {
    await openProfile();
    await enterText('Full name', 'Sam Lee');
  });

  it('survive the refresh on return from another app', async () => {
    await app.setAppState('background');

    await app.setAppState('active');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Sam Lee');
  });

  it('stay when the user declines to discard them', async () => {
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Sam Lee');
  });

  it('are dropped when the user confirms', async () => {
    await pressControl('Back');

    await pressControl('Discard changes');

    expect(screen.getByRole('button', { name: /Sam Taylor/ })).toBeOnTheScreen();
  });

  it('no longer block leaving once they are saved', async () => {
    await pressControl('Save');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: /Sam Lee/ })).toBeOnTheScreen();
  });
});
