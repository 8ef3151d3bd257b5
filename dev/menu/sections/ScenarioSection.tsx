import type { Scenario } from '@dev/launch/launchOptions';

import { MenuAction, MenuSection } from '../MenuControls';

export function ScenarioSection({ onSelect }: { onSelect: (scenario: Scenario) => void }) {
  return (
    <MenuSection title="Replace all data">
      <MenuAction label="Load sample data" onPress={() => onSelect('sample')} />
      <MenuAction label="Load large data" onPress={() => onSelect('large')} />
      <MenuAction label="Reset" onPress={() => onSelect('empty')} />
    </MenuSection>
  );
}
