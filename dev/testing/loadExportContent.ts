import {
  type ExportContent,
  getExportContent,
  loadExportSource,
} from '@/features/export/lib/exportContent';
import type { ExportSelection } from '@/features/export/lib/selection';
import type { Runtime } from '@/shared/runtime/createRuntime';

/** By default selects every credential and all dates. */
export function loadExportContent(
  runtime: Runtime,
  overrides: Partial<ExportSelection> = {},
): ExportContent {
  const source = loadExportSource(runtime);
  const selection: ExportSelection = {
    credentialIds: source.totalsList.map(({ credential }) => credential.id),
    period: { kind: 'allDates' },
    ...overrides,
  };
  return getExportContent(source, selection, runtime.todayStore.getState());
}
