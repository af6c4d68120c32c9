import { countCodePoints, getInitials } from './text';

it('counts an emoji as one code point', () => {
  expect(countCodePoints('a😀')).toBe(2);
});

it.each([
  ['Harbour Accounting Group', 'HA'],
  ['Smith & Jones', 'SJ'],
  ['  đặng  văn ', 'ĐV'],
  ['王伟', '王'],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
