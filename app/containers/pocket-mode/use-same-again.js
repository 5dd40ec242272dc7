import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useSameAgainChoices } from 'containers/quick-find/use-same-again-choices';
import { selectCurrentPosition } from 'redux-modules/location';
import { saveQuickFind } from 'redux-modules/quick-find';
import { acknowledgeZoneWarning, findUnacknowledgedZone } from 'redux-modules/zones';

/** Returns the `findChoices`, and the `zoneNotice` that interrupts a save. A sheet's buttons would take a leg's taps. */
export function useSameAgain() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const choices = useSameAgainChoices();
  const position = useSelector(selectCurrentPosition);
  const [warning, setWarning] = useState(null);
  const warnedChoice = choices.find(choice => choice.key === warning?.choiceKey);

  function requestSave(choice) {
    const zone = position && dispatch(findUnacknowledgedZone(position));
    setWarning(zone && { level: zone.level, choiceKey: choice.key });
    if (!zone) {
      dispatch(saveQuickFind(choice));
    }
  }

  function confirmWarning() {
    dispatch(acknowledgeZoneWarning(warning.level));
    requestSave(warnedChoice);
  }

  return {
    findChoices: choices.map(choice => ({ ...choice, onHold: () => requestSave(choice) })),
    zoneNotice: warnedChoice && {
      key: 'zoneWarning',
      icon: 'radioactive',
      text: t(`zones.findWarnings.${warning.level}`),
      actions: [
        { label: t('zones.saveAnyway'), onPress: confirmWarning },
        { label: t('common.cancel'), onPress: () => setWarning(null) }
      ]
    }
  };
}
