import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { HelpTypeBadge } from '@/components/help-type-badge';
import { NotFoundScreen } from '@/components/not-found-screen';
import { HELP_TYPES } from '@/domain/help-type';
import { formatProviderCount } from '@/i18n/format-provider';
import { useRouteParams } from '@/navigation/use-route-params';
import { ScreenTitle } from '@/ui/screen-title';

import { ProviderList } from './provider-list';
import { useListLocation } from './use-list-location';

const ParamsSchema = v.object({ helpType: v.picklist(HELP_TYPES) });

export function ServiceListScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useRouteParams(ParamsSchema);
  const location = useListLocation();
  if (!params || !location) return <NotFoundScreen />;

  const { helpType } = params;
  const title = t(`helpTypes.${helpType}.name`);
  const count = location.providerCounts[helpType];
  const subtitle =
    count === 0 ? location.label : `${formatProviderCount(t, helpType, count)} · ${location.label}`;

  return (
    <ProviderList title={title} helpType={helpType} location={location}>
      <ScreenTitle
        title={title}
        subtitle={subtitle}
        badge={<HelpTypeBadge helpType={helpType} size="large" />}
      />
    </ProviderList>
  );
}
