import { Text as NativeText } from 'react-native';
import { colors, MAX_FONT_SCALE } from 'config/theme';
import styles from './styles';

/** `variant` is a key of the theme's `typography`, `color` a key of its `colors`. */
export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}
