import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toIsoDate } from '@/domain/date';
import type { Provider } from '@/domain/provider';
import { APPLICATION_STATUSES, type ApplicationStatus } from '@/domain/saved-item';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useUserData, useUserDataActions } from '@/hooks/use-user-data';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Dialog } from '@/ui/dialog';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { formatApplication } from '../format-saved-item';

export function StatusSection({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { setApplicationStatus } = useUserDataActions();
  const today = toIsoDate(useCurrentTime());
  const application = useUserData((state) => state.savedItems.get(provider.id)?.application ?? null);
  const [pendingStatus, setPendingStatus] = useState<ApplicationStatus | null>(null);
  // An earlier date cannot be entered again, so an accidental tap must not replace it.
  const isConfirmationRequired =
    application !== null && application.status !== 'to_call' && application.date < today;
  const changeKind = pendingStatus === application?.status ? 'clear' : 'change';

  function toggleStatus(status: ApplicationStatus): void {
    setApplicationStatus(provider, status === application?.status ? null : status);
    setPendingStatus(null);
  }

  return (
    <Section title={t('saved.status.title')}>
      <View style={styles.chips}>
        {APPLICATION_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`saved.status.names.${status}`)}
            isSelected={status === application?.status}
            onPress={() => (isConfirmationRequired ? setPendingStatus(status) : toggleStatus(status))}
          />
        ))}
      </View>
      {application ? (
        <Text variant="bodyStrong">{formatApplication(t, application)}</Text>
      ) : (
        <Text variant="secondary" color="textMuted">
          {t('saved.status.hint')}
        </Text>
      )}
      {application && pendingStatus && (
        <Dialog
          title={t(`saved.status.confirmation.${changeKind}.title`)}
          message={t('saved.status.confirmation.message', { status: formatApplication(t, application) })}
          onDismiss={() => setPendingStatus(null)}
        >
          <Button
            label={t(`saved.status.confirmation.${changeKind}.action`)}
            onPress={() => toggleStatus(pendingStatus)}
          />
          <Button variant="text" label={t('saved.keep')} onPress={() => setPendingStatus(null)} />
        </Dialog>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
