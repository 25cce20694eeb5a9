- id: slang-paak-to
  title: 拍拖
  english: to date; to be in a relationship
  level: 1
  topic: love
  literal: to moor alongside and tow
  note: 'It is said to come from river boats travelling lashed together. All ages use it, and it splits: 拍緊拖, 拍過拖.'
  register: slang
  examples:
    - words: 你哋 幾時 開始 拍拖 㗎 ？
      english: When did you two start going out?

- id: slang-din-dang-daam
  title: 電燈膽
  english: a gooseberry; a third wheel
  level: 1
  topic: love
  literal: light bulb
  note: A bulb is sealed and so 唔通氣, which also means too tactless to leave a couple alone.
  register: slang
  examples:
    - words: 你哋 去 啦 ， 我 唔 想 做 電燈膽 。
      english: You two go. I don't want to play gooseberry.

- id: slang-haap-cou
  title: 呷醋
  level: 1
  topic: love
  literal: to sip vinegar
  note: It is for jealousy over someone's affection, not for envy of their things.
  register: slang
  examples:
    - words: 我 同 佢 只係 朋友 ， 你 唔好 呷醋 啦 。
      english: She and I are just friends. Don't be jealous.

- id: slang-bou-din-waa-zuk
  title: 煲電話粥
  level: 1
  topic: love
  literal: to simmer telephone congee
  note: Congee takes hours on a low flame, and so do these calls.
  register: slang
  examples:
    - words: 佢 每 晚 都 同 朋友 煲電話粥 。
      english: She spends hours on the phone to her friends every night.

- id: slang-caang-toi-goek
  title: 撐枱腳
  level: 2
  topic: love
  literal: to prop up the table legs
  note: Use it only of two partners eating by themselves.
  register: slang
  examples:
    - words: 今晚 阿媽 湊 仔 ， 我 同 老婆 去 撐枱腳 。
      english: Mum's babysitting tonight, so my wife and I are having dinner for two.

- id: slang-sik-ning-mung
  title: 食檸檬
  level: 2
  topic: love
  literal: to eat a lemon
  note: Use it when someone asks for a date or a dance and is refused.
  register: slang
  examples:
    - words: 我 想 約 佢 ， 但係 又 怕 食檸檬 。
      english: I want to ask her out, but I'm afraid of being knocked back.

- id: slang-kau-neoi
  title: 溝女
  level: 2
  topic: love
  literal: to mix with girls
  note: It is blunt, laddish talk, and 溝仔 is the same for chasing men. The polite verb is 追.
  register: slang
  examples:
    - words: 佢 學 結他 都 係 為咗 溝女 。
      english: He only took up the guitar to pull girls.

- id: slang-lam
  title: 冧[lam1]
  english: to sweet-talk; to melt with delight
  level: 2
  topic: love
  literal: a flower bud
  note: You can 冧 someone with kind words, or feel 好冧 when they do it to you. Keep the tone high, since lam3 means to collapse.
  register: slang
  examples:
    - words: 老婆 嬲 咗 ， 要 買 紮 花 冧[lam1] 返 佢 。
      english: My wife's cross, so I'd better win her round with a bunch of flowers.

- id: slang-deng-bou
  title: 掟煲
  level: 2
  topic: love
  literal: to hurl the pot
  note: The pot stands for the relationship. The neutral word is 分手.
  register: slang
  examples:
    - words: 佢哋 一齊 咗 七 年 ， 最後 都 係 掟煲 。
      english: They were together for seven years but split up in the end.

- id: slang-ku-bou
  title: 箍煲
  level: 2
  topic: love
  literal: to bind a cracked pot
  note: Use it of the effort made just before or after a break-up.
  register: slang
  examples:
    - words: 佢 專登 飛 去 日本 搵 女朋友 箍煲 。
      english: He flew to Japan specially to patch things up with his girlfriend.

- id: slang-hung-sik-zaa-daan
  title: 紅色炸彈
  level: 2
  topic: love
  literal: red bomb
  note: Invitations are red, and guests must bring a gift of money. Don't say it to the couple.
  register: slang
  examples:
    - words: 年尾 我 收 到[dou2] 四 個 紅色炸彈 。
      english: I've been hit with four wedding invitations for the end of the year.

- id: slang-taat-zoek
  title: 撻着
  level: 3
  topic: love
  literal: to spark into life, like an engine
  note: Use it of the moment when two people suddenly become a couple.
  register: slang
  examples:
    - words: 佢哋 合作 拍 戲 ， 冇 幾耐 就 撻着 咗 。
      english: They made a film together, and before long sparks flew.

- id: slang-laai-maai-tin-coeng
  title: 拉埋天窗
  level: 3
  topic: love
  literal: to pull the skylight shut
  note: It is a cheerful, slightly old-fashioned way to speak of getting married.
  register: slang
  examples:
    - words: 佢哋 愛情 長跑 十 年 ， 終於 拉埋天窗 。
      english: After ten long years together, they've finally tied the knot.

- id: slang-jat-goek-daap-loeng-syun
  title: 一腳踏兩船
  level: 3
  topic: love
  literal: to stand in two boats at once
  note: It is mostly used of dating two people at the same time.
  register: slang
  examples:
    - words: 佢 一腳踏兩船 ， 遲早 兩 個 都 冇 晒 。
      english: He's two-timing them, and sooner or later he'll lose them both.

- id: slang-sik-jyun-faan
  title: 食軟飯
  level: 3
  topic: love
  literal: to eat soft rice
  note: It is an insult aimed at a man who is kept by his wife or girlfriend.
  register: rude
  examples:
    - words: 佢 全職 照顧 屋企 ， 最 憎 人 話[waa6] 佢 食軟飯 。
      english: He runs the home full time, and hates being called a kept man.
