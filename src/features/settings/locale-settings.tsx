import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { COUNTRY_CODES, LANGUAGES } from '@/domain/country';
import { useDistrict } from '@/hooks/use-district';
import { useSettings, useUserDataActions } from '@/hooks/use-user-data';
import { I18N_INSTANCES } from '@/i18n/i18n';
import { getDistrictPickerRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Icon } from '@/ui/icon';
import { LinkRow } from '@/ui/link-row';
import { RowGroup } from '@/ui/row-group';

import { SelectRow } from './select-row';

export function LocaleSettings(): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();
  const { countryCode, uiLanguage } = useSettings();
  const { updateSettings } = useUserDataActions();
  const district = useDistrict();

  return (
    <RowGroup>
      <SelectRow
        icon={FlagIcon}
        title={t('settings.country')}
        hint={t('settings.countryHint')}
        values={COUNTRY_CODES}
        selectedValue={countryCode}
        formatValue={(code) => t(`common.countries.${code}`)}
        // The picker commits the country together with the district.
        onChange={(code) => openRoute(getDistrictPickerRoute(code))}
      />
      <LinkRow
        leading={<Icon glyph={MapPinIcon} />}
        title={t('settings.district')}
        value={district?.name}
        onPress={() => openRoute(getDistrictPickerRoute(countryCode))}
      />
      <SelectRow
        icon={TranslateIcon}
        title={t('settings.language')}
        hint={t('settings.languageHint')}
        values={LANGUAGES}
        selectedValue={uiLanguage}
        formatValue={(language) => I18N_INSTANCES[language].t('settings.languageName')}
        onChange={(language) => updateSettings({ uiLanguage: language })}
      />
    </RowGroup>
  );
}
