export { ReelsRedirect as default } from '@/features/shell/redirects';
