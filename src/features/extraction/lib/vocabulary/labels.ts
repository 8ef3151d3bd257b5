import { compileExactTerms, compileTerms, createWordSet, hasOnlyWords, joinTerms } from './terms';

export const ACTIVITY_NOUN = joinTerms`
  course, activity, program(?:me)?, session, seminar, webinar, webcast, workshop, event, class,
  training, module, conference, presentation, offering, lecture, symposium, material, series,
  meeting, in-?service, lesson, podcast, article, curriculum, tutorial`;

const ACTIVITY_QUALIFIER = joinTerms`
  c[elmnp]e, ce, cpd, pd, mcle, educational, education, continuing education, learning, training,
  online, live, approved, accredited, completed, professional development, enduring, self-study, journal`;
const ACTIVITY = `(?:${ACTIVITY_QUALIFIER} )?${ACTIVITY_NOUN}(?: ?(?:/|or) ?${ACTIVITY_NOUN})?`;

export const TITLE_LABEL = compileExactTerms`
  title, what, certification, (?:learning )?(?:item|content|assignment|resource) (?:title|name), (?:learning )?item,
  learning experience, ${ACTIVITY_QUALIFIER} title, title of ${ACTIVITY_QUALIFIER},
  ${ACTIVITY}(?: (?:title|name|topic))?(?: (?:completed|attended|taken))?,
  (?:title|name) of (?:the )?${ACTIVITY}, (?:subject(?: matter)?|topic) ?/ ?title,
  title ?/ ?(?:subject|topic), ${ACTIVITY} (?:code|number|no\.?|#) (?:and|&|/) (?:title|name),
  ${ACTIVITY} (?:title|name) (?:and|&|/) (?:code|number|no\.?|#)`;

/** Introduces the title on some certificates and the category on others. */
export const SUBJECT_LABEL = compileExactTerms`topic, subject, subject matter, re`;

/** Starts a line that gives the number of the course. */
export const COURSE_IDENTIFIER = compileTerms`
  ^(?:acpe )?uan, ^${ACTIVITY_NOUN} (?:id|code|number|no\.?|#)`;

const PROVIDER_NOUN = joinTerms`provider, sponsor, organi[sz]er, issuer, host, vendor`;
const PROVIDER_QUALIFIER = joinTerms`${ACTIVITY_QUALIFIER}, ${ACTIVITY_NOUN}, authorized, registered`;
export const PROVIDING_VERB = joinTerms`
  provided, presented, offered, sponsored, issued, hosted, organi[sz]ed, conducted, delivered,
  awarded, produced, given, granted`;

export const PROVIDER_LABEL = compileExactTerms`
  (?:${PROVIDER_QUALIFIER} ){0,2}${PROVIDER_NOUN}(?: ?/ ?(?:${PROVIDER_NOUN}|company))?(?: name| unit| organi[sz]ation)?,
  name of (?:the )?(?:${PROVIDER_QUALIFIER} ){0,2}${PROVIDER_NOUN}, provider of record, from,
  (?:${ACTIVITY_NOUN} |credit )?${PROVIDING_VERB} by,
  (?:sponsoring|issuing|providing|training|presenting|host|awarding|offering|accredited) (?:organi[sz]ation|agency|authority|body|institution|entity)`;

export const HOLDER_LABEL = compileExactTerms`
  name, full name, who, (?:awarded|presented|issued|granted) to,
  (?:name of )?(?:participant|learner|attendee|student|licensee|attorney|recipient|employee|member|nurse|physician|educator|teacher|trainee|pharmacist|candidate|holder|registrant)(?:'s)?(?: name)?`;

export const CATEGORY_LABEL = compileExactTerms`
  (?:(?:nasba|primary|recommended) )?fields? of study,
  (?:(?:ce|cle|cpe|credit|course|content|topic|subject|cerp|synergy cerp|acpe|mandatory|required) )?(?:category|topic|subject)(?: area| code| designator| matter)?,
  (?:content|credit|practice|knowledge|focus|competency|skill) area, area of (?:study|practice),
  (?:cle |ce )?credit type, type of credit, (?:nccp |nccr )?component, nccp(?: category)?,
  (?:pmi )?talent triangle(?: area| skill| category| alignment)?, pdu (?:category|type),
  (?:state )?(?:requirement|mandate)(?: met| satisfied)?`;

export const LABEL_WORDS = createWordSet(`
  a accreditation accredited activity address amount and approval approved area assigned at
  attendance attended attendee authorized available award awarded bar birth by card category ce ceh
  center certificate certification ceu ceus city claimed class cle clock cme cne code completed
  completion component contact continuing course cpd cpe cpeu cpeus credential credit credits date
  dates delivery department description director due duration earned education employer end ethics
  event expiration expires expiry facilitator faculty field format general grade granted held hour
  hours hrs id instruction instructional instructor instructors issue issued item jurisdiction
  learner length level licence license licensee location manager maximum mcle method minutes name no
  number of on organization participant participation pd pdh pdhs pdu pdus period pharmacology
  points presented presenter printed profession program provided provider record reference
  registration release released renew renewal result role s score session signature signed speaker
  speakers specialty sponsor start state status student study subject through time title topic total
  trainer training type uan unit units universal until valid value venue verification version when
  where
`);

const MAX_LABEL_LENGTH = 48;

const LABEL_DECORATION = new RegExp(
  [
    /^[^/\d]+ \/ /, // A translation: "Curso / Course"
    /^[A-Z\d][.)] /, // A list marker: "3. Program"
    /^[A-Z]{3,5} (?=[A-Z][a-z]+ \w+:$)/, // An acronym: "CTLE Activity Title:"
    / ?\([^()]{0,30}\)/, // A parenthesis: "Date (MM/DD/YYYY)"
    / ?[:.]$/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

export const trimLabel = (text: string) => text.replace(LABEL_DECORATION, '').trim();

const LABEL_ENDING =
  /^(?:[a-z]+ ){0,3}(?:address|by|code|date|from|id|name|no|number|on|score|to)$/i;
/** Also the second line of "Certificate / of Completion". */
const DOCUMENT_HEADING = /^(?:(?:certificate|record|verification) )?of |\bcertificate$/i;
const FIELD_LABELS = [TITLE_LABEL, PROVIDER_LABEL, HOLDER_LABEL, CATEGORY_LABEL];

/** Whether `text` is a caption without a value, such as "Date completed". */
export function isLabel(text: string): boolean {
  if (text.length > MAX_LABEL_LENGTH || text === 'and' || DOCUMENT_HEADING.test(text)) {
    return false;
  }
  const label = trimLabel(text);
  return (
    hasOnlyWords(label, LABEL_WORDS) ||
    (text.endsWith(':') && LABEL_ENDING.test(label)) ||
    FIELD_LABELS.some((pattern) => pattern.test(label))
  );
}

/** Returns the length of the "Label: " that starts `text`, or 0. */
export function getLabelPrefixLength(text: string): number {
  const prefix = /^[^:]{2,48}: ?/.exec(text)?.[0];
  return prefix !== undefined && isLabel(prefix.trim()) ? prefix.length : 0;
}
