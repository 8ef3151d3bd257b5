import { getHeadline } from '@/entities/progress/lib/headline';
import { getActiveProgressList } from '@/entities/progress/lib/progress';
import {
  getEarnedPercent,
  getProgressTone,
  getStatusLabel,
  hasRegistryProblem,
} from '@/entities/progress/lib/statusLabel';
import type { CredentialTotals, Progress } from '@/entities/progress/model';
import { addDays, type CalendarDate, toCalendarDate, toLocalDate } from '@/shared/lib/calendarDate';
import { yieldToEventLoop } from '@/shared/lib/yieldToEventLoop';
import type {
  WidgetContent,
  WidgetRing,
  WidgetTimelineEntry,
} from '@/shared/services/widgetPublisher';
import type { AccentName } from '@/shared/theme/accents';

/** WidgetKit renders every entry in advance, within the extension's memory limit. */
const TIMELINE_DAY_COUNT = 60;
const MAX_RING_COUNT = 3;
/** Credentials times days that are evaluated between two yields: about one frame of work. */
const EVALUATIONS_PER_BATCH = 300;

/** WidgetKit shows the last entry indefinitely, so that entry claims no status. */
const OUTDATED_CONTENT: WidgetContent = {
  subject: 'Perennial',
  title: 'Open to update',
  detail: 'Open the app to see where your licenses stand today.',
  tone: 'neutral',
  route: '/',
  rings: [],
};

const getCredentialRoute = (credentialId: string) => `/credentials/${credentialId}`;

function createRing(progress: Progress): WidgetRing {
  const { credential, cycle, daysLeft, earnedFraction } = progress;
  return {
    name: credential.name,
    earnedFraction,
    valueLabel: cycle.requiredHours === 0 ? `${daysLeft}d` : `${getEarnedPercent(progress)}%`,
    statusLabel: hasRegistryProblem(progress) ? 'Registry problem' : getStatusLabel(progress),
    tone: getProgressTone(progress),
    route: getCredentialRoute(credential.id),
  };
}

/** Returns null when no credential is active. */
function getWidgetContent(
  totalsList: CredentialTotals[],
  date: CalendarDate,
): null | WidgetContent {
  const progressList = getActiveProgressList(totalsList, date);
  const headline = getHeadline(progressList);
  if (headline === null) {
    return null;
  }
  const { credentialId, detail, kind, subject, title, tone } = headline;
  const rings = [
    ...progressList.filter(({ credential }) => credential.id === credentialId),
    ...progressList.filter(({ credential }) => credential.id !== credentialId),
  ]
    .slice(0, MAX_RING_COUNT)
    .map(createRing);
  const route = kind === 'onTrack' ? '/' : getCredentialRoute(credentialId);
  return { subject, title, detail, tone, route, rings };
}

/** Returns an entry for now and one for each local midnight, or none when no credential is active. */
export async function createWidgetTimeline(
  totalsList: CredentialTotals[],
  accent: AccentName,
  nowMs: number,
): Promise<WidgetTimelineEntry[]> {
  const today = toCalendarDate(nowMs);
  const daysPerBatch = Math.ceil(EVALUATIONS_PER_BATCH / totalsList.length);
  const entries: WidgetTimelineEntry[] = [];
  for (let dayOffset = 0; dayOffset <= TIMELINE_DAY_COUNT; dayOffset++) {
    const date = addDays(today, dayOffset);
    const content =
      dayOffset < TIMELINE_DAY_COUNT ? getWidgetContent(totalsList, date) : OUTDATED_CONTENT;
    if (content === null) {
      return [];
    }
    entries.push({ startsAtMs: Math.max(nowMs, toLocalDate(date).getTime()), accent, content });
    if (entries.length % daysPerBatch === 0) {
      await yieldToEventLoop();
    }
  }
  return entries;
}
