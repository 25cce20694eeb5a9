- id: gen-z-maau-nou
  title: 貓奴
  level: 1
  topic: lifestyle
  literal: cat slave
  note: Owners say it proudly of themselves. The cat is the 主子, the master.
  register: slang
  examples:
    - words: 我 係 貓奴 ， 屋企 有 三 隻 貓 。
      english: I'm a slave to my cats. I've got three at home.

- id: gen-z-lou-ci
  title: 路痴
  level: 1
  topic: lifestyle
  literal: road fool
  note: It is mostly said of oneself, as an excuse for being late.
  register: slang
  examples:
    - words: 我 係 路痴 ， 你 嚟 接 我 啦 。
      english: I'm hopeless with directions. Come and fetch me.

- id: gen-z-zeoi-sing
  title: 追星
  level: 1
  topic: lifestyle
  literal: to chase stars
  note: It covers everything that a keen fan does, from buying albums to waiting at airports.
  register: slang
  examples:
    - words: 佢 啲 錢 全部 用 嚟 追星 。
      english: All her money goes on following her idols.

- id: gen-z-mou-mut
  title: 冇mood
  level: 1
  topic: lifestyle
  literal: to have no mood
  note: It is the casual, half-English version of 冇心情.
  register: slang
  examples:
    - words: 今日 落雨 ， 冇mood 出街 。
      english: It's raining and I don't feel like going out.

- id: gen-z-man-cing
  title: 文青
  level: 2
  topic: lifestyle
  literal: literary youth
  note: Use it of people, cafés and styles that favour film cameras, books and plain colours.
  register: slang
  examples:
    - words: 深水埗 開 咗 好多 文青 小店 。
      english: Lots of artsy little shops have opened in Sham Shui Po.

- id: gen-z-fat-hai
  title: 佛系
  level: 2
  topic: lifestyle
  literal: Buddhist style
  note: Put it before an activity to say that you make no effort and accept whatever comes.
  register: slang
  examples:
    - words: 我 係 佛系 減肥 ， 唔 節食 又 唔 做 運動 。
      english: 'I''m slimming the zen way: no dieting and no exercise.'

- id: gen-z-fo-gam
  title: 課金
  level: 2
  topic: lifestyle
  literal: to levy a fee
  note: It was borrowed from Japanese, and now also covers paying to support a creator or an idol.
  register: slang
  examples:
    - words: 佢 為咗 抽 個 角色 ， 課金 課 咗 幾 千 蚊 。
      english: He spent thousands in the game just to draw one character.

- id: gen-z-jap-haang
  title: 入坑
  level: 2
  topic: lifestyle
  literal: to fall into the pit
  note: Use it of a pastime that swallows time and money. Giving it up is 退坑.
  register: slang
  examples:
    - words: 朋友 借 咗 套 漫畫 畀 我 ， 我 即刻 入坑 。
      english: A friend lent me the comics and I was hooked straight away.

- id: gen-z-zyu-deoi-jau
  title: 豬隊友
  level: 2
  topic: lifestyle
  literal: pig teammate
  note: It began in gaming, and fits anyone on your side who ruins the plan. Friends take it as teasing.
  register: slang
  examples:
    - words: 你 講 咗 個 驚喜 畀 佢 知 ？ 真係 豬隊友 ！
      english: You told her about the surprise? With friends like you, who needs enemies!

- id: gen-z-se-hung
  title: 社恐
  level: 2
  topic: lifestyle
  literal: social phobia, shortened
  note: People use it loosely of themselves when they dread parties or phone calls.
  register: slang
  examples:
    - words: 我 有啲 社恐 ， 唔 想 去 咁[gam3] 多 人 嘅 聚會 。
      english: I'm a bit socially awkward and don't fancy such a big get-together.

- id: gen-z-syun-zaak-kwan-naan-zing
  title: 選擇困難症
  level: 2
  topic: lifestyle
  literal: choice difficulty disorder
  note: It is a mock illness to plead when faced with a long menu.
  register: slang
  examples:
    - words: 我 有 選擇困難症 ， 你 幫 我 揀 啦 。
      english: I'm hopeless at deciding. You choose for me.

- id: gen-z-fong-fu
  title: 放負
  level: 2
  topic: lifestyle
  literal: to release the negative
  note: 負 is short for 負能量, negative energy. People often apologise before doing it.
  register: slang
  examples:
    - words: 唔好意思 ， 今日 好 唔 順利 ， 畀 我 放負 一陣 。
      english: Sorry, it's been a rotten day. Let me vent for a minute.

- id: gen-z-ji-sik-gam
  title: 儀式感
  level: 3
  topic: lifestyle
  literal: a feeling of ceremony
  note: Use it of small rituals that make an ordinary day feel special.
  register: slang
  examples:
    - words: 就算 食 外賣 我 都 會 點 蠟燭 ， 生活 要 有 儀式感 。
      english: I light a candle even for a takeaway. Life needs a sense of occasion.
