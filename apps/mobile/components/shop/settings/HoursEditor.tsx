import { weekdays, type Hours, type Span, type Weekday } from '@water/core';
import { useState, type ReactElement } from 'react';
import { Card, ListRow } from '@/components/ui';
import { formatWeekday } from '@/utils/dates';
import { describeDay } from '@/utils/shop-fields';
import { DaySheet } from './DaySheet';

interface Props {
  hours: Hours;
  onChange: (hours: Hours) => void;
}

export function HoursEditor({ hours, onChange }: Props): ReactElement {
  const [editing, setEditing] = useState<Weekday>();
  const close = (): void => setEditing(undefined);
  const apply = (spans: Span[], toEveryDay: boolean): void => {
    const days = weekdays.filter((day) => toEveryDay || day === editing);
    onChange({ ...hours, ...Object.fromEntries(days.map((day) => [day, spans])) });
    close();
  };
  return (
    <Card>
      {weekdays.map((day) => (
        <ListRow
          key={day}
          title={formatWeekday(day)}
          subtitle={describeDay(hours[day])}
          onPress={() => setEditing(day)}
        />
      ))}
      {editing && <DaySheet day={editing} spans={hours[editing]} onApply={apply} onClose={close} />}
    </Card>
  );
}
