export { NewTemplateScreen as default } from '@/features/templates/TemplateFormScreens';
