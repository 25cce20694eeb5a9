- id: character-jat1-one
  title: 一
  english: one
  level: 1
  topic: numbers
  examples:
    - words: 一齊
    - words: 第一

- id: character-ji6-two
  title: 二
  level: 1
  topic: numbers
  note: Use it for counting and in numbers. Before a classifier, "two" is 兩.
  examples:
    - words: 二月
    - words: 第二

- id: character-saam1-three
  title: 三
  level: 1
  topic: numbers
  note: It is a lucky number because it sounds a little like 生, "life".
  examples:
    - words: 三月
    - words: 三文治

- id: character-sei3-four
  title: 四
  level: 1
  topic: numbers
  note: It sounds like 死 sei2, "to die", so many buildings skip the fourth floor.
  examples:
    - words: 四月
    - words: 四圍

- id: character-ng5-five
  title: 五
  level: 1
  topic: numbers
  note: 'The syllable has no vowel: hum the end of "sing" on a low rising tone.'
  examples:
    - words: 五月
    - words: 星期五

- id: character-luk6-six
  title: 六
  level: 1
  topic: numbers
  examples:
    - words: 六月
    - words: 星期六

- id: character-cat1-seven
  title: 七
  level: 1
  topic: numbers
  note: Keep the tone high. Said low, it becomes a swear word.
  examples:
    - words: 七月
    - words: 七彩

- id: character-baat3-eight
  title: 八
  level: 1
  topic: numbers
  note: It is the luckiest number because it sounds like 發 faat3, "to get rich".
  examples:
    - words: 八月
    - words: 八達通

- id: character-gau2-nine
  title: 九
  level: 1
  topic: numbers
  note: Let the tone rise. Said high and level, it becomes a swear word.
  examples:
    - words: 九月
    - words: 九龍

- id: character-sap6-ten
  title: 十
  level: 1
  topic: numbers
  note: Its shape also gives Cantonese its word for a cross, 十字.
  examples:
    - words: 十月
    - words: 十字路口

- id: character-jan4-person
  title: 人
  level: 1
  topic: people
  note: The tone changes to jan2 in a few words, such as 女人.
  examples:
    - words: 人哋
    - words: 屋企人

- id: character-ngo5-i
  title: 我
  level: 1
  topic: people
  examples:
    - words: 我哋
    - words: 自我

- id: character-nei5-you
  title: 你
  level: 1
  topic: people
  examples:
    - words: 你好
    - words: 你哋

- id: character-keoi5-he
  title: 佢
  level: 1
  topic: people
  note: It serves for men, women, animals and things. Formal writing uses 他, 她 or 它 instead.
  examples:
    - words: 佢哋
    - words: 話之佢

- id: character-dei6-makes
  title: 哋
  level: 1
  topic: grammar
  note: After a doubled word it is dei2 and means "a bit", as in 甜甜哋. A small 口 on the left often marks a character made for Cantonese.
  speechText: 地
  examples:
    - words: 我哋
    - words: 你哋

- id: character-hai6-be
  title: 係
  level: 1
  topic: grammar
  examples:
    - words: 但係
    - words: 真係

- id: character-m4-not
  title: 唔
  level: 1
  topic: grammar
  note: It goes before a verb or adjective. Signs and formal writing use 不 instead.
  examples:
    - words: 唔該
    - words: 唔使

- id: character-hou2-good
  title: 好
  english: good; very
  level: 1
  topic: grammar
  note: It is hou3 when it means "to be fond of", as in 好奇.
  examples:
    - words: 好食
    - words: 好彩

- id: character-jau5-have
  title: 有
  level: 1
  topic: grammar
  examples:
    - words: 有冇
    - words: 所有

- id: character-mou5-not
  title: 冇
  level: 1
  topic: grammar
  note: It is 有, "to have", with the two strokes inside taken away.
  examples:
    - words: 冇錯
    - words: 冇所謂

- id: character-ge3-of
  title: 嘅
  level: 1
  topic: grammar
  note: Formal writing uses 的 instead. At the end of a puzzled question it rises to ge2.
  examples:
    - words: 我 嘅
      english: my; mine
    - words: 嘅話

- id: character-go3-general
  title: 個
  level: 1
  topic: grammar
  examples:
    - words: 呢個
    - words: 個個

- id: character-di1-some
  title: 啲
  level: 1
  topic: grammar
  note: In text messages it is often typed as the letter D.
  examples:
    - words: 呢啲
    - words: 快啲

- id: character-hai2-at
  title: 喺
  level: 1
  topic: grammar
  note: The tone rises. Without the 口 on the left it is 係 hai6, "to be".
  examples:
    - words: 喺度
    - words: 喺 邊度
      english: where; at which place

- id: character-ni1-this
  title: 呢[ni1]
  level: 1
  topic: grammar
  note: At the end of a question it is the particle ne1, as in 你呢.
  examples:
    - words: 呢度
    - words: 呢排

- id: character-go2-that
  title: 嗰
  level: 1
  topic: grammar
  note: It is 個 with a 口 added, and the tone rises.
  examples:
    - words: 嗰個
    - words: 嗰度

- id: character-bin1-which
  title: 邊
  level: 1
  topic: grammar
  examples:
    - words: 邊個
    - words: 海邊

- id: character-dou6-place
  title: 度
  level: 1
  topic: grammar
  note: It is dok6 when it means "to measure", and dou2 when it means "roughly".
  examples:
    - words: 邊度
    - words: 溫度

- id: character-mat1-what
  title: 乜
  level: 1
  topic: grammar
  examples:
    - words: 乜嘢
    - words: 做乜

- id: character-je5-thing
  title: 嘢
  level: 1
  topic: grammar
  examples:
    - words: 嘢食
    - words: 做嘢

- id: character-me1-what
  title: 咩
  level: 1
  topic: grammar
  examples:
    - words: 做咩
    - words: 咩事

- id: character-dim2-dot
  title: 點
  english: dot; o'clock; how
  level: 1
  topic: grammar
  examples:
    - words: 點心
    - words: 點解

- id: character-gei2-how
  title: 幾
  english: how many; a few; quite
  level: 1
  topic: grammar
  note: It is gei1 in 幾乎, "almost".
  examples:
    - words: 幾多
    - words: 幾時

- id: character-daai6-big
  title: 大
  english: big; large
  level: 1
  topic: describing
  note: It shows a person with arms stretched wide.
  examples:
    - words: 大家
    - words: 大學

- id: character-siu2-small
  title: 小
  english: small
  level: 1
  topic: describing
  note: It sounds the same as 少, "few". On its own, the spoken word for "small" is 細.
  examples:
    - words: 小心
    - words: 小巴

- id: character-zung1-middle
  title: 中
  english: middle; Chinese
  level: 1
  topic: describing
  note: It is zung3 when it means "to hit" or "to win", as in 中獎.
  speechText: 宗
  examples:
    - words: 中文
    - words: 中間

- id: character-do1-many
  title: 多
  level: 1
  topic: describing
  examples:
    - words: 多謝
    - words: 好多

- id: character-siu2-few
  title: 少
  english: few; little; less
  level: 1
  topic: describing
  note: It is siu3 when it means "young", as in 少年.
  speechText: 小
  examples:
    - words: 少少
    - words: 至少

- id: character-soeng6-above
  title: 上[soeng6]
  english: above; on; previous
  level: 1
  topic: signs
  note: It is soeng5 when it means "to go up" or "to get on", as in 上車.
  examples:
    - words: 上面
    - words: 上次

- id: character-haa6-below
  title: 下[haa6]
  english: below; under; next
  level: 1
  topic: signs
  note: After a verb it is haa5, "briefly". In 地下, "ground floor", it is haa2.
  examples:
    - words: 下面
    - words: 下次

- id: character-ceot1-go
  title: 出
  english: to go out; to come out
  level: 1
  topic: signs
  examples:
    - words: 出口
    - words: 出街

- id: character-jap6-enter
  title: 入
  level: 1
  topic: signs
  note: 'Compare 人, "person": in 入 the right-hand stroke is on top.'
  examples:
    - words: 入口
    - words: 入面

- id: character-hau2-mouth
  title: 口
  level: 1
  topic: signs
  examples:
    - words: 門口
    - words: 口渴

- id: character-naam4-male
  title: 男
  english: male; man
  level: 1
  topic: signs
  note: It is 田, "field", above 力, "strength". Look for it on toilet doors.
  examples:
    - words: 男人
    - words: 男廁

- id: character-neoi5-female
  title: 女[neoi5]
  english: female; woman
  level: 1
  topic: signs
  note: It is neoi2 when it means "daughter".
  speechText: 餒
  examples:
    - words: 女人
    - words: 女廁

- id: character-hoi1-open
  title: 開
  english: to open; to start
  level: 1
  topic: signs
  examples:
    - words: 開始
    - words: 開心

- id: character-mun4-door
  title: 門
  english: door; gate
  level: 1
  topic: signs
  note: It shows a pair of swing doors. The tone changes to mun2 in a few words, such as 澳門.
  examples:
    - words: 開門
    - words: 大門

- id: character-zo2-left
  title: 左
  level: 1
  topic: signs
  note: It has 工 at the bottom, where 右, "right", has 口.
  examples:
    - words: 左邊
    - words: 左手

- id: character-jau6-right
  title: 右
  level: 1
  topic: signs
  note: It is jau2 in 左右 when that means "roughly".
  examples:
    - words: 右邊
    - words: 右手

- id: character-cin4-front
  title: 前
  level: 1
  topic: signs
  examples:
    - words: 前面
    - words: 以前

- id: character-hau6-after
  title: 後
  level: 1
  topic: signs
  examples:
    - words: 後面
    - words: 最後

- id: character-sik6-eat
  title: 食
  english: to eat; food
  level: 1
  topic: menus
  examples:
    - words: 食飯
    - words: 食物

- id: character-jam2-drink
  title: 飲
  level: 1
  topic: menus
  examples:
    - words: 飲茶
    - words: 飲品

- id: character-seoi2-water
  title: 水
  english: water
  level: 1
  topic: menus
  note: In slang it also means money.
  examples:
    - words: 汽水
    - words: 凍水

- id: character-caa4-tea
  title: 茶
  level: 1
  topic: menus
  note: The strokes across the top mean "plant". You will see them on 菜 and 花 too.
  examples:
    - words: 奶茶
    - words: 茶餐廳

- id: character-faan6-rice
  title: 飯
  level: 1
  topic: menus
  note: Its left side is a narrow form of 食, "to eat".
  examples:
    - words: 白飯
    - words: 炒飯

- id: character-min6-noodles
  title: 麵
  english: noodles; flour
  level: 1
  topic: menus
  note: Menus also print it as 麪, and waiters shorten it to 面.
  examples:
    - words: 麵包
    - words: 炒麵

- id: character-juk6-meat
  title: 肉
  level: 1
  topic: menus
  note: When a menu names no animal, 肉 is pork.
  examples:
    - words: 牛肉
    - words: 豬肉

- id: character-ngau4-cow
  title: 牛
  level: 1
  topic: menus
  examples:
    - words: 牛腩
    - words: 牛油

- id: character-zyu1-pig
  title: 豬
  level: 1
  topic: menus
  examples:
    - words: 豬扒
    - words: 乳豬

- id: character-gai1-chicken
  title: 雞
  level: 1
  topic: menus
  examples:
    - words: 雞蛋
    - words: 雞翼

- id: character-jyu4-fish
  title: 魚[jyu4]
  level: 1
  topic: menus
  note: On its own, and at the end of many words, it is jyu2, as in 蒸魚.
  examples:
    - words: 魚蛋
    - words: 魚柳

- id: character-coi3-vegetables
  title: 菜
  english: vegetables; dish; cuisine
  level: 1
  topic: menus
  examples:
    - words: 菜心
    - words: 白菜

- id: character-dung3-cold
  title: 凍
  level: 1
  topic: menus
  note: An iced drink often costs a few dollars more than a hot one.
  examples:
    - words: 凍飲
    - words: 凍檸茶

- id: character-jit6-hot
  title: 熱
  level: 1
  topic: menus
  note: The four dots at the bottom are a form of 火, "fire".
  examples:
    - words: 熱飲
    - words: 熱水
