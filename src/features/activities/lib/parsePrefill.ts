import { z } from 'zod';

import { getCategoryName, parseCategoryName } from '@/entities/category/lib/categoryName';
import type { Credential } from '@/entities/credential/model';
import type { CalendarDate } from '@/shared/lib/calendarDate';

import { createFieldSchemas } from './activitySchema';
import type { InitialActivityValues } from './formValues';

const PARAMETER_LABELS = {
  title: 'title',
  provider: 'provider',
  hours: 'hours',
  completedOn: 'date',
  category: 'category',
  credentialId: 'license',
};

type ParameterName = keyof typeof PARAMETER_LABELS;

export type PrefillParameters = Partial<Record<ParameterName, string | string[]>>;

interface Prefill {
  values: InitialActivityValues;
  /** Names the parameters that were invalid, in the user's words. */
  warning: null | string;
}

/** An invalid parameter leaves its field empty, and never falls back to a plausible default. */
export function parsePrefill(
  parameters: PrefillParameters,
  today: CalendarDate,
  credentials: Credential[],
): Prefill {
  const schemas = createFieldSchemas(today);
  const invalidLabels: string[] = [];

  function parseParameter<Value>(name: ParameterName, schema: z.ZodType<Value>): undefined | Value {
    const result = parameters[name] ? schema.safeParse(parameters[name]) : null;
    if (result?.error) {
      invalidLabels.push(PARAMETER_LABELS[name]);
    }
    return result?.data;
  }

  const activeIds = credentials.filter(({ archivedAt }) => archivedAt === null).map(({ id }) => id);
  const values = {
    title: parseParameter('title', schemas.title),
    provider: parseParameter('provider', schemas.provider),
    hours: parseParameter('hours', schemas.hours),
    completedOn: parameters.completedOn
      ? parseParameter('completedOn', schemas.completedOn)
      : today,
    category: parseParameter(
      'category',
      schemas.title.transform((name) => parseCategoryName(getCategoryName(name))),
    ),
    links: parseParameter(
      'credentialId',
      z.enum(activeIds).transform((credentialId) => [{ credentialId, hours: null }]),
    ),
  };

  return {
    values,
    warning:
      invalidLabels.length === 0
        ? null
        : `Part of this link wasn’t valid and was left out: ${invalidLabels.join(', ')}.`,
  };
}
