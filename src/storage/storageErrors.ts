export class NewerVersionError extends Error {
  readonly code = 'newer_version';

  constructor(documentKey: string) {
    super(`Document "${documentKey}" has a newer format version and must not be overwritten`);
  }
}

export type WriteFailureCause = 'disk_full' | 'newer_version';

/** Returns the cause of a rejected write if users can act on it. */
export function findWriteFailureCause(error: unknown): WriteFailureCause | undefined {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return code === 'disk_full' || code === 'newer_version' ? code : undefined;
}
