import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinSpans, type TextSpan } from '@/domain/article';
import { COUNTRY_LOCALES } from '@/domain/country';
import { useSettings } from '@/hooks/use-user-data';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { calculateFittingFontSize } from '@/ui/text-fit';
import { useTheme } from '@/ui/theme';
import { SIZE, SPACING } from '@/ui/tokens';

import { formatListMarker } from './article-text';

const CALLOUT_APPEARANCE = {
  tip: { icon: LightbulbIcon, color: 'primary' },
  warning: { icon: WarningIcon, color: 'warning' },
} as const;

/** At the largest text sizes, it shrinks rather than break a word, inside a list or a callout too. */
export function Paragraph({ spans }: { spans: TextSpan[] }): ReactNode {
  const { countryCode } = useSettings();
  const { contentWidth } = useTheme();
  const maxFontSize = calculateFittingFontSize(
    joinSpans(spans),
    'articleStrong',
    contentWidth - 2 * SPACING.lg,
  );

  return (
    <Text variant="article" maxFontSize={maxFontSize} accessibilityLanguage={COUNTRY_LOCALES[countryCode]}>
      {spans.map(({ text, isStrong }, index) => (
        <Text key={index} variant={isStrong ? 'articleStrong' : 'article'} maxFontSize={maxFontSize}>
          {text}
        </Text>
      ))}
    </Text>
  );
}

export function TextList({ isOrdered, items }: { isOrdered: boolean; items: TextSpan[][] }): ReactNode {
  const { textScale } = useTheme();
  const markerStyle = isOrdered && { minWidth: SPACING.lg * textScale };

  return (
    <View role="list" collapsable={false} style={styles.list}>
      {items.map((spans, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <Text aria-hidden={!isOrdered} variant="articleStrong" color="primary" style={markerStyle}>
            {formatListMarker(isOrdered, index)}
          </Text>
          <View style={styles.listText}>
            <Paragraph spans={spans} />
          </View>
        </View>
      ))}
    </View>
  );
}

export function Callout({
  tone,
  spans,
}: {
  tone: keyof typeof CALLOUT_APPEARANCE;
  spans: TextSpan[];
}): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { icon, color } = CALLOUT_APPEARANCE[tone];

  return (
    <Card tone={color} hasPadding style={styles.callout}>
      <View style={styles.calloutLabel}>
        <Icon glyph={icon} color={color} size={SIZE.smallIcon * textScale} weight="duotone" />
        <Text variant="secondaryStrong" color={color}>
          {t(`guides.callouts.${tone}`)}
        </Text>
      </View>
      <Paragraph spans={spans} />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listText: { flex: 1 },
  callout: { gap: SPACING.xs },
  calloutLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
