import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistItem } from '@/domain/article';
import type { Language } from '@/domain/country';
import { useSettings, useUserData, useUserDataActions } from '@/hooks/use-user-data';
import { CheckboxRow } from '@/ui/checkbox-row';
import { ProgressBar } from '@/ui/progress-bar';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

/** The numerals before which the preposition "z" takes a vowel: "1 ze 3", "1 zo 4". */
const VOCALIZING_TOTALS: Record<Language, number[]> = {
  cs: [2, 3, 4, 6, 7, 12, 13, 14, 16, 17],
  sk: [4, 6, 7, 14, 16, 17],
};

export function Checklist({ title, items }: { title: string | null; items: ChecklistItem[] }): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = useSettings();
  const { toggleChecklistItem } = useUserDataActions();
  const checkedItemIds = useUserData((state) => state.checkedItemIds);
  const counts = {
    completedCount: items.filter(({ id }) => checkedItemIds.has(id)).length,
    totalCount: items.length,
  };
  const isVocalized = VOCALIZING_TOTALS[uiLanguage].includes(items.length);
  const progress = t(`guides.checklist.${isVocalized ? 'vocalizedProgress' : 'progress'}`, counts);

  const progressText = (
    <Text aria-hidden variant="secondary" color="textMuted" align="right">
      {progress}
    </Text>
  );
  const content = (
    <>
      <ProgressBar label={t('guides.checklist.label', { progress })} {...counts} />
      <RowGroup>
        {items.map(({ id, text, detail }) => (
          <CheckboxRow
            key={id}
            title={text}
            subtitle={detail ?? undefined}
            isChecked={checkedItemIds.has(id)}
            onPress={() => toggleChecklistItem(id)}
          />
        ))}
      </RowGroup>
    </>
  );

  return title === null ? (
    <>
      {progressText}
      {content}
    </>
  ) : (
    <Section title={title} trailing={progressText}>
      {content}
    </Section>
  );
}
