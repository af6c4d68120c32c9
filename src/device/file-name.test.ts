import { sanitizeFileName } from './file-name';

it.each([
  ["Phở Hùng's 发票 #1 100%.pdf", "Phở Hùng's 发票 #1 100%.pdf"],
  ['../../token', '_._.._token'],
  ['Invoice [1] | "A^B"\n.pdf', 'Invoice _1_ _ _A_B__.pdf'],
  ['..', '_.'],
  ['', '_'],
])('turns %j into %j', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

it('fits a long name into 255 bytes', () => {
  const fileName = sanitizeFileName('🧾'.repeat(200));

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

it('keeps the start and the extension of a long name', () => {
  expect(sanitizeFileName(`Invoice ${'发'.repeat(200)}.pdf`)).toMatch(/^Invoice 发+\.pdf$/);
});
