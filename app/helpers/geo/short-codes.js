// OpenStreetMap and Organic Maps write a position as interleaved latitude and longitude bits, three of each per character.

const ALPHANUMERICS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const OSM_ALPHABET = `${ALPHANUMERICS}_~`;
const ORGANIC_MAPS_ALPHABET = `${ALPHANUMERICS}-_`;

/** Gives cells under 30 cm. With one hyphen after it, OpenStreetMap opens a code of this length at zoom 17. */
const OSM_CODE_LENGTH = 9;

/** Returns the centre of the code's cell as two fractions in 0..1: from the high and from the low bit of each pair. */
function deinterleaveCode(code, alphabet) {
  const bits = [...code].map(character => alphabet.indexOf(character).toString(2).padStart(6, '0')).join('');
  return [0, 1].map(parity => {
    const axisBits = [...bits].filter((_, index) => index % 2 === parity);
    return (parseInt(axisBits.join(''), 2) + 0.5) / 2 ** axisBits.length;
  });
}

/** Returns the code of an `osm.org/go/` link. */
export function encodeOsmCode({ lat, lon }) {
  const bitCount = 3 * OSM_CODE_LENGTH;
  const [lonBits, latBits] = [(lon + 180) / 360, (lat + 90) / 180].map(fraction =>
    Math.min(Math.floor(fraction * 2 ** bitCount), 2 ** bitCount - 1)
      .toString(2)
      .padStart(bitCount, '0')
  );
  const bits = [...lonBits].map((bit, index) => bit + latBits[index]).join('');
  return `${bits.replace(/.{6}/g, digitBits => OSM_ALPHABET[parseInt(digitBits, 2)])}-`;
}

/** Early links have `@` in place of `~`. Hyphens only adjust the zoom. */
export function decodeOsmCode(code) {
  const [lonFraction, latFraction] = deinterleaveCode(code.replace(/@/g, '~').replace(/-/g, ''), OSM_ALPHABET);
  return { lat: latFraction * 180 - 90, lon: lonFraction * 360 - 180 };
}

/** The first character of `code` is the zoom. */
export function decodeOrganicMapsCode(code) {
  const [latFraction, lonFraction] = deinterleaveCode(code.slice(1), ORGANIC_MAPS_ALPHABET);
  return { lat: latFraction * 180 - 90, lon: lonFraction * 360 - 180 };
}
