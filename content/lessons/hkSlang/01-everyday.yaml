- id: slang-ceoi-seoi
  title: 吹水
  level: 1
  topic: everyday
  literal: to blow water
  note: Use it among friends for easy, aimless talk. 佢吹水咋 means that someone is making things up.
  register: slang
  examples:
    - words: 我哋 喺 茶餐廳 吹水 吹 咗 兩 個 鐘 。
      english: We sat nattering in the cha chaan teng for two hours.

- id: slang-gaau-dim
  title: 搞掂
  level: 1
  topic: everyday
  literal: to make straight
  note: Say it on its own when a job is finished. If something is beyond you, say 搞唔掂.
  register: slang
  examples:
    - words: 唔使 驚 ， 我 幫 你 搞掂 佢 。
      english: Don't worry, I'll sort it out for you.

- id: slang-zeng
  title: 好 正[zeng3]
  english: brilliant; great
  level: 1
  topic: everyday
  literal: very straight; dead centre
  note: It praises food, films, views and bargains alike. Said of a person, it is a blunt comment on their looks.
  register: slang
  examples:
    - words: 呢度 個 海景 真係 好 正[zeng3] ！
      english: The sea view here is fantastic!

- id: slang-ci-sin
  title: 黐線
  english: crazy; ridiculous
  level: 1
  topic: everyday
  literal: wires stuck together
  note: Exclaim it at a silly price or a mad idea. Friends take it as teasing, but a stranger will take it as an insult.
  register: slang
  examples:
    - words: 一 杯 咖啡 八 十 蚊 ？ 黐線 ！
      english: Eighty dollars for a coffee? That's mad!

- id: slang-jau-mou-gaau-co
  title: 有冇搞錯
  level: 1
  topic: everyday
  literal: has there been a mistake?
  note: This is the all-purpose Hong Kong complaint. The longer you stretch 錯, the more annoyed you sound.
  register: slang
  examples:
    - words: 有冇搞錯 呀[aa3] ， 又 加價 ？
      english: You must be joking! They've put the price up again?

- id: slang-m-hai-gwaa
  title: 唔 係 啩
  english: surely not; no way
  level: 1
  topic: everyday
  literal: it isn't, I suppose
  note: Say it on hearing news that you would rather not believe.
  register: slang
  examples:
    - words: 唔 係 啩 ， 又 落雨 ？
      english: Oh no, surely it's not raining again?

- id: slang-si-daan
  title: 是但
  level: 1
  topic: everyday
  literal: is but (the characters give no clue)
  note: Use it when you don't mind which. Said of someone's work, it means slapdash.
  register: slang
  examples:
    - words: 是但 啦 ， 我 乜 都 食 㗎 。
      english: Whatever you like. I eat anything.

- id: slang-sap-sap-seoi
  title: 濕濕碎
  level: 1
  topic: everyday
  literal: damp little scraps
  note: It waves away thanks, or plays down a task or a sum of money.
  register: slang
  examples:
    - words: 唔使 唔該 ， 濕濕碎 啦 。
      english: Don't mention it. It was no bother.

- id: slang-ding-m-seon
  title: 頂唔順
  level: 1
  topic: everyday
  literal: can't prop it up smoothly
  note: Use it of heat, noise, tiredness or a person. To say that you can cope, use 頂得順.
  register: slang
  examples:
    - words: 咁[gam3] 熱 ， 我 頂唔順 喇 。
      english: It's so hot, I can't take any more.

- id: slang-fong-fei-gei
  title: 放飛機
  level: 1
  topic: everyday
  literal: to fly an aeroplane
  note: 'Use it when someone fails to turn up or cancels at the last minute. The person let down goes in the middle: 放我飛機.'
  register: slang
  examples:
    - words: 聽日 七 點 見 ， 唔好 放飛機 呀[aa3] ！
      english: See you at seven tomorrow. Don't stand me up!

- id: slang-dak-haan-jam-caa
  title: 得閒 飲茶
  english: let's catch up some time
  level: 1
  topic: everyday
  literal: have tea when we're free
  note: It is a friendly way to end a chance meeting. Nobody expects you to name a date.
  register: slang
  examples:
    - words: 我 趕 住 返工 ， 得閒 飲茶 啦 ！
      english: I've got to dash to work. Let's catch up some time!

- id: slang-gwo-jan
  title: 過癮
  level: 1
  topic: everyday
  literal: to satisfy a craving
  note: Use it of something you thoroughly enjoyed. A person who is 過癮 is amusingly odd.
  register: slang
  examples:
    - words: 今日 玩 得 好 過癮 。
      english: We had a blast today.

- id: slang-mou-lei-tau
  title: 無厘頭
  level: 2
  topic: everyday
  literal: without the slightest head
  note: It describes remarks and jokes with no logic, and names the style of Stephen Chow's comedies.
  register: slang
  examples:
    - words: 套 戲 好 無厘頭 ， 不過 真係 好 好笑 。
      english: The film is utter nonsense, but it's really funny.

- id: slang-lou-tou
  title: 老土
  level: 2
  topic: everyday
  literal: old earth
  note: Use it of clothes, plots and chat-up lines that are long out of date.
  register: slang
  examples:
    - words: 送 花 係 老土 啲 ， 但係 佢 鍾意 吖嘛 。
      english: Flowers are a bit corny, I know, but she likes them.

- id: slang-wat-dat
  title: 核突
  level: 2
  topic: everyday
  literal: the stone of a fruit sticking out
  note: It describes sights and behaviour that turn your stomach. It is hurtful if said of someone's looks.
  register: slang
  examples:
    - words: 碗 湯 有 隻 烏蠅 ， 好 核突 呀[aa3] ！
      english: There's a fly in the soup. That's disgusting!

- id: slang-ke-le
  title: 騎呢
  level: 2
  topic: everyday
  literal: the characters only give the sound
  note: Use it of a look or a manner that is strange enough to be funny.
  register: slang
  examples:
    - words: 佢 着[zoek3] 西裝 襯 拖鞋 ， 好 騎呢 。
      english: He's wearing flip-flops with a suit. It looks so weird.

- id: slang-ngaa-jin
  title: 牙煙
  level: 2
  topic: everyday
  literal: tooth smoke
  note: Say it when something looks like an accident waiting to happen.
  register: slang
  examples:
    - words: 你 企 喺 張 摺櫈 上面 好 牙煙 㗎 。
      english: It's really dicey standing on that folding stool.

- id: slang-saai-hei
  title: 嘥氣
  level: 2
  topic: everyday
  literal: to waste air
  note: It tells someone that arguing or trying will get them nowhere.
  register: slang
  examples:
    - words: 唔好 嘥氣 喇 ， 佢 唔 會 聽 你 講 㗎 。
      english: Save your breath. He won't listen to you.

- id: slang-mou-ngaan-tai
  title: 冇眼睇
  level: 2
  topic: everyday
  literal: to have no eyes to look
  note: Say it with a sigh when you give up on someone else's mess.
  register: slang
  examples:
    - words: 你 間 房 亂 成[sing4] 咁[gam2] ， 我 真係 冇眼睇 。
      english: Your room's such a tip, I can't bear to look.

- id: slang-mou-dak-ding
  title: 冇得頂
  level: 2
  topic: everyday
  literal: impossible to top
  note: It is hearty praise, especially for food and for someone's skill.
  register: slang
  examples:
    - words: 阿媽 煲 嘅 湯 真係 冇得頂 。
      english: You can't beat Mum's soup.

- id: slang-gin
  title: 堅
  level: 2
  topic: everyday
  literal: solid
  note: Its opposite is 流, fake or shoddy, so 堅定流呀 asks "for real?". Before an adjective it means "seriously".
  register: slang
  examples:
    - words: 佢 啲 功夫 好 堅 㗎 ， 唔 係 講笑 。
      english: His kung fu is the real thing, no joke.

- id: slang-sau-pei
  title: 收皮
  level: 2
  topic: everyday
  literal: to put away the skin
  note: It scornfully tells someone to stop and go away. Learn to recognise it, but keep it for very close friends.
  register: rude
  examples:
    - words: 你 想 贏 我 ？ 收皮 啦 ！
      english: You think you can beat me? Get lost!

- id: slang-zaan-gwai
  title: 盞鬼
  level: 3
  topic: everyday
  literal: little-cup ghost
  note: Older speakers especially use it for something witty and charming, such as a turn of phrase.
  register: slang
  examples:
    - words: 廣東話 有 好多 俗語 都 好 盞鬼 。
      english: Cantonese has any number of wonderfully colourful sayings.

- id: slang-dak-daam-siu
  title: 得啖笑
  level: 3
  topic: everyday
  literal: to get only a mouthful of laughter
  note: Use it of light entertainment, or sourly of an offer too small to matter.
  register: slang
  examples:
    - words: 加 嗰 兩 百 蚊 人工 ， 真係 得啖笑 。
      english: A rise of two hundred dollars is just laughable.
