import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import styles from './styles';

const ICONS_BY_STYLE = { scheme: 'map-outline', satellite: 'satellite-variant' };

/** `getStyleState(style)` returns 'ready', 'missing' (not downloaded) or 'unavailable' (no tile URL). */
export function MapStyleSwitch({ selectedStyle, getStyleState, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('region.styleGroup')} style={styles.group}>
      {Object.entries(ICONS_BY_STYLE).map(([style, icon]) => {
        const styleState = getStyleState(style);
        const isReady = styleState === 'ready';
        const isSelected = isReady && style === selectedStyle;
        const color = isSelected ? 'onAccent' : isReady ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={style}
            role="radio"
            aria-checked={isSelected}
            disabled={!isReady}
            style={[styles.option, isSelected && styles.selected, !isReady && styles.disabled]}
            onPress={() => onChange(style)}
          >
            {isReady && <Icon name={icon} color={color} />}
            <Text variant="strong" color={color} isCentered>
              {t(`region.styles.${style}`)}
            </Text>
            {!isReady && (
              <Text variant="caption" color={color} isCentered>
                {t(`region.styleStates.${styleState}`)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
