export { EditCredentialScreen as default } from '@/features/credentials/ui/EditCredentialScreen';
