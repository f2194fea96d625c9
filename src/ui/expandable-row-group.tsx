import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { RowGroup } from './row-group';

const COLLAPSED_ROW_COUNT = 3;

type ExpandableRowGroupProps = {
  rows: ReactElement[];
  /** Further rows that are always shown. */
  children?: ReactNode;
};

/** Shows the first of `rows`, and a button for the rest. */
export function ExpandableRowGroup({ rows, children }: ExpandableRowGroupProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const extraRowCount = rows.length - COLLAPSED_ROW_COUNT;
  // The button takes as much space as one row.
  const isCollapsed = !isExpanded && extraRowCount > 1;

  return (
    <RowGroup>
      {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
      {isCollapsed && (
        <Button
          variant="text"
          size="small"
          icon={CaretDownIcon}
          label={t('common.showMore', { total: extraRowCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {children}
    </RowGroup>
  );
}
