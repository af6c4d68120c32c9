export { CropScreen as default } from '@/src/features/capture/components/CropScreen';
