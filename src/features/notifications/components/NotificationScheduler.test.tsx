import { screen } from '@testing-library/react-native';

import type { DocumentRequest } from '@/src/features/requests/lib/document-request';
import { i18n } from '@/src/i18n/i18n';
import { takePhoto } from '@/test/capture-steps';
import { HttpError } from '@/test/fake-server';
import {
  createDocumentRequest,
  createPage,
  HARBOUR_FIRM,
  RIDGELINE_FIRM,
  TEST_USER,
} from '@/test/fixtures';
import { pressControl, runAndFlush, TestApp } from '@/test/test-app';

const FUEL_REQUEST = createDocumentRequest({ dueDate: '2027-01-10' });
const RATES_REQUEST = createDocumentRequest({
  id: 'request-2',
  firmId: RIDGELINE_FIRM.id,
  title: 'Rates notice',
  note: 'For the rental unit',
  dueDate: '2027-01-10',
});
const DUE_DATE_TITLES = ['Due today: Fuel receipts', 'Due today: Rates notice'];
const UNSENT_TITLE = "1 document hasn't been sent";

let app: TestApp;
let requests: DocumentRequest[];

beforeEach(() => {
  app = new TestApp();
  requests = [FUEL_REQUEST, RATES_REQUEST];
  app.server.setFirms([HARBOUR_FIRM, RIDGELINE_FIRM]);
  app.server.setHandler('get', '/firms/{firmId}/requests', ({ path }) =>
    createPage(requests.filter(({ firmId }) => firmId === path.firmId)),
  );
});

afterEach(() => runAndFlush(() => i18n.changeLanguage('en-AU')));

function listReminders() {
  return [...app.services.notifier.scheduledById.values()];
}

function listTitles() {
  const titles = listReminders().map(({ title }) => title);
  return titles.sort();
}

function tapReminder(title: string) {
  const reminder = listReminders().find((candidate) => candidate.title === title);
  app.services.notifier.emitTap({ ...reminder?.data });
}

function turnNotificationsOff() {
  app.server.setHandler('get', '/me', () => ({ ...TEST_USER, notificationsEnabled: false }));
}

async function launchWithPermission() {
  app.services.notifier.permission = 'granted';
  await app.launchSignedIn();
}

async function sendDocumentOffline() {
  await app.setOnline(false);
  await takePhoto(app);
  await pressControl('Send to Harbour Accounting');
}

describe('permission', () => {
  it('is not requested at launch', async () => {
    await app.launchSignedIn();

    expect(app.services.notifier.promptCount).toBe(0);
  });

  it.each([
    ['opens a request that is due later', () => pressControl(/Fuel receipts/)],
    ['sends a document offline', sendDocumentOffline],
  ])('is requested when the client %s', async (_description, performAction) => {
    await app.launchSignedIn();

    await performAction();

    expect(listTitles()).toEqual(DUE_DATE_TITLES);
  });

  it('is not requested again after a refusal that the system does not remember', async () => {
    const requestPermission = jest
      .spyOn(app.services.notifier, 'requestPermission')
      .mockResolvedValue('denied');
    await app.launchSignedIn();
    await pressControl(/Fuel receipts/);
    await app.restart();

    await pressControl(/Fuel receipts/);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested while notifications are off', async () => {
    turnNotificationsOff();
    await app.launchSignedIn();

    await pressControl(/Fuel receipts/);

    expect(app.services.notifier.promptCount).toBe(0);
  });
});

describe('due-date reminders', () => {
  beforeEach(launchWithPermission);

  it('end when the request is fulfilled', async () => {
    requests = [{ ...FUEL_REQUEST, status: 'fulfilled' }, RATES_REQUEST];

    await app.emitServerEvent('request:changed', { firmId: HARBOUR_FIRM.id });

    expect(listTitles()).toEqual(['Due today: Rates notice']);
  });

  it('end when notifications are turned off', async () => {
    turnNotificationsOff();

    await app.setAppState('active');

    expect(listTitles()).toEqual([]);
  });

  it('follow the language', async () => {
    await runAndFlush(() => i18n.changeLanguage('vi'));

    expect(listTitles()).toContain('Đến hạn hôm nay: Fuel receipts');
  });

  it.each(['/me', '/memberships', '/firms/{firmId}/requests'] as const)(
    'survive a launch at which %s fails',
    async (pathTemplate) => {
      app.server.setError('get', pathTemplate, new HttpError(500, 'internal_error'));

      await app.restart();

      expect(listTitles()).toEqual(DUE_DATE_TITLES);
    },
  );

  it("open another firm's request on a tap", async () => {
    await pressControl(/Fuel receipts/);

    await runAndFlush(() => tapReminder('Due today: Rates notice'));

    expect(screen.getByText('Note from Ridgeline Tax')).toBeOnTheScreen();
  });

  it("open another firm's request on a tap that launches the app", async () => {
    screen.unmount();
    tapReminder('Due today: Rates notice');

    await app.launch();

    expect(await screen.findByText('Note from Ridgeline Tax')).toBeOnTheScreen();
  });
});

describe('the reminder about unsent documents', () => {
  it('is set when the client leaves the app, also after an offline launch', async () => {
    await launchWithPermission();
    await sendDocumentOffline();
    await app.restart();

    await app.setAppState('background');

    expect(listTitles()).toContain(UNSENT_TITLE);
  });

  it('covers a photo that was never sent', async () => {
    await launchWithPermission();
    await takePhoto(app);

    await app.setAppState('background');

    expect(listTitles()).toContain(UNSENT_TITLE);
  });

  it('is cancelled when the client returns', async () => {
    await launchWithPermission();
    await sendDocumentOffline();
    await app.setAppState('background');

    await app.setAppState('active');

    expect(listTitles()).toEqual(DUE_DATE_TITLES);
  });

  it('is not set while notifications are off', async () => {
    turnNotificationsOff();
    await launchWithPermission();
    await sendDocumentOffline();

    await app.setAppState('background');

    expect(listTitles()).toEqual([]);
  });
});
