export { EditReelScreen as default } from '@/features/reels/form/ReelFormScreens';
