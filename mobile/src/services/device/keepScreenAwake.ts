import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { ignoreError } from '../appError';

let requestCount = 0;

export function keepScreenAwake(): () => void {
  // Each request has its own tag, so one screen's release does not cancel the next screen's request.
  requestCount += 1;
  const tag = `muselet-${requestCount}`;
  const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
  };
}
