import { StyleSheet, View } from 'react-native';
import { useChoices, useFormSettings } from '../../hooks/useEstimateForm';
import { choose, rateInUse } from '../../rules/form/surfaceForm';
import { formatRate, RATE_LABELS, RATE_SOURCES } from '../../rules/pricing/rateLabels';
import { TABLE_OF_RATE } from '../../rules/pricing/settings';
import { LOOKS_LIKE } from '../../rules/trade';
import { changeSurface, useEstimateView } from '../../store/estimate';
import { space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { OptionCards } from '../common/fields/OptionCards';
import { Row } from '../common/layout';
import { RateUnderChoice, toggleRate } from './Adjustments';

/** A choice that sets one of a surface's working rates, each card with the rate that it would give. */
export function RatedChoice({ id, title, names, rate }) {
  const settings = useFormSettings();
  const surface = useChoices(id);
  const isOpen = useEstimateView(({ openRate }) => openRate === rate);
  const { choice } = TABLE_OF_RATE[rate];
  const chosen = surface[choice];
  const inWords = ({ value }) => (value === undefined ? 'Check the rate' : formatRate(rate, value));
  const options = Object.entries(names).map(([key, name]) => ({
    key,
    title: name,
    lines: [inWords(rateInUse(choose(surface, { [choice]: key }), rate, settings))],
  }));
  const inUse = rateInUse(surface, rate, settings);
  return (
    <>
      <View style={styles.stack}>
        <Row wrap spread style={styles.head}>
          <View style={styles.words}>
            <AppText as="strong">{title}</AppText>
            {chosen && <AppText quiet>{LOOKS_LIKE[chosen]}</AppText>}
          </View>
          {chosen && (
            <Button
              look="link"
              icon={isOpen ? 'chevron-up' : 'chevron-down'}
              title={inWords(inUse)}
              label={`${RATE_LABELS[rate].label}: ${inWords(inUse)}`}
              onPress={() => toggleRate(rate)}
            />
          )}
        </Row>
        <OptionCards
          pairs
          label={title}
          options={options}
          value={chosen}
          onChange={(key) => changeSurface(id, choose, { [choice]: key })}
        />
        {!isOpen && inUse.source !== 'table' && (
          <AppText quiet>{RATE_SOURCES[inUse.source]}</AppText>
        )}
      </View>
      <RateUnderChoice id={id} rate={rate} />
    </>
  );
}

const styles = StyleSheet.create({
  // The rate's button is taller than the words beside it, which leaves room enough above them.
  stack: { gap: 2, marginTop: -space.tight },
  head: { gap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
