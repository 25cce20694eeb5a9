- id: slang-daa-gung-zai
  title: 打工仔
  level: 1
  topic: work
  literal: working lad
  note: People use it of themselves, with a touch of self-pity, whatever their salary.
  register: slang
  examples:
    - words: 打工仔 最 開心 就 係 放假 。
      english: Nothing makes us workers happier than a day off.

- id: slang-caau-jau-jyu
  title: 炒魷魚
  level: 1
  topic: work
  literal: to stir-fry squid
  note: The usual explanation is that squid curls up in the wok like the bedroll of a dismissed worker. It is often shortened to 炒.
  register: slang
  examples:
    - words: 佢 日日 都 遲 ， 結果 畀 人 炒魷魚 。
      english: He was late every day and ended up getting the sack.

- id: slang-hoi-ou-ti
  title: 開OT
  level: 1
  topic: work
  literal: to open overtime
  note: In Hong Kong offices it is more usual than 加班.
  register: slang
  examples:
    - words: 我 今晚 要 開OT ， 唔使 等 我 。
      english: I'm working overtime tonight, so don't wait for me.

- id: slang-se-wong
  title: 蛇王
  level: 1
  topic: work
  literal: snake king
  note: Use it of slipping away or idling in working hours. On a shop sign it really does mean a snake soup specialist.
  register: slang
  examples:
    - words: 老細 一 走 ， 佢 就 去 蛇王 。
      english: As soon as the boss leaves, he goes off skiving.

- id: slang-caat-haai
  title: 擦鞋
  english: to suck up to someone
  level: 1
  topic: work
  literal: to polish shoes
  note: The person flattered goes in the middle, as in 擦老細鞋. A toady is a 擦鞋仔.
  register: slang
  examples:
    - words: 佢 唔 做嘢 ， 淨係 識 擦鞋 。
      english: He does no work. All he knows is how to suck up.

- id: slang-zap-saang
  title: 執生
  level: 2
  topic: work
  literal: to pick up what is alive
  note: It is said to come from the opera stage. 你自己執生 means "you'll have to handle it as best you can".
  register: slang
  examples:
    - words: 冇 時間 綵排 喇 ， 到時 大家 執生 。
      english: There's no time to rehearse. We'll all just have to wing it.

- id: slang-wan-sik
  title: 搵食
  level: 2
  topic: work
  literal: to look for food
  note: 搵食啫, "I'm only earning a living", is the stock excuse for anything done for money.
  register: slang
  examples:
    - words: 而家 搵食 艱難 ， 有 工 就 做 住 先 。
      english: It's hard to make a living these days, so hang on to whatever job you have.

- id: slang-jat-goek-tek
  title: 一腳踢
  level: 2
  topic: work
  literal: one kick of the foot
  note: Use it of a job in which one person covers every role.
  register: slang
  examples:
    - words: 間 舖 得 我 一 個 ， 收錢 洗碗 一腳踢 。
      english: I'm the only one in the shop, so I do everything from the till to the washing-up.

- id: slang-bok-meng
  title: 搏命
  level: 2
  topic: work
  literal: to stake one's life
  note: It can be admiring, or a warning that someone is overdoing it.
  register: slang
  examples:
    - words: 打 份 工 啫 ， 唔使 咁[gam3] 搏命 。
      english: It's only a job. There's no need to kill yourself over it.

- id: slang-se-bo
  title: 射波
  level: 2
  topic: work
  literal: to shoot the ball
  note: Colleagues use it of someone who takes sudden leave and so kicks their work over to others.
  register: slang
  examples:
    - words: 佢 逢 星期一 就 射波 。
      english: He pulls a sickie every Monday.

- id: slang-se-bok
  title: 卸膊
  level: 2
  topic: work
  literal: to slope one's shoulders
  note: The load slides off a sloping shoulder and onto someone else.
  register: slang
  examples:
    - words: 一 出事 佢 就 卸膊 ， 話[waa6] 唔 關 佢 事 。
      english: The moment anything goes wrong, he ducks out and says it's nothing to do with him.

- id: slang-me-wok
  title: 孭鑊
  level: 2
  topic: work
  literal: to carry the wok on one's back
  note: A 鑊 is a mess or a disaster in many expressions. Whoever carries it answers for it.
  register: slang
  examples:
    - words: 搞錯 咗 嘅話 ， 邊個 孭鑊 先 ？
      english: And who carries the can if it goes wrong?

- id: slang-bei-lou
  title: 秘撈
  level: 2
  topic: work
  literal: to scoop in secret
  note: Use it of a side job that your employer doesn't know about.
  register: slang
  examples:
    - words: 佢 夜晚 秘撈 ， 幫 人 補習 。
      english: She moonlights as a private tutor in the evenings.

- id: slang-caau-saan
  title: 炒散
  level: 2
  topic: work
  literal: to stir-fry odds and ends
  note: It means taking shifts by the day or hour, often in catering or removals.
  register: slang
  examples:
    - words: 我 未 搵 到[dou2] 長工 ， 暫時 喺 酒樓 炒散 。
      english: I haven't found a permanent job, so I'm picking up shifts at a restaurant.

- id: slang-dok-kiu
  title: 度橋
  level: 2
  topic: work
  literal: to measure a bridge
  note: 橋 with a rising tone is an idea or a plot. A good one is a 好橋.
  register: slang
  examples:
    - words: 我哋 為咗 個 廣告 度橋 度[dok6] 咗 成[seng4] 晚 。
      english: We spent all night brainstorming for the advert.

- id: slang-tung-deng
  title: 通頂
  level: 2
  topic: work
  literal: to go through the top
  note: Use it for a night of work, study or play with no sleep at all.
  register: slang
  examples:
    - words: 聽朝 要 交 稿 ， 今晚 實 要 通頂 。
      english: The draft is due in the morning, so it'll have to be an all-nighter.

- id: slang-paak-ngaang-dong
  title: 拍硬檔
  level: 2
  topic: work
  literal: to partner firmly
  note: It opens a friendly appeal for cooperation when you are in a fix.
  register: slang
  examples:
    - words: 拍硬檔 啦 ， 個 客 今日 就 要 貨 。
      english: Help me out here. The client needs the goods today.

- id: slang-sik-sei-maau
  title: 食死貓
  level: 3
  topic: work
  literal: to eat a dead cat
  note: Unlike 孭鑊, it always means being blamed for something that you did not do.
  register: slang
  examples:
    - words: 明明 係 上司 計 錯 數[sou3] ， 竟然 要 我 食死貓 。
      english: It was plainly my manager who got the figures wrong, yet I had to take the rap.

- id: slang-ziu-fai
  title: 照肺
  english: to be given a dressing-down
  level: 3
  topic: work
  literal: to X-ray the lungs
  note: Use it when the boss calls someone in for a private telling-off.
  register: slang
  examples:
    - words: 業績 唔 達標 ， 佢 畀 老闆 捉 入 房 照肺 。
      english: He missed his sales target and was hauled into the boss's office for a grilling.

- id: slang-pek-paau
  title: 劈炮
  level: 3
  topic: work
  literal: to slam down the gun
  note: It pictures a police officer throwing down a revolver. The full phrase is 劈炮唔撈.
  register: slang
  examples:
    - words: 佢 忍無可忍 ， 當場 劈炮 唔 撈[lou1] 。
      english: She'd had all she could take and quit there and then.

- id: slang-ke-ngau-wan-maa
  title: 騎牛搵馬
  level: 3
  topic: work
  literal: to ride an ox while looking for a horse
  note: It is mostly about jobs, and is unkind when applied to a relationship.
  register: slang
  examples:
    - words: 份 工 唔 理想 ， 不過 騎牛搵馬 好 過 失業 。
      english: The job isn't ideal, but a stopgap beats being unemployed.

- id: slang-duk-bui-zek
  title: 篤背脊
  level: 3
  topic: work
  literal: to poke someone's back
  note: Use it of someone who reports or criticises you when you are not there.
  register: slang
  examples:
    - words: 有 意見 就 當面 講 ， 唔好 喺 後面 篤背脊 。
      english: If you have a problem, say it to my face instead of telling tales behind my back.
