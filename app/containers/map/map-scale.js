import { shallowEqual, useSelector } from 'react-redux';
import { GridLayer } from 'components/map/grid-layer';
import { ScaleBar } from 'components/map/scale-bar';
import { getMapScale } from 'helpers/map/map-scale';
import { getGridBlock } from 'helpers/map/metric-grid';
import { selectViewport } from 'redux-modules/map';

const MAX_CELL_SIZE_M = 2000;

/** Returns `getProps(viewport)`, or null without a viewport. Following a walk rarely changes the result. */
function useViewportProps(getProps) {
  return useSelector(state => selectViewport(state) && getProps(selectViewport(state)), shallowEqual);
}

export function ScaleBarContainer() {
  const scale = useViewportProps(getMapScale);
  return scale && <ScaleBar {...scale} />;
}

export function GridLayerContainer() {
  const block = useViewportProps(getGridBlock);
  return block && block.cellSizeM <= MAX_CELL_SIZE_M && <GridLayer {...block} />;
}
