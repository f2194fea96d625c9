import { router } from 'expo-router';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { HelpTypeBadge } from '@/components/help-type-badge';
import { NotFoundScreen } from '@/components/not-found-screen';
import { RESIDENTIAL_HELP_TYPES } from '@/domain/help-type';
import { getArticleRoute } from '@/navigation/routes';
import { useRouteParams } from '@/navigation/use-route-params';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { LinkRow } from '@/ui/link-row';
import { ScreenTitle } from '@/ui/screen-title';
import { SegmentedControl } from '@/ui/segmented-control';

import { ProviderList } from './provider-list';
import { useListLocation } from './use-list-location';

const ParamsSchema = v.object({ helpType: v.optional(v.picklist(RESIDENTIAL_HELP_TYPES), 'senior_home') });

export function HomesScreen(): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();
  const params = useRouteParams(ParamsSchema);
  const location = useListLocation();
  if (!params || !location) return <NotFoundScreen />;

  const { helpType } = params;
  const title = t('directory.homes.title');
  const segments = RESIDENTIAL_HELP_TYPES.map((value) => ({
    value,
    label: t(`directory.homes.${value}`, { total: location.providerCounts[value] }),
  }));

  return (
    <ProviderList title={title} helpType={helpType} location={location}>
      <ScreenTitle
        title={title}
        subtitle={location.label}
        badge={<HelpTypeBadge helpType={helpType} size="large" />}
      />
      <SegmentedControl
        label={t('directory.homes.typeLabel')}
        options={segments}
        value={helpType}
        onChange={(value) => router.setParams({ helpType: value })}
      />

      <Card tone="residential">
        <LinkRow
          leading={<Icon glyph={BookOpenIcon} color="tintResidential" weight="duotone" />}
          title={t('directory.homes.guide')}
          titleVariant="secondaryStrong"
          onPress={() => openRoute(getArticleRoute('choosing-a-home'))}
        />
      </Card>
    </ProviderList>
  );
}
