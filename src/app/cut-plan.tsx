export { CutPlanScreen as default } from '@/features/jobs/cut-plan/CutPlanScreen';
