export { SectionTabs as default } from '@/components/shell/SectionTabs';
