import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';

/** The size and checksum that a manifest lists for a file that contains `text`. */
export function describeFile(text: string) {
  const bytes = utf8ToBytes(text);
  return { byteCount: bytes.length, sha256: bytesToHex(sha256(bytes)) };
}
