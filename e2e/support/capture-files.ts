import type { Page } from '@playwright/test';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface Drawing {
  width: number;
  height: number;
  mimeType?: string;
  lines?: string[];
  /** Each is filled with red, as [x, y, width, height]. */
  redRects?: [number, number, number, number][];
}

export const HARDWARE_RECEIPT_LINES = [
  'NORTHSIDE HARDWARE',
  'TAX INVOICE',
  'ABN 51 824 753 556',
  '07/01/2026 09:14',
  'COPPER PIPE    86.40',
  'BALL VALVE    62.10',
  'TOTAL    $148.50',
  'GST INCLUDED    13.50',
  'EFTPOS    148.50',
];

/** Draws on a white canvas with the app's own font, so that the result needs no system font. */
export async function drawImage(page: Page, name: string, drawing: Drawing): Promise<TestFile> {
  const options = { mimeType: 'image/jpeg', lines: [], redRects: [], ...drawing };
  const base64 = await page.evaluate(({ width, height, mimeType, lines, redRects }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.fillStyle = 'red';
    redRects.forEach((rect) => context.fillRect(...rect));
    context.fillStyle = 'black';
    context.font = '36px PlusJakartaSans_500Medium';
    context.letterSpacing = '1px';
    context.wordSpacing = '10px';
    lines.forEach((line, lineIndex) => context.fillText(line, 60, 100 + lineIndex * 64));
    return canvas.toDataURL(mimeType).replace(/^.*,/, '');
  }, options);
  return { name, mimeType: options.mimeType, buffer: Buffer.from(base64, 'base64') };
}

export function drawReceipt(page: Page, name = 'receipt.jpg', lines = HARDWARE_RECEIPT_LINES) {
  return drawImage(page, name, { width: 600, height: 760, lines });
}

/** Inserts an APP1 segment whose only tag is the orientation. */
export function addExifOrientation(jpeg: TestFile, orientation: number): TestFile {
  const segment = Buffer.concat([
    Buffer.from('ffe10022', 'hex'),
    Buffer.from('Exif\0\0MM'),
    Buffer.from(`002a0000000800010112000300000001000${orientation}000000000000`, 'hex'),
  ]);
  const buffer = Buffer.concat([jpeg.buffer.subarray(0, 2), segment, jpeg.buffer.subarray(2)]);
  return { ...jpeg, buffer };
}

/** Returns one blank A4 page, padded to `sizeBytes`. */
export function createPdf(name: string, sizeBytes = 1000): TestFile {
  const buffer = Buffer.alloc(sizeBytes, ' ');
  buffer.write(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF`);
  return { name, mimeType: 'application/pdf', buffer };
}

/** Resolves to the image's size, and whether the pixel at the given fractions of it is red. */
export function inspectImage(page: Page, image: Buffer, point = { x: 0, y: 0 }) {
  return page.evaluate(
    async ({ base64, x, y }) => {
      const response = await fetch(`data:image/jpeg;base64,${base64}`);
      const bitmap = await createImageBitmap(await response.blob());
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context?.drawImage(bitmap, 0, 0);
      const [red = 0, green = 0] = context?.getImageData(x * width, y * height, 1, 1).data ?? [];
      return { width, height, isRed: red - green > 128 };
    },
    { base64: image.toString('base64'), ...point },
  );
}
