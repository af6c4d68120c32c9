import { router } from 'expo-router';

export function openReview(firmId: string): void {
  router.navigate({ pathname: '/capture', params: { firmId } });
}
