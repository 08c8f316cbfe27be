import { base32crockford } from '@scure/base';
import { buf as calculateCrc32 } from 'crc-32';

import { decodePayload, encodePayload, type SharedTheme } from './sharePayload';

export const SHARE_CODE_PREFIX = 'KHX';
export const MAX_IMPORT_LENGTH = 10_000;

const FORMAT_VERSION = 1;
const CODE_START_PATTERN = new RegExp(`${SHARE_CODE_PREFIX}(\\d)`, 'g');
const CHECKSUM_BYTE_COUNT = 4;
/** The shortest run of Base32 characters that decodes to whole bytes. */
const BASE32_BLOCK_LENGTH = 8;

export type ImportFailure = 'too_long' | 'not_found' | 'damaged' | 'newer_version' | 'unknown_font';

export type ImportResult =
  { theme: SharedTheme; failure?: undefined } | { theme?: undefined; failure: ImportFailure };

/** Returns the length byte, `payload` and a checksum that also covers `version`, in Base32. */
export function encodeFrame(version: number, payload: Uint8Array): string {
  const frame = new Uint8Array(1 + payload.length + CHECKSUM_BYTE_COUNT);
  frame.set([payload.length, ...payload]);
  const checksum = calculateCrc32([version, payload.length, ...payload]);
  new DataView(frame.buffer).setInt32(1 + payload.length, checksum);
  return base32crockford.encode(frame);
}

/** Returns the payload of the frame that `text` starts with. Throws if the frame is damaged. */
function decodeFrame(version: number, text: string): Uint8Array {
  const [payloadLength = 0] = base32crockford.decode(text.slice(0, BASE32_BLOCK_LENGTH));
  const frameLength = Math.ceil(((1 + payloadLength + CHECKSUM_BYTE_COUNT) * 8) / 5);
  const frame = base32crockford.decode(text.slice(0, frameLength));
  const payload = frame.subarray(1, 1 + payloadLength);
  if (encodeFrame(version, payload) !== base32crockford.encode(frame)) {
    throw new Error(`checksum does not match the payload of ${payloadLength} bytes`);
  }
  return payload;
}

function decodeCode(version: number, text: string): ImportResult {
  try {
    const payload = decodeFrame(version, text);
    if (version !== FORMAT_VERSION) {
      return { failure: version > FORMAT_VERSION ? 'newer_version' : 'damaged' };
    }
    const theme = decodePayload(payload);
    return theme ? { theme } : { failure: 'unknown_font' };
  } catch {
    return { failure: 'damaged' };
  }
}

export function createShareCode(theme: SharedTheme): string {
  return `${SHARE_CODE_PREFIX}${FORMAT_VERSION}${encodeFrame(FORMAT_VERSION, encodePayload(theme))}`;
}

/** Returns the theme of the first intact share code in `text`, or why there is none. */
export function findSharedTheme(text: string): ImportResult {
  if (text.length > MAX_IMPORT_LENGTH) {
    return { failure: 'too_long' };
  }
  // Chat and mail apps insert line breaks, quote marks and hyphens anywhere in a code.
  const compactText = text
    .normalize('NFKC')
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase();
  const results = Array.from(compactText.matchAll(CODE_START_PATTERN), match =>
    decodeCode(Number(match[1]), compactText.slice(match.index + match[0].length)),
  );
  return (
    results.find(result => result.theme) ??
    results.find(result => result.failure !== 'damaged') ??
    results[0] ?? { failure: 'not_found' }
  );
}
