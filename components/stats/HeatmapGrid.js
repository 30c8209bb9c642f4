import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../design';
import { formatCount, formatDate, formatDuration } from '../../utils/format';
import { TapSurface } from '../shared/TapSurface';
import { Text } from '../ui';

export const WEEKS_PER_GRID = 27;

// The drawing is WEEKS_PER_GRID by 7 cells of CELL_SIZE units. Each shape starts at its cell's
// top left corner.
const CELL_SIZE = 12;
const ROUNDED_SQUARE = 'm4 1h4q3 0 3 3v4q0 3-3 3h-4q-3 0-3-3v-4q0-3 3-3z';
const DAY_OFF_DOT = 'm4 6a2 2 0 0 0 4 0a2 2 0 0 0-4 0z';

/** A month that starts in a later column has no room for its label. */
const LAST_LABEL_COLUMN = WEEKS_PER_GRID - 2;

function buildPath(cells) {
  return cells
    .map(({ column, day }) => {
      const shape = day.level === 0 && !day.isWorkingDay ? DAY_OFF_DOT : ROUNDED_SQUARE;
      return `M${column * CELL_SIZE} ${day.weekPosition * CELL_SIZE}${shape}`;
    })
    .join('');
}

function describeCells(cells) {
  const [firstDate, lastDate] = [cells.at(0), cells.at(-1)].map(({ day }) =>
    formatDate(day.dateKey, 'D MMMM YYYY'),
  );
  const focusMs = cells.reduce((sum, { day }) => sum + day.focusMs, 0);
  const dayCount = cells.filter(({ day }) => day.level > 0).length;
  return `Focus from ${firstDate} to ${lastDate}: ${formatDuration(focusMs)} on ${formatCount(dayCount, 'day')}`;
}

/** Draws WEEKS_PER_GRID weeks of yearDays from firstWeekIndex, with one path per level. */
export function HeatmapGrid({ yearDays, firstWeekIndex, levelColors, selectedDay, onSelect }) {
  const { colors } = useTheme();
  const cells = yearDays
    .map((day) => ({ day, column: day.weekIndex - firstWeekIndex }))
    .filter(({ column }) => column >= 0 && column < WEEKS_PER_GRID);
  const monthStartCells = cells.filter(
    ({ day, column }) => day.dateKey.endsWith('-01') && column <= LAST_LABEL_COLUMN,
  );
  const selectedCell = cells.find(({ day }) => day === selectedDay);

  function selectCell({ x, y }) {
    const tappedCell = cells.find(
      ({ day, column }) =>
        column === Math.floor(x * WEEKS_PER_GRID) && day.weekPosition === Math.floor(y * 7),
    );
    if (tappedCell) {
      onSelect(tappedCell.day.dateKey);
    }
  }

  return (
    <View>
      <View aria-hidden style={styles.monthLabels}>
        {monthStartCells.map(({ day, column }) => (
          <Text
            key={day.dateKey}
            variant="tab"
            tone="muted"
            style={[styles.monthLabel, { left: `${(column / WEEKS_PER_GRID) * 100}%` }]}
          >
            {formatDate(day.dateKey, 'MMM')}
          </Text>
        ))}
      </View>
      <TapSurface label={describeCells(cells)} onTap={selectCell} style={styles.grid}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WEEKS_PER_GRID * CELL_SIZE} ${7 * CELL_SIZE}`}
        >
          {levelColors.map((color, level) => (
            <Path
              key={color}
              d={buildPath(cells.filter(({ day }) => day.level === level))}
              fill={color}
            />
          ))}
          {selectedCell && (
            <Rect
              x={selectedCell.column * CELL_SIZE + 0.75}
              y={selectedDay.weekPosition * CELL_SIZE + 0.75}
              width={CELL_SIZE - 1.5}
              height={CELL_SIZE - 1.5}
              rx={3}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
            />
          )}
        </Svg>
      </TapSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  monthLabels: { height: spacing.xl },
  monthLabel: { position: 'absolute', bottom: spacing.xxs, width: 40 },
  grid: { aspectRatio: WEEKS_PER_GRID / 7 },
});
