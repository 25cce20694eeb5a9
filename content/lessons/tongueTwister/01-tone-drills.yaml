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
  note: Teachers use these two noodle orders because each runs through tones 1 to 6. Start high, so that you have room to keep the three low tones of 牛腩麵 apart.
  segments:
    - words: 三 碗 細 牛腩 麵 。
      english: Three small bowls of beef brisket noodles.
    - words: 番茄醬 ， 牛腩 麵 。
      english: Ketchup, beef brisket noodles.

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

- id: twister-half-past-three
  title: 三 點 半 嚟 我 度
  english: Come to mine at half past three
  level: 1
  note: This popular mnemonic is an everyday invitation that happens to be tones 1 to 6. The first three syllables sit in the upper half of your voice, and the last three in the lower half.
  segments:
    - words: 三 點 半 ， 嚟 我 度 。
      english: Come to my place at half past three.

- id: twister-six-tones-of-fu
  title: 夫 虎 富 扶 婦 父
  english: The six tones of fu
  level: 1
  note: "This classroom drill says fu in all six tones. Keep the three level tones flat and well apart: high fu1, mid fu3 and low fu6 are a husband, wealth and a father."
  segments:
    - words: 夫 、 虎 、 富 。
      english: Husband, tiger, wealth.
    - words: 扶 、 婦 、 父 。
      english: To support, woman, father.
    - words: 夫 、 虎 、 富 、 扶 、 婦 、 父 。
      english: Husband, tiger, wealth, to support, woman, father.

- id: twister-four-and-ten
  title: 四 是 四 ， 十 是 十
  english: Four is four, ten is ten
  level: 1
  note: This folk twister comes from Mandarin, so it has the written word 是 in place of 係. In Cantonese it trains mid sei3 against low si6 and sap6, and closing the lips at the end of 十.
  segments:
    - words: 四 是 四 ， 十 是 十 。
      english: Four is four, and ten is ten.
    - words: 十 四 是 十 四 ， 四 十 是 四 十 。
      english: Fourteen is fourteen, and forty is forty.

- id: twister-we-shall-prosper
  title: 風水 到[dou3] 時
  english: When our luck comes round
  level: 1
  note: This mnemonic gives the traditional nine tones in order. The first six syllables are tones 1 to 6, and 必發達 steps down through high, mid and low, each cut off by a t that you hold in.
  segments:
    - words: 風水 到[dou3] 時 ， 我哋 必 發達 。
      english: When our luck comes round, we're sure to get rich.
