import { isSendableText } from './message';

it.each([
  ['one character', 'k'],
  ['2,000 letters', 'a'.repeat(2000)],
  ['2,000 emoji', '🧾'.repeat(2000)],
  ['2,000 letters between blank lines', `\n${'a'.repeat(2000)}\n`],
])('accepts %s', (_description, text) => {
  expect(isSendableText(text)).toBe(true);
});

it.each([
  ['no text', ''],
  ['only whitespace', ' \n\t\u00a0\u3000'],
  ['2,001 letters', 'a'.repeat(2001)],
])('refuses %s', (_description, text) => {
  expect(isSendableText(text)).toBe(false);
});
