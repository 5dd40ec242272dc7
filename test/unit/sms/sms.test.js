import fc from 'fast-check';
import { parseLocationText } from 'helpers/geo/parse-location-text';
import { createSmsBody } from 'helpers/sms/create-sms-body';
import { parsePhoneNumber } from 'helpers/sms/parse-phone-number';
import { completePhoneNumber, createRecipients, searchRecipients } from 'helpers/sms/recipients';

describe('createSmsBody', () => {
  const position = { lat: 53.901234, lon: 27.556776 };

  it('prints five decimals, the rounded accuracy and a link', () => {
    expect(createSmsBody({ ...position, accuracyM: 7.6 })).toMatch(
      /^Lat, Lon: 53\.90123, 27\.55678 \(±8 m\)\nhttps:\/\/osm\.org\/go\/[\w~]{9}-\?m$/
    );
  });

  it("writes OpenStreetMap's short code", () => {
    expect(createSmsBody({ lat: 51.511, lon: 0.055 })).toContain('/go/0EEQjE');
  });

  it('is read back whole with a note that has a date and a time', () => {
    const body = createSmsBody({ ...position, accuracyM: 120 }, 'Last known position: 12 September 2026, 14:05');
    expect(parseLocationText(body)).toEqual({ value: { lat: 53.90123, lon: 27.55678 } });
  });

  it.each([undefined, null, 0])('omits the bracket when accuracyM is %s', accuracyM => {
    expect(createSmsBody({ ...position, accuracyM })).toMatch(/^Lat, Lon: 53\.90123, 27\.55678\nhttps/);
  });
});

describe('parsePhoneNumber', () => {
  it.each([
    '+375 (29) 123-45-67',
    '8 029 1234567',
    '375291234567',
    '8 29 123 45 67',
    '+80291234567',
    '8 10 375 29 123 45 67',
    '(029) 123.45.67',
    '+375 (029) 123-45-67',
    ' 29 123 45 67 ',
    '\u202a+375\u00a029\u00a0123\u201145\u201167\u202c'
  ])('reads %j as the international number', text => {
    expect(parsePhoneNumber(text)).toEqual({ phoneNumber: '+375291234567' });
  });

  it.each([
    ['112', '112'],
    ['+48 000 000 000', '+48000000000'],
    ['8 (900) 000-00-00', '89000000000']
  ])('only removes the separators of %j', (text, phoneNumber) => {
    expect(parsePhoneNumber(text)).toEqual({ phoneNumber });
  });

  it.each([
    [' ', 'empty'],
    ['12', 'length'],
    ['765-43-21', 'length'],
    ['29 123 45 6', 'length'],
    ['29 123 45 678', 'length'],
    ['8 29 123 45 6', 'length'],
    ['8 33 123 45 678', 'length'],
    ['8 029 123 45 6', 'length'],
    ['+8029123456', 'length'],
    ['+802912345678', 'length'],
    ['+7 900 000-00-0', 'length'],
    ['+75 29 123-45-67', 'length'],
    ['+375 29 123-45-6', 'length'],
    ['8 029 12345678', 'length'],
    ['1'.repeat(16), 'length'],
    ['29+1234567', 'characters'],
    ['112?body=text', 'characters'],
    ['112,113', 'characters']
  ])('rejects %j with the error %s', (text, error) => {
    expect(parsePhoneNumber(text)).toEqual({ error });
  });

  it('returns an error or only digits with an optional leading plus', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'01234567890123456789+ -()?&,;#%\n') });
    const isValidResult = ({ error, phoneNumber }) => Boolean(error) || /^\+?\d{3,15}$/.test(phoneNumber);
    fc.assert(
      fc.property(textArbitrary, text => isValidResult(parsePhoneNumber(text))),
      { seed: 1, numRuns: 1000 }
    );
  });
});

describe('recipients', () => {
  const createContact = (name, ...numbers) => ({ id: name, name, phones: numbers.map(number => ({ number })) });
  const recipients = createRecipients(
    [
      createContact('Тёща (дача)', '+375 00 000-00-01', '8 000 000 00 01', '+375 00 000-00-02'),
      createContact('Баланс', '*100#'),
      createContact('Почта'),
      createContact('', '112'),
      createContact('лесничество', '+375 00 777-00-03')
    ],
    'ru'
  );

  it('sorts by name, merges duplicate numbers and drops contacts without a valid one', () => {
    expect(recipients.map(({ name, phones }) => [name, ...phones.map(phone => phone.phoneNumber)])).toEqual([
      ['112', '112'],
      ['лесничество', '+375007770003'],
      ['Тёща (дача)', '+375000000001', '+375000000002']
    ]);
  });

  it.each([
    ['765-43-21', '7654321'],
    ['375-43-21', '3754321'],
    ['5554', '5554'],
    ['7 900 000-00-00', '+79000000000'],
    ['+352 123 456', '+352123456'],
    ['+375 29 123-45-6', undefined]
  ])('lists the stored number %j as %j', (number, phoneNumber) => {
    expect(createRecipients([createContact('Сосед', number)], 'ru')[0]?.phones[0].phoneNumber).toBe(phoneNumber);
  });

  it.each([
    ['000-00-02', '+375000000002'],
    ['777-00', null],
    ['3', null]
  ])('completes %j to %j', (query, phoneNumber) => expect(completePhoneNumber(recipients, query)).toBe(phoneNumber));

  it.each([
    ['', ['112', 'лесничество', 'Тёща (дача)']],
    [' ДАЧА  теща', ['Тёща (дача)']],
    ['777-00', ['лесничество']],
    ['8 000 777', ['лесничество']],
    ['сын', []]
  ])('searches for %j', (query, expectedNames) => {
    expect(searchRecipients(recipients, query).map(recipient => recipient.name)).toEqual(expectedNames);
  });
});
