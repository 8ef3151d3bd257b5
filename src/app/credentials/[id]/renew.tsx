export { RenewScreen as default } from '@/features/credentials/ui/RenewScreen';
