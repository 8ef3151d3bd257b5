import { z } from 'zod';

import type { ActivityDraft } from '@/entities/activity/model';
import { getCategoryName, isSameCategory } from '@/entities/category/lib/categoryName';
import type { Credential } from '@/entities/credential/model';
import { type CalendarDate, isCalendarDate } from '@/shared/lib/calendarDate';
import {
  formatHours,
  isActivityHoursInRange,
  MAX_ACTIVITY_HOURS,
  MIN_ACTIVITY_HOURS,
  parseHours,
  sumHours,
} from '@/shared/lib/hours';
import { collapseWhitespace } from '@/shared/lib/normalizeText';

import { type ActivityFormValues, getLinkedCredentials } from './formValues';

export type ValidatedActivity = Omit<ActivityDraft, 'certificateId'>;

const MAX_LINE_LENGTH = 500;
const MAX_NOTES_LENGTH = 10_000;

const createTextSchema = (maxLength: number) =>
  z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);

const lineSchema = createTextSchema(MAX_LINE_LENGTH).overwrite(collapseWhitespace);

const hoursSchema = z
  .string()
  .trim()
  .min(1, 'Enter the hours.')
  .transform(parseHours)
  .pipe(
    z
      .number('Use a number like 1.5 or 0.75.')
      .refine(isActivityHoursInRange, `Use ${MIN_ACTIVITY_HOURS} to ${MAX_ACTIVITY_HOURS} hours.`),
  );

const splitPartSchema = z.object({
  category: z.string().min(1, 'Choose a category.'),
  hours: hoursSchema,
});

export function createFieldSchemas(today: CalendarDate) {
  return {
    title: lineSchema.min(1, 'Enter the course title.'),
    provider: lineSchema,
    hours: hoursSchema,
    completedOn: z
      .string()
      .refine(isCalendarDate, { message: 'Choose the date you completed it.', abort: true })
      .refine((date) => date <= today, 'The date can’t be in the future.'),
    category: z.string().min(1, 'Choose a category.'),
    categorySplit: z.array(splitPartSchema),
    notes: createTextSchema(MAX_NOTES_LENGTH).transform((notes) => notes || null),
  };
}

type AddIssue = (path: (number | string)[], message: string) => void;

function checkSplit(
  { category, categorySplit, hours }: ValidatedActivity,
  addIssue: AddIssue,
): void {
  categorySplit.forEach((part, index) => {
    const precedingCategories = [
      category,
      ...categorySplit.slice(0, index).map((other) => other.category),
    ];
    if (precedingCategories.some((other) => isSameCategory(other, part.category))) {
      addIssue(
        ['categorySplit', index, 'category'],
        `${getCategoryName(part.category)} is already listed.`,
      );
    }
  });
  const splitHours = sumHours(categorySplit.map((part) => part.hours));
  if (splitHours > hours) {
    addIssue(
      ['categorySplit', categorySplit.length - 1, 'hours'],
      `The parts add up to ${formatHours(splitHours)}, more than ${formatHours(hours)}.`,
    );
  }
}

function parseLinks(values: ActivityFormValues, credentials: Credential[], addIssue: AddIssue) {
  return getLinkedCredentials(values, credentials).map(({ id }) => {
    const hoursText = values.linkHours[id]?.trim();
    const result = hoursText ? hoursSchema.safeParse(hoursText) : null;
    result?.error?.issues.forEach(({ message }) => addIssue(['linkHours', id], message));
    return { credentialId: id, hours: result?.data ?? null };
  });
}

export function createActivitySchema(today: CalendarDate, credentials: Credential[]) {
  const fieldsSchema = z.object(createFieldSchemas(today));

  // Links are resolved from the typed values, exactly as the form's checkboxes are.
  return z.custom<ActivityFormValues>().transform((values, context): ValidatedActivity => {
    const addIssue: AddIssue = (path, message) =>
      context.addIssue({ code: 'custom', path, message });
    const links = parseLinks(values, credentials, addIssue);
    const result = fieldsSchema.safeParse(values);
    if (!result.success) {
      result.error.issues.forEach(({ message, path }) => addIssue(path.map(String), message));
      return z.NEVER;
    }
    const activity = { ...result.data, links };
    checkSplit(activity, addIssue);
    return activity;
  });
}
