import { hasDayFirstRegionCue, hasUsCue } from '../vocabulary/regions';
import type { DateMention } from './dateMentions';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'unknown';

/** Returns the order of day and month in the page's numeric dates, from the strongest cue. */
export function getDateOrder(text: string, mentions: DateMention[]): DateOrder {
  const provenOrders = new Set(mentions.flatMap((mention) => mention.provenOrder ?? []));
  if (/\bmm ?[/.-] ?dd\b/i.test(text)) {
    provenOrders.add('monthFirst');
  }
  if (/\bdd ?[/.-] ?mm\b/i.test(text)) {
    provenOrders.add('dayFirst');
  }
  const [provenOrder] = provenOrders;
  if (provenOrder) {
    return provenOrders.size === 1 ? provenOrder : 'unknown';
  }
  return hasUsCue(text) && !hasDayFirstRegionCue(text) ? 'monthFirst' : 'unknown';
}
