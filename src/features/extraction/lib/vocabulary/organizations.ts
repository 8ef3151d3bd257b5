import { ACTIVITY_NOUN } from './labels';
import { US_STATE } from './regions';
import { compileTerms, createWordSet, joinTerms } from './terms';

/** A word that makes a name an organization's, wherever it stands in the name. */
export const ORGANIZATION_WORD = compileTerms`
  academy, academia, alliance, associates, association, authority, bureau, cent(?:er|re)s?, clinics?,
  coalition, collaborative, collective, college, committee, company, consortium, consultants, consulting,
  cooperative, corp(?:oration)?, council, district, federation, foundation, guild, hospitals?, inc,
  institut[eo]?, laborator(?:y|ies), league, llc, llp, ltd, pllc, network, organi[sz]ation, partners,
  publishing, school of, seminars, society, universi(?:ty|dad), department of, office of, division of,
  state bar, bar of, chapter, study club, health system`;

/** A word that makes a name an organization's when it ends the name. */
const ORGANIZATION_SUFFIX = new RegExp(
  String.raw`\S ${joinTerms`
    education, learning, training, ce, ceu, cle, cme, cne, cpe, cpd, pdh?, ed, online, group, services?,
    solutions, systems?, resources, health, healthcare, medicine, forum, school, schools, studio, labs?,
    press, media, communications, exchange, hub, works, workshops, webinars, courses, programs?, project,
    agency, division, department, office, board, bar, advisors, educators, international, global,
    direct, connect, campus, library, trust, union, fund, co, partnership, initiative, rescue, ems,
    development, studies, conferences, sciences, section, compliance, roundtable`}\.?$|\w\.(?:com|org|net|edu)$`,
  'i',
);

/** Words that describe an organization without naming it. */
export const GENERIC_ORGANIZATION_WORDS = createWordSet(`
  academy affairs and association care ce center centre cle clinical cme college continuing cpe department
  development division education educational for group health healthcare inc institute interprofessional
  learning legal lifelong llc ltd medical medicine my network nursing of office online partners pharmacy practice professional
  program programs resources school seminars services society solutions staff studies the training university
`);

/** An organization that more often employs the holder or hosts the event than provides the credit. */
export const EMPLOYER_OR_VENUE = compileTerms`
  hospital, medical center, clinic, school district, (?:elementary|middle|high) school, hotel, resort, inn,
  (?:convention|conference|civic|community) cent(?:er|re), llp, pharmaceuticals?, credit union, bank`;

export const ROOM_WORD = compileTerms`(?:ball)?room, auditorium, hall, amphitheat(?:er|re)`;

/** A body that accredits providers or licenses the holder. */
export const ACCREDITOR = compileTerms`
  accredit(?:ation|ors|ing) (?:council|commission|board|for), commission on, credentialing,
  joint accreditation, jointly accredited, (?:accredited|approved|authorized) (?:\S+ ){0,2}(?:provider|sponsor|partner), national registry,
  board (?:of|for) (?:[a-z]+ ){0,3}(?:nursing|pharmacy|accountancy|medicine|examiners|counselors|therapy|certification|education|sciences|psychology),
  (?:state|medical|nursing|licensing|cle) boards?, boards of, social work boards, supreme court,
  state of ${US_STATE}, accme, ancc, acpe, iacet, nasba, capce, aswb, nbcc, nremt, ce broker, cpe monitor`;

/** National providers whose names lack an organization word or are often printed only as a logo. */
export const WELL_KNOWN_PROVIDERS = `
  AAPC; AMA Ed Hub; American Heart Association; American Red Cross; ATrain Education; Becker; BoardVitals;
  CE4Less; CEUfast; CITI Program; Colibri Healthcare; Coursera; DynaMed; edX; Elite Learning; Elsevier;
  freeCE; HealthStream; IHI Open School; Lawline; LexisNexis; LinkedIn Learning; Lippincott NursingCenter;
  Lorman; Mayo Clinic; MedBridge; Medscape; myCME; National Business Institute; NetCE; Nurse.com;
  NursingCE; PESI; Pharmacist's Letter; Pluralsight; Power-Pak C.E.; Practising Law Institute; Pri-Med;
  Prodigy EMS; Quimbee; Relias; RN.com; SANS Institute; Skillsoft; StatPearls; Strafford;
  Summit Professional Education; Surgent; Udemy; UpToDate; Vector Solutions; West LegalEdcenter;
  Western Schools; Wild Iris Medical Education; Wolters Kluwer
`
  .trim()
  .split(/;\s+/);

/** A word with a common English suffix, which a coined name rarely has. */
const COMMON_WORD = '[a-z]+(?:ship|ing|[st]ion|ment|[ae]nce|ity|ness|ics?|ive|als?|ary|ogy)';

const EVENT_OR_PROGRAM = compileTerms`
  (?:annual|spring|summer|fall|winter|20\d\d) (?:\S+ ){0,3}(?:academy|forum|institute|review|training)(?: 20\d\d)?$,
  ^continuing .* education$, ^(?:${COMMON_WORD} ){1,3}(?:forum|roundtable)$`;

export const isOrganizationName = (text: string) =>
  (ORGANIZATION_WORD.test(text) || ORGANIZATION_SUFFIX.test(text)) && !EVENT_OR_PROGRAM.test(text);

/** Two joined words, as in "TeachHarbor". A surname such as "MacLeod" has a shorter prefix. */
const CAMEL_CASE_NAME = /^[A-Z][a-z]{3,}[A-Z][a-z]{2,}$/;

export const isBrandName = (text: string) => CAMEL_CASE_NAME.test(text);

const WORDMARK = /^[A-Za-z]{7,}(?: [A-Za-z]+)?$/;
const SERIES_OR_MOTTO = compileTerms`
  ${ACTIVITY_NOUN}, rounds, day, week, summit, forum, ^${COMMON_WORD}`;

/** Whether `text` is a coined word, alone or with one more word. */
export const isWordmark = (text: string) => WORDMARK.test(text) && !SERIES_OR_MOTTO.test(text);
