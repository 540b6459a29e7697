export { ScheduleScreen as default } from '@/features/jobs/schedule/ScheduleScreen';
