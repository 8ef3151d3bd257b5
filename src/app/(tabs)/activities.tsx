export { ActivitiesScreen as default } from '@/features/activities/ui/ActivitiesScreen';
