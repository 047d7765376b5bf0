import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { breakdownOf } from '../../rules/pricing/breakdown';
import { space } from '../../styles/theme';
import { Separator } from '../common/layout';
import { LineItem } from '../common/LineItem';

const Line = memo(LineItem);

/** The same lines on the form and on the job. */
export const Breakdown = memo(function Breakdown({ job, mostExtras }) {
  const lines = breakdownOf(job, mostExtras);
  return (
    <View style={styles.lines}>
      {lines.map(({ startsPart, ...line }, index) => (
        <Fragment key={index - lines.length}>
          {startsPart && <Separator />}
          <Line large={index === lines.length - 1} {...line} />
        </Fragment>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  lines: { gap: space.tight },
});
