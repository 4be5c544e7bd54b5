export { FileScreen as default } from '@/features/files/file-screen';
