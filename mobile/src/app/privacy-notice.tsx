export { PrivacyNoticeScreen as default } from '@/features/settings/privacy-notice-screen';
