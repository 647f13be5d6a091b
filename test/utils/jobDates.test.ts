import { describeClosingDate, formatIsoDate, formatPastDay } from '../../src/utils/jobDates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 23, 30) }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2027-03-09', 'Closes today'],
  ['2027-03-10', 'Closes today'],
  ['2027-03-11', 'Closes tomorrow'],
  ['2027-03-16', 'Closes in 6 days'],
  ['2027-03-17', 'Closes 17 Mar'],
])('describes the closing date %s as "%s"', (closesOn, expectedText) => {
  expect(describeClosingDate(closesOn)).toBe(expectedText);
});

it.each([
  ['2027-03-10T00:10:00', 'today'],
  ['2027-03-09T23:50:00', 'yesterday'],
  ['2027-03-04T12:00:00', '6 days ago'],
  ['2026-12-30T12:00:00', '30 Dec 2026'],
])('formats the local time %s as "%s"', (timestamp, expectedText) => {
  expect(formatPastDay(timestamp)).toBe(expectedText);
});

it("formats the device's calendar day", () => {
  expect(formatIsoDate(new Date())).toBe('2027-03-10');
});
