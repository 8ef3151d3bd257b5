import { isPassingScore } from '@/entities/staged/lib/fields';

import { findLineRight, isWithinGap } from '../layout/neighbors';
import { getBlockAt, type Span } from '../layout/page';
import { type Candidate, chooseCandidate, getCandidateScore, includeIf } from '../scoring';
import { isOrganizationName } from '../vocabulary/organizations';
import type { AnalyzedPage } from './analyzePage';
import { getNameKey } from './names';
import type { ProviderMention } from './providerMentions';
import {
  findBlockBelow,
  isUnexplained,
  proposeDisplayTitle,
  proposeTitles,
} from './titleCandidates';
import { isTitleCase } from './titleText';

const DOUBTS = {
  severalTitles: { score: 0.6, reason: 'Shows more than one title' },
  possibleSubtitle: { score: 0.75, reason: 'The title may continue on the next line' },
};

const SUBTITLE_FONT_RATIO = 0.8;

/** Returns an unexplained heading directly below the title: a subtitle, or the title of a series' part. */
function findAdjoiningHeading(page: AnalyzedPage, title: Span, providerSpans: Span[]) {
  const block = getBlockAt(page, title.start);
  const below = findBlockBelow(page, block);
  const isHeading =
    below !== undefined &&
    block.end - title.end < 3 &&
    below.fontSize > SUBTITLE_FONT_RATIO * block.fontSize &&
    isWithinGap(block.lastLine, below.firstLine, 1.2) &&
    isUnexplained(page, below, providerSpans) &&
    isTitleCase(below.text) &&
    !page.labeledValues.some(
      ({ start, labelLine }) => start === below.start || labelLine.start === below.start,
    ) &&
    findLineRight(page, below.firstLine) === undefined;
  return isHeading ? below : undefined;
}

export function chooseTitle(
  page: AnalyzedPage,
  providerMentions: ProviderMention[],
): Candidate<string> | undefined {
  const statedProviders = providerMentions.filter(({ role }) => role !== 'standalone');
  const candidates = proposeTitles(page, statedProviders);
  const organizations = providerMentions.filter(
    ({ role, name }) => role !== 'standalone' || isOrganizationName(name),
  );
  if (!candidates.some((candidate) => isPassingScore(getCandidateScore(candidate)))) {
    candidates.push(...proposeDisplayTitle(page, organizations));
  }
  const best = chooseCandidate(
    candidates,
    DOUBTS.severalTitles,
    (first, second) => getNameKey(first) === getNameKey(second),
  );
  if (!best) {
    return undefined;
  }
  const hasSubtitle = findAdjoiningHeading(page, best, organizations) !== undefined;
  return {
    ...best,
    evidence: [...best.evidence, ...includeIf(hasSubtitle, DOUBTS.possibleSubtitle)],
  };
}
