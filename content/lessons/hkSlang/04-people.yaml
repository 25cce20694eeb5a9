- id: slang-baat-gwaa
  title: 八卦
  english: nosy; to gossip
  level: 1
  topic: people
  literal: the eight trigrams
  note: It is mild enough to use of yourself. Gossip magazines are 八卦雜誌.
  register: slang
  examples:
    - words: 人哋 嘅 事 ， 你 唔好 咁[gam3] 八卦 啦 。
      english: It's their business. Don't be so nosy.

- id: slang-leon-zeon
  title: 論盡
  level: 1
  topic: people
  literal: to discuss exhaustively
  note: Use it when someone drops, spills or bumps into things. Said of yourself, it works as an apology.
  register: slang
  examples:
    - words: 哎呀 ， 我 真係 論盡 ， 又 打 爛 隻 杯 。
      english: Oh, I'm so clumsy. I've broken another cup.

- id: slang-daai-tau-haa
  title: 大頭蝦
  level: 1
  topic: people
  literal: big-headed prawn
  note: It is a gentle scolding for someone who keeps forgetting or losing things.
  register: slang
  examples:
    - words: 你 又 唔記得 帶 鎖匙 ？ 真係 大頭蝦 ！
      english: You've forgotten your keys again? What a scatterbrain!

- id: slang-sing-muk
  title: 醒目
  level: 1
  topic: people
  literal: wide-awake eyes
  note: It praises practical wits rather than book learning. A bright lad is a 醒目仔 and a bright girl a 醒目女.
  register: slang
  examples:
    - words: 佢 好 醒目 ， 講 一 次 就 明 。
      english: She's really sharp. You only have to tell her once.

- id: slang-sei-dong
  title: 死黨
  level: 1
  topic: people
  literal: a faction to the death
  note: Use it for the few old friends who would do anything for you.
  register: slang
  examples:
    - words: 我哋 由 小學 開始 就 係 死黨 。
      english: We've been best mates since primary school.

- id: slang-lou-jau-gei
  title: 老友記
  level: 1
  topic: people
  literal: old friend, with a shop-name ending
  note: It is a warm word for a friend, and also a friendly way to refer to elderly people.
  register: slang
  examples:
    - words: 老友記 ， 好耐 冇 見 喎 ！
      english: Hello, old friend! It's been ages!

- id: slang-hoi-sam-gwo
  title: 開心果
  english: someone who cheers everyone up
  level: 1
  topic: people
  literal: happy nut, the pistachio
  note: It is a fond compliment for the one who keeps a family or an office laughing.
  register: slang
  examples:
    - words: 細妹 係 我哋 屋企 嘅 開心果 。
      english: My little sister is our family's ray of sunshine.

- id: slang-coeng-hei
  title: 長氣
  english: long-winded
  level: 1
  topic: people
  literal: long of breath
  note: Use it of someone who keeps repeating the same advice.
  register: slang
  examples:
    - words: 知 喇 阿媽 ， 你 好 長氣 呀[aa3] 。
      english: I know, Mum. You do go on.

- id: slang-si-naai
  title: 師奶
  level: 2
  topic: people
  literal: a teacher's wife
  note: After a surname it is neighbourly. Used of a younger woman or her clothes, it means frumpy.
  register: slang
  examples:
    - words: 邊度 買餸 最 平 ， 問 啲 師奶 就 知 。
      english: If you want to know where groceries are cheapest, ask the housewives.

- id: slang-gwai-lou
  title: 鬼佬
  level: 2
  topic: people
  literal: ghost fellow
  note: It is often meant neutrally, and many Westerners use it of themselves, but some find it offensive. 外國人 is the safe word.
  register: rude
  examples:
    - words: 佢 成日 笑 自己 係 個 識 講 廣東話 嘅 鬼佬 。
      english: He jokingly calls himself a gweilo who speaks Cantonese.

- id: slang-je-gwai
  title: 夜鬼
  level: 2
  topic: people
  literal: night ghost
  note: Use it teasingly of someone who stays up, or out, very late.
  register: slang
  examples:
    - words: 佢 係 夜鬼 ， 唔 到[dou3] 三 點 唔 瞓 。
      english: She's a night owl and never goes to bed before three.

- id: slang-ngaa-caat
  title: 牙擦
  level: 2
  topic: people
  literal: tooth scraping
  note: Use it of someone who talks up their own ability.
  register: slang
  examples:
    - words: 贏 咗 一 次 啫 ， 唔使 咁[gam3] 牙擦 。
      english: You've only won once. There's no need to be so cocky.

- id: slang-dak-cik
  title: 得戚
  level: 2
  topic: people
  literal: to get, plus a character used for its sound
  note: It describes the look of someone who is very pleased with themselves.
  register: slang
  examples:
    - words: 你 睇 佢 考 第一 之後 個 樣[joeng2] 幾 得戚 。
      english: Look how smug he is now that he's come top.

- id: slang-baa-bai
  title: 巴閉
  level: 2
  topic: people
  literal: the characters only give the sound
  note: 'It can be real admiration, but is more often sarcastic: 好巴閉咩 means "big deal!".'
  register: slang
  examples:
    - words: 有錢 好 巴閉 咩 ？ 都 要 排隊 㗎 ！
      english: So you're rich. Big deal! You still have to queue.

- id: slang-cyun
  title: 串
  english: cocky; to put someone down
  level: 2
  topic: people
  literal: a skewer
  note: As an adjective it means arrogant, and as a verb to make a cutting remark. It is also written 寸.
  register: slang
  examples:
    - words: 個 侍應 好 串 ， 問 多 句 都 唔 得 。
      english: The waiter was so snooty that you couldn't even ask a question.

- id: slang-baan-je
  title: 扮嘢
  level: 2
  topic: people
  literal: to dress up as something
  note: Use it of someone who is posing, or pretending not to know.
  register: slang
  examples:
    - words: 唔好 扮嘢 喇 ， 我 知 係 你 食 咗 。
      english: Drop the act. I know it was you who ate it.

- id: slang-gwai-maa
  title: 鬼馬
  level: 2
  topic: people
  literal: ghost horse
  note: It is a compliment for a playful child, a cheeky friend or a clever design.
  register: slang
  examples:
    - words: 個 細路 好 鬼馬 ， 成日 扮 校長 講嘢 。
      english: That kid is a real imp, always doing impressions of the head teacher.

- id: slang-dak-baa-hau
  title: 得把口
  level: 2
  topic: people
  literal: to have only a mouth
  note: Use it of someone whose promises or threats never turn into action.
  register: slang
  examples:
    - words: 佢 年年 都 話[waa6] 戒煙 ， 得把口 。
      english: Every year he says he'll give up smoking. He's all talk.

- id: slang-hak-min
  title: 黑面
  level: 2
  topic: people
  literal: a darkened face
  note: Use it when someone's displeasure is written all over their face.
  register: slang
  examples:
    - words: 我 遲 咗 五 分鐘 ， 佢 即刻 黑面 。
      english: I was five minutes late and she had a face like thunder.

- id: slang-bei-min
  title: 畀面
  level: 2
  topic: people
  literal: to give face
  note: You give face by turning up, accepting a toast or holding back a criticism in public.
  register: slang
  examples:
    - words: 多謝 大家 咁[gam3] 畀面 ， 嚟 我 個 生日會 。
      english: Thank you all for doing me the honour of coming to my birthday party.

- id: slang-saai-meng
  title: 曬命
  level: 2
  topic: people
  literal: to air one's fate in the sun
  note: Use it when a friend's news, or even their complaint, is really a boast.
  register: slang
  examples:
    - words: 話[waa6] 假期 多 到[dou3] 放 唔 晒 ， 你 即係 曬命 啫 。
      english: More leave than you can use? Now you're just rubbing it in.

- id: slang-kwan-goek-zai
  title: 裙腳仔
  level: 3
  topic: people
  literal: a boy at the hem of the skirt
  note: It mocks a grown man who still depends on his mother.
  register: slang
  examples:
    - words: 佢 係 裙腳仔 ， 連 剪 咩 髮型 都 要 問 阿媽 。
      english: He's such a mummy's boy that he even asks her what haircut to get.

- id: slang-ji-sai-zou
  title: 二世祖
  level: 3
  topic: people
  literal: second-generation ancestor
  note: It is a scornful name for someone who lives off the family fortune and squanders it.
  register: slang
  examples:
    - words: 老豆 辛苦 賺 返嚟 嘅 身家 ， 畀 個 二世祖 敗 晒 。
      english: The father's hard-earned fortune was frittered away by his spoilt son.

- id: slang-ji-ng-zai
  title: 二五仔
  level: 3
  topic: people
  literal: two-five boy
  note: It is familiar from gangster films. Friends use it jokingly of someone who tells on them, but in earnest it is a grave insult.
  register: rude
  examples:
    - words: 邊個 做 二五仔 ， 將 個 秘密 爆 咗 出去 ？
      english: Which of you is the rat who leaked the secret?

- id: slang-ke-le-fe
  title: 茄哩啡
  level: 3
  topic: people
  literal: the characters only give the sound
  note: Use it modestly of yourself. Said of someone else, it belittles them.
  register: slang
  examples:
    - words: 我 喺 公司 只係 個 茄哩啡 ， 邊 輪 到[dou3] 我 話事 ？
      english: I'm just a bit player at work. Since when do I get a say?

- id: slang-gwaai-sau-gaa-zoeng
  title: 怪獸家長
  level: 3
  topic: people
  literal: monster parent
  note: Borrowed from Japanese, it describes parents who overload their children and hound the teachers.
  register: slang
  examples:
    - words: 啲 怪獸家長 少少 事 就 向 學校 投訴 。
      english: Those pushy parents complain to the school over the slightest thing.
