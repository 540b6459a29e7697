export { CountScreen as default } from '@/features/stock/count/CountScreen';
