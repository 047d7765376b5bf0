import { useForecasts } from '../../hooks/queries';
import { outlookOf } from '../../rules/job/weather';
import { badgeWords, forecastLines, laterAlertWords } from '../../rules/job/weatherWords';
import { Row } from '../common/layout';
import { Badge } from '../common/Pills';
import { Tip } from '../common/Tip';

const LOOKS = {
  plain: { tone: 'plain' },
  clear: { tone: 'info', icon: 'thermometer' },
  rain: { tone: 'caution', icon: 'rainy' },
  risk: { tone: 'caution', icon: 'water' },
};

const lookOf = ({ status, rain }) =>
  LOOKS[rain && status !== 'risk' ? 'rain' : status] ?? LOOKS.plain;

export function WeatherBadge({ outlook }) {
  const later = laterAlertWords(outlook);
  return (
    <Row wrap style={{ maxWidth: '100%' }}>
      <Badge {...lookOf(outlook)} label={badgeWords(outlook)} />
      {later && <Badge {...LOOKS.risk} label={later} />}
    </Row>
  );
}

export function Forecast({ job, stage, today, now }) {
  const forecasts = useForecasts();
  const outlook = forecasts && outlookOf({ ...job, stage }, forecasts, { today, now });
  if (!outlook) return null;
  const look = outlook.alerts.length > 0 ? LOOKS.risk : lookOf(outlook);
  return <Tip {...look} lines={forecastLines(outlook)} />;
}
