/** Storage that the app writes and the keyboards read. */
export interface SharedStorage {
  /** Resolves null when the document does not exist; rejects on an I/O error. */
  read(key: string): Promise<string | null>;
  /** Replaces the document atomically. A full disk rejects with `code` "disk_full". */
  write(key: string, json: string): Promise<void>;
}
