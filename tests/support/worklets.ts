/** The metadata that the worklets Babel plugin attaches to a function. */
interface WorkletMetadata {
  __closure?: Record<string, unknown>;
  __initData?: { code: string };
}

/** Worklets in the libraries, whose Jest mocks are plain functions. */
const LIBRARY_WORKLET_NAME = /^(scheduleOnRN|with[A-Z]\w+|Easing\.\w+|\w+\.(get|set))$/;

/** Returns captured values and their direct properties, by the expression that reads them. */
function listCapturedValues(closure: Record<string, unknown>): [string, unknown][] {
  return Object.entries(closure).flatMap(([name, value]): [string, unknown][] =>
    typeof value === 'object' && value !== null
      ? Object.entries(value).map(([key, member]) => [`${name}.${key}`, member])
      : [[name, value]],
  );
}

/**
 * Returns the names of the functions that `callback` calls, at any depth, and that are not worklets.
 * Such a call throws on the UI thread of a phone, but succeeds in Jest and in a browser.
 */
export function findNonWorkletCalls(callback: object, name = 'callback'): string[] {
  const { __closure: closure, __initData: initData } = callback as WorkletMetadata;
  if (!closure || !initData) return [name];
  return listCapturedValues(closure).flatMap(([capturedName, value]) => {
    const isCalled = initData.code.includes(`${capturedName}(`);
    // Worklets are not hoisted, so one that is declared after its caller is captured as undefined.
    if (value === undefined && isCalled) return [capturedName];
    if (typeof value !== 'function' || LIBRARY_WORKLET_NAME.test(capturedName)) return [];
    return isCalled || '__closure' in value ? findNonWorkletCalls(value, capturedName) : [];
  });
}
