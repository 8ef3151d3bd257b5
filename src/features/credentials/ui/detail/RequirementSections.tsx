import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getCategoryName } from '@/entities/category/lib/categoryName';
import type { Progress, Requirement } from '@/entities/progress/model';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { formatDateRange } from '@/shared/lib/formatDate';
import { formatHours, formatHoursFraction } from '@/shared/lib/hours';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { ProgressBar } from '@/shared/ui/progress/ProgressBar';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

interface RequirementRowProps {
  label: string;
  requirement: Requirement;
  isPastDue?: boolean;
}

/** A requirement of 0 hours shows its earned hours and no bar. */
function RequirementRow({ isPastDue, label, requirement }: RequirementRowProps) {
  const { deficitHours, earnedHours, requiredHours } = requirement;
  const hasMinimum = requiredHours > 0;
  const deficitTone = isPastDue ? 'danger' : 'warning';
  const tone = deficitHours > 0 ? deficitTone : 'success';

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="callout" style={styles.label}>
          {label}
        </Text>
        <Text variant="captionStrong" tone={hasMinimum ? tone : 'secondary'}>
          {hasMinimum ? formatHoursFraction(earnedHours, requiredHours) : formatHours(earnedHours)}
        </Text>
      </View>
      {hasMinimum && (
        <ProgressBar
          fraction={earnedHours / requiredHours}
          tone={tone}
          accessibilityLabel={label}
        />
      )}
    </View>
  );
}

export function RequirementSections({ progress }: { progress: Progress }) {
  const { categories, cycle, today, years } = progress;
  const isPast = (date: CalendarDate) => date < today;

  return (
    <>
      {(categories.length > 0 || cycle.carriedInHours !== null) && (
        <Section title={categories.length > 0 ? 'Hours by category' : 'Hours so far'}>
          <ActionList>
            {categories.map((row) => (
              <RequirementRow
                key={row.category}
                label={getCategoryName(row.category)}
                requirement={row}
                isPastDue={isPast(cycle.cycleEnd)}
              />
            ))}
            {cycle.carriedInHours !== null && (
              <RequirementRow
                label="Carried in from the cycle before"
                requirement={{
                  earnedHours: cycle.carriedInHours,
                  requiredHours: 0,
                  deficitHours: 0,
                }}
              />
            )}
          </ActionList>
        </Section>
      )}
      {years.length > 0 && (
        <Section title="Hours by year">
          <ActionList>
            {years.map((year) => (
              <RequirementRow
                key={year.startDate}
                label={formatDateRange(year.startDate, year.endDate)}
                requirement={year}
                isPastDue={isPast(year.endDate)}
              />
            ))}
          </ActionList>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
  },
  label: { flexShrink: 1 },
}));
