- id: reduplication-laa4-laa2-seng1
  title: 嗱嗱聲
  level: 2
  pattern: AAB
  note: It is brisk, so keep it for friends and family. The second 嗱 rises to laa2.
  examples:
    - words: 嗱嗱聲 換 衫 啦 ， 就嚟 遲到 喇 ！
      english: Hurry up and get changed. We're going to be late!

- id: reduplication-sap1-sap1-seoi3
  title: 濕濕碎
  english: no big deal; a piece of cake
  level: 2
  pattern: AAB
  literal: damp little crumbs
  note: It waves away thanks, a small sum or an easy job.
  examples:
    - words: 唔使 客氣 ， 濕濕碎 啦 。
      english: Don't mention it. It was nothing.

- id: reduplication-fan1-fan1-zung1
  title: 分分鐘
  level: 2
  pattern: AAB
  literal: every minute
  note: It usually warns of something that may well happen.
  examples:
    - words: 而家 過海 ， 分分鐘 塞 成[seng4] 個 鐘 。
      english: Cross the harbour now and you could easily be stuck in traffic for an hour.

- id: reduplication-mou4-laa1-laa1
  title: 無啦啦
  level: 2
  pattern: ABB
  note: It is a chattier form of 無端端.
  examples:
    - words: 部 電腦 無啦啦 自己 熄 咗 。
      english: The computer just switched itself off for no reason.

- id: reduplication-sam1-si1-si1
  title: 心思思
  level: 2
  pattern: ABB
  literal: heart thinking and thinking
  note: It is nearly always followed by 想.
  examples:
    - words: 睇 完 你 啲 相 ， 我 又 心思思 想 去 旅行 。
      english: After seeing your photos, I'm itching to go away again.

- id: reduplication-sam1-juk1-juk1
  title: 心郁郁
  level: 2
  pattern: ABB
  literal: heart stirring
  examples:
    - words: 見 到[dou2] 半價 ， 我 都 有啲 心郁郁 。
      english: When I saw it was half price, I was rather tempted.

- id: reduplication-sam1-gwaa3-gwaa3
  title: 心掛掛
  level: 2
  pattern: ABB
  literal: heart left hanging
  examples:
    - words: 到[dou3] 咗 就 打 畀 阿媽 ， 費事 佢 心掛掛 。
      english: Ring Mum when you get there, so she doesn't fret.

- id: reduplication-ngaan5-sap1-sap1
  title: 眼濕濕
  english: tearful; misty-eyed
  level: 2
  pattern: ABB
  literal: wet eyes
  examples:
    - words: 套 戲 好 感人 ， 我 睇 到[dou3] 眼濕濕 。
      english: The film was so moving that I welled up.

- id: reduplication-ngaan5-gwong1-gwong1
  title: 眼光光
  level: 2
  pattern: ABB
  literal: bright eyes
  examples:
    - words: 飲 咗 杯 奶茶 ， 搞 到[dou3] 我 眼光光 等 天光 。
      english: One milk tea and I lay wide awake until dawn.

- id: reduplication-min6-ceng1-ceng1
  title: 面青青
  level: 2
  pattern: ABB
  literal: green in the face
  examples:
    - words: 你 面青青 喎 ， 係咪 暈船浪 呀[aa3] ？
      english: You've gone pale. Are you seasick?

- id: reduplication-tau4-dap1-dap1
  title: 頭耷耷
  level: 2
  pattern: ABB
  literal: head drooping
  examples:
    - words: 輸 咗 場 波 ， 個個 都 頭耷耷 。
      english: They lost the match, and every head was down.

- id: reduplication-nau1-baau3-baau3
  title: 嬲爆爆
  level: 2
  pattern: ABB
  literal: angry enough to burst
  examples:
    - words: 佢 等 咗 半 個 鐘 ， 嬲爆爆 咁[gam2] 走 咗 。
      english: She waited half an hour and then stormed off.

- id: reduplication-siu3-mei1-mei1
  title: 笑咪咪
  level: 2
  pattern: ABB
  note: It pictures a smile that narrows the eyes.
  examples:
    - words: 爺爺 一 抱 住 個 孫 就 笑咪咪 。
      english: Grandad is all smiles the moment he holds his grandchild.

- id: reduplication-fong1-sat1-sat1
  title: 慌失失
  level: 2
  pattern: ABB
  examples:
    - words: 你 做咩 慌失失 呀[aa3] ？ 唔見 咗 銀包 呀[aa4] ？
      english: Why are you in such a flap? Have you lost your wallet?

- id: reduplication-wan4-to4-to4
  title: 暈陀陀
  level: 2
  pattern: ABB
  note: 陀 is the first character of 陀螺, a spinning top.
  examples:
    - words: 食 完 感冒藥 ， 成[seng4] 個 人 暈陀陀 。
      english: I feel all woozy after that cold medicine.

- id: reduplication-so4-gaang1-gaang1
  title: 傻更更
  level: 2
  pattern: ABB
  note: It is more often fond than unkind.
  examples:
    - words: 佢 傻更更 ， 人哋 講 乜 都 信 。
      english: He's so naive that he believes whatever people tell him.

- id: reduplication-hau2-do1-do1
  title: 口多多
  level: 2
  pattern: ABB
  literal: too much mouth
  examples:
    - words: 邊個 口多多 話[waa6] 咗 畀 佢 知 ？
      english: Who went and opened their big mouth to her?

- id: reduplication-sau2-do1-do1
  title: 手多多
  level: 2
  pattern: ABB
  literal: too many hands
  examples:
    - words: 唔好 手多多 亂[lyun2] 撳 啲 掣 。
      english: Keep your hands to yourself and stop pressing buttons.

- id: reduplication-maan6-tan1-tan1
  title: 慢吞吞
  level: 2
  pattern: ABB
  examples:
    - words: 電車 雖然 慢吞吞 ， 但係 可以 睇 風景 。
      english: The tram may crawl along, but you get to see the view.

- id: reduplication-gap1-gap1-goek3
  title: 急急腳
  level: 2
  pattern: AAB
  literal: urgent feet
  examples:
    - words: 你 急急腳 趕 住 去 邊 呀[aa3] ？
      english: Where are you rushing off to?

- id: reduplication-sap1-nap6-nap6
  title: 濕立立
  level: 2
  pattern: ABB
  note: 立 is borrowed here for the sound nap6.
  examples:
    - words: 一 到[dou3] 春天 ， 連 牆 都 濕立立 。
      english: Come spring, even the walls are damp.

- id: reduplication-ci1-nap6-nap6
  title: 黐立立
  level: 2
  pattern: ABB
  note: It describes syrupy fingers, and everyone in a Hong Kong summer.
  examples:
    - words: 出 咗 成[seng4] 身 汗 ， 黐立立 ， 好 想 沖涼 。
      english: I'm all sweaty and sticky. I'm dying for a shower.

- id: reduplication-nyun5-lap1-lap1
  title: 暖笠笠
  level: 2
  pattern: ABB
  examples:
    - words: 被竇 入面 暖笠笠 ， 真係 唔 想 起身 。
      english: It's so snug under the duvet that I don't want to get up.

- id: reduplication-loeng4-zam3-zam3
  title: 涼浸浸
  level: 2
  pattern: ABB
  literal: soaked in coolness
  examples:
    - words: 山頂 夜晚 涼浸浸 ， 帶 件 外套 啦 。
      english: It gets nippy on the Peak at night, so bring a jacket.

- id: reduplication-hak1-mang1-mang1
  title: 黑掹掹
  level: 2
  pattern: ABB
  examples:
    - words: 條 後巷 黑掹掹 ， 我 唔 敢 行[haang4] 。
      english: The back alley's pitch dark. I daren't walk down it.

- id: reduplication-baak6-syut1-syut1
  title: 白雪雪
  level: 2
  pattern: ABB
  note: 雪 is normally syut3, but it goes high here.
  examples:
    - words: 啲 腸粉 白雪雪 ， 又 滑 又 香 。
      english: The rice rolls are snow-white, silky and fragrant.

- id: reduplication-hung4-bok1-bok1
  title: 紅卜卜
  level: 2
  pattern: ABB
  note: It is used of healthy cheeks and ripe fruit.
  examples:
    - words: 啲 士多啤梨 紅卜卜 ， 一定 好 甜 。
      english: Those strawberries are lovely and red. They're bound to be sweet.

- id: reduplication-san1-cuk1-cuk1
  title: 新簇簇
  level: 2
  pattern: ABB
  examples:
    - words: 對 波鞋 新簇簇 ， 我 唔捨得 着[zoek3] 。
      english: The trainers are so new that I can't bring myself to wear them.

- id: reduplication-sim2-sim2-ling3
  title: 閃閃令
  level: 2
  pattern: AAB
  note: 令 is borrowed here for ling3, "shiny".
  examples:
    - words: 你 隻 戒指 閃閃令 ， 邊個 送 㗎 ？
      english: What a sparkly ring! Who gave you that?

- id: reduplication-waat6-lyut1-lyut1
  title: 滑捋捋
  level: 2
  pattern: ABB
  examples:
    - words: 呢[ni1] 碗 豆腐花 滑捋捋 ， 唔使 咬 都 得 。
      english: This tofu pudding is so silky that you don't need to chew.

- id: reduplication-jyun5-nam4-nam4
  title: 軟腍腍
  level: 2
  pattern: ABB
  examples:
    - words: 張 床褥 軟腍腍 ， 瞓 到[dou3] 我 腰痛 。
      english: The mattress is so soft that it gives me backache.

- id: reduplication-ngaang6-baang1-baang1
  title: 硬繃繃
  level: 2
  pattern: ABB
  examples:
    - words: 個 麵包 擺 咗 三 日 ， 硬繃繃 點 食 呀[aa3] ？
      english: That bun's three days old and rock hard. How am I meant to eat it?

- id: reduplication-gon1-zang1-zang1
  title: 乾爭爭
  level: 2
  pattern: ABB
  examples:
    - words: 塊 豬扒 煎 得 太 耐 ， 乾爭爭 。
      english: The pork chop's been fried too long and it's all dried out.

- id: reduplication-laap6-laap6-lyun6
  title: 立立亂
  level: 2
  pattern: AAB
  note: 立 is borrowed here for the sound laap6.
  examples:
    - words: 啱啱 搬 完 屋 ， 周圍 都 立立亂 。
      english: We've only just moved, so the whole place is a mess.

- id: reduplication-zing6-jing1-jing1
  title: 靜英英
  level: 2
  pattern: ABB
  note: It describes a place, while 靜雞雞 describes how someone acts.
  examples:
    - words: 年初一 朝早 ， 成[seng4] 條 街 靜英英 。
      english: On the first morning of the Lunar New Year, the whole street is dead quiet.

- id: reduplication-je6-maa1-maa1
  title: 夜麻麻
  level: 2
  pattern: ABB
  note: It hints that the hour is too late for whatever is going on.
  examples:
    - words: 夜麻麻 ， 樓上 仲 喺度 彈琴 。
      english: It's the middle of the night and they're still playing the piano upstairs.

- id: reduplication-mung4-caa4-caa4
  title: 矇查查
  level: 2
  pattern: ABB
  examples:
    - words: 我 冇 戴 眼鏡 ， 睇 乜 都 矇查查 。
      english: Without my glasses, everything's a blur.

- id: reduplication-tam4-tam2-zyun3
  title: 氹氹轉
  level: 2
  pattern: AAB
  note: It is also the opening of a well-known nursery rhyme. The second 氹 rises to tam2.
  examples:
    - words: 我哋 喺 個 商場 入面 氹氹轉 ， 搵 唔 到[dou2] 出口 。
      english: We went round and round the shopping centre and couldn't find the exit.

- id: reduplication-gaau2-gaau2-zan3
  title: 搞搞震
  level: 2
  pattern: AAB
  note: 'The full saying rhymes: 搞搞震，冇幫襯, "messing about and buying nothing".'
  examples:
    - words: 我 做 緊 嘢 ， 你 唔好 喺度 搞搞震 。
      english: I'm working. Stop messing about.

- id: reduplication-tau1-tau1-dei2
  title: 偷偷哋
  level: 2
  pattern: AAB
  examples:
    - words: 婆婆 偷偷哋 塞 咗 一 百 蚊 畀 我 。
      english: Gran slipped me a hundred dollars on the quiet.

- id: reduplication-san4-san2-dei2
  title: 神神哋
  level: 2
  pattern: AAB
  note: It is mostly said of machines. The second 神 rises to san2.
  examples:
    - words: 部 洗衣機 呢排 神神哋 ， 要 搵 師傅 睇 下[haa5] 。
      english: The washing machine's been playing up. We need to get someone to look at it.

- id: reduplication-mou4-mou4-jyu5
  title: 毛毛雨
  level: 2
  pattern: AAB
  literal: rain as fine as hair
  examples:
    - words: 毛毛雨 啫 ， 唔使 擔遮 。
      english: It's only drizzle. There's no need for an umbrella.

- id: reduplication-jat1-si4-si4
  title: 一時時
  level: 2
  pattern: ABB
  examples:
    - words: 生意 一時時 啦 ， 落雨 就 靜 啲 。
      english: Business comes and goes. It's quieter when it rains.

- id: reduplication-lou5-lou5-sat6-sat6
  title: 老老實實
  level: 2
  pattern: AABB
  note: It often opens a frank question, or a round of bargaining.
  examples:
    - words: 老老實實 ， 最 平 幾多 錢 ？
      english: Come on, be honest. What's your lowest price?

- id: reduplication-cat1-cat1-baat3-baat3
  title: 七七八八
  level: 2
  pattern: AABB
  literal: seven or eight parts in ten
  examples:
    - words: 啲 行李 執 得 七七八八 喇 。
      english: The packing's just about done.

- id: reduplication-do1-do1-siu2-siu2
  title: 多多少少
  level: 2
  pattern: AABB
  examples:
    - words: 第一 次 見工 ， 多多少少 都 會 緊張 。
      english: You're bound to be a bit nervous at your first job interview.

- id: reduplication-lai4-lai4-heoi3-heoi3
  title: 嚟嚟去去
  english: always the same few
  level: 2
  pattern: AABB
  literal: coming and going
  examples:
    - words: 飯堂 嚟嚟去去 都 係 嗰 幾 款 餸 。
      english: It's always the same few dishes in the canteen.

- id: reduplication-si1-si1-man4-man4
  title: 斯斯文文
  level: 2
  pattern: AABB
  examples:
    - words: 佢 男朋友 戴 眼鏡 ， 斯斯文文 。
      english: Her boyfriend wears glasses and has nice, quiet manners.

- id: reduplication-leon6-leon6-zeon6-zeon6
  title: 論論盡盡
  level: 2
  pattern: AABB
  examples:
    - words: 我 論論盡盡 ， 又 倒瀉 咗 杯 咖啡 。
      english: I'm so clumsy. I've spilt my coffee again.

- id: reduplication-gwai2-gwai2-syu2-syu2
  title: 鬼鬼鼠鼠
  level: 2
  pattern: AABB
  literal: like ghosts and mice
  examples:
    - words: 你哋 兩 個 鬼鬼鼠鼠 喺度 傾 咩 呀[aa3] ？
      english: What are you two whispering about so furtively?

- id: reduplication-zi1-zi1-zaa1-zaa1
  title: 吱吱喳喳
  level: 2
  pattern: AABB
  note: It imitates sparrows, and is used of people too.
  examples:
    - words: 一 到[dou3] 小息 ， 啲 學生 就 吱吱喳喳 。
      english: As soon as it's break time, the pupils start chattering away.

- id: reduplication-jat1-sim2-jat1-sim2
  title: 一閃一閃
  level: 2
  pattern: ABAB
  examples:
    - words: 廚房 盞 燈 一閃一閃 ， 要 換 燈膽 喇 。
      english: The kitchen light keeps flickering. It needs a new bulb.

- id: reduplication-waa1-laa1-waa1-laa4
  title: 嘩啦嘩啦
  level: 2
  pattern: ABAB
  note: The last syllable drops low.
  examples:
    - words: 出面 嘩啦嘩啦 咁[gam2] 落 緊 大雨 。
      english: It's bucketing down outside.

- id: reduplication-bei2-ci2-bei2-ci2
  title: 彼此彼此
  level: 2
  pattern: ABAB
  literal: that one and this one
  note: It returns a compliment, or a dig.
  examples:
    - words: 你 話[waa6] 我 成日 遲到 ？ 彼此彼此 啦 。
      english: I'm always late, am I? That makes two of us.
