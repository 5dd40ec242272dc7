import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from 'config/theme';

/** A decorative icon. `color` is a key of the theme's `colors`. */
export function Icon({ name, color = 'text', size = 24 }) {
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
