import { findLineAbove, isWithinGap } from '../layout/neighbors';
import { type Block, getBlockAt, getMatchSpan, hasOverlap, type Span } from '../layout/page';
import type { Candidate } from '../scoring';
import { ACTIVITY_NOUN, COURSE_IDENTIFIER } from '../vocabulary/labels';
import { ACCREDITOR, isOrganizationName } from '../vocabulary/organizations';
import { compileTerms } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';
import {
  createTitleCandidate,
  findBlockBelow,
  isUnexplained,
  TITLE_EVIDENCE,
} from './titleCandidate';
import { isTitleCase } from './titleText';

/** A lowercase clause that its object must complete, such as "has met the objectives of". */
const OPEN_CLAUSE = /^[a-z]+(?: [a-z-]+){1,14}:?$/;
/** Tells a clause about a course from one about a membership, a job or an award. */
const LEARNING_WORD = compileTerms`
  ${ACTIVITY_NOUN}, objectives, criteria, competenc[ey], proficiency, master(?:ed|ing|y), stud(?:y|ied|ies),
  learn(?:ed|ing), trained, instruct(?:ed|ion), attendee, participant, exam(?:ination)?, test`;
/** Ends a clause whose object is a person or a location. */
const OTHER_OBJECT_CUE = compileTerms`
  (?:by|with|at|from|as)(?: the)?:?$, (?:direction|instruction|supervision|guidance) of`;
const QUOTATION = /[“"][A-Z\d][^“”"]{5,220}[”"]/g;
const WORDS_ONLY = /^[^\s\d:]+ [^\d:]+$/;
const MAX_CLAUSE_GAP = 5;
const MAX_IDENTIFIER_GAP = 1;

const isAboutCourse = (clause: string) =>
  OPEN_CLAUSE.test(clause) && LEARNING_WORD.test(clause) && !OTHER_OBJECT_CUE.test(clause);

/** "Jordan Reyes / has met the objectives of / Wound Care Basics" */
function findObjectOfClause(page: AnalyzedPage, holder: Block): Block[] {
  const clause = findBlockBelow(page, holder);
  if (!clause || !isAboutCourse(clause.text)) {
    return [];
  }
  const block = findBlockBelow(page, clause);
  return block && isWithinGap(clause.lastLine, block.firstLine, MAX_CLAUSE_GAP) ? [block] : [];
}

const findBlocksAboveIdentifier = (page: AnalyzedPage) =>
  page.lines
    .filter(({ text }) => COURSE_IDENTIFIER.test(text))
    .flatMap((line) => {
      const above = findLineAbove(page, line);
      return above && isWithinGap(above, line, MAX_IDENTIFIER_GAP)
        ? getBlockAt(page, above.start)
        : [];
    });

/** Returns the quotation in the holder's paragraph, if it has exactly one. */
function findQuotation(holder: Block): Span[] {
  const matches = [...holder.text.matchAll(QUOTATION)];
  return matches.length === 1 ? [getMatchSpan(matches[0]!, holder.start)] : [];
}

/** One word is more often a logo, and text with a colon or a number is more often another field. */
const isRivalTitle = (page: AnalyzedPage, block: Block, providerSpans: Span[]) =>
  WORDS_ONLY.test(block.text) &&
  isTitleCase(block.text) &&
  isUnexplained(page, block, providerSpans);

/** Proposes a title that its position identifies, when no other block could be the title. */
export function proposeStructuralTitles(
  page: AnalyzedPage,
  providerSpans: Span[],
): Candidate<string>[] {
  const holder = page.holderLine && getBlockAt(page, page.holderLine.start);
  const valueStarts = new Set(page.labeledValues.map(({ start }) => start));
  const blocks = [
    ...(holder ? findObjectOfClause(page, holder) : []),
    ...findBlocksAboveIdentifier(page),
  ].filter((block) => isUnexplained(page, block, providerSpans) && !valueStarts.has(block.start));
  const [span] = [...blocks, ...(holder ? findQuotation(holder) : [])];
  if (
    !span ||
    page.blocks.some(
      (block) => !hasOverlap(block, span) && isRivalTitle(page, block, providerSpans),
    )
  ) {
    return [];
  }
  return createTitleCandidate(page, span, TITLE_EVIDENCE.structural).filter(
    ({ value }) => isTitleCase(value) && !isOrganizationName(value) && !ACCREDITOR.test(value),
  );
}
