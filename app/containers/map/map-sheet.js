import { useDispatch, useSelector } from 'react-redux';
import { TripSheetContainer } from 'containers/trip';
import { closeMapSheet, selectMapSheet } from 'redux-modules/map';
import { CoordinatesSheetContainer } from './coordinates-sheet';
import { FindSheetContainer } from './find-sheet';
import { ItemsSheetContainer } from './items-sheet';
import { LayersSheetContainer } from './layers-sheet';
import { MenuSheetContainer } from './menu-sheet';
import { PointSheetContainer } from './point-sheet';
import { PromisingMarkSheetContainer } from './promising-mark-sheet';
import { VoiceWaypointSheetContainer } from './voice-waypoint-sheet';
import { ZoneSheetContainer } from './zone-sheet';

const CONTAINERS_BY_TYPE = {
  coordinates: CoordinatesSheetContainer,
  find: FindSheetContainer,
  items: ItemsSheetContainer,
  layers: LayersSheetContainer,
  menu: MenuSheetContainer,
  point: PointSheetContainer,
  promising: PromisingMarkSheetContainer,
  trip: TripSheetContainer,
  voice: VoiceWaypointSheetContainer,
  zone: ZoneSheetContainer
};

/** The card for whatever was tapped on the map. */
export function MapSheetContainer() {
  const dispatch = useDispatch();
  const { type, key, ...props } = useSelector(selectMapSheet) ?? {};
  const Container = CONTAINERS_BY_TYPE[type];
  return Container && <Container key={key} {...props} onDismiss={() => dispatch(closeMapSheet())} />;
}
