import { useBookedJobs } from '../../hooks/queries';
import {
  bookingDoubt,
  bookingInWords,
  daysBooked,
  lastDayOf,
  overlaps,
} from '../../rules/job/booking';
import { isCompleted } from '../../rules/job/steps';
import { placeOf } from '../../rules/job/weather';
import { workloadOf } from '../../rules/pricing/bill';
import { countOf, joinWithDots } from '../../rules/text/format';
import { locateJob, stepJob } from '../../store/jobs';
import { confirmDoubts } from '../../store/question';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { AskingButton } from '../common/Dialog';
import { DayField } from '../common/fields/DayField';
import { Row } from '../common/layout';
import { Tip } from '../common/Tip';
import { Forecast } from './Forecast';

const OTHERS_SHOWN = 3;

function Locate({ job }) {
  const place = placeOf(job);
  const button = { icon: 'locate', title: 'Use my location', onPress: () => locateJob(job.id) };
  if (!place)
    return (
      <>
        <Button {...button} />
        <AppText quiet>Tap it while you are at the site.</AppText>
      </>
    );
  return (
    <AskingButton
      {...button}
      question="Are you at the site?"
      message={`The forecast is now for GPS ${place}. This moves it to where you stand.`}
      answer="I'm at the site"
    />
  );
}

function AlsoBooked({ job }) {
  const others = useBookedJobs()?.filter((card) => card.id !== job.id && overlaps(card, job));
  if (!others?.length) return null;
  const lines = others
    .slice(0, OTHERS_SHOWN)
    .map((card) => joinWithDots(card.title, card.customerName, bookingInWords(card)));
  const more = others.length > OTHERS_SHOWN && `and ${others.length - OTHERS_SHOWN} more`;
  return <Tip tone="info" icon="calendar" lines={['Also booked then', ...lines, more]} />;
}

function Length({ job }) {
  const { days } = workloadOf(job);
  if (days <= 1 || (job.scheduledDate && daysBooked(job) === days)) return null;
  return <AppText quiet>The estimate comes to {countOf(days, 'day')}.</AppText>;
}

/** A job's dates, and what bears on them. */
export function Schedule({ job, stage, today, now }) {
  async function book(day, lastDate) {
    if (await confirmDoubts(bookingDoubt(lastDate ?? day, today), { answer: 'Use this date' }))
      await stepJob(job.id, 'schedule', { day, lastDate });
  }
  const { scheduledDate } = job;
  const isOpen = !isCompleted(job);
  return (
    <>
      <DayField
        label="Job date"
        value={scheduledDate}
        today={today}
        onChange={(day) => book(day)}
      />
      {scheduledDate && (
        <DayField
          label="Last day"
          value={lastDayOf(job)}
          today={today}
          onChange={(lastDate) => book(scheduledDate, lastDate)}
        />
      )}
      {isOpen && (
        <>
          <Length job={job} />
          <Row wrap>
            {scheduledDate !== today && (
              <Button
                step
                grow
                look={stage === 'accepted' ? 'main' : 'outline'}
                title="Set to today"
                onPress={() => book(today)}
              />
            )}
            {scheduledDate && <Button step grow title="Clear date" onPress={() => book(null)} />}
          </Row>
          {scheduledDate && <AlsoBooked job={job} />}
          <Forecast job={job} stage={stage} today={today} now={now} />
          {job.outdoor && <Locate job={job} />}
        </>
      )}
    </>
  );
}
