import { Image, type ImageSource } from 'expo-image';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePageSource } from '@/src/features/documents/hooks/usePageSource';
import type { DocumentEntry } from '@/src/features/documents/lib/document-entry';
import { useOnResume } from '@/src/shared/hooks/useOnResume';
import { Button } from '@/src/shared/ui/Button';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Spinner } from '@/src/shared/ui/Spinner';
import { Text } from '@/src/shared/ui/Text';
import { durationsMs, spacing } from '@/src/theme/tokens';

const BACKDROP_BLUR_RADIUS = 40;

interface PageImageProps {
  entry: DocumentEntry;
  pageIndex: number;
  /** A preview fills its margins with a blurred copy. A zoomable image decodes every pixel. */
  variant: 'preview' | 'zoomable';
}

export function PageImage(props: PageImageProps): ReactNode {
  const { t } = useTranslation();
  const source = usePageSource(props.entry, props.pageIndex);
  const isPdf = props.entry.document.mimeType === 'application/pdf';

  if (source === undefined) return null;
  if (source === null) {
    return (
      <Placeholder
        icon={isPdf ? 'file-pdf-box' : 'image-off-outline'}
        message={t('documents.pages.noPreview')}
      />
    );
  }
  return <SourceImage key={source.uri} source={source} {...props} />;
}

function SourceImage({
  source,
  pageIndex,
  entry,
  variant,
}: PageImageProps & { source: ImageSource }): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const hasBackdrop = variant === 'preview' && entry.document.mimeType !== 'application/pdf';

  useOnResume(() => {
    if (status === 'failed') setStatus('loading');
  });

  if (status === 'failed') {
    // A preview needs no button: a press opens the viewer, which loads the page again.
    return (
      <Placeholder icon="image-off-outline" message={t('documents.pages.loadFailed')}>
        {variant === 'zoomable' && (
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="secondary"
            onPress={() => setStatus('loading')}
          />
        )}
      </Placeholder>
    );
  }
  return (
    <View style={styles.page}>
      {status === 'loading' && <Spinner />}
      {status === 'loaded' && hasBackdrop && (
        <Image
          accessibilityLabel=""
          source={source}
          blurRadius={BACKDROP_BLUR_RADIUS}
          transition={durationsMs.medium}
          style={[styles.image, styles.backdrop]}
        />
      )}
      <Image
        accessible
        accessibilityLabel={t('documents.pages.label', { pageNumber: pageIndex + 1 })}
        source={source}
        contentFit="contain"
        allowDownscaling={variant === 'preview'}
        transition={durationsMs.medium}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={styles.image}
      />
    </View>
  );
}

function Placeholder({
  icon,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; message: string }>): ReactNode {
  return (
    <View style={styles.page}>
      <Icon name={icon} size={56} color="primary" />
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  backdrop: { transform: [{ scale: 1.2 }] },
});
