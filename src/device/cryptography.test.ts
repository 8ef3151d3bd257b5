import { expect, test, vi } from 'vitest';

import { deviceCryptography } from './cryptography';

vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: crypto.subtle.digest.bind(crypto.subtle),
  randomUUID: vi.fn(),
}));

test('computeSha256 returns zero-padded lowercase hexadecimal', async () => {
  expect(await deviceCryptography.computeSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
