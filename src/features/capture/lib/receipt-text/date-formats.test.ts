import { findDates } from './date-formats';

describe('findDates', () => {
  it.each([
    '03/04/2026',
    '3/4/26',
    '03-04-26',
    '03.04.2026',
    '03 / 04 / 2026',
    '2026-04-03',
    '2026/4/3',
    '2026-04-03T10:15:00',
    '2026-Apr-03',
    '3 Apr 2026',
    '03-APR-26',
    '03APR26',
    "3 Apr '26",
    '3rd April 2026',
    'Friday the 3rd of April, 2026',
    'April 3, 2026',
    'Apr. 3rd 2026',
    '10:15 Apr 03 26',
    'Fri Apr 03 10:15:22 2026',
    '03/04/202610:15',
    '10:15-03/04/26',
    '03/04/26-10:15',
    'Date: 03042026',
    'Date: 20260403',
  ])('reads "%s" as 3 April 2026', (line) => {
    expect(findDates(line)).toMatchObject([{ isoDate: '2026-04-03' }]);
  });

  it('reads the month first where day-first is no calendar date', () => {
    expect(findDates('04/23/2026')).toMatchObject([{ isoDate: '2026-04-23' }]);
  });

  it.each([
    '31/04/2026',
    '29/02/2026',
    '08/28',
    'April 2026',
    '3 Apr 10:15',
    '02-9550-0142',
    '1.2.10.4',
    '2 Mars 12.50',
    '12.50 - 13.50',
  ])('finds no date in "%s"', (line) => {
    expect(findDates(line)).toEqual([]);
  });
});
