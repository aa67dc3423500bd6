import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  onBack: () => void;
  children: ReactNode;
}

/** Covers everything, an open sheet too. iOS would not show a second modal beside the sheet's. */
export function TopLayer({ label, onBack, children }: Props): ReactElement {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onBack}>
      {children}
    </Modal>
  );
}
