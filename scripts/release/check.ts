import { runCommand } from "@/scripts/shared/runCommand";

import { checkBundle } from "./checkBundle";
import { checkPermissions } from "./checkPermissions";

void runCommand(async () => {
  const faults = [
    ...(await checkPermissions()),
    ...(await checkBundle("android")),
    ...(await checkBundle("ios")),
  ];
  if (faults.length > 0) throw new Error(faults.join("\n"));
});
