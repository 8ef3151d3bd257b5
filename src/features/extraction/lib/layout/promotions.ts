import { compileTerms } from '../vocabulary/terms';
import type { Fragment } from './page';

const PROMOTION = compileTerms`
  ^up next, ^coming (?:up|soon), ^upcoming (?:courses?|events?|webinars?|programs?|sessions?), ^recommended (?:for you|courses|next), ^you (?:may|might) also,
  ^(?:related|more|similar|suggested|other) (?:courses|activities|webinars|programs), ^(?:our )?next (?:up|course|webinar|session|event),
  ^(?:please )?join us, ^save the date, ^don[’']t miss, ^keep learning`;
const MAX_HEADING_LENGTH = 30;
/** The space that a promotion takes below its first line, as a multiple of the font size. */
const PARAGRAPH_DEPTH = 1;
const SECTION_DEPTH = 10;
/** In the upper part of a page, such wording is more likely a title. */
const MIN_TOP = 0.25;

/** An email or a results screen advertises other courses, with hours and dates of their own. */
export function removePromotions(fragments: Fragment[]): Fragment[] {
  let promotionBottom = -Infinity;
  return fragments.filter(({ text, top, bottom, fontSize }) => {
    if (top > MIN_TOP && PROMOTION.test(text)) {
      const isHeading = text.length < MAX_HEADING_LENGTH;
      promotionBottom = bottom + fontSize * (isHeading ? SECTION_DEPTH : PARAGRAPH_DEPTH);
    }
    return top > promotionBottom;
  });
}
