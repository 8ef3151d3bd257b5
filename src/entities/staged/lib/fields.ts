import type { CategoryHours, CategoryId } from '@/entities/category/model';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import type { Box } from '@/shared/services/documentReader';

const PASSING_SCORE = 0.85;
export const FIELD_NAMES = ['title', 'provider', 'hours', 'completedOn', 'category'] as const;

export type FieldName = (typeof FIELD_NAMES)[number];

export interface FieldSource {
  pageIndex: number;
  box: Box;
}

export interface StagedField<Value> {
  value: null | Value;
  /** The likelihood that `value` is right, from 0 to 1. A null `value` scores 0. */
  score: number;
  /** Why the user should check the value, in the user's words. Null when `score` passes. */
  reason: null | string;
  source: FieldSource | null;
}

export interface StagedFields {
  title: StagedField<string>;
  provider: StagedField<string>;
  hours: StagedField<number>;
  completedOn: StagedField<CalendarDate>;
  category: StagedField<CategoryId>;
  /** Parts of `hours` that the certificate assigns to topics. When not empty, `category` fails. */
  categorySplit: CategoryHours[];
}

export const isPassingScore = (score: number) => score >= PASSING_SCORE;

export function getLowestScoringField(fields: StagedFields): StagedField<number | string> {
  return FIELD_NAMES.map((name) => fields[name]).reduce((lowest, field) =>
    field.score < lowest.score ? field : lowest,
  );
}

/** Rounds down, so a failing 0.849 reads "84%". */
export function formatScore(score: number): string {
  return `${Math.floor(Math.round(score * 10_000) / 100)}%`;
}
