/** Previews the text size and the voice. */
export const SAMPLE_GREETING = { hanzi: "你好", jyutping: "nei5 hou2" };
