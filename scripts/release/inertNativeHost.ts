import noop from "lodash/noop";

type HostListeners = { onCommit(): void; onFatalError(message: string): void };

const WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const SAFE_AREA = { frame: WINDOW, insets: { top: 0, right: 0, bottom: 0, left: 0 } };
/** Expo probes for these, and a release build has none of them. */
const ABSENT_MODULES = { EXDevLauncher: null, ExpoGo: null, ExpoUpdates: null };

/** Accepts any call, construction or property access, and does nothing but what `overrides` say. */
function createInertObject(overrides: Record<PropertyKey, unknown> = {}): object {
  const members: Record<PropertyKey, unknown> = {
    [Symbol.iterator]: () => [].values(),
    [Symbol.toPrimitive]: () => "",
    ...overrides,
  };
  // A promise's `then` is inert too, so asynchronous native calls never settle.
  return new Proxy(class {}, {
    get(target, key) {
      if (key === "prototype") return target.prototype;
      if (typeof key === "string" && !(key in members)) members[key] = createInertObject();
      return members[key];
    },
    apply: () => createInertObject(),
  });
}

/** The globals that Hermes, React Native, Expo and Reanimated install before a bundle runs. */
export function createInertNativeHost({ onCommit, onFatalError }: HostListeners): object {
  return {
    setTimeout: noop,
    clearTimeout: noop,
    queueMicrotask,
    TextEncoder,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule: noop,
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createInertObject(),
    __workletsModuleProxy: createInertObject(),
    expo: createInertObject({
      modules: createInertObject({ ...ABSENT_MODULES, ExponentConstants: {} }),
    }),
    nativeFabricUIManager: createInertObject({ completeRoot: onCommit }),
    nativeLoggingHook: noop,
    nativeModuleProxy: createInertObject({
      ...ABSENT_MODULES,
      DeviceInfo: { getConstants: () => ({ Dimensions: { window: WINDOW } }) },
      ExceptionsManager: {
        reportException(error: { isFatal: boolean; message: string }) {
          if (error.isFatal) onFatalError(error.message);
        },
      },
      NativeMicrotasksCxx: { queueMicrotask },
      NativeReactNativeFeatureFlagsCxx: {},
      RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: SAFE_AREA }) },
    }),
  };
}
