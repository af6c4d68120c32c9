export { PrivacyScreen as default } from '@/src/features/settings/components/PrivacyScreen';
