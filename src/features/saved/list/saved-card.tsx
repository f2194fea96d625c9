import type { Href } from 'expo-router';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallIconButton } from '@/components/call-button';
import { SaveButton } from '@/components/save-button';
import { getProviderParams, getProviderRoute, getTrackingRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Tag, TagList } from '@/ui/tag';
import { Text } from '@/ui/text';
import { createThemedStyles, useTheme } from '@/ui/theme';
import { RADIUS, SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { DelistedNotice } from '../delisted-notice';
import type { ResolvedItem } from '../resolved-item';
import { RemovableRow } from './removable-row';
import { TrackingTags } from './tracking-tags';

export const SavedCard = memo(function SavedCard({ item }: { item: ResolvedItem }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isStacked, isNarrow, textScale } = useTheme();
  const { openRoute } = useScreenNavigation();
  const { provider, note } = item;
  const [phone] = provider.phones;
  const params = getProviderParams(item.provider);
  const isSwipedRef = useRef(false);

  // A swipe with a mouse ends in a press.
  function openUnlessSwiped(route: Href): void {
    if (!isSwipedRef.current) openRoute(route);
  }

  return (
    <RemovableRow providerId={item.providerId} onSwipeChange={(isSwiped) => (isSwipedRef.current = isSwiped)}>
      <Card style={styles.card}>
        <View style={!isStacked && styles.header}>
          <Touchable
            label={[provider.name, provider.town, t(`common.countries.${provider.countryCode}`)].join(', ')}
            onPress={() => openUnlessSwiped(getProviderRoute(params))}
            style={[styles.title, !isStacked && styles.flexible]}
          >
            <Text variant="bodyStrong">{provider.name}</Text>
            <TagList>
              <Tag label={provider.countryCode} />
              <Text variant="secondary" color="textMuted" style={styles.town}>
                {provider.town}
              </Text>
            </TagList>
          </Touchable>
          <View style={styles.actions}>
            <SaveButton provider={provider} />
            {phone && <CallIconButton phone={phone} name={provider.name} />}
          </View>
        </View>
        {item.isDelisted && <DelistedNotice />}
        {note !== '' && (
          <Touchable
            label={`${t('saved.note.label')}: ${note}`}
            onPress={() => openUnlessSwiped(getProviderRoute(params))}
            style={styles.note}
          >
            {!isNarrow && <Icon glyph={NotePencilIcon} size={SIZE.smallIcon * textScale} />}
            <Text variant="secondary" style={styles.flexible}>
              {note}
            </Text>
          </Touchable>
        )}
        <TrackingTags item={item} onPress={() => openUnlessSwiped(getTrackingRoute(provider))} />
      </Card>
    </RemovableRow>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { gap: SPACING.xs, paddingVertical: 2 },
  flexible: { flex: 1 },
  town: { flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  note: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 14,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.background,
  },
}));
