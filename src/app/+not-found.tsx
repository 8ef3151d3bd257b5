export { NotFoundScreen as default } from '@/shared/ui/screens/NotFoundScreen';
