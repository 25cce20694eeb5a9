- id: phrase-daa2-din6-waa2
  title: 打電話
  english: to make a phone call
  level: 1
  keyChar: 打
  note: Put 畀 before the person that you ring.
  examples:
    - words: 我 今晚 打電話 畀 你 。
      english: I'll ring you tonight.

- id: phrase-daa2-bo1
  title: 打波
  level: 1
  keyChar: 打
  literal: to hit a ball
  note: 波 comes from the English "ball". Football is kicked, so it is 踢波.

- id: phrase-daa2-gei1
  title: 打機
  level: 1
  keyChar: 打
  literal: to hit the machine
  examples:
    - words: 細佬 成日 喺 屋企 打機 。
      english: My little brother's always at home playing video games.

- id: phrase-daa2-fung1
  title: 打風
  level: 2
  keyChar: 打
  literal: the wind strikes
  examples:
    - words: 聽日 打風 ， 可能 唔使 返工 。
      english: There's a typhoon coming tomorrow, so we may not have to go to work.

- id: phrase-daa2-baau1
  title: 打包
  english: to pack up leftovers
  level: 2
  keyChar: 打
  examples:
    - words: 食 唔 晒 ， 唔該 幫 我 打包 。
      english: I can't finish it. Could you pack it up for me?

- id: phrase-daa2-bin1-lou4
  title: 打邊爐
  level: 2
  keyChar: 打
  note: Restaurant signs say 火鍋, but this is what people say.

- id: phrase-daa2-ding6-syu1-sou3
  title: 打定輸數
  level: 3
  keyChar: 打
  literal: to reckon on losing in advance
  examples:
    - words: 幾 百 人 爭 一 個 職位 ， 我 一早 打定輸數 。
      english: With hundreds of people after one post, I never got my hopes up.

- id: phrase-daa2-laan6-saa1-pun4-man6-dou3-duk1
  title: 打 爛 沙盆 問 到[dou3] 篤
  english: to keep asking until one gets to the bottom of it
  level: 3
  keyChar: 打
  literal: break a clay bowl and it cracks to the bottom
  note: 'It is a pun: an old word for "crack" sounds like 問, "to ask".'
  examples:
    - words: 個 女[neoi2] 好奇心 重[cung5] ， 乜 都 要 打 爛 沙盆 問 到[dou3] 篤 。
      english: My daughter's so curious that she has to get to the bottom of everything.

- id: phrase-zou6-je5
  title: 做嘢
  level: 1
  keyChar: 做
  literal: to do things
  examples:
    - words: 你 喺 邊度 做嘢 㗎 ？
      english: Where do you work?

- id: phrase-zou6-gung1-fo3
  title: 做 功課
  english: to do homework
  level: 1
  keyChar: 做

- id: phrase-zou6-wan6-dung6
  title: 做 運動
  english: to exercise
  level: 1
  keyChar: 做
  examples:
    - words: 我 每日 朝早 都 做 運動 。
      english: I exercise every morning.

- id: phrase-zou6-saang1-ji3
  title: 做 生意
  english: to do business; to run a business
  level: 2
  keyChar: 做
  examples:
    - words: 佢 喺 深圳 做 生意 。
      english: She runs a business in Shenzhen.

- id: phrase-zou6-gaa1-mou6
  title: 做 家務
  english: to do the housework
  level: 2
  keyChar: 做

- id: phrase-zou6-dung1
  title: 做冬
  english: to have the winter solstice family dinner
  level: 2
  keyChar: 做
  literal: to do winter
  note: The meal matters so much that many offices close early for it.
  examples:
    - words: 今晚 早 啲 返嚟 做冬 呀[aa3] 。
      english: Come home early tonight for the solstice dinner.

- id: phrase-zou6-cau2-jan2
  title: 做 醜人
  english: to be the one who has to say no
  level: 3
  keyChar: 做
  literal: to be the ugly person
  examples:
    - words: 你 就 做 好人 ， 次次 都 要 我 做 醜人 。
      english: You get to be the nice one, and I always have to be the villain.

- id: phrase-zou6-jau6-saam1-sap6-luk6-m4-zou6-jau6-saam1-sap6-luk6
  title: 做 又 三 十 六 ， 唔 做 又 三 十 六
  english: the pay is the same however hard you work
  level: 3
  keyChar: 做
  literal: thirty-six if you work, thirty-six if you don't
  note: It sums up a job where effort goes unrewarded, or a worker who has stopped trying.

- id: phrase-gong2-gwong2-dung1-waa2
  title: 講 廣東話
  english: to speak Cantonese
  level: 1
  keyChar: 講
  examples:
    - words: 你 可以 同 我 講 廣東話 。
      english: You can speak Cantonese to me.

- id: phrase-gong2-maan6-di1
  title: 講 慢 啲
  english: to speak more slowly
  level: 1
  keyChar: 講
  examples:
    - words: 唔該 你 講 慢 啲 吖 。
      english: Could you speak more slowly, please?

- id: phrase-gong2-siu3
  title: 講笑
  level: 1
  keyChar: 講
  examples:
    - words: 唔好 嬲 ， 我 講笑 咋 。
      english: Don't be cross. I'm only joking.

- id: phrase-gong2-gaa3
  title: 講價
  english: to haggle
  level: 2
  keyChar: 講
  literal: to talk price
  examples:
    - words: 喺 女人街 買嘢 可以 講價 。
      english: You can haggle at the Ladies' Market.

- id: phrase-gong2-daai6-waa6
  title: 講大話
  level: 2
  keyChar: 講
  literal: to speak big words
  note: In Cantonese it means lying, not boasting.

- id: phrase-gong2-hoi1-jau6-gong2
  title: 講 開 又 講
  english: speaking of which
  level: 2
  keyChar: 講
  examples:
    - words: 講 開 又 講 ， 你 上次 借 嗰 本 書 呢[ne1] ？
      english: Speaking of which, where's that book you borrowed?

- id: phrase-gong2-si6-fei1
  title: 講 是非
  english: to gossip
  level: 3
  keyChar: 講
  literal: to talk rights and wrongs
  examples:
    - words: 佢 最 鍾意 喺 人 背後 講 是非 。
      english: He loves gossiping behind people's backs.

- id: phrase-gong2-zau6-tin1-haa6-mou4-dik6-zou6-zau6-jau5-sam1-mou4-lik6
  title: 講 就 天下 無敵 ， 做 就 有心無力
  english: all talk and no action
  level: 3
  keyChar: 講
  literal: unbeatable at talking, willing but feeble at doing
  note: This rhyme teases someone whose grand plans come to nothing.

- id: phrase-tai2-syu1
  title: 睇 書
  english: to read a book
  level: 1
  keyChar: 睇
  note: Reading for pleasure is 睇書. 讀書 is studying.

- id: phrase-tai2-hei3
  title: 睇戲
  level: 1
  keyChar: 睇
  examples:
    - words: 今晚 去 唔 去 睇戲 呀[aa3] ？
      english: Do you want to see a film tonight?

- id: phrase-tai2-ji1-sang1
  title: 睇 醫生
  english: to see a doctor
  level: 1
  keyChar: 睇
  examples:
    - words: 唔 舒服 就 去 睇 醫生 啦 。
      english: If you're not well, go and see a doctor.

- id: phrase-tai2-haa5-sin1
  title: 睇 下[haa5] 先
  english: let me have a look first; we'll see
  level: 1
  keyChar: 睇
  note: Say it to a shop assistant when you are just browsing, or to put off a decision.

- id: phrase-tai2-lai4
  title: 睇嚟
  level: 2
  keyChar: 睇
  examples:
    - words: 個 天 咁[gam3] 黑 ， 睇嚟 就嚟 落雨 。
      english: The sky's so dark. It looks as if it's about to rain.

- id: phrase-tai2-m4-hei2
  title: 睇唔起
  level: 2
  keyChar: 睇
  examples:
    - words: 唔好 因為 人哋 窮 就 睇唔起 人 。
      english: Don't look down on people because they're poor.

- id: phrase-tai2-hoi1-di1
  title: 睇 開 啲
  english: try not to take it to heart
  level: 3
  keyChar: 睇
  literal: look more openly
  examples:
    - words: 錢 冇 咗 可以 再 搵 ， 睇 開 啲 啦 。
      english: You can always earn the money again. Try not to take it to heart.

- id: phrase-tai2-sung3-sik6-faan6
  title: 睇餸食飯
  level: 3
  keyChar: 睇
  literal: to eat your rice according to the dishes
  examples:
    - words: 今年 預算 有限 ， 唯有 睇餸食飯 。
      english: The budget's limited this year, so we'll have to cut our coat according to our cloth.

- id: phrase-teng1-go1
  title: 聽 歌
  english: to listen to music
  level: 1
  keyChar: 聽
  literal: to listen to songs

- id: phrase-teng1-din6-waa2
  title: 聽 電話
  english: to answer the phone
  level: 1
  keyChar: 聽
  literal: to listen to the phone
  examples:
    - words: 你 點解 唔 聽 電話 呀[aa3] ？
      english: Why didn't you answer the phone?

- id: phrase-teng1-m4-ming4
  title: 聽 唔 明
  english: not to understand what is said
  level: 1
  keyChar: 聽
  examples:
    - words: 唔好意思 ， 我 聽 唔 明 。
      english: Sorry, I don't understand.

- id: phrase-teng1-m4-dou2
  title: 聽 唔 到[dou2]
  english: to be unable to hear
  level: 1
  keyChar: 聽
  examples:
    - words: 呢度 好 嘈 ， 我 聽 唔 到[dou2] 。
      english: It's noisy here. I can't hear you.

- id: phrase-teng1-waa6
  title: 聽話
  level: 2
  keyChar: 聽
  literal: to listen to words
  examples:
    - words: 你 隻 狗 真係 聽話 。
      english: Your dog's so obedient.

- id: phrase-teng1-lok6
  title: 聽落
  english: it sounds; on hearing it
  level: 2
  keyChar: 聽
  examples:
    - words: 呢個 計劃 聽落 唔錯 。
      english: The plan sounds pretty good.

- id: phrase-teng1-ceot1-ji5-jau4
  title: 聽 出 耳油
  english: to be in raptures over music
  level: 3
  keyChar: 聽
  literal: to listen until oil runs from your ears
  examples:
    - words: 佢 唱 粵曲 唱 得 咁[gam3] 好 ， 啲 街坊 聽 出 耳油 。
      english: She sings Cantonese opera so well that the neighbours listen in raptures.

- id: phrase-teng1-gu2-m4-hou2-bok3-gu2
  title: 聽 古 唔好 駁 古
  english: don't pick holes in a good story
  level: 3
  keyChar: 聽
  literal: when you hear a tale, don't argue with it
  examples:
    - words: 主角 點解 死 唔 去 ？ 聽 古 唔好 駁 古 啦 。
      english: Why doesn't the hero die? It's only a story, so don't pick holes in it.

- id: phrase-maai5-je5
  title: 買嘢
  level: 1
  keyChar: 買
  literal: to buy things

- id: phrase-maai5-fei1
  title: 買飛
  level: 1
  keyChar: 買
  examples:
    - words: 請問 喺 邊度 買飛 呀[aa3] ？
      english: Excuse me, where do I buy a ticket?

- id: phrase-maai5-sung3
  title: 買餸
  english: to buy food for a meal
  level: 1
  keyChar: 買
  note: 餸 is the meat, fish and vegetables that go with rice.
  examples:
    - words: 媽媽 去 咗 街市 買餸 。
      english: Mum's gone to the market to get food for dinner.

- id: phrase-maai5-jat1-sung3-jat1
  title: 買 一 送 一
  english: buy one, get one free
  level: 2
  keyChar: 買
  examples:
    - words: 啲 雪糕 今日 買 一 送 一 。
      english: The ice cream is buy one, get one free today.

- id: phrase-maai5-sau2-seon3
  title: 買 手信
  english: to buy presents to take home
  level: 2
  keyChar: 買
  note: After a trip, people bring back snacks for their family and colleagues.

- id: phrase-maai5-lau2
  title: 買樓
  level: 2
  keyChar: 買
  examples:
    - words: 佢哋 儲 緊 錢 買樓 。
      english: They're saving up to buy a flat.

- id: phrase-maai5-siu2-gin3-siu2
  title: 買少見少
  level: 3
  keyChar: 買
  examples:
    - words: 呢[ni1] 種 老字號 而家 買少見少 。
      english: Old family businesses like this are a dying breed.

- id: phrase-tip3-cin2-maai5-naan4-sau6
  title: 貼 錢 買 難受
  english: to pay good money to be miserable
  level: 3
  keyChar: 買
  literal: to put in money to buy suffering
  examples:
    - words: 排 三 個 鐘 玩 兩 分鐘 ， 簡直 係 貼 錢 買 難受 。
      english: Three hours in a queue for a two-minute ride. It's paying to be miserable.

- id: phrase-wan2-m4-dou2
  title: 搵 唔 到[dou2]
  english: to be unable to find
  level: 1
  keyChar: 搵
  examples:
    - words: 我 搵 唔 到[dou2] 條 鎖匙 。
      english: I can't find my key.

- id: phrase-wan2-bin1-wai2
  title: 搵 邊位
  english: who would you like to speak to?
  level: 1
  keyChar: 搵
  literal: looking for which person
  note: You will hear it on the phone and at reception desks.
  examples:
    - words: 喂 ， 請問 搵 邊位 ？
      english: Hello, who would you like to speak to?

- id: phrase-wan2-wai2
  title: 搵 位[wai2]
  english: to find a seat
  level: 1
  keyChar: 搵
  examples:
    - words: 你 去 買 ， 我 去 搵 位[wai2] 。
      english: You go and order, and I'll find us some seats.

- id: phrase-wan2-gung1
  title: 搵工
  level: 2
  keyChar: 搵
  examples:
    - words: 佢 啱啱 畢業 ， 忙 住 搵工 。
      english: She's just graduated and is busy job-hunting.

- id: phrase-wan2-cin2
  title: 搵錢
  level: 2
  keyChar: 搵
  literal: to look for money

- id: phrase-wan2-sik6
  title: 搵食
  english: to make a living; to look for food
  level: 2
  keyChar: 搵
  note: People shrug off a hard job with 搵食啫, "it's a living".

- id: phrase-wan2-ban6
  title: 搵笨
  english: to take someone for a fool; a rip-off
  level: 3
  keyChar: 搵
  literal: to look for a fool
  examples:
    - words: 兩 條 菜 收 成[seng4] 百 蚊 ， 擺明 搵笨 。
      english: A hundred dollars for two stalks of greens? It's a blatant rip-off.

- id: phrase-wan2-meng6-bok3
  title: 搵 命 搏
  english: to risk one's life
  level: 3
  keyChar: 搵
  literal: to gamble with one's life
  note: Here 搵 means "to use".
  examples:
    - words: 打風 仲 去 滑浪 ， 即係 搵 命 搏 。
      english: Going surfing in a typhoon is dicing with death.

- id: phrase-fong3-gung1
  title: 放工
  level: 1
  keyChar: 放
  examples:
    - words: 你 今日 幾 點 放工 ？
      english: What time do you finish work today?

- id: phrase-fong3-hok6
  title: 放學
  english: to finish school for the day
  level: 1
  keyChar: 放

- id: phrase-fong3-gaa3
  title: 放假
  level: 1
  keyChar: 放
  examples:
    - words: 我 下[haa6] 個 禮拜 放假 。
      english: I'm off next week.

- id: phrase-fong3-dai1
  title: 放低
  english: to put down; to let go of
  level: 2
  keyChar: 放
  examples:
    - words: 我 可唔可以 放低 件 行李 先 ？
      english: Could I drop off my luggage first?

- id: phrase-fong3-sam1
  title: 放心
  english: to stop worrying; to rest assured
  level: 2
  keyChar: 放
  literal: to put down one's heart
  examples:
    - words: 放心 啦 ， 我 會 睇 住 佢 。
      english: Don't worry. I'll keep an eye on him.

- id: phrase-fong3-sung1
  title: 放鬆
  level: 2
  keyChar: 放
  literal: to let loose

- id: phrase-fong3-fei1-gei1
  title: 放飛機
  level: 2
  keyChar: 放
  literal: to fly a plane
  note: "The person who is let down goes in the middle: 放我飛機."
  examples:
    - words: 約 好 咗 㗎 ， 你 唔好 放飛機 呀[aa3] 。
      english: It's all arranged, so don't stand me up.

- id: phrase-fong3-coeng4-sin3-diu3-daai6-jyu2
  title: 放 長[coeng4] 線 釣 大 魚
  english: to play the long game
  level: 3
  keyChar: 放
  literal: to let out a long line to catch a big fish
  examples:
    - words: 頭 一 年 免費 ， 其實 係 放 長[coeng4] 線 釣 大 魚 。
      english: The first year is free because they're playing the long game.

- id: phrase-sau1-cin2
  title: 收錢
  english: to take payment
  level: 1
  keyChar: 收

- id: phrase-sau1-dou2
  title: 收 到[dou2]
  english: got it; to receive
  level: 1
  keyChar: 收
  note: On its own it confirms a message or an instruction.
  examples:
    - words: 我 收 到[dou2] 你 封 信 喇 。
      english: I've got your letter.

- id: phrase-sau1-gung1
  title: 收工
  english: to knock off work
  level: 1
  keyChar: 收
  examples:
    - words: 做 埋 呢啲 就 收工 。
      english: We'll finish these and call it a day.

- id: phrase-sau1-jin6-gam1
  title: 收 現金
  english: to take cash
  level: 2
  keyChar: 收
  examples:
    - words: 唔好意思 ， 我哋 淨係 收 現金 。
      english: Sorry, we only take cash.

- id: phrase-sau1-sin3
  title: 收線
  level: 2
  keyChar: 收
  literal: to draw in the line
  examples:
    - words: 你 唔好 收線 住 ， 我 幫 你 查 下[haa5] 。
      english: Don't hang up yet. I'll check for you.

- id: phrase-sau1-saam1
  title: 收 衫
  english: to bring in the washing
  level: 2
  keyChar: 收
  examples:
    - words: 落雨 喇 ， 快啲 收 衫 ！
      english: It's raining! Get the washing in, quick!

- id: phrase-sau1-seng1
  title: 收聲
  level: 2
  keyChar: 收
  literal: to put away one's voice
  note: It is as rude as the English. To ask politely, say 唔該細聲啲.

- id: phrase-sau1-fo1
  title: 收科
  level: 3
  keyChar: 收
  examples:
    - words: 件 事 搞 到[dou3] 咁[gam3] 大 ， 睇 你 點 收科 。
      english: It's got so out of hand that I'd like to see how you get out of it.

- id: phrase-hei2-san1
  title: 起身
  level: 1
  keyChar: 起
  literal: to raise the body
  examples:
    - words: 我 每日 七 點 起身 。
      english: I get up at seven every day.

- id: phrase-nam2-hei2
  title: 諗起
  english: to think of; to remember
  level: 1
  keyChar: 起
  examples:
    - words: 我 諗起 佢 叫 咩 名 喇 。
      english: I've remembered what she's called.

- id: phrase-hei2-lau2
  title: 起 樓
  english: to put up a building
  level: 2
  keyChar: 起
  examples:
    - words: 對面 起 樓 ， 由 朝 嘈 到[dou3] 晚 。
      english: They're building opposite, and it's noisy from morning till night.

- id: phrase-hei2-gaa3
  title: 起價
  level: 2
  keyChar: 起
  note: People also say 加價.

- id: phrase-maai5-m4-hei2
  title: 買 唔 起
  english: to be unable to afford
  level: 2
  keyChar: 起
  examples:
    - words: 咁[gam3] 貴 嘅 錶 ， 我 買 唔 起 。
      english: I can't afford such an expensive watch.

- id: phrase-hei2-faai3
  title: 起筷
  level: 2
  keyChar: 起
  literal: to raise chopsticks
  note: The host says it, and guests let the eldest person start.
  examples:
    - words: 大家 起筷 啦 ， 唔使 客氣 。
      english: Tuck in, everyone. Don't stand on ceremony.

- id: phrase-hei2-gai1-pei4
  title: 起 雞皮
  english: to get goose pimples
  level: 3
  keyChar: 起
  literal: to raise chicken skin
  examples:
    - words: 佢 一 開口 唱 ， 我 就 起 雞皮 。
      english: I got goose pimples the moment she began to sing.

- id: phrase-maan6-si6-hei2-tau4-naan4
  title: 萬事起頭難
  level: 3
  keyChar: 起
  literal: ten thousand things are hard at the start
  examples:
    - words: 萬事起頭難 ， 捱 過 頭 半 年 就 順 㗎 喇 。
      english: The first step is always the hardest. Get through six months and it'll go smoothly.

- id: phrase-gaau2-dim6
  title: 搞掂
  level: 1
  keyChar: 搞
  examples:
    - words: 搞掂 ， 可以 走 喇 ！
      english: All done. We can go!

- id: phrase-gaau2-co3
  title: 搞錯
  english: to get something wrong
  level: 1
  keyChar: 搞
  examples:
    - words: 對唔住 ， 我 搞錯 咗 時間 。
      english: Sorry, I got the time wrong.

- id: phrase-gaau2-siu3
  title: 搞笑
  level: 1
  keyChar: 搞
  literal: to make laughs

- id: phrase-gaau2-cing1-co2
  title: 搞 清楚
  english: to get something straight
  level: 2
  keyChar: 搞
  examples:
    - words: 搞 清楚 幾多 錢 先 好 簽名 。
      english: Get the price straight before you sign.

- id: phrase-gaau2-m4-dim6
  title: 搞 唔 掂
  english: to be unable to cope
  level: 2
  keyChar: 搞
  examples:
    - words: 我 一 個 人 搞 唔 掂 ， 你 嚟 幫手 啦 。
      english: I can't manage on my own. Come and give me a hand.

- id: phrase-gaau2-wut6-dung6
  title: 搞 活動
  english: to organise an event
  level: 2
  keyChar: 搞
  note: 搞 is the everyday verb for putting on parties, weddings and exhibitions.

- id: phrase-gaau2-hei3-fan1
  title: 搞 氣氛
  english: to liven things up
  level: 3
  keyChar: 搞
  literal: to work on the atmosphere
  examples:
    - words: 佢 最 識 搞 氣氛 ， 搵 佢 做 司儀 就 啱 喇 。
      english: She knows how to get a room going, so she's just the person to be compère.

- id: phrase-gaau2-ceot1-go3-daai6-tau4-fat6
  title: 搞 出 個 大頭佛
  english: to make a huge mess of things
  level: 3
  keyChar: 搞
  literal: to bring out the big-headed Buddha
  note: The 大頭佛 is the masked clown who leads the lion in a lion dance.
  examples:
    - words: 佢 寄 錯 電郵 畀 個 客 ， 搞 出 個 大頭佛 。
      english: He sent the client the wrong email and caused an almighty mess.

- id: phrase-zap1-je5
  title: 執 嘢
  english: to pack up one's things
  level: 1
  keyChar: 執
  examples:
    - words: 快啲 執 嘢 ， 我哋 要 走 喇 。
      english: Hurry up and get your things together. We have to go.

- id: phrase-zap1-fong2
  title: 執房
  english: to tidy a room
  level: 1
  keyChar: 執

- id: phrase-zap1-hang4-lei5
  title: 執 行李
  english: to pack for a trip
  level: 2
  keyChar: 執
  examples:
    - words: 聽朝 就 飛 ， 你 仲未 執 行李 ？
      english: You fly tomorrow morning and you still haven't packed?

- id: phrase-zap1-dou2
  title: 執 到[dou2]
  english: to find something that was dropped
  level: 2
  keyChar: 執
  examples:
    - words: 我 喺 巴士 度 執 到[dou2] 個 銀包 。
      english: I found a wallet on the bus.

- id: phrase-zap1-lap1
  title: 執笠
  english: to close down; to go bust
  level: 2
  keyChar: 執
  literal: to pack up the baskets
  examples:
    - words: 樓下 間 麵包舖 執笠 喇 。
      english: The bakery downstairs has closed down.

- id: phrase-zap1-joek6
  title: 執藥
  level: 3
  keyChar: 執
  literal: to pick medicine
  note: The herbalist weighs out each ingredient from a wall of drawers.

- id: phrase-zap1-saang1
  title: 執生
  english: to think on one's feet; to improvise
  level: 3
  keyChar: 執
  examples:
    - words: 我 聽日 唔 返工 ， 有 咩 事 你 自己 執生 。
      english: I'm off tomorrow. If anything comes up, you'll have to play it by ear.

- id: phrase-zap1-syu1
  title: 執輸
  level: 3
  keyChar: 執
  literal: to pick up a loss
  examples:
    - words: 啲 家長 怕 執輸 ， 一早 就 去 排隊 報名 。
      english: Afraid of losing out, parents queue to enrol their children first thing.

- id: phrase-faat3-siu1
  title: 發燒
  level: 1
  keyChar: 發
  examples:
    - words: 我 個 仔 發燒 ， 今日 唔 返學 。
      english: My son has a temperature and isn't going to school today.

- id: phrase-faat3-mung6
  title: 發夢
  level: 1
  keyChar: 發
  note: It also means to daydream. 發夢啦 is "dream on".

- id: phrase-faat3-pei4-hei3
  title: 發脾氣
  level: 2
  keyChar: 發
  examples:
    - words: 佢 一 肚餓 就 發脾氣 。
      english: He loses his temper whenever he's hungry.

- id: phrase-gung1-hei2-faat3-coi4
  title: 恭喜發財
  english: happy Lunar New Year
  level: 2
  keyChar: 發
  literal: congratulations, and may you get rich
  note: Say it from the first day of the lunar year. Children who say it can expect a red packet.

- id: phrase-faat3-mou1
  title: 發毛
  level: 2
  keyChar: 發
  literal: to sprout fur
  note: 毛 is normally mou4, but it goes high here.
  examples:
    - words: 天氣 太 潮濕 ， 對 皮鞋 都 發毛 。
      english: It's so humid that even my leather shoes have gone mouldy.

- id: phrase-faat3-seon3-sik1
  title: 發 訊息
  english: to send a message
  level: 2
  keyChar: 發

- id: phrase-faat3-ngau6-dau6
  title: 發吽哣
  english: to stare into space
  level: 3
  keyChar: 發
  examples:
    - words: 佢 對 住 個 螢幕 發吽哣 ， 一 個 字 都 未 打 。
      english: He's been staring blankly at the screen and hasn't typed a word.

- id: phrase-faat3-joeng4-gwong1-daai6
  title: 發揚光大
  level: 3
  keyChar: 發
  examples:
    - words: 佢 想 將 阿爺 嘅 手藝 發揚光大 。
      english: She wants to take her grandfather's craft to new heights.
