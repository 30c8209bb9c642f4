import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { palettes, radii, sizes, spacing } from '../../design';
import { Footnote } from '../shared/Footnote';
import { ShareCard } from './ShareCard';

const MAX_CARD_WIDTH = 480;

/** Shows the card, dark in both themes. Its rounded corners are not part of the captured view. */
export function SharePreview({ statistics, todayKey, cardRef }) {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(windowWidth - 2 * sizes.screenPadding);

  return (
    <View
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      {statistics === null ? (
        <ActivityIndicator aria-label="Loading your stats" color={colors.textMuted} />
      ) : (
        <View style={styles.frame}>
          <ThemeProvider appearance="dark">
            <ShareCard
              ref={cardRef}
              statistics={statistics}
              todayKey={todayKey}
              maxWidth={Math.min(availableWidth, MAX_CARD_WIDTH)}
            />
          </ThemeProvider>
          <View style={styles.outline} />
        </View>
      )}
      <Footnote centered icon="lock">
        Only this image is shared.
      </Footnote>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.sheet },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: palettes.dark.divider,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
});
