import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { Section } from 'components/common/section';
import { Text } from 'components/common/text';
import { SpeciesBadges } from 'components/species/species-badges';
import { SpeciesDrawing } from 'components/species/species-drawing';
import styles from './styles';

export function DailyMushroomCard({ species, onShare }) {
  const { t, i18n } = useTranslation();
  return (
    <Section title={t('dailyMushroom.title')} isPadded>
      <View style={styles.heading}>
        <Text color="secondaryText" isCentered>
          {t('dailyMushroom.question')}
        </Text>
        <View style={styles.drawing}>
          <SpeciesDrawing species={species} size={128} />
        </View>
        <Text variant="title" isCentered>
          {species.names[i18n.language]}
        </Text>
        <Text variant="caption" color="secondaryText" isCentered>
          {species.scientificName}
        </Text>
        <SpeciesBadges species={species} />
      </View>
      <Text variant="strong" color="find" isCentered>
        {species.characterLine[i18n.language]}
      </Text>
      <Text>{species.shortDescription[i18n.language]}</Text>
      <Text variant="caption" color="secondaryText">
        {t('species.caution')}
      </Text>
      <Button variant="secondary" icon="share-variant" label={t('dailyMushroom.share')} onPress={onShare} />
    </Section>
  );
}
