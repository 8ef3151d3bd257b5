import type { CategoryId } from '@/entities/category/model';

import { compileTerms } from './terms';

interface Topic {
  category: CategoryId;
  /** Names the topic plainly, in a title or anywhere else. */
  plain?: RegExp;
  /** Names the topic as a credit type or a printed category, and only hints at it in a title. */
  hint?: RegExp;
  /** Names the topic only as a credit type or a printed category. */
  printed?: RegExp;
}

const TOPICS: Topic[] = [
  {
    category: 'ethics',
    plain: compileTerms`(?:bio)?ethics, ethical, professional (?:responsibility|conduct)`,
    hint: compileTerms`conflicts? of interest, (?:professional )?boundaries, code of conduct`,
  },
  {
    category: 'laws-rules',
    plain: compileTerms`
      laws?,? (?:and |& )?(?:rules|regulations), rules (?:and|&) (?:laws|regulations), jurisprudence,
      (?:pharmacy|nursing) laws?, practice act, statutes (?:and|&) rules`,
    hint: compileTerms`board rules, (?:state|federal|and) regulations, scope of practice, legal (?:issues|aspects) (?:in|of|for) (?:nurs|pharm)[a-z]+`,
    printed: /^[\W\d]*(?:state |federal )?laws?\W*$/i,
  },
  {
    category: 'pharmacology',
    plain: compileTerms`(?:psycho)?pharmacology, pharmacotherap[a-z]+`,
    hint: compileTerms`pharmacologic(?:al)?`,
    printed: compileTerms`rx, pharm`,
  },
  {
    category: 'opioids-pain',
    plain: compileTerms`opioids?(?! use disorder), opiates?, pain management, controlled substances?`,
    hint: compileTerms`(?:chronic|acute|managing|treating|of) pain, pain (?:assessment|care|control), naloxone`,
  },
  {
    category: 'substance-use',
    plain: compileTerms`substance (?:ab|mis)?use, (?:opioid|alcohol) use disorders?, addictions?, chemical dependency`,
    hint: compileTerms`alcohol, buprenorphine, impairment in the workplace`,
  },
  {
    category: 'medical-errors',
    plain: compileTerms`medi(?:cal|cation) errors?, patient safety`,
    hint: compileTerms`medication safety, root cause analysis, error prevention`,
    printed: compileTerms`risk management`,
  },
  { category: 'human-trafficking', plain: compileTerms`(?:human|sex|labor) trafficking` },
  {
    category: 'child-abuse',
    plain: compileTerms`child (?:abuse|maltreatment|neglect|protection)`,
    hint: compileTerms`mandat(?:ed|ory) report(?:ers?|ing), safeguarding`,
  },
  {
    category: 'implicit-bias',
    plain: compileTerms`(?:implicit|unconscious) bias, elimination of bias, diversity,? (?:equity,? )?(?:and |& )?inclusion`,
    hint: compileTerms`bias, diversity, dei`,
  },
  {
    category: 'cultural-competency',
    plain: compileTerms`cultural(?:ly)? (?:competen[a-z]+|humility), health equity`,
    hint: compileTerms`cultural(?:ly)?, multicultural, health disparities, lgbtq?`,
  },
  { category: 'sexual-harassment', plain: compileTerms`sexual harassment`, hint: /harassment/i },
  {
    category: 'end-of-life',
    plain: compileTerms`end[ -]of[ -]life, palliative, hospice`,
    hint: compileTerms`advance (?:directives?|care planning), dying`,
  },
  {
    category: 'life-support',
    plain: compileTerms`life support, bls, acls, cpr, pals, cardiopulmonary resuscitation`,
    hint: compileTerms`resuscitation`,
  },
  { category: 'compounding', plain: compileTerms`compounding`, hint: compileTerms`usp <?79[57]` },
  {
    category: 'special-education',
    plain: compileTerms`special education, students with disabilities`,
    hint: compileTerms`ieps?, exceptional (?:students|learners), special needs`,
  },
  { category: 'public-health', plain: compileTerms`public health` },
  {
    category: 'accounting-auditing',
    plain: compileTerms`auditing, accounting (?:and|&) audit`,
    hint: compileTerms`(?<!trust )accounting, audits?, gaap, a ?& ?a`,
  },
  {
    category: 'technology',
    plain: compileTerms`cyber ?security, information technology, (?:legal|law practice) technology`,
    hint: compileTerms`technology, artificial intelligence, ransomware, phishing, information security, computer software`,
  },
  {
    category: 'wellness',
    plain: compileTerms`(?:lawyer|attorney) (?:well-?being|wellness)`,
    hint: compileTerms`well-?being, wellness`,
    printed: compileTerms`competence issues, mental health (?:and|&) substance`,
  },
  { category: 'professionalism', plain: /\bprofessionalism/i, hint: compileTerms`civility` },
  { category: 'pmi-power-skills', printed: compileTerms`power skills` },
  { category: 'pmi-ways-of-working', printed: compileTerms`ways of working` },
  { category: 'pmi-business-acumen', printed: compileTerms`business acumen` },
  { category: 'cerp-a', printed: compileTerms`cerp (?:category )?a` },
  { category: 'cerp-b', printed: compileTerms`cerp (?:category )?b` },
  { category: 'cerp-c', printed: compileTerms`cerp (?:category )?c` },
  { category: 'ems-national', printed: /^\W*national\W*$|\bnational component|nccp\W+national/i },
  {
    category: 'ems-local',
    printed: /^\W*local(?:\W+(?:or )?state)?\W*$|\b(?:local|state) component/i,
  },
  { category: 'ems-individual', printed: /^\W*individual\W*$|\bindividual component/i },
  { category: 'clinical', printed: /^\W*clinical\W*$/i },
];

/** A credit type that counts toward no topic, printed beside those that do. */
export const GENERAL_CREDIT_TYPE = compileTerms`
  general, substantive, skills, professional practice, practice management, regular, standard, tax(?:es|ation)?`;

const findCategories = (isMatch: (topic: Topic) => boolean | undefined) =>
  TOPICS.filter(isMatch).map((topic) => topic.category);

export const findPlainTopics = (text: string) => findCategories(({ plain }) => plain?.test(text));

export const findHintedTopics = (text: string) => findCategories(({ hint }) => hint?.test(text));

/** Returns the categories that a credit type or the value of a category label names. */
export const findPrintedTopics = (text: string) =>
  findCategories(({ plain, hint, printed }) =>
    [plain, hint, printed].some((pattern) => pattern?.test(text)),
  );

/** Whether `text` can caption a part of the hours: "Ethics", "General" or "Total". */
export const isCreditType = (text: string) =>
  text.length <= 60 &&
  !/\d|: \S/.test(text) &&
  (/^total\W*$/i.test(text) ||
    GENERAL_CREDIT_TYPE.test(text) ||
    findPrintedTopics(text).length > 0);
