import {
  FIELD_NAMES,
  type FieldName,
  isPassingScore,
  type StagedField,
  type StagedFields,
} from '@/entities/staged/lib/fields';

import { getNameKey } from './fields/names';
import { type Evidence, includeIf, limitField } from './scoring';

const DOUBTS = {
  severalCertificates: { score: 0.4, reason: 'Holds more than one certificate' },
  otherPageDiffers: { score: 0.6, reason: 'Another page says otherwise' },
  otherPage: { score: 0.7, reason: 'Found on another page' },
  unreadPages: { score: 0.6, reason: 'Long file: only the first pages were read' },
  misread: { score: 0.6, reason: 'Hard to read' },
} satisfies Record<string, Evidence>;

/** A title or a category that scores higher is labeled or printed as such. */
const MAX_INFERRED_SCORE = 0.9;

const RECORD_FIELD_NAMES = ['title', 'hours', 'completedOn'] as const;

function mapFields(
  fields: StagedFields,
  mapField: <Value>(field: StagedField<Value>, name: FieldName) => StagedField<Value>,
): StagedFields {
  return {
    title: mapField(fields.title, 'title'),
    provider: mapField(fields.provider, 'provider'),
    hours: mapField(fields.hours, 'hours'),
    completedOn: mapField(fields.completedOn, 'completedOn'),
    category: mapField(fields.category, 'category'),
    categorySplit: fields.categorySplit,
  };
}

function hasSameValue(first: StagedFields, second: StagedFields, name: FieldName): boolean {
  const [firstValue, secondValue] = [first[name].value, second[name].value];
  return typeof firstValue === 'string' && typeof secondValue === 'string'
    ? getNameKey(firstValue) === getNameKey(secondValue)
    : firstValue === secondValue;
}

const countRecordValues = (fields: StagedFields) =>
  RECORD_FIELD_NAMES.filter((name) => fields[name].value !== null).length;

const isCertificate = (fields: StagedFields) => countRecordValues(fields) >= 2;

/** Whether `other` contradicts `fields`. Any heading of an appendix can be guessed to be a title. */
const hasConflict = (other: StagedFields, fields: StagedFields, name: FieldName) =>
  fields[name].value !== null &&
  other[name].value !== null &&
  (name !== 'title' || isCertificate(other) || other.title.score > MAX_INFERRED_SCORE) &&
  !hasSameValue(fields, other, name);

/** Whether two of the pages record different courses. */
export function isBundle(pages: StagedFields[]): boolean {
  const [first, ...others] = pages.filter(isCertificate);
  return others.some((other) =>
    RECORD_FIELD_NAMES.some((name) => hasConflict(other, first!, name)),
  );
}

/** Returns the fields of the first page that is a certificate, checked against the other pages. */
export function combinePages(pages: [StagedFields, ...StagedFields[]], pageCount: number) {
  const main = pages.find(isCertificate) ?? pages[0];
  const others = pages.filter((page) => page !== main);
  if (isBundle(pages)) {
    return mapFields(main, (field, name) =>
      limitField(field, includeIf(name !== 'provider', DOUBTS.severalCertificates)),
    );
  }
  return mapFields(main, <Value>(field: StagedField<Value>, name: FieldName) => {
    const fallback = others.find((other) => isPassingScore(other[name].score))?.[name];
    if (field.value === null && fallback && isCertificate(main)) {
      return limitField(fallback as StagedField<Value>, [DOUBTS.otherPage]);
    }
    const isContradicted = others.some((other) =>
      name === 'category'
        ? other.categorySplit.length > 0 ||
          (other.category.score > MAX_INFERRED_SCORE && hasConflict(other, main, name))
        : name !== 'provider' && hasConflict(other, main, name),
    );
    return limitField(field, [
      ...includeIf(isContradicted, DOUBTS.otherPageDiffers),
      ...includeIf(name === 'title' && pages.length < pageCount, DOUBTS.unreadPages),
    ]);
  });
}

export const isEveryFieldPassing = (fields: StagedFields) =>
  FIELD_NAMES.every((name) => isPassingScore(fields[name].score));

/** Fails each field that a second OCR pass over the same page read differently. */
export const confirmFields = (fields: StagedFields, secondReading: StagedFields) =>
  mapFields(fields, (field, name) =>
    limitField(field, includeIf(!hasSameValue(fields, secondReading, name), DOUBTS.misread)),
  );
