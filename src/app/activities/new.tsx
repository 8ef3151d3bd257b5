export { NewActivityScreen as default } from '@/features/activities/ui/NewActivityScreen';
