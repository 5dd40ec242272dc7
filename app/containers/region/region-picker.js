import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { RegionPicker } from 'components/region/region-picker';
import { PositionLayerContainer } from 'containers/map/position-layer';
import { getInitialSelection } from 'helpers/map/get-initial-selection';
import { usePlatform } from 'hooks/use-platform';
import { selectIsForeground } from 'redux-modules/app';
import { selectViewport } from 'redux-modules/map';
import { reportError } from 'redux-modules/messages';

/** Opens over the optional `initialBbox`, and otherwise near the centre of the main map. */
export function RegionPickerContainer({ initialBbox, ...props }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { config, files } = usePlatform();
  const isForeground = useSelector(selectIsForeground);
  const [initialSelection] = useState(() => getInitialSelection(initialBbox, selectViewport(store.getState())));
  const [freeBytes, setFreeBytes] = useState(Infinity);

  // Measured again on each return to the app, because the user may have left to free some space.
  useEffect(() => {
    if (isForeground) {
      files.getFreeBytes().then(setFreeBytes, error => dispatch(reportError(error)));
    }
  }, [dispatch, files, isForeground]);

  return (
    <RegionPicker {...props} config={config} freeBytes={freeBytes} initialSelection={initialSelection}>
      <PositionLayerContainer />
    </RegionPicker>
  );
}
