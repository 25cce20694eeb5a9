- id: word-go2bin1
  title: 嗰邊
  level: 1
  examples:
    - words: 巴士站 喺 嗰邊 。
      english: The bus stop is over there.
- id: word-sin1zi3
  title: 先至
  level: 2
  examples:
    - words: 我 今日 先至 知 。
      english: I only found out today.
- id: word-saam1-clothes
  title: 衫
  level: 1
  examples:
    - words: 我 想 去 買 衫 。
      english: I want to go clothes shopping.
- id: word-cin4
  title: 前
  level: 2
  examples:
    - words: 我 兩 年 前 嚟 過 。
      english: I came here two years ago.
- id: word-zuk1
  title: 捉
  level: 2
  examples:
    - words: 我 隻 貓 唔 識 捉 老鼠 。
      english: My cat has no idea how to catch mice.
- id: word-sai2-spend
  title: 使
  level: 2
  examples:
    - words: 我 今日 使 咗 好多 錢 。
      english: I've spent a lot of money today.
- id: word-maan6maan2
  title: 慢慢
  level: 1
  examples:
    - words: 慢慢 講 ， 唔使 緊張 。
      english: Take your time. There's no need to be nervous.
- id: word-leoi5hang4
  title: 旅行
  level: 2
  examples:
    - words: 你 想 去 邊度 旅行 呀[aa3] ？
      english: Where would you like to go on holiday?
- id: word-meng2
  title: 名
  level: 1
  examples:
    - words: 你 有冇 中文 名 呀[aa3] ？
      english: Do you have a Chinese name?
- id: word-hei1mong6
  title: 希望
  level: 2
  examples:
    - words: 希望 聽日 唔好 落雨 啦 。
      english: I hope it doesn't rain tomorrow.
- id: word-zau1wai4
  title: 周圍
  level: 2
  examples:
    - words: 我 想 周圍 行[haang4] 下[haa5] 。
      english: I'd like to have a wander round.
- id: word-jit6
  title: 熱
  level: 1
  examples:
    - words: 小心 ， 杯 茶 好 熱 。
      english: Careful, the tea's very hot.
- id: word-tiu3
  title: 跳
  level: 2
  examples:
    - words: 隻 貓 跳 咗 上[soeng5] 張 枱 。
      english: The cat jumped onto the table.
- id: word-lei5jau4
  title: 理由
  level: 2
  examples:
    - words: 冇 理由 咁[gam3] 貴 㗎 。
      english: There's no reason for it to cost that much.
- id: word-sou3
  title: 數[sou3]
  level: 2
  examples:
    - words: 你 係咪 計 錯 數[sou3] 呀[aa3] ？
      english: Have you added it up wrong?
- id: word-caa1
  title: 差
  level: 2
  examples:
    - words: 仲 差 兩 蚊 。
      english: You're still two dollars short.
- id: word-sung3
  title: 送
  level: 2
  examples:
    - words: 我 送 你 返 屋企 啦 。
      english: I'll see you home.
- id: word-gu3si6
  title: 故事
  level: 2
  examples:
    - words: 講 個 故事 畀 我 聽 吖 。
      english: Tell me a story.
- id: word-soeng5heoi3
  title: 上去
  level: 2
  examples:
    - words: 我哋 行[haang4] 上去 啦 。
      english: Let's walk up.
- id: word-hai6mai6
  title: 係咪
  level: 1
  examples:
    - words: 你 係咪 陳 先生 呀[aa3] ？
      english: Are you Mr Chan?
- id: word-gwo3lai4
  title: 過嚟
  level: 2
  examples:
    - words: 你 過嚟 睇 下[haa5] 。
      english: Come over and have a look.
- id: word-gam2gok3
  title: 感覺
  level: 2
  examples:
    - words: 第一 日 返工 ， 感覺 點 呀[aa3] ？
      english: How did your first day at work feel?
- id: word-gong2je5
  title: 講嘢
  level: 2
  examples:
    - words: 佢 講嘢 好 快 。
      english: She talks very fast.
- id: word-dim2zi1
  title: 點知
  level: 2
  examples:
    - words: 我 諗住 去 游水 ， 點知 落雨 。
      english: I was planning to go swimming, but then it rained.
- id: word-so2wai6
  title: 所謂
  level: 2
  examples:
    - words: 佢 所謂 嘅 「 好 近 」 ， 要 行[haang4] 半 個 鐘 。
      english: His so-called short walk takes half an hour.
- id: word-faan1hok6
  title: 返學
  level: 1
  examples:
    - words: 聽日 唔使 返學 。
      english: There's no school tomorrow.
- id: word-ting4
  title: 停
  level: 2
  examples:
    - words: 唔該 喺 前面 停 。
      english: Please stop just ahead.
- id: word-fei1gei1
  title: 飛機
  level: 1
  examples:
    - words: 我 好 驚 搭 飛機 。
      english: I'm scared of flying.
- id: word-ming4baak6
  title: 明白
  level: 1
  examples:
    - words: 我 明白 你 嘅 意思 。
      english: I understand what you mean.
- id: word-haa6
  title: 下[haa6]
  level: 1
  examples:
    - words: 我 下[haa6] 個 月 搬屋 。
      english: I'm moving house next month.
- id: word-git3gwo2
  title: 結果
  level: 2
  examples:
    - words: 幾時 有 結果 呀[aa3] ？
      english: When will the results be out?
- id: word-ceoi4zo2
  title: 除咗
  level: 2
  examples:
    - words: 除咗 星期日 ， 我 日日 都 得 。
      english: I can do any day except Sunday.
- id: word-jyut6loeng6
  title: 月亮
  level: 2
  examples:
    - words: 今晚 個 月亮 好 圓 。
      english: The moon is so round tonight.
- id: word-jyun4cyun4
  title: 完全
  level: 2
  examples:
    - words: 我 完全 聽 唔 明 。
      english: I can't understand a word.
- id: word-san1-body
  title: 身
  level: 2
  examples:
    - words: 我 成[seng4] 身 都 濕 晒 。
      english: I'm soaked from head to toe.
- id: word-zaang1
  title: 爭
  level: 2
  examples:
    - words: 我 仲 爭 你 五 十 蚊 。
      english: I still owe you fifty dollars.
- id: word-je6maan5
  title: 夜晚
  level: 1
  examples:
    - words: 呢度 夜晚 好 靜 。
      english: It's very quiet here at night.
- id: word-aa3baa4
  title: 阿爸
  level: 2
  examples:
    - words: 我 阿爸 揸 的士 嘅 。
      english: My dad drives a taxi.
- id: word-gaak3lei4
  title: 隔籬
  level: 2
  examples:
    - words: 佢 住 喺 我 隔籬 。
      english: He lives next door to me.
- id: word-naam4zai2
  title: 男仔
  level: 1
  examples:
    - words: 嗰個 男仔 好 高 。
      english: That boy's very tall.
- id: word-gei1bun2soeng6
  title: 基本上
  level: 2
  examples:
    - words: 我 基本上 做 完 喇 。
      english: I've basically finished.
- id: word-ji3si1
  title: 意思
  level: 1
  examples:
    - words: 呢[ni1] 句 係 咩 意思 呀[aa3] ？
      english: What does this sentence mean?
- id: word-soeng6
  title: 上[soeng6]
  level: 1
  examples:
    - words: 我 上[soeng6] 個 星期 見 過 佢 。
      english: I saw her last week.
- id: word-wun6
  title: 換
  level: 2
  examples:
    - words: 換 件 大 啲 嘅 得 唔 得 呀[aa3] ？
      english: Could I exchange it for a bigger one?
- id: word-ling6
  title: 令
  level: 2
  examples:
    - words: 呢[ni1] 首 歌 令 我 諗起 屋企 。
      english: This song makes me think of home.
- id: word-ging6
  title: 勁
  level: 2
  examples:
    - words: 佢 踢波 好 勁 。
      english: He's brilliant at football.
- id: word-cing4fong3
  title: 情況
  level: 2
  examples:
    - words: 而家 情況 點 呀[aa3] ？
      english: How do things stand now?
- id: word-geoi3
  title: 句
  level: 2
  examples:
    - words: 教 我 講 幾 句 吖 。
      english: Teach me a few phrases.
- id: word-king1
  title: 傾
  level: 2
  examples:
    - words: 我 有 啲 嘢 想 同 你 傾 。
      english: There's something I'd like to talk to you about.
- id: word-sai3gaai3
  title: 世界
  level: 2
  examples:
    - words: 個 世界 真係 細 ！
      english: What a small world!
- id: word-fo1
  title: 科
  level: 2
  examples:
    - words: 你 最 鍾意 邊 科 呀[aa3] ？
      english: What's your favourite subject?
- id: word-haam3
  title: 喊
  level: 2
  examples:
    - words: 唔好 喊 啦 ， 冇事 嘅 。
      english: Don't cry. It'll be all right.
- id: word-lok6lai4
  title: 落嚟
  level: 2
  examples:
    - words: 我 喺 樓下 ， 你 落嚟 啦 。
      english: I'm downstairs. Come on down.
- id: word-daai6go3
  title: 大個
  level: 2
  examples:
    - words: 你 大個 想 做 咩 呀[aa3] ？
      english: What do you want to be when you grow up?
- id: word-hok6saang1
  title: 學生
  level: 1
  examples:
    - words: 呢[ni1] 班 有 三 十 個 學生 。
      english: There are thirty pupils in this class.
- id: word-gaai1
  title: 街
  level: 1
  examples:
    - words: 呢[ni1] 條 街 叫 咩 名 呀[aa3] ？
      english: What's this street called?
- id: word-tou5ngo6
  title: 肚餓
  level: 1
  examples:
    - words: 我 好 肚餓 ， 有冇 嘢食 呀[aa3] ？
      english: I'm starving. Is there anything to eat?
- id: word-dong1jin4
  title: 當然
  level: 2
  examples:
    - words: 我 當然 記得 你 啦 。
      english: Of course I remember you.
- id: word-syu6
  title: 樹
  level: 2
  examples:
    - words: 樹 上面 有 隻 雀仔 。
      english: There's a bird in the tree.
- id: word-zung1-middle
  title: 中
  level: 2
  examples:
    - words: 你 要 大 杯 定 中 杯 呀[aa3] ？
      english: Would you like a large or a medium?
- id: word-bui1
  title: 杯
  level: 1
  examples:
    - words: 飲 杯 茶 先 啦 。
      english: Have a cup of tea first.
- id: word-faat3sang1
  title: 發生
  level: 2
  examples:
    - words: 發生 咩 事 呀[aa3] ？
      english: What's happened?
- id: word-fong1min6
  title: 方面
  level: 2
  examples:
    - words: 呢[ni1] 方面 我 唔 係 好 熟 。
      english: I don't know much about that area.
- id: word-baau1
  title: 包
  level: 2
  examples:
    - words: 間 酒店 包 唔 包 早餐 㗎 ？
      english: Does the hotel include breakfast?
- id: word-jat6jat6
  title: 日日
  level: 2
  examples:
    - words: 我 日日 都 飲 咖啡 。
      english: I drink coffee every day.
- id: word-zaan6
  title: 賺
  level: 2
  examples:
    - words: 我 想 賺 多 啲 錢 。
      english: I want to earn more money.
- id: word-hoeng3
  title: 向
  level: 2
  examples:
    - words: 我 想 要 間 向 海 嘅 房 。
      english: I'd like a room facing the sea.
- id: word-naau6
  title: 鬧
  level: 2
  examples:
    - words: 我 又 畀 老細 鬧 。
      english: I got told off by the boss again.
- id: word-gam2-dare
  title: 敢
  level: 2
  examples:
    - words: 我 唔 敢 同 佢 講 。
      english: I daren't tell her.
- id: word-zi1-classifier
  title: 支
  level: 2
  examples:
    - words: 一 支 水 幾多 錢 呀[aa3] ？
      english: How much is a bottle of water?
- id: word-faan6
  title: 飯
  level: 1
  examples:
    - words: 唔該 要 多 碗 飯 。
      english: Another bowl of rice, please.
- id: word-zung2zi1
  title: 總之
  level: 2
  examples:
    - words: 總之 你 小心 啲 啦 。
      english: Anyway, just be careful.
- id: word-ceot1jin6
  title: 出現
  level: 2
  examples:
    - words: 你 終於 出現 喇 ！
      english: You've finally turned up!
- id: word-mei6bit1
  title: 未必
  level: 2
  examples:
    - words: 我 聽日 未必 得閒 。
      english: I may not be free tomorrow.
- id: word-fan1zung1
  title: 分鐘
  level: 1
  examples:
    - words: 我 五 分鐘 就 到[dou3] 。
      english: I'll be there in five minutes.
- id: word-zau6syun3
  title: 就算
  level: 2
  examples:
    - words: 就算 落雨 我 都 會 去 。
      english: I'll go even if it rains.
- id: word-paak3
  title: 拍
  level: 2
  examples:
    - words: 呢[ni1] 套 戲 喺 香港 拍 㗎 。
      english: This film was shot in Hong Kong.
- id: word-lau4
  title: 留
  level: 2
  examples:
    - words: 幫 我 留 個 位[wai2] 吖 。
      english: Save me a seat, will you?
- id: word-bun2san1
  title: 本身
  level: 2
  examples:
    - words: 份 工 本身 唔 難 ， 不過 好 悶 。
      english: The job itself isn't hard, but it's boring.
- id: word-zaa1
  title: 揸
  level: 2
  examples:
    - words: 你 識 唔 識 揸 車 呀[aa3] ？
      english: Can you drive?
- id: word-waak6
  title: 畫[waak6]
  level: 2
  examples:
    - words: 你 畫[waak6] 得 好 靚 。
      english: You draw beautifully.
- id: word-mun6
  title: 悶
  level: 2
  examples:
    - words: 成日 喺 屋企 好 悶 。
      english: It's boring being at home all day.
- id: word-jap6heoi3
  title: 入去
  level: 2
  examples:
    - words: 我哋 入去 坐 啦 。
      english: Let's go in and sit down.
- id: word-daai6lou2
  title: 大佬
  level: 2
  examples:
    - words: 我 大佬 結 咗 婚 喇 。
      english: My elder brother's married.
- id: word-hang2
  title: 肯
  level: 2
  examples:
    - words: 個 仔 唔 肯 食 菜 。
      english: My son won't eat his vegetables.
- id: word-lei5
  title: 理
  level: 2
  examples:
    - words: 唔好 理 佢 。
      english: Take no notice of him.
- id: word-din6nou5
  title: 電腦
  level: 1
  examples:
    - words: 可唔可以 借 部 電腦 用 下[haa5] 呀[aa3] ？
      english: Could I borrow your computer for a moment?
- id: word-hou2tai2
  title: 好睇
  level: 1
  examples:
    - words: 有 咩 戲 好睇 呀[aa3] ？
      english: Are there any good films on?
- id: word-m4gin3
  title: 唔見
  level: 2
  examples:
    - words: 我 唔見 咗 個 銀包 。
      english: I've lost my wallet.
- id: word-cou5
  title: 儲
  level: 2
  examples:
    - words: 我 儲 緊 錢 去 旅行 。
      english: I'm saving up for a holiday.
- id: word-sam1-heart
  title: 心
  level: 2
  examples:
    - words: 我 個 心 跳 得 好 快 。
      english: My heart's racing.
- id: word-hei3
  title: 戲
  level: 2
  examples:
    - words: 今晚 去 唔 去 睇 戲 呀[aa3] ？
      english: Do you fancy a film tonight?
- id: word-hou2waan2
  title: 好玩
  level: 1
  examples:
    - words: 香港 有 咩 好玩 呀[aa3] ？
      english: What is there to do for fun in Hong Kong?
- id: word-gan1
  title: 跟
  level: 2
  examples:
    - words: 呢邊 ， 跟 我 嚟 吖 。
      english: This way. Follow me.
- id: word-gwaa3-hang
  title: 掛
  level: 2
  examples:
    - words: 我 好 掛 住 你 。
      english: I really miss you.
- id: word-uk1
  title: 屋
  level: 1
  examples:
    - words: 呢[ni1] 間 屋 有 兩 間 房 。
      english: This flat has two bedrooms.
- id: word-zou6je5
  title: 做嘢
  level: 2
  examples:
    - words: 佢 喺 銀行 做嘢 。
      english: She works in a bank.
- id: word-hei2maa5
  title: 起碼
  level: 2
  examples:
    - words: 起碼 要 等 半 個 鐘 。
      english: It's at least a half-hour wait.
- id: word-nau1
  title: 嬲
  level: 2
  examples:
    - words: 你 係咪 嬲 我 呀[aa3] ？
      english: Are you cross with me?
- id: word-hau6mei1
  title: 後尾
  level: 2
  examples:
    - words: 後尾 你哋 去 咗 邊 呀[aa3] ？
      english: Where did you go in the end?
