import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CertificateThumbnail } from '@/entities/certificate/ui/CertificateThumbnail';
import { formatMonthDay, formatNearDate } from '@/shared/lib/formatDate';
import { formatHours } from '@/shared/lib/hours';
import { useToday } from '@/shared/runtime/useToday';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { Text } from '@/shared/ui/Text';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';

import { openActivity } from '../lib/openActivity';
import type { ActivityRowFields } from '../model';

interface ActivityRowProps {
  activity: ActivityRowFields;
  /** Replaces the activity's own hours, as when a credential credits fewer. */
  hours?: number;
  /** Replaces the provider and the date. */
  subtitle?: string;
  /** For a row under a header that names the year. */
  omitsYear?: boolean;
  minHeight?: number;
}

/** Opens Activity Detail when pressed. */
export function ActivityRow({
  activity,
  hours,
  minHeight,
  omitsYear = false,
  subtitle,
}: ActivityRowProps) {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { certificateId, completedOn, id, provider, title } = activity;
  const dateText = omitsYear ? formatMonthDay(completedOn) : formatNearDate(completedOn, today);

  return (
    <ListRow
      isEmphasized
      title={title}
      titleLineCount={2}
      subtitle={subtitle}
      leading={<CertificateThumbnail certificateId={certificateId} />}
      trailing={
        <View style={!isLargeText && styles.hours}>
          <Text variant="bodyStrong">{formatHours(hours ?? activity.hours)}</Text>
          {hours !== undefined && hours < activity.hours && (
            <Text variant="caption" tone="secondary">
              of {formatHours(activity.hours)}
            </Text>
          )}
        </View>
      }
      minHeight={minHeight}
      accessory={null}
      onPress={() => openActivity(id)}
    >
      {subtitle === undefined && (
        <Text variant="caption" tone="secondary" numberOfLines={isLargeText ? undefined : 1}>
          {provider === '' ? dateText : `${dateText} · ${provider}`}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  hours: { alignItems: 'flex-end' },
});
