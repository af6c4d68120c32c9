import { createWorker, OEM, type Worker } from 'tesseract.js';

import type { TextRecognizer } from '@/src/device/text-recognizer';

// metro.config.js copies the files here from the npm packages.
const TESSERACT_PATH = '/dist';

async function startWorker(): Promise<Worker> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${TESSERACT_PATH}/worker.min.js`,
    corePath: `${TESSERACT_PATH}/tesseract-core-simd-lstm.wasm.js`,
    langPath: TESSERACT_PATH,
    cacheMethod: 'none',
    // The job's promise rejects too; without a handler the error is also thrown globally.
    errorHandler: console.warn,
  });
  // Tesseract otherwise writes its diagnostics to the console as errors.
  await worker.setParameters({ debug_file: '/dev/null' });
  // End-to-end tests wait for this attribute before they take the page offline.
  document.documentElement.dataset.textRecognizer = 'ready';
  return worker;
}

/** Loads the engine at launch, so that recognition works offline as it does on a phone. */
export function createBrowserTextRecognizer(): TextRecognizer {
  let workerPromise: Promise<Worker> | undefined;
  const getWorker = (): Promise<Worker> => (workerPromise ??= startWorker());

  // Loading takes seconds, so end-to-end tests defer it and send the event when they need it.
  if (localStorage.getItem('preview.deferTextRecognizer') === null) void getWorker();
  window.addEventListener('load-text-recognizer', () => void getWorker());

  return {
    async recognizeText(imageUri) {
      const worker = await getWorker();
      const { data } = await worker.recognize(imageUri);
      return data.text.split('\n').filter((line) => line.trim() !== '');
    },
  };
}
