import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApi } from '@/src/api/api-context';
import type { Schemas } from '@/src/api/types';
import { getThumbnailRequest } from '@/src/features/documents/lib/file-requests';
import { useFileUri } from '@/src/shared/hooks/useFileUri';
import { Icon } from '@/src/shared/ui/Icon';
import { makeStyles } from '@/src/theme/make-styles';
import { durationsMs } from '@/src/theme/tokens';

interface ServerSource {
  firmId: string;
  document: Schemas['DocumentPreview'];
}

interface LocalSource {
  filePath: string | undefined;
  mimeType: string;
}

type DocumentThumbnailProps = (ServerSource | LocalSource) & { size?: 'regular' | 'small' };

/** The icon shows while the image loads, and when there is no image. */
export function DocumentThumbnail(props: DocumentThumbnailProps): ReactNode {
  const styles = useStyles();
  const isLocal = 'filePath' in props;
  const isPdf = (isLocal ? props : props.document).mimeType === 'application/pdf';

  return (
    <View aria-hidden style={[styles.frame, styles[props.size ?? 'regular']]}>
      <Icon name={isPdf ? 'file-pdf-box' : 'receipt-text-outline'} color="primary" />
      {isLocal && !isPdf && <LocalImage {...props} />}
      {!isLocal && props.document.hasThumbnail && <ServerImage {...props} />}
    </View>
  );
}

function LocalImage({ filePath }: LocalSource): ReactNode {
  const uri = useFileUri(filePath ?? null);

  if (!uri) return null;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

function ServerImage({ firmId, document: { id } }: ServerSource): ReactNode {
  const { url, headers } = getThumbnailRequest(useApi(), { firmId, id });

  return (
    <Image
      accessibilityLabel=""
      source={{ uri: url, headers }}
      recyclingKey={id}
      cachePolicy="memory-disk"
      transition={durationsMs.short}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderRadius: 10,
    backgroundColor: colors.primaryTint,
  },
  regular: { width: 48, height: 60 },
  small: { width: 40, height: 48 },
}));
