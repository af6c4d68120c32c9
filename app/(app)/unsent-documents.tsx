export { UnsentDocumentsScreen as default } from '@/src/features/documents/components/UnsentDocumentsScreen';
