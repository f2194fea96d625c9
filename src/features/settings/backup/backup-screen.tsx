import { useState, type ReactNode } from 'react';

import { useDistrict } from '@/hooks/use-district';
import { useHardwareBack } from '@/navigation/use-hardware-back';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';

import { BackupInstructions } from './backup-instructions';
import { ImportError } from './import-error';
import { ImportOutcome } from './import-outcome';
import { ImportPreview } from './import-preview';
import { useBackupImport } from './use-backup-import';

export function BackupScreen(): ReactNode {
  const district = useDistrict();
  // Read once, because an import can set the district.
  const [isFirstRun] = useState(district === undefined);
  const { state, isPicking, pickFile, confirmImport, cancelImport } = useBackupImport();
  const { goBack } = useScreenNavigation();

  // An imported district removes the first-run screen from the stack, and Android's default would exit the app.
  useHardwareBack(goBack);

  switch (state.status) {
    case 'idle':
      return <BackupInstructions isFirstRun={isFirstRun} isPicking={isPicking} onPickFile={pickFile} />;
    case 'valid':
      return (
        <ImportPreview
          backup={state.backup}
          isFirstRun={isFirstRun}
          onConfirm={confirmImport}
          onCancel={cancelImport}
        />
      );
    case 'imported':
      return <ImportOutcome hasChanges isFirstRun={isFirstRun} />;
    default:
      return (
        <ImportError
          cause={state.status}
          isPicking={isPicking}
          onPickFile={pickFile}
          onCancel={cancelImport}
        />
      );
  }
}
