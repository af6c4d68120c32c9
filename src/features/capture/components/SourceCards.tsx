import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/shared/ui/Card';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { Spinner } from '@/src/shared/ui/Spinner';
import { Text } from '@/src/shared/ui/Text';
import { makeStyles } from '@/src/theme/make-styles';
import { radii, sizes, spacing } from '@/src/theme/tokens';

interface CameraCardProps {
  description: string;
  isLoading: boolean;
  onPress: () => void;
}

interface SourceCardProps extends CameraCardProps {
  icon: IconName;
  title: string;
}

export function CameraCard({ description, isLoading, onPress }: CameraCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card variant="brand" onPress={onPress} style={styles.cameraCard}>
      <View style={styles.cameraIcon}>
        {isLoading ? (
          <Spinner color="onAccent" />
        ) : (
          <Icon name="camera" size={24} color="onAccent" />
        )}
      </View>
      <View style={styles.cameraText}>
        <Text variant="heading" color="onSurfaceBrand">
          {t('capture.sources.camera')}
        </Text>
        <Text variant="label" color="onSurfaceBrandMuted">
          {description}
        </Text>
      </View>
      <Icon name="chevron-right" color="onSurfaceBrand" />
    </Card>
  );
}

export function SourceCard({
  icon,
  title,
  description,
  isLoading,
  onPress,
}: SourceCardProps): ReactNode {
  const styles = useStyles();

  return (
    <Card onPress={onPress} style={styles.sourceCard}>
      <View style={styles.sourceIcon}>
        <IconTile icon={icon} />
        {isLoading && <Spinner />}
      </View>
      <Text variant="subheading">{title}</Text>
      <Text variant="caption" color="textMuted">
        {description}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  cameraCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cameraIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  cameraText: { flex: 1 },
  sourceCard: { flexGrow: 1, gap: 2 },
  sourceIcon: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
}));
