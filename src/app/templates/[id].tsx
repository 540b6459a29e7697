export { EditTemplateScreen as default } from '@/features/templates/TemplateFormScreens';
