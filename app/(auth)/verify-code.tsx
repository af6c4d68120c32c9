export { VerifyCodeScreen as default } from '@/src/features/auth/components/VerifyCodeScreen';
