import { yieldToEventLoop } from '@/shared/lib/yieldToEventLoop';

/** A yield costs a frame on a phone, which is longer than copying a small PDF takes. */
const TIME_SLICE_MS = 50;

/** Yields when the time slice has elapsed, and rejects when the export was cancelled. */
export type Checkpoint = () => Promise<void>;

export function createCheckpoint(signal: AbortSignal): Checkpoint {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    // React Native's AbortSignal has no `throwIfAborted`.
    if (signal.aborted) {
      throw new Error('signal was aborted');
    }
  };
}
