import { useState, type ReactNode } from 'react';
import { useShopRuntime } from '../../context/ShopContext';
import { RegisterSetupSheet } from './RegisterSetupSheet';

interface RegisterGate {
  /** Returns false, and opens the set-up sheet, if this device is not an active register. */
  ensureRegister: () => boolean;
  setupSheet: ReactNode;
}

/** For the actions outside the Register that take a receipt number. */
export function useRegisterGate(): RegisterGate {
  const { register } = useShopRuntime();
  const [isSettingUp, setIsSettingUp] = useState(false);
  return {
    ensureRegister() {
      setIsSettingUp(!register.isActive());
      return register.isActive();
    },
    setupSheet: isSettingUp && <RegisterSetupSheet onClose={() => setIsSettingUp(false)} />,
  };
}
