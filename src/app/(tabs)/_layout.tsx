import { useLaunchIntents } from '@/features/shortcuts/lib/useLaunchIntents';
import type { TabDefinition } from '@/shared/services/nativeControls';
import { useServices } from '@/shared/services/ServicesContext';
import { useDoubleTapGuardOnFocus } from '@/shared/ui/DoubleTapGuard';

const TABS: TabDefinition[] = [
  { name: 'index', label: 'Dashboard', sfSymbol: 'chart.pie', materialSymbol: 'donut_large' },
  { name: 'activities', label: 'Activities', sfSymbol: 'doc.text', materialSymbol: 'description' },
  { name: 'reminders', label: 'Reminders', sfSymbol: 'bell', materialSymbol: 'notifications' },
  { name: 'settings', label: 'Settings', sfSymbol: 'slider.horizontal.3', materialSymbol: 'tune' },
];

export default function TabsLayout() {
  const { TabNavigator } = useServices().nativeControls;
  useLaunchIntents();
  useDoubleTapGuardOnFocus();
  return <TabNavigator tabs={TABS} />;
}
