export { CutPlanScreen as default } from '@/features/cut-plan/CutPlanScreen';
