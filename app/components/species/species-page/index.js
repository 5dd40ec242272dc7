import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from 'components/common/notice';
import { Screen } from 'components/common/screen';
import { Section } from 'components/common/section';
import { Text } from 'components/common/text';
import { SpeciesBadges } from 'components/species/species-badges';
import { SpeciesDrawing } from 'components/species/species-drawing';
import { SpeciesRow } from 'components/species/species-row';
import styles from './styles';

/** What the app knows about `species`. `children` are the user's finds of it. */
export function SpeciesPage({ species, speciesById, onOpenSpecies, onBack, children }) {
  const { t, i18n } = useTranslation();
  const lookAlikes = species.similarSpeciesIds
    .flatMap(id => speciesById[id] ?? [])
    .sort((first, second) => second.isDeadly - first.isDeadly);
  return (
    <Screen title={species.names[i18n.language]} onBack={onBack}>
      <Section isPadded>
        <View style={styles.heading}>
          <SpeciesDrawing species={species} size={96} />
          <View style={styles.texts}>
            <Text color="secondaryText">{species.scientificName}</Text>
            <SpeciesBadges species={species} />
          </View>
        </View>
        <Text>{species.shortDescription[i18n.language]}</Text>
        {species.isRedListed && <Notice tone="warning" icon="book-outline" text={t('species.redListed')} />}
        <Text variant="caption" color="secondaryText">
          {t('species.caution')}
        </Text>
      </Section>
      <Section title={t('species.lookAlikes')}>
        {lookAlikes.map(lookAlike => (
          <SpeciesRow
            key={lookAlike.id}
            species={lookAlike}
            trailingIcon="chevron-right"
            onPress={() => onOpenSpecies(lookAlike.id)}
          />
        ))}
        <Text variant="caption" color="secondaryText" style={styles.note}>
          {t(lookAlikes.length > 0 ? 'species.otherLookAlikes' : 'species.noLookAlikes')}
        </Text>
      </Section>
      <Section title={t('species.uptakeTitle')} isPadded>
        <Text>{t(`species.uptake.${species.caesiumUptake ?? 'unknown'}`)}</Text>
      </Section>
      <Section title={t('species.ownFinds')}>{children}</Section>
    </Screen>
  );
}
