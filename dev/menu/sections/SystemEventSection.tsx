import type { BrowserServices } from '@dev/browser/createBrowserServices';
import { simulateForeground } from '@dev/launch/simulateForeground';

import { MenuAction, MenuSection } from '../MenuControls';

const QUICK_ACTIONS = [
  { title: 'Log CE', route: '/activities/new' },
  { title: 'Scan certificate', route: '/capture?source=camera' },
];

export function SystemEventSection({ services }: { services: BrowserServices }) {
  return (
    <MenuSection title="System events">
      {QUICK_ACTIONS.map(({ route, title }) => (
        <MenuAction
          key={route}
          label={`Quick action: ${title}`}
          onPress={() => services.launchIntentSource.emitIntent({ type: 'route', route })}
        />
      ))}
      <MenuAction label="Run background task" onPress={services.backgroundScheduler.runTask} />
      <MenuAction label="Return to foreground" onPress={() => simulateForeground(services)} />
    </MenuSection>
  );
}
