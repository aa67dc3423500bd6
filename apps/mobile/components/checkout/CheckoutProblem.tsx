import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components/ui';
import { useCart } from '@/hooks/checkout/useCart';
import { describeFailure, type Failure } from '@/utils/failures';
import { productName } from '@/utils/orders';

interface Props {
  problem: Failure | undefined;
  onRetry: () => unknown;
}

interface Remedy {
  message?: string;
  label: string;
  onPress: () => unknown;
}

function useRemedy(problem: Failure, onRetry: () => unknown): Remedy {
  const { t } = useTranslation();
  const { supplier, lines, setQuantity } = useCart();
  const { code, productId, inStock = 0 } = problem;
  const line = lines.find((each) => each.productId === productId);

  if (code === 'out_of_stock' && supplier && line) {
    const item = productName(line);
    const onPress = (): unknown =>
      setQuantity(supplier, { ...line, id: line.productId, inStock }, inStock);
    return inStock > 0
      ? {
          message: t('checkout.problem.fewLeft', { item, number: inStock }),
          label: t('checkout.problem.reduce', { number: inStock }),
          onPress,
        }
      : { message: t('checkout.problem.noneLeft', { item }), label: t('checkout.remove'), onPress };
  }
  if (code === 'deletion_pending') {
    return {
      message: t('checkout.problem.deletionPending'),
      label: t('checkout.problem.seeDeletion'),
      onPress: () => router.push('/account/deletion'),
    };
  }
  if (code === 'out_of_range' || code === 'supplier_closed' || code === 'supplier_unavailable') {
    return {
      message: code === 'out_of_range' ? t('checkout.problem.outOfRange') : undefined,
      label: t('checkout.problem.findAnother'),
      onPress: () => router.navigate('/home'),
    };
  }
  return { label: t('common.retry'), onPress: onRetry };
}

function Explained({ problem, onRetry }: Props & { problem: Failure }): ReactElement {
  const { message = describeFailure(problem), ...action } = useRemedy(problem, onRetry);
  return (
    <Notice tone="warning" message={message} testID="checkout-problem">
      <Button compact variant="outline" {...action} />
    </Notice>
  );
}

/** Why the order cannot be placed, and the way out. It sits by the button that it disables. */
export function CheckoutProblem({ problem, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!problem) return null;
  if (problem.code !== 'offline') return <Explained problem={problem} onRetry={onRetry} />;
  return (
    <Text variant="small" color="muted" align="center">
      {t('checkout.problem.offline')}
    </Text>
  );
}
