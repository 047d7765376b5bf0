import { useState } from 'react';
import { useSettledQuote, useSurfaceFields } from '../../hooks/useEstimateForm';
import { useLikeJobs } from '../../hooks/usePastWork';
import { changeItem } from '../../rules/form/estimateForm';
import { quote } from '../../rules/form/quote';
import {
  describeLikeJob,
  describeSuggestions,
  suggestionsOn,
  takeSuggestions,
} from '../../rules/form/suggestions';
import { pick } from '../../rules/objects';
import { CHOICES } from '../../rules/pricing/surface';
import { RATE_LABELS } from '../../rules/pricing/rateLabels';
import { formatMoney } from '../../rules/text/format';
import { changeSurface } from '../../store/estimate';
import { useSettings } from '../../store/settings';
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

function SuggestionOffer({ id, suggestions }) {
  const [showsJobs, setShowsJobs] = useState(false);
  const { form, settings, price: now } = useSettledQuote();
  const { price } = quote(changeItem(form, 'surfaces', id, takeSuggestions, suggestions), settings);
  const effect =
    price && (price.total === now?.total ? 'The total would stay' : 'The total would be');
  return (
    <Offer
      label="Suggestion"
      lines={[describeSuggestions(suggestions), price && `${effect} ${formatMoney(price.total)}.`]}
    >
      <Button grow title="Use it" onPress={() => changeSurface(id, takeSuggestions, suggestions)} />
      <Button grow title="See the jobs" onPress={() => setShowsJobs(true)} />
      {showsJobs && <JobsBehind suggestions={suggestions} onClose={() => setShowsJobs(false)} />}
    </Offer>
  );
}

/** The rates of the owner's own like jobs, where they differ from those in use. */
export function Suggestion({ id }) {
  const settings = useSettings();
  const surface = useSurfaceFields(id, ...CHOICES, 'adjusted');
  const likeJobs = useLikeJobs(pick(surface, CHOICES));
  const suggestions = likeJobs ? suggestionsOn(surface, likeJobs, settings) : [];
  return suggestions.length > 0 && <SuggestionOffer id={id} suggestions={suggestions} />;
}
