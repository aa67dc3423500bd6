import type { Order } from '@water/core';
import { useEffect, useState } from 'react';
import { readCode } from '@/services/storage/code-vault';
import { useUser } from '@/hooks/account/useUser';

/** The server's code, or else the keychain's. Undefined while reading; null if neither has one. */
export function useDeliveryCode({
  id,
  codeVersion,
  deliveryCode,
}: Order): string | null | undefined {
  const userId = useUser().id;
  const [kept, setKept] = useState<{ codeVersion: number; code: string | null }>();
  useEffect(() => {
    if (deliveryCode) return;
    void readCode(userId, { id, codeVersion }).then((code) =>
      setKept({ codeVersion, code: code ?? null }),
    );
  }, [userId, id, codeVersion, deliveryCode]);
  return deliveryCode ?? (kept?.codeVersion === codeVersion ? kept.code : undefined);
}
