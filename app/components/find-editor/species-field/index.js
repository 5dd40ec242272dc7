import { useTranslation } from 'react-i18next';
import { Chip } from 'components/common/chip';
import { Row } from 'components/common/row';
import { Section } from 'components/common/section';
import { Stack } from 'components/common/stack';
import { Text } from 'components/common/text';
import { FindBadges } from 'components/finds/find-badges';
import { SpeciesDrawing } from 'components/species/species-drawing';
import { getFindName } from 'helpers/finds/get-find-name';
import { formatConfidence } from 'helpers/scanner/format-confidence';

/** The chosen species, with one-tap chips for recent ones. `onScan` is absent where the scanner is unsupported. */
export function SpeciesField({ draft, speciesById, recentSpecies, error, onSelect, onOpenPicker, onScan }) {
  const { t, i18n } = useTranslation();
  const species = speciesById[draft.speciesId];
  const getName = choice => getFindName(choice, speciesById, i18n.language);
  const selectedName = (draft.speciesId || draft.customSpeciesName) && getName(draft);
  const unknownSpecies = { speciesId: null, customSpeciesName: t('editor.unknownSpecies') };
  const choicesByName = new Map([...recentSpecies, unknownSpecies].map(choice => [getName(choice), choice]));

  return (
    <Section>
      <Row
        testID="species-row"
        leading={<SpeciesDrawing species={species} size={56} />}
        title={selectedName || t('editor.chooseSpecies')}
        subtitle={
          draft.scannerConfidence === null
            ? species?.scientificName
            : t('editor.scannerConfidence', { value: formatConfidence(draft.scannerConfidence) })
        }
        trailingIcon="chevron-right"
        onPress={onOpenPicker}
      >
        <FindBadges species={species} scannerConfidence={draft.scannerConfidence} />
      </Row>
      <Stack isPadded>
        {error && (
          <Text role="alert" variant="caption" color="danger">
            {error}
          </Text>
        )}
        <Stack isRow>
          {[...choicesByName].map(([name, choice]) => (
            <Chip key={name} label={name} isSelected={name === selectedName} onPress={() => onSelect(choice)} />
          ))}
          {onScan && <Chip icon="line-scan" label={t('editor.scan')} onPress={onScan} />}
        </Stack>
      </Stack>
    </Section>
  );
}
