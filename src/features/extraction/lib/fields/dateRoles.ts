import { findCaption, findLineAbove } from '../layout/neighbors';
import {
  getLineAt,
  getTextAfter,
  getTextBefore,
  hasSameFontSize,
  type Line,
  type Page,
} from '../layout/page';
import { ACTIVITY_NOUN } from '../vocabulary/labels';
import { compileTerms } from '../vocabulary/terms';
import type { DateMention } from './dateMentions';

export type DateRole =
  | 'completion'
  | 'event'
  | 'generic'
  | 'issue'
  | 'start'
  | 'unknown'
  | 'unlabeled'
  | 'unrelated'
  | 'window';

/** The first pattern that matches a date's label decides its role. */
const ROLE_CUES: [DateRole, RegExp][] = [
  [
    'unrelated',
    compileTerms`
      exp(?:ir[a-z]*)?, renew[a-z]*, valid(?:ity)?, until, good (?:through|thru), due, deadline,
      recertif[a-z]*, (?:re-?)?print(?:ed)?, generated, downloaded, retrieved, exported, version, rev,
      revis(?:ed|ion), updated, reviewed, review date, release[ds]?, publi(?:shed|cation), launch(?:ed)?,
      birth(?:date)?, d\.?o\.?b, born, approval, approved(?: by(?: \w+){1,3})?(?: on| from| through)?(?=\W*$), aired(?: on)?(?=\W*$), effective,
      accredit(?:ed|ation) (?:through|period|term|from), available, terminat[a-z]*, enroll?(?:ed|ment),
      regist(?:ered|ration)(?: on| date)?(?=\W*$), purchased?, order(?:ed)?, paid, payment, invoice,
      recorded, recording, original(?:ly)?, report(?:ed|ing)?(?: on| date| to| by), submitted to, as of,
      since, hired?, next, before, no later than, by(?=\W*$), cycle, period, fax(?:ed)?, sent, reissued,
      licen[sc]e (?:date|issued), ^form \S*\d`,
  ],
  // An evaluation is often submitted days after a live event.
  ['issue', compileTerms`(?:evaluation|survey) (?:completed|submitted|date)`],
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
      certificate date, date of (?:certificate|award), (?:awarded|granted|conferred|claimed|certified)(?: on)?(?=\W*$),
      (?:award|claim) date, witness`,
  ],
  [
    'event',
    compileTerms`
      complet(?:ed|ing|ion), attend(?:ed|ing|ance), participat(?:ed|ing|ion), held, conducted, viewed, watched, taken, (?:exam|test|quiz) (?:submitted|date),
      earned, achieved, hosted, occurred, presented, offered, given, delivered, took place, (?:${ACTIVITY_NOUN}|c[lmnp]?e|ctle)(?:\(s\))? dates?,
      dates?(?:\(s\))? of (?:the )?${ACTIVITY_NOUN}`,
  ],
  // "on" after any other verb, as in "created on", dates something else.
  ['unknown', /(?:^[A-Z]|\b)[a-z]{2,}ed on\W*$/],
  ['event', compileTerms`on(?: the| this)?(?=\W*$)`],
  ['generic', compileTerms`dates?, when`],
];

const MARGIN_HEIGHT = 0.05;
const MAIL_HEADER_BOTTOM = 0.16;
const LABEL_WORD_COUNT = 6;
const WEEKDAY = /\b(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\b[.,]?/gi;
const PARENTHESIS = /\([^()]{0,20}\)/g;
const CAPTION_IN_PARENTHESES = /^ \(([^()\d]{3,30})\)/;
/** Ends a line whose sentence continues with the date on the next line. */
const WRAPPED_LABEL_END = / (?:on|of|the|this|from|through|until|by|expires)$/i;
const LEAD_IN_END = /(?:^| )on:?$/i;
const TIME_OF_DAY = /^,? (?:at )?\d{1,2}:\d\d/;

const findRole = (label: string) => ROLE_CUES.find(([, pattern]) => pattern.test(label))?.[0];

/** Text larger than the date is a title, whose words can be cues too: "Myofascial Release". */
const isDateCaption = (line: Line, dateLine: Line) =>
  line.text.length < 45 &&
  (line.isLabel || line.fontSize < dateLine.fontSize || hasSameFontSize(line, dateLine)) &&
  !/\d{2}/.test(line.text) &&
  findRole(line.text) !== undefined;

/** Returns the last words before the date, or the caption of a date that starts its line. */
function getDateLabel(page: Page, mention: DateMention, previousEnd: number): string {
  const line = getLineAt(page, mention.start);
  const textBefore = getTextBefore(page, mention.start);
  const ownLength = Math.min(textBefore.length, mention.start - previousEnd);
  const words = textBefore
    .slice(textBefore.length - ownLength)
    .replace(WEEKDAY, '')
    .replace(PARENTHESIS, '')
    .trim()
    .split(' ');
  const label = words.slice(-LABEL_WORD_COUNT).join(' ');
  const linePrefix = page.text.slice(line.start, mention.start).replace(WEEKDAY, '').trim();
  if (linePrefix !== '' || WRAPPED_LABEL_END.test(label)) {
    return label;
  }
  const captionAfter = CAPTION_IN_PARENTHESES.exec(getTextAfter(page, mention.end))?.[1];
  const above = findLineAbove(page, line);
  const leadIn = above && LEAD_IN_END.test(above.text) ? above.text.slice(-40) : '';
  const caption = findCaption(page, line, (other) => isDateCaption(other, line));
  return captionAfter ?? caption?.text ?? leadIn;
}

/** A browser, a fax machine or a mail app prints the day of printing or sending there. */
function isInMargin(page: Page, mention: DateMention): boolean {
  const { top, bottom } = getLineAt(page, mention.start);
  const hasTime = TIME_OF_DAY.test(getTextAfter(page, mention.end));
  return top < (hasTime ? MAIL_HEADER_BOTTOM : MARGIN_HEIGHT) || bottom > 1 - MARGIN_HEIGHT;
}

/** Returns what the date means. `previousEnd` is the end offset of the date before it. */
export function getDateRole(page: Page, mention: DateMention, previousEnd: number): DateRole {
  const label = getDateLabel(page, mention, previousEnd);
  const defaultRole = label.endsWith(':') ? 'unknown' : 'unlabeled';
  return findRole(label) ?? (isInMargin(page, mention) ? 'unrelated' : defaultRole);
}
