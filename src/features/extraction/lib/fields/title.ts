import { isPassingScore } from '@/entities/staged/lib/fields';

import { findLineRight, isWithinGap } from '../layout/neighbors';
import { getBlockAt, getLineAt, getSpanText, type Span } from '../layout/page';
import {
  type Candidate,
  chooseCandidate,
  type Evidence,
  getCandidateScore,
  includeIf,
} from '../scoring';
import { isHeading } from '../vocabulary/headings';
import { SUBJECT_LABEL, TITLE_LABEL } from '../vocabulary/labels';
import { isOrganizationName } from '../vocabulary/organizations';
import { hasPersonNameShape } from '../vocabulary/people';
import type { AnalyzedPage } from './analyzePage';
import { proposeIntroducedTitles } from './introducedTitles';
import { getNameKey } from './names';
import type { ProviderMention } from './providerMentions';
import {
  createTitleCandidate,
  DISPLAY_FONT_RATIO,
  findBlockBelow,
  isUnexplained,
  TITLE_EVIDENCE,
} from './titleCandidate';
import { isTitleCase } from './titleText';

const DOUBTS = {
  severalTitles: { score: 0.6, reason: 'Shows more than one title' },
  possibleSubtitle: { score: 0.75, reason: 'The title may continue on the next line' },
} satisfies Record<string, Evidence>;

const SUBTITLE_FONT_RATIO = 0.8;
const MAX_SUBTITLE_GAP = 1.2;
const DOMINANT_FONT_RATIO = 1.3;
const SIGNATURE_AREA_TOP = 0.75;
/** A sentence or an identifier, which a label such as "Course" can also precede. */
const NOT_A_TITLE = /^[a-z]+ |^\S*\d\S*$/;

function getLabelEvidence(label: string): Evidence | undefined {
  if (TITLE_LABEL.test(label)) {
    return /title|name/i.test(label) ? TITLE_EVIDENCE.titleLabel : TITLE_EVIDENCE.activityLabel;
  }
  return SUBJECT_LABEL.test(label) ? TITLE_EVIDENCE.subjectLabel : undefined;
}

function proposeLabeledTitles(page: AnalyzedPage): Candidate<string>[] {
  return page.labeledValues.flatMap((value) => {
    const evidence = getLabelEvidence(value.label);
    const text = getSpanText(page, value);
    const isTitle =
      evidence &&
      !NOT_A_TITLE.test(text) &&
      !isHeading(text) &&
      getLineAt(page, value.start) !== page.holderLine;
    return isTitle ? createTitleCandidate(page, value, evidence) : [];
  });
}

/** Without a label or an introduction, the title is the large text that is nothing else. */
function proposeDisplayTitle(page: AnalyzedPage, providerSpans: Span[]): Candidate<string>[] {
  const [largest, second] = page.blocks
    .filter((block) => block.fontSize > DISPLAY_FONT_RATIO * page.bodyFontSize)
    .filter((block) => block.firstLine.top < SIGNATURE_AREA_TOP)
    .filter((block) => isUnexplained(page, block, providerSpans))
    .sort((first, other) => other.fontSize - first.fontSize);
  const mayBeHolder = page.holderLine === undefined && hasPersonNameShape(largest?.text ?? '');
  if (!largest || (mayBeHolder && !second)) {
    return [];
  }
  if (mayBeHolder && second && !hasPersonNameShape(second.text)) {
    return createTitleCandidate(page, second, TITLE_EVIDENCE.displayText);
  }
  const isDominant =
    !mayBeHolder && (!second || largest.fontSize > DOMINANT_FONT_RATIO * second.fontSize);
  return createTitleCandidate(
    page,
    largest,
    isDominant ? TITLE_EVIDENCE.onlyDisplayText : TITLE_EVIDENCE.displayText,
  );
}

/** Whether a heading directly below could be a subtitle, or the title of one part of a series. */
function hasAdjoiningHeading(page: AnalyzedPage, title: Span, providerSpans: Span[]): boolean {
  const block = getBlockAt(page, title.start);
  const below = findBlockBelow(page, block);
  return (
    below !== undefined &&
    block.end - title.end < 3 &&
    below.fontSize > SUBTITLE_FONT_RATIO * block.fontSize &&
    isWithinGap(block.lastLine, below.firstLine, MAX_SUBTITLE_GAP) &&
    isUnexplained(page, below, providerSpans) &&
    isTitleCase(below.text) &&
    !page.labeledValues.some(({ start }) => start === below.start) &&
    findLineRight(page, below.firstLine) === undefined
  );
}

const isSameTitle = (first: string, second: string) => getNameKey(first) === getNameKey(second);

export function chooseTitle(
  page: AnalyzedPage,
  providerMentions: ProviderMention[],
): Candidate<string> | undefined {
  const statedProviders = providerMentions.filter(({ role }) => role !== 'standalone');
  const organizations = providerMentions.filter(
    ({ role, name }) => role !== 'standalone' || isOrganizationName(name),
  );
  const candidates = [
    ...proposeLabeledTitles(page),
    ...proposeIntroducedTitles(page, statedProviders),
  ];
  if (!candidates.some((candidate) => isPassingScore(getCandidateScore(candidate)))) {
    candidates.push(...proposeDisplayTitle(page, organizations));
  }
  const best = chooseCandidate(candidates, DOUBTS.severalTitles, isSameTitle);
  if (!best) {
    return undefined;
  }
  const hasSubtitle = hasAdjoiningHeading(page, best, organizations);
  return {
    ...best,
    evidence: [...best.evidence, ...includeIf(hasSubtitle, DOUBTS.possibleSubtitle)],
  };
}
