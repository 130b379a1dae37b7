import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import TillsinceSystem from '../../modules/tillsince-system';
import appIdentity from '../constants/appIdentity.json';

export function createDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

/** Creates a directory that no cloud backup includes. On Android the manifest's backup rules do that. */
export function createPrivateDirectory(directory: Directory): void {
  createDirectory(directory);
  if (Platform.OS === 'ios') TillsinceSystem.excludeFromBackup(directory.uri);
}

export function listFileNames(directory: Directory): string[] {
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The directory that the widgets can read: the App Group on iOS, the document directory on Android. */
export function getWidgetContainer(): Directory {
  if (Platform.OS !== 'ios') return Paths.document;
  const container: Directory | undefined = Paths.appleSharedContainers[appIdentity.iosAppGroup];
  if (!container)
    throw new Error(`App Group ${appIdentity.iosAppGroup} is missing from the app's entitlements`);
  return container;
}
