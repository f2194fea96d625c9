import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countCodePoints, MAX_NOTE_LENGTH } from '@/domain/note';
import { useUserData } from '@/hooks/use-user-data';
import { Icon } from '@/ui/icon';
import { InputBox } from '@/ui/input-box';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

import { limitEdit } from './limit-edit';

type NoteInputProps = {
  label: string;
  placeholder: string;
  value: string;
  /** Must store the text, because the input reports it as saved. */
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function NoteInput({ value, onChangeText, ...inputProps }: NoteInputProps): ReactNode {
  const { t } = useTranslation();
  const hasWriteFailed = useUserData((state) => state.writeStatus === 'failed');
  const length = countCodePoints(value);
  const limitMessage = length >= MAX_NOTE_LENGTH ? t('saved.note.limitReached') : null;
  useAnnouncement(limitMessage);

  const footer = (
    <>
      <View style={styles.statusLine}>
        {(hasWriteFailed || value.trim() !== '') && <WriteStatus hasFailed={hasWriteFailed} />}
        <Text
          variant={limitMessage ? 'captionStrong' : 'caption'}
          color={limitMessage ? 'warning' : 'textMuted'}
          style={styles.counter}
        >
          {`${length}/${MAX_NOTE_LENGTH}`}
        </Text>
      </View>
      {limitMessage && (
        <Text variant="captionStrong" color="warning">
          {limitMessage}
        </Text>
      )}
    </>
  );

  return (
    <InputBox
      multiline
      // The screen scrolls instead, which keeps the caret above the keyboard.
      scrollEnabled={false}
      value={value}
      onChangeText={(text) => onChangeText(limitEdit(value, text))}
      accessibilityHint={t('saved.note.spokenCounter', { length, maxLength: MAX_NOTE_LENGTH })}
      isInvalid={hasWriteFailed}
      footer={footer}
      {...inputProps}
    />
  );
}

// A pending write has no label of its own, which would blink on every keystroke.
function WriteStatus({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const color = hasFailed ? 'danger' : 'textMuted';

  return (
    <>
      <Icon glyph={hasFailed ? WarningIcon : CheckIcon} color={color} size={14 * textScale} />
      <Text variant={hasFailed ? 'captionStrong' : 'caption'} color={color}>
        {t(hasFailed ? 'saved.note.writeFailed' : 'saved.note.stored')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  counter: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
