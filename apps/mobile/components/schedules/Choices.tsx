import { isSameWindow, scheduleRules, type Span, type Weekday, weekdays } from '@water/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChoiceGroup, Row, Stepper, Text } from '@/components/ui';
import { formatDay, formatShortWeekday } from '@/utils/dates';
import { describeSpan } from '@/utils/opening-hours';

export function Question({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card gap="xs">
      <Text variant="strong">{title}</Text>
      {children}
    </Card>
  );
}

interface ChoiceProps<Value> {
  offered: Value[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

export function WindowChoice({ offered, value, onChange }: ChoiceProps<Span>): ReactElement {
  const { t } = useTranslation();
  return (
    <Question title={t('schedules.book.window')}>
      <ChoiceGroup
        variant="chips"
        label={t('schedules.book.window')}
        options={offered.map((window, index) => ({ value: index, label: describeSpan(window) }))}
        value={offered.findIndex((window) => value && isSameWindow(window, value))}
        onChange={(index) => onChange(offered[index] as Span)}
      />
    </Question>
  );
}

export function DayChoice({
  label,
  offered,
  value,
  onChange,
}: ChoiceProps<string> & { label: string }): ReactElement {
  const options = offered.map((day) => ({ value: day, label: formatDay(day) }));
  return (
    <ChoiceGroup
      variant="chips"
      label={label}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

const KINDS = ['once', 'days', 'weekdays'] as const;

export interface Repeat {
  kind: (typeof KINDS)[number];
  everyDays: number;
  weekdays: Weekday[];
}

interface RepeatProps {
  value: Repeat;
  onChange: (value: Repeat) => void;
}

export function RepeatChoice({ value, onChange }: RepeatProps): ReactElement {
  const { t } = useTranslation();
  const isOn = (day: Weekday): boolean => value.weekdays.includes(day);
  const toggle = (toggled: Weekday): void =>
    onChange({ ...value, weekdays: weekdays.filter((day) => isOn(day) !== (day === toggled)) });
  return (
    <Question title={t('schedules.book.howOften')}>
      <ChoiceGroup
        variant="chips"
        label={t('schedules.book.howOften')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`schedules.book.kinds.${kind}`) }))}
        value={value.kind}
        onChange={(kind) => onChange({ ...value, kind })}
      />
      {value.kind === 'days' && (
        <Row>
          <Text grow>{t('schedules.every', { count: value.everyDays })}</Text>
          <Stepper
            label={t('schedules.book.gap')}
            value={value.everyDays}
            min={1}
            max={scheduleRules.longestGapDays}
            onChange={(everyDays) => onChange({ ...value, everyDays })}
          />
        </Row>
      )}
      {value.kind === 'weekdays' && (
        <Row wrap gap="xs">
          {weekdays.map((day) => (
            <Chip
              key={day}
              label={formatShortWeekday(day)}
              selected={isOn(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </Row>
      )}
    </Question>
  );
}
