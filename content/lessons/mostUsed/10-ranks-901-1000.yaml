- id: word-mung6soeng2
  title: 夢想
  level: 3
  examples:
    - words: 我 嘅 夢想 係 環遊 世界 。
      english: My dream is to travel round the world.
- id: word-lat1
  title: 甩
  level: 3
  examples:
    - words: 你 件 衫 甩 咗 粒 鈕 。
      english: A button's come off your shirt.
- id: word-fo2ce1
  title: 火車
  level: 1
  examples:
    - words: 我哋 搭 火車 去 廣州 。
      english: We're taking the train to Guangzhou.
- id: word-au2
  title: 嘔
  level: 3
  examples:
    - words: 我 有啲 想 嘔 。
      english: I feel a bit sick.
- id: word-cyun1
  title: 村
  level: 3
  examples:
    - words: 呢[ni1] 條 村 得 十 零[leng4] 個 人 住 。
      english: Only a dozen or so people live in this village.
- id: word-san1cing2
  title: 申請
  level: 3
  examples:
    - words: 我 想 申請 信用卡 。
      english: I'd like to apply for a credit card.
- id: word-gaam2
  title: 減
  level: 3
  examples:
    - words: 呢[ni1] 對 鞋 減 咗 兩 百 蚊 。
      english: These shoes have been reduced by two hundred dollars.
- id: word-aa3go1
  title: 阿哥
  level: 3
  examples:
    - words: 我 阿哥 喺 外國 做嘢 。
      english: My elder brother works abroad.
- id: word-cung4loi4
  title: 從來
  level: 3
  examples:
    - words: 我 從來 未 見 過 佢 咁[gam3] 嬲 。
      english: I've never seen her so angry.
- id: word-jau4seoi2
  title: 游水
  level: 1
  examples:
    - words: 咁[gam3] 熱 ， 不如 去 游水 啦 。
      english: It's so hot. Why don't we go for a swim?
- id: word-jeng4
  title: 贏
  level: 3
  examples:
    - words: 尋日 場 波 邊 一 隊 贏 呀[aa3] ？
      english: Which team won yesterday's match?
- id: word-deoi3fong1
  title: 對方
  level: 3
  examples:
    - words: 你 都 要 聽 下[haa5] 對方 點 講 。
      english: You need to hear what the other person has to say, too.
- id: word-ceoi1
  title: 吹
  level: 3
  examples:
    - words: 吹 乾 個 頭 先 好 瞓 呀[aa3] 。
      english: Dry your hair before you go to bed.
- id: word-waa2
  title: 畫[waa2]
  level: 3
  examples:
    - words: 呢[ni1] 幅 畫[waa2] 係 邊個 畫[waak6] 㗎 ？
      english: Who painted this picture?
- id: word-gwaai3
  title: 怪
  level: 3
  examples:
    - words: 杯 奶 有 陣 怪 味 。
      english: The milk smells funny.
- id: word-faat3zin2
  title: 發展
  level: 3
  examples:
    - words: 呢個 城市 發展 得 好 快 。
      english: This city is developing fast.
- id: word-zaam6si4
  title: 暫時
  level: 3
  examples:
    - words: 暫時 要 咁[gam3] 多 先 。
      english: That'll be all for now.
- id: word-sam1gei1
  title: 心機
  level: 3
  examples:
    - words: 畀 心機 呀[aa3] ！
      english: Give it your best!
- id: word-min6-noodles
  title: 麵
  level: 1
  examples:
    - words: 你 要 飯 定 麵 呀[aa3] ？
      english: Would you like rice or noodles?
- id: word-sing3daan3
  title: 聖誕
  level: 3
  examples:
    - words: 你 今年 喺 邊度 過 聖誕 呀[aa3] ？
      english: Where are you spending Christmas this year?
- id: word-laam2
  title: 攬
  level: 3
  examples:
    - words: 過嚟 畀 我 攬 下[haa5] 。
      english: Come here and give me a hug.
- id: word-gaa3fe1
  title: 咖啡
  level: 1
  examples:
    - words: 呢度 啲 咖啡 好 好飲 。
      english: The coffee here is really good.
- id: word-wan4
  title: 雲
  level: 3
  examples:
    - words: 今日 好多 雲 ， 睇 唔 到[dou2] 個 山 。
      english: It's so cloudy today that you can't see the hill.
- id: word-haa6nin2
  title: 下年
  level: 1
  examples:
    - words: 我 下年 會 再 嚟 。
      english: I'll come again next year.
- id: word-gam3soeng6haa2
  title: 咁上下
  level: 3
  examples:
    - words: 我哋 兩 個 咁上下 高 。
      english: The two of us are about the same height.
- id: word-fai3si6
  title: 費事
  level: 3
  examples:
    - words: 搭 的士 啦 ， 費事 等 。
      english: Let's get a taxi and save ourselves the wait.
- id: word-bou6fan6
  title: 部分
  level: 3
  examples:
    - words: 我 大 部分 都 聽 得 明 。
      english: I can understand most of it.
- id: word-hou2cyu3
  title: 好處
  level: 3
  examples:
    - words: 住 呢度 嘅 好處 係 夠 方便 。
      english: The good thing about living here is the convenience.
- id: word-gaau2dim6
  title: 搞掂
  level: 3
  examples:
    - words: 搞掂 ， 可以 走 喇 ！
      english: All done. We can go!
- id: word-zau2dim3
  title: 酒店
  level: 1
  examples:
    - words: 你 住 邊 間 酒店 呀[aa3] ？
      english: Which hotel are you staying at?
- id: word-gau6nin2
  title: 舊年
  level: 1
  examples:
    - words: 我 舊年 開始 學 廣東話 。
      english: I started learning Cantonese last year.
- id: word-gaa3cin4
  title: 價錢
  level: 3
  examples:
    - words: 兩 間 嘅 價錢 差唔多 。
      english: The prices are about the same in both places.
- id: word-bin1di1
  title: 邊啲
  level: 3
  examples:
    - words: 邊啲 係 唔 辣 㗎 ？
      english: Which ones aren't spicy?
- id: word-gei3-remember
  title: 記
  level: 3
  examples:
    - words: 咁[gam3] 多 字 ， 好 難 記 。
      english: There are so many characters that they're hard to remember.
- id: word-tiu3mou5
  title: 跳舞
  level: 3
  examples:
    - words: 我 唔 識 跳舞 㗎 。
      english: I can't dance.
- id: word-dik1si2
  title: 的士
  level: 1
  examples:
    - words: 邊度 有 的士 搭 呀[aa3] ？
      english: Where can I get a taxi?
- id: word-lou5po4
  title: 老婆
  level: 1
  examples:
    - words: 我 要 問 下[haa5] 我 老婆 先 。
      english: I'll have to ask my wife first.
- id: word-ging1zai3
  title: 經濟
  level: 3
  examples:
    - words: 今年 經濟 唔 係 幾 好 。
      english: The economy isn't great this year.
- id: word-taai3gwo3
  title: 太過
  level: 3
  examples:
    - words: 唔使 太過 擔心 。
      english: Don't worry too much.
- id: word-tim4
  title: 甜
  level: 1
  examples:
    - words: 呢個 蛋糕 唔 係 太 甜 。
      english: This cake isn't too sweet.
- id: word-jau4hei3
  title: 遊戲
  level: 3
  examples:
    - words: 呢個 遊戲 點 玩 㗎 ？
      english: How do you play this game?
- id: word-waan4
  title: 還
  level: 3
  examples:
    - words: 本 書 我 聽日 還 畀 你 。
      english: I'll give you the book back tomorrow.
- id: word-zing6-be-left-over
  title: 剩
  level: 3
  examples:
    - words: 仲 剩 返 兩 張 飛 。
      english: There are two tickets left.
- id: word-baau1kut3
  title: 包括
  level: 3
  examples:
    - words: 包括 我 ， 一共 五 個 人 。
      english: There are five of us, including me.
- id: word-zo2-left
  title: 左
  level: 1
  examples:
    - words: 見 到[dou2] 銀行 就 轉[zyun3] 左 。
      english: Turn left when you see the bank.
- id: word-nam2faat3
  title: 諗法
  level: 3
  examples:
    - words: 你 有 咩 諗法 呀[aa3] ？
      english: What are your thoughts?
- id: word-haang4gaai1
  title: 行街
  level: 3
  examples:
    - words: 聽日 陪 我 去 行街 吖 。
      english: Come shopping with me tomorrow.
- id: word-zau6lai4
  title: 就嚟
  level: 3
  examples:
    - words: 我 部 電話 就嚟 冇 電 。
      english: My phone's about to die.
- id: word-pou2tung1waa2
  title: 普通話
  level: 1
  examples:
    - words: 廣東話 同 普通話 好 唔同 。
      english: Cantonese and Mandarin are very different.
- id: word-daan1ce1
  title: 單車
  level: 3
  examples:
    - words: 星期日 去 踩 單車 吖 。
      english: Let's go cycling on Sunday.
- id: word-daap3on3
  title: 答案
  level: 3
  examples:
    - words: 唔好 話[waa6] 個 答案 畀 我 知 住 。
      english: Don't tell me the answer just yet.
- id: word-sai3lou6
  title: 細路
  level: 3
  examples:
    - words: 佢 有 三 個 細路 。
      english: She's got three kids.
- id: word-hung4
  title: 紅
  level: 3
  examples:
    - words: 你 對 眼 點解 咁[gam3] 紅 嘅[ge2] ？
      english: Why are your eyes so red?
- id: word-ai2
  title: 矮
  level: 3
  examples:
    - words: 我 矮 過 我 細佬 。
      english: I'm shorter than my younger brother.
- id: word-cung1loeng4
  title: 沖涼
  level: 1
  examples:
    - words: 我 通常 夜晚 沖涼 。
      english: I usually shower at night.
- id: word-sing4gung1
  title: 成功
  level: 3
  examples:
    - words: 試 咗 三 次 ， 終於 成功 喇 。
      english: After three tries, it finally worked.
- id: word-ziu3gu3
  title: 照顧
  level: 3
  examples:
    - words: 你 要 照顧 好 自己 呀[aa3] 。
      english: Take good care of yourself.
- id: word-jing6zan1
  title: 認真
  level: 3
  examples:
    - words: 我 係 認真 㗎 。
      english: I'm serious.
- id: word-hung4sik1
  title: 紅色
  level: 1
  examples:
    - words: 紅色 嗰 架 小巴 去 邊 㗎 ？
      english: Where does that red minibus go?
- id: word-tong2
  title: 糖[tong2]
  level: 3
  examples:
    - words: 唔好 食 咁[gam3] 多 糖[tong2] 。
      english: Don't eat so many sweets.
- id: word-si6daan6
  title: 是但
  level: 3
  examples:
    - words: 是但 啦 ， 你 揀 。
      english: I don't mind. You choose.
- id: word-san1tai2
  title: 身體
  level: 3
  examples:
    - words: 祝 你 身體 健康 ！
      english: I wish you good health!
- id: word-gau3meng6
  title: 救命
  level: 1
  examples:
    - words: 救命 呀[aa3] ！ 有冇 人 呀[aa3] ？
      english: Help! Is anybody there?
- id: word-wu1zou1
  title: 污糟
  level: 3
  examples:
    - words: 你 對 手 好 污糟 。
      english: Your hands are filthy.
- id: word-pou3tau2
  title: 舖頭
  level: 1
  examples:
    - words: 嗰 間 舖頭 賣 咩 㗎 ？
      english: What does that shop sell?
- id: word-gin6hong1
  title: 健康
  level: 3
  examples:
    - words: 我 想 食 得 健康 啲 。
      english: I want to eat more healthily.
- id: word-caan1teng1
  title: 餐廳
  level: 1
  examples:
    - words: 呢[ni1] 間 餐廳 使唔使 訂位 㗎 ？
      english: Do you need to book at this restaurant?
- id: word-neoi5jan2
  title: 女人
  level: 1
  examples:
    - words: 頭先 有 個 女人 打 嚟 搵 你 。
      english: A woman rang for you just now.
- id: word-gon1zeng6
  title: 乾淨
  level: 3
  examples:
    - words: 呢[ni1] 隻 杯 唔 係 好 乾淨 。
      english: This glass isn't very clean.
- id: word-caa4caan1teng1
  title: 茶餐廳
  level: 1
  examples:
    - words: 我 成日 去 茶餐廳 食 早餐 。
      english: I often have breakfast at a cha chaan teng.
- id: word-hak1sik1
  title: 黑色
  level: 1
  examples:
    - words: 我 個 袋[doi2] 係 黑色 嘅 。
      english: My bag is black.
- id: word-haang4lou6
  title: 行路
  level: 1
  examples:
    - words: 行路 去 要 幾耐 呀[aa3] ？
      english: How long does it take on foot?
- id: word-sak1ce1
  title: 塞車
  level: 3
  examples:
    - words: 塞車 呀[aa3] ， 我 會 遲 十 分鐘 。
      english: I'm stuck in traffic, so I'll be ten minutes late.
- id: word-laang5hei3
  title: 冷氣
  level: 3
  examples:
    - words: 呢度 啲 冷氣 好 凍 。
      english: The air conditioning in here is freezing.
- id: word-caa4-tea
  title: 茶
  level: 1
  examples:
    - words: 幾 位[wai2] 飲 咩 茶 呀[aa3] ？
      english: What tea would you all like?
- id: word-siu2baa1
  title: 小巴
  level: 1
  examples:
    - words: 搭 小巴 快 過 搭 巴士 。
      english: The minibus is quicker than the bus.
- id: word-gei1coeng4
  title: 機場
  level: 1
  examples:
    - words: 我哋 幾 點 要 到[dou3] 機場 呀[aa3] ？
      english: What time do we need to be at the airport?
- id: word-saan1-close
  title: 閂
  level: 1
  examples:
    - words: 出街 記住 閂 冷氣 。
      english: Remember to turn off the air conditioning when you go out.
- id: word-hoi1wui2
  title: 開會
  level: 3
  examples:
    - words: 我 十 點 要 開會 。
      english: I've got a meeting at ten.
- id: word-paai4deoi2
  title: 排隊
  level: 1
  examples:
    - words: 係咪 喺 呢度 排隊 呀[aa3] ？
      english: Is this where we queue?
- id: word-zyu2
  title: 煮
  level: 1
  examples:
    - words: 今晚 我 煮 ， 你 想 食 咩 ？
      english: I'm cooking tonight. What do you fancy?
- id: word-jau6-right
  title: 右
  level: 1
  examples:
    - words: 出門口 轉[zyun3] 右 就 係 。
      english: Turn right out of the door and you're there.
- id: word-m4co3
  title: 唔錯
  level: 1
  examples:
    - words: 你 講 得 唔錯 喎 。
      english: You speak pretty well, you know.
- id: word-sing1kei4luk6
  title: 星期六
  level: 1
  examples:
    - words: 星期六 有冇 嘢 做 呀[aa3] ？
      english: Are you doing anything on Saturday?
- id: word-gai1
  title: 雞
  level: 1
  examples:
    - words: 唔該 要 半 隻 雞 。
      english: Half a chicken, please.
- id: word-ze1-umbrella
  title: 遮
  level: 1
  examples:
    - words: 帶 返 把 遮 啦 。
      english: You'd better take an umbrella.
- id: word-laat6
  title: 辣
  level: 1
  examples:
    - words: 呢個 辣 唔 辣 㗎 ？
      english: Is this spicy?
- id: word-fong3gung1
  title: 放工
  level: 1
  examples:
    - words: 你 今日 幾 點 放工 呀[aa3] ？
      english: What time do you finish work today?
- id: word-jing2soeng2
  title: 影相
  level: 1
  examples:
    - words: 唔該 ， 可唔可以 幫 我哋 影相 呀[aa3] ？
      english: Excuse me, could you take a photo of us?
- id: word-jau1sik1
  title: 休息
  level: 1
  examples:
    - words: 我哋 休息 一陣 啦 。
      english: Let's take a short break.
- id: word-sing1kei4jat6
  title: 星期日
  level: 1
  examples:
    - words: 我 星期日 同 屋企人 食飯 。
      english: I have a meal with my family on Sundays.
- id: word-jam2caa4
  title: 飲茶
  level: 1
  examples:
    - words: 聽日 朝早 去 唔 去 飲茶 呀[aa3] ？
      english: Do you fancy dim sum tomorrow morning?
- id: word-lau2
  title: 樓
  level: 1
  examples:
    - words: 你 住 幾多 樓 呀[aa3] ？
      english: Which floor do you live on?
- id: word-cing2man6
  title: 請問
  level: 1
  examples:
    - words: 請問 地鐵 站 喺 邊 呀[aa3] ？
      english: Excuse me, where's the MTR station?
- id: word-lok6jyu5
  title: 落雨
  level: 1
  examples:
    - words: 聽日 會 唔 會 落雨 呀[aa3] ？
      english: Is it going to rain tomorrow?
- id: word-ceoi4
  title: 除
  level: 3
  examples:
    - words: 使唔使 除 鞋 呀[aa3] ？
      english: Should I take my shoes off?
- id: word-zaam6
  title: 站
  level: 1
  examples:
    - words: 我 應該 喺 邊個 站 落 呀[aa3] ？
      english: Which stop should I get off at?
- id: word-cing2
  title: 請[cing2]
  level: 1
  examples:
    - words: 請[cing2] 坐 。
      english: Please have a seat.
- id: word-zung3
  title: 中[zung3]
  level: 3
  examples:
    - words: 你 估 中[zung3] 咗 ！
      english: You guessed it!
- id: word-zoi3gin3
  title: 再見
  level: 1
  examples:
    - words: 多謝 大家 ， 再見 。
      english: Thank you, everyone. Goodbye.
