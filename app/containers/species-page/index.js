import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from 'components/common/button';
import { Stack } from 'components/common/stack';
import { Text } from 'components/common/text';
import { FindTotals } from 'components/finds/find-totals';
import { SpeciesPage } from 'components/species/species-page';
import { FindRowContainer } from 'containers/finds/find-row';
import { useJournalQuery } from 'containers/use-journal-query';
import { useHardwareBack } from 'hooks/use-hardware-back';
import { selectIsDraftLocked, selectIsEditorOpen } from 'redux-modules/find-editor';
import { selectIsLocked } from 'redux-modules/secrets';
import { loadSpeciesFinds, selectSpeciesById } from 'redux-modules/species';

const ROW_BATCH_SIZE = 10;

function SpeciesFindsContainer({ speciesId, onChoose }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(ROW_BATCH_SIZE);
  const query = useMemo(() => ({ speciesId, limit }), [speciesId, limit]);
  const { totals, previews } = useJournalQuery(loadSpeciesFinds, query);
  return (
    <>
      <Stack isPadded>
        {totals.findCount > 0 ? (
          <FindTotals totals={totals} variant="strong" />
        ) : (
          <Text>{t('species.noOwnFinds')}</Text>
        )}
      </Stack>
      {previews.map(preview => (
        <FindRowContainer key={preview.id} preview={preview} onPress={onChoose} />
      ))}
      {limit < totals.findCount && (
        <Button variant="text" label={t('finds.showMore')} onPress={() => setLimit(limit + ROW_BATCH_SIZE)} />
      )}
    </>
  );
}

/**
 * Closes with the id of a chosen find, which cannot be chosen above the editor. A lock closes it too, because it may
 * have been opened from a secret find.
 */
export function SpeciesPageContainer({ speciesId, onClose }) {
  const speciesById = useSelector(selectSpeciesById);
  const isEditorOpen = useSelector(selectIsEditorOpen);
  const isLocked = useSelector(selectIsLocked);
  const [wasLocked] = useState(isLocked);
  const isHidden = useSelector(selectIsDraftLocked) || (isLocked && !wasLocked);
  // The router shows a screen only once, so look-alikes are stacked here.
  const [speciesIds, setSpeciesIds] = useState([speciesId]);
  const currentId = speciesIds.at(-1);

  const goBack = () => (speciesIds.length > 1 ? setSpeciesIds(speciesIds.slice(0, -1)) : onClose());
  useHardwareBack(goBack);
  useEffect(() => {
    if (isHidden) {
      onClose();
    }
  }, [isHidden, onClose]);

  return (
    !isHidden && (
      <SpeciesPage
        key={currentId}
        species={speciesById[currentId]}
        speciesById={speciesById}
        onOpenSpecies={id => setSpeciesIds([...speciesIds, id])}
        onBack={goBack}
      >
        <SpeciesFindsContainer speciesId={currentId} onChoose={isEditorOpen ? undefined : ({ id }) => onClose(id)} />
      </SpeciesPage>
    )
  );
}
