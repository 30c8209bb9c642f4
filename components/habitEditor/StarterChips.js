import { ChipScroller } from '../shared/ChipScroller';
import { Chip, Section } from '../ui';

export function StarterChips({ starters, onSelect }) {
  return (
    <Section title="Ideas">
      <ChipScroller>
        {starters.map((starter) => (
          <Chip
            key={starter.name}
            label={`${starter.icon}  ${starter.name}`}
            aria-label={starter.name}
            accessibilityHint="Fills in the form"
            onPress={() => onSelect(starter)}
          />
        ))}
      </ChipScroller>
    </Section>
  );
}
