import fc from 'fast-check';
import { computeDistance } from 'helpers/geo/compute-distance';
import { findSwappedPosition } from 'helpers/geo/find-swapped-position';
import { parseCoordinateField, parseLocationText } from 'helpers/geo/parse-location-text';
import { encodeOsmCode } from 'helpers/geo/short-codes';

const POSITION = { lat: 53.90123, lon: 27.55678 };

describe('parseLocationText', () => {
  it.each([
    '53.90123,27.55678',
    '53,90123,27,55678',
    '53,90123; 27,55678',
    '53.90123\n27.55678',
    '53.90123 - 27.55678',
    '+53.90123, +27.55678',
    '«53.90123, 27.55678».',
    '\u200e53.90123, \u200e27.55678',
    'машина-53.90123 27.55678',
    'буду 25.09.2026 в 14.30 53.90123 27.55678 с Петей',
    'в 14:30, 53.90123, 27.55678, 2,5 км от дома',
    '53.90123, 27.55678, 215.4',
    '53.90123°, 27.55678°',
    '53,90123° N, 27,55678° E',
    'в 14 53.90123N 27.55678E',
    '27.55678E 53.90123N',
    'N53.90123 Е27.55678',
    'С 53.90123 В 27.55678',
    'N 53 54 04.4, E 027 33 24.4',
    '53 54.074 27 33.407',
    '53 град 54 мин 04 сек с.ш. 27 град 33 мин 24 сек в.д.',
    `53°54'04.4"C 27°33'24.4"B`,
    '27.55678 долгота, 53.90123 широта',
    'https://yandex.by/maps/?ll=27.1,54.1&pt=27.55678%252C53.90123',
    `жду тут 53°54'04.4" 27°33'24.4" до 5`,
    `53° 54.074' N, 27° 33.407' E`,
    '53°54′04″ пн. ш. 27°33′24″ у. д.',
    'Даўгата 27,55678 шырата 53,90123',
    'Широта - 53.90123\nДолгота - 27.55678',
    '{"lng": 27.55678, "lat": 53.90123}',
    'Lon, Lat: 27.55678, 53.90123',
    'Lat, Lon: 53.90123, 27.55678 (±8 m)\nhttps://www.openstreetmap.org/#map=16/53.90123/27.55678',
    '53.90123, 27.55678 https://maps.app.goo.gl/AbCd',
    'смотри (https://www.openstreetmap.org/#map=16/53.90123/27.55678).',
    'openstreetmap.org/?mlon=27.55678&amp;mlat=53.90123#map=9/54.1/27.1',
    'https://yandex.com/maps/157/minsk/?z=9&whatshere[point]=27.55678,53.90123&ll=27.1,54.1',
    'https://yandex.by/maps/?ll=27.1%2C54.1&rtext=~53.90123%2C27.55678',
    'https://yandex.by/maps/?ll=27.1%2C54.1&text=53.90123%2C27.55678',
    'yandexmaps://maps.yandex.ru/?pt=27.55678,53.90123,pm2rdm',
    'https://2gis.by/minsk/geo/27.55678%2C53.90123?m=27.1%2C54.1%2F16',
    'https://mapy.com/turisticka?source=coor&id=27.55678%2C53.90123&x=27.1&y=54.1',
    'https://www.google.by/maps/@53.90123,27.55678,15z',
    'https://www.google.com/maps/search/53.90123,+27.55678?entry=tts',
    `https://www.google.com/maps/place/53%C2%B054'04.4%22N+27%C2%B033'24.4%22E/@54.1,27.1,17z`,
    'https://www.google.com/maps/dir/?api=1&destination=53.90123,27.55678',
    'HTTP://MAPS.GOOGLE.COM/?Q=loc:53.90123, 27.55678',
    'https://maps.apple.com/place?coordinate=53.90123,27.55678&name=%D0%9B%D0',
    'https://maps.apple.com/?address=12,14%20Main&ll=53.90123,27.55678',
    'https://www.bing.com/maps?cp=53.90123~27.55678&lvl=16',
    'https://osmand.net/go?lon=27.55678&lat=53.90123&z=15',
    'https://nakarte.me/#m=15/53.90123/27.55678&l=O',
    'https://nakarte.me/#m=13/53.95000/27.60000&nktp=53.90123/27.55678/Les',
    'https://ya.ru/maps/?ll=27.55678,53.90123',
    'https://yandex.by/maps/157/minsk/search/53.90123%2C27.55678/?ll=27.1%2C54.1',
    'https://yandex.by/maps/?from=tabbar&ll=27.55678%2C53.90123',
    'https://2gis.by/minsk/directions/points/%7C27.55678%2C53.90123%3B7003?m=27.1%2C54.1%2F16',
    'https://www.google.com/maps/dir/Lida/53.90123,27.55678/@54.1,27.1,10z/data=!3e0',
    'https://vk.com/away.php?to=https%3A%2F%2Fyandex.by%2Fmaps%2F%3Fll%3D27.55678%252C53.90123',
    'https://example.com/?u=https%3A%2F%2Fosmand.net%2Fmap%3Fpin%3D53.90123%2C27.55678%2315%2F54.1%2F27.1',
    '"53.90123","27.55678"',
    `53*54'04.4"N+27*33'24.4"E`,
    'geo:53.90123,27.55678,210;u=35',
    'geo:54.1,27.1?q=53.90123,27.55678(Лес)'
  ])('reads %j', text => {
    const result = parseLocationText(text);
    expect(result).toEqual({ value: expect.any(Object) });
    expect(computeDistance(result.value, POSITION)).toBeLessThan(16);
  });

  it.each([
    '53.90123, 27.55678',
    '53.90123N 27.55678E',
    '53.90123° N, 27.55678° E',
    'N53.90123 E27.55678',
    'N 53° 54.074 E 027° 33.407',
    '53 54.074N 27 33.407E',
    `53°54'04.4"С 27°33'24.4"В`,
    'Широта: 53.90123, долгота: 27.55678',
    'https://yandex.by/maps/?pt=27.55678,53.90123'
  ])('reads %j between words and numbers that resemble its parts', positionText => {
    const prefixes = [
      '',
      'я в ',
      'иду с ',
      'т.е. ',
      'квартал 14 ',
      'в 14:30 ',
      'в 14.30 ',
      'д. 5 ',
      '9:31:22.123456 ',
      '—'
    ];
    const suffixes = ['', ' в 15', ' с Петей', ' 14:30', ' 14.30', ' 2 км', ' +18°С', ' 8 029 123 45 67', '🍄'];
    const texts = prefixes.flatMap(prefix => suffixes.map(suffix => prefix + positionText + suffix));
    const isMisread = ({ value }) => !value || computeDistance(value, POSITION) > 16;
    expect(texts.filter(text => isMisread(parseLocationText(text)))).toEqual([]);
  });

  it('keeps the signs of a position among words', () => {
    expect(parseLocationText('тут -33.86882, -70.20929')).toEqual({ value: { lat: -33.86882, lon: -70.20929 } });
  });

  it.each([
    ['', 'invalid'],
    ['с 14.30 в 25.09', 'invalid'],
    ['с 10 в 14.30', 'invalid'],
    ['собрал 1.200, 2.500 кг', 'invalid'],
    ['+375 29 123 45 67', 'invalid'],
    ['ночью 5°, 12° днём', 'invalid'],
    ['широта 53.90123 14.30', 'invalid'],
    ['в 25.09 53.90123', 'invalid'],
    [`53°61'N 27°30'E`, 'invalid'],
    ['14.30, 25.09', 'ambiguous'],
    ['53 54.07', 'ambiguous'],
    ['53.61373, 28.26831 или 53.63, 28.23', 'ambiguous'],
    ['https://example.com/item/12_14?id=12,14', 'shortLink'],
    ['https://omaps.app/contribute', 'shortLink'],
    ['https://maps.google.com/?saddr=53.9,27.5&daddr=Lida', 'shortLink'],
    ['https://www.google.com/maps/dir/53.9,27.5/Lida/@53.9,26.4,9z', 'shortLink'],
    ['https://www.google.com/maps/dir/Minsk/Lida/@53.9,26.4,9z', 'shortLink'],
    ['https://yandex.by/maps/?ll=27.1%2C54.1&rtext=53.9%2C27.5~', 'shortLink'],
    ['тут -53.90123, 27.55678', 'ambiguous'],
    ['53, 90123', 'ambiguous'],
    ['53.61373 28.26831 53.63473', 'ambiguous'],
    ['53.9N 27.5N', 'wrongAxis'],
    ['93.9, 27.5', 'latRange'],
    ['53.9, 181.0', 'lonRange'],
    ['https://goo.gl/maps/AbCd', 'shortLink'],
    ['https://go.2gis.com/abcde', 'shortLink'],
    ['geo:0,0?q=Minsk', 'shortLink'],
    ['53.90123, 27.55678 geo:54.1,27.1', 'multiple'],
    ['geo:54.1,27.1, 53.90123, 27.55678', 'multiple'],
    ['54.1234°, 27.1234°\n53.9012, 27.5568', 'multiple'],
    ['https://yandex.ru/maps/?pt=27.5,53.9~27.1,54.1', 'multiple'],
    ['https://www.google.com/maps/dir/53.9,27.5/54.1,27.1/@54,27.3,9z', 'multiple']
  ])('refuses %j as %s', (text, error) => expect(parseLocationText(text)).toEqual({ error }));

  it('reads 10,000 characters and refuses more', () => {
    const text = '53.90123, 27.55678 '.padEnd(10000, 'я');
    expect(parseLocationText(text)).toEqual({ value: POSITION });
    expect(parseLocationText(`${text}я`)).toEqual({ error: 'tooLong' });
  });

  it('reads the short link of any position to within a metre', () => {
    const createAngle = max => fc.double({ min: -max, max, noNaN: true });
    fc.assert(
      fc.property(fc.record({ lat: createAngle(90), lon: createAngle(180) }), position => {
        const { value } = parseLocationText(`https://osm.org/go/${encodeOsmCode(position)}?m`);
        return computeDistance(value, position) < 1;
      }),
      { seed: 1 }
    );
  });
});

describe('parseCoordinateField', () => {
  it.each([
    ['53,90123', 53.90123],
    [' 53.90123° ', 53.90123],
    [`53°54'04.4"`, 53.901222],
    ['53° 54′ 04,4″ с. ш.', 53.901222],
    [`N 53°54.073'`, 53.901217],
    ['−33,5', -33.5],
    ['33.5 S', -33.5],
    ['54', 54]
  ])('reads the latitude %j', (text, lat) =>
    expect(parseCoordinateField(text, 'lat')).toEqual({ value: { lat: expect.closeTo(lat, 5) } })
  );

  it.each(['53.9, 27.5', '53,9,27,5', '[53.9 27.5].', `53° 54' N, 27° 30' E`])('reads the pair %j', text =>
    expect(parseCoordinateField(text, 'lon')).toEqual({ value: { lat: 53.9, lon: 27.5 } })
  );

  it.each([
    [`53°61'`, 'invalid'],
    [`53.5°10'`, 'invalid'],
    ['-53.9 S', 'invalid'],
    ['53 54 04', 'invalid'],
    ['53° 54.07', 'ambiguous'],
    ['27.5 E', 'wrongAxis'],
    ['90.1', 'latRange']
  ])('refuses %j as %s', (text, error) => expect(parseCoordinateField(text, 'lat')).toEqual({ error }));
});

it('offers a swap only when the swapped pair lies in Belarus', () => {
  expect(findSwappedPosition({ lat: POSITION.lon, lon: POSITION.lat })).toEqual(POSITION);
  expect(findSwappedPosition(POSITION)).toBeNull();
  expect(findSwappedPosition({ lat: 48.85, lon: 2.35 })).toBeNull();
});
