import { useStore } from 'zustand';

import type { PermissionStatus } from '@/shared/services/permission';
import type { BrowserServices } from '@dev/browser/createBrowserServices';
import type { FakePermission } from '@dev/fakes/fakePermission';
import { simulateForeground } from '@dev/launch/simulateForeground';

import { MenuChoice, MenuSection } from '../MenuControls';

const PERMISSION_OPTIONS: Record<string, PermissionStatus> = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
};

export function DeviceSection({ services }: { services: BrowserServices }) {
  const { cameraPermission, networkMonitor, notifier, textSize } = services;
  const { fontScale } = useStore(textSize.store);
  const { isOnline } = useStore(networkMonitor.store);
  const cameraStatus = useStore(cameraPermission.store).status;
  const notificationStatus = useStore(notifier.permission.store).status;

  function setPermission(permission: FakePermission, status: PermissionStatus) {
    permission.setStatus(status);
    void simulateForeground(services);
  }

  return (
    <MenuSection title="Device">
      <MenuChoice
        label="Text size"
        onChange={textSize.setFontScale}
        options={{ '100%': 1, '130%': 1.3, '160%': 1.6, '200%': 2 }}
        value={fontScale}
      />
      <MenuChoice
        label="Network"
        onChange={networkMonitor.setOnline}
        options={{ Online: true, Offline: false }}
        value={isOnline}
      />
      <MenuChoice
        label="Camera permission"
        onChange={(status) => setPermission(cameraPermission, status)}
        options={PERMISSION_OPTIONS}
        value={cameraStatus}
      />
      <MenuChoice
        label="Notification permission"
        onChange={(status) => setPermission(notifier.permission, status)}
        options={PERMISSION_OPTIONS}
        value={notificationStatus}
      />
    </MenuSection>
  );
}
