import { useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { paint, space, surface } from '../../styles/theme';
import { Button } from './Button';
import { endTapWait } from './doubleTap';
import { AppText } from './AppText';

/** Our own, since a system alert's buttons are too small. Any answer closes it, then acts. */
export function Dialog({ title, message, answers = [], closeTitle = 'Cancel', onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.shade}>
        <View
          style={[
            styles.room,
            { paddingTop: top + space.step, paddingBottom: bottom + space.step },
          ]}
        >
          {/* By default the first tap would only close a keyboard that is still up. */}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={endTapWait}
            style={styles.sheet}
            contentContainerStyle={styles.inside}
          >
            <AppText as="title" role="heading" ink={paint.navy}>
              {title}
            </AppText>
            {Boolean(message) && <AppText>{message}</AppText>}
            {children}
            {answers.map(({ onPress, ...button }) => (
              <Button
                key={button.title}
                {...button}
                onPress={() => {
                  onClose();
                  return onPress();
                }}
              />
            ))}
            <Button title={closeTitle} onPress={onClose} />
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A button that asks before it acts. */
export function AskingButton({ question, message, answer, onPress, ...button }) {
  const [asking, setAsking] = useState(false);
  const look = button.look === 'danger' ? 'danger' : 'main';
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={question}
          message={message}
          answers={[{ title: answer, look, step: button.step, onPress }]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1, backgroundColor: paint.shade },
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.step,
  },
  sheet: { ...surface, flexGrow: 0, width: '100%', maxWidth: 480 },
  inside: { padding: space.pad, gap: space.step },
});
