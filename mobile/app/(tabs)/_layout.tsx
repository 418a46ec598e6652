export { MainTabs as default } from '@/ui/shell/MainTabs';
