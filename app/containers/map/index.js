import { useSelector } from 'react-redux';
import { MapLayout } from 'components/map/map-layout';
import { SCREENS } from 'config/screens';
import { LockButtonContainer } from 'containers/lock-button';
import { MessageContainer } from 'containers/message';
import { useScreen } from 'hooks/use-screen';
import { selectActiveScreenName } from 'redux-modules/app';
import { selectMapViewKey } from 'redux-modules/map';
import { AddFindButtonContainer } from './add-find-button';
import { AttributionContainer } from './attribution';
import { LayersButtonContainer } from './layers-button';
import { LocateButtonContainer } from './locate-button';
import { MapSheetContainer } from './map-sheet';
import { MapViewContainer } from './map-view';
import { NoticesContainer } from './notices';
import { RecordingButtonsContainer } from './recording-buttons';
import { ReturnButtonContainer } from './return-button';
import { ReturnPanelContainer } from './return-panel';
import { SmsButtonContainer } from './sms-button';
import { PocketModeButtonContainer } from './pocket-mode-button';
import { TrackPanelContainer } from './track-panel';
import { VoiceButtonContainer } from './voice-button';

export function MapContainer() {
  const { isVisible, hasSheet } = useScreen();
  const viewKey = useSelector(selectMapViewKey);
  const isPocketModeActive = useSelector(state => selectActiveScreenName(state) === SCREENS.pocketMode);
  return (
    <>
      <MapLayout
        map={!isPocketModeActive && <MapViewContainer key={viewKey} />}
        notices={<NoticesContainer />}
        tools={
          <>
            <LayersButtonContainer />
            <LocateButtonContainer />
            <LockButtonContainer isFloating />
            <SmsButtonContainer />
            <PocketModeButtonContainer />
          </>
        }
        message={isVisible && !hasSheet && <MessageContainer placement="inline" />}
        panels={
          <>
            <AttributionContainer />
            <ReturnPanelContainer />
            <TrackPanelContainer />
          </>
        }
        actions={
          <>
            <ReturnButtonContainer />
            <RecordingButtonsContainer />
            <VoiceButtonContainer />
            <AddFindButtonContainer />
          </>
        }
      />
      <MapSheetContainer />
    </>
  );
}
