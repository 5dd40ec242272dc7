import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from 'components/common/notice';
import { TOUCH_LOCK_ICON } from 'components/pocket-mode';
import { describeInterruption } from 'helpers/tracks/describe-interruption';
import { selectLocationStatus } from 'redux-modules/location';
import {
  dismissAutoFinishNotice,
  dismissInterruptionNotice,
  dismissScreenLockHint,
  selectAutoFinish,
  selectHasUnsavedChanges,
  selectInterruptionSec,
  selectIsScreenLockHintShown
} from 'redux-modules/recording';
import { selectIsGuidanceActive, selectIsReturning, startReturn } from 'redux-modules/guidance';

/** A small phone has no room for another notice between the location notice and the return panel. */
const selectIsNoticeDeferred = state => selectIsGuidanceActive(state) && selectLocationStatus(state) !== 'good';

function AutoFinishNoticeContainer({ trackId, reason }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isReturning = useSelector(selectIsReturning);

  function startWayBack() {
    dispatch(dismissAutoFinishNotice());
    dispatch(startReturn(trackId));
  }

  return (
    <Notice
      icon="flag-checkered"
      text={t(`recording.autoFinished.${reason}`)}
      actionLabel={t('recording.returnAlong')}
      onAction={isReturning ? undefined : startWayBack}
      onDismiss={() => dispatch(dismissAutoFinishNotice())}
    />
  );
}

/** Shows the most urgent of the recording's notices. */
export function RecordingNoticeContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasUnsavedChanges = useSelector(selectHasUnsavedChanges);
  const autoFinish = useSelector(selectAutoFinish);
  const interruptionSec = useSelector(state => (selectIsNoticeDeferred(state) ? null : selectInterruptionSec(state)));
  const isHintShown = useSelector(state => selectIsScreenLockHintShown(state) && !selectIsGuidanceActive(state));

  if (hasUnsavedChanges) {
    return <Notice tone="danger" text={t('recording.unsaved')} />;
  }
  if (autoFinish) {
    return <AutoFinishNoticeContainer {...autoFinish} />;
  }
  if (interruptionSec !== null) {
    return (
      <Notice
        tone="warning"
        icon="timer-pause-outline"
        text={describeInterruption(interruptionSec, t)}
        onDismiss={() => dispatch(dismissInterruptionNotice())}
      />
    );
  }
  return (
    isHintShown && (
      <Notice
        icon={TOUCH_LOCK_ICON}
        text={t('recording.screenLockHint')}
        onDismiss={() => dispatch(dismissScreenLockHint())}
      />
    )
  );
}
