import AsyncStorage from '@react-native-async-storage/async-storage';

import { createComposerStore } from './composer-store';

it('restores the text and attachment of the draft', async () => {
  const draft = { text: 'Can I claim', documentId: 'document-1' };
  createComposerStore(AsyncStorage).getState().updateDraft(draft);
  const composer = createComposerStore(AsyncStorage);

  await composer.getState().restoreDraft();

  expect(composer.getState().draft).toEqual(draft);
});

it.each([
  ['fills an empty draft', '', 'About “Fuel”: '],
  ['follows typed text', 'Hi Mia ', 'Hi Mia\n\nAbout “Fuel”: '],
  ['is not repeated', 'About “Fuel”: which month?', 'About “Fuel”: which month?'],
])('a suggestion %s', (_description, text, expectedText) => {
  const composer = createComposerStore(AsyncStorage);
  composer.getState().updateDraft({ text });

  composer.getState().suggestText('About “Fuel”: ');

  expect(composer.getState().draft.text).toBe(expectedText);
});

it('replaces an unedited suggestion with the next one', () => {
  const composer = createComposerStore(AsyncStorage);
  composer.getState().suggestText("About “Fuel”: I don't have this.");

  composer.getState().suggestText('About “Fuel”: ');

  expect(composer.getState().draft.text).toBe('About “Fuel”: ');
});
