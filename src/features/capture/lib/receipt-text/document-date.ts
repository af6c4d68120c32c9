import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';

import { findDates } from './date-formats';
import { groupAdjacent } from './group-adjacent';
import { createWordPattern } from './word-pattern';

type DateLabel = 'issue' | 'generic' | 'unrelated';

/** A label, a date, or a label with the date that follows it on the same line. */
type DateCell = { label: DateLabel | null; isoDate: string | null; hasTime: boolean };

const MAX_AGE_YEARS = 20;
/** The supplier's time zone can be a day ahead of the phone's. */
const MAX_FUTURE_DAYS = 1;
const MAX_LABEL_LENGTH = 30;

const ISSUE_LABEL = createWordPattern([
  /(?:invoice|inv|issue|bill|receipt|sale|purchase|transaction|statement|tax|note) date/,
  /date of (?:issue|invoice|purchase|sale)|issued|dated/,
]);
const UNRELATED_LABEL = createWordPattern([
  /due|(?:pay|paid|payable|return|use) by|exp|expiry|expires?|valid|until|before|ends/,
  /period|next|previous|last|birth|dob|(?:delivery|start|end) date|arrival|check.?in/,
]);
const GENERIC_LABEL = /date\b/i;
const AMOUNT_LABEL = /\b(?:amount|balance|total|change|bill)\b(?!.*\b(?:date|by|period)\b)/i;
const RANGE_SEPARATOR = /^ ?(?:-|to) ?$/i;
const TIME = /\b\d{1,2} ?: ?\d\d/;

function classifyDateLabel(text: string): DateLabel | null {
  if (UNRELATED_LABEL.test(text)) return 'unrelated';
  if (ISSUE_LABEL.test(text)) return 'issue';
  return GENERIC_LABEL.test(text) ? 'generic' : null;
}

function splitIntoDateCells(line: string, nextLine: string): DateCell[] {
  const dates = findDates(line);
  if (dates.length === 0) {
    const canBeLabel =
      line.length <= MAX_LABEL_LENGTH && !/\d/.test(line) && !AMOUNT_LABEL.test(line);
    const label = canBeLabel ? classifyDateLabel(line) : null;
    return label ? [{ label, isoDate: null, hasTime: false }] : [];
  }
  return dates.flatMap(({ isoDate, startIndex, endIndex }, index) => {
    const precedingText = line.slice(dates[index - 1]?.endIndex ?? 0, startIndex);
    const followingText = line.slice(endIndex, dates[index + 1]?.startIndex);
    // A range fills one row of a column, so its start stands for both dates.
    if (index > 0 && RANGE_SEPARATOR.test(precedingText)) return [];
    const startsRange = index + 1 < dates.length && RANGE_SEPARATOR.test(followingText);
    return {
      label: startsRange ? 'unrelated' : classifyDateLabel(precedingText),
      isoDate,
      hasTime: TIME.test(line) || TIME.test(nextLine),
    };
  });
}

/** `group` is a run of labels followed by a run of dates, which take the nearest labels in order. */
function labelDates(group: DateCell[]): DateCell[] {
  const dates = group.filter(({ isoDate }) => isoDate !== null);
  const labels = group.filter(({ isoDate }) => isoDate === null).slice(-dates.length);
  return dates.map((date, index) => ({
    ...date,
    label: date.label ?? labels[index]?.label ?? null,
  }));
}

/** Returns the date of issue as YYYY-MM-DD, never a due date, an expiry or a billing period. */
export function findDocumentDate(lines: string[], referenceDate: string): string | null {
  const formatDate = (date: Date): string => formatISO(date, { representation: 'date' });
  const minDate = formatDate(subYears(parseISO(referenceDate), MAX_AGE_YEARS));
  const maxDate = formatDate(addDays(parseISO(referenceDate), MAX_FUTURE_DAYS));

  const cells = lines.flatMap((line, index) => splitIntoDateCells(line, lines[index + 1] ?? ''));
  const candidates = groupAdjacent(cells, (previous, cell) => !previous.isoDate || !!cell.isoDate)
    .flatMap(labelDates)
    .filter(({ label }) => label !== 'unrelated')
    .filter(({ isoDate }) => isoDate !== null && isoDate >= minDate && isoDate <= maxDate);

  const bestCandidate =
    candidates.find(({ label }) => label === 'issue') ??
    candidates.find(({ label, hasTime }) => label === 'generic' || hasTime) ??
    candidates[0];
  return bestCandidate?.isoDate ?? null;
}
