import { CAPPED_SHAPES } from './capped-shapes';
import { FUNNEL_SHAPES } from './funnel-shapes';
import { OTHER_SHAPES } from './other-shapes';

/** Parts by `drawing.shape`. Never remove a key: a stored species that is no longer bundled may name it. */
export const SHAPES = { ...CAPPED_SHAPES, ...FUNNEL_SHAPES, ...OTHER_SHAPES };
