import { normalizeText } from '@/shared/lib/normalizeText';

import type { ActivityFields } from '../model';

/** Two activities with equal keys are probably one course: the same day and the same title's letters. */
export function getActivityKey({
  title,
  completedOn,
}: Pick<ActivityFields, 'completedOn' | 'title'>): string {
  return `${completedOn} ${normalizeText(title).replace(/[^\p{L}\p{N}]/gu, '')}`;
}
