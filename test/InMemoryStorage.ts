import type { SharedStorage } from '../src/storage/SharedStorage';

export class InMemoryStorage implements SharedStorage {
  readonly documents: Map<string, string>;
  /** The key of each successful write, in order. */
  readonly writtenKeys: string[] = [];

  private writeFailure: { code: string; remainingWriteCount: number } | undefined;
  private writeRelease: Promise<void> | undefined;
  private readonly unreadableKeys = new Set<string>();

  constructor(documents: Record<string, string> = {}) {
    this.documents = new Map(Object.entries(documents));
  }

  /** Rejects one write, after `skippedWriteCount` successful ones. */
  failNextWrite({ code = 'write_failed', skippedWriteCount = 0 } = {}): void {
    this.writeFailure = { code, remainingWriteCount: skippedWriteCount };
  }

  /** Keeps writes pending until the returned function is called. */
  holdWrites(): () => void {
    let releaseWrites = (): void => {};
    this.writeRelease = new Promise(resolve => {
      releaseWrites = resolve;
    });
    return releaseWrites;
  }

  failNextRead(key: string): void {
    this.unreadableKeys.add(key);
  }

  async read(key: string): Promise<string | null> {
    if (this.unreadableKeys.delete(key)) {
      throw new Error(`Simulated read failure for key "${key}"`);
    }
    return this.documents.get(key) ?? null;
  }

  async write(key: string, json: string): Promise<void> {
    await this.writeRelease;
    if (this.writeFailure && this.writeFailure.remainingWriteCount-- === 0) {
      const { code } = this.writeFailure;
      this.writeFailure = undefined;
      throw Object.assign(new Error(`Simulated write failure for key "${key}"`), { code });
    }
    this.documents.set(key, json);
    this.writtenKeys.push(key);
  }

  /** Returns the parsed document, or undefined if it does not exist. */
  parseDocument(key: string) {
    const text = this.documents.get(key);
    return text === undefined ? undefined : JSON.parse(text);
  }
}
