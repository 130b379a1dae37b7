export const BACKUP_FORMAT = 'tillsince-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';

export const MEGABYTE = 1_000_000;
export const MAX_BACKUP_DDAY_COUNT = 50_000;
export const MAX_MANIFEST_MEGABYTES = 100;
export const MAX_BACKUP_PHOTO_MEGABYTES = 30;

/** Directories in the temporary directory of `BackupFiles`. */
export const EXPORT_DIRECTORY = 'export';
export const RESTORE_DIRECTORY = 'restore';
