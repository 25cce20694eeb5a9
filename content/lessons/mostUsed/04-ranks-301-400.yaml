- id: word-goek3
  title: 腳
  level: 1
  examples:
    - words: 行[haang4] 咗 成日 ， 對 腳 好 攰 。
      english: I've been walking all day and my legs are tired.
- id: word-ce1
  title: 車
  level: 1
  examples:
    - words: 小心 ， 有 車 ！
      english: Look out, there's a car!
- id: word-cyun4bou6
  title: 全部
  level: 1
  examples:
    - words: 全部 幾多 錢 呀[aa3] ？
      english: How much is it altogether?
- id: word-seoi1jin4
  title: 雖然
  level: 1
  examples:
    - words: 雖然 貴 啲 ， 但係 好 好食 。
      english: It's a bit pricey, but it's delicious.
- id: word-jyu1si6
  title: 於是
  level: 1
  examples:
    - words: 佢 等 唔 到[dou2] 巴士 ， 於是 行路 返 屋企 。
      english: The bus never came, so he walked home.
- id: word-m4gei3dak1
  title: 唔記得
  level: 1
  examples:
    - words: 我 唔記得 咗 佢 叫 咩 名 。
      english: I've forgotten his name.
- id: word-zoek3zai2
  title: 雀仔
  level: 1
  examples:
    - words: 你 聽 ， 有 雀仔 叫 。
      english: Listen, there's a bird singing.
- id: word-mou5dak1
  title: 冇得
  level: 1
  examples:
    - words: 落雨 ， 冇得 去 沙灘 喇 。
      english: It's raining, so we can't go to the beach.
- id: word-seoi3
  title: 歲
  level: 1
  examples:
    - words: 你 幾多 歲 呀[aa3] ？
      english: How old are you?
- id: word-gung1
  title: 工
  level: 1
  examples:
    - words: 我 搵 緊 工 。
      english: I'm looking for a job.
- id: word-jik6dou1
  title: 亦都
  level: 1
  examples:
    - words: 佢 識 講 英文 ， 亦都 識 講 普通話 。
      english: She speaks English, and Mandarin as well.
- id: word-baa1si2
  title: 巴士
  level: 1
  examples:
    - words: 呢[ni1] 架 巴士 去 唔 去 機場 㗎 ？
      english: Does this bus go to the airport?
- id: word-seon3
  title: 信
  level: 1
  examples:
    - words: 我 唔 信 ！
      english: I don't believe it!
- id: word-ceot1heoi3
  title: 出去
  level: 1
  examples:
    - words: 我 出去 一陣 。
      english: I'm going out for a bit.
- id: word-bin1dou6
  title: 邊度
  level: 1
  examples:
    - words: 你 喺 邊度 返工 呀[aa3] ？
      english: Where do you work?
- id: word-gei1
  title: 機
  level: 1
  examples:
    - words: 你 幾 點 上[soeng5] 機 呀[aa3] ？
      english: What time do you board your flight?
- id: word-haau2
  title: 考
  level: 1
  examples:
    - words: 我 終於 考 完 試[si5] 喇 。
      english: I've finally finished my exams.
- id: word-gai3
  title: 計
  level: 1
  examples:
    - words: 等 我 計 下[haa5] 要 幾多 錢 。
      english: Let me work out how much it comes to.
- id: word-cat1
  title: 七
  level: 1
  examples:
    - words: 我哋 七 點 食飯 。
      english: We're eating at seven.
- id: word-ngaak1
  title: 呃
  level: 1
  examples:
    - words: 我 冇 呃 你 㗎 。
      english: I'm not having you on.
- id: word-zi2hai6
  title: 只係
  level: 1
  examples:
    - words: 我 只係 想 幫 你 。
      english: I only want to help you.
- id: word-caa1m4do1
  title: 差唔多
  level: 1
  examples:
    - words: 我哋 差唔多 到[dou3] 喇 。
      english: We're nearly there.
- id: word-zeng3
  title: 正[zeng3]
  level: 1
  examples:
    - words: 呢[ni1] 首 歌 好 正[zeng3] ！
      english: This song is brilliant!
- id: word-dung6mat6
  title: 動物
  level: 1
  examples:
    - words: 你 最 鍾意 咩 動物 呀[aa3] ？
      english: What's your favourite animal?
- id: word-ge3waa2
  title: 嘅話
  level: 1
  examples:
    - words: 得閒 嘅話 ， 一齊 去 吖 。
      english: If you're free, come along.
- id: word-san1fu2
  title: 辛苦
  level: 1
  examples:
    - words: 呢[ni1] 份 工 好 辛苦 。
      english: This job is hard work.
- id: word-luk6-six
  title: 六
  level: 1
  examples:
    - words: 我 訂 咗 六 個 位[wai2] 。
      english: I've booked a table for six.
- id: word-gaan2
  title: 揀
  level: 1
  examples:
    - words: 你 幫 我 揀 啦 。
      english: You choose for me.
- id: word-zung6jau5
  title: 仲有
  level: 1
  examples:
    - words: 仲有 幾多 個 站 呀[aa3] ？
      english: How many more stops are there?
- id: word-dai6ji6
  title: 第二
  level: 1
  examples:
    - words: 我哋 去 第二 間 睇 下[haa5] 。
      english: Let's have a look in another shop.
- id: word-zung1jyu1
  title: 終於
  level: 1
  examples:
    - words: 終於 放假 喇 ！
      english: The holidays are here at last!
- id: word-maa3-question
  title: 嗎
  level: 1
  examples:
    - words: 你 最近 好 嗎 ？
      english: How have you been lately?
- id: word-fei1
  title: 飛
  level: 1
  examples:
    - words: 我 聽日 飛 英國 。
      english: I'm flying to Britain tomorrow.
- id: word-go3go3
  title: 個個
  level: 1
  examples:
    - words: 個個 都 到[dou3] 咗 喇 。
      english: Everyone's here.
- id: word-baat3
  title: 八
  level: 1
  examples:
    - words: 間 舖頭 八 點 閂門 。
      english: The shop closes at eight.
- id: word-faan1gung1
  title: 返工
  level: 1
  examples:
    - words: 我 星期六 都 要 返工 。
      english: I have to work on Saturdays too.
- id: word-ngaam1ngaam1
  title: 啱啱
  level: 1
  examples:
    - words: 我 啱啱 食 完 飯 。
      english: I've just finished eating.
- id: word-co3
  title: 錯
  level: 1
  examples:
    - words: 你 打 錯 電話 喇 。
      english: You've got the wrong number.
- id: word-hei2san1
  title: 起身
  level: 1
  examples:
    - words: 快啲 起身 啦 ！
      english: Hurry up and get up!
- id: word-dung3
  title: 凍
  level: 1
  examples:
    - words: 一 杯 凍 奶茶 ， 唔該 。
      english: One iced milk tea, please.
- id: word-ngaan5
  title: 眼
  level: 1
  examples:
    - words: 佢 對 眼 好 大 。
      english: She's got big eyes.
- id: word-gaau3
  title: 教
  level: 1
  examples:
    - words: 你 教 我 吖 。
      english: Teach me, will you?
- id: word-zi3
  title: 至
  level: 1
  examples:
    - words: 我 十 點 至 放工 。
      english: I don't finish work until ten.
- id: word-joeng5
  title: 養
  level: 1
  examples:
    - words: 我 好 想 養 狗 。
      english: I'd love to have a dog.
- id: word-zi6
  title: 字
  level: 1
  examples:
    - words: 我 唔 識 呢個 字 。
      english: I don't know this character.
- id: word-tau4sin1
  title: 頭先
  level: 1
  examples:
    - words: 頭先 有 人 搵 你 。
      english: Someone was looking for you just now.
- id: word-gu2
  title: 估
  level: 1
  examples:
    - words: 你 估 我 見 到[dou2] 邊個 ？
      english: Guess who I saw.
- id: word-gung1jyun2
  title: 公園
  level: 1
  examples:
    - words: 我哋 去 公園 行[haang4] 下[haa5] 啦 。
      english: Let's go for a walk in the park.
- id: word-sai1lei6
  title: 犀利
  level: 1
  examples:
    - words: 你 識 咁[gam3] 多 字 ， 好 犀利 呀[aa3] ！
      english: You know so many characters. That's amazing!
- id: word-caam2
  title: 慘
  level: 1
  examples:
    - words: 佢 病 咗 都 要 返工 ， 好 慘 。
      english: The poor thing has to work even though he's ill.
- id: word-gei2si4
  title: 幾時
  level: 1
  examples:
    - words: 你 幾時 生日 呀[aa3] ？
      english: When's your birthday?
- id: word-fan1
  title: 分
  level: 1
  examples:
    - words: 分 一半 畀 你 吖 。
      english: Here, you have half.
- id: word-neoi5zai2
  title: 女仔
  level: 1
  examples:
    - words: 嗰個 女仔 係 我 同學 。
      english: That girl is in my class.
- id: word-dak6bit6
  title: 特別
  level: 1
  examples:
    - words: 今日 特別 多 人 。
      english: It's especially busy today.
- id: word-dat6jin4
  title: 突然
  level: 1
  examples:
    - words: 部 電腦 突然 壞 咗 。
      english: The computer suddenly stopped working.
- id: word-zik6tau4
  title: 直頭
  level: 1
  examples:
    - words: 佢 唔 係 遲 ， 直頭 冇 嚟 。
      english: He wasn't late. He didn't turn up at all.
- id: word-ping4si4
  title: 平時
  level: 1
  examples:
    - words: 你 平時 鍾意 做 咩 呀[aa3] ？
      english: What do you like doing in your spare time?
- id: word-ji5wai4
  title: 以為
  level: 1
  examples:
    - words: 我 以為 你 走 咗 添 。
      english: Oh, I thought you'd left.
- id: word-fan3
  title: 瞓
  level: 1
  examples:
    - words: 瞓 得 好 唔 好 呀[aa3] ？
      english: Did you sleep well?
- id: word-duk6syu1
  title: 讀書
  level: 1
  examples:
    - words: 你 喺 邊度 讀書 呀[aa3] ？
      english: Where do you study?
- id: word-lai5baai3
  title: 禮拜
  level: 1
  examples:
    - words: 我 下[haa6] 個 禮拜 返嚟 。
      english: I'll be back next week.
- id: word-jat1hai6
  title: 一係
  level: 1
  examples:
    - words: 一係 你 嚟 ， 一係 我 過去 。
      english: Either you come here or I'll go over there.
- id: word-dong3
  title: 當[dong3]
  level: 1
  examples:
    - words: 當[dong3] 自己 屋企 得 㗎 喇 。
      english: Just make yourself at home.
- id: word-gei3dak1
  title: 記得
  level: 1
  examples:
    - words: 記得 帶 鎖匙 呀[aa3] 。
      english: Remember to take your keys.
- id: word-gan1bun2
  title: 根本
  level: 1
  examples:
    - words: 我 根本 唔 識 佢 。
      english: I don't even know him.
- id: word-gaa3-classifier
  title: 架
  level: 1
  examples:
    - words: 呢[ni1] 架 車 係 邊個 㗎 ？
      english: Whose car is this?
- id: word-jau5dak1
  title: 有得
  level: 1
  examples:
    - words: 邊度 有得 賣 呀[aa3] ？
      english: Where can I buy one?
- id: word-zung1-clock
  title: 鐘
  level: 1
  examples:
    - words: 搭船 要 一 個 鐘 。
      english: It takes an hour by ferry.
- id: word-faat3jin6
  title: 發現
  level: 1
  examples:
    - words: 我 發現 咗 一 間 好 好 嘅 餐廳 。
      english: I've found a really good restaurant.
- id: word-bun3
  title: 半
  level: 1
  examples:
    - words: 而家 三 點 半 。
      english: It's half past three.
- id: word-seoi1
  title: 衰
  level: 1
  examples:
    - words: 你 好 衰 㗎 ， 又 笑 我 ！
      english: You're so mean, laughing at me again!
- id: word-dim6
  title: 掂
  level: 1
  examples:
    - words: 你 一 個 人 掂 唔 掂 呀[aa3] ？
      english: Can you manage on your own?
- id: word-juk1
  title: 郁
  level: 1
  examples:
    - words: 唔好 郁 ， 我 幫 你 影相 。
      english: Hold still and I'll take your photo.
- id: word-kei5
  title: 企
  level: 1
  examples:
    - words: 唔好 企 喺 門口 。
      english: Don't stand in the doorway.
- id: word-dit3
  title: 跌
  level: 1
  examples:
    - words: 你 跌 咗 嘢 呀[aa3] 。
      english: You've dropped something.
- id: word-tou3
  title: 套
  level: 1
  examples:
    - words: 呢[ni1] 套 戲 我 睇 過 喇 。
      english: I've already seen this film.
- id: word-lin4
  title: 連
  level: 1
  examples:
    - words: 我 連 早餐 都 未 食 。
      english: I haven't even had breakfast.
- id: word-zou2
  title: 早
  level: 1
  examples:
    - words: 聽日 要 早 啲 起身 。
      english: We need to get up earlier tomorrow.
- id: word-sai3lou2
  title: 細佬
  level: 1
  examples:
    - words: 我 細佬 仲 讀 緊 書 。
      english: My younger brother's still at school.
- id: word-zyun3
  title: 轉[zyun3]
  level: 1
  examples:
    - words: 前面 轉[zyun3] 右 ， 唔該 。
      english: Turn right up ahead, please.
- id: word-suk1suk1
  title: 叔叔
  level: 1
  examples:
    - words: 同 叔叔 講 拜拜 啦 。
      english: Say bye-bye to Uncle.
- id: word-neoi2
  title: 女[neoi2]
  level: 1
  examples:
    - words: 佢 有 兩 個 女[neoi2] 。
      english: She has two daughters.
- id: word-jat1lou6
  title: 一路
  level: 1
  examples:
    - words: 一路 直行 就 見 到[dou2] 㗎 喇 。
      english: Keep going straight and you'll see it.
- id: word-coeng4-long
  title: 長[coeng4]
  level: 1
  examples:
    - words: 你 啲 頭髮 長[coeng4] 咗 喎 。
      english: Your hair's got longer.
- id: word-sik6faan6
  title: 食飯
  level: 1
  examples:
    - words: 食飯 喇 ！
      english: Dinner's ready!
- id: word-ji6-two
  title: 二
  level: 1
  examples:
    - words: 我 住 喺 二 樓 。
      english: I live on the second floor.
- id: word-gan2jiu3
  title: 緊要
  level: 1
  examples:
    - words: 最 緊要 開心 。
      english: The main thing is to be happy.
- id: word-gang3gaa1
  title: 更加
  level: 1
  examples:
    - words: 今日 凍 ， 聽日 會 更加 凍 。
      english: It's cold today, and tomorrow will be even colder.
- id: word-ji4ce2
  title: 而且
  level: 1
  examples:
    - words: 搭 地鐵 快 ， 而且 唔 貴 。
      english: The MTR is fast, and it isn't expensive either.
- id: word-jing2
  title: 影
  level: 1
  examples:
    - words: 影 多 張 吖 。
      english: Take one more.
- id: word-sat6
  title: 實
  level: 1
  examples:
    - words: 佢 實 會 鍾意 嘅 。
      english: She's sure to like it.
- id: word-jyun5
  title: 遠
  level: 1
  examples:
    - words: 遠 唔 遠 㗎 ？
      english: Is it far?
- id: word-ming4
  title: 明
  level: 1
  examples:
    - words: 你 明 唔 明 呀[aa3] ？
      english: Do you understand?
- id: word-jin4zi1hau6
  title: 然之後
  level: 1
  examples:
    - words: 洗 咗 手 先 ， 然之後 至 食 。
      english: Wash your hands first, and then you can eat.
- id: word-gaa1
  title: 加
  level: 1
  examples:
    - words: 凍飲 加 三 蚊 。
      english: Cold drinks are three dollars extra.
- id: word-seoi1jiu3
  title: 需要
  level: 1
  examples:
    - words: 我 需要 多 啲 時間 。
      english: I need more time.
- id: word-hou2coi2
  title: 好彩
  level: 1
  examples:
    - words: 好彩 我 有 帶 遮 。
      english: Luckily I brought an umbrella.
- id: word-saang1
  title: 生
  level: 1
  examples:
    - words: 我 家姐 生 咗 個 女[neoi2] 。
      english: My sister has had a baby girl.
- id: word-sai3go3
  title: 細個
  level: 1
  examples:
    - words: 我 細個 好 驚 黑 。
      english: I was scared of the dark when I was little.
- id: word-jat1zan6
  title: 一陣
  level: 1
  examples:
    - words: 我 一陣 打 返 畀 你 。
      english: I'll ring you back in a bit.
