import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {spacing} from '../theme';

const FieldSetsContext = createContext(null);

function useSetMembership(set, member, isMember) {
  useEffect(() => {
    if (isMember) {
      set?.add(member);
    }
    return () => {
      set?.delete(member);
    };
  }, [set, member, isMember]);
}

/** Returns a ref for a field's view, so that the enclosing FormScrollView can scroll to it. */
export function useFieldRef({hasError, isFocused}) {
  const fieldSets = useContext(FieldSetsContext);
  const fieldRef = useRef(null);
  useSetMembership(fieldSets?.invalid, fieldRef, hasError);
  useSetMembership(fieldSets?.focused, fieldRef, isFocused);
  return fieldRef;
}

/** Returns the scroll offset nearest to `viewport.top` that shows `field`. Both are `{top, height}` in content coordinates. */
export function getRevealOffset(field, viewport) {
  const minimumOffset = field.top + field.height + spacing.lg - viewport.height;
  const maximumOffset = field.top - spacing.xxl;
  return Math.max(
    0,
    Math.min(maximumOffset, Math.max(minimumOffset, viewport.top)),
  );
}

function measureField(field, container) {
  return new Promise(resolve =>
    field.measureLayout(container, (left, top, width, height) =>
      resolve({top, height}),
    ),
  );
}

/**
 * A ScrollView that shows its first invalid field when `submitCount` changes,
 * and keeps the focused field in view when the keyboard shrinks it.
 */
export function FormScrollView({
  submitCount,
  contentStyle,
  refreshControl,
  children,
}) {
  const [fieldSets] = useState(() => ({
    invalid: new Set(),
    focused: new Set(),
  }));
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({top: 0, height: 0});
  const isMotionReduced = useReducedMotion();

  async function revealFirstField(fieldRefs) {
    const fields = await Promise.all(
      [...fieldRefs].map(fieldRef =>
        measureField(fieldRef.current, contentRef.current),
      ),
    );
    const [firstField] = fields.sort((a, b) => a.top - b.top);
    if (firstField) {
      scrollViewRef.current?.scrollTo({
        y: getRevealOffset(firstField, viewportRef.current),
        animated: !isMotionReduced,
      });
    }
  }

  const revealFirstError = useEffectEvent(() =>
    revealFirstField(fieldSets.invalid),
  );
  useEffect(() => {
    revealFirstError();
  }, [submitCount]);

  function handleLayout({nativeEvent}) {
    viewportRef.current.height = nativeEvent.layout.height;
    revealFirstField(fieldSets.focused);
  }

  function handleScroll({nativeEvent}) {
    viewportRef.current.top = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      refreshControl={refreshControl}
      contentContainerStyle={styles.growing}
      onLayout={handleLayout}
      onScroll={handleScroll}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.growing, contentStyle]}>
        <FieldSetsContext value={fieldSets}>{children}</FieldSetsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  growing: {flexGrow: 1},
});
