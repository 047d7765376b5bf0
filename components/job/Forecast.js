import { useForecasts } from '../../hooks/queries';
import { outlookOf } from '../../rules/job/weather';
import { badgeWords, dayLines, laterAlertWords } from '../../rules/job/weatherWords';
import { AppText } from '../common/AppText';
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

/** Each of the job's days that the forecast should reach. */
export function Forecast({ job, stage, today, now }) {
  const forecasts = useForecasts();
  const outlook = forecasts && outlookOf({ ...job, stage }, forecasts, { today, now });
  if (!outlook) return null;
  const { days, age } = outlook;
  return (
    <>
      {(age ? days : [{ status: outlook.status }]).map((each) => (
        <Tip key={each.day ?? 'none'} {...lookOf(each)} lines={dayLines(each)} />
      ))}
      {age && <AppText quiet>{age}.</AppText>}
    </>
  );
}
