import { setImmediate as waitForMicrotasks } from "node:timers/promises";
import { createContext, runInContext } from "node:vm";

import { createInertNativeHost } from "./inertNativeHost";

const START_APPLICATION = 'RN$AppRegistry.runApplication("main", { rootTag: 1, fabric: true })';

/**
 * Runs a production bundle up to its first frame. That evaluates every imported module, so it fails
 * if tree shaking has removed an export or a side effect that a library needs to initialise.
 */
export async function findLaunchFaults(bundleCode: string): Promise<string[]> {
  const errorMessages: string[] = [];
  let hasRendered = false;
  const context = createContext(
    createInertNativeHost({
      onCommit: () => (hasRendered = true),
      onFatalError: (message) => errorMessages.push(message),
    }),
  );

  try {
    runInContext(bundleCode, context);
    runInContext(START_APPLICATION, context);
  } catch (error) {
    errorMessages.push(String(error));
  }
  await waitForMicrotasks();

  // Later errors are consequences of the first.
  if (errorMessages.length > 0) return [`the bundle throws at launch: ${errorMessages[0]}`];
  return hasRendered ? [] : ["the bundle renders no frame"];
}
