export { DeleteAllDataScreen as default } from '@/features/settings/ui/DeleteAllDataScreen';
