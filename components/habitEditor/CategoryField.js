import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_CATEGORY_LENGTH } from '../../constants/habits';
import { spacing } from '../../design';
import { isSameLabel } from '../../domain/habits/habitText';
import { Chip, Section } from '../ui';
import { HabitTextField } from './HabitTextField';

/** A category is optional, so pressing the selected chip clears it. */
export function CategoryField({ control, options }) {
  const { field } = useController({ control, name: 'category' });
  const [isInputVisible, setIsInputVisible] = useState(false);

  function selectCategory(category) {
    setIsInputVisible(false);
    field.onChange(category);
  }

  function showInput() {
    setIsInputVisible(true);
    field.onChange('');
  }

  return (
    <>
      <Section title="Category">
        <View role="group" aria-label="Category" style={styles.chips}>
          {options.map((category) => {
            const isSelected = isSameLabel(category, field.value);
            return (
              <Chip
                key={category}
                role="checkbox"
                label={category}
                selected={isSelected}
                onPress={() => selectCategory(isSelected ? '' : category)}
              />
            );
          })}
          {!isInputVisible && (
            <Chip label="New" aria-label="Add a category" icon="plus" onPress={showInput} />
          )}
        </View>
      </Section>
      {isInputVisible && (
        <HabitTextField
          control={control}
          name="category"
          label="New category"
          lengthLimit={MAX_CATEGORY_LENGTH}
          placeholder="For example, Home"
          returnKeyType="done"
          autoFocus
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
