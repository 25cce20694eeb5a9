- id: slang-ding-ding
  title: 叮叮
  level: 1
  topic: city life
  literal: ding ding
  note: It is the fond nickname for the tram, after the sound of its bell.
  register: slang
  examples:
    - words: 我哋 有 時間 ， 不如 搭 叮叮 啦 。
      english: We've got time, so why don't we take the tram?

- id: slang-daa-zim
  title: 打尖
  level: 1
  topic: city life
  literal: to drive in a wedge
  note: Queues are taken seriously, and 唔好打尖 is what you will hear if you push in.
  register: slang
  examples:
    - words: 唔該 排隊 ， 唔好 打尖 ！
      english: Join the queue, please. No pushing in!

- id: slang-aa-soe
  title: 阿sir
  level: 1
  topic: city life
  literal: a friendly prefix and the English "sir"
  note: It is a normal, polite way to address a policeman. A policewoman is "Madam".
  register: slang
  examples:
    - words: 阿sir ， 請問 地鐵 站 喺 邊 呀[aa3] ？
      english: Excuse me, officer, where's the MTR station?

- id: slang-bou-kek
  title: 煲劇
  level: 1
  topic: city life
  literal: to simmer a drama
  note: 煲 suggests hours on the stove, so use it for many episodes in a row.
  register: slang
  examples:
    - words: 我 放假 淨係 想 喺 屋企 煲劇 。
      english: All I want to do on my day off is binge-watch at home.

- id: slang-diu-jyu
  title: 釣魚
  english: to nod off while sitting up
  level: 1
  topic: city life
  literal: to fish with a rod
  note: A dozing head dips and jerks like a fishing rod. Use it of classes, meetings and bus rides.
  register: slang
  examples:
    - words: 佢 上堂 成日 釣魚 。
      english: He's always nodding off in class.

- id: slang-hung-maau-ngaan
  title: 熊貓眼
  level: 1
  topic: city life
  literal: panda eyes
  note: Use it to tease a friend who has obviously not slept.
  register: slang
  examples:
    - words: 我 兩 晚 冇 瞓 ， 有 熊貓眼 喇 。
      english: I haven't slept for two nights and I've got rings under my eyes.

- id: slang-baau-paang
  title: 爆棚
  level: 2
  topic: city life
  literal: to burst the theatre shed
  note: It is said to come from opera played in bamboo theatres. After a feeling or a quality, it means overflowing, as in 信心爆棚.
  register: slang
  examples:
    - words: 星期日 間間 酒樓 都 爆棚 。
      english: On Sundays every dim sum restaurant is packed out.

- id: slang-daa-se-beng
  title: 打蛇餅
  level: 2
  topic: city life
  literal: to coil up like a snake
  note: Use it when a queue doubles back on itself again and again.
  register: slang
  examples:
    - words: 地鐵 壞 咗 ， 巴士站 打蛇餅 。
      english: The MTR has broken down and the bus queue is snaking round and round.

- id: slang-ngau-juk-gon
  title: 牛肉乾
  english: a parking ticket
  level: 2
  topic: city life
  literal: beef jerky
  note: The ticket is said to look like a thin slice of the snack. Being given one is 畀人抄牌.
  register: slang
  examples:
    - words: 泊 咗 五 分鐘 就 收 到[dou2] 張 牛肉乾 。
      english: I parked for five minutes and got a ticket.

- id: slang-soeng-ce
  title: 上車
  english: to get on the property ladder
  level: 2
  topic: city life
  literal: to board the vehicle
  note: Use it of buying a first flat. A small starter home is a 上車盤.
  register: slang
  examples:
    - words: 樓價 咁[gam3] 高 ， 後生仔 好 難 上車 。
      english: With prices so high, it's hard for young people to buy their first flat.

- id: slang-pok-fei
  title: 撲飛
  level: 2
  topic: city life
  literal: to pounce on tickets
  note: Use it of trying every friend and website for a sold-out show.
  register: slang
  examples:
    - words: 個 演唱會 得 三 場 ， 啲 歌迷 周圍 撲飛 。
      english: There are only three concerts, and fans are hunting everywhere for tickets.

- id: slang-je-pou
  title: 夜蒲
  level: 2
  topic: city life
  literal: to float about at night
  note: 蒲 alone means hanging out in bars and clubs.
  register: slang
  examples:
    - words: 佢 後生 嗰陣 成日 去 蘭桂坊 夜蒲 。
      english: When she was young, she was always out clubbing in Lan Kwai Fong.

- id: slang-zau-tong
  title: 走堂
  level: 2
  topic: city life
  literal: to run from the lesson
  note: University students use it of missing a lecture on purpose.
  register: slang
  examples:
    - words: 呢[ni1] 科 要 點名 ， 唔 可以 走堂 。
      english: They take the register on this course, so you can't skip it.

- id: slang-ceot-maau
  title: 出貓
  level: 2
  topic: city life
  literal: to bring out the cat
  note: The hidden crib sheet is a 貓紙, a word also used for a speaker's prompt notes.
  register: slang
  examples:
    - words: 佢 測驗 出貓 ， 畀 老師 捉 到[dou2] 。
      english: He cheated in the test and the teacher caught him.

- id: slang-fei-lou
  title: 肥佬
  english: to fail a test
  level: 2
  topic: city life
  literal: fat man
  note: It plays on the sound of the English word "fail". It can shrink to 肥, as in 肥咗.
  register: slang
  examples:
    - words: 我 考 車牌 又 肥佬 喇 。
      english: I've failed my driving test again.

- id: slang-tong-fong
  title: 劏房
  english: a subdivided flat
  level: 3
  topic: city life
  literal: a butchered room
  note: It is the usual word, even in the news, for a tiny home carved out of a larger flat.
  register: slang
  examples:
    - words: 佢哋 一家 四 口 住 劏房 ， 等 緊 上[soeng5] 公屋 。
      english: The family of four live in a subdivided flat while they wait for public housing.

- id: slang-zau-gwai
  title: 走鬼
  level: 3
  topic: city life
  literal: to run from the ghosts
  note: Unlicensed hawkers shout it to warn each other that officers are coming.
  register: slang
  examples:
    - words: 一 聽 到[dou2] 有 人 嗌 走鬼 ， 啲 小販 即刻 推 車 走 。
      english: At the first warning shout, the hawkers wheeled their carts away.

- id: slang-saan-seoi
  title: 散水
  level: 3
  topic: city life
  literal: to scatter the water
  note: Say it when a gathering breaks up. Someone leaving a job hands round 散水餅, farewell cakes.
  register: slang
  examples:
    - words: 餐廳 就嚟 閂門 ， 影 埋 張 合照 就 散水 。
      english: The restaurant's about to close. One group photo and then we'll be off.
