import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useActions, useAppStore } from '../../context/StoreContext';
import { spacing } from '../../design';
import { formatWorkingDays } from '../../domain/workingDays';
import { useScheduleForm } from '../../hooks/useScheduleForm';
import { formatTimeOfDay } from '../../utils/format';
import { FieldError } from '../shared/FieldError';
import { TimeField } from '../shared/TimeField';
import { ListGroup, ListRow, Section } from '../ui';

function TimeRow({ icon, label, ...fieldProps }) {
  return (
    <ListRow icon={icon} title={label} trailing={<TimeField label={label} {...fieldProps} />} />
  );
}

export function WorkingDaySection() {
  const { updateSettings } = useActions();
  const { firstWeekday, uses24HourClock } = useAppStore((state) => state.devicePreferences);
  const { schedule, savedSchedule, windowError, changeSchedule } = useScheduleForm(updateSettings);
  const savedWindow = [savedSchedule.startTime, savedSchedule.endTime]
    .map((timeOfDay) => formatTimeOfDay(timeOfDay, uses24HourClock))
    .join(' to ');

  return (
    <Section title="Working day">
      <ListGroup>
        <TimeRow
          icon="sunrise"
          label="Starts"
          value={schedule.startTime}
          onChange={(startTime) => changeSchedule({ startTime })}
        />
        <View>
          <TimeRow
            icon="sunset"
            label="Ends"
            value={schedule.endTime}
            hasError={Boolean(windowError)}
            onChange={(endTime) => changeSchedule({ endTime })}
          />
          <FieldError
            message={windowError && `${windowError} Your day is still ${savedWindow}.`}
            style={styles.error}
          />
        </View>
        <ListRow
          icon="calendar-days"
          title="Working days"
          value={formatWorkingDays(savedSchedule.workingDays, firstWeekday)}
          onPress={() => router.navigate('/settings/working-days')}
        />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: spacing.md },
});
