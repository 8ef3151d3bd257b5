import type { Span } from './page';

/** Replaces each of the sorted `spans` with tildes of the same length, so offsets stay valid. */
export function maskSpans(text: string, spans: Span[]): string {
  let maskedText = '';
  for (const { start, end } of spans) {
    maskedText += text.slice(maskedText.length, start);
    maskedText += '~'.repeat(Math.max(0, end - maskedText.length));
  }
  return maskedText + text.slice(maskedText.length);
}
