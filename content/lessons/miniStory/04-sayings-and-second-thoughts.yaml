- id: mini-story-nobody-leaves-first
  title: 邊個 走 先 ？
  english: Who leaves first?
  level: 3
  note: 不成文規定 is an unwritten rule. 以身作則 is to lead by example.
  segments:
    - words: 我哋 公司 有 條 不成文 規定 ： 上司 未 走 ， 下屬 唔 好意思 走 。
      english: "Our office has an unwritten rule: nobody likes to leave before the boss."
    - words: 新 嚟 嘅 總監 晚晚 坐 到[dou3] 十 點 ， 搞 到[dou3] 大家 叫苦連天 。
      english: The new director stayed until ten every night, to everyone's misery.
    - words: 我哋 明明 做 晒 嘢 ， 都 要 對 住 個 螢幕 扮 勤力 。
      english: Even with all our work done, we had to stare at our screens and look industrious.
    - words: 僵持 咗 三 個 月 ， 有 個 實習生 不知天高地厚 ， 六 點 正[zing3] 就 起身 講 拜拜 。
      english: After three months of stalemate, an intern who knew no better got up at six sharp and said goodbye.
    - words: 全場 鴉雀無聲 ， 總監 隨即 拎 住 公事包 衝 出嚟 。
      english: You could have heard a pin drop, and then the director shot out of his room, briefcase in hand.
    - words: 佢 如釋重負 咁[gam2] 話[waa6] ： 「 終於 有 人 走 喇 ！ 你哋 咁[gam3] 搏命 ， 我 想 以身作則 都 好 辛苦 㗎 ！ 」
      english: "\"At last someone's leaving!\" he said with relief. \"You all work so hard that setting an example has been killing me!\""

- id: mini-story-a-blessing-in-disguise
  title: 塞翁失馬
  english: A blessing in disguise
  level: 3
  note: 塞翁失馬，焉知非福 comes from an old tale of a man whose lost horse came home with another. People often say just the first half.
  segments:
    - words: 阿欣 大學 畢業 嗰 年 ， 過五關斬六將 ， 先 入 到[dou2] 一 間 大 企業 嘅 最後 一 輪 面試 。
      english: The year she graduated, Yan cleared hurdle after hurdle to reach the final interview at a big firm.
    - words: 偏偏 當日 大廈 停電 ， 佢 困 咗 喺 𨋢 入面 兩 個 鐘 ， 白白 錯過 機會 。
      english: Of all days, the power failed, and she lost her chance by being stuck in the lift for two hours.
    - words: 部 𨋢 入面 有 位[wai2] 太太 驚 到[dou3] 唞 唔 到[dou2] 氣 ， 阿欣 雖然 心急如焚 ， 仍然 好 冷靜 咁[gam2] 安撫 佢 。
      english: A woman in the lift was breathless with fright, and Yan, frantic though she was, calmly soothed her.
    - words: 獲救 之後 ， 對方 遞 咗 張 卡片 畀 佢 ， 原來 係 一 間 出版社 嘅 創辦人 。
      english: After they were rescued, the woman handed her a card. She was the founder of a publishing house.
    - words: 十 年 後 ， 阿欣 做 咗 嗰度 嘅 總編輯 ， 而 當初 嗰 間 企業 早 就 倒閉 咗 。
      english: Ten years on, Yan is its editor-in-chief, and the big firm folded long ago.
    - words: 佢 成日 話[waa6] ： 塞翁失馬 ， 焉知非福 ， 嗰 兩 個 鐘 先 係 佢 真正 嘅 面試 。
      english: "She often says that you never know what's bad luck: those two hours were her real interview."

- id: mini-story-the-secret-recipe
  title: 祖傳 秘方
  english: The family secret
  level: 3
  note: A 徒弟 learns a trade from a 師傅. 恍然大悟 is the moment when everything becomes clear.
  segments:
    - words: 榮叔 嘅 牛腩 遠近馳名 ， 傳聞 佢 有 張 祖傳 秘方 ， 鎖 喺 夾萬 入面 。
      english: Uncle Wing's beef brisket was famous far and wide, and rumour had it that he kept a family recipe locked in the safe.
    - words: 佢 個 徒弟 跟 咗 佢 十 年 ， 日日 凌晨 四 點 起身 揀 料 、 撇 油 、 睇 火候 ， 但係 始終 未 見 過 張 秘方 。
      english: For ten years his apprentice rose at four to choose the meat, skim the fat and watch the heat, yet never saw the recipe.
    - words: 到[dou3] 榮叔 退休 嗰 日 ， 先 好 鄭重 咁[gam2] 將 條 鎖匙 交 畀 佢 。
      english: Only on the day he retired did Uncle Wing solemnly hand over the key.
    - words: 徒弟 手 都 震 埋 ， 打開 一 睇 ， 入面 竟然 空空如也 。
      english: With trembling hands the apprentice opened the safe, and found it quite empty.
    - words: 榮叔 話[waa6] ： 「 如果 我 一早 講 秘訣 就 係 唔 偷懶 ， 你 仲 會 唔 會 捱 足 十 年 呀[aa3] ？ 」
      english: "\"If I'd told you the secret was simply never to slack,\" said Uncle Wing, \"would you have stuck it out for ten years?\""
    - words: 徒弟 恍然大悟 ， 鎖 返 好 個 夾萬 ， 第二 日 就 貼 街招 請[ceng2] 學徒 。
      english: Light dawned. The apprentice locked the safe again, and next day put up a notice for an apprentice of his own.

- id: mini-story-the-wrong-change
  title: 計 錯 數[sou3]
  english: Bad at sums
  level: 3
  note: 心照 means that both sides understand and neither needs to say so.
  segments:
    - words: 我 失業 嗰 半 年 ， 生活 好 拮据 ， 餐餐 都 去 樓下 間 小店 叫 最 平 嘅 碟頭飯 。
      english: During my six months out of work, money was very tight, and every meal was the cheapest rice plate at the place downstairs.
    - words: 個 老闆娘 好 論盡 ， 唔 係 落 錯 單 多 咗 隻 雞髀 ， 就 係 找 多 十 蚊 畀 我 。
      english: The owner was hopelessly muddled. If she wasn't adding a chicken leg by mistake, she was giving me ten dollars too much change.
    - words: 我 每 次 想 還 ， 佢 都 好 唔 耐煩 咁[gam2] 話[waa6] 入 咗 數[sou3] ， 改 唔 到[dou2] 。
      english: Whenever I tried to put it right, she snapped that it was already in the books and couldn't be changed.
    - words: 後來 我 搵 到[dou2] 工 ， 第一 日 打 住 呔 去 食飯 。
      english: Eventually I found a job, and on my first day I went in wearing a tie.
    - words: 由 嗰 日 起 ， 佢 條 數[sou3] 就 分毫不差 ， 再 都 冇 錯 過 。
      english: From that day on her sums were right to the cent, and she never slipped again.
    - words: 直至 上[soeng6] 個 禮拜 ， 有 個 垂頭喪氣 嘅 後生仔 坐 喺 角落 ， 佢 又 落 錯 單 喇 。
      english: Until last week, that is, when a dejected young man sat down in the corner and she got an order wrong again.
    - words: 我 同 佢 對望 咗 一 眼 ， 大家 心照 ， 埋單 嗰陣 我 都 「 唔 小心 」 畀 多 咗 一 百 蚊 。
      english: We exchanged a knowing look, and when I paid, I "accidentally" gave her a hundred too much.

- id: mini-story-the-digital-detox
  title: 戒 手機
  english: A digital detox
  level: 3
  note: 睇破紅塵, "to see through the red dust", is to lose interest in worldly things. It is often said as a joke.
  segments:
    - words: 表妹 宣佈 要 去 大嶼山 禪修 三 日 ， 遠離 網絡 ， 尋找 內心 嘅 平靜 。
      english: My cousin announced that she was going on a three-day retreat on Lantau, to get offline and find inner peace.
    - words: 出發 之前 ， 佢 喺 社交 媒體 寫 咗 篇 長[coeng4] 文章 ， 批評 現代人 太 在意 其他 人 嘅 目光 。
      english: Before leaving, she wrote a long post complaining that people today care too much about what others think.
    - words: 頭 一 日 打坐 ， 佢 成[seng4] 個 腦 都 係 嗰 篇 嘢 有 幾多 人 讚好 。
      english: Meditating on the first day, she could think of nothing but how many likes it had got.
    - words: 第二 日 ， 佢 開始 構思 落 山 之後 點樣 分享 自己 嘅 領悟 。
      english: On the second, she began planning how to share her insights afterwards.
    - words: 第 三 日 攞 返 部 電話 ， 佢 急不及待 咁[gam2] 打開 ， 發現 根本 冇 人 留意 到[dou2] 佢 消失 過 。
      english: On the third she got her phone back, rushed to switch it on and found that nobody had noticed she was gone.
    - words: 佢 話[waa6] ， 嗰 一 刻 佢 先 真正 睇破紅塵 。
      english: That, she says, was the moment she truly saw through the vanity of the world.

- id: mini-story-three-monks
  title: 三 個 和尚
  english: Everybody's job
  level: 3
  note: The saying 三個和尚冇水食 tells of monks who each wait for another to fetch the water. 卸膊, "to drop a shoulder", is to shirk.
  segments:
    - words: 阿傑 一 個 人 住 嗰陣 ， 間 屋 執 得 井井有條 。
      english: When Kit lived alone, he kept his flat in perfect order.
    - words: 後來 多 咗 兩 個 室友 ， 三 個 人 都 覺得 倒 垃圾 唔 係 自己 嘅 責任 。
      english: Then he gained two flatmates, and none of the three saw the rubbish as his responsibility.
    - words: 佢哋 達成 協議 ： 邊個 整 冧[lam3] 個 垃圾桶 上面 嗰 堆 嘢 ， 就 由 邊個 倒 。
      english: "They reached an agreement: whoever toppled the pile on the bin would take it out."
    - words: 為咗 卸膊 ， 三 個 人 小心翼翼 ， 將 啲 飯盒 疊 到[dou3] 成[seng4] 個 人 咁[gam3] 高 。
      english: To dodge the job, they stacked takeaway boxes with infinite care until the pile was as tall as a man.
    - words: 業主 上嚟 收租 ， 見 到[dou2] 目瞪口呆 ， 問 佢哋 係咪 讀 建築 嘅 。
      english: The landlord came for the rent, gaped, and asked whether they had studied architecture.
    - words: 講 完 佢 打 咗 個 乞嗤 ， 成[seng4] 座 塔 即刻 冧[lam3] 晒 。
      english: Then he sneezed, and down came the whole tower.
    - words: 三 個 人 不約而同 ， 將 個 垃圾袋 遞 咗 畀 佢 。
      english: As one, the three of them handed him a bin bag.

- id: mini-story-the-one-star-review
  title: 一 粒 星
  english: The one-star review
  level: 3
  note: 弄巧反拙 is when a clever move backfires. 因禍得福 is when bad luck turns out well.
  segments:
    - words: 有 個 網紅 去 一 間 糖水 舖 ， 暗示 只要 免費 招待 ， 就 會 幫手 宣傳 。
      english: An influencer visited a dessert shop and hinted that a free meal would earn it some publicity.
    - words: 八 十 歲 嘅 事頭婆 完全 唔 畀面 ， 照 收 佢 廿 八 蚊 。
      english: The eighty-year-old owner was unimpressed and charged him the usual twenty-eight dollars.
    - words: 佢 老羞成怒 ， 上網 畀 咗 一 粒 星 ， 仲 寫 咗 篇 劣評 。
      english: Stung, he went online, gave it one star and wrote a scathing review.
    - words: 「 裝修 五 十 年 不變 ， 芝麻糊 居然 仲 用 石磨 慢慢 磨 ， 老闆 對 名人 同 街坊 一視同仁 。 」
      english: "\"Decor unchanged in fifty years. Sesame soup still slowly ground on a stone mill. Owner treats celebrities just like the locals.\""
    - words: 點知 弄巧反拙 ， 網民 紛紛 留言 問 地址 ， 第二 日 條 人龍 排 到[dou3] 街尾 。
      english: It backfired. Readers flooded in to ask for the address, and next day the queue reached the end of the street.
    - words: 事頭婆 因禍得福 ， 索性 將 篇 劣評 過膠 ， 貼 喺 門口 最 當眼 嘅 位置 。
      english: Having done so well out of it, the owner had the review laminated and stuck in the most prominent spot by the door.

- id: mini-story-the-last-tram
  title: 尾班 電車
  english: The last tram
  level: 3
  note: Trams are nicknamed 叮叮 after their bells. A verb repeated around 一, as in 抹一抹, makes the action brief and casual.
  segments:
    - words: 阿強 揸 咗 三 十 年 電車 ， 長期 負責 去 筲箕灣 嘅 尾班車 。
      english: Keung drove trams for thirty years, mostly the last one of the night to Shau Kei Wan.
    - words: 有 個 讀 夜校 嘅 女仔 ， 晚晚 都 跑 到[dou3] 上氣唔接下氣 先 趕 到[dou3] 車站 。
      english: A girl from a night school used to come panting up to the stop every evening.
    - words: 佢 於是 養成 一 個 習慣 ： 去 到[dou3] 嗰個 站 ， 就 慢條斯理 咁[gam2] 抹 一 抹 塊 倒後鏡 。
      english: So he got into the habit of giving his mirror a leisurely wipe whenever he reached that stop.
    - words: 四 年 嚟 ， 兩 個 人 除咗 點頭 ， 從未 交談 。
      english: In four years they never exchanged more than a nod.
    - words: 多 年 之後 ， 佢 入院 做 心臟 手術 ， 緊張 到[dou3] 成[seng4] 晚 失眠 。
      english: Many years later he went into hospital for heart surgery, and lay awake all night with nerves.
    - words: 當值 嘅 護士長 早 就 夠鐘 收工 ， 但係 一直 留 喺 床 邊 ， 反覆 抹 同一 張 枱 。
      english: The senior nurse's shift was long over, but she stayed by his bed, wiping the same table again and again.
    - words: 佢 微笑 住 話[waa6] ： 「 唔 急 ， 我 等 你 瞓着 先 。 你 嗰 塊 鏡 ， 當年 都 唔 係 咁[gam3] 污糟 啫 。 」
      english: She smiled. "No hurry. I'll wait until you're asleep. That mirror of yours was never so very dirty either."

- id: mini-story-grandpas-will
  title: 爺爺 嘅 遺囑
  english: Grandpa's will
  level: 3
  note: 家和萬事興 says that everything prospers when a family gets on. 用心良苦 describes care that others only understand later.
  segments:
    - words: 爺爺 三 個 仔 為咗 生意 反目 ， 十 年 嚟 互不理睬 。
      english: Grandpa's three sons fell out over the business and didn't speak for ten years.
    - words: 爺爺 過身 之後 ， 律師 宣讀 遺囑 ， 話[waa6] 最 寶貴 嘅 遺產 放 咗 喺 銀行 保險箱 。
      english: After his death, the solicitor read out the will, which said that his most precious legacy was in a box at the bank.
    - words: 條件 係 三 兄弟 要 每 個 星期 一齊 飲茶 ， 維持 一 年 ， 任何 人 缺席 就 重新 計 過 。
      english: The condition was that the brothers have dim sum together every week for a year, starting again if anyone missed a week.
    - words: 起初 佢哋 各自 睇 報紙 ， 後來 開始 鬥嘴 ， 再 後來 竟然 爭 住 埋單 。
      english: At first they read their own newspapers. Then they began to bicker, and in time they were even fighting over the bill.
    - words: 一 年 期滿 ， 打開 個 保險箱 ， 入面 淨係 得 一 張 發黃 嘅 全家福 ， 背面 寫 住 「 家和萬事興 」 。
      english: When the year was up, the box held only a yellowed family photo, with "A family at peace will prosper" on the back.
    - words: 三 個 人 沉默 咗 好耐 ， 終於 明白 老人家 用心良苦 。
      english: They were silent for a long time, understanding at last what the old man had been about.
    - words: 大伯 抹 一 抹 眼角 ， 話[waa6] ： 「 我哋 中[zung3] 咗 老豆 計[gai2] 喇 。 下[haa6] 個 禮拜 ， 照舊 啦 。 」
      english: The eldest wiped the corner of his eye. "The old man's had us. Same time next week, then."

- id: mini-story-the-interpreter
  title: 雞同鴨講
  english: Lost in translation
  level: 3
  note: 雞同鴨講, "a chicken talking to a duck", describes people who can't understand each other. 打圓場 is to smooth things over.
  segments:
    - words: 我 第一 次 帶 法國 未婚夫 見 家長 ， 雙方 雞同鴨講 ， 全靠 我 做 傳譯 。
      english: When I first brought my French fiancé home, neither side understood a word, so everything went through me.
    - words: 爸爸 黑 起 塊 面 話[waa6] ： 「 做 畫家 收入 咁[gam3] 唔 穩定 ， 憑 咩 娶 我 個 女[neoi2] ？ 」
      english: Dad said sternly, "A painter has no steady income. What right has he to marry my daughter?"
    - words: 我 為咗 打圓場 ， 就 譯 做 ： 「 爸爸 好 欣賞 你 嘅 才華 。 」
      english: To keep the peace, I rendered this as "Dad greatly admires your talent."
    - words: 未婚夫 望 住 碟 鳳爪 話[waa6] 好 恐怖 ， 我 就 譯 做 ： 「 佢 好 仰慕 中國 文化 。 」
      english: My fiancé called the chicken feet horrifying, which became "He has great respect for Chinese culture."
    - words: 成[seng4] 餐 飯 氣氛 融洽 ， 我 暗暗 佩服 自己 隨機應變 。
      english: The meal went beautifully, and I was privately proud of my quick thinking.
    - words: 臨走 ， 爸爸 忽然 用 流利 嘅 法文 同 佢 講 ： 「 鳳爪 唔 食 唔緊要 ， 我 個 女[neoi2] 咁[gam3] 維護 你 ， 你 要 好好 珍惜 。 」
      english: As we left, Dad told him in fluent French, "Never mind the chicken feet. My daughter stands up for you, so treasure her."
    - words: 我 到[dou3] 嗰 日 先 知 ， 佢 後生 嗰陣 喺 法國 貨輪 做 過 八 年 海員 。
      english: That was how I learnt that he had spent eight years of his youth as a seaman on French cargo ships.

- id: mini-story-the-stock-tip
  title: 股神
  english: The stock market wizard
  level: 3
  note: 馬後炮, a move in Chinese chess, means being wise after the event. 無心插柳 describes success that you never aimed at.
  segments:
    - words: 舅父 自稱 股神 ， 每日 對 住 三 個 螢幕 分析 走勢 ， 買賣 幾 十 次 。
      english: My uncle calls himself a market wizard. He studies the trends on three screens and trades dozens of times a day.
    - words: 股市 升 ， 佢 話[waa6] 一早 預 咗 ； 股市 跌 ， 佢 都 話[waa6] 一早 預 咗 ， 總之 最 叻 馬後炮 。
      english: When the market rises he saw it coming, and when it falls he saw that coming too. He's a master of hindsight.
    - words: 舊年 團年飯 ， 佢 滔滔不絕 ， 取笑 婆婆 唔 識 理財 。
      english: At last year's New Year's Eve dinner he held forth at length, teasing Grandma for knowing nothing about money.
    - words: 婆婆 話[waa6] 自己 三 十 年 前 都 買 過 少少 股票 ， 不過 唔 識 點 賣 ， 就 一直 擺 喺度 。
      english: Grandma said she had bought a few shares thirty years ago, but didn't know how to sell them and had just left them.
    - words: 舅父 自告奮勇 幫 佢 查 ， 一 見 到[dou2] 個 結餘 ， 即刻 啞口無言 。
      english: My uncle volunteered to look them up, saw the balance and was struck dumb.
    - words: 婆婆 無心插柳 ， 賺 嘅 錢 多 過 佢 半世 嘅 成果 。
      english: Without even trying, Grandma had made more than he had in half a lifetime.
    - words: 佢 仲 好 謙虛 咁[gam2] 問 ： 「 咁[gam2] 你 幾時 得閒 教 我 呀[aa3] ？ 」
      english: "\"So when will you have time to teach me?\" she asked humbly."

- id: mini-story-the-perfect-speech
  title: 完美 嘅 演講
  english: The perfect speech
  level: 3
  note: 人算不如天算 says that the best plans are no match for chance.
  segments:
    - words: 校長 為咗 退休 前 最後 一 次 畢業禮 ， 花 咗 兩 個 月 寫 演講稿 。
      english: The head teacher spent two months writing a speech for his last graduation ceremony before retiring.
    - words: 份 稿 引經據典 ， 足足 十 八 頁 ， 預計 要 講 四 十 五 分鐘 。
      english: It was packed with classical quotations, ran to eighteen pages and was expected to last forty-five minutes.
    - words: 可惜 人算不如天算 ， 佢 一 上台 ， 一 陣 狂風 就 將 啲 紙 吹 到[dou3] 成[seng4] 個 操場 都 係 。
      english: But fate had other plans. As he took the stage, a gust of wind scattered the pages all over the playground.
    - words: 幾 百 個 學生 唔使 人 叫 ， 自動自覺 四圍 幫 佢 執 。
      english: Without being asked, hundreds of pupils ran about picking them up.
    - words: 校長 接 過 嗰 疊 亂 晒 次序 嘅 紙 ， 眼濕濕 咁[gam2] 話[waa6] ： 「 我 想 教 嘅 ， 你哋 已經 識 晒 。 我 講 完 喇 。 」
      english: He took the jumbled sheets and said, misty-eyed, "You already know all that I wanted to teach you. That's the end of my speech."
    - words: 直至 今日 ， 校友 仍然 公認 嗰 次 係 創校 以來 最 精彩 嘅 致辭 。
      english: To this day, former pupils agree that it was the finest address in the school's history.

- id: mini-story-the-upstairs-piano
  title: 樓上 嘅 琴聲
  english: The piano upstairs
  level: 3
  note: 將心比己 is to put yourself in someone else's place. 忍無可忍 is the point where you can bear no more.
  segments:
    - words: 樓上 每 晚 八 點 都 有 人 彈琴 ， 嚟嚟去去 都 係 同一 首 ， 而且 錯漏百出 。
      english: At eight every evening someone upstairs played the piano, always the same piece and riddled with mistakes.
    - words: 我 忍無可忍 ， 寫 咗 封 措辭 強硬 嘅 投訴 信 ， 親自 拎 上去 。
      english: When I could bear no more, I wrote a strongly worded complaint and took it up myself.
    - words: 開 門 嘅 係 一 位[wai2] 滿頭白髮 嘅 伯伯 ， 佢 後面 有 個 婆婆 坐 喺 輪椅 度 ， 眼神 呆滯 。
      english: A white-haired man opened the door. Behind him an old woman sat in a wheelchair, gazing at nothing.
    - words: 佢 連聲 道歉 ， 話[waa6] 太太 以前 係 鋼琴 老師 ， 而家 連 佢 都 唔 認得 。
      english: He apologised over and over. His wife had been a piano teacher, he said, and now she didn't even know him.
    - words: 「 但係 我 一 彈[taan4] 錯 ， 佢 就 會 叫 我 個 名 ， 鬧 我 冇 練習 。 」
      english: "\"But whenever I play a wrong note, she calls me by name and tells me off for not practising.\""
    - words: 我 將 封 信 揸 成[sing4] 一 團 ， 塞 返 入 褲袋 。
      english: I crumpled the letter and pushed it back into my pocket.
    - words: 自此 之後 ， 如果 邊 晚 佢 彈[taan4] 得 太 順 ， 我 反而 會 替 佢 擔心 。
      english: Ever since, it's the evenings when he plays too well that worry me.

- id: mini-story-the-feng-shui-master
  title: 風水 師傅
  english: The feng shui master
  level: 3
  note: 果然 says that things turned out just as predicted. 半信半疑 is to be only half convinced.
  segments:
    - words: 黃 老闆 間 公司 人才 不斷 流失 ， 佢 懷疑 係 風水 出 咗 問題 ， 就 重金 請[ceng2] 咗 位[wai2] 大師 嚟 。
      english: Staff kept leaving Mr Wong's firm. Suspecting bad feng shui, he hired a master at great expense.
    - words: 大師 捧 住 個 羅盤 行[haang4] 咗 一 個 圈 ， 期間 聽 到[dou2] 佢 鬧 咗 七 次 人 。
      english: The master made one circuit with his compass, during which he heard Mr Wong shout at people seven times.
    - words: 大師 話[waa6] ： 「 你 條 命 火 太 旺 ， 每 次 想 開口 之前 ， 必須 去 天台 餵 十 分鐘 金魚 。 」
      english: "\"There's too much fire in your destiny,\" he said. \"Whenever you're about to speak out, you must go and feed the goldfish on the roof for ten minutes.\""
    - words: 「 另外 ， 呢[ni1] 層 樓 入黑 之後 會 漏財 ， 六 點 半 一定 要 熄 燈 鎖 門 。 」
      english: "\"Also, this floor leaks wealth after dark. The lights must be off and the door locked by half past six.\""
    - words: 黃 老闆 半信半疑 咁[gam2] 照 做 ， 果然 成[seng4] 年 都 冇 人 辭職 ， 業績 仲 創 新高 。
      english: Half convinced, Mr Wong did as he was told. Sure enough, nobody resigned all year and results hit a record high.
    - words: 佢 逢 人 就 讚 風水 靈驗 ， 唯一 嘅 副作用 ， 係 啲 金魚 肥 到[dou3] 游 唔 郁 。
      english: He tells everyone how well feng shui works. The only side effect is that the goldfish are too fat to swim.

- id: mini-story-too-good-to-use
  title: 唔捨得 用
  english: Too good to use
  level: 3
  note: 珍而重之 is to treasure something with great care. 大步檻過, "to stride over it", is to come safely through a crisis.
  segments:
    - words: 外婆 有 套 陪嫁 嘅 茶具 ， 六 十 年 嚟 珍而重之 ， 話[waa6] 要 留 返 招待 貴賓 。
      english: For sixty years Grandma treasured the tea set from her dowry, saying that she was saving it for an honoured guest.
    - words: 仔女 結婚 、 孫仔 滿月 ， 佢 都 嫌 唔 夠 隆重 ， 始終 冇 拆開 過 。
      english: Neither her children's weddings nor her grandson's first-month feast was grand enough, and it stayed in its wrapping.
    - words: 舊年 佢 大病 一 場 ， 喺 深切治療部 瞓 咗 兩 個 星期 ， 總算 大步檻過 。
      english: Last year she fell gravely ill and spent two weeks in intensive care, but she pulled through.
    - words: 出院 之後 我 去 探 佢 ， 竟然 見 到[dou2] 佢 着[zoek3] 住 睡衣 ， 用 嗰 套 茶具 浸 梳打餅 食 。
      english: When I visited her back at home, I was amazed to find her in pyjamas, dunking crackers in one of those cups.
    - words: 我 好 詫異 ， 問 佢 係咪 有 咩 大人物 嚟 過 。
      english: Astonished, I asked whether someone important had called.
    - words: 佢 慢慢 呷 咗 啖 茶 ： 「 有 ， 我 囉 。 等 咗 六 十 年 ， 我 先 知 個 貴賓 係 邊個 。 」
      english: She took a slow sip. "Yes, me. It took me sixty years to work out who the honoured guest was."
