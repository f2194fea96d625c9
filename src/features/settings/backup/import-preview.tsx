import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedItem } from '@/domain/saved-item';
import { useUserData } from '@/hooks/use-user-data';
import { formatDate } from '@/i18n/format-date';
import type { Backup } from '@/storage/backup';
import { previewImport } from '@/storage/merge-backup';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

import { TextRow } from '../text-row';
import { ImportOutcome } from './import-outcome';

const MAX_LISTED_ITEM_COUNT = 5;

type ImportPreviewProps = {
  backup: Backup;
  isFirstRun: boolean;
  onConfirm: (backup: Backup) => void;
  onCancel: () => void;
};

export function ImportPreview({ backup, isFirstRun, onConfirm, onCancel }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const userData = useUserData((state) => state);
  const preview = previewImport(userData, backup);
  const title = t('settings.backup.preview.title');
  const subtitle = t('settings.backup.preview.subtitle', { date: formatDate(backup.exportedAt) });
  useAnnouncement(preview.hasChanges ? `${title}. ${subtitle}` : null);
  if (!preview.hasChanges) return <ImportOutcome hasChanges={false} isFirstRun={isFirstRun} />;

  const otherChanges: string[] = [];
  if (preview.addedCheckedItemCount > 0) {
    otherChanges.push(t('settings.backup.preview.checkedItems', { count: preview.addedCheckedItemCount }));
  }
  if (preview.isKeptResultImported) {
    otherChanges.push(t(`settings.backup.preview.${userData.keptResult ? 'newerKeptResult' : 'keptResult'}`));
  }
  if (!userData.settings.onboarded && backup.settings.onboarded) {
    otherChanges.push(t('settings.backup.preview.settings'));
  }

  return (
    <Screen
      topBar={{ title, exitKind: 'close' }}
      footer={<Button label={t('settings.backup.preview.confirm')} onPress={() => onConfirm(backup)} />}
    >
      <ScreenTitle title={title} subtitle={subtitle} />
      <ItemSection kind="added" items={preview.addedItems} />
      <ItemSection kind="merged" items={preview.mergedItems} />
      {otherChanges.length > 0 && (
        <Section variant="label" title={t('settings.backup.preview.otherTitle')}>
          <RowGroup>
            {otherChanges.map((change) => (
              <TextRow key={change} title={change} />
            ))}
          </RowGroup>
        </Section>
      )}
      {preview.unchangedItems.length > 0 && (
        <Text variant="secondary" color="textMuted">
          {t('settings.backup.preview.unchanged', { total: preview.unchangedItems.length })}
        </Text>
      )}
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </Screen>
  );
}

function ItemSection({ kind, items }: { kind: 'added' | 'merged'; items: SavedItem[] }): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) return null;

  const remainingCount = items.length - MAX_LISTED_ITEM_COUNT;

  return (
    <Section variant="label" title={t(`settings.backup.preview.${kind}`, { total: items.length })}>
      <RowGroup>
        {items.slice(0, MAX_LISTED_ITEM_COUNT).map(({ provider }) => (
          <TextRow key={provider.id} title={provider.name} subtitle={provider.town} />
        ))}
        {remainingCount > 0 && (
          <TextRow title={t('settings.backup.preview.remaining', { count: remainingCount })} />
        )}
      </RowGroup>
      {kind === 'merged' && (
        <Text variant="secondary" color="textMuted">
          {t('settings.backup.preview.mergedHint')}
        </Text>
      )}
    </Section>
  );
}
