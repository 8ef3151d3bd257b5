export { CredentialDetailScreen as default } from '@/features/credentials/ui/CredentialDetailScreen';
