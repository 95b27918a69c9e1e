/** Returns the longest prefix of whole code points whose UTF-8 encoding fits in `maxByteCount`. */
export function truncateUtf8(text: string, maxByteCount: number): string {
  const prefixBytes = new TextEncoder().encode(text).subarray(0, maxByteCount);
  // In streaming mode the decoder holds back an incomplete last code point.
  return new TextDecoder().decode(prefixBytes, { stream: true });
}
