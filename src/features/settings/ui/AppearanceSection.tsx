import { StyleSheet } from 'react-native-unistyles';

import { useSetting } from '@/entities/settings/lib/useSetting';
import type { Settings } from '@/entities/settings/model';
import { updateSettings } from '@/entities/settings/service';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Card } from '@/shared/ui/Card';
import { Section } from '@/shared/ui/Section';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';

import { AccentPicker } from './AccentPicker';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection() {
  const runtime = useRuntime();
  const selectedTheme = useSetting('theme');
  const selectedAccent = useSetting('accent');
  const saveSettings = (changes: Partial<Settings>) =>
    updateSettings(runtime, changes).catch(showErrorToast);

  return (
    <Section title="Appearance">
      <Card style={styles.card}>
        <SegmentedControl
          accessibilityLabel="Theme"
          options={THEME_OPTIONS}
          value={selectedTheme}
          onChange={(theme) => saveSettings({ theme })}
        />
        <AccentPicker value={selectedAccent} onChange={(accent) => saveSettings({ accent })} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({ card: { gap: theme.spacing.lg } }));
