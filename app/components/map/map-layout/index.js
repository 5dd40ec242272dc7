import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styles from './styles';

/** Arranges the controls over a full-bleed `map`. Touches between them reach the map. */
export function MapLayout({ map, notices, tools, message, panels, actions }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {map}
      <View style={[styles.overlay, { top: insets.top, bottom: insets.bottom }]}>
        <View style={styles.top}>
          <View style={styles.notices}>
            {notices}
            {message}
          </View>
          <View style={styles.tools}>{tools}</View>
        </View>
        <View style={styles.panels}>{panels}</View>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}
