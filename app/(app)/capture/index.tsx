export { ReviewScreen as default } from '@/src/features/capture/components/ReviewScreen';
