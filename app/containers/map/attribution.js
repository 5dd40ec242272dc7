import { useSelector } from 'react-redux';
import { Attribution } from 'components/region/attribution';
import { selectDisplayedStyle, selectReadyRegion } from 'redux-modules/region';

export function AttributionContainer() {
  const region = useSelector(selectReadyRegion);
  const mapStyle = useSelector(selectDisplayedStyle);
  return <Attribution region={region} mapStyle={mapStyle} />;
}
