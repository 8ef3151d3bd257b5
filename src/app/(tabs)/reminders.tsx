export { RemindersScreen as default } from '@/features/reminders/ui/RemindersScreen';
