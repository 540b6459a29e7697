export { MovementsScreen as default } from '@/features/movements/MovementsScreen';
