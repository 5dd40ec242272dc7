import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from 'components/common/icon-button';
import { MapLayout } from 'components/map/map-layout';
import { SCREENS } from 'config/screens';
import { sizes } from 'config/theme';
import { FilterChipContainer } from 'containers/finds/filter-chip';
import { LockButtonContainer } from 'containers/lock-button';
import { MessageContainer } from 'containers/message';
import { VoiceRecorderContainer } from 'containers/voice-recorder';
import { useScreen } from 'hooks/use-screen';
import { selectActiveScreenName } from 'redux-modules/app';
import { selectIsFilterOn } from 'redux-modules/find-list';
import { selectIsGuidanceActive } from 'redux-modules/guidance';
import { openMapSheet, selectIsCameraFollowing, selectMapViewKey } from 'redux-modules/map';
import { selectActiveTrack } from 'redux-modules/recording';
import { MAP_VOICE_OWNER_ID } from 'redux-modules/voice-notes/voice-waypoints';
import { AddFindButtonContainer } from './add-find-button';
import { AttributionContainer } from './attribution';
import { NorthButtonContainer, ZoomButtonsContainer } from './camera-buttons';
import { WalkWarningContainer } from './guidance-notice';
import { GuidancePanelContainer } from './guidance-panel';
import { LocateButtonContainer } from './locate-button';
import { LocationNoticeContainer } from './location-notice';
import { ScaleBarContainer } from './map-scale';
import { MapSheetContainer } from './map-sheet';
import { MapViewContainer } from './map-view';
import { PocketModeTimerContainer } from './pocket-mode-button';
import { RecordingButtonsContainer } from './recording-buttons';
import { RecordingNoticeContainer } from './recording-notice';
import { RegionNoticeContainer } from './region-notice';
import { ReturnButtonContainer } from './return-button';
import { SameAgainContainer } from './same-again';
import { OpenedTrackPanelContainer, RecordingPanelContainer } from './track-panel';
import { VoiceButtonContainer } from './voice-button';
import { ZoneChipContainer, ZoneEntryNoticeContainer } from './zone-status';

/** In points. With less clear map than this, guidance keeps only the controls that it needs. */
const MIN_FULL_CLEAR_AREA_HEIGHT = 300;

function SheetButtonContainer({ type, ...props }) {
  const dispatch = useDispatch();
  return <IconButton isFloating {...props} onPress={() => dispatch(openMapSheet({ type }))} />;
}

export function MapContainer() {
  const { t } = useTranslation();
  const { isVisible, hasSheet, previewSheetHeight } = useScreen();
  const insets = useSafeAreaInsets();
  const [clearArea, setClearArea] = useState({ top: 0, bottom: 0, height: Infinity });
  const viewKey = useSelector(selectMapViewKey);
  const isPocketModeActive = useSelector(state => selectActiveScreenName(state) === SCREENS.pocketMode);
  const isGuidanceActive = useSelector(selectIsGuidanceActive);
  // Under the guidance panel, the recording's panel shares the bottom row with Add find.
  const isRecordingCompact = useSelector(state => isGuidanceActive && Boolean(selectActiveTrack(state)));
  const isMinimal = isGuidanceActive && clearArea.height < MIN_FULL_CLEAR_AREA_HEIGHT;
  const isFollowing = useSelector(selectIsCameraFollowing);
  const filterChipHeight = useSelector(selectIsFilterOn) ? sizes.touchTarget : 0;
  const cameraPadding =
    previewSheetHeight > 0
      ? { top: insets.top, bottom: previewSheetHeight }
      : { top: clearArea.top + filterChipHeight, bottom: clearArea.bottom };

  const slots = {
    status: <ZoneChipContainer isCompact={isGuidanceActive} />,
    menu: <SheetButtonContainer type="menu" icon="menu" label={t('map.menu')} />,
    // Guidance that has arrived or is suspended draws a notice in place of its panel.
    notices: (
      <>
        <ZoneEntryNoticeContainer />
        {!isGuidanceActive && <GuidancePanelContainer />}
        <WalkWarningContainer />
        <LocationNoticeContainer />
        <RecordingNoticeContainer />
        <RegionNoticeContainer />
      </>
    ),
    message: isVisible && !hasSheet && <MessageContainer placement="inline" />,
    topLeft: (
      <>
        <FilterChipContainer />
        <NorthButtonContainer />
      </>
    ),
    bottomLeft: !isMinimal && <SameAgainContainer />,
    captions: (
      <>
        <ScaleBarContainer />
        <AttributionContainer />
      </>
    ),
    tools: (
      <>
        <ZoomButtonsContainer />
        {!(isMinimal && isFollowing) && <LocateButtonContainer />}
        {!isMinimal && <SheetButtonContainer type="layers" icon="layers-outline" label={t('map.layers')} />}
        <LockButtonContainer isFloating />
      </>
    ),
    panels: (
      <>
        {isGuidanceActive ? <GuidancePanelContainer /> : <OpenedTrackPanelContainer />}
        {!isGuidanceActive && <RecordingPanelContainer />}
      </>
    ),
    compactPanel: isRecordingCompact && <RecordingPanelContainer isCompact />,
    actions: (
      <>
        <ReturnButtonContainer />
        <RecordingButtonsContainer />
        {!isRecordingCompact && <VoiceButtonContainer />}
        <AddFindButtonContainer />
      </>
    )
  };

  return (
    <>
      <PocketModeTimerContainer>
        <MapLayout
          map={!isPocketModeActive && <MapViewContainer key={viewKey} cameraPadding={cameraPadding} />}
          slots={slots}
          areNoticesFirst={isGuidanceActive}
          areControlsHidden={previewSheetHeight > 0}
          onClearAreaChange={setClearArea}
        />
      </PocketModeTimerContainer>
      <MapSheetContainer key={viewKey} />
      <VoiceRecorderContainer ownerId={MAP_VOICE_OWNER_ID} />
    </>
  );
}
