- id: dialogue-wet-market-fish
  title: 街市 買 餸
  english: Buying fish at the wet market
  level: 2
  topic: shopping
  note: "Markets weigh in catties: one 斤 is about 600 grams. Regular customers often get a few spring onions thrown in."
  segments:
    - speaker: A
      words: 老闆 ， 今日 邊 種 魚 新鮮 呀[aa3] ？
      english: Which fish is fresh today?
    - speaker: B
      words: 條條 都 游 緊 水 ， 點 會 唔 新鮮 呀[aa3] ？ 你 諗住 蒸 定 煎 先 ？
      english: They're all still swimming, so how could they not be fresh? Are you planning to steam it or fry it?
    - speaker: A
      words: 清蒸 。 屋企 有 細路 ， 唔好 太 多 骨 。
      english: Just steam it. There are children at home, so nothing too bony.
    - speaker: B
      words: 咁[gam2] 要 石斑 啦 ， 啲 肉 夠 滑 。 百 二 蚊 一 斤 。
      english: Have a grouper, then. The flesh is lovely and smooth. A hundred and twenty a catty.
    - speaker: A
      words: 上[soeng6] 個 禮拜 先 一 百 咋 喎 。
      english: It was only a hundred last week.
    - speaker: B
      words: 早 兩 日 打風 ， 啲 漁船 冇 出海 吖嘛 。 呢[ni1] 條 斤 半 ， 收 你 百 七 啦 。
      english: We had a typhoon the other day and the boats didn't go out. This one's a catty and a half. Call it a hundred and seventy.
    - speaker: A
      words: 好 啦 。 可唔可以 幫 我 劏 埋 佢 呀[aa3] ？
      english: All right. Could you gut it for me too?
    - speaker: B
      words: 梗係 得 。 返去 等 水 滾 先 落 鑊 ， 大 火 蒸 十 分鐘 。
      english: Of course. Wait for the water to boil before it goes in the wok, then ten minutes on a high heat.
    - speaker: A
      words: 哎呀 ， 我 唔記得 買 蔥 添 。
      english: Oh, I forgot to buy spring onions.
    - speaker: B
      words: 去 隔籬 菜檔 買 斤 菜心 ， 佢 實 搭 兩 條 畀 你 。
      english: Buy a catty of choi sum at the veg stall next door and she's sure to throw in a couple.

- id: dialogue-roast-meat-shop
  title: 斬 叉燒
  english: At the roast meat shop
  level: 2
  topic: food
  note: Roast meat is chopped to order, so you 斬 it rather than 買 it. Buying some as a treat for dinner is 斬料.
  segments:
    - speaker: A
      words: 師傅 ， 唔該 斬 五 十 蚊 叉燒 。
      english: Fifty dollars' worth of char siu, please.
    - speaker: B
      words: 要 肥 啲 定 瘦 啲 呀[aa3] ？
      english: Fatty or lean?
    - speaker: A
      words: 半肥瘦 啦 ， 最好 有 少少 燶 邊 。
      english: Half and half, ideally with a few charred edges.
    - speaker: B
      words: 識 食 喎 ！ 燒鵝 啱啱 出爐 ， 要 唔 要 試 下[haa5] ？
      english: You know your food! The roast goose is just out of the oven. Want to try some?
    - speaker: A
      words: 聞 落 好 香 喎 。 不過 我哋 得 三 個 人 ， 驚 食 唔 晒 。
      english: It does smell good. But there are only three of us, and I doubt we'd finish it.
    - speaker: B
      words: 要 個 例牌 咪[mai6] 啱啱好 囉 ， 啲 皮 好 脆 㗎 。
      english: A regular portion would be just right. The skin's really crisp.
    - speaker: A
      words: 好 啦 ， 當[dong3] 加餸 啦 。 畀 多 啲 汁 我 撈[lou1] 飯 吖 。
      english: Go on, then, as a treat. Give me some extra sauce to mix into the rice.
    - speaker: B
      words: 得 。 酸梅醬 同 薑蓉 要 唔 要 ？
      english: Sure. Do you want plum sauce and ginger relish?
    - speaker: A
      words: 兩 樣[joeng6] 都 要 ， 唔該 分開 裝 。
      english: Both, please, packed separately.
    - speaker: B
      words: 夾埋 二 百 蚊 。 返去 趁熱 食 呀[aa3] ！
      english: Two hundred altogether. Eat it while it's hot!

- id: dialogue-at-the-hairdressers
  title: 剪 頭髮
  english: At the hairdresser's
  level: 2
  topic: daily life
  note: "An adjective straight after a verb gives the result that you want: 剪短 is \"cut short\". 修 asks for just a trim."
  segments:
    - speaker: A
      words: 今日 想 點 剪 呀[aa3] ？
      english: How would you like it cut today?
    - speaker: B
      words: 修 短 少少 就 得 ， 唔好 短 過 膊頭 。
      english: Just a little trim. No shorter than my shoulders.
    - speaker: A
      words: 你 啲 頭髮 幾 厚 喎 ， 幫 你 打 薄 啲 好 唔 好 ？
      english: Your hair's quite thick. Shall I thin it out a bit?
    - speaker: B
      words: 好 呀[aa3] 。 前面 遮住 隻 眼 ， 都 剪 埋 佢 吖 。
      english: Yes, please. The front gets in my eyes, so cut that too.
    - speaker: A
      words: 有冇 諗 過 電髮 或者 染髮 呀[aa3] ？ 今個 月 做 緊 八 折 。
      english: Have you thought about a perm or a colour? It's twenty per cent off this month.
    - speaker: B
      words: 唔使 喇 ， 我 好 懶 打理 㗎 。
      english: No, thanks. I'm too lazy to look after it.
    - speaker: A
      words: 搞掂 ， 你 照 下[haa5] 鏡 ， 覺得 點 呀[aa3] ？
      english: All done. Have a look in the mirror. What do you think?
    - speaker: B
      words: 師傅 ， 我 好似 話[waa6] 修 少少 咋 喎 ， 你 剪 咗 成[seng4] 三 吋 ！
      english: I thought I said just a trim. You've taken off a good three inches!
    - speaker: A
      words: 短 啲 精神 啲 吖嘛 ， 呢個 髮型 好 襯 你 呀[aa3] 。
      english: Shorter looks fresher, and this style really suits you.
    - speaker: B
      words: 算 啦 ， 起碼 半 年 唔使 再 嚟 。
      english: Never mind. At least I won't need to come back for six months.

- id: dialogue-viewing-a-flat
  title: 睇樓
  english: Viewing a flat
  level: 2
  topic: daily life
  note: Flats are measured in square feet, 呎. Large prices drop their last unit, so 萬六 is sixteen thousand.
  segments:
    - speaker: A
      words: 呢個 單位 三 百 呎 ， 一 房 一 廳 ， 舊年 先 裝修 過 。
      english: This flat is three hundred square feet, with one bedroom and a living room. It was done up only last year.
    - speaker: B
      words: 都 幾 光猛 喎 。 廚房 喺 邊 呀[aa3] ？
      english: It's nice and bright. Where's the kitchen?
    - speaker: A
      words: 你 而家 企 緊 嗰度 就 係 喇 ， 開放式 嘅 。
      english: You're standing in it. It's open-plan.
    - speaker: B
      words: 哦 …… 包 唔 包 傢俬 電器 㗎 ？
      english: I see... Does it come with furniture and appliances?
    - speaker: A
      words: 有 雪櫃 、 洗衣機 同 熱水爐 ， 床 就 要 自己 買 。
      english: There's a fridge, a washing machine and a water heater, but you'd have to buy a bed.
    - speaker: B
      words: 廣告 話[waa6] 有 海景 㗎 喎 。
      english: The advert said it had a sea view.
    - speaker: A
      words: 有 呀[aa3] ， 你 喺 廁所 個 窗 望 出去 ， 兩 棟 樓 中間 嗰度 。
      english: It does. Look out of the bathroom window, between those two blocks.
    - speaker: B
      words: 見 到[dou2] 一 條 罅 囉 。 幾多 錢 租 呀[aa3] ？
      english: I can see a sliver, I suppose. What's the rent?
    - speaker: A
      words: 萬 六 ， 包 管理費 。 簽約 要 畀 兩 個 月 按金 。
      english: Sixteen thousand, including the management fee. You pay two months' deposit on signing.
    - speaker: B
      words: 超 咗 我 預算 。 萬 五 有冇 得 傾 呀[aa3] ？
      english: That's over my budget. Any chance of fifteen?
    - speaker: A
      words: 我 幫 你 問 下[haa5] 業主 ， 今晚 覆 你 。
      english: I'll ask the landlord and get back to you tonight.

- id: dialogue-typhoon-coming
  title: 打風
  english: A typhoon is coming
  level: 2
  topic: daily life
  note: Signals are still said to be "hung", 掛, from the days when they were hoisted on a mast. At No. 8, schools and most workplaces close.
  segments:
    - speaker: A
      words: 天文台 話[waa6] 今晚 可能 改 掛 八 號 風球 喎 。
      english: The Observatory says it may go up to a No. 8 signal tonight.
    - speaker: B
      words: 唔怪得 今日 咁[gam3] 焗 啦 。 聽日 咪[mai6] 唔使 返工 囉 ？
      english: No wonder it's so muggy today. So no work tomorrow?
    - speaker: A
      words: 唔好 開心 得 咁[gam3] 早 ， 通常 天光 之前 就 落波 㗎 喇 。
      english: Don't celebrate yet. They usually lower the signal before dawn.
    - speaker: B
      words: 又 係 喎 。 屋企 仲 有冇 嘢食 呀[aa3] ？
      english: True. Is there any food in the house?
    - speaker: A
      words: 得 返 兩 包 公仔麵 同 一 罐 午餐肉 。
      english: Just two packets of instant noodles and a tin of luncheon meat.
    - speaker: B
      words: 我 而家 落 超市 買 定 啲 麵包 同 電芯 。
      english: I'll pop down to the supermarket now and stock up on bread and batteries.
    - speaker: A
      words: 順便 買 卷 膠紙 吖 。 我 去 收 衫 ， 同埋 搬 啲 花盆 入嚟 。
      english: Get a roll of tape while you're there. I'll take in the washing and the flowerpots.
    - speaker: B
      words: 記得 閂 實 啲 窗 呀[aa3] ， 上次 漏水 漏 到[dou3] 成[seng4] 個 廳 都 濕 晒 。
      english: Make sure the windows are shut tight. Last time they leaked and soaked the whole living room.
    - speaker: A
      words: 知 喇 。 出面 開始 大風 喇 ， 快 去 快 返 呀[aa3] ！
      english: I know. The wind's picking up, so hurry back!

- id: dialogue-exchanging-shoes
  title: 換 鞋
  english: Exchanging a pair of shoes
  level: 2
  topic: shopping
  note: "Many shops will exchange goods but not refund them, so keep the 單. A discount names the part that you pay: 七折 is thirty per cent off."
  segments:
    - speaker: A
      words: 唔好意思 ， 我 前日 喺 呢度 買 咗 對 波鞋 ， 想 退貨 。
      english: Excuse me, I bought some trainers here the day before yesterday and I'd like to return them.
    - speaker: B
      words: 請問 有 咩 問題 呢[ne1] ？
      english: May I ask what the problem is?
    - speaker: A
      words: 我 着[zoek3] 咗 一 次 咋 ， 個 鞋底 就 甩 咗 。
      english: I've only worn them once and the sole's come off.
    - speaker: B
      words: 真係 唔好意思 。 你 有冇 帶 張 單 呀[aa3] ？
      english: I'm so sorry. Have you brought the receipt?
    - speaker: A
      words: 有 ， 喺度 。 可唔可以 退 返 錢 呀[aa3] ？
      english: Yes, here it is. Can I have my money back?
    - speaker: B
      words: 呢[ni1] 對 係 七 折 嘅 特價 貨 ， 冇得 退 ， 不過 可以 換 過 對 新 嘅 。
      english: These were on offer at thirty per cent off, so there's no refund, but you can have a new pair.
    - speaker: A
      words: 我 驚 同一 款 又 係 咁[gam2] 喎 。 換 第二 款 得 唔 得 ？
      english: I'm worried the same style will do it again. Can I swap them for another?
    - speaker: B
      words: 得 ， 補 返 個 差價 就 可以 。 你 着[zoek3] 幾 號 㗎 ？
      english: Yes, you just pay the difference. What size do you take?
    - speaker: A
      words: 三 十 八 。 我 想 試 下[haa5] 嗰 對 灰色 嘅 ， 睇落 襟 啲 。
      english: Thirty-eight. I'd like to try those grey ones. They look harder-wearing.
    - speaker: B
      words: 你 坐 一陣 ， 我 入 倉 攞 畀 你 。
      english: Take a seat and I'll fetch them from the stockroom.

- id: dialogue-calling-the-plumber
  title: 搵 師傅 整 水喉
  english: Calling the plumber
  level: 2
  topic: daily life
  note: "Call anyone with a trade 師傅. Ask the price before the visit: 連工包料 means that labour and materials are both included."
  segments:
    - speaker: A
      words: 喂 ， 係咪 黃 師傅 呀[aa3] ？ 我 屋企 廚房 條 水喉 漏水 。
      english: Hello, is that Mr Wong? The pipe in my kitchen is leaking.
    - speaker: B
      words: 漏 得 幾 嚴重 呀[aa3] ？ 滴 下[haa5] 滴 下[haa5] ， 定係 噴 出嚟 呀[aa3] ？
      english: How bad is it? Dripping or spraying?
    - speaker: A
      words: 尋晚 仲 係 滴 嘅 啫 ， 今朝 已經 裝 滿 一 桶 喇 。
      english: Last night it was only dripping, but this morning it had filled a bucket.
    - speaker: B
      words: 你 閂 咗 個 總掣 先 ， 通常 喺 鋅盤 下面 。
      english: Turn it off at the mains first. The tap's usually under the sink.
    - speaker: A
      words: 閂 咗 喇 。 你 最 快 幾時 上[soeng5] 到[dou2] 嚟 呀[aa3] ？
      english: It's off. How soon can you come up?
    - speaker: B
      words: 我 手頭 上[soeng6] 仲有 單 嘢 ， 晏晝 三 點 左右 啦 。
      english: I've still got a job on, so about three this afternoon.
    - speaker: A
      words: 大概 要 幾多 錢 呀[aa3] ？
      english: Roughly how much will it be?
    - speaker: B
      words: 如果 淨係 換 零件 ， 連工包料 六 百 。 成[seng4] 條 生鏽 就 要 另外 報價 。
      english: If it's just a new part, six hundred all in. If the whole pipe's rusted, I'll have to quote separately.
    - speaker: A
      words: 好 ， 我 一陣 傳 個 地址 畀 你 。 到[dou3] 咗 同 看更 講 聲 就 得 。
      english: Fine, I'll send you the address. Just tell the caretaker when you arrive.
    - speaker: B
      words: 得 。 你 千祈 唔好 自己 拆 呀[aa3] ！
      english: Right. Whatever you do, don't take it apart yourself!

- id: dialogue-opening-a-bank-account
  title: 開 戶口
  english: Opening a bank account
  level: 2
  topic: daily life
  note: Counter staff soften every request with 麻煩你. Getting cash from a machine is 撳錢, literally "pressing money".
  segments:
    - speaker: A
      words: 你好 ， 我 想 開 個 儲蓄 戶口 ， 用 嚟 出糧 嘅 。
      english: Hello, I'd like to open a savings account for my salary.
    - speaker: B
      words: 好 嘅 。 麻煩 你 畀 身份證 同 住址 證明 我 吖 。
      english: Certainly. May I have your identity card and proof of address?
    - speaker: A
      words: 我 啱啱 搬屋 ， 得 份 租約 ， 得 唔 得 呀[aa3] ？
      english: I've just moved and only have the tenancy agreement. Will that do?
    - speaker: B
      words: 可以 。 麻煩 你 填 咗 呢[ni1] 張 表 ， 喺 最 底 簽名 。
      english: Yes. Please fill in this form and sign at the bottom.
    - speaker: A
      words: 使唔使 收 手續費 㗎 ？
      english: Are there any charges?
    - speaker: B
      words: 唔使 。 你 有冇 興趣 申請 埋 信用卡 呀[aa3] ？ 頭 兩 年 免 年費 㗎 。
      english: No. Would you be interested in a credit card as well? There's no annual fee for the first two years.
    - speaker: A
      words: 暫時 唔使 住 。 張 提款卡 幾時 攞 到[dou2] 呀[aa3] ？
      english: Not for now. When can I get the cash card?
    - speaker: B
      words: 即日 就 有 。 你 去 櫃員機 改 咗 密碼 ， 就 可以 撳錢 㗎 喇 。
      english: Today. Change the PIN at the cash machine and you can start withdrawing money.
    - speaker: A
      words: 咁[gam2] 就 爭 入面 有 錢 啫 。
      english: So all it needs now is some money in it.
    - speaker: B
      words: 呢[ni1] 樣[joeng6] 就 要 靠 你 老細 喇 。
      english: That part's up to your boss.

- id: dialogue-train-to-guangzhou
  title: 搭 高鐵 上[soeng5] 廣州
  english: The fast train to Guangzhou
  level: 2
  topic: travel
  note: From Hong Kong you go "up" to Guangzhou, 上廣州, and from there you come "down", 落香港.
  segments:
    - speaker: A
      words: 唔該 ， 要 兩 張 今日 去 廣州 南 嘅 飛 。
      english: Two tickets to Guangzhou South for today, please.
    - speaker: B
      words: 單程 定 來回 呀[aa3] ？
      english: Single or return?
    - speaker: A
      words: 單程 。 最 快 嗰 班 係 幾 點 呀[aa3] ？
      english: Single. When's the first one we can get?
    - speaker: B
      words: 十 點 嗰 班 你哋 趕唔切 㗎 喇 ， 仲 要 過 安檢 同 過關 。 十 一 點 好 唔 好 ？
      english: You won't make the ten o'clock, as you've still got security and immigration. How about eleven?
    - speaker: A
      words: 好 。 有冇 兩 個 連 埋 嘅 位[wai2] 呀[aa3] ？
      english: Fine. Are there two seats together?
    - speaker: B
      words: 有 ， 一 個 近 窗 ， 一 個 近 走廊 。 麻煩 兩 位[wai2] 嘅 證件 。
      english: Yes, one window and one aisle. I'll need both your travel documents.
    - speaker: A
      words: 喺度 。 去 到[dou3] 嗰邊 使唔使 再 過關 㗎 ？
      english: Here. Do we go through immigration again at the other end?
    - speaker: B
      words: 唔使 ， 喺 西九龍 一次過 辦 晒 手續 。
      english: No, all the formalities are done in one go at West Kowloon.
    - speaker: A
      words: 個 站 離 市中心 遠 唔 遠 呀[aa3] ？ 我哋 有 兩 件 行李 。
      english: Is the station far from the city centre? We've got two pieces of luggage.
    - speaker: B
      words: 都 有 段 距離 ， 轉[zyun3] 地鐵 大約 半 個 鐘 啦 。
      english: It's a fair way, about half an hour on the metro.

- id: dialogue-morning-tea-in-guangzhou
  title: 西關 嘆 早茶
  english: Morning tea in Guangzhou
  level: 2
  topic: food
  note: When someone pours your tea, tap two fingers on the table to say thank you. Sharing a table with strangers, 搭枱, is normal in a busy tea house.
  segments:
    - speaker: A
      words: 阿姨 ， 請問 呢度 有冇 人 坐 呀[aa3] ？ 可唔可以 搭枱 ？
      english: Excuse me, is anyone sitting here? May I share your table?
    - speaker: B
      words: 隨便 坐 啦 。 聽 你 口音 ， 唔 係 本地人 喎 。
      english: Sit anywhere. From your accent, you're not a local.
    - speaker: A
      words: 我 喺 香港 上嚟 玩 ， 聽講 西關 啲 茶樓 最 地道 。
      english: I'm visiting from Hong Kong. I hear Xiguan has the most authentic tea houses.
    - speaker: B
      words: 你 嚟 啱 地方 喇 。 我 退休 之後 ， 朝朝 都 嚟 嘆 一盅兩件 。
      english: You've come to the right place. Since I retired, I've been here every morning for tea and a couple of dishes.
    - speaker: A
      words: 咁[gam2] 你 有 咩 好 介紹 呀[aa3] ？
      english: What do you recommend, then?
    - speaker: B
      words: 艇仔粥 同 腸粉 一定 要 試 。 嚟 ， 飲 杯 普洱 先 。
      english: You must try the sampan congee and the rice rolls. Here, have some pu-erh first.
    - speaker: A
      words: 唔該 。 咦 ， 你 做咩 將 啲 茶 倒 落 個 碗 度 呀[aa3] ？
      english: Thank you. Oh, why are you pouring tea into the bowl?
    - speaker: B
      words: 幫 你 淥 下[haa5] 啲 碗筷 吖嘛 ， 幾 十 年 習慣 喇 。
      english: I'm scalding your bowl and chopsticks for you. It's the habit of a lifetime.
    - speaker: A
      words: 同 我 嫲嫲 一模一樣 ！ 食 完 附近 有 邊度 好 行[haang4] 呀[aa3] ？
      english: Just like my grandma! Where's good for a walk round here afterwards?
    - speaker: B
      words: 去 荔枝灣 散步 ， 再 去 沙面 睇 下[haa5] 啲 舊 建築 啦 。
      english: Take a stroll at Lychee Bay, then go and see the old buildings on Shamian.

- id: dialogue-herbal-tea
  title: 飲 涼茶
  english: A bowl of herbal tea
  level: 2
  topic: food
  note: 熱氣 is the traditional idea that fried food and late nights overheat the body. People blame it for spots and sore throats.
  segments:
    - speaker: A
      words: 老闆娘 ， 我 喉嚨 痛 ， 又 生 暗瘡 ， 飲 咩 好 呀[aa3] ？
      english: I've got a sore throat and I've come out in spots. What should I drink?
    - speaker: B
      words: 呢排 係咪 成日 捱夜 ， 又 食 煎炸 嘢 呀[aa3] ？
      english: Have you been staying up late and eating fried food?
    - speaker: A
      words: 你 點 知 㗎 ？ 我 連續 三 晚 食 炸雞 做 宵夜 。
      english: How did you know? I've had fried chicken for supper three nights running.
    - speaker: B
      words: 一 睇 就 知 你 熱氣 啦 。 飲 碗 廿四味 啦 。
      english: One look tells me you've got too much heat. Have a bowl of twenty-four-herb tea.
    - speaker: A
      words: 嘩 ， 黑 到[dou3] 好似 墨水 咁[gam2] ， 苦 唔 苦 㗎 ？
      english: Goodness, it's as black as ink. Is it bitter?
    - speaker: B
      words: 苦口良藥 吖嘛 。 怕 苦 就 飲 五花茶 ， 不過 冇 咁[gam3] 見效 。
      english: Good medicine tastes bitter. If you can't face it, have five-flower tea, but it won't work as well.
    - speaker: A
      words: 好 ， 我 一 啖 過 飲 晒 佢 。 救命 ， 苦 到[dou3] 條 脷 都 痹 埋 ！
      english: Right, I'll down it in one. Help! It's so bitter my tongue's gone numb!
    - speaker: B
      words: 嗱 ， 食 粒 陳皮梅 啦 。 呢[ni1] 幾 日 要 戒口 ， 早 啲 瞓 。
      english: Here, have a preserved plum. Watch what you eat for a few days, and get some early nights.
    - speaker: A
      words: 如果 聽日 仲 未 好 返 呢[ne1] ？
      english: What if I'm no better tomorrow?
    - speaker: B
      words: 咁[gam2] 就 去 睇 醫生 啦 ， 我 賣 涼茶 㗎 咋 。
      english: Then go and see a doctor. I only sell herbal tea.

- id: dialogue-hiking-dragons-back
  title: 行[haang4] 龍脊
  english: Hiking the Dragon's Back
  level: 2
  topic: travel
  note: 就到 means "nearly there", and hikers say it however far is left. 頂唔順 says that you can't take any more.
  segments:
    - speaker: A
      words: 仲有 幾 遠 呀[aa3] ？ 我 對 腳 開始 軟 喇 。
      english: How much further? My legs are turning to jelly.
    - speaker: B
      words: 就 到[dou3] 㗎 喇 ， 上[soeng5] 埋 呢[ni1] 段 樓梯 就 係 山頂 。
      english: Nearly there. One more flight of steps and we're at the top.
    - speaker: A
      words: 你 半 個 鐘 之前 都 係 咁[gam2] 講 。 我 頂唔順 喇 ， 唞 陣 先 。
      english: That's what you said half an hour ago. I can't go on. Let's have a breather.
    - speaker: B
      words: 好 啦 ， 去 樹蔭 嗰度 坐 下[haa5] 。 你 成[seng4] 身 汗 ， 飲 啖 水 啦 。
      english: All right, let's sit in the shade. You're dripping with sweat, so have some water.
    - speaker: A
      words: 早知 咁[gam3] 曬 ， 我 就 搽 多 啲 防曬 ， 再 戴 頂[deng2] 帽 啦 。
      english: If I'd known the sun was this strong, I'd have put on more sunscreen and worn a hat.
    - speaker: B
      words: 你 擰轉頭 睇 下[haa5] ， 下面 就 係 石澳 喇 。
      english: Turn round and look. That's Shek O down there.
    - speaker: A
      words: 嘩 ， 個 風景 靚 到[dou3] 好似 明信片 咁[gam2] ！ 估唔到 離 市區 咁[gam3] 近 。
      english: Wow, the view's like a postcard! I'd never have guessed it was so close to town.
    - speaker: B
      words: 係咪 值得 呢[ne1] ？ 落 到[dou3] 山 ， 我 請[ceng2] 你 食 豆腐花 。
      english: Worth it, isn't it? When we get down, I'll treat you to tofu pudding.
    - speaker: A
      words: 有 豆腐花 你 又 唔 早 講 ？ 行[haang4] 啦 ！
      english: Why didn't you say there was tofu pudding? Let's go!
