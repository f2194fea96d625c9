import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeNote } from '@/domain/note';
import type { Provider } from '@/domain/provider';
import { useUserData, useUserDataActions } from '@/hooks/use-user-data';

import { NoteInput } from './note-input';

export function NoteEditor({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { setNote } = useUserDataActions();
  const note = useUserData((state) => state.savedItems.get(provider.id)?.note ?? '');
  // The draft only adds the whitespace that the store trims. Any other difference is an outside change.
  const [draft, setDraft] = useState(note);

  function handleChangeText(text: string): void {
    setDraft(text);
    setNote(provider, text);
  }

  return (
    <NoteInput
      label={t('saved.note.label')}
      placeholder={t('saved.note.placeholder')}
      value={normalizeNote(draft) === note ? draft : note}
      onChangeText={handleChangeText}
    />
  );
}
