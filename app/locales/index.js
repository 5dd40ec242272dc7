import editor from './areas/editor.json';
import finds from './areas/finds.json';
import general from './areas/general.json';
import guidance from './areas/guidance.json';
import map from './areas/map.json';
import recording from './areas/recording.json';
import region from './areas/region.json';
import scanner from './areas/scanner.json';
import system from './areas/system.json';
import transfer from './areas/transfer.json';

const AREAS = [editor, finds, general, guidance, map, recording, region, scanner, system, transfer];

const mergeAreas = language => ({ translation: Object.assign({}, ...AREAS.map(area => area[language])) });

export const resources = { ru: mergeAreas('ru'), be: mergeAreas('be'), en: mergeAreas('en') };
