import { readFile } from "node:fs/promises";

import { openBuiltDictionary } from "@/scripts/dictionary/openBuiltDictionary";
import { runCommand } from "@/scripts/shared/runCommand";

import { parsePages, scorePages } from "./jyutping/scorePages";

void runCommand(async () => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length !== 1) throw new Error("Usage: npm run eval:jyutping -- <file.tsv>");

  const pages = parsePages(await readFile(filePaths[0], "utf8"));
  console.log(JSON.stringify(await scorePages(await openBuiltDictionary(), pages)));
});
