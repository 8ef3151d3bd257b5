import { useState } from 'react';

import type { Highlight } from '@/entities/certificate/ui/CertificatePreview';
import {
  type FieldName,
  formatScore,
  isPassingScore,
  type StagedFields,
} from '@/entities/staged/lib/fields';
import type { FieldProps } from '@/shared/ui/fields/FieldFrame';

const FORM_ORDER: FieldName[] = ['title', 'provider', 'completedOn', 'hours', 'category'];

export interface FieldReview {
  highlight: Highlight | null;
  /** The fields whose score failed, whether or not the user has edited them since. */
  failingNames: FieldName[];
  getFieldProps(name: FieldName): Pick<FieldProps, 'onFocus' | 'warning'>;
  markEdited(name: FieldName): void;
}

/** Tracks which extracted values are still doubtful, and where the focused one was read. */
export function useFieldReview(fields: null | StagedFields): FieldReview {
  const failingNames = FORM_ORDER.filter((name) => fields && !isPassingScore(fields[name].score));
  const [focusedName, setFocusedName] = useState(
    failingNames.find((name) => fields?.[name].source),
  );
  const [editedNames, setEditedNames] = useState<FieldName[]>([]);
  const isDoubtful = (name: FieldName) =>
    failingNames.includes(name) && !editedNames.includes(name);
  const source = focusedName && fields?.[focusedName].source;

  return {
    highlight: source ? { ...source, isDoubtful: isDoubtful(focusedName) } : null,
    failingNames,
    getFieldProps: (name) => ({
      onFocus: () => setFocusedName(name),
      warning:
        fields && isDoubtful(name)
          ? {
              badge: `Check this · ${formatScore(fields[name].score)}`,
              reason: fields[name].reason ?? undefined,
            }
          : undefined,
    }),
    markEdited: (name) =>
      setEditedNames((names) => (names.includes(name) ? names : [...names, name])),
  };
}
