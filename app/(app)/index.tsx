export { StartScreen as default } from '@/src/features/home/components/StartScreen';
