import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmationSheet } from 'components/common/confirmation-sheet';
import { Notice } from 'components/common/notice';
import { LineLevelNotice } from 'components/guidance/go-here';
import { GuidancePanel } from 'components/guidance/guidance-panel';
import { useLineLevel } from 'containers/guidance/use-line-level';
import { useTargetTitle } from 'containers/guidance/use-target-title';
import {
  endGuidance,
  isStartTarget,
  selectCurrentReading,
  selectGuidanceStatus,
  selectGuidanceTarget,
  selectIsShortestWay,
  selectReading,
  setShortestWay
} from 'redux-modules/guidance';
import { selectHasCompassHeading, selectHeadingDeg } from 'redux-modules/heading';
import { selectLocationStatus } from 'redux-modules/location';
import { requestStop, selectActiveTrack } from 'redux-modules/recording';
import { requireUnlock } from 'redux-modules/secrets';

function LineLevelNoticeContainer({ destination, onDismiss }) {
  const level = useLineLevel(destination);
  return level && <LineLevelNotice level={level} onDismiss={onDismiss} />;
}

function ActiveGuidanceContainer({ getTextKey }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const title = useTargetTitle();
  const target = useSelector(selectGuidanceTarget);
  const reading = useSelector(selectReading);
  const isCurrent = useSelector(selectCurrentReading) !== null;
  const isDisturbed = useSelector(selectLocationStatus) === 'disturbed';
  const headingDeg = useSelector(selectHeadingDeg);
  const hasCompass = useSelector(selectHasCompassHeading);
  const isShortest = useSelector(selectIsShortestWay);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  // Without a current position, Go here could not say which levels the line enters.
  const [isLevelNoticeDue, setIsLevelNoticeDue] = useState(!isCurrent);
  return (
    <>
      {isLevelNoticeDue && target.type !== 'track' && target.position && (
        <LineLevelNoticeContainer destination={target.position} onDismiss={() => setIsLevelNoticeDue(false)} />
      )}
      <GuidancePanel
        {...{ title, reading, isCurrent, isDisturbed, headingDeg, hasCompass, isShortest }}
        // The recording panel shows the same straight line.
        hasDirectLine={!target.details?.isRecording}
        endLabel={t(getTextKey('end'))}
        onShortestChange={value => dispatch(setShortestWay(value))}
        onEnd={() => setIsConfirmingEnd(true)}
      />
      {isConfirmingEnd && (
        <ConfirmationSheet
          title={t(getTextKey('endTitle'))}
          body={t(getTextKey('endBody'))}
          confirmLabel={t('guidance.endConfirm')}
          onConfirm={() => dispatch(endGuidance())}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </>
  );
}

export function GuidancePanelContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectGuidanceStatus);
  const isReturn = useSelector(state => isStartTarget(selectGuidanceTarget(state)?.type));
  const hasActiveTrack = useSelector(state => selectActiveTrack(state) !== null);
  const getTextKey = name => (isReturn ? `guidance.${name}` : `goHere.${name}`);
  const dismissNotice = () => dispatch(endGuidance());

  function finishTrack() {
    dismissNotice();
    dispatch(requestStop());
  }

  switch (status) {
    case 'active':
      return <ActiveGuidanceContainer getTextKey={getTextKey} />;
    case 'arrived':
      return (
        <Notice
          icon="flag-checkered"
          text={t(getTextKey('arrived'))}
          actionLabel={t('guidance.finishTrack')}
          onAction={isReturn && hasActiveTrack ? finishTrack : undefined}
          onDismiss={dismissNotice}
        />
      );
    case 'suspended':
      return (
        <Notice
          icon="lock-outline"
          text={t(getTextKey('suspended'))}
          actionLabel={t('guidance.resume')}
          onAction={() => dispatch(requireUnlock())}
          onDismiss={dismissNotice}
        />
      );
    default:
      return null;
  }
}
