export { NotFoundScreen as default } from '@/src/shared/feedback/NotFoundScreen';
