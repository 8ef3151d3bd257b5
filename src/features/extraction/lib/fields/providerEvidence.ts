import { findLineAbove, findLineBelow, isWithinGap } from '../layout/neighbors';
import { type Block, getBlockAt } from '../layout/page';
import type { Evidence } from '../scoring';
import {
  EMPLOYER_OR_VENUE,
  isBrandName,
  isOrganizationName,
  isWordmark,
  ROOM_WORD,
} from '../vocabulary/organizations';
import { hasPersonMarker, hasPersonNameShape, isSignatory, JOB_TITLE } from '../vocabulary/people';
import { compileTerms } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';
import type { ProviderMention } from './providerName';

const UNCONFIRMED = 'This may not be the provider';

export const PROVIDER_EVIDENCE = {
  label: { score: 0.97 },
  accreditationStatement: { score: 0.97 },
  certifier: { score: 0.93 },
  providedBy: { score: 0.91 },
  knownName: { score: 0.9 },
  letterhead: { score: 0.89 },
  footer: { score: 0.85 },
  labeledName: { score: 0.87 },
  repeatedLogo: { score: 0.87 },
  onlyOrganization: { score: 0.86 },
  wordmark: { score: 0.85 },
  copyright: { score: 0.8, reason: UNCONFIRMED },
  elsewhere: { score: 0.7, reason: UNCONFIRMED },
  possiblePerson: { score: 0.65, reason: 'This may be the speaker, not the provider' },
  /** Low enough that `readCertificate` adds OCR. */
  onlyInTextLayer: { score: 0.55, reason: UNCONFIRMED },
  possibleVenue: { score: 0.55, reason: 'This may be a venue or employer' },
  prose: { score: 0.5, reason: UNCONFIRMED },
  logo: { score: 0.6, reason: 'Named only in a logo' },
} satisfies Record<string, Evidence>;

const HEADER_BOTTOM = 0.25;
const FOOTER_TOP = 0.7;
/** A multiple of the font size. */
const MAX_AFFILIATION_GAP = 1.5;
const MAX_LOGO_WORD_COUNT = 4;
const CERTIFYING_LINE = compileTerms`^(?:hereby |proudly )?(?:certifies|verifies|confirms|recognizes|awards|presents)`;
const PROVIDER_NUMBER = /\b(?:provider|sponsor) (?:#|no\b|number|id\b)/i;
/** Emergency services and life-support cards call the holder a provider. */
const CLINICIAN_AS_PROVIDER = compileTerms`ems, a?emt, paramedic, bls, acls, pals, npi`;
const SPEAKER_LABEL = /\b(?:presented|conducted|delivered|given) by$|^from$/i;
/** Also introduces a venue or a commercial supporter, so a letterhead competes with it. */
const HOST_LABEL = /\b(?:from|host|hosted|presented|sponsored|delivered)\b/i;
/** Provides courses, and also hosts the events of other providers. */
const CAMPUS_WORD = compileTerms`university, college, campus, school, cent(?:er|re), library, health(?:care| system)?$`;

/** Whether `block` is the organization of the holder, or of a person above it who is not a signatory. */
function isAffiliation(page: AnalyzedPage, { firstLine }: Block): boolean {
  const above = findLineAbove(page, firstLine);
  return (
    above !== undefined &&
    (above === page.holderLine ||
      (isWithinGap(above, firstLine, MAX_AFFILIATION_GAP) &&
        hasPersonNameShape(above.text) &&
        !isSignatory(above.text) &&
        !JOB_TITLE.test(above.text)))
  );
}

function getLogoEvidence(page: AnalyzedPage, { name, start }: ProviderMention) {
  const { firstLine } = getBlockAt(page, start);
  if (
    firstLine.top > HEADER_BOTTOM ||
    name.split(' ').length > MAX_LOGO_WORD_COUNT ||
    /\d/.test(name)
  ) {
    return undefined;
  }
  const mayBeHolder = name.includes(' ') && (start > 0 || page.holderLine === undefined);
  // OCR reads the emblem beside a wordmark as one more letter, so only a text layer counts.
  const isReliable = !firstLine.isOcr && !mayBeHolder && firstLine.fontSize > page.bodyFontSize;
  return isReliable && isWordmark(name) ? PROVIDER_EVIDENCE.wordmark : PROVIDER_EVIDENCE.logo;
}

function getStandaloneEvidence(page: AnalyzedPage, mention: ProviderMention, isKnown: boolean) {
  const { name, start } = mention;
  const block = getBlockAt(page, start);
  const isInHeader = block.firstLine.top < Math.max(HEADER_BOTTOM, page.holderLine?.top ?? 0);
  const textBelow = findLineBelow(page, block.lastLine)?.text ?? '';
  if (CERTIFYING_LINE.test(textBelow) && isOrganizationName(name)) {
    return PROVIDER_EVIDENCE.certifier;
  }
  if (!isInHeader && (EMPLOYER_OR_VENUE.test(name) || ROOM_WORD.test(textBelow))) {
    return PROVIDER_EVIDENCE.possibleVenue;
  }
  if (isKnown) {
    return PROVIDER_EVIDENCE.knownName;
  }
  if (!isOrganizationName(name)) {
    return getLogoEvidence(page, mention);
  }
  if (isInHeader) {
    return PROVIDER_EVIDENCE.letterhead;
  }
  if (isAffiliation(page, block)) {
    return PROVIDER_EVIDENCE.possibleVenue;
  }
  if (block.firstLine.top > FOOTER_TOP || PROVIDER_NUMBER.test(textBelow)) {
    return PROVIDER_EVIDENCE.footer;
  }
  const textAbove = findLineAbove(page, block.firstLine)?.text ?? '';
  const followsPerson = hasPersonMarker(textAbove) || JOB_TITLE.test(textAbove);
  return followsPerson || CAMPUS_WORD.test(name)
    ? PROVIDER_EVIDENCE.possibleVenue
    : PROVIDER_EVIDENCE.elsewhere;
}

function getLabelEvidence(page: AnalyzedPage, mention: ProviderMention, isOrganization: boolean) {
  const { label = '', position } =
    page.labeledValues.find(({ start }) => start === mention.start) ?? {};
  if (isOrganization) {
    return HOST_LABEL.test(label) ? PROVIDER_EVIDENCE.providedBy : PROVIDER_EVIDENCE.label;
  }
  const isPersonName = hasPersonNameShape(mention.name);
  const isSignature = page.lines.some(({ text }) => text.startsWith(`${mention.name}, `));
  if (
    position === 'above' ||
    SPEAKER_LABEL.test(label) ||
    (isPersonName && (isSignature || CLINICIAN_AS_PROVIDER.test(page.text)))
  ) {
    return PROVIDER_EVIDENCE.possiblePerson;
  }
  return PROVIDER_EVIDENCE.labeledName;
}

/** Returns undefined when the mention is no candidate for the provider. */
export function getMentionEvidence(page: AnalyzedPage, mention: ProviderMention, isKnown: boolean) {
  const isOrganization = isKnown || isOrganizationName(mention.name) || isBrandName(mention.name);
  switch (mention.role) {
    case 'labeled':
      return getLabelEvidence(page, mention, isOrganization);
    case 'accredited':
      return PROVIDER_EVIDENCE.accreditationStatement;
    case 'certifier':
      return isOrganization ? PROVIDER_EVIDENCE.certifier : PROVIDER_EVIDENCE.possiblePerson;
    case 'agent':
      return isOrganization ? PROVIDER_EVIDENCE.providedBy : PROVIDER_EVIDENCE.possiblePerson;
    case 'prose':
      return isOrganization ? PROVIDER_EVIDENCE.prose : undefined;
    case 'copyright':
      return PROVIDER_EVIDENCE.copyright;
    case 'standalone':
      return getStandaloneEvidence(page, mention, isKnown);
  }
}
