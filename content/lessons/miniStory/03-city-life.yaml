- id: mini-story-no-pineapple
  title: 菠蘿包 冇 菠蘿
  english: No pineapple in the bun
  level: 2
  note: 唔通 means "could it be", and here opens a question whose answer is obviously no. 老婆餅 is a flaky pastry filled with winter melon.
  segments:
    - words: 有 個 遊客 喺 麵包舖 買 咗 個 菠蘿包 。
      english: A tourist bought a pineapple bun at a bakery.
    - words: 佢 咬 咗 幾 啖 ， 就 返轉頭 投訴 ： 「 入面 一 粒 菠蘿 都 冇 ！ 」
      english: After a few bites he came back to complain. "There isn't a scrap of pineapple in it!"
    - words: 店員 解釋 ， 個 名 係 形容 上面 嗰 層 脆皮 嘅 。
      english: The assistant explained that the name describes the crisp crust on top.
    - words: 遊客 唔 服氣 ， 話[waa6] 咁樣 即係 呃 人 。
      english: The tourist wasn't having it, and said that was cheating.
    - words: 店員 費事 同 佢 拗 ， 指 住 隔籬 嗰 盤 老婆餅 。
      english: Too weary to argue, the assistant pointed to the next tray, which held wife cakes.
    - words: 「 先生 ， 你 買 呢個 ， 唔通 我 要 送 個 老婆 畀 你 咩 ？ 」
      english: "\"Sir, if you buy one of these, am I supposed to give you a wife?\""

- id: mini-story-the-travelling-mooncakes
  title: 一 盒 月餅
  english: The travelling mooncakes
  level: 2
  note: Passing on a spare box of mooncakes is common, though nobody admits to it. 點知 introduces an unexpected turn.
  segments:
    - words: 中秋 之前 ， 媽媽 送 咗 盒 月餅 畀 姨媽 。
      english: Before Mid-Autumn, Mum gave my aunt a box of mooncakes.
    - words: 個 鐵 盒[hap2] 畀 我 跌 過 ， 有 個 角 凹 咗 少少 。
      english: I'd dropped the tin, so one corner was slightly dented.
    - words: 姨媽 要 減肥 ， 就 轉送 咗 畀 鄰居 。
      english: My aunt was on a diet, so she passed it on to a neighbour.
    - words: 鄰居 怕 膽固醇 高 ， 又 攞 咗 去 送 畀 個 仔 嘅 補習 老師 。
      english: The neighbour was worried about cholesterol and gave it to her son's tutor.
    - words: 點知 嗰個 補習 老師 ， 就 係 我 家姐 嘅 男朋友 。
      english: As it happened, that tutor was my sister's boyfriend.
    - words: 做節 嗰 晚 ， 佢 雙手 捧 住 盒 月餅 上嚟 ： 「 伯母 ， 我 專登 排隊 買 㗎 ！ 」
      english: On the night, he arrived holding out the box in both hands. "Auntie, I queued specially for these!"
    - words: 媽媽 摸 下[haa5] 嗰個 凹 位[wai2] ， 笑 住 話[waa6] ： 「 有心 喇 ， 我 都 最 鍾意 買 呢個 牌子 。 」
      english: Mum ran a finger over the dent and smiled. "How thoughtful. It's just the brand I like to buy."

- id: mini-story-the-caretaker-knows
  title: 看更 乜 都 知
  english: The caretaker knows everything
  level: 2
  note: 叔 after a name is a friendly way to address an older man. 乜都 means "everything".
  segments:
    - words: 我哋 大廈 個 看更 祥叔 ， 記性 好 到[dou3] 嚇 死 人 。
      english: Uncle Cheung, the caretaker of our block, has a frighteningly good memory.
    - words: 二 百 幾 戶 人 ， 邊個 幾 點 出門口 ， 佢 都 一清二楚 。
      english: There are over two hundred households, and he knows exactly when everyone goes out.
    - words: 我 一向 覺得 佢 太 八卦 ， 見 到[dou2] 佢 都 只係 岌 下[haa5] 頭 。
      english: I'd always thought him nosy and never gave him more than a nod.
    - words: 上[soeng6] 個 月 有 一 朝 ， 佢 發覺 八 樓 個 婆婆 冇 落嚟 晨運 。
      english: One morning last month, he noticed that the old lady on the eighth floor hadn't come down for her exercise.
    - words: 佢 上去 拍 門 冇 人 應[jing3] ， 就 即刻 報警 。
      english: He went up and knocked, got no answer and rang the police at once.
    - words: 原來 婆婆 喺 浴室 跣親 ， 好彩 及時 送 咗 入 醫院 。
      english: She had slipped in the bathroom, and luckily reached hospital in time.
    - words: 而家 我 每 次 去 旅行 ， 都 會 主動 話[waa6] 聲 畀 祥叔 知 。
      english: Now, whenever I go away, I make a point of telling Uncle Cheung.

- id: mini-story-the-biscuit-tin
  title: 曲奇 罐
  english: The biscuit tin
  level: 2
  note: Tins of butter biscuits are a classic New Year gift, and the empty tin nearly always becomes a sewing box.
  segments:
    - words: 細個 嗰陣 ， 我 喺 婆婆 個 櫃 頂[deng2] 發現 一 罐 曲奇 。
      english: When I was little, I discovered a tin of biscuits on top of Grandma's cupboard.
    - words: 我 擔 櫈 爬 上去 ， 打開 一 睇 ， 全部 都 係 針線 同 鈕 。
      english: I fetched a stool, climbed up and opened it, only to find needles, thread and buttons.
    - words: 之後 我 又 上當 好 幾 次 ， 終於 學 精[zeng1] 咗 。
      english: I fell for it several more times before I finally wised up.
    - words: 尋日 我 件 外套 甩 咗 粒 鈕 ， 就 去 婆婆 度 攞 個 罐 落嚟 。
      english: Yesterday a button came off my jacket, so I went to Grandma's and took down the tin.
    - words: 一 打開 ， 入面 竟然 真係 曲奇 。
      english: I opened it, and of all things it was full of biscuits.
    - words: 我 三 十 歲 人 ， 第一 次 見 到[dou2] 曲奇 會 咁[gam3] 失望 。
      english: In thirty years, I'd never been so disappointed to see a biscuit.

- id: mini-story-free-delivery
  title: 免 運費
  english: Free delivery
  level: 2
  note: 爭 before an amount says how far short you are. 為咗 gives the purpose.
  segments:
    - words: 阿玲 上網 買 一 對 三 十 蚊 嘅 襪 。
      english: Ling went online to buy a thirty-dollar pair of socks.
    - words: 臨 畀 錢 先 發現 ， 運費 都 要 三 十 蚊 ， 不過 買 滿 四 百 就 免 。
      english: At the checkout she found that delivery was another thirty, but free if she spent four hundred.
    - words: 佢 覺得 好 唔 抵 ， 於是 加 咗 條 毛巾 同 一 對 拖鞋 。
      english: That seemed poor value, so she added a towel and a pair of slippers.
    - words: 仲 爭 少少 ， 佢 再 揀 咗 個 枕頭 同 一 部 風扇 。
      english: She was still a bit short, so she chose a pillow and a fan as well.
    - words: 最後 佢 使 咗 六 百 蚊 ， 成功 慳 返 三 十 蚊 。
      english: In the end she spent six hundred dollars and successfully saved thirty.
    - words: 收 到[dou2] 包裹 嗰 日 ， 佢 拆開 個 箱 ， 見 到[dou2] 一 張 字條 。
      english: When the parcel came, she opened the box and found a note.
    - words: 上面 寫 住 ： 對 襪 缺貨 。
      english: It said that the socks were out of stock.

- id: mini-story-waving-back
  title: 認 錯 人
  english: Waving back
  level: 2
  note: 尷尬 covers every kind of social embarrassment. 唯有 introduces the only thing left to do.
  segments:
    - words: 今朝 我 喺 馬路 邊 ， 見 到[dou2] 對面 有 個 靚女 向 我 揮手 。
      english: This morning at the roadside, I saw a pretty girl across the street waving at me.
    - words: 我 雖然 唔 認得 佢 ， 都 好 熱情 咁[gam2] 舉 高 隻 手 。
      english: I didn't recognise her, but I raised my hand enthusiastically.
    - words: 下[haa6] 一 秒 我 先 知 ， 佢 係 同 我 背後 個 男仔 打招呼 。
      english: A second later I realised that she was greeting the man behind me.
    - words: 我 尷尬 到[dou3] 面 都 紅 晒 ， 唯有 扮 截 的士 。
      english: Red with embarrassment, I could only pretend to be hailing a taxi.
    - words: 點知 真係 有 架 的士 停 咗 喺 我 面前 。
      english: And a taxi really did pull up in front of me.
    - words: 為咗 面子 ， 我 上[soeng5] 咗 車 。
      english: To save face, I got in.
    - words: 其實 我 公司 就 喺 下[haa6] 一 個 街口 。
      english: My office was on the very next corner.

- id: mini-story-the-parrot
  title: 識 講嘢 嘅 鸚鵡
  english: The talking parrot
  level: 2
  note: "極都唔 after a verb means that no amount of trying works: 教極都唔識."
  segments:
    - words: 爸爸 喺 雀仔街 買 咗 隻 鸚鵡 ， 想 教 佢 講 「 恭喜發財 」 。
      english: Dad bought a parrot at the Bird Garden and wanted to teach it a New Year greeting.
    - words: 佢 朝朝 對 住 個 籠 重複 幾 十 次 ， 但係 教 極 都 唔 識 。
      english: He repeated it at the cage dozens of times each morning, but the bird just wouldn't learn.
    - words: 爸爸 好 灰心 ， 話[waa6] 隻 雀 太 蠢 。
      english: Dad lost heart and said that it was too stupid.
    - words: 年初一 ， 親戚 坐 滿 成[seng4] 個 客廳 。
      english: On New Year's Day, the living room was full of relatives.
    - words: 隻 鸚鵡 忽然 開口 ， 仲 用 爸爸 嘅 語氣 。
      english: Suddenly the parrot spoke up, in Dad's very own tone of voice.
    - words: 「 啲 私己錢 喺 梳化 底 ， 唔好 話[waa6] 畀 媽咪 知 呀[aa3] ！ 」
      english: "\"My secret savings are under the sofa. Don't tell Mum!\""

- id: mini-story-giving-up-a-seat
  title: 讓座
  english: Giving up a seat
  level: 2
  note: "Strangers are addressed as if they were family, by apparent age: 哥哥, then 阿叔, then 伯伯."
  segments:
    - words: 陳 先生 今年 六 十 五 歲 ， 日日 做 運動 ， 覺得 自己 仲 好 後生 。
      english: Mr Chan is sixty-five, exercises every day and thinks of himself as young.
    - words: 有 一 日 搭 電車 ， 有 個 學生 企 起身 ： 「 伯伯 ， 你 坐 吖 。 」
      english: One day on the tram, a schoolboy stood up. "Have my seat, Grandad."
    - words: 佢 覺得 好 受傷 ， 死 都 唔 肯 坐 ， 話[waa6] 自己 下[haa6] 個 站 就 落 。
      english: Deeply wounded, he flatly refused and said that he was getting off at the next stop.
    - words: 到[dou3] 咗 下[haa6] 個 站 ， 個 學生 好心 提醒 佢 ： 「 伯伯 ， 到[dou3] 喇 。 」
      english: At the next stop, the boy kindly reminded him, "This is your stop."
    - words: 陳 先生 冇 辦法 ， 唯有 落車 。
      english: Mr Chan had no choice but to get off.
    - words: 佢 由 灣仔 行[haang4] 返 北角 ， 當[dong3] 做 多 次 運動 。
      english: He walked from Wan Chai to North Point and called it extra exercise.

- id: mini-story-one-egg-tart
  title: 一 個 蛋撻
  english: One egg tart
  level: 2
  note: 讓 is to let someone else have something. 以為 marks a belief that turns out to be wrong.
  segments:
    - words: 公公 婆婆 結婚 五 十 年 ， 每日 下午茶 都 分 一 個 蛋撻 。
      english: Grandpa and Grandma have been married for fifty years, and share an egg tart every afternoon.
    - words: 公公 永遠 食 個 酥皮 邊 ， 將 中間 啲 餡 留 畀 婆婆 。
      english: Grandpa always eats the pastry edge and leaves the filling for Grandma.
    - words: 金婚 嗰 日 ， 婆婆 終於 忍唔住 問 ： 「 今日 可唔可以 畀 我 食 個 邊 呀[aa3] ？ 我 其實 最 鍾意 食 皮 。 」
      english: On their golden anniversary, Grandma finally asked, "Could I have the edge today? The pastry's actually my favourite."
    - words: 公公 呆 咗 一陣 ， 跟住 笑 到[dou3] 流 眼淚 。
      english: Grandpa was stunned for a moment, then laughed until he cried.
    - words: 「 我 最 鍾意 食 餡 㗎 ！ 我 以為 你 都 係 ， 先 讓 咗 五 十 年 咋 ！ 」
      english: "\"The filling's my favourite! I thought it was yours too, so I've let you have it for fifty years!\""

- id: mini-story-the-microphone-was-on
  title: 唔記得 熄 咪[mai1]
  english: The microphone was on
  level: 2
  note: 熄 is to switch off a light or a device. 咪 read mai1 comes from the English "mic".
  segments:
    - words: 阿傑 喺 屋企 開 視像 會議 ， 老細 一 講 就 講 咗 兩 個 鐘 。
      english: Kit was in a video meeting at home, and the boss had been talking for two hours.
    - words: 佢 隻 狗 喺 隔籬 不停 咁[gam2] 吠 。
      english: His dog kept barking beside him.
    - words: 佢 以為 自己 熄 咗 咪[mai1] ， 就 大聲 喝 佢 ： 「 夠 喇 ！ 嘈 足 成[seng4] 朝 ， 你 唔 攰 㗎[gaa4] ？ 」
      english: Thinking he was muted, he snapped, "Enough! You've been at it all morning. Aren't you tired?"
    - words: 成[seng4] 個 畫面 即刻 靜 晒 。
      english: Everyone on screen went silent.
    - words: 老細 咳 咗 兩 聲 ， 話[waa6] ： 「 咁[gam2] …… 今日 講 住 咁[gam3] 多 先 。 」
      english: The boss coughed and said, "Well... let's leave it there for today."
    - words: 散會 之後 ， 阿傑 收 到[dou2] 十 二 個 同事 嘅 訊息 ， 全部 都 係 兩 個 字 ： 「 英雄 」 。
      english: "Afterwards Kit had messages from twelve colleagues, all with the same word: \"Hero.\""

- id: mini-story-cut-fruit
  title: 一 碟 生果
  english: A plate of fruit
  level: 2
  note: In many families, a plate of cut fruit does the work of an apology.
  segments:
    - words: 尋晚 我 同 媽媽 為咗 少少 小事 嗌交 。
      english: Last night Mum and I had a row over something trivial.
    - words: 我 發脾氣 ， 入 房 鎖 埋 門 ， 連 晚飯 都 冇 食 。
      english: I lost my temper, locked myself in my room and even skipped dinner.
    - words: 我 知 佢 一定 唔 會 道歉 ， 佢 成世 人 都 未 講 過 對唔住 。
      english: I knew she wouldn't apologise. She's never said sorry in her life.
    - words: 十 一 點 ， 有 人 好 細力 咁[gam2] 敲 咗 兩 下[haa5] 門 。
      english: At eleven, there were two soft knocks at the door.
    - words: 門口 冇 人 ， 櫈 上面 有 碟 蘋果 ， 批 晒 皮 ， 仲 插 埋 牙籤 。
      english: Nobody was there, but on a stool sat a plate of apple, all peeled, with toothpicks stuck in.
    - words: 我 食 晒 之後 ， 靜靜雞 出去 洗 晒 成[seng4] 個 鋅盤 嘅 碗 。
      english: I ate every piece, then crept out and washed a whole sinkful of dishes.
    - words: 我哋 兩 母女 ， 就 係 咁樣 講 對唔住 嘅 。
      english: That's how this mother and daughter say sorry.

- id: mini-story-the-monkey
  title: 馬騮山
  english: Monkey Hill
  level: 2
  note: Kam Shan Country Park is known as 馬騮山. Its wild monkeys snatch plastic bags, and feeding them is forbidden.
  segments:
    - words: 上[soeng6] 個 週末 ， 我哋 一家 去 馬騮山 行山 。
      english: Last weekend our family went walking on Monkey Hill.
    - words: 爸爸 再三 警告 我哋 ， 千祈 唔好 拎 住 膠袋 。
      english: Dad warned us again and again never to carry a plastic bag.
    - words: 講 完 冇 幾耐 ， 一 隻 馬騮 就 由 樹 上面 撲 落嚟 ， 搶 咗 佢 手 上[soeng6] 嗰個 。
      english: Not long afterwards, a monkey leapt from a tree and snatched the one in his hand.
    - words: 隻 馬騮 好 得戚 咁[gam2] 坐 喺 欄杆 度 ， 將 成[seng4] 個 頭 伸 入去 。
      english: It sat smugly on the railing and stuck its whole head in.
    - words: 三 秒 之後 ， 佢 將 個 袋[doi2] 掟 返 畀 爸爸 ， 頭 都 唔 回 咁[gam2] 走 咗 。
      english: Three seconds later, it flung the bag back at Dad and left without a backward glance.
    - words: 入面 係 爸爸 啱啱 換 出嚟 嗰 對 臭 襪 。
      english: Inside were the smelly socks that Dad had just changed out of.

- id: mini-story-the-tattoo
  title: 表哥 個 紋身
  english: My cousin's tattoo
  level: 2
  note: Many people raised abroad speak Cantonese but can't read it. 走冰 on a drinks order means "no ice".
  segments:
    - words: 表哥 喺 加拿大 長大 ， 識 講 廣東話 ， 但係 唔 識 睇 中文 。
      english: My cousin grew up in Canada. He speaks Cantonese but can't read Chinese.
    - words: 佢 喺 姨丈 本 舊 簿 度 見 到[dou2] 四 個 字 ， 覺得 寫 得 好 有型 。
      english: He saw four characters in an old notebook of his father's and thought they looked stylish.
    - words: 佢 認定 係 祖先 留低 嘅 家訓 ， 就 紋 咗 喺 手臂 上面 。
      english: Convinced that they were the family motto, he had them tattooed on his arm.
    - words: 今年 佢 第一 次 返 香港 ， 着[zoek3] 住 背心 去 茶餐廳 。
      english: This year he came to Hong Kong for the first time and wore a vest to a cha chaan teng.
    - words: 佢 仲 未 開口 ， 伙記 望 一 望 佢 隻 手 ， 就 放低 一 杯 嘢飲 。
      english: Before he'd said a word, the waiter glanced at his arm and put down a drink.
    - words: 原來 姨丈 以前 做 侍應 ， 嗰 四 個 字 係 「 檸茶 走冰 」 。
      english: His father had once been a waiter, and the four characters said "lemon tea, no ice".

- id: mini-story-the-shared-table
  title: 搭枱
  english: Sharing a table
  level: 2
  note: At busy times you are seated with strangers. The custom is to act as though the other person weren't there.
  segments:
    - words: 阿強 每日 都 去 同一 間 麵 舖 食晏 ， 成日 都 同 一 個 短 頭髮 嘅 女仔 搭枱 。
      english: Keung had lunch at the same noodle shop every day, and often shared a table with a short-haired young woman.
    - words: 兩 個 人 面對面 食 咗 半 年 雲吞麵 ， 一 句 都 冇 傾 過 。
      english: For six months they ate wonton noodles face to face without exchanging a word.
    - words: 佢 好 想 識 對方 ， 可惜 太 怕醜 。
      english: He longed to get to know her, but he was too shy.
    - words: 有 一 日 落 暴雨 ， 成[seng4] 間 舖 得 佢 一 個 客 。
      english: One day there was a downpour, and he was the only customer in the shop.
    - words: 個 女仔 推 門 入嚟 ， 望 一 望 十 幾 張 吉 枱 。
      english: The young woman came in and looked round at a dozen empty tables.
    - words: 然後 佢 行[haang4] 到[dou3] 阿強 面前 問 ： 「 唔好意思 ， 介唔介意 搭枱 呀[aa3] ？ 」
      english: Then she walked up to Keung and asked, "Excuse me, do you mind sharing?"

- id: mini-story-the-overweight-suitcase
  title: 超重 嘅 行李
  english: The overweight suitcase
  level: 2
  note: 喼 is the everyday word for a suitcase. 臨 before a verb means "just before".
  segments:
    - words: 放 完 暑假 ， 我 要 飛 返 倫敦 開學 。
      english: At the end of the summer holidays, I had to fly back to London for the new term.
    - words: 臨 瞓 之前 我 磅 過 個 喼 ， 啱啱好 廿 公斤 。
      english: Before bed I weighed my suitcase, and it was exactly twenty kilos.
    - words: 第二 朝 去 到[dou3] 機場 ， 職員 竟然 話[waa6] 超重 八 公斤 。
      english: At the airport next morning, I was told that it was eight kilos over.
    - words: 我 打開 一 睇 ， 啲 衫 下面 塞 滿 晒 冬菇 、 臘腸 同 湯料 。
      english: I opened it and found dried mushrooms, sausages and soup ingredients crammed under my clothes.
    - words: 最 底 仲有 一 個 電飯煲 。
      english: At the very bottom was a rice cooker.
    - words: 嚟 送機 嘅 嫲嫲 望 住 天花板 ， 扮 乜 都 唔 知 。
      english: Grandma, who had come to see me off, gazed innocently at the ceiling.
    - words: 結果 我 攞 咗 八 公斤 衫 出嚟 。
      english: In the end, I took out eight kilos of clothes.

- id: mini-story-the-fortune-teller
  title: 廟街 睇相
  english: The fortune teller
  level: 2
  note: 破財 is to lose money, and 準 is the word for a prediction that comes true.
  segments:
    - words: 我 喺 廟街 經過 一 個 睇相 檔 ， 一時 好奇 就 坐 咗 低 。
      english: Passing a fortune teller's stall on Temple Street, I sat down out of curiosity.
    - words: 師傅 捉 住 我 隻 手掌 ， 研究 咗 好耐 ， 皺 晒 眉頭 。
      english: He took my palm, studied it for ages and frowned deeply.
    - words: 佢 話[waa6] ： 「 後生仔 ， 你 太 容易 信 人 ， 今晚 會 破財 。 」
      english: "\"Young man,\" he said, \"you're too trusting, and tonight you will lose money.\""
    - words: 我 好 擔心 ， 問 佢 會 損失 幾多 。
      english: Worried, I asked how much I would lose.
    - words: 佢 話[waa6] ： 「 五 百 蚊 左右 。 好 喇 ， 睇 完 ， 盛惠 五 百 。 」
      english: "\"About five hundred dollars. Right, that's your reading. Five hundred, please.\""
    - words: 我 不得不 承認 ， 佢 真係 好 準 。
      english: I have to admit that he was spot on.

- id: mini-story-mahjong-with-grandma
  title: 陪 婆婆 打麻雀
  english: Mahjong with Grandma
  level: 2
  note: Winning a hand of mahjong is 食糊. 鬆章 is deliberately playing the tiles that someone else needs.
  segments:
    - words: 婆婆 八 十 八 歲 ， 眼 又 矇 ， 耳仔 又 聾 。
      english: Grandma is eighty-eight, with dim eyes and poor hearing.
    - words: 過年 打麻雀 之前 ， 媽媽 吩咐 我哋 要 鬆章 ， 氹 老人家 開心 。
      english: Before our New Year mahjong game, Mum told us to go easy on her and keep her happy.
    - words: 頭 四 圈 ， 我哋 特登 輸 畀 佢 。
      english: For the first four rounds, we lost to her on purpose.
    - words: 之後 四 圈 ， 我哋 盡 晒 全力 ， 一樣 輸 到[dou3] 一 蚊 都 冇 。
      english: For the next four we tried our hardest, and still lost every dollar.
    - words: 婆婆 一邊 數[sou2] 錢 一邊 話[waa6] ： 「 下次 唔使 讓 我 ， 我 喺 房 都 聽 到[dou2] 晒 喇 。 」
      english: Counting her winnings, Grandma said, "No need to go easy next time. I heard it all from my room."
