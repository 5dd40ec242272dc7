import { listSpeciesStatuses } from 'helpers/species/list-species-statuses';
import { findZone } from 'helpers/zones/find-zone';
import { isWarningLevel } from 'helpers/zones/zone-levels';
import { isScannerGuess } from './get-find-name';

const listStatuses = species => (species ? listSpeciesStatuses(species) : []);

/** Any other status could make a wrongly identified mushroom look safer than it is. */
export function listWarningStatuses(species) {
  return listStatuses(species).filter(status => ['poisonous', 'deadly', 'redListed'].includes(status));
}

export function listDeadlyLookAlikes(species, speciesById) {
  return (species?.similarSpeciesIds ?? []).map(id => speciesById[id]).filter(lookAlike => lookAlike?.isDeadly);
}

/**
 * Returns what the app says about a find: its `zoneLevel` from elevated up or null, the `statuses` of its species that
 * contradict neither that nor a scanner's guess, `hasHighestUptake`, and the `deadlyLookAlikes` of a guess.
 */
export function describeFind(find, speciesById) {
  const species = speciesById[find.speciesId];
  const level = findZone(find)?.level;
  const zoneLevel = isWarningLevel(level) ? level : null;
  const isGuess = isScannerGuess(find);
  const statuses = isGuess ? listWarningStatuses(species) : listStatuses(species);
  return {
    zoneLevel,
    isGuess,
    statuses: statuses.filter(status => !(zoneLevel && status === 'edible')),
    hasHighestUptake: species?.caesiumUptake === 'highest',
    deadlyLookAlikes: isGuess ? listDeadlyLookAlikes(species, speciesById) : []
  };
}
