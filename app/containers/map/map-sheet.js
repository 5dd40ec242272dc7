import { useDispatch, useSelector } from 'react-redux';
import { closeMapSheet, selectMapSheet } from 'redux-modules/map';
import { FindSheetContainer } from './find-sheet';
import { LayersSheetContainer } from './layers-sheet';
import { PointSheetContainer } from './point-sheet';
import { PromisingMarkSheetContainer } from './promising-mark-sheet';
import { VoiceWaypointSheetContainer } from './voice-waypoint-sheet';
import { ZoneSheetContainer } from './zone-sheet';

const CONTAINERS_BY_TYPE = {
  find: FindSheetContainer,
  layers: LayersSheetContainer,
  point: PointSheetContainer,
  promising: PromisingMarkSheetContainer,
  voice: VoiceWaypointSheetContainer,
  zone: ZoneSheetContainer
};

/** The card for whatever was tapped on the map. */
export function MapSheetContainer() {
  const dispatch = useDispatch();
  const { type, ...props } = useSelector(selectMapSheet) ?? {};
  const Container = CONTAINERS_BY_TYPE[type];
  return Container && <Container {...props} onDismiss={() => dispatch(closeMapSheet())} />;
}
