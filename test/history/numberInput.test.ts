import { parseDailyGoal, parseEditedCount } from '@/lib/history/numberInput';

test.each([
  '1000',
  '1,000',
  '1 000',
  '1\u00a0000',
  '1\u202f000',
  '１０００',
  '１，０００',
  ' 01000\n',
])('the parser reads %j as 1000', (text) => {
  expect(parseEditedCount(text)).toEqual({ status: 'accepted', value: 1000 });
});

test.each([
  ['', 'empty'],
  ['　', 'empty'],
  ['1.000', 'notWholeNumber'],
  ['1,5', 'notWholeNumber'],
  ['0,500', 'notWholeNumber'],
  ['1e3', 'notWholeNumber'],
  ['12 punches', 'notWholeNumber'],
  ['-5', 'outOfRange'],
  ['20,001', 'outOfRange'],
  ['9'.repeat(30), 'outOfRange'],
])('the parser refuses the count %j as %s', (text, expectedCause) => {
  expect(parseEditedCount(text)).toEqual({ status: 'refused', cause: expectedCause });
});

test('the parser accepts counts of 0 and 20,000', () => {
  expect(['0', '20000'].map(parseEditedCount)).toMatchObject([{ value: 0 }, { value: 20_000 }]);
});

test('the parser accepts goals from 10 to 5,000 only', () => {
  expect(['9', '10', '5,000', '5001'].map((text) => parseDailyGoal(text).status)).toEqual([
    'refused',
    'accepted',
    'accepted',
    'refused',
  ]);
});
