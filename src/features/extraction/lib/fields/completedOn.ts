import type { StagedField } from '@/entities/staged/lib/fields';
import { type CalendarDate, countDaysBetween } from '@/shared/lib/calendarDate';

import { getMatchSpan, type Page, type Span } from '../layout/page';
import {
  type Candidate,
  chooseCandidate,
  createField,
  createMissingField,
  type Evidence,
  getSource,
  includeIf,
} from '../scoring';
import { ACTIVITY_NOUN } from '../vocabulary/labels';
import { MONTH } from '../vocabulary/months';
import { compileTerms } from '../vocabulary/terms';
import type { AnalyzedPage } from './analyzePage';
import type { DateMention } from './dateMentions';
import { type DateOrder, getDateOrder } from './dateOrder';
import { type DateRole, getDateRole } from './dateRoles';

const ACTIVITY_WINDOW = 'Shows a date range, not your completion date';

const ROLE_EVIDENCE: Record<Exclude<DateRole, 'unrelated'>, Evidence> = {
  completion: { score: 0.98 },
  event: { score: 0.94 },
  generic: { score: 0.89 },
  unlabeled: { score: 0.87 },
  issue: { score: 0.85 },
  unknown: { score: 0.7, reason: 'This may not be the completion date' },
  start: { score: 0.5, reason: 'This may be the start date' },
  window: { score: 0.4, reason: ACTIVITY_WINDOW },
};

const DOUBTS = {
  severalDates: { score: 0.6, reason: 'Shows several dates' },
  swappable: { score: 0.6, reason: 'Day and month could be swapped' },
  activityWindow: { score: 0.6, reason: ACTIVITY_WINDOW },
  unreadLabel: { score: 0.5, reason: 'The completion date is hard to read' },
  veryOld: { score: 0.6, reason: 'This date is unusually old' },
} satisfies Record<string, Evidence>;

const MAX_COURSE_DAY_COUNT = 120;
const MAX_AGE_DAY_COUNT = 15 * 365;
const DATE_LABEL = compileTerms`^(?:date|completed|attended)(?=:|$), ^${ACTIVITY_NOUN} date, ^date of (?:the )?(?:${ACTIVITY_NOUN}|attendance)`;
const COMPLETION_LABEL = compileTerms`
  completion date, date (?:of completion|completed|attended), completed on,
  (?:in|during|held|completed:?) (?:the )?(?:${MONTH}|spring|summer|fall|winter)\.?(?: \w+)?,? 20\d\d`;

function chooseReading(mention: DateMention, order: DateOrder, today: CalendarDate) {
  const { date, swappedDate } = mention;
  if (swappedDate === undefined || order === 'monthFirst') {
    return { value: date, isSwappable: false };
  }
  const isDayFirst = order === 'dayFirst' || date > today;
  return { value: isDayFirst ? swappedDate : date, isSwappable: order === 'unknown' };
}

const isActivityWindow = ({ rangeStartDate, date }: DateMention) =>
  rangeStartDate !== undefined && countDaysBetween(rangeStartDate, date) > MAX_COURSE_DAY_COUNT;

interface DateCandidate extends Candidate<CalendarDate> {
  role: DateRole;
}

function proposeDates(page: AnalyzedPage, today: CalendarDate): DateCandidate[] {
  const mentions = page.dateMentions;
  const order = getDateOrder(page.text, mentions);
  return mentions.flatMap((mention, index) => {
    const labelRole = getDateRole(page, mention, mentions[index - 1]?.end ?? 0);
    if (labelRole === 'unrelated') {
      return [];
    }
    const role = isActivityWindow(mention) && labelRole !== 'completion' ? 'window' : labelRole;
    const { value, isSwappable } = chooseReading(mention, order, today);
    const evidence = [
      ROLE_EVIDENCE[role],
      ...includeIf(isSwappable, DOUBTS.swappable),
      ...includeIf(countDaysBetween(value, today) > MAX_AGE_DAY_COUNT, DOUBTS.veryOld),
    ];
    return { start: mention.start, end: mention.end, value, role, evidence };
  });
}

/** Ranks by role alone, so a doubt about the right date never promotes a wrong one. */
function chooseDate(candidates: DateCandidate[]) {
  const best = chooseCandidate(
    candidates.map((candidate) => ({ ...candidate, evidence: candidate.evidence.slice(0, 1) })),
    DOUBTS.severalDates,
  );
  const original = candidates.find((candidate) => candidate.start === best?.start);
  return best && original && { ...original, evidence: [...original.evidence, ...best.evidence] };
}

/** Returns the label of a completion date whose value is illegible or blank. */
function findDateLabel(page: Page): Span | undefined {
  const match = COMPLETION_LABEL.exec(page.text);
  return match ? getMatchSpan(match) : page.lines.find(({ text }) => DATE_LABEL.test(text));
}

export function extractCompletedOn(
  page: AnalyzedPage,
  today: CalendarDate,
): StagedField<CalendarDate> {
  const candidates = proposeDates(page, today);
  const best = chooseDate(candidates);
  if (!best) {
    const label = findDateLabel(page);
    return createMissingField('No completion date found', label && getSource(page, label));
  }
  if (best.value > today) {
    return createMissingField('The date is in the future', getSource(page, best));
  }
  const isIndirect = best.role !== 'completion' && best.role !== 'event';
  const evidence = [
    ...best.evidence,
    ...includeIf(isIndirect && COMPLETION_LABEL.test(page.text), DOUBTS.unreadLabel),
    ...includeIf(
      isIndirect && candidates.some(({ role }) => role === 'window'),
      DOUBTS.activityWindow,
    ),
  ];
  return createField(page, { ...best, evidence });
}
