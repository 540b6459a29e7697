export { ReelScreen as default } from '@/features/reels/detail/ReelScreen';
