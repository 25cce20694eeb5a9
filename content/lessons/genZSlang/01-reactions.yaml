- id: gen-z-he
  title: hea
  level: 1
  topic: reactions
  literal: a spoken word with no agreed character
  note: On its own it means killing time. Before a verb, as in hea做, it means doing something with the least possible effort.
  register: slang
  examples:
    - words: 我 星期日 喺 屋企 hea 咗 一 日 。
      english: I spent all Sunday lazing about at home.

- id: gen-z-coe
  title: chur
  level: 1
  topic: reactions
  literal: a spoken word with no agreed character
  note: It is the opposite of hea. Use it of a packed timetable, a demanding boss or a last push before a deadline.
  register: slang
  examples:
    - words: 呢個 星期 日日 都 要 考試 ， 好 chur 呀[aa3] 。
      english: I've got exams every day this week. It's brutal.

- id: gen-z-sai-jat
  title: 世一
  level: 1
  topic: reactions
  literal: world one
  note: It is short for 世界第一. Use it as cheerful exaggeration about a friend, a singer or a snack.
  register: slang
  examples:
    - words: 呢[ni1] 間 嘅 奶茶 真係 世一 ！
      english: The milk tea here is the best ever!

- id: gen-z-siu-sei
  title: 笑死
  level: 1
  topic: reactions
  literal: to die laughing
  note: It reacts to something funny or absurd. In messages it is often typed "siu4", because four, sei3, sounds like 死.
  register: slang
  examples:
    - words: 笑死 ， 你 着[zoek3] 錯 咗 我 對 鞋 ！
      english: That's hilarious, you've put my shoes on by mistake!

- id: gen-z-zi-zi
  title: GG
  level: 1
  topic: reactions
  literal: good game
  note: Gamers type it at the end of a match. In daily life it means that something has gone hopelessly wrong.
  register: slang
  examples:
    - words: 我 唔記得 今日 考試 ， GG 喇 。
      english: I forgot the exam's today. I'm done for.

- id: gen-z-zung-fuk
  title: 中伏
  level: 1
  topic: reactions
  literal: to walk into an ambush
  note: Use it when a restaurant, a film or a purchase is far worse than it looked.
  register: slang
  examples:
    - words: 又 貴 又 唔 好食 ， 今次 中伏 喇 。
      english: It's pricey and the food's bad. We've been had this time.

- id: gen-z-fuk-mei
  title: 伏味
  level: 2
  topic: reactions
  literal: the smell of an ambush
  note: Use it before you commit to something that looks too good to be true. The full phrase is often 伏味濃, a strong whiff.
  register: slang
  examples:
    - words: 啲 食評 全部 都 係 五 星 ， 伏味 好 濃 喎 。
      english: Every single review gives it five stars. That smells fishy.

- id: gen-z-daai-din
  title: 大癲
  level: 2
  topic: reactions
  literal: greatly mad
  note: Exclaim it at anything astonishing, whether good or bad.
  register: slang
  examples:
    - words: 大癲 ， 啲 飛 一 分鐘 就 賣 晒 ！
      english: That's insane, the tickets sold out in a minute!

- id: gen-z-kem
  title: kam
  level: 2
  topic: reactions
  literal: a spoken word with no agreed character
  note: Young people use it of behaviour that makes everyone watching squirm. It is unkind to say it to someone's face.
  register: slang
  examples:
    - words: 佢 喺 地鐵 大聲 唱歌 ， 好 kam 呀[aa3] 。
      english: He was singing at the top of his voice on the MTR. So cringe.

- id: gen-z-me-liu
  title: 咩料
  level: 2
  topic: reactions
  literal: what material?
  note: 'It reacts to puzzling behaviour. Said to a stranger, 你咩料呀 is a challenge: "who do you think you are?"'
  register: slang
  examples:
    - words: 佢 約 我 出嚟 ， 自己 又 唔 出現 ， 咩料 呀[aa3] ？
      english: He asks me out and then doesn't show up. What's that about?

- id: gen-z-so-dik-maa
  title: 傻的嗎
  level: 2
  topic: reactions
  literal: is it foolish?
  note: It uses the written 的 and 嗎 for comic effect. Keep it for friends and comment threads.
  register: slang
  examples:
    - words: 排 三 個 鐘 買 個 麵包 ？ 傻的嗎 ？
      english: Queue three hours for a bun? Are you mad?

- id: gen-z-wat-gei
  title: 屈機
  level: 2
  topic: reactions
  literal: to bend the machine
  note: It began in games arcades, for winning by exploiting a flaw. Now it admires anyone too good to compete with.
  register: slang
  examples:
    - words: 佢 讀書 又 叻 ， 運動 又 叻 ， 太 屈機 喇 。
      english: She's top of the class and great at sport. It's just not fair.

- id: gen-z-sing-le
  title: 升呢
  level: 2
  topic: reactions
  literal: to go up a level
  note: 呢 is the first syllable of the English word "level". Use it for any step up in skill or status.
  register: slang
  examples:
    - words: 你 啲 廣東話 又 升呢 喇 喎 ！
      english: Your Cantonese has levelled up again!

- id: gen-z-fui
  title: 灰
  english: disheartened; bleak
  level: 2
  topic: reactions
  literal: grey
  note: Use it when a setback leaves you feeling that there is no point in trying.
  register: slang
  examples:
    - words: 見 咗 十 份 工 都 冇 回音 ， 好 灰 呀[aa3] 。
      english: Ten interviews and not a word back. It's so depressing.

- id: gen-z-bo-lei-sam
  title: 玻璃心
  level: 2
  topic: reactions
  literal: a heart of glass
  note: It mocks someone who shatters at the mildest criticism.
  register: slang
  examples:
    - words: 講 下[haa5] 笑 啫 ， 唔使 咁[gam3] 玻璃心 啩 ？
      english: I was only joking. There's no need to be so touchy, surely?

- id: gen-z-lei-dei
  title: 離地
  level: 3
  topic: reactions
  literal: off the ground
  note: Use it of comfortable people who have no idea how others live. The opposite is 貼地, down to earth.
  register: slang
  examples:
    - words: 佢 連 搭 巴士 幾多 錢 都 唔 知 ， 真係 離地 。
      english: He doesn't even know what a bus fare costs. He's so out of touch.

- id: gen-z-gaam-gaai-ngaam
  title: 尷尬癌
  level: 3
  topic: reactions
  literal: cancer of awkwardness
  note: Friends say that it "flares up", 發作, when something is too awkward to watch. Avoid it around anyone who is ill.
  register: slang
  examples:
    - words: 啲 對白 肉麻 到[dou3] 我 尷尬癌 發作 。
      english: The dialogue was so soppy that I nearly died of cringe.

- id: gen-z-baau-sit
  title: 爆seed
  level: 3
  topic: reactions
  literal: to burst the seed
  note: It comes from the anime Gundam SEED, whose pilots unlock hidden powers in a crisis.
  register: slang
  examples:
    - words: 佢 最後 一 個 圈 突然 爆seed ， 連 追 三 個 對手 。
      english: She found another gear on the last lap and passed three rivals in a row.
