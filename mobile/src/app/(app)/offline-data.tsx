export { OfflineDataScreen as default } from '@/features/settings/offline-data-screen';
