import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function preventScreenLock(): () => void {
  // A rejection needs no notice: the screen then locks as usual.
  const activation = activateKeepAwakeAsync().catch(ignoreRejection);
  return () => void activation.then(() => deactivateKeepAwake()).catch(ignoreRejection);
}

function ignoreRejection(): void {}
