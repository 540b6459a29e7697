export { TabNavigator as default } from '@/features/shell/TabNavigator';
