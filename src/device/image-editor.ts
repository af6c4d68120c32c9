export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageRegion extends ImageSize {
  originX: number;
  originY: number;
}

/** Applied to the upright image in this order: rotation, crop, resize. */
export interface ImageEdits {
  rotationDegrees?: 0 | 90 | 180 | 270;
  cropRegion?: ImageRegion;
  outputSize?: ImageSize;
}

export interface RenderedImage extends ImageSize {
  uri: string;
}

export interface ImageEditor {
  /** Resolves to the size after EXIF orientation. Rejects when the image cannot be decoded. */
  getUprightSize: (uri: string) => Promise<ImageSize>;
  /** Writes a temporary upright JPEG without EXIF, in which transparent pixels are white. */
  renderJpeg: (uri: string, edits: ImageEdits) => Promise<RenderedImage>;
}
