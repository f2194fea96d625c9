import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CallLogEntry } from '@/domain/call-log';
import type { Provider } from '@/domain/provider';
import { useUserDataActions } from '@/hooks/use-user-data';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { formatEntryTitle } from '../format-saved-item';

type CallLogRowProps = { provider: Provider; entry: CallLogEntry };

export const CallLogRow = memo(function CallLogRow({ provider, entry }: CallLogRowProps): ReactNode {
  const { t } = useTranslation();
  const { removeCallLogEntry } = useUserDataActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = formatEntryTitle(t, entry);

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text variant="secondaryStrong" color="textMuted" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={TrashIcon}
          color="textMuted"
          label={t('saved.callLog.remove', { entry: title })}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {entry.text !== '' && (
        <Text selectable style={styles.text}>
          {entry.text}
        </Text>
      )}
      {isConfirming && (
        <Dialog
          icon={TrashIcon}
          tone="danger"
          title={t('saved.callLog.confirmation.title')}
          message={[title, entry.text].filter(Boolean).join(': ')}
          onDismiss={() => setIsConfirming(false)}
        >
          <Button
            variant="danger"
            label={t('saved.callLog.confirmation.action')}
            onPress={() => removeCallLogEntry(provider, entry.id)}
          />
          <Button variant="text" label={t('saved.keep')} onPress={() => setIsConfirming(false)} />
        </Dialog>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { padding: SPACING.xs, paddingLeft: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  text: { paddingRight: SPACING.md, paddingBottom: SPACING.md },
});
