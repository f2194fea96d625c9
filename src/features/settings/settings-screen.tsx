import Constants from 'expo-constants';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SampleDataLabel } from '@/components/sample-data-label';
import { useDependencies } from '@/hooks/use-dependencies';
import { useSettings } from '@/hooks/use-user-data';
import { ROUTES } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { LinkRow } from '@/ui/link-row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { formatDatasetVersion } from './data-sources/format-dataset-version';
import { DeleteDataRow } from './delete-data-row';
import { LocaleSettings } from './locale-settings';
import { TextSizeSetting } from './text-size-setting';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();
  const { countryCode } = useSettings();
  const { country } = useDependencies().dataset.directories[countryCode];
  const appVersion = Constants.expoConfig?.version;

  return (
    <Screen>
      <ScreenTitle title={t('settings.title')} />
      <LocaleSettings />
      <TextSizeSetting />
      <Section variant="label" title={t('settings.userDataTitle')}>
        <Card tone="primary">
          <LinkRow
            leading={<Icon glyph={ShieldCheckIcon} color="primary" weight="duotone" />}
            title={t('settings.privacy.headline')}
            subtitle={t('settings.privacy.summary')}
            onPress={() => openRoute(ROUTES.privacy)}
          />
        </Card>
        <RowGroup>
          <LinkRow
            leading={<Icon glyph={ExportIcon} />}
            title={t('settings.backup.title')}
            onPress={() => openRoute(ROUTES.backup)}
          />
          <DeleteDataRow />
        </RowGroup>
      </Section>
      <Card>
        <LinkRow
          title={t('settings.dataSources.title')}
          subtitle={formatDatasetVersion(t, country)}
          onPress={() => openRoute(ROUTES.dataSources)}
        />
      </Card>
      <SampleDataLabel />
      {appVersion !== undefined && (
        <Text variant="caption" color="textMuted" align="center">
          {t('settings.appVersion', { version: appVersion })}
        </Text>
      )}
    </Screen>
  );
}
