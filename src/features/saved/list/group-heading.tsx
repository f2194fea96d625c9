import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HelpType } from '@/domain/help-type';
import { getComparisonRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Button } from '@/ui/button';
import { SectionHeader } from '@/ui/section';
import { SPACING } from '@/ui/tokens';

import { formatGroupTitle } from '../format-saved-item';

type GroupHeadingProps = { helpType: HelpType; isComparable: boolean };

export const GroupHeading = memo(function GroupHeading({
  helpType,
  isComparable,
}: GroupHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();
  const title = formatGroupTitle(t, helpType);

  const compareButton = isComparable && (
    <Button
      variant="text"
      size="small"
      label={t('saved.comparison.open')}
      spokenLabel={t('saved.comparison.spokenOpen', { group: title })}
      onPress={() => openRoute(getComparisonRoute(helpType))}
      style={styles.button}
    />
  );

  return (
    <View style={styles.heading}>
      <SectionHeader variant="label" title={title} trailing={compareButton} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The height with a button, so that the rows stay still when the button disappears.
  heading: { minHeight: 52, justifyContent: 'center' },
  button: { marginVertical: -SPACING.sm, paddingHorizontal: SPACING.xs },
});
