import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from 'components/common/chip';
import { FILTER_NAMES } from 'helpers/finds/find-filters';
import { FilterSheet } from './filter-sheet';
import styles from './styles';

/** One chip for each filter. `choices` is the result of `listFilterChoices`; `onChange` receives the changed filter. */
export function FindFilters({ filters, choices, onChange }) {
  const { t } = useTranslation();
  const [openFilterName, setOpenFilterName] = useState(null);

  function selectValue(value) {
    setOpenFilterName(null);
    onChange({ [openFilterName]: value });
  }

  return (
    <View style={styles.chips}>
      {FILTER_NAMES.map(name => {
        const title = t(`finds.filterNames.${name}`);
        const choice = choices[name].find(({ value }) => value === filters[name]);
        return (
          <Chip
            key={name}
            label={choice?.label ?? title}
            aria-label={choice ? `${title}: ${choice.label}` : title}
            icon="menu-down"
            isSelected={Boolean(choice)}
            onPress={() => setOpenFilterName(name)}
          />
        );
      })}
      {openFilterName && (
        <FilterSheet
          name={openFilterName}
          choices={choices[openFilterName]}
          selectedValue={filters[openFilterName]}
          onSelect={selectValue}
          onDismiss={() => setOpenFilterName(null)}
        />
      )}
    </View>
  );
}
