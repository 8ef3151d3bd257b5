import type { Staged } from '@/entities/staged/model';
import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';

interface UnreadableFileViewProps {
  staged: Staged;
  onEnterManually: () => void;
  onDiscard: () => void;
}

export function UnreadableFileView({
  onDiscard,
  onEnterManually,
  staged,
}: UnreadableFileViewProps) {
  return (
    <StateView
      illustration="error"
      title="We couldn’t read this file"
      message={staged.error ?? undefined}
      primaryAction={{ label: 'Enter manually', onPress: onEnterManually }}
      secondaryAction={{ label: 'Discard', onPress: onDiscard }}
    >
      <Text variant="caption" tone="secondary" align="center">
        {staged.certificateId === null
          ? `${staged.fileName} can’t be attached.`
          : `${staged.fileName} stays attached if you enter the details.`}
      </Text>
    </StateView>
  );
}
