- id: phrase-hoeng1-gong2-jan4
  title: 香港人
  level: 1
  keyChar: 人
  note: Add 人 to any place to say where someone is from.
  examples:
    - words: 你 係咪 香港人 呀[aa3] ？
      english: Are you from Hong Kong?

- id: phrase-jat1-go3-jan4
  title: 一 個 人
  english: alone; by oneself
  level: 1
  keyChar: 人
  literal: one person
  examples:
    - words: 我 一 個 人 住 。
      english: I live on my own.

- id: phrase-hou2-do1-jan4
  title: 好多 人
  english: crowded; a lot of people
  level: 1
  keyChar: 人
  examples:
    - words: 星期日 周圍 都 好多 人 。
      english: It's crowded everywhere on Sundays.

- id: phrase-zou6-jan4-cing4
  title: 做人情
  english: to give a gift of money
  level: 2
  keyChar: 人
  note: Wedding guests give cash or a bank gift voucher rather than a present.
  examples:
    - words: 同事 結婚 ， 我 又 要 做人情 。
      english: A colleague's getting married, so that's another wedding gift to pay for.

- id: phrase-jan4-saan1-jan4-hoi2
  title: 人山人海
  level: 2
  keyChar: 人
  literal: mountains and seas of people
  examples:
    - words: 放 煙花 嗰 晚 ， 尖沙咀 人山人海 。
      english: Tsim Sha Tsui was a sea of people on the night of the fireworks.

- id: phrase-jan4-cing4-mei6
  title: 人情味
  english: human warmth; neighbourliness
  level: 2
  keyChar: 人
  literal: the flavour of human feeling
  examples:
    - words: 舊 屋邨 特別 有 人情味 。
      english: The old housing estates have a special neighbourly warmth.

- id: phrase-jan4-jau5-saam1-gap1
  title: 人 有 三 急
  english: when nature calls
  level: 3
  keyChar: 人
  literal: people have three urgent needs
  note: It is a light-hearted excuse for rushing to the toilet.

- id: phrase-jat1-joeng6-mai5-joeng5-baak3-joeng6-jan4
  title: 一 樣[joeng6] 米 養 百 樣[joeng6] 人
  english: it takes all sorts
  level: 3
  keyChar: 人
  literal: one kind of rice feeds a hundred kinds of people
  examples:
    - words: 連 雀仔 叫 都 有 人 投訴 ， 真係 一 樣[joeng6] 米 養 百 樣[joeng6] 人 。
      english: Someone has even complained about the birdsong. It takes all sorts.

- id: phrase-bei2-cin2
  title: 畀錢
  level: 1
  keyChar: 錢
  literal: to give money
  examples:
    - words: 喺 邊度 畀錢 呀[aa3] ？
      english: Where do I pay?

- id: phrase-m4-gau3-cin2
  title: 唔 夠 錢
  english: not to have enough money
  level: 1
  keyChar: 錢
  examples:
    - words: 我 唔 夠 錢 ， 你 有冇 十 蚊 ？
      english: I haven't got enough. Do you have ten dollars?

- id: phrase-cou5-cin2
  title: 儲錢
  level: 1
  keyChar: 錢

- id: phrase-gam6-cin2
  title: 撳錢
  level: 2
  keyChar: 錢
  literal: to press money
  examples:
    - words: 附近 邊度 有得 撳錢 呀[aa3] ？
      english: Where can I get cash out near here?

- id: phrase-haan1-cin2
  title: 慳錢
  level: 2
  keyChar: 錢
  examples:
    - words: 自己 帶 飯 返工 ， 又 健康 又 慳錢 。
      english: Taking your own lunch to work is healthy and saves money.

- id: phrase-saai1-cin2
  title: 嘥錢
  level: 2
  keyChar: 錢

- id: phrase-jat1-fan1-cin4-jat1-fan1-fo3
  title: 一分錢一分貨
  level: 3
  keyChar: 錢
  literal: one cent of money, one cent of goods
  examples:
    - words: 把 遮 用 一 次 就 爛 ， 一分錢一分貨 啦 。
      english: The umbrella broke the first time I used it. You get what you pay for.

- id: phrase-gong2-cin2-sat1-gam2-cing4
  title: 講 錢 失 感情
  english: talking about money spoils a friendship
  level: 3
  keyChar: 錢
  note: It is said, half in jest, to wave away repayment or to avoid naming a price.

- id: phrase-zyu2-faan6
  title: 煮飯
  level: 1
  keyChar: 飯
  literal: to cook rice
  examples:
    - words: 今晚 邊個 煮飯 呀[aa3] ？
      english: Who's cooking tonight?

- id: phrase-sik6-zo2-faan6-mei6
  title: 食 咗 飯 未
  english: have you eaten?
  level: 1
  keyChar: 飯
  note: It is a greeting rather than an invitation. Answer 食咗喇 or 未呀.

- id: phrase-jat1-wun2-baak6-faan6
  title: 一 碗 白飯
  english: a bowl of plain rice
  level: 1
  keyChar: 飯
  examples:
    - words: 唔該 ， 要 多 一 碗 白飯 。
      english: Another bowl of rice, please.

- id: phrase-faan6-hap2
  title: 飯盒
  english: takeaway meal; lunch box
  level: 2
  keyChar: 飯
  literal: rice box
  examples:
    - words: 我 冇 時間 落街 ， 幫 我 買 個 飯盒 吖 。
      english: I've no time to go out. Could you get me a takeaway?

- id: phrase-tim1-faan6
  title: 添飯
  level: 2
  keyChar: 飯
  examples:
    - words: 仲有 好多 餸 ， 使唔使 添飯 ？
      english: There's plenty of food left. Would you like more rice?

- id: phrase-tyun4-nin4-faan6
  title: 團年飯
  english: family dinner before the Lunar New Year
  level: 2
  keyChar: 飯
  note: The whole family gathers for it, on New Year's Eve or in the days just before.

- id: phrase-gaa1-soeng4-bin6-faan6
  title: 家常便飯
  level: 3
  keyChar: 飯
  examples:
    - words: 做 我哋 呢[ni1] 行[hong4] ， 加班 係 家常便飯 。
      english: In our line of work, overtime is nothing out of the ordinary.

- id: phrase-jau5-zuk1-sik6-zuk1-jau5-faan6-sik6-faan6
  title: 有 粥 食 粥 ， 有 飯 食飯
  english: to share good times and bad
  level: 3
  keyChar: 飯
  literal: eat congee when there is congee, and rice when there is rice
  examples:
    - words: 大家 一齊 創業 ， 以後 有 粥 食 粥 ， 有 飯 食飯 。
      english: We're starting this business together, and we'll share whatever comes.

- id: phrase-daap3-ce1
  title: 搭車
  level: 1
  keyChar: 車
  examples:
    - words: 行路 定 搭車 呀[aa3] ？
      english: Shall we walk or get the bus?

- id: phrase-dang2-ce1
  title: 等 車
  english: to wait for a bus or train
  level: 1
  keyChar: 車

- id: phrase-sak1-ce1
  title: 塞車
  english: traffic jam; to be stuck in traffic
  level: 1
  keyChar: 車
  examples:
    - words: 塞車 呀[aa3] ， 我 會 遲 十 分鐘 。
      english: I'm stuck in traffic. I'll be ten minutes late.

- id: phrase-zyun3-ce1
  title: 轉車
  level: 2
  keyChar: 車
  examples:
    - words: 去 海洋公園 要 喺 金鐘 轉車 。
      english: For Ocean Park, change at Admiralty.

- id: phrase-zaa1-ce1
  title: 揸車
  level: 2
  keyChar: 車
  literal: to grip a car
  examples:
    - words: 我 要 揸車 ， 唔 飲 得 酒 。
      english: I'm driving, so I can't drink.

- id: phrase-paak3-ce1
  title: 泊車
  level: 2
  keyChar: 車
  note: 泊 comes from the English "park".

- id: phrase-seon6-fung1-ce1
  title: 順風車
  level: 3
  keyChar: 車
  literal: a car with a following wind
  examples:
    - words: 你 都 入 沙田 ？ 可唔可以 坐 你 順風車 ？
      english: You're going to Sha Tin too? Could I get a lift?

- id: phrase-ce1-daai6-paau3
  title: 車大炮
  level: 3
  keyChar: 車
  literal: to wheel out a cannon
  examples:
    - words: 佢 話[waa6] 識 八 種 語言 ？ 聽 佢 車大炮 啦 。
      english: He says he speaks eight languages? That's one of his tall stories.

- id: phrase-jat1-fan6-gung1
  title: 一 份 工
  english: a job
  level: 1
  keyChar: 工
  note: 份 is the classifier for jobs.
  examples:
    - words: 我 想 搵 一 份 工 。
      english: I want to find a job.

- id: phrase-hoi1-gung1
  title: 開工
  level: 1
  keyChar: 工
  examples:
    - words: 夠鐘 開工 喇 。
      english: It's time to start work.

- id: phrase-gin3-gung1
  title: 見工
  level: 2
  keyChar: 工
  literal: to see a job
  examples:
    - words: 我 聽日 見工 ， 要 着[zoek3] 西裝 。
      english: I've got an interview tomorrow, so I need to wear a suit.

- id: phrase-zyun3-gung1
  title: 轉工
  level: 2
  keyChar: 工

- id: phrase-gaa1-jan4-gung1
  title: 加 人工
  english: to get a pay rise; to raise wages
  level: 2
  keyChar: 工
  examples:
    - words: 老闆 話[waa6] 出年 加 人工 。
      english: The boss says we'll get a rise next year.

- id: phrase-daa2-gung1-zai2
  title: 打工仔
  english: ordinary employee; wage earner
  level: 2
  keyChar: 工
  note: People use it of themselves, whatever their age or rank.

- id: phrase-maan6-gung1-ceot1-sai3-fo3
  title: 慢工出細貨
  english: good work takes time
  level: 3
  keyChar: 工
  literal: slow work makes fine goods
  examples:
    - words: 一 件 旗袍 要 做 三 個 月 ， 慢工出細貨 吖嘛 。
      english: One cheongsam takes three months. You can't rush good work.

- id: phrase-gung1-do1-ngai6-suk6
  title: 工多藝熟
  level: 3
  keyChar: 工
  literal: much work makes the craft familiar
  examples:
    - words: 包 雲吞 冇 秘訣 ， 工多藝熟 啫 。
      english: There's no secret to wrapping wontons. It's just practice.

- id: phrase-gei2-si4-dak1-haan4
  title: 幾時 得閒
  english: when are you free?
  level: 1
  keyChar: 時
  examples:
    - words: 你 幾時 得閒 出嚟 食飯 呀[aa3] ？
      english: When are you free to come out for a meal?

- id: phrase-dou3-si4-gin3
  title: 到時 見
  english: see you then
  level: 1
  keyChar: 時
  note: Say it once you have agreed on a time and place.

- id: phrase-gon2-si4-gaan3
  title: 趕時間
  english: to be in a hurry
  level: 1
  keyChar: 時
  literal: to chase time
  examples:
    - words: 唔好意思 ， 我 趕時間 。
      english: Sorry, I'm in a hurry.

- id: phrase-zeon2-si4
  title: 準時
  english: on time; punctual
  level: 2
  keyChar: 時
  examples:
    - words: 班 船 好 準時 ， 唔 等 人 㗎 。
      english: The ferry leaves on the dot and waits for no one.

- id: phrase-saai1-si4-gaan3
  title: 嘥 時間
  english: to waste time
  level: 2
  keyChar: 時

- id: phrase-si4-bat1-si4
  title: 時不時
  level: 2
  keyChar: 時
  examples:
    - words: 搬 咗 之後 ， 我 都 時不時 返去 探 街坊 。
      english: Since moving, I still go back to see the neighbours every now and then.

- id: phrase-bat1-si4-bat1-sik6
  title: 不時不食
  level: 3
  keyChar: 時
  literal: not the season, do not eat
  note: The words come from the Analects, and Cantonese cooks treat them as a rule.
  examples:
    - words: 廣東人 講究 不時不食 ， 秋天 先 食 臘味 。
      english: Cantonese people believe in eating with the seasons, so cured meats wait until autumn.

- id: phrase-gam1-si4-gam1-jat6
  title: 今時今日
  level: 3
  keyChar: 時
  examples:
    - words: 今時今日 ， 冇 手機 真係 寸步難行 。
      english: In this day and age, you can't get anywhere without a mobile.

- id: phrase-saang1-jat6-faai3-lok6
  title: 生日 快樂
  english: happy birthday
  level: 1
  keyChar: 日

- id: phrase-ting1-jat6-gin3
  title: 聽日 見
  english: see you tomorrow
  level: 1
  keyChar: 日
  examples:
    - words: 我 走 先 喇 ， 聽日 見 ！
      english: I'm off. See you tomorrow!

- id: phrase-zou2-gei2-jat6
  title: 早 幾 日
  english: a few days ago
  level: 1
  keyChar: 日
  literal: earlier by a few days
  examples:
    - words: 我 早 幾 日 見 過 佢 。
      english: I saw her a few days ago.

- id: phrase-dai6-jat6
  title: 第日
  level: 2
  keyChar: 日
  examples:
    - words: 今日 唔 得閒 ， 第日 再 約 啦 。
      english: I'm busy today. Let's make it another day.

- id: phrase-jat6-tau2
  title: 日頭
  level: 2
  keyChar: 日
  note: The tone of 頭 rises.
  examples:
    - words: 佢 日頭 返工 ， 夜晚 讀書 。
      english: She works by day and studies at night.

- id: phrase-tai2-jat6-ceot1
  title: 睇 日出
  english: to watch the sunrise
  level: 2
  keyChar: 日

- id: phrase-jat6-zou6-je6-zou6
  title: 日 做 夜 做
  english: to work day and night
  level: 3
  keyChar: 日
  note: Other verbs fit the same frame, as in 日諗夜諗, "to think of nothing else".
  examples:
    - words: 你 咁樣 日 做 夜 做 ， 遲早 捱 壞 身體 。
      english: If you keep working day and night, sooner or later you'll ruin your health.

- id: phrase-jat6-gau2-gin3-jan4-sam1
  title: 日久見人心
  level: 3
  keyChar: 日
  literal: after many days you see a person's heart
  examples:
    - words: 邊個 真心 對 你 好 ， 日久見人心 。
      english: Time will tell who really cares about you.

- id: phrase-san1-nin4-faai3-lok6
  title: 新年 快樂
  english: happy New Year
  level: 1
  keyChar: 年
  note: It serves for both 1 January and the Lunar New Year.

- id: phrase-gwo3-nin4
  title: 過年
  english: to celebrate the Lunar New Year
  level: 1
  keyChar: 年
  literal: to pass the year
  examples:
    - words: 你 喺 邊度 過年 呀[aa3] ？
      english: Where are you spending New Year?

- id: phrase-baai3-nin4
  title: 拜年
  level: 2
  keyChar: 年
  note: Take a box of sweets or some fruit, and never arrive empty-handed.
  examples:
    - words: 我哋 聽日 去 姑媽 屋企 拜年 。
      english: We're paying Auntie a New Year visit tomorrow.

- id: phrase-nin4-mei5
  title: 年尾
  english: the end of the year
  level: 2
  keyChar: 年
  literal: the year's tail
  note: The start of the year is its head, 年頭.

- id: phrase-jat1-nin4-dou3-maan5
  title: 一 年 到[dou3] 晚
  english: all year round
  level: 2
  keyChar: 年
  examples:
    - words: 佢 一 年 到[dou3] 晚 都 唔 放假 。
      english: He doesn't take a day off from one year's end to the next.

- id: phrase-nin4-nin4-jau5-jyu4
  title: 年年有餘
  level: 2
  keyChar: 年
  note: 餘, "surplus", sounds like 魚, which is why fish is served at New Year.

- id: phrase-soeng5-zo2-nin4-gei2
  title: 上[soeng5] 咗 年紀
  english: getting on in years
  level: 3
  keyChar: 年
  note: It is kinder than 老.
  examples:
    - words: 人 上[soeng5] 咗 年紀 ， 記性 難免 差 啲 。
      english: When you're getting on, your memory is bound to slip a little.

- id: phrase-nin4-jaa6-baat3-sai2-laat6-taat3
  title: 年 廿 八 ， 洗 邋遢
  english: clean the house before New Year
  level: 3
  keyChar: 年
  literal: on the twenty-eighth, wash away the dirt
  note: Homes are cleaned on the twenty-eighth of the last lunar month, because sweeping on New Year's Day would sweep away good luck.

- id: phrase-zou2-tau2
  title: 早唞
  level: 1
  keyChar: 早
  literal: rest early
  note: Say it at bedtime, or when you part late at night.

- id: phrase-zou2-di1-fan3
  title: 早 啲 瞓
  english: get an early night
  level: 1
  keyChar: 早
  examples:
    - words: 聽日 要 返工 ， 早 啲 瞓 啦 。
      english: You've got work tomorrow. Get an early night.

- id: phrase-gam3-zou2
  title: 咁[gam3] 早
  english: so early
  level: 1
  keyChar: 早
  note: Neighbours use it as a morning greeting.
  examples:
    - words: 咦 ， 今日 咁[gam3] 早 嘅[ge2] ？
      english: Oh, you're early today!

- id: phrase-jat1-zou2
  title: 一早
  english: first thing in the morning; long ago
  level: 2
  keyChar: 早
  examples:
    - words: 我 一早 同 你 講 咗 㗎 啦 。
      english: I told you so ages ago.

- id: phrase-zou2-zi1
  title: 早知
  level: 2
  keyChar: 早
  examples:
    - words: 早知 咁[gam3] 塞 ， 我 就 搭 地鐵 啦 。
      english: If I'd known that the traffic was this bad, I'd have taken the MTR.

- id: phrase-zou2-paai2
  title: 早排
  level: 2
  keyChar: 早
  examples:
    - words: 早排 我 去 咗 台灣 玩 。
      english: I went to Taiwan on holiday a little while ago.

- id: phrase-zou2-jat6-hong1-fuk6
  title: 早日康復
  level: 3
  keyChar: 早
  note: It suits a card or a hospital visit.
  examples:
    - words: 祝 你 手術 順利 ， 早日康復 。
      english: I hope the operation goes well and you make a speedy recovery.

- id: phrase-jau5-zou2-zi1-mou5-hat1-ji1
  title: 有 早知 ， 冇 乞兒
  english: it is easy to be wise after the event
  level: 3
  keyChar: 早
  literal: if people knew beforehand, there would be no beggars
  note: It is the stock reply to someone who keeps saying 早知, "if only I had known".

- id: phrase-daai6-seng1-di1
  title: 大聲 啲
  english: louder, please
  level: 1
  keyChar: 大
  examples:
    - words: 可唔可以 大聲 啲 呀[aa3] ？
      english: Could you speak up a bit?

- id: phrase-gei2-daai6
  title: 幾 大
  english: how old; how big
  level: 1
  keyChar: 大
  note: Ask it about children. With adults, it is more polite not to ask.
  examples:
    - words: 你 個 女[neoi2] 幾 大 呀[aa3] ？
      english: How old is your daughter?

- id: phrase-daai6-gaam2-gaa3
  title: 大 減價
  english: big sale
  level: 1
  keyChar: 大
  note: Look for it in shop windows.

- id: phrase-daai6-baa2
  title: 大把
  level: 2
  keyChar: 大
  literal: a big handful
  examples:
    - words: 唔使 急 ， 仲有 大把 時間 。
      english: There's no rush. We've got loads of time.

- id: phrase-daai6-tau4-haa1
  title: 大頭蝦
  english: scatterbrained
  level: 2
  keyChar: 大
  literal: a big-headed prawn
  examples:
    - words: 又 唔記得 帶 鎖匙 ？ 你 真係 大頭蝦 。
      english: Forgotten your keys again? You're such a scatterbrain.

- id: phrase-daai6-sik6
  title: 大食
  level: 2
  keyChar: 大

- id: phrase-daai6-gat1-lai6-si6
  title: 大吉利是
  level: 3
  keyChar: 大
  literal: great luck and good fortune
  note: Say it at once to cancel out an unlucky remark.
  examples:
    - words: 大吉利是 ！ 新年流流 唔好 講 埋 呢啲 嘢 。
      english: Touch wood! Don't say such things at New Year.

- id: phrase-daai6-sek6-zaak3-sei2-haai5
  title: 大 石 砸 死 蟹
  english: to be overruled by someone more powerful
  level: 3
  keyChar: 大
  literal: a big rock crushes the crab
  examples:
    - words: 總公司 落 咗 命令 ， 大 石 砸 死 蟹 ， 唔 做 都 唔 得 。
      english: Head office has given the order. They outrank us, so we've no choice.

- id: phrase-siu2-sam1-di1
  title: 小心 啲
  english: be careful
  level: 1
  keyChar: 小
  examples:
    - words: 落雨 呀[aa3] ， 行路 小心 啲 。
      english: It's raining, so mind how you go.

- id: phrase-duk6-siu2-hok6
  title: 讀 小學
  english: to be at primary school
  level: 1
  keyChar: 小
  examples:
    - words: 我 個 仔 仲 讀 緊 小學 。
      english: My son's still at primary school.

- id: phrase-siu2-ji3-si1
  title: 小意思
  english: it's nothing; a small token
  level: 2
  keyChar: 小
  literal: a small meaning
  note: Say it when you hand over a gift or wave away thanks.
  examples:
    - words: 小意思 啫 ， 希望 你 鍾意 。
      english: It's just a little something. I hope you like it.

- id: phrase-gaai1-tau4-siu2-sik6
  title: 街頭 小食
  english: street food
  level: 2
  keyChar: 小
  note: Curry fish balls, siu mai and egg waffles are the classics.

- id: phrase-siu2-hei3
  title: 小氣
  level: 2
  keyChar: 小
  literal: small-spirited
  examples:
    - words: 講笑 啫 ， 唔好 咁[gam3] 小氣 啦 。
      english: I was only joking. Don't be so touchy.

- id: phrase-siu2-coi3
  title: 小菜
  level: 2
  keyChar: 小
  literal: small dishes
  note: On a dinner menu they are full-sized dishes, eaten with rice.

- id: phrase-siu2-tai4-daai6-zou6
  title: 小題大做
  level: 3
  keyChar: 小
  literal: to write a big essay on a small topic
  examples:
    - words: 擦 損 少少 就 叫 白車 ， 太 小題大做 喇 。
      english: Calling an ambulance for a graze is making a mountain out of a molehill.

- id: phrase-siu2-sou3-paa3-coeng4-gai3
  title: 小 數[sou3] 怕 長[coeng4] 計
  english: small sums add up
  level: 3
  keyChar: 小
  literal: small sums fear a long reckoning
  examples:
    - words: 日日 一 杯 咖啡 ， 小 數[sou3] 怕 長[coeng4] 計 呀[aa3] 。
      english: A coffee every day soon adds up.

- id: phrase-lou5-pang4-jau5
  title: 老 朋友
  english: old friend
  level: 1
  keyChar: 老
  examples:
    - words: 我哋 係 十 幾 年 嘅 老 朋友 。
      english: We've been friends for over ten years.

- id: phrase-lou5-jan4-gaa1
  title: 老人家
  level: 1
  keyChar: 老
  note: It is the respectful everyday word. Notices say 長者.
  examples:
    - words: 呢個 位[wai2] 畀 老人家 坐 啦 。
      english: Let's leave this seat for someone elderly.

- id: phrase-lou5-jau5-gei3
  title: 老友記
  english: old pal; senior citizen
  level: 2
  keyChar: 老
  note: It is also a friendly way to address elderly people as a group.

- id: phrase-lou5-sat6-gong2
  title: 老實 講
  english: to be honest
  level: 2
  keyChar: 老
  examples:
    - words: 老實 講 ， 我 唔 係 好 鍾意 呢[ni1] 隻 色 。
      english: To be honest, I'm not keen on this colour.

- id: phrase-lou5-tou2
  title: 老土
  level: 2
  keyChar: 老
  literal: old soil
  examples:
    - words: 送 花 係 老土 啲 ， 不過 佢 鍾意 。
      english: Giving flowers is a bit corny, but she likes it.

- id: phrase-lou5-dei6-fong1
  title: 老 地方
  english: the usual place
  level: 2
  keyChar: 老
  examples:
    - words: 今晚 七 點 ， 老 地方 見 。
      english: See you at the usual place at seven tonight.

- id: phrase-lou5-maa5-sik1-tou4
  title: 老馬識途
  level: 3
  keyChar: 老
  literal: an old horse knows the road
  examples:
    - words: 佢 老馬識途 ， 跟住 佢 行[haang4] 唔 會 蕩失路 。
      english: He knows these paths of old. Follow him and you won't get lost.

- id: phrase-gaa1-jau5-jat1-lou5-jyu4-jau5-jat1-bou2
  title: 家 有 一 老 ， 如 有 一 寶
  english: an elderly relative is a treasure
  level: 3
  keyChar: 老
  literal: a home with an elder is like a home with a treasure
  note: People say it when a grandparent's experience or help saves the day.

- id: phrase-saang1-zai2
  title: 生仔
  level: 1
  keyChar: 生
  note: It can mean a baby of either sex.
  examples:
    - words: 我 家姐 下[haa6] 個 月 生仔 。
      english: My sister's having a baby next month.

- id: phrase-sik6-saang1-gwo2
  title: 食 生果
  english: to eat fruit
  level: 1
  keyChar: 生
  note: 生果 is the spoken word. Labels may say 水果.

- id: phrase-saang1-jat6-daan6-gou1
  title: 生日 蛋糕
  english: birthday cake
  level: 1
  keyChar: 生

- id: phrase-hou2-saang1-ji3
  title: 好 生意
  english: doing a roaring trade
  level: 2
  keyChar: 生
  literal: good business
  examples:
    - words: 呢[ni1] 間 舖頭 好 生意 ， 日日 都 排 長龍 。
      english: This shop does a roaring trade. There's a long queue every day.

- id: phrase-saang1-sau3
  title: 生鏽
  english: to rust; rusty
  level: 2
  keyChar: 生
  note: As in English, skills can go rusty too.
  examples:
    - words: 咁[gam3] 耐 冇 講 ， 我 啲 日文 都 生鏽 喇 。
      english: I haven't spoken Japanese for so long that it's gone rusty.

- id: phrase-saang1-ji3-hing1-lung4
  title: 生意興隆
  english: may your business thrive
  level: 2
  keyChar: 生
  note: Say it to a shopkeeper at New Year, or when a business opens.

- id: phrase-saang1-sing3
  title: 生性
  level: 3
  keyChar: 生
  note: Parents use it of children who have learnt to think of others.
  examples:
    - words: 個 仔 好 生性 ， 半工讀 幫補 家用 。
      english: Their son's very responsible. He works while he studies to help with the bills.

- id: phrase-jan4-saang1-lou6-bat1-suk6
  title: 人生路不熟
  level: 3
  keyChar: 生
  literal: the people are strange and the roads unfamiliar
  examples:
    - words: 我 初初 嚟 到[dou3] ， 人生路不熟 ， 好彩 有 鄰居 照應 。
      english: When I first came I didn't know anyone or my way around, but luckily the neighbours looked out for me.
