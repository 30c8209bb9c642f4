import { memo } from 'react';
import { DayStatus } from '../../constants/timer';
import { ActiveRun } from './ActiveRun';
import { FinishedDay } from './FinishedDay';
import { IdleDay } from './IdleDay';
import { OutsideWindow } from './OutsideWindow';

/** The ring, controls and cards that belong to status. */
export const DayOverview = memo(function DayOverview({ status, day }) {
  switch (status) {
    case DayStatus.ACTIVE:
      return <ActiveRun day={day} />;
    case DayStatus.IDLE:
      return <IdleDay day={day} />;
    case DayStatus.DONE:
    case DayStatus.DONE_EARLY:
      return <FinishedDay day={day} canStartAgain={status === DayStatus.DONE_EARLY} />;
    default:
      return <OutsideWindow />;
  }
});
