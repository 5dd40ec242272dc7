/** The species most often picked in Belarus, commonest first. */
export const COMMON_SPECIES_IDS = [
  'boletus_edulis',
  'cantharellus_cibarius',
  'leccinum_scabrum',
  'leccinum_aurantiacum',
  'suillus_luteus',
  'armillaria_mellea',
  'imleria_badia',
  'lactarius_deliciosus',
  'xerocomus_subtomentosus',
  'russula_vesca',
  'lactarius_resimus',
  'lactarius_torminosus'
];
