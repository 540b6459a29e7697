export { UsageScreen as default } from '@/features/stock/usage/UsageScreen';
