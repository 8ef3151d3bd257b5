import { updateActivity } from '@/entities/activity/service';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { navigateBack } from '@/shared/ui/screens/navigateBack';
import { NotFoundScreen } from '@/shared/ui/screens/NotFoundScreen';

import { useRouteActivity } from '../lib/useRouteActivity';
import { ActivityForm } from './ActivityForm';

export function EditActivityScreen() {
  const { store } = useRuntime();
  const activity = useRouteActivity();
  if (activity === null) {
    return <NotFoundScreen title="We can’t find that activity" />;
  }

  return (
    <ActivityForm
      key={activity.id}
      title="Edit activity"
      leading="close"
      saveLabel="Save changes"
      activityId={activity.id}
      certificateId={activity.certificateId}
      initialValues={activity}
      onSave={(draft) => {
        store.write((transaction) => updateActivity(transaction, activity.id, draft));
        return navigateBack;
      }}
    />
  );
}
