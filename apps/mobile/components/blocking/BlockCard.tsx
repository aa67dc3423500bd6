import type { ReactElement } from 'react';
import { Button, Card, ListRow, type IconName } from '@/components/ui';

interface Props {
  icon: IconName;
  name: string;
  since: string;
  undo: { label: string; spokenLabel: string; onPress: () => unknown };
}

export function BlockCard({ icon, name, since, undo }: Props): ReactElement {
  return (
    <Card gap="sm">
      <ListRow icon={icon} title={name} subtitle={since} />
      <Button compact variant="soft" {...undo} />
    </Card>
  );
}
