import { text as readStreamText } from "node:stream/consumers";

import { CONTENT_SOURCE_DIRECTORY } from "@/scripts/shared/paths";
import { runCommand } from "@/scripts/shared/runCommand";

import { addLexiconRows } from "./lexicon-editing/addLexiconRows";
import { assertNoDiagnostics } from "./source/diagnostics";

const USAGE = `Usage: npm run -s content:add-words -- <name> < rows.tsv
<name> is a file in content/lexicon, without ".tsv": letters, digits and hyphens.`;

void runCommand(async () => {
  const [name = "", ...extraArguments] = process.argv.slice(2);
  if (!/^\w[\w-]*$/.test(name) || extraArguments.length > 0) throw new Error(USAGE);

  const inputText = await readStreamText(process.stdin);
  const { addedRows, existingWords, diagnostics } = await addLexiconRows(
    CONTENT_SOURCE_DIRECTORY,
    name,
    inputText,
  );

  for (const { hanzi, jyutping, english } of existingWords) {
    console.log(`Already in the lexicon: ${hanzi} ${jyutping} (${english})`);
  }
  for (const { hanzi, jyutping, selection } of addedRows) {
    if (selection) console.log(`Explicit reading: write ${hanzi}[${jyutping}] in lessons`);
  }
  console.log(`${name}.tsv: ${addedRows.length} added, ${existingWords.length} skipped`);
  assertNoDiagnostics(diagnostics);
});
