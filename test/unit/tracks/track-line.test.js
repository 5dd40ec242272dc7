import { createThumbnailPath } from 'helpers/tracks/create-thumbnail-path';
import { createTrackLine, extendTrackLine, serializeLineSources } from 'helpers/tracks/track-line';
import { offsetPosition } from '../../support/routes';

const createPoint = index => ({
  lat: 54,
  lon: index,
  segment: Math.floor(index / 1000),
  isAfterGap: index % 777 === 5
});

describe('track line', () => {
  it('draws each link once, dashed across a gap and not at all across a pause', () => {
    const points = Array.from({ length: 4500 }, (_, index) => createPoint(index));
    const sources = serializeLineSources(createTrackLine(points));
    const links = sources
      .flatMap(json => JSON.parse(`[${json}]`))
      .flatMap(({ geometry: { coordinates }, properties }) =>
        coordinates.slice(1).map(([lon], index) => [coordinates[index][0], lon, properties.isGap])
      )
      .sort(([first], [second]) => first - second);
    expect(sources.filter(Boolean)).toHaveLength(4);
    expect(links).toEqual(
      points.filter(({ lon }) => lon % 1000 > 0).map(({ lon, isAfterGap }) => [lon - 1, lon, isAfterGap])
    );
  });

  it('changes only the tail for a new point, and nothing for a repeated position', () => {
    const line = createTrackLine(Array.from({ length: 100 }, (_, index) => createPoint(index)));
    expect(extendTrackLine(line, createPoint(100)).tiers).toBe(line.tiers);
    expect(extendTrackLine(line, createPoint(99))).toBe(line);
  });
});

describe('createThumbnailPath', () => {
  it('centres the shape north up in true proportions, with a subpath per segment', () => {
    const points = [
      [0, 0, 0],
      [0, 1000, 0],
      [500, 1000, 1]
    ].map(([eastM, northM, segment]) => ({ ...offsetPosition({ lat: 54, lon: 27 }, { eastM, northM }), segment }));
    expect(createThumbnailPath(points)).toBe('M25 100L25 100L25 0M75 0L75 0');
  });
});
