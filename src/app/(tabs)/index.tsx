export { DashboardScreen as default } from '@/features/dashboard/ui/DashboardScreen';
