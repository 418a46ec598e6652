/** What can go wrong with the embedded database's files, and what the operator can do about it. */

export interface Fault {
  /** The cause and the way out. */
  message: string;
  /** The database has to be opened anew. */
  fatal: boolean;
}

const LOG_LINE = /^(\w{5}) (ERROR|FATAL|PANIC):\s+(.+)/;
const NO_SPACE = /ENOSPC|EDQUOT|No space left|quota exceeded/i;

/** The SQLSTATE codes for failed reads and writes, missing files, and corrupt data. */
const BAD_FILES = /^(58|XX00[12])/;

export function explain(cause: string): string {
  return NO_SPACE.test(cause)
    ? 'The disk that holds DATA_DIR is full. Free some space, and alerts resume by themselves.'
    : `The database is damaged or unreadable (${cause}). Stop the backend, and restore the ` +
        'folder "database" in DATA_DIR from a backup or remove it. Apps register again when opened.';
}

/** Reads a line of PostgreSQL's log that starts with its SQLSTATE. */
export function readFault(line: string): Fault | undefined {
  const [, code = '', level, cause] = LOG_LINE.exec(line) ?? [];
  if (!cause) return undefined;
  const fatal = level !== 'ERROR' || NO_SPACE.test(cause);
  return fatal || BAD_FILES.test(code) ? { message: explain(cause), fatal } : undefined;
}

/** Windows and some network disks can't flush a folder, and that is no failure. */
export function throwIfFlushFailed(error: unknown): void {
  const { code } = error as NodeJS.ErrnoException;
  if (code !== 'EPERM' && code !== 'EINVAL') throw error;
}

/** A query's error quotes its values. Its cause doesn't. */
export function causeOf(error: Error): string {
  return (error.cause instanceof Error ? error.cause : error).message;
}
