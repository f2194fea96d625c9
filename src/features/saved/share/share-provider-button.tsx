import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ResolvedProvider } from '@/dataset/saved-providers';
import { createEmptySavedItem } from '@/domain/saved-item';
import { useDependencies } from '@/hooks/use-dependencies';
import { useUserData } from '@/hooks/use-user-data';
import { IconButton } from '@/ui/icon-button';

import { ShareDialog } from './share-dialog';
import { hasPersonalData } from './shared-document';
import { useShareActions } from './use-share-actions';

/** Opens the share sheet at once, unless the user has notes or tracking to decide about. */
export function ShareProviderButton({ provider, isDelisted }: ResolvedProvider): ReactNode {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const { shareItems } = useShareActions({ isPersonalDataIncluded: false });
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const dialogItem = useUserData((state) => (isDialogOpen ? state.savedItems.get(provider.id) : undefined));
  const isDialogRequired = useUserData((state) => {
    const item = state.savedItems.get(provider.id);
    return item !== undefined && hasPersonalData(item);
  });

  function handlePress(): void {
    Keyboard.dismiss();
    if (isDialogRequired) return setIsDialogOpen(true);

    const emptyItem = createEmptySavedItem(provider, device.getCurrentTime().toISOString());
    void shareItems([{ ...emptyItem, isDelisted }]);
  }

  return (
    <>
      <IconButton icon={ShareNetworkIcon} label={t('saved.share.provider')} onPress={handlePress} />
      {dialogItem && (
        <ShareDialog
          scope="provider"
          items={[{ ...dialogItem, provider, isDelisted }]}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
