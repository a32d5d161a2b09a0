import {createContext, useContext, useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {spacing} from '../theme';

const InvalidFieldsContext = createContext(null);

/** Returns a ref for a field's view. The enclosing FormScrollView can scroll to it while `hasError` is true. */
export function useInvalidFieldRef(hasError) {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldRef = useRef(null);
  useEffect(() => {
    if (hasError) {
      invalidFields?.add(fieldRef);
    }
    return () => {
      invalidFields?.delete(fieldRef);
    };
  }, [hasError, invalidFields]);
  return fieldRef;
}

function measureOffset(field, container) {
  return new Promise(resolve =>
    field.measureLayout(container, (x, y) => resolve(y)),
  );
}

/** A ScrollView that scrolls to its first invalid field whenever `submitCount` changes. */
export function FormScrollView({
  submitCount,
  contentStyle,
  refreshControl,
  children,
}) {
  const [invalidFields] = useState(() => new Set());
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    async function scrollToFirstError() {
      const offsets = await Promise.all(
        [...invalidFields].map(fieldRef =>
          measureOffset(fieldRef.current, contentRef.current),
        ),
      );
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, Math.min(...offsets) - spacing.xl),
        animated: !isMotionReduced,
      });
    }
    if (invalidFields.size > 0) {
      scrollToFirstError();
    }
  }, [submitCount, invalidFields, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={refreshControl}
      contentContainerStyle={styles.growing}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.growing, contentStyle]}>
        <InvalidFieldsContext value={invalidFields}>
          {children}
        </InvalidFieldsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  growing: {flexGrow: 1},
});
