import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface TimelineStep {
  icon: IconName;
  title: string;
  when: string;
  reached: boolean;
  /** It ended here, and not as hoped. */
  stopped?: boolean;
  note?: string | null;
}

function Node({ step }: { step: TimelineStep }): ReactElement {
  return (
    <View style={[styles.node, step.reached && styles.reached, step.stopped && styles.stopped]}>
      <Icon name={step.icon} size="sm" color={step.reached ? 'onBrand' : 'muted'} />
    </View>
  );
}

function Link({ to }: { to: TimelineStep }): ReactElement {
  return <View style={[styles.link, to.reached && styles.reached]} />;
}

/** Icons alone, in a row. `label` says the same to a screen reader. */
export function TimelineStrip({
  steps,
  label,
}: {
  steps: TimelineStep[];
  label: string;
}): ReactElement {
  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      {steps.map((step, index) => (
        <Fragment key={step.title}>
          {index > 0 && <Link to={step} />}
          <Node step={step} />
        </Fragment>
      ))}
    </Row>
  );
}

export function Timeline({
  steps,
  testID,
}: {
  steps: TimelineStep[];
  testID?: string;
}): ReactElement {
  return (
    <View role="list" testID={testID}>
      {steps.map((step, index) => {
        const next = steps[index + 1];
        return (
          <Row key={index} role="listitem" align="fill" gap="md">
            <Column align="center" gap="none">
              <Node step={step} />
              {next && <Link to={next} />}
            </Column>
            <Column gap="none" grow style={next && styles.spaced}>
              <Text
                variant={step.reached ? 'strong' : 'body'}
                color={step.reached ? 'ink' : 'muted'}
              >
                {step.title}
              </Text>
              <Text variant="small" color="muted">
                {step.when}
              </Text>
              {step.note ? <Text variant="small">{step.note}</Text> : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  node: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.well,
  },
  link: { flex: 1, minWidth: size.border, minHeight: size.border, backgroundColor: color.line },
  reached: { backgroundColor: color.brand },
  stopped: { backgroundColor: color.danger },
  spaced: { paddingBottom: space.md },
});
