import { isDeletionConfirmed } from './deletion-confirmation';

it.each(['DELETE', 'delete', ' Delete ', 'de le te', 'ＤＥＬＥＴＥ'])('accepts "%s"', (text) => {
  expect(isDeletionConfirmed(text)).toBe(true);
});

it.each(['', 'DELET', 'DELETED', "don't delete"])('rejects "%s"', (text) => {
  expect(isDeletionConfirmed(text)).toBe(false);
});
