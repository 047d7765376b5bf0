import { useState } from 'react';
import { useChoices, useFormSettings, useSettledQuote } from '../../hooks/useEstimateForm';
import { useLikeJobs } from '../../hooks/usePastWork';
import { changeItem } from '../../rules/form/lists';
import { quote } from '../../rules/form/quote';
import {
  describeLikeJob,
  describeNozzle,
  describeSuggestions,
  nozzleSuggestionOn,
  suggestionsOn,
  takeSuggestions,
} from '../../rules/form/suggestions';
import { pick } from '../../rules/objects';
import { CHOICES } from '../../rules/pricing/surface';
import { RATE_LABELS } from '../../rules/pricing/rateLabels';
import { formatMoney } from '../../rules/text/format';
import { changeSurface } from '../../store/estimate';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { LineItem } from '../common/LineItem';
import { Offer } from './Offer';

function JobsBehind({ suggestions, onClose }) {
  return (
    <Dialog
      title="Your jobs like this"
      message="The suggestion is the middle one of their rates."
      closeTitle="Close"
      onClose={onClose}
    >
      {suggestions.flatMap(({ key, jobs }) => [
        <AppText key={key} as="heading" role="heading">
          {RATE_LABELS[key].label}
        </AppText>,
        ...jobs.map((job) => <LineItem key={key + job.jobId} {...describeLikeJob(key, job)} />),
      ])}
    </Dialog>
  );
}

/** `describe(hours)` gives its words, from the hours that the surface would then take. */
function SuggestionOffer({ id, suggestions, describe, children }) {
  const { form, settings, price: now } = useSettledQuote();
  const taken = changeItem(form, 'surfaces', id, takeSuggestions, suggestions);
  const { job, price } = quote(taken, settings);
  const hours = price?.surfaces[job.surfaces.findIndex((surface) => surface.id === id)]?.hours;
  const effect =
    price && (price.total === now?.total ? 'The total would stay' : 'The total would be');
  return (
    <Offer
      label="Suggestion"
      lines={[...describe(hours), price && `${effect} ${formatMoney(price.total)}.`]}
    >
      <Button grow title="Use it" onPress={() => changeSurface(id, takeSuggestions, suggestions)} />
      {children}
    </Offer>
  );
}

/** The rates of the owner's own like jobs, or else of their nozzle, where they differ from those in use. */
export function Suggestion({ id }) {
  const [showsJobs, setShowsJobs] = useState(false);
  const settings = useFormSettings();
  const surface = useChoices(id);
  const likeJobs = useLikeJobs(pick(surface, ['presetId', ...CHOICES]));
  if (!likeJobs) return null;

  const suggestions = suggestionsOn(surface, likeJobs, settings);
  if (suggestions.length > 0) {
    return (
      <SuggestionOffer {...{ id, suggestions }} describe={() => [describeSuggestions(suggestions)]}>
        <Button grow title="See the jobs" onPress={() => setShowsJobs(true)} />
        {showsJobs && <JobsBehind suggestions={suggestions} onClose={() => setShowsJobs(false)} />}
      </SuggestionOffer>
    );
  }
  const fed = nozzleSuggestionOn(surface, likeJobs, settings);
  const describe = (hours) => describeNozzle(settings.business, fed[0].value, hours);
  return fed.length > 0 && <SuggestionOffer id={id} suggestions={fed} describe={describe} />;
}
