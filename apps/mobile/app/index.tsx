import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/state/useStore';
import { homeHref } from '@/utils/routes';

export default function Start(): ReactElement {
  const { user, codeSent } = useAppSelector((state) => state.session);
  if (!user) return <Redirect href={codeSent ? '/verify' : '/sign-in'} />;
  return <Redirect href={user.name || user.role === 'admin' ? homeHref(user.role) : '/name'} />;
}
