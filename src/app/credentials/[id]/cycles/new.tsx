export { NewCycleScreen as default } from '@/features/credentials/ui/NewCycleScreen';
