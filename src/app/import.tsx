export { ImportScreen as default } from '@/features/spreadsheets/import/ImportScreen';
