import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from 'config/theme';
import { THUMBNAIL_EXTENT } from 'helpers/tracks/create-thumbnail-path';
import styles from './styles';

const MARGIN = 16;
const VIEW_BOX = [-MARGIN, -MARGIN, THUMBNAIL_EXTENT + 2 * MARGIN, THUMBNAIL_EXTENT + 2 * MARGIN].join(' ');

export function TrackThumbnail({ path }) {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path d={path} fill="none" stroke={colors.track} strokeWidth={5} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
