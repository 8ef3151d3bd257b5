import { isLabel } from './labels';
import { compileTerms, joinTerms } from './terms';

export type Unit = 'academic' | 'ceu' | 'hour' | 'minute' | 'moc' | 'point';

export const UNIT_WORD = joinTerms`
  hours?, hrs?, h, credits?, units?, points?, minutes?, mins?, ceus?, ces?, cehs?, cpeus?, cpes?, cmes?, cnes?, m?cles?,
  pdus?, pdhs?, cerps?, ccus?, cecs?, crces?, lus?, ctle, scechs?, pdps?, pdcs?, cpd, ncpd`;

/** The first pattern that matches the wording of an amount decides its unit. */
const UNIT_CUES: [Unit, RegExp][] = [
  ['academic', compileTerms`semester, quarter (?:credit|hour|unit)s?, graduate, academic, college`],
  ['moc', compileTerms`moc, maintenance of certification`],
  ['minute', compileTerms`minutes?, mins?`],
  ['hour', compileTerms`hours?, hrs?, ceus? ?/ ?(?:cpe|pdh|pdu|ce)s?, (?:cpe|pdh|pdu)s? ?/ ?ceus?`],
  ['ceu', compileTerms`ceus?, continuing education units?`],
  ['point', compileTerms`points?`],
];

/** Any other credit, such as a CME credit or a PDU, counts as one hour. */
export const getUnit = (wording: string): Unit =>
  UNIT_CUES.find(([, pattern]) => pattern.test(wording))?.[0] ?? 'hour';

const TEN_HOUR_CEU_ACCREDITOR = compileTerms`
  iacet, acpe, asha, aota, international (?:accreditors|association) for continuing education,
  council for pharmacy education, speech-language-hearing association, occupational therapy association`;

const TEN_HOUR_CEU_CUE = compileTerms`
  (?:iacet|acpe|asha|aota) ceus?, ceu\)? (?:=|equals|is(?: equal to| equivalent to| defined as)?|represents) (?:10|ten),
  0\.1 ceus? (?:=|equals|is(?: equal to| equivalent to)?|per|for each) (?:1|one|hour|contact),
  (?:10|ten) (?:\w+ )?hours (?:=|equals?) (?:1|one)(?:\.0)? ceu`;

const ONE_HOUR_CEU_CUE = compileTerms`
  (?<!\.)(?:1|one)(?:\.0)? ceu (?:=|equals|is(?: equal to| equivalent to)?) (?:1|one)(?:\.0)? (?:\w+ )?hour,
  (?:1|one) (?:\w+ )?hour (?:=|equals) (?:1|one) ceu`;

/**
 * Returns undefined when the page gives no cue to the size of a CEU. A provider that names an
 * accreditor can still call each hour a CEU, so the name decides only a `quantity` below 1.
 */
export function getHoursPerCeu(pageText: string, quantity: number): number | undefined {
  if (ONE_HOUR_CEU_CUE.test(pageText)) {
    return 1;
  }
  const isTenHours =
    TEN_HOUR_CEU_CUE.test(pageText) || (quantity < 1 && TEN_HOUR_CEU_ACCREDITOR.test(pageText));
  return isTenHours ? 10 : undefined;
}

const UNIT_LABEL = compileTerms`${UNIT_WORD}, duration, length`;
/** An acronym such as CE is part of many names, so these words or a known label must confirm it. */
const PLAIN_UNIT = compileTerms`hours?, hrs, credits?, units?, ceus?, pd[hu]s?, points, minutes`;
const IDENTIFIER_LABEL = compileTerms`
  (?:no|number|id|code|level|type|category|score|grade|page|date|provider|sponsor|version|card|certificate)\W*$,
  ^unit\W*$, per`;

/** Whether `text` captions an amount, as "Contact hours" does and "CPE level" does not. */
export const isUnitLabel = (text: string) =>
  text.length <= 60 &&
  !/\d/.test(text) &&
  UNIT_LABEL.test(text) &&
  !IDENTIFIER_LABEL.test(text) &&
  (PLAIN_UNIT.test(text) || text.endsWith(':') || text.split(' ').length < 3 || isLabel(text));
