import { createContext, useEffect, useMemo, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { endTapWait } from './doubleTap';

/** Lets a field ask to be seen, and know whether Save has been tried. */
export const FormContext = createContext({
  submitted: false,
  reveal: () => {},
  blur: () => {},
  track: () => {},
});

/** Scrolls the focused field clear of the keyboard, and to the first error each time `attempts` rises. */
export function FormScroll({ attempts = 0, bottomInset, children }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const view = useRef({ offset: 0, height: 0 });
  const focused = useRef(null);
  const wrong = useRef(new Set());

  const scrolling = useMemo(() => {
    const measure = (field) =>
      new Promise((resolve) =>
        field.current?.measureLayout(content.current, (_x, y, _width, height) =>
          resolve({ y, height }),
        ),
      );
    function show({ y, height }) {
      const { offset, height: visible } = view.current;
      const top = y - space.step;
      const toSeeBottom = y + height + space.step - visible;
      const to = Math.max(0, Math.min(top, Math.max(offset, toSeeBottom)));
      if (to !== offset) scroller.current?.scrollTo({ y: to, animated: false });
    }
    return {
      reveal(field) {
        focused.current = field;
        if (field) measure(field).then(show);
      },
      blur(field) {
        if (focused.current === field) focused.current = null;
      },
      track(field) {
        wrong.current.add(field);
        return () => wrong.current.delete(field);
      },
      async showFirstError() {
        const [first] = (await Promise.all([...wrong.current].map(measure))).sort(
          (a, b) => a.y - b.y,
        );
        if (first) show(first);
      },
    };
  }, []);

  useEffect(() => {
    if (attempts > 0) scrolling.showFirstError();
  }, [attempts, scrolling]);

  // iOS clamps a scroll to the view's size, which is still the old one while the keyboard rises.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => scrolling.reveal(focused.current));
    return () => shown.remove();
  }, [scrolling]);

  const form = useMemo(() => ({ ...scrolling, submitted: attempts > 0 }), [scrolling, attempts]);

  return (
    <FormContext value={form}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={endTapWait}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => (view.current.offset = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => {
          view.current.height = nativeEvent.layout.height;
          scrolling.reveal(focused.current);
        }}
      >
        <View
          ref={content}
          collapsable={false}
          style={[styles.column, { paddingBottom: space.pad + bottomInset }]}
        >
          {children}
        </View>
      </ScrollView>
    </FormContext>
  );
}

const styles = StyleSheet.create({
  column: { padding: space.step, gap: space.step },
});
