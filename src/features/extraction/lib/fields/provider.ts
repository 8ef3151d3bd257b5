import type { StagedField } from '@/entities/staged/lib/fields';

import { findLineBelow } from '../layout/neighbors';
import { getBlockAt, getSpanConfidence, hasOverlap, type Span } from '../layout/page';
import {
  type Candidate,
  chooseCandidate,
  createField,
  createMissingField,
  type Evidence,
} from '../scoring';
import { ACTIVITY_NOUN } from '../vocabulary/labels';
import {
  EMPLOYER_OR_VENUE,
  isOrganizationName,
  WELL_KNOWN_PROVIDERS,
} from '../vocabulary/organizations';
import { hasPersonNameShape } from '../vocabulary/people';
import { compileTerms } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';
import { getNameKey, isSimilarName } from './names';
import type { ProviderMention } from './providerMentions';

const UNCONFIRMED = 'This may not be the provider';

const EVIDENCE = {
  label: { score: 0.97 },
  accreditationStatement: { score: 0.97 },
  certifier: { score: 0.93 },
  providedBy: { score: 0.91 },
  knownName: { score: 0.9 },
  letterhead: { score: 0.89 },
  footer: { score: 0.85 },
  labeledName: { score: 0.87 },
  repeatedLogo: { score: 0.87 },
  wordmark: { score: 0.85 },
  copyright: { score: 0.8, reason: UNCONFIRMED },
  elsewhere: { score: 0.7, reason: UNCONFIRMED },
  possiblePerson: { score: 0.65, reason: 'This may be the speaker, not the provider' },
  possibleVenue: { score: 0.55, reason: 'This may be a venue or employer' },
  prose: { score: 0.5, reason: UNCONFIRMED },
  logo: { score: 0.6, reason: 'Named only in a logo' },
} satisfies Record<string, Evidence>;

const SEVERAL_ORGANIZATIONS = { score: 0.7, reason: 'Names several organizations' };

const HEADER_BOTTOM = 0.25;
const FOOTER_TOP = 0.7;
/** Bounds the pairwise comparison of names. A certificate names far fewer organizations. */
const MAX_CANDIDATE_COUNT = 24;
const CERTIFYING_LINE = compileTerms`^(?:hereby |proudly )?(?:certifies|verifies|confirms|recognizes|awards|presents)`;
const PROVIDER_NUMBER = /\b(?:provider|sponsor) (?:#|no\b|number|id\b)/i;
/** Emergency services and life-support cards call the holder a provider. */
const CLINICIAN_AS_PROVIDER = compileTerms`ems, a?emt, paramedic, bls, acls, pals, npi`;
const WORDMARK = /^[A-Za-z]{7,}(?: [A-Za-z]+)?$/;
const EVENT_WORD = compileTerms`${ACTIVITY_NOUN}, rounds, day, week, summit, annual, official, excellence, matters`;
const SPEAKER_LABEL = /\b(?:presented|conducted|delivered|given) by$|^from$/i;

/** Also introduces a venue or a commercial supporter, so a letterhead competes with it. */
const HOST_LABEL = /\b(?:from|host|hosted|presented|sponsored|delivered)\b/i;

/** Maps each `getNameKey` to the spelling to file. */
export type KnownProviders = ReadonlyMap<string, string>;

const indexNames = (names: string[]) => names.map((name) => [getNameKey(name), name] as const);
const WELL_KNOWN_ENTRIES = indexNames(WELL_KNOWN_PROVIDERS);

export const indexKnownProviders = (confirmedNames: string[]): KnownProviders =>
  new Map([...WELL_KNOWN_ENTRIES, ...indexNames(confirmedNames)]);

const WEB_DOMAIN = /[\w-]{4,40}(?=\.(?:com|org|net|edu|io|example)\b)/g;

function getStandaloneEvidence(
  page: AnalyzedPage,
  { name, start }: ProviderMention,
  isKnown: boolean,
) {
  const { firstLine, lastLine } = getBlockAt(page, start);
  const isInHeader = firstLine.top < Math.max(HEADER_BOTTOM, page.holderLine?.top ?? 0);
  const textBelow = findLineBelow(page, lastLine)?.text ?? '';
  const isInFooter = firstLine.top > FOOTER_TOP || PROVIDER_NUMBER.test(textBelow);
  if (CERTIFYING_LINE.test(textBelow) && isOrganizationName(name)) {
    return EVIDENCE.certifier;
  }
  if (EMPLOYER_OR_VENUE.test(name) && !isInHeader) {
    return EVIDENCE.possibleVenue;
  }
  if (isKnown) {
    return EVIDENCE.knownName;
  }
  if (isOrganizationName(name)) {
    return isInHeader ? EVIDENCE.letterhead : isInFooter ? EVIDENCE.footer : EVIDENCE.elsewhere;
  }
  if (firstLine.top > HEADER_BOTTOM || name.split(' ').length > 4 || /\d/.test(name)) {
    return undefined;
  }
  const domains = page.text.match(WEB_DOMAIN) ?? [];
  const isInDomain = domains.some((domain) => getNameKey(domain) === getNameKey(name));
  // OCR reads the emblem beside a wordmark as one more letter, so only a text layer counts.
  const isWordmark =
    !firstLine.isOcr &&
    (!name.includes(' ') || (start === 0 && page.holderLine !== undefined)) &&
    WORDMARK.test(name) &&
    !EVENT_WORD.test(name) &&
    firstLine.fontSize > page.bodyFontSize;
  return isInDomain ? EVIDENCE.repeatedLogo : isWordmark ? EVIDENCE.wordmark : EVIDENCE.logo;
}

function getLabelEvidence(page: AnalyzedPage, mention: ProviderMention, isOrganization: boolean) {
  const { label = '', position } =
    page.labeledValues.find(({ start }) => start === mention.start) ?? {};
  if (isOrganization) {
    return HOST_LABEL.test(label) ? EVIDENCE.providedBy : EVIDENCE.label;
  }
  const isPersonName = hasPersonNameShape(mention.name);
  if (
    position === 'above' ||
    SPEAKER_LABEL.test(label) ||
    (isPersonName && CLINICIAN_AS_PROVIDER.test(page.text))
  ) {
    return EVIDENCE.possiblePerson;
  }
  return EVIDENCE.labeledName;
}

function getRoleEvidence(page: AnalyzedPage, mention: ProviderMention, isKnown: boolean) {
  const isOrganization = isKnown || isOrganizationName(mention.name);
  switch (mention.role) {
    case 'labeled':
      return getLabelEvidence(page, mention, isOrganization);
    case 'accredited':
      return EVIDENCE.accreditationStatement;
    case 'certifier':
      return isOrganization ? EVIDENCE.certifier : EVIDENCE.possiblePerson;
    case 'agent':
      return isOrganization ? EVIDENCE.providedBy : EVIDENCE.possiblePerson;
    case 'prose':
      return isOrganization ? EVIDENCE.prose : undefined;
    case 'copyright':
      return EVIDENCE.copyright;
    case 'standalone':
      return getStandaloneEvidence(page, mention, isKnown);
  }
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
      const evidence = getRoleEvidence(page, mention, knownProviders.has(getNameKey(name)));
      return evidence ? { value: name, start, end, evidence: [evidence] } : [];
    })
    .sort((first, second) => first.start - second.start);
  const best = chooseCandidate(candidates, SEVERAL_ORGANIZATIONS, isSimilarName);
  if (!best) {
    return createMissingField('No provider found');
  }
  const chosen = chooseSpelling(page, best, candidates);
  const value = knownProviders.get(getNameKey(chosen.value)) ?? chosen.value;
  return createField(page, { ...chosen, value });
}
