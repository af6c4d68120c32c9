import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { waitForDelay } from '@/src/shared/lib/delay';
import { getCreateRequests, pickReceipts } from '@/test/capture-steps';
import { createDocument, createDocumentRequest, createPage } from '@/test/fixtures';
import { advanceTime, enterText, pressControl, runAndFlush, TestApp } from '@/test/test-app';
import { createPendingPromise, RECEIPT_TEXT } from '@/test/test-capture';
import { FakeDocumentRoutes } from '@/test/uploads/fake-document-routes';

const SEND_LABEL = 'Send to Harbour Accounting';
const TEXT_WITHOUT_TOTAL = ['HIGHWAY ROADHOUSE', '02/12/2026'];

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  new FakeDocumentRoutes(app.server, app.services.fileStorage);
  app.server.setHandler('get', '/firms/{firmId}/requests', () =>
    createPage([createDocumentRequest()]),
  );
  await app.launchSignedIn('/messages');
});

describe('one receipt', () => {
  beforeEach(() => pickReceipts(app));

  it('sends the edited details', async () => {
    await enterText('Total', '12,50');
    await pressControl('Currency, AUD');
    await pressControl(/^Euro/, 'radio');
    await pressControl('Invoice', 'radio');
    await pressControl(/^GST, ABN and note/);
    await enterText('Note for your accountant', 'Work ute');

    await pressControl(SEND_LABEL);

    expect(getCreateRequests(app)).toMatchObject([
      { body: { total: '12.50', currency: 'EUR', category: 'invoice', note: 'Work ute' } },
    ]);
  });

  it('returns to the previous tab after Send', async () => {
    await pressControl(SEND_LABEL);

    expect(await screen.findByRole('tab', { name: 'Messages' })).toBeSelected();
  });

  it('explains an ambiguous total', async () => {
    await enterText('Total', '1.234');

    await pressControl(SEND_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(/could mean thousands or cents/);
  });

  it('clears the pre-filled values when consent is turned off', async () => {
    await pressControl(/^Read on this phone/, 'switch');

    expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('');
  });

  it('reports a full disk over the unchanged review', async () => {
    app.services.fileStorage.isDiskFull = true;

    await pressControl(SEND_LABEL);

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('Coastal Fuel');
  });

  it.each(['Requests', 'Documents'])(
    'offers a draft that was kept for later on %s',
    async (tabName) => {
      await pressControl('Close');

      await pressControl('Keep for later');
      await pressControl(tabName, 'tab');

      expect(screen.getByText('1 document to check and send')).toBeOnTheScreen();
    },
  );

  it('continues an interrupted navigation once the draft is kept', async () => {
    await runAndFlush(() => router.dismissTo('/documents'));

    await pressControl('Keep for later');

    expect(await screen.findByRole('tab', { name: 'Documents' })).toBeSelected();
  });

  it('deletes the files of a discarded draft', async () => {
    await pressControl('Close');

    await pressControl('Discard');

    expect(app.services.fileStorage.listAllPaths()).toEqual([]);
  });

  it('crops through the actions of a screen reader', async () => {
    await pressControl('Page 1 of 1');
    await pressControl('Crop');
    fireEvent(screen.getByTestId('crop-canvas'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });

    fireEvent(screen.getByLabelText('Top edge'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressControl('Done');

    const lastRender = app.services.imageEditor.renderCalls.at(-1);
    expect(lastRender?.edits.cropRegion).toMatchObject({ originY: 200, height: 3800 });
  });

  it('becomes a batch with each photo of "Add another receipt"', async () => {
    const { filePicker, imageEditor } = app.services;
    filePicker.enqueueResult([{ uri: imageEditor.addJpeg(), name: null }]);
    filePicker.enqueueResult([{ uri: imageEditor.addJpeg(), name: null }]);

    await pressControl('Add another receipt');

    expect(await screen.findByRole('button', { name: 'Send all 3' })).toBeOnTheScreen();
  });

  it('removes a page after confirmation', async () => {
    app.services.filePicker.enqueueResult([
      { uri: app.services.imageEditor.addJpeg(), name: null },
    ]);
    await pressControl('Add page');
    await pressControl(/^Camera/);
    await pressControl('Page 1 of 2');

    await pressControl('Remove page');
    await pressControl('Remove page');

    expect(await screen.findByRole('button', { name: 'Page 1 of 1' })).toBeOnTheScreen();
  });
});

describe('duplicate warning', () => {
  beforeEach(() => app.setOnline(false));

  it('appears for a receipt that is waiting in the upload queue', async () => {
    await pickReceipts(app);
    await pressControl(SEND_LABEL);

    await pickReceipts(app);

    expect(screen.getByText(/You may have sent this already/)).toBeOnTheScreen();
  });

  it('appears for a sent receipt when the network returns', async () => {
    app.server.setHandler('get', '/firms/{firmId}/documents/duplicates', () =>
      createPage([createDocument()]),
    );
    await pickReceipts(app);

    await app.setOnline(true);
    await advanceTime(1000);

    expect(screen.getByText(/You may have sent this already/)).toBeOnTheScreen();
  });
});

describe('several receipts', () => {
  it('sets the request and category of all while text is still being read', async () => {
    await pickReceipts(app, [RECEIPT_TEXT, createPendingPromise()]);
    await pressControl(/^Link to a request/);
    await pressControl(/^Fuel receipts/, 'radio');
    await pressControl('Other', 'radio');

    await pressControl('Send all 2');

    const expectedRequest = { body: { requestId: 'request-1', category: 'other' } };
    expect(getCreateRequests(app)).toMatchObject([expectedRequest, expectedRequest]);
  });

  it('shows an edit of one document in the list', async () => {
    await pickReceipts(app, [RECEIPT_TEXT, TEXT_WITHOUT_TOTAL]);
    await pressControl(/No total found/);

    await enterText('Total', '64');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: /Highway Roadhouse/ })).toHaveTextContent(/\$64\.00/);
  });

  it('offers no document for editing once Send all has started', async () => {
    await pickReceipts(app, [RECEIPT_TEXT, TEXT_WITHOUT_TOTAL]);
    jest.spyOn(app.services.fileStorage, 'copyFile').mockImplementationOnce(async () => {
      await waitForDelay(1000);
    });
    const row = screen.getByRole('button', { name: /Coastal Fuel/ });
    await pressControl('Send all 2');

    await runAndFlush(() => fireEvent.press(row));

    expect(screen.queryByText('Check details')).not.toBeOnTheScreen();
    await advanceTime(1000);
  });

  it('reviews the remaining document after the other is discarded', async () => {
    await pickReceipts(app, [RECEIPT_TEXT, TEXT_WITHOUT_TOTAL]);
    await pressControl(/Coastal Fuel/);

    await pressControl('Discard this document');
    await pressControl('Discard');

    expect(await screen.findByLabelText('Supplier')).toHaveDisplayValue('Highway Roadhouse');
  });
});
