import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox } from './input-box';
import { useTheme } from './theme';

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useTheme();

  return (
    <InputBox
      role="searchbox"
      label={label}
      placeholder={isNarrow ? t('common.search') : label}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"

      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon glyph={MagnifyingGlassIcon} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={XCircleIcon}
            weight="fill"
            color="textMuted"
            label={t('common.clearText')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
