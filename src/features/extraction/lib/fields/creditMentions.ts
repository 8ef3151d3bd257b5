import { type CategoryId, GENERAL_CATEGORY } from '@/entities/category/model';

import { getLineAt, getTextAfter, getTextBefore, type Span } from '../layout/page';
import { compileTerms } from '../vocabulary/terms';
import { findPrintedTopics, GENERAL_CREDIT_TYPE } from '../vocabulary/topics';
import { getUnit, type Unit } from '../vocabulary/units';
import { type Amount, findAmounts } from './amounts';
import type { AnalyzedPage } from './analyzePage';
import { maskSpans } from './dateMentions';

export type CreditRole = 'designated' | 'duration' | 'earned' | 'maximum' | 'offered' | 'stated';

export interface CreditMention extends Span {
  quantity: number;
  unit: Unit;
  role: CreditRole;
  form: Amount['form'];
  isTotal: boolean;
  /** Whether the wording says that this amount is a part of another. */
  isPart: boolean;
  /** The credit types that the wording names; more than one for "ethics and professionalism". */
  categories: CategoryId[];
}

/** The first pattern that matches the wording before an amount decides its role. */
const ROLE_CUES: [CreditRole, RegExp][] = [
  [
    'maximum',
    compileTerms`max(?:imum)?, up to, not to exceed, as many as, no more than, available, possible, eligible to (?:earn|claim|receive), may (?:earn|claim|receive)`,
  ],
  ['designated', compileTerms`designat(?:ed|es)`],
  [
    'duration',
    compileTerms`duration, length, (?:running|run|learning|viewing|seat|total|estimated) time, time spent, runtime, lasting`,
  ],
  [
    'earned',
    compileTerms`earn(?:ed|ing|s), award(?:ed|ing|s)?, claim(?:ed|ing|s)?, granted, received, attended, credited, (?:hours|credits) completed`,
  ],
  [
    'offered',
    compileTerms`approved, accredited, certified for, qualifies, provides, offer(?:s|ed), acceptable, eligible, worth, scheduled`,
  ],
];

/** Wording that defines a unit or states a rule, and awards nothing. */
const DEFINITION_BEFORE = compileTerms`
  (?:based (?:up)?on|basis of|equals?|equal to|defined as|per|each|every|within|every|at least|minimum of|open|allow|counts?(?: as)?|uses?|requires?|required to (?:complete|earn)|must (?:complete|earn|obtain)|toward(?:s)?(?: the| your| a)?|of the)(?: an?)? $,
  (?:hour|credit|ceu|unit|pdh|pdu|minutes)s?\)? (?:=|is|equals?|represents) (?:equivalent to )?$, (?:required|remaining|to date|cumulative)\W*$`;
const DEFINITION_AFTER =
  /^\)? ?(?:=|equals?\b|is (?:equal|equivalent|defined|based|awarded (?:for|per))|represents|per\b|for (?:each|every)\b|each\b|every\b|(?:credit |contact )?hours?\b|requirement|required|of the\b.{0,30}requir|basis|states?\b|jurisdiction)/i;
const CONJUNCTION_ONLY = /^[^\d]{0,50}(?:\band|\bor|[/(=]) ?$/i;
const PART_CUE = compileTerms`includ(?:es|ing|ed), of (?:which|these|this|that|those), inclusive`;
const UNCHECKED_BOX = /(?:[☐□○◯]|\[ ?\])[^☒☑✓✔]*$/;
const CREDIT_CATEGORY_DIGIT =
  /(?<=\b(?:category|cat\.?) ?)[12](?:-?[AB]\b|(?![\d.]))|(?<=\bAOA )[12]-?[AB]\b/gi;

function findCategories({ lead, unitText, tail, rowTexts }: Amount): CategoryId[] {
  const label = /[:(–—-] ?$/.test(lead) ? lead.split(/[,;]/).at(-1)!.slice(-60) : '';
  const texts = [
    unitText,
    tail,
    label,
    ...rowTexts.filter((text) => text.length < 40 && text.split(' ').length <= 4),
  ];
  for (const text of texts.filter((candidate) => /[a-z]{2}/i.test(candidate))) {
    const categories = findPrintedTopics(text);
    if (categories.length > 0 || GENERAL_CREDIT_TYPE.test(text)) {
      return categories.length > 0 ? categories : [GENERAL_CATEGORY];
    }
  }
  return [];
}

function getRole(amount: Amount, unit: Unit, previous?: CreditMention): CreditRole {
  const lead = amount.lead.slice(-70);
  const wording = `${lead} ${amount.unitText} ${amount.tail.split(' ').slice(0, 3).join(' ')}`;
  const role = ROLE_CUES.find(([, pattern]) => pattern.test(wording))?.[0];
  const isTime = amount.form === 'duration' || unit === 'minute';
  if (isTime && role !== 'maximum' && !/credit/i.test(wording)) {
    return 'duration';
  }
  const continuesList = previous && amount.start - previous.end < 60 && CONJUNCTION_ONLY.test(lead);
  return role ?? (continuesList ? previous.role : 'stated');
}

/** Returns each amount of credit on the page. Numbers inside `titleSpan` are part of the title. */
export function findCreditMentions(page: AnalyzedPage, titleSpan?: Span): CreditMention[] {
  const text = maskSpans(
    maskSpans(page.text, page.dateMentions),
    titleSpan ? [titleSpan] : [],
  ).replace(CREDIT_CATEGORY_DIGIT, (digits) => 'I'.padEnd(digits.length, '-'));
  const mentions: CreditMention[] = [];
  for (const amount of findAmounts(page, text)) {
    const { start, end, quantity, form, lead, unitText, tail, rowTexts } = amount;
    const textAfter = getTextAfter(page, end, text);
    const afterUnit = textAfter.slice(textAfter.indexOf(unitText) + unitText.length);
    const isDefinition =
      DEFINITION_BEFORE.test(getTextBefore(page, start, text).slice(-40)) ||
      (form !== 'labeled' &&
        form !== 'share' &&
        DEFINITION_AFTER.test(afterUnit) &&
        !(/^ ?=/.test(afterUnit) && quantity !== 1 && quantity !== 0.1)) ||
      (/minute.hour|-minute$/i.test(`${textAfter.slice(0, 1)}${unitText}`) &&
        (quantity === 50 || /hour/i.test(unitText)));
    if (isDefinition || UNCHECKED_BOX.test(text.slice(getLineAt(page, start).start, start))) {
      continue;
    }
    const unit = getUnit(unitText);
    mentions.push({
      start,
      end,
      quantity,
      unit,
      form,
      role: getRole(amount, unit, mentions.at(-1)),
      isTotal: /\btotal/i.test([lead.slice(-40), unitText, tail, ...rowTexts].join(' ')),
      isPart:
        PART_CUE.test(`${lead.slice(-40)} ${unitText} ${textAfter.slice(0, 10)}`) &&
        mentions.length > 0,
      categories: findCategories(amount),
    });
  }
  return mentions;
}
