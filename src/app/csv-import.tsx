export { CsvImportScreen as default } from '@/features/csvImport/ui/CsvImportScreen';
