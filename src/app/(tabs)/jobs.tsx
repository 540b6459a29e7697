export { UsageScreen as default } from '@/features/jobs/usage/UsageScreen';
