import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';

export type CameraAccess = 'checking' | 'granted' | 'denied' | 'unavailable';

/** Asks for the camera on mount, and checks again when the user returns from Settings. */
export function useCameraAccess(): { access: CameraAccess; markUnavailable: () => void } {
  const { scanner } = useServices();
  const [access, setAccess] = useState<CameraAccess>('checking');

  useEffect(() => {
    function checkAccess(shouldPrompt: boolean): void {
      scanner.checkPermission(shouldPrompt).then(
        (isGranted) => setAccess(isGranted ? 'granted' : 'denied'),
        () => setAccess('unavailable'),
      );
    }
    checkAccess(true);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkAccess(false);
    });
    return () => subscription.remove();
  }, [scanner]);

  return { access, markUnavailable: () => setAccess('unavailable') };
}
