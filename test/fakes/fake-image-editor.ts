import type { ImageEditor, ImageEdits, ImageSize, RenderedImage } from '@/src/device/image-editor';

import type { InMemoryFileStorage } from './in-memory-file-storage';

const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
const DEFAULT_SIZE: ImageSize = { width: 3000, height: 4000 };

/** Keeps sizes by content, so a copy of an image has the size of its source. */
export class FakeImageEditor implements ImageEditor {
  readonly renderCalls: { uri: string; edits: ImageEdits }[] = [];

  private readonly sizeByContent = new Map<Uint8Array, ImageSize | 'undecodable'>();
  private addedImageCount = 0;

  constructor(private readonly fileStorage: InMemoryFileStorage) {}

  /** Writes a temporary file with a JPEG signature and unique content, and returns its URI. */
  addJpeg(size: ImageSize = DEFAULT_SIZE): string {
    this.addedImageCount += 1;
    return this.writeJpeg(`image ${this.addedImageCount}`, size);
  }

  setImageSize(uri: string, size: ImageSize | 'undecodable'): void {
    this.sizeByContent.set(this.fileStorage.readFile(uri), size);
  }

  getUprightSize = (uri: string): Promise<ImageSize> => {
    return new Promise((resolve) => {
      const size = this.sizeByContent.get(this.fileStorage.readFile(uri)) ?? DEFAULT_SIZE;
      if (size === 'undecodable') {
        throw new Error(`The image at uri ${uri} cannot be decoded`);
      }
      resolve(size);
    });
  };

  /** Equal sources and equal edits give equal bytes. */
  renderJpeg = async (uri: string, edits: ImageEdits): Promise<RenderedImage> => {
    this.renderCalls.push({ uri, edits });
    const source = await this.getUprightSize(uri);
    const isSideways = edits.rotationDegrees === 90 || edits.rotationDegrees === 270;
    const rotatedSize = isSideways ? { width: source.height, height: source.width } : source;
    const { width, height } = edits.outputSize ?? edits.cropRegion ?? rotatedSize;
    const body = (await this.fileStorage.computeSha256(uri)) + JSON.stringify(edits);
    return { uri: this.writeJpeg(body, { width, height }), width, height };
  };

  private writeJpeg(body: string, size: ImageSize): string {
    const content = Buffer.concat([JPEG_SIGNATURE, Buffer.from(body)]);
    this.sizeByContent.set(content, size);
    return this.fileStorage.addTemporaryFile(content);
  }
}
