import type { TFunction } from 'i18next';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DataSource } from '@/domain/data-source';
import { useExternalActions } from '@/hooks/use-external-actions';
import { formatDate } from '@/i18n/format-date';
import { formatWebHost } from '@/i18n/format-provider';
import { LinkRow } from '@/ui/link-row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

import { TextRow } from '../text-row';

const OTHER_CREDITS = [
  {
    name: 'municipalities',
    credit: 'ČSÚ, ČÚZK, ŠÚ SR, ÚGKK, Slovenská pošta, GeoNames (CC BY 4.0)',
    url: 'https://www.geonames.org',
  },
  {
    name: 'fonts',
    credit: 'Figtree, Fraunces (SIL Open Font License 1.1)',
    url: 'https://openfontlicense.org',
  },
  { name: 'icons', credit: 'Phosphor Icons (MIT)', url: 'https://phosphoricons.com' },
  { name: 'licenceText', credit: 'Creative Commons', url: 'https://creativecommons.org/licenses/by/4.0/' },
] as const;

export function DirectoryCredits({ sources }: { sources: DataSource[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.dataSources.directoryTitle')}>
      <RowGroup>
        {sources.map((source) => (
          <CreditRow key={source.id} title={source.title} credit={formatCredit(t, source)} url={source.url} />
        ))}
      </RowGroup>
      <Text variant="secondary" color="textMuted">
        {t('settings.dataSources.modifications')}
      </Text>
    </Section>
  );
}

export function OtherCredits(): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.dataSources.credits.title')}>
      <RowGroup>
        {OTHER_CREDITS.map(({ name, credit, url }) => (
          <CreditRow key={name} title={t(`settings.dataSources.credits.${name}`)} credit={credit} url={url} />
        ))}
      </RowGroup>
    </Section>
  );
}

function CreditRow({ title, credit, url }: { title: string; credit: string; url: string | null }): ReactNode {
  const { openWeb } = useExternalActions();
  const { isNarrow } = useTheme();
  if (url === null) return <TextRow title={title} subtitle={credit} />;

  return (
    <LinkRow
      title={title}
      subtitle={credit}
      // A host name has no space at which to wrap.
      footnote={isNarrow ? undefined : formatWebHost(url)}
      trailingIcon={ArrowSquareOutIcon}
      onPress={() => openWeb(url)}
    />
  );
}

function formatCredit(t: TFunction, { publisher, dataDate, licence }: DataSource): string {
  return [
    t('settings.dataSources.publisher', { publisher }),
    t('settings.dataSources.dataDate', { date: formatDate(dataDate) }),
    licence === null
      ? t('settings.dataSources.unknownLicence')
      : t('settings.dataSources.licence', { licence }),
  ].join('\n');
}
