export { PageViewerScreen as default } from '@/src/features/documents/components/PageViewerScreen';
