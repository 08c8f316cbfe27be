import { v4 as createUuid } from 'uuid';

import {
  decodeDocument,
  encodeDocument,
  type DocumentCondition,
  type DocumentFormat,
  type DocumentKey,
} from './documentFormat';
import type { SharedStorage } from './SharedStorage';
import { NewerVersionError } from './storageErrors';

export interface StorageNotice {
  documentKey: DocumentKey;
  condition: Exclude<DocumentCondition, 'intact'>;
}

/** One document and its in-memory value. The caller runs one operation at a time. */
export class StoredDocument<Value> {
  /** Undefined until a read succeeds; changes only after a write succeeds. */
  value: Value | undefined;
  condition: DocumentCondition = 'intact';
  /** Set by a read that finds the document not intact, and kept until it is acknowledged. */
  notice: StorageNotice | undefined;

  private readonly storage: SharedStorage;
  private readonly format: DocumentFormat<Value>;
  /** Invalid content that has no backup yet. */
  private damagedText: string | undefined;

  constructor(storage: SharedStorage, format: DocumentFormat<Value>) {
    this.storage = storage;
    this.format = format;
  }

  /** Reads storage once. After a rejected read, the next call reads again. */
  async read(): Promise<Value> {
    if (this.value !== undefined) {
      return this.value;
    }
    const text = await this.storage.read(this.format.key);
    if (text === null) {
      this.value = this.format.emptyValue;
      return this.value;
    }
    const { value, condition } = decodeDocument(this.format, text);
    this.value = value;
    this.condition = condition;
    this.notice = condition === 'intact' ? undefined : { documentKey: this.format.key, condition };
    this.damagedText = condition === 'damaged' ? text : undefined;
    return value;
  }

  /** Writes `transform(value)`, after backing up any invalid content that it replaces. */
  async update(transform: (value: Value) => Value): Promise<void> {
    const value = transform(await this.read());
    this.assertWritable();
    if (this.damagedText !== undefined) {
      await this.storage.write(`${this.format.key}-backup-${createUuid()}`, this.damagedText);
      this.damagedText = undefined;
    }
    await this.storage.write(this.format.key, encodeDocument(this.format, value));
    this.value = value;
    this.condition = 'intact';
  }

  assertWritable(): void {
    if (this.condition === 'newer') {
      throw new NewerVersionError(this.format.key);
    }
  }

  /** Clears the notice. A damaged document is backed up and rewritten with its valid content. */
  async acknowledgeNotice(): Promise<void> {
    this.notice = undefined;
    if (this.condition === 'damaged') {
      await this.update(value => value);
    }
  }
}
