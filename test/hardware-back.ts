import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** BackHandler does nothing under the iOS preset. */
export const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

/** Emits the native event, so that BackHandler calls its listeners in their real order. */
export async function pressHardwareBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
