export { SpreadsheetsScreen as default } from '@/features/spreadsheets/SpreadsheetsScreen';
