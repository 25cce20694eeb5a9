- id: dialogue-video-call-with-grandma
  title: 同 嫲嫲 傾 視像
  english: A video call with Grandma
  level: 2
  topic: family
  note: Older relatives seldom say that they love you. They ask whether you have eaten and tell you to 着多件衫, which means the same.
  segments:
    - speaker: A
      words: 嫲嫲 ， 見 唔 見 到[dou2] 我 呀[aa3] ？ 我 淨係 見 到[dou2] 你 個 額頭 咋 。
      english: Grandma, can you see me? All I can see is your forehead.
    - speaker: B
      words: 咁樣 得 未 呀[aa3] ？ 哎呀 ， 乖 孫 ， 你 做咩 瘦 咗 咁[gam3] 多 呀[aa3] ？
      english: Is that better? Oh, my dear, why have you got so thin?
    - speaker: A
      words: 邊 有 呀[aa3] ， 我 仲 重[cung5] 咗 五 磅 添 。 你 呢排 身體 點 呀[aa3] ？
      english: I haven't! I've actually put on five pounds. How have you been keeping?
    - speaker: B
      words: 都 係 咁[gam2] 啦 ， 翻風落雨 膝頭 就 有啲 痛 。 多倫多 凍 唔 凍 呀[aa3] ？
      english: Much the same. My knees ache a bit in bad weather. Is it cold in Toronto?
    - speaker: A
      words: 零下 十 度 ， 出面 落 緊 雪 。
      english: It's minus ten and snowing outside.
    - speaker: B
      words: 咁[gam2] 就 着[zoek3] 多 件 衫 ， 唔好 冷親 呀[aa3] 。 我 織 嗰 條 頸巾 收 到[dou2] 未 ？
      english: Then wrap up and don't catch cold. Has the scarf I knitted arrived?
    - speaker: A
      words: 收 到[dou2] 喇 ， 好 暖 呀[aa3] 。 我 好 掛住 你 煲 嘅 湯 。
      english: It has, and it's lovely and warm. I really miss your soup.
    - speaker: B
      words: 淨係 掛住 啲 湯 咋[zaa4] ？ 你 幾時 返嚟 探 我 呀[aa3] ？
      english: Only the soup? When are you coming back to see me?
    - speaker: A
      words: 梗係 掛住 你 多 啲 啦 。 我 訂 咗 復活節 嘅 機票 喇 。
      english: I miss you more, of course. I've booked a flight for Easter.
    - speaker: B
      words: 真 嘅[ge2] ？ 好 喇 ， 唔 講 喇 ， 長途 電話 好 貴 㗎 。
      english: Really? Well, I'll let you go. Long-distance calls are expensive.
    - speaker: A
      words: 嫲嫲 ， 上網 傾 係 免費 㗎 ！
      english: Grandma, it's free over the internet!

- id: dialogue-what-to-call-relatives
  title: 點 稱呼 親戚 ？
  english: What do I call everyone?
  level: 2
  topic: family
  note: Greeting each older relative by the right title, 叫人, is the first thing to do on arriving. The title depends on the side of the family and on age.
  segments:
    - speaker: A
      words: 媽咪 ， 一陣 見 到[dou2] 啲 親戚 ， 我 唔 識 叫 人 喎 。
      english: Mum, I won't know what to call the relatives when we see them.
    - speaker: B
      words: 好 簡單 啫 。 爸爸 嘅 哥哥 叫 伯爺 ， 佢 老婆 叫 伯娘 。
      english: It's simple. Dad's elder brother is baak3 je4, and his wife is baak3 noeng4.
    - speaker: A
      words: 咁[gam2] 你 嘅 細佬 係咪 叫 叔叔 呀[aa3] ？
      english: So is your younger brother suk1 suk1?
    - speaker: B
      words: 唔 係 ， 我 嘅 兄弟 你 要 叫 舅父 ， 舅父 嘅 太太 就 叫 舅母 。
      english: No, you call my brothers kau5 fu2, and their wives kau5 mou5.
    - speaker: A
      words: 戴 眼鏡 ， 成日 搣 我 塊 面 嗰個 呢[ne1] ？
      english: What about the one with glasses who always pinches my cheeks?
    - speaker: B
      words: 嗰個 係 爸爸 嘅 家姐 ， 叫 姑媽 。 我 家姐 就 叫 姨媽 。
      english: That's Dad's elder sister, your gu1 maa1. My elder sister is your ji4 maa1.
    - speaker: A
      words: 佢哋 啲 仔女 呢[ne1] ？
      english: And their children?
    - speaker: B
      words: 大 過 你 嘅 叫 表哥 、 表姐 ， 細 過 你 嘅 叫 名 就 得 。
      english: The ones older than you are biu2 go1 and biu2 ze2. You can call the younger ones by name.
    - speaker: A
      words: 咁[gam3] 複雜 ！ 英文 三 個 字 就 講 晒 啦 。 叫 錯 咗 點算 ？
      english: So complicated! English does it all with three words. What if I get one wrong?
    - speaker: B
      words: 你 企 喺 我 側邊 ， 我 細聲 提 你 啦 。
      english: Stand beside me and I'll whisper them to you.

- id: dialogue-understand-but-cant-speak
  title: 識 聽 唔 識 講
  english: I understand but can't speak it
  level: 2
  topic: family
  note: 識聽唔識講 is how many people raised abroad describe their Cantonese. 唔鹹唔淡, "neither salty nor bland", describes a halting accent.
  segments:
    - speaker: A
      words: 表姐 ， 頭先 食飯 我 唔 係 冇 禮貌 ， 我 係 唔 夠膽 開口 咋 。
      english: I wasn't being rude at dinner, you know. I just didn't have the nerve to speak.
    - speaker: B
      words: 我 知 。 你 喺 澳洲 大 ， 聽 得 明 已經 好 難得 啦 。
      english: I know. You grew up in Australia, so it's impressive that you even understand.
    - speaker: A
      words: 細個 爸爸 同 我 講 廣東話 ， 我 就 用 英文 答 ， 而家 好 後悔 。
      english: When I was little, Dad spoke Cantonese and I answered in English. I really regret it now.
    - speaker: B
      words: 你 而家 咪[mai6] 講 得 幾 流利 囉 。
      english: But you're speaking quite fluently right now.
    - speaker: A
      words: 我 啲 發音 唔鹹唔淡 ， 一 講 錯 ， 啲 長輩 就 笑 。
      english: My pronunciation's all over the place, and the older ones laugh whenever I slip up.
    - speaker: B
      words: 佢哋 冇 惡意 㗎 ， 覺得 你 得意 咋 。 你 肯 講 ， 佢哋 不知幾 開心 。
      english: They mean no harm. They just find you sweet, and they're thrilled that you try.
    - speaker: A
      words: 我 最 想 同 公公 傾偈 ， 問 下[haa5] 佢 後生 嗰陣 嘅 事 。
      english: Most of all, I want to talk to Grandpa and ask about when he was young.
    - speaker: B
      words: 咁[gam2] 由 今日 開始 ， 我哋 日日 用 錄音 傾 ， 唔 准 講 英文 。
      english: Then from today we'll swap voice messages every day, with no English allowed.
    - speaker: A
      words: 好 ！ 我 講 錯 ， 你 要 糾正 我 喎 。
      english: Deal! You have to correct me when I'm wrong.
    - speaker: B
      words: 一言為定 。 不過 我 可能 笑 完 先 糾正 你 。
      english: It's a promise. I may have a laugh first, though.

- id: dialogue-my-chinese-name
  title: 我 個 中文 名
  english: My Chinese name
  level: 2
  topic: family
  note: "To say which character you mean, put it in a familiar word: 思念個思 is \"the 思 in 思念\". Choosing a name is 改名."
  segments:
    - speaker: A
      words: 爺爺 ， 我 個 中文 名 係 邊個 改 㗎 ？
      english: Grandpa, who chose my Chinese name?
    - speaker: B
      words: 我 改 嘅 ， 查 咗 成[seng4] 個 禮拜 字典 㗎 。
      english: I did. I spent a whole week with the dictionary.
    - speaker: A
      words: 「 思源 」 有 咩 意思 呀[aa3] ？ 我 淨係 識 寫 ， 唔 識 解 。
      english: What does Si-yuen mean? I can write it, but I can't explain it.
    - speaker: B
      words: 思念 個 「 思 」 ， 來源 個 「 源 」 。 有 句 成語 叫 「 飲水思源 」 。
      english: "It's \"si\" as in remembering and \"yuen\" as in source. There's a saying: \"When you drink water, think of its source.\""
    - speaker: A
      words: 即係 叫 我 飲 多 啲 水 呀[aa4] ？
      english: So it's telling me to drink more water?
    - speaker: B
      words: 傻豬 ， 係 叫 你 無論 去 到[dou3] 幾 遠 ， 都 唔好 忘記 自己 喺 邊度 嚟 。
      english: Silly thing. It means that however far you go, you mustn't forget where you came from.
    - speaker: A
      words: 原來 咁[gam3] 有 意義 。 我 細個 仲 嫌 佢 筆畫 多 添 。
      english: I never knew it meant so much. When I was little, I complained that it had too many strokes.
    - speaker: B
      words: 你 出世 嗰 年 ， 你 爸爸 啱啱 移民 ， 我 好 唔捨得 㗎 。
      english: Your dad had just emigrated the year you were born, and I missed him terribly.
    - speaker: A
      words: 爺爺 ， 你 可唔可以 用 毛筆 寫 一 次 畀 我 ？ 我 想 帶 返去 掛 喺 房 。
      english: Grandpa, could you write it for me with a brush? I'd like to take it home and hang it in my room.
    - speaker: B
      words: 好 ， 幫 我 攞 副 老花鏡 嚟 。
      english: Of course. Fetch me my reading glasses.

- id: dialogue-mums-soup-recipe
  title: 跟 阿媽 學 煲湯
  english: Mum's soup recipe
  level: 2
  topic: family
  note: 煲 is both the pot and the long simmering. A parent who says 返嚟飲湯 is asking you to come home for a visit.
  segments:
    - speaker: A
      words: 阿媽 ， 你 個 青紅蘿蔔 湯 係 點 煲 㗎 ？ 我 想 抄 低 個 食譜 。
      english: Mum, how do you make your carrot and green radish soup? I want to write the recipe down.
    - speaker: B
      words: 邊 有 食譜 㗎 。 啲 豬骨 要 出水 先 ， 再 同 啲 材料 一齊 落 煲 。
      english: There's no recipe. Blanch the pork bones first, then put them in the pot with everything else.
    - speaker: A
      words: 除咗 蘿蔔 ， 仲有 咩 材料 呀[aa3] ？
      english: What else goes in, apart from the carrot and radish?
    - speaker: B
      words: 粟米 、 蜜棗 ， 同 一 塊 陳皮 。
      english: Sweetcorn, honey dates and a piece of dried tangerine peel.
    - speaker: A
      words: 要 落 幾多 水 呀[aa3] ？
      english: How much water?
    - speaker: B
      words: 咁上下 啦 ， 浸 過 晒 啲 嘢 再 多 少少 。
      english: Oh, about enough. Cover everything and add a bit more.
    - speaker: A
      words: 鹽 呢[ne1] ？ 一 茶匙 夠 唔 夠 ？
      english: And salt? Is a teaspoon enough?
    - speaker: B
      words: 試 下[haa5] 味 ， 淡 咪[mai6] 加 囉 。 細 火 煲 到[dou3] 成[seng4] 屋 都 香 就 得 。
      english: Taste it, and if it's bland, add some. Simmer it until the whole flat smells good.
    - speaker: A
      words: 你 咁樣 教 ， 我 一世 都 學 唔 識 喎 。
      english: If that's how you teach, I'll never learn.
    - speaker: B
      words: 學 唔 識 仲 好 ， 咁[gam2] 你 先 會 返嚟 飲 吖嘛 。
      english: All the better. That way you'll keep coming home for it.

- id: dialogue-new-year-visit
  title: 拜年
  english: A New Year visit
  level: 2
  topic: occasions
  note: Say a good wish first, take the red packet with both hands, and don't open it in front of the giver. Married people give them to children and unmarried relatives.
  segments:
    - speaker: A
      words: 姑媽 ， 恭喜發財 ！ 祝 你 身體 健康 ， 萬事如意 ！
      english: Happy New Year, Auntie! I wish you good health and all the best!
    - speaker: B
      words: 乖 ！ 嗱 ， 畀 封 利是 你 ， 祝 你 心想事成 。
      english: Bless you! Here's a red packet. May all your wishes come true.
    - speaker: A
      words: 多謝 姑媽 。 呢[ni1] 盒 蛋卷 係 少少 心意 。
      english: Thank you, Auntie. These egg rolls are just a little something.
    - speaker: B
      words: 人 嚟 就 得 啦 ， 仲 買 嘢 ！ 入嚟 坐 ， 全盒 有 瓜子 同 糖[tong2] 。
      english: You shouldn't have! Just coming is enough. Sit down. There are melon seeds and sweets in the tray.
    - speaker: A
      words: 你 棵 桃花 開 得 好 靚 喎 ， 喺 花市 買 㗎[gaa4] ？
      english: Your peach blossom's flowering beautifully. Is it from the flower market?
    - speaker: B
      words: 係 呀[aa3] ， 年三十晚 半夜 先 去 ， 平 一半 。 講起 桃花 ， 你 拍拖 未 呀[aa3] ？
      english: Yes, I went at midnight on New Year's Eve and got it half price. They say it brings romance, so are you seeing anyone yet?
    - speaker: A
      words: 未 呀[aa3] ， 返工 太 忙 喇 。
      english: Not yet. I'm too busy at work.
    - speaker: B
      words: 你 都 三 十 歲 喇 ， 仲 想 逗 利是 逗 到[dou3] 幾時 呀[aa3] ？
      english: You're thirty now. How much longer do you mean to go on collecting red packets?
    - speaker: A
      words: 咦 ， 好 香 喎 ！ 係咪 煎 緊 蘿蔔糕 呀[aa3] ？ 我 入 廚房 幫手 ！
      english: Ooh, something smells good! Is that turnip cake frying? I'll go and help in the kitchen!
    - speaker: B
      words: 年年 都 用 呢[ni1] 招 ！
      english: You use that trick every year!

- id: dialogue-ancestral-village
  title: 返 鄉下 尋根
  english: Back to the ancestral village
  level: 2
  topic: family
  note: Your 鄉下 is where your family comes from, even if you have never been there. Many overseas families trace theirs to Taishan in Guangdong.
  segments:
    - speaker: A
      words: 阿伯 ， 唔好意思 ， 我 喺 美國 返嚟 ， 想 搵 我 太公 間 祖屋 。
      english: Excuse me, sir. I've come from America to look for my great-grandfather's old house.
    - speaker: B
      words: 你 姓 咩 呀[aa3] ？
      english: What's your surname?
    - speaker: A
      words: 姓 陳 。 爺爺 話[waa6] 我哋 鄉下 喺 台山 ， 村口 有 棵 大 榕樹 。
      english: Chan. Grandpa said our village was in Taishan, with a big banyan at the entrance.
    - speaker: B
      words: 呢度 成[seng4] 條 村 都 姓 陳 ， 條條 村 都 有 榕樹 㗎 啦 。 有冇 相 呀[aa3] ？
      english: Everyone in this village is a Chan, and every village has a banyan. Have you got a photo?
    - speaker: A
      words: 有 張 黑白 相 。 間 屋 前面 有 個 井 ， 對面 係 魚塘 。
      english: There's a black-and-white one. The house has a well in front and a fish pond opposite.
    - speaker: B
      words: 我 認得 ！ 就 喺 祠堂 後面 嗰 條 巷 ， 丟空 咗 好多 年 喇 。
      english: I recognise it! It's in the lane behind the ancestral hall. It's been empty for years.
    - speaker: A
      words: 真係 仲 喺度 ？ 我 仲 擔心 已經 拆 咗 添 。
      english: It's really still there? I was afraid it had been pulled down.
    - speaker: B
      words: 一陣 我 揭 族譜 畀 你 睇 。 計 返 輩分 ， 我 可能 要 叫 你 做 阿叔 㗎 。
      english: I'll show you the clan register later. Going by generations, I may have to call you Uncle.
    - speaker: A
      words: 吓 ？ 我 先 廿 五 歲 咋 喎 ！
      english: What? I'm only twenty-five!
    - speaker: B
      words: 輩分 唔 係 睇 年紀 㗎 。 今晚 留低 食飯 ， 大家 自己人 ！
      english: It's nothing to do with age. Stay for dinner tonight. You're one of us!

- id: dialogue-fighting-over-the-bill
  title: 爭 住 埋單
  english: Fighting over the bill
  level: 2
  topic: social life
  note: Offering to pay, and being refused at least once, is good manners. Give in gracefully by claiming the next meal.
  segments:
    - speaker: A
      words: 唔該 ， 埋單 ！
      english: The bill, please!
    - speaker: B
      words: 喂[wai3] ， 收埋 個 銀包 ， 今 餐 我 嘅 。
      english: Hey, put your wallet away. This one's mine.
    - speaker: A
      words: 咁[gam2] 點 得 㗎 ？ 你 難得 返嚟 一 次 ， 梗係 我 做東 啦 。
      english: Certainly not! You're hardly ever back, so of course I'm the host.
    - speaker: B
      words: 你 又 接機 又 陪 我 買 手信 ， 已經 麻煩 晒 你 喇 。
      english: You met me at the airport and took me shopping for presents. I've put you to enough trouble.
    - speaker: A
      words: 咁[gam3] 多 年 老友 ， 唔好 咁[gam3] 計較 啦 。
      english: We've been friends for years. Stop keeping score.
    - speaker: B
      words: 一係 一 人 一半 ， 最 公平 。
      english: Then let's go halves. That's fairest.
    - speaker: A
      words: 咁[gam3] 見外 做咩 呀[aa3] ？ 伙記 ， 碌 我 張 卡 ！ 咦 ， 佢 做咩 擰頭 嘅[ge2] ？
      english: Why treat me like a stranger? Waiter, put it on my card! Hang on, why's he shaking his head?
    - speaker: B
      words: 因為 我 頭先 扮 去 洗手間 ， 已經 靜靜雞 畀 咗 喇 。
      english: Because when I pretended to go to the loo, I quietly paid.
    - speaker: A
      words: 你 好嘢 ！ 講明 先 ， 下[haa6] 餐 唔 准 同 我 爭 。
      english: "You sly thing! Let's be clear: no arguing with me next time."
    - speaker: B
      words: 好 呀[aa3] ， 咁[gam2] 下[haa6] 餐 食 龍蝦 。
      english: Fine. Next time we're having lobster.

- id: dialogue-bumping-into-a-classmate
  title: 撞 返 舊 同學
  english: Bumping into an old classmate
  level: 2
  topic: social life
  note: 得閒飲茶, "let's have tea sometime", is often just a warm goodbye. If you mean it, name a day.
  segments:
    - speaker: A
      words: 咦 ， 你 係咪 阿欣 呀[aa3] ？ 好耐 冇 見 ！
      english: Hey, is that Yan? Long time no see!
    - speaker: B
      words: 阿明 ！ 咁啱 嘅[ge2] ？ 你 留 咗 鬚 ， 我 差啲 認 唔 出 你 。
      english: Ming! Fancy meeting you! You've grown a beard. I almost didn't recognise you.
    - speaker: A
      words: 中學 畢業 到[dou3] 而家 ， 十 幾 年 喇 。 你 就 一啲 都 冇 變 。
      english: It's been over ten years since we left school. You haven't changed a bit.
    - speaker: B
      words: 你 仲 係 咁[gam3] 口花花 。 近排 搞 緊 咩 呀[aa3] ？
      english: Still a smooth talker, I see. What are you up to these days?
    - speaker: A
      words: 我 轉[zyun3] 咗 行[hong4] ， 而家 做 消防員 。 你 呢[ne1] ？
      english: I've changed careers. I'm a firefighter now. And you?
    - speaker: B
      words: 我 做 護士 ， 前年 結婚 ， 個 女[neoi2] 啱啱 識 行[haang4] 。
      english: I'm a nurse. I got married the year before last, and my daughter's just started walking.
    - speaker: A
      words: 恭喜 晒 ！ 你 同 以前 班 同學 仲 有冇 聯絡 呀[aa3] ？
      english: Congratulations! Are you still in touch with our old class?
    - speaker: B
      words: 有 個 群組 ， 我 加 你 入去 吖 。 我 趕 住 走 ， 得閒 飲茶 ！
      english: There's a group chat. I'll add you. I've got to dash. Let's have tea sometime!
    - speaker: A
      words: 你 十 年 前 都 係 咁[gam2] 講 㗎 。 今個 星期日 ， 得 唔 得 ？
      english: That's what you said ten years ago. How about this Sunday?
    - speaker: B
      words: 好 ， 今次 一定 唔 甩底 ！
      english: All right, and this time I promise I'll turn up!

- id: dialogue-moving-out
  title: 我 想 搬 出去 住
  english: I want to move out
  level: 2
  topic: family
  note: With rents so high, many people live with their parents until they marry. 有件事想同你商量 is a gentle way to open a hard subject.
  segments:
    - speaker: A
      words: 老豆 ， 有 件 事 想 同 你 商量 。 我 想 搬 出去 住 。
      english: Dad, there's something I'd like to talk over. I want to move out.
    - speaker: B
      words: 住 得 好地地 ， 做咩 要 搬 呀[aa3] ？ 嫌 我哋 長氣 呀[aa4] ？
      english: You're perfectly all right here. Why move? Do we nag too much?
    - speaker: A
      words: 唔 係 。 我 日日 由 屯門 出 中環 ， 來回 成[seng4] 三 個 鐘 。
      english: No. I go from Tuen Mun to Central every day, and it's a good three hours there and back.
    - speaker: B
      words: 出面 啲 租 咁[gam3] 貴 ， 你 份 糧 交 完 租 仲 剩 幾多 呀[aa3] ？
      english: Rents are so high. How much of your pay will be left afterwards?
    - speaker: A
      words: 我 同 兩 個 朋友 夾份 租 ， 計 過 條 數[sou3] ， 負擔 得 起 。
      english: I'd share with two friends. I've done the sums and I can afford it.
    - speaker: B
      words: 你 連 恤衫 都 唔 識 熨 ， 家務 邊個 做 呀[aa3] ？
      english: You can't even iron a shirt. Who'll do the housework?
    - speaker: A
      words: 就 係 因為 咁[gam2] ， 我 先 要 學 下[haa5] 獨立 。 家用 我 會 照 畀 。
      english: That's exactly why I need to learn to be independent. I'll still give you housekeeping money.
    - speaker: B
      words: 我 唔 係 志在 你 嗰 幾 千 蚊 。 你 走 咗 ， 你 阿媽 會 唔 慣 啫 。
      english: It's not your few thousand dollars I care about. It's just that your mum will find it strange without you.
    - speaker: A
      words: 阿媽 已經 應承 咗 喇 ， 佢 話[waa6] 唔 慣 嗰個 係 你 。
      english: Mum's already agreed. She says you're the one who'll find it strange.
    - speaker: B
      words: 亂講 ！ 總之 逢 星期日 要 返嚟 食飯 。
      english: Nonsense! Anyway, you're to come home for dinner every Sunday.

- id: dialogue-mid-autumn-dinner
  title: 中秋 做節
  english: Mid-Autumn with the family
  level: 2
  topic: occasions
  note: 做節 is to mark a festival with a family dinner. Many offices let staff leave early for Mid-Autumn and the winter solstice.
  segments:
    - speaker: A
      words: 聽晚 中秋 ， 你 幾 點 返 到[dou2] 嚟 做節 呀[aa3] ？
      english: It's Mid-Autumn tomorrow night. What time can you get home for the family dinner?
    - speaker: B
      words: 公司 提早 四 點 收工 。 使唔使 我 買 盒 月餅 呀[aa3] ？
      english: The office is closing early, at four. Shall I get a box of mooncakes?
    - speaker: A
      words: 千祈 唔好 ！ 人哋 送 咗 六 盒 ， 食 到[dou3] 冬至 都 未 食 完 。
      english: Please don't! We've been given six boxes. They'll last past the winter solstice.
    - speaker: B
      words: 全部 都 係 雙黃 蓮蓉 ？ 我 想 食 冰皮 喎 。
      english: Are they all lotus paste with two yolks? I fancied the snow-skin kind.
    - speaker: A
      words: 嗰啲 邊 算 月餅 呀[aa3] ？ 你 買 個 碌柚 同 幾 個 楊桃 好 過 啦 。
      english: You call those mooncakes? You'd do better to buy a pomelo and a few star fruit.
    - speaker: B
      words: 好 。 食 完 飯 去 唔 去 維園 睇 花燈 呀[aa3] ？
      english: OK. Shall we go and see the lanterns in Victoria Park after dinner?
    - speaker: A
      words: 人山人海 ， 我 怕 迫 。 上[soeng5] 天台 賞月 咪[mai6] 得 囉 。
      english: It'll be heaving, and I hate crowds. We can just look at the moon from the roof.
    - speaker: B
      words: 都 好 。 我 買 個 白兔 燈籠 畀 細妹 個 仔 玩 。
      english: Fair enough. I'll get a rabbit lantern for my sister's boy.
    - speaker: A
      words: 買 用 電 嗰 種 呀[aa3] ， 唔好 畀 佢 玩 蠟燭 。
      english: Get the battery kind. Don't let him play with candles.
    - speaker: B
      words: 知 喇 。 不過 天文台 話[waa6] 多雲 ， 未必 見 到[dou2] 月光 喎 。
      english: I will. The forecast's cloudy, though, so we may not see the moon.
    - speaker: A
      words: 冇所謂 啦 ， 最 緊要 一家人 齊齊整整 。
      english: That doesn't matter. The main thing is having the whole family together.

- id: dialogue-calling-in-sick
  title: 請[ceng2] 病假
  english: Calling in sick
  level: 2
  topic: work
  note: "Employers usually ask for a 醫生紙, a doctor's note. Say 好返 for getting better: 返 marks a return to how things were."
  segments:
    - speaker: A
      words: 喂 ， 經理 ， 早晨 。 唔好意思 ， 我 今日 想 請[ceng2] 一 日 病假 。
      english: Hello, good morning. I'm sorry, but I need to take a day's sick leave.
    - speaker: B
      words: 你 把 聲 沙 晒 喎 ， 冇事 吖嘛 ？
      english: You sound very hoarse. Are you all right?
    - speaker: A
      words: 尋晚 開始 發燒 ， 又 咳 又 流 鼻水 ， 成[seng4] 個 人 冇 晒 力 。
      english: I've had a temperature since last night, with a cough and a runny nose, and I've no strength at all.
    - speaker: B
      words: 呢排 好多 人 中[zung3] 流感 。 睇 咗 醫生 未 呀[aa3] ？
      english: There's a lot of flu about. Have you seen a doctor?
    - speaker: A
      words: 約 咗 十 點 去 診所 。 不過 晏晝 有 個 客 要 上嚟 攞 文件 。
      english: I've got an appointment at the clinic at ten. But a client's coming for some documents this afternoon.
    - speaker: B
      words: 放心 ， 我 搵 人 幫 你 跟 。 啲 文件 擺 喺 邊 呀[aa3] ？
      english: Don't worry, I'll get someone to handle it. Where are they?
    - speaker: A
      words: 喺 我 左手邊 第一 個 櫃桶 ， 藍色 嗰個 信封 。 我 喺 屋企 都 可以 覆 電郵 嘅 。
      english: In my top left-hand drawer, in the blue envelope. I can still answer emails from home.
    - speaker: B
      words: 唔使 喇 ， 病 就 唞 下[haa5] 。 好 返 先 好 返嚟 ， 費事 傳染 成[seng4] 間 公司 。
      english: No need. If you're ill, rest. Don't come back until you're better, or you'll infect the whole office.
    - speaker: A
      words: 唔該晒 。 我 返嚟 補 返 張 醫生紙 。
      english: Thank you. I'll hand in a doctor's note when I'm back.

- id: dialogue-first-day-at-work
  title: 第一 日 返工
  english: First day in the office
  level: 2
  topic: work
  note: 多多指教 is the modest thing to say to new colleagues. A 散水餅 is the cake that someone hands round on their last day.
  segments:
    - speaker: A
      words: 你 係 新 同事 呀[aa4] ？ 我 係 阿玲 ， 負責 帶 你 熟習 下[haa5] 環境 。
      english: You must be the new colleague. I'm Ling, and I'm to show you round.
    - speaker: B
      words: 你好 ， 我 叫 阿傑 。 我 冇乜 經驗 ， 請[cing2] 多多指教 。
      english: Hello, I'm Kit. I haven't much experience, so I'll be glad of any advice.
    - speaker: A
      words: 唔使 咁[gam3] 拘謹 。 呢個 係 你 個 位[wai2] ， 出入 記得 拍 職員證 。
      english: No need to be so formal. This is your desk. Remember to tap your staff card on the way in and out.
    - speaker: B
      words: 好 。 影印機 同 茶水間 喺 邊 呀[aa3] ？
      english: Right. Where are the photocopier and the pantry?
    - speaker: A
      words: 走廊 盡頭 ， 會議室 對面 。 部 機 成日 食紙 ， 拍 佢 兩 下[haa5] 就 得 。
      english: At the end of the corridor, opposite the meeting room. The machine's always jamming, but a couple of slaps will fix it.
    - speaker: B
      words: 大家 平時 出去 食晏 ， 定係 帶 飯 㗎 ？
      english: Do people usually go out for lunch or bring their own?
    - speaker: A
      words: 多數 一齊 叫 外賣 。 今日 歡迎 你 ， 成[seng4] 個 部門 去 飲茶 。
      english: We mostly order in together. Today the whole department's going for dim sum to welcome you.
    - speaker: B
      words: 咁[gam3] 好 ！ 咦 ， 我 枱面 呢[ni1] 件 蛋撻 都 係 歡迎 我 㗎[gaa4] ？
      english: How nice! Oh, is this egg tart on my desk to welcome me too?
    - speaker: A
      words: 唔 係 ， 嗰 件 係 散水餅 ， 之前 坐 你 個 位[wai2] 嗰個 派 嘅 。
      english: No, that's a leaving cake from the person who had your desk.
    - speaker: B
      words: 佢 …… 做 咗 幾耐 呀[aa3] ？
      english: How long... did they last?
    - speaker: A
      words: 三 十 年 ， 佢 退休 呀[aa3] 。 睇 你 嚇 成[sing4] 咁[gam2] ！
      english: Thirty years. He's retiring. You should see your face!
