import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from 'hooks/use-formatters';
import { selectIsReturning, startReturn } from 'redux-modules/guidance';
import { selectActiveTrack, selectWalkStart } from 'redux-modules/recording';
import { openSmsScreen } from 'redux-modules/sms';
import { dismissWalkWarning, selectBatteryPercent, selectWalkWarning } from 'redux-modules/walk-warnings';

const ICONS = { battery: 'battery-alert-variant-outline', sunset: 'weather-sunset-down' };

const selectReturnTrackId = state =>
  selectWalkStart(state) && !selectIsReturning(state) ? selectActiveTrack(state).id : null;

/** Returns `{ icon, text, actions, onDismiss }` of the battery or sunset warning, or null. */
export function useWalkWarning() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const dispatch = useDispatch();
  const warning = useSelector(selectWalkWarning);
  const percent = useSelector(selectBatteryPercent);
  const trackId = useSelector(selectReturnTrackId);
  if (!warning) {
    return null;
  }
  const onDismiss = () => dispatch(dismissWalkWarning());

  function startWayBack() {
    onDismiss();
    dispatch(startReturn(trackId));
  }

  return {
    icon: ICONS[warning.type],
    text: t(`walkWarnings.${warning.type}`, { percent, time: warning.sunsetAt && formatTime(warning.sunsetAt) }),
    actions: [
      trackId && { label: t('walkWarnings.goBack'), onPress: startWayBack },
      { label: t('walkWarnings.sms'), onPress: () => dispatch(openSmsScreen()) }
    ].filter(Boolean),
    onDismiss
  };
}
