- id: story-two-cups-of-milk-tea
  title: 兩 杯 奶茶
  english: Two cups of milk tea
  level: 1
  note: 日日 and 次次 double a word to mean "every". 走咗, literally "has left", is a gentle way to say that someone has died.
  segments:
    - words: 我 喺 一 間 茶餐廳 做嘢 。
      english: I work in a cha chaan teng.
    - words: 有 個 伯伯 ， 日日 三 點 都 會 嚟 。
      english: There's an old man who comes in at three every day.
    - words: 佢 次次 都 一 個 人 坐 ， 但係 叫 兩 杯 奶茶 。
      english: He always sits alone, but he orders two cups of milk tea.
    - words: 佢 飲 完 一 杯 就 走 ， 另外 嗰 杯 郁 都 唔 郁 。
      english: He drinks one and leaves, without even touching the other.
    - words: 有 一 日 我 問 佢 ： 「 伯伯 ， 你 等 緊 人 呀[aa4] ？ 」
      english: One day I asked him, "Are you waiting for someone?"
    - words: 佢 話[waa6] ： 「 嗰 杯 係 我 老婆 嘅 。 」
      english: He said, "That one's my wife's."
    - words: 「 佢 舊年 走 咗 ， 以前 佢 最 鍾意 你哋 啲 奶茶 。 」
      english: "\"She passed away last year. She used to love your milk tea.\""
    - words: 我 聽 完 ， 唔 知 講 咩 好 。
      english: I didn't know what to say.
    - words: 有 個 星期六 ， 出面 落雨 ， 舖頭 好多 人 。
      english: One Saturday it was raining, and the place was packed.
    - words: 一 個 婆婆 搵 唔 到[dou2] 位[wai2] ， 就 坐 咗 喺 伯伯 隔籬 。
      english: An old lady couldn't find a seat, so she sat down next to him.
    - words: 佢 以為 杯 奶茶 係 佢 嘅 ， 拎 起 就 飲 。
      english: Thinking the tea was hers, she picked it up and drank.
    - words: 我 想 出聲 ， 但係 已經 太 遲 。
      english: I went to say something, but it was too late.
    - words: 婆婆 仲 話[waa6] ： 「 嘩 ， 咁[gam3] 甜 㗎 ！ 」
      english: And then she said, "Ooh, that's far too sweet!"
    - words: 伯伯 望 住 佢 好耐 ， 突然 笑 咗 出嚟 。
      english: The old man looked at her for a long time, then suddenly laughed.
    - words: 「 我 同 我 老婆 講 咗 四 十 年 ， 佢 都 唔 信 。 」
      english: "\"I told my wife that for forty years, and she never believed me.\""
    - words: 嗰 日 ， 佢哋 兩 個 傾 到[dou3] 六 點 先 走 。
      english: That day the two of them talked until six.
    - words: 而家 伯伯 仲 係 日日 叫 兩 杯 奶茶 。
      english: The old man still orders two cups of milk tea every day.
    - words: 不過 有 一 杯 要 少甜 ， 而且 兩 杯 都 飲 晒 。
      english: But one is with less sugar, and both get finished.

- id: story-the-wrong-number
  title: 打 錯 電話
  english: The wrong number
  level: 1
  note: 錯 after a verb means doing it wrongly, so 打錯 is to dial the wrong number. Parents call a son 阿仔.
  segments:
    - words: 我 啱啱 嚟 香港 嗰陣 ， 一 個 朋友 都 冇 。
      english: When I first came to Hong Kong, I didn't have a single friend.
    - words: 有 一 晚 ， 有 個 婆婆 打電話 畀 我 。
      english: One evening an old lady rang me.
    - words: 佢 問 ： 「 阿 仔 ， 食 咗 飯 未 呀[aa3] ？ 」
      english: She asked, "Have you eaten yet, son?"
    - words: 我 話[waa6] ： 「 唔好意思 ， 你 打 錯 喇 。 」
      english: I said, "Sorry, you've got the wrong number."
    - words: 第二 個 禮拜 ， 佢 又 打 嚟 。
      english: The next week she rang again.
    - words: 「 天氣 凍 喇 ， 記得 着[zoek3] 多 件 衫 呀[aa3] 。 」
      english: "\"It's turning cold. Remember to put on an extra layer.\""
    - words: 嗰 日 我 病 咗 ， 好 想 有 人 同 我 講嘢 。
      english: I was ill that day, and I badly wanted someone to talk to.
    - words: 所以 我 淨係 答 咗 一 句 ： 「 知道 喇 。 」
      english: So all I said was, "I will."
    - words: 之後 ， 佢 每 個 星期日 都 打 畀 我 。
      english: After that she rang me every Sunday.
    - words: 佢 教 我 煮 魚 ， 又 叫 我 唔好 咁[gam3] 夜 瞓 。
      english: She taught me to cook fish and told me not to stay up so late.
    - words: 我 好 開心 ， 但係 又 覺得 自己 呃 緊 佢 。
      english: I was happy, but I also felt I was deceiving her.
    - words: 過 咗 半 年 ， 我 終於 同 佢 講 ： 「 對唔住 ， 其實 我 唔 係 你 個 仔 。 」
      english: After six months I finally told her, "I'm sorry. I'm not really your son."
    - words: 佢 笑 住 話[waa6] ： 「 我 梗係 知 啦 ， 你 啲 廣東話 咁[gam3] 差 。 」
      english: She laughed. "Of course I know. Your Cantonese is terrible."
    - words: 「 咁[gam2] 你 點解 仲 打 嚟 呀[aa3] ？ 」
      english: "\"Then why do you keep ringing?\""
    - words: 「 我 個 仔 好 忙 ， 成日 唔 聽 電話 ， 你 就 次次 都 聽 。 」
      english: "\"My son's very busy and hardly ever picks up. You answer every time.\""
    - words: 我 好耐 都 講 唔 到[dou2] 嘢 。
      english: For a long while I couldn't speak.
    - words: 跟住 佢 問 ： 「 聽日 得唔得閒 呀[aa3] ？ 我 買 咗 條 魚 ， 一 個 人 食 唔 晒 。 」
      english: Then she asked, "Are you free tomorrow? I've bought a fish, and it's too much for one."
    - words: 而家 有 人 問 我 喺 香港 有冇 屋企人 ， 我 會 話[waa6] 有 。
      english: These days, when people ask if I have family in Hong Kong, I say yes.

- id: story-two-lunch-boxes
  title: 兩 個 飯盒
  english: Two lunch boxes
  level: 1
  note: 冇咗份工 is the everyday way to say that you have lost your job. 餸 is whatever you eat with your rice.
  segments:
    - words: 上[soeng6] 個 月 ， 我 冇 咗 份 工 。
      english: Last month I lost my job.
    - words: 我 唔 敢 話[waa6] 畀 屋企人 知 。
      english: I didn't dare tell my family.
    - words: 所以 我 每日 照 八 點 出門口 ， 扮 去 返工 。
      english: So I still left home at eight every day, pretending to go to work.
    - words: 媽媽 日日 都 整 兩 個 飯盒 ， 一 個 畀 我 ， 一 個 畀 爸爸 。
      english: Every day Mum made two packed lunches, one for me and one for Dad.
    - words: 我 冇 地方 去 ， 就 去 一 個 好 遠 嘅 公園 坐 。
      english: With nowhere to go, I went and sat in a park a long way from home.
    - words: 有 一 日 ， 我 見 到[dou2] 有 個 男人 喺 樹 下面 睇 報紙 。
      english: One day I saw a man reading a newspaper under a tree.
    - words: 佢 個 飯盒 同 我 嗰個 一樣 。
      english: His lunch box was the same as mine.
    - words: 「 爸爸 ？ 你 唔使 返工 咩 ？ 」
      english: "\"Dad? Shouldn't you be at work?\""
    - words: 佢 望 住 我 ： 「 咁[gam2] 你 呢[ne1] ？ 」
      english: He looked at me. "Shouldn't you?"
    - words: 原來 爸爸 已經 三 個 月 冇 嘢 做 喇 。
      english: It turned out that Dad had been out of work for three months.
    - words: 我哋 講 好 咗 ， 一定 唔 可以 畀 媽媽 知 。
      english: We agreed that Mum must never find out.
    - words: 之後 我哋 日日 一齊 搵工 ， 一齊 食飯 。
      english: After that we looked for work together every day, and ate together.
    - words: 我 咁[gam3] 大個 ， 都 未 試 過 同 爸爸 講 咁[gam3] 多 嘢 。
      english: In all my life I'd never talked to Dad so much.
    - words: 尋日 我 打開 飯盒 ， 入面 淨係 得 飯 ， 冇 餸 。
      english: Yesterday I opened my lunch box and found only rice, with nothing to go with it.
    - words: 爸爸 打開 佢 嗰個 ， 入面 有 魚 有 菜 ， 但係 冇 飯 。
      english: Dad opened his. There was fish and there were greens, but no rice.
    - words: 仲有 一 張 紙 ， 係 媽媽 寫 嘅 。
      english: There was a note from Mum, too.
    - words: 「 你哋 都 係 一齊 食 㗎 啦 ， 咁樣 放 方便 啲 。 」
      english: "\"You eat together anyway, and it's easier to pack this way.\""
    - words: 「 聽日 落雨 ， 唔好 去 公園 喇 ， 留 喺 屋企 慢慢 搵 啦 。 」
      english: "\"It's going to rain tomorrow, so don't go to the park. Stay at home and take your time looking.\""

- id: story-the-last-ferry
  title: 最後 一 班 船
  english: The last ferry
  level: 1
  note: 班 is the classifier for a scheduled bus, train or ferry. 搭唔到 means that you fail to catch it.
  segments:
    - words: 阿明 住 喺 南丫島 ， 每日 都 要 搭 船 返工 。
      english: Ming lived on Lamma Island and took the ferry to work every day.
    - words: 有 一 晚 ， 佢 好 夜 先 放工 。
      english: One night he finished work very late.
    - words: 佢 跑 到[dou3] 碼頭 ， 最後 一 班 船 啱啱 開 咗 。
      english: He ran to the pier, but the last ferry had just left.
    - words: 佢 又 凍 又 肚餓 ， 附近 淨係 得 一 間 賣 麵 嘅 舖頭 未 閂 門 。
      english: He was cold and hungry, and the only place still open was a noodle shop.
    - words: 老闆 係 個 女仔 ， 佢 煮 咗 碗 麵 畀 阿明 。
      english: The owner was a young woman, and she made him a bowl of noodles.
    - words: 兩 個 人 傾 咗 好耐 ， 傾 得 好 開心 。
      english: They talked for ages and got on very well.
    - words: 之後 ， 阿明 去 咗 哥哥 屋企 瞓 。
      english: Afterwards Ming went and slept at his brother's.
    - words: 第二 個 禮拜 ， 佢 又 搭 唔 到[dou2] 船 。
      english: The next week he missed the ferry again.
    - words: 後來 ， 佢 一 個 禮拜 有 四 晚 都 搭 唔 到[dou2] 。
      english: Before long he was missing it four nights a week.
    - words: 哥哥 問 佢 ： 「 你 咁[gam3] 忙 ， 不如 轉工 啦 ？ 」
      english: His brother asked, "If you're that busy, why not change jobs?"
    - words: 其實 阿明 六 點 已經 放 咗 工 ， 佢 喺 海邊 坐 到[dou3] 啲 船 走 晒 先 去 食 麵 。
      english: In fact Ming finished at six. He sat by the sea until all the ferries had gone, and only then went for noodles.
    - words: 過 咗 三 個 月 ， 佢 決定 要 講 清楚 。
      english: After three months he decided to come clean.
    - words: 「 其實 我 唔 係 搭 唔 到[dou2] 船 ， 我 係 想 見 你 。 」
      english: "\"I haven't really been missing the ferry. I wanted to see you.\""
    - words: 個 女仔 冇 出聲 ， 淨係 指 下[haa5] 門 後面 張 紙 。
      english: She said nothing, and just pointed at a notice behind the door.
    - words: 上面 寫 住 ： 「 夜晚 九 點 閂 門 。 」
      english: It said, "We close at 9 p.m."
    - words: 「 第一 晚 我 係 計 緊 數[sou3] ， 之後 嗰啲 就 係 等 你 。 」
      english: "\"The first night I was doing the accounts. All the other nights I was waiting for you.\""
    - words: 「 聽日 早 啲 嚟 啦 ， 我 真係 好 想 瞓覺 呀[aa3] 。 」
      english: "\"Come earlier tomorrow, will you? I really need some sleep.\""

- id: story-have-you-read-it
  title: 你 睇 咗 未 呀[aa3] ？
  english: Have you read it yet?
  level: 1
  note: 咗未 after a verb asks whether something has been done yet. Answer with the verb and 咗 for yes, or just 未 for no.
  segments:
    - words: 我 十 八 歲 嗰 年 ， 一 個 人 去 外國 讀書 。
      english: When I was eighteen, I went abroad on my own to study.
    - words: 喺 機場 ， 阿爸 咩 都 冇 講 ， 淨係 畀 咗 本 書 我 。
      english: At the airport Dad didn't say a thing. He just gave me a book.
    - words: 本 書 又 舊 又 悶 ， 我 睇 咗 少少 就 冇 再 睇 。
      english: It was old and dull, and I gave up after a few pages.
    - words: 佢 每 次 打電話 嚟 都 問 ： 「 本 書 你 睇 咗 未 呀[aa3] ？ 」
      english: Every time he rang he asked, "Have you read that book yet?"
    - words: 我 次次 都 答 ： 「 睇 咗 喇 ， 好 好睇 。 」
      english: And every time I said, "Yes, it was very good."
    - words: 佢 就 「 哦 」 一 聲 ， 跟住 叫 阿媽 嚟 聽 。
      english: He'd say "Oh", and then put Mum on.
    - words: 機票 太 貴 ， 我 四 年 都 冇 返 過 香港 。
      english: Flights were so dear that I didn't go back to Hong Kong for four years.
    - words: 畢業 之後 ， 我 留 咗 喺 嗰邊 做嘢 。
      english: After graduating, I stayed over there to work.
    - words: 上[soeng6] 個 月 搬屋 ， 本 書 跌 咗 落 地下 。
      english: Last month I was moving house when the book fell on the floor.
    - words: 入面 跌 咗 一 萬 蚊 出嚟 ， 仲有 一 封 信 。
      english: Out fell ten thousand dollars and a letter.
    - words: 「 阿 女[neoi2] ， 想 返 屋企 就 買 張 機票 ， 阿爸 會 去 接 你 。 」
      english: "\"My girl, if you want to come home, buy a ticket. Dad will come and meet you.\""
    - words: 我 坐 喺 地下 ， 喊 咗 成[seng4] 晚 。
      english: I sat on the floor and cried all evening.
    - words: 第二 日 ， 我 買 咗 兩 張 機票 ， 想 請[ceng2] 佢 同 阿媽 過嚟 玩 。
      english: The next day I bought two tickets, to bring him and Mum over for a holiday.
    - words: 我 將 啲 機票 放 入 一 本 新 書 度 ， 寄 咗 畀 佢 。
      english: I put the tickets inside a new book and posted it to him.
    - words: 過 咗 兩 個 禮拜 ， 我 打電話 問 ： 「 本 書 你 睇 咗 未 呀[aa3] ？ 」
      english: Two weeks later I rang and asked, "Have you read that book yet?"
    - words: 阿爸 話[waa6] ： 「 睇 咗 喇 ， 好 好睇 。 」
      english: Dad said, "Yes, it was very good."
    - words: 我 話[waa6] ： 「 阿爸 ， 你 而家 即刻 打開 佢 ， 班 機 星期六 飛 㗎 ！ 」
      english: I said, "Dad, open it right now. The flight's on Saturday!"

- id: story-mums-chicken
  title: 阿媽 隻 雞
  english: Mum's chicken
  level: 1
  note: 整 is the everyday verb for making a dish. 唔肯 means "won't", in the sense of refusing.
  segments:
    - words: 阿媽 整 嘅 雞 ， 係 全 世界 最 好食 嘅 。
      english: Mum's chicken is the best in the whole world.
    - words: 由 細 到[dou3] 大 ， 每 個 星期日 我哋 都 有得 食 。
      english: We've had it every Sunday since I was little.
    - words: 不過 佢 煮 嘢 嗰陣 ， 一定 唔 准 人 入去 睇 。
      english: But nobody is ever allowed in to watch her cook.
    - words: 我 就嚟 結婚 ， 好 想 學 識 點樣 整 。
      english: I was about to get married, and I really wanted to learn how to make it.
    - words: 我 問 咗 好多 次 ， 佢 都 唔 肯 教 。
      english: I asked again and again, but she wouldn't teach me.
    - words: 「 好 難 㗎 ， 你 學 唔 識 㗎 喇 。 」
      english: "\"It's very difficult. You'd never get the hang of it.\""
    - words: 有 一 日 ， 阿媽 返 到[dou3] 屋企 ， 個 樣[joeng2] 好 唔 開心 。
      english: One day Mum came home looking miserable.
    - words: 佢 話[waa6] ： 「 我 老 喇 ， 以後 都 唔 整 雞 喇 。 」
      english: She said, "I'm getting old. I shan't be making chicken any more."
    - words: 我 以為 佢 病 咗 ， 想 帶 佢 去 睇 醫生 。
      english: I thought she was ill, and wanted to take her to the doctor.
    - words: 阿爸 拉 我 埋 一邊 ： 「 佢 冇事 ， 係 街尾 賣 雞 嗰 間 舖頭 下[haa6] 個 月 唔 做 喇 。 」
      english: Dad took me aside. "She's fine. It's just that the chicken shop at the end of the street is closing next month."
    - words: 原來 三 十 年 嚟 ， 阿媽 隻 雞 都 係 買 返嚟 嘅 ！
      english: So for thirty years, Mum had been buying her chicken!
    - words: 佢 以前 又 要 返工 ， 又 要 照顧 我哋 ， 根本 冇 時間 學 。
      english: With a job to do and us to look after, she'd simply never had time to learn.
    - words: 第二 日 ， 我 自己 去 搵 嗰個 老闆 ， 問 佢 可唔可以 教 我 。
      english: The next day I went to see the owner by myself, and asked if he could teach me.
    - words: 老闆 笑 住 話[waa6] ： 「 得 ， 不過 你 有 個 同學 喎 。 」
      english: He smiled. "All right, but you'll have a classmate."
    - words: 我 行[haang4] 入去 ， 見 到[dou2] 阿媽 已經 喺度 洗 緊 雞 。
      english: I walked in, and there was Mum, already washing a chicken.
    - words: 我哋 你 望 我 ， 我 望 你 ， 跟住 一齊 笑 咗 出嚟 。
      english: We stared at each other, then both burst out laughing.
    - words: 而家 每 個 星期日 ， 我哋 兩 個 都 一齊 整 。
      english: Now the two of us make it together every Sunday.
    - words: 阿爸 次次 都 話[waa6] ： 「 唔錯 ， 不過 都 係 你 阿媽 以前 整 嗰啲 好食 啲 。 」
      english: And every time Dad says, "Not bad, but the ones your mother used to make were better."

- id: story-the-taxi-fare
  title: 八 十 蚊 車 錢
  english: The eighty-dollar fare
  level: 1
  note: 爭 means to owe. 考成點 asks how an exam went, and 成點 works after other verbs too.
  segments:
    - words: 十 七 歲 嗰 年 ， 有 一 日 我 要 考試 ， 但係 遲 咗 起身 。
      english: One day when I was seventeen, I had an exam and overslept.
    - words: 我 跳 上[soeng5] 一 架 的士 ， 一路 坐 一路 溫書 。
      english: I jumped into a taxi and revised all the way.
    - words: 去 到[dou3] 學校 ， 我 先 發現 自己 冇 帶 錢 。
      english: Only when we reached the school did I find I had no money with me.
    - words: 個 司機 話[waa6] ： 「 快啲 入去 啦 ， 第時 見 到[dou2] 先 還 。 」
      english: The driver said, "In you go, quick. Pay me back when you see me again."
    - words: 我 一直 都 記得 ， 我 爭 佢 八 十 蚊 。
      english: I never forgot that I owed him eighty dollars.
    - words: 但係 佢 個 樣[joeng2] ， 我 就 唔記得 咗 。
      english: What I did forget was his face.
    - words: 大個 之後 ， 我 每 次 搭 的士 都 會 講 呢個 故事 。
      english: As an adult, I told this story every time I took a taxi.
    - words: 有 三 個 司機 都 話[waa6] ： 「 係 我 呀[aa3] ！ 」
      english: Three different drivers said, "That was me!"
    - words: 我 唔 知 信 邊個 好 ， 所以 三 個 都 畀 咗 錢 。
      english: I didn't know which to believe, so I paid all three.
    - words: 尋日 ， 我 又 講 畀 一 個 好 老 嘅 司機 聽 。
      english: Yesterday I told it again, to a very old driver.
    - words: 佢 聽 完 就 話[waa6] ： 「 唔 係 我 ， 我 邊 有 咁[gam3] 好人 呀[aa3] ？ 」
      english: He heard me out and said, "Wasn't me. I'm not that nice."
    - words: 「 咁[gam3] 多 年 前 嘅 事 ， 人哋 一早 唔記得 咗 啦 。 」
      english: "\"It was so many years ago. He'll have forgotten long since.\""
    - words: 到[dou3] 咗 我 公司 ， 我 畀 咗 錢 就 落車 。
      english: At my office I paid and got out.
    - words: 佢 突然 打開 個 窗 ， 問 我 ： 「 咁[gam2] 你 嗰 日 數學 考 成[sing4] 點 呀[aa3] ？ 」
      english: Suddenly he wound down the window. "So how did your maths go that day?"
    - words: 我 話[waa6] ： 「 全 班 第一 ！ 」
      english: I said, "Top of the class!"
    - words: 佢 笑 得 好 開心 ， 跟住 就 開車 走 咗 。
      english: He beamed, and drove off.
    - words: 我 行[haang4] 咗 幾 步 ， 先至 諗起 一 件 事 。
      english: I'd walked a few steps before it struck me.
    - words: 我 根本 冇 講 過 嗰 日 考 邊 科 。
      english: I had never said which exam it was.

- id: story-who-ate-my-lunch
  title: 邊個 食 咗 我 盒 飯 ？
  english: Who ate my lunch?
  level: 1
  note: 太 before an adjective means "too". 啲 after an adjective means "a bit more", so 好啲 is "better".
  segments:
    - words: 我 以前 喺 銀行 返工 ， 日日 都 自己 帶 飯 。
      english: I used to work in a bank, and I took my own lunch every day.
    - words: 有 一 日 ， 我 盒 飯 畀 人 食 咗 一半 。
      english: One day somebody ate half of it.
    - words: 個 盒[hap2] 下面 有 五 十 蚊 ， 仲有 一 張 紙 。
      english: Under the box were fifty dollars and a note.
    - words: 上面 寫 住 ： 「 對唔住 ， 太 肚餓 。 不過 啲 肉 太 乾 。 」
      english: It said, "Sorry, I was starving. The meat's too dry, though."
    - words: 我 好 嬲 ： 食 咗 我 啲 嘢 ， 仲 要 話[waa6] 唔 好食 ？
      english: I was furious. They ate my food and then complained about it?
    - words: 嗰 晚 我 好 認真 咁[gam2] 再 煮 過 。
      english: That night I cooked it again, very carefully.
    - words: 第二 日 又 有 張 紙 ： 「 好 啲 ， 但係 太 甜 。 」
      english: "The next day there was another note: \"Better, but too sweet.\""
    - words: 我 問 過 所有 同事 ， 個個 都 話[waa6] 唔 係 自己 。
      english: I asked all my colleagues, and every one of them denied it.
    - words: 我 唔 想 輸 ， 於是 買 咗 好多 書 ， 放 咗 工 仲 去 上堂 。
      english: I wasn't going to be beaten, so I bought lots of books and even took classes after work.
    - words: 後來 我 直頭 每日 帶 兩 盒 飯 。
      english: In the end I simply took in two lunches a day.
    - words: 我 慢慢 發現 ， 我 鍾意 煮 嘢食 多 過 返工 。
      english: Little by little I realised that I liked cooking more than my job.
    - words: 一 年 之後 ， 張 紙 上面 得 一 句 ： 「 你 仲 喺 銀行 做咩 ？ 」
      english: "A year later the note had just one line: \"What are you still doing in a bank?\""
    - words: 我 諗 咗 三 日 ， 就 同 老細 講 我 唔 做 喇 。
      english: I thought about it for three days, then told my boss I was leaving.
    - words: 老細 平時 唔 笑 又 唔 講嘢 ， 嗰 日 都 係 淨係 講 咗 聲 「 好 」 。
      english: My boss never smiled or chatted, and that day too all he said was, "Fine."
    - words: 今年 ， 我 開 咗 自己 嘅 餐廳 。
      english: This year I opened my own restaurant.
    - words: 第一 日 ， 老細 一 個 人 嚟 食飯 ， 食 完 就 走 。
      english: On the first day my boss came in alone, ate and left.
    - words: 我 去 執 枱 ， 見 到[dou2] 隻 碗 下面 有 張 紙 。
      english: When I went to clear the table, there was a note under the bowl.
    - words: 啲 字 好 熟 ： 「 啱啱好 。 」
      english: I knew the handwriting well. "Just right."
