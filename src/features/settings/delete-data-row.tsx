import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserDataActions } from '@/hooks/use-user-data';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Icon } from '@/ui/icon';
import { LinkRow } from '@/ui/link-row';
import { useAnnouncement } from '@/ui/use-announcement';

export function DeleteDataRow(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <LinkRow
        leading={<Icon glyph={TrashIcon} color="danger" />}
        title={t('settings.deletion.action')}
        titleColor="danger"
        trailingIcon={null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteDataDialog onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

function DeleteDataDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { deleteAllData } = useUserDataActions();
  const [isDeleting, setIsDeleting] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const messageKey = hasFailed ? 'settings.deletion.failure' : 'settings.deletion.confirmation';
  useAnnouncement(hasFailed && !isDeleting ? t('settings.deletion.failure.title') : null);

  async function handleDelete(): Promise<void> {
    setIsDeleting(true);
    // On success, the route guard replaces the tabs, and this dialog, with the first-run screen.
    if ((await deleteAllData()) === 'deleted') return;

    setIsDeleting(false);
    setHasFailed(true);
  }

  function handleDismiss(): void {
    if (!isDeleting) onDismiss();
  }

  return (
    <Dialog
      icon={hasFailed ? WarningIcon : TrashIcon}
      tone="danger"
      title={t(`${messageKey}.title`)}
      message={t(`${messageKey}.message`)}
      onDismiss={handleDismiss}
    >
      <Button
        variant="danger"
        label={t(hasFailed ? 'common.retry' : 'settings.deletion.confirm')}
        isDisabled={isDeleting}
        onPress={handleDelete}
      />
      <Button
        variant="tonal"
        label={t(hasFailed ? 'common.close' : 'common.cancel')}
        isDisabled={isDeleting}
        onPress={onDismiss}
      />
    </Dialog>
  );
}
