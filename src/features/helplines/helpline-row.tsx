import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Helpline } from '@/domain/helpline';
import { formatPhone } from '@/i18n/format-phone';
import { HighlightedText } from '@/ui/highlighted-text';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles, useTheme } from '@/ui/theme';
import { RADIUS, SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { formatAvailability, formatCallLabel } from './format-helpline';

type HelplineRowProps = { helpline: Helpline; onCall: (phone: string) => void };

/** A row for a RowGroup. The whole row is the call button. */
export function HelplineRow({ helpline, onCall }: HelplineRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { contentWidth, isNarrow } = useTheme();
  const phoneText = formatPhone(helpline.phone);
  const phoneWidth = contentWidth - 2 * SPACING.lg - (isNarrow ? 0 : SIZE.touchTarget);

  return (
    <Touchable label={formatCallLabel(t, helpline)} onPress={() => onCall(helpline.phone)} style={styles.row}>
      <View style={[styles.header, !isNarrow && styles.horizontalHeader]}>
        <View style={!isNarrow && styles.headerTexts}>
          <HighlightedText variant="bodyStrong">{helpline.name}</HighlightedText>
          <Text variant="title" color="primary" fitWidth={phoneWidth}>
            {phoneText}
          </Text>
        </View>
        <View style={styles.callBadge}>
          <Icon glyph={PhoneIcon} color="onPrimary" weight="fill" />
          {isNarrow && (
            <Text variant="bodyStrong" color="onPrimary">
              {t('helplines.call')}
            </Text>
          )}
        </View>
      </View>
      <Text variant="secondary">
        <Text variant="secondaryStrong">{`${formatAvailability(t, helpline)}. `}</Text>
        <HighlightedText variant="secondary" color="textMuted">
          {helpline.description}
        </HighlightedText>
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: { gap: SPACING.xs },
  horizontalHeader: { flexDirection: 'row', alignItems: 'center' },
  headerTexts: { flex: 1 },
  callBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
