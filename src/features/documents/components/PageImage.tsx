import { Image, type ImageSource } from 'expo-image';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePageSource } from '@/src/features/documents/hooks/usePageSource';
import type { DocumentEntry } from '@/src/features/documents/lib/document-entry';
import { useOnResume } from '@/src/shared/hooks/useOnResume';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Spinner } from '@/src/shared/ui/Spinner';
import { Text } from '@/src/shared/ui/Text';
import { durationsMs, spacing } from '@/src/theme/tokens';

interface PageImageProps {
  entry: DocumentEntry;
  pageIndex: number;
  /** Decodes every pixel, so that small print stays sharp when zoomed. */
  isFullResolution?: boolean;
}

export function PageImage(props: PageImageProps): ReactNode {
  const { t } = useTranslation();
  const source = usePageSource(props.entry, props.pageIndex);
  const isPdf = props.entry.document.mimeType === 'application/pdf';

  if (source === undefined) return null;
  if (source === null) {
    return (
      <Placeholder icon={isPdf ? 'file-pdf-box' : 'image-off-outline'}>
        {t('documents.pages.noPreview')}
      </Placeholder>
    );
  }
  return <SourceImage key={source.uri} source={source} {...props} />;
}

function SourceImage({
  source,
  pageIndex,
  isFullResolution = false,
}: PageImageProps & { source: ImageSource }): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useOnResume(() => {
    if (status === 'failed') setStatus('loading');
  });

  if (status === 'failed') {
    return <Placeholder icon="image-off-outline">{t('documents.pages.loadFailed')}</Placeholder>;
  }
  return (
    <View style={styles.page}>
      {status === 'loading' && <Spinner />}
      <Image
        accessible
        accessibilityLabel={t('documents.pages.label', { pageNumber: pageIndex + 1 })}
        source={source}
        contentFit="contain"
        allowDownscaling={!isFullResolution}
        transition={durationsMs.medium}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={styles.image}
      />
    </View>
  );
}

function Placeholder({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactNode {
  return (
    <View style={styles.page}>
      <Icon name={icon} size={56} color="primary" />
      <Text color="textMuted" align="center">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
