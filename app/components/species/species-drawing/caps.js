import { createEllipsePath, createLines, createPatch, createSolid } from './parts';

// The origin of these parts is the centre of the cap's rim.

const CAP_MARKINGS = [
  createLines(
    'capGrains',
    1.8,
    'M-25-5h.1M-17-11h.1M-12-5h.1M-7-14h.1M-1-8h.1M4-16h.1M9-6h.1M14-12h.1M21-6h.1M28-3h.1'
  ),
  createLines('cracks', 1.3, 'M-29-6l9-3 9 3 10-4 10 4 10-4 10 4M-20-9l2-6M-11-6l-1 4M-1-10v-4M9-6l1 4M19-10l-2-5'),
  createLines('warts', 5.5, 'M-25-5h.1M-12-14h.1M-3-6h.1M5-16h.1M19-10h.1'),
  createLines('warts', 3.2, 'M-15-5h.1M-21-12h.1M-3-17h.1M9-7h.1M13-16h.1M28-4h.1')
];

export const DOMED_CAP = [
  createSolid('cap', 'M-35 0C-36-39 36-39 35 0Q35 5 29 4Q0-2-29 4Q-35 5-35 0Z'),
  createPatch('center', 'M-16-26Q0-32 16-26C12-15-12-15-16-26Z'),
  createPatch('stain', 'M14 1C14-10 30-14 34-5Q36 5 29 4Z'),
  createPatch('shade', 'M14-27C28-22 35-12 35 0Q35 5 29 4L20 2.5Q27-12 14-27Z'),
  createLines('highlight', 3.5, 'M-26-9Q-22-20-10-23'),
  ...CAP_MARKINGS
];

export const CONVEX_CAP = [
  createSolid('cap', 'M-37 1C-33-29 33-29 37 1Q37 4 33 3Q0-4-33 3Q-37 4-37 1Z'),
  createPatch('center', 'M-21-17Q0-26 21-17C18-4-18-4-21-17Z'),
  createPatch('shade', 'M15-19.5C27-16 35-9 37 1Q37 4 33 3L23 1Q26-10 15-19.5Z'),
  createLines('highlight', 3, 'M-28-6Q-22-15-11-17'),
  createLines('gloss', 2.6, 'M-27-7Q-22-14-14-16M-8-17.5h1'),
  ...CAP_MARKINGS
];

export const FLAT_CAP = [
  createSolid('cap', 'M-37 1C-39-13-25-20-12-18Q0-15 12-18C25-20 39-13 37 1Q36 3 33 2Q0-5-33 2Q-36 3-37 1Z'),
  createPatch('center', 'M-20-18Q-14-18.5-12-18Q0-15 12-18Q14-18.5 20-18C22-3-22-3-20-18Z'),
  createPatch('shade', 'M-14-18Q0-15 14-18C10-10-10-10-14-18Z'),
  createLines('highlight', 3, 'M-32-4Q-30-12-22-14'),
  createLines('gloss', 2.6, 'M-31-5Q-29-12-22-13'),
  ...CAP_MARKINGS
];

export const UMBONATE_CAP = [
  createSolid('cap', 'M-37 2C-34-10-22-16-10-18C-5-26 5-26 10-18C22-16 34-10 37 2Q35 4 32 3Q0-4-32 3Q-35 4-37 2Z'),
  createPatch('center', 'M-10-18C-5-26 5-26 10-18Q0-11-10-18Z'),
  createPatch('shade', 'M10-18C22-16 34-10 37 2Q35 4 32 3L23 1Q22-10 10-18Z'),
  createLines(
    'capFibres',
    1.2,
    'M-11-15Q-24-10-29-1M-7-14Q-15-9-18-3M-3-14l-4 10M3-14l4 10M7-14Q15-9 18-3M11-15Q24-10 29-1'
  ),
  createLines(
    'capScales',
    2.2,
    'M-29-3l3-1M-21-10l3-1M-17-4h3M-11-11l3 1M-5-5h3M1-10h3M8-4h3M12-11l3 1M19-4l3 1M22-9l2 1M29-2l2 1'
  ),
  ...CAP_MARKINGS
];

export const CONICAL_CAP = [
  createSolid('cap', 'M-36 2C-30-10-16-15-7-28Q0-37 7-28C16-15 30-10 36 2Q35 4 31 3Q0-4-31 3Q-35 4-36 2Z'),
  createPatch('shade', 'M7-28C16-15 30-10 36 2Q35 4 31 3L20 1Q14-12 7-28Z'),
  createLines('highlight', 3, 'M-22-7Q-11-15-5-24'),
  createLines('capFibres', 1.5, 'M-6-22Q-14-10-26-1M-3-20-13-3M0-24V-4M3-20 13-3M6-22Q14-10 26-1')
];

const UNDERSIDE = createSolid('underside', createEllipsePath(0, 2, 34, 9));

export const UNDERSIDE_MARKINGS = [
  createPatch('bruise', createEllipsePath(20, 5.5, 6, 2.5)),
  createSolid('droplets', 'M-22 7q5 8 0 8t0-8ZM20 8q6 10 0 10t0-10Z')
];

export const PORES = [
  UNDERSIDE,
  createLines('texture', 1.5, 'M-27 5h.1M-22 7h.1M-19 4h.1M-15 8h.1M-12 4h.1M12 4h.1M15 8h.1M19 4h.1M22 7h.1M27 5h.1'),
  ...UNDERSIDE_MARKINGS
];

export const GILLS = [
  UNDERSIDE,
  createLines('texture', 0.9, 'M-31 5 0 1 31 5M-26 7.5 0 1 26 7.5M-19 9 0 1 19 9M-12 10 0 1 12 10'),
  ...UNDERSIDE_MARKINGS
];

export const SPINES = [
  createSolid(
    'underside',
    'M-35 0l2 10 3-5 2 9 3-7 3 9 3-8 3 9 3-8 3 9 3-8H7l3 8 3-9 3 8 3-9 3 8 3-9 3 7 2-9 3 5 2-10Q0-9-35 0Z'
  ),
  createLines('texture', 1.2, 'M-27 3v3M-21 2v4M-16 4v4M-11 1v4M11 1v4M16 4v4M21 2v4M27 3v3')
];
