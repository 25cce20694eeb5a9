import { TONES } from "@/src/domain/jyutping/tones";
import { describeToneContrast } from "@/src/domain/tone-practice/describeToneContrast";

test.each(TONES)("the contrast of tone %i with each other tone names both", (tone) => {
  for (const otherTone of TONES.filter((candidate) => candidate !== tone)) {
    const namedTones = describeToneContrast(tone, otherTone).match(/\d/g)!.map(Number);

    expect(new Set(namedTones)).toEqual(new Set([tone, otherTone]));
  }
});
