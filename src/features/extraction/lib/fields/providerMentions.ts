import { findLineAbove, findLineBelow, isWithinGap } from '../layout/neighbors';
import {
  type Block,
  getBlockAt,
  getLineAt,
  getMatchSpan,
  getSpanText,
  getTextAfter,
  getTextBefore,
  type Page,
  type Span,
} from '../layout/page';
import { isHeading } from '../vocabulary/headings';
import { isLabel, PROVIDER_LABEL, PROVIDING_VERB } from '../vocabulary/labels';
import {
  ACCREDITOR,
  GENERIC_ORGANIZATION_WORDS,
  isOrganizationName,
} from '../vocabulary/organizations';
import { hasPersonMarker, isSignatory, JOB_TITLE } from '../vocabulary/people';
import { US_STATE } from '../vocabulary/regions';
import { compileTerms, hasOnlyWords, joinTerms, takeUntil } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';
import { readLeadingName } from './names';

export type ProviderRole =
  'accredited' | 'agent' | 'certifier' | 'copyright' | 'labeled' | 'prose' | 'standalone';

export interface ProviderMention extends Span {
  name: string;
  role: ProviderRole;
}

const compileGlobal = (source: string) => new RegExp(source, 'gi');

const ACCREDITED_PREDICATE = compileGlobal(
  String.raw`\b${joinTerms`
    (?:is|are|has been) (?:an? )?(?:\S+ ){0,3}?\S*(?:accredited|approved|authorized|registered|recognized|certified)\b,
    is an? (?:\S+ ){0,5}?(?:provider|sponsor), designates, maintains responsibility`}`,
);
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
const PLACE_OR_DATE = / (?:on|in) (?=\S+$)| at (?!\S+$)/;
/** "Education Department of" before the name of the organization that it belongs to. */
const DEPARTMENT_PREFIX =
  /^(?:\S+ ){1,4}(?:Department|Office|Division) (?:of|at) (?:the )?(?=\S+ \S+ )/;
const DEPARTMENT = /^(?:office|department|division|center) (?:of|for) /i;
const COPYRIGHT = compileGlobal(String.raw`(?:©|\bcopyright)(?: ©)?(?: \d{4})? `);

const SENTENCE_OPENING = /^(?:(?:In support|As an?|Accreditation)[^,:]{0,60}[,:] )?(?:The |THE )?/;
const NOT_A_NAME = compileTerms`
  ^(?:this|these|it|we|i|you|your|our|each|all|credits?|provider|approved|has|is), (?:approved|accredited|authorized|registered)$,
  ^${US_STATE} (?:m?cle|c[mp]?e)$`;
/** What can stand between a subject and its verb: an apposition or a parenthesis. */
const APPOSITION = /^(?:,? ?\([^()]*\))?(?:,[^]*,| ?#\S+,?|,)? ?$/;
const SUPPORTER_CONTEXT = compileTerms`
  lunch, breakfast, refreshments, meals?, reception, grants?, commercial support, exhibit[a-z]*, venue`;
const OTHER_ROLE_LABEL = compileTerms`
  venue, location, employer, employed by, facility, site, training cent(?:er|re), firm, company, affiliation,
  school, district, agency, department, held at, (?:accredited|approved|endorsed|supported|funded|recognized|set) by(?: the)?,
  support(?:er)?, grant from, (?:partnership|collaboration|cooperation|association) with, at(?: the)?\W*$, ^of$,
  instructors?, presenters?, speakers?, faculty`;
const NAME_END =
  /,? (?:[(<]|[-–—] |#|(?:provider|sponsor|approval) (?:no|number|id|#))|, (?!Inc|LLC|LLP|Ltd|PLLC)|[;.]$/i;

function createMention(start: number, name: string, role: ProviderRole): ProviderMention[] {
  const isName =
    /[A-Za-z]{3}/.test(name) &&
    name.length <= 100 &&
    !NOT_A_NAME.test(name) &&
    !isLabel(name) &&
    !isHeading(name) &&
    !hasOnlyWords(name, GENERIC_ORGANIZATION_WORDS) &&
    (role === 'labeled' || !ACCREDITOR.test(name));
  const end = start + name.length;
  return isName ? [{ name: name.replace(DEPARTMENT_PREFIX, ''), role, start, end }] : [];
}

const trimName = (text: string) => takeUntil(text, NAME_END);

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
    const isApprover = /^.{0,50}\bapprover/.test(getTextAfter(page, match.index));
    return isSubject && !isApprover && !hasPersonMarker(textBefore)
      ? createMention(start, name, role)
      : [];
  });
}

function findObjectMentions(page: Page, phrase: RegExp, role: ProviderRole) {
  return [...page.text.matchAll(phrase)].flatMap((match) => {
    const { start, end } = getMatchSpan(match);
    const textAfter = getTextAfter(page, end);
    const name = takeUntil(readLeadingName(textAfter), PLACE_OR_DATE);
    const isSupporter = SUPPORTER_CONTEXT.test(getTextBefore(page, start).slice(-30));
    return isSupporter || hasPersonMarker(textAfter) ? [] : createMention(end, name, role);
  });
}

/** Whether a label or the line above gives the name another role, such as employer or accreditor. */
function hasOtherRole(page: AnalyzedPage, block: Block): boolean {
  const above = findLineAbove(page, block.firstLine);
  const isNear = above !== undefined && isWithinGap(above, block.firstLine, 1.5);
  const isLeadIn = isNear && / (?:by|from|with|at|of)(?: the)?:?$/i.test(` ${above.text}`);
  return (
    (isNear &&
      (above === page.holderLine ||
        (DEPARTMENT.test(block.text) && isOrganizationName(above.text)))) ||
    (isLeadIn && OTHER_ROLE_LABEL.test(above.text.slice(-40))) ||
    page.labeledValues.some(
      ({ start, label }) => start === block.start && OTHER_ROLE_LABEL.test(label),
    )
  );
}

/** A logo often sets the distinctive word above generic ones in another size. */
function appendDescriptor(page: Page, block: Block, name: string): string {
  const below = findLineBelow(page, block.lastLine);
  const isDescriptor =
    below !== undefined &&
    !isOrganizationName(name) &&
    isWithinGap(block.lastLine, below, 1.6) &&
    hasOnlyWords(below.text, GENERIC_ORGANIZATION_WORDS) &&
    !below.isLabel &&
    below.text.split(' ').length <= 3 &&
    getBlockAt(page, below.start).lines.length === 1;
  return isDescriptor ? `${name} ${below.text}` : name;
}

function findStandaloneMentions(page: AnalyzedPage, block: Block): ProviderMention[] {
  const firstName = trimName(block.firstLine.text);
  const wholeName = trimName(block.text);
  const isWrapped =
    readLeadingName(wholeName) === wholeName &&
    !isHeading(block.lastLine.text) &&
    !/[,\d]/.test(block.lastLine.text.replace(/, (?:Inc|LL[CP]|Ltd)/, ''));
  const name = isWrapped || !isOrganizationName(firstName) ? wholeName : firstName;
  const isLogoWord = /^[a-z][\w.]+$/.test(name);
  const isExcluded =
    (!isLogoWord && readLeadingName(name).length < name.length - 1) ||
    block.firstLine === page.holderLine ||
    hasPersonMarker(block.text) ||
    isSignatory(block.text) ||
    (JOB_TITLE.test(name) && !isOrganizationName(name)) ||
    hasOtherRole(page, block);
  return (isExcluded ? [] : createMention(block.start, name, 'standalone')).map((mention) => ({
    ...mention,
    name: appendDescriptor(page, block, name),
  }));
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
    ...page.blocks.flatMap((block) => findStandaloneMentions(page, block)),
  ];
}
