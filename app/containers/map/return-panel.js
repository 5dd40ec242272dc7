import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmationSheet } from 'components/common/confirmation-sheet';
import { Notice } from 'components/common/notice';
import { ReturnPanel } from 'components/guidance/return-panel';
import {
  endReturn,
  selectGuidance,
  selectHasCompassHeading,
  selectHeadingDeg,
  selectIsGuidanceCurrent,
  selectIsShortestReturn,
  selectReturnStatus,
  setShortestReturn
} from 'redux-modules/guidance';
import { requireUnlock } from 'redux-modules/secrets';

function GuidancePanelContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const guidance = useSelector(selectGuidance);
  const isCurrent = useSelector(selectIsGuidanceCurrent);
  const headingDeg = useSelector(selectHeadingDeg);
  const hasCompass = useSelector(selectHasCompassHeading);
  const isShortest = useSelector(selectIsShortestReturn);
  return (
    <>
      <ReturnPanel
        guidance={guidance}
        isCurrent={isCurrent}
        headingDeg={headingDeg}
        hasCompass={hasCompass}
        isShortest={isShortest}
        onShortestChange={value => dispatch(setShortestReturn(value))}
        onEnd={() => setIsConfirmingEnd(true)}
      />
      {isConfirmingEnd && (
        <ConfirmationSheet
          title={t('guidance.endTitle')}
          body={t('guidance.endBody')}
          confirmLabel={t('guidance.endConfirm')}
          onConfirm={() => dispatch(endReturn())}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </>
  );
}

export function ReturnPanelContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectReturnStatus);
  const dismissNotice = () => dispatch(endReturn());
  switch (status) {
    case 'active':
      return <GuidancePanelContainer />;
    case 'arrived':
      return <Notice icon="flag-checkered" text={t('guidance.arrived')} onDismiss={dismissNotice} />;
    case 'suspended':
      return (
        <Notice
          icon="lock-outline"
          text={t('guidance.suspended')}
          actionLabel={t('guidance.resume')}
          onAction={() => dispatch(requireUnlock())}
          onDismiss={dismissNotice}
        />
      );
    default:
      return null;
  }
}
