import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpTypeRow } from '@/components/help-type-row';
import { useUserData, useUserDataActions } from '@/hooks/use-user-data';
import { formatDate } from '@/i18n/format-date';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

export function KeptResultSection(): ReactNode {
  const { t } = useTranslation();
  const keptResult = useUserData((state) => state.keptResult);
  if (!keptResult) return null;

  const dateText = (
    <Text variant="secondary" color="textMuted">
      {formatDate(keptResult.date)}
    </Text>
  );
  return (
    <Section title={t('home.keptResult.title')} trailing={dateText}>
      <RowGroup>
        {keptResult.topTypes.map((helpType) => (
          <HelpTypeRow key={helpType} helpType={helpType} />
        ))}
        <DeleteResultButton />
      </RowGroup>
    </Section>
  );
}

function DeleteResultButton(): ReactNode {
  const { t } = useTranslation();
  const { deleteKeptResult } = useUserDataActions();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="text"
        size="small"
        icon={TrashIcon}
        label={t('home.keptResult.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon={TrashIcon}
          tone="danger"
          title={t('home.keptResult.confirmTitle')}
          message={t('home.keptResult.confirmMessage')}
          onDismiss={() => setIsConfirming(false)}
        >
          <Button variant="danger" label={t('home.keptResult.confirm')} onPress={deleteKeptResult} />
          <Button variant="tonal" label={t('common.cancel')} onPress={() => setIsConfirming(false)} />
        </Dialog>
      )}
    </>
  );
}
