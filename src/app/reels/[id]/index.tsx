export { ReelScreen as default } from '@/features/reels/ReelScreens';
