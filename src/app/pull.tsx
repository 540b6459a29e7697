export { PullScreen as default } from '@/features/stock/pull/PullScreen';
