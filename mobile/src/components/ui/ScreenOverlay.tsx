import type { ReactNode } from 'react';
import type { Section } from '../../constants/theme';
import type { HeaderProps } from './Header';
import { Overlay } from './Overlay';
import { Screen } from './Screen';

interface ScreenOverlayProps extends Pick<HeaderProps, 'title' | 'search' | 'actions' | 'hero'> {
  section: Section;
  onClose: () => void;
  children: ReactNode;
}

/** A full screen above the current one, which keeps its state. */
export function ScreenOverlay({ onClose, ...screenProps }: ScreenOverlayProps): ReactNode {
  return (
    <Overlay label={screenProps.title} onRequestClose={onClose}>
      <Screen {...screenProps} onBack={onClose} />
    </Overlay>
  );
}
