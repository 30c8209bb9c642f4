import { useWatch } from 'react-hook-form';
import { MAX_NAME_LENGTH } from '../../constants/habits';
import { EmojiTile } from '../ui';
import { HabitTextField } from './HabitTextField';

export function NameField({ control }) {
  const [icon, colour] = useWatch({ control, name: ['icon', 'colour'] });

  return (
    <HabitTextField
      control={control}
      name="name"
      label="Name"
      lengthLimit={MAX_NAME_LENGTH}
      placeholder="Your habit"
      returnKeyType="done"
      leading={<EmojiTile emoji={icon} color={colour} size={52} />}
    />
  );
}
