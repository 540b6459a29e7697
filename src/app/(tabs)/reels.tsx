export { ReelListScreen as default } from '@/features/reels/ReelScreens';
