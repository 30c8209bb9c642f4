import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider, useTheme } from '../context/ThemeContext';
import { FRAME_RADIUS, getFrameLayout, PANEL_GAP, PANEL_WIDTH } from './display';
import { ControlPanel } from './panel/ControlPanel';
import { PreviewDialogs } from './PreviewDialogs';
import { usePreviewStore } from './previewStore';

function PreviewPage({ services, options, children }) {
  const { colors } = useTheme();
  // Renders again on resize. The dimensions that it returns are those of the frame.
  useWindowDimensions();
  const frame = getFrameLayout();

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={frame ? [styles.frame, frame] : styles.fill}>{children}</View>
      {frame && (
        <View style={[styles.panel, { left: frame.left + frame.width + PANEL_GAP }]}>
          <ControlPanel services={services} fixture={options.fixture} topPadding={frame.top} />
        </View>
      )}
      <PreviewDialogs />
    </View>
  );
}

/** Shows the app alone in a narrow window, and in a frame beside the control panel in a wide one. */
export function Preview(props) {
  const appearance = usePreviewStore((state) => state.appearance);

  return (
    <ThemeProvider appearance={appearance}>
      <PreviewPage {...props} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: FRAME_RADIUS,
    boxShadow: '0 0 0 7px #000000, 0 0 0 9px #4B4B4F, 0 24px 60px rgba(0, 0, 0, 0.3)',
  },
  panel: { position: 'absolute', top: 0, bottom: 0, width: PANEL_WIDTH },
});
