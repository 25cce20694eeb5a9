- id: article-steamed-fish
  title: 由 一 條 蒸 魚 講 起
  english: It starts with a steamed fish
  level: 3
  topic: food
  note: 鮮 is the clean, savoury taste of very fresh food. 不時不食, a phrase from the Analects, is now used to mean eating only what is in season.
  segments:
    - words: 要 了解 粵菜 嘅 精髓 ， 最好 由 一 條 清蒸 魚 入手 。
      english: To grasp the essence of Cantonese cooking, it's best to begin with a plain steamed fish.
    - words: 調味 只有 薑 、 蔥 、 豉油 同 少少 滾油 ， 簡單 到[dou3] 冇 任何 嘢 可以 遮醜 。
      english: It's seasoned only with ginger, spring onion, soy sauce and a little hot oil, so simply that there's nowhere for a flaw to hide.
    - words: 條 魚 稍為 唔 新鮮 ， 一 入口 就 會 穿煲 。
      english: If the fish is the least bit stale, the first mouthful gives it away.
    - words: 難怪 街市 同 酒家 都 擺 滿 魚缸 ， 客人 指定 要 游水 海鮮 。
      english: No wonder markets and restaurants are lined with tanks, and customers insist on seafood that's still swimming.
    - words: 火候 同樣 係 關鍵 ， 多 一 分鐘 就 嫌 老 ， 少 一 分鐘 又 未 熟 。
      english: "Timing is just as crucial: a minute more and it's tough, a minute less and it's underdone."
    - words: 行家 追求 嘅 境界 ， 係 魚肉 啱啱 離 骨 。
      english: What connoisseurs look for is flesh that has only just come away from the bone.
    - words: 有 人 批評 粵菜 太 清淡 ， 但係 廣東 人 認為 ， 濃烈 嘅 醬料 只 會 掩蓋 原味 。
      english: Some find the cuisine bland, but Cantonese people feel that strong sauces only mask the natural flavour.
    - words: 所以 佢哋 對 一 隻 雞 最 高 嘅 評價 ， 竟然 係 「 有 雞 味 」 。
      english: That's why their highest praise for a chicken is, of all things, that it "tastes of chicken".
    - words: 另 一 個 原則 叫 「 不時不食 」 ， 即係 食材 要 合 時令 。
      english: Another principle is to eat nothing out of season.
    - words: 夏天 食 冬瓜 ， 秋風 起 就 食 臘味 ， 天 冷 嘅 菜心 特別 甜 。
      english: Summer is for winter melon, the autumn wind brings cured meats, and choi sum is sweetest in the cold.
    - words: 講到底 ， 廚師 嘅 本事 唔 在於 加 咗 幾多 嘢 ， 而 在於 識得 幾時 收手 。
      english: In the end, a cook's skill lies not in how much is added but in knowing when to stop.

- id: article-aged-tangerine-peel
  title: 越 舊 越 值錢 嘅 陳皮
  english: The peel that gains with age
  level: 3
  topic: food
  note: 陳 here means aged. 越 used twice means "the more, the more", and 兩 is read loeng2 as a unit of weight.
  segments:
    - words: 俗語 話[waa6] 廣東 有 三 寶 ： 陳皮 、 老薑 、 禾稈草 。
      english: "The saying goes that Guangdong has three treasures: aged tangerine peel, old ginger and rice straw."
    - words: 排 第一 嘅 陳皮 ， 以 江門 新會 出產 嘅 最 有 名氣 。
      english: The peel comes first, and the most renowned is from Xinhui in Jiangmen.
    - words: 一般 生果 係 食 肉 唔 要 皮 ， 新會 柑 就 啱啱 相反 ， 塊 皮 先 係 主角 。
      english: "With most fruit you eat the flesh and discard the skin. The Xinhui mandarin is the reverse: the peel is the star."
    - words: 每 年 秋冬 ， 果農 將 果皮 剝 成[sing4] 三 瓣 ， 底部 相連 ， 再 攤開 曬 乾 。
      english: Every autumn and winter, growers open the peel into three petals joined at the base, and spread it in the sun to dry.
    - words: 曬 乾 只係 開始 ， 通常 要 存放 三 年 以上 ， 先 有 資格 叫 陳皮 。
      english: Drying is just the start. It normally has to be kept for at least three years to earn the name.
    - words: 期間 要 定期 攞 出嚟 翻曬 ， 防止 發霉 同 生 蟲 。
      english: During that time it's aired in the sun regularly to keep off mould and insects.
    - words: 年份 越 耐 ， 顏色 越 深 ， 香氣 亦 越 醇厚 。
      english: The older it is, the darker the colour and the mellower the scent.
    - words: 蒸 魚 、 煲湯 、 煮 紅豆沙 ， 落 一 細 塊 就 可以 辟腥 ， 又 夠 香 。
      english: A small piece in steamed fish, soup or red bean dessert removes any rank taste and lifts the aroma.
    - words: 中醫 就 認為 佢 可以 化痰 ， 幫助 消化 。
      english: Chinese medicine holds that it clears phlegm and aids digestion.
    - words: 幾 十 年 嘅 珍藏 非常之 值錢 ， 所以 有 「 一 兩[loeng2] 陳皮 一 兩[loeng2] 金 」 嘅 講法 。
      english: Peel that's been treasured for decades is worth a great deal, hence the saying "an ounce of peel, an ounce of gold".
    - words: 不過 年份 好 難 憑 肉眼 分辨 ， 外行 人 都 係 搵 信譽 好 嘅 舖頭 穩陣 啲 。
      english: But its age is hard to tell by eye, so a novice is safer going to a reputable shop.

- id: article-kaiping-towers
  title: 開平 碉樓
  english: The watchtowers of Kaiping
  level: 3
  topic: places
  note: 華僑 are Chinese people living overseas. 落葉歸根, "fallen leaves return to the roots", is the wish to end one's days at home.
  segments:
    - words: 喺 廣東 開平 嘅 稻田 中間 ， 有 好多 好似 歐洲 城堡 嘅 高樓 。
      english: Among the rice fields of Kaiping in Guangdong stand many towers that look like European castles.
    - words: 呢啲 建築 叫做 碉樓 ， 現存 大約 一 千 八 百 座 。
      english: They're called diaolou, and about eighteen hundred survive.
    - words: 十 九 世紀 中葉 開始 ， 大批 當地 人 離鄉別井 ， 去 北美洲 淘金 、 起 鐵路 。
      english: From the mid-nineteenth century, local people left in great numbers to dig for gold and build railways in North America.
    - words: 佢哋 喺 海外 飽受 歧視 ， 慳 落 嘅 血汗錢 都 匯 返 家鄉 。
      english: They suffered much discrimination abroad, and sent home all the hard-earned money they could save.
    - words: 買 地 、 起 屋 、 娶 老婆 ， 係 嗰 一 代 華僑 最 大 嘅 心願 。
      english: To buy land, build a house and take a wife was that generation's dearest wish.
    - words: 可惜 當時 治安 惡劣 ， 富裕 嘅 家庭 成為 土匪 打劫 同 綁架 嘅 目標 。
      english: But law and order were poor, and well-off families became targets for bandits and kidnappers.
    - words: 加上 呢[ni1] 一帶 經常 有 水災 ， 啲 屋 就 起 得 又 高 又 堅固 。
      english: The area also flooded often, so the houses were built tall and strong.
    - words: 下面 幾 層 係 厚 牆 、 鐵 窗 同 射擊孔 ， 樓頂 就 有 西式 嘅 圓頂 、 拱門 同 石柱 。
      english: The lower floors have thick walls, iron shutters and gun slits, while the tops have Western domes, arches and columns.
    - words: 大部分 碉樓 喺 二 十 世紀 初 落成 ， 風格 可以 話[waa6] 係 中西合璧 。
      english: Most were finished in the early twentieth century, in a style that marries East and West.
    - words: 好多 屋主 本來 打算 落葉歸根 ， 點知 最終 全家 移居 外國 ， 人去樓空 。
      english: Many owners meant to come home for good, but in the end whole families moved abroad and left the towers empty.
    - words: 二 零 零 七 年 ， 開平 碉樓 同 村落 列入 世界 遺產 名錄 。
      english: In 2007 the towers and their villages were added to the World Heritage List.
    - words: 呢啲 碉樓 見證 嘅 ， 係 幾 代 人 嘅 辛酸 同 鄉愁 。
      english: The towers bear witness to generations of hardship and homesickness.

- id: article-mai-po
  title: 米埔 嘅 候鳥
  english: The migrant birds of Mai Po
  level: 3
  topic: places
  note: Formal speech says 雀鳥 for birds in general, where conversation says 雀仔. A 基圍 is a tidal shrimp pond.
  segments:
    - words: 新界 西北 嘅 米埔 ， 同 深圳 嘅 摩天大廈 只係 一水之隔 。
      english: Mai Po, in the north-west New Territories, is just across the water from the skyscrapers of Shenzhen.
    - words: 呢[ni1] 片[pin3] 濕地 由 泥灘 、 紅樹林 、 蘆葦 同 魚塘 組成 。
      english: The wetland is made up of mudflats, mangroves, reed beds and fish ponds.
    - words: 每 年 冬天 ， 數以萬計 嘅 候鳥 由 北方 飛 嚟 過冬 。
      english: Every winter, tens of thousands of migrant birds fly in from the north.
    - words: 另外 有啲 只係 過境 ， 補充 體力 之後 ， 再 繼續 飛 去 澳洲 。
      english: Others are only passing through, and refuel before flying on to Australia.
    - words: 區 內 錄得 嘅 雀鳥 有 幾 百 種 ， 其中 最 受 矚目 嘅 係 黑臉琵鷺 。
      english: Hundreds of species have been recorded in the area, and the one that draws most attention is the black-faced spoonbill.
    - words: 佢 個 嘴 又 長[coeng4] 又 扁 ， 形狀 似 琵琶 ， 全球 數量 一度 跌 到[dou3] 得 幾 百 隻 。
      english: Its long, flat bill is shaped like a Chinese lute, and its world population once fell to a few hundred.
    - words: 經過 各地 多 年 嘅 保育 ， 而家 已經 回升 到[dou3] 幾 千 隻 。
      english: After years of conservation in many countries, it has recovered to several thousand.
    - words: 米埔 仲 保存 咗 傳統 嘅 基圍 ， 即係 利用 潮水 漲退 嚟 養 蝦 嘅 池塘 。
      english: Mai Po also preserves traditional gei wai, ponds that use the rise and fall of the tide to raise shrimps.
    - words: 基圍 一 放 水 ， 塘 底 嘅 魚 蝦 就 成為 雀鳥 嘅 大餐 。
      english: When a pond is drained, the fish and shrimps left on the bottom make a feast for the birds.
    - words: 一 九 九 五 年 ， 呢[ni1] 一帶 獲 列為 國際 重要 濕地 。
      english: In 1995 the area was listed as a wetland of international importance.
    - words: 為咗 減少 對 生態 嘅 干擾 ， 參觀 保護區 必須 事先 申請 。
      english: To limit disturbance to wildlife, visits to the reserve must be arranged in advance.
    - words: 喺 寸金尺土 嘅 香港 ， 留 到[dou2] 一 笪 地 畀 野生 動物 ， 實在 難能可貴 。
      english: In a city where land is worth its weight in gold, keeping a place for wild creatures is no small achievement.

- id: article-the-thirteen-factories
  title: 廣州 十三行
  english: The Thirteen Factories of Canton
  level: 3
  topic: history
  note: 行 is read hong4 when it means a trade or trading house, and it gave English the word "hong". In 商行 it rises to hong2.
  segments:
    - words: 早 喺 香港 開埠 之前 ， 廣州 已經 係 舉世 聞名 嘅 港口 。
      english: Long before Hong Kong opened as a port, Guangzhou was famous throughout the world.
    - words: 一 七 五 七 年 ， 清朝 規定 西洋 商船 只 可以 喺 廣州 做 買賣 。
      english: In 1757 the Qing court ruled that Western ships could trade only at Guangzhou.
    - words: 外商 唔 可以 自由 交易 ， 一切 都 要 透過 官方 特許 嘅 商行 。
      english: Foreign merchants couldn't deal freely. Everything went through officially licensed firms.
    - words: 呢啲 商行 統稱 「 十三行 」 ， 不過 實際 數目 時多時少 。
      english: These were known together as the Thirteen Hongs, though the actual number varied.
    - words: 佢哋 將 茶葉 、 絲綢 同 瓷器 賣 去 歐美 ， 換 返嚟 大量 白銀 。
      english: They sold tea, silk and porcelain to Europe and America for vast amounts of silver.
    - words: 外國 商人 只 准 住 喺 城 外 珠江 邊 嘅 商館 ， 貿易 季節 一 結束 就 要 離開 ， 多數 會 去 澳門 。
      english: The foreigners could live only in the "factories" by the river outside the city walls, and had to leave when the trading season ended, usually for Macau.
    - words: 雙方 言語 不通 ， 就 發展 出 一 種 夾雜 英文 、 葡文 同 粵語 嘅 混合 語言 。
      english: With no common tongue, the two sides developed a pidgin mixing English, Portuguese and Cantonese.
    - words: 壟斷 帶來 驚人 嘅 利潤 ， 商人 伍秉鑑 就 係 當時 世界 數一數二 嘅 富豪 。
      english: The monopoly brought astonishing profits, and the merchant Howqua was one of the richest men in the world.
    - words: 但係 風光 背後 ， 佢哋 要 應付 官員 嘅 苛索 ， 又 要 替 外商 擔保 ， 破產 嘅 大有人在 。
      english: But behind the splendour they had to meet officials' demands and stand surety for the foreigners, and plenty went bankrupt.
    - words: 一 八 四 二 年 鴉片 戰爭 結束 ， 五 個 口岸 開放 通商 ， 呢個 制度 亦 隨之 瓦解 。
      english: When the Opium War ended in 1842, five ports were opened to trade and the system fell apart.
    - words: 十 幾 年 後 ， 商館 喺 一 場 大火 入面 化為 灰燼 。
      english: A little over a decade later, the factories were burnt to ashes.
    - words: 今日 廣州 仲有 條 十三行 路 ， 附近 係 熱鬧 嘅 服裝 批發 市場 。
      english: Guangzhou still has a road named after them, surrounded by bustling wholesale clothing markets.

- id: article-the-shek-kip-mei-fire
  title: 石硤尾 大火
  english: The Shek Kip Mei fire
  level: 3
  topic: history
  note: 公屋 is public rental housing, and being allotted a flat is called 上樓.
  segments:
    - words: 二 十 世紀 五 十 年代 初 ， 大量 移民 湧入 香港 ， 房屋 供不應求 。
      english: In the early 1950s migrants flooded into Hong Kong, and there was nowhere near enough housing.
    - words: 好多 人 唯有 喺 山坡 用 木板 同 鐵皮 搭 寮屋 棲身 。
      english: Many had no choice but to shelter in hillside huts of planks and sheet metal.
    - words: 嗰度 環境 擠迫 ， 煮食 同 照明 都 靠 明火 ， 隨時 會 釀成 災難 。
      english: They were crowded, and with open flames for cooking and light, disaster was never far off.
    - words: 一 九 五 三 年 聖誕節 當晚 ， 石硤尾 發生 大火 ， 火勢 一發不可收拾 。
      english: On Christmas night in 1953 a fire broke out in Shek Kip Mei and raged out of control.
    - words: 一夜之間 ， 超過 五 萬 人 無家可歸 。
      english: Overnight, more than fifty thousand people were made homeless.
    - words: 為咗 安置 災民 ， 政府 喺 原址 興建 多 層 嘅 徙置 大廈 。
      english: To house the victims, the government built multi-storey resettlement blocks on the site.
    - words: 一 個 單位 大約 一 百 二 十 平方呎 ， 要 住 五 個 成年人 。
      english: A unit of about a hundred and twenty square feet had to hold five adults.
    - words: 屋 入面 冇 廚房 ， 廁所 同 浴室 都 係 公用 ， 家家 都 喺 走廊 煮飯 。
      english: There were no kitchens, toilets and washrooms were shared, and every family cooked in the corridor.
    - words: 學位 唔 夠 ， 慈善 團體 就 喺 天台 辦學 。
      english: School places were short, so charities ran schools on the roofs.
    - words: 條件 雖然 簡陋 ， 但係 鄰里 守望相助 ， 到[dou3] 今日 仲 令 好多 人 懷念 。
      english: Conditions were basic, but neighbours looked out for each other in a way that many still miss.
    - words: 呢[ni1] 場 火 一般 被[bei6] 視為 香港 大規模 公共 房屋 嘅 起點 ， 現時 全港 大約 三 成[sing4] 人口 住 喺 公屋 。
      english: The fire is generally seen as the start of mass public housing in Hong Kong, where about three in ten people now rent a public flat.
    - words: 當年 嘅 大廈 只 剩 返 一 座 美荷樓 ， 已經 活化 成[sing4] 青年 旅舍 。
      english: Of the original blocks only Mei Ho House remains, and it has been given new life as a youth hostel.

- id: article-made-in-hong-kong
  title: 香港 製造
  english: Made in Hong Kong
  level: 3
  topic: history
  note: A 山寨廠 was a tiny family workshop. 手停口停, "when the hands stop, the mouth stops", means living from hand to mouth.
  segments:
    - words: 今日 嘅 香港 以 金融 同 服務業 為主 ， 但係 佢 曾經 係 一 個 工業 城市 。
      english: Hong Kong today lives by finance and services, but it was once an industrial city.
    - words: 四 十 年代 末 ， 一 批 上海 企業家 帶 住 資金 、 機器 同 技術 南下 開 紗廠 。
      english: In the late 1940s, Shanghai industrialists came south with capital, machinery and know-how to open cotton mills.
    - words: 加上 勞動力 充足 ， 紡織 、 製衣 、 塑膠 同 電子 等 行業 相繼 興起 。
      english: With labour plentiful, textiles, garments, plastics and electronics took off one after another.
    - words: 唔少 工廠 規模 好 細 ， 一家大細 加 幾 部 機 就 開工 ， 俗稱 「 山寨廠 」 。
      english: Many factories were tiny, just a family and a few machines, and were known as cottage workshops.
    - words: 家庭主婦 會 攞 膠花 返 屋企 穿 ， 細路 放學 都 要 幫手 ， 幫補 家計 。
      english: Housewives took plastic flowers home to assemble, and children helped after school to make ends meet.
    - words: 無數 少女 十 幾 歲 就 輟學 入 廠 ， 供 弟妹 讀書 ， 自己 收工 先 去 返 夜校 。
      english: Countless girls left school in their teens for the factory to put younger siblings through school, and went to night classes after work.
    - words: 嗰個 年代 福利 好 少 ， 手停口停 ， 加班 係 家常便飯 。
      english: There was little welfare then. No work meant no food, and overtime was routine.
    - words: 到[dou3] 咗 七 八 十 年代 ， 香港 嘅 成衣 、 玩具 同 鐘錶 出口 都 名列前茅 。
      english: By the seventies and eighties, Hong Kong was among the world's top exporters of clothing, toys and watches.
    - words: 高峰期 ， 製造業 僱用 咗 幾 十 萬 人 。
      english: At its peak, manufacturing employed hundreds of thousands of people.
    - words: 其後 地價 同 工資 上升 ， 廠商 陸續 將 生產線 搬 去 珠江 三角洲 。
      english: Then land prices and wages rose, and manufacturers gradually moved production to the Pearl River Delta.
    - words: 經濟 成功 轉型 ， 不過 好多 熟練 工人 人 到[dou3] 中年 ， 被迫 轉行 。
      english: The economy reinvented itself, but many skilled workers were forced to change trades in middle age.
    - words: 如今 觀塘 嘅 工廠 大廈 入面 ， 多 咗 畫室 、 樂隊 同 咖啡店 ， 都 算 係 另 一 種 香港 製造 。
      english: "Today the factory blocks of Kwun Tong house studios, bands and coffee shops: another kind of \"made in Hong Kong\"."

- id: article-sweeping-the-graves
  title: 清明 拜山
  english: Visiting the graves at Ching Ming
  level: 3
  topic: customs
  note: 拜山 is the spoken word for visiting family graves, and 掃墓 the formal one. 慎終追遠 means honouring those who came before.
  segments:
    - words: 每 年 四月 初 嘅 清明節 ， 通往 各 大 墳場 嘅 道路 都 會 人山人海 。
      english: At Ching Ming, in early April each year, the roads to the big cemeteries are thronged.
    - words: 廣東 人 將 掃墓 叫做 「 拜山 」 ， 因為 祖先 多數 葬 喺 山邊 。
      english: Cantonese people call it "paying respects to the hill", since ancestors were mostly buried on hillsides.
    - words: 子孫 會 先 清除 雜草 ， 抹 乾淨 塊 墓碑 ， 再 擺 上[soeng5] 鮮花 同 祭品 。
      english: The family first clears the weeds and wipes the headstone, then lays out flowers and offerings.
    - words: 然後 按 輩分 輪流 上香 、 鞠躬 ， 順便 向 先人 交代 下[haa5] 屋企 嘅 近況 。
      english: They take turns by seniority to offer incense and bow, and bring the departed up to date with family news.
    - words: 拜 完 之後 ， 啲 燒肉 同 生果 唔 會 浪費 ， 大家 會 分 嚟 食 。
      english: Afterwards the roast pork and fruit aren't wasted, but shared out and eaten.
    - words: 民間 相信 ， 紙紮 用品 燒 咗 之後 ， 先人 就 會 收 到[dou2] 。
      english: Folk belief has it that paper offerings reach the dead once they're burnt.
    - words: 呢[ni1] 種 手藝 亦 與時並進 ， 由 金銀 衣紙 ， 發展 到[dou3] 手機 、 跑車 同 按摩椅 。
      english: The craft has kept up with the times, moving on from paper money and clothes to mobiles, sports cars and massage chairs.
    - words: 秋天 嘅 重陽節 都 有 人 拜山 ， 嗰陣 天氣 乾燥 ， 尤其 要 提防 山火 。
      english: People also visit graves at Chung Yeung in autumn, when the dry weather makes hill fires a particular risk.
    - words: 香港 土地 短缺 ， 現時 九 成[sing4] 左右 嘅 遺體 都 係 火化 。
      english: Land is scarce in Hong Kong, and about nine in ten of the dead are now cremated.
    - words: 近年 亦 有 人 選擇 將 骨灰 撒 喺 紀念 花園 或者 海 上[soeng6] 。
      english: In recent years some have chosen to have their ashes scattered in a garden of remembrance or at sea.
    - words: 形式 雖然 不斷 改變 ， 慎終追遠 嘅 心意 始終 一樣 。
      english: The forms keep changing, but the wish to honour those who came before is the same.
    - words: 對 平日 各有各忙 嘅 親戚 嚟講 ， 呢[ni1] 日 亦 係 難得 嘅 聚會 。
      english: For relatives who are usually busy with their own lives, it's also a rare reunion.

- id: article-villain-hitting
  title: 鵝頸橋 打小人
  english: Villain hitting at Goose Neck Bridge
  level: 3
  topic: customs
  note: A 小人 is someone who harms you behind your back, and a 貴人 is someone who turns up to help you. In 打小人 the last syllable rises to jan2.
  segments:
    - words: 銅鑼灣 同 灣仔 交界 嘅 鵝頸橋 底 ， 長年 都 傳 出 拍打 嘅 聲音 。
      english: All year round, the sound of slapping comes from under the Canal Road flyover, where Causeway Bay meets Wan Chai.
    - words: 幾 位[wai2] 婆婆 坐 喺 神像 同 香爐 前面 ， 揸 住 隻 舊 鞋 ， 猛 咁[gam2] 打 一 張 紙 。
      english: Elderly women sit before statues and incense burners, beating a piece of paper with an old shoe.
    - words: 呢個 民間 儀式 叫做 「 打小人 」 ， 目的 係 趕走 是非 同 霉運 。
      english: This folk ritual is called villain hitting, and its purpose is to drive away gossip and bad luck.
    - words: 所謂 小人 ， 可以 係 某 個 指定 嘅 對象 ， 亦 可以 泛指 一切 阻頭阻勢 嘅 人 。
      english: The villain may be one particular person, or anyone at all who stands in your way.
    - words: 婆婆 一邊 打 ， 一邊 唸 押韻 嘅 口訣 ， 由 頭 數[sou2] 到[dou3] 落 腳 。
      english: As she hits, the woman chants rhyming curses that work their way from head to foot.
    - words: 張 紙 打 到[dou3] 爛 晒 ， 就 連同 紙 老虎 一齊 燒 咗 佢 ， 最後 再 為[wai6] 客人 祈福 。
      english: Once the paper is in shreds, it's burnt along with a paper tiger, and she ends with a blessing for the customer.
    - words: 全年 最 旺 嘅 日子 係 三月 初 嘅 驚蟄 。
      english: The busiest day of the year is the Waking of Insects, in early March.
    - words: 傳說 春雷 一 響 ， 冬眠 嘅 蛇蟲鼠蟻 都 會 甦醒 ， 白虎 亦 會 開口 傷人 。
      english: It's said that the first spring thunder wakes every hibernating pest, and the White Tiger opens its jaws to do harm.
    - words: 所以 要 用 肥 豬肉 抹 紙 老虎 個 嘴 ， 等 佢 食 飽 咗 就 冇 咁[gam3] 惡 。
      english: So the paper tiger's mouth is smeared with fatty pork, to leave it too full to be fierce.
    - words: 顧客 唔單止 有 老人家 ， 仲有 白領 同 慕名而來 嘅 遊客 。
      english: The customers aren't only the elderly. There are office workers too, and tourists drawn by its fame.
    - words: 靈 唔 靈 就 見仁見智 ， 有 人 純粹 當[dong3] 係 一 種 發泄 。
      english: Whether it works is a matter of opinion, and some treat it purely as a way to let off steam.
    - words: 畢竟 使 少少 錢 就 消 到[dou2] 啖 氣 ， 點 都 好 過 同 上司 正面 衝突 。
      english: After all, paying a little to get it out of your system beats a head-on clash with the boss.

- id: article-words-to-avoid
  title: 講嘢 要 好 意頭
  english: Words that bring luck
  level: 3
  topic: language
  note: 意頭 is the good or bad omen carried by a word or object. People say 大吉利是 to cancel an unlucky remark.
  segments:
    - words: 廣東 人 講究 意頭 ， 連 日常 用語 都 要 趨吉避凶 。
      english: Cantonese people care about omens, and steer even everyday words away from bad luck.
    - words: 遇到 讀音 唔 吉利 嘅 字 ， 佢哋 索性 換 一 個 意思 相反 嘅 。
      english: When a word sounds unlucky, they simply swap it for its opposite.
    - words: 空 屋 個 「 空 」 同 凶險 個 「 凶 」 同音 ， 所以 冇 人 住 嘅 單位 叫 「 吉屋 」 。
      english: "\"Empty\" sounds the same as \"ill-omened\", so a vacant flat is a \"lucky flat\"."
    - words: 做 生意 最 忌 蝕本 ， 而 「 舌 」 同 「 蝕 」 讀音 相近 ， 豬 舌 就 變 咗 「 豬脷 」 ， 取 盈利 嘅 意思 。
      english: Traders dread a loss, and "tongue" sounds like "lose money", so pig's tongue was renamed after the word for "profit".
    - words: 廣東 人 以 水 為[wai4] 財 ， 「 肝 」 聽落 似 「 乾 」 ， 豬 肝 於是 改名 做 「 豬膶 」 。
      english: Water stands for wealth and "liver" sounds like "dry", so pig's liver was renamed after the word for "moist".
    - words: 曆書 本來 叫 「 通書 」 ， 但係 冇 人 想 通通 都 輸 ， 結果 變成 「 通勝 」 。
      english: The almanac's name sounded like "lose everything", which nobody wants, so it became "win everything".
    - words: 苦瓜 個 「 苦 」 字 唔 討好 ， 菜牌 上面 就 寫 「 涼瓜 」 。
      english: The "bitter" in bitter melon is unappealing, so menus call it "cool melon".
    - words: 相反 ， 意頭 好 嘅 諧音 就 多多益善 。
      english: Lucky puns, on the other hand, are the more the merrier.
    - words: 過年 食 生菜 代表 「 生財 」 ， 食 蠔豉 就 寓意 「 好市 」 。
      english: At New Year, lettuce stands for "making money", and dried oysters for "good business".
    - words: 送禮 亦 有 禁忌 ， 千祈 唔好 送 鐘 ， 因為 讀音 同 「 送終 」 一模一樣 。
      english: Gifts have their taboos too. Never give a clock, as it sounds exactly like attending someone's deathbed.
    - words: 你 可以 話[waa6] 呢啲 係 迷信 ， 但係 呢啲 講法 早已 融入 詞彙 ， 講 嘅 人 根本 唔 察覺 。
      english: You may call it superstition, but these words are so much part of the vocabulary that speakers don't even notice.
    - words: 語言 就 好似 化石 ， 保存 咗 前人 嘅 恐懼 同 盼望 。
      english: Language is like a fossil, preserving the fears and hopes of those who went before.

- id: article-old-words-alive
  title: 口語 入面 嘅 古文
  english: Ancient words in everyday speech
  level: 3
  topic: language
  note: 入聲 is the traditional name for syllables that end in p, t or k, such as 十, 八 and 六.
  segments:
    - words: 唔少 人 以為 廣東話 口語 好 粗俗 ， 難登大雅之堂 。
      english: Many people suppose that spoken Cantonese is coarse and unfit for polite company.
    - words: 其實 好多 日常 字眼 ， 喺 古籍 入面 都 搵 得 到[dou2] 。
      english: In fact many of its everyday words can be found in the ancient books.
    - words: 我哋 講 「 食 」 、 「 飲 」 、 「 行[haang4] 」 ， 用法 同 兩 千 年 前 嘅 文言文 一脈相承 。
      english: Our words for eat, drink and walk come straight down from the Classical Chinese of two thousand years ago.
    - words: 問 人 「 幾時 」 ， 正正 就 係 蘇東坡 問 明月 嗰 兩 個 字 。
      english: Our word for "when" is the very one that the poet Su Dongpo put to the moon.
    - words: 語音 方面 ， 粵語 完整 咁[gam2] 保留 咗 入聲 ， 即係 「 十 」 、 「 八 」 、 「 六 」 呢[ni1] 類 短促 嘅 音 。
      english: In sound, Cantonese has kept all three checked endings, the clipped syllables heard in "ten", "eight" and "six".
    - words: 呢啲 韻尾 喺 普通話 已經 消失 。
      english: Those endings have vanished from Mandarin.
    - words: 柳宗元 嘅 《 江雪 》 用 「 絕 」 、 「 滅 」 、 「 雪 」 押韻 ， 用 粵語 朗誦 就 特別 鏗鏘 。
      english: Liu Zongyuan's River Snow rhymes on zyut6, mit6 and syut3, and rings out especially well in Cantonese.
    - words: 不過 ， 如果 因此 就 話[waa6] 唐朝 人 講 廣東話 ， 就 未免 言過其實 。
      english: But to conclude that people in the Tang dynasty spoke Cantonese would be going too far.
    - words: 任何 語言 都 會 演變 ， 粵語 一樣 失去 咗 唔少 古代 嘅 特徵 。
      english: Every language changes, and Cantonese has lost plenty of old features too.
    - words: 學者 亦 指出 ， 部分 詞彙 可能 源自 嶺南 原住民 嘅 語言 。
      english: Scholars also point out that some of its words may come from the languages of the region's earlier peoples.
    - words: 各 種 方言 都 各自 繼承 咗 古 漢語 嘅 一 部分 ， 冇 必要 爭論 邊個 最 正宗 。
      english: Each variety has inherited its own share of old Chinese, and there's no need to argue over which is the truest.
    - words: 一 種 語言 值得 珍惜 ， 唔 係 因為 佢 夠 古老 ， 而 係 因為 仲 有 人 日日 用 佢 生活 。
      english: A language deserves to be cherished not because it's old, but because people still live their lives in it.

- id: article-two-part-sayings
  title: 講 一半 嘅 歇後語
  english: Sayings left half said
  level: 3
  topic: language
  note: A 歇後語 gives a picture and leaves the listener to supply the point, which is often a pun.
  segments:
    - words: 歇後語 好似 謎語 咁[gam2] ， 前 半 句 係 比喻 ， 後 半 句 先 係 真正 嘅 意思 。
      english: "A two-part saying is like a riddle: the first half is an image, and the second is the real meaning."
    - words: 講 嘅 人 往往 只 講 一半 ， 留 返 另 一半 畀 對方 心領神會 。
      english: Speakers often say just the first half and leave the listener to catch the rest.
    - words: 有啲 靠 常理 推斷 ， 例如 「 水瓜 打 狗 」 ， 水瓜 一 打 就 斷 ， 即係 「 唔見 咗 一 橛 」 ， 形容 損失 慘重 。
      english: Some rest on common sense. Beat a dog with a loofah and it snaps, so "a good chunk is gone", meaning a heavy loss.
    - words: 「 牛皮 燈籠 」 唔 透光 ， 所以 係 「 點極都唔明 」 ， 用 嚟 笑 人 遲鈍 。
      english: An oxhide lantern lets out no light, so it "never brightens however you light it", a dig at someone slow on the uptake.
    - words: 有啲 就 玩 諧音 ， 要 轉[zyun3] 多 個 彎 先 諗 得 通 。
      english: Others are puns, and take one more step to work out.
    - words: 「 老公 撥 扇 」 ， 涼 嘅 係 老婆 ， 「 妻 涼 」 聽落 就 係 「 淒涼 」 。
      english: When a husband waves the fan, it's his wife who is cooled, and "wife cool" sounds just like "wretched".
    - words: 「 和尚 擔遮 」 ， 既 冇 頭髮 ， 又 見 唔 到[dou2] 個 天 ， 所以 係 「 無法無天 」 。
      english: "A monk under an umbrella has no hair and no sky, which sounds like \"no law and no heaven\": utterly lawless."
    - words: 仲有 一啲 反映 舊 社會 嘅 生活 ， 譬如 「 年晚 煎堆 ， 人 有 我 有 」 。
      english: "Others reflect life in the old days, such as \"sesame balls on New Year's Eve: everyone has them, so I must too\"."
    - words: 以前 過年 家家 都 要 炸 煎堆 ， 呢[ni1] 句 就 用 嚟 諷刺 人 盲目 跟風 ， 尤其是 為咗 結婚 而 結婚 。
      english: Every household used to fry them for New Year, so the saying mocks people who follow the crowd, especially by marrying for the sake of it.
    - words: 歇後語 嘅 妙處 ， 在於 鬧 人 都 可以 鬧 得 婉轉 又 生動 。
      english: The beauty of these sayings is that even a telling-off comes out tactful and vivid.
    - words: 可惜 隨住 生活 方式 改變 ， 好多 已經 逐漸 失傳 。
      english: Sadly, as ways of life change, many are gradually being lost.
    - words: 如果 你 喺 適當 嘅 場合 講 得 出 一 句 ， 長輩 一定 對 你 刮目相看 。
      english: Bring one out at the right moment, and your elders are sure to see you in a new light.
