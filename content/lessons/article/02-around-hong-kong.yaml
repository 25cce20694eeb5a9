- id: article-silk-stocking-milk-tea
  title: 絲襪 奶茶
  english: Silk-stocking milk tea
  level: 2
  topic: food
  note: 沖 is the verb for making tea or coffee. 滑, smooth, is the highest praise for a cup of milk tea.
  segments:
    - words: 第一 次 聽 到[dou2] 「 絲襪 奶茶 」 ， 好多 遊客 都 會 嚇一跳 。
      english: Many visitors are startled when they first hear of "silk-stocking milk tea".
    - words: 放心 ， 沖 茶 用 嘅 唔 係 真 嘅 絲襪 ， 而 係 一 個 布袋 。
      english: Don't worry. The tea is made with a cloth bag, not a real stocking.
    - words: 個 袋[doi2] 用 得 耐 ， 畀 茶 染 到[dou3] 變 咗 啡色 ， 睇落 先至 似 絲襪 。
      english: It only looks like one because long use stains it brown.
    - words: 飲 茶 加 奶 嘅 習慣 ， 係 由 英國 人 帶 嚟 香港 嘅 。
      english: The habit of taking milk in tea came to Hong Kong with the British.
    - words: 不過 本地 人 嫌 英式 奶茶 太 淡 ， 就 將 佢 改良 。
      english: But locals found the British version too weak, and improved on it.
    - words: 師傅 會 將 幾 種 粗幼 唔同 嘅 紅茶 溝 埋 一齊 ， 每 間 舖頭 都 有 自己 嘅 比例 。
      english: The tea maker blends several black teas, coarse and fine, and every shop has its own proportions.
    - words: 煲 好 之後 ， 佢 會 將 啲 茶 由 高處 倒 落 個 袋[doi2] 度 ， 來回 幾 次 。
      english: Once it's brewed, the tea is poured through the bag from a height, back and forth several times.
    - words: 呢個 步驟 叫做 「 撞 茶 」 ， 可以 令 茶 味 更加 均勻 。
      english: This step is called "crashing the tea", and it evens out the flavour.
    - words: 最後 加 嘅 唔 係 鮮奶 ， 係 淡奶 。
      english: What goes in at the end is evaporated milk, not fresh.
    - words: 一 杯 好 嘅 奶茶 要 夠 香 、 夠 濃 、 夠 滑 ， 又 唔 可以 苦澀 。
      english: A good cup must be fragrant, strong and smooth, without being bitter.
    - words: 如果 再 溝 啲 咖啡 落去 ， 就 變成 「 鴛鴦 」 。
      english: Mix in some coffee and it becomes yuenyeung.
    - words: 港式 奶茶 嘅 製作 技藝 ， 已經 列入 香港 嘅 非物質文化遺產 。
      english: The craft of making it is now listed as part of Hong Kong's intangible cultural heritage.

- id: article-wonton-noodles
  title: 一 碗 雲吞麵
  english: A bowl of wonton noodles
  level: 2
  topic: food
  note: 彈牙, literally "bouncing off the teeth", describes springy noodles. In an old-style shop, ask for 細蓉 to get a small bowl.
  segments:
    - words: 雲吞麵 睇落 簡單 ， 其實 好 講究 。
      english: Wonton noodles look simple, but a great deal of care goes into them.
    - words: 呢[ni1] 種 麵 以前 喺 廣州 好 流行 ， 後來 傳 到[dou3] 嚟 香港 。
      english: The dish was popular in Guangzhou before it spread to Hong Kong.
    - words: 一 碗 好 唔 好食 ， 要 睇 三 樣[joeng6] 嘢 ： 湯 、 麵 同 雲吞 。
      english: "A bowl is judged on three things: the soup, the noodles and the wontons."
    - words: 傳統 嘅 湯底 用 大地魚 、 豬骨 同 蝦籽 熬 幾 個 鐘 。
      english: The traditional broth is simmered for hours from dried flounder, pork bones and shrimp roe.
    - words: 啲 麵 用 麵粉 同 蛋 做 ， 加 咗 鹼水 ， 所以 特別 彈牙 。
      english: The noodles are made of flour and egg with a little lye water, which makes them springy.
    - words: 舊時 嘅 師傅 會 坐 喺 一 條 粗 竹 上面 ， 用 自己 嘅 體重 壓 個 麵糰 。
      english: In the old days the noodle maker sat on a thick bamboo pole and pressed the dough with his own weight.
    - words: 雲吞 嘅 皮 要 薄 ， 入面 包 鮮蝦 同 少少 豬肉 。
      english: The wonton wrappers should be thin, and filled with fresh prawn and a little pork.
    - words: 煮 熟 之後 ， 塊 皮 散開 ， 好似 金魚 條 尾 咁[gam2] 。
      english: Once cooked, the wrapper fans out like a goldfish's tail.
    - words: 老字號 會 將 雲吞 放 喺 碗 底 ， 麵 放 喺 上面 ， 費事 啲 麵 浸 到[dou3] 腍 。
      english: Old-established shops put the wontons at the bottom and the noodles on top, so that they don't go soggy.
    - words: 最後 灑 少少 韭黃 ， 就 可以 上[soeng5] 枱 。
      english: A sprinkling of yellow chives, and it's ready to serve.
    - words: 細 碗 嘅 雲吞麵 有 個 別名 ， 叫 「 細蓉 」 。
      english: "A small bowl has a name of its own: sai yung."
    - words: 份量 咁[gam3] 少 ， 係 因為 佢 本來 係 小食 ， 唔 係 正餐 。
      english: The portion is so small because it began as a snack, not a main meal.

- id: article-herbal-tea
  title: 熱氣 同 涼茶
  english: Inner heat and cooling tea
  level: 2
  topic: food
  note: 熱氣 has nothing to do with temperature. It is the traditional name for the sore, spotty feeling blamed on fried food and late nights.
  segments:
    - words: 廣東 人 成日 講 「 熱氣 」 ， 但係 呢個 詞 好 難 翻譯 。
      english: Cantonese people are always talking about "inner heat", but the term is hard to translate.
    - words: 喉嚨痛 、 生 暗瘡 、 口 乾 ， 長輩 都 會 話[waa6] 你 熱氣 。
      english: "Sore throat, spots or a dry mouth: your elders will put them all down to it."
    - words: 按照 傳統 嘅 講法 ， 食 得 多 煎炸 嘢 ， 或者 成日 捱夜 ， 就 會 熱氣 。
      english: Tradition has it that it comes from too much fried food or too many late nights.
    - words: 佢哋 嘅 解決 方法 ， 就 係 飲 涼茶 。
      english: Their solution is to drink "cooling tea".
    - words: 涼茶 多數 冇 茶葉 ， 係 用 草藥 煲 出嚟 嘅 ， 而且 好多 時候 係 飲 熱 嘅 。
      english: It usually has no tea leaves in it, being brewed from herbs, and it's often drunk hot.
    - words: 華南 天氣 又 熱 又 潮濕 ， 所以 涼茶 喺 呢[ni1] 一帶 特別 普遍 。
      english: South China is hot and humid, which is why it's so common in the region.
    - words: 五花茶 甜甜哋 ， 比較 容易 入口 。
      english: Five-flower tea is slightly sweet and fairly easy to drink.
    - words: 廿四味 就 又 黑 又 苦 ， 好多 人 飲 完 要 即刻 食 粒 糖[tong2] 。
      english: Twenty-four-flavour tea is black and bitter, and many people need a sweet straight afterwards.
    - words: 五 六 十 年代 ， 好多 家庭 買 唔 起 收音機 同 電視 。
      english: In the fifties and sixties, many families couldn't afford a radio or television.
    - words: 街坊 就 去 涼茶舖 買 碗 涼茶 ， 坐低 聽 節目 。
      english: So neighbours would buy a bowl at the herbal tea shop and sit down to listen to the programmes.
    - words: 今時今日 ， 連 便利店 都 有 樽裝 涼茶 賣 。
      english: Nowadays even convenience stores sell it in bottles.
    - words: 不過 涼茶 始終 有 藥性 ， 唔 係 人人 都 適合 飲 。
      english: But it is still medicinal, and it doesn't suit everyone.

- id: article-poon-choi
  title: 圍村 盆菜
  english: Poon choi
  level: 2
  topic: food
  note: 入味 describes food that has soaked up its sauce. A 圍村 is a walled village in the New Territories.
  segments:
    - words: 盆菜 係 新界 圍村 嘅 傳統 菜式 。
      english: Poon choi is a traditional dish of the walled villages in the New Territories.
    - words: 每逢 結婚 、 添丁 或者 祭祖 ， 村民 就 會 聚 埋 一齊 食 。
      english: Villagers gather to eat it for weddings, the birth of a son and ancestral rites.
    - words: 佢哋 會 喺 祠堂 門口 擺 幾 十 張 枱 ， 每 張 枱 中間 放 一 個 大 盆 。
      english: They set out dozens of tables in front of the ancestral hall, with one big basin in the middle of each.
    - words: 以前 用 木 盆 ， 而家 多數 改 用 金屬 嘅 ， 方便 加熱 。
      english: The basins used to be wooden, but most are now metal, which is easier to keep hot.
    - words: 啲 材料 要 分開 煮 好 ， 再 一 層 一 層 咁[gam2] 疊 上去 。
      english: The ingredients are cooked separately, then built up layer by layer.
    - words: 最 底 係 蘿蔔 、 豬皮 同 枝竹 。
      english: At the bottom go turnip, pork rind and dried bean curd sticks.
    - words: 中間 係 炆 豬肉 同 冬菇 ， 最 面[min2] 就 放 雞 、 鴨 同 大 蝦 。
      english: Braised pork and mushrooms go in the middle, with chicken, duck and large prawns on top.
    - words: 上面 啲 汁 會 慢慢 流 落去 ， 所以 好多 人 話[waa6] 啲 蘿蔔 先 係 最 入味 。
      english: The juices slowly seep down, so many people say the turnip is the tastiest part.
    - words: 唔 理 有錢 定 冇 錢 ， 大家 都 喺 同一 個 盆 度 夾 。
      english: Rich or poor, everyone helps themselves from the same basin.
    - words: 所以 盆菜 亦都 象徵 團結 同 平等 。
      english: So poon choi also stands for unity and equality.
    - words: 近年 酒樓 同 快餐店 都 有 外賣 盆菜 ， 市區 嘅 家庭 過節 都 興 食 。
      english: In recent years restaurants and fast-food chains have sold it to take away, and city families now like to have it at festivals.

- id: article-tai-o
  title: 大澳 水鄉
  english: Tai O, the village on the water
  level: 2
  topic: places
  note: A 手信 is a small present, usually food, that you bring back from a trip.
  segments:
    - words: 大澳 喺 大嶼山 嘅 西面 ， 係 香港 一 條 歷史 悠久 嘅 漁村 。
      english: Tai O, in the west of Lantau, is one of Hong Kong's old fishing villages.
    - words: 由 東涌 搭 巴士 入去 ， 大約 要 四 五 十 分鐘 。
      english: The bus from Tung Chung takes about forty or fifty minutes.
    - words: 呢度 最 有 特色 嘅 建築 ， 係 起 喺 水面 上面 嘅 棚屋 。
      english: Its most distinctive buildings are the stilt houses built over the water.
    - words: 以前 嘅 漁民 住 慣 咗 艇 ， 就 喺 河道 兩 邊 打 木 柱 ， 再 喺 上面 起 屋 。
      english: The fishermen, used to living on boats, drove wooden posts along both sides of the creek and built on top of them.
    - words: 家家戶戶 連 埋 一齊 ， 落 幾 級 樓梯 就 可以 上[soeng5] 艇 。
      english: The houses all join up, and a few steps lead down to the boat.
    - words: 大澳 曾經 有 大 片[pin3] 鹽田 ， 產 鹽 係 重要 嘅 行業 。
      english: Tai O once had wide salt pans, and salt-making was an important trade.
    - words: 有 魚 又 有 鹽 ， 呢度 嘅 鹹魚 自然 好 出名 。
      english: With both fish and salt to hand, it naturally became famous for salted fish.
    - words: 行[haang4] 喺 街 度 ， 你 會 聞 到[dou2] 蝦醬 同 海味 嘅 味道 。
      english: Walking down the street, you can smell shrimp paste and dried seafood.
    - words: 遊客 鍾意 坐 小艇 出海 ， 好彩 嘅話 ， 仲 會 見 到[dou2] 粉紅色 嘅 海豚 。
      english: Visitors like to go out in small boats, and with luck they may see a pink dolphin.
    - words: 不過 近年 海豚 嘅 數目 少 咗 好多 。
      english: But the number of dolphins has fallen sharply in recent years.
    - words: 大澳 地勢 低 ， 打風 嗰陣 好 容易 水浸 。
      english: Tai O lies low, and floods easily in a typhoon.
    - words: 如果 你 去 ， 不妨 留 到[dou3] 黃昏 ， 睇 完 日落 先 買 手信 走 。
      english: If you go, stay until dusk, watch the sunset and pick up something to take home.

- id: article-the-peak-tram
  title: 搭 纜車 上[soeng5] 山頂
  english: Up the Peak by tram
  level: 2
  topic: places
  note: 纜車 covers both funiculars and cable cars. 斜 is read ce3 when it means steep.
  segments:
    - words: 太平山 係 香港島 最 高 嘅 山 ， 本地 人 通常 就咁 叫 佢 做 「 山頂 」 。
      english: Victoria Peak is the highest hill on Hong Kong Island, and locals usually just call it the Peak.
    - words: 山頂 夏天 比 市區 涼爽 ， 所以 十 九 世紀 已經 有 富商 喺 上面 起 別墅 。
      english: It's cooler than the town in summer, so rich merchants were already building villas there in the nineteenth century.
    - words: 嗰陣時 上[soeng5] 山 冇 車 搭 ， 有錢人 要 坐 轎 ， 由 人 抬 上去 。
      english: There was no transport then, and the wealthy were carried up in sedan chairs.
    - words: 一 八 八 八 年 ， 山頂 纜車 正式 通車 。
      english: The Peak Tram opened in 1888.
    - words: 最初 佢 靠 蒸汽 推動 ， 後來 先 改 用 電力 。
      english: At first it was driven by steam, and only later by electricity.
    - words: 兩 架 車 由 鋼纜 拉 住 ， 一 架 上[soeng5] ， 另 一 架 就 落 。
      english: Two cars are hauled by steel cable, one going up as the other comes down.
    - words: 全程 唔 夠 一 公里 半 ， 但係 非常之 斜 。
      english: The whole route is under a kilometre and a half, but it's extremely steep.
    - words: 坐 喺 車廂 望 出去 ， 兩 邊 嘅 大廈 好似 全部 都 歪 咗 。
      english: Seen from the carriage, the tower blocks on both sides all seem to lean.
    - words: 其實 啲 樓 冇事 ， 只不過 係 錯覺 。
      english: There's nothing wrong with the buildings. It's only an illusion.
    - words: 上[soeng5] 到[dou3] 去 ， 可以 望 到[dou2] 維多利亞港 同 對岸 嘅 九龍 。
      english: From the top you can see Victoria Harbour, and Kowloon on the far side.
    - words: 沿住 盧吉道 散步 ， 風景 一流 ， 而且 唔使 錢 。
      english: A stroll along Lugard Road gives you superb views for nothing.
    - words: 不過 春天 經常 大霧 ， 出發 之前 最好 查 下[haa5] 天氣 。
      english: Spring is often foggy, though, so check the weather before you set out.

- id: article-a-day-in-macau
  title: 過大海 去 澳門
  english: Across the water to Macau
  level: 2
  topic: places
  note: In Hong Kong, 過大海 means a trip to Macau. 門 changes to a rising tone in 澳門.
  segments:
    - words: 澳門 喺 珠江口 嘅 西面 ， 由 香港 搭 船 大約 一 個 鐘 。
      english: Macau lies on the west side of the Pearl River estuary, about an hour from Hong Kong by ferry.
    - words: 二 零 一 八 年 大橋 通車 之後 ， 搭 巴士 都 去 到[dou2] 。
      english: Since the bridge opened in 2018, you can get there by bus too.
    - words: 葡萄牙 人 十 六 世紀 開始 喺 澳門 定居 ， 做 貿易 。
      english: The Portuguese began settling and trading in Macau in the sixteenth century.
    - words: 所以 到[dou3] 今日 ， 啲 路牌 仲 係 同時 寫 住 中文 同 葡文 。
      english: That's why the street signs are still in both Chinese and Portuguese.
    - words: 喺 舊 城區 ， 教堂 同 廟宇 往往 只係 隔 幾 步 。
      english: In the old town, churches and temples are often just a few steps apart.
    - words: 最 著名 嘅 地標 係 大三巴 。
      english: The best-known landmark is the Ruins of St Paul's.
    - words: 佢 本來 係 一 座 教堂 ， 一 八 三 五 年 火燭 之後 ， 差唔多 淨係 剩 返 正面 嗰 幅 牆 。
      english: It was once a church, but after a fire in 1835 little remained except the front wall.
    - words: 二 零 零 五 年 ， 澳門 嘅 歷史 城區 成為 世界 遺產 。
      english: In 2005 Macau's historic centre became a World Heritage Site.
    - words: 澳門 菜 融合 咗 葡萄牙 、 非洲 、 印度 同 東南亞 嘅 口味 。
      english: Macanese cooking blends flavours from Portugal, Africa, India and South-East Asia.
    - words: 街頭 小食 就 有 豬扒包 同 葡撻 。
      english: For street snacks there are pork chop buns and Portuguese egg tarts.
    - words: 雖然 澳門 以 賭場 聞名 ， 但係 唔 賭錢 都 可以 玩 足 一 日 。
      english: Macau is famous for its casinos, but you can fill a day without gambling.
    - words: 當地 大部分 人 都 講 廣東話 ， 啱 晒 你 去 練習 。
      english: Most people there speak Cantonese, so it's just the place to practise.

- id: article-water-rationing
  title: 樓下 閂 水喉
  english: Turn off the tap downstairs!
  level: 2
  topic: history
  note: 制水 is water rationing. 閂 is the verb for turning off a tap or light, as well as for closing a door.
  segments:
    - words: 今日 一 開 水喉 就 有 水 ， 但係 老一輩 嘅 香港 人 都 捱 過 制水 。
      english: Today water comes at the turn of a tap, but older Hong Kong people all lived through rationing.
    - words: 香港 冇 大 河 ， 又 冇 天然 嘅 大 湖 ， 以前 主要 靠 水塘 儲 雨水 。
      english: Hong Kong has no big rivers or natural lakes, and used to rely on rain stored in reservoirs.
    - words: 戰後 人口 急速 增加 ， 食水 越嚟越 唔 夠 。
      english: After the war the population soared, and fresh water ran ever shorter.
    - words: 一 九 六 三 年 ， 香港 遇到 嚴重 嘅 旱災 。
      english: In 1963 Hong Kong suffered a severe drought.
    - words: 最 緊張 嗰陣 ， 每 四 日 先 供水 一 次 ， 每 次 得 四 個 鐘 。
      english: At its worst, water was supplied once every four days, for just four hours.
    - words: 大人 細路 拎 住 水桶 ， 喺 街 度 排 長龍 。
      english: Adults and children stood with buckets in long queues in the street.
    - words: 一 盆 水 要 先 洗面 ， 再 洗衫 ， 最後 攞 嚟 拖地 。
      english: One basin of water washed faces, then clothes, and finally the floor.
    - words: 住 唐樓 嘅 人 仲 麻煩 ， 因為 水壓 唔 夠 ， 樓下 一 開 水 ， 樓上 就 冇 。
      english: It was worse in the tenements, where the pressure was so low that a tap running downstairs left none for upstairs.
    - words: 於是 成日 都 聽 到[dou2] 有 人 大 嗌 ： 「 樓下 閂 水喉 呀[aa3] ！ 」
      english: So you were forever hearing someone yell, "Turn off the tap downstairs!"
    - words: 一 九 六 五 年 起 ， 香港 開始 由 廣東 輸入 東江 水 ， 之後 又 建成 兩 個 大型 水庫 。
      english: From 1965 Hong Kong piped in water from the East River in Guangdong, and later it completed two huge reservoirs.
    - words: 一 九 八 二 年 之後 ， 香港 就 冇 再 制水 。
      english: There has been no rationing since 1982.
    - words: 為咗 慳 水 ， 到[dou3] 而家 大部分 家庭 仲 係 用 海水 沖廁 。
      english: To save water, most homes still flush their toilets with seawater.

- id: article-the-walled-city
  title: 九龍城寨
  english: Kowloon Walled City
  level: 2
  topic: history
  note: 三不管 describes a place that nobody takes charge of. 密密麻麻 means packed tightly together.
  segments:
    - words: 九龍城 有 個 好 清靜 嘅 公園 ， 好 難 想像 佢 以前 係 咩 樣[joeng2] 。
      english: There's a peaceful park in Kowloon City, and it's hard to imagine what it once looked like.
    - words: 呢度 本來 係 清朝 嘅 軍事 據點 ， 四面 有 城牆 。
      english: It was once a military post of the Qing dynasty, with walls on all four sides.
    - words: 第二 次 世界 大戰 期間 ， 啲 城牆 畀 人 拆 咗 ， 攞 去 擴建 機場 。
      english: During the Second World War the walls were pulled down and used to extend the airport.
    - words: 戰後 好多 人 搬 入去 住 ， 但係 長期 冇 人 管理 ， 大家 就 叫 佢 做 「 三不管 」 。
      english: After the war people poured in, and as nobody governed it for years, it was known as a no man's land.
    - words: 啲 樓 越 起 越 高 ， 密密麻麻 咁[gam2] 黐 埋 一齊 。
      english: The buildings grew ever taller, packed solidly against each other.
    - words: 唔 夠 三 公頃 嘅 地方 ， 住 咗 超過 三 萬 人 。
      english: More than thirty thousand people lived on less than three hectares.
    - words: 入面 嘅 巷 又 窄 又 濕 ， 日頭 都 幾乎 見 唔 到[dou2] 陽光 。
      english: The alleys were narrow and damp, and hardly saw the sun even by day.
    - words: 城寨 曾經 有 好多 罪案 ， 亦都 有 好多 無牌 牙醫 。
      english: The Walled City had plenty of crime in its time, and plenty of unlicensed dentists.
    - words: 不過 大部分 居民 都 係 普通 人 ， 照常 返工 返學 ， 互相 照應 。
      english: But most residents were ordinary people who went to work and school and looked out for one another.
    - words: 細路 冇 地方 玩 ， 就 上[soeng5] 天台 睇 飛機 。
      english: With nowhere to play, children went up on the roofs to watch the planes.
    - words: 城寨 喺 一 九 九 三 年 開始 清拆 ， 第二 年 拆 完 。
      english: Demolition began in 1993 and was finished the following year.
    - words: 今日 個 公園 係 散步 、 捉 棋 嘅 好 地方 ， 入面 仲 保留 住 當年 嘅 衙門 同 南門 嘅 遺跡 。
      english: Today the park is a good place for a stroll or a game of chess, and still preserves the old magistrate's office and the remains of the South Gate.

- id: article-mid-autumn
  title: 中秋節
  english: The Mid-Autumn Festival
  level: 2
  topic: customs
  note: Festival dates follow the lunar calendar, 農曆. The moon is 月光 as well as 月亮 in everyday speech.
  segments:
    - words: 農曆 八月 十 五 係 中秋節 ， 呢[ni1] 晚 嘅 月光 又 圓 又 光 。
      english: The fifteenth of the eighth lunar month is Mid-Autumn, when the moon is round and bright.
    - words: 圓形 代表 團圓 ， 所以 一家人 會 盡量 返 屋企 食飯 。
      english: The circle stands for reunion, so families do their best to come home for dinner.
    - words: 食 完 飯 ， 大家 就 去 公園 或者 海邊 賞月 。
      english: Afterwards everyone goes to a park or the waterfront to admire the moon.
    - words: 小朋友 最 期待 嘅 ， 係 玩 燈籠 。
      english: What the children look forward to most is carrying lanterns.
    - words: 應節 嘅 食物 有 碌柚 、 楊桃 同 梨 ， 當然 仲有 月餅 。
      english: The seasonal foods are pomelos, star fruit, pears and, of course, mooncakes.
    - words: 傳統 月餅 用 蓮蓉 同 鹹蛋黃 做 餡 ， 好 飽肚 ， 通常 會 切開 分 嚟 食 。
      english: A traditional one is filled with lotus paste and salted egg yolk, and is so rich that it's usually cut up and shared.
    - words: 怕 膩 嘅 人 ， 可以 揀 要 放 雪櫃 嘅 冰皮 月餅 。
      english: If that's too heavy for you, there's the snow-skin kind, which is kept in the fridge.
    - words: 喺 大坑 ， 居民 會 連續 三 晚 舞 火龍 。
      english: In Tai Hang, residents perform the fire dragon dance three nights running.
    - words: 條 龍 長[coeng4] 六 十 幾 米 ， 成[seng4] 身 插 滿 點着 咗 嘅 香 。
      english: The dragon is over sixty metres long, and bristles with burning incense sticks.
    - words: 相傳 十 九 世紀 條 村 發生 瘟疫 ， 村民 舞 完 火龍 之後 就 平安無事 。
      english: Legend says that a plague struck the village in the nineteenth century, and all was well once the dragon had danced.
    - words: 香港 嘅 公眾假期 唔 係 中秋 當日 ， 而 係 第二 日 。
      english: Hong Kong's public holiday falls not on the festival itself but on the day after.
    - words: 所以 大家 可以 放心 玩 到[dou3] 半夜 。
      english: So everyone can happily stay out until midnight.

- id: article-a-wedding-banquet
  title: 去飲
  english: Going to a wedding banquet
  level: 2
  topic: customs
  note: 去飲 on its own means going to a wedding banquet, and 做人情 is giving the expected gift of money.
  segments:
    - words: 如果 同事 話[waa6] 今晚 「 去飲 」 ， 佢 唔 係 去 酒吧 ， 係 去 參加 婚宴 。
      english: If a colleague says they're "going drinking" tonight, they mean a wedding banquet, not a bar.
    - words: 喜帖 多數 係 紅色 ， 收 到[dou2] 就 要 使錢 ， 所以 有 人 笑 佢 係 「 紅色 炸彈 」 。
      english: Invitations are usually red and always cost you money, so they're jokingly called "red bombs".
    - words: 賓客 一般 唔 送 禮物 ， 而 係 送 現金 或者 禮券 ， 叫做 「 做人情 」 。
      english: Guests generally give cash or a gift voucher instead of a present, which is called "doing the courtesy".
    - words: 畀 幾多 ， 就 要 睇 交情 ， 同埋 喺 酒店 定 酒樓 擺酒 。
      english: How much depends on how close you are, and whether it's at a hotel or a restaurant.
    - words: 結婚 嗰 朝 ， 新郎 要 帶 住 班 兄弟 去 接 新娘 。
      english: On the morning of the wedding, the groom and his groomsmen go to fetch the bride.
    - words: 班 姊妹 會 出 難題 玩 佢哋 ， 收 夠 利是 先 肯 開 門 。
      english: The bridesmaids set them silly challenges, and won't open the door until the red packet is big enough.
    - words: 跟住 一 對 新人 要 跪 低 ， 向 長輩 敬茶 ， 有啲 長輩 仲 會 送 金器 或者 玉 畀 新娘 。
      english: Then the couple kneel and serve tea to their elders, some of whom give the bride gold jewellery or jade.
    - words: 夜晚 嘅 酒席 通常 八 點 左右 開始 ， 早 到[dou3] 嘅 人 可以 打麻雀 。
      english: The banquet usually starts at about eight, and early arrivals can play mahjong.
    - words: 一 圍 枱 一般 坐 十 二 個 人 ， 第一 道 菜 多數 係 乳豬 。
      english: A table normally seats twelve, and the first course is usually suckling pig.
    - words: 食 到[dou3] 一半 ， 新人 會 逐 圍 敬酒 ， 新娘 仲 會 換 幾 套 衫 。
      english: Halfway through, the couple toast each table in turn, and the bride changes outfit several times.
    - words: 甜品 成日 都 係 蓮子 百合 紅豆沙 ， 寓意 百年好合 。
      english: Dessert is often red bean soup with lotus seeds and lily bulbs, a pun on a hundred years of harmony.
    - words: 散席 嗰陣 ， 主人家 會 喺 門口 排 好 送客 。
      english: At the end, the hosts line up at the door to see their guests off.

- id: article-borrowed-words
  title: 巴士 、 的士 、 士多啤梨
  english: Buses, taxis and strawberries
  level: 2
  topic: language
  note: Borrowed words have fixed tones like any others. The syllable stressed in English usually takes the high tone.
  segments:
    - words: 如果 你 識 英文 ， 其實 你 已經 識 唔少 廣東話 。
      english: If you know English, you already know a fair bit of Cantonese.
    - words: 香港 人 接觸 英文 超過 一 百 年 ， 借 咗 大量 詞語 嚟 用 。
      english: Hong Kong people have lived with English for over a century, and have borrowed a great many words.
    - words: 交通 方面 ， 有 「 巴士 」 、 「 的士 」 同 「 泊車 」 。
      english: In transport there are the words for bus, taxi and parking.
    - words: 食 嘅 就 有 「 多士 」 、 「 芝士 」 、 「 朱古力 」 同 「 士多啤梨 」 。
      english: For food there's toast, cheese, chocolate and strawberry.
    - words: 呢啲 字 係 跟 讀音 寫 嘅 ， 唔 可以 逐個 字 解 。
      english: They're written by sound, and can't be understood one character at a time.
    - words: 所以 「 沙律 」 入面 冇 沙 ， 「 三文治 」 同 政治 都 冇 關係 。
      english: So there's no sand in "salad" and no politics in "sandwich", whatever their characters suggest.
    - words: 廣東話 嘅 音節 結構 比較 簡單 ， 英文 字 借 過嚟 往往 會 變 長[coeng4] 。
      english: Cantonese syllables are simpler in shape, so English words often grow longer when borrowed.
    - words: 例如 「 貼士 」 ， 英文 本來 得 一 個 音節 ， 而家 變 咗 兩 個 。
      english: "\"Tips\", for example, has one syllable in English and two in Cantonese."
    - words: 有啲 詞 用 得 太 耐 ， 好多 人 都 唔 知 係 外來語 ， 譬如 踢波 個 「 波 」 。
      english: Some have been used so long that many people don't know they're foreign, like the "ball" in playing football.
    - words: 調轉頭 ， 英文 都 有 向 廣東話 借 字 。
      english: English has borrowed from Cantonese in return.
    - words: 「 點心 」 、 「 鑊 」 同 「 白菜 」 ， 喺 英文 字典 都 查 得 到[dou2] 。
      english: You can find dim sum, wok and pak choi in an English dictionary.
    - words: 下次 遇到 生字 ， 試 下[haa5] 大聲 讀 出嚟 ， 可能 你 一早 就 識 。
      english: Next time you meet a new word, try saying it aloud. You may have known it all along.

- id: article-sentence-particles
  title: 句 尾 嗰個 字
  english: The word at the end
  level: 2
  topic: language
  note: Each example adds a different particle to the same words. Say them aloud and hold the last syllable a little longer than the rest.
  segments:
    - words: 外國 人 成日 覺得 ， 香港 人 講嘢 鍾意 拖 長[coeng4] 個 尾音 。
      english: Foreigners often feel that Hong Kong people like to draw out the ends of their sentences.
    - words: 嗰啲 尾音 叫做 語氣 助詞 ， 常用 嘅 有 幾 十 個 。
      english: Those endings are called particles, and there are dozens in common use.
    - words: 英文 主要 靠 語調 嘅 高低 表達 態度 。
      english: English shows attitude mainly through the rise and fall of the voice.
    - words: 但係 廣東話 一 改 聲調 ， 就 可能 變 咗 另 一 個 字 ， 所以 助詞 特別 有用 。
      english: But in Cantonese a change of tone can make a different word, so particles are especially useful.
    - words: 我哋 用 「 五 十 蚊 」 做 例子 。
      english: Let's take "fifty dollars" as an example.
    - words: 「 五 十 蚊 咋 」 ， 表示 你 覺得 好 少 。
      english: With zaa3, it shows that you think it's very little.
    - words: 「 五 十 蚊 喎 」 ， 係 提醒 對方 留意 個 價錢 。
      english: With wo3, it draws the listener's attention to the price.
    - words: 「 五 十 蚊 咩 ？ 」 就 帶 住 驚訝 同 懷疑 。
      english: With me1, it carries surprise and doubt.
    - words: 「 五 十 蚊 啦 」 ， 可能 係 講 緊 價 。
      english: With laa1, you may well be haggling.
    - words: 助詞 仲 可以 兩 三 個 連 住 用 ， 例如 「 五 十 蚊 㗎 咋 喎 」 。
      english: You can even string two or three together, as in "It's only fifty dollars, you know".
    - words: 完全 唔 用 助詞 ， 文法 雖然 冇 錯 ， 但係 聽落 會 好 生硬 ， 甚至 似 發脾氣 。
      english: Leaving them out isn't bad grammar, but it sounds stiff, or even bad-tempered.
    - words: 最 有效 嘅 學習 方法 唔 係 死記 ， 而 係 多 啲 聽 ， 多 啲 模仿 。
      english: The best way to learn them is not by rote but by listening and imitating.
