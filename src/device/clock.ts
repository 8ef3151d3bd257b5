import type { Clock } from '@/shared/services/clock';

export const deviceClock: Clock = { getTimeMs: () => Date.now() };
