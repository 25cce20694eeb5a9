- id: character-zi2-child
  title: 子
  level: 2
  topic: people
  examples:
    - words: 筷子
    - words: 日子

- id: character-go1-elder
  title: 哥
  level: 2
  topic: people
  note: In 哥哥 the first syllable drops to go4.
  examples:
    - words: 阿哥
    - words: 表哥

- id: character-ze2-elder
  title: 姐
  level: 2
  topic: people
  note: It is ze1 in 家姐, "elder sister".
  speechText: 者
  examples:
    - words: 小姐
    - words: 表姐

- id: character-mui2-younger
  title: 妹
  level: 2
  topic: people
  note: Its basic tone is mui6. In 妹妹 the first syllable drops to mui4.
  examples:
    - words: 細妹
    - words: 表妹

- id: character-po4-old
  title: 婆
  level: 2
  topic: people
  note: In 婆婆 the second syllable rises to po2.
  examples:
    - words: 老婆
    - words: 外婆

- id: character-taai3-too
  title: 太
  english: too; great; wife
  level: 2
  topic: people
  note: After a surname it is taai2, "Mrs". It is 大 with one more dot.
  examples:
    - words: 太陽
    - words: 太太

- id: character-si1-teacher
  title: 師
  level: 2
  topic: people
  examples:
    - words: 師傅
    - words: 律師

- id: character-jyun4-member
  title: 員
  level: 2
  topic: people
  examples:
    - words: 職員
    - words: 會員

- id: character-gung1-work
  title: 工
  english: work; worker
  level: 2
  topic: people
  examples:
    - words: 人工
    - words: 工作

- id: character-zi6-self
  title: 自
  level: 2
  topic: people
  examples:
    - words: 自己
    - words: 自由

- id: character-bei2-give
  title: 畀
  level: 2
  topic: actions
  note: You will often see it written 俾.
  examples:
    - words: 畀錢
    - words: 畀面

- id: character-wan2-look
  title: 搵
  level: 2
  topic: actions
  note: Formal writing uses 找.
  examples:
    - words: 搵工
    - words: 搵食

- id: character-nam2-think
  title: 諗
  level: 2
  topic: actions
  examples:
    - words: 諗住
    - words: 諗法

- id: character-fan3-sleep
  title: 瞓
  level: 2
  topic: actions
  examples:
    - words: 瞓覺
    - words: 瞓着

- id: character-lo2-take
  title: 攞
  level: 2
  topic: actions
  examples:
    - words: 攞錢
    - words: 攞命

- id: character-kei5-stand
  title: 企
  level: 2
  topic: actions
  note: The tone changes to kei2 in 屋企, "home".
  examples:
    - words: 企位
    - words: 企鵝

- id: character-sik1-know
  title: 識
  english: to know
  level: 2
  topic: actions
  examples:
    - words: 認識
    - words: 知識

- id: character-gei3-remember
  title: 記
  level: 2
  topic: actions
  note: Many shops and eating places are named with 記 after the owner's name.
  examples:
    - words: 登記
    - words: 記者

- id: character-gok3-feel
  title: 覺
  level: 2
  topic: actions
  note: It is gaau3 when it means "a sleep", as in 瞓覺.
  examples:
    - words: 覺得
    - words: 感覺

- id: character-duk6-study
  title: 讀
  level: 2
  topic: actions
  examples:
    - words: 讀音
    - words: 閱讀

- id: character-se2-write
  title: 寫
  level: 2
  topic: actions
  examples:
    - words: 寫字樓
    - words: 填寫

- id: character-gaau3-teach
  title: 教
  english: to teach; religion
  level: 2
  topic: actions
  examples:
    - words: 教書
    - words: 教堂

- id: character-waan2-play
  title: 玩
  level: 2
  topic: actions
  note: It is wun6 in formal words and in 玩具, "toy".
  examples:
    - words: 好玩
    - words: 玩嘢

- id: character-siu3-laugh
  title: 笑
  level: 2
  topic: actions
  examples:
    - words: 好笑
    - words: 笑話

- id: character-oi3-love
  title: 愛
  level: 2
  topic: actions
  note: It has a heart, 心, in the middle.
  examples:
    - words: 可愛
    - words: 愛情

- id: character-bong1-help
  title: 幫
  english: to help
  level: 2
  topic: actions
  examples:
    - words: 幫手
    - words: 幫襯

- id: character-fong3-put
  title: 放
  level: 2
  topic: actions
  examples:
    - words: 放工
    - words: 開放

- id: character-hei2-rise
  title: 起
  english: to rise; to begin
  level: 2
  topic: actions
  note: After a price it means "and up".
  examples:
    - words: 起身
    - words: 起碼

- id: character-dang2-wait
  title: 等
  english: to wait; rank
  level: 2
  topic: actions
  examples:
    - words: 等陣
    - words: 平等

- id: character-dung6-move
  title: 動
  level: 2
  topic: actions
  examples:
    - words: 運動
    - words: 自動

- id: character-faat3-send
  title: 發
  english: to send out; to prosper
  level: 2
  topic: actions
  examples:
    - words: 發現
    - words: 發燒

- id: character-jan1-cause
  title: 因
  level: 2
  topic: grammar
  examples:
    - words: 因為
    - words: 原因

- id: character-wai6-for
  title: 為[wai6]
  level: 2
  topic: grammar
  note: It is wai4 when it means "to be" or "to act as", as in 以為 and 成為.
  examples:
    - words: 為咗
    - words: 為食

- id: character-jyu4-if
  title: 如
  level: 2
  topic: grammar
  examples:
    - words: 如果
    - words: 例如

- id: character-ji4-whereas
  title: 而
  level: 2
  topic: grammar
  examples:
    - words: 而家
    - words: 而且

- id: character-zung6-still
  title: 仲
  level: 2
  topic: grammar
  examples:
    - words: 仲有
    - words: 仲未

- id: character-zoi3-again
  title: 再
  level: 2
  topic: grammar
  examples:
    - words: 再見
    - words: 再次

- id: character-maai4-close
  title: 埋
  english: close to; as well; to bury
  level: 2
  topic: grammar
  examples:
    - words: 埋嚟
    - words: 收埋

- id: character-gan2-tight
  title: 緊
  english: tight; urgent; (-ing, after a verb)
  level: 2
  topic: grammar
  examples:
    - words: 緊張
    - words: 唔緊要

- id: character-ngaam1-right
  title: 啱
  level: 2
  topic: grammar
  examples:
    - words: 啱啱
    - words: 啱傾

- id: character-ding6-fixed
  title: 定
  english: fixed; to decide; or
  level: 2
  topic: grammar
  note: It is deng6 when it means "a deposit".
  examples:
    - words: 一定
    - words: 決定

- id: character-zung6-weighty
  title: 重[zung6]
  english: weighty; serious
  level: 2
  topic: describing
  note: On its own it is cung5, "heavy". It is cung4 in 重新, "again".
  examples:
    - words: 重要
    - words: 尊重

- id: character-naan4-difficult
  title: 難
  level: 2
  topic: describing
  note: It is naan6 when it means "disaster", as in 災難.
  examples:
    - words: 困難
    - words: 難得

- id: character-ji6-easy
  title: 易
  level: 2
  topic: describing
  note: It is jik6 when it means "to trade", as in 貿易.
  examples:
    - words: 容易
    - words: 輕易

- id: character-ming4-bright
  title: 明
  english: bright; clear
  level: 2
  topic: describing
  note: In writing, 明天 is "tomorrow", where people say 聽日.
  examples:
    - words: 聰明
    - words: 證明

- id: character-cing1-clear
  title: 清
  level: 2
  topic: describing
  examples:
    - words: 清楚
    - words: 清湯

- id: character-zing3-upright
  title: 正[zing3]
  english: upright; correct; main
  level: 2
  topic: describing
  note: It is zeng3 when it means "brilliant", and zing1 in 正月, the first lunar month.
  examples:
    - words: 正常
    - words: 正門

- id: character-wong4-yellow
  title: 黃
  level: 2
  topic: describing
  note: The tone changes to wong2 in 蛋黃, "egg yolk".
  examples:
    - words: 黃色
    - words: 黃昏

- id: character-luk6-green
  title: 綠
  level: 2
  topic: describing
  examples:
    - words: 綠色
    - words: 綠茶

- id: character-laam4-blue
  title: 藍
  level: 2
  topic: describing
  examples:
    - words: 藍色
    - words: 藍莓

- id: character-lok6-happy
  title: 樂[lok6]
  level: 2
  topic: describing
  note: It is ngok6 when it means "music", as in 音樂.
  examples:
    - words: 快樂
    - words: 可樂
