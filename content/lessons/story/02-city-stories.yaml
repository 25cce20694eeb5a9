- id: story-the-mountain-guide
  title: 山 上面 嘅 導遊
  english: The guide on the hill
  level: 2
  note: A doubled verb with 下, as in 行行下, means "while in the middle of doing it". A 士多 is a small shop, from the English "store".
  segments:
    - words: 舊年 秋天 ， 我 同 女朋友 去 西貢 行山 。
      english: Last autumn my girlfriend and I went hiking in Sai Kung.
    - words: 我 話[waa6] 我 識 路 ， 所以 連 地圖 都 冇 帶 。
      english: I said I knew the way, so we didn't even take a map.
    - words: 行[haang4] 行[haang4] 下[haa5] ， 我哋 嚟 到[dou3] 一 個 分岔 路口 ， 手機 又 收 唔 到[dou2] 訊號 。
      english: After a while we came to a fork in the path, and there was no phone signal.
    - words: 就 喺 呢個 時候 ， 草叢 度 走 咗 隻 黃色 嘅 唐狗 出嚟 。
      english: Just then a sandy village dog came out of the bushes.
    - words: 佢 吠 咗 兩 聲 ， 向 左 行[haang4] 幾 步 ， 再 擰轉頭 望 住 我哋 。
      english: It barked twice, took a few steps to the left and looked back at us.
    - words: 女朋友 話[waa6] ： 「 佢 想 帶路 喎 ， 我 信 佢 多 過 信 你 。 」
      english: My girlfriend said, "It wants to show us the way, and I trust it more than you."
    - words: 我哋 跟住 佢 上[soeng5] 斜 落 斜 ， 穿過 竹林 ， 仲 過 咗 一 條 河 。
      english: We followed it uphill and down, through a bamboo grove and across a river.
    - words: 行[haang4] 咗 成[seng4] 兩 個 鐘 ， 啲 水 飲 晒 ， 兩 個 人 都 成[seng4] 身 汗 。
      english: After two whole hours our water was gone and we were both dripping with sweat.
    - words: 終於 ， 前面 出現 咗 一 條 村 ， 村口 有 間 士多 。
      english: At last a village appeared, with a little shop at its entrance.
    - words: 我哋 感動 到[dou3] 差啲 喊 ， 即刻 嗌 咗 兩 碗 麵 、 四 罐 汽水 同 兩 碗 豆腐花 。
      english: Almost weeping with gratitude, we ordered two bowls of noodles, four cans of pop and two tofu puddings.
    - words: 我 仲 買 咗 條 香腸 ， 報答 我哋 嘅 救命恩人 。
      english: I bought a sausage too, to reward the one who'd saved our lives.
    - words: 埋單 嗰陣 ， 我 問 老闆娘 附近 邊度 有 巴士站 。
      english: When I paid, I asked the owner where the nearest bus stop was.
    - words: 佢 話[waa6] ： 「 你哋 頭先 有冇 經過 一 個 分岔 路口 呀[aa3] ？ 」
      english: She said, "Did you pass a fork in the path earlier?"
    - words: 「 喺 嗰度 轉[zyun3] 右 ， 行[haang4] 五 分鐘 就 到[dou3] 㗎 喇 。 」
      english: "\"Turn right there and it's a five-minute walk.\""
    - words: 我哋 呆 咗 ， 一齊 望 住 隻 狗 。
      english: Stunned, we both turned to the dog.
    - words: 佢 食 完 條 香腸 ， 伸 咗 個 懶腰 ， 又 向 住 山 上面 出發 。
      english: It finished the sausage, had a stretch and set off up the hill again.
    - words: 我 問 ： 「 佢 係 你 養 㗎[gaa4] ？ 叫 咩 名 呀[aa3] ？ 」
      english: I asked, "Is that your dog? What's its name?"
    - words: 老闆娘 一邊 數[sou2] 錢 一邊 答 ： 「 經理 。 」
      english: Counting the money, she replied, "Manager."

- id: story-the-wrong-red-packet
  title: 派 錯 利是
  english: The wrong red packet
  level: 2
  note: You 派 red packets when you give them out and 拆 them when you open them. Many people leave theirs unopened until the seventh or fifteenth day of the new year.
  segments:
    - words: 結 咗 婚 之後 第一 個 新年 ， 我 要 開始 派 利是 。
      english: The first New Year after my wedding, I had to start giving out red packets.
    - words: 我 準備 咗 一 疊 廿 蚊 嘅 ， 另外 包 咗 五 千 蚊 孝敬 外母 。
      english: I prepared a stack with twenty dollars in each, and one with five thousand for my mother-in-law.
    - words: 但係 我 貪 方便 ， 全部 都 用 同一 款 利是封 。
      english: But to save trouble I used the same kind of envelope for them all.
    - words: 年初一 出門口 ， 我 順手 派 咗 一 封 畀 樓下 嘅 清潔 姐姐 。
      english: On my way out on New Year's Day, I handed one to the cleaner downstairs.
    - words: 去 到[dou3] 外母 屋企 拜年 ， 我 雙手 遞 上[soeng5] 另外 一 封 。
      english: When we got to my mother-in-law's, I presented another with both hands.
    - words: 我 仲 話[waa6] ： 「 少少 心意 ， 你 攞 去 旅行 啦 。 」
      english: I even said, "Just a little something. Treat yourself to a trip."
    - words: 夜晚 老婆 收 到[dou2] 個 訊息 ： 「 問 下[haa5] 你 老公 ， 廿 蚊 可以 去 邊度 旅行 ？ 」
      english: "That night my wife got a message: \"Ask your husband where I can travel to on twenty dollars.\""
    - words: 我 成[seng4] 晚 瞓唔着 ， 但係 派 咗 嘅 利是 ， 點 可以 問 人 攞 返 呢[ne1] ？
      english: I lay awake all night, but how can you ask for a red packet back?
    - words: 第二 朝 ， 我 喺 大堂 行嚟行去 ， 始終 開 唔 到[dou2] 口 。
      english: Next morning I paced the lobby, but I couldn't bring myself to say it.
    - words: 清潔 姐姐 一邊 拖地 ， 一邊 同 看更 講 ， 佢 三 年 冇 返 鄉下 探 阿媽 喇 。
      english: As she mopped, the cleaner was telling the caretaker that she hadn't been home to see her mother for three years.
    - words: 我 聽 完 ， 就 靜靜雞 上[soeng5] 返 樓 。
      english: When I heard that, I slipped quietly back upstairs.
    - words: 到[dou3] 咗 正月 十 五 ， 佢 拆 完 利是 ， 即刻 嚟 撳 我 門鐘 。
      english: On the fifteenth she opened her red packets and came straight up to ring my bell.
    - words: 「 先生 ， 你 實 係 搞錯 咗 ， 咁[gam3] 多 錢 我 唔 收 得 㗎 。 」
      english: "\"Sir, you must have made a mistake. I can't accept this much.\""
    - words: 咁啱 外母 嗰 日 嚟 食 湯圓 ， 就 企 喺 我 後面 。
      english: As it happened, my mother-in-law had come round for sweet dumplings and was standing right behind me.
    - words: 我 吞 咗 啖 口水 ， 話[waa6] ： 「 冇 搞錯 ， 畀 你 買 車飛 返 鄉下 嘅 。 」
      english: I swallowed and said, "There's no mistake. It's for your ticket home."
    - words: 閂 咗 門 ， 外母 望 咗 我 好耐 。
      english: When I'd shut the door, my mother-in-law gave me a long look.
    - words: 「 你 呢個 人 雖然 大頭蝦 ， 不過 我 個 女[neoi2] 冇 嫁 錯 。 」
      english: "\"You may be a scatterbrain, but my daughter married the right man.\""
    - words: 後來 佢 真係 用 嗰 廿 蚊 去 咗 旅行 ： 搭 天星小輪 ， 仲 有得 找 添 。
      english: Later she really did take a trip on that twenty dollars. She rode the Star Ferry, and got change.

- id: story-stuck-in-the-lift
  title: 困 𨋢
  english: Stuck in the lift
  level: 2
  note: 𨋢 comes from the English "lift", and 打風 is what people say when a typhoon hits.
  segments:
    - words: 我 同 樓上 嗰 戶 人 嘈 咗 兩 年 ， 但係 從來 未 見 過 面 。
      english: I'd been feuding with the flat upstairs for two years, though we'd never met.
    - words: 佢 部 冷氣機 滴 水 ， 滴 到[dou3] 我 晚晚 失眠 。
      english: Their air conditioner dripped so much that it kept me awake every night.
    - words: 我 寫 信 去 管理處 投訴 佢 ， 佢 就 投訴 我 煎 鹹魚 太 臭 。
      english: I complained to the management office, and they complained back about the stink when I fried salted fish.
    - words: 有 一 晚 打風 ， 我 買 完 餸 搭 𨋢 ， 部 𨋢 突然 停 咗 。
      english: One night in a typhoon I was taking the lift up with my shopping when it suddenly stopped.
    - words: 入面 除咗 我 ， 仲有 一 個 着[zoek3] 西裝 嘅 後生仔 。
      english: Besides me, there was a young man in a suit.
    - words: 保安 話[waa6] 出面 太 大風 ， 師傅 最少 要 兩 個 鐘 先 嚟 到[dou2] 。
      english: The guard said it was so windy that the engineer would take at least two hours.
    - words: 個 後生仔 面 都 青 晒 ， 對 手 不停 咁[gam2] 震 。
      english: The young man went pale, and his hands wouldn't stop shaking.
    - words: 我 退休 之前 係 護士 ， 就 叫 佢 坐低 ， 慢慢 深呼吸 。
      english: I was a nurse before I retired, so I told him to sit down and take slow, deep breaths.
    - words: 為咗 分散 佢 注意力 ， 我 搣 咗 個 橙 畀 佢 ， 同 佢 講 我 樓上 嗰個 人 有 幾 乞人憎 。
      english: To distract him, I peeled him an orange and told him how awful my upstairs neighbour was.
    - words: 佢 話[waa6] ： 「 我 明 呀[aa3] ， 我 樓下 嗰個 仲 離譜 ， 少少 嘢 就 投訴 。 」
      english: He said, "I know the feeling. The one below me is even worse, and complains about the least thing."
    - words: 我哋 越 講 越 投契 ， 都 覺得 對方 好 可憐 。
      english: The more we talked, the better we got on, and the sorrier we felt for each other.
    - words: 佢 又 話[waa6] ： 「 最 慘 係 佢 成日 煎 鹹魚 ， 同 我 阿媽 生前 煎 嘅 一模一樣 。 」
      english: Then he said, "The worst of it is that she's always frying salted fish, exactly as my mum did when she was alive."
    - words: 「 我 一 聞 到[dou2] ， 就 成[seng4] 晚 都 好 難受 。 」
      english: "\"One whiff and I'm miserable all evening.\""
    - words: 我 靜 咗 落嚟 ， 望 下[haa5] 𨋢 入面 着[zoek6] 咗 燈 嗰 兩 個 掣 ： 十 七 樓 同 十 八 樓 。
      english: "I fell silent and looked at the two lit buttons: seventeen and eighteen."
    - words: 佢 都 望 下[haa5] 我 個 膠袋 ， 入面 有 條 鹹魚 尾 凸 咗 出嚟 。
      english: He looked at my carrier bag, which had the tail of a salted fish poking out of it.
    - words: 之後 嗰 半 個 鐘 ， 冇 人 再 出 過 聲 。
      english: For the next half-hour neither of us said a word.
    - words: 𨋢 門 打開 嗰陣 ， 我 話[waa6] ： 「 八 點 開飯 ， 自己 帶 對 筷子 落嚟 。 」
      english: When the doors opened, I said, "Dinner's at eight. Bring your own chopsticks down."
    - words: 嗰個 週末 ， 佢 就 搵 人 整 好 咗 部 冷氣機 。
      english: That weekend he had the air conditioner fixed.
    - words: 而家 冇 咗 啲 滴 水 聲 ， 我 反而 有啲 唔 慣 。
      english: Now that the dripping has stopped, I rather miss it.

- id: story-the-office-lottery
  title: 夾錢 買 六合彩
  english: The office lottery
  level: 2
  note: 夾錢 is to club together, and 六合彩 is the Mark Six lottery. 中 is read zung3 when it means to win.
  segments:
    - words: 我哋 部門 五 個 人 ， 每 個 禮拜 都 夾錢 買 六合彩 。
      english: The five of us in our department club together for the Mark Six every week.
    - words: 每 人 廿 蚊 ， 十 年 嚟 都 係 買 同一 組 號碼 。
      english: It's twenty dollars each, and we've played the same numbers for ten years.
    - words: 負責 去 買 嘅 係 做 會計 嘅 阿芬 ， 佢 做嘢 最 穩陣 。
      english: Fan from accounts buys the tickets, because she's the most reliable.
    - words: 不過 我哋 運氣 好 差 ， 一 次 都 未 中[zung3] 過 。
      english: But our luck is dreadful, and we'd never won once.
    - words: 上[soeng6] 個 星期四 晚 ， 我 睇 電視 ， 發現 六 個 號碼 中[zung3] 咗 五 個 。
      english: Last Thursday night I was watching television and saw that five of our six numbers had come up.
    - words: 係 三獎 ， 有 成[seng4] 四 萬 蚊 ！
      english: "It was third prize: a good forty thousand dollars!"
    - words: 第二 朝 ， 大家 興奮 到[dou3] 冇 心機 做嘢 ， 喺度 商量 去 邊度 慶祝 。
      english: Next morning we were too excited to work, and sat discussing where to celebrate.
    - words: 得 阿芬 一 個 耷低頭 ， 一 句 嘢 都 冇 講 。
      english: Only Fan hung her head and said nothing.
    - words: 經理 叫 佢 攞 張 彩票 出嚟 ， 畀 大家 影相 。
      english: The manager asked her to get the ticket out so that we could take a photo.
    - words: 佢 細細聲 話[waa6] ： 「 冇 彩票 ， 我 一 次 都 冇 買 過 。 」
      english: She whispered, "There's no ticket. I've never bought a single one."
    - words: 成[seng4] 個 辦公室 即刻 靜 晒 。
      english: The whole office went silent.
    - words: 有 人 拍 枱 ， 有 人 話[waa6] 要 報警 。
      english: Someone banged the desk, and someone talked of calling the police.
    - words: 阿芬 打開 櫃桶 ， 攞 咗 本 銀行 存摺 出嚟 。
      english: Fan opened her drawer and took out a bank book.
    - words: 「 我 計 過 ， 中獎 嘅 機會 實在 太 低 ， 我 唔捨得 嘥 你哋 啲 錢 。 」
      english: "\"I did the sums. The odds were so poor that I couldn't bear to waste your money.\""
    - words: 「 所以 我 全部 幫 你哋 儲 起 咗 ， 諗住 等 有 人 退休 先 講 。 」
      english: "\"So I saved it all for you. I meant to tell you when one of us retired.\""
    - words: 經理 揭 到[dou3] 最後 一 頁 ： 連 埋 利息 ， 一共 五 萬 八 千 蚊 。
      english: The manager turned to the last page. With interest, it came to fifty-eight thousand dollars.
    - words: 比 獎金 仲 多 咗 萬 八 蚊 。
      english: That was eighteen thousand more than the prize.
    - words: 我哋 唔 知 應該 鬧 佢 ， 定係 應該 多謝 佢 。
      english: We didn't know whether to shout at her or thank her.
    - words: 最後 大家 投票 決定 ， 以後 每 人 畀 四 十 蚊 。
      english: In the end we voted to pay forty dollars each from now on.
    - words: 一半 交 畀 阿芬 ， 另外 一半 ， 就 千祈 唔好 交 畀 阿芬 。
      english: Half goes to Fan, and the other half on no account goes to Fan.

- id: story-the-roll-of-film
  title: 一 筒 菲林
  english: A roll of film
  level: 2
  note: 菲林 comes from the English "film". Photos are 影 when you take them and 曬 when you have them printed.
  segments:
    - words: 我 喺 深水埗 嘅 地攤 買 咗 部 二手 相機 。
      english: I bought a second-hand camera from a street stall in Sham Shui Po.
    - words: 返 到[dou3] 屋企 先 發現 ， 入面 仲有 一 筒 菲林 。
      english: When I got home I found there was still a roll of film inside.
    - words: 我 好奇 ， 就 攞 咗 去 曬 。
      english: I was curious, so I had it developed.
    - words: 啲 相 已經 甩色 ， 影 嘅 全部 都 係 同一 個 紮 孖辮 嘅 女仔 。
      english: The colours had faded, and every picture was of the same little girl in plaits.
    - words: 有 一 張 ， 佢 企 喺 一 間 涼茶舖 門口 ， 個 招牌 仲 睇 得 好 清楚 。
      english: In one she was standing outside a herbal tea shop, and its sign was still quite clear.
    - words: 我 上網 查 到[dou2] 間 舖頭 仲 喺 土瓜灣 ， 就 帶 住 啲 相 去 碰 下[haa5] 運氣 。
      english: I found online that the shop was still in To Kwa Wan, so I took the photos along to try my luck.
    - words: 老闆 戴 起 老花 眼鏡 ， 一 睇 就 認得 ： 「 阿玲 嚟 㗎 ， 而家 喺 對面 間 小學 教書 。 」
      english: The owner put on his reading glasses and knew her at once. "That's Ling. She teaches at the primary school across the road now."
    - words: 阿玲 已經 四 十 幾 歲 ， 佢 喺 操場 邊 逐 張 逐 張 咁[gam2] 睇 。
      english: Ling was in her forties. She stood by the playground and went through them one by one.
    - words: 佢 話[waa6] 部 相機 係 佢 爸爸 嘅 ， 影 完 呢啲 相 冇 幾耐 ， 爸爸 就 過咗身 。
      english: She said that the camera had been her father's, and that he'd died not long after taking them.
    - words: 「 我 細個 啲 相 有 成[seng4] 十 本 ， 但係 冇 一 張 有 佢 。 」
      english: "\"I've got ten whole albums from my childhood, but he isn't in a single picture.\""
    - words: 「 因為 永遠 都 係 佢 揸 機 。 」
      english: "\"He was always the one holding the camera.\""
    - words: 「 講 出嚟 都 慚愧 ， 我 就嚟 連 佢 個 樣[joeng2] 都 唔記得 喇 。 」
      english: "\"I'm ashamed to say I can hardly remember his face.\""
    - words: 睇 到[dou3] 最後 一 張 ， 佢 突然 停 咗 手 。
      english: At the last photo, her hands suddenly stopped.
    - words: 嗰 張 係 喺 飛髮舖 影 嘅 ， 個 女仔 好 矇 ， 我 本來 差啲 掉 咗 佢 。
      english: It was taken at a barber's. The girl was a blur, and I'd very nearly thrown it away.
    - words: 原來 個 鏡頭 對 錯 咗 焦點 ， 對 咗 落 後面 塊 鏡 度 。
      english: "The lens had focused on the wrong thing: the mirror behind her."
    - words: 鏡 入面 有 個 瘦瘦哋 嘅 男人 ， 將 相機 捧 喺 心口 ， 笑 到[dou3] 見牙唔見眼 。
      english: In the mirror was a thinnish man with a camera at his chest, grinning from ear to ear.
    - words: 阿玲 輕輕 叫 咗 一 聲 ： 「 爸爸 。 」
      english: Very softly, Ling said, "Dad."
    - words: 我 想 將 部 相機 還 返 畀 佢 ， 佢 搖頭 ， 淨係 要 咗 啲 相 。
      english: I offered her the camera back, but she shook her head and took only the photos.
    - words: 嗰 晚 我 返 咗 阿爸 度 食飯 ， 佢 照舊 攞 手機 出嚟 幫 大家 影相 。
      english: That evening I had dinner at Dad's, and as usual he got out his phone to take a picture of us all.
    - words: 我 話[waa6] ： 「 今次 等 我 嚟 ， 你 坐 中間 。 」
      english: I said, "Let me do it this time. You sit in the middle."

- id: story-meeting-the-parents
  title: 見 家長
  english: Meeting the parents
  level: 2
  note: Call a friend's father 世伯 and their mother 伯母. 夾餸 is to pick up food with chopsticks, often for someone else as a sign of care.
  segments:
    - words: 我 係 英國 人 ， 為咗 女朋友 ， 偷偷 學 咗 兩 年 廣東話 。
      english: I'm British, and for my girlfriend's sake I'd spent two years quietly learning Cantonese.
    - words: 第一 次 去 佢 屋企 食飯 ， 我 打算 食 完 先 開口 ， 畀 佢 父母 一 個 驚喜 。
      english: The first time I went to her home for dinner, I planned to wait until the end and then surprise her parents.
    - words: 點知 一 入 門口 ， 伯母 就 笑 住 同 世伯 講 ： 「 好似 老 過 張 相 喎 。 」
      english: But as soon as I walked in, her mother smiled and said to her father, "He looks older than in the photo."
    - words: 世伯 同 我 握手 ， 都 係 笑 住 話[waa6] ： 「 頭髮 又 少 。 」
      english: Her father shook my hand, also smiling, and said, "Not much hair, either."
    - words: 呢個 時候 先 話[waa6] 識 聽 ， 大家 都 會 好 尷尬 ， 我 唯有 繼續 扮 傻 。
      english: To admit now that I understood would have embarrassed everyone, so I had to keep playing dumb.
    - words: 女朋友 忍 笑 忍 到[dou3] 塊 面 紅 晒 。
      english: My girlfriend went red in the face trying not to laugh.
    - words: 成[seng4] 餐 飯 ， 佢哋 由 我 個 鼻 批評 到[dou3] 我 揸 筷子 嘅 姿勢 。
      english: All through the meal they criticised everything from my nose to the way I held my chopsticks.
    - words: 不過 佢哋 一路 彈[taan4] ， 一路 不停 夾餸 畀 我 。
      english: Yet even as they found fault, they never stopped putting food in my bowl.
    - words: 食 完 飯 ， 兩 母女 入 咗 廚房 洗碗 ， 客廳 剩 返 我 同 世伯 。
      english: Afterwards mother and daughter went to wash up, leaving me in the living room with her father.
    - words: 佢 斟 咗 杯 茶 畀 我 ， 對 住 個 電視 自言自語 。
      english: He poured me some tea and began talking to himself, with his eyes on the television.
    - words: 「 橫掂 你 都 聽 唔 明 ， 我 就 照 直 講 啦 。 」
      english: "\"Since you can't understand anyway, I'll say it straight.\""
    - words: 「 我 個 女[neoi2] 識 咗 你 之後 ， 開心 咗 好多 。 」
      english: "\"My daughter's been much happier since she met you.\""
    - words: 「 我 唔 係 嫌 你 ， 我 係 驚 佢 跟 你 移民 ， 第時 啲 孫 同 我 一 句 都 傾 唔 到[dou2] 。 」
      english: "\"It's not that I object to you. I'm afraid she'll emigrate with you, and I won't be able to say a word to my grandchildren.\""
    - words: 我 準備 咗 兩 個 月 嘅 演講 ， 嗰 一 刻 一 個 字 都 諗 唔 起 。
      english: I'd spent two months preparing a speech, and at that moment I couldn't recall a word of it.
    - words: 我 淨係 講 到[dou2] ： 「 世伯 ， 你 放心 ， 我 會 教 佢哋 。 」
      english: All I managed was, "Don't worry, sir. I'll teach them."
    - words: 佢 杯 茶 停 咗 喺 半空 ， 耳仔 慢慢 變 紅 。
      english: His teacup stopped in mid-air, and his ears slowly turned red.
    - words: 「 你 由 幾時 開始 聽 得 明 㗎 ？ 」
      english: "\"Since when have you been able to understand?\""
    - words: 「 由 『 頭髮 又 少 』 之前 嗰 句 開始 。 」
      english: "\"Since the remark before 'Not much hair'.\""
    - words: 佢 咳 咗 兩 聲 ， 起身 攞 咗 支 收埋 咗 好多 年 嘅 酒 出嚟 。
      english: He coughed, got up and fetched a bottle he'd been saving for years.
    - words: 「 你 啲 聲調 麻麻哋 ， 啲 孫 都 係 等 我 嚟 教 啦 。 」
      english: "\"Your tones are only so-so. You'd better leave the grandchildren to me.\""

- id: story-the-delivery-riders-interview
  title: 送 外賣 送 到[dou3] 去 見工
  english: The accidental interview
  level: 2
  note: 見工 is the spoken word for going to a job interview. 到 read dou3 after a verb introduces how far things went.
  segments:
    - words: 阿強 送 咗 三 年 外賣 ， 最 憎 就 係 公司 個 程式 。
      english: Keung had delivered takeaways for three years, and what he hated most was the company's app.
    - words: 個 地圖 成日 叫 佢 行[haang4] 啲 根本 唔 存在 嘅 路 ， 遲到 又 要 扣 錢 。
      english: Its map kept sending him down roads that didn't exist, and his pay was docked when he was late.
    - words: 有 一 日 落 大雨 ， 佢 要 送 六 杯 咖啡 去 一 間 寫字樓 。
      english: One day, in pouring rain, he had six coffees to take to an office.
    - words: 去 到[dou3] 先 知 ， 嗰度 就 係 自己 公司 嘅 總部 。
      english: Only when he arrived did he realise that it was his own company's headquarters.
    - words: 接待處 個 職員 頭 都 冇 抬 ， 就 話[waa6] ： 「 你 遲 咗 ， 快啲 入 會議室 啦 。 」
      english: Without looking up, the receptionist said, "You're late. Go straight into the meeting room."
    - words: 入面 坐 咗 三 個 主管 ， 見 到[dou2] 佢 件 制服 ， 都 好 欣賞 咁[gam2] 岌頭 。
      english: Three managers sat inside. Seeing his uniform, they nodded approvingly.
    - words: 「 特登 扮 成[sing4] 外賣員 嚟 見工 ， 有 創意 ！ 」
      english: "\"You've dressed as a rider for the interview. How creative!\""
    - words: 「 你 講 下[haa5] ， 我哋 個 產品 有 咩 可以 改善 ？ 」
      english: "\"Tell us, how could our product be improved?\""
    - words: 阿強 本來 想 解釋 ， 但係 呢[ni1] 條 問題 ， 佢 已經 等 咗 三 年 。
      english: Keung had meant to explain, but he'd been waiting three years for that question.
    - words: 佢 放低 啲 咖啡 ， 攞 起 支 筆 ， 喺 白板 度 一口氣 寫 咗 十 七 點 。
      english: He put down the coffees, picked up a pen and wrote seventeen points on the whiteboard without stopping.
    - words: 「 你哋 計 時間 唔 計 等 𨋢 ， 又 唔 知 香港 有 天橋 同 樓梯 。 」
      english: "\"Your timings leave out waiting for lifts, and you don't seem to know that Hong Kong has footbridges and steps.\""
    - words: 「 仲有 ， 落雨 嗰陣 手指 濕 晒 ， 個 掣 咁[gam3] 細 ， 點 撳 呀[aa3] ？ 」
      english: "\"And when it's raining and your fingers are wet, how are you meant to press a button that small?\""
    - words: 三 個 主管 猛 咁[gam2] 抄 筆記 ， 問 佢 做 咗 幾耐 研究 。
      english: The managers scribbled furiously, and asked how long he'd spent on his research.
    - words: 佢 話[waa6] ： 「 三 年 ， 每日 十 個 鐘 。 」
      english: He said, "Three years, ten hours a day."
    - words: 呢個 時候 ， 有 個 打呔 嘅 男人 敲門 ： 「 唔好意思 ， 我 係 嚟 面試 嘅 。 」
      english: Just then a man in a tie knocked. "Excuse me, I'm here for the interview."
    - words: 「 我 跟住 你哋 個 地圖 行[haang4] ， 結果 蕩失路 。 」
      english: "\"I followed your map and got lost.\""
    - words: 阿強 紅 住 塊 面 走 咗 ， 諗住 今次 實 畀 人 炒魷魚 。
      english: Keung left red-faced, sure that he was going to be sacked.
    - words: 當晚 ， 佢 收 到[dou2] 公司 兩 個 通知 。
      english: That night he got two notifications from the company.
    - words: 第一 個 問 佢 下[haa6] 個 月 可唔可以 去 總部 做 顧問 。
      english: The first asked if he could start at headquarters next month as a consultant.
    - words: 第二 個 話[waa6] 佢 啲 咖啡 送 遲 咗 ， 要 扣 廿 蚊 。
      english: The second said that the coffees had been late, and docked him twenty dollars.

- id: story-the-uncollected-suit
  title: 冇 人 攞 嘅 西裝
  english: The suit nobody collected
  level: 2
  note: 師傅 is how you address anyone skilled in a trade. In 度身, to take measurements, 度 is read dok6.
  segments:
    - words: 黃 師傅 喺 尖沙咀 做 咗 五 十 年 裁縫 ， 月底 就 退休 。
      english: Mr Wong had been a tailor in Tsim Sha Tsui for fifty years, and was retiring at the end of the month.
    - words: 佢 執 舖頭 嗰陣 ， 喺 衣櫃 最 入面 搵 到[dou2] 一 套 灰色 西裝 。
      english: While clearing the shop, he found a grey suit at the very back of a wardrobe.
    - words: 張 單 係 三 十 年 前 嘅 ， 寫 住 「 結婚 用 」 ， 淨係 畀 咗 訂金 。
      english: The ticket was thirty years old. It said "For wedding", and only the deposit had been paid.
    - words: 佢 一世人 未 試 過 交 唔 到[dou2] 貨 ， 決定 照 住 個 地址 送 過去 。
      english: He had never in his life failed to deliver an order, so he decided to take it to the address.
    - words: 嗰度 係 一 個 舊 屋邨 ， 開 門 嘅 男人 頭髮 白 晒 ， 仲有 個 大 肚腩 。
      english: It was on an old housing estate, and the man who answered had white hair and a big belly.
    - words: 佢 一 見 到[dou2] 套 西裝 ， 就 唔 敢 望 黃 師傅 。
      english: The moment he saw the suit, he couldn't look Mr Wong in the eye.
    - words: 「 對唔住 ， 嗰 年 間 工廠 執笠 ， 我 畀 唔 起 尾數 。 」
      english: "\"I'm sorry. The factory went bust that year, and I couldn't pay the balance.\""
    - words: 「 之後 咁[gam3] 多 年 ， 我 經過 你 條 街 都 兜路 行[haang4] 。 」
      english: "\"All these years I've gone the long way round to avoid your street.\""
    - words: 黃 師傅 問 ： 「 咁[gam2] 個 婚 結 唔 結 得 成[sing4] 呀[aa3] ？ 」
      english: Mr Wong asked, "And did the wedding go ahead?"
    - words: 廚房 有 把 女人 聲 答 ： 「 結 咗 ， 着[zoek3] 住 件 借 返嚟 嘅 侍應 制服 囉 ！ 」
      english: A woman's voice answered from the kitchen. "It did, in a borrowed waiter's uniform!"
    - words: 「 擺酒 嗰 晚 ， 仲有 親戚 叫 佢 加 茶 添 ！ 」
      english: "\"At the banquet one of the relatives asked him for more tea!\""
    - words: 三 個 人 都 笑 咗 ， 個 男人 試 下[haa5] 件 褸 ， 粒 鈕 點 都 扣 唔 到[dou2] 。
      english: All three laughed. The man tried on the jacket, but the button simply wouldn't do up.
    - words: 啱啱 佢 個 仔 放工 返嚟 ， 高高瘦瘦 ， 同 爸爸 當年 一模一樣 。
      english: Just then his son came home from work, tall and slim, the image of his father at that age.
    - words: 黃 師傅 唔使 幫 佢 度身 ， 望 一 眼 就 知 啱身 。
      english: Mr Wong needed no tape measure. One glance told him it would fit.
    - words: 原來 個 仔 年尾 結婚 ， 為咗 儲 首期 ， 打算 租 套 衫 就 算 。
      english: The son was getting married at the end of the year, and to save for a flat he'd planned just to hire something.
    - words: 佢 着[zoek3] 起 套 西裝 行[haang4] 出嚟 ， 佢 阿媽 即刻 眼濕濕 。
      english: When he came out in the suit, his mother's eyes filled with tears.
    - words: 「 原來 你 老豆 嗰 日 應該 係 咁[gam3] 靚仔 嘅 。 」
      english: "\"So that's how handsome your father should have looked that day.\""
    - words: 個 男人 攞 銀包 出嚟 ， 堅持 要 照 今日 嘅 價錢 畀 。
      english: The man got out his wallet and insisted on paying today's price.
    - words: 黃 師傅 指 住 張 單 ： 「 寫明 八 百 ， 就 係 八 百 。 」
      english: Mr Wong pointed at the ticket. "It says eight hundred, so it's eight hundred."
    - words: 「 不過 條 褲 長[coeng4] 咗 半 吋 ， 聽日 攞 嚟 改 ， 我 仲有 三 日 先 退休 。 」
      english: "\"But the trousers are half an inch too long. Bring them in tomorrow. I don't retire for another three days.\""

- id: story-tomatoes-on-the-roof
  title: 天台 嘅 番茄
  english: Tomatoes on the roof
  level: 2
  note: 種 is zung3 when it means to grow and zung2 when it means a kind. 棵 is the classifier for plants.
  segments:
    - words: 我 老公 以前 係 校長 ， 退休 之後 成日 坐 喺 梳化 發吽哣 。
      english: My husband used to be a head teacher. After he retired, he sat on the sofa all day staring into space.
    - words: 我 驚 佢 悶 出 病 ， 就 買 咗 包 種子 ， 叫 佢 上[soeng5] 天台 種[zung3] 番茄 。
      english: Afraid that he'd bore himself ill, I bought a packet of seeds and sent him up to the roof to grow tomatoes.
    - words: 佢 好 投入 ， 朝朝 準時 淋水 ， 仲 用 本 簿 記錄 每 一 棵 嘅 表現 。
      english: He threw himself into it, watering on the dot each morning and recording each plant's performance in a notebook.
    - words: 可惜 過 咗 三 個 月 ， 啲 葉 就 好 茂盛 ， 番茄 就 一 個 都 冇 。
      english: Sadly, after three months there were plenty of leaves and not one tomato.
    - words: 佢 嘆氣 話[waa6] ： 「 我 而家 連 棵 菜 都 教 唔 掂 。 」
      english: He sighed. "These days I can't even get results out of a vegetable."
    - words: 我 好 心痛 ， 第二 朝 天 未 光 ， 就 攞 住 三 個 買 返嚟 嘅 番茄 上[soeng5] 天台 。
      english: It broke my heart. Before dawn next day I went up to the roof with three shop-bought tomatoes.
    - words: 我 將 佢哋 擺 喺 泥 上面 ， 扮 係 熟 咗 自己 跌 落嚟 。
      english: I laid them on the soil as if they had ripened and dropped.
    - words: 食 早餐 嗰陣 ， 老公 衝 入嚟 大 嗌 ： 「 有 收成 喇 ， 八 個 ！ 」
      english: At breakfast my husband burst in, shouting, "We have a harvest! Eight of them!"
    - words: 八 個 ？ 我 明明 擺 咗 三 個 咋 喎 。
      english: Eight? I had definitely put out only three.
    - words: 過 咗 兩 日 ， 我 又 摸黑 上去 ， 喺 樓梯 撞 到[dou2] 我 個 仔 。
      english: Two days later I crept up in the dark again, and bumped into my son on the stairs.
    - words: 佢 手 上面 拎 住 一 袋[doi6] 番茄 。
      english: He was carrying a bag of tomatoes.
    - words: 我哋 推 開 天台 道 門 ， 見 到[dou2] 隔籬 屋 嘅 陳 太[taai2] 踎 喺 花盆 旁邊 ， 搣 緊 番茄 上面 嘅 貼紙 。
      english: We pushed open the roof door and found Mrs Chan from next door crouching by the pots, peeling the sticker off a tomato.
    - words: 突然 有 支 電筒 照 住 我哋 ： 「 三 位[wai2] ， 企 好 。 」
      english: Suddenly a torch shone on us. "You three. Stand up straight."
    - words: 老公 由 水缸 後面 行[haang4] 出嚟 ， 個 樣[joeng2] 同 以前 捉 學生 出貓 一樣 。
      english: My husband stepped out from behind the water tank, looking just as he used to when he caught pupils cheating.
    - words: 「 未 開花 就 有 果 ， 仲 要 係 雪 過 嘅 ， 你哋 當[dong3] 我 傻 㗎[gaa4] ？ 」
      english: "\"Fruit before there's been a flower, and chilled at that. Do you take me for a fool?\""
    - words: 佢 足足 訓話 咗 半 個 鐘 ， 講 做人 要 誠實 。
      english: He lectured us on honesty for a full half-hour.
    - words: 我 已經 好耐 冇 見 過 佢 咁[gam3] 精神 。
      english: I hadn't seen him so full of life for ages.
    - words: 最後 佢 罰 我哋 逢 星期六 上嚟 ， 同 佢 一齊 由頭 學 過 。
      english: Our punishment was to come up every Saturday and learn it all from scratch with him.
    - words: 而家 個 班 有 十 二 個 街坊 ， 個個 都 叫 佢 校長 。
      english: The class now has twelve neighbours in it, and they all call him Headmaster.
    - words: 至於 番茄 ， 到[dou3] 今日 都 仲 未 有 。
      english: As for tomatoes, there still haven't been any.
