import { isPassingScore, type StagedField } from '@/entities/staged/lib/fields';

import { getSpanBox, getSpanConfidence, type Page, type Span } from './layout/page';

/** One observation about a value. A field scores as its weakest evidence. */
export interface Evidence {
  score: number;
  /** Shown to the user. Required when `score` does not pass. */
  reason?: string;
}

/** Evidence that applies when `pattern` matches the text around a value. */
export interface Cue extends Evidence {
  pattern: RegExp;
}

export interface Candidate<Value> extends Span {
  value: Value;
  evidence: Evidence[];
}

/** A rival that scores within this distance of the best candidate competes with it. */
const RIVAL_MARGIN = 0.035;

/** Maps the engines' confidence scales to a score: 0.73 and above passes, and 0.5 does not. */
const getLegibility = (confidence: number): Evidence => ({
  score: 0.45 + 0.55 * confidence,
  reason: 'Hard to read',
});

const getWeakestEvidence = (evidence: Evidence[]) =>
  evidence.reduce((weakest, next) => (next.score < weakest.score ? next : weakest));

export const getCandidateScore = (candidate: Candidate<unknown>) =>
  getWeakestEvidence(candidate.evidence).score;

/** Returns `[evidence]` when `condition` holds, for spreading into a list of evidence. */
export const includeIf = (condition: boolean, evidence: Evidence) => (condition ? [evidence] : []);

export const getSource = (page: Page, span: Span) => ({
  pageIndex: page.pageIndex,
  box: getSpanBox(page, span),
});

/** `source` is where the user should look for the value. */
export function createMissingField<Value>(
  reason: string,
  source: StagedField<Value>['source'] = null,
): StagedField<Value> {
  return { value: null, score: 0, reason, source };
}

/** Lowers the score of `field` to that of the weakest of `evidence`. */
export function limitField<Value>(field: StagedField<Value>, evidence: Evidence[]) {
  const current = { score: field.score, reason: field.reason ?? undefined };
  const { score, reason } = getWeakestEvidence([current, ...evidence]);
  return { ...field, score, reason: isPassingScore(score) ? null : (reason ?? null) };
}

export function createField<Value>(page: Page, candidate: Candidate<Value>): StagedField<Value> {
  const source = getSource(page, candidate);
  return limitField({ value: candidate.value, score: 1, reason: null, source }, [
    ...candidate.evidence,
    getLegibility(getSpanConfidence(page, candidate)),
  ]);
}

/** Returns the best candidate, with `conflict` added when a different value scores almost as well. */
export function chooseCandidate<Value>(
  candidates: Candidate<Value>[],
  conflict: Evidence,
  isSameValue = (first: Value, second: Value) => first === second,
): Candidate<Value> | undefined {
  const [best, ...others] = [...candidates].sort(
    (first, second) => getCandidateScore(second) - getCandidateScore(first),
  );
  if (!best) {
    return undefined;
  }
  const hasRival = others.some(
    (other) =>
      getCandidateScore(best) - getCandidateScore(other) < RIVAL_MARGIN &&
      !isSameValue(best.value, other.value),
  );
  return { ...best, evidence: [...best.evidence, ...includeIf(hasRival, conflict)] };
}
