import type { Cryptography } from '@/shared/services/cryptography';

export const browserCryptography: Cryptography = {
  createUuid: () => crypto.randomUUID(),
  async computeSha256(bytes) {
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as BufferSource));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
