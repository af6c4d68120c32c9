import type { TextRecognizer } from '@/src/device/text-recognizer';

type RecognitionResult = string[] | Promise<string[]> | Error;

export class FakeTextRecognizer implements TextRecognizer {
  readonly recognizedUris: string[] = [];

  private readonly queuedResults: RecognitionResult[] = [];

  /** Queues the next image's result. A pending promise stalls, and an Error rejects. */
  enqueueResult(result: RecognitionResult): void {
    this.queuedResults.push(result);
  }

  recognizeText = (imageUri: string): Promise<string[]> => {
    this.recognizedUris.push(imageUri);
    const result = this.queuedResults.shift() ?? [];
    return result instanceof Error ? Promise.reject(result) : Promise.resolve(result);
  };
}
