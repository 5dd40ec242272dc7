import { decodeOrganicMapsCode, decodeOsmCode } from 'helpers/geo/short-codes';
import { normalizeAngleText, readAnglePairs } from './read-angles';

/** A URL with or without its scheme, or a `geo:` URI. It continues over one space between two coordinates. */
export const LINK_PATTERN =
  /(?:\b[a-z][a-z\d.-]{1,30}:\/\/|\bgeo: ?|\b(?:[a-z\d-]{1,30}\.){1,4}[a-z]{2,6}(?=\/|\?\w))[^\s<>]+(?:(?<=\d,) -?\d+\.\d\S*)?/gi;

const NUMBER = String.raw`-?\d{1,3}(?:\.\d+)?`;
const PAIR_PATTERN = new RegExp(`^(?:loc:|ll\\.|point\\.|@)? ?(${NUMBER})(?: ?, ?|[~_])(${NUMBER})(?:$|[,;/_(]| \\()`);

/** These services write the longitude first, except in a search text and a route. */
const LON_FIRST_HOST_PATTERN = /yandex|(^|\.)ya\.|2gis|dgis|mapy\./;
const LAT_FIRST_PARAMETERS = ['q', 'query', 'text', 'rtext'];

const PIN_PARAMETERS = ['whatshere[point]', 'poi[point]', 'pt', 'pin', 'marker', 'markers', 'coordinate', 'sp', 'id'];
const SEARCH_PARAMETERS = ['q', 'query', 'text', 'address'];
const ROUTE_PARAMETERS = ['saddr', 'daddr', 'origin', 'destination', 'from', 'to', 'start', 'end', 'route', 'rtext'];
const VIEWPORT_PARAMETERS = ['ll', 'center', 'cp', 'm', 'map', 'sll'];

function decodeComponent(text) {
  return text
    .replace(/\+/g, ' ')
    .replace(/%25(?=[\da-f]{2})/gi, '%')
    .replace(/(?:%[\da-f]{2})+/gi, escapes => {
      try {
        return decodeURIComponent(escapes);
      } catch {
        // A messenger may cut a place name in the middle of a character.
        return '';
      }
    });
}

/** React Native's `URL` reads neither other schemes nor parameters in the fragment. */
function splitLink(link) {
  const [address, ...parameterTexts] = link.replace(/[.,;:!?)\]»"']{1,9}$/, '').split(/&amp;|[?&#]/);
  const [, host, path] = /^(geo:|(?:[^/]*:\/\/)?[^/]*)(.*)/i.exec(address);
  const parameters = parameterTexts.map(text => {
    const [, name = '', value] = /^(?:([^=]*)=)?([^]*)/.exec(decodeComponent(text));
    return { name: name.toLowerCase(), value };
  });
  return { address: decodeComponent(address), host: host.toLowerCase(), path: decodeComponent(path), parameters };
}

const createResult = (lat, lon) => ({ value: { lat: Number(lat), lon: Number(lon) } });

/** Reads a value as a program writes it, `53.9,27.5`, or as a person typed it into the service's search field. */
function readValue(text, isLonFirst) {
  const [, first, second] = PAIR_PATTERN.exec(text) ?? [];
  const hasDecimalCommas = /^-?\d+,\d+[,; ]+-?\d+,\d+/.test(text);
  if (first === undefined || hasDecimalCommas) {
    return readAnglePairs(normalizeAngleText(text));
  }
  // Whole numbers are identifiers, or the `0,0` that stands for "no position".
  return `${first}${second}`.includes('.') && (Number(first) || Number(second))
    ? [isLonFirst ? createResult(second, first) : createResult(first, second)]
    : [];
}

/** Returns a `{ value }` or `{ error }` for each pin of `link`, or for its viewport when it has no pin. */
export function readLink(link) {
  const { address, host, path, parameters } = splitLink(link);
  const isLonFirst = LON_FIRST_HOST_PATTERN.test(host);
  const pathSegments = path.split('/');

  const readParameters = names =>
    parameters
      .filter(({ name }) => names.includes(name))
      .flatMap(({ name, value }) =>
        value
          .split(name === 'cp' ? '|' : /[~|]|;(?=-?\d+\.\d+,)/)
          .flatMap(text => readValue(text, isLonFirst && !LAT_FIRST_PARAMETERS.includes(name)))
      );

  function readNamedPair(...namePatterns) {
    const values = namePatterns.map(pattern => parameters.find(({ name }) => pattern.test(name))?.value);
    return values.every(value => new RegExp(`^${NUMBER}$`).test(value)) ? [createResult(...values)] : [];
  }

  function readMatch(source, text) {
    const match = new RegExp(source).exec(text);
    return match ? [createResult(match[1], match[2])] : [];
  }

  function readCode(pattern, decodeCode) {
    const match = pattern.exec(address);
    return match ? [{ value: decodeCode(match[1]) }] : [];
  }

  const resultsByPriority = [
    readCode(/(?:osm|openstreetmap)\.org\/go\/([\w~@]{6,12})-*\/?$/i, decodeOsmCode),
    readCode(
      /(?:omaps\.app|comaps\.at|ge0\.me|^(?:ge0|om):\/)\/(?![a-z-]{10})([\w-]{10})(?:\/|$)/,
      decodeOrganicMapsCode
    ),
    // Google lists the places that were viewed earlier before the shared one.
    readMatch(`^.*!3d(${NUMBER})!4d(${NUMBER})`, decodeComponent(link)),
    readNamedPair(/^(mlat|lat_to)$/, /^(mlon|lon_to)$/),
    readParameters(PIN_PARAMETERS),
    readParameters(ROUTE_PARAMETERS),
    readParameters(SEARCH_PARAMETERS),
    pathSegments.filter(segment => !segment.startsWith('@')).flatMap(segment => readValue(segment, isLonFirst)),
    readNamedPair(/^lat(itude)?$/, /^(lng|lon|long|longitude)$/),
    ...VIEWPORT_PARAMETERS.map(name => readParameters([name])),
    readMatch(`@(${NUMBER}),(${NUMBER})`, path),
    readMatch(String.raw`[#=]\d\d?(?:\.\d+)?/(${NUMBER})/(${NUMBER})(?!\d)`, decodeComponent(link)),
    isLonFirst ? readNamedPair(/^y$/, /^x$/) : []
  ];
  return resultsByPriority.find(results => results.length > 0) ?? [];
}
