import { limits, parseTimeOfDay, type Span, type Weekday } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconButton, Row, Sheet, Text, TextField } from '@/components/ui';
import { formatWeekday } from '@/utils/dates';
import { describeSpan } from '@/utils/opening-hours';

export function readSpan(typed: Span): Span | null {
  const [open, close] = [parseTimeOfDay(typed.open), parseTimeOfDay(typed.close)];
  return open && close ? { open, close } : null;
}

interface SpanProps {
  typed: Span;
  showErrors: boolean;
  /** Null removes the span. */
  onChange: (typed: Span | null) => void;
}

export function SpanFields({ typed, showErrors, onChange }: SpanProps): ReactElement {
  const { t } = useTranslation();
  const span = readSpan(typed);
  const input = (end: keyof Span, label: string): ReactElement => (
    <Column grow>
      <TextField
        label={label}
        value={typed[end]}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        error={showErrors && !parseTimeOfDay(typed[end]) ? t('business.hours.invalid') : undefined}
        onChangeText={(text) => onChange({ ...typed, [end]: text })}
      />
    </Column>
  );
  return (
    <Column gap="none">
      <Row align="start">
        {input('open', t('business.hours.opens'))}
        {input('close', t('business.hours.closes'))}
      </Row>
      <Row>
        <Text variant="label" color="brand" grow>
          {span && describeSpan(span)}
        </Text>
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('business.hours.remove')}
          onPress={() => onChange(null)}
        />
      </Row>
    </Column>
  );
}

interface Props {
  day: Weekday;
  spans: Span[];
  onApply: (spans: Span[], toEveryDay: boolean) => void;
  onClose: () => void;
}

export function DaySheet({ day, spans, onApply, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(spans);
  const [tried, setTried] = useState(false);
  const apply = (toEveryDay: boolean): void => {
    const read = typed.map(readSpan);
    if (read.every((span) => span !== null)) onApply(read, toEveryDay);
    else setTried(true);
  };
  const replace = (index: number, next: Span | null): void =>
    setTyped(typed.flatMap((span, at) => (at === index ? (next ?? []) : span)));
  return (
    <Sheet open title={formatWeekday(day)} onClose={onClose}>
      <Text variant="small" color="muted">
        {typed.length > 0 ? t('business.hours.hint') : t('business.hours.closed')}
      </Text>
      {typed.map((span, index) => (
        <SpanFields
          key={index}
          typed={span}
          showErrors={tried}
          onChange={(next) => replace(index, next)}
        />
      ))}
      {typed.length < limits.spansADay && (
        <Button
          compact
          variant="soft"
          icon="add"
          label={t('business.hours.add')}
          onPress={() => setTyped([...typed, { open: '', close: '' }])}
        />
      )}
      <Column gap="sm">
        <Button
          variant="outline"
          label={t('business.hours.everyDay')}
          onPress={() => apply(true)}
        />
        <Button label={t('business.hours.done')} onPress={() => apply(false)} />
      </Column>
    </Sheet>
  );
}
