import { useDispatch, useSelector } from 'react-redux';
import { DailyMushroomCard } from 'components/species/daily-mushroom-card';
import { SCREENS } from 'config/screens';
import { getDailySpecies } from 'helpers/species/daily-species';
import { selectActiveScreenName, selectIsForeground } from 'redux-modules/app';
import { selectSpeciesList, shareDailySpecies } from 'redux-modules/species';
import { useLocalDateKey } from './use-local-date-key';

export function DailyMushroomContainer() {
  const dispatch = useDispatch();
  const isVisible = useSelector(
    state => selectIsForeground(state) && selectActiveScreenName(state) === SCREENS.settings
  );
  const species = getDailySpecies(useSelector(selectSpeciesList), useLocalDateKey(isVisible));
  return <DailyMushroomCard species={species} onShare={() => dispatch(shareDailySpecies(species))} />;
}
