import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useEffectEvent, useId, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { SectionContext } from '../../context/SectionContext';
import { useRequiredContext } from '../../context/useRequiredContext';
import { Column } from './Layout';
import { hideToast } from './toast';

/** The ids of a host's open overlays, bottom first. Screen readers see only the top one. */
const OverlayIdsContext = createContext<StoreApi<readonly string[]> | null>(null);

/** Overlays render at their nearest host, so they can use the contexts above it. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds] = useState(() => createStore<readonly string[]>(() => []));
  const isCovered = useStore(overlayIds, (ids) => ids.length > 0);
  return (
    <OverlayIdsContext value={overlayIds}>
      <PortalProvider>
        <Column isFlexible collapsable={false} aria-hidden={isCovered}>
          {children}
        </Column>
      </PortalProvider>
    </OverlayIdsContext>
  );
}

export function useHasOverlay(): boolean {
  return useStore(useRequiredContext(OverlayIdsContext, 'OverlayIdsContext'), (ids) => ids.length > 0);
}

interface OverlayProps {
  label: string;
  /** Called by Android's back button and by the screen reader's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the whole window, tab bar included, while it is mounted. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const id = useId();
  const section = useContext(SectionContext);
  const overlayIds = useRequiredContext(OverlayIdsContext, 'OverlayIdsContext');
  const isCovered = useStore(overlayIds, (ids) => ids.includes(id) && ids.at(-1) !== id);
  const requestClose = useEffectEvent(onRequestClose);

  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
    overlayIds.setState((ids) => [...ids, id], true);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      subscription.remove();
      overlayIds.setState((ids) => ids.filter((otherId) => otherId !== id), true);
    };
  }, [id, overlayIds]);

  return (
    <Portal>
      <SectionContext key={id} value={section}>
        <View
          role="dialog"
          aria-label={label}
          aria-modal={!isCovered}
          aria-hidden={isCovered}
          onAccessibilityEscape={onRequestClose}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </SectionContext>
    </Portal>
  );
}
