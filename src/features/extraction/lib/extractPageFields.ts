import type { StagedFields } from '@/entities/staged/lib/fields';
import type { CalendarDate } from '@/shared/lib/calendarDate';

import { type AnalyzedPage, analyzePage } from './fields/analyzePage';
import { extractCategory } from './fields/category';
import { extractCompletedOn } from './fields/completedOn';
import { isCourseList } from './fields/courseList';
import { findCreditMentions } from './fields/creditMentions';
import { findDocumentDoubts, isAppendix } from './fields/documentKind';
import { extractHours } from './fields/hours';
import { extractProvider, indexKnownProviders } from './fields/provider';
import { findProviderMentions } from './fields/providerMentions';
import { chooseTitle } from './fields/title';
import { buildPage } from './layout/buildPage';
import type { PageContent } from './layout/page';
import { createField, createMissingField, limitField } from './scoring';

export interface ExtractionContext {
  today: CalendarDate;
  /** The providers of the activities that the user has saved. */
  knownProviders: string[];
}

const createFieldsWithoutRecord = (
  page: AnalyzedPage,
  provider: StagedFields['provider'],
  reason: string,
): StagedFields => ({
  title: createMissingField(reason),
  provider,
  hours: createMissingField(reason),
  completedOn: createMissingField(reason),
  category: extractCategory(page, undefined),
  categorySplit: [],
});

/** Reads the five fields from the positioned lines of one page. Each `yield` is a point for input to run. */
export function* extractPageFields(
  content: PageContent,
  pageIndex: number,
  context: ExtractionContext,
): Generator<void, StagedFields> {
  const layout = buildPage(content, pageIndex);
  yield;
  const page = analyzePage(layout);
  const providerMentions = findProviderMentions(page);
  yield;
  const title = chooseTitle(page, providerMentions);
  const knownProviders = indexKnownProviders(context.knownProviders);
  const provider = extractProvider(page, providerMentions, title, knownProviders);
  if (isAppendix(page)) {
    return createFieldsWithoutRecord(page, provider, 'No certificate on this page');
  }
  if (isCourseList(page)) {
    return createFieldsWithoutRecord(page, provider, 'Lists several courses');
  }
  yield;
  const creditMentions = findCreditMentions(page, title);
  yield;
  const hours = extractHours(page, creditMentions);
  return {
    title: title ? createField(page, title) : createMissingField('No title found'),
    provider,
    hours: hours.field,
    completedOn: limitField(
      extractCompletedOn(page, context.today),
      findDocumentDoubts(page, content),
    ),
    category: extractCategory(page, title, hours.topics),
    categorySplit: hours.topics?.categorySplit ?? [],
  };
}
