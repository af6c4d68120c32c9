import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '@/src/shared/lib/text';
import { makeStyles } from '@/src/theme/make-styles';
import { radii } from '@/src/theme/tokens';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
  /** A firm is a rounded square and a person is a circle. */
  shape?: 'square' | 'circle';
  isMuted?: boolean;
}

export function Avatar({
  name,
  imageUrl,
  size = 44,
  shape = 'square',
  isMuted = false,
}: AvatarProps): ReactNode {
  const styles = useStyles();
  const [loadedImageUrl, setLoadedImageUrl] = useState<string>();
  const borderRadius = shape === 'circle' ? radii.pill : radii.input;

  return (
    <View
      aria-hidden
      style={[styles.avatar, isMuted && styles.muted, { width: size, height: size, borderRadius }]}
    >
      <Text color={isMuted ? 'primary' : 'onPrimary'} isBold maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
      {imageUrl ? (
        <Image
          source={imageUrl}
          contentFit="contain"
          onLoad={() => setLoadedImageUrl(imageUrl)}
          style={[StyleSheet.absoluteFill, loadedImageUrl === imageUrl && styles.loadedImage]}
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  muted: { backgroundColor: colors.primaryTint },
  loadedImage: { backgroundColor: colors.onSurfaceBrand },
}));
