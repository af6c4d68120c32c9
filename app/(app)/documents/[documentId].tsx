export { DocumentDetailScreen as default } from '@/src/features/documents/components/DocumentDetailScreen';
