- id: word-zeoi1
  title: 追
  level: 2
  examples:
    - words: 唔好 追 喇 ， 等 下[haa6] 一 班 啦 。
      english: Don't run after it. Let's wait for the next one.
- id: word-gam6
  title: 撳
  level: 2
  examples:
    - words: 唔該 幫 我 撳 八 樓 。
      english: Could you press eight for me?
- id: word-gwok3gaa1
  title: 國家
  level: 2
  examples:
    - words: 你 去 過 幾多 個 國家 呀[aa3] ？
      english: How many countries have you been to?
- id: word-dei6tit3
  title: 地鐵
  level: 1
  examples:
    - words: 地鐵 幾 點 收 車 呀[aa3] ？
      english: What time does the MTR stop running?
- id: word-hau6min6
  title: 後面
  level: 1
  examples:
    - words: 後面 仲有 位[wai2] 坐 。
      english: There are still seats at the back.
- id: word-leng3neoi2
  title: 靚女
  level: 2
  examples:
    - words: 靚女 ， 要 啲 咩 呀[aa3] ？
      english: What can I get you, love?
- id: word-jat1bun1
  title: 一般
  level: 2
  examples:
    - words: 舖頭 一般 十 一 點 先 開門 。
      english: Shops generally don't open until eleven.
- id: word-seng2
  title: 醒
  level: 2
  examples:
    - words: 我 今日 五 點 就 醒 咗 。
      english: I was awake by five this morning.
- id: word-san1man2
  title: 新聞
  level: 2
  examples:
    - words: 你 有冇 睇 今日 啲 新聞 呀[aa3] ？
      english: Have you seen today's news?
- id: word-tou5
  title: 肚
  level: 2
  examples:
    - words: 我 個 肚 好 痛 。
      english: I've got a bad stomach ache.
- id: word-kap1
  title: 吸
  level: 2
  examples:
    - words: 慢慢 吸 一 啖 氣 。
      english: Take a slow breath in.
- id: word-zeoi3hou2
  title: 最好
  level: 2
  examples:
    - words: 你 最好 早 啲 訂位 。
      english: You'd better book a table early.
- id: word-fuk6mou6
  title: 服務
  level: 2
  examples:
    - words: 呢[ni1] 間 酒店 服務 好 好 。
      english: The service at this hotel is very good.
- id: word-bat1lau1
  title: 不嬲
  level: 2
  examples:
    - words: 我 不嬲 都 唔 食 辣 。
      english: I've never been one for spicy food.
- id: word-m4tung1
  title: 唔通
  level: 2
  examples:
    - words: 冇 人 聽 電話 ， 唔通 佢 瞓 咗 ？
      english: There's no answer. Could she have gone to bed?
- id: word-daai3-wear
  title: 戴
  level: 2
  examples:
    - words: 戴 眼鏡 嗰個 係 我 哥哥 。
      english: The one wearing glasses is my brother.
- id: word-waan4ging2
  title: 環境
  level: 2
  examples:
    - words: 呢度 環境 唔錯 ， 又 靜 又 乾淨 。
      english: It's a nice area, quiet and clean.
- id: word-tek3bo1
  title: 踢波
  level: 2
  examples:
    - words: 我 星期日 約 咗 人 踢波 。
      english: I've arranged to play football on Sunday.
- id: word-zi2jiu3
  title: 只要
  level: 2
  examples:
    - words: 只要 你 開心 就 得 喇 。
      english: As long as you're happy, that's all that matters.
- id: word-zung6jiu3
  title: 重要
  level: 2
  examples:
    - words: 呢[ni1] 件 事 對 我 好 重要 。
      english: This is very important to me.
- id: word-tung3
  title: 痛
  level: 1
  examples:
    - words: 你 邊度 痛 呀[aa3] ？
      english: Where does it hurt?
- id: word-gan2zoeng1
  title: 緊張
  level: 2
  examples:
    - words: 我 一 講 廣東話 就 緊張 。
      english: I get nervous whenever I speak Cantonese.
- id: word-hing1fan5
  title: 興奮
  level: 2
  examples:
    - words: 個 仔 興奮 到[dou3] 瞓 唔 到[dou2] 。
      english: My son's too excited to sleep.
- id: word-cyun4
  title: 全
  level: 2
  examples:
    - words: 全 公司 都 知 喇 。
      english: The whole office knows.
- id: word-ci3ci3
  title: 次次
  level: 2
  examples:
    - words: 佢 次次 都 叫 一樣 嘅 嘢 。
      english: He orders the same thing every time.
- id: word-beng6
  title: 病
  level: 1
  examples:
    - words: 佢 病 咗 三 日 。
      english: She's been ill for three days.
- id: word-hing3ceoi3
  title: 興趣
  level: 2
  examples:
    - words: 你 有冇 興趣 一齊 去 呀[aa3] ？
      english: Would you be interested in coming along?
- id: word-wun2
  title: 碗
  level: 1
  examples:
    - words: 唔該 畀 多 個 碗 。
      english: Could we have another bowl, please?
- id: word-bun2loi4
  title: 本來
  level: 2
  examples:
    - words: 我 本來 唔 想 嚟 㗎 。
      english: I didn't want to come at first.
- id: word-gaan2daan1
  title: 簡單
  level: 2
  examples:
    - words: 好 簡單 ， 我 教 你 。
      english: It's simple. I'll show you.
- id: word-tin1hei3
  title: 天氣
  level: 1
  examples:
    - words: 聽日 天氣 點 呀[aa3] ？
      english: What's the weather going to be like tomorrow?
- id: word-zaap6zi3
  title: 雜誌
  level: 2
  examples:
    - words: 我 買 咗 本 雜誌 上[soeng5] 機 睇 。
      english: I bought a magazine to read on the plane.
- id: word-deng6
  title: 訂
  level: 2
  examples:
    - words: 我 想 訂 今晚 七 點 ， 四 位[wai2] 。
      english: I'd like to book for four people at seven tonight.
- id: word-gaai2sik1
  title: 解釋
  level: 2
  examples:
    - words: 你 聽 我 解釋 先 。
      english: Let me explain first.
- id: word-ngaau5
  title: 咬
  level: 2
  examples:
    - words: 我 畀 蚊 咬 。
      english: I've been bitten by a mosquito.
- id: word-saang1ji3
  title: 生意
  level: 2
  examples:
    - words: 最近 生意 好 唔 好 呀[aa3] ？
      english: How's business these days?
- id: word-syun4
  title: 船
  level: 1
  examples:
    - words: 我 鍾意 搭 船 多 過 搭 地鐵 。
      english: I prefer the ferry to the MTR.
- id: word-sik6mat6
  title: 食物
  level: 2
  examples:
    - words: 你 有冇 對 咩 食物 敏感 呀[aa3] ？
      english: Are you allergic to any foods?
- id: word-fung1-classifier
  title: 封
  level: 2
  examples:
    - words: 有 封 信 係 畀 你 嘅 。
      english: There's a letter for you.
- id: word-maai4lai4
  title: 埋嚟
  level: 2
  examples:
    - words: 埋嚟 睇 ， 埋嚟 揀 ！
      english: Come and look, come and take your pick!
- id: word-ji6-easy
  title: 易
  level: 2
  examples:
    - words: 講 就 易 ， 做 就 難 。
      english: That's easier said than done.
- id: word-je5sik6
  title: 嘢食
  level: 1
  examples:
    - words: 我 去 買 啲 嘢食 。
      english: I'm going to get something to eat.
- id: word-hap6
  title: 盒
  level: 2
  examples:
    - words: 我 買 咗 盒 朱古力 畀 你 。
      english: I've bought you a box of chocolates.
- id: word-hoi1tau4
  title: 開頭
  level: 2
  examples:
    - words: 開頭 係 難 啲 㗎 喇 。
      english: It's bound to be harder at first.
- id: word-hing1
  title: 興
  level: 2
  examples:
    - words: 今年 好 興 呢個 顏色 。
      english: This colour is really in this year.
- id: word-sou2
  title: 數[sou2]
  level: 2
  examples:
    - words: 你 數[sou2] 下[haa5] 啱 唔 啱 。
      english: Count it and see if it's right.
- id: word-bo3
  title: 播
  level: 2
  examples:
    - words: 電視 播 緊 咩 呀[aa3] ？
      english: What's on TV?
- id: word-leng3zai2
  title: 靚仔
  level: 2
  examples:
    - words: 佢 細佬 好 靚仔 。
      english: Her younger brother's very good-looking.
- id: word-ci4di1
  title: 遲啲
  level: 2
  examples:
    - words: 遲啲 再 講 啦 。
      english: Let's talk about it later.
- id: word-maa4maa4
  title: 嫲嫲
  level: 1
  examples:
    - words: 我 細個 同 嫲嫲 一齊 住 。
      english: I lived with my grandma when I was little.
- id: word-caau2
  title: 炒
  level: 3
  examples:
    - words: 我 炒 個 菜 就 食 得 。
      english: I'll just stir-fry some greens and then we can eat.
- id: word-bou3
  title: 報
  level: 3
  examples:
    - words: 我 報 咗 個 廣東話 班 。
      english: I've signed up for a Cantonese class.
- id: word-fuk1
  title: 覆
  level: 3
  examples:
    - words: 我 聽日 覆 你 。
      english: I'll get back to you tomorrow.
- id: word-do1sou3
  title: 多數
  level: 3
  examples:
    - words: 星期日 我 多數 喺 屋企 。
      english: I'm mostly at home on Sundays.
- id: word-zap1
  title: 執
  level: 3
  examples:
    - words: 你 執 好 行李 未 呀[aa3] ？
      english: Have you finished packing?
- id: word-mau5
  title: 某
  level: 3
  examples:
    - words: 某 啲 舖頭 淨係 收 現金 。
      english: Certain shops only take cash.
- id: word-je6
  title: 夜
  level: 3
  examples:
    - words: 咁[gam3] 夜 仲未 瞓 呀[aa4] ？
      english: Still up this late?
- id: word-jap6lai4
  title: 入嚟
  level: 3
  examples:
    - words: 入嚟 坐 啦 。
      english: Come in and sit down.
- id: word-caan1
  title: 餐
  level: 3
  examples:
    - words: 呢[ni1] 餐 我 請[ceng2] 。
      english: This meal's on me.
- id: word-gam1maan5
  title: 今晚
  level: 1
  examples:
    - words: 我 今晚 唔 返嚟 食飯 。
      english: I won't be home for dinner tonight.
- id: word-saai1
  title: 嘥
  level: 3
  examples:
    - words: 唔好 嘥 時間 喇 。
      english: Stop wasting time.
- id: word-daa2din6waa2
  title: 打電話
  level: 1
  examples:
    - words: 我 出去 打電話 畀 佢 。
      english: I'll step outside and phone her.
- id: word-luk6-record
  title: 錄
  level: 3
  examples:
    - words: 我 可唔可以 錄 低 你 把 聲 呀[aa3] ？
      english: May I record your voice?
- id: word-baa2
  title: 把
  level: 3
  examples:
    - words: 呢[ni1] 把 遮 係咪 你 㗎 ？
      english: Is this your umbrella?
- id: word-ji1sang1
  title: 醫生
  level: 1
  examples:
    - words: 你 睇 咗 醫生 未 呀[aa3] ？
      english: Have you seen a doctor?
- id: word-min6cin4
  title: 面前
  level: 3
  examples:
    - words: 唔好 喺 佢 面前 講 呢[ni1] 件 事 。
      english: Don't mention this in front of him.
- id: word-daa2hoi1
  title: 打開
  level: 3
  examples:
    - words: 打開 嚟 睇 下[haa5] 啦 。
      english: Open it and have a look.
- id: word-cai4
  title: 齊
  level: 3
  examples:
    - words: 齊 人 未 呀[aa3] ？
      english: Is everyone here?
- id: word-siu1sat1
  title: 消失
  level: 3
  examples:
    - words: 好多 舊 舖頭 都 消失 咗 。
      english: A lot of the old shops have disappeared.
- id: word-san1bin1
  title: 身邊
  level: 3
  examples:
    - words: 我 身邊 啲 朋友 都 結 晒 婚 。
      english: All my friends have got married.
- id: word-zung1tau4
  title: 鐘頭
  level: 3
  examples:
    - words: 我 瞓 咗 十 個 鐘頭 。
      english: I slept for ten hours.
- id: word-syu2gaa3
  title: 暑假
  level: 3
  examples:
    - words: 你 暑假 會 去 邊 呀[aa3] ？
      english: Where are you going in the summer holidays?
- id: word-sin3
  title: 線
  level: 3
  examples:
    - words: 去 機場 要 搭 邊 條 線 呀[aa3] ？
      english: Which line do I take for the airport?
- id: word-mou5co3
  title: 冇錯
  level: 3
  examples:
    - words: 冇錯 ， 就 係 呢度 。
      english: That's right, this is the place.
- id: word-sam1-deep
  title: 深
  level: 3
  examples:
    - words: 呢度 啲 水 好 深 。
      english: The water's very deep here.
- id: word-lou5baan2
  title: 老闆
  level: 3
  examples:
    - words: 老闆 ， 平 啲 得 唔 得 呀[aa3] ？
      english: Can you do it any cheaper, boss?
- id: word-zo6
  title: 座
  level: 3
  examples:
    - words: 你 住 喺 邊 座 呀[aa3] ？
      english: Which block do you live in?
- id: word-fung1-wind
  title: 風
  level: 3
  examples:
    - words: 今日 好 大 風 。
      english: It's very windy today.
- id: word-jau5cin2
  title: 有錢
  level: 3
  examples:
    - words: 佢 屋企 好 有錢 。
      english: Her family's very well off.
- id: word-mo2
  title: 摸
  level: 3
  examples:
    - words: 我 可唔可以 摸 下[haa5] 你 隻 狗 呀[aa3] ？
      english: May I stroke your dog?
- id: word-baak3baak3
  title: 伯伯
  level: 3
  examples:
    - words: 伯伯 ， 你 坐 啦 。
      english: Please have my seat, sir.
- id: word-ji1ji1
  title: 姨姨
  level: 3
  examples:
    - words: 快啲 多謝 姨姨 啦 。
      english: Go on, say thank you to Auntie.
- id: word-gon2
  title: 趕
  level: 3
  examples:
    - words: 唔好意思 ， 我 趕 時間 。
      english: Sorry, I'm in a hurry.
- id: word-dou3dai2
  title: 到底
  level: 3
  examples:
    - words: 你 到底 去 唔 去 㗎 ？
      english: So are you going or not?
- id: word-gaa3-price
  title: 價
  level: 3
  examples:
    - words: 呢個 價 已經 好 平 㗎 喇 。
      english: That's already a very good price.
- id: word-bik1
  title: 迫
  level: 3
  examples:
    - words: 朝早 啲 地鐵 好 迫 。
      english: The MTR is packed in the morning.
- id: word-lik6
  title: 力
  level: 3
  examples:
    - words: 我 肚餓 到[dou3] 冇 晒 力 。
      english: I'm so hungry that I've got no strength left.
- id: word-hou2jan4
  title: 好人
  level: 3
  examples:
    - words: 你 真係 好人 。
      english: That's so kind of you.
- id: word-sek6tau4
  title: 石頭
  level: 3
  examples:
    - words: 個 麵包 硬 過 石頭 。
      english: This bun is as hard as a rock.
- id: word-toi2
  title: 枱
  level: 1
  examples:
    - words: 我哋 想 要 張 大 啲 嘅 枱 。
      english: We'd like a bigger table.
- id: word-gwaan1hai6
  title: 關係
  level: 3
  examples:
    - words: 我 同 屋企人 關係 好 好 。
      english: I get on very well with my family.
- id: word-zing3soeng4
  title: 正常
  level: 3
  examples:
    - words: 開頭 講 錯 好 正常 。
      english: It's normal to make mistakes at first.
- id: word-soeng5tong4
  title: 上堂
  level: 3
  examples:
    - words: 我 要 去 上堂 喇 。
      english: I've got to go to class.
- id: word-haak3
  title: 嚇
  level: 3
  examples:
    - words: 你 嚇 死 我 喇 ！
      english: You scared the life out of me!
- id: word-mong4
  title: 忙
  level: 1
  examples:
    - words: 我 呢個 星期 好 忙 。
      english: I'm very busy this week.
- id: word-dak6dang1
  title: 特登
  level: 3
  examples:
    - words: 對唔住 ， 我 唔 係 特登 㗎 。
      english: Sorry, I didn't do it on purpose.
- id: word-so2si4
  title: 鎖匙
  level: 1
  examples:
    - words: 你 有冇 見 過 我 條 鎖匙 呀[aa3] ？
      english: Have you seen my key?
- id: word-mei6-taste
  title: 味
  level: 3
  examples:
    - words: 你 想 要 咩 味 呀[aa3] ？
      english: Which flavour would you like?
- id: word-on1wai3
  title: 安慰
  level: 3
  examples:
    - words: 我 唔 知 點 安慰 佢 好 。
      english: I don't know how to comfort her.
- id: word-cung1ming4
  title: 聰明
  level: 3
  examples:
    - words: 你 個 女[neoi2] 好 聰明 。
      english: Your daughter's very bright.
