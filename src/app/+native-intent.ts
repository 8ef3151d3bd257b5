export { redirectSystemPath } from '@/shared/lib/redirectSystemPath';
