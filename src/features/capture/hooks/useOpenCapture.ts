import { router } from 'expo-router';

export function useOpenCapture(): (request?: { id: string; title: string }) => void {
  return () => router.navigate('/capture');
}
