- id: sentence-happy-birthday
  title: 祝 你 生日 快樂 ！
  english: Happy birthday to you!
  level: 1
  topic: festivals
  note: 快樂 belongs in set wishes. To say that you feel happy, use 開心.

- id: sentence-kung-hei-fat-choi
  title: 恭喜發財 ， 身體 健康 ！
  english: Wishing you prosperity and good health!
  level: 1
  topic: festivals
  note: This is the greeting for Lunar New Year. On the first of January, say 新年快樂.

- id: sentence-merry-christmas
  title: 聖誕 快樂 ！ 呢[ni1] 份 禮物 係 送 畀 你 嘅 。
  english: Merry Christmas! This present is for you.
  level: 1
  topic: festivals

- id: sentence-same-to-you
  title: 多謝 ， 大家 咁[gam2] 話[waa6] ！
  english: Thank you, and the same to you!
  level: 1
  topic: festivals
  note: This returns any good wish, so it saves you when you run out of New Year phrases.

- id: sentence-plans-for-the-holiday
  title: 你 放假 會 去 邊度 玩 呀[aa3] ？
  english: Where are you going over the holiday?
  level: 1
  topic: festivals

- id: sentence-how-many-days-off
  title: 今年 聖誕 放 幾多 日 假[gaa3] 呀[aa3] ？
  english: How many days off do we get this Christmas?
  level: 1
  topic: festivals

- id: sentence-come-to-ours-for-dinner
  title: 今晚 過節 ， 嚟 我 屋企 一齊 食飯 啦 ！
  english: It's the festival tonight. Come and have dinner at ours!
  level: 1
  topic: festivals

- id: sentence-what-should-i-bring
  title: 我 應該 帶 啲 咩 去 呀[aa3] ？
  english: What should I take along?
  level: 1
  topic: festivals
  note: Fruit, biscuits and chocolates are safe. Never give a clock, since 送鐘 sounds like attending someone's deathbed.

- id: sentence-the-moon-is-beautiful
  title: 今晚 個 月亮 又 大 又 靚 。
  english: The moon is big and beautiful tonight.
  level: 1
  topic: festivals

- id: sentence-time-to-cut-the-cake
  title: 大家 過嚟 影相 ， 跟住 切 蛋糕 ！
  english: Come over for a photo, everyone, and then we'll cut the cake!
  level: 1
  topic: festivals

- id: sentence-open-over-new-year
  title: 過年 啲 舖頭 開 唔 開 㗎 ？
  english: Are the shops open over Lunar New Year?
  level: 1
  topic: festivals

- id: sentence-new-year-visit
  title: 我哋 年初二 上嚟 同 你 拜年 。
  english: We'll come round to wish you a happy New Year on the second day.
  level: 2
  topic: festivals

- id: sentence-a-red-packet-for-you
  title: 嗱 ， 畀 封 利是 你 ， 快高長大 呀[aa3] ！
  english: Here's a red packet for you. Grow up big and strong!
  level: 2
  topic: festivals
  note: Married people give 利是 to children and unmarried juniors. Take it with both hands, say 多謝 and open it later.

- id: sentence-flower-market
  title: 食 完 團年飯 ， 我哋 去 行[haang4] 花市 買 桃花 。
  english: After the New Year's Eve dinner, we're going to the flower market for peach blossom.
  level: 2
  topic: festivals

- id: sentence-home-made-turnip-cake
  title: 啲 蘿蔔糕 同 年糕 係 我 自己 整 㗎 ， 試 下[haa5] 啦 。
  english: I made the turnip cake and New Year pudding myself. Do try some.
  level: 2
  topic: festivals

- id: sentence-where-to-watch-the-fireworks
  title: 除夕 去 邊度 倒數 睇 煙花 最 好 呀[aa3] ？
  english: Where's the best place for the countdown and fireworks on New Year's Eve?
  level: 2
  topic: festivals

- id: sentence-happy-mid-autumn
  title: 中秋節 快樂 ！ 你 食 咗 月餅 未 呀[aa3] ？
  english: Happy Mid-Autumn Festival! Have you had any mooncake yet?
  level: 2
  topic: festivals

- id: sentence-lanterns-in-the-park
  title: 我哋 帶 小朋友 落 公園 玩 燈籠 、 賞月 。
  english: We're taking the children down to the park to play with lanterns and look at the moon.
  level: 2
  topic: festivals

- id: sentence-dragon-boat-races
  title: 端午節 去 赤柱 睇 扒[paa4] 龍舟 ， 好 唔 好 ？
  english: Shall we go to Stanley for the races at the Dragon Boat Festival?
  level: 2
  topic: festivals

- id: sentence-sweet-or-savoury-dumplings
  title: 你 鍾意 食 鹹 糉 定 甜 糉 呀[aa3] ？
  english: Do you prefer your rice dumplings savoury or sweet?
  level: 2
  topic: festivals
  note: 糉 are parcels of sticky rice wrapped in leaves, eaten at the Dragon Boat Festival.

- id: sentence-sweeping-the-graves
  title: 每 年 清明節 ， 我哋 全家 都 會 去 拜山 。
  english: Every Ching Ming, our whole family goes to visit the ancestors' graves.
  level: 2
  topic: festivals

- id: sentence-lion-dance
  title: 樓下 有 舞獅 ， 好 熱鬧 呀[aa3] ！
  english: There's a lion dance downstairs. It's so lively!
  level: 2
  topic: festivals

- id: sentence-congratulations
  title: 恭喜 晒 ！ 今晚 一定 要 慶祝 下[haa5] 。
  english: Congratulations! We must celebrate tonight.
  level: 2
  topic: festivals

- id: sentence-winter-solstice
  title: 老人家 成日 話[waa6] 冬大過年 ， 所以 冬至 幾 忙 都 要 返去 做冬 。
  english: The old folk always say that the winter solstice matters more than New Year, so however busy we are, we go home for the dinner.
  level: 3
  topic: festivals

- id: sentence-wedding-wishes
  title: 祝 一 對 新人 百年好合 ， 白頭到老 ！
  english: May the happy couple enjoy a long and loving life together!
  level: 3
  topic: festivals

- id: sentence-wishes-for-an-elder
  title: 祝 你 新 一 年 龍馬精神 ， 萬事如意 ， 出入平安 ！
  english: May the new year bring you vigour, all that you wish for and safe journeys!
  level: 3
  topic: festivals
  note: New Year wishes come in strings of four characters. 龍馬精神 especially suits older people.

- id: sentence-traditions-are-fading
  title: 而家 啲 節日 越嚟越 商業化 ， 好多 傳統 習俗 都 逐漸 失傳 。
  english: Festivals are getting more and more commercial, and many traditional customs are gradually dying out.
  level: 3
  topic: festivals
