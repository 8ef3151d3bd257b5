export { EditActivityScreen as default } from '@/features/activities/ui/EditActivityScreen';
