import { expect, it } from 'vitest';

import { DECODE_CHUNK_BYTE_COUNT, decodeUtf8 } from './decodeUtf8';

it.each([1, 2, 3])(
  'decodes a character with %i of 4 bytes in the first chunk',
  async (byteCount) => {
    const text = `${'a'.repeat(DECODE_CHUNK_BYTE_COUNT - byteCount)}🩺é`;
    expect(await decodeUtf8(new TextEncoder().encode(text))).toBe(text);
  },
);
