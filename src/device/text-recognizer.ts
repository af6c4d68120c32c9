export interface TextRecognizer {
  /** Resolves to one segment per line on iOS, and one per multi-line block on Android. */
  recognizeText: (imageUri: string) => Promise<string[]>;
}
