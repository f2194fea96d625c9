import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { NotFoundScreen } from '@/components/not-found-screen';
import { SampleDataLabel } from '@/components/sample-data-label';
import { HELP_TYPES, type HelpType } from '@/domain/help-type';
import { getProviderListRoute } from '@/navigation/routes';
import { useRouteParams } from '@/navigation/use-route-params';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { useTheme } from '@/ui/theme';

import { formatGroupTitle } from '../format-saved-item';
import { useResolvedItems } from '../use-resolved-items';
import { listCandidates, MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from './candidates';
import { ComparisonTable } from './comparison-table';
import { SelectionDialog } from './selection-dialog';

/** At a text scale of 1. A narrower screen starts with two providers. */
const MIN_THREE_COLUMN_WIDTH = 340;

const ParamsSchema = v.object({ helpType: v.picklist(HELP_TYPES) });

export function ComparisonScreen(): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, textScale } = useTheme();
  const helpType = useRouteParams(ParamsSchema)?.helpType;
  const savedItems = useResolvedItems();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isSelecting, setIsSelecting] = useState(false);
  if (!helpType) return <NotFoundScreen />;

  const candidates = listCandidates(savedItems, helpType);
  if (candidates.length < MIN_COMPARED_COUNT) return <EmptyComparisonScreen helpType={helpType} />;

  const defaultCount =
    contentWidth / textScale < MIN_THREE_COLUMN_WIDTH ? MIN_COMPARED_COUNT : MAX_COMPARED_COUNT;
  const selectedItems = candidates.filter((item) => selectedIds.includes(item.providerId));
  const items =
    selectedItems.length >= MIN_COMPARED_COUNT ? selectedItems : candidates.slice(0, defaultCount);

  return (
    <>
      <ComparisonTable items={items}>
        <ScreenTitle title={t('saved.comparison.title')} subtitle={formatGroupTitle(t, helpType)} />
        <SampleDataLabel />
        {candidates.length > MIN_COMPARED_COUNT && (
          <Button
            variant="tonal"
            size="small"
            label={t('saved.comparison.selection.open', {
              selectedCount: items.length,
              total: candidates.length,
            })}
            onPress={() => setIsSelecting(true)}
          />
        )}
      </ComparisonTable>
      {isSelecting && (
        <SelectionDialog
          candidates={candidates}
          initialIds={items.map((item) => item.providerId)}
          onSelect={setSelectedIds}
          onClose={() => setIsSelecting(false)}
        />
      )}
    </>
  );
}

function EmptyComparisonScreen({ helpType }: { helpType: HelpType }): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();

  return (
    <Screen topBar={{ title: t('saved.comparison.title') }}>
      <EmptyState
        titleLevel={1}
        icon={ScalesIcon}
        tone="primary"
        title={t('saved.comparison.empty.title')}
        message={t('saved.comparison.empty.message')}
      >
        <Button
          label={t('saved.comparison.empty.action')}
          onPress={() => openRoute(getProviderListRoute(helpType))}
        />
      </EmptyState>
    </Screen>
  );
}
