import { View } from 'react-native';
import styles from './styles';

/** Spaces its children evenly: in a column, or with `isRow` in a wrapping row. */
export function Stack({ isRow, isPadded, children }) {
  return <View style={[isRow ? styles.row : styles.column, isPadded && styles.padded]}>{children}</View>;
}
