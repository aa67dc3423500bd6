import { useTranslation } from 'react-i18next';
import type { Doorstep } from './useDoorstep';
import { useSurroundings } from './usePlaces';

export function useDoorstepName(doorstep: Doorstep | undefined): string {
  const { t } = useTranslation();
  const { address, placeName } = doorstep ?? {};
  const { nearest } = useSurroundings(address || placeName ? undefined : doorstep);
  if (!doorstep) return t('browse.where.choose');
  if (address) return `${address.label} · ${address.line}`;
  if (placeName) return placeName;
  return nearest ? t('browse.where.near', { place: nearest.name }) : t('browse.where.position');
}
