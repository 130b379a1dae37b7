import { NO_PHOTO } from '../../constants/photo';
import type { WidgetContent } from '../../types/widget';
import type { WidgetImage } from '../../types/widgetHost';
import { computeCropRect, getPhotoSize, limitSize } from '../../utils/cropRect';
import type { AppServices } from '../appServices';
import { findDDay } from '../database/ddayRepository';
import { listWidgetConfigs } from '../database/widgetRepository';
import { createWidgetContent, type WidgetEnvironment, type WidgetSource } from './widgetContent';

const PIXELS_PER_POINT = 3;
/** WidgetKit refuses to archive an image that has many more pixels than the widget. */
const MAX_IMAGE_DIMENSION = 800;

export interface PreparedWidget {
  content: WidgetContent;
  imageFileName: string | null;
}

function createFileNamePrefix(photoUri: string): string {
  return `${photoUri.replace(/[/.]/g, '_')}_`;
}

function describeImage({ photo, layout: { photoRect } }: WidgetContent): WidgetImage | null {
  if (!photo || !photoRect) return null;
  const exactRect = computeCropRect(getPhotoSize(photo), photo, photoRect.width / photoRect.height);
  const cropRect = {
    x: Math.floor(exactRect.x),
    y: Math.floor(exactRect.y),
    width: Math.max(1, Math.floor(exactRect.width)),
    height: Math.max(1, Math.floor(exactRect.height)),
  };
  const displayedDimension = Math.max(photoRect.width, photoRect.height) * PIXELS_PER_POINT;
  const outputSize = limitSize(cropRect, Math.min(displayedDimension, MAX_IMAGE_DIMENSION));
  // The name holds every input, so an existing file with this name is always up to date.
  const geometry = [...Object.values(cropRect), outputSize.width].join('_');
  const fileName = `${createFileNamePrefix(photo.photoUri)}${geometry}.jpg`;
  return { fileName, photoUri: photo.photoUri, cropRect, outputSize };
}

/**
 * Creates a widget's content and writes its cropped JPEG unless that exists. When the JPEG cannot
 * be written, the result is the text-only content, so that the count is still current.
 */
export async function prepareWidget(
  services: AppServices,
  source: WidgetSource,
  environment: WidgetEnvironment,
): Promise<PreparedWidget> {
  const { widgetImageStorage, logError } = services;
  const content = createWidgetContent(source, environment);
  const image = describeImage(content);
  if (!image || !source.dday) return { content, imageFileName: null };

  try {
    if (!widgetImageStorage.listFileNames().includes(image.fileName)) {
      await widgetImageStorage.writeImage(image);
    }
    return { content, imageFileName: image.fileName };
  } catch (error) {
    logError(`writeImage failed for fileName ${image.fileName}`, error);
    return prepareWidget(
      services,
      { ...source, dday: { ...source.dday, ...NO_PHOTO } },
      environment,
    );
  }
}

export function deleteUnusedImages(
  { widgetImageStorage }: AppServices,
  usedFileNames: readonly (string | null)[],
): void {
  for (const fileName of widgetImageStorage.listFileNames()) {
    if (!usedFileNames.includes(fileName)) widgetImageStorage.deleteImage(fileName);
  }
}

/** Deletes the images of each photo that no widget's D-day has. It makes no call to the widget host. */
export function deleteImagesOfUnusedPhotos(services: AppServices): void {
  const { database, widgetImageStorage } = services;
  const usedPrefixes = listWidgetConfigs(database)
    .flatMap(({ ddayId }) => findDDay(database, ddayId)?.photoUri ?? [])
    .map(createFileNamePrefix);
  const usedFileNames = widgetImageStorage
    .listFileNames()
    .filter((fileName) => usedPrefixes.some((prefix) => fileName.startsWith(prefix)));
  deleteUnusedImages(services, usedFileNames);
}
