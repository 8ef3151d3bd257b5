import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ActivityRow } from '@/entities/activity/ui/ActivityRow';
import type { Progress } from '@/entities/progress/model';
import { CouldCountOffer } from '@/entities/progress/ui/CouldCountOffer';
import { findTemplate } from '@/entities/template/service';
import { formatCount } from '@/shared/lib/formatCount';
import { useRecordQuery } from '@/shared/runtime/useDatabaseQuery';
import { Card } from '@/shared/ui/Card';
import { FormNote } from '@/shared/ui/fields/FormNote';
import { ActionListItem } from '@/shared/ui/lists/ActionList';
import { ListRow } from '@/shared/ui/lists/ListRow';
import { ScreenList } from '@/shared/ui/screens/ScreenList';
import { SectionHeader } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';

import {
  type ActivityItem,
  getActivityItems,
  getActivitySections,
  type SectionName,
  selectLinkedActivities,
} from '../../lib/activityItems';
import { TemplateNotes } from '../TemplateNotes';
import { CredentialActions } from './CredentialActions';
import { CredentialFacts } from './CredentialFacts';
import { DeficitCard } from './DeficitCard';
import { LifecycleBanner } from './LifecycleBanner';
import { ProgressSummary } from './ProgressSummary';
import { RequirementSections } from './RequirementSections';
import { ShortCycleBanner } from './ShortCycleBanner';
import { VerificationRow } from './VerificationRow';

const ESTIMATED_ROW_HEIGHT = 72;

interface ActivityItemViewProps {
  item: ActivityItem;
  onExpand: (sectionName: SectionName) => void;
}

function ActivityItemView({ item, onExpand }: ActivityItemViewProps) {
  switch (item.type) {
    case 'activity':
      return (
        <ActionListItem isFirst={item.isFirst} isLast={item.isLast}>
          <ActivityRow {...item.entry} />
        </ActionListItem>
      );
    case 'expander':
      return (
        <ActionListItem isFirst={false} isLast>
          <ListRow
            title={`Show all ${item.rowCount}`}
            accessory="chevronDown"
            onPress={() => onExpand(item.sectionName)}
          />
        </ActionListItem>
      );
    case 'uncountedHeader':
      return (
        <View style={styles.spaced}>
          <SectionHeader title="Not counted" />
        </View>
      );
  }
}

export function DetailList({ progress }: { progress: Progress }) {
  const { credential, cycle, deficitHours } = progress;
  const [expandedNames, setExpandedNames] = useState<SectionName[]>([]);
  // The first paint has only the ring, so that the screen's transition can start sooner.
  const isContentMounted = useDeferredValue(true, false);
  const activities = useRecordQuery((database) =>
    isContentMounted ? selectLinkedActivities(database, credential.id) : [],
  );
  const sections = getActivitySections(activities, progress);
  const template = findTemplate(credential.templateId);
  const offer = <CouldCountOffer credential={credential} cycle={cycle} />;

  return (
    <ScreenList
      data={getActivityItems(sections, expandedNames)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      renderItem={({ item }) => (
        <ActivityItemView
          item={item}
          onExpand={(name) => setExpandedNames((names) => [...names, name])}
        />
      )}
      ListHeaderComponent={
        <View style={styles.stack}>
          <ProgressSummary progress={progress} />
          {isContentMounted && (
            <>
              <LifecycleBanner progress={progress} />
              <ShortCycleBanner progress={progress} />
              <DeficitCard progress={progress} />
              {deficitHours > 0 && offer}
              <VerificationRow credential={credential} />
              <RequirementSections progress={progress} />
              <View>
                <SectionHeader
                  title="Counted this cycle"
                  action={
                    credential.archivedAt === null && (
                      <TextButton label="Add CE" onPress={() => router.navigate('/capture')} />
                    )
                  }
                />
                {sections.counted.length === 0 && (
                  <Card>
                    <Text variant="callout" tone="secondary">
                      {cycle.requiredHours === 0
                        ? 'No hours are required, but you can keep its certificates here.'
                        : 'Nothing yet. CE dated within this cycle shows up here.'}
                    </Text>
                  </Card>
                )}
              </View>
            </>
          )}
        </View>
      }
      ListFooterComponent={
        isContentMounted ? (
          <View style={[styles.stack, styles.spaced]}>
            {sections.otherCycleCount > 0 && (
              <FormNote
                text={`${formatCount(sections.otherCycleCount, 'activity counts', 'activities count')} toward another cycle. Choose it at the top.`}
              />
            )}
            {deficitHours === 0 && offer}
            {template && <TemplateNotes template={template} />}
            <CredentialFacts credential={credential} />
            <CredentialActions progress={progress} />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  stack: { gap: theme.spacing.md },
  spaced: { paddingTop: theme.spacing.md },
}));
