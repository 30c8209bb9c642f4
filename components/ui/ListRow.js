import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { sizes, spacing, wrappingTextStyle } from '../../design';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 104;

/**
 * A row of a ListGroup. value (text) and trailing (a control) move below the title when the row is
 * too narrow; accessory always stays at the end. A row with onPress shows a chevron by default.
 */
export function ListRow({
  icon,
  leading,
  title,
  titleVariant = 'body',
  subtitle,
  value,
  trailing,
  accessory,
  tone,
  onPress,
  chevron = Boolean(onPress),
  style,
  ...props
}) {
  const { fontScale } = useTheme();

  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'secondary'} />}
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant={titleVariant} tone={tone}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="label" tone="secondary" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {accessory}
      {chevron && <Icon name="chevron-right" size={18} tone="muted" />}
    </>
  );

  return onPress ? (
    <Touchable pressedScale={1} onPress={onPress} style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.xs,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: { ...wrappingTextStyle, paddingVertical: 6 },
  value: { flexShrink: 1 },
});
