- id: dialogue-seeing-the-doctor
  title: 睇 醫生
  english: Seeing the doctor
  level: 1
  topic: daily life
  note: "Name the part of the body and add 痛 to say what hurts. In Cantonese you \"eat\" medicine: 食藥."
  segments:
    - speaker: A
      words: 請[cing2] 坐 。 你 邊度 唔 舒服 呀[aa3] ？
      english: Have a seat. What seems to be the trouble?
    - speaker: B
      words: 醫生 ， 我 個 肚 好 痛 。
      english: I've got a bad stomach ache, doctor.
    - speaker: A
      words: 幾時 開始 㗎 ？
      english: When did it start?
    - speaker: B
      words: 尋日 夜晚 。 今日 朝早 仲 嘔 咗 兩 次 。
      english: Last night. I was sick twice this morning, too.
    - speaker: A
      words: 你 尋日 食 過 啲 咩 呀[aa3] ？
      english: What did you eat yesterday?
    - speaker: B
      words: 我 食 咗 啲 雞 ， 好似 未 熟 。
      english: I had some chicken. I don't think it was cooked through.
    - speaker: A
      words: 應該 係 食 錯 嘢 。 我 開 啲 藥 畀 你 ， 一 日 食 三 次 。
      english: It's probably something you ate. I'll prescribe some medicine to take three times a day.
    - speaker: B
      words: 我 聽日 可唔可以 返工 呀[aa3] ？
      english: Can I go to work tomorrow?
    - speaker: A
      words: 最好 休息 兩 日 ， 飲 多 啲 水 。
      english: You'd better rest for two days and drink plenty of water.
    - speaker: B
      words: 知道 ， 唔該 醫生 。
      english: I will. Thank you, doctor.

- id: dialogue-family-photo
  title: 我 嘅 屋企人
  english: My family
  level: 1
  topic: family
  note: "There is no everyday word for just \"brother\" or \"sister\": you always say whether they are older or younger."
  segments:
    - speaker: A
      words: 呢[ni1] 張 相 係咪 你 屋企人 呀[aa3] ？
      english: Is this a photo of your family?
    - speaker: B
      words: 係 呀[aa3] 。 中間 係 我 爸爸 媽媽 。
      english: Yes. That's my dad and mum in the middle.
    - speaker: A
      words: 呢個 好 高 嘅 男仔 係 你 哥哥 呀[aa4] ？
      english: And this tall lad is your big brother?
    - speaker: B
      words: 唔 係 ， 佢 係 我 細佬 ， 今年 先 十 六 歲 。
      english: No, he's my little brother. He's only sixteen.
    - speaker: A
      words: 嘩 ， 高 過 你 好多 喎 ！ 隔籬 嗰個 呢[ne1] ？
      english: Wow, he's much taller than you! Who's that next to him?
    - speaker: B
      words: 我 家姐 。 佢 係 老師 ， 住 喺 外國 。
      english: My big sister. She's a teacher and lives abroad.
    - speaker: A
      words: 你 同 佢 好 似 樣[joeng2] 。
      english: You look a lot like her.
    - speaker: B
      words: 個個 都 係 咁[gam2] 講 。 你 屋企 有 幾多 人 呀[aa3] ？
      english: Everyone says so. How many are there in your family?
    - speaker: A
      words: 三 個 ： 我 、 我 媽媽 ， 同 一 隻 以為 自己 係 人 嘅 狗 。
      english: "Three: me, my mum and a dog who thinks he's a person."

- id: dialogue-rain-is-coming
  title: 就嚟 落雨
  english: It's about to rain
  level: 1
  topic: daily life
  note: Neighbours greet each other by stating the obvious with a low 呀, as in 返工呀. A simple 係呀 is all the answer needed.
  segments:
    - speaker: A
      words: 早晨 ！ 返工 呀[aa4] ？
      english: Morning! Off to work?
    - speaker: B
      words: 係 呀[aa3] 。 今日 好 熱 呀[aa3] ！
      english: Yes. It's so hot today!
    - speaker: A
      words: 係 囉 。 不過 個 天 咁[gam3] 黑 ， 好似 就嚟 落雨 喎 。
      english: Isn't it? But the sky's so dark, it looks as if it's about to rain.
    - speaker: B
      words: 哎呀 ， 我 冇 帶 遮 添 。
      english: Oh no, I haven't brought an umbrella.
    - speaker: A
      words: 我 有 兩 把 ， 借 一 把 畀 你 啦 。
      english: I've got two. Let me lend you one.
    - speaker: B
      words: 咁[gam2] 點 好意思 呀[aa3] ？
      english: Oh, I couldn't!
    - speaker: A
      words: 唔緊要 啦 ， 攞 去 用 啦 。
      english: It's no trouble. Take it.
    - speaker: B
      words: 唔該晒 ！ 我 今晚 還 返 畀 你 。
      english: Thanks so much! I'll give it back tonight.
    - speaker: A
      words: 唔使 急 。 小心 行[haang4] 呀[aa3] ！
      english: No rush. Mind how you go!

- id: dialogue-what-do-you-do
  title: 你 做 邊 行[hong4] 㗎 ？
  english: What do you do?
  level: 1
  topic: work
  note: 你做邊行㗎 asks what line of work someone is in, and is an ordinary question on first meeting.
  segments:
    - speaker: A
      words: 你 做 邊 行[hong4] 㗎 ？
      english: What do you do for a living?
    - speaker: B
      words: 我 喺 銀行 做嘢 。 你 呢[ne1] ？
      english: I work at a bank. And you?
    - speaker: A
      words: 我 喺 小學 教 英文 。
      english: I teach English at a primary school.
    - speaker: B
      words: 教 小朋友 ， 會 唔 會 好 辛苦 呀[aa3] ？
      english: Isn't it hard work, teaching children?
    - speaker: A
      words: 有時 好 攰 ， 不過 佢哋 好 得意 。 你 份 工 忙 唔 忙 呀[aa3] ？
      english: It's tiring at times, but they're very sweet. Is your job busy?
    - speaker: B
      words: 好 忙 ， 日日 都 八 點 先 放工 。
      english: Very. I never finish before eight.
    - speaker: A
      words: 咁[gam3] 夜 ！ 我 五 點 就 走 得 喇 。
      english: That late! I can leave at five.
    - speaker: B
      words: 咁[gam3] 好 ？ 我 都 想 做 老師 。
      english: Lucky you! I want to be a teacher too.
    - speaker: A
      words: 不過 我 返 到[dou3] 屋企 ， 仲 要 改 功課 改 到[dou3] 十 二 點 喎 。
      english: Mind you, when I get home I mark homework until midnight.
    - speaker: B
      words: 咁[gam2] 都 係 算 喇 。
      english: On second thoughts, forget it.

- id: dialogue-running-late
  title: 我 會 遲 少少
  english: I'm running late
  level: 1
  topic: social life
  note: Answer the phone with 喂. One 字 is five minutes, after the numerals on a clock face, so 三個字 is a quarter of an hour.
  segments:
    - speaker: A
      words: 喂 ， 你 喺 邊 呀[aa3] ？ 我 到[dou3] 咗 喇 。
      english: Hello, where are you? I'm here.
    - speaker: B
      words: 對唔住 呀[aa3] ， 我 仲 喺 巴士 度 。
      english: I'm so sorry, I'm still on the bus.
    - speaker: A
      words: 又 塞車 呀[aa4] ？
      english: Stuck in traffic again?
    - speaker: B
      words: 係 呀[aa3] ， 架 車 十 分鐘 都 冇 郁 過 。
      english: Yes, we haven't moved for ten minutes.
    - speaker: A
      words: 你 仲 要 幾耐 呀[aa3] ？ 套 戲 八 點 開始 喎 。
      english: How much longer will you be? The film starts at eight.
    - speaker: B
      words: 三 個 字 度[dou2] 啦 。 你 買 咗 飛 未 呀[aa3] ？
      english: A quarter of an hour or so. Have you bought the tickets?
    - speaker: A
      words: 買 咗 喇 。 你 想 唔 想 飲 嘢 呀[aa3] ？
      english: I have. Do you want a drink?
    - speaker: B
      words: 凍 咖啡 吖 ， 唔該 。 今晚 我 請[ceng2] 食飯 ！
      english: An iced coffee, please. Dinner's on me tonight!
    - speaker: A
      words: 咁[gam2] 你 慢慢嚟 啦 ， 我 喺 門口 等 你 。
      english: In that case, take your time. I'll wait at the entrance.

- id: dialogue-days-off
  title: 放假 做 咩 ？
  english: What do you do on your days off?
  level: 1
  topic: social life
  note: 識 is "can" for a skill that you have learnt. 不如 opens a suggestion, which usually ends with 啦 or 吖.
  segments:
    - speaker: A
      words: 你 放假 通常 做 啲 咩 㗎 ？
      english: What do you usually do on your days off?
    - speaker: B
      words: 我 鍾意 喺 屋企 睇 書 、 聽 歌 。 你 呢[ne1] ？
      english: I like reading and listening to music at home. You?
    - speaker: A
      words: 我 鍾意 出街 。 夏天 游水 ， 冬天 就 行山 。
      english: I like going out. I swim in summer and hike in winter.
    - speaker: B
      words: 我 唔 識 游水 㗎 。
      english: I can't swim.
    - speaker: A
      words: 咁[gam2] 你 識 唔 識 踩 單車 呀[aa3] ？
      english: Well, can you ride a bike?
    - speaker: B
      words: 識 ， 不過 好耐 冇 踩 喇 。
      english: Yes, but I haven't for ages.
    - speaker: A
      words: 不如 星期日 一齊 去 吖 ？ 海邊 有 條 路 好 靚 㗎 。
      english: Why don't we go on Sunday? There's a lovely track by the sea.
    - speaker: B
      words: 但係 我 冇 單車 喎 。
      english: But I haven't got a bike.
    - speaker: A
      words: 嗰度 有得 租 ， 唔 貴 㗎 。
      english: You can hire one there. It's not expensive.
    - speaker: B
      words: 好 啦 ， 不過 你 唔好 踩 咁[gam3] 快 呀[aa3] ！
      english: All right, but don't go too fast!

- id: dialogue-lost-bag
  title: 唔見 咗 個 袋[doi2]
  english: I've lost my bag
  level: 1
  topic: travel
  note: 唔見咗 says that something is lost; 漏咗 says that you left it behind somewhere.
  segments:
    - speaker: A
      words: 唔該 ， 可唔可以 幫 下[haa5] 我 呀[aa3] ？ 我 唔見 咗 個 袋[doi2] 。
      english: Excuse me, could you help me? I've lost my bag.
    - speaker: B
      words: 唔使 緊張 。 你 最後 喺 邊度 見 過 佢 呀[aa3] ？
      english: Don't panic. Where did you last see it?
    - speaker: A
      words: 我 諗 我 漏 咗 喺 頭先 嗰 班 車 度 。
      english: I think I left it on that last train.
    - speaker: B
      words: 個 袋[doi2] 係 咩 顏色 㗎 ？
      english: What colour is the bag?
    - speaker: A
      words: 黑色 ， 唔 係 好 大 ， 上面 有 個 貓 公仔 。
      english: Black, not very big, with a toy cat on it.
    - speaker: B
      words: 入面 有 啲 咩 呀[aa3] ？
      english: What's inside?
    - speaker: A
      words: 有 銀包 、 鎖匙 ， 同埋 一 本 書 。
      english: A wallet, keys and a book.
    - speaker: B
      words: 你 等 一陣 ， 我 打電話 問 下[haa5] 。 搵 到[dou2] 喇 ， 喺 下[haa6] 一 個 站 ！
      english: Wait a moment while I ring and ask. They've found it. It's at the next station!
    - speaker: A
      words: 真係 好彩 ！ 我 即刻 去 攞 ， 唔該晒 ！
      english: What luck! I'll go and get it right away. Thank you so much!

- id: dialogue-dinner-at-grandmas
  title: 婆婆 叫 我 食 多 啲
  english: Dinner at Grandma's
  level: 1
  topic: family
  note: 食咗飯未 is as much a greeting as a question. To turn down more food kindly, praise it first and then say 我好飽喇.
  segments:
    - speaker: A
      words: 婆婆 ， 我 嚟 咗 喇 ！
      english: Grandma, I'm here!
    - speaker: B
      words: 快啲 入嚟 坐 。 食 咗 飯 未 呀[aa3] ？
      english: Come in and sit down. Have you eaten?
    - speaker: A
      words: 未 呀[aa3] ， 好 肚餓 呀[aa3] 。
      english: Not yet, I'm starving.
    - speaker: B
      words: 我 整 咗 你 最 鍾意 嘅 雞 。 去 洗 手 先 。
      english: I've made your favourite chicken. Go and wash your hands first.
    - speaker: A
      words: 嘩 ， 好 好味 呀[aa3] ！ 好食 過 出面 好多 。
      english: Wow, it's delicious! Much better than eating out.
    - speaker: B
      words: 好食 就 食 多 啲 。 要 唔 要 多 碗 飯 呀[aa3] ？
      english: Have some more, then. Another bowl of rice?
    - speaker: A
      words: 唔使 喇 ， 我 好 飽 喇 ， 已經 食 咗 三 碗 。
      english: No thanks, I'm full. I've had three bowls already.
    - speaker: B
      words: 咁[gam2] 飲 碗 湯 啦 。
      english: Have a bowl of soup, then.
    - speaker: A
      words: 婆婆 ， 我 真係 食 唔 落 喇 。
      english: Grandma, I really can't eat any more.
    - speaker: B
      words: 湯 係 飲 嘅 ， 又 唔 係 食 嘅 ！
      english: You drink soup, you don't eat it!
