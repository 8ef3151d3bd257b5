import type { Clipboard } from '@/shared/services/clipboard';

export interface FakeClipboard extends Clipboard {
  copiedTexts: string[];
}

export function createFakeClipboard(): FakeClipboard {
  const copiedTexts: string[] = [];

  return { copiedTexts, copyText: async (text) => void copiedTexts.push(text) };
}
