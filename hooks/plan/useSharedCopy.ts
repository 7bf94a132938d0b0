import { useLayoutEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

/** Returns a shared value that follows `value`, which must be plain data. */
export function useSharedCopy<Value>(value: Value): SharedValue<Value> {
  const sharedValue = useSharedValue(value);
  useLayoutEffect(() => sharedValue.set(value), [sharedValue, value]);
  return sharedValue;
}
