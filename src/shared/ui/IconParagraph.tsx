import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/tokens';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface IconParagraphProps {
  icon: IconName;
  title: string;
  body: string;
}

/** An explanation that is too long for the description of a ListRow. */
export function IconParagraph({ icon, title, body }: IconParagraphProps): ReactNode {
  return (
    <View style={styles.paragraph}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textMuted">{body}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { gap: spacing.sm, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
