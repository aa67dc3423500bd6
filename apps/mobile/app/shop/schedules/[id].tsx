import type { ReactElement } from 'react';
import { ScheduleScreen } from '@/components/schedules/ScheduleScreen';
import { RequestAnswer, UsualDriver } from '@/components/shop/schedules/Answers';

export default function ShopSchedule(): ReactElement {
  return (
    <ScheduleScreen
      side="supplier"
      above={(schedule) => <RequestAnswer schedule={schedule} />}
      below={(schedule) => <UsualDriver schedule={schedule} />}
    />
  );
}
