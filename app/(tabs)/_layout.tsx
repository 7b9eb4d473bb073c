export { SectionTabs as default } from '@/components/shell/Navigators';
