import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'components/common/text';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

/** A ruler of `width` points that stands for `distanceM`. */
export function ScaleBar({ distanceM, width }) {
  const { t } = useTranslation();
  const distance = useFormatters().formatDistance(distanceM);
  return (
    <View accessible role="img" aria-label={t('map.scale', { distance })} style={[styles.bar, { width }]}>
      <View style={styles.ruler} />
      <Text variant="label" isCentered maxFontSizeMultiplier={1}>
        {distance}
      </Text>
    </View>
  );
}
