import { BackupError } from '../backup-error';

export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new BackupError('corrupt', `Entry is not JSON: ${String(error)}`);
  }
}
