export { MovementsScreen as default } from '@/features/reels/movements/MovementsScreen';
