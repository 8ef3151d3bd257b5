export { TermsScreen as default } from '@/features/paywall/ui/TermsScreen';
