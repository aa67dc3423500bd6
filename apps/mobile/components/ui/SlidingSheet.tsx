import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, radius, size, space } from '@/constants/theme';
import { useObservable } from '@/hooks/state/useObservable';
import { openDialogs } from '@/services/feedback/dialogs';
import { AboveKeyboard } from './AboveKeyboard';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

export interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. The modal keeps focus inside and handles Back. */
export function SlidingSheet({ open, title, onClose, children }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isCovered = useObservable(openDialogs).length > 0;
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={styles.scrim}>
        <GestureHandlerRootView style={styles.column}>
          {/* Not a Pressable, which would take the dialog's first focus. */}
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <BottomSheet
            enablePanDownToClose
            // A browser would scroll into the room kept for over-dragging, and hide the title.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={top + space.huge}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: bottom + space.xl }]}>
                <Row>
                  <Text variant="heading" grow>
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </Row>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </AboveKeyboard>
    </Modal>
  );
}

// The library's own background and handle announce themselves as sliders, in English.
function Background(): ReactElement {
  return <View style={styles.background} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: color.scrim },
  column: { flex: 1, width: '100%', maxWidth: size.column },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.section,
    borderTopRightRadius: radius.section,
    backgroundColor: color.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: size.touch,
    height: space.xs,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: color.line,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
});
