import { CONICAL_CAP, CONVEX_CAP, DOMED_CAP, FLAT_CAP, GILLS, PORES, SPINES, UMBONATE_CAP } from './caps';
import { createEllipsePath, createLines, createSolid, transformParts } from './parts';
import { STEM, STOUT_STEM } from './stems';

const STEM_HEIGHT = 46;

/** Assembles a mushroom whose stem base is at the origin of `placement`. */
function createMushroom({
  cap,
  underside = GILLS,
  stem = STEM,
  capScale = 1,
  stemScale: [stemScaleX, stemScaleY] = [1, 1],
  placement = 'translate(51 86) rotate(-4)'
}) {
  return transformParts(`${placement} translate(0 ${-STEM_HEIGHT * stemScaleY})`, [
    ...transformParts(`scale(${capScale})`, underside),
    ...transformParts(`scale(${stemScaleX} ${stemScaleY})`, stem),
    ...transformParts(`scale(${capScale})`, cap)
  ]);
}

const CLUSTER_PLACEMENTS = [
  'translate(50 78) rotate(2) scale(0.62)',
  'translate(42 80) rotate(-24) scale(0.46)',
  'translate(58 82) rotate(27) scale(0.44)'
];

const LOG = [
  createSolid('wood', 'M20 75H80V91H20C12 91 12 75 20 75Z'),
  createLines('texture', 1.2, 'M22 81H44M36 86H68M54 80H70'),
  createSolid('cutWood', createEllipsePath(80, 83, 6, 8)),
  createSolid('snow', 'M15 78Q16 72 26 73T50 74 78 74Q74 81 64 79T44 80 28 79 15 78Z')
];

export const CAPPED_SHAPES = {
  stoutBolete: createMushroom({ cap: DOMED_CAP, underside: PORES, stem: STOUT_STEM, stemScale: [1, 0.92] }),
  tallBolete: createMushroom({ cap: DOMED_CAP, underside: PORES, capScale: 0.82, stemScale: [1.1, 1.12] }),
  bolete: createMushroom({ cap: CONVEX_CAP, underside: PORES, capScale: '1 1.2', stemScale: [1.2, 0.88] }),
  flatBolete: createMushroom({ cap: FLAT_CAP, underside: PORES, capScale: '1 1.1', stemScale: [1, 0.9] }),
  toothed: createMushroom({ cap: FLAT_CAP, underside: SPINES, stemScale: [1.25, 0.92] }),
  brittlegill: createMushroom({ cap: FLAT_CAP, stemScale: [1.2, 0.96] }),
  convex: createMushroom({ cap: CONVEX_CAP, stemScale: [1.35, 0.92] }),
  button: createMushroom({ cap: DOMED_CAP, capScale: '0.92 1.05', stemScale: [1.25, 0.8] }),
  umbonate: createMushroom({ cap: UMBONATE_CAP }),
  conical: createMushroom({ cap: CONICAL_CAP, capScale: 0.82, stemScale: [0.85, 1.06] }),
  smallConical: [
    ...createMushroom({
      cap: CONICAL_CAP,
      stemScale: [0.7, 1.7],
      placement: 'translate(44 86) rotate(-6) scale(0.62)'
    }),
    ...createMushroom({ cap: CONICAL_CAP, stemScale: [0.8, 1.4], placement: 'translate(63 87) rotate(14) scale(0.42)' })
  ],
  amanita: createMushroom({ cap: CONVEX_CAP, capScale: '0.96 1.04', stemScale: [0.88, 1.1] }),
  parasol: createMushroom({ cap: UMBONATE_CAP, capScale: '1.05 0.85', stemScale: [0.55, 1.24] }),
  cluster: [
    ...CLUSTER_PLACEMENTS.flatMap(placement =>
      createMushroom({ cap: CONVEX_CAP, capScale: '1.05 1.25', stemScale: [0.8, 1.75], placement })
    ),
    ...LOG
  ]
};
