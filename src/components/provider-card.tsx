import type { TFunction } from 'i18next';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Listing } from '@/domain/dataset';
import { isResidentialHelpType } from '@/domain/help-type';
import { formatSummary } from '@/i18n/format-provider';
import { getProviderRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Card } from '@/ui/card';
import { HighlightedText } from '@/ui/highlighted-text';
import { Icon } from '@/ui/icon';
import { Tag, TagList } from '@/ui/tag';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { CallIconButton } from './call-button';
import { SaveButton } from './save-button';

type ProviderCardProps = {
  listing: Listing;
  districtId: string;
  /** A line below the name, for a list that mixes help types. */
  subtitle?: string;
  /** Replaces the listing's, for a list that mixes districts. */
  locationText?: string;
};

export const ProviderCard = memo(function ProviderCard({
  listing,
  districtId,
  subtitle,
  locationText = listing.locationText,
}: ProviderCardProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, textScale } = useTheme();
  const { openRoute } = useScreenNavigation();
  const { provider } = listing;
  const [phone] = provider.phones;
  const fullSummary = formatSummary(t, provider);
  // A provider without target groups is summarised by its type, which the subtitle may already name.
  const summary = subtitle?.includes(fullSummary) ? undefined : fullSummary;
  const tags = listTags(t, listing);

  // The buttons are siblings of the row, because VoiceOver cannot reach a nested control.
  return (
    <Card style={[styles.card, !isNarrow && styles.row]}>
      <Touchable
        label={[provider.name, subtitle, locationText, summary, ...tags].filter(Boolean).join(', ')}
        onPress={() => openRoute(getProviderRoute({ providerId: provider.id, districtId }))}
        style={[styles.content, isNarrow ? styles.contentAboveActions : styles.contentBesideActions]}
      >
        <HighlightedText variant="bodyStrong">{provider.name}</HighlightedText>
        {subtitle !== undefined && (
          <HighlightedText variant="secondaryStrong" color="primary">
            {subtitle}
          </HighlightedText>
        )}
        <View style={styles.location}>
          <View style={{ paddingTop: 2 * textScale }}>
            <Icon glyph={MapPinIcon} size={16 * textScale} />
          </View>
          <HighlightedText variant="secondary" color="textMuted" style={styles.locationText}>
            {locationText}
          </HighlightedText>
        </View>
        {summary !== undefined && <HighlightedText variant="secondary">{summary}</HighlightedText>}
        {tags.length > 0 && (
          <TagList>
            {tags.map((tag) => (
              <Tag key={tag} label={tag} />
            ))}
          </TagList>
        )}
      </Touchable>
      <View style={[styles.actions, isNarrow && styles.row]}>
        <SaveButton provider={provider} />
        {phone && <CallIconButton phone={phone} name={provider.name} />}
      </View>
    </Card>
  );
});

function listTags(t: TFunction, { provider, isRegistryIdShown }: Listing): string[] {
  const { capacity, registryId } = provider;
  const isHome = provider.types.some(isResidentialHelpType);

  const tags: string[] = isHome ? [] : provider.serviceForms.map((form) => t(`directory.filters.${form}`));
  if (capacity !== null) tags.push(t('provider.bedCount', { count: capacity }));
  if (registryId !== null && (isHome || isRegistryIdShown)) {
    tags.push(t('provider.registryId', { registryId }));
  }
  if (provider.phones.length === 0) tags.push(t('provider.noPhoneTag'));
  return tags;
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  row: { flexDirection: 'row' },
  content: { gap: 6, padding: SPACING.lg, paddingTop: 14 },
  contentBesideActions: { flex: 1, paddingRight: 0 },
  contentAboveActions: { paddingBottom: SPACING.xs },
  location: { flexDirection: 'row', gap: SPACING.xs },
  locationText: { flex: 1 },
  actions: {
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.md,
    paddingLeft: SPACING.xs,
  },
});
