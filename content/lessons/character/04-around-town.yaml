- id: character-tit3-iron
  title: 鐵
  english: iron; railway
  level: 2
  topic: places
  examples:
    - words: 鐵路
    - words: 高鐵

- id: character-sin3-line
  title: 線
  level: 2
  topic: places
  note: MTR signs print it as 綫.
  examples:
    - words: 路線
    - words: 熱線

- id: character-syun4-boat
  title: 船
  level: 2
  topic: places
  examples:
    - words: 搭船
    - words: 船飛

- id: character-dik1-of
  title: 的
  level: 2
  topic: places
  note: It is the commonest character in written Chinese, where it does the job of 嘅.
  examples:
    - words: 的士
    - words: 目的

- id: character-piu3-ticket
  title: 票
  level: 2
  topic: places
  note: In speech a ticket is often 飛.
  examples:
    - words: 機票
    - words: 門票

- id: character-fei1-fly
  title: 飛
  level: 2
  topic: places
  note: The sense "ticket" is usually traced to the English word "fare".
  examples:
    - words: 起飛
    - words: 戲飛

- id: character-daap3-take
  title: 搭
  english: to take (transport); to join
  level: 2
  topic: places
  examples:
    - words: 搭車
    - words: 搭枱

- id: character-lok6-go
  title: 落
  english: to go down; to fall
  level: 2
  topic: places
  examples:
    - words: 落車
    - words: 落雨

- id: character-zyun3-turn
  title: 轉[zyun3]
  english: to turn; to change
  level: 2
  topic: places
  note: It is zyun2 in words about change or passing on, such as 轉變.
  examples:
    - words: 轉車
    - words: 轉彎

- id: character-waan1-bay
  title: 灣
  level: 2
  topic: places
  note: It is waan4 in some place names, such as 銅鑼灣 and 長沙灣.
  examples:
    - words: 灣仔
    - words: 台灣

- id: character-gok3-corner
  title: 角
  english: corner; headland; horn
  level: 2
  topic: places
  examples:
    - words: 旺角
    - words: 角度

- id: character-lung4-dragon
  title: 龍
  level: 2
  topic: places
  note: A long queue is also called a 龍.
  examples:
    - words: 九龍
    - words: 龍舟

- id: character-saa1-sand
  title: 沙
  english: sand
  level: 2
  topic: places
  examples:
    - words: 沙田
    - words: 沙灘

- id: character-waan4-ring
  title: 環
  level: 2
  topic: places
  note: It is waan2 in 耳環, "earring".
  examples:
    - words: 中環
    - words: 環境

- id: character-dou2-island
  title: 島
  level: 2
  topic: places
  note: It is a bird, 鳥, perched on a hill, 山.
  examples:
    - words: 港島
    - words: 離島

- id: character-keoi1-district
  title: 區
  english: district; zone
  level: 2
  topic: places
  note: As a surname it is au1.
  examples:
    - words: 地區
    - words: 市區

- id: character-sing4-city
  title: 城
  level: 2
  topic: places
  note: In a few everyday words, such as 省城, it is seng4.
  examples:
    - words: 九龍城
    - words: 長城

- id: character-gwok3-country
  title: 國
  level: 2
  topic: places
  examples:
    - words: 中國
    - words: 英國

- id: character-gwong2-wide
  title: 廣
  level: 2
  topic: places
  examples:
    - words: 廣州
    - words: 廣告

- id: character-jyun4-garden
  title: 園[jyun4]
  level: 2
  topic: places
  note: The tone changes to jyun2 in 公園, "park", and 花園, "garden".
  examples:
    - words: 動物園
    - words: 樂園

- id: character-jyun2-institution
  title: 院
  level: 2
  topic: places
  examples:
    - words: 醫院
    - words: 戲院

- id: character-gun2-public
  title: 館
  level: 2
  topic: places
  examples:
    - words: 博物館
    - words: 體育館

- id: character-teng1-hall
  title: 廳
  english: hall; living room
  level: 2
  topic: places
  examples:
    - words: 客廳
    - words: 飯廳

- id: character-fong4-room
  title: 房[fong4]
  level: 2
  topic: places
  note: On its own, and in words such as 廚房, it is fong2.
  examples:
    - words: 房屋
    - words: 藥房

- id: character-sat1-room
  title: 室
  level: 2
  topic: places
  note: In an address it follows the number or letter of the flat.
  examples:
    - words: 課室
    - words: 辦公室

- id: character-toi4-platform
  title: 台
  english: platform; station
  level: 2
  topic: places
  examples:
    - words: 月台
    - words: 天文台

- id: character-kiu4-bridge
  title: 橋
  level: 2
  topic: places
  note: It is kiu2 when it means "a clever idea".
  examples:
    - words: 天橋
    - words: 大橋

- id: character-ngoi6-outside
  title: 外
  level: 2
  topic: places
  examples:
    - words: 外國
    - words: 另外

- id: character-noi6-inside
  title: 內
  level: 2
  topic: places
  examples:
    - words: 內地
    - words: 內容

- id: character-min6-face
  title: 面
  level: 2
  topic: places
  note: It is min2 when it means "dignity", as in 畀面.
  examples:
    - words: 對面
    - words: 見面

- id: character-gan6-near
  title: 近[gan6]
  level: 2
  topic: places
  note: On its own it is kan5.
  examples:
    - words: 附近
    - words: 最近

- id: character-mat6-do
  title: 勿
  level: 2
  topic: signs
  note: Where a sign says 請勿, people say 唔好.
  examples:
    - words: 請勿
    - words: 切勿

- id: character-gam3-forbid
  title: 禁
  level: 2
  topic: signs
  examples:
    - words: 禁止
    - words: 禁區

- id: character-zi2-stop
  title: 止
  level: 2
  topic: signs
  note: 止步 on a sign means "no entry".
  examples:
    - words: 停止
    - words: 止痛藥

- id: character-zeon2-allow
  title: 准
  level: 2
  topic: signs
  examples:
    - words: 不准
    - words: 批准

- id: character-zyu3-focus
  title: 注
  level: 2
  topic: signs
  examples:
    - words: 注意
    - words: 專注

- id: character-ji3-meaning
  title: 意
  level: 2
  topic: signs
  examples:
    - words: 意思
    - words: 鍾意

- id: character-ngai4-danger
  title: 危
  level: 2
  topic: signs
  examples:
    - words: 危險
    - words: 危機

- id: character-him2-risk
  title: 險
  level: 2
  topic: signs
  examples:
    - words: 保險
    - words: 風險

- id: character-on1-safe
  title: 安
  level: 2
  topic: signs
  examples:
    - words: 安全
    - words: 安靜

- id: character-cyun4-whole
  title: 全
  level: 2
  topic: signs
  examples:
    - words: 全部
    - words: 完全

- id: character-gap1-urgent
  title: 急
  level: 2
  topic: signs
  examples:
    - words: 緊急
    - words: 急症室

- id: character-gau3-save
  title: 救
  level: 2
  topic: signs
  examples:
    - words: 救命
    - words: 救護車

- id: character-fo2-fire
  title: 火
  english: fire
  level: 2
  topic: signs
  examples:
    - words: 火警
    - words: 火鍋

- id: character-jin1-smoke
  title: 煙
  level: 2
  topic: signs
  note: Signs say 吸煙 for smoking, but people say 食煙.
  examples:
    - words: 吸煙
    - words: 煙花

- id: character-ging2-police
  title: 警
  level: 2
  topic: signs
  examples:
    - words: 警察
    - words: 警告

- id: character-jau1-rest
  title: 休
  level: 2
  topic: signs
  note: 休息 on a shop door means "closed".
  examples:
    - words: 休息
    - words: 退休

- id: character-jip6-business
  title: 業
  english: business; trade
  level: 2
  topic: signs
  examples:
    - words: 營業
    - words: 畢業

- id: character-haak3-customer
  title: 客
  level: 2
  topic: signs
  examples:
    - words: 客人
    - words: 乘客

- id: character-wai2-seat
  title: 位[wai2]
  english: seat; place
  level: 2
  topic: signs
  note: It is wai6 in formal words such as 地位, "status".
  examples:
    - words: 座位
    - words: 訂位

- id: character-paai4-row
  title: 排
  english: row; to line up
  level: 2
  topic: signs
  note: It is paai2 when it means "a while", as in 呢排.
  examples:
    - words: 排隊
    - words: 安排

- id: character-ji1-treat
  title: 醫
  level: 2
  topic: health
  examples:
    - words: 中醫
    - words: 牙醫

- id: character-joek6-medicine
  title: 藥
  level: 2
  topic: health
  examples:
    - words: 食藥
    - words: 藥水

- id: character-beng6-ill
  title: 病
  level: 2
  topic: health
  note: The frame around it, 疒, marks illnesses. It is bing6 in a few formal words.
  examples:
    - words: 病人
    - words: 病假

- id: character-tung3-hurt
  title: 痛
  level: 2
  topic: health
  examples:
    - words: 肚痛
    - words: 痛苦

- id: character-san1-body
  title: 身
  level: 2
  topic: health
  examples:
    - words: 身體
    - words: 身份證

- id: character-ngaan5-eye
  title: 眼
  level: 2
  topic: health
  examples:
    - words: 眼鏡
    - words: 眼瞓

- id: character-ji5-ear
  title: 耳
  level: 2
  topic: health
  examples:
    - words: 耳仔
    - words: 耳機

- id: character-ngaa4-tooth
  title: 牙
  level: 2
  topic: health
  examples:
    - words: 牙刷
    - words: 牙膏

- id: character-goek3-foot
  title: 腳
  level: 2
  topic: health
  examples:
    - words: 腳趾
    - words: 山腳

- id: character-tou5-belly
  title: 肚
  level: 2
  topic: health
  examples:
    - words: 肚餓
    - words: 肚屙

- id: character-hyut3-blood
  title: 血
  level: 2
  topic: health
  examples:
    - words: 流血
    - words: 血壓

- id: character-hei3-air
  title: 氣
  english: air; breath; spirit
  level: 2
  topic: weather
  examples:
    - words: 冷氣
    - words: 客氣

- id: character-fung1-wind
  title: 風
  level: 2
  topic: weather
  examples:
    - words: 颱風
    - words: 風扇

- id: character-jyu5-rain
  title: 雨
  level: 2
  topic: weather
  note: The four dots are raindrops. It sits on top of other weather characters, such as 雪 and 雲.
  examples:
    - words: 大雨
    - words: 雨褸

- id: character-syut3-snow
  title: 雪
  level: 2
  topic: weather
  note: Cantonese uses it for chilled and frozen things.
  examples:
    - words: 雪櫃
    - words: 落雪

- id: character-laang5-cold
  title: 冷
  level: 2
  topic: weather
  note: It is laang1 when it means "knitting wool", as in 冷衫.
  examples:
    - words: 寒冷
    - words: 冷靜

- id: character-gwong1-bright
  title: 光
  level: 2
  topic: weather
  examples:
    - words: 陽光
    - words: 天光

- id: character-ng5-noon
  title: 午
  level: 2
  topic: time
  note: Compare 牛, "cow", whose upright stroke pokes through the top.
  examples:
    - words: 下午茶
    - words: 午餐

- id: character-je6-night
  title: 夜
  english: night; late
  level: 2
  topic: time
  note: The tone changes to je2 in 宵夜, "late-night snack".
  examples:
    - words: 夜晚
    - words: 夜景

- id: character-ziu1-morning
  title: 朝
  level: 2
  topic: time
  note: It is ciu4 when it means "dynasty", as in 清朝.
  speechText: 招
  examples:
    - words: 朝早
    - words: 今朝

- id: character-gaa3-holiday
  title: 假[gaa3]
  level: 2
  topic: time
  note: It is gaa2 when it means "fake".
  examples:
    - words: 放假
    - words: 請假

- id: character-zit3-festival
  title: 節
  level: 2
  topic: time
  examples:
    - words: 中秋節
    - words: 節目

- id: character-ci3-time
  title: 次
  english: time; occasion; next in order
  level: 2
  topic: time
  examples:
    - words: 次次
    - words: 其次

- id: character-mui5-every
  title: 每
  level: 2
  topic: time
  note: 每位 on a menu means "per person".
  examples:
    - words: 每日
    - words: 每逢
