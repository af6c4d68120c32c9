import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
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

const ISSUE_LABEL = createWordPattern([
  /(?:invoice|inv|issue|bill|receipt|sale|purchase|transaction|statement|tax|note) date/,
  /date of (?:issue|invoice|purchase|sale)|issued|dated/,
]);
const UNRELATED_LABEL = createWordPattern([
  /due|(?:pay|paid|payable|return|use) by|exp|expiry|expires?|valid|until|before|ends/,
  /period|next|previous|last|birth|dob|(?:delivery|start|end) date|arrival|departure|check.?in/,
]);
const GENERIC_LABEL = /date\b/i;
/** A card's "Expiry date" is excluded: its value has no day, so it would label a later date. */
const STANDALONE_LABEL =
  /^(?!exp)(?:[a-z ]{0,20}(?:date|period| by)[a-z ]{0,12}|due|issued|arrival|departure)\W*$/i;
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
    const label = STANDALONE_LABEL.test(line) ? classifyDateLabel(line) : null;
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
      hasTime: TIME.test(line) || nextLine.search(TIME) === 0,
    };
  });
}

/** A group is a run of labels followed by a run of dates. */
function isSameGroup(previous: DateCell, cell: DateCell): boolean {
  return previous.isoDate === null || cell.isoDate !== null;
}

/** The dates of `group` take its last labels, in order. */
function labelDates(group: DateCell[]): DateCell[] {
  const dates = group.filter(({ isoDate }) => isoDate !== null);
  const labels = group.filter(({ isoDate }) => isoDate === null).slice(-dates.length);
  return dates.map((date, index) => ({
    ...date,
    label: date.label ?? labels[index]?.label ?? null,
  }));
}

function getDateLimits(referenceDate: string): { minDate: string; maxDate: string } {
  const date = parseISO(referenceDate);
  if (!isValid(date)) throw new RangeError(`referenceDate "${referenceDate}" is not YYYY-MM-DD`);
  return {
    minDate: formatISO(subYears(date, MAX_AGE_YEARS), { representation: 'date' }),
    maxDate: formatISO(addDays(date, MAX_FUTURE_DAYS), { representation: 'date' }),
  };
}

/** Returns the date of issue as YYYY-MM-DD, never a due date, an expiry or a billing period. */
export function findDocumentDate(lines: string[], referenceDate: string): string | null {
  const { minDate, maxDate } = getDateLimits(referenceDate);
  const cells = lines.flatMap((line, index) => splitIntoDateCells(line, lines[index + 1] ?? ''));
  const candidates = groupAdjacent(cells, isSameGroup)
    .flatMap(labelDates)
    .filter(({ label }) => label !== 'unrelated')
    .filter(({ isoDate }) => isoDate !== null && isoDate >= minDate && isoDate <= maxDate);

  const bestCandidate =
    candidates.find(({ label }) => label === 'issue') ??
    candidates.find(({ label, hasTime }) => label === 'generic' || hasTime) ??
    candidates[0];
  return bestCandidate?.isoDate ?? null;
}
