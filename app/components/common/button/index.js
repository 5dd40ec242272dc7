import { ActivityIndicator } from 'react-native-paper';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { colors } from 'config/theme';
import styles from './styles';

const CONTENT_COLORS = { primary: 'onAccent', secondary: 'accent', text: 'accent', danger: 'danger' };

/** `variant` is 'primary', 'secondary', 'text' or 'danger'. Unlike Paper's button, a long label wraps. */
export function Button({ label, icon, variant = 'primary', disabled, isBusy, style, ...props }) {
  const color = disabled ? 'secondaryText' : CONTENT_COLORS[variant];
  return (
    <Touchable
      meaning={label}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator size={20} color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="strong" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
