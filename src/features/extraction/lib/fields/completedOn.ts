import type { StagedField } from '@/entities/staged/lib/fields';
import { type CalendarDate, countDaysBetween } from '@/shared/lib/calendarDate';

import { findCaption, findLineAbove } from '../layout/neighbors';
import { getLineAt, getTextAfter, getTextBefore, type Line, type Page } from '../layout/page';
import {
  type Candidate,
  chooseCandidate,
  createField,
  createMissingField,
  type Evidence,
  includeIf,
} from '../scoring';
import { ACTIVITY_NOUN } from '../vocabulary/labels';
import { MONTH } from '../vocabulary/months';
import { compileTerms } from '../vocabulary/terms';
import type { DateMention } from './dateMentions';
import { type DateOrder, getDateOrder } from './dateOrder';

type DateRole =
  'completion' | 'event' | 'generic' | 'issue' | 'start' | 'unlabeled' | 'unrelated' | 'window';

/** The first pattern that matches a date's label decides its role. */
const ROLE_CUES: [DateRole, RegExp][] = [
  [
    'unrelated',
    compileTerms`
      exp(?:ir[a-z]*)?, renew[a-z]*, valid(?:ity)?, until, good (?:through|thru), due, deadline,
      recertif[a-z]*, print(?:ed)?, generated, downloaded, retrieved, exported, version, rev,
      revis(?:ed|ion), updated, reviewed, review date, release[ds]?, publi(?:shed|cation), launch(?:ed)?,
      birth(?:date)?, d\.?o\.?b, born, approval, approved(?: by(?: \w+){1,3})?(?: on| from| through)?(?=\W*$), aired(?: on)?(?=\W*$), effective,
      accredit(?:ed|ation) (?:through|period|term|from), available, terminat[a-z]*, enroll?(?:ed|ment),
      regist(?:ered|ration)(?: on| date)?(?=\W*$), purchased?, order(?:ed)?, paid, payment, invoice,
      recorded, recording, original(?:ly)?, report(?:ed|ing)?(?: on| date| to| by), submitted to, as of,
      since, hired?, next, before, no later than, by(?=\W*$), cycle, period, fax(?:ed)?, sent, reissued`,
  ],
  ['start', compileTerms`start(?:ed|ing|s)?, beg[aiu]n(?:ning|s)?, commenced, assigned`],
  [
    'completion',
    compileTerms`
      complet(?:ed|ion)(?: on| date)?(?=\W*$), completion date, finished, passed(?: on)?(?=\W*$),
      end(?:ed|ing)?(?: on| date)(?=\W*$), concluded`,
  ],
  [
    'issue',
    compileTerms`
      issu(?:ed?|ance), (?:awarded|given|granted|presented|conferred|dated) this, dated, signed, signature,
      certificate date, date of (?:certificate|award), (?:awarded|granted|conferred|claimed)(?: on)?(?=\W*$),
      (?:award|claim) date, witness`,
  ],
  [
    'event',
    compileTerms`
      complet(?:ed|ing|ion), attend(?:ed|ing|ance), participat(?:ed|ing|ion), held, conducted, viewed, watched, taken, (?:exam|test|quiz|evaluation) (?:submitted|date),
      earned, presented, offered, given, delivered, took place, ${ACTIVITY_NOUN}(?:\(s\))? dates?,
      dates?(?:\(s\))? of (?:the )?${ACTIVITY_NOUN}, on(?: the| this)?(?=\W*$)`,
  ],
  ['generic', compileTerms`dates?, when`],
];

const ACTIVITY_WINDOW = 'Shows a date range, not your completion date';

const ROLE_EVIDENCE: Record<Exclude<DateRole, 'unrelated'>, Evidence> = {
  completion: { score: 0.98 },
  event: { score: 0.94 },
  generic: { score: 0.89 },
  unlabeled: { score: 0.87 },
  issue: { score: 0.85 },
  start: { score: 0.5, reason: 'This may be the start date' },
  window: { score: 0.4, reason: ACTIVITY_WINDOW },
};

const DOUBTS = {
  severalDates: { score: 0.6, reason: 'Shows several dates' },
  swappable: { score: 0.6, reason: 'Day and month could be swapped' },
  activityWindow: { score: 0.6, reason: ACTIVITY_WINDOW },
  unreadLabel: { score: 0.5, reason: 'The completion date is hard to read' },
  unknownLabel: { score: 0.7, reason: 'This may not be the completion date' },
  veryOld: { score: 0.6, reason: 'This date is unusually old' },
} satisfies Record<string, Evidence>;

const MAX_COURSE_DAY_COUNT = 120;
const MAX_AGE_DAY_COUNT = 15 * 365;
const MARGIN_HEIGHT = 0.05;
const MAIL_HEADER_BOTTOM = 0.16;
const LABEL_WORD_COUNT = 6;
const WEEKDAY = /\b(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\b[.,]?/gi;
const COMPLETION_LABEL = compileTerms`
  completion date, date (?:of completion|completed|attended), completed on,
  (?:in|during|held|completed:?) (?:the )?(?:${MONTH}|spring|summer|fall|winter)\.?(?: \w+)?,? 20\d\d`;

const findRole = (label: string) => ROLE_CUES.find(([, pattern]) => pattern.test(label))?.[0];

const isDateCaption = (line: Line) =>
  line.text.length < 45 && !/\d{2}/.test(line.text) && findRole(line.text) !== undefined;

/** Returns the last words before the date, or the caption of a date that starts its line. */
function getDateLabel(page: Page, mention: DateMention, previousEnd: number): string {
  const line = getLineAt(page, mention.start);
  const textBefore = getTextBefore(page, mention.start);
  const ownLength = Math.min(textBefore.length, mention.start - previousEnd);
  const words = textBefore
    .slice(textBefore.length - ownLength)
    .replace(WEEKDAY, '')
    .replace(/\([^()]{0,20}\)/g, '')
    .trim()
    .split(' ');
  const label = words.slice(-LABEL_WORD_COUNT).join(' ');
  const linePrefix = page.text.slice(line.start, mention.start).replace(WEEKDAY, '').trim();
  if (linePrefix !== '' || / (?:on|of|the|this|from|through|until|by|expires)$/i.test(label)) {
    return label;
  }
  const captionAfter = /^ \(([^()\d]{3,30})\)/.exec(getTextAfter(page, mention.end))?.[1];
  const above = findLineAbove(page, line);
  const leadIn = above && /(?:^| )on:?$/i.test(above.text) ? above.text.slice(-40) : '';
  return captionAfter ?? findCaption(page, line, isDateCaption)?.text ?? leadIn;
}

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

/** A browser, a fax machine or a mail app prints the day of printing or sending there. */
function isInMargin(page: Page, mention: DateMention): boolean {
  const { top, bottom } = getLineAt(page, mention.start);
  const hasTime = /^,? (?:at )?\d{1,2}:\d\d/.test(getTextAfter(page, mention.end));
  return top < (hasTime ? MAIL_HEADER_BOTTOM : MARGIN_HEIGHT) || bottom > 1 - MARGIN_HEIGHT;
}

interface DateCandidate extends Candidate<CalendarDate> {
  role: DateRole;
}

function proposeDates(page: Page, mentions: DateMention[], today: CalendarDate): DateCandidate[] {
  const order = getDateOrder(page.text, mentions);
  return mentions.flatMap((mention, index) => {
    const label = getDateLabel(page, mention, mentions[index - 1]?.end ?? 0);
    const labelRole = findRole(label) ?? (isInMargin(page, mention) ? 'unrelated' : 'unlabeled');
    if (labelRole === 'unrelated') {
      return [];
    }
    const role = isActivityWindow(mention) && labelRole !== 'completion' ? 'window' : labelRole;
    const { value, isSwappable } = chooseReading(mention, order, today);
    const evidence = [
      ROLE_EVIDENCE[role],
      ...includeIf(isSwappable, DOUBTS.swappable),
      ...includeIf(role === 'unlabeled' && label.endsWith(':'), DOUBTS.unknownLabel),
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

export function extractCompletedOn(
  page: Page,
  mentions: DateMention[],
  today: CalendarDate,
): StagedField<CalendarDate> {
  const candidates = proposeDates(page, mentions, today);
  const best = chooseDate(candidates);
  if (!best) {
    return createMissingField('No completion date found');
  }
  if (best.value > today) {
    return createMissingField('The date is in the future');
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
