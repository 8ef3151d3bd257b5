import { format } from 'date-fns/format';
import { useStore } from 'zustand';

import type { FakeNotifier } from '@dev/fakes/fakeNotifier';

import { MenuAction, MenuSection, MenuText } from '../MenuControls';

export function NotificationSection({ notifier }: { notifier: FakeNotifier }) {
  const { notifications } = useStore(notifier.store);

  return (
    <MenuSection title="Scheduled notifications">
      {notifications.length === 0 && <MenuText>None</MenuText>}
      {notifications.map(({ body, fireAtMs, id, route, title }) => (
        <MenuAction
          key={id}
          label={`${format(fireAtMs, 'yyyy-MM-dd HH:mm')} ${title}\n${body}`}
          onPress={() => notifier.simulateTap(route)}
        />
      ))}
    </MenuSection>
  );
}
