import { type CategoryId, GENERAL_CATEGORY } from '@/entities/category/model';

import { maskSpans } from '../layout/maskSpans';
import { getLineAt, type Span } from '../layout/page';
import { US_STATE, US_STATE_CODE } from '../vocabulary/regions';
import { compileTerms, takeUntil } from '../vocabulary/terms';
import { findPrintedTopics, GENERAL_CREDIT_TYPE } from '../vocabulary/topics';
import { getUnit, type Unit } from '../vocabulary/units';
import { type Amount, findAmounts } from './amounts';
import type { AnalyzedPage } from './analyzePage';
import { isDefinition } from './creditDefinitions';

export type CreditRole = 'designated' | 'duration' | 'earned' | 'maximum' | 'offered' | 'stated';

export interface CreditMention extends Pick<Amount, 'form' | 'isRange' | 'quantity'>, Span {
  unit: Unit;
  role: CreditRole;
  isTotal: boolean;
  isTableRow: boolean;
  /** Whether the amount covers one day or session, so that it adds to others like it. */
  isSegment: boolean;
  /** Whether the wording says that this amount is a part of another. */
  isPart: boolean;
  /** The credit types that the wording names; more than one for "ethics and professionalism". */
  categories: CategoryId[];
}

/** The first pattern that matches the wording around an amount decides its role. */
const ROLE_CUES: [CreditRole, RegExp][] = [
  [
    'maximum',
    compileTerms`
      max(?:imum)?, up to, not to exceed, as many as, no more than, available, possible,
      (?:eligible to|may|can) (?:earn|claim|receive)`,
  ],
  [
    'duration',
    compileTerms`
      duration, length, (?:running|run|learning|viewing|seat|total|estimated) time, time spent, runtime, lasting`,
  ],
  [
    'earned',
    compileTerms`
      earn(?:ed|ing|s), award(?:ed|ing|s)?, claim(?:ed|ing|s)?, granted, received, credited,
      (?:hours|credits) (?:completed|attended), attended(?=\W*$)`,
  ],
  ['designated', compileTerms`designat(?:ed|es)`],
  [
    'offered',
    compileTerms`
      approved, accredited, certified for, qualifies, provides, offer(?:s|ed), acceptable, eligible, worth, scheduled`,
  ],
];

/** Ends the words after an amount that describe it. */
const CLAUSE_BREAK =
  /[\d,;:~]|\b(?:includ|and (?:is|has)\b|for (?:the|its|compl|attend|partic|success)|on |by |from )/i;
const WHOLE_AMOUNT_LEAD = /^,? all (?:of which|in)/;
const LABEL_PUNCTUATION = /[:(–—-] ?$/;
const LIST_CONTINUATION = /(?:\band|\bor|[/(=]) ?$/i;
const PART_CUE = compileTerms`includ(?:es|ing|ed), of (?:which|these|this|that|those), inclusive`;
const SEGMENT_CUE = compileTerms`
 (?:day|session|part|module|week) (?:\d|one|two|three), lecture, lab, didactic, practicum, morning, afternoon, theory, hands-on`;
const JURISDICTION = compileTerms`${US_STATE}, ^${US_STATE_CODE}, nurs(?:es?|ing), physicians?, pharmacists?, total`;
const UNCHECKED_BOX = /(?:[☐□○◯]|\[ ?\])[^☒☑✓✔]*$/;
/** The digit in the name of a credit, as in "AMA PRA Category 1" and "AOA 1-A". */
const CREDIT_NAME_DIGIT =
  /(?<=\b(?:category|cat\.?) ?)[12](?:-?[AB]\b|(?!\.?\d))|(?<=\bAOA )[12]-?[AB]\b/gi;

/** The length of a credit hour in a label, as in "Total 50-minute hours". */
const HOUR_LENGTH = /\b[56]0[ -]min(?:ute|\.)?(?= (?:credit|hour|state|jurisdiction))/gi;

const getClause = (amount: Amount) =>
  takeUntil(amount.textAfter.replace(WHOLE_AMOUNT_LEAD, ''), CLAUSE_BREAK);

function findCategories(amount: Amount): CategoryId[] {
  const { lead, unitText, rowTexts } = amount;
  const label = LABEL_PUNCTUATION.test(lead) ? lead.split(/[,;]/).at(-1)!.slice(-60) : '';
  const shortCells = rowTexts.filter((text) => text.split(' ').length <= 4);
  for (const text of [unitText, getClause(amount), label, ...shortCells]) {
    const categories = findPrintedTopics(text);
    if (categories.length > 0) {
      return categories;
    }
    if (GENERAL_CREDIT_TYPE.test(text)) {
      return [GENERAL_CATEGORY];
    }
  }
  return [];
}

function getRole(amount: Amount, unit: Unit, previous?: CreditMention): CreditRole {
  const lead = amount.lead.slice(-70);
  const textAfter = `${amount.unitText} ${getClause(amount).split(' ', 3).join(' ')}`;
  const role = ROLE_CUES.find(([, pattern]) => pattern.test(lead) || pattern.test(textAfter))?.[0];
  const isTime = amount.form === 'duration' || unit === 'minute';
  if (isTime && role !== 'maximum' && !/credit/i.test(lead + amount.unitText)) {
    return 'duration';
  }
  const continuesList =
    previous && amount.start - previous.end < 60 && LIST_CONTINUATION.test(lead);
  return role ?? (continuesList ? previous.role : 'stated');
}

function createMention(amount: Amount, lineText: string, previous?: CreditMention): CreditMention {
  const { start, end, quantity, form, isRange, unitText, textAfter, rowTexts } = amount;
  const lead = amount.lead.slice(-40);
  const unit = getUnit(unitText);
  const hasPartCue = PART_CUE.test(`${lead} ${unitText}`) || /^ of which \D/.test(textAfter);
  const continuesParts = previous?.isPart === true && start - previous.end < 60;
  return {
    start,
    end,
    quantity,
    form,
    isRange,
    unit,
    role: getRole(amount, unit, previous),
    isTotal: /\btotal/i.test([lead, unitText, getClause(amount), ...rowTexts].join(' ')),
    isPart:
      previous !== undefined && (hasPartCue || (continuesParts && LIST_CONTINUATION.test(lead))),
    isTableRow: rowTexts.length > 0,
    isSegment:
      rowTexts.length > 0
        ? !JURISDICTION.test(rowTexts.join(' '))
        : SEGMENT_CUE.test(`${lineText} ${unitText}`),
    categories: findCategories(amount),
  };
}

/** Returns each amount of credit on the page. A number inside `titleSpan` belongs to the title. */
export function findCreditMentions(page: AnalyzedPage, titleSpan?: Span): CreditMention[] {
  const text = maskSpans(maskSpans(page.text, page.dateMentions), titleSpan ? [titleSpan] : [])
    .replace(CREDIT_NAME_DIGIT, (digits) => 'I'.padEnd(digits.length, '-'))
    .replace(HOUR_LENGTH, (length) => 'hour'.padStart(length.length, '-'));
  const mentions: CreditMention[] = [];
  for (const amount of findAmounts(page, text)) {
    const lineStart = Math.max(getLineAt(page, amount.start).start, amount.start - 60);
    const lineText = text.slice(lineStart, amount.start);
    if (!isDefinition(page, text, amount) && !UNCHECKED_BOX.test(lineText)) {
      mentions.push(createMention(amount, lineText, mentions.at(-1)));
    }
  }
  return mentions;
}
