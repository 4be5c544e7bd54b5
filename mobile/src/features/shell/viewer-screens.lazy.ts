export { FileScreen } from '@/features/files/file-screen';
export { MaterialScreen } from '@/features/learning/viewer/material-screen';
export { ReviewScreen } from '@/features/review/review-screen';
