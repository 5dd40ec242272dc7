import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FindRow } from 'components/finds/find-row';
import { getFindName } from 'helpers/finds/get-find-name';
import { selectSpeciesById } from 'redux-modules/species';
import { FindThumbnailContainer } from './find-thumbnail';

/** `onPress` receives the preview. */
export const FindRowContainer = memo(function FindRowContainer({ preview, onPress }) {
  const { i18n } = useTranslation();
  const speciesById = useSelector(selectSpeciesById);
  return (
    <FindRow
      preview={preview}
      name={getFindName(preview, speciesById, i18n.language)}
      thumbnail={<FindThumbnailContainer preview={preview} size={60} />}
      onPress={() => onPress(preview)}
    />
  );
});
