import { createLines, createPatch, createSolid, transformParts } from './parts';

const THIN_STEM = createSolid('stem', 'M46 50H54L56 85Q50 90 44 85Z');
const THICK_STEM = [
  createSolid('stem', 'M40 56H60Q59 72 64 83Q62 89 50 88T36 83Q41 72 40 56Z'),
  createLines('texture', 1, 'M46 72 44 84M54 70 57 84')
];
const INK = createSolid('underside', 'M31 58H69L70 64Q71 73 68 73T65 65L58 64H40Q40 77 37 77T35 65L30 64Z');

const SHELF = [
  createSolid('underside', 'M0-2H54C48 10 18 11 0 17Z'),
  createLines('texture', 0.9, 'M2 14 16 4M2 14 30 5M2 14 43 5'),
  createSolid('cap', 'M0-6C10-16 46-16 55-4Q57 2 47 2Q40 7 30 4Q20 7 12 3Q2 4 0-6Z'),
  createLines('zones', 2.2, 'M10-4Q28 2 46-4')
];

export const OTHER_SHAPES = {
  bracket: [
    createSolid('wood', 'M15 14 22 10 28 14 35 11Q33 62 40 88Q24 92 9 88Q17 62 15 14Z'),
    createLines('texture', 1.3, 'M21 20V42M19 52 17 80M26 66V84'),
    ...transformParts('translate(30 67) scale(0.85)', SHELF),
    ...transformParts('translate(28 46) scale(1.12)', SHELF),
    ...transformParts('translate(28 26) scale(0.85)', SHELF)
  ],
  morel: [
    ...THICK_STEM,
    createSolid('cap', 'M50 10C64 10 73 34 72 48Q71 64 50 64T28 48C27 34 36 10 50 10Z'),
    createLines(
      'pits',
      6,
      'M46 18v3M55 18v4M39 28l-1 5M49 29v5M60 29l1 4M35 42v6M44 41v4M54 42v4M65 41v6M42 54v2M51 54v4M60 53v3'
    )
  ],
  thimble: [
    createSolid('stem', 'M43 36H57L60 84Q50 91 40 84Z'),
    createLines('texture', 1, 'M45 56h6M49 64h7M44 72h7M49 80h7'),
    createSolid('cap', 'M50 11C64 11 68 30 68 44Q59 49 50 45Q41 49 32 44C32 30 36 11 50 11Z'),
    createLines('folds', 1.8, 'M42 19q-4 6-3 11t-2 12M47 16q-3 7-1 13t-2 13M53 16q2 7-1 13t2 12M58 19q3 6 1 11t4 12')
  ],
  brain: [
    ...THICK_STEM,
    createSolid(
      'cap',
      'M22 58C10 52 16 38 23 36 20 24 33 17 41 21 47 11 62 15 65 22 77 20 83 32 78 39 89 46 84 60 75 60 70 69 57 66 51 63 42 69 26 68 22 58Z'
    ),
    createLines(
      'folds',
      2.2,
      'M23 46q6-7 10 0t9-1M31 33q4-8 9-2t9-4 9 0M30 57q5-5 10 0t9-4M43 39q6-5 9 1t10-2 9-5M53 49q5 8 10 2t12-2M60 59h7M68 42h6'
    )
  ],
  cauliflower: [
    createSolid(
      'cap',
      'M24 85C10 84 8 70 14 64 7 55 14 43 22 43 20 31 32 25 39 29 44 19 58 20 62 29 72 25 81 33 79 43 89 45 92 57 86 64 93 73 87 85 76 85Q50 91 24 85Z'
    ),
    createPatch('shade', 'M13 76Q50 86 88 74Q85 85 76 85Q50 91 24 85Q15 84 13 76Z'),
    createLines(
      'folds',
      2,
      'M31 41q3-7 8-2t9-3 9 1 10 2M20 55q4-7 9-2t9-3 8 2M53 49q4-6 8 0t8 1 10 4M21 69q4-7 9-2t9-3 9 0 8-3M62 64q4-5 8 0t9 3M31 79q4-6 9-2t9-2 9 1 10 0'
    )
  ],
  puffball: [
    createSolid('cap', 'M50 18C82 18 86 50 68 62Q63 68 64 83Q50 92 36 83Q37 68 32 62C14 50 18 18 50 18Z'),
    createPatch('shade', 'M66 22C82 30 82 52 68 62Q63 68 64 83L55 87Q54 66 62 57Q76 42 66 22Z'),
    createLines(
      'capGrains',
      2.6,
      'M50 24h.1M40 27h.1M60 27h.1M31 34h.1M46 33h.1M55 34h.1M68 35h.1M38 39h.1M28 45h.1M50 43h.1M62 43h.1M72 46h.1M41 50h.1M34 55h.1M56 53h.1M65 54h.1M47 60h.1'
    )
  ],
  earthball: [
    createSolid('cap', 'M50 30C94 30 96 86 56 87H44C4 86 6 30 50 30Z'),
    createPatch('shade', 'M72 36C92 52 86 86 56 87H44Q30 86 23 78C56 86 82 66 72 36Z'),
    createSolid('hollow', 'M39 40 46 39 50 35 54 39 62 39 57 44 58 48 50 46 43 48 44 44Z'),
    createLines(
      'capScales',
      3.6,
      'M30 45l2-1M24 58l1-2M35 55h2M47 56h3M60 55h2M68 45l2 1M73 59l1 2M29 69l2 1M41 67h3M55 67h3M67 71l2-1M38 79h2M53 79h3'
    )
  ],
  shaggyInkcap: [
    THIN_STEM,
    INK,
    createSolid('cap', 'M50 9C66 9 67 38 69 60L63 57 59 62 54 58 49 62 44 58 39 62 36 57 31 60C33 38 34 9 50 9Z'),
    createPatch('center', 'M40 16Q50 3 60 16L55 15 51 19 46 15Z'),
    createLines(
      'capScales',
      1.6,
      'M40 25q2 5 5 0M53 24q2 5 5 0M46 33q2 5 5 0M37 38q2 5 5 0M57 37q2 5 5 0M47 44q2 5 5 0M38 50q2 5 5 0M57 49q2 5 5 0'
    )
  ],
  inkcap: [
    THIN_STEM,
    ...transformParts('translate(-10 0) scale(1.2 1)', [INK]),
    createSolid('cap', 'M50 14C70 14 70 42 76 60Q50 65 24 60C30 42 30 14 50 14Z'),
    createPatch('center', 'M38 20Q50 8 62 20Q50 28 38 20Z'),
    createLines('capFibres', 1.2, 'M39 28 32 57M45 29 41 59M50 30V59M55 29 59 59M61 28 68 57')
  ]
};
