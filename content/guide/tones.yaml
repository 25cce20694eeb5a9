- symbol: 1
  hint: High and level, like holding a sung note.
  examples:
    - { hanzi: 詩, jyutping: si1, english: poem }
    - { hanzi: 三, jyutping: saam1, english: three }
    - { hanzi: 天, jyutping: tin1, english: sky }

- symbol: 2
  hint: Rises from low to high, like a surprised "What?"
  examples:
    - { hanzi: 史, jyutping: si2, english: history }
    - { hanzi: 九, jyutping: gau2, english: nine }
    - { hanzi: 水, jyutping: seoi2, english: water }

- symbol: 3
  hint: Level, in the middle of your voice.
  examples:
    - { hanzi: 試, jyutping: si3, english: to try }
    - { hanzi: 四, jyutping: sei3, english: four }
    - { hanzi: 菜, jyutping: coi3, english: vegetables }

- symbol: 4
  hint: Starts low and sinks to the bottom of your voice, like a sigh.
  examples:
    - { hanzi: 時, jyutping: si4, english: time }
    - { hanzi: 零, jyutping: ling4, english: zero }
    - { hanzi: 茶, jyutping: caa4, english: tea }

- symbol: 5
  hint: Rises gently from low to the middle, like a doubtful "Well?"
  examples:
    - { hanzi: 市, jyutping: si5, english: market }
    - { hanzi: 五, jyutping: ng5, english: five }
    - { hanzi: 我, jyutping: ngo5, english: I; me }

- symbol: 6
  hint: Low and level, a small step below tone 3.
  examples:
    - { hanzi: 事, jyutping: si6, english: matter; affair }
    - { hanzi: 二, jyutping: ji6, english: two }
    - { hanzi: 飯, jyutping: faan6, english: cooked rice }
