export type BackupProblem =
  | {
      code:
        | 'notBackup'
        | 'damaged'
        | 'unreadableManifest'
        | 'encrypted'
        | 'severalBackups'
        | 'newerVersion';
    }
  | { code: 'unsafePath'; path: string }
  | { code: 'tooManyDDays'; limit: number }
  | { code: 'manifestTooLarge' | 'photoTooLarge' | 'lowSpace'; megabytes: number }
  | { code: 'invalidField'; field: string }
  | { code: 'invalidDDay'; position: number; title: string; field: string };

/** A reason to refuse a backup file that the app can explain to the user. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, cause?: unknown) {
    super(`Backup file rejected: ${JSON.stringify(problem)}`, { cause });
    this.problem = problem;
  }
}
