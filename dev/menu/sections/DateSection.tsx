import { TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type CalendarDate, isCalendarDate, toCalendarDate } from '@/shared/lib/calendarDate';
import type { BrowserServices } from '@dev/browser/createBrowserServices';
import { simulateForeground } from '@dev/launch/simulateForeground';

import { MenuAction, MenuSection } from '../MenuControls';

export function DateSection({ services }: { services: BrowserServices }) {
  function setDate(date: CalendarDate | null) {
    services.clock.setDate(date);
    void simulateForeground(services);
  }

  return (
    <MenuSection title="Date">
      <TextInput
        allowFontScaling={false}
        aria-label="Today"
        defaultValue={toCalendarDate(services.clock.getTimeMs())}
        onChangeText={(text) => isCalendarDate(text) && setDate(text)}
        placeholder="YYYY-MM-DD"
        style={styles.input}
      />
      <MenuAction label="Use system date" onPress={() => setDate(null)} />
    </MenuSection>
  );
}

const styles = StyleSheet.create(({ colors, radii, spacing, typography }) => ({
  input: {
    ...typography.caption,
    width: 112,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.small,
    color: colors.text,
  },
}));
