import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Icon, type IconGlyph } from '@/ui/icon';
import { LinkRow } from '@/ui/link-row';
import { RadioGroup } from '@/ui/radio-group';

type SelectRowProps<T> = {
  icon: IconGlyph;
  title: string;
  hint: string;
  values: readonly T[];
  selectedValue: T;
  formatValue: (value: T) => string;
  /** Not called when the user chooses `selectedValue` again. */
  onChange: (value: T) => void;
};

/** A row that shows a setting's value, and opens a dialog to choose another. */
export function SelectRow<T>({
  icon,
  title,
  hint,
  values,
  selectedValue,
  formatValue,
  onChange,
}: SelectRowProps<T>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(value: T): void {
    setIsOpen(false);
    if (value !== selectedValue) onChange(value);
  }

  return (
    <>
      <LinkRow
        leading={<Icon glyph={icon} />}
        title={title}
        value={formatValue(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} message={hint} onDismiss={() => setIsOpen(false)}>
          <RadioGroup
            label={title}
            options={values.map((value) => ({ value, title: formatValue(value) }))}
            value={selectedValue}
            onChange={handleSelect}
          />
          <Button variant="text" label={t('common.cancel')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
