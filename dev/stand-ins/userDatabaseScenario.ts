import { readScenario } from "@/dev/scenario";
import type { SqlConnection } from "@/src/platform/database/SqlDatabase";

async function assertAvailable(): Promise<void> {
  if (readScenario().userDatabase === "failing") {
    throw new Error('The userDatabase scenario is "failing".');
  }
}

export function applyUserDatabaseScenario(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    queryRows: (...query) => assertAvailable().then(() => connection.queryRows(...query)),
    runStatement: (...query) => assertAvailable().then(() => connection.runStatement(...query)),
  };
}
