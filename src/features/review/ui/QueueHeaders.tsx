import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FREE_RECORD_LIMITS } from '@/entities/entitlement/lib/tier';
import { openPaywall } from '@/features/paywall/lib/openPaywall';
import { formatCount } from '@/shared/lib/formatCount';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Banner } from '@/shared/ui/Banner';
import { SectionHeader } from '@/shared/ui/Section';
import { TextButton } from '@/shared/ui/TextButton';

import { undoFiling } from '../lib/reviewActions';

interface QueueHeaderProps {
  title: string;
  action?: ReactNode;
  /** A banner between the title and the rows. */
  children?: ReactNode;
}

export function QueueHeader({ action, children, title }: QueueHeaderProps) {
  return (
    <View style={styles.header}>
      <SectionHeader title={title} action={action} />
      {children && <View style={styles.banner}>{children}</View>}
    </View>
  );
}

export function HeldHeader({ heldCount }: { heldCount: number }) {
  return (
    <QueueHeader title="Over the free limit">
      <Banner
        tone="accent"
        icon="lock"
        message={`The free plan holds ${FREE_RECORD_LIMITS.activity} CE records. Upgrade, and we’ll file ${formatCount(heldCount, 'more certificate')} for you.`}
        action={{ label: 'See plans', onPress: () => openPaywall('activity') }}
      />
    </QueueHeader>
  );
}

const NO_MATCH_ADVICE = {
  message: 'No license matched the date and category. Open an activity to choose one.',
};
const NO_CREDENTIAL_ADVICE = {
  message: 'Add your license, and we’ll offer to count the CE whose dates fit.',
  action: { label: 'Add a license', onPress: () => router.navigate('/credentials/templates') },
};

interface FiledHeaderProps {
  undoableIds: string[];
  unlinkedCount: number;
  hasCredentials: boolean;
}

export function FiledHeader({ hasCredentials, undoableIds, unlinkedCount }: FiledHeaderProps) {
  const runtime = useRuntime();

  async function confirmUndoAll() {
    const isConfirmed = await runtime.services.nativeControls.requestConfirmation({
      title: `Undo filing ${formatCount(undoableIds.length, 'certificate')}?`,
      message: 'They move to “Needs a look”, and their hours stop counting until you save them.',
      confirmLabel: 'Undo all',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (isConfirmed) {
      undoFiling(runtime, undoableIds);
    }
  }

  return (
    <QueueHeader
      title="Filed for you"
      action={undoableIds.length > 1 && <TextButton label="Undo all" onPress={confirmUndoAll} />}
    >
      {unlinkedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unlinkedCount, 'activity counts', 'activities count')} toward no license`}
          {...(hasCredentials ? NO_MATCH_ADVICE : NO_CREDENTIAL_ADVICE)}
        />
      )}
    </QueueHeader>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingTop: theme.spacing.sm },
  banner: { paddingBottom: theme.spacing.sm },
}));
