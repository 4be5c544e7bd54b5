export { FileScreen as default } from '@/features/shell/viewer-screens';
