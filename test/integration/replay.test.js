import { findZone } from 'helpers/zones/find-zone';
import { BUILT_IN_WALK } from '../../dev/simulation/built-in-walk';
import { replayRoute } from '../../tools/replay/replay-route';

describe('built-in walk', () => {
  it('crosses from a low zone into an elevated one', () => {
    expect([BUILT_IN_WALK[0], BUILT_IN_WALK.at(-1)].map(fix => findZone(fix).level)).toEqual(['low', 'elevated']);
  });

  it('replays as one segment with one promising mark and loops that the shortest way back omits', async () => {
    const result = await replayRoute(BUILT_IN_WALK);
    expect(result).toMatchObject({ segmentCount: 1, promisingMarkCount: 1 });
    expect(result.movingSec).toBeLessThan(BUILT_IN_WALK.at(-1).elapsedSec - 600);
    expect(result.returnDistanceM / result.distanceM).toBeCloseTo(1);
    expect(result.shortestReturnDistanceM).toBeLessThan(0.7 * result.distanceM);
  });
});
