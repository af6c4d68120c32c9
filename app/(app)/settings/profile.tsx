export { ProfileScreen as default } from '@/src/features/profile/components/ProfileScreen';
