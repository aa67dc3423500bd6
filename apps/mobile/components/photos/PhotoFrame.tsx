import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui';
import { color, radius, size, space } from '@/constants/theme';
import type { Photo } from '@/services/files/paper-photos';

/** Holds a photo or, when `empty`, a hint in its place. */
export function PhotoFrame({
  empty,
  children,
}: {
  empty?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <Column
      align="center"
      justify="center"
      gap="sm"
      style={[styles.frame, empty ? styles.empty : styles.filled]}
    >
      {children}
    </Column>
  );
}

/** A photo that is still only on the phone. It fills its frame. */
export function TakenImage({ photo, label }: { photo: Photo; label: string }): ReactElement {
  return (
    <Image
      testID="paper-image"
      accessibilityLabel={label}
      source={photo.uri}
      cachePolicy="none"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: color.well,
  },
  filled: { height: size.map },
  empty: { borderWidth: size.hairline, borderStyle: 'dashed', borderColor: color.outline },
});
