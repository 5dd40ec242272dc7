import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from 'components/common/button';
import { Screen } from 'components/common/screen';
import { Text } from 'components/common/text';
import { TextField } from 'components/common/text-field';
import { MAX_CUSTOM_NAME_LENGTH, parseSpeciesName } from 'helpers/species/parse-species-name';
import { searchSpecies } from 'helpers/species/search-species';
import { SpeciesRow } from './species-row';
import styles from './styles';

/** The species list. One field both searches it and takes a custom name. */
export function SpeciesPicker({ speciesList, onChoose, onBack }) {
  const { t, i18n } = useTranslation();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const matches = searchSpecies(speciesList, query, i18n.language);
  const { choice, error } = parseSpeciesName(query, speciesList);

  function changeQuery(text) {
    setQuery(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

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
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        renderItem={({ item }) => <SpeciesRow species={item} onChoose={onChoose} />}
        ListFooterComponent={
          <Text color="secondaryText" isCentered style={styles.footer}>
            {matches.length > 0 ? t('species.caution') : t('speciesPicker.noMatches')}
          </Text>
        }
      />
    </Screen>
  );
}
