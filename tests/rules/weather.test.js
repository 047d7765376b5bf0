import { flashRustPeriods, outlookOf } from '../../rules/job/weather.js';
import { badgeWords, dayLines, laterAlertWords } from '../../rules/job/weatherWords.js';

const DAY = '2027-03-02';
const dry = { tempF: 70, dewpointF: 50, rh: 50, summary: 'Sunny' };
const at = (hour, readings) => ({
  start: `${DAY}T${String(hour).padStart(2, '0')}:00:00-06:00`,
  ...dry,
  ...readings,
});
const NEXT_DAY = '2027-03-03';
const onNextDay = (periods) =>
  periods.map((period) => ({ ...period, start: period.start.replace(DAY, NEXT_DAY) }));
const wholeDay = (wet = {}) => Array.from({ length: 24 }, (_, hour) => at(hour, wet[hour]));

test.each([
  ['RH 85', at(10, { rh: 85 }), true],
  ['RH 84', at(10, { rh: 84 }), false],
  ['a spread of 5', at(10, { tempF: 60, dewpointF: 55 }), false],
  ['a spread of 5 that floats make 4.999…', at(10, { tempF: 64.1, dewpointF: 59.1 }), false],
  ['a spread of 4.9', at(10, { tempF: 60, dewpointF: 55.1 }), true],
  ['06:00', at(6, { rh: 99 }), false],
  ['07:00', at(7, { rh: 99 }), true],
  ['17:00', at(17, { rh: 99 }), true],
  ['18:00', at(18, { rh: 99 }), false],
  ['another day', { ...at(10, { rh: 99 }), start: '2027-03-03T10:00:00-06:00' }, false],
  [
    '07:00 in Guam, the day before in UTC',
    { ...dry, rh: 99, start: `${DAY}T07:00:00+10:00` },
    true,
  ],
  ['no temperature', at(10, { tempF: null }), false],
  ['no readings at all', { start: null, tempF: null, dewpointF: null, rh: null }, false],
])('%s', (_name, period, trips) => {
  expect(flashRustPeriods([period], DAY)).toEqual(trips ? [period] : []);
});

describe("a job's outlook", () => {
  const card = { stage: 'scheduled', outdoor: true, scheduledDate: DAY, lat: 33.211, lon: -87.566 };
  function outlook(periods, fields, time = `${DAY}T06:00:00-06:00`) {
    const fetchedAt = `${DAY}T04:30:00-06:00`;
    const stamped = periods.map((period) => ({ issuedAt: fetchedAt, ...period }));
    const forecasts = { '33.2110,-87.5660': { fetchedAt, periods: stamped } };
    return outlookOf({ ...card, ...fields }, forecasts, { today: DAY, now: Date.parse(time) });
  }

  test('gives the hours, the readings and the age', () => {
    expect(
      outlook(wholeDay({ 7: { rh: 91, dewpointF: 67.2 }, 8: { rh: 86 }, 17: { rh: 85 } })),
    ).toMatchObject({
      status: 'risk',
      hours: '7 AM to 9 AM, 5 PM to 6 PM',
      readings: ['Humidity up to 91%.', 'Air 70 °F, dew point 67.2 °F.'],
      age: 'Forecast 1 h 30 min old',
    });
  });

  test('still alerts on the third day of a job', () => {
    expect(
      outlook(wholeDay({ 9: { rh: 90 } }), { stage: 'in_progress', scheduledDate: '2027-02-28' })
        .status,
    ).toBe('risk');
  });

  test.each(['2027-03-03', '2027-03-30'])(
    "a job started before its booked day, %s, gets today's alert",
    (scheduledDate) => {
      const periods = [...wholeDay({ 10: { rh: 90 } }), ...onNextDay(wholeDay())];
      expect(
        outlook(periods, { stage: 'in_progress', scheduledDate, workedDate: DAY }),
      ).toMatchObject({
        status: 'risk',
        day: DAY,
      });
    },
  );

  test.each(['in_progress', 'scheduled'])("a job %s at 7 PM gets tomorrow's alert", (stage) => {
    const periods = [...wholeDay().slice(19), ...onNextDay(wholeDay({ 10: { rh: 90 } }))];
    expect(outlook(periods, { stage }, `${DAY}T19:00:00-06:00`)).toMatchObject({
      status: 'risk',
      day: NEXT_DAY,
      isAfterHours: true,
      hours: '10 AM to 11 AM',
    });
  });

  const alertDays = (...args) => outlook(...args).alerts.map(({ day }) => day);

  test("tomorrow's alert stays when some preparation is timed today", () => {
    const periods = [...wholeDay(), ...onNextDay(wholeDay({ 10: { rh: 90 } }))];
    const prepared = { stage: 'in_progress', scheduledDate: NEXT_DAY, workedDate: DAY };
    expect(alertDays(periods, prepared)).toEqual([NEXT_DAY]);
  });

  test('a started job that was put off has no alert for today', () => {
    const periods = [...wholeDay({ 10: { rh: 90 } }), ...onNextDay(wholeDay())];
    expect(alertDays(periods, { stage: 'in_progress', scheduledDate: NEXT_DAY })).toEqual([]);
  });

  test('each booked day within 7 days is checked, and no other', () => {
    const humid = Array.from(
      { length: 10 },
      (_, index) => `2027-03-${String(index + 2).padStart(2, '0')}`,
    );
    const periods = humid.flatMap((day, index) =>
      wholeDay(index > 1 ? { 10: { rh: 90 } } : {}).map((period) => ({
        ...period,
        start: period.start.replace(DAY, day),
      })),
    );
    expect(alertDays(periods, { lastDate: NEXT_DAY })).toEqual([]);
    expect(alertDays(periods, { lastDate: '2027-03-31' })).toEqual(humid.slice(2, 8));
    const threeDays = outlook(periods, { lastDate: '2027-03-04' });
    expect([badgeWords(threeDays), laterAlertWords(threeDays)]).toEqual([
      '70 °F',
      'Flash rust Thu, Mar 4',
    ]);
  });

  test.each([
    [{ 14: { summary: 'Showers And Thunderstorms' } }, '70 °F · Rain'],
    [{ 14: { summary: 'Slight Chance Light Rain' } }, '70 °F · Chance of rain'],
    [{ 9: { summary: 'Chance Drizzle' }, 14: { summary: 'Rain', rh: 95 } }, 'Flash rust · Rain'],
    [{ 9: { rh: null }, 14: { summary: 'Heavy Rain' } }, 'Rain'],
    [{ 6: { summary: 'Rain' }, 18: { summary: 'Thunderstorms' } }, '70 °F'],
    [{ 14: { summary: 'Snow Showers' } }, '70 °F'],
    [{ 14: { summary: null } }, '70 °F'],
  ])('the badge for %j reads "%s"', (hours, words) => {
    expect(badgeWords(outlook(wholeDay(hours)))).toBe(words);
  });

  test('the job says when it will rain', () => {
    const rain = { summary: 'Rain Showers' };
    expect(dayLines(outlook(wholeDay({ 13: rain, 14: rain })))).toContain(
      'Rain Showers, 1 PM to 3 PM.',
    );
  });

  test('an alert whose hours have passed goes, hour by hour', () => {
    const periods = [...wholeDay({ 7: { rh: 95 }, 8: { rh: 86 } }), ...onNextDay(wholeDay())];
    const seenAt = (clock) => outlook(periods, {}, `${DAY}T${clock}:00-06:00`);
    expect(seenAt('07:59').hours).toBe('7 AM to 9 AM');
    expect(seenAt('08:00').hours).toBe('8 AM to 9 AM');
    expect(seenAt('09:00')).toMatchObject({ status: 'clear', day: DAY });
    expect(seenAt('17:59')).toMatchObject({ status: 'clear', day: DAY });
    expect(seenAt('18:00')).toMatchObject({ status: 'clear', day: NEXT_DAY });
  });

  test.each([
    [`${DAY}T01:00:00-06:00`, 'Forecast 5 h 0 min old', false],
    ['2027-03-01T18:00:00-06:00', 'Forecast 12 h 0 min old', true],
    ['2027-02-27T05:00:00-06:00', 'Forecast 3 days old', true],
    ['2027-03-09T00:00:00-06:00', 'Forecast 1 h 30 min old', false],
    [undefined, 'Forecast 6 h 0 min old', false],
  ])('a forecast issued at %s reads "%s"', (issuedAt, age, isStale) => {
    const periods = wholeDay().map((period) => ({ ...period, issuedAt }));
    expect(outlook(periods)).toMatchObject({ age, isStale });
  });

  test.each([{ outdoor: false }, { stage: 'completed' }, { scheduledDate: '2027-03-10' }])(
    'is none for %j',
    (fields) => {
      expect(outlook(wholeDay({ 9: { rh: 90 } }), fields)).toBeNull();
    },
  );

  test('is clear only when every coming working hour is known', () => {
    expect(outlook(wholeDay()).status).toBe('clear');
    expect(outlook(wholeDay({ 12: { rh: null } })).status).toBe('unknown');
    expect(outlook(wholeDay().slice(0, 17)).status).toBe('unknown');
    expect(outlook([]).status).toBe('unknown');
    expect(outlook(wholeDay().slice(13), {}, `${DAY}T13:20:00-06:00`).status).toBe('clear');
  });

  test('needs a location, and never uses the forecast of another', () => {
    expect(outlook(wholeDay(), { lat: null, lon: null }).status).toBe('noLocation');
    expect(outlook(wholeDay(), { lat: 40 }).status).toBe('unknown');
  });
});
