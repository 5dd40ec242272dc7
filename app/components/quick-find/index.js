import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { MapPanel } from 'components/map/map-panel';
import { SpeciesDrawing } from 'components/species/species-drawing';
import styles from './styles';

/** One button for each `{ key, name, species, isSecret }` of `choices`. */
export function SameAgain({ choices, onChoose }) {
  const { t } = useTranslation();
  return (
    <MapPanel isRow style={styles.panel}>
      <Text variant="label" color="find" aria-hidden>
        {t('quickFind.title')}
      </Text>
      {choices.map(choice => (
        <Touchable
          key={choice.key}
          aria-label={t('quickFind.choice', { name: choice.name })}
          meaning={choice.key}
          style={styles.choice}
          onPress={() => onChoose(choice)}
        >
          <SpeciesDrawing species={choice.species} size={42} />
          {choice.isSecret && (
            <View style={styles.badge}>
              <Icon name="lock" color="onAccent" size={13} />
            </View>
          )}
        </Touchable>
      ))}
    </MapPanel>
  );
}
