import oblastAreas from 'assets/data/overview-oblasts.json';
import { createPolygonSearch } from './create-polygon-search';
import { isInsideBelarus } from './is-inside-belarus';

export const OBLASTS = [
  { id: 'brest', name: { ru: 'Брестская область', be: 'Брэсцкая вобласць', en: 'Brest oblast' } },
  { id: 'vitebsk', name: { ru: 'Витебская область', be: 'Віцебская вобласць', en: 'Vitebsk oblast' } },
  { id: 'gomel', name: { ru: 'Гомельская область', be: 'Гомельская вобласць', en: 'Gomel oblast' } },
  { id: 'grodno', name: { ru: 'Гродненская область', be: 'Гродзенская вобласць', en: 'Grodno oblast' } },
  { id: 'minsk', name: { ru: 'Минская область', be: 'Мінская вобласць', en: 'Minsk oblast' } },
  { id: 'mogilev', name: { ru: 'Могилёвская область', be: 'Магілёўская вобласць', en: 'Mogilev oblast' } }
];

const searchOblasts = createPolygonSearch(oblastAreas.features);

/** Returns the id of the oblast at `position`, or null outside Belarus. The city of Minsk belongs to 'minsk'. */
export function findOblastId(position) {
  // The oblast polygons cover the whole country and extend beyond its border.
  return isInsideBelarus(position) ? searchOblasts(position)[0].id : null;
}
