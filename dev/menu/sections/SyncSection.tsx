import { useStore } from 'zustand';

import type { FakeSyncStore } from '@dev/fakes/fakeSyncStore';

import { MenuChoice, MenuSection } from '../MenuControls';

export function SyncSection({ syncStore }: { syncStore: FakeSyncStore }) {
  const { isRefusing } = useStore(syncStore.store);

  return (
    <MenuSection title="Sync">
      <MenuChoice
        label="Sync storage"
        onChange={syncStore.setRefusing}
        options={{ Available: false, Refusing: true }}
        value={isRefusing}
      />
    </MenuSection>
  );
}
