import { compileTerms, joinTerms } from './terms';

export type Unit = 'academic' | 'ceu' | 'hour' | 'minute' | 'point';

export const UNIT_WORD = joinTerms`
  hours?, hrs?, h, credits?, units?, points?, minutes?, mins?, ceus?, ces?, cehs?, cpeus?, cpes?, cmes?, cnes?, m?cles?,
  pdus?, pdhs?, cerps?, ccus?, cecs?, crces?, lus?, ctle, scechs?, plus?, pdps?, pdcs?, cpd, ncpd`;

/** The first pattern that matches the wording of an amount decides its unit. */
const UNIT_CUES: [Unit, RegExp][] = [
  ['academic', compileTerms`semester, quarter (?:credit|hour|unit)s?, graduate, academic, college`],
  ['point', compileTerms`moc, maintenance of certification`],
  ['minute', compileTerms`minutes?, mins?`],
  ['hour', compileTerms`hours?, hrs?, ceus? ?/ ?(?:cpe|pdh|pdu|ce)s?, (?:cpe|pdh|pdu)s? ?/ ?ceus?`],
  ['ceu', compileTerms`ceus?, continuing education units?`],
];

/** Any other credit, such as a CME credit or a PDU, counts as one hour. */
export const getUnit = (wording: string): Unit =>
  UNIT_CUES.find(([, pattern]) => pattern.test(wording))?.[0] ?? 'hour';

/** Accreditors whose CEU is ten hours, and the sentence that defines it so. */
export const TEN_HOUR_CEU_CUE = compileTerms`
  iacet, acpe, asha, aota, international (?:accreditors|association) for continuing education,
  council for pharmacy education, speech-language-hearing association, occupational therapy association,
  ceu\)? (?:=|equals|is(?: equal to| equivalent to| defined as)?|represents) (?:10|ten),
  0?\.1 ceus? (?:=|equals|is(?: equal to| equivalent to)?|per|for each) (?:1|one|hour|contact),
  (?:10|ten) (?:\w+ )?hours (?:=|equals?) (?:1|one)(?:\.0)? ceu`;

export const ONE_HOUR_CEU_CUE = compileTerms`
  (?<!\.)(?:1|one)(?:\.0)? ceu (?:=|equals|is(?: equal to| equivalent to)?) (?:1|one)(?:\.0)? (?:\w+ )?hour,
  (?:1|one) (?:\w+ )?hour (?:=|equals) (?:1|one) ceu`;
