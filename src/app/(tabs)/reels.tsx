export { ReelListScreen as default } from '@/features/reels/list/ReelListScreen';
