import { extractTextFromImage } from 'expo-text-extractor';

export interface TextRecognizer {
  /** Resolves to one segment per line on iOS, and one per multi-line block on Android. */
  recognizeText: (imageUri: string) => Promise<string[]>;
}

export const nativeTextRecognizer: TextRecognizer = {
  // The library removes "file://" and opens the rest as a path, without decoding it.
  recognizeText: (imageUri) => extractTextFromImage(decodeURIComponent(imageUri)),
};
