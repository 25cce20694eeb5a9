- id: phrase-hou2-tin1
  title: 好天
  english: sunny; fine weather
  level: 1
  keyChar: 天
  literal: good sky
  examples:
    - words: 今日 好天 ， 出去 行[haang4] 下[haa5] 啦 。
      english: It's a fine day. Let's go for a walk.

- id: phrase-tin1-hak1
  title: 天黑
  level: 1
  keyChar: 天
  literal: the sky is black
  examples:
    - words: 冬天 六 點 就 天黑 。
      english: In winter it's dark by six.

- id: phrase-tin1-gwong1
  title: 天光
  english: daybreak; to get light
  level: 2
  keyChar: 天
  literal: the sky is bright

- id: phrase-tin1-hei3-bou3-gou3
  title: 天氣 報告
  english: weather forecast
  level: 2
  keyChar: 天
  examples:
    - words: 天氣 報告 話[waa6] 週末 會 轉[zyun3] 涼 。
      english: The forecast says that it'll turn cooler at the weekend.

- id: phrase-tin1-sang1
  title: 天生
  level: 2
  keyChar: 天
  examples:
    - words: 我 啲 頭髮 天生 係 攣 嘅 。
      english: My hair's naturally curly.

- id: phrase-tin1-si4-syu2-jit6
  title: 天時暑熱
  level: 3
  keyChar: 天
  examples:
    - words: 天時暑熱 ， 煲 啲 冬瓜 湯 消暑 啦 。
      english: In this heat, let's make some winter melon soup to cool us down.

- id: phrase-tin1-jau5-ngaan5
  title: 天 有 眼
  english: there is justice after all
  level: 3
  keyChar: 天
  literal: heaven has eyes
  examples:
    - words: 個 騙徒 終於 畀 人 拉 咗 ， 真係 天 有 眼 。
      english: They've finally arrested that swindler. There's justice after all.

- id: phrase-tin1-dit3-lok6-lai4-dong3-pei5-kam2
  title: 天 跌 落嚟 當[dong3] 被[pei5] 冚
  english: to take every disaster in one's stride
  level: 3
  keyChar: 天
  literal: if the sky falls, use it as a quilt
  examples:
    - words: 佢 份 人 好 樂觀 ， 天 跌 落嚟 當[dong3] 被[pei5] 冚 。
      english: She's such an optimist that nothing ever gets her down.

- id: phrase-jau4-seoi2
  title: 游水
  level: 1
  keyChar: 水
  examples:
    - words: 你 識 唔 識 游水 呀[aa3] ？
      english: Can you swim?

- id: phrase-jat1-bui1-jit6-seoi2
  title: 一 杯 熱水
  english: a cup of hot water
  level: 1
  keyChar: 水
  note: Many people drink their water hot. If you want it cold, ask for 凍水.

- id: phrase-bou1-seoi2
  title: 煲水
  level: 2
  keyChar: 水
  examples:
    - words: 我 去 煲水 沖 茶 。
      english: I'll put the kettle on for tea.

- id: phrase-lau6-seoi2
  title: 漏水
  level: 2
  keyChar: 水
  examples:
    - words: 廁所 個 天花板 漏水 。
      english: The bathroom ceiling's leaking.

- id: phrase-suk1-seoi2
  title: 縮水
  level: 2
  keyChar: 水
  note: Clothes do it in the wash, and so do savings and portions.

- id: phrase-ceoi1-seoi2
  title: 吹水
  english: to chat; to talk nonsense
  level: 2
  keyChar: 水
  literal: to blow water
  examples:
    - words: 得閒 出嚟 吹水 啦 。
      english: Come out for a natter some time.

- id: phrase-seoi2-sai2-dou1-m4-cing1
  title: 水 洗 都 唔 清
  english: unable to clear one's name
  level: 3
  keyChar: 水
  literal: even water will not wash it clean
  examples:
    - words: 你 收 咗 佢 份 禮 ， 到時 就 水 洗 都 唔 清 。
      english: If you accept his gift, you'll never be able to clear your name.

- id: phrase-seoi2-gwo3-aap3-bui3
  title: 水過鴨背
  level: 3
  keyChar: 水
  literal: water over a duck's back
  note: Unlike the English saying, it is about forgetting what you were taught.
  examples:
    - words: 啲 生字 唔 溫習 ， 好 快 就 水過鴨背 。
      english: If you don't review new words, they soon go clean out of your head.

- id: phrase-hoi1-laang5-hei3
  title: 開 冷氣
  english: to turn on the air conditioning
  level: 1
  keyChar: 氣
  examples:
    - words: 好 熱 呀[aa3] ， 開 冷氣 啦 。
      english: It's so hot. Put the air conditioning on.

- id: phrase-gam3-haak3-hei3
  title: 咁[gam3] 客氣
  english: you shouldn't have
  level: 1
  keyChar: 氣
  literal: so polite
  note: Say it as you accept a gift.
  examples:
    - words: 嚟 食飯 仲 買 禮物 ， 咁[gam3] 客氣 ！
      english: You've come for dinner and brought a present too. You shouldn't have!

- id: phrase-jit6-hei3
  title: 熱氣
  english: heaty (said of fried or spicy food)
  level: 2
  keyChar: 氣
  literal: hot air
  note: Such food is traditionally blamed for spots and sore throats, and herbal tea is the usual remedy.
  examples:
    - words: 炸雞 好 熱氣 ， 唔好 食 咁[gam3] 多 。
      english: Fried chicken is very heaty. Don't eat so much.

- id: phrase-saai1-hei3
  title: 嘥氣
  english: to waste one's breath
  level: 2
  keyChar: 氣
  examples:
    - words: 同 佢 講 都 嘥氣 。
      english: Talking to him is a waste of breath.

- id: phrase-coeng4-hei3
  title: 長氣
  level: 2
  keyChar: 氣
  literal: long breath
  examples:
    - words: 知 喇 ， 你 好 長氣 呀[aa3] 。
      english: I know, I know. You do go on.

- id: phrase-gik1-hei3
  title: 激氣
  english: infuriating; exasperated
  level: 2
  keyChar: 氣

- id: phrase-sung1-jat1-hau2-hei3
  title: 鬆 一 口 氣
  english: to breathe a sigh of relief
  level: 3
  keyChar: 氣
  examples:
    - words: 醫生 話[waa6] 冇 大礙 ， 大家 先 鬆 一 口 氣 。
      english: We only breathed a sigh of relief when the doctor said it was nothing serious.

- id: phrase-zaang1-hei3
  title: 爭氣
  level: 3
  keyChar: 氣
  literal: to fight for breath
  examples:
    - words: 人哋 越 睇小 你 ， 你 越 要 爭氣 。
      english: The more they underestimate you, the harder you must work to prove them wrong.

- id: phrase-daai6-fung1
  title: 大風
  level: 1
  keyChar: 風
  literal: big wind
  examples:
    - words: 出面 好 大風 。
      english: It's very windy outside.

- id: phrase-hoi1-fung1-sin3
  title: 開 風扇
  english: to turn on the fan
  level: 1
  keyChar: 風

- id: phrase-baat3-hou6-fung1-kau4
  title: 八號風球
  english: typhoon signal number eight
  level: 2
  keyChar: 風
  literal: number eight wind ball
  note: When it is issued, schools and most offices close, and most buses and ferries stop.
  examples:
    - words: 天文台 話[waa6] 下晝 會 掛 八號風球 。
      english: The Observatory says that the number eight signal will go up this afternoon.

- id: phrase-ceoi1-hoi2-fung1
  title: 吹 海風
  english: to enjoy the sea breeze
  level: 2
  keyChar: 風
  examples:
    - words: 食 完 飯 去 海旁 吹 海風 。
      english: After dinner, let's get some sea air on the waterfront.

- id: phrase-tai2-fung1-seoi2
  title: 睇 風水
  english: to have a feng shui reading
  level: 2
  keyChar: 風
  literal: to look at wind and water
  note: Some people ask a master to look over a new home or office before they move in.

- id: phrase-sau1-fung1
  title: 收風
  level: 3
  keyChar: 風
  literal: to collect the wind
  note: To leak the news is 放風.
  examples:
    - words: 我 收 到[dou2] 風 ， 公司 就嚟 搬 。
      english: I've got wind that the company's about to move.

- id: phrase-gong2-fung1-loeng4-waa2
  title: 講 風涼話
  english: to make smug remarks from the sidelines
  level: 3
  keyChar: 風
  literal: to speak cool, breezy words
  examples:
    - words: 你 唔 幫手 都 算 ， 仲 喺度 講 風涼話 。
      english: It's bad enough that you won't help, without making smug remarks too.

- id: phrase-fung1-seoi2-leon4-lau4-zyun2
  title: 風水輪流轉
  level: 3
  keyChar: 風
  literal: good feng shui goes round in turn
  examples:
    - words: 以前 佢 係 我 下屬 ， 而家 係 我 老細 ， 風水輪流轉 。
      english: He used to work for me, and now he's my boss. The wheel of fortune turns.

- id: phrase-daap3-fo2-ce1
  title: 搭 火車
  english: to take the train
  level: 1
  keyChar: 火
  literal: to ride the fire cart
  examples:
    - words: 我哋 搭 火車 去 廣州 。
      english: We're taking the train to Guangzhou.

- id: phrase-sik1-fo2
  title: 熄火
  level: 2
  keyChar: 火
  examples:
    - words: 水 滾 咗 就 熄火 。
      english: Turn off the heat once the water boils.

- id: phrase-maan6-fo2
  title: 慢火
  level: 2
  keyChar: 火
  literal: slow fire
  examples:
    - words: 用 慢火 炆 兩 個 鐘 。
      english: Braise it over a low heat for two hours.

- id: phrase-fo2-zuk1
  title: 火燭
  level: 2
  keyChar: 火
  literal: fire and candle
  note: This is what to shout if a building catches fire.
  examples:
    - words: 火燭 呀[aa3] ！ 快啲 走 ！
      english: Fire! Get out, quick!

- id: phrase-lou5-fo2-tong1
  title: 老火湯
  level: 2
  keyChar: 火
  literal: old fire soup
  note: It cooks for three hours or so, and is the taste of home for many Cantonese people.

- id: phrase-fo2-gwan2
  title: 火滾
  level: 3
  keyChar: 火
  literal: fire boiling
  examples:
    - words: 投訴 咗 三 次 都 冇 人 跟進 ， 諗起 都 火滾 。
      english: I've complained three times and nobody's followed it up. It makes my blood boil.

- id: phrase-fo2-soeng6-gaa1-jau4
  title: 火上加油
  level: 3
  keyChar: 火
  examples:
    - words: 佢 已經 夠 嬲 ， 你 唔好 再 火上加油 。
      english: She's angry enough already. Don't add fuel to the fire.

- id: phrase-zan1-gam1-bat1-paa3-hung4-lou4-fo2
  title: 真金不怕洪爐火
  level: 3
  keyChar: 火
  literal: true gold does not fear the furnace
  examples:
    - words: 隨便 攞 去 驗 ， 真金不怕洪爐火 。
      english: Have it tested by all means. The real thing has nothing to fear.

- id: phrase-zing1-jyu2
  title: 蒸魚
  english: steamed fish; to steam a fish
  level: 1
  keyChar: 魚
  note: It is cooked whole, with ginger, spring onion and soy sauce.

- id: phrase-jat1-tiu4-jyu2
  title: 一 條 魚
  english: a fish
  level: 1
  keyChar: 魚
  note: Fish take 條, the classifier for long, thin things.
  examples:
    - words: 我 喺 街市 買 咗 一 條 魚 。
      english: I bought a fish at the market.

- id: phrase-gaa3-lei1-jyu4-daan2
  title: 咖喱 魚蛋
  english: curry fish balls
  level: 2
  keyChar: 魚
  examples:
    - words: 唔該 ， 一 串 咖喱 魚蛋 。
      english: A skewer of curry fish balls, please.

- id: phrase-diu3-jyu2
  title: 釣魚
  english: to go fishing; to nod off
  level: 2
  keyChar: 魚
  note: A dozing head bobs like a fishing rod.
  examples:
    - words: 套 戲 好 悶 ， 我 睇 到[dou3] 釣魚 。
      english: The film was so dull that I kept nodding off.

- id: phrase-caau2-jau4-jyu2
  title: 炒魷魚
  english: to sack someone
  level: 2
  keyChar: 魚
  literal: to stir-fry squid
  note: The usual explanation is that squid curls up in the wok like the bedroll of a worker who has been told to leave.
  examples:
    - words: 再 遲到 就 會 畀 人 炒魷魚 。
      english: Be late again and you'll get the sack.

- id: phrase-daai6-jyu4-daai6-juk6
  title: 大魚大肉
  level: 2
  keyChar: 魚
  literal: big fish and big meat
  examples:
    - words: 過年 餐餐 大魚大肉 ， 我 想 食 清淡 啲 。
      english: After all that rich food at New Year, I want something lighter.

- id: phrase-jyu4-jyu4-dak1-seoi2
  title: 如魚得水
  level: 3
  keyChar: 魚
  literal: like a fish that has found water
  examples:
    - words: 佢 咁[gam3] 健談 ， 做 導遊 簡直 如魚得水 。
      english: She loves talking, so as a tour guide she's in her element.

- id: phrase-wan6-seoi2-mo2-jyu4
  title: 渾水摸魚
  level: 3
  keyChar: 魚
  literal: to grope for fish in muddy water
  examples:
    - words: 入場 要 逐個 查 飛 ， 費事 有 人 渾水摸魚 。
      english: Check every ticket at the door, so that nobody slips in amid the confusion.

- id: phrase-bun3-zek3-gai1
  title: 半 隻 雞
  english: half a chicken
  level: 1
  keyChar: 雞
  note: Roast meat shops sell chicken whole, by the half or by the quarter.
  examples:
    - words: 唔該 ， 要 半 隻 雞 。
      english: Half a chicken, please.

- id: phrase-gai1-daan6-zai2
  title: 雞蛋仔
  level: 1
  keyChar: 雞
  literal: little eggs
  note: It is a street snack shaped like a sheet of bubbles.

- id: phrase-baak6-cit3-gai1
  title: 白切雞
  level: 2
  keyChar: 雞
  literal: white cut chicken
  note: It is served cool, with a dip of ginger and spring onion.

- id: phrase-zau2-gai1
  title: 走雞
  level: 2
  keyChar: 雞
  literal: to let the chicken run off
  examples:
    - words: 機票 咁[gam3] 平 ， 唔好 走雞 呀[aa3] 。
      english: The flights are so cheap. Don't miss out.

- id: phrase-lok6-tong1-gai1
  title: 落湯雞
  level: 2
  keyChar: 雞
  literal: a chicken dropped in the soup
  examples:
    - words: 冇 帶 遮 ， 淋 到[dou3] 成[seng4] 隻 落湯雞 咁[gam2] 。
      english: I had no umbrella and ended up like a drowned rat.

- id: phrase-zap1-sei2-gai1
  title: 執死雞
  level: 3
  keyChar: 雞
  literal: to pick up a dead chicken
  examples:
    - words: 有 人 臨時 退 飛 ， 畀 我 執死雞 。
      english: Someone returned a ticket at the last minute, and I snapped it up.

- id: phrase-gai1-tung4-aap3-gong2
  title: 雞同鴨講
  english: to be unable to understand each other
  level: 3
  keyChar: 雞
  literal: a chicken talking to a duck
  examples:
    - words: 我 唔 識 泰文 ， 同 個 司機 雞同鴨講 。
      english: I don't speak Thai, so the driver and I couldn't understand each other at all.

- id: phrase-sei2-gai1-caang3-faan6-goi3
  title: 死 雞 撐 飯蓋
  english: to refuse to admit that one is wrong
  level: 3
  keyChar: 雞
  literal: a dead chicken props up the pot lid
  examples:
    - words: 證據 擺 喺 眼前 ， 你 仲 死 雞 撐 飯蓋 ？
      english: The evidence is right in front of you, and you still won't admit it?

- id: phrase-jam2-ngau4-naai5
  title: 飲 牛奶
  english: to drink milk
  level: 1
  keyChar: 牛

- id: phrase-ngau4-naam5-min6
  title: 牛腩麵
  level: 1
  keyChar: 牛
  examples:
    - words: 唔該 ， 一 碗 牛腩麵 。
      english: A bowl of beef brisket noodles, please.

- id: phrase-gon1-caau2-ngau4-ho2
  title: 乾炒牛河
  level: 2
  keyChar: 牛
  literal: dry-fried beef river
  note: 河 is short for 河粉, flat rice noodles. The dish is a classic test of a cook's skill with the wok.

- id: phrase-ngau4-jat1
  title: 牛一
  level: 2
  keyChar: 牛
  literal: ox one
  note: Write 牛 above 一 and you get 生, as in 生日.
  examples:
    - words: 今日 你 牛一 ， 呢[ni1] 餐 我 請[ceng2] 。
      english: It's your birthday, so this meal's on me.

- id: phrase-deoi3-ngau4-taan4-kam4
  title: 對牛彈琴
  level: 3
  keyChar: 牛
  literal: to play the zither to a cow
  examples:
    - words: 同 我 講 紅酒 ， 即係 對牛彈琴 。
      english: Talk of fine wine is wasted on me.

- id: phrase-ke4-ngau4-wan2-maa5
  title: 騎牛搵馬
  english: to keep a job while looking for a better one
  level: 3
  keyChar: 牛
  literal: to ride an ox while looking for a horse
  examples:
    - words: 份 工 唔 理想 ， 唯有 騎牛搵馬 先 。
      english: The job's not ideal, but it'll do while I look for something better.

- id: phrase-gau2-ngau4-jat1-mou4
  title: 九牛一毛
  level: 3
  keyChar: 牛
  literal: one hair from nine oxen
  examples:
    - words: 呢[ni1] 筆 罰款 對 大 集團 嚟講 只係 九牛一毛 。
      english: For a big corporation, this fine is a drop in the ocean.

- id: phrase-ngau4-m4-jam2-seoi2-m4-gam6-dak1-ngau4-tau4-dai1
  title: 牛 唔 飲 水 ， 唔 撳 得 牛 頭 低
  english: nobody can be made to do what they do not want
  level: 3
  keyChar: 牛
  literal: if the ox won't drink, you can't push its head down
  note: It often answers someone who claims to have been talked into something.

- id: phrase-joeng5-maau1
  title: 養 貓
  english: to keep a cat
  level: 1
  keyChar: 貓
  examples:
    - words: 你 屋企 有冇 養 貓 呀[aa3] ？
      english: Do you have a cat at home?

- id: phrase-maau1-zai2
  title: 貓仔
  level: 1
  keyChar: 貓
  note: "Add 仔 to an animal to name its young: 狗仔 is a puppy."

- id: phrase-wai6-sik6-maau1
  title: 為食貓
  level: 2
  keyChar: 貓
  literal: a greedy cat
  note: It is affectionate, and often said to children.
  examples:
    - words: 你 隻 為食貓 ， 又 偷 食 蛋糕 ！
      english: You greedy little thing, you've been at the cake again!

- id: phrase-faa1-min6-maau1
  title: 花面貓
  level: 2
  keyChar: 貓
  literal: a cat with a patchy face
  examples:
    - words: 睇 下[haa5] 你 ， 食 朱古力 食 到[dou3] 變 咗 花面貓 。
      english: Look at you. You've got chocolate all over your face.

- id: phrase-ceot1-maau1
  title: 出貓
  level: 2
  keyChar: 貓
  literal: to bring out the cat
  examples:
    - words: 佢 考試 出貓 ， 畀 老師 捉 到[dou2] 。
      english: He cheated in the exam and the teacher caught him.

- id: phrase-sik6-sei2-maau1
  title: 食死貓
  english: to take the blame unfairly
  level: 3
  keyChar: 貓
  literal: to eat a dead cat
  examples:
    - words: 明明 係 上司 嘅 錯 ， 點解 要 我 食死貓 ？
      english: It was clearly my manager's mistake. Why should I carry the can?

- id: phrase-lou5-maau1-siu1-sou1
  title: 老貓燒鬚
  level: 3
  keyChar: 貓
  literal: the old cat singes its whiskers
  examples:
    - words: 揸 咗 廿 年 的士 都 行[haang4] 錯 路 ， 真係 老貓燒鬚 。
      english: Twenty years of driving a taxi and I took a wrong turning. It happens to the best of us.

- id: phrase-maau1-huk1-lou5-syu2
  title: 貓 哭 老鼠
  english: to shed crocodile tears
  level: 3
  keyChar: 貓
  literal: the cat weeps for the mouse
  note: The saying goes on 假慈悲, "false mercy", but the first half is enough.

- id: phrase-hou2-gwai2-gwai3
  title: 好 鬼 貴
  english: terribly expensive
  level: 1
  keyChar: 鬼
  literal: very ghost expensive
  note: Among friends, slip 鬼 in after 好 or 咁 to add force.
  examples:
    - words: 呢度 啲 嘢 好 鬼 貴 。
      english: Everything here is terribly expensive.

- id: phrase-gwai2-zi1-me1
  title: 鬼 知 咩
  english: how should I know?
  level: 2
  keyChar: 鬼
  literal: would a ghost know?
  note: It is impatient, so keep it for people you know well.
  examples:
    - words: 佢 去 咗 邊 ？ 鬼 知 咩 ！
      english: Where's he gone? How should I know?

- id: phrase-gwai2-maa5
  title: 鬼馬
  english: playful; cheeky and witty
  level: 2
  keyChar: 鬼
  literal: ghost horse
  examples:
    - words: 呢個 細路 好 鬼馬 ， 成日 扮 老師 講嘢 。
      english: This child's a real comic, always imitating the teacher.

- id: phrase-gong2-gwai2-gu2
  title: 講 鬼故
  english: to tell ghost stories
  level: 2
  keyChar: 鬼

- id: phrase-baan6-gwai2-lim5
  title: 扮 鬼臉
  english: to pull a face
  level: 2
  keyChar: 鬼
  literal: to put on a ghost's face

- id: phrase-gaau2-gwai2
  title: 搞鬼
  level: 3
  keyChar: 鬼
  examples:
    - words: 啲 文件 無端端 唔見 咗 ， 肯定 有 人 搞鬼 。
      english: Those papers didn't vanish by themselves. Someone's been up to something.

- id: phrase-gwai2-paak3-hau6-mei5-zam2
  title: 鬼 拍 後尾枕
  english: to let the truth slip out
  level: 3
  keyChar: 鬼
  literal: a ghost slaps the back of your head
  examples:
    - words: 佢 鬼 拍 後尾枕 ， 自己 爆 咗 個 秘密 出嚟 。
      english: He let the cat out of the bag himself.

- id: phrase-ngaak1-gwai2-sik6-dau6-fu6
  title: 呃 鬼 食 豆腐
  english: pull the other one
  level: 3
  keyChar: 鬼
  literal: to trick a ghost into eating tofu
  examples:
    - words: 零 風險 高 回報 ？ 呃 鬼 食 豆腐 咩 ！
      english: No risk and high returns? Pull the other one!
