import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from 'config/theme';
import styles from './styles';

const CORNER_MARKS_PATH =
  'M8 22V12a4 4 0 0 1 4-4h10M78 8h10a4 4 0 0 1 4 4v10M92 78v10a4 4 0 0 1-4 4H78M22 92H12a4 4 0 0 1-4-4V78';

/** Square, because the classifier sees only the central square of a photo. */
export function Viewfinder({ renderPreview }) {
  return (
    <View style={styles.viewfinder}>
      {renderPreview(StyleSheet.absoluteFill)}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" aria-hidden>
          <Path d={CORNER_MARKS_PATH} fill="none" stroke={colors.surface} strokeWidth={1.1} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}
