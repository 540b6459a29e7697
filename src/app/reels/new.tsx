export { NewReelScreen as default } from '@/features/reels/form/ReelFormScreens';
