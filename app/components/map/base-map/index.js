import { useMemo } from 'react';
import { createBaseStyle } from 'helpers/map/create-base-style';
import { useMapComponents, usePlatform } from 'hooks/use-platform';

/** A MapLibre view with the constant base style. It stays north-up unless `touchRotate` is set. */
export function BaseMap(props) {
  const { MapView } = useMapComponents();
  const { glyphsUrl } = usePlatform().config;
  const mapStyle = useMemo(() => createBaseStyle(glyphsUrl), [glyphsUrl]);
  return (
    <MapView
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      {...props}
    />
  );
}
