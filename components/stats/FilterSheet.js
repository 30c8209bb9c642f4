import { EmojiTile, Icon, ListRow, Sheet, SheetList } from '../ui';

function OptionRow({ option: { value, label, habit }, isSelected, onSelect }) {
  return (
    <ListRow
      role="radio"
      aria-label={habit?.archived ? `${label}, archived` : label}
      aria-checked={isSelected}
      leading={habit && <EmojiTile emoji={habit.icon} color={habit.colour} size={36} />}
      title={label}
      titleVariant={isSelected ? 'bodyStrong' : 'body'}
      subtitle={habit?.archived ? 'Archived' : habit?.category}
      accessory={isSelected && <Icon name="check" tone="success" />}
      chevron={false}
      onPress={() => onSelect(value)}
    />
  );
}

/** options is [{ value, label, habit? }]. */
export function FilterSheet({ title, options, value, onSelect, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetList
        role="radiogroup"
        aria-label={title}
        items={options}
        renderItem={(option) => (
          <OptionRow
            key={option.value ?? ''}
            option={option}
            isSelected={option.value === value}
            onSelect={onSelect}
          />
        )}
      />
    </Sheet>
  );
}
