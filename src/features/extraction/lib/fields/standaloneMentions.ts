import { findLineAbove, findLineBelow, isWithinGap } from '../layout/neighbors';
import { type Block, getBlockAt, type Line, type Page } from '../layout/page';
import { isHeading } from '../vocabulary/headings';
import { GENERIC_ORGANIZATION_WORDS, isOrganizationName } from '../vocabulary/organizations';
import { hasPersonMarker, isSignatory, JOB_TITLE, SPEAKER_WORD } from '../vocabulary/people';
import { isCityAndState } from '../vocabulary/regions';
import { compileTerms, hasOnlyWords } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';
import { readLeadingName } from './names';
import { createMention, type ProviderMention, trimName } from './providerName';

const DEPARTMENT = /^(?:office|department|division|center) (?:of|for) /i;
const OTHER_ROLE_LABEL = compileTerms`
  venue, location, employer, employed by, facility, site, training cent(?:er|re), firm, company, affiliation,
  school, district, agency, department, held at, (?:accredited|approved|endorsed|supported|funded|recognized|set) by(?: the)?,
  support(?:er)?, grant from, (?:partnership|collaboration|cooperation|association) with, at(?: the)?\W*$, ^of$,
  instructors?, presenters?, speakers?, faculty`;
const LEAD_IN_END = /\b(?:by|from|with|at|of|to)(?: the)?:?$/i;
const SUPPORTER_LEAD_IN = compileTerms`(?:exhibitors|sponsors|supporters|partners|thanks to|thank you to)\W*$`;
const LEGAL_SUFFIX = /, (?:Inc|LL[CP]|Ltd)/;
const LOWERCASE_LOGO = /^[a-z][\w.]+$/;
/** Gaps, as multiples of the font size. */
const MAX_STACK_GAP = 1.5;
const MAX_LEAD_IN_GAP = 4;
const MAX_STACK_LINE_COUNT = 4;

/** Returns the lines that are set tight above `line`, nearest first. */
function findStackAbove(page: Page, line: Line, lineCount = MAX_STACK_LINE_COUNT): Line[] {
  const above = findLineAbove(page, line);
  return above && lineCount > 0 && isWithinGap(above, line, MAX_STACK_GAP)
    ? [above, ...findStackAbove(page, above, lineCount - 1)]
    : [];
}

/** "In partnership with" or "Thank you to our exhibitors" above the name. */
function hasOtherLeadIn(page: Page, { firstLine }: Block): boolean {
  const above = findLineAbove(page, firstLine);
  if (!above || !isWithinGap(above, firstLine, MAX_LEAD_IN_GAP)) {
    return false;
  }
  const text = above.text.slice(-40);
  return SUPPORTER_LEAD_IN.test(text) || (LEAD_IN_END.test(text) && OTHER_ROLE_LABEL.test(text));
}

/** Whether a label or the lines above give the name another role, such as employer or accreditor. */
function hasOtherRole(page: AnalyzedPage, block: Block): boolean {
  const stack = findStackAbove(page, block.firstLine);
  const [above] = stack;
  const isEmployer = above !== undefined && above === page.holderLine;
  const isDepartment = DEPARTMENT.test(block.text) && isOrganizationName(above?.text ?? '');
  return (
    isEmployer ||
    isDepartment ||
    stack.some(({ text }) => SPEAKER_WORD.test(text)) ||
    hasOtherLeadIn(page, block) ||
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

/** Returns the name that fills `block`, such as a letterhead or a footer. */
export function findStandaloneMentions(page: AnalyzedPage, block: Block): ProviderMention[] {
  const firstName = trimName(block.firstLine.text);
  const wholeName = trimName(block.text);
  const isWrapped =
    readLeadingName(wholeName) === wholeName &&
    !isHeading(block.lastLine.text) &&
    !/[,\d]/.test(block.lastLine.text.replace(LEGAL_SUFFIX, ''));
  const name = isWrapped || !isOrganizationName(firstName) ? wholeName : firstName;
  const isLogoWord = LOWERCASE_LOGO.test(name);
  const isExcluded =
    (!isLogoWord && readLeadingName(name).length < name.length - 1) ||
    block.firstLine === page.holderLine ||
    isCityAndState(block.text) ||
    hasPersonMarker(block.text) ||
    isSignatory(block.text) ||
    (JOB_TITLE.test(name) && !isOrganizationName(name)) ||
    hasOtherRole(page, block);
  return (isExcluded ? [] : createMention(block.start, name, 'standalone')).map((mention) => ({
    ...mention,
    name: appendDescriptor(page, block, name),
  }));
}
