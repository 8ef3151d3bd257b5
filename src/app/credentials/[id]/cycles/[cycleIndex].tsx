export { EditCycleScreen as default } from '@/features/credentials/ui/EditCycleScreen';
