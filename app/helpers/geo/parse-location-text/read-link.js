import { decodeOrganicMapsCode, decodeOsmCode } from 'helpers/geo/short-codes';
import { normalizeAngleText, readAnglePairs } from './read-angles';

/** A URL with or without its scheme, or a `geo:` URI. It continues over one space between two coordinates. */
export const LINK_PATTERN =
  /(?:\b[a-z][a-z\d.-]{1,30}:\/\/|\bgeo: ?|\b(?:[a-z\d-]{1,30}\.){1,4}[a-z]{2,6}(?=\/|\?\w))[^\s<>]+(?:(?<=(?:[=:@ ]|\D\/)-?\d{1,3}\.\d{1,20},) -?\d+\.\d\S*)?/gi;

const NUMBER = String.raw`-?\d{1,3}(?:\.\d+)?`;
const PAIR_PATTERN = new RegExp(
  `^(?:loc:|ll\\.|point\\.|@)? ?(${NUMBER})(?: ?, ?|[~_])(${NUMBER})(?:$|_|[^\\w.° ]| \\()`
);

/** These services write the longitude first, except in a search text and a route. */
const LON_FIRST_HOST_PATTERN = /yandex|\bya\.|2gis|dgis|mapy\./;
const LAT_FIRST_PARAMETERS = ['q', 'query', 'text', 'rtext'];

const PIN_PARAMETERS = [
  'whatshere[point]',
  'poi[point]',
  'pt',
  'pin',
  'marker',
  'markers',
  'coordinate',
  'sp',
  'id',
  'nktp',
  'point',
  'viewpoint',
  'location'
];
const SEARCH_PARAMETERS = ['q', 'query', 'text', 'address'];
const ORIGIN_PARAMETERS = ['saddr', 'origin', 'from', 'start'];
/** Each lists a route's stops, the destination last. */
const STOP_PARAMETERS = ['daddr', 'destination', 'to', 'end', 'route', 'rtext'];
const VIEWPORT_PARAMETERS = ['ll', 'center', 'cp', 'm', 'map', 'sll'];

/** Replaces the name of a parameter whose value is a link, as in the redirect of a search engine or social network. */
const NESTED_LINK_PARAMETER = '&link';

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
  const [, host, path] = /^(geo:|(?:[^/]*:\/\/)?[^/]*)([^]*)/i.exec(decodeComponent(address));
  const parameters = parameterTexts.map(text => {
    const [, name = '', value] = /^(?:([^=]*)=)?([^]*)/.exec(decodeComponent(text));
    return { name: /^https?:\/\//i.test(value) ? NESTED_LINK_PARAMETER : name.toLowerCase(), value };
  });
  const pathStops = /\/(?:maps\/dir|directions\/points)\/(.+?)\/?(?:\/@|\/data=|$)/.exec(path)?.[1];
  if (pathStops) {
    parameters.push({ name: 'route', value: pathStops.replace(/\//g, '|') });
  }
  return { address: host + path, host: host.toLowerCase(), path, parameters };
}

const createResult = (lat, lon) => ({ value: { lat: Number(lat), lon: Number(lon) } });

const findFirstResults = resultsByPriority => resultsByPriority.find(results => results.length > 0) ?? [];

/** Reads a value as a program writes it, `53.9,27.5`, or as a person typed it into the service's search field. */
function readValue(text, isLonFirst) {
  const [, first, second] = PAIR_PATTERN.exec(text) ?? [];
  const hasDecimalCommas = /^-?\d+,\d+[,; ]+-?\d+,\d+/.test(text);
  if (first === undefined || hasDecimalCommas) {
    return isLonFirst ? [] : readAnglePairs(normalizeAngleText(text));
  }
  // Whole numbers are identifiers, or the `0,0` that stands for "no position".
  return `${first}${second}`.includes('.') && (Number(first) || Number(second))
    ? [isLonFirst ? createResult(second, first) : createResult(first, second)]
    : [];
}

/** Returns a `{ value }` or `{ error }` for each pin or route stop of `link`, or without those for its viewport. */
export function readLink(link) {
  const { address, host, path, parameters } = splitLink(link);
  const isLonFirst = LON_FIRST_HOST_PATTERN.test(host);

  /** Returns the results of each list item in the parameters `names`. */
  const readItems = names =>
    parameters
      .filter(({ name }) => names.includes(name))
      .flatMap(({ name, value }) =>
        value
          .split(name === 'cp' ? '|' : /[~|]|;(?=-?\d+\.\d+,|$)/)
          .map(text => readValue(text, isLonFirst && !LAT_FIRST_PARAMETERS.includes(name)))
      );
  const readParameters = names => readItems(names).flat();

  const readPathSegment = (segment, index, segments) =>
    segment.startsWith('@') ? [] : readValue(segment, isLonFirst && segments[index - 1] !== 'search');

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

  const pins = findFirstResults([
    readCode(/(?:osm|openstreetmap)\.org\/go\/([\w~@]{6,12})-*\/?$/i, decodeOsmCode),
    readCode(
      /(?:omaps\.app|comaps\.at|ge0\.me|^(?:ge0|om):\/)\/(?![a-z-]{10})([\w-]{10})(?:\/|$)/,
      decodeOrganicMapsCode
    ),
    // Google lists the places that were viewed earlier before the shared one.
    readMatch(`^.*!3d(${NUMBER})!4d(${NUMBER})`, decodeComponent(link)),
    readNamedPair(/^(mlat|lat_to)$/, /^(mlon|lon_to)$/),
    readParameters(PIN_PARAMETERS)
  ]);
  if (pins.length > 0) {
    return pins;
  }
  // Neither the origin of a route nor its viewport, which lies halfway, may be taken for a named destination.
  const stops = readItems([...ORIGIN_PARAMETERS, ...STOP_PARAMETERS]);
  if (stops.length > 1 || stops.flat().length > 0) {
    return readItems(STOP_PARAMETERS).at(-1)?.length > 0 ? stops.flat() : [];
  }
  return findFirstResults([
    readParameters(SEARCH_PARAMETERS),
    path.split('/').flatMap(readPathSegment),
    readNamedPair(/^lat(itude)?$/, /^(lng|lon|long|longitude)$/),
    ...VIEWPORT_PARAMETERS.map(name => readParameters([name])),
    readMatch(`@(${NUMBER}),(${NUMBER})`, path),
    parameters.filter(({ name }) => name === NESTED_LINK_PARAMETER).flatMap(({ value }) => readLink(value)),
    readMatch(String.raw`[#=]\d\d?(?:\.\d+)?/(${NUMBER})/(${NUMBER})(?!\d)`, decodeComponent(link)),
    isLonFirst ? readNamedPair(/^y$/, /^x$/) : []
  ]);
}
