import type { SharedFile, ShareSheet } from '@/shared/services/shareSheet';

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: SharedFile[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedFiles: SharedFile[] = [];

  return { sharedFiles, shareFile: async (file) => void sharedFiles.push(file) };
}
