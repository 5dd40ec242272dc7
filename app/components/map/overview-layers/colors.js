import { SCHEME_COLORS } from 'helpers/map/scheme-colors';

/** Yellow, orange and red are left to the zones. */
export const OVERVIEW_COLORS = {
  land: '#EBF0DE',
  urban: '#E0DCCF',
  water: SCHEME_COLORS.water,
  river: '#6CAFDB',
  waterLabel: SCHEME_COLORS.waterLabel,
  railway: '#9A9A8E',
  road: '#FFFFFF',
  roadCasing: '#A79F88',
  boundary: '#7C8274',
  abroad: '#8F8B8C',
  halo: 'rgba(255, 255, 255, 0.85)'
};
