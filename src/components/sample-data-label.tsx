import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/hooks/use-dependencies';
import { Text } from '@/ui/text';

export function SampleDataLabel(): ReactNode {
  const { t } = useTranslation();
  const { dataset } = useDependencies();
  if (!dataset.isSample) return null;

  return (
    <Text variant="caption" color="textMuted">
      {t('common.sampleData')}
    </Text>
  );
}
