import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextScale } from '@/domain/settings';
import { useSettings, useUserDataActions } from '@/hooks/use-user-data';
import { Section } from '@/ui/section';
import { SegmentedControl } from '@/ui/segmented-control';

export function TextSizeSetting(): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useSettings();
  const { updateSettings } = useUserDataActions();

  return (
    <Section variant="label" title={t('settings.textSize.title')}>
      <SegmentedControl<TextScale>
        label={t('settings.textSize.title')}
        options={[
          { value: 1, label: t('settings.textSize.regular'), textVariant: 'secondaryStrong' },
          { value: 1.25, label: t('settings.textSize.larger'), textVariant: 'bodyStrong' },
          { value: 1.5, label: t('settings.textSize.largest'), textVariant: 'articleStrong' },
        ]}
        value={textScale}
        onChange={(scale) => updateSettings({ textScale: scale })}
      />
    </Section>
  );
}
