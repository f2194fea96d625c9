import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isFollowUpDue } from '@/domain/follow-up';
import type { Provider } from '@/domain/provider';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSavedItem } from '@/hooks/use-user-data';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';

import { CallLogRow } from './call-log-row';
import { NextFollowUpDialog } from './next-follow-up-dialog';
import { useCallDraft } from './use-call-draft';
import { NoteInput } from '../note/note-input';

export function CallLogSection({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const item = useSavedItem(provider.id);
  const { draft, saveDraft, closeDraft } = useCallDraft(provider);
  const [isFollowUpDialogOpen, setIsFollowUpDialogOpen] = useState(false);
  const entries = item?.callLog.filter((entry) => entry !== draft?.entry) ?? [];

  function handleFinish(): void {
    Keyboard.dismiss();
    closeDraft();
    setIsFollowUpDialogOpen(isFollowUpDue(item?.followUpDate ?? null, now));
  }

  // Above the input, where the keyboard cannot cover it.
  const finishButton = draft && (
    <Button size="small" label={t('saved.callLog.finish')} onPress={handleFinish} />
  );

  return (
    <Section title={t('saved.callLog.title')} trailing={finishButton}>
      {draft ? (
        <NoteInput
          autoFocus
          label={t('saved.callLog.inputLabel')}
          placeholder={t('saved.callLog.placeholder')}
          value={draft.text}
          onChangeText={saveDraft}
        />
      ) : (
        <Button
          variant="tonal"
          icon={PlusIcon}
          label={t('saved.callLog.add')}
          onPress={() => saveDraft('')}
        />
      )}
      {entries.length > 0 && (
        <RowGroup>
          {entries.map((entry) => (
            <CallLogRow key={entry.id} provider={provider} entry={entry} />
          ))}
        </RowGroup>
      )}
      {isFollowUpDialogOpen && (
        <NextFollowUpDialog provider={provider} onClose={() => setIsFollowUpDialogOpen(false)} />
      )}
    </Section>
  );
}
