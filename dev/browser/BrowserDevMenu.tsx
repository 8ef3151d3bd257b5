import { DevMenu } from '@dev/menu/DevMenu';
import { BillingSection } from '@dev/menu/sections/BillingSection';
import { CertificateSection } from '@dev/menu/sections/CertificateSection';
import { DateSection } from '@dev/menu/sections/DateSection';
import { DeviceSection } from '@dev/menu/sections/DeviceSection';
import { NotificationSection } from '@dev/menu/sections/NotificationSection';
import { ScenarioSection } from '@dev/menu/sections/ScenarioSection';
import { SyncSection } from '@dev/menu/sections/SyncSection';
import { SystemEventSection } from '@dev/menu/sections/SystemEventSection';

import type { BrowserServices } from './createBrowserServices';

export function BrowserDevMenu({ services }: { services: BrowserServices }) {
  return (
    <DevMenu>
      <ScenarioSection onSelect={(scenario) => location.assign(`/?scenario=${scenario}`)} />
      <CertificateSection services={services} />
      <DateSection services={services} />
      <DeviceSection services={services} />
      <BillingSection billing={services.billing} />
      <SyncSection syncStore={services.syncStore} />
      <SystemEventSection services={services} />
      <NotificationSection notifier={services.notifier} />
    </DevMenu>
  );
}
