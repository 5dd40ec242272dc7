import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton } from 'components/common/icon-button';
import { Row } from 'components/common/row';
import { FindAdvice } from 'components/finds/find-advice';
import { FindDetails } from 'components/finds/find-details';
import { getFindName } from 'helpers/finds/get-find-name';
import { selectSpeciesById } from 'redux-modules/species';
import { FindThumbnailContainer } from './find-thumbnail';

/** The optional `onPress` and `onShowOnMap` receive the preview. Under a day's header, pass `hasDate={false}`. */
export const FindRowContainer = memo(function FindRowContainer({ preview, hasDate, onPress, onShowOnMap }) {
  const { t, i18n } = useTranslation();
  const speciesById = useSelector(selectSpeciesById);
  return (
    <Row
      testID="find-row"
      title={getFindName(preview, speciesById, i18n.language)}
      leading={<FindThumbnailContainer preview={preview} size={56} />}
      accessory={
        onShowOnMap && (
          <IconButton
            icon="map-marker-outline"
            color="accent"
            label={t('finds.showOnMap')}
            meaning={null}
            onPress={() => onShowOnMap(preview)}
          />
        )
      }
      onPress={onPress && (() => onPress(preview))}
    >
      <FindDetails preview={preview} hasDate={hasDate} />
      <FindAdvice find={preview} speciesById={speciesById} isCompact />
    </Row>
  );
});
