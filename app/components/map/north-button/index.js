import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { colors } from 'config/theme';
import styles from './styles';

/** Points north on a map that is turned by `bearingDeg`. */
export function NorthButton({ bearingDeg, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('map.faceNorth')} style={styles.button} onPress={onPress}>
      <View style={[styles.needle, { transform: [{ rotate: `${-bearingDeg}deg` }] }]}>
        <Svg width={16} height={18} aria-hidden>
          <Path d="M8 0 15 18 8 14 1 18Z" fill={colors.danger} />
        </Svg>
        <Text variant="label" maxFontSizeMultiplier={1}>
          {t('map.northLetter')}
        </Text>
      </View>
    </Touchable>
  );
}
