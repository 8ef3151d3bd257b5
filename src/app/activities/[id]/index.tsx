export { ActivityDetailScreen as default } from '@/features/activities/ui/ActivityDetailScreen';
