import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHASE_TONES } from '../../constants/timer';
import { useTheme } from '../../context/ThemeContext';
import { createTint, tintOpacity } from '../../design';
import { isFocus } from '../../domain/timer/phases';
import { layOutTimeline } from '../../domain/timer/timeline';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatCount } from '../../utils/format';
import { Text } from '../ui';

const MAX_AXIS_FONT_SCALE = 1.2;
const MAX_SEGMENTS_WITH_WIDE_GAP = 32;

const Segment = memo(function Segment({ kind, offset, length, progress, gap }) {
  const color = useTheme().colors[PHASE_TONES[kind]];

  return (
    <View style={[styles.slot, { left: `${offset * 100}%`, width: `${length * 100}%` }]}>
      <View
        style={[
          styles.segment,
          {
            marginRight: gap,
            backgroundColor: progress === 1 ? color : createTint(color, tintOpacity.strong),
          },
        ]}
      >
        {progress > 0 && progress < 1 && (
          <View style={[styles.fill, { width: `${progress * 100}%`, backgroundColor: color }]} />
        )}
      </View>
    </View>
  );
});

function AxisLabel({ children }) {
  return (
    <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
      {children}
    </Text>
  );
}

/** Ended phases and the time before progressMs are solid; the rest is tinted. */
export function DayTimeline({ phases, dayWindow, progressMs = -Infinity }) {
  const formatTime = useTimeFormat();
  const { startMs, endMs, middleTick, segments } = layOutTimeline(phases, dayWindow, progressMs);
  const sessionCount = formatCount(phases.filter(isFocus).length, 'focus session');
  const gap = segments.length > MAX_SEGMENTS_WITH_WIDE_GAP ? 0.5 : 1;

  return (
    <View
      accessible
      role="img"
      aria-label={`Timeline: ${sessionCount} between ${formatTime(startMs)} and ${formatTime(endMs)}`}
      style={styles.timeline}
    >
      <View style={styles.track}>
        {segments.map(({ id, ...segment }) => (
          <Segment key={id} gap={gap} {...segment} />
        ))}
      </View>
      <View style={styles.axis}>
        <AxisLabel>{formatTime(startMs)}</AxisLabel>
        {middleTick && (
          <View style={[styles.middleLabel, { left: `${(middleTick.offset - 0.5) * 100}%` }]}>
            <AxisLabel>{formatTime(middleTick.timeMs)}</AxisLabel>
          </View>
        )}
        <AxisLabel>{formatTime(endMs)}</AxisLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 6 },
  track: { height: 22 },
  slot: { position: 'absolute', top: 0, bottom: 0 },
  segment: { flex: 1, minWidth: 1, borderRadius: 4, overflow: 'hidden' },
  fill: { height: '100%' },
  middleLabel: { position: 'absolute', width: '100%', alignItems: 'center' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
