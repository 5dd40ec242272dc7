import { useTranslation } from 'react-i18next';
import { Chip } from 'components/common/chip';
import { IconButton } from 'components/common/icon-button';
import { Row } from 'components/common/row';
import { Section } from 'components/common/section';
import { Stack } from 'components/common/stack';
import { Text } from 'components/common/text';
import { SpeciesChoice } from 'components/find-editor/species-choice';
import { SpeciesDrawing } from 'components/species/species-drawing';
import { getSpeciesValue } from 'helpers/finds/find-filters';
import { getFindName } from 'helpers/finds/get-find-name';
import { UNKNOWN_SPECIES } from 'helpers/species/find-species';

/** A new find's one-tap `choices`, then the species with `advice`. `onScan` is absent without scanner support. */
export function SpeciesField({ draft, speciesById, choices, advice, error, onSelect, onOpenPicker, onScan }) {
  const { t, i18n } = useTranslation();
  const getName = choice => getFindName(choice, speciesById, i18n.language);
  const hasSpecies = Boolean(draft.speciesId || draft.customSpeciesName);

  function getChoiceProps(choice) {
    const isSelected = hasSpecies && getSpeciesValue(choice) === getSpeciesValue(draft);
    // Pressing the selected choice must not turn the scanner's guess into the user's own identification.
    return { isSelected, onPress: () => isSelected || onSelect(choice) };
  }

  return (
    <Section>
      {draft.isNew && (
        <Stack isPadded>
          {error && (
            <Text role="alert" variant="caption" color="danger">
              {error}
            </Text>
          )}
          <Stack isRow>
            {choices.map(choice => (
              <SpeciesChoice
                key={getSpeciesValue(choice)}
                name={getName(choice)}
                species={speciesById[choice.speciesId]}
                {...getChoiceProps(choice)}
              />
            ))}
          </Stack>
          <Stack isRow>
            <Chip label={getName(UNKNOWN_SPECIES)} {...getChoiceProps(UNKNOWN_SPECIES)} />
            {onScan && <Chip icon="line-scan" label={t('editor.scan')} onPress={onScan} />}
          </Stack>
        </Stack>
      )}
      <Row
        testID="species-row"
        icon={!hasSpecies && 'magnify'}
        leading={<SpeciesDrawing species={speciesById[draft.speciesId]} size={48} />}
        title={hasSpecies ? getName(draft) : t('editor.chooseSpecies')}
        subtitle={hasSpecies && t('editor.changeSpecies')}
        trailingIcon={draft.isNew && 'chevron-right'}
        accessory={
          !draft.isNew &&
          onScan && <IconButton icon="line-scan" color="accent" label={t('editor.scan')} onPress={onScan} />
        }
        onPress={onOpenPicker}
      />
      {advice}
    </Section>
  );
}
