import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from 'components/common/button';
import { IconButton } from 'components/common/icon-button';
import { Screen } from 'components/common/screen';
import { Text } from 'components/common/text';
import { TextField } from 'components/common/text-field';
import { SpeciesRow } from 'components/species/species-row';
import { getSpeciesValue } from 'helpers/finds/find-filters';
import { getFindName } from 'helpers/finds/get-find-name';
import { listSpeciesChoices } from 'helpers/species/list-species-choices';
import { MAX_CUSTOM_NAME_LENGTH, parseSpeciesName } from 'helpers/species/parse-species-name';
import styles from './styles';

/** The species list. One field both searches it and takes a custom name. */
export function SpeciesPicker({
  speciesList,
  speciesById,
  ownSpecies,
  query,
  onChangeQuery,
  onChoose,
  onOpenSpecies,
  onBack
}) {
  const { t, i18n } = useTranslation();
  const listRef = useRef(null);
  const { choice, error } = parseSpeciesName(query, speciesList);
  const matches =
    error === 'tooLong' ? [] : listSpeciesChoices({ speciesList, ownSpecies, query, language: i18n.language });

  function changeQuery(text) {
    onChangeQuery(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const renderItem = ({ item }) => (
    <SpeciesRow
      species={speciesById[item.speciesId]}
      title={getFindName(item, speciesById, i18n.language)}
      accessory={
        speciesById[item.speciesId] && (
          <IconButton
            icon="information-outline"
            color="accent"
            label={t('species.about')}
            meaning={null}
            onPress={() => onOpenSpecies(item.speciesId)}
          />
        )
      }
      onPress={() => onChoose(item)}
    />
  );

  return (
    <Screen
      title={t('speciesPicker.title')}
      onBack={onBack}
      isScrollable={false}
      tray={
        choice?.customSpeciesName && (
          <Button
            variant={matches.length > 0 ? 'secondary' : 'primary'}
            label={t('speciesPicker.useCustomName')}
            onPress={() => onChoose(choice)}
          />
        )
      }
    >
      <TextField
        label={t('speciesPicker.search')}
        value={query}
        error={error === 'tooLong' && t('speciesPicker.nameTooLong', { maxLength: MAX_CUSTOM_NAME_LENGTH })}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.search}
        onChangeText={changeQuery}
      />
      <FlatList
        ref={listRef}
        data={matches}
        keyExtractor={getSpeciesValue}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        renderItem={renderItem}
        ListFooterComponent={
          <Text color="secondaryText" isCentered style={styles.footer}>
            {matches.length > 0 ? t('species.caution') : t('speciesPicker.noMatches')}
          </Text>
        }
      />
    </Screen>
  );
}
