export { JobsRedirect as default } from '@/features/shell/redirects';
