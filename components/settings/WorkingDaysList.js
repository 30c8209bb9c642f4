import moment from 'moment';
import { useActions, useAppStore } from '../../context/StoreContext';
import { listWeekdays, toggleWorkingDay } from '../../domain/workingDays';
import { useScheduleForm } from '../../hooks/useScheduleForm';
import { FieldError } from '../shared/FieldError';
import { Footnote } from '../shared/Footnote';
import { ListGroup, SwitchRow } from '../ui';

export function WorkingDaysList() {
  const { updateSettings } = useActions();
  const firstWeekday = useAppStore((state) => state.devicePreferences.firstWeekday);
  const { schedule, workingDaysError, changeSchedule } = useScheduleForm(updateSettings);
  const { workingDays } = schedule;

  return (
    <>
      <ListGroup>
        {listWeekdays(firstWeekday).map((weekday) => (
          <SwitchRow
            key={weekday}
            title={moment.weekdays(weekday)}
            value={workingDays.includes(weekday)}
            onChange={() => changeSchedule({ workingDays: toggleWorkingDay(workingDays, weekday) })}
          />
        ))}
      </ListGroup>
      <FieldError message={workingDaysError && `${workingDaysError} This change is not saved.`} />
      <Footnote icon="flame">
        A day off never breaks a streak. You can still start a day, and any habit you do counts.
      </Footnote>
    </>
  );
}
