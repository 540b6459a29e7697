export { NamesScreen as default } from '@/features/catalog/NamesScreen';
