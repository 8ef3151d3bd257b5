import type { StagedField } from '@/entities/staged/lib/fields';

import { getSpanConfidence, hasOverlap, type Span } from '../layout/page';
import { type Candidate, chooseCandidate, createField, createMissingField } from '../scoring';
import { WELL_KNOWN_PROVIDERS } from '../vocabulary/organizations';
import type { AnalyzedPage } from './analyzePage';
import { getNameKey, isSimilarName } from './names';
import { getMentionEvidence, PROVIDER_EVIDENCE } from './providerEvidence';
import type { ProviderMention } from './providerName';

const SEVERAL_ORGANIZATIONS = { score: 0.7, reason: 'Names several organizations' };

/** Bounds the pairwise comparison of names. A certificate names far fewer organizations. */
const MAX_CANDIDATE_COUNT = 24;

/** Maps each `getNameKey` to the spelling to file. */
export type KnownProviders = ReadonlyMap<string, string>;

const indexNames = (names: string[]) => names.map((name) => [getNameKey(name), name] as const);
const WELL_KNOWN_ENTRIES = indexNames(WELL_KNOWN_PROVIDERS);

export const indexKnownProviders = (confirmedNames: string[]): KnownProviders =>
  new Map([...WELL_KNOWN_ENTRIES, ...indexNames(confirmedNames)]);

/** The domain of a web address. That of an email address can be the holder's employer. */
const WEB_DOMAIN = /(?<![@\w-])[\w-]{4,40}(?=\.(?:com|org|net|edu|io|example)\b)/g;

/** Whether a web address, or the same name in another role, confirms a name at the top of the page. */
function isConfirmedLogo(
  candidate: Candidate<string>,
  all: Candidate<string>[],
  domainKeys: string[],
) {
  const key = getNameKey(candidate.value);
  return (
    candidate.evidence.includes(PROVIDER_EVIDENCE.logo) &&
    (domainKeys.includes(key) ||
      all.some(
        (other) =>
          !hasOverlap(other, candidate) &&
          !other.evidence.includes(PROVIDER_EVIDENCE.logo) &&
          getNameKey(other.value) === key,
      ))
  );
}

/**
 * An organization in an unusual position is the provider when the page names no other. A text layer
 * omits logos, so only a page that OCR has read can show that.
 */
function applyElimination(page: AnalyzedPage, best: Candidate<string>, all: Candidate<string>[]) {
  const isOnlyName =
    best.evidence.includes(PROVIDER_EVIDENCE.elsewhere) &&
    all.every(({ value }) => isSimilarName(value, best.value));
  const evidence = page.hasOcr
    ? PROVIDER_EVIDENCE.onlyOrganization
    : PROVIDER_EVIDENCE.onlyInTextLayer;
  return isOnlyName ? { ...best, evidence: [evidence] } : best;
}

/** Of the mentions of one organization, prefers a legible, mixed-case, unabbreviated spelling. */
function chooseSpelling(page: AnalyzedPage, best: Candidate<string>, all: Candidate<string>[]) {
  const rateSpelling = (candidate: Candidate<string>) =>
    getSpanConfidence(page, candidate) + (/[a-z]/.test(candidate.value) ? 0.02 : 0);
  const wordCount = best.value.split(' ').length;
  const { value, start, end } = all
    .filter(({ value }) => Math.abs(value.split(' ').length - wordCount) <= 1)
    .filter(({ value }) => isSimilarName(value, best.value))
    .reduce((first, second) => (rateSpelling(second) > rateSpelling(first) ? second : first), best);
  return { ...best, value, start, end };
}

/** `titleSpan` is excluded, because a title can read like an organization's name. */
export function extractProvider(
  page: AnalyzedPage,
  mentions: ProviderMention[],
  titleSpan: Span | undefined,
  knownProviders: KnownProviders,
): StagedField<string> {
  const candidates = mentions
    .filter((mention) => !titleSpan || !hasOverlap(mention, titleSpan))
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap((mention) => {
      const { name, start, end } = mention;
      const evidence = getMentionEvidence(page, mention, knownProviders.has(getNameKey(name)));
      return evidence ? { value: name, start, end, evidence: [evidence] } : [];
    })
    .sort((first, second) => first.start - second.start);
  const domainKeys = (page.text.match(WEB_DOMAIN) ?? []).map(getNameKey);
  const best = chooseCandidate(
    candidates.map((candidate) =>
      isConfirmedLogo(candidate, candidates, domainKeys)
        ? { ...candidate, evidence: [PROVIDER_EVIDENCE.repeatedLogo] }
        : candidate,
    ),
    SEVERAL_ORGANIZATIONS,
    isSimilarName,
  );
  if (!best) {
    return createMissingField('No provider found');
  }
  const chosen = chooseSpelling(page, applyElimination(page, best, candidates), candidates);
  const value = knownProviders.get(getNameKey(chosen.value)) ?? chosen.value;
  return createField(page, { ...chosen, value });
}
