import { Pressable } from 'react-native';
import styles from './styles';

/** A button-role pressable that shows its pressed state. `onPress` receives no event. */
export function Touchable({ style, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}
