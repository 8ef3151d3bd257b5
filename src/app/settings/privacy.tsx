export { PrivacyScreen as default } from '@/features/settings/ui/PrivacyScreen';
