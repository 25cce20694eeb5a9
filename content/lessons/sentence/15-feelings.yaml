- id: sentence-i-am-so-happy-today
  title: 我 今日 好 開心 呀[aa3] ！
  english: I'm so happy today!
  level: 1
  topic: feelings

- id: sentence-i-love-it-here
  title: 我 好 鍾意 呢度 。
  english: I love it here.
  level: 1
  topic: feelings

- id: sentence-i-like-you
  title: 其實 我 鍾意 咗 你 好耐 。
  english: The truth is, I've liked you for a long time.
  level: 1
  topic: feelings
  note: 鍾意 is the usual word for romantic love too. 我愛你 is much weightier and less often said.

- id: sentence-i-am-exhausted
  title: 我 攰 死 喇 。
  english: I'm exhausted.
  level: 1
  topic: feelings
  note: '死, "to death", strengthens a complaint: 熱死, 餓死, 悶死.'

- id: sentence-what-is-the-matter
  title: 你 做咩 唔 開心 呀[aa3] ？
  english: Why are you upset?
  level: 1
  topic: feelings

- id: sentence-i-am-fine
  title: 我 冇事 ， 想 自己 靜 下[haa5] 啫 。
  english: I'm fine. I just want a bit of quiet on my own.
  level: 1
  topic: feelings

- id: sentence-a-bit-nervous
  title: 我 有 少少 緊張 。
  english: I'm a little nervous.
  level: 1
  topic: feelings

- id: sentence-do-not-be-afraid
  title: 唔使 驚 ， 有 我 喺度 。
  english: Don't be scared. I'm here.
  level: 1
  topic: feelings

- id: sentence-are-you-angry-with-me
  title: 你 係咪 嬲 咗 我 呀[aa3] ？
  english: Are you cross with me?
  level: 1
  topic: feelings

- id: sentence-i-am-so-bored
  title: 好 悶 呀[aa3] ， 出去 行[haang4] 下[haa5] 啦 。
  english: I'm so bored. Let's go out for a walk.
  level: 1
  topic: feelings

- id: sentence-that-is-wonderful
  title: 真係 㗎[gaa4] ？ 咁[gam2] 就 好 喇 ！
  english: Really? That's wonderful!
  level: 1
  topic: feelings

- id: sentence-i-do-not-know-what-to-do
  title: 我 好 煩 ， 唔 知 點算 好 。
  english: I'm at my wits' end. I don't know what to do.
  level: 1
  topic: feelings

- id: sentence-i-miss-you
  title: 我 好 掛住 你 ， 你 幾時 返嚟 呀[aa3] ？
  english: I miss you so much. When are you coming back?
  level: 2
  topic: feelings

- id: sentence-i-was-worried
  title: 你 咁[gam3] 夜 都 未 返 ， 我 好 擔心 㗎 。
  english: You were out so late that I was really worried.
  level: 2
  topic: feelings

- id: sentence-what-a-relief
  title: 聽 到[dou2] 你 平安 ， 我 就 放心 喇 。
  english: It's a relief to hear that you're safe.
  level: 2
  topic: feelings

- id: sentence-under-a-lot-of-pressure
  title: 我 呢排 壓力 好 大 ， 好 想 放鬆 下[haa5] 。
  english: I've been under a lot of pressure lately and really need to unwind.
  level: 2
  topic: feelings

- id: sentence-so-embarrassing
  title: 我 叫 錯 佢 個 名 ， 好 尷尬 呀[aa3] ！
  english: I called her by the wrong name. It was so embarrassing!
  level: 2
  topic: feelings

- id: sentence-a-bit-disappointed
  title: 期待 咗 咁[gam3] 耐 ， 講真 ， 有啲 失望 。
  english: After looking forward to it for so long, I'm honestly a bit disappointed.
  level: 2
  topic: feelings

- id: sentence-i-am-touched
  title: 估唔到 你 仲 記得 ， 我 好 感動 。
  english: I never thought you'd remember. I'm really touched.
  level: 2
  topic: feelings

- id: sentence-i-envy-you
  title: 你 又 去 旅行 ？ 真係 羨慕 你 ！
  english: You're off on holiday again? I do envy you!
  level: 2
  topic: feelings

- id: sentence-sad-to-leave
  title: 聽日 就 要 走 ， 我 好 唔捨得 你哋 。
  english: I'm leaving tomorrow, and I'll be so sorry to say goodbye to you all.
  level: 2
  topic: feelings
  note: 唔捨得 is the wrench of parting with a person, a place or even your money.

- id: sentence-lonely-at-times
  title: 一 個 人 喺 外地 生活 ， 間中 都 會 覺得 寂寞 。
  english: Living abroad on your own does get lonely now and then.
  level: 2
  topic: feelings

- id: sentence-not-in-the-mood
  title: 我 今日 冇乜 心情 ， 下次 先 啦 。
  english: I'm not really in the mood today. Let's leave it till next time.
  level: 2
  topic: feelings

- id: sentence-proud-of-you
  title: 你 捱 咗 咁[gam3] 多 年 終於 成功 ， 我 真係 戥 你 高興 。
  english: You've made it at last after all those hard years. I'm truly happy for you.
  level: 3
  topic: feelings
  note: 戥 means feeling something on another person's behalf.

- id: sentence-mixed-feelings
  title: 返 到[dou3] 細個 住 嘅 屋邨 ， 我 真係 百感交集 。
  english: Going back to the estate where I grew up stirred all sorts of feelings.
  level: 3
  topic: feelings

- id: sentence-weight-off-my-mind
  title: 知道 報告 一切 正常 ， 我 總算 放低 心頭大石 。
  english: Hearing that the results were all normal was a great weight off my mind.
  level: 3
  topic: feelings

- id: sentence-my-condolences
  title: 聽 到[dou2] 呢個 消息 我 好 難過 ， 請[cing2] 你 節哀順變 。
  english: I'm so sorry to hear the news. Please accept my condolences.
  level: 3
  topic: feelings
  note: 節哀順變 is said only to someone who has been bereaved.
