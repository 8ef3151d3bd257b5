export { ReviewQueueScreen as default } from '@/features/review/ui/ReviewQueueScreen';
