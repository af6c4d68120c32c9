import { extractTextFromImage } from 'expo-text-extractor';

import { nativeTextRecognizer } from './text-recognizer';

jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn() }));

it('decodes a percent-encoded path for the library', async () => {
  await nativeTextRecognizer.recognizeText('file:///App%20Data/caf%C3%A9%23.jpg');

  expect(extractTextFromImage).toHaveBeenCalledWith('file:///App Data/café#.jpg');
});
