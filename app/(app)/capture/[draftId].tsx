export { DraftScreen as default } from '@/src/features/capture/components/DraftScreen';
