import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { describeFailure, isGone } from '@/utils/failures';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
  /** Drops the room above and below, so that what follows stays in view on a small phone. */
  tight?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  tight,
  children,
}: Props): ReactElement {
  return (
    <Column align="center" justify="center" gap="lg" style={[styles.state, !tight && styles.roomy]}>
      <IconTile name={icon} tone={tone} large />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <View style={styles.action}>
          <Button variant="solid" {...action} />
        </View>
      )}
      {children}
    </Column>
  );
}

interface ErrorProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return isGone(error) ? (
    <EmptyState
      icon="search"
      title={t('common.notFound')}
      message={describeFailure(error)}
      action={{ label: t('common.goBack'), onPress: goBack }}
    />
  ) : (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title={t('common.loadFailed')}
      message={describeFailure(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: space.lg },
  roomy: { paddingVertical: space.xxl },
  action: { minWidth: '60%', maxWidth: '100%' },
});
