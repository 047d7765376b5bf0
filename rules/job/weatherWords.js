// What the screens say of an outlook from weather.js.
import { formatWeekday } from '../text/days.js';
import { joinWithDots } from '../text/format.js';

const UNAVAILABLE = 'Forecast unavailable';

function headline({ status, highF, rain }) {
  const main = {
    noLocation: 'Add location for forecast',
    clear: `${highF} °F`,
    risk: 'Flash rust',
  };
  const wet = rain && (rain.isLikely ? 'Rain' : 'Chance of rain');
  return joinWithDots(main[status], wet) || UNAVAILABLE;
}

/** Its row or section names the day, until the evening moves the forecast on to the next. */
export function badgeWords(outlook) {
  const words = headline(outlook);
  return outlook.isAfterHours && words !== UNAVAILABLE ? `${words} tomorrow` : words;
}

/** The alert that the badge does not show, because it is for a later day of the job. */
export const laterAlertWords = ({ status, alerts: [first] }) =>
  status !== 'risk' && first ? `Flash rust ${formatWeekday(first.day)}` : null;

const rainLine = ({ rain }) => rain && `${rain.summary}, ${rain.hours}.`;

const riskLines = (day) => [
  `Flash rust risk ${formatWeekday(day.day)}`,
  `${day.hours}.`,
  ...day.readings,
];

const CHECK_STEEL = 'Check that the steel is at least 5 °F above the dew point.';

export const alertLines = ({ alerts, age }) => [
  ...alerts.flatMap(riskLines),
  CHECK_STEEL,
  `${age}.`,
];

/** One day of a job, or with no `day` why there is no forecast. */
export function dayLines(outlook) {
  const { day, status, rain, summary } = outlook;
  if (status === 'risk') return [...riskLines(outlook), rainLine(outlook), CHECK_STEEL];
  return [
    joinWithDots(day && formatWeekday(day), headline(outlook), !rain && summary),
    rainLine(outlook),
    status === 'clear' && 'No flash rust risk in working hours.',
  ];
}
