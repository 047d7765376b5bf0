import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Button } from '../common/Button';
import { Row } from '../common/layout';
import { Tip } from '../common/Tip';

/** Asked in the page, since iOS drops a modal that opens while its share sheet is still closing. */
export function MarkAsSent({ onYes, onNo }) {
  return (
    <View role="group" aria-label="Mark as sent?" style={styles.question}>
      <Tip
        icon="help-circle"
        lines={['Mark as sent?', 'If the customer now has it, this fixes its price.']}
      />
      <Row wrap>
        <Button grow title="Not yet" onPress={onNo} />
        <Button grow step look="main" title="Mark as sent" onPress={onYes} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: space.gap } });
