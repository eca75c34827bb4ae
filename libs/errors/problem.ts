/** A failure whose message is written for the user. */
export class Problem extends Error {}

export class StorageFullError extends Problem {
  constructor(cause?: unknown) {
    super('Not enough storage to save', { cause });
  }
}

/** Nothing is wrong with the journal: another browser tab has it. */
export class OpenElsewhereError extends Problem {
  constructor() {
    super('Gylebook is open in another tab. Close that tab, then try again.');
  }
}

/** How SQLite, Android, iOS and browsers each say that the disk is full. */
const OUT_OF_SPACE =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|QuotaExceeded/i;

/** Gives a full disk its own error, and passes any other on as it is. */
export function rethrowStorageError(error: unknown): never {
  throw OUT_OF_SPACE.test(String(error)) ? new StorageFullError(error) : error;
}

/**
 * What to tell the user about a failure.
 *
 * @param otherwise Says what didn't happen, for a failure with no message of its own.
 */
export function explain(error: unknown, otherwise: string): string {
  return error instanceof Problem ? error.message : otherwise;
}
