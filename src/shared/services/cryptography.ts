export interface Cryptography {
  createUuid(): string;
  /** Returns the digest as 64 lowercase hexadecimal digits. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
