import { View } from 'react-native';
import { Text } from 'components/common/text';
import styles from './styles';

/** A white group on the pale ground. `isPadded` suits form fields and text; rows bring their own padding. */
export function Section({ title, isPadded, children, ...props }) {
  return (
    <View style={styles.section} {...props}>
      {title && (
        <Text role="heading" variant="caption" color="secondaryText" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.body, isPadded && styles.padded]}>{children}</View>
    </View>
  );
}
