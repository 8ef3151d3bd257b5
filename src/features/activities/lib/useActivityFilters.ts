import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { CategoryId } from '@/entities/category/model';
import { selectCredential } from '@/entities/credential/lib/queries';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import type { Database } from '@/shared/services/database';

import type { DateFilter } from './dateFilter';
import { NO_CREDENTIAL } from './searchActivities';

export const NO_CREDENTIAL_OPTION = { value: NO_CREDENTIAL, label: 'No license' };

/** Returns null for an unknown or deleted credential, which therefore filters nothing. */
function selectCredentialOption(database: Database, id: unknown) {
  if (id === NO_CREDENTIAL) {
    return NO_CREDENTIAL_OPTION;
  }
  const credential = typeof id === 'string' ? selectCredential(database, id) : null;
  return credential && { value: credential.id, label: credential.name };
}

/** The credential lives in the route, so other screens can link to a filtered list. */
export function useActivityFilters() {
  const { credentialId } = useLocalSearchParams<{ credentialId?: string }>();
  const credential = useRecordQuery((database) => selectCredentialOption(database, credentialId));
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<CategoryId>();
  const [dates, setDates] = useState<DateFilter | null>(null);
  const setCredentialId = (id?: string) => router.setParams({ credentialId: id });

  return {
    query,
    credential,
    category,
    dates,
    isActive: query !== '' || credential !== null || category !== undefined || dates !== null,
    setQuery,
    setCredentialId,
    setCategory,
    setDates,
    clearFilters() {
      setQuery('');
      setCredentialId(undefined);
      setCategory(undefined);
      setDates(null);
    },
  };
}

export type ActivityFilters = ReturnType<typeof useActivityFilters>;
