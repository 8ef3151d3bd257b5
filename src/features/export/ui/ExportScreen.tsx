import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import { useToday } from '@/shared/runtime/useToday';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { StateView } from '@/shared/ui/StateView';

import { type ExportSource, loadExportSource } from '../lib/exportContent';
import { type ExportRouteParams, getInitialSelection } from '../lib/initialSelection';
import { useExportJob } from '../lib/useExportJob';
import { ExportForm } from './ExportForm';
import { OmittedCertificatesView } from './OmittedCertificatesView';
import { TranscriptProgressView } from './TranscriptProgressView';

function ExportFlow({ params, source }: { params: ExportRouteParams; source: ExportSource }) {
  const today = useToday();
  const [selection, setSelection] = useState(() =>
    getInitialSelection(source.totalsList, params, today),
  );
  const { job, resetJob, shareFile, startExport } = useExportJob();

  switch (job.status) {
    case 'idle':
      return (
        <ExportForm
          source={source}
          selection={selection}
          onSelectionChange={setSelection}
          onExport={startExport}
        />
      );
    case 'building':
      return <TranscriptProgressView {...job} onCancel={resetJob} />;
    case 'incomplete':
      return (
        <OmittedCertificatesView
          certificates={job.omittedCertificates}
          onShare={() => shareFile(job.file)}
          onBack={resetJob}
        />
      );
    case 'failed':
      return (
        <StackScreen title="Export" onBack={resetJob}>
          <StateView
            illustration="error"
            title="The export didn’t finish"
            message={job.message}
            primaryAction={{ label: 'Try again', onPress: job.retry }}
            secondaryAction={{ label: 'Change what’s included', onPress: resetJob }}
          />
        </StackScreen>
      );
  }
}

export function ExportScreen() {
  const runtime = useRuntime();
  const params = useLocalSearchParams<ExportRouteParams>();
  const source = useRecordQuery(() => loadExportSource(runtime));

  if (source.totalsList.length === 0 && source.activities.length === 0) {
    return (
      <StackScreen title="Export">
        <StateView
          illustration="export"
          title="Nothing to export yet"
          message="Add a license and log your CE. Your audit transcript will be ready when you need it."
          primaryAction={{
            label: 'Add your first license',
            onPress: () => router.replace('/credentials/templates'),
          }}
        />
      </StackScreen>
    );
  }
  // A link to another credential or cycle starts over with that selection.
  const flowKey = `${params.credentialId}/${params.cycleIndex}`;
  return <ExportFlow key={flowKey} params={params} source={source} />;
}
