import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Credential } from '@/entities/credential/model';
import { CouldCountOffer } from '@/entities/progress/ui/CouldCountOffer';
import { ActionListItem } from '@/shared/ui/lists/ActionList';

import type { QueueEntry } from '../lib/queueEntries';
import { FiledHeader, HeldHeader, QueueHeader } from './QueueHeaders';
import { FiledRow, ReviewRow, SkippedRow } from './QueueRows';

interface QueueEntryViewProps {
  entry: QueueEntry;
  credentials: Credential[];
}

export function QueueEntryView({ credentials, entry }: QueueEntryViewProps) {
  switch (entry.type) {
    case 'filedHeader':
      return (
        <FiledHeader
          undoableIds={entry.undoableIds}
          unlinkedCount={entry.unlinkedCount}
          hasCredentials={credentials.length > 0}
        />
      );
    case 'header':
      return <QueueHeader title={entry.title} />;
    case 'heldHeader':
      return <HeldHeader heldCount={entry.heldCount} />;
    case 'offer':
      return (
        <View style={styles.offer}>
          <CouldCountOffer credential={entry.credential} activityIds={entry.activityIds} />
        </View>
      );
    default:
      return (
        <ActionListItem isFirst={entry.isFirst} isLast={entry.isLast}>
          {entry.type === 'review' && <ReviewRow item={entry.item} />}
          {entry.type === 'filed' && <FiledRow item={entry.item} credentials={credentials} />}
          {entry.type === 'skipped' && <SkippedRow staged={entry.item.staged} />}
        </ActionListItem>
      );
  }
}

const styles = StyleSheet.create((theme) => ({
  offer: { paddingBottom: theme.spacing.sm },
}));
