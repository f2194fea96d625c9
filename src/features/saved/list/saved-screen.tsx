import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SampleDataLabel } from '@/components/sample-data-label';
import { ROUTES } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { ListScreen } from '@/ui/screen/list-screen';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';

import { ShareDialog } from '../share/share-dialog';
import { useResolvedItems } from '../use-resolved-items';
import { GroupHeading } from './group-heading';
import { buildListRows, type ListRow } from './list-rows';
import { useDelayedRemoval } from './removal-transition';
import { SavedCard } from './saved-card';

export function SavedScreen(): ReactNode {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  const items = useDelayedRemoval(useResolvedItems());
  const rows = useMemo(() => buildListRows(items), [items]);
  if (items.length === 0) return <EmptySavedScreen />;

  const shareButton = (
    <IconButton icon={ShareNetworkIcon} label={t('saved.share.list')} onPress={() => setIsSharing(true)} />
  );
  const listHeader = (
    <>
      <ScreenTitle title={t('saved.title')} actions={shareButton} />
      <SampleDataLabel />
    </>
  );

  return (
    <>
      <ListScreen items={rows} renderItem={renderRow} listHeader={listHeader} />
      {isSharing && <ShareDialog scope="list" items={items} onClose={() => setIsSharing(false)} />}
    </>
  );
}

function EmptySavedScreen(): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();

  return (
    <Screen>
      <ScreenTitle title={t('saved.title')} />
      <EmptyState
        icon={StarIcon}
        tone="carer"
        title={t('saved.empty.title')}
        message={t('saved.empty.message')}
      >
        <Button label={t('saved.empty.action')} onPress={() => openRoute(ROUTES.home)} />
      </EmptyState>
    </Screen>
  );
}

function renderRow(row: ListRow): ReactNode {
  // Without the key, a recycled cell would pass its swipe and removal state on to another provider.
  if (row.kind === 'item') return <SavedCard key={row.key} item={row.item} />;
  return <GroupHeading helpType={row.helpType} isComparable={row.isComparable} />;
}
