import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Row } from 'components/common/row';
import { Sheet } from 'components/common/sheet';
import { SpeciesDrawing } from 'components/species/species-drawing';
import { getFindName } from 'helpers/finds/get-find-name';
import { useFormatters } from 'hooks/use-formatters';
import { openFindMarker } from 'redux-modules/find-markers';
import { openWaypointSheet } from 'redux-modules/map-selection';
import { selectSpeciesById } from 'redux-modules/species';

const WAYPOINT_KINDS = {
  promising: { icon: 'star-outline', titleKey: 'promisingMark.title' },
  voice: { icon: 'microphone-outline', titleKey: 'voiceNotes.title' }
};

/** Lists the find `markers` and the `waypoints` that lie under one touch. */
export function ItemsSheetContainer({ markers, waypoints, onDismiss }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { formatDate, formatTime } = useFormatters();
  const speciesById = useSelector(selectSpeciesById);
  return (
    <Sheet title={t('map.itemsHere')} isPadded={false} onDismiss={onDismiss}>
      {waypoints.map(waypoint => (
        <Row
          key={waypoint.id}
          icon={WAYPOINT_KINDS[waypoint.kind].icon}
          title={t(WAYPOINT_KINDS[waypoint.kind].titleKey)}
          subtitle={`${formatDate(waypoint.createdAt)}, ${formatTime(waypoint.createdAt)}`}
          onPress={() => dispatch(openWaypointSheet(waypoint))}
        />
      ))}
      {markers.map((marker, index) => (
        <Row
          // eslint-disable-next-line @eslint-react/no-array-index-key -- Markers have no id, and the list is constant.
          key={index}
          leading={<SpeciesDrawing species={speciesById[marker.speciesId]} size={40} />}
          title={
            marker.speciesId
              ? getFindName(marker, speciesById, i18n.language)
              : t('finds.countAtPosition', { count: marker.findCount })
          }
          onPress={() => dispatch(openFindMarker(marker))}
        />
      ))}
    </Sheet>
  );
}
