import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { calculateFollowUpDate, FOLLOW_UP_INTERVALS, type FollowUpInterval } from '@/domain/follow-up';
import { useDependencies } from '@/hooks/use-dependencies';
import { Button } from '@/ui/button';
import { SPACING } from '@/ui/tokens';

import { formatFollowUp } from '../format-saved-item';

export function IntervalButtons({ onSelect }: { onSelect: (followUpDate: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { device } = useDependencies();

  function selectInterval(interval: FollowUpInterval): void {
    const now = device.getCurrentTime();
    const followUpDate = calculateFollowUpDate(interval, now);
    onSelect(followUpDate);
    AccessibilityInfo.announceForAccessibility(formatFollowUp(t, followUpDate, now));
  }

  return (
    <View style={styles.buttons}>
      {FOLLOW_UP_INTERVALS.map((interval) => (
        <Button
          key={interval}
          variant="tonal"
          size="small"
          label={t(`saved.followUp.intervals.${interval}`)}
          onPress={() => selectInterval(interval)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
