export const SAMPLE_PASSCODE = '2580';
export const SAMPLE_RECOVERY_CODE = '1111 2222 3333 4444 5555 6666 7777 8888';

/** Each outing is a track on `[month, day]` with finds spread along it. */
export const SAMPLE_OUTINGS = [
  {
    name: { ru: 'За лисичками', be: 'Па лісічкі', en: 'After chanterelles' },
    date: [7, 19],
    finds: [
      { speciesId: 'cantharellus_cibarius', weightGrams: 850 },
      { speciesId: 'russula_vesca', weightGrams: 200 },
      { speciesId: 'cantharellus_cibarius', weightGrams: 1400 },
      { speciesId: 'leccinum_scabrum', weightGrams: 380 }
    ]
  },
  {
    name: { ru: 'Дальний бор', be: 'Далёкі бор', en: 'The far pinewood' },
    date: [9, 6],
    finds: [
      {
        speciesId: 'boletus_edulis',
        weightGrams: 3200,
        isSecret: true,
        notes: {
          ru: 'Одиннадцать штук во мху за просекой.',
          be: 'Адзінаццаць штук у моху за прасекай.',
          en: 'Eleven in the moss behind the firebreak.'
        }
      },
      { speciesId: 'lactarius_deliciosus', weightGrams: 1800, isSecret: true }
    ]
  },
  {
    name: { ru: 'Вокруг болота', be: 'Вакол балота', en: 'Around the marsh' },
    date: [9, 20],
    finds: [
      { speciesId: 'suillus_luteus', weightGrams: 1100 },
      {
        speciesId: 'amanita_muscaria',
        notes: {
          ru: 'Не для корзины. Рядом бывают белые.',
          be: 'Не для кошыка. Побач бываюць баравікі.',
          en: 'Not for the basket. Ceps often grow nearby.'
        }
      },
      { speciesId: 'macrolepiota_procera', weightGrams: 300 },
      { speciesId: 'imleria_badia', weightGrams: 520 },
      { speciesId: 'leccinum_aurantiacum', weightGrams: 940 }
    ]
  },
  {
    name: { ru: 'По опята', be: 'Па апенькі', en: 'Honey fungus day' },
    date: [10, 4],
    finds: [
      { speciesId: 'lepista_nuda', weightGrams: 600 },
      { speciesId: 'armillaria_mellea', weightGrams: 4200 },
      { speciesId: 'cantharellus_cibarius', weightGrams: 350 },
      { speciesId: 'boletus_edulis', weightGrams: 450 }
    ]
  }
];
