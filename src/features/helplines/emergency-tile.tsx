import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Helpline } from '@/domain/helpline';
import { formatPhone } from '@/i18n/format-phone';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { formatCallLabel } from './format-helpline';

/** Fits the longest word of a name at a text scale of 1. With less room, the name wraps below the number. */
const MIN_NAME_WIDTH = 80;

type EmergencyTileProps = { helpline: Helpline; onCall: (phone: string) => void };

export function EmergencyTile({ helpline, onCall }: EmergencyTileProps): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useTheme();

  return (
    <Card tone="danger" style={styles.card}>
      <Touchable
        label={formatCallLabel(t, helpline)}
        onPress={() => onCall(helpline.phone)}
        style={styles.tile}
      >
        <View style={styles.phone}>
          <Icon glyph={PhoneIcon} color="danger" size={SIZE.smallIcon} weight="fill" />
          <Text variant="title" color="danger">
            {formatPhone(helpline.phone)}
          </Text>
        </View>
        <Text variant="secondaryStrong" style={[styles.name, { flexBasis: MIN_NAME_WIDTH * textScale }]}>
          {helpline.name}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    padding: SPACING.md,
  },
  phone: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexGrow: 1 },
});
