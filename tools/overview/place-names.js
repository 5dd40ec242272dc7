/** Keyed by the `name` attribute in Natural Earth. */
export const RIVER_NAMES = {
  Daugava: { ru: 'Западная Двина', be: 'Заходняя Дзвіна', en: 'Western Dvina' },
  Dnipro: { ru: 'Днепр', be: 'Дняпро', en: 'Dnieper' },
  Mukhavyets: { ru: 'Мухавец', be: 'Мухавец', en: 'Mukhavyets' },
  Neris: { ru: 'Вилия', be: 'Вілія', en: 'Viliya' },
  Pripyat: { ru: 'Припять', be: 'Прыпяць', en: 'Pripyat' }
};

/** `coordinates` keep each label on a portrait screen that shows all of Belarus. */
export const NEIGHBOUR_COUNTRIES = [
  { coordinates: [26.2, 56.6], names: { ru: 'Латвия', be: 'Латвія', en: 'Latvia' } },
  { coordinates: [24.4, 55.15], names: { ru: 'Литва', be: 'Літва', en: 'Lithuania' } },
  { coordinates: [21.9, 52.95], names: { ru: 'Польша', be: 'Польшча', en: 'Poland' } },
  { coordinates: [31.7, 56.35], names: { ru: 'Россия', be: 'Расія', en: 'Russia' } },
  { coordinates: [33.2, 52.75], names: { ru: 'Россия', be: 'Расія', en: 'Russia' } },
  { coordinates: [28, 50.85], names: { ru: 'Украина', be: 'Украіна', en: 'Ukraine' } }
];
