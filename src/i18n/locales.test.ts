import { englishText } from './locales/en-AU';
import { vietnameseText } from './locales/vi';
import { chineseText } from './locales/zh-Hans';

function flattenText(text: object, prefix = ''): [key: string, template: string][] {
  return Object.entries(text as Record<string, string | object>).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenText(value, `${prefix}${key}.`),
  );
}

/** Omits the singular forms, which Chinese and Vietnamese do not have. */
function getPlaceholdersByKey(text: object) {
  return Object.fromEntries(
    flattenText(text)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, template]) => [key, new Set(template.match(/\{\{.+?\}\}/g))]),
  );
}

it.each([
  ['Chinese', chineseText],
  ['Vietnamese', vietnameseText],
])('has every English key and placeholder in %s', (_languageName, text) => {
  expect(getPlaceholdersByKey(text)).toEqual(getPlaceholdersByKey(englishText));
});

it('has an English singular for every plural', () => {
  const keys = flattenText(englishText).map(([key]) => key);

  const singularKeys = keys.map((key) => key.replace(/_other$/, '_one'));

  expect(singularKeys.filter((key) => !keys.includes(key))).toEqual([]);
});
