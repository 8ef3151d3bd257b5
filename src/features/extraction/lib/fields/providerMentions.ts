import {
  getLineAt,
  getMatchSpan,
  getSpanText,
  getTextAfter,
  getTextBefore,
  type Page,
} from '../layout/page';
import { PROVIDER_LABEL, PROVIDING_VERB } from '../vocabulary/labels';
import { isOrganizationName } from '../vocabulary/organizations';
import { hasPersonMarker, isSignatory, JOB_TITLE } from '../vocabulary/people';
import { compileTerms, joinTerms, takeUntil } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';
import { readLeadingName } from './names';
import { createMention, type ProviderMention, type ProviderRole, trimName } from './providerName';
import { findStandaloneMentions } from './standaloneMentions';

const compileGlobal = (source: string) => new RegExp(source, 'gi');

const ACCREDITED_PREDICATE = compileGlobal(
  String.raw`\b${joinTerms`
    (?:is|are|has been) (?:an? )?(?:\S+ ){0,3}?\S*(?:accredited|approved|authorized|registered|recognized|certified)\b,
    is an? (?:\S+ ){0,5}?(?:provider|sponsor), designates, maintains responsibility`}`,
);
const APPROVER_PREDICATE = /^.{0,50}\bapprover/;
const CERTIFYING_PREDICATE = compileGlobal(
  String.raw`\b(?:hereby |proudly )?${joinTerms`
    certifies, verifies, confirms, attests, recognizes, awards, presents, grants, acknowledges,
    congratulates, thanks, is pleased to`}\b`,
);
const AGENT_PHRASE = compileGlobal(
  String.raw`\b${joinTerms`
    (?:${PROVIDING_VERB}|authorized|implemented|developed) (?:online |live |jointly )?by,
    (?:offered|provided) through, (?<=\n)by, on behalf of, activity is approved by(?=[^.]{3,60}\ban organization accredited)`}:? (?:the )?`,
);
const PREPOSITION = /\b(?:joined|[a-z]+ (?:of|from|with|through|at)) (?:the )?(?=[A-Z])/g;
const SIGNATORY_TITLE = compileGlobal(`${JOB_TITLE.source}, `);
/** Ends a name, as in "Alder Institute in Tulsa". */
const LOCATION_OR_DATE = / (?:on|in) (?=\S+$)| at (?!\S+$)/;
const COPYRIGHT = compileGlobal(String.raw`(?:©|\bcopyright)(?: ©)?(?: \d{4})? `);

/** What can precede a subject: an opening phrase or a label, such as "Social workers:". */
const SENTENCE_OPENING =
  /^(?:(?:In support|As an?|Accreditation)[^,:]{0,60}[,:] |[^,:]{1,30}: )?(?:The |THE )?/;
/** What can stand between a subject and its verb: the period of "Inc.", an apposition or a parenthesis. */
const APPOSITION = /^\.?(?:,? ?\([^()]*\))?(?:,[^]*,| ?#\S+,?|,)? ?$/;
/** Wording that introduces a commercial supporter. */
const SUPPORTER_CONTEXT = compileTerms`
  lunch, breakfast, refreshments, meals?, reception, grants?, commercial support, exhibit[a-z]*, venue`;

function findLabeledMentions(page: AnalyzedPage): ProviderMention[] {
  return page.labeledValues
    .filter(({ label }) => PROVIDER_LABEL.test(label))
    .flatMap((value) => {
      const text = getSpanText(page, value);
      const firstLineText = text.slice(0, getLineAt(page, value.start).end - value.start);
      const isComplete =
        isOrganizationName(firstLineText) && /^ \d/.test(text.slice(firstLineText.length));
      const name = trimName(isComplete ? firstLineText : text);
      const isPerson = hasPersonMarker(text) || isSignatory(text);
      return isPerson || /\d{3}/.test(name) ? [] : createMention(value.start, name, 'labeled');
    });
}

function findSubjectMentions(page: Page, predicate: RegExp, role: ProviderRole) {
  return [...page.text.matchAll(predicate)].flatMap((match) => {
    const textBefore = getTextBefore(page, match.index);
    const opening = SENTENCE_OPENING.exec(textBefore)?.[0] ?? '';
    const name = readLeadingName(textBefore.slice(opening.length));
    const start = match.index - textBefore.length + opening.length;
    const isSubject = APPOSITION.test(textBefore.slice(opening.length + name.length));
    const isApprover = APPROVER_PREDICATE.test(getTextAfter(page, match.index));
    return isSubject && !isApprover && !hasPersonMarker(textBefore)
      ? createMention(start, name, role)
      : [];
  });
}

function findObjectMentions(page: Page, phrase: RegExp, role: ProviderRole) {
  return [...page.text.matchAll(phrase)].flatMap((match) => {
    const { start, end } = getMatchSpan(match);
    const textAfter = getTextAfter(page, end);
    const name = takeUntil(readLeadingName(textAfter), LOCATION_OR_DATE);
    const isSupporter = SUPPORTER_CONTEXT.test(getTextBefore(page, start).slice(-30));
    return isSupporter || hasPersonMarker(textAfter) ? [] : createMention(end, name, role);
  });
}

/** Returns each name on the page that could be the provider, with its grammatical role. */
export function findProviderMentions(page: AnalyzedPage): ProviderMention[] {
  return [
    ...findLabeledMentions(page),
    ...findSubjectMentions(page, ACCREDITED_PREDICATE, 'accredited'),
    ...findSubjectMentions(page, CERTIFYING_PREDICATE, 'certifier'),
    ...findObjectMentions(page, AGENT_PHRASE, 'agent'),
    ...findObjectMentions(page, COPYRIGHT, 'copyright'),
    ...findObjectMentions(page, PREPOSITION, 'prose'),
    ...findObjectMentions(page, SIGNATORY_TITLE, 'prose'),
    ...page.blocks.flatMap((block) => findStandaloneMentions(page, block)),
  ];
}
