import { ProgressBar } from '@/shared/ui/progress/ProgressBar';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { StateView } from '@/shared/ui/StateView';

interface TranscriptProgressViewProps {
  processedCount: number;
  certificateCount: number;
  onCancel: () => void;
}

export function TranscriptProgressView({
  certificateCount,
  onCancel,
  processedCount,
}: TranscriptProgressViewProps) {
  const message =
    processedCount < certificateCount
      ? `Adding certificate ${processedCount + 1} of ${certificateCount}`
      : 'Putting the pages together';
  return (
    <StackScreen title="Export" onBack={onCancel}>
      <StateView
        illustration="export"
        title="Preparing your transcript"
        message={message}
        secondaryAction={{ label: 'Cancel', onPress: onCancel }}
      >
        {/* The summary pages are one more step, so the bar is full only when the file is. */}
        <ProgressBar
          accessibilityLabel="Transcript progress"
          fraction={processedCount / (certificateCount + 1)}
        />
      </StateView>
    </StackScreen>
  );
}
