import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design';
import { DayPreview } from '../shared/DayPreview';
import { FieldError } from '../shared/FieldError';
import { Footnote } from '../shared/Footnote';
import { TimeField } from '../shared/TimeField';
import { BrandMark, Button, Screen, Section, Text, TextButton, TileGrid } from '../ui';
import { StepBackButton } from './StepBackButton';
import { WeekdayPicker } from './WeekdayPicker';

function BrandRow({ onRestore }) {
  return (
    <View style={styles.brandRow}>
      <View style={styles.brand}>
        <BrandMark size={40} />
        <Text variant="subheading">Interlude</Text>
      </View>
      <TextButton label="Restore a backup" tone="secondary" onPress={onRestore} />
    </View>
  );
}

/** onBack is null when this is the first step. */
export function ScheduleStep({ form, onContinue, onRestore, onBack }) {
  const { schedule, changeSchedule, windowError, workingDaysError } = form;
  const hasError = Boolean(windowError || workingDaysError);

  const footer = (
    <>
      <Button label="Continue" disabled={hasError} onPress={onContinue} />
      <Footnote icon="lock" centered>
        No account. Nothing is collected.
      </Footnote>
    </>
  );

  return (
    <Screen
      header={onBack && <StepBackButton onPress={onBack} />}
      footer={footer}
      contentStyle={!onBack && styles.firstStep}
    >
      {!onBack && <BrandRow onRestore={onRestore} />}
      <View style={styles.introduction}>
        <Text role="heading" variant="display">
          {'Focus deeply.\nGrow a habit in every break.'}
        </Text>
        <Text tone="secondary">
          {schedule.focusMinutes} minutes of work, then {schedule.shortBreakMinutes} for one small
          habit. When is your working day?
        </Text>
      </View>
      <TileGrid>
        <TimeField
          variant="card"
          label="Starts"
          icon="sunrise"
          value={schedule.startTime}
          onChange={(startTime) => changeSchedule({ startTime })}
        />
        <TimeField
          variant="card"
          label="Ends"
          icon="sunset"
          value={schedule.endTime}
          hasError={Boolean(windowError)}
          onChange={(endTime) => changeSchedule({ endTime })}
        />
      </TileGrid>
      <FieldError message={windowError} />
      {form.canPreview && <DayPreview settings={schedule} />}
      <Section title="Working days" detail="Days off keep your streak" style={styles.workingDays}>
        <WeekdayPicker
          workingDays={schedule.workingDays}
          onChange={(workingDays) => changeSchedule({ workingDays })}
        />
        <FieldError message={workingDaysError} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  firstStep: { paddingTop: spacing.lg },
  brandRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  introduction: { gap: spacing.md, paddingVertical: spacing.xs },
  workingDays: { marginTop: spacing.xs },
});
