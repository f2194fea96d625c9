import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDependencies } from '@/hooks/use-dependencies';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

/** The last child of a wrapping row: its result takes a line of its own below the row. */
export function CopyButton({ text, displayedValue }: { text: string; displayedValue: string }): ReactNode {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const [result, setResult] = useState<'copied' | 'copyFailed' | null>(null);
  const message = result && t(`provider.actions.${result}`);
  useAnnouncement(message);

  async function handlePress(): Promise<void> {
    try {
      await device.copyText(text);
      setResult('copied');
    } catch {
      setResult('copyFailed');
    }
  }

  return (
    <>
      <IconButton
        icon={result === 'copied' ? CheckIcon : CopyIcon}
        color="textMuted"
        label={t('provider.actions.copy', { value: displayedValue })}
        onPress={handlePress}
      />
      {message && (
        <Text
          variant="captionStrong"
          color={result === 'copied' ? 'textMuted' : 'danger'}
          align="right"
          style={styles.message}
        >
          {message}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: {
    width: '100%',
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
