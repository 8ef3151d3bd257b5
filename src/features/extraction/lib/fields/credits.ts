import { type CategoryHours, GENERAL_CATEGORY } from '@/entities/category/model';
import { groupBy } from '@/shared/lib/groupBy';
import { fromHundredths, sumHours, toHundredths } from '@/shared/lib/hours';

import { getHoursPerCeu } from '../vocabulary/units';
import type { CreditMention } from './creditMentions';

/** A mention converted to hours. Its `unit` stays `ceu` only when the size of a CEU is assumed. */
export interface Credit extends CreditMention {
  hours: number;
}

const HOURS_PER_UNIT = { hour: 1, minute: 1 / 60, point: 1, academic: 0, moc: 0 };

export const getTopic = (credit: Credit) => credit.categories[0];

export const isLimit = ({ role }: Credit) => role === 'maximum' || role === 'designated';

/** Drops zero amounts, units that are not hours, and points beside hours, which are test scores. */
export function convertToCredits(pageText: string, mentions: CreditMention[]): Credit[] {
  const hourMentions = mentions.filter(({ unit }) => unit === 'hour');
  const printedHundredths = new Set(hourMentions.map(({ quantity }) => toHundredths(quantity)));
  const ceuQuantities = mentions
    .filter(({ unit }) => unit === 'ceu')
    .map(({ quantity }) => quantity);
  const hoursPerCeu =
    ceuQuantities.length > 0 ? getHoursPerCeu(pageText, Math.max(...ceuQuantities)) : undefined;

  function convertMention(mention: CreditMention): Credit {
    const { quantity, unit } = mention;
    const getHours = (size: number) => fromHundredths(toHundredths(size * quantity));
    if (unit !== 'ceu') {
      return { ...mention, hours: getHours(HOURS_PER_UNIT[unit]) };
    }
    const size =
      [10, 1].find((size) => printedHundredths.has(toHundredths(size * quantity))) ?? hoursPerCeu;
    return size
      ? { ...mention, hours: getHours(size), unit: 'hour' }
      : { ...mention, hours: getHours(quantity < 1 ? 10 : 1) };
  }

  return mentions
    .filter(({ unit }) => unit !== 'point' || hourMentions.length === 0)
    .map(convertMention)
    .filter(({ hours }) => hours > 0);
}

/** Whether `credit` is outside the table and restates one of its topic's rows or their sum. */
function isRestatedRow(credit: Credit, credits: Credit[]): boolean {
  const rowHours = credits
    .filter((other) => other.isTableRow && getTopic(other) === getTopic(credit))
    .map(({ hours }) => hours);
  return !credit.isTableRow && [...rowHours, sumHours(rowHours)].includes(credit.hours);
}

/** Returns the amounts that name a credit type. One that the fine print repeats counts once. */
export function collectTopicCredits(credits: Credit[]): Credit[] {
  const topicCredits = credits.filter((credit) => getTopic(credit) !== undefined);
  const awards = topicCredits.filter((credit) => !isLimit(credit));
  const entries = (awards.length > 0 ? awards : topicCredits).map(
    (credit) =>
      [
        `${getTopic(credit)} ${credit.hours} ${credit.isTableRow ? credit.start : ''}`,
        credit,
      ] as const,
  );
  const distinctCredits = [...new Map(entries).values()];
  return distinctCredits.filter((credit) => !isRestatedRow(credit, distinctCredits));
}

/** General credit is left out, because the remainder of a split stays in the activity's category. */
export function sumByCategory(topicCredits: Credit[]): CategoryHours[] {
  return [...groupBy(topicCredits, (credit) => getTopic(credit) ?? GENERAL_CATEGORY)]
    .filter(([category]) => category !== GENERAL_CATEGORY)
    .map(([category, group]) => ({ category, hours: sumHours(group.map(({ hours }) => hours)) }));
}
