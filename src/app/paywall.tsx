export { PaywallScreen as default } from '@/features/paywall/ui/PaywallScreen';
