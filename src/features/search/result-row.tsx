import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { RowGroupCell } from '@/ui/row-group';
import { SectionHeader } from '@/ui/section';

import { ProviderResult } from './provider-result';
import type { GroupId, ResultItem } from './result-items';
import { TargetResult } from './target-result';

type ResultRowProps = { item: ResultItem; onExpandGroup: (groupId: GroupId) => void };

export function ResultRow({ item, onExpandGroup }: ResultRowProps): ReactNode {
  const { t } = useTranslation();

  switch (item.kind) {
    case 'heading':
      return <SectionHeader variant="label" title={t(`search.groups.${item.groupId}`)} />;
    case 'target':
      return (
        <RowGroupCell isFirst={item.isFirst} isLast={item.isLast}>
          <TargetResult target={item.target} />
        </RowGroupCell>
      );
    case 'provider':
      return <ProviderResult entryIndex={item.entryIndex} />;
    case 'show_all': {
      const label = t('search.showAll', { total: item.resultCount });
      return (
        <Button
          variant="text"
          label={label}
          spokenLabel={`${label}, ${t(`search.groups.${item.groupId}`)}`}
          onPress={() => onExpandGroup(item.groupId)}
        />
      );
    }
  }
}
