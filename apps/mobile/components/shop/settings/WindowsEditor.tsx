import { field, isWindow, scheduleRules, type Span } from '@water/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton, Row, Sheet, Text } from '@/components/ui';
import { describeSpan } from '@/utils/opening-hours';
import { readSpan, SpanFields } from './DaySheet';

interface SheetProps {
  onAdd: (window: Span) => void;
  onClose: () => void;
}

function NewWindow({ onAdd, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({ open: '', close: '' });
  const [tried, setTried] = useState(false);
  const span = readSpan(typed);
  const add = (): void => {
    if (!span || !isWindow(span)) return setTried(true);
    onAdd(span);
    onClose();
  };
  return (
    <Sheet open title={t('schedules.windows.add')} onClose={onClose}>
      <SpanFields
        typed={typed}
        showErrors={tried}
        onChange={(next) => (next ? setTyped(next) : onClose())}
      />
      {tried && span && !isWindow(span) && (
        <Text color="danger">{t('schedules.windows.backwards')}</Text>
      )}
      <Button label={t('business.hours.done')} onPress={add} />
    </Sheet>
  );
}

interface Props {
  windows: Span[];
  onChange: (windows: Span[]) => void;
}

export function WindowsEditor({ windows, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  return (
    <Card gap="sm">
      <Text variant="small" color="muted">
        {t('schedules.windows.hint')}
      </Text>
      {windows.map((window) => (
        <Row key={window.open + window.close}>
          <Text variant="strong" grow>
            {describeSpan(window)}
          </Text>
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={`${t('common.delete')}: ${describeSpan(window)}`}
            onPress={() => onChange(windows.filter((each) => each !== window))}
          />
        </Row>
      ))}
      {windows.length < scheduleRules.windows && (
        <Button
          compact
          variant="soft"
          icon="add"
          label={t('schedules.windows.add')}
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <NewWindow
          onAdd={(window) => onChange(field.deliveryWindows.parse([...windows, window]))}
          onClose={() => setAdding(false)}
        />
      )}
    </Card>
  );
}
