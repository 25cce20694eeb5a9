- id: reduplication-maan6-maan2-lai4
  title: 慢慢嚟
  level: 1
  pattern: AAB
  literal: come slowly
  note: The second 慢 rises to maan2.
  examples:
    - words: 唔使 急 ， 慢慢嚟 。
      english: There's no rush. Take your time.

- id: reduplication-jit6-laat6-laat6
  title: 熱辣辣
  level: 1
  pattern: ABB
  note: 辣 means spicy by itself, but here it only stresses the heat.
  examples:
    - words: 啲 蛋撻 熱辣辣 ， 小心 啲 食 。
      english: The egg tarts are piping hot, so be careful.

- id: reduplication-hoi1-hoi1-sam1-sam1
  title: 開開心心
  level: 1
  pattern: AABB
  note: Doubling each half of 開心 makes it warmer. It is common in good wishes.
  examples:
    - words: 最 緊要 大家 開開心心 。
      english: The main thing is that everyone's happy.

- id: reduplication-jat1-bou6-jat1-bou6
  title: 一步一步
  level: 1
  pattern: ABAB
  examples:
    - words: 學 廣東話 要 一步一步 嚟 。
      english: You have to learn Cantonese step by step.

- id: reduplication-maa4-maa2-dei2
  title: 麻麻哋
  level: 1
  pattern: AAB
  note: It is a polite way to say that you did not like something.
  examples:
    - words: 呢[ni1] 間 餐廳 啲 嘢食 麻麻哋 。
      english: The food at this restaurant isn't great.

- id: reduplication-zing6-gai1-gai1
  title: 靜雞雞
  level: 1
  pattern: ABB
  literal: quiet as a chicken
  note: It describes doing something so that nobody notices.
  examples:
    - words: 佢 靜雞雞 走 咗 。
      english: He slipped away without a word.

- id: reduplication-gon1-gon1-zeng6-zeng6
  title: 乾乾淨淨
  level: 1
  pattern: AABB
  examples:
    - words: 間 房 唔 大 ， 不過 乾乾淨淨 。
      english: The room isn't big, but it's nice and clean.

- id: reduplication-hou2-noi6-hou2-noi6
  title: 好耐好耐
  level: 1
  pattern: ABAB
  note: 好耐好耐以前 is how children's stories begin.
  examples:
    - words: 好耐好耐 以前 ， 呢度 係 海 嚟 㗎 。
      english: A long, long time ago, this was all sea.

- id: reduplication-ngaam1-ngaam1-hou2
  title: 啱啱好
  english: just right
  level: 1
  pattern: AAB
  note: Use it for sizes, amounts and timing.
  examples:
    - words: 呢[ni1] 對 鞋 唔 大 唔 細 ， 啱啱好 。
      english: These shoes aren't too big or too small. They're just right.

- id: reduplication-sai3-sai3-seng1
  title: 細細聲
  level: 1
  pattern: AAB
  literal: small, small voice
  examples:
    - words: 你 細細聲 講 畀 我 聽 啦 。
      english: Whisper it to me.

- id: reduplication-daai6-daai6-seng1
  title: 大大聲
  level: 1
  pattern: AAB
  literal: big, big voice
  examples:
    - words: 搭 小巴 要 大大聲 嗌 「 有落 」 。
      english: On a minibus you have to shout "Stop, please" good and loud.

- id: reduplication-jat1-di1-di1
  title: 一啲啲
  level: 1
  pattern: ABB
  note: It is even less than 一啲. People often pinch a finger and thumb together as they say it.
  examples:
    - words: 我 食 得 辣 ， 不過 一啲啲 就 夠 喇 。
      english: I can eat spicy food, but a tiny bit is enough.

- id: reduplication-dung3-bing1-bing1
  title: 凍冰冰
  level: 1
  pattern: ABB
  literal: cold as ice
  note: It is usually a complaint, about hands, rooms or food that has gone cold.
  examples:
    - words: 你 隻 手 凍冰冰 ， 着[zoek3] 多 件 衫 啦 。
      english: Your hands are freezing. Put another layer on.

- id: reduplication-hoeng1-pan3-pan3
  title: 香噴噴
  level: 1
  pattern: ABB
  literal: spraying fragrance
  examples:
    - words: 啲 麵包 啱啱 出爐 ， 香噴噴 。
      english: The bread's just out of the oven and smells wonderful.

- id: reduplication-sai3-sai3-go3
  title: 細細個
  level: 1
  pattern: AAB
  examples:
    - words: 我 細細個 就 識 游水 。
      english: I've been able to swim since I was little.

- id: reduplication-cing1-cing1-co2-co2
  title: 清清楚楚
  level: 1
  pattern: AABB
  note: It is the stronger form of 清楚, and often follows 得.
  examples:
    - words: 價錢 喺 門口 寫 得 清清楚楚 。
      english: The prices are written up by the door, as plain as can be.

- id: reduplication-syu1-syu1-fuk6-fuk6
  title: 舒舒服服
  level: 1
  pattern: AABB
  examples:
    - words: 我 淨係 想 舒舒服服 瞓 一 覺[gaau3] 。
      english: All I want is a nice, comfortable sleep.

- id: reduplication-siu3-siu3-hau2
  title: 笑笑口
  level: 1
  pattern: AAB
  literal: smiling mouth
  examples:
    - words: 個 老闆 見 到[dou2] 邊個 都 笑笑口 。
      english: The owner has a smile for everyone.

- id: reduplication-faai3-faai3-sau2
  title: 快快手
  level: 1
  pattern: AAB
  literal: quick, quick hands
  note: Use it to get a small job out of the way.
  examples:
    - words: 快快手 洗 埋 啲 碗 ， 我哋 出街 。
      english: Let's get the washing-up done quickly and go out.

- id: reduplication-mou4-dyun1-dyun1
  title: 無端端
  english: for no reason; out of the blue
  level: 1
  pattern: ABB
  examples:
    - words: 你 做咩 無端端 請[ceng2] 我 食飯 呀[aa3] ？
      english: Why are you buying me dinner all of a sudden?

- id: reduplication-fei4-dyut1-dyut1
  title: 肥嘟嘟
  level: 1
  pattern: ABB
  note: It is affectionate when said of babies and pets.
  examples:
    - words: 你 隻 貓 肥嘟嘟 ， 好 得意 呀[aa3] 。
      english: Your cat's so chubby and cute.

- id: reduplication-jyun4-luk1-luk1
  title: 圓碌碌
  level: 1
  pattern: ABB
  note: 碌 means to roll.
  examples:
    - words: 個 女仔 對 眼 圓碌碌 ， 好似 個 公仔 。
      english: The girl has big round eyes, like a doll's.

- id: reduplication-ping4-ping4-on1-on1
  title: 平平安安
  level: 1
  pattern: AABB
  note: Older relatives wish you this at New Year and before a journey.
  examples:
    - words: 你 平平安安 返嚟 就 好 喇 。
      english: I'm just glad you're back safe and sound.

- id: reduplication-gaan2-gaan2-daan1-daan1
  title: 簡簡單單
  english: nice and simple; without fuss
  level: 1
  pattern: AABB
  examples:
    - words: 今年 生日 ， 簡簡單單 食 餐 飯 算 啦 。
      english: Let's just have a simple meal for my birthday this year.

- id: reduplication-cai4-cai4-zing2-zing2
  title: 齊齊整整
  english: neat and tidy; with nobody missing
  level: 1
  pattern: AABB
  note: Said of a family, it means that everyone is there.
  examples:
    - words: 一家人 最 緊要 齊齊整整 。
      english: What matters most in a family is having everyone together.

- id: reduplication-tim4-tim2-dei2
  title: 甜甜哋
  level: 1
  pattern: AAB
  note: Double an adjective and add 哋 to mean "a bit". The second 甜 rises to tim2.
  examples:
    - words: 呢個 湯 甜甜哋 ， 幾 好飲 。
      english: This soup is slightly sweet. It's rather nice.

- id: reduplication-dung3-dung2-dei2
  title: 凍凍哋
  level: 1
  pattern: AAB
  note: The second 凍 rises to dung2.
  examples:
    - words: 今晚 凍凍哋 ， 不如 打邊爐 啦 。
      english: It's a bit chilly tonight. Let's have hotpot.

- id: reduplication-gwaai3-gwaai2-dei2
  title: 怪怪哋
  level: 1
  pattern: AAB
  note: The second 怪 rises to gwaai2.
  examples:
    - words: 盒 奶 啲 味 怪怪哋 ， 唔好 飲 喇 。
      english: This milk tastes a bit funny. Don't drink it.

- id: reduplication-tin1-jam1-jam1
  title: 天陰陰
  level: 1
  pattern: ABB
  examples:
    - words: 出面 天陰陰 ， 帶 把 遮 啦 。
      english: It's looking grey outside. Take an umbrella.

- id: reduplication-min6-hung4-hung4
  title: 面紅紅
  level: 1
  pattern: ABB
  literal: red in the face
  examples:
    - words: 佢 飲 咗 半 杯 啤酒 就 面紅紅 。
      english: Half a glass of beer and he goes red in the face.

- id: reduplication-daai6-daam6-daai6-daam6
  title: 大啖大啖
  level: 1
  pattern: ABAB
  note: 啖 is the classifier for bites and sips.
  examples:
    - words: 見 你 大啖大啖 咁[gam2] 食 ， 我 就 開心 喇 。
      english: It makes me happy to see you tucking in.

- id: reduplication-jat1-go3-jat1-go3
  title: 一個一個
  level: 1
  pattern: ABAB
  note: Other classifiers double in the same way, as in 一件一件.
  examples:
    - words: 唔該 排隊 ， 一個一個 入嚟 。
      english: Please queue up and come in one at a time.

- id: reduplication-daai6-daai6-lik6
  title: 大大力
  level: 1
  pattern: AAB
  literal: big, big strength
  examples:
    - words: 道 門 好 重[cung5] ， 要 大大力 推 。
      english: The door's heavy. You have to give it a good push.

- id: reduplication-co5-ding6-ding6
  title: 坐定定
  level: 1
  pattern: ABB
  note: 企定定 is to stand still.
  examples:
    - words: 開車 喇 ， 坐定定 啦 。
      english: We're moving now, so sit still.

- id: reduplication-ceoi3-bok1-bok1
  title: 脆卜卜
  level: 1
  pattern: ABB
  note: 卜卜 is the sound of the crunch. People also say 卜卜脆.
  examples:
    - words: 啲 春卷 炸 得 脆卜卜 。
      english: The spring rolls are fried till they're lovely and crisp.

- id: reduplication-daai6-daai6-siu2-siu2
  title: 大大小小
  level: 1
  pattern: AABB
  examples:
    - words: 香港 大大小小 有 二 百 幾 個 島 。
      english: Hong Kong has over two hundred islands, large and small.

- id: reduplication-pou2-pou2-tung1-tung1
  title: 普普通通
  level: 1
  pattern: AABB
  examples:
    - words: 間 酒店 普普通通 ， 不過 好 近 地鐵 。
      english: The hotel's nothing special, but it's very near the MTR.

- id: reduplication-gaau4-gaau1-zyu1
  title: 覺覺豬
  level: 1
  pattern: AAB
  literal: sleepy piggy
  note: It is said to small children. Baby talk often has this low-then-high tune, as in 爸爸 baa4 baa1.
  examples:
    - words: 九 點 喇 ， 要 覺覺豬 喇 。
      english: It's nine o'clock. Time for beddy-byes.
