- id: slang-daai-wok
  title: 大鑊
  level: 1
  topic: trouble
  literal: a big wok
  note: Exclaim it on realising that something has gone badly wrong.
  register: slang
  examples:
    - words: 大鑊 ， 我 唔見 咗 老細 部 電腦 ！
      english: I'm in for it now. I've lost the boss's computer!

- id: slang-hak-zai
  title: 黑仔
  level: 1
  topic: trouble
  literal: a lad under a dark cloud
  note: Use it for everyday bad luck. 黑 alone can mean the same.
  register: slang
  examples:
    - words: 我 真係 黑仔 ， 一 出街 就 落雨 。
      english: Just my luck. It rained the moment I went out.

- id: slang-baai-wu-lung
  title: 擺烏龍
  level: 1
  topic: trouble
  literal: to lay out a black dragon
  note: Use it of a silly, honest mistake. In football it is scoring an own goal.
  register: slang
  examples:
    - words: 我 擺烏龍 ， 以為 今日 係 星期六 。
      english: I got mixed up and thought today was Saturday.

- id: slang-zau-gai
  title: 走雞
  level: 1
  topic: trouble
  literal: to let the chicken escape
  note: Shops and friends use it to urge you to act while you can.
  register: slang
  examples:
    - words: 咁[gam3] 好 嘅 機會 ， 唔好 走雞 呀[aa3] ！
      english: It's such a good chance. Don't let it slip!

- id: slang-gik-hei
  title: 激氣
  level: 1
  topic: trouble
  literal: to stir up the breath
  note: Parents and football fans say it when someone they care about lets them down.
  register: slang
  examples:
    - words: 個 仔 又 唔 做 功課 ， 真係 激氣 。
      english: My son hasn't done his homework again. It's so exasperating.

- id: slang-jyu
  title: 瘀
  english: embarrassing; humiliated
  level: 2
  topic: trouble
  literal: bruised
  note: Say 好瘀 after making a fool of yourself in public. As a verb it means to show someone up.
  register: slang
  examples:
    - words: 我 喺 街 認 錯 人 ， 好 瘀 呀[aa3] 。
      english: I greeted the wrong person in the street. I could have died.

- id: slang-cyun-bou
  title: 穿煲
  level: 2
  topic: trouble
  literal: the pot springs a hole
  note: Use it when a lie or a secret plan comes to light.
  register: slang
  examples:
    - words: 你 唔好 笑 ， 一 笑 就 穿煲 㗎 喇 。
      english: Don't laugh, or you'll give the game away.

- id: slang-zong-baan
  title: 撞板
  level: 2
  topic: trouble
  literal: to bump into the beat
  note: It is said to come from singing out of time in opera. Use it of a setback caused by carelessness or inexperience.
  register: slang
  examples:
    - words: 唔 問 清楚 就 做 ， 實 撞板 啦 。
      english: Go ahead without checking and you're bound to come unstuck.

- id: slang-bou-wok
  title: 補鑊
  level: 2
  topic: trouble
  literal: to patch the wok
  note: Use it of hurried repairs after a mistake, at work or at home.
  register: slang
  examples:
    - words: 唔記得 咗 佢 生日 ， 要 諗 辦法 補鑊 。
      english: I forgot her birthday and need to find a way to make up for it.

- id: slang-fu-luk
  title: 符碌
  level: 2
  topic: trouble
  literal: probably from the English word "fluke"
  note: Use it modestly of your own success, or teasingly of a friend's.
  register: slang
  examples:
    - words: 我 冇 溫書 ， 符碌 合格 咋 。
      english: I didn't revise. I only passed by a fluke.

- id: slang-mou-fu
  title: 冇符
  level: 2
  topic: trouble
  literal: to have no magic charm left
  note: It is said to picture a priest with no spell for the ghost. 冇佢符 means that you can do nothing with someone.
  register: slang
  examples:
    - words: 部 電腦 點 都 開 唔 到[dou2] ， 我 都 冇符 。
      english: The computer won't start whatever I do. I'm stumped.

- id: slang-zung-ziu
  title: 中招
  level: 2
  topic: trouble
  literal: to be hit by a kung fu move
  note: Use it of flu, scams and pranks alike.
  register: slang
  examples:
    - words: 公司 好多 人 感冒 ， 我 都 中招 喇 。
      english: Lots of people at work have flu, and now I've got it too.

- id: slang-suk-saa
  title: 縮沙
  level: 2
  topic: trouble
  literal: to shrink into the sand
  note: Use it of someone who agrees to something and then loses their nerve.
  register: slang
  examples:
    - words: 講 好 一齊 玩 過山車 ， 你 唔好 縮沙 呀[aa3] 。
      english: We agreed to go on the roller coaster together, so don't chicken out.

- id: slang-jat-tau-mou-seoi
  title: 一頭霧水
  level: 2
  topic: trouble
  literal: a head covered in dew
  note: Use it when an explanation leaves you none the wiser. It is fine in polite company.
  register: slang
  examples:
    - words: 佢 講 咗 半 個 鐘 ， 我 仲 係 一頭霧水 。
      english: He talked for half an hour and I'm still completely in the dark.

- id: slang-gai-tung-aap-gong
  title: 雞同鴨講
  level: 2
  topic: trouble
  literal: a chicken talking to a duck
  note: Use it of a language barrier, or of two people at cross purposes.
  register: slang
  examples:
    - words: 我 唔 識 韓文 ， 同 個 司機 雞同鴨講 。
      english: I don't speak Korean, so the driver and I couldn't understand a word the other said.

- id: slang-gau-m-daap-baat
  title: 九唔搭八
  level: 2
  topic: trouble
  literal: nine doesn't connect with eight
  note: Use it of an answer that has nothing to do with the question.
  register: slang
  examples:
    - words: 我 問 佢 價錢 ， 佢 答 到[dou3] 九唔搭八 。
      english: I asked him the price and his answer made no sense at all.

- id: slang-jat-wok-pou
  title: 一鑊泡
  level: 3
  topic: trouble
  literal: a wok full of froth
  note: Use it of a situation so muddled that it is hard to put right.
  register: slang
  examples:
    - words: 個 系統 一 更新 就 搞 到[dou3] 一鑊泡 。
      english: The system update turned everything into a shambles.

- id: slang-dou-se-lo-haai
  title: 倒瀉籮蟹
  level: 3
  topic: trouble
  literal: to tip over a basket of crabs
  note: Use it when problems are running off in every direction at once.
  register: slang
  examples:
    - words: 開張 第一 日 就 停電 ， 大家 倒瀉籮蟹 咁[gam2] 。
      english: The power failed on opening day and we were all running around in a panic.

- id: slang-dit-ngaan-geng
  title: 跌眼鏡
  level: 3
  topic: trouble
  literal: to drop one's glasses
  note: Use it when an outcome proves the forecasts wrong.
  register: slang
  examples:
    - words: 上[soeng6] 屆 冠軍 第一 輪 就 出局 ， 連 專家 都 跌眼鏡 。
      english: The defending champions went out in the first round, which stunned even the experts.

- id: slang-sik-zaa-wu
  title: 食詐糊
  level: 3
  topic: trouble
  literal: to declare a false win at mahjong
  note: Use it when good news that you had already announced comes to nothing.
  register: slang
  examples:
    - words: 未 簽約 就 唔好 周圍 講 ， 因住 食詐糊 。
      english: Don't tell everyone before the contract's signed, in case it falls through.

- id: slang-dak-go-gat
  title: 得個桔
  level: 3
  topic: trouble
  literal: to get only a mandarin
  note: The usual explanation is that 空, "empty", sounds like 凶, "ill-fated", so people say its opposite 吉, which sounds like the fruit.
  register: slang
  examples:
    - words: 籌備 咗 半 年 ， 最後 得個桔 。
      english: Six months of preparation, and nothing to show for it.

- id: slang-ce-maau-mei
  title: 扯貓尾
  level: 3
  topic: trouble
  literal: to pull the cat's tail
  note: Use it of two people who back up each other's story to fool a third.
  register: slang
  examples:
    - words: 你哋 兩 個 唔使 扯貓尾 ， 我 一早 知道 真相 。
      english: You two can drop the double act. I've known the truth all along.

- id: slang-bok-mung
  title: 搏懵
  level: 3
  topic: trouble
  literal: to gamble on someone being dazed
  note: Use it of someone who takes a liberty and hopes that nobody will notice.
  register: slang
  examples:
    - words: 佢 想 趁 人 多 搏懵 ， 唔 買飛 就 入場 。
      english: He tried to use the crowd to slip in without a ticket.

- id: slang-lou-dim
  title: 老點
  level: 3
  topic: trouble
  literal: old pointing
  note: Use it when someone feeds you false information or sends you the wrong way.
  register: slang
  examples:
    - words: 嗰度 根本 冇 瀑布 ， 我哋 畀 人 老點 咗 。
      english: There's no waterfall there at all. Someone has led us up the garden path.
