export { FirstTabRedirect as default } from '@/features/shell/tabs-layout';
