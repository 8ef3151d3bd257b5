export { SyncScreen as default } from '@/features/sync/ui/SyncScreen';
