/** Why a file cannot be restored. `invalidData` is an intact archive whose rows break a rule. */
export type BackupErrorReason =
  | 'foreign'
  | 'truncated'
  | 'corrupt'
  | 'newer'
  | 'tooLarge'
  | 'invalidData';

export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
