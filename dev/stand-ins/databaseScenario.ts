import { readScenario } from "@/dev/scenario";
import type { SqlConnection } from "@/src/platform/database/SqlDatabase";

type DatabaseOptionName = "userDatabase" | "contentDatabase";

function waitForScenarioChange(): Promise<unknown> {
  return new Promise((resolve) => window.addEventListener("storage", resolve, { once: true }));
}

/** Stalls or rejects the statements of `connection`, as the scenario's `optionName` says. */
export function applyDatabaseScenario(
  connection: SqlConnection,
  optionName: DatabaseOptionName,
): SqlConnection {
  async function checkAccess(failingStates: string[]): Promise<void> {
    while (readScenario()[optionName] === "stalled") await waitForScenarioChange();

    const state = readScenario()[optionName];
    if (failingStates.includes(state)) throw new Error(`The ${optionName} scenario is "${state}".`);
  }

  return {
    ...connection,
    async queryRows(sql, parameters) {
      await checkAccess(["failing"]);
      return connection.queryRows(sql, parameters);
    },
    async runStatement(sql, parameters) {
      await checkAccess(["failing", "full"]);
      return connection.runStatement(sql, parameters);
    },
  };
}
