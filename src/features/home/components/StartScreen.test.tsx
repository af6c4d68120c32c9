import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/src/api/types';
import { HttpError } from '@/test/fake-server';
import { createInvitation, createPage, HARBOUR_FIRM, RIDGELINE_FIRM } from '@/test/fixtures';
import { advanceTime, enterText, pressControl, runAndFlush, TestApp } from '@/test/test-app';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

function setInvitations(...invitations: Schemas['InvitationResponse'][]) {
  app.server.setHandler('get', '/invitations', () => createPage(invitations));
}

describe('without a workspace', () => {
  beforeEach(() => app.server.setFirms([]));

  it('shows a new invitation after Refresh', async () => {
    await app.launchSignedIn();
    setInvitations(createInvitation());

    await pressControl('Refresh');

    expect(await screen.findByText('To sam@example.com Sent 6 Jan')).toBeOnTheScreen();
  });

  it('hides a declined invitation', async () => {
    setInvitations(createInvitation());
    app.server.setHandler('post', '/invitations/{invitationId}/decline', () => undefined);
    await app.launchSignedIn();

    await pressControl('Decline');

    expect(await screen.findByText('No firm has invited this email yet')).toBeOnTheScreen();
  });

  it.each(['expired', 'revoked'] as const)('marks an invitation that is %s', async (status) => {
    setInvitations(createInvitation({ status }));

    await app.launchSignedIn();

    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
  });

  it('marks an invitation that was revoked just before Accept', async () => {
    setInvitations(createInvitation());
    const error = new HttpError(409, 'invitation_unavailable');
    app.server.setError('post', '/invitations/{invitationId}/accept', error);
    await app.launchSignedIn();

    await pressControl('Accept');

    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
  });

  it('offers Retry when the server is unreachable', async () => {
    await app.setOnline(false);

    await app.launchSignedIn();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('with a workspace', () => {
  it('lets the client leave an invitation unanswered after sign-in', async () => {
    setInvitations(createInvitation());
    await app.launch();
    await enterText('Email', 'sam@example.com');
    await pressControl('Send code');
    await enterText('6-digit code', '482913');

    await pressControl('Not now');

    expect(await screen.findByRole('tab', { name: 'Requests' })).toBeSelected();
  });

  it('opens the stored workspace after a restart without a network', async () => {
    await app.launchSignedIn();
    await app.setOnline(false);

    await app.restart();

    expect(await screen.findByRole('heading', { name: 'Harbour Accounting' })).toBeOnTheScreen();
  });

  it('has no switcher for one firm', async () => {
    await app.launchSignedIn();

    await screen.findByRole('heading', { name: 'Harbour Accounting' });
    expect(screen.queryByRole('button', { name: /switch firm/ })).toBeNull();
  });

  it('reopens the selected firm after a restart', async () => {
    app.server.setFirms([HARBOUR_FIRM, RIDGELINE_FIRM]);
    await app.launchSignedIn();
    await pressControl(/switch firm/);
    await pressControl(/Ridgeline Tax/, 'radio');

    await app.restart();

    expect(await screen.findByLabelText('Ridgeline Tax, switch firm')).toBeOnTheScreen();
  });

  it('removes only the workspace that answers 403', async () => {
    app.server.setFirms([HARBOUR_FIRM, RIDGELINE_FIRM]);
    await app.launchSignedIn();
    app.server.setHandler('get', '/firms/{firmId}/documents', ({ path }) => {
      if (path.firmId === HARBOUR_FIRM.id) throw new HttpError(403, 'membership_required');
      return createPage([]);
    });

    await pressControl('Documents', 'tab');

    expect(await screen.findByRole('heading', { name: 'Ridgeline Tax' })).toBeOnTheScreen();
  });

  it('returns to Sign-in when the server closes the socket of an ended session', async () => {
    await app.launchSignedIn();
    app.server.setError('get', '/me', new HttpError(401, 'unauthenticated'));

    await runAndFlush(() => app.socket.disconnectFromServer());

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('reconnects when the server closes the socket of a valid session', async () => {
    await app.launchSignedIn();

    await runAndFlush(() => app.socket.disconnectFromServer());
    await advanceTime(5000);

    expect(app.socket.connected).toBe(true);
  });

  it('leads back to the workspace from an unknown link', async () => {
    await app.launchSignedIn('/unknown');

    await pressControl('Back to Paperbark');

    expect(await screen.findByRole('heading', { name: 'Harbour Accounting' })).toBeOnTheScreen();
  });
});
