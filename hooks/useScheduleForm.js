import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from '../context/StoreContext';
import { scheduleSchema } from '../domain/scheduleSchema';
import { getWindowError } from '../domain/timer/dayWindow';

const SCHEDULE_FIELDS = Object.keys(scheduleSchema.fields);

function selectSchedule({ settings }) {
  return Object.fromEntries(SCHEDULE_FIELDS.map((field) => [field, settings[field]]));
}

/**
 * A draft of the schedule settings that follows the saved ones. An invalid draft stays in the form,
 * so the start and end time can be changed in either order.
 * onValidChange(schedule) is called after each change that leaves the draft valid.
 */
export function useScheduleForm(onValidChange = () => {}) {
  const savedSchedule = useAppStore(useShallow(selectSchedule));
  const { control, formState, handleSubmit, setValue } = useForm({
    values: savedSchedule,
    resolver: yupResolver(scheduleSchema),
  });
  const schedule = useWatch({ control });

  function submitSchedule(onValid) {
    return handleSubmit((validSchedule) => onValid(validSchedule))();
  }

  function changeSchedule(changes) {
    Object.entries(changes).forEach(([field, value]) => setValue(field, value));
    return submitSchedule(onValidChange);
  }

  return {
    schedule,
    savedSchedule,
    // Validation is asynchronous, so errors trails schedule by one render; this flag does not.
    canPreview: getWindowError(schedule) === null,
    windowError: formState.errors.endTime?.message,
    workingDaysError: formState.errors.workingDays?.message,
    changeSchedule,
    submitSchedule,
  };
}
