import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFileUri } from '@/src/shared/hooks/useFileUri';

interface DraftPageImageProps {
  path: string;
  contentFit: 'cover' | 'contain';
}

/** Fills its parent with a draft's image. The parent carries the accessible name. */
export function DraftPageImage({ path, contentFit }: DraftPageImageProps): ReactNode {
  const uri = useFileUri(path);

  if (!uri) return null;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}
