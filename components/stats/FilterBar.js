import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatsRange } from '../../constants/stats';
import { spacing } from '../../design';
import { hasHabitFilter } from '../../domain/stats/filters';
import { Chip, SegmentedControl, TextButton } from '../ui';
import { FilterSheet } from './FilterSheet';

const RANGE_OPTIONS = [
  { value: StatsRange.WEEK, label: '7 days' },
  { value: StatsRange.MONTH, label: '30 days' },
  { value: StatsRange.ALL, label: 'All' },
];

function FilterChip({ title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = options.find((option) => option.value === value);

  function selectValue(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        trailingIcon="chevron-down"
        selected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FilterSheet
          title={title}
          options={options}
          value={value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FilterBar({ filters, options, onChange, onClear }) {
  const habitOptions = [
    { value: null, label: 'All habits' },
    ...options.habits.map((habit) => ({ value: habit.id, label: habit.name, habit })),
  ];
  const categoryOptions = [
    { value: null, label: 'All categories' },
    ...options.categories.map((category) => ({ value: category, label: category })),
  ];

  return (
    <View style={styles.bar}>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={filters.range}
        onChange={(range) => onChange({ range })}
      />
      {options.habits.length > 0 && (
        <View style={styles.chips}>
          <FilterChip
            title="Habit"
            options={habitOptions}
            value={filters.habitId}
            onChange={(habitId) => onChange({ habitId })}
          />
          {options.categories.length > 0 && (
            <FilterChip
              title="Category"
              options={categoryOptions}
              value={filters.category}
              onChange={(category) => onChange({ category })}
            />
          )}
          {hasHabitFilter(filters) && (
            <TextButton label="Clear" tone="secondary" onPress={onClear} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  // The negative margin cancels the padding of the chips' touch targets.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
