import {
  awaitsCash,
  awaitsEmpties,
  cansIn,
  cashAtDoor,
  depositFor,
  emptiesOf,
  type Order,
} from '@water/core';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import { haptics } from '@/services/feedback/haptics';
import { toast } from '@/services/feedback/toast';
import { post } from '@/services/outbox/outbox';
import { useWaiting } from './useWaiting';

export interface DoorMoney {
  /** Undefined where there is nothing to count, or it has been counted. */
  empties: number | undefined;
  setEmpties: (count: number) => void;
  /** The words for the button that calls `record`. */
  label: string;
  record: (how?: { byUpi: true }) => void;
}

/** The money and empties of one door. Recording goes through the outbox, so it needs no signal. */
export function useDoorMoney(order: Order, onRecorded: () => void): DoorMoney {
  const [counted, setEmpties] = useState<number>();
  const isSaved = useWaiting('cash', order.id);
  const isRecorded = useRef(false);
  const hasCans = cansIn(order.items) > 0 || awaitsEmpties(order);
  const empties =
    hasCans && !order.emptiesConfirmed && !isSaved ? (counted ?? emptiesOf(order)) : undefined;
  const paise = cashAtDoor(order, empties);
  const withoutCash = paise < 0 ? 'cans.givenBack' : 'cans.confirmEmpties';
  return {
    empties,
    setEmpties,
    label: t(paise > 0 ? 'live.task.cashCollected' : withoutCash),
    record(how) {
      if (isRecorded.current) return;
      isRecorded.current = true;
      if (!isSaved && (awaitsCash(order) || awaitsEmpties(order) || counted !== undefined)) {
        haptics.success();
        const depositPaise = empties === undefined ? undefined : depositFor(order, empties);
        const amountPaise = how ? (depositPaise ?? 0) : paise;
        const paid = awaitsCash(order) ? how : { emptiesOnly: true };
        post(order, {
          kind: 'cash',
          amountPaise,
          emptiesReturned: empties,
          depositPaise,
          ...paid,
        }).catch(() => toast.error(t('live.task.notStored')));
      }
      onRecorded();
    },
  };
}
