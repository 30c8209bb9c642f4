import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { EmojiTile, Icon, ListRow, Sheet } from '../ui';

/** Enough rows to fill the sheet; the others render after it has opened. */
const INITIAL_ROW_COUNT = 16;

function OptionList({ title, options, value, onSelect }) {
  const rowCount = useDeferredValue(options.length, INITIAL_ROW_COUNT);

  return (
    <View role="radiogroup" aria-label={title}>
      {options.slice(0, rowCount).map(({ value: optionValue, label, habit }) => (
        <ListRow
          key={optionValue ?? ''}
          role="radio"
          aria-label={habit?.archived ? `${label}, archived` : label}
          aria-checked={optionValue === value}
          leading={habit && <EmojiTile emoji={habit.icon} color={habit.colour} size={36} />}
          title={label}
          titleVariant={optionValue === value ? 'bodyStrong' : 'body'}
          subtitle={habit?.archived ? 'Archived' : habit?.category}
          accessory={optionValue === value && <Icon name="check" tone="success" />}
          chevron={false}
          onPress={() => onSelect(optionValue)}
        />
      ))}
    </View>
  );
}

/** options is [{ value, label, habit? }]. */
export function FilterSheet({ onClose, ...listProps }) {
  return (
    <Sheet title={listProps.title} onClose={onClose}>
      <OptionList {...listProps} />
    </Sheet>
  );
}
