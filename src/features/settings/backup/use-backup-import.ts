import { useState } from 'react';

import { useDependencies } from '@/hooks/use-dependencies';
import { useUserDataActions } from '@/hooks/use-user-data';
import type { Backup } from '@/storage/backup';
import { pickBackup, type PickedBackup } from '@/storage/backup-file';

type ImportState =
  { status: 'idle' } | { status: 'imported' } | Exclude<PickedBackup, { status: 'cancelled' }>;

type BackupImport = {
  state: ImportState;
  /** The system rejects a second picker while one is open. */
  isPicking: boolean;
  pickFile: () => Promise<void>;
  confirmImport: (backup: Backup) => void;
  cancelImport: () => void;
};

export function useBackupImport(): BackupImport {
  const { device } = useDependencies();
  const { importBackup } = useUserDataActions();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const [isPicking, setIsPicking] = useState(false);

  return {
    state,
    isPicking,
    async pickFile() {
      setIsPicking(true);
      const pickedBackup = await pickBackup(device);
      setIsPicking(false);
      if (pickedBackup.status !== 'cancelled') setState(pickedBackup);
    },
    confirmImport(backup) {
      importBackup(backup);
      setState({ status: 'imported' });
    },
    cancelImport: () => setState({ status: 'idle' }),
  };
}
