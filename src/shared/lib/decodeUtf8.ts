import { yieldToEventLoop } from './yieldToEventLoop';

export const DECODE_CHUNK_BYTE_COUNT = 65_536;

/** Yields between chunks, because the phone's `TextDecoder` is a slow JavaScript polyfill. */
export async function decodeUtf8(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTE_COUNT) {
    if (offset > 0) {
      await yieldToEventLoop();
    }
    const chunk = bytes.subarray(offset, offset + DECODE_CHUNK_BYTE_COUNT);
    text += decoder.decode(chunk, { stream: true });
  }
  return text + decoder.decode();
}
