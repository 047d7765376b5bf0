import { useForecasts } from '../../hooks/queries';
import { formatWeekday } from '../../rules/text/days';
import { joinWithDots } from '../../rules/text/format';
import { alertLines } from '../../rules/job/today';
import { outlookOf } from '../../rules/job/weather';
import { Badge } from '../common/Pills';
import { Tip } from '../common/Tip';

const BADGES = {
  noLocation: () => ({ tone: 'plain', label: 'Add location for forecast' }),
  unknown: () => ({ tone: 'plain', label: 'Forecast unavailable' }),
  clear: ({ highF }) => ({ tone: 'info', icon: 'thermometer', label: `${highF} °F` }),
  risk: () => ({ tone: 'caution', icon: 'water', label: 'Flash rust' }),
};

/** Its row or section names the day, until the evening moves the forecast on to the next. */
export function WeatherBadge({ outlook }) {
  const { label, ...look } = BADGES[outlook.status](outlook);
  return <Badge {...look} label={outlook.isAfterHours ? `${label} tomorrow` : label} />;
}

export function Forecast({ job, stage, today, now }) {
  const forecasts = useForecasts();
  const outlook = forecasts && outlookOf({ ...job, stage }, forecasts, { today, now });
  if (!outlook) return null;
  const { label, ...look } = BADGES[outlook.status](outlook);
  const lines = {
    risk: () => alertLines(outlook),
    clear: () => [
      joinWithDots(formatWeekday(outlook.day), label, outlook.summary),
      'No flash rust risk in working hours.',
      `${outlook.age}.`,
    ],
  };
  return <Tip {...look} lines={lines[outlook.status]?.() ?? [label]} />;
}
