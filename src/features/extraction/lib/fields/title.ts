import { type Candidate, chooseCandidate, getCandidateScore } from '../scoring';
import { isOrganizationName, ORGANIZATION_WORD } from '../vocabulary/organizations';
import type { AnalyzedPage } from './analyzePage';
import { proposeDisplayTitle } from './displayTitle';
import { proposeIntroducedTitles } from './introducedTitles';
import { proposeLabeledTitles } from './labeledTitles';
import { getNameKey } from './names';
import type { ProviderMention } from './providerName';
import { proposeStructuralTitles } from './structuralTitles';
import { TITLE_EVIDENCE } from './titleCandidate';
import { checkContinuation } from './titleContinuation';
import { findWordingDoubts } from './titleDoubts';

const isSameTitle = (first: string, second: string) => getNameKey(first) === getNameKey(second);

export function chooseTitle(
  page: AnalyzedPage,
  providerMentions: ProviderMention[],
): Candidate<string> | undefined {
  const statedProviders = providerMentions.filter(
    ({ role }) => role !== 'standalone' && role !== 'prose',
  );
  const statedKeys = new Set(statedProviders.map(({ name }) => getNameKey(name)));
  const organizations = [
    ...statedProviders,
    ...providerMentions.filter(
      ({ role, name }) =>
        role === 'standalone' &&
        (statedKeys.has(getNameKey(name)) ||
          (statedKeys.size > 0 ? ORGANIZATION_WORD.test(name) : isOrganizationName(name))),
    ),
  ];
  const candidates = [
    ...proposeLabeledTitles(page),
    ...proposeIntroducedTitles(page, statedProviders),
  ];
  if (
    candidates.every(
      (candidate) => getCandidateScore(candidate) <= TITLE_EVIDENCE.onlyDisplayText.score,
    )
  ) {
    candidates.push(
      ...proposeDisplayTitle(page, organizations),
      ...proposeStructuralTitles(page, organizations),
    );
  }
  const best = chooseCandidate(candidates, TITLE_EVIDENCE.severalTitles, isSameTitle);
  if (!best) {
    return undefined;
  }
  const evidence = [...best.evidence, ...findWordingDoubts(page, best)];
  return checkContinuation(page, { ...best, evidence }, organizations);
}
