import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Dialog } from '@/ui/dialog';
import { RowGroup } from '@/ui/row-group';

import type { ResolvedItem } from '../resolved-item';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from './candidates';

type SelectionDialogProps = {
  candidates: ResolvedItem[];
  initialIds: string[];
  onSelect: (providerIds: string[]) => void;
  onClose: () => void;
};

export function SelectionDialog({
  candidates,
  initialIds,
  onSelect,
  onClose,
}: SelectionDialogProps): ReactNode {
  const { t } = useTranslation();
  const [checkedIds, setCheckedIds] = useState(initialIds);

  function toggleProvider(providerId: string): void {
    const otherIds = checkedIds.filter((id) => id !== providerId);
    setCheckedIds(checkedIds.includes(providerId) ? otherIds : [...otherIds, providerId]);
  }

  function handleConfirm(): void {
    onSelect(checkedIds);
    onClose();
  }

  return (
    <Dialog
      title={t('saved.comparison.selection.title')}
      message={t('saved.comparison.selection.message')}
      onDismiss={onClose}
    >
      <RowGroup>
        {candidates.map(({ provider }) => (
          <CheckboxRow
            key={provider.id}
            title={provider.name}
            subtitle={provider.addressText}
            isChecked={checkedIds.includes(provider.id)}
            isDisabled={checkedIds.length >= MAX_COMPARED_COUNT && !checkedIds.includes(provider.id)}
            onPress={() => toggleProvider(provider.id)}
          />
        ))}
      </RowGroup>
      <Button
        label={t('saved.comparison.open')}
        isDisabled={checkedIds.length < MIN_COMPARED_COUNT}
        onPress={handleConfirm}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
