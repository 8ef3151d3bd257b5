import { getTextBefore, type Page } from '../layout/page';
import { compileTerms, joinTerms } from '../vocabulary/terms';
import type { Amount } from './amounts';

const DEFINITION_BEFORE = compileTerms`
  (?:based (?:up)?on|basis of|equals?|equal to|defined as|per|each|every|within|at least|minimum of|open|allow|uses?|requires?|must (?:complete|earn|obtain)|towards?(?: the| your)?)(?: an?)? $,
  (?:\b(?:1|one|a|each) (?:\w+ ){0,2}|0?\.1 )(?:hour|credit|ceu|unit|pdh|pdu)s?\)? (?:=|is|represents|counts as) (?:equivalent to )?$,
  (?:required|remaining|to date|cumulative|this (?:year|cycle|period))\W*$`;
const DEFINITION_AFTER = new RegExp(
  String.raw`^\)? ?${joinTerms`
    equals?, consists, is (?:equal|equivalent|defined|based|awarded (?:for|per)), represents, per, for (?:each|every), each, every,
    a (?:day|year), requirement, (?:are |is )?required, basis, states?, jurisdictions?,
    (?:lunch )?breaks?, late, early, notice, (?:help|hot)line`}\b`,
  'i',
);
const MINUTE_HOUR = /^minutes?[ -](?:credit |contact )?hour/i;
const EQUALS_SIGN = /^\)? ?=/;
/** The left side of a conversion, such as "0.1 CEU = 1 hour" or "50 minutes = 1 credit". */
const CONVERSION_QUANTITIES = [0.1, 1, 10, 50, 60];

/** Whether `amount` defines a unit or states a rule, and awards nothing. `text` is the masked page text. */
export function isDefinition(page: Page, text: string, amount: Amount): boolean {
  const { quantity, unitText, textAfter, form } = amount;
  const hasOwnUnit = form === 'withUnit' || form === 'duration';
  const definesUnit = EQUALS_SIGN.test(textAfter) && CONVERSION_QUANTITIES.includes(quantity);
  return (
    DEFINITION_BEFORE.test(getTextBefore(page, amount.start, text).slice(-40)) ||
    (hasOwnUnit && (DEFINITION_AFTER.test(textAfter) || definesUnit)) ||
    MINUTE_HOUR.test(unitText)
  );
}
