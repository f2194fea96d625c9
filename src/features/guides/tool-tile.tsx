import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Card } from '@/ui/card';
import { TONES, type Tone } from '@/ui/colors';
import { Icon, type IconGlyph } from '@/ui/icon';
import { LinkRow } from '@/ui/link-row';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

type ToolTileProps = { icon: IconGlyph; tone: Tone; title: string; hint: string; route: Href };

/** A tinted tile for Columns. It is a row in the stacked layout. */
export function ToolTile({ icon, tone, title, hint, route }: ToolTileProps): ReactNode {
  const { isStacked } = useTheme();
  const { openRoute } = useScreenNavigation();
  const tintedIcon = <Icon glyph={icon} color={TONES[tone].foreground} size={34} weight="duotone" />;

  if (isStacked) {
    return (
      <Card tone={tone}>
        <LinkRow leading={tintedIcon} title={title} subtitle={hint} onPress={() => openRoute(route)} />
      </Card>
    );
  }

  return (
    <Card tone={tone} style={styles.card}>
      <Touchable label={`${title}, ${hint}`} onPress={() => openRoute(route)} style={styles.tile}>
        {tintedIcon}
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tile: { flexGrow: 1, gap: 2, padding: SPACING.lg, paddingRight: SPACING.sm },
});
