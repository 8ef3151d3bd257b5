import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CertificateThumbnail } from '@/entities/certificate/ui/CertificateThumbnail';
import { formatNearDate } from '@/shared/lib/formatDate';
import { formatHours } from '@/shared/lib/hours';
import { useToday } from '@/shared/runtime/useToday';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Text } from '@/shared/ui/Text';

import { openActivity } from '../lib/openActivity';
import type { Activity } from '../model';

interface ActivityRowProps {
  activity: Pick<Activity, 'certificateId' | 'completedOn' | 'hours' | 'id' | 'provider' | 'title'>;
  /** Replaces the activity's own hours, as when a credential credits fewer. */
  hours?: number;
  /** Replaces the provider and the date. */
  subtitle?: string;
}

/** Opens Activity Detail when pressed. */
export function ActivityRow({ activity, hours, subtitle }: ActivityRowProps) {
  const today = useToday();
  const { certificateId, completedOn, id, provider, title } = activity;

  return (
    <ListRow
      isEmphasized
      title={title}
      titleLineCount={2}
      subtitle={
        subtitle ?? [provider, formatNearDate(completedOn, today)].filter(Boolean).join(' · ')
      }
      leading={<CertificateThumbnail certificateId={certificateId} />}
      trailing={
        <View style={styles.hours}>
          <Text variant="bodyStrong">{formatHours(hours ?? activity.hours)}</Text>
          {hours !== undefined && hours < activity.hours && (
            <Text variant="caption" tone="secondary">
              of {formatHours(activity.hours)}
            </Text>
          )}
        </View>
      }
      accessory={null}
      onPress={() => openActivity(id)}
    />
  );
}

const styles = StyleSheet.create({ hours: { alignItems: 'flex-end' } });
