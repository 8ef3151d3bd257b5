import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { openActivity } from '@/entities/activity/lib/openActivity';
import { formatCount } from '@/shared/lib/formatCount';
import { formatDate } from '@/shared/lib/formatDate';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import type { IconName } from '@/shared/ui/Icon';
import { ActionListItem } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { ScreenList } from '@/shared/ui/screens/ScreenList';
import { StackScreen } from '@/shared/ui/screens/StackScreen';
import { Text } from '@/shared/ui/Text';

import {
  OMISSION_LABELS,
  type OmissionReason,
  type OmittedCertificate,
} from '../lib/transcript/certificateOutcome';

const REMEDIES: Record<OmissionReason, { icon: IconName; text: string }> = {
  damaged: { icon: 'warning', text: 'Attach a new copy to the activity.' },
  locked: { icon: 'lock', text: 'Attach an unlocked copy or a screenshot.' },
  missingFile: { icon: 'cloudDownload', text: 'Let sync finish, or attach it again.' },
};

/** A file can back several activities, and an activity can have a row for each credential. */
function getOmittedActivities(certificates: OmittedCertificate[]) {
  return certificates.flatMap(({ reason, rows }) =>
    [...new Set(rows.map((row) => row.activity))].map((activity) => ({ activity, reason })),
  );
}

interface OmittedCertificatesViewProps {
  certificates: OmittedCertificate[];
  onShare: () => Promise<void>;
  onBack: () => void;
}

export function OmittedCertificatesView({
  certificates,
  onBack,
  onShare,
}: OmittedCertificatesViewProps) {
  const items = getOmittedActivities(certificates);

  function discardAndOpenActivity(id: string) {
    // A new certificate would make this transcript stale, so it is discarded.
    onBack();
    openActivity(id);
  }

  return (
    <StackScreen
      title="Before you share"
      onBack={onBack}
      isScrollable={false}
      footer={<Button label="Share anyway" icon="share" onPress={onShare} />}
    >
      <ScreenList
        data={items}
        keyExtractor={({ activity }) => activity.id}
        ListHeaderComponent={
          <View style={styles.header}>
            <Banner
              tone="warning"
              title={`${formatCount(certificates.length, 'certificate')} couldn’t be attached`}
              message="The transcript still lists this CE and says that its certificate is missing. Your board may ask for it."
            />
          </View>
        }
        renderItem={({ index, item: { activity, reason } }) => (
          <ActionListItem isFirst={index === 0} isLast={index === items.length - 1}>
            <ListRow
              title={activity.title}
              subtitle={formatDate(activity.completedOn)}
              icon={REMEDIES[reason].icon}
              isEmphasized
              onPress={() => discardAndOpenActivity(activity.id)}
            >
              <Text variant="caption" tone="warning">
                {OMISSION_LABELS[reason]}. {REMEDIES[reason].text}
              </Text>
            </ListRow>
          </ActionListItem>
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingBottom: theme.spacing.md },
}));
