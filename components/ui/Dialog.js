import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../design';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Text } from './Text';

/** A centered modal, open while mounted. */
export function Dialog({
  title,
  confirmLabel = 'Done',
  cancelLabel = 'Cancel',
  destructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { colors, isMotionReduced } = useTheme();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title ?? 'Choose a value'}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onCancel}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onCancel}
          style={StyleSheet.absoluteFill}
        />
        <Card collapsable={false} onAccessibilityEscape={onCancel} style={styles.card}>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {Boolean(title) && (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            )}
            {children}
          </ScrollView>
          <ButtonRow>
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={onConfirm}
            />
          </ButtonRow>
        </Card>
        <DoubleTapGuard />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  // A ScrollView clips, so it spans the card: the 320-point iOS time wheel overlaps the padding.
  scrollView: { marginHorizontal: -spacing.xl },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
