import type { Credential, CredentialDraft, CycleRules } from '@/entities/credential/model';
import { pickCycleRules } from '@/entities/credential/service';
import { getCredentialTotals } from '@/entities/progress/lib/cycleTotals';
import { getProgress } from '@/entities/progress/lib/progress';
import type { Credit, Progress } from '@/entities/progress/model';
import type { CalendarDate } from '@/shared/lib/calendarDate';

type CredentialSource = CredentialDraft & Partial<Credential>;

/** Returns a stored credential without a database. Each of `renewals` adds a later cycle. */
export function toCredential(
  source: CredentialSource,
  ...renewals: Partial<CycleRules>[]
): Credential {
  const cycles = [{}, ...renewals].map((rules, cycleIndex) => ({
    ...pickCycleRules(source),
    ...rules,
    cycleIndex,
  }));
  const storedFields = {
    id: source.name,
    verifyResult: null,
    lastVerifiedAt: null,
    archivedAt: null,
    createdAt: 0,
    updatedAt: 0,
    cycleIndex: 0,
  };
  return { ...storedFields, ...source, ...cycles.at(-1), cycles };
}

let creditCount = 0;

export function createCredit(
  hours: number,
  completedOn: CalendarDate,
  overrides: Partial<Credit> = {},
): Credit {
  creditCount += 1;
  return {
    activityId: `activity-${creditCount}`,
    completedOn,
    hours,
    creditedHours: hours,
    category: 'general',
    categorySplit: [],
    ...overrides,
  };
}

/** Returns the progress of `source` on `today`, with `hoursByCategory` earned on its first day. */
export function createProgress(
  source: CredentialSource,
  today: CalendarDate,
  hoursByCategory: Record<string, number> = {},
): Progress {
  const credits = Object.entries(hoursByCategory).map(([category, hours]) =>
    createCredit(hours, source.cycleStart, { category }),
  );
  return getProgress(getCredentialTotals(toCredential(source), credits), today);
}
