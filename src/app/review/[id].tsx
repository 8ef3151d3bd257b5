export { ReviewScreen as default } from '@/features/review/ui/ReviewScreen';
