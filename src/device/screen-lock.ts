import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function preventScreenLock(): () => void {
  // A refusal needs no notice: the screen then locks as usual.
  const activation = activateKeepAwakeAsync().catch(ignoreRefusal);
  return () => void activation.then(() => deactivateKeepAwake()).catch(ignoreRefusal);
}

function ignoreRefusal(): void {}
