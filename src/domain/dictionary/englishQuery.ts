import uniq from "lodash/uniq";

import { listEnglishTerms, type TermForms } from "./englishTerms";

const MIN_STEM_LENGTH = 3;

/** Irregular inflections, then American and casual words, each with the form that glosses use. */
const IRREGULAR_FORMS = new Map(
  `am:be are:be is:be was:be were:be ate:eat eaten:eat began:begin bought:buy broke:break
   brought:bring came:come caught:catch children:child chose:choose did:do does:do doing:do
   drank:drink drove:drive feet:foot fell:fall felt:feel flew:fly forgot:forget found:find
   gave:give given:give goes:go going:go gone:go went:go got:get had:have has:have heard:hear
   kept:keep knew:know knives:knife lost:lose made:make men:man met:meet mice:mouse paid:pay
   ran:run said:say sang:sing sat:sit saw:see seen:see sent:send slept:sleep sold:sell spoke:speak
   stood:stand swam:swim taken:take took:take taught:teach teeth:tooth thought:think told:tell
   understood:understand woke:wake women:woman won:win wore:wear written:write wrote:write
   apartment:flat candy:sweet cellphone:mobile cookie:biscuit eggplant:aubergine elevator:lift
   gray:grey hi:hello mom:mum movie:film pants:trousers restroom:toilet soccer:football subway:mtr
   trash:rubbish vacation:holiday bathroom:toilet washroom:toilet cab:taxi`
    .split(/\s+/)
    .map((pair) => pair.split(":") as [string, string]),
);

/** Every rule that applies is tried. A result that is no word matches nothing in the index. */
const SUFFIX_RULES: [suffix: RegExp, replacement: string][] = [
  [/([^s])s$/, "$1"],
  [/([sxzho])es$/, "$1"],
  [/(ies|ied|ier|iest)$/, "y"],
  [/(ing|ed|est)$/, ""],
  [/([aeiouy].*)(ing|ed|est)$/, "$1e"],
  [/(.)\1(ing|ed|er|est)$/, "$1"],
  [/(..[^s])$/, "$1s"],
  // The lexicon spells as in Britain, and CC-CEDICT as in the United States.
  [/(...)our(ite)?$/, "$1or$2"],
  [/(...)or(ite)?$/, "$1our$2"],
  [/tre$/, "ter"],
  [/ter$/, "tre"],
];

function listTermForms(term: string): TermForms {
  const irregularForm = IRREGULAR_FORMS.get(term);
  if (irregularForm) return [term, irregularForm];
  const forms = SUFFIX_RULES.map(([suffix, replacement]) => term.replace(suffix, replacement));
  return uniq([term, ...forms.filter((form) => form.length >= MIN_STEM_LENGTH)]);
}

/** Returns the forms of each word in `spacedTerms`, a field of SearchQuery. */
export function parseEnglishQuery(spacedTerms: string): TermForms[] {
  return listEnglishTerms(spacedTerms).map(listTermForms);
}
