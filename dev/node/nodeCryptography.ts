import { createHash, randomUUID } from 'node:crypto';

import type { Cryptography } from '@/shared/services/cryptography';

export const nodeCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};
