import { createTint } from '../../design';

/** Returns the fill of a control variant and the tone of its content. */
export function getControlColors(colors, variant) {
  return {
    primary: { backgroundColor: colors.text, tone: 'inverse' },
    secondary: { backgroundColor: colors.control, tone: 'primary' },
    danger: { backgroundColor: createTint(colors.danger), tone: 'danger' },
    success: { backgroundColor: createTint(colors.success), tone: 'primary' },
    plain: { backgroundColor: 'transparent', tone: 'secondary' },
  }[variant];
}
