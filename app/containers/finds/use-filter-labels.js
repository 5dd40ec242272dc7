import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatFilterValue } from 'helpers/finds/list-filter-choices';
import { useFormatters } from 'hooks/use-formatters';
import { selectFindFilters } from 'redux-modules/find-list';
import { selectSpeciesById } from 'redux-modules/species';

/** Returns the options of `formatFilterValue`. */
export function useLabelOptions() {
  const { t, i18n } = useTranslation();
  const { formatMonth } = useFormatters();
  return { t, language: i18n.language, formatMonth, speciesById: useSelector(selectSpeciesById) };
}

/** Returns the text of each filter that is on, by filter name. */
export function useFilterLabels() {
  const options = useLabelOptions();
  const entries = Object.entries(useSelector(selectFindFilters)).filter(([, value]) => value !== null);
  return Object.fromEntries(entries.map(([name, value]) => [name, formatFilterValue(name, value, options)]));
}
