export const GPX_CREATOR = 'Baravik';

export const GPX_HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1">
`;

export const GPX_FOOTER = '</gpx>\n';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** XML 1.0 has no way to write the other control characters, U+FFFE or U+FFFF. */
const escapeText = text => text.replace(/[^\t\n\r -\ufffd]/g, '').replace(/[&<>]/g, character => ENTITIES[character]);

const formatElement = (name, text) => (text ? `<${name}>${escapeText(text)}</${name}>` : '');

/** xsd:decimal has no exponent. Any other value keeps every digit, so that an import recognises it. */
const formatDegrees = degrees => (Math.abs(degrees) < 1e-6 ? degrees.toFixed(12) : degrees);

function formatPoint(name, { lat, lon }, timeMs, children = '') {
  const time = new Date(timeMs).toJSON();
  // The schema excludes longitude 180, and years that ISO 8601 writes with a sign.
  const attributes = `lat="${formatDegrees(lat)}" lon="${formatDegrees(lon === 180 ? -180 : lon)}"`;
  return `<${name} ${attributes}>${/^[1-9]/.test(time) ? `<time>${time}</time>` : ''}${children}</${name}>\n`;
}

/** Every waypoint of a file must precede its first track. */
export function formatGpxWaypoint(find, name) {
  return formatPoint('wpt', find, find.foundAt, formatElement('name', name) + formatElement('desc', find.notes));
}

export function formatGpxTrack({ name }, points) {
  const elements = points.map((point, index) => {
    const isNewSegment = index > 0 && point.segment !== points[index - 1].segment;
    return (isNewSegment ? '</trkseg><trkseg>\n' : '') + formatPoint('trkpt', point, point.t);
  });
  return `<trk>${formatElement('name', name)}<trkseg>\n${elements.join('')}</trkseg></trk>\n`;
}
