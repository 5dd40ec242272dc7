import { UNDERSIDE_MARKINGS } from './caps';
import { createEllipsePath, createLines, createPatch, createSolid, transformParts } from './parts';

const MILKCAP = [
  createSolid('stem', 'M40 58H60L61 82Q61 88 50 88T39 82Z'),
  createLines('stemGrains', 2.6, 'M45 71v1M53 74v2M46 80v1'),
  createPatch('shade', 'M40 58H60L61 82Q61 87 55 88V69L40 67Z'),
  createSolid('underside', 'M12 40Q24 56 40 63Q50 67 60 63Q76 56 88 40Z'),
  createLines('texture', 0.9, 'M21 47 41 62M31 50 44 63M41 52 47 64M50 52V64M59 52 53 64M69 50 56 63M79 47 59 62'),
  ...transformParts('translate(48 50) scale(0.85 1)', UNDERSIDE_MARKINGS),
  createSolid(
    'fringe',
    'M11 36l-2 9 5-2 0 8 5-4 2 8 4-5 3 7 4-5 4 7 4-6 4 7 4-6 4 6 4-6 4 5 3-6 5 5 2-7 5 5 2-7 5 3 1-7 6 2-1-6 3-1Z'
  ),
  createSolid('cap', createEllipsePath(50, 36, 39, 16)),
  createLines('rim', 4, createEllipsePath(50, 36, 36.5, 13.5)),
  createLines('zones', 2.4, createEllipsePath(50, 36, 30, 11) + createEllipsePath(50, 36.5, 19, 6.5)),
  createPatch('hollow', createEllipsePath(50, 37, 20, 7)),
  createPatch('shade', createEllipsePath(50, 37, 11, 3.5))
];

export const FUNNEL_SHAPES = {
  milkcap: transformParts('rotate(-4 50 70)', MILKCAP),
  smoothFunnel: transformParts('rotate(5 50 70)', [
    createSolid('stem', 'M45 56H55L56 84Q51 90 45 85Z'),
    createSolid('underside', 'M18 33Q38 46 44 62Q50 66 56 62Q62 46 82 33Z'),
    createLines(
      'texture',
      0.9,
      'M27 37Q41 47 46 62M35 39Q44 49 48 63M44 41 49 63M56 41 51 63M65 39Q56 49 52 63M73 37Q59 47 54 62'
    ),
    createSolid('cap', createEllipsePath(50, 30, 33, 12)),
    createLines('zones', 1.6, createEllipsePath(50, 30, 23, 7.5)),
    createPatch('hollow', createEllipsePath(50, 31, 17, 5.5)),
    createPatch('shade', createEllipsePath(50, 31, 10, 3))
  ]),
  funnel: [
    createSolid('underside', 'M14 33C30 44 41 56 41 83Q48 91 57 84C58 58 70 44 87 31Z'),
    createLines('texture', 1.3, 'M25 38Q40 52 44 68M37 42Q45 54 47 64M50 42V71M63 41Q55 53 53 64M76 37Q60 51 55 68'),
    createSolid(
      'cap',
      'M12 31C10 22 22 22 28 19S42 19 50 17 66 16 73 19 92 21 88 30 78 35 72 39 58 38 51 41 38 41 32 38 15 39 12 31Z'
    ),
    createPatch('shade', 'M32 27Q50 22 70 26C62 35 42 35 32 27Z'),
    createLines('highlight', 3, 'M19 29Q22 25 29 24')
  ],
  horn: ['translate(40 87) rotate(-5)', 'translate(62 88) rotate(17) scale(0.62)'].flatMap(placement =>
    transformParts(placement, [
      createSolid('stem', 'M-8-36H8L4-1Q0 2-4-1Z'),
      createLines('texture', 1, 'M1-28 0-6'),
      createSolid('underside', 'M-23-59Q-11-48-7-31Q0-27 7-31Q11-48 23-59Z'),
      createLines('texture', 1, 'M-13-53Q-6-44-4-33M0-52V-31M13-53Q6-44 4-33'),
      createSolid('cap', 'M-26-60Q-24-69-13-69Q-2-74 10-70Q24-70 26-61Q24-52 14-53Q2-47-10-52Q-24-51-26-60Z'),
      createPatch('hollow', createEllipsePath(0, -61, 13, 4.5))
    ])
  )
};
