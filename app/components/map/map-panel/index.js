import { View } from 'react-native';
import styles from './styles';

/** A white card over the map. With `isRow` its children stand side by side. */
export function MapPanel({ isRow, style, ...props }) {
  return <View style={[styles.panel, isRow && styles.row, style]} {...props} />;
}
