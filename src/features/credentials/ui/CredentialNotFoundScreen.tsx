import { NotFoundScreen } from '@/shared/ui/screens/NotFoundScreen';

export function CredentialNotFoundScreen() {
  return <NotFoundScreen title="We can’t find that license" />;
}
