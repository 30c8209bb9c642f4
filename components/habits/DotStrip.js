import Svg, { Circle, Rect } from 'react-native-svg';
import { DateStatus } from '../../constants/habits';
import { useTheme } from '../../context/ThemeContext';

const HEIGHT = 18;
const CENTER_Y = HEIGHT / 2;
const RADIUS = 5;
const PITCH = 15;
const TODAY_RADIUS = 7.5;
/** Clears the ring around today's dot. */
const TODAY_OFFSET = 2;

function Dot({ status, x, color, outlineColor }) {
  if (status === DateStatus.DAY_OFF) {
    return <Rect x={x - 3} y={CENTER_Y - 1} width={6} height={2} rx={1} fill={outlineColor} />;
  }
  return status === DateStatus.DONE ? (
    <Circle cx={x} cy={CENTER_Y} r={RADIUS} fill={color} />
  ) : (
    <Circle cx={x} cy={CENTER_Y} r={RADIUS - 0.5} fill="none" stroke={outlineColor} />
  );
}

/** One mark per DateStatus: filled, hollow, or a dash for a day off. The last, today, has a ring. */
export function DotStrip({ statuses, color }) {
  const { colors } = useTheme();
  const todayIndex = statuses.length - 1;
  const todayX = RADIUS + todayIndex * PITCH + TODAY_OFFSET;

  return (
    <Svg aria-hidden width={todayX + HEIGHT / 2} height={HEIGHT}>
      {statuses.map((status, index) => (
        <Dot
          key={index}
          status={status}
          x={index === todayIndex ? todayX : RADIUS + index * PITCH}
          color={color}
          outlineColor={colors.outline}
        />
      ))}
      <Circle cx={todayX} cy={CENTER_Y} r={TODAY_RADIUS} fill="none" stroke={colors.text} />
    </Svg>
  );
}
