import type { MatchableActivity } from '@/entities/activity/lib/matching';
import { getAutoMatchLinks } from '@/entities/activity/lib/matching';
import type { ActivityDraft } from '@/entities/activity/model';
import { type CategoryId, GENERAL_CATEGORY } from '@/entities/category/model';
import type { Credential } from '@/entities/credential/model';
import type { StagedFields } from '@/entities/staged/lib/fields';
import {
  formatHoursNumber,
  formatOptionalHours,
  MAX_ACTIVITY_HOURS,
  parseHours,
} from '@/shared/lib/hours';

export type InitialActivityValues = Partial<Omit<ActivityDraft, 'certificateId'>>;

export interface ActivityFormValues {
  title: string;
  provider: string;
  hours: string;
  completedOn: string;
  category: CategoryId;
  categorySplit: { category: CategoryId; hours: string }[];
  notes: string;
  /** By credential id. A credential without an entry follows the auto-match rule. */
  linkChoices: Record<string, boolean>;
  /** By credential id. Blank means the activity's own hours. */
  linkHours: Record<string, string | undefined>;
}

export function createFormValues({
  categorySplit = [],
  links = [],
  ...values
}: InitialActivityValues): ActivityFormValues {
  return {
    title: values.title ?? '',
    provider: values.provider ?? '',
    hours: formatOptionalHours(values.hours),
    completedOn: values.completedOn ?? '',
    category: values.category ?? GENERAL_CATEGORY,
    categorySplit: categorySplit.map((part) => ({ ...part, hours: formatHoursNumber(part.hours) })),
    notes: values.notes ?? '',
    linkChoices: Object.fromEntries(links.map((link) => [link.credentialId, true])),
    linkHours: Object.fromEntries(
      links.map((link) => [link.credentialId, formatOptionalHours(link.hours)]),
    ),
  };
}

export function getStagedValues(fields: StagedFields): InitialActivityValues {
  return {
    title: fields.title.value ?? undefined,
    provider: fields.provider.value ?? undefined,
    hours: fields.hours.value ?? undefined,
    completedOn: fields.completedOn.value ?? undefined,
    category: fields.category.value ?? undefined,
    categorySplit: fields.categorySplit,
  };
}

/** Reads incomplete values, so that matching can run while the user types. */
export function getMatchableActivity(values: ActivityFormValues): MatchableActivity {
  return {
    completedOn: values.completedOn,
    category: values.category,
    hours: parseHours(values.hours) || MAX_ACTIVITY_HOURS,
    categorySplit: values.categorySplit.map((part) => ({
      ...part,
      hours: parseHours(part.hours) ?? 0,
    })),
  };
}

/** A stored activity that matches a credential without a link was left unlinked on purpose. */
export function excludeUnlinkedMatches(
  values: ActivityFormValues,
  credentials: Credential[],
): ActivityFormValues {
  const matches = getAutoMatchLinks(getMatchableActivity(values), credentials);
  const exclusions = Object.fromEntries(matches.map((link) => [link.credentialId, false]));
  return { ...values, linkChoices: { ...exclusions, ...values.linkChoices } };
}

export function getLinkedCredentials(
  values: ActivityFormValues,
  credentials: Credential[],
): Credential[] {
  const matches = getAutoMatchLinks(getMatchableActivity(values), credentials);
  const matchedIds = new Set(matches.map((link) => link.credentialId));
  return credentials.filter(({ id }) => values.linkChoices[id] ?? matchedIds.has(id));
}
