- id: word-soeng6min6
  title: 上面
  level: 1
  examples:
    - words: 本 書 喺 張 枱 上面 。
      english: The book's on the table.
- id: word-gei2do1
  title: 幾多
  level: 1
  examples:
    - words: 你 要 幾多 個 呀[aa3] ？
      english: How many do you want?
- id: word-syu1-book
  title: 書
  level: 1
  examples:
    - words: 我 買 咗 本 書 。
      english: I bought a book.
- id: word-bin3
  title: 變
  level: 1
  examples:
    - words: 香港 變 咗 好多 。
      english: Hong Kong has changed a lot.
- id: word-ding6
  title: 定
  level: 1
  examples:
    - words: 你 要 凍 定 熱 呀[aa3] ？
      english: Would you like it iced or hot?
- id: word-deoi3m4zyu6
  title: 對唔住
  level: 1
  examples:
    - words: 對唔住 ， 係 我 錯 。
      english: I'm sorry, it's my fault.
- id: word-man6tai4
  title: 問題
  level: 1
  examples:
    - words: 冇 問題 ！
      english: No problem!
- id: word-zing2
  title: 整
  level: 1
  examples:
    - words: 呢個 蛋糕 係 我 整 嘅 。
      english: I made this cake.
- id: word-zing6hai6
  title: 淨係
  level: 1
  examples:
    - words: 我 淨係 識 講 少少 。
      english: I can only speak a little.
- id: word-pang4jau5
  title: 朋友
  level: 1
  examples:
    - words: 我 約 咗 朋友 食飯 。
      english: I'm meeting a friend for a meal.
- id: word-lok6
  title: 落
  level: 1
  examples:
    - words: 我 下[haa6] 個 站 落 。
      english: I'm getting off at the next stop.
- id: word-fong3
  title: 放
  level: 1
  examples:
    - words: 放 喺 呢度 得 喇 。
      english: Just put it here.
- id: word-zung2
  title: 種
  level: 1
  examples:
    - words: 你 鍾意 邊 種 茶 呀[aa3] ？
      english: Which kind of tea do you like?
- id: word-gau3-enough
  title: 夠
  level: 1
  examples:
    - words: 夠 喇 ， 唔該 。
      english: That's enough, thanks.
- id: word-fan6
  title: 份
  level: 1
  examples:
    - words: 我 好 鍾意 呢[ni1] 份 工 。
      english: I really like this job.
- id: word-daa2
  title: 打
  level: 1
  examples:
    - words: 到[dou3] 咗 就 打 畀 我 啦 。
      english: Ring me when you get there.
- id: word-m4hou2ji3si1
  title: 唔好意思
  level: 1
  examples:
    - words: 唔好意思 ， 我 遲 咗 。
      english: Sorry I'm late.
- id: word-ji2
  title: 咦
  level: 1
  examples:
    - words: 咦 ， 你 都 喺度 嘅[ge2] ？
      english: Oh, you're here too?
- id: word-si4gaan3
  title: 時間
  level: 1
  examples:
    - words: 我哋 仲有 時間 。
      english: We've still got time.
- id: word-wai2-seat
  title: 位[wai2]
  level: 1
  examples:
    - words: 呢個 位[wai2] 有冇 人 坐 呀[aa3] ？
      english: Is anyone sitting here?
- id: word-jat1di1
  title: 一啲
  level: 1
  examples:
    - words: 我 一啲 都 唔 攰 。
      english: I'm not tired at all.
- id: word-gwai3
  title: 貴
  level: 1
  examples:
    - words: 香港 啲 樓 好 貴 。
      english: Flats in Hong Kong are very expensive.
- id: word-zoeng1-object-marker
  title: 將
  level: 1
  examples:
    - words: 幫 我 將 張 枱 搬 過去 吖 。
      english: Help me move the table over there.
- id: word-paau2
  title: 跑
  level: 1
  examples:
    - words: 佢 跑 得 好 快 。
      english: She runs very fast.
- id: word-m4gan2jiu3
  title: 唔緊要
  level: 1
  examples:
    - words: 唔緊要 ， 下次 啦 。
      english: Never mind, maybe next time.
- id: word-jat1joeng6
  title: 一樣
  level: 1
  examples:
    - words: 我 要 一樣 嘅 。
      english: I'll have the same.
- id: word-tim1
  title: 添
  level: 1
  examples:
    - words: 我 唔記得 帶 電話 添 ！
      english: Oh no, I've forgotten my phone!
- id: word-gwong2dung1waa2
  title: 廣東話
  level: 1
  examples:
    - words: 呢個 用 廣東話 點 講 呀[aa3] ？
      english: How do you say this in Cantonese?
- id: word-syun3
  title: 算
  level: 1
  examples:
    - words: 五 十 蚊 唔 算 貴 。
      english: Fifty dollars isn't what I'd call expensive.
- id: word-sai3
  title: 細
  level: 1
  examples:
    - words: 有冇 細 啲 㗎 ？
      english: Have you got a smaller one?
- id: word-daap3-answer
  title: 答
  level: 1
  examples:
    - words: 你 仲未 答 我 。
      english: You still haven't answered me.
- id: word-hei2
  title: 起
  level: 1
  examples:
    - words: 隔籬 起 緊 新 樓 。
      english: They're building new flats next door.
- id: word-jam2
  title: 飲
  level: 1
  examples:
    - words: 你 飲 唔 飲 茶 呀[aa3] ？
      english: Would you like some tea?
- id: word-siu2siu2
  title: 少少
  level: 1
  examples:
    - words: 可唔可以 平 少少 呀[aa3] ？
      english: Could you make it a little cheaper?
- id: word-jap6
  title: 入
  level: 1
  examples:
    - words: 請問 喺 邊度 入 呀[aa3] ？
      english: Excuse me, where's the way in?
- id: word-sau2-hand
  title: 手
  level: 1
  examples:
    - words: 洗 咗 手 未 呀[aa3] ？
      english: Have you washed your hands?
- id: word-hoeng1gong2
  title: 香港
  level: 1
  examples:
    - words: 我 第一 次 嚟 香港 。
      english: It's my first time in Hong Kong.
- id: word-ai1jaa3
  title: 哎呀
  level: 1
  examples:
    - words: 哎呀 ， 搭 錯 車 ！
      english: Oh no, we're on the wrong bus!
- id: word-dei6fong1
  title: 地方
  level: 1
  examples:
    - words: 呢個 地方 好 靜 。
      english: This place is very quiet.
- id: word-go2zan6
  title: 嗰陣
  level: 1
  examples:
    - words: 你 打 嚟 嗰陣 ， 我 瞓 咗 。
      english: I was asleep when you rang.
- id: word-maai6
  title: 賣
  level: 1
  examples:
    - words: 你哋 有冇 遮 賣 呀[aa3] ？
      english: Do you sell umbrellas?
- id: word-noi6
  title: 耐
  level: 1
  examples:
    - words: 點解 要 等 咁[gam3] 耐 呀[aa3] ？
      english: Why is the wait so long?
- id: word-san1-new
  title: 新
  level: 1
  examples:
    - words: 我 換 咗 部 新 電話 。
      english: I've got a new phone.
- id: word-ci3so2
  title: 廁所
  level: 1
  examples:
    - words: 請問 廁所 喺 邊度 呀[aa3] ？
      english: Excuse me, where's the toilet?
- id: word-zik1hak1
  title: 即刻
  level: 1
  examples:
    - words: 我 即刻 過嚟 。
      english: I'll come over right away.
- id: word-ji4
  title: 而
  level: 1
  examples:
    - words: 我 鍾意 夏天 ， 而 佢 就 鍾意 冬天 。
      english: I like summer, whereas she likes winter.
- id: word-gin6
  title: 件
  level: 1
  examples:
    - words: 我 想 試 下[haa5] 呢[ni1] 件 衫 。
      english: I'd like to try this top on.
- id: word-go4go1
  title: 哥哥
  level: 1
  examples:
    - words: 我 哥哥 大 我 兩 歲 。
      english: My brother's two years older than me.
- id: word-bei2gaau3
  title: 比較
  level: 1
  examples:
    - words: 搭 巴士 比較 平 。
      english: It's cheaper to take the bus.
- id: word-se2
  title: 寫
  level: 1
  examples:
    - words: 你 個 名 點 寫 呀[aa3] ？
      english: How do you write your name?
- id: word-ni1dou6
  title: 呢度
  level: 1
  examples:
    - words: 呢度 可唔可以 影相 呀[aa3] ？
      english: Can I take photos here?
- id: word-hou2sik6
  title: 好食
  level: 1
  examples:
    - words: 呢度 有 咩 好食 呀[aa3] ？
      english: What's good to eat here?
- id: word-dai6jat1
  title: 第一
  level: 1
  examples:
    - words: 今日 係 我 第一 日 返工 。
      english: Today's my first day at work.
- id: word-si3
  title: 試
  level: 1
  examples:
    - words: 你 試 下[haa5] 啦 。
      english: Give it a try.
- id: word-po4po2
  title: 婆婆
  level: 1
  examples:
    - words: 我 婆婆 八 十 歲 喇 。
      english: My grandma is eighty now.
- id: word-leoi5min6
  title: 裏面
  level: 1
  examples:
    - words: 個 袋[doi2] 裏面 有 咩 呀[aa3] ？
      english: What's in the bag?
- id: word-ji5cin4
  title: 以前
  level: 1
  examples:
    - words: 我 以前 喺 呢度 住 。
      english: I used to live here.
- id: word-ting1jat6
  title: 聽日
  level: 1
  examples:
    - words: 你 聽日 有冇 時間 呀[aa3] ？
      english: Have you got time tomorrow?
- id: word-zai2
  title: 仔
  level: 1
  examples:
    - words: 我 個 仔 今年 五 歲 。
      english: My son is five this year.
- id: word-seoi2
  title: 水
  level: 1
  examples:
    - words: 有冇 熱 水 呀[aa3] ？
      english: Is there any hot water?
- id: word-jyut6-month
  title: 月
  level: 1
  examples:
    - words: 我 嚟 咗 兩 個 月 。
      english: I've been here for two months.
- id: word-gung1si1
  title: 公司
  level: 1
  examples:
    - words: 我 公司 喺 附近 。
      english: My office is nearby.
- id: word-zeoi3hau6
  title: 最後
  level: 1
  examples:
    - words: 呢個 係 最後 一 個 喇 。
      english: This is the last one.
- id: word-naan4
  title: 難
  level: 1
  examples:
    - words: 中文 字 好 難 寫 。
      english: Chinese characters are hard to write.
- id: word-sei3
  title: 四
  level: 1
  examples:
    - words: 我 屋企 有 四 個 人 。
      english: There are four people in my family.
- id: word-ling6ngoi6
  title: 另外
  level: 1
  examples:
    - words: 我哋 去 另外 一 間 啦 。
      english: Let's try another place.
- id: word-jau5si4
  title: 有時
  level: 1
  examples:
    - words: 我 有時 行路 返工 。
      english: I sometimes walk to work.
- id: word-cam4jat6
  title: 尋日
  level: 1
  examples:
    - words: 你 尋日 去 咗 邊 呀[aa3] ？
      english: Where did you go yesterday?
- id: word-bou6-classifier
  title: 部
  level: 1
  examples:
    - words: 我 部 電腦 好 慢 。
      english: My computer's very slow.
- id: word-ceng2
  title: 請[ceng2]
  level: 1
  examples:
    - words: 今日 我 請[ceng2] 你 食飯 。
      english: The meal's on me today.
- id: word-sau1
  title: 收
  level: 1
  examples:
    - words: 你哋 收 唔 收 八達通 呀[aa3] ？
      english: Do you take Octopus cards?
- id: word-tau4
  title: 頭
  level: 1
  examples:
    - words: 我 個 頭 好 痛 。
      english: I've got a bad headache.
- id: word-bun2
  title: 本
  level: 1
  examples:
    - words: 借 呢[ni1] 本 書 畀 我 吖 。
      english: Lend me this book, will you?
- id: word-gai3zuk6
  title: 繼續
  level: 1
  examples:
    - words: 我哋 聽日 繼續 。
      english: We'll carry on tomorrow.
- id: word-zoek3
  title: 着[zoek3]
  level: 1
  examples:
    - words: 着[zoek3] 多 件 衫 啦 。
      english: Put another layer on.
- id: word-gau2-nine
  title: 九
  level: 1
  examples:
    - words: 我 九 點 返工 。
      english: I start work at nine.
- id: word-zi1cin4
  title: 之前
  level: 1
  examples:
    - words: 走 之前 記得 閂 窗 。
      english: Remember to shut the windows before you leave.
- id: word-hok6
  title: 學
  level: 1
  examples:
    - words: 你 學 咗 幾耐 呀[aa3] ？
      english: How long have you been learning?
- id: word-din6waa2
  title: 電話
  level: 1
  examples:
    - words: 你 電話 幾多 號 呀[aa3] ？
      english: What's your phone number?
- id: word-ling4
  title: 零
  level: 1
  examples:
    - words: 我 住 三 零 八 號 房 。
      english: I'm in room 308.
- id: word-bat1jyu4
  title: 不如
  level: 1
  examples:
    - words: 不如 出去 食 啦 。
      english: Why don't we eat out?
- id: word-hok6haau6
  title: 學校
  level: 1
  examples:
    - words: 我 間 學校 好 近 屋企 。
      english: My school is very close to home.
- id: word-jau4-from
  title: 由
  level: 1
  examples:
    - words: 由 呢度 去 機場 要 幾耐 呀[aa3] ？
      english: How long does it take from here to the airport?
- id: word-seng1
  title: 聲
  level: 1
  examples:
    - words: 咩 聲 嚟 㗎 ？
      english: What's that noise?
- id: word-gwai2
  title: 鬼
  level: 1
  examples:
    - words: 呢度 好 鬼 嘈 。
      english: It's ever so noisy here.
- id: word-mui5
  title: 每
  level: 1
  examples:
    - words: 我 每 個 星期 都 去 游水 。
      english: I go swimming every week.
- id: word-baak3
  title: 百
  level: 1
  examples:
    - words: 呢[ni1] 件 衫 一 百 蚊 。
      english: This top is a hundred dollars.
- id: word-jyu2
  title: 魚
  level: 1
  examples:
    - words: 呢[ni1] 條 魚 好 新鮮 。
      english: This fish is very fresh.
- id: word-siu2pang4jau5
  title: 小朋友
  level: 1
  examples:
    - words: 小朋友 唔使 買飛 。
      english: Children don't need a ticket.
- id: word-tung1soeng4
  title: 通常
  level: 1
  examples:
    - words: 你 通常 幾 點 起身 呀[aa3] ？
      english: What time do you usually get up?
- id: word-daap3-take
  title: 搭
  level: 1
  examples:
    - words: 我 搭 地鐵 返學 。
      english: I take the MTR to school.
- id: word-lok6heoi3
  title: 落去
  level: 1
  examples:
    - words: 我 落去 買 早餐 。
      english: I'm going down to get some breakfast.
- id: word-gaa1ze1
  title: 家姐
  level: 1
  examples:
    - words: 我 家姐 係 醫生 。
      english: My elder sister's a doctor.
- id: word-cin1
  title: 千
  level: 1
  examples:
    - words: 間 房 一 千 蚊 一 晚 。
      english: The room is a thousand dollars a night.
- id: word-giu3zou6
  title: 叫做
  level: 1
  examples:
    - words: 呢[ni1] 種 菜 叫做 咩 呀[aa3] ？
      english: What's this vegetable called?
- id: word-peng4
  title: 平
  level: 1
  examples:
    - words: 呢度 啲 嘢 又 平 又 靚 。
      english: The things here are cheap and good.
- id: word-ng5
  title: 五
  level: 1
  examples:
    - words: 我 五 點 放工 。
      english: I finish work at five.
- id: word-lek1
  title: 叻
  level: 1
  examples:
    - words: 你 真係 叻 ！
      english: You're so clever!
- id: word-jin4hau6
  title: 然後
  level: 1
  examples:
    - words: 我哋 食飯 先 ， 然後 去 睇戲 。
      english: We'll eat first and then go to see a film.
- id: word-maan6-ten-thousand
  title: 萬
  level: 1
  examples:
    - words: 佢 一 個 月 賺 兩 萬 蚊 。
      english: He earns twenty thousand dollars a month.
