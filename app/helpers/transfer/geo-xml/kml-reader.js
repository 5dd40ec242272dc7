import { convertHtmlToText } from './html-to-text';
import { parsePoint, parseTime } from './values';

/** `values` are longitude, latitude and altitude. Four or more integers come from decimal commas, and are ambiguous. */
const parseTuple = values => (values.length <= 3 || values[0].includes('.') ? parsePoint(values[1], values[0]) : null);

function parseCoordinates(text) {
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').split(' ');
  return tuples.map(tuple => parseTuple(tuple.split(',')));
}

/** Returns the element handlers that add each placemark's points to `content`, and its paths and tracks as one line. */
export function createKmlReader(content) {
  let placemark = null;

  function dropInvalidPoints(points) {
    const validPoints = points.filter(Boolean);
    content.invalidPointCount += points.length - validPoints.length;
    return validPoints;
  }

  function closeTrack() {
    const times = placemark.trackTimes.splice(0);
    // An empty `coord` stands for a moment without a position.
    const points = placemark.trackCoords.splice(0).flatMap((text, index) => {
      const point = parseTuple(text.split(/\s+/));
      return text === '' ? [] : point && { ...point, timeMs: times[index] ?? null };
    });
    placemark.segments.push(dropInvalidPoints(points));
  }

  function closePlacemark() {
    const { name, description, timeMs, points, segments } = placemark;
    points.forEach(point => content.points.push({ ...point, name, description, timeMs }));
    content.lines.push({ name, timeMs, segments });
    placemark = null;
  }

  return {
    openElement(name) {
      if (name === 'Placemark') {
        placemark = { name: '', timeMs: null, points: [], segments: [], trackTimes: [], trackCoords: [] };
      }
    },

    closeElement(name, parentName, text) {
      if (!placemark) {
        return;
      }
      if (name === 'coord') {
        placemark.trackCoords.push(text);
      } else if (name === 'when' && parentName === 'Track') {
        placemark.trackTimes.push(parseTime(text));
      } else if (name === 'when' || name === 'begin') {
        placemark.timeMs = parseTime(text);
      } else if (name === 'coordinates' && parentName === 'Point') {
        placemark.points.push(...dropInvalidPoints(parseCoordinates(text).slice(0, 1)));
      } else if (name === 'coordinates' && parentName === 'LineString' && text !== '') {
        placemark.segments.push(dropInvalidPoints(parseCoordinates(text)));
      } else if (name === 'name' && parentName === 'Placemark') {
        placemark.name = text;
      } else if (name === 'description' && parentName === 'Placemark') {
        placemark.description = convertHtmlToText(text);
      } else if (name === 'Track') {
        closeTrack();
      } else if (name === 'Placemark') {
        closePlacemark();
      }
    }
  };
}
