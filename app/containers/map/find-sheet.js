import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/common/button';
import { Sheet } from 'components/common/sheet';
import { FindCard } from 'components/finds/find-card';
import { FindAdviceContainer } from 'containers/finds/find-advice';
import { FindRowContainer } from 'containers/finds/find-row';
import { FindThumbnailContainer } from 'containers/finds/find-thumbnail';
import { GoHereContainer } from 'containers/guidance/go-here';
import { getFindName } from 'helpers/finds/get-find-name';
import { editFind } from 'redux-modules/find-editor/open-editor';
import { selectCameraTarget } from 'redux-modules/map';
import { openSmsScreen } from 'redux-modules/sms';
import { selectSpeciesById } from 'redux-modules/species';

/** The sheet is not virtualised, so it renders rows in batches. */
const ROW_BATCH_SIZE = 20;

/** The card of one find. With several `previews`, which share a position, it lists them first. */
export function FindSheetContainer({ previews, onDismiss }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const speciesById = useSelector(selectSpeciesById);
  const [chosenPreview, setChosenPreview] = useState(null);
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  const preview = previews.length === 1 ? previews[0] : chosenPreview;
  const isCameraOnFind = useSelector(state => selectCameraTarget(state)?.center?.[0] === previews[0].lon);

  function openEditor() {
    onDismiss();
    dispatch(editFind(preview.id));
  }

  function openSms() {
    onDismiss();
    dispatch(openSmsScreen({ findId: preview.id }));
  }

  return preview ? (
    <Sheet
      title={getFindName(preview, speciesById, i18n.language)}
      tray={<GoHereContainer target={{ lat: preview.lat, lon: preview.lon, findId: preview.id }} />}
      previewRatio={isCameraOnFind ? 0.16 : undefined}
      onDismiss={onDismiss}
    >
      <FindCard
        preview={preview}
        thumbnail={<FindThumbnailContainer preview={preview} size={64} />}
        advice={<FindAdviceContainer find={preview} />}
        onOpen={openEditor}
        onSendSms={openSms}
      />
    </Sheet>
  ) : (
    <Sheet title={t('finds.countAtPosition', { count: previews.length })} isPadded={false} onDismiss={onDismiss}>
      {previews.slice(0, rowCount).map(rowPreview => (
        <FindRowContainer key={rowPreview.id} preview={rowPreview} onPress={setChosenPreview} />
      ))}
      {rowCount < previews.length && (
        <Button variant="text" label={t('finds.showMore')} onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)} />
      )}
    </Sheet>
  );
}
