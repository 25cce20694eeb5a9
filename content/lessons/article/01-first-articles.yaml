- id: article-going-for-yum-cha
  title: 去 飲茶
  english: Going for yum cha
  level: 1
  topic: food
  note: 飲茶 is literally "drink tea", but it means a whole meal of tea and dim sum.
  segments:
    - words: 香港 人 好 鍾意 飲茶 。
      english: Hong Kong people love going for yum cha.
    - words: 飲茶 唔 係 淨係 飲 杯 茶 ， 仲 要 食 點心 。
      english: "It isn't just a cup of tea: you eat dim sum too."
    - words: 星期日 ， 好多 人 會 同 屋企人 一齊 去 。
      english: On Sundays many people go with their families.
    - words: 人 多 嘅 時候 ， 要 喺 門口 等 位[wai2] 。
      english: When it's busy, you wait at the door for a table.
    - words: 你 一 坐低 ， 就 會 有 人 問 你 飲 咩 茶 。
      english: As soon as you sit down, someone asks which tea you'd like.
    - words: 食 之前 ， 好多 人 會 用 熱 茶 洗 下[haa5] 啲 杯 同 碗 。
      english: Before eating, many people rinse their cups and bowls in hot tea.
    - words: 點心 好 細 份 ， 所以 可以 叫 好多 樣[joeng6] ， 大家 分 嚟 食 。
      english: Dim sum portions are small, so you can order lots of things to share.
    - words: 自己 飲 之前 ， 記得 幫 隔籬 嘅 人 斟 茶 。
      english: Remember to top up your neighbour's tea before you drink your own.
    - words: 人哋 幫 你 斟 茶 ， 你 可以 用 手指 敲 下[haa5] 張 枱 ， 意思 係 「 唔該 」 。
      english: When someone pours for you, you can tap the table with your fingers to say thank you.
    - words: 冇 水 嘅話 ， 打開 茶壺 個 蓋 ， 就 會 有 人 嚟 加 水 。
      english: If the pot runs dry, leave the lid open and someone will come and refill it.
    - words: 飲茶 唔使 趕 ， 最 緊要 係 大家 坐 埋 一齊 傾偈 。
      english: There's no hurry at yum cha. What matters most is sitting together and talking.

- id: article-two-ways-to-say-thank-you
  title: 唔該 定 多謝 ？
  english: Two ways to say thank you
  level: 1
  topic: language
  note: Use 唔該 for a service and 多謝 for a gift or a compliment. Adding 晒 makes either one warmer.
  segments:
    - words: 廣東話 有 「 唔該 」 ， 又 有 「 多謝 」 ， 有 咩 分別 呢[ne1] ？
      english: Cantonese has both m4 goi1 and do1 ze6. What's the difference?
    - words: 人哋 幫 你 做 少少 嘢 ， 你 就 講 「 唔該 」 。
      english: When someone does a little thing for you, you say m4 goi1.
    - words: 譬如 有 人 幫 你 開 門 ， 或者 拎 杯 水 畀 你 。
      english: Someone opens a door for you, say, or brings you a glass of water.
    - words: 人哋 送 禮物 畀 你 ， 你 就 要 講 「 多謝 」 。
      english: When someone gives you a present, you need do1 ze6.
    - words: 朋友 請[ceng2] 你 食飯 ， 或者 話[waa6] 你 靚 ， 都 係 講 「 多謝 」 。
      english: It's also do1 ze6 when a friend buys you dinner or says you look nice.
    - words: 買 嘢 嗰陣 ， 兩 句 都 會 聽 到[dou2] 。
      english: When you go shopping, you'll hear both.
    - words: 老闆 收 你 錢 ， 佢 會 講 「 多謝 」 。
      english: The shopkeeper takes your money and says do1 ze6.
    - words: 佢 將 啲 嘢 交 畀 你 ， 你 就 講 「 唔該 」 。
      english: They hand you your things, and you say m4 goi1.
    - words: 想 叫 人 過嚟 ， 或者 想 人 行開 少少 ， 都 可以 講 「 唔該 」 。
      english: You can also say m4 goi1 to call someone over or ask them to step aside.
    - words: 如果 人哋 幫 咗 你 好多 ， 就 講 「 唔該晒 」 。
      english: If someone has helped you a lot, say m4 goi1 saai3.
    - words: 講 錯 咗 都 唔緊要 ， 點 都 好 過 唔 出聲 。
      english: It doesn't matter if you pick the wrong one. It's always better than saying nothing.

- id: article-the-cha-chaan-teng
  title: 茶餐廳
  english: The cha chaan teng
  level: 1
  topic: food
  note: "When you order, 走 means \"without\" and 少 means \"go easy on\": 走冰 is no ice, and 少甜 is less sugar."
  segments:
    - words: 喺 香港 ， 差唔多 周圍 都 有 茶餐廳 。
      english: In Hong Kong there's a cha chaan teng almost everywhere you look.
    - words: 以前 西餐 好 貴 ， 唔 係 個個 都 食 得 起 。
      english: Western food used to be expensive, and not everyone could afford it.
    - words: 所以 有 人 用 自己 嘅 方法 整 ， 再 賣 平 啲 。
      english: So people made it their own way and sold it for less.
    - words: 而家 嘅 茶餐廳 有 飯 ， 有 麵 ， 又 有 麵包 同 奶茶 。
      english: Today's cha chaan teng has rice and noodles, as well as bread and milk tea.
    - words: 由 朝早 到[dou3] 夜晚 ， 幾時 去 都 有 嘢食 。
      english: From morning to night, there's food whenever you go.
    - words: 茶餐廳 最 出名 係 快 。
      english: What it's best known for is speed.
    - words: 你 啱啱 叫 完 ， 幾 分鐘 就 有得 食 。
      english: You've barely ordered, and in a few minutes you're eating.
    - words: 人 多 嗰陣 ， 你 可能 要 同 唔 識 嘅 人 坐 埋 一齊 。
      english: When it's busy, you may have to sit with strangers.
    - words: 唔 想 杯 嘢 太 甜 ， 可以 講 「 少甜 」 。
      english: If you don't want your drink too sweet, ask for "less sweet".
    - words: 唔 想 要 冰 ， 就 講 「 走冰 」 。
      english: If you don't want ice, say "hold the ice".
    - words: 凍 嘅 嘢飲 ， 通常 要 加 幾 蚊 。
      english: Cold drinks usually cost a few dollars more.
    - words: 食 完 之後 ， 自己 拎 張 單 去 門口 畀 錢 就 得 喇 。
      english: When you've finished, just take the bill to the door and pay.

- id: article-hills-and-sea
  title: 有 山 有 海 嘅 城市
  english: A city of hills and sea
  level: 1
  topic: places
  note: 過海, "crossing the sea", is the everyday way to talk about going between Hong Kong Island and Kowloon.
  segments:
    - words: 講 起 香港 ， 好多 人 會 諗 起 好 高 嘅 樓 同 好多 車 。
      english: Mention Hong Kong, and many people think of tall buildings and traffic.
    - words: 其實 香港 好多 地方 都 係 山 。
      english: In fact, much of Hong Kong is hills.
    - words: 香港 有 三 個 部分 ： 香港島 、 九龍 同 新界 。
      english: "It has three parts: Hong Kong Island, Kowloon and the New Territories."
    - words: 香港島 同 九龍 中間 係 海 。
      english: Between the Island and Kowloon lies the harbour.
    - words: 由 一邊 去 另外 一邊 ， 叫做 「 過海 」 。
      english: Going from one side to the other is called "crossing the sea".
    - words: 你 可以 搭 地鐵 、 搭 巴士 ， 或者 搭 船 。
      english: You can take the MTR, a bus or a ferry.
    - words: 三 個 部分 入面 ， 新界 最 大 。
      english: Of the three parts, the New Territories is the largest.
    - words: 香港 最 高 嘅 山 就 喺 嗰度 ， 有 九 百 幾 米 高 。
      english: Hong Kong's highest peak is there, at over nine hundred metres.
    - words: 香港 仲有 二 百 幾 個 島 ， 多數 都 冇 人 住 。
      english: There are also more than two hundred islands, most of them uninhabited.
    - words: 天氣 好 嘅 時候 ， 好多 人 會 去 行山 ， 或者 去 沙灘 游水 。
      english: In fine weather, lots of people go hiking or swim at the beach.
    - words: 你 可以 朝早 上[soeng5] 山 ， 晏晝 就 返嚟 飲茶 。
      english: You can climb a hill in the morning and be back for yum cha in the afternoon.

- id: article-riding-the-minibus
  title: 點樣 搭 小巴
  english: How to ride a minibus
  level: 1
  topic: places
  note: 有落 is literally "there is getting off". Put the place first, as in 前面有落.
  segments:
    - words: 香港 有啲 地方 冇 地鐵 ， 搭 小巴 就 最 方便 。
      english: Some parts of Hong Kong have no MTR, and a minibus is the easiest way there.
    - words: 小巴 細 過 巴士 ， 唔 可以 企 ， 個個 都 要 坐 。
      english: Minibuses are smaller than buses. There's no standing, so everyone must have a seat.
    - words: 如果 冇 位[wai2] ， 架 車 就 唔 會 停 。
      english: If there are no seats left, it won't stop for you.
    - words: 小巴 有 兩 種 ， 一 種 係 綠色 頂[deng2] ， 一 種 係 紅色 頂[deng2] 。
      english: "There are two kinds: one with a green roof and one with a red roof."
    - words: 綠色 嗰啲 次次 都 行[haang4] 一樣 嘅 路 ， 一 上[soeng5] 車 就 要 畀 錢 。
      english: The green ones always follow the same route, and you pay as you get on.
    - words: 紅色 嗰啲 可以 行[haang4] 唔同 嘅 路 ， 價錢 有時 都 會 變 。
      english: The red ones can take different routes, and their fares sometimes change too.
    - words: 想 落 車 ， 好多 時候 都 要 自己 出聲 。
      english: To get off, you often have to speak up.
    - words: 你 要 大聲 講 ： 「 前面 有落 ， 唔該 ！ 」
      english: You call out, "Stopping just ahead, please!"
    - words: 司機 聽 到[dou2] ， 通常 唔 會 答 你 ， 淨係 會 舉 一 舉 手 。
      english: The driver usually won't answer, but will just raise a hand.
    - words: 如果 你 唔 敢 講 ， 就 可能 會 去 咗 好 遠 。
      english: If you're too shy to say it, you may end up a long way off.
    - words: 所以 想 學 廣東話 ， 搭 小巴 係 一 個 好 方法 。
      english: So riding minibuses is a good way to learn Cantonese.

- id: article-lunar-new-year
  title: 過年
  english: Lunar New Year
  level: 1
  topic: customs
  note: Take a red packet with both hands, say 多謝, and do not open it in front of the giver.
  segments:
    - words: 好多 香港 人 都 覺得 ， 過年 係 一 年 最 重要 嘅 日子 。
      english: Many Hong Kong people feel that New Year is the most important time of the year.
    - words: 過年 有時 喺 一月 ， 有時 喺 二月 。
      english: It falls sometimes in January and sometimes in February.
    - words: 過年 之前 ， 大家 會 將 屋企 執 乾淨 ， 再 去 買 花 。
      english: Beforehand, people clean their homes and go out to buy flowers.
    - words: 一 年 最後 嗰 晚 ， 屋企人 會 一齊 食飯 。
      english: On the last night of the year, the family has dinner together.
    - words: 之後 嗰 幾 日 ， 大家 着[zoek3] 新 衫 ， 去 人哋 屋企 拜年 。
      english: Over the next few days, everyone puts on new clothes and pays New Year visits.
    - words: 見 到[dou2] 人 ， 就 要 講 「 恭喜發財 」 、 「 身體 健康 」 。
      english: When you meet people, you wish them prosperity and good health.
    - words: 已經 結婚 嘅 人 ， 會 派 利是 畀 啲 小朋友 。
      english: Married people give red packets to the children.
    - words: 利是 多數 係 紅色 嘅 ， 入面 有 錢 。
      english: The packets are usually red, with money inside.
    - words: 未 結婚 嘅 大人 ， 都 一樣 有得 收 。
      english: Unmarried adults get them too.
    - words: 收 嘅 時候 要 用 兩 隻 手 ， 唔好 即刻 打開 嚟 睇 。
      english: Take one with both hands, and don't open it straight away.
    - words: 好多 人 過年 第一 日 唔 洗 頭 ， 因為 驚 洗 走 啲 好 嘢 。
      english: Many people don't wash their hair on the first day, for fear of washing their luck away.
    - words: 仲有 ， 呢[ni1] 幾 日 唔好 鬧 人 ， 亦都 唔好 講 個 「 死 」 字 。
      english: And during these days you shouldn't tell anyone off, or say the word "die".

- id: article-lucky-numbers
  title: 八 同 四
  english: Eight and four
  level: 1
  topic: customs
  note: Compare 四 sei3 with 死 sei2, which differ only in tone, and 八 baat3 with 發 faat3, which differ only in their first sound.
  segments:
    - words: 香港 人 好 鍾意 「 八 」 呢個 數字 。
      english: Hong Kong people love the number eight.
    - words: 因為 「 八 」 聽落 好似 「 發 」 ， 即係 賺 好多 錢 。
      english: That's because "eight" sounds like "prosper", meaning to make a lot of money.
    - words: 「 三 」 都 唔錯 ， 因為 似 「 生 」 。
      english: Three is good too, because it sounds like "life".
    - words: 「 二 」 同 「 易 」 個 音 一樣 ， 所以 「 二 八 」 就 係 「 易 發 」 。
      english: "\"Two\" sounds the same as \"easy\", so \"two eight\" means \"prosper easily\"."
    - words: 有 人 會 用 好多 錢 ， 買 一 個 有 「 八 」 字 嘅 車牌 。
      english: Some people pay a fortune for a number plate with an eight in it.
    - words: 大家 最 唔 鍾意 嘅 係 「 四 」 。
      english: The number people like least is four.
    - words: 因為 「 四 」 同 「 死 」 聽落 差唔多 。
      english: That's because "four" sounds much like "die".
    - words: 「 十 四 」 仲 差 ， 聽落 好似 「 實 死 」 。
      english: "Fourteen is even worse: it sounds like \"sure to die\"."
    - words: 所以 有啲 大廈 冇 四 樓 ， 亦都 冇 十 四 樓 。
      english: So some buildings have no fourth floor and no fourteenth.
    - words: 你 以為 自己 住 十 五 樓 ， 其實 可能 冇 咁[gam3] 高 。
      english: You may think you live on the fifteenth floor and really be lower down.
    - words: 唔 係 個個 都 信 呢啲 嘢 ， 不過 送 禮物 嗰陣 ， 最好 都 係 唔好 送 四 個 。
      english: Not everyone believes in all this, but when you give presents, it's still best not to give four.

- id: article-what-to-call-people
  title: 點樣 叫 人
  english: What to call people
  level: 1
  topic: language
  note: Cantonese uses family words for strangers. If you are unsure of someone's age, choose the younger word.
  segments:
    - words: 喺 香港 買 嘢 ， 成日 都 會 有 人 叫 你 「 靚仔 」 或者 「 靚女 」 。
      english: When you shop in Hong Kong, people keep calling you "handsome" or "gorgeous".
    - words: 唔好 太 開心 ， 因為 佢哋 對 個個 都 係 咁[gam2] 叫 。
      english: "Don't get too pleased: they call everyone that."
    - words: 有時 你 淨係 買 一 個 橙 ， 人哋 都 會 叫 你 「 老細 」 。
      english: Sometimes you're only buying an orange and they'll call you "boss".
    - words: 講 廣東話 嘅 人 ， 仲 鍾意 將 唔 識 嘅 人 當[dong3] 屋企人 咁[gam2] 叫 。
      english: Cantonese speakers also like to address strangers as if they were family.
    - words: 小朋友 見 到[dou2] 大人 ， 會 叫 「 叔叔 」 或者 「 姨姨 」 。
      english: Children call grown-ups "uncle" or "auntie".
    - words: 見 到[dou2] 老人家 ， 就 叫 「 伯伯 」 或者 「 婆婆 」 。
      english: Elderly people are "grandpa" or "granny".
    - words: 不過 要 小心 ， 冇 人 想 畀 人 叫 老 咗 。
      english: Be careful, though. Nobody wants to be made to sound older than they are.
    - words: 你 叫 一 個 三 十 歲 嘅 女仔 做 「 婆婆 」 ， 佢 一定 會 好 嬲 。
      english: Call a woman of thirty "granny", and she's sure to be cross.
    - words: 朋友 之間 ， 大家 會 喺 個 名 前面 加 個 「 阿 」 字 。
      english: Among friends, people put "Ah" in front of a name.
    - words: 如果 真係 唔 知 點 叫 ， 講 聲 「 唔該 」 就 得 喇 。
      english: If you really don't know what to call someone, "excuse me" will do.

- id: article-the-tram
  title: 叮叮
  english: The ding ding
  level: 1
  topic: history
  note: Years are read one digit at a time, so 1904 is 一九零四年.
  segments:
    - words: 香港島 有 一 種 好 舊 嘅 車 ， 叫做 電車 。
      english: "Hong Kong Island has a very old form of transport: the tram."
    - words: 電車 一 九 零 四 年 開始 行[haang4] ， 已經 有 一 百 幾 年 。
      english: The trams began running in 1904, well over a hundred years ago.
    - words: 佢 行[haang4] 嗰陣 會 有 「 叮叮 」 聲 ， 所以 大家 都 叫 佢 做 「 叮叮 」 。
      english: They go "ding ding", so that's what everyone calls them.
    - words: 最 早 嗰啲 得 一 層 ， 而家 嘅 有 兩 層 。
      english: The earliest trams had one deck, and today's have two.
    - words: 以前 ， 佢 行[haang4] 嘅 路 多數 都 喺 海邊 。
      english: They used to run along the waterfront for much of the way.
    - words: 後來 好多 海 變 咗 地 ， 所以 而家 兩 邊 都 係 樓 。
      english: Later much of the sea became land, so now there are buildings on both sides.
    - words: 搭 電車 要 喺 後面 上[soeng5] ， 前面 落 。
      english: You get on a tram at the back and off at the front.
    - words: 落 車 嗰陣 先 畀 錢 ， 搭 幾 遠 都 係 一樣 價錢 。
      english: You pay as you get off, and the fare is the same however far you go.
    - words: 電車 好 慢 ， 多數 都 冇 冷氣 ， 但係 好 平 。
      english: Trams are slow and most have no air conditioning, but they're very cheap.
    - words: 如果 你 唔 趕 時間 ， 可以 坐 上面 最 前 嗰個 位[wai2] ， 慢慢 睇 香港 。
      english: If you're not in a hurry, take the front seat upstairs and watch Hong Kong go slowly by.

- id: article-the-old-airport
  title: 舊 機場
  english: The old airport
  level: 1
  topic: history
  note: Kai Tak closed on 6 July 1998. 到 read dou3 after an adjective means "so much that".
  segments:
    - words: 香港 以前 個 機場 叫做 啟德 ， 喺 九龍 。
      english: Hong Kong's old airport was called Kai Tak, and it was in Kowloon.
    - words: 機場 附近 有 山 ， 有 海 ， 仲 住 咗 好多 人 。
      english: There were hills and sea around it, and a great many people lived nearby.
    - words: 飛機 落嚟 之前 ， 好多 時候 要 飛 到[dou3] 好 低 先 轉[zyun3] 右 。
      english: Before landing, planes often had to turn right when they were already very low.
    - words: 所以 喺 嗰度 揸 飛機 ， 一啲 都 唔 容易 。
      english: So flying there wasn't easy at all.
    - words: 你 企 喺 街 度 ， 就 會 見 到[dou2] 好 大 架 飛機 喺 頭 上面 飛 過 。
      english: Standing in the street, you'd see a huge plane pass right over your head.
    - words: 有 人 話[waa6] ， 坐 喺 飛機 度 ， 可以 睇 到[dou2] 人哋 屋企 睇 緊 咩 電視 。
      english: People said that from the plane you could see what families were watching on television.
    - words: 啲 飛機 嘈 到[dou3] 大家 講嘢 都 要 停 一 停 。
      english: The planes were so loud that everyone had to pause in mid-conversation.
    - words: 後來 搭 飛機 嘅 人 越嚟越 多 ， 個 機場 唔 夠 用 。
      english: As more and more people flew, the airport could no longer cope.
    - words: 一 九 九 八 年 七月 ， 機場 搬 咗 去 大嶼山 隔籬 。
      english: In July 1998 it moved to a site beside Lantau Island.
    - words: 好多 重要 嘅 嘢 ， 都 係 一 晚 之間 搬 過去 嘅 。
      english: Much of the vital equipment was moved in a single night.
    - words: 而家 啟德 有 好多 新 樓 ， 仲有 地方 畀 大 船 停 。
      english: Today Kai Tak has many new buildings, and a place for big ships to dock.
    - words: 不過 好多 人 仲 記得 以前 啲 飛機 聲 。
      english: But many people still remember the sound of the planes.
