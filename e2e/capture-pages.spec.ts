import { expect, type Page } from '@playwright/test';

import { expectAccessibleScreen } from './support/accessibility';
import { downloadFirmFile } from './support/accountant';
import { captureFiles, chooseFiles, sendDocument } from './support/capture';
import { addExifOrientation, drawImage, inspectImage } from './support/capture-files';
import { launchAsNewClient } from './support/sign-in';
import { test } from './support/test';

type RedRect = [x: number, y: number, width: number, height: number];

/** Each is 600 by 900 when upright, with a red square in its top left corner. */
const ROTATED_IMAGES: { orientation: number; width: number; height: number; redRect: RedRect }[] = [
  { orientation: 3, width: 600, height: 900, redRect: [450, 750, 150, 150] },
  { orientation: 6, width: 900, height: 600, redRect: [0, 450, 150, 150] },
  { orientation: 8, width: 900, height: 600, redRect: [750, 0, 150, 150] },
];

function getHandleCentre(page: Page, name: string) {
  return page.getByRole('slider', { name }).evaluate((handle) => {
    const { x, y, width, height } = handle.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

async function dragBottomRightCornerToCentre(page: Page) {
  const rightEdge = await getHandleCentre(page, 'Right edge');
  const bottomEdge = await getHandleCentre(page, 'Bottom edge');
  await page.mouse.move(rightEdge.x, bottomEdge.y);
  await page.mouse.down();
  await page.mouse.move(bottomEdge.x, rightEdge.y, { steps: 30 });
  await page.mouse.up();
}

for (const { orientation, redRect, ...size } of ROTATED_IMAGES) {
  test(`a cropped corner is upright for EXIF orientation ${orientation}`, async ({
    page,
    client,
  }) => {
    const photo = await drawImage(page, 'photo.jpg', { ...size, redRects: [redRect] });
    await captureFiles(page, 'Library', [addExifOrientation(photo, orientation)]);
    await page.getByRole('button', { name: 'Page 1 of 1' }).click();
    await page.getByRole('button', { name: 'Crop' }).click();

    await dragBottomRightCornerToCentre(page);
    await page.getByRole('button', { name: 'Done' }).click();

    const document = await sendDocument(page, client.userId);
    const file = await downloadFirmFile(client.userId, document.id);
    const image = await inspectImage(page, file, { x: 0.4, y: 0.25 });
    expect(image.isRed).toBe(true);
    expect(image.width / 600).toBeCloseTo(0.5, 1);
    expect(image.height / 900).toBeCloseTo(0.5, 1);
    expect(file.includes('Exif')).toBe(false);
  });
}

test('a very tall screenshot arrives as full-width pages', async ({ page, client }) => {
  const screenshot = await drawImage(page, 'screenshot.png', {
    width: 1080,
    height: 12_000,
    mimeType: 'image/png',
    redRects: [[0, 11_980, 1080, 20]],
  });
  await captureFiles(page, 'Library', [screenshot]);

  const document = await sendDocument(page, client.userId);

  expect(document.pageCount).toBe(6);
  const lastPage = await downloadFirmFile(client.userId, document.id, 5);
  expect(await inspectImage(page, lastPage, { x: 0.5, y: 0.998 })).toMatchObject({
    width: 1080,
    isRed: true,
  });
});

test('an added page can be moved to the front', async ({ page, client }) => {
  await captureFiles(page, 'Camera', [await drawImage(page, 'a.jpg', { width: 300, height: 400 })]);
  await page.getByRole('button', { name: 'Add page' }).click();
  await chooseFiles(page, 'Camera', [await drawImage(page, 'b.jpg', { width: 500, height: 400 })]);

  await page.getByRole('button', { name: 'Page 2 of 2' }).click();
  await page.getByRole('button', { name: 'Move earlier' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  const document = await sendDocument(page, client.userId);
  const firstPage = await downloadFirmFile(client.userId, document.id);
  expect(await inspectImage(page, firstPage)).toMatchObject({ width: 500 });
});

test('the page sheet and the crop screen are accessible', async ({ page }) => {
  await launchAsNewClient(page);
  await captureFiles(page, 'Camera', [await drawImage(page, 'a.jpg', { width: 300, height: 400 })]);

  await page.getByRole('button', { name: 'Page 1 of 1' }).click();
  await expectAccessibleScreen(page);
  await page.getByRole('button', { name: 'Crop' }).click();

  await expect(page.getByRole('slider')).toHaveCount(4);
  await expectAccessibleScreen(page);
});
