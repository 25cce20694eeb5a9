- id: mini-story-too-shy-to-call-out
  title: 唔 敢 出聲
  english: Too shy to call out
  level: 1
  note: On a minibus you call out 有落 to get off. Plenty of locals secretly hope that someone else will say it first.
  segments:
    - words: 我 第一 次 自己 搭 小巴 ， 唔 敢 嗌 「 有落 」 。
      english: The first time I took a minibus alone, I didn't dare call out for my stop.
    - words: 車 上面 仲有 一 個 男仔 ， 我 想 等 佢 嗌 。
      english: There was one other lad on board, so I waited for him to do it.
    - words: 但係 佢 一直 都 冇 出聲 。
      english: But he never made a sound.
    - words: 最後 ， 我哋 兩 個 一齊 坐 到[dou3] 總站 。
      english: In the end, we both rode all the way to the terminus.
    - words: 落車 之後 ， 佢 問 我 ： 「 你 點解 唔 嗌 呀[aa3] ？ 我 等 咗 你 好耐 喇 ！ 」
      english: When we got off, he asked, "Why didn't you call out? I was waiting for you for ages!"

- id: mini-story-dads-homework
  title: 邊個 做 嘅 功課 ？
  english: Who did the homework?
  level: 1
  note: "晒 after a verb or adjective means \"all of it\": 錯晒 is \"all wrong\"."
  segments:
    - words: 阿明 唔 識 做 數學 功課 ， 就 叫 爸爸 幫手 。
      english: Ming couldn't do his maths homework, so he asked his dad for help.
    - words: 爸爸 話[waa6] 好 容易 ， 十 分鐘 就 做 完 。
      english: Dad said it was easy and finished it in ten minutes.
    - words: 第二 日 ， 老師 叫 阿明 出嚟 。
      english: The next day, the teacher called Ming to the front.
    - words: 老師 問 ： 「 十 條 錯 晒 ， 你 一 個 人 點 可以 錯 咁[gam3] 多 㗎 ？ 」
      english: "\"All ten are wrong,\" she said. \"How can one person make so many mistakes?\""
    - words: 阿明 答 ： 「 唔 係 一 個 人 呀[aa3] ， 爸爸 都 有份 㗎 。 」
      english: "\"It wasn't one person,\" Ming answered. \"Dad had a hand in it.\""

- id: mini-story-a-coat-in-summer
  title: 香港 嘅 夏天
  english: Summer in Hong Kong
  level: 1
  note: 凍到 means "so cold that", and leads into the result. A light jacket really is useful indoors in summer.
  segments:
    - words: 朋友 話[waa6] ， 夏天 嚟 香港 一定 要 帶 多 件 衫 。
      english: A friend told me always to carry an extra layer in Hong Kong in summer.
    - words: 我 以為 佢 講笑 ， 因為 出面 有 三 十 四 度 。
      english: I thought she was joking, as it was thirty-four degrees outside.
    - words: 我 搭 巴士 ， 巴士 好 凍 。
      english: I took a bus, and the bus was cold.
    - words: 我 去 食飯 ， 餐廳 仲 凍 。
      english: I went for lunch, and the restaurant was colder.
    - words: 夜晚 去 睇戲 ， 我 凍 到[dou3] 坐 都 坐 唔 到[dou2] 。
      english: At the cinema that evening, I was too cold to sit still.
    - words: 而家 我 明 喇 ： 香港 嘅 冬天 ， 原來 喺 夏天 嘅 冷氣 入面 。
      english: "Now I understand: Hong Kong keeps its winter in the summer air conditioning."

- id: mini-story-anything-will-do
  title: 是但 啦
  english: Anything will do
  level: 1
  note: 是但 means "whatever you like", though the person who says it may not mean it.
  segments:
    - words: 我 問 老公 今晚 想 食 咩 ， 佢 話[waa6] ： 「 是但 啦 。 」
      english: I asked my husband what he wanted for dinner, and he said, "Anything."
    - words: 我 話[waa6] 食 麵 ， 佢 話[waa6] 尋日 先 食 過 。
      english: I suggested noodles. He said he'd only had them yesterday.
    - words: 我 話[waa6] 食 雞 ， 佢 話[waa6] 太 肥 。
      english: I suggested chicken. He said it was too fatty.
    - words: 我 話[waa6] 出去 食 ， 佢 又 話[waa6] 太 貴 。
      english: I suggested eating out, and he said it was too expensive.
    - words: 我 有啲 嬲 ： 「 咁[gam2] 你 究竟 想 食 咩 呀[aa3] ？ 」
      english: I was getting cross. "So what on earth do you want?"
    - words: 佢 諗 咗 好耐 ， 話[waa6] ： 「 是但 啦 。 」
      english: He thought for a long time and said, "Anything."

- id: mini-story-mums-early-mornings
  title: 媽媽 嘅 早餐
  english: Mum's early mornings
  level: 1
  note: 以為 is for something that you believed and that turned out to be wrong.
  segments:
    - words: 我 細個 嗰陣 ， 媽媽 日日 五 點 起身 整 早餐 。
      english: When I was little, Mum got up at five every day to make breakfast.
    - words: 我 問 佢 攰 唔 攰 ， 佢 話[waa6] 佢 鍾意 早 起身 。
      english: I asked whether she was tired, and she said she liked getting up early.
    - words: 我 一直 都 以為 係 真 嘅 。
      english: I always believed her.
    - words: 舊年 我 搬 咗 出去 自己 住 。
      english: Last year I moved out to live on my own.
    - words: 有 一 日 朝早 十 點 ， 我 打電話 返 屋企 搵 佢 。
      english: One morning at ten, I rang home to talk to her.
    - words: 爸爸 話[waa6] ： 「 佢 仲 瞓 緊 呀[aa3] ， 你 媽媽 最 憎 早 起身 㗎 。 」
      english: Dad said, "She's still asleep. Your mum can't stand getting up early."

- id: mini-story-a-second-language
  title: 識 多 種 話[waa2]
  english: A second language
  level: 1
  note: "多 after a verb means \"one more\": 識多種話 is \"know one more language\"."
  segments:
    - words: 雀仔 媽媽 帶 住 個 仔 喺 公園 搵 嘢食 。
      english: A mother bird was looking for food in the park with her son.
    - words: 突然 ， 有 隻 貓 跳 咗 出嚟 。
      english: Suddenly a cat jumped out.
    - words: 個 仔 仲 未 識 飛 ， 驚 到[dou3] 唔 敢 郁 。
      english: The chick couldn't fly yet and was too scared to move.
    - words: 媽媽 即刻 好 大聲 咁[gam2] 學 狗 叫 。
      english: At once his mother barked loudly, just like a dog.
    - words: 隻 貓 一 聽 到[dou2] 就 走 咗 。
      english: The moment the cat heard it, it was gone.
    - words: 媽媽 話[waa6] ： 「 見 到[dou2] 未 ？ 識 多 種 話[waa2] 幾 重要 呀[aa3] ！ 」
      english: "\"You see?\" she said. \"That's how important a second language is!\""

- id: mini-story-the-noisy-neighbour
  title: 隔籬 屋 唱歌
  english: The singer next door
  level: 1
  note: 次次 and 日日 double a word to mean "every time" and "every day".
  segments:
    - words: 隔籬 屋 個 男人 日日 沖涼 都 唱歌 。
      english: The man next door sings in the shower every day.
    - words: 佢 次次 都 唱 同一 首 ， 我 覺得 好 煩 。
      english: It's always the same song, and it drives me mad.
    - words: 尋日 佢 唱 到[dou3] 一半 ， 突然 停 咗 。
      english: Yesterday he got halfway through and suddenly stopped.
    - words: 我 等 咗 一陣 ， 忍唔住 幫 佢 唱 埋 落去 。
      english: I waited a moment, then couldn't help finishing it for him.
    - words: 跟住 我 聽 到[dou2] 佢 話[waa6] ： 「 唔該晒 ！ 我 唔記得 咗 呢[ni1] 句 呀[aa3] ！ 」
      english: Then I heard him call, "Thanks! I'd forgotten that line!"

- id: mini-story-saving-the-fare
  title: 追 巴士
  english: Chasing the bus
  level: 1
  note: 慳 is to save by not spending, while 儲 is to put money aside.
  segments:
    - words: 阿哥 今日 放工 ， 差 少少 就 上[soeng5] 到[dou2] 巴士 。
      english: After work today, my brother just missed the bus.
    - words: 佢 喺 後面 一路 追 ， 追 下[haa5] 追 下[haa5] 就 返 到[dou3] 屋企 。
      english: He chased it and chased it until he found himself at home.
    - words: 佢 好 開心 咁[gam2] 同 阿媽 講 ： 「 我 跟住 巴士 跑 返嚟 ， 慳 咗 八 蚊 ！ 」
      english: He told Mum happily, "I ran home behind the bus and saved eight dollars!"
    - words: 阿媽 聽 完 ， 一啲 都 唔 開心 。
      english: Mum wasn't at all pleased.
    - words: 佢 話[waa6] ： 「 你 真係 傻 ！ 跟住 的士 跑 ， 咪[mai6] 慳 到[dou2] 八 十 蚊 囉 ！ 」
      english: "\"You silly boy!\" she said. \"Run behind a taxi and you'd save eighty!\""
