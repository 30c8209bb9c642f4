import { DEFAULT_SETTINGS, SESSION_LENGTH_LIMITS } from '../../constants/settings';
import { SESSIONS_PER_CYCLE } from '../../constants/timer';
import { useActions } from '../../context/StoreContext';
import { useScheduleForm } from '../../hooks/useScheduleForm';
import { DayPreview } from '../shared/DayPreview';
import { FieldError } from '../shared/FieldError';
import { Footnote } from '../shared/Footnote';
import { Button, ListGroup } from '../ui';
import { LengthStepper } from './LengthStepper';

const LENGTH_FIELDS = [
  { field: 'focusMinutes', title: 'Focus', tone: 'focus', stepMinutes: 5 },
  { field: 'shortBreakMinutes', title: 'Short break', tone: 'shortBreak', stepMinutes: 1 },
  { field: 'longBreakMinutes', title: 'Long break', tone: 'longBreak', stepMinutes: 5 },
];

const DEFAULT_LENGTHS = Object.fromEntries(
  LENGTH_FIELDS.map(({ field }) => [field, DEFAULT_SETTINGS[field]]),
);

export function SessionLengthsForm() {
  const { updateSettings } = useActions();
  const { schedule, savedSchedule, windowError, changeSchedule } = useScheduleForm(updateSettings);
  const hasDefaultLengths = LENGTH_FIELDS.every(
    ({ field }) => schedule[field] === DEFAULT_LENGTHS[field],
  );

  return (
    <>
      <ListGroup>
        {LENGTH_FIELDS.map(({ field, ...stepperProps }) => (
          <LengthStepper
            key={field}
            minutes={schedule[field]}
            limits={SESSION_LENGTH_LIMITS[field]}
            onChange={(minutes) => changeSchedule({ [field]: minutes })}
            {...stepperProps}
          />
        ))}
      </ListGroup>
      <FieldError message={windowError && `${windowError} This change is not saved.`} />
      <DayPreview settings={savedSchedule} />
      <Footnote icon="info">
        Tap a number to type any length. A long break follows every {SESSIONS_PER_CYCLE} sessions. A
        session or break that is already running keeps its length.
      </Footnote>
      <Button
        label={`Reset to ${Object.values(DEFAULT_LENGTHS).join(' · ')}`}
        icon="rotate-ccw"
        variant="secondary"
        disabled={hasDefaultLengths}
        onPress={() => changeSchedule(DEFAULT_LENGTHS)}
      />
    </>
  );
}
