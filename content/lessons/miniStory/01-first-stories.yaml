- id: mini-story-where-is-my-phone
  title: 我 部 電話 呢[ne1] ？
  english: Where's my phone?
  level: 1
  note: Put 呢 after a thing to ask where it has got to. 緊 after a verb shows that the action is still going on.
  segments:
    - words: 今日 我 喺 巴士 度 同 媽媽 傾 電話 。
      english: Today I was on the bus, talking to Mum on the phone.
    - words: 傾 傾 下[haa5] ， 我 摸 下[haa5] 個 袋[doi2] 。
      english: As we chatted, I felt in my pocket.
    - words: 咦 ， 我 部 電話 呢[ne1] ？
      english: Hang on, where was my phone?
    - words: 我 周圍 搵 都 搵 唔 到[dou2] ， 好 驚 。
      english: I looked everywhere, couldn't find it and panicked.
    - words: 我 話[waa6] ： 「 媽媽 ， 我 唔見 咗 部 電話 呀[aa3] ！ 」
      english: I said, "Mum, I've lost my phone!"
    - words: 媽媽 問 ： 「 咁[gam2] 你 而家 用 緊 咩 同 我 講嘢 呀[aa3] ？ 」
      english: Mum asked, "Then what are you talking to me on?"

- id: mini-story-the-cats-new-bed
  title: 貓 嘅 新 床
  english: The cat's new bed
  level: 1
  note: "A classifier with no number before it means \"the\": 隻貓 is the cat, 張床 the bed and 個盒 the box."
  segments:
    - words: 家姐 養 咗 一 隻 貓 。
      english: My big sister has a cat.
    - words: 佢 用 五 百 蚊 買 咗 張 床 畀 隻 貓 。
      english: She spent five hundred dollars on a bed for it.
    - words: 張 床 又 大 又 靚 ， 仲 有 個 紙 盒[hap2] 添 。
      english: The bed was big and beautiful, and it even came in a cardboard box.
    - words: 隻 貓 一 見 到[dou2] 就 好 開心 。
      english: The cat was delighted the moment it saw its present.
    - words: 而家 佢 日日 都 瞓 得 好 舒服 。
      english: Now it sleeps very comfortably every day.
    - words: 不過 唔 係 瞓 張 床 ， 係 瞓 個 盒[hap2] 。
      english: Not in the bed, though. In the box.
