/**
 * The part of a photo that the user framed. Scale 1 is the largest 4:3 rectangle in the photo.
 * Offsets are the frame center minus the photo center, as fractions of the photo's width and
 * height, positive to the right and down.
 */
export interface PhotoFraming {
  frameScale: number;
  frameOffsetX: number;
  frameOffsetY: number;
}

export interface StoredPhoto {
  /** Relative to the document directory, whose absolute path changes with each iOS app update. */
  photoUri: string;
  photoWidth: number;
  photoHeight: number;
}

export type FramedPhoto = StoredPhoto & PhotoFraming;

/** The photo columns of a D-day. The three nullable fields are null together. */
export interface PhotoFields extends PhotoFraming {
  photoUri: string | null;
  photoWidth: number | null;
  photoHeight: number | null;
}

export type PhotoExtension = 'jpg' | 'png';

export interface PickedPhoto {
  temporaryUri: string;
  mimeType: string | null;
}

export interface PhotoPicker {
  /** Opens the system photo picker. Resolves to null when the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** The result of a pick during which Android destroyed the activity, else null. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
  /** Deletes the picker's temporary file and every cached copy of it. */
  releasePhoto(pickedPhoto: PickedPhoto): Promise<void>;
}

/** The app's private photo files. Every `photoUri` is relative to the document directory. */
export interface PhotoStorage {
  /**
   * Re-encodes the image at `sourceUri`, without metadata and scaled down to at most
   * `maxDimension` pixels, in the format of `photoUri`'s extension. Rejects an unreadable image.
   */
  writePhoto(sourceUri: string, photoUri: string, maxDimension: number): Promise<StoredPhoto>;
  /** The absolute URI that an image component can load. */
  resolveUri(photoUri: string): string;
  hasPhoto(photoUri: string): boolean;
  listPhotoUris(): string[];
  /** Does nothing when the file does not exist. */
  deletePhoto(photoUri: string): void;
}
