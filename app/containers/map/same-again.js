import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { SameAgain } from 'components/quick-find';
import { useSameAgainChoices } from 'containers/quick-find/use-same-again-choices';
import { ZoneWarningContainer } from 'containers/zone-warning';
import { selectCurrentPosition } from 'redux-modules/location';
import { saveQuickFind } from 'redux-modules/quick-find';
import { findUnacknowledgedZone } from 'redux-modules/zones';

export function SameAgainContainer() {
  const dispatch = useDispatch();
  const store = useStore();
  const choices = useSameAgainChoices();
  const [warning, setWarning] = useState(null);
  // Looked up on each render, so that a lock also removes a secret choice from the warning.
  const warnedChoice = choices.find(choice => choice.key === warning?.choiceKey);

  function saveChoice(choice) {
    setWarning(null);
    dispatch(saveQuickFind(choice));
  }

  function requestSave(choice) {
    const position = selectCurrentPosition(store.getState());
    const zone = position && dispatch(findUnacknowledgedZone(position));
    return zone ? setWarning({ zone, choiceKey: choice.key }) : saveChoice(choice);
  }

  return (
    <>
      {choices.length > 0 && <SameAgain choices={choices} onChoose={requestSave} />}
      {warnedChoice && (
        <ZoneWarningContainer
          zone={warning.zone}
          speciesId={warnedChoice.speciesId}
          onConfirm={() => saveChoice(warnedChoice)}
          onCancel={() => setWarning(null)}
        />
      )}
    </>
  );
}
