// One module, so that these screens and their zip, CSV and workbook libraries form one chunk.
export { BackupScreen } from '@/features/backup/BackupScreen';
export { ImportScreen } from '@/features/spreadsheets/import/ImportScreen';
export { SpreadsheetsScreen } from '@/features/spreadsheets/SpreadsheetsScreen';
