import type { ReactElement } from 'react';
import { MyButtons, MyNotices } from '@/components/schedules/MySchedule';
import { ScheduleScreen } from '@/components/schedules/ScheduleScreen';

export default function MySchedule(): ReactElement {
  return (
    <ScheduleScreen
      side="customer"
      above={(schedule) => <MyNotices schedule={schedule} />}
      below={(schedule) => <MyButtons schedule={schedule} />}
    />
  );
}
