import { ORGANIZATION_WORD } from './organizations';
import { compileExactTerms, compileTerms, joinTerms } from './terms';

const POST_NOMINAL = joinTerms`
  RN, LPN, LVN, APRN, [ACDFP]{0,2}NP(?:-B?C)?, CRNA, CNM, CNS, CNA, [BM]SN, M\.?D, D\.?O, PA(?:-C)?, MBBS, DDS,
  DMD, RDH, DVM, DPM, OD, DC, Pharm\.?D, RPh, CPhT, D?PTA?, OTR(?:/L)?, C?OTA, OTD, CCC-SLP, SLP, AuD, RRT, RDN?,
  RT, RDMS, ATC, LI?CSW, L?MSW, LMFT, LPCC?, LMHC, LMT, BCBA, Psy\.?D, Ph\.?D, Ed\.?D, M\.?Ed, MPH, MBA, M\.?[SA],
  CPA, EA, CFP, Esq, J\.?D, PE, AIA, PMP, CISSP, NRP, A?EMT(?:-[BP])?, Paramedic, Jr, Sr, [A-Z]{4,5}(?:-[A-Z]{1,3})?(?=$|,)`;

const NAME_WITH_POST_NOMINAL = new RegExp(
  String.raw`^(?:[^\s,:]+ ){1,3}[^\s,:]+, ${POST_NOMINAL}(?![A-Za-z])`,
);
const NAME_WITH_HONORIFIC = /^(?:Dr|Mr|Mrs|Ms|Mx|Prof|Hon|Rev)\.? [A-Z]/;
const PLAIN_NAME = /^[A-ZÀ-Þ][^\s\d,:]*(?: (?:[A-ZÀ-Þ][^\s\d,:]*|van|von|de|del|la|bin)){1,3}$/;

const COMMON_WORD = compileTerms`
  after, and, for, in, of, that, the, to, with, your, care, health, law, safety, update, [a-z]{3,}(?:tion|sion|ment|ics|ology|ity|ness|ncy)s?, ^[a-z]{4,}ing(?= \S+ )`;

export const JOB_TITLE = compileTerms`
  director, president, dean, chair(?:person|man|woman)?, coordinator, administrator, manager, planner,
  instructor, presenter, facilitator, trainer, speaker, registrar, officer, secretary, founder, ceo,
  principal, superintendent, head of, lead, supervisor, educator, specialist, representative, signature`;

export const SPEAKER_WORD = compileTerms`^(?:guest |keynote )?(?:speakers?|presenters?|instructors?(?=:)|faculty|featuring)`;

const OCCUPATION = compileExactTerms`
  (?:(?!the |an? |for |as )\S+ ){0,3}(?:nurse|practitioner|physician|assistant|therapist|pharmacist|technician|technologist|paramedic|counselor|worker|teacher|attorney|accountant|manager|director|coordinator)(?: i{1,3}| iv| \d)?`;

/** "Staff Nurse II", which a label such as "Title" can also introduce. */
export const isOccupation = (text: string) => OCCUPATION.test(text);

export const hasPersonMarker = (text: string) =>
  NAME_WITH_POST_NOMINAL.test(text) || NAME_WITH_HONORIFIC.test(text);

/** True for many short titles too, so it is evidence only where a name is expected. */
export const hasPersonNameShape = (text: string) =>
  hasPersonMarker(text) ||
  (PLAIN_NAME.test(text) && !ORGANIZATION_WORD.test(text) && !COMMON_WORD.test(text));

/** "Jo Smith, Director" */
export function isSignatory(text: string): boolean {
  const [name = '', ...rest] = text.split(/, | [-–—] /);
  return hasPersonNameShape(name) && JOB_TITLE.test(rest.join(' '));
}
