import { advanceTime, pressControl, type TestApp } from './test-app';
import { RECEIPT_TEXT } from './test-capture';

/** Starts on any tab, and picks one library photo for each element of `texts`. */
export async function pickReceipts(
  app: TestApp,
  texts: (string[] | Promise<string[]>)[] = [RECEIPT_TEXT],
) {
  const { filePicker, imageEditor, textRecognizer } = app.services;
  texts.forEach((text) => textRecognizer.enqueueResult(text));
  filePicker.enqueueResult(texts.map(() => ({ uri: imageEditor.addJpeg(), name: null })));
  await pressControl('Capture');
  await pressControl(/^Library/);
  if (texts.length > 1) await pressControl(/^Separate documents/);
  await advanceTime(1000);
}

/** Starts on any tab, and ends on the review of one camera photo. */
export async function takePhoto(app: TestApp) {
  const { filePicker, imageEditor } = app.services;
  filePicker.enqueueResult([{ uri: imageEditor.addJpeg(), name: null }]);
  await pressControl('Capture');
  await pressControl(/^Camera/);
}

export function getCreateRequests(app: TestApp) {
  return app.server.getRequests('post', '/firms/{firmId}/documents');
}
