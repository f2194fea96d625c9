import type { ReactNode } from 'react';

import { Tag } from '@/ui/tag';

const MARKERS = [
  { label: 'A', tone: 'care' },
  { label: 'B', tone: 'carer' },
  { label: 'C', tone: 'health' },
] as const;

/** Tells the compared providers apart, also where their names are equal. */
export function ColumnMarker({ index }: { index: number }): ReactNode {
  const marker = MARKERS[index];
  return marker && <Tag {...marker} />;
}
