import { GPX_CREATOR } from 'helpers/transfer/format-gpx';
import { convertHtmlToText } from './html-to-text';
import { parsePoint, parseTime } from './values';

/** Returns the element handlers that add the waypoints, tracks and routes of GPX 1.0 or 1.1 to `content`. */
export function createGpxReader(content, { creator }) {
  const toPlainText = creator === GPX_CREATOR ? String : convertHtmlToText;
  let point = null;
  let line = null;

  function openPoint({ lat, lon }, points) {
    point = parsePoint(lat, lon);
    if (point && points) {
      points.push(point);
    } else {
      content.invalidPointCount += 1;
    }
  }

  return {
    openElement(name, parentName, attributes) {
      if (name === 'trkpt' || name === 'rtept') {
        openPoint(attributes, line?.segments.at(-1));
      } else if (name === 'wpt' && parentName === 'gpx') {
        openPoint(attributes, content.points);
      } else if (name === 'trk' || name === 'rte') {
        line = { name: '', segments: [[]] };
        content.lines.push(line);
      } else if (name === 'trkseg') {
        line?.segments.push([]);
      }
    },

    closeElement(name, parentName, text) {
      if (point && name === 'time' && (parentName === 'trkpt' || parentName === 'rtept' || parentName === 'wpt')) {
        point.timeMs = parseTime(text);
      } else if (point && parentName === 'wpt' && name === 'name') {
        point.name = text;
      } else if (point && parentName === 'wpt' && (name === 'desc' || name === 'cmt')) {
        // Garmin devices write the same text into both.
        point.description = [...new Set([point.description, toPlainText(text)])].filter(Boolean).join('\n');
      } else if (name === 'name' && (parentName === 'trk' || parentName === 'rte')) {
        line.name = text;
      }
    }
  };
}
