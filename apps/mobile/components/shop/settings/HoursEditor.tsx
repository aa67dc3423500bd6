import { weekdays, type Hours, type Span, type Weekday } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/ui';
import { formatWeekday } from '@/utils/dates';
import { describeSpan } from '@/utils/opening-hours';
import { DaySheet } from './DaySheet';

interface Props {
  hours: Hours;
  onChange: (hours: Hours) => void;
}

export function HoursEditor({ hours, onChange }: Props): ReactElement {
  const { t } = useTranslation();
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
          subtitle={hours[day].map(describeSpan).join(', ') || t('business.hours.closed')}
          onPress={() => setEditing(day)}
        />
      ))}
      {editing && <DaySheet day={editing} spans={hours[editing]} onApply={apply} onClose={close} />}
    </Card>
  );
}
