import { router } from 'expo-router';

import { useReviewCount } from '@/entities/staged/lib/useReviewCount';
import { formatCount } from '@/shared/lib/formatCount';
import { Banner } from '@/shared/ui/Banner';
import { StateView } from '@/shared/ui/StateView';

export function WelcomeState({ hasArchivedCredentials }: { hasArchivedCredentials: boolean }) {
  const reviewCount = useReviewCount();
  return (
    <>
      {reviewCount > 0 && (
        <Banner
          tone="warning"
          icon="inbox"
          message={`${formatCount(reviewCount, 'certificate')} to review`}
          action={{ label: 'Review', onPress: () => router.navigate('/review') }}
        />
      )}
      <StateView
        illustration="welcome"
        title="Keep every license current"
        message="Pick your license and we fill in the hours. No account, and your certificates stay on your phone."
        primaryAction={{
          label: hasArchivedCredentials ? 'Add a license' : 'Add your first license',
          onPress: () => router.navigate('/credentials/templates'),
        }}
        secondaryAction={{
          label: 'Restore or sync from another phone',
          onPress: () => router.navigate('/settings/backup'),
        }}
      />
    </>
  );
}
