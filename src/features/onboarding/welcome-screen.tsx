import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountryFlag } from '@/components/country-flag';
import { COUNTRY_CODES, COUNTRY_LANGUAGES, LANGUAGES, type CountryCode } from '@/domain/country';
import { DEFAULT_SETTINGS, TEXT_SCALES } from '@/domain/settings';
import { useSettings, useUserDataActions } from '@/hooks/use-user-data';
import { I18N_INSTANCES } from '@/i18n/i18n';
import { getDistrictPickerRoute, ROUTES } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Columns } from '@/ui/columns';
import { Icon } from '@/ui/icon';
import { LinkRow } from '@/ui/link-row';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text';
import { SIZE, SPACING } from '@/ui/tokens';

import { WelcomeIllustration } from './welcome-illustration';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();

  return (
    <Screen hero={<WelcomeIllustration />} statusBarColor="primaryContainer">
      <View style={styles.introduction}>
        <Text role="heading" variant="display">
          Opora
        </Text>
        {LANGUAGES.map((language) => (
          <Text key={language} accessibilityLanguage={language} color="textMuted">
            {I18N_INSTANCES[language].t('onboarding.tagline')}
          </Text>
        ))}
      </View>
      {COUNTRY_CODES.map((countryCode) => (
        <CountryCard key={countryCode} countryCode={countryCode} />
      ))}
      <Button
        variant="text"
        size="small"
        label={t('onboarding.importBackup')}
        onPress={() => openRoute(ROUTES.backup)}
      />
      <View style={styles.footer}>
        <Columns>
          <Button
            variant="urgent"
            size="small"
            icon={LifebuoyIcon}
            label={t('helplines.title')}
            onPress={() => openRoute(ROUTES.helplines)}
          />
          <TextSizeButton />
        </Columns>
        <View style={styles.privacyLine}>
          <Icon glyph={ShieldCheckIcon} color="primary" size={SIZE.smallIcon} weight="duotone" />
          <Text variant="secondary" color="textMuted" style={styles.privacyText}>
            {t('onboarding.privacy')}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

function CountryCard({ countryCode }: { countryCode: CountryCode }): ReactNode {
  const { openRoute } = useScreenNavigation();
  const { updateSettings } = useUserDataActions();
  const uiLanguage = COUNTRY_LANGUAGES[countryCode];
  const { t } = I18N_INSTANCES[uiLanguage];

  function handlePress(): void {
    updateSettings({ countryCode, uiLanguage });
    openRoute(getDistrictPickerRoute(countryCode));
  }

  return (
    <Card style={styles.countryCard}>
      <LinkRow
        leading={<CountryFlag countryCode={countryCode} />}
        title={t(`common.countries.${countryCode}`)}
        titleVariant="heading"
        subtitle={t('onboarding.continueInLanguage')}
        onPress={handlePress}
      />
    </Card>
  );
}

function TextSizeButton(): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useSettings();
  const { updateSettings } = useUserDataActions();
  const largerScale = TEXT_SCALES.find((scale) => scale > textScale);

  return (
    <Button
      variant="tonal"
      size="small"
      icon={TextAaIcon}
      label={t(largerScale ? 'onboarding.largerText' : 'onboarding.defaultText')}
      onPress={() => updateSettings({ textScale: largerScale ?? DEFAULT_SETTINGS.textScale })}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2, marginTop: -SPACING.lg, marginBottom: SPACING.md },
  countryCard: { paddingVertical: SPACING.xs },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.md, paddingTop: SPACING.md },
  privacyLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  privacyText: { flexShrink: 1 },
});
