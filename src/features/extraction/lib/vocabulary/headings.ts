import { compileTerms, createWordSet, hasOnlyWords, MINOR_WORDS, splitWords } from './terms';

export const HEADING_WORDS = createWordSet(`
  accomplishment accredited achievement acknowledgment activity ama and approved attendance attendee
  attestation award awarded card category ce certificate certification certified certifies ceu claim
  cle cme cne complete completed completion confirmation congratulations contact continuing copy
  course cpd cpe credit credits dental development diploma documentation duplicate education
  educational ems excellence for form hour hours in interprofessional learner learning legal letter
  mandatory mcle medical minimum multi ncpd nursing of official online original participant
  participation pd pdh pdu pharmacy physician pra professional program proof receipt recognition
  record report seminar state statement successful the training transcript uniform verification
  verified webinar workshop
`);

const HEADING_PHRASE = compileTerms`
  ^(?:\S+ ){0,3}(?:certificate|statement|record|verification|confirmation|proof|documentation|letter) of (?:\S+ ){0,3}(?:completion|attendance|participation|credits?|achievement|education|training|learning|hours),
  ^certificate of \S+$, ^(?:\S+ ){0,10}(?:certificate|transcript)$, ^(?:minimum |mandatory )?continuing (?:\S+ )?education [-–—]`;

/** Whether `text` names the kind of document, such as "Certificate of Completion". */
export const isHeading = (text: string) =>
  text.length < 90 && (hasOnlyWords(text, HEADING_WORDS) || HEADING_PHRASE.test(text));

const MAX_HEADING_WORD_COUNT = 3;

/** Whether `text` is short and at least half heading words, such as "Proof of Study". */
export function resemblesHeading(text: string): boolean {
  const words = splitWords(text).filter((word) => !MINOR_WORDS.has(word));
  const headingWordCount = words.filter((word) => HEADING_WORDS.has(word)).length;
  return words.length <= MAX_HEADING_WORD_COUNT && headingWordCount >= words.length / 2;
}
