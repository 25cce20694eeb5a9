- id: sentence-grammar-hai-links-nouns
  title: 佢 係 我 朋友 。
  english: She's my friend.
  level: 1
  topic: grammar
  note: 係 links two nouns, like "am", "is" or "are". It never changes for person or time.
  examples:
    - words: 我哋 以前 係 同學 。
      english: We used to be classmates.

- id: sentence-grammar-hou-before-adjectives
  title: 今日 好 熱 。
  english: It's hot today.
  level: 1
  topic: grammar
  note: An adjective needs no 係. Put 好 before it instead, where it is often weaker than "very".
  examples:
    - words: 你 細佬 好 高 。
      english: Your little brother is tall.

- id: sentence-grammar-m-for-not
  title: 我 唔 飲 咖啡 。
  english: I don't drink coffee.
  level: 1
  topic: grammar
  note: Put 唔 straight before a verb or an adjective to say "not".
  examples:
    - words: 呢[ni1] 間 餐廳 唔 貴 。
      english: This restaurant isn't expensive.

- id: sentence-grammar-jau-and-mou
  title: 我 有 時間 ， 但係 冇 錢 。
  english: I have time, but no money.
  level: 1
  topic: grammar
  note: 有 means "have" or "there is". Its opposite is 冇, never 唔有.
  examples:
    - words: 樓下 有 間 茶餐廳 。
      english: There's a cha chaan teng downstairs.

- id: sentence-grammar-yes-no-questions
  title: 你 去 唔 去 呀[aa3] ？
  english: Are you going?
  level: 1
  topic: grammar
  note: 'To ask a yes-no question, say the verb or adjective twice with 唔 between. Answer with the same word: 去 for yes, 唔去 for no.'
  examples:
    - words: 出面 凍 唔 凍 呀[aa3] ？
      english: Is it cold outside?

- id: sentence-grammar-splitting-long-verbs
  title: 你 鍾唔鍾意 貓 呀[aa3] ？
  english: Do you like cats?
  level: 1
  topic: grammar
  note: When a two-syllable word makes a yes-no question, usually only its first syllable comes before 唔. So 鍾意 becomes 鍾唔鍾意.
  examples:
    - words: 我 可唔可以 入嚟 呀[aa3] ？
      english: May I come in?

- id: sentence-grammar-jau-mou-questions
  title: 你 有冇 遮 呀[aa3] ？
  english: Have you got an umbrella?
  level: 1
  topic: grammar
  note: 有冇 asks "is there?" or "have you got?". Before a verb, it asks whether something happened.
  examples:
    - words: 你 尋日 有冇 返工 呀[aa3] ？
      english: Did you go to work yesterday?

- id: sentence-grammar-hai-mai-questions
  title: 你 係咪 肚餓 呀[aa3] ？
  english: Are you hungry, by any chance?
  level: 1
  topic: grammar
  note: 係咪 is short for 係唔係. It checks something that you already suspect.
  examples:
    - words: 佢哋 係咪 聽日 走 呀[aa3] ？
      english: Is it tomorrow that they're leaving?

- id: sentence-grammar-question-word-order
  title: 你 想 食 乜嘢 呀[aa3] ？
  english: What do you want to eat?
  level: 1
  topic: grammar
  note: A question word stays where its answer will go. You say "you want to eat what", and the reply swaps 乜嘢 for the food.
  examples:
    - words: 邊個 教 你 㗎 ？
      english: Who taught you?
    - words: 你 等 緊 邊個 呀[aa3] ？
      english: Who are you waiting for?

- id: sentence-grammar-ding-for-choices
  title: 你 要 飯 定 麵 呀[aa3] ？
  english: Would you like rice or noodles?
  level: 1
  topic: grammar
  note: Use 定 or 定係 for "or" when you ask someone to choose. In a statement, use 或者.
  examples:
    - words: 搭 巴士 或者 地鐵 都 得 。
      english: Either the bus or the MTR will do.

- id: sentence-grammar-ne-what-about
  title: 我 飲 奶茶 ， 你 呢[ne1] ？
  english: I'm having milk tea. What about you?
  level: 1
  topic: grammar
  note: 呢 after a person or thing asks "what about...?". With no earlier question, it asks where something is.
  examples:
    - words: 咦 ， 我 條 鎖匙 呢[ne1] ？
      english: Hang on, where's my key?

- id: sentence-grammar-ge-for-possession
  title: 呢啲 係 我 嘅 嘢 。
  english: These are my things.
  level: 1
  topic: grammar
  note: 嘅 works like the English 's. Leave out the noun to say "mine" or "yours".
  examples:
    - words: 呢[ni1] 杯 係 你 嘅 。
      english: This cup is yours.

- id: sentence-grammar-counting-with-classifiers
  title: 我 買 咗 三 本 書 。
  english: I bought three books.
  level: 1
  topic: grammar
  note: A number needs a classifier before its noun. Each noun has its own, such as 本 for books, 隻 for animals and 張 for flat things.
  examples:
    - words: 佢 養 咗 四 隻 貓 。
      english: She has four cats.
    - words: 畀 一 張 紙 我 吖 。
      english: Give me a sheet of paper, would you?

- id: sentence-grammar-loeng-and-ji
  title: 我 要 兩 個 橙 。
  english: I'd like two oranges.
  level: 1
  topic: grammar
  note: Use 兩 for two of something. 二 is for counting aloud, for floors and dates, and inside larger numbers.
  examples:
    - words: 我 住 喺 二 樓 。
      english: I live on the second floor.

- id: sentence-grammar-this-and-that
  title: 呢[ni1] 件 衫 好 靚 。
  english: This top is lovely.
  level: 1
  topic: grammar
  note: 呢, "this", and 嗰, "that", need a classifier between them and the noun.
  examples:
    - words: 嗰 架 車 係 邊個 㗎 ？
      english: Whose is that car?

- id: sentence-grammar-di-for-plurals
  title: 啲 花 好 靚 。
  english: The flowers are beautiful.
  level: 1
  topic: grammar
  note: Nouns have no plural form. 啲 replaces the classifier for several things, or for stuff that you can't count.
  examples:
    - words: 啲 水 太 熱 。
      english: The water is too hot.

- id: sentence-grammar-hai-for-place
  title: 我 喺 屋企 食飯 。
  english: I eat at home.
  level: 1
  topic: grammar
  note: 喺 and the place come before the action, the reverse of English. Its rising tone sets it apart from 係.
  examples:
    - words: 我 喺 門口 等 你 。
      english: I'll wait for you at the entrance.

- id: sentence-grammar-time-before-the-verb
  title: 我 聽日 去 睇戲 。
  english: I'm going to see a film tomorrow.
  level: 1
  topic: grammar
  note: Verbs have no tenses. A time word does the job, and goes before the verb rather than at the end.
  examples:
    - words: 佢 每日 六 點 起身 。
      english: He gets up at six every day.

- id: sentence-grammar-zo-completed
  title: 佢 走 咗 喇 。
  english: He's left.
  level: 1
  topic: grammar
  note: 咗 after a verb shows that the action is complete. It goes before any object.
  examples:
    - words: 我 飲 咗 兩 杯 茶 。
      english: I've had two cups of tea.

- id: sentence-grammar-mou-did-not
  title: 我 今日 冇 食 早餐 。
  english: I didn't have breakfast today.
  level: 1
  topic: grammar
  note: To say that something did not happen, put 冇 before the verb and drop 咗. 唔食 would mean "don't eat" or "won't eat".
  examples:
    - words: 尋日 冇 落雨 。
      english: It didn't rain yesterday.

- id: sentence-grammar-mei-not-yet
  title: 我 仲未 做 完 。
  english: I haven't finished yet.
  level: 1
  topic: grammar
  note: 未 before a verb means "not yet". At the end of a sentence, it asks whether something has happened yet.
  examples:
    - words: 佢 返 咗 嚟 未 呀[aa3] ？
      english: Is she back yet?

- id: sentence-grammar-gan-in-progress
  title: 我 學 緊 廣東話 。
  english: I'm learning Cantonese.
  level: 1
  topic: grammar
  note: 緊 after a verb shows an action in progress, like the English "-ing".
  examples:
    - words: 你 做 緊 咩 呀[aa3] ？
      english: What are you doing?

- id: sentence-grammar-gwo-experience
  title: 你 嚟 過 香港 未 呀[aa3] ？
  english: Have you ever been to Hong Kong?
  level: 1
  topic: grammar
  note: 過 after a verb means that you have had the experience at some time. For "never yet", put 未 before the verb and keep 過.
  examples:
    - words: 我 未 食 過 呢[ni1] 種 魚 。
      english: I've never eaten this kind of fish.

- id: sentence-grammar-dou-also-and-all
  title: 我 都 想 去 。
  english: I want to go too.
  level: 1
  topic: grammar
  note: 都 comes just before the verb. It means "also", or "all" when it follows a group.
  examples:
    - words: 我哋 個個 都 識 游水 。
      english: All of us can swim.

- id: sentence-grammar-m-hou-do-not
  title: 唔好 行[haang4] 咁[gam3] 快 。
  english: Don't walk so fast.
  level: 1
  topic: grammar
  note: 唔好 before a verb tells someone not to do it. To say that there is no need, use 唔使.
  examples:
    - words: 你 唔使 等 我 。
      english: You needn't wait for me.

- id: sentence-grammar-laa-suggestion
  title: 我哋 走 啦 。
  english: Let's go.
  level: 1
  topic: grammar
  note: The high particle 啦 turns a bare order into a suggestion or a friendly urging.
  examples:
    - words: 食 多 啲 啦 ！
      english: Do have some more!

- id: sentence-grammar-laa-new-situation
  title: 落雨 喇 ！
  english: It's started raining!
  level: 1
  topic: grammar
  note: The mid-level particle 喇 announces that something has changed. Keep it lower than 啦, which makes a suggestion.
  examples:
    - words: 哦 ， 我 明 喇 。
      english: Oh, now I understand.

- id: sentence-grammar-wui-future
  title: 我 會 再 嚟 。
  english: I'll come again.
  level: 1
  topic: grammar
  note: 會 says that something will or would happen. Its opposite is 唔會.
  examples:
    - words: 佢 唔 會 嬲 你 嘅 。
      english: She won't be cross with you.

- id: sentence-grammar-gwo-comparison
  title: 地鐵 快 過 巴士 。
  english: The MTR is faster than the bus.
  level: 1
  topic: grammar
  note: To compare two things, put 過 after the adjective, where English has "than". The size of the gap comes last.
  examples:
    - words: 家姐 大 過 我 三 歲 。
      english: My sister is three years older than me.

- id: sentence-grammar-zeoi-superlative
  title: 呢[ni1] 間 最 平 。
  english: This place is the cheapest.
  level: 1
  topic: grammar
  note: 最 before an adjective means "the most". With 鍾意, it gives you "favourite".
  examples:
    - words: 我 最 鍾意 冬天 。
      english: Winter is my favourite.

- id: sentence-grammar-classifier-as-the
  title: 隻 狗 咬 爛 咗 我 對 襪 。
  english: The dog has chewed up my socks.
  level: 2
  topic: grammar
  note: A classifier with no number means "the". After a person it shows whose thing it is, and is more usual than 嘅.
  examples:
    - words: 佢 副 眼鏡 喺 張 梳化 度 。
      english: His glasses are on the sofa.

- id: sentence-grammar-zyu-continuing
  title: 佢 戴 住 頂[deng2] 藍色 帽 。
  english: She's wearing a blue hat.
  level: 2
  topic: grammar
  note: 住 after a verb shows a state that stays as it is. 緊, by contrast, is for an action under way.
  examples:
    - words: 幫 我 拎 住 個 背囊 吖 。
      english: Hold my rucksack for me, would you?

- id: sentence-grammar-haa-briefly
  title: 你 試 下[haa5] 呢[ni1] 件 外套 啦 。
  english: Why not try this jacket on?
  level: 2
  topic: grammar
  note: 下 after a verb means doing it briefly or casually. It also makes a request sound lighter.
  examples:
    - words: 畀 我 考慮 下[haa5] 。
      english: Let me have a think.

- id: sentence-grammar-dou-managing
  title: 我 終於 買 到[dou2] 演唱會 飛 。
  english: I finally managed to get concert tickets.
  level: 2
  topic: grammar
  note: 到 after a verb shows that the attempt succeeded. Put 唔 between the two to say that you can't manage it.
  examples:
    - words: 啲 字 太 細 ， 我 睇 唔 到[dou2] 。
      english: The writing's too small. I can't see it.

- id: sentence-grammar-saai-all
  title: 啲 蛋撻 賣 晒 喇 。
  english: The egg tarts are all sold out.
  level: 2
  topic: grammar
  note: 晒 after a verb or adjective means "all" or "completely".
  examples:
    - words: 我 成[seng4] 身 濕 晒 。
      english: I'm soaked through.

- id: sentence-grammar-maai-as-well
  title: 食 埋 呢[ni1] 件 壽司 佢 啦 。
  english: Finish off this last piece of sushi.
  level: 2
  topic: grammar
  note: 埋 after a verb takes in what is left, or adds one more person or thing.
  examples:
    - words: 叫 埋 你 男朋友 嚟 啦 。
      english: Ask your boyfriend along too.

- id: sentence-grammar-faan-back
  title: 我 聽日 還 返 把 遮 畀 你 。
  english: I'll give you your umbrella back tomorrow.
  level: 2
  topic: grammar
  note: '返 after a verb means "back" or "again": things return to how they were.'
  examples:
    - words: 佢 戒 咗 煙 半 年 ， 最近 又 食 返 。
      english: He gave up smoking for six months, but has recently started again.

- id: sentence-grammar-jyun-finishing
  title: 我 跑 完 步 就 去 沖涼 。
  english: I'll have a shower when I've finished my run.
  level: 2
  topic: grammar
  note: 完 after a verb means finishing it. It often sets up what happens next.
  examples:
    - words: 本 小說 你 睇 完 未 ？
      english: Have you finished the novel?

- id: sentence-grammar-dak-manner
  title: 你 講 得 好 流利 。
  english: You speak very fluently.
  level: 2
  topic: grammar
  note: To say how well something is done, follow the verb with 得 and an adjective. If there is an object, say the verb twice.
  examples:
    - words: 佢 揸車 揸 得 好 穩陣 。
      english: She drives very safely.

- id: sentence-grammar-dak-possible
  title: 啲 水喉水 飲 唔 飲 得 㗎 ？
  english: Is the tap water drinkable?
  level: 2
  topic: grammar
  note: 得 straight after a verb means that it is allowed, safe or ready. For the negative, 唔 goes before the verb.
  examples:
    - words: 呢度 唔 泊 得 車 。
      english: You can't park here.

- id: sentence-grammar-bei-giving
  title: 佢 送 咗 條 頸巾 畀 我 。
  english: He gave me a scarf.
  level: 2
  topic: grammar
  note: 'The thing comes first and the person after it. With 畀 as the only verb, the order is the same: "give money me".'
  examples:
    - words: 唔該 畀 包 紙巾 我 。
      english: Please give me a packet of tissues.

- id: sentence-grammar-bei-passive
  title: 我 架 單車 畀 人 偷 咗 。
  english: My bike has been stolen.
  level: 2
  topic: grammar
  note: 畀 also means "by". You must name who did it, so use 人, "someone", if you don't know.
  examples:
    - words: 佢 畀 老師 罰 留堂 。
      english: He was given detention by the teacher.

- id: sentence-grammar-splitting-verb-and-object
  title: 我 沖 咗 涼 喇 。
  english: I've had my shower.
  level: 2
  topic: grammar
  note: Many two-syllable verbs, such as 沖涼 and 瞓覺, are really a verb and its object. Words like 咗, 緊 and 過 go in the middle.
  examples:
    - words: 細聲 啲 ， 佢 瞓 緊 覺[gaau3] 。
      english: Keep it down. She's asleep.

- id: sentence-grammar-duration-after-the-verb
  title: 我 喺 九龍 住 咗 五 年 。
  english: I've lived in Kowloon for five years.
  level: 2
  topic: grammar
  note: When something happens goes before the verb, but how long it lasts goes after.
  examples:
    - words: 佢 彈[taan4] 咗 兩 個 鐘 鋼琴 。
      english: She played the piano for two hours.

- id: sentence-grammar-not-as-as
  title: 今日 冇 尋日 咁[gam3] 潮濕 。
  english: It's not as humid today as yesterday.
  level: 2
  topic: grammar
  note: For "not as... as", say A 冇 B 咁 and the adjective. For "just as", say A 同 B 一樣咁.
  examples:
    - words: 佢 同 你 一樣 咁[gam3] 勤力 。
      english: He's just as hard-working as you.

- id: sentence-grammar-do-after-the-verb
  title: 天氣 轉[zyun3] 涼 ， 着[zoek3] 多 件 冷衫 啦 。
  english: It's turning cool. Put on an extra jumper.
  level: 2
  topic: grammar
  note: To do more or less of something, put 多 or 少 after the verb.
  examples:
    - words: 醫生 叫 我 食 少 啲 鹽 。
      english: The doctor told me to eat less salt.

- id: sentence-grammar-sin-first
  title: 你 揀 先 ， 我 冇所謂 。
  english: You choose first. I don't mind.
  level: 2
  topic: grammar
  note: When 先 means "first", it comes after the verb, usually at the end of the clause.
  examples:
    - words: 等 我 洗 個 面 先 。
      english: Let me wash my face first.

- id: sentence-grammar-sin-not-until
  title: 佢 凌晨 兩 點 先 瞓 。
  english: He didn't go to bed until two in the morning.
  level: 2
  topic: grammar
  note: Before a verb, 先 or 先至 means "only then". It suggests later or harder than you would expect.
  examples:
    - words: 要 有 會員 卡 先至 入 得 。
      english: You can only go in with a membership card.

- id: sentence-grammar-describing-with-ge
  title: 你 推薦 嘅 餐廳 真係 唔錯 。
  english: The restaurant that you recommended is really good.
  level: 2
  topic: grammar
  note: A description comes before its noun, however long it is. Join the two with 嘅, or with 嗰 and a classifier.
  examples:
    - words: 戴 口罩 嗰個 男人 係 我 鄰居 。
      english: The man wearing a mask is my neighbour.

- id: sentence-grammar-if-then
  title: 如果 聽日 好天 ， 我哋 就 去 離島 。
  english: If it's fine tomorrow, we'll go to the outlying islands.
  level: 2
  topic: grammar
  note: 如果 sets the condition and 就 brings in the result. 就 follows the subject, and in speech it is often enough alone.
  examples:
    - words: 你 唔 舒服 就 早 啲 返 屋企 啦 。
      english: If you're not well, go home early.

- id: sentence-grammar-because-so
  title: 因為 大霧 ， 所以 啲 船 停 晒 。
  english: All the ferries have stopped because of thick fog.
  level: 2
  topic: grammar
  note: 'Cantonese likes linking words in pairs: 因為 is answered by 所以, and 雖然 by 但係. English keeps only one of each pair.'
  examples:
    - words: 雖然 間 屋 細 ， 但係 好 企理 。
      english: Although the flat is small, it's very tidy.

- id: sentence-grammar-jau-jau-both
  title: 啲 芒果 又 香 又 甜 。
  english: The mangoes are fragrant and sweet.
  level: 2
  topic: grammar
  note: Join two qualities with 又 before each. 同 is for joining nouns.
  examples:
    - words: 佢 又 要 返學 又 要 做 兼職 。
      english: She has both classes and a part-time job.

- id: sentence-grammar-jyut-jyut
  title: 呢[ni1] 首 歌 越 聽 越 好聽 。
  english: The more I hear this song, the better it sounds.
  level: 2
  topic: grammar
  note: 越 before each of two words means "the more..., the more...". 越嚟越 means "more and more".
  examples:
    - words: 啲 租金 越嚟越 貴 。
      english: Rents are getting higher and higher.

- id: sentence-grammar-as-soon-as
  title: 我 一 飲酒 就 面紅 。
  english: I go red as soon as I drink.
  level: 2
  topic: grammar
  note: 一 before one verb and 就 before the next means "as soon as" or "whenever".
  examples:
    - words: 佢 一 落機 就 打 畀 我 。
      english: She rang me the moment she got off the plane.

- id: sentence-grammar-dou-so-that
  title: 我 飽 到[dou3] 郁 唔 到[dou2] 。
  english: I'm so full that I can't move.
  level: 2
  topic: grammar
  note: 到 with a mid-level tone after an adjective or verb means "so much that". The second 到 here rises, and means "manage to".
  examples:
    - words: 我哋 笑 到[dou3] 流 眼淚 。
      english: We laughed until we cried.

- id: sentence-grammar-question-word-with-dou
  title: 佢 乜嘢 運動 都 叻 。
  english: She's good at every sport.
  level: 2
  topic: grammar
  note: A question word followed by 都 means "every" or "any". With a negative, it means "none at all".
  examples:
    - words: 我 今日 邊度 都 唔 想 去 。
      english: I don't want to go anywhere today.

- id: sentence-grammar-me-surprise
  title: 你 唔 知 今日 停課 咩 ？
  english: Didn't you know classes are cancelled today?
  level: 2
  topic: grammar
  note: 咩 at the end turns a statement into a surprised question. You had believed the opposite.
  examples:
    - words: 榴槤 真係 咁[gam3] 好食 咩 ？
      english: Is durian really that good?

- id: sentence-grammar-zaa-only
  title: 我 得 十 蚊 散銀 咋 。
  english: I've only got ten dollars in coins.
  level: 2
  topic: grammar
  note: 咋 means "only", and hints that it is not much or not enough. 啫 also means "only", but plays the matter down.
  examples:
    - words: 小事 啫 ， 唔使 介意 。
      english: It's only a little thing. Don't let it bother you.

- id: sentence-grammar-tim-on-top
  title: 佢 識 日文 ， 仲 識 法文 添 。
  english: She knows Japanese, and French as well.
  level: 2
  topic: grammar
  note: 添 at the end, often with 仲, adds "on top of that". Alone, it can show dismay at something that you have just noticed.
  examples:
    - words: 哎呀 ， 唔記得 熄 燈 添 ！
      english: Oh no, I forgot to turn off the light!

- id: sentence-grammar-gwaa-guessing
  title: 咁[gam3] 夜 ， 超市 應該 閂 咗 啩 。
  english: It's so late, I suppose the supermarket will be shut.
  level: 2
  topic: grammar
  note: 啩 at the end marks a guess that you would not swear to.
  examples:
    - words: 佢 三 十 歲 左右 啩 。
      english: He's about thirty, I'd guess.

- id: sentence-grammar-lo-obvious
  title: 唔 滿意 咪[mai6] 投訴 囉 。
  english: If you're not satisfied, well, complain.
  level: 3
  topic: grammar
  note: 咪 before the verb and 囉 at the end present something as the obvious answer. It can sound resigned or impatient.
  examples:
    - words: 冇 車 咪[mai6] 當[dong3] 散步 囉 。
      english: If there's no bus, we'll just treat it as a stroll.

- id: sentence-grammar-wo-hearsay
  title: 天文台 話[waa6] 週末 會 降溫 喎[wo5] 。
  english: The Observatory says it'll turn colder at the weekend, apparently.
  level: 3
  topic: grammar
  note: With a low rising tone, 喎 passes on what someone else said. With a mid-level tone, it points out something worth noticing.
  examples:
    - words: 你 個 新 髮型 幾 襯 你 喎 。
      english: I say, your new haircut really suits you.

- id: sentence-grammar-aa-maa-explaining
  title: 梗係 多 人 啦 ， 今日 開張 吖嘛 。
  english: Of course it's crowded. It's the opening day, after all.
  level: 3
  topic: grammar
  note: 吖嘛 gives a reason that the listener ought to know already.
  examples:
    - words: 我 唔 出聲 ， 係 想 畀 個 驚喜 你 吖嘛 。
      english: I kept quiet because I wanted to surprise you, you see.

- id: sentence-grammar-zoeng-moving-the-object
  title: 請[cing2] 將 填 好 嘅 表格 交 去 接待處 。
  english: Please hand in the completed form at reception.
  level: 3
  topic: grammar
  note: 將 brings the object before the verb, to focus on where it ends up or what becomes of it. The verb must be followed by a result.
  examples:
    - words: 佢哋 將 間 舊 工廠 改建 成[sing4] 畫廊 。
      english: They converted the old factory into a gallery.

- id: sentence-grammar-lin-dou-even
  title: 佢 忙 到[dou3] 連 結婚 紀念日 都 唔記得 。
  english: He was so busy that he even forgot his wedding anniversary.
  level: 3
  topic: grammar
  note: Put the extreme case between 連 and 都 to say "even".
  examples:
    - words: 呢個 道理 連 幼稚園 學生 都 明 。
      english: Even a child at kindergarten understands that.

- id: sentence-grammar-gik-however-much
  title: 我 解釋 極 佢 都 唔 肯 讓步 。
  english: However much I explain, he won't give way.
  level: 3
  topic: grammar
  note: 極 after a verb, followed by 都, means that no amount of trying makes a difference.
  examples:
    - words: 笪 污漬 洗 極 都 唔 甩 。
      english: The stain won't come out, however much I wash it.

- id: sentence-grammar-can-whenever
  title: 佢 講 親 大話 都 會 眨眼 。
  english: He blinks every time he tells a lie.
  level: 3
  topic: grammar
  note: 親 after a verb, followed by 都 or 就, means "every time". With no such follow-up, it marks getting hurt by accident.
  examples:
    - words: 煲 湯 好 滾 ， 因住 淥 親 。
      english: The soup's boiling hot. Mind you don't scald yourself.

- id: sentence-grammar-hoi-habit
  title: 我 用 開 呢個 牌子 ， 費事 轉[zyun3] 喇 。
  english: I've always used this brand, and I can't be bothered to switch.
  level: 3
  topic: grammar
  note: 開 after a verb marks an established habit.
  examples:
    - words: 呢個 客 一向 係 佢 跟 開 嘅 。
      english: She's the one who has always handled this client.

- id: sentence-grammar-ngaang-certain
  title: 領先 三 球 ， 我哋 今 場 贏 硬 ！
  english: We're three goals up. We're bound to win this one!
  level: 3
  topic: grammar
  note: 硬 after a verb says that the outcome is certain.
  examples:
    - words: 而家 先 出發 ， 遲到 硬 啦 。
      english: If we only set off now, we're sure to be late.

- id: sentence-grammar-unless
  title: 除非 有 醫生 證明 ， 否則 唔 可以 補考 。
  english: You can't resit the exam unless you have a doctor's certificate.
  level: 3
  topic: grammar
  note: 除非 names the one exception and comes first. 否則, or the chattier 如果唔係, says what happens otherwise.
  examples:
    - words: 除非 你 親自 道歉 ， 如果 唔 係 佢 唔 會 原諒 你 。
      english: Unless you apologise in person, she won't forgive you.
