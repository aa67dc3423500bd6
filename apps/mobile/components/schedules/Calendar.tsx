import { dayAfter, mondayOf, type ScheduleDay, weekdays } from '@water/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Text } from '@/components/ui';
import { color, radius, size, type Tone, tones } from '@/constants/theme';
import { formatShortWeekday } from '@/utils/dates';

const WEEKS = 3;

export const OUTCOME_LOOKS: Record<ScheduleDay['outcome'], { tone: Tone; icon: IconName }> = {
  planned: { tone: 'info', icon: 'water' },
  ordered: { tone: 'success', icon: 'checkmark' },
  skipped: { tone: 'neutral', icon: 'remove' },
  missed: { tone: 'danger', icon: 'close' },
};

/** This week and the next two at a glance. The lists beside it say the same in words. */
export function Calendar({ days, today }: { days: ScheduleDay[]; today: string }): ReactElement {
  const monday = mondayOf(today);
  const cell = (count: number): ReactElement => {
    const day = dayAfter(monday, count);
    const outcome = days.find((each) => each.day === day)?.outcome;
    const look = outcome && OUTCOME_LOOKS[outcome];
    const fill = look && { backgroundColor: tones[look.tone].fill };
    return (
      <View key={day} style={[styles.cell, styles.day, fill, day === today && styles.today]}>
        <Text variant="caption" maxFontSizeMultiplier={1}>
          {Number(day.slice(-2))}
        </Text>
        {look && <Icon name={look.icon} size="sm" color="brand" />}
      </View>
    );
  };
  return (
    <View aria-hidden style={styles.grid}>
      {weekdays.map((weekday) => (
        <View key={weekday} style={styles.cell}>
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1}>
            {formatShortWeekday(weekday)}
          </Text>
        </View>
      ))}
      {Array.from({ length: WEEKS * weekdays.length }, (_, count) => cell(count))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center' },
  day: {
    minHeight: size.touch,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: color.card,
  },
  today: { borderColor: color.brand },
});
