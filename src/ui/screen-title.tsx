import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

const LONG_TITLE_LENGTH = 44;
const LONG_TITLE_LENGTH_BESIDE_BADGE = 30;

type ScreenTitleProps = {
  title: string;
  subtitle?: string;
  /** Decoration, left out in the stacked layout. */
  badge?: ReactNode;
  /** Icon buttons of a tab screen, which has no top bar. */
  actions?: ReactNode;
};

export function ScreenTitle({ title, subtitle, badge, actions }: ScreenTitleProps): ReactNode {
  const { contentWidth, isStacked, textScale } = useTheme();
  const isLongTitle = title.length * textScale > (badge ? LONG_TITLE_LENGTH_BESIDE_BADGE : LONG_TITLE_LENGTH);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text role="heading" variant={isLongTitle ? 'heading' : 'title'} fitWidth={contentWidth}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {!isStacked && badge}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1, gap: SPACING.xs },
});
