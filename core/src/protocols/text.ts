import { utf8 } from '@scure/base';

/** Text from a device, without its padding. Null if it is empty or not UTF-8. */
export function decodeText(bytes: Uint8Array): string | null {
  const end = bytes.indexOf(0);
  try {
    return utf8.encode(end < 0 ? bytes : bytes.subarray(0, end)).trim() || null;
  } catch {
    return null;
  }
}
