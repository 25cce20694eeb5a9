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
      english: Hang on, where's my phone?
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
    - words: 張 床 又 大 又 靚 ， 仲有 個 紙 盒[hap2] 添 。
      english: The bed was big and beautiful, and it even came in a cardboard box.
    - words: 隻 貓 一 見 到[dou2] 就 好 開心 。
      english: The cat was delighted the moment it saw its present.
    - words: 而家 佢 日日 都 瞓 得 好 舒服 。
      english: Now it sleeps very comfortably every day.
    - words: 不過 唔 係 瞓 張 床 ， 係 瞓 個 盒[hap2] 。
      english: Not in the bed, though. In the box.

- id: mini-story-late-for-school
  title: 趕 住 返學
  english: Late for school
  level: 1
  note: "先 after a time means \"not until\": 八點先起身 is \"didn't get up until eight\"."
  segments:
    - words: 細佬 今日 八 點 先 起身 。
      english: My little brother didn't get up until eight today.
    - words: 佢 大聲 叫 ： 「 死 喇 ， 遲 喇 ！ 」
      english: "\"Oh no, I'm late!\" he yelled."
    - words: 佢 冇 食 早餐 ， 着[zoek3] 咗 衫 就 跑 出去 。
      english: He skipped breakfast, threw on his clothes and ran out.
    - words: 佢 跑 得 好 快 ， 十 分鐘 就 到[dou3] 咗 學校 。
      english: He ran so fast that he got to school in ten minutes.
    - words: 但係 學校 一 個 人 都 冇 。
      english: But there wasn't a single person there.
    - words: 原來 今日 係 星期日 。
      english: It turned out to be Sunday.

- id: mini-story-buy-or-sell
  title: 買 定 賣 ？
  english: Buying or selling?
  level: 1
  note: 買 maai5 rises a little and 賣 maai6 stays low. The tone is the only difference between buying and selling.
  segments:
    - words: 我 學 咗 一 個 月 廣東話 ， 想 自己 去 買 電話 。
      english: After a month of Cantonese, I wanted to buy a phone on my own.
    - words: 我 同 老闆 講 ： 「 我 想 賣 電話 。 」
      english: I told the shopkeeper, "I'd like to sell a phone."
    - words: 佢 攞 咗 我 部 舊 電話 ， 睇 咗 好耐 。
      english: He took my old phone and looked it over for ages.
    - words: 跟住 佢 畀 咗 五 百 蚊 我 。
      english: Then he gave me five hundred dollars.
    - words: 我 覺得 好 奇怪 ： 香港 買 嘢 ， 點解 會 有 錢 收 嘅[ge2] ？
      english: I was puzzled. Why do you get paid for shopping in Hong Kong?
    - words: 行[haang4] 到[dou3] 門口 ， 我 先 知 自己 講 錯 咗 。
      english: Only when I reached the door did I realise that I'd said it wrong.

- id: mini-story-everyone-is-handsome
  title: 靚仔
  english: Handsome
  level: 1
  note: In markets and cafés, 靚仔 and 靚女 are simply ways to address a customer.
  segments:
    - words: 我 第一 日 嚟 香港 ， 去 茶餐廳 食飯 。
      english: On my first day in Hong Kong, I went to eat at a cha chaan teng.
    - words: 老闆 問 我 ： 「 靚仔 ， 食 咩 呀[aa3] ？ 」
      english: The owner asked me, "What'll it be, handsome?"
    - words: 從來 都 冇 人 話[waa6] 過 我 靚仔 ， 我 開心 到[dou3] 不得了 。
      english: Nobody had ever called me handsome, and I was over the moon.
    - words: 跟住 ， 有 個 九 十 歲 嘅 伯伯 慢慢 行[haang4] 入嚟 。
      english: Then a man of ninety shuffled in.
    - words: 老闆 又 問 ： 「 靚仔 ， 食 咩 呀[aa3] ？ 」
      english: "\"What'll it be, handsome?\" the owner asked."

- id: mini-story-the-bigger-slice
  title: 兩 件 蛋糕
  english: Two slices of cake
  level: 1
  note: "An adjective with 嘅 can stand alone: 大嘅 is \"the big one\". 咪……囉 points out what should be obvious."
  segments:
    - words: 枱 上面 有 兩 件 蛋糕 ， 一 件 大 ， 一 件 細 。
      english: There were two slices of cake on the table, one big and one small.
    - words: 哥哥 即刻 攞 咗 大 嗰 件 。
      english: Big brother grabbed the big one at once.
    - words: 細妹 好 嬲 ： 「 你 點 可以 咁樣 㗎 ？ 」
      english: His little sister was cross. "How could you?"
    - words: 哥哥 問 ： 「 如果 你 揀 先 ， 你 會 揀 邊 件 呀[aa3] ？ 」
      english: He asked, "If you'd had first pick, which would you have taken?"
    - words: 細妹 話[waa6] ： 「 我 梗係 揀 細 嘅 啦 。 」
      english: "\"The small one, of course,\" she said."
    - words: 哥哥 笑 住 話[waa6] ： 「 咁[gam2] 咪[mai6] 啱 囉 ， 細 嘅 而家 係 你 㗎 喇 ！ 」
      english: He grinned. "That's all right, then. The small one's yours!"

- id: mini-story-dads-umbrellas
  title: 爸爸 嘅 遮
  english: Dad's umbrellas
  level: 1
  note: 把 is the classifier for umbrellas. 一……就 means "as soon as" or "whenever".
  segments:
    - words: 爸爸 成日 唔記得 帶 遮 。
      english: Dad's always forgetting his umbrella.
    - words: 一 落雨 ， 佢 就 喺 街 度 買 一 把 新 嘅 。
      english: Whenever it rains, he buys a new one while he's out.
    - words: 而家 我哋 屋企 有 十 八 把 遮 。
      english: We now have eighteen umbrellas at home.
    - words: 今日 佢 終於 記得 帶 ， 但係 成日 都 冇 落雨 。
      english: Today he finally remembered one, but it didn't rain all day.
    - words: 夜晚 返 到[dou3] 屋企 ， 媽媽 問 ： 「 你 把 遮 呢[ne1] ？ 」
      english: When he got home in the evening, Mum asked, "Where's your umbrella?"
    - words: 而家 我哋 屋企 有 十 七 把 遮 。
      english: We now have seventeen umbrellas at home.

- id: mini-story-the-long-queue
  title: 排隊
  english: The queue
  level: 1
  note: "排隊 splits to take a length of time: 排咗半個鐘隊. 原來 introduces what turns out to be true."
  segments:
    - words: 有 一 日 ， 我 見 到[dou2] 好多 人 喺 街 度 排隊 。
      english: One day I saw a lot of people queuing in the street.
    - words: 我 諗 ： 咁[gam3] 多 人 排 ， 啲 嘢 一定 好 好食 。
      english: With that many people waiting, I thought, the food must be wonderful.
    - words: 所以 我 都 企 喺 後面 一齊 等 。
      english: So I stood at the back and waited with them.
    - words: 等 咗 半 個 鐘 ， 我 越嚟越 肚餓 。
      english: Half an hour went by, and I got hungrier and hungrier.
    - words: 我 問 前面 個 女仔 ： 「 呢度 有 咩 好食 㗎 ？ 」
      english: I asked the girl in front, "What's good to eat here?"
    - words: 佢 望 住 我 話[waa6] ： 「 我哋 等 緊 巴士 喎 。 」
      english: She stared at me. "We're waiting for the bus."

- id: mini-story-grandpas-phone
  title: 爺爺 唔 識 用 電話
  english: Grandpa and his phone
  level: 1
  note: 整 means both to make and to mend. 照 before a verb means doing it all the same, so 照去 is "go anyway".
  segments:
    - words: 爺爺 每 個 星期 都 話[waa6] 佢 部 電話 壞 咗 。
      english: Every week, Grandpa says that his phone is broken.
    - words: 我 次次 都 搭 一 個 鐘 車 去 幫 佢 整 。
      english: Every time, I travel for an hour to fix it.
    - words: 但係 部 電話 根本 冇事 ， 撳 兩 下[haa5] 就 搞掂 。
      english: But there's never anything wrong. A couple of taps and it's sorted.
    - words: 跟住 佢 就 會 話[waa6] ： 「 嚟 到[dou3] 就 食 埋 飯 先 走 啦 。 」
      english: Then he says, "Since you're here, stay for dinner."
    - words: 尋日 嫲嫲 話[waa6] 我 知 ， 爺爺 以前 係 整 電話 嘅 。
      english: Yesterday Grandma told me that Grandpa used to repair phones for a living.
    - words: 我 冇 出聲 ， 下[haa6] 個 星期 照 去 。
      english: I didn't say a word. I'll be going next week as usual.

- id: mini-story-running-every-day
  title: 日日 跑步
  english: A run every day
  level: 1
  note: "咗 after an adjective shows a change: 肥咗 is \"has put on weight\"."
  segments:
    - words: 叔叔 覺得 自己 太 肥 ， 決定 每日 朝早 去 跑步 。
      english: My uncle thought he was too fat and decided to go running every morning.
    - words: 佢 好 努力 ， 落雨 都 照 跑 。
      english: He tried very hard, and ran even in the rain.
    - words: 一 個 月 之後 ， 佢 反而 仲 肥 咗 。
      english: A month later, he had actually put on weight.
    - words: 我 唔 明 ， 所以 今日 跟 佢 一齊 去 。
      english: I couldn't understand it, so today I went with him.
    - words: 佢 跑 咗 三 分鐘 ， 就 跑 咗 入 一 間 茶餐廳 。
      english: He ran for three minutes, straight into a cha chaan teng.
    - words: 老闆 一 見 到[dou2] 佢 就 問 ： 「 又 係 兩 份 早餐 呀[aa4] ？ 」
      english: The moment the owner saw him, he asked, "Two breakfasts again?"
