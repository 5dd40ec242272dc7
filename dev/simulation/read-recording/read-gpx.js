import { gpx } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { DEFAULT_ACCURACY_M, parsePosition, parseTimeSec } from './parse-values';
import { RecordingError } from './recording-error';

function parseXml(text) {
  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  } catch (cause) {
    throw new RecordingError(`the GPX is not well-formed XML: ${cause.message}`, { cause });
  }
}

/** Returns `{ timeSec, lat, lon, accuracyM }` for each point of every track and segment, in document order. */
export function readGpx(text) {
  const xmlDocument = parseXml(text);
  // toGeoJSON skips a point with invalid coordinates, and reads "53,9" as 53.
  Array.from(xmlDocument.getElementsByTagName('trkpt')).forEach((element, index) => {
    const attributes = { lat: element.getAttribute('lat'), lon: element.getAttribute('lon') };
    Object.entries(parsePosition(attributes, `point ${index + 1}`)).forEach(entry => element.setAttribute(...entry));
  });
  const tracks = gpx(xmlDocument).features.filter(feature => feature.properties._gpxType === 'trk');
  const coordinates = tracks.flatMap(({ geometry }) =>
    geometry.type === 'LineString' ? geometry.coordinates : geometry.coordinates.flat()
  );
  const times = tracks.flatMap(({ properties }) => properties.coordinateProperties?.times?.flat() ?? []);
  if (times.length !== coordinates.length) {
    throw new RecordingError(`each <trkpt> needs a <time>, got ${times.length} for ${coordinates.length} points`);
  }
  return coordinates.map(([lon, lat], index) => ({
    timeSec: parseTimeSec(times[index], `point ${index + 1}: time`),
    lat,
    lon,
    accuracyM: DEFAULT_ACCURACY_M
  }));
}
