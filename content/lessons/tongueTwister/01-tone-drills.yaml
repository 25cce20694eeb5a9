- id: twister-three-nine-four
  title: 三 九 四 零 五 二
  english: Three, nine, four, nought, five, two
  level: 1
  note: This well-known string of digits runs through tones 1 to 6 in order. The last three, cat1, baat3 and luk6, are the high, mid and low clipped syllables that make up the traditional nine tones.
  segments:
    - words: 三 九 四 ， 零 五 二 。
      english: Three, nine, four, nought, five, two.
    - words: 七 八 六 。
      english: Seven, eight, six.
    - words: 三 九 四 零 五 二 七 八 六 。
      english: Three, nine, four, nought, five, two, seven, eight, six.

- id: twister-beef-brisket-noodles
  title: 三 碗 細 牛腩 麵
  english: Three small bowls of brisket noodles
  level: 1
  note: Teachers use this noodle order because its syllables are tones 1 to 6 in order. Start high, so that you have room to keep the three low tones of 牛腩麵 apart.
  segments:
    - words: 三 碗 細 牛腩 麵 。
      english: Three small bowls of beef brisket noodles.

- id: twister-six-tones-of-si
  title: 詩 史 試 時 市 事
  english: The six tones of si
  level: 1
  note: "The standard textbook drill says si in all six tones. Listen hardest to the two that rise: si2 climbs to the top of your voice, and si5 only to the middle."
  segments:
    - words: 詩 、 史 、 試 。
      english: Poem, history, to try.
      speechText: 詩、史、嗜。
    - words: 時 、 市 、 事 。
      english: Time, market, matter.
    - words: 詩 、 史 、 試 、 時 、 市 、 事 。
      english: Poem, history, to try, time, market, matter.
      speechText: 詩、史、嗜、時、市、事。
