import type { DocumentRequest } from '@/src/features/requests/lib/document-request';
import { i18n } from '@/src/i18n/i18n';
import { createDocumentRequest, HARBOUR_FIRM, RIDGELINE_FIRM } from '@/test/fixtures';

import { planDueDateReminders, type FirmRequests } from './due-date-reminders';

const NOW = new Date('2027-01-09T12:00:00');

function createFirmRequests(requests: Partial<DocumentRequest>[], firm = HARBOUR_FIRM) {
  return {
    firmId: firm.id,
    firmName: firm.name,
    requests: requests.map((overrides, index) =>
      createDocumentRequest({ id: `request-${index}`, firmId: firm.id, ...overrides }),
    ),
  };
}

function createRequestsDueOn(dueDate: string, count: number) {
  return Array.from({ length: count }, () => ({ dueDate }));
}

function createPlan(firms: FirmRequests[], scheduledIds: string[] = []) {
  return planDueDateReminders(firms, scheduledIds, NOW, i18n.t);
}

function getReminderIds(firm: FirmRequests) {
  return createPlan([firm]).reminders.map(({ id }) => id);
}

it('reminds at 9 am on the day before and on the due date', () => {
  const { reminders } = createPlan([createFirmRequests([{ dueDate: '2027-02-01' }])]);

  expect(reminders).toMatchObject([
    { title: 'Due tomorrow: Fuel receipts', deliveryTime: new Date('2027-01-31T09:00:00') },
    { title: 'Due today: Fuel receipts', deliveryTime: new Date('2027-02-01T09:00:00') },
  ]);
});

it('skips a reminder whose time has passed', () => {
  const { reminders } = createPlan([createFirmRequests([{ dueDate: '2027-01-10' }])]);

  expect(reminders).toMatchObject([{ title: 'Due today: Fuel receipts' }]);
});

it.each<[string, Partial<DocumentRequest>]>([
  ['is fulfilled', { status: 'fulfilled' }],
  ['is cancelled', { status: 'cancelled' }],
  ['loses its due date', { dueDate: null }],
])('cancels the reminders of a request that %s', (_description, changes) => {
  const scheduledIds = getReminderIds(createFirmRequests([{ dueDate: '2027-02-01' }]));
  const firm = createFirmRequests([{ dueDate: '2027-02-01', ...changes }]);

  const plan = createPlan([firm], scheduledIds);

  expect(plan).toEqual({ reminders: [], obsoleteIds: scheduledIds });
});

it('plans the soonest 63 reminders of all firms', () => {
  const { reminders } = createPlan([
    createFirmRequests(createRequestsDueOn('2027-03-01', 40)),
    createFirmRequests([{ dueDate: '2027-02-01' }], RIDGELINE_FIRM),
  ]);

  expect(reminders).toHaveLength(63);
  expect(reminders.filter(({ data }) => data.firmId === RIDGELINE_FIRM.id)).toHaveLength(2);
});

describe('with a firm whose requests are unknown', () => {
  const ridgeline = createFirmRequests(createRequestsDueOn('2027-02-01', 5), RIDGELINE_FIRM);
  const unknownRidgeline = { ...ridgeline, requests: null };

  it('keeps the reminders of that firm', () => {
    const plan = createPlan([unknownRidgeline], getReminderIds(ridgeline));

    expect(plan.obsoleteIds).toEqual([]);
  });

  it('counts the reminders of that firm toward the limit', () => {
    const harbour = createFirmRequests(createRequestsDueOn('2027-03-01', 40));

    const plan = createPlan([harbour, unknownRidgeline], getReminderIds(ridgeline));

    expect(plan.reminders).toHaveLength(53);
  });
});

it('cancels the reminders of a removed firm', () => {
  const scheduledIds = getReminderIds(createFirmRequests([{ dueDate: '2027-02-01' }]));

  expect(createPlan([], scheduledIds).obsoleteIds).toEqual(scheduledIds);
});

it('does not cancel other kinds of notification', () => {
  expect(createPlan([], ['unsent-documents']).obsoleteIds).toEqual([]);
});
