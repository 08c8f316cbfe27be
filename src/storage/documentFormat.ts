import * as v from 'valibot';

export const DOCUMENT_VERSION = 1;

export type DocumentKey = 'themes' | 'results' | 'settings';

/** `damaged`: some content was invalid. `newer`: a later release wrote the document. */
export type DocumentCondition = 'intact' | 'damaged' | 'newer';

export interface DecodedContent<Value> {
  value: Value;
  isValid: boolean;
}

export interface DocumentFormat<Value> {
  key: DocumentKey;
  /** The value of a document that does not exist. */
  emptyValue: Value;
  decode(fields: Record<string, unknown>): DecodedContent<Value>;
  /** Builds a value from the complete objects found in a document that is not valid JSON. */
  salvage(objects: Record<string, unknown>[]): Value;
  encode(value: Value): Record<string, unknown>;
}

export const objectSchema = v.record(v.string(), v.unknown());

const jsonObjectSchema = v.pipe(v.string(), v.parseJson(), objectSchema);

/** Matches a JSON object that contains no other object. Every stored row has this form. */
const FLAT_OBJECT_PATTERN = /\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/g;

function findFlatObjects(text: string): Record<string, unknown>[] {
  return (text.match(FLAT_OBJECT_PATTERN) ?? []).flatMap(objectText => {
    const parsed = v.safeParse(jsonObjectSchema, objectText);
    return parsed.success ? [parsed.output] : [];
  });
}

/** Returns everything valid in `text`, and the document's condition. Never throws. */
export function decodeDocument<Value>(
  format: DocumentFormat<Value>,
  text: string,
): { value: Value; condition: DocumentCondition } {
  const parsed = v.safeParse(jsonObjectSchema, text);
  if (!parsed.success) {
    return { value: format.salvage(findFlatObjects(text)), condition: 'damaged' };
  }
  const { version } = parsed.output;
  const { value, isValid } = format.decode(parsed.output);
  if (typeof version === 'number' && version > DOCUMENT_VERSION) {
    return { value, condition: 'newer' };
  }
  return { value, condition: isValid && version === DOCUMENT_VERSION ? 'intact' : 'damaged' };
}

export function encodeDocument<Value>(format: DocumentFormat<Value>, value: Value): string {
  return JSON.stringify({ version: DOCUMENT_VERSION, ...format.encode(value) });
}
