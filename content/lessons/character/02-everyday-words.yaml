- id: character-ling4-zero
  title: 零
  english: zero; odd bits
  level: 1
  topic: numbers
  note: After a round number it is leng4, "a bit over", as in 十零個.
  examples:
    - words: 零食
    - words: 零售

- id: character-loeng5-two
  title: 兩
  level: 1
  topic: numbers
  note: Use it before a classifier. As the tael, a market weight of about 38 grams, it is loeng2.
  examples:
    - words: 兩邊
    - words: 兩公婆

- id: character-baak3-hundred
  title: 百
  level: 1
  topic: numbers
  note: It is 白, "white", with one more stroke on top.
  examples:
    - words: 百貨公司
    - words: 百分之

- id: character-cin1-thousand
  title: 千
  level: 1
  topic: numbers
  examples:
    - words: 千祈
    - words: 千萬

- id: character-maan6-ten
  title: 萬
  level: 1
  topic: numbers
  note: Large numbers are counted in ten thousands, so 十萬 is a hundred thousand.
  examples:
    - words: 萬一
    - words: 百萬

- id: character-bun3-half
  title: 半
  level: 1
  topic: numbers
  examples:
    - words: 一半
    - words: 半價

- id: character-dai6-makes
  title: 第
  level: 1
  topic: numbers
  examples:
    - words: 第一
    - words: 第時

- id: character-hou6-number
  title: 號
  level: 1
  topic: numbers
  note: In an address it follows the street number.
  examples:
    - words: 號碼
    - words: 訊號

- id: character-jat6-day
  title: 日
  english: day; sun
  level: 1
  topic: time
  note: "Dates run from large to small: 年, 月, 日."
  examples:
    - words: 今日
    - words: 生日

- id: character-jyut6-month
  title: 月
  english: month; moon
  level: 1
  topic: time
  examples:
    - words: 月亮
    - words: 月餅

- id: character-nin4-year
  title: 年
  level: 1
  topic: time
  note: The tone changes to nin2 in 舊年, "last year".
  examples:
    - words: 新年
    - words: 年紀

- id: character-gam1-now
  title: 今
  english: now; this (day or year)
  level: 1
  topic: time
  examples:
    - words: 今晚
    - words: 今次

- id: character-si4-time
  title: 時
  english: time; hour
  level: 1
  topic: time
  note: On signs it means "o'clock", where people say 點.
  examples:
    - words: 時間
    - words: 有時

- id: character-fan1-divide
  title: 分
  english: to divide; minute; mark
  level: 1
  topic: time
  note: It is fan6 when it means "a part", as in 部分.
  speechText: 昏
  examples:
    - words: 分鐘
    - words: 分開

- id: character-zung1-clock
  title: 鐘
  level: 1
  topic: time
  examples:
    - words: 鐘頭
    - words: 鬧鐘

- id: character-zou2-early
  title: 早
  english: early; morning
  level: 1
  topic: time
  examples:
    - words: 早晨
    - words: 早餐

- id: character-maan5-night
  title: 晚
  level: 1
  topic: time
  note: The tone often goes high, to maan1, in 今晚 and 聽晚.
  examples:
    - words: 晚飯
    - words: 夜晚

- id: character-sing1-star
  title: 星
  level: 1
  topic: time
  examples:
    - words: 星期
    - words: 明星

- id: character-kei4-period
  title: 期
  level: 1
  topic: time
  examples:
    - words: 日期
    - words: 假期

- id: character-tin1-sky
  title: 天
  english: sky; day
  level: 1
  topic: time
  examples:
    - words: 天氣
    - words: 夏天

- id: character-heoi3-go
  title: 去
  level: 1
  topic: actions
  examples:
    - words: 出去
    - words: 過去

- id: character-lai4-come
  title: 嚟
  level: 1
  topic: actions
  note: It is also said lei4. Formal writing uses 來 loi4.
  examples:
    - words: 返嚟
    - words: 入嚟

- id: character-faan1-return
  title: 返
  level: 1
  topic: actions
  note: In formal words such as 往返 it is faan2.
  examples:
    - words: 返工
    - words: 返學

- id: character-dou3-arrive
  title: 到[dou3]
  english: to arrive; until
  level: 1
  topic: actions
  note: After a verb it is dou2 when it means "manage to", as in 搵到.
  speechText: 妒
  examples:
    - words: 遲到
    - words: 到期

- id: character-hang4-go
  title: 行[hang4]
  level: 1
  topic: actions
  note: On its own it is haang4, "to walk". It is hong4 in 銀行, "bank".
  examples:
    - words: 旅行
    - words: 行人

- id: character-tai2-look
  title: 睇
  level: 1
  topic: actions
  note: Its left side is 目, "eye". Formal writing uses 看.
  examples:
    - words: 睇戲
    - words: 好睇

- id: character-teng1-listen
  title: 聽
  level: 1
  topic: actions
  note: It is ting1 in 聽日, "tomorrow", and ting3 in formal words such as 聽眾.
  speechText: 廳
  examples:
    - words: 聽講
    - words: 好聽

- id: character-gong2-speak
  title: 講
  level: 1
  topic: actions
  note: Its left side, 言, marks characters about speech.
  examples:
    - words: 講嘢
    - words: 講笑

- id: character-waa6-say
  title: 話[waa6]
  english: to say; speech
  level: 1
  topic: actions
  note: It is waa2 in 電話, "telephone", and in the names of languages, such as 廣東話.
  examples:
    - words: 說話
    - words: 話題

- id: character-man6-ask
  title: 問
  level: 1
  topic: actions
  note: It is a mouth, 口, at a door, 門.
  examples:
    - words: 請問
    - words: 問題

- id: character-zi1-know
  title: 知
  level: 1
  topic: actions
  examples:
    - words: 知道
    - words: 通知

- id: character-soeng2-want
  title: 想
  english: to want; to think
  level: 1
  topic: actions
  examples:
    - words: 夢想
    - words: 理想

- id: character-jiu3-want
  title: 要
  level: 1
  topic: actions
  note: It is jiu1 in 要求, "to demand".
  examples:
    - words: 重要
    - words: 需要

- id: character-zou6-do
  title: 做
  level: 1
  topic: actions
  examples:
    - words: 做嘢
    - words: 叫做

- id: character-maai5-buy
  title: 買
  level: 1
  topic: actions
  note: The tone rises from low. Said low and level, it becomes 賣 maai6, "to sell".
  examples:
    - words: 買嘢
    - words: 買餸

- id: character-maai6-sell
  title: 賣
  level: 1
  topic: actions
  note: It is 買, "to buy", with 士 on top. The tone changes to maai2 in 燒賣.
  examples:
    - words: 外賣
    - words: 售賣

- id: character-gin3-see
  title: 見
  level: 1
  topic: actions
  examples:
    - words: 再見
    - words: 意見

- id: character-zyu6-live
  title: 住
  level: 1
  topic: actions
  examples:
    - words: 住址
    - words: 記住

- id: character-co5-sit
  title: 坐
  level: 1
  topic: actions
  note: In formal words such as 乘坐 it is zo6.
  examples:
    - words: 坐低
    - words: 坐車

- id: character-daa2-hit
  title: 打
  english: to hit; to play (a sport); to phone
  level: 1
  topic: actions
  note: As "a dozen" it is daa1.
  examples:
    - words: 打電話
    - words: 打風

- id: character-jung6-use
  title: 用
  english: to use
  level: 1
  topic: actions
  examples:
    - words: 有用
    - words: 信用卡

- id: character-hok6-learn
  title: 學
  english: to learn; study
  level: 1
  topic: actions
  examples:
    - words: 學生
    - words: 學校

- id: character-dak1-get
  title: 得
  english: to get; can
  level: 1
  topic: grammar
  examples:
    - words: 得閒
    - words: 記得

- id: character-ho2-can
  title: 可
  level: 1
  topic: grammar
  examples:
    - words: 可以
    - words: 可能

- id: character-ji5-by
  title: 以
  english: by means of; (marks a limit in time or amount)
  level: 1
  topic: grammar
  note: On signs, 以上 is "or more" and 以下 is "or less".
  examples:
    - words: 所以
    - words: 以後

- id: character-wui6-meet
  title: 會[wui6]
  level: 1
  topic: grammar
  note: It is wui5 when it means "will", and wui2 in 開會, "to have a meeting".
  examples:
    - words: 機會
    - words: 會議

- id: character-dou1-also
  title: 都
  english: also; all; capital city
  level: 1
  topic: grammar
  note: Meaning "also" or "all", it comes after the subject and before the verb.
  examples:
    - words: 亦都
    - words: 首都

- id: character-zau6-then
  title: 就
  level: 1
  topic: grammar
  examples:
    - words: 就嚟
    - words: 就算

- id: character-tung4-same
  title: 同
  english: same; with; and
  level: 1
  topic: grammar
  examples:
    - words: 同埋
    - words: 同事

- id: character-gam2-like
  title: 咁[gam2]
  level: 1
  topic: grammar
  note: Before an adjective it is gam3, "so", as in 咁貴.
  examples:
    - words: 咁樣
    - words: 就咁

- id: character-gwo3-pass
  title: 過
  english: to pass; to cross
  level: 1
  topic: grammar
  note: After a verb it means "have ever", and after an adjective "than".
  examples:
    - words: 過海
    - words: 不過

- id: character-sin1-first
  title: 先
  level: 1
  topic: grammar
  examples:
    - words: 先生
    - words: 頭先

- id: character-mei6-not
  title: 未
  english: not yet
  level: 1
  topic: grammar
  note: Its top stroke is the shorter one. With a longer top stroke it is 末 mut6, "end".
  examples:
    - words: 未必
    - words: 未來

- id: character-zeoi3-most
  title: 最
  level: 1
  topic: grammar
  examples:
    - words: 最近
    - words: 最好

- id: character-gaa1-home
  title: 家
  level: 1
  topic: people
  note: It is also the second half of 而家, "now".
  examples:
    - words: 家人
    - words: 國家

- id: character-baa1-dad
  title: 爸
  level: 1
  topic: people
  note: It drops to baa4 in 阿爸, and in the first syllable of 爸爸.
  speechText: 巴
  examples:
    - words: 爸爸
    - words: 爸媽

- id: character-maa1-mum
  title: 媽
  level: 1
  topic: people
  note: In 媽媽 the first syllable drops to maa4.
  examples:
    - words: 媽咪
    - words: 阿媽

- id: character-zai2-son
  title: 仔
  level: 1
  topic: people
  note: After a noun it means a small one, as in 刀仔.
  examples:
    - words: 男仔
    - words: 灣仔

- id: character-lou5-old
  title: 老
  english: old
  level: 1
  topic: people
  note: In many words for people it shows respect or closeness rather than age.
  examples:
    - words: 老師
    - words: 老闆

- id: character-sang1-life
  title: 生[sang1]
  level: 1
  topic: people
  note: On its own, and in everyday words such as 生日 and 先生, it is saang1.
  examples:
    - words: 醫生
    - words: 生活

- id: character-pang4-friend
  title: 朋
  level: 1
  topic: people
  examples:
    - words: 朋友
    - words: 小朋友

- id: character-jau5-friend
  title: 友
  level: 1
  topic: people
  note: In slang for "bloke" it is jau2, as in 條友.
  speechText: 有
  examples:
    - words: 男朋友
    - words: 友誼

- id: character-ming4-name
  title: 名[ming4]
  english: name; fame
  level: 1
  topic: people
  note: On its own, and in 出名, it is meng2.
  examples:
    - words: 姓名
    - words: 名牌

- id: character-sau2-hand
  title: 手
  level: 1
  topic: people
  examples:
    - words: 手機
    - words: 洗手間

- id: character-sam1-heart
  title: 心
  english: heart; mind; centre
  level: 1
  topic: people
  examples:
    - words: 放心
    - words: 中心

- id: character-tau4-head
  title: 頭
  level: 1
  topic: people
  note: The tone changes to tau2 in some words, such as 舖頭.
  examples:
    - words: 頭髮
    - words: 頭痛

- id: character-hoeng1-fragrant
  title: 香
  level: 1
  topic: places
  examples:
    - words: 香港
    - words: 香蕉

- id: character-gong2-harbour
  title: 港
  level: 1
  topic: places
  note: The three dots on the left mean "water".
  examples:
    - words: 港鐵
    - words: 港幣

- id: character-dung1-east
  title: 東
  level: 1
  topic: places
  note: "Cantonese lists the directions as 東南西北: east, south, west, north."
  examples:
    - words: 廣東
    - words: 東涌

- id: character-naam4-south
  title: 南
  level: 1
  topic: places
  examples:
    - words: 南丫島
    - words: 越南

- id: character-sai1-west
  title: 西
  level: 1
  topic: places
  examples:
    - words: 西瓜
    - words: 西多士

- id: character-bak1-north
  title: 北
  level: 1
  topic: places
  examples:
    - words: 北角
    - words: 北京

- id: character-dei6-ground
  title: 地
  english: ground; land; place
  level: 1
  topic: places
  note: The tone changes to dei2 in some place names, such as 油麻地.
  examples:
    - words: 地鐵
    - words: 地方

- id: character-ce1-vehicle
  title: 車
  english: vehicle; car
  level: 1
  topic: places
  note: It shows a cart from above. As the chess piece it is geoi1.
  speechText: 奢
  examples:
    - words: 火車
    - words: 電車

- id: character-zaam6-station
  title: 站
  level: 1
  topic: places
  examples:
    - words: 車站
    - words: 巴士站

- id: character-baa1-bus
  title: 巴
  level: 1
  topic: places
  examples:
    - words: 巴士
    - words: 小巴

- id: character-si6-person
  title: 士
  level: 1
  topic: places
  note: In words borrowed from English it stands for an "s" sound and is often si2, as in 巴士 and 的士.
  speechText: 事
  examples:
    - words: 女士
    - words: 護士

- id: character-gaai1-street
  title: 街
  level: 1
  topic: places
  examples:
    - words: 街市
    - words: 街坊

- id: character-lou6-road
  title: 路
  level: 1
  topic: places
  examples:
    - words: 馬路
    - words: 路口

- id: character-dou6-road
  title: 道
  english: road; way
  level: 1
  topic: places
  note: Most main roads in Hong Kong end in 道. It is dou3 in 知道, "to know".
  examples:
    - words: 隧道
    - words: 味道

- id: character-saan1-hill
  title: 山
  level: 1
  topic: places
  note: It shows three peaks.
  examples:
    - words: 山頂
    - words: 行山

- id: character-hoi2-sea
  title: 海
  level: 1
  topic: places
  examples:
    - words: 海鮮
    - words: 海灘

- id: character-uk1-house
  title: 屋
  level: 1
  topic: places
  examples:
    - words: 屋企
    - words: 屋邨

- id: character-lau4-building
  title: 樓[lau4]
  level: 1
  topic: places
  note: On its own, and in floor numbers such as 三樓, it is lau2.
  examples:
    - words: 樓梯
    - words: 酒樓

- id: character-gung1-public
  title: 公
  level: 1
  topic: places
  examples:
    - words: 公司
    - words: 公園

- id: character-din6-electricity
  title: 電
  english: electricity
  level: 1
  topic: daily life
  examples:
    - words: 電腦
    - words: 電視

- id: character-gei1-machine
  title: 機
  english: machine; plane; chance
  level: 1
  topic: daily life
  examples:
    - words: 飛機
    - words: 機場

- id: character-cin2-money
  title: 錢
  level: 1
  topic: daily life
  note: Its basic tone, cin4, is heard in 價錢 and 金錢.
  examples:
    - words: 有錢
    - words: 找錢

- id: character-man1-dollar
  title: 蚊
  level: 1
  topic: daily life
  note: People say 蚊 for "dollar", but price tags say 元.
  examples:
    - words: 蚊帳
    - words: 蚊怕水

- id: character-syu1-book
  title: 書
  level: 1
  topic: daily life
  examples:
    - words: 讀書
    - words: 圖書館

- id: character-zi6-written
  title: 字
  english: written character
  level: 1
  topic: daily life
  note: In telling the time, one 字 is five minutes.
  examples:
    - words: 寫字
    - words: 數字

- id: character-man4-writing
  title: 文
  level: 1
  topic: daily life
  note: The tone often changes to man2 in the names of languages.
  examples:
    - words: 文件
    - words: 文化

- id: character-san1-new
  title: 新
  level: 1
  topic: describing
  examples:
    - words: 新聞
    - words: 新界

- id: character-gou1-tall
  title: 高
  level: 1
  topic: describing
  examples:
    - words: 高興
    - words: 身高

- id: character-coeng4-long
  title: 長[coeng4]
  level: 1
  topic: describing
  note: It is zoeng2 when it means "to grow" or "senior", as in 長者.
  examples:
    - words: 長洲
    - words: 長期

- id: character-sai3-small
  title: 細
  english: small; young; fine
  level: 1
  topic: describing
  examples:
    - words: 細路
    - words: 細心

- id: character-faai3-fast
  title: 快
  level: 1
  topic: describing
  examples:
    - words: 快餐
    - words: 快樂

- id: character-maan6-slow
  title: 慢
  level: 1
  topic: describing
  note: When it is doubled, the second syllable rises to maan2.
  examples:
    - words: 慢慢
    - words: 慢駛

- id: character-leng3-pretty
  title: 靚
  level: 1
  topic: describing
  examples:
    - words: 靚女
    - words: 靚仔

- id: character-ping4-flat
  title: 平[ping4]
  english: flat; level; calm
  level: 1
  topic: describing
  note: It is peng4 when it means "cheap".
  examples:
    - words: 平時
    - words: 平安

- id: character-gwai3-expensive
  title: 貴
  english: expensive; honoured
  level: 1
  topic: describing
  examples:
    - words: 貴姓
    - words: 名貴

- id: character-zan1-real
  title: 真
  level: 1
  topic: describing
  examples:
    - words: 認真
    - words: 真正

- id: character-baak6-white
  title: 白
  level: 1
  topic: describing
  examples:
    - words: 白色
    - words: 明白

- id: character-hung4-red
  title: 紅
  english: red
  level: 1
  topic: describing
  note: It is the colour of luck and celebration, and also means "famous".
  examples:
    - words: 紅色
    - words: 紅豆

- id: character-hak1-black
  title: 黑
  level: 1
  topic: describing
  note: It is also said haak1.
  examples:
    - words: 黑色
    - words: 黑椒

- id: character-sik1-colour
  title: 色
  level: 1
  topic: describing
  examples:
    - words: 顏色
    - words: 特色

- id: character-caan1-meal
  title: 餐
  english: meal
  level: 1
  topic: menus
  note: After a letter, as in A餐, it is a set meal.
  examples:
    - words: 餐廳
    - words: 餐牌

- id: character-naai5-milk
  title: 奶
  level: 1
  topic: menus
  note: 'In 師奶, "housewife", the tone goes high: naai1.'
  examples:
    - words: 牛奶
    - words: 鮮奶

- id: character-daan6-egg
  title: 蛋[daan6]
  level: 1
  topic: menus
  note: On its own, and at the end of a word such as 雞蛋, it is daan2.
  examples:
    - words: 蛋撻
    - words: 蛋糕

- id: character-baau1-bun
  title: 包
  english: bun; to wrap
  level: 1
  topic: menus
  examples:
    - words: 菠蘿包
    - words: 打包

- id: character-tong1-soup
  title: 湯
  level: 1
  topic: menus
  examples:
    - words: 例湯
    - words: 湯麵

- id: character-tong4-sugar
  title: 糖[tong4]
  level: 1
  topic: menus
  note: It is tong2 when it means "a sweet".
  examples:
    - words: 糖水
    - words: 砂糖

- id: character-tim4-sweet
  title: 甜
  level: 1
  topic: menus
  note: Its left side is 舌, "tongue".
  examples:
    - words: 甜品
    - words: 少甜

- id: character-laat6-spicy
  title: 辣
  level: 1
  topic: menus
  examples:
    - words: 辣椒
    - words: 辣醬

- id: character-zau2-alcohol
  title: 酒
  level: 1
  topic: menus
  note: A 酒店 is a hotel and a 酒樓 is a restaurant. For a drink, look for a 酒吧.
  examples:
    - words: 啤酒
    - words: 酒店

- id: character-bui1-cup
  title: 杯
  level: 1
  topic: menus
  examples:
    - words: 茶杯
    - words: 飲杯

- id: character-daan1-bill
  title: 單
  english: bill; list; single
  level: 1
  topic: menus
  examples:
    - words: 埋單
    - words: 單車

- id: character-cing2-please
  title: 請[cing2]
  english: please; to request
  level: 1
  topic: signs
  note: It is ceng2 when it means "to treat" or "to hire", as in 請人.
  examples:
    - words: 請問
    - words: 申請

- id: character-bat1-not
  title: 不
  english: not (in writing and set words)
  level: 1
  topic: signs
  note: It is the written partner of 唔.
  examples:
    - words: 不如
    - words: 不准

- id: character-ci3-toilet
  title: 廁
  level: 1
  topic: signs
  examples:
    - words: 廁所
    - words: 公廁

- id: character-so2-place
  title: 所
  level: 1
  topic: signs
  examples:
    - words: 診所
    - words: 所以

- id: character-sai2-wash
  title: 洗
  level: 1
  topic: signs
  examples:
    - words: 洗手間
    - words: 洗衫

- id: character-gaan1-room
  title: 間
  english: room; space between
  level: 1
  topic: signs
  note: It is gaan3 in 時間, "time", and when it means "to divide".
  examples:
    - words: 房間
    - words: 中間

- id: character-teoi1-push
  title: 推
  english: to push
  level: 1
  topic: signs
  note: On a door it means "push". On a menu, 推介 marks what the chef recommends.
  examples:
    - words: 推介
    - words: 推薦

- id: character-laai1-pull
  title: 拉
  english: to pull
  level: 1
  topic: signs
  note: On a door it means "pull". Its left side is a narrow form of 手, "hand".
  examples:
    - words: 拉麵
    - words: 拉鏈

- id: character-ting4-stop
  title: 停
  level: 1
  topic: signs
  examples:
    - words: 停車場
    - words: 暫停

- id: character-gwaan1-close
  title: 關
  english: to close; border crossing; to concern
  level: 1
  topic: signs
  note: Switches are marked 開 and 關, but the spoken word for closing a door is 閂.
  examples:
    - words: 海關
    - words: 關係
