import { sha256 } from 'js-sha256';

/** The size and checksum that a manifest lists for a file that contains `text`. */
export function describeFile(text: string) {
  const bytes = new TextEncoder().encode(text);
  return { byteCount: bytes.length, sha256: sha256(bytes) };
}
