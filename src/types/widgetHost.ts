import type { Rect, Size } from './geometry';
import type { WidgetContent } from './widget';
import type { WidgetSnapshot } from './widgetSnapshot';

/** A widget on the Android home screen. */
export interface WidgetInstance {
  widgetId: string;
  size: Size;
}

export interface WidgetDrawing {
  content: WidgetContent;
  /** A JPEG with the aspect ratio of `content.layout.photoRect`. */
  imageUri: string | null;
  linkUri: string;
}

export interface AndroidWidgetHost {
  platform: 'android';
  listInstances(): Promise<WidgetInstance[]>;
  drawWidget(widgetId: string, drawing: WidgetDrawing): Promise<void>;
  /** Sets the one alarm that runs the widget task with the app closed. */
  scheduleRefresh(epochMs: number): void;
  cancelRefresh(): void;
  /** Resolves to whether the launcher shows its prompt, not to whether the user confirms it. */
  requestPin(): Promise<boolean>;
}

export interface IosWidgetHost {
  platform: 'ios';
  /** Replaces the snapshot file atomically and reloads the widget timelines. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export type WidgetHost = AndroidWidgetHost | IosWidgetHost;

/** A JPEG cropped from a photo. All lengths are whole pixels. */
export interface WidgetImage {
  fileName: string;
  photoUri: string;
  cropRect: Rect;
  outputSize: Size;
}

/** The directory of cropped JPEGs that widgets read. */
export interface WidgetImageStorage {
  writeImage(image: WidgetImage): Promise<void>;
  resolveUri(fileName: string): string;
  listFileNames(): string[];
  deleteImage(fileName: string): void;
}
