import { canUseFeature } from '@/entities/entitlement/lib/tier';
import { useTier } from '@/entities/entitlement/lib/useTier';
import { openPaywall } from '@/features/paywall/lib/openPaywall';
import { useToday } from '@/shared/runtime/useToday';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { StackScreen } from '@/shared/ui/screens/StackScreen';

import { type ExportContent, type ExportSource, getExportContent } from '../lib/exportContent';
import type { ExportFormat } from '../lib/exportFiles';
import { getExportSummary } from '../lib/exportSummary';
import { type ExportSelection, isValidPeriod } from '../lib/selection';
import { CredentialChecklist } from './CredentialChecklist';
import { CsvSection } from './CsvSection';
import { HolderNameField } from './HolderNameField';
import { PeriodFields } from './PeriodFields';
import { SummaryCard } from './SummaryCard';

interface ExportFormProps {
  source: ExportSource;
  selection: ExportSelection;
  onSelectionChange: (selection: ExportSelection) => void;
  onExport: (format: ExportFormat, content: ExportContent) => Promise<void>;
}

export function ExportForm({ onExport, onSelectionChange, selection, source }: ExportFormProps) {
  const today = useToday();
  const isUnlocked = canUseFeature(useTier(), 'export');
  const content = getExportContent(source, selection, today);
  const summary = getExportSummary(content, selection.credentialIds.length);
  const isValid = isValidPeriod(selection.period);
  const hasCredentials = source.totalsList.length > 0;

  return (
    <StackScreen
      title="Export"
      footer={
        <Button
          label="Share PDF transcript"
          icon={isUnlocked ? 'share' : 'lock'}
          isDisabled={!isValid || content.credentials.length === 0}
          onPress={() => onExport('transcript', content)}
        />
      }
    >
      <SummaryCard summary={summary} />
      {!isUnlocked && (
        <Banner
          icon="lock"
          message="PDF transcripts and CSV files are part of Perennial Pro."
          action={{ label: 'See plans', onPress: () => openPaywall('export') }}
        />
      )}
      <PeriodFields
        period={selection.period}
        hasCycles={hasCredentials}
        onChange={(period) => onSelectionChange({ ...selection, period })}
      />
      {hasCredentials && <HolderNameField />}
      {hasCredentials && (
        <CredentialChecklist
          totalsList={source.totalsList}
          selection={selection}
          onChange={(credentialIds) => onSelectionChange({ ...selection, credentialIds })}
        />
      )}
      <CsvSection
        summary={summary}
        isDisabled={!isValid}
        isUnlocked={isUnlocked}
        onExport={(format) => onExport(format, content)}
      />
    </StackScreen>
  );
}
