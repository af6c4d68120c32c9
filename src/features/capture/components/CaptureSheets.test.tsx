import { screen } from '@testing-library/react-native';

import { getCreateRequests, pickReceipts } from '@/test/capture-steps';
import { createDocumentRequest, createPage, HARBOUR_FIRM, RIDGELINE_FIRM } from '@/test/fixtures';
import { enterText, pressControl, runAndFlush, TestApp } from '@/test/test-app';
import { FakeDocumentRoutes } from '@/test/uploads/fake-document-routes';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  new FakeDocumentRoutes(app.server, app.services.fileStorage);
});

function sharePdf(content = 'electricity') {
  const uri = app.services.fileStorage.addTemporaryFile(`%PDF-1.7 ${content}`);
  app.services.fileSharing.emitIncomingFiles([{ uri, name: 'invoice.pdf' }]);
}

it('links to the system settings when the camera is denied', async () => {
  app.services.filePicker.isCameraDenied = true;
  await app.launchSignedIn();
  await pressControl('Capture');
  await pressControl(/^Camera/);

  await pressControl('Open settings');

  expect(app.services.systemUi.settingsOpenCount).toBe(1);
});

it('offers a draft with its request after a restart without a network', async () => {
  app.server.setHandler('get', '/firms/{firmId}/requests', () =>
    createPage([createDocumentRequest()]),
  );
  app.services.filePicker.enqueueResult([{ uri: app.services.imageEditor.addJpeg(), name: null }]);
  await app.launchSignedIn('/requests/request-1');
  await pressControl('Add document');
  await pressControl(/^Camera/);
  await app.setOnline(false);

  await app.restart();
  await pressControl(/1 document to check and send/);

  expect(await screen.findByRole('button', { name: /Linked request/ })).toHaveTextContent(
    /Fuel receipts/,
  );
});

describe('incoming share', () => {
  it('opens the review at launch', async () => {
    sharePdf();

    await app.launchSignedIn();

    expect(await screen.findByText('invoice.pdf')).toBeOnTheScreen();
  });

  it('is imported once when it is reported twice', async () => {
    await app.launchSignedIn();

    await runAndFlush(() => {
      sharePdf();
      sharePdf();
    });

    expect(app.services.fileStorage.listAllPaths()).toHaveLength(1);
  });

  it('refuses an oversized file without reading it', async () => {
    const computeSha256 = jest.spyOn(app.services.fileStorage, 'computeSha256');
    jest.spyOn(app.services.fileStorage, 'getFileSize').mockResolvedValue(2_000_000_000);
    await app.launchSignedIn();

    await runAndFlush(sharePdf);

    expect(screen.getByText("A file can't be larger than 25 MB")).toBeOnTheScreen();
    expect(computeSha256).not.toHaveBeenCalled();
  });

  it('opens the review after sign-in', async () => {
    sharePdf();
    await app.launch();

    await enterText('Email', 'sam@example.com');
    await pressControl('Send code');
    await enterText('6-digit code', '123456');

    expect(await screen.findByText('invoice.pdf')).toBeOnTheScreen();
  });

  it('waits until the client has a firm', async () => {
    app.server.setFirms([]);
    sharePdf();
    await app.launchSignedIn();

    app.server.setFirms([HARBOUR_FIRM]);
    await app.setAppState('active');

    expect(await screen.findByText('invoice.pdf')).toBeOnTheScreen();
  });

  describe('with several firms', () => {
    beforeEach(async () => {
      app.server.setFirms([HARBOUR_FIRM, RIDGELINE_FIRM]);
      await app.launchSignedIn();
      await runAndFlush(sharePdf);
    });

    it('goes to the firm that the client chooses', async () => {
      await pressControl(/Ridgeline Tax/);
      await pressControl('Send to Ridgeline Tax');

      expect(getCreateRequests(app)).toMatchObject([{ path: { firmId: RIDGELINE_FIRM.id } }]);
    });

    it('says that nothing was added when the client closes the sheet', async () => {
      await pressControl('Close');

      expect(screen.getByText('Nothing was added.')).toBeOnTheScreen();
    });

    it('keeps a share of the same name that arrives before the choice', async () => {
      await runAndFlush(() => sharePdf('water'));

      await pressControl(/Ridgeline Tax/);
      await pressControl(/Ridgeline Tax/);

      expect(await screen.findByRole('button', { name: 'Send all 2' })).toBeOnTheScreen();
    });
  });
});

it('offers a copy of a draft whose firm removed the client while the app was closed', async () => {
  await app.launchSignedIn();
  await pickReceipts(app);
  app.server.setFirms([]);
  await app.restart();

  await pressControl(/Save a copy/);

  expect(app.services.fileSharing.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
});

describe('when one of two firms removes the client during a review', () => {
  beforeEach(async () => {
    app.server.setFirms([HARBOUR_FIRM, RIDGELINE_FIRM]);
    await app.launchSignedIn();
    await pickReceipts(app);
    app.server.setFirms([RIDGELINE_FIRM]);
    await app.emitServerEvent('membership:removed', { firmId: HARBOUR_FIRM.id });
  });

  it("leaves the draft out of another firm's batch", async () => {
    await pressControl('Close');

    await pickReceipts(app);
    await pressControl('Send to Ridgeline Tax');

    expect(getCreateRequests(app)).toHaveLength(1);
  });

  it('moves the draft to another firm on request', async () => {
    await pressControl('Move to Ridgeline Tax');
    await pressControl('Send to Ridgeline Tax');

    expect(getCreateRequests(app)).toMatchObject([
      { path: { firmId: RIDGELINE_FIRM.id }, body: { supplier: 'Coastal Fuel' } },
    ]);
  });
});
