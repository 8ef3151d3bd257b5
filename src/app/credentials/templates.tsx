export { TemplatePickerScreen as default } from '@/features/credentials/ui/TemplatePickerScreen';
