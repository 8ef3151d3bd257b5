import { formatDate } from '@/shared/lib/formatDate';

import type { Template, TemplateRecord } from './model';
import templateRecords from './templates.json';

const EVIDENCE_NOTES: Record<TemplateRecord['evidence'], string> = {
  board:
    'The required hours come from an undated or older copy of the board’s or issuer’s site; other details may be from the model’s memory.',
  secondary:
    'The required hours come from a third party, not from the board; other details may be from the model’s memory.',
  recalled: 'The figures are from the model’s memory and were not confirmed against any source.',
};

function getSourceNote({ compiledOn, evidence }: TemplateRecord): string {
  return `Compiled by an AI model on ${formatDate(compiledOn)}, and not checked by a person. ${EVIDENCE_NOTES[evidence]}`;
}

export const TEMPLATES: Template[] = (templateRecords as TemplateRecord[]).map((record) => ({
  ...record,
  sourceNote: getSourceNote(record),
}));

export function findTemplate(id: null | string | undefined): null | Template {
  return TEMPLATES.find((template) => template.id === id) ?? null;
}
