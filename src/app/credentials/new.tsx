export { NewCredentialScreen as default } from '@/features/credentials/ui/NewCredentialScreen';
