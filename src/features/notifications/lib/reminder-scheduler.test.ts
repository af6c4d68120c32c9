import { FakeNotifier } from '@/test/fakes/fake-notifier';

import { createReminderScheduler, type ReminderScheduler } from './reminder-scheduler';

const REMINDER = {
  id: 'reminder-1',
  title: 'Due today',
  body: 'Tap to send it.',
  deliveryTime: new Date('2027-02-01T09:00:00'),
  data: {},
};

let notifier: FakeNotifier;
let scheduler: ReminderScheduler;

beforeEach(() => {
  jest.useFakeTimers();
  notifier = new FakeNotifier();
  scheduler = createReminderScheduler(notifier);
});

async function scheduleReminder(reminder = REMINDER) {
  scheduler.applyPlan(() => ({ reminders: [reminder], obsoleteIds: [] }));
  await jest.runAllTimersAsync();
}

it('does not schedule an unchanged reminder again', async () => {
  await scheduleReminder();
  const scheduleNotification = jest.spyOn(notifier, 'scheduleNotification');

  await scheduleReminder();

  expect(scheduleNotification).not.toHaveBeenCalled();
});

it('replaces a reminder whose time has changed', async () => {
  await scheduleReminder();
  const movedReminder = { ...REMINDER, deliveryTime: new Date('2027-03-01T09:00:00') };

  await scheduleReminder(movedReminder);

  expect([...notifier.scheduledById.values()]).toEqual([movedReminder]);
});

it('schedules a reminder on the next plan after a failure', async () => {
  jest.spyOn(notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('system error'));
  await scheduleReminder();

  await scheduleReminder();

  expect([...notifier.scheduledById.values()]).toEqual([REMINDER]);
});

it('stops scheduling when the plan is cancelled', async () => {
  const reminders = [REMINDER, { ...REMINDER, id: 'reminder-2' }];
  const cancelPlan = scheduler.applyPlan(() => ({ reminders, obsoleteIds: [] }));
  const scheduleNotification = jest
    .spyOn(notifier, 'scheduleNotification')
    .mockImplementation(() => Promise.resolve(cancelPlan()));

  await jest.runAllTimersAsync();

  expect(scheduleNotification).toHaveBeenCalledTimes(1);
});
