import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { showErrorToast } from '@/shared/ui/toast/showErrorToast';

import { requestReminderPermission } from '../lib/reminderScheduler';

export function PermissionBanner({ permission }: { permission: 'denied' | 'undetermined' }) {
  const runtime = useRuntime();

  return permission === 'denied' ? (
    <Banner
      tone="warning"
      icon="bellOff"
      title="Notifications are off"
      message="Perennial can’t remind you of a deadline until you allow notifications in your phone’s settings."
      action={{
        label: 'Open Settings',
        onPress: () => runtime.services.linkOpener.openAppSettings().catch(showErrorToast),
      }}
    />
  ) : (
    <>
      <Banner
        tone="accent"
        icon="bell"
        title="Never miss a deadline"
        message="Get a reminder when you fall behind or a renewal is near."
      />
      <Button
        label="Allow notifications"
        onPress={() => requestReminderPermission(runtime).catch(showErrorToast)}
      />
    </>
  );
}
