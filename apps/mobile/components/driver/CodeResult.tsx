import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, EmptyState, Screen, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

interface Props {
  header: ReactNode;
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  /** Buttons, pinned within the thumb's reach. */
  footer: ReactNode;
  children?: ReactNode;
}

/** A whole screen for one outcome, told by colour and icon as well as words. */
export function CodeResult({ header, footer, children, ...state }: Props): ReactElement {
  return (
    <Screen header={header} footer={footer}>
      <Column role="alert" testID="code-result" style={styles.result}>
        <EmptyState tight {...state} />
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ result: { flexGrow: 1 } });
