import { useController } from 'react-hook-form';
import { getFieldLength } from '../../domain/habits/habitSchema';
import { TextField } from '../shared/TextField';

/** lengthLimit is not the input's maxLength, which counts UTF-16 units and would split an emoji. */
export function HabitTextField({ control, name, lengthLimit, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      counter={`${getFieldLength(name, value)}/${lengthLimit}`}
      error={fieldState.error?.message}
      autoComplete="off"
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
