import type { ReactElement } from 'react';
import { HttpError, Title } from 'react-admin';
import { Trouble } from './parts/Loaded';

export function NoSuchPage(): ReactElement {
  return (
    <>
      <Title title="Not found" />
      <Trouble error={new HttpError('No such page', 404)} />
    </>
  );
}
