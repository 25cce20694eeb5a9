import { setImmediate as waitForMicrotasks } from "node:timers/promises";
import { createContext, runInContext } from "node:vm";

import { createInertNativeHost } from "./inertNativeHost";

const START_APPLICATION = 'RN$AppRegistry.runApplication("main", { rootTag: 1, fabric: true })';
/** A named or default import, as Metro writes it without live bindings. */
const IMPORT_STATEMENT =
  /^ {2}var ([\w$]+) = (?:require\(_dependencyMap\[\d+\]\)\.[\w$]+|_\$\$_IMPORT_DEFAULT\(.+\));$/gm;
/** expo-asset imports this as a fallback for other React Native versions. */
const OPTIONAL_IMPORT_NAME = "setCustomSourceTransformer";

/**
 * Runs a production bundle up to its first frame, which evaluates every statically imported module.
 * An import is undefined if tree shaking has removed its export, or if it is part of a cycle.
 */
export async function findLaunchFaults(bundleCode: string): Promise<string[]> {
  const faults: string[] = [];
  let hasRendered = false;
  let importCount = 0;

  const context = createContext({
    ...createInertNativeHost({
      onCommit: () => (hasRendered = true),
      onFatalError: (message) => faults.push(`the bundle throws at launch: ${message}`),
    }),
    checkImport(name: string, value: unknown) {
      importCount++;
      if (value === undefined && name !== OPTIONAL_IMPORT_NAME) {
        faults.push(`the import ${name} is undefined`);
      }
    },
  });

  try {
    runInContext(bundleCode.replace(IMPORT_STATEMENT, '$& checkImport("$1", $1);'), context);
    runInContext(START_APPLICATION, context);
  } catch (error) {
    faults.push(`the bundle throws at launch: ${error}`);
  }
  await waitForMicrotasks();

  if (importCount === 0) faults.push("no statement of the bundle matches IMPORT_STATEMENT");
  return faults.length === 0 && !hasRendered ? ["the bundle renders no frame"] : faults;
}
