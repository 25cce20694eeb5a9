- id: gen-z-ceot-pu
  title: 出pool
  level: 1
  topic: love
  literal: to leave the pool
  note: It began as campus slang for leaving the pool of single people.
  register: slang
  examples:
    - words: 聽講 你 出pool 喇 喎 ！
      english: I hear you're seeing someone!

- id: gen-z-fong-sim
  title: 放閃
  level: 1
  topic: love
  literal: to fire the flash
  note: Use it of couples whose public affection dazzles their single friends.
  register: slang
  examples:
    - words: 你哋 兩 個 唔好 再 放閃 啦 ！
      english: Will you two stop being so lovey-dovey!

- id: gen-z-naam-san
  title: 男神
  level: 1
  topic: love
  literal: male god
  note: Use it of a star or of someone admired from afar. A woman is a 女神.
  register: slang
  examples:
    - words: 佢 係 我哋 學校 嘅 男神 。
      english: He's our school's heart-throb.

- id: gen-z-ei-ling
  title: A0
  level: 2
  topic: love
  literal: available, with zero past partners
  note: A stands for "available" and O for "occupied". The number counts your relationships.
  register: slang
  examples:
    - words: 我 讀 完 大學 都 仲 係 A0 。
      english: I finished university without ever having dated anyone.

- id: gen-z-nyun-naam
  title: 暖男
  level: 2
  topic: love
  literal: warm man
  note: It praises thoughtfulness rather than looks.
  register: slang
  examples:
    - words: 佢 見 我 咳 就 沖 蜜糖 水 畀 我 ， 真係 暖男 。
      english: He heard me cough and made me a honey drink. What a sweetheart.

- id: gen-z-zaa-naam
  title: 渣男
  level: 2
  topic: love
  literal: dregs man
  note: Use it of a cheat or a liar when warning or consoling a friend.
  register: rude
  examples:
    - words: 佢 呃 咗 你 咁[gam3] 多 次 ， 呢[ni1] 種 渣男 唔 要 得 。
      english: He's lied to you so many times. You don't want a love rat like that.

- id: gen-z-ngaam-ki
  title: 啱key
  level: 2
  topic: love
  literal: in the right key
  note: It suits friends and colleagues as well as couples.
  register: slang
  examples:
    - words: 我哋 第一 次 見面 就 好 啱key 。
      english: We clicked the first time we met.

- id: gen-z-tim-dou-lau
  title: 甜到漏
  level: 2
  topic: love
  literal: so sweet that it leaks
  note: Use it, kindly or enviously, of a couple who are obviously in love.
  register: slang
  examples:
    - words: 佢哋 啲 婚紗 相 真係 甜到漏 。
      english: Their wedding photos are just too sweet.

- id: gen-z-sau-bing
  title: 收兵
  level: 3
  topic: love
  literal: to recruit soldiers
  note: The 兵 are hopeful men who run errands for a woman who will never date them. It is an accusation, so take care.
  register: slang
  examples:
    - words: 佢 對 你 冇 意思 ， 擺明 係 收兵 咋 。
      english: She isn't interested in you. She's clearly just stringing you along.

- id: gen-z-hou-jan-kaat
  title: 好人卡
  level: 3
  topic: love
  literal: nice-person card
  note: It comes from the line "you're a nice person, but...". One side deals the card, 派, and the other receives it, 收.
  register: slang
  examples:
    - words: 我 鼓起 勇氣 表白 ， 結果 又 收 好人卡 。
      english: I plucked up the courage to say how I felt, and got friend-zoned again.
