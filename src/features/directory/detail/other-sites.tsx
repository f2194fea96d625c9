import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider } from '@/domain/provider';
import { useExternalActions } from '@/hooks/use-external-actions';
import { Button } from '@/ui/button';
import { LinkRow } from '@/ui/link-row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';

const COLLAPSED_SITE_COUNT = 3;

export function OtherSites({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { openMap } = useExternalActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const sites = provider.sites.slice(1);
  if (sites.length === 0) return null;

  const shownSites = isExpanded ? sites : sites.slice(0, COLLAPSED_SITE_COUNT);
  return (
    <Section title={t('provider.otherSites')}>
      <RowGroup>
        {shownSites.map((site, index) => (
          <LinkRow
            key={index}
            title={site.name === provider.name ? site.town : site.name}
            subtitle={site.addressText}
            trailingIcon={MapTrifoldIcon}
            onPress={() => openMap(site.addressText)}
          />
        ))}
        {shownSites.length < sites.length && (
          <Button
            variant="text"
            size="small"
            icon={CaretDownIcon}
            label={t('provider.actions.moreSites', { total: sites.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
