import { readScenario, waitWhileStalled } from "@/dev/scenario";
import type { SqlConnection } from "@/src/platform/database/SqlDatabase";

type DatabaseOptionName = "userDatabase" | "contentDatabase";

/** Stalls or rejects the statements of `connection`, as the scenario's `optionName` says. */
export function applyDatabaseScenario(
  connection: SqlConnection,
  optionName: DatabaseOptionName,
): SqlConnection {
  async function checkAccess(failingStates: string[]): Promise<void> {
    const state = await waitWhileStalled(optionName);
    if (failingStates.includes(state)) throw new Error(`The ${optionName} scenario is "${state}".`);
  }

  return {
    ...connection,
    async queryRows(sql, parameters) {
      await checkAccess(["failing"]);
      if (readScenario()[optionName] === "empty") return [];
      return connection.queryRows(sql, parameters);
    },
    async runStatement(sql, parameters) {
      await checkAccess(["failing", "full"]);
      return connection.runStatement(sql, parameters);
    },
    async runScript(sql) {
      await checkAccess(["failing", "full"]);
      return connection.runScript(sql);
    },
  };
}
