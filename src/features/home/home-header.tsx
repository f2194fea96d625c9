import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { District } from '@/domain/district';
import { getDistrictPickerRoute, ROUTES } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Icon } from '@/ui/icon';
import { ContentColumn } from '@/ui/screen/content-column';
import { Text } from '@/ui/text';
import { createThemedStyles, useTheme } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { HeaderIllustration, HOUSE_AREA_WIDTH } from './header-illustration';

const LONG_NAME_LENGTH = 12;

export function HomeHeader({ district }: { district: District }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isStacked, contentWidth } = useTheme();
  const { openRoute } = useScreenNavigation();
  const districtWidth = isStacked ? contentWidth : contentWidth - HOUSE_AREA_WIDTH;

  return (
    <View style={styles.header}>
      <ContentColumn style={styles.content}>
        {!isStacked && <HeaderIllustration />}
        <View style={{ width: districtWidth }}>
          <Text variant="secondary" color="onHeaderMuted">
            {t('home.districtLabel')}
          </Text>
          <View style={styles.districtLine}>
            <Text
              role="heading"
              variant={district.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
              color="onHeader"
              fitWidth={districtWidth}
              style={styles.flexibleText}
            >
              {district.name}
            </Text>
            <Touchable
              label={t('home.changeDistrict')}
              onPress={() => openRoute(getDistrictPickerRoute(district.countryCode))}
              style={styles.changeButton}
            >
              <View style={styles.changePill}>
                <Text variant="secondaryStrong" color="onHeader">
                  {t('home.change')}
                </Text>
              </View>
            </Touchable>
          </View>
        </View>
        <Touchable
          label={t('search.placeholder')}
          onPress={() => openRoute(ROUTES.search)}
          style={styles.searchButton}
        >
          <Icon glyph={MagnifyingGlassIcon} />
          <Text color="textMuted" style={styles.flexibleText}>
            {t(isStacked ? 'common.search' : 'search.placeholder')}
          </Text>
        </Touchable>
      </ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    overflow: 'hidden',
    borderBottomLeftRadius: 28,
    borderBottomRightRadius: 28,
    backgroundColor: colors.header,
  },
  content: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  districtLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  flexibleText: { flexShrink: 1 },
  changeButton: { justifyContent: 'center' },
  changePill: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.headerControl,
  },
  searchButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
