import { createLazyFileScreen } from '@/features/shell/lazy-file-screen';

export default createLazyFileScreen('ImportScreen');
