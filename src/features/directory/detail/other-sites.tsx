import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider } from '@/domain/provider';
import { useExternalActions } from '@/hooks/use-external-actions';
import { ExpandableRowGroup } from '@/ui/expandable-row-group';
import { LinkRow } from '@/ui/link-row';
import { Section } from '@/ui/section';

export function OtherSites({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { openMap } = useExternalActions();
  const sites = provider.sites.slice(1);
  if (sites.length === 0) return null;

  return (
    <Section title={t('provider.otherSites')}>
      <ExpandableRowGroup
        rows={sites.map((site, index) => (
          <LinkRow
            key={index}
            title={site.name === provider.name ? site.town : site.name}
            subtitle={site.addressText}
            trailingIcon={MapTrifoldIcon}
            onPress={() => openMap(site.addressText)}
          />
        ))}
      />
    </Section>
  );
}
