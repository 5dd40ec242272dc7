import { parseDate, parseTime } from 'helpers/find-editor/parse-date-time';
import { parseWeight } from 'helpers/find-editor/parse-weight';

describe('parseWeight', () => {
  it.each([
    ['', null],
    ['0', 0],
    [' 450 ', 450],
    ['450 г', 450],
    ['450ГР.', 450],
    ['450 грамаў', 450],
    ['1 200', 1200],
    ['1\u00a0200 g', 1200],
    ['1,2 кг', 1200],
    ['1.005kg', 1005],
    [',5 кг', 500],
    ['2 кило', 2000],
    ['50 000', 50000]
  ])('reads %j as %j grams', (text, value) => expect(parseWeight(text)).toEqual({ value }));

  it.each([
    ['1,2', 'ambiguous'],
    ['1,200', 'ambiguous'],
    ['1.200 г', 'ambiguous'],
    ['50001', 'range'],
    ['51 кг', 'range'],
    ['-5', 'range'],
    ['много', 'invalid'],
    ['кг', 'invalid'],
    ['2 ведра', 'invalid'],
    ['4 50', 'invalid'],
    ['1e3', 'invalid']
  ])('refuses %j as %s', (text, error) => expect(parseWeight(text)).toEqual({ error }));
});

describe('parseDate and parseTime', () => {
  it.each(['05.09.2026', '5.9.26', '5,9,2026', '05/09/2026', '05092026', '2026-09-05', ' 5.09.2026 г.'])(
    'reads the date %j',
    text => expect(parseDate(text)).toEqual({ value: { year: 2026, month: 9, day: 5 } })
  );

  it.each(['', '31.09.2026', '29.02.2026', '09.25.2026', '5.9.202', '1.1.1800'])('refuses the date %j', text =>
    expect(parseDate(text)).toEqual({ error: 'invalid' })
  );

  it.each(['9:05', '09.05', '9,05', '0905', '905'])('reads the time %j', text =>
    expect(parseTime(text)).toEqual({ value: { hour: 9, minute: 5 } })
  );

  it.each(['', '24:00', '9:60', '9:5'])('refuses the time %j', text =>
    expect(parseTime(text)).toEqual({ error: 'invalid' })
  );
});
