- id: dialogue-rent-or-buy
  title: 買樓 定 租樓 ？
  english: To buy or to rent?
  level: 3
  topic: opinions
  note: Buying a first home is 上車, "getting on the bus". 話就係咁話 accepts a point just before you argue against it.
  segments:
    - speaker: A
      words: 我 阿媽 又 催 我 上車 ， 話[waa6] 交租 等於 幫 人 供樓 。
      english: Mum's on at me again to get on the property ladder. She says paying rent is paying someone else's mortgage.
    - speaker: B
      words: 上[soeng6] 一 代 靠 買樓 致富 ， 自然 咁[gam2] 諗 。 但係 樓價 唔 係 淨係 會 升 㗎 。
      english: Her generation got rich on property, so naturally she thinks that. But prices don't only go up.
    - speaker: A
      words: 話[waa6] 就 係 咁[gam2] 話[waa6] ， 有 自己 嘅 物業 ， 始終 多 份 安全感 ， 唔使 隔 兩 年 就 搬 一 次 。
      english: That's all very well, but owning a place does give you security, and you needn't move every other year.
    - speaker: B
      words: 代價 係 孭 三 十 年 按揭 喎 。 利息 一 加 ， 或者 一 失業 ， 你 就 冇 晒 退路 。
      english: The price is a thirty-year mortgage. If rates rise or you lose your job, you've no way out.
    - speaker: A
      words: 但係 到[dou3] 退休 冇 收入 ， 仲 要 交租 ， 咪[mai6] 仲 徬徨 ？
      english: But wouldn't it be more frightening to be retired, with no income and rent still to pay?
    - speaker: B
      words: 我 將 筆 首期 分散 投資 ， 長遠 回報 未必 差 過 磚頭 ， 而且 靈活 得 多 。
      english: I've spread my deposit money across investments. In the long run they may do as well as bricks and mortar, and they're far more flexible.
    - speaker: A
      words: 前提 係 你 夠 自律 。 我 有 錢 喺 手 ， 一早 攞 咗 去 旅行 啦 。
      english: That assumes you're disciplined. If I had the cash, I'd have spent it on holidays long ago.
    - speaker: B
      words: 咁[gam2] 又 係 。 講到底 都 係 因人而異 ， 最 緊要 量力而為 。
      english: Fair point. In the end it depends on the person, and the main thing is to stay within your means.
    - speaker: A
      words: 其實 我哋 拗 嚟 做咩 呢[ne1] ？ 我 嘅 存款 連 個 車位 都 買 唔 起 。
      english: Why are we even arguing? My savings wouldn't buy a parking space.

- id: dialogue-the-starting-line
  title: 贏在起跑線
  english: Winning at the starting line
  level: 3
  topic: opinions
  note: 贏在起跑線 is the belief that children must get ahead from the very start. Pushy parents are 怪獸家長, "monster parents".
  segments:
    - speaker: A
      words: 我 幫 個 女[neoi2] 報 咗 鋼琴 、 芭蕾舞 同 法文 ， 仲 考慮 緊 加 劍擊 。
      english: I've signed my daughter up for piano, ballet and French, and I'm thinking of adding fencing.
    - speaker: B
      words: 佢 先 讀 幼稚園 咋 喎 ， 個 時間表 密 過 我 。 你 唔 驚 變 咗 怪獸家長 咩 ？
      english: She's only at kindergarten and her timetable's fuller than mine. Aren't you afraid of turning into a pushy parent?
    - speaker: A
      words: 我 都 唔 想 ， 但係 身不由己 呀[aa3] 。 名校 面試 ， 個個 都 有 成[seng4] 疊 證書 。
      english: I don't like it, but I've no choice. At the top schools' interviews, every child has a stack of certificates.
    - speaker: B
      words: 人生 係 馬拉松 ， 唔 係 短跑 。 太 早 催谷 ， 反而 扼殺 咗 佢 嘅 好奇心 。
      english: Life's a marathon, not a sprint. Push her too early and you'll only kill her curiosity.
    - speaker: A
      words: 道理 我 都 識 講 。 不過 唔 畀 佢 接觸 ， 又 點 知 佢 有 咩 天分 呢[ne1] ？
      english: I know the theory. But if she never tries things, how will we know where her talents lie?
    - speaker: B
      words: 接觸 同 強迫 係 兩回事 。 小朋友 都 需要 發吽哣 ， 先 培養 到[dou2] 想像力 。
      english: Trying and being forced are two different things. Children need time to daydream if they're to develop any imagination.
    - speaker: A
      words: 我 只係 怕 佢 將來 埋怨 我 冇 盡力 。
      english: I'm just afraid that one day she'll blame me for not doing my best.
    - speaker: B
      words: 童年 得 一 次 咋 。 你 有冇 問 過 佢 自己 最 享受 邊 樣[joeng6] ？
      english: She only gets one childhood. Have you asked her what she enjoys most?
    - speaker: A
      words: 問 過 。 佢 話[waa6] 最 鍾意 搭 車 去 上堂 嗰陣 ， 因為 可以 挨 住 我 。
      english: I have. She said the rides between lessons, because she can snuggle up to me.
    - speaker: B
      words: 咁[gam2] 答案 咪[mai6] 好 明顯 囉 。
      english: Well, there's your answer.

- id: dialogue-lazy-pronunciation
  title: 懶音 係咪 錯 ？
  english: Is lazy pronunciation wrong?
  level: 3
  topic: opinions
  note: 懶音 covers changes such as saying lei5 for 你 nei5 and o5 for 我 ngo5. You will hear both everywhere, but reading exams expect the traditional sounds.
  segments:
    - speaker: A
      words: 而家 連 電視 主持 都 滿口 懶音 ， 聽 到[dou3] 我 周身 唔 自在 。
      english: Even television presenters are full of lazy pronunciation these days. It makes me squirm.
    - speaker: B
      words: 語言 本身 就 不斷 演變 。 大多數 人 都 咁[gam2] 讀 ， 咪[mai6] 約定俗成 囉 。
      english: Language is always evolving. If most people say it that way, it becomes the norm.
    - speaker: A
      words: 但係 啲 聲母 韻尾 混淆 晒 ， 同音字 越嚟越 多 ， 好 容易 引起 誤會 。
      english: But once the initial and final sounds get muddled, more and more words sound alike, and that invites misunderstanding.
    - speaker: B
      words: 有 上文下理 吖嘛 。 你 今日 覺得 標準 嘅 讀音 ， 古人 聽 落 一樣 唔 正宗 。
      english: That's what context is for. What you think of as standard would sound just as wrong to people centuries ago.
    - speaker: A
      words: 照 你 咁[gam2] 講 ， 咪[mai6] 即係 乜 都 冇 對錯 ？ 咁[gam2] 老師 仲 點 教 ？
      english: By that logic, nothing is right or wrong. How is a teacher supposed to teach?
    - speaker: B
      words: 我 認為 要 睇 場合 。 朗誦 、 報 新聞 應該 嚴謹 ， 日常 傾偈 就 無謂 吹毛求疵 。
      english: I think it depends on the occasion. Recitals and newsreading should be precise, but there's no point nitpicking in everyday chat.
    - speaker: A
      words: 呢[ni1] 點 我 同意 。 我 只係 擔心 下[haa6] 一 代 唔 重視 自己 嘅 母語 。
      english: I agree with that. I just worry that the next generation won't value its mother tongue.
    - speaker: B
      words: 一 開口 就 畀 人 批評 ， 佢哋 就 更加 唔 想 講 。 有 人 講 ， 先 有得 傳承 。
      english: If they're criticised whenever they open their mouths, they'll want to speak it even less. It only gets passed on if people use it.
    - speaker: A
      words: 好 ， 算 你 有 道理 。 以後 我 多 啲 鼓勵 ， 少 啲 挑剔 啦 。
      english: All right, you have a point. From now on I'll encourage more and find fault less.

- id: dialogue-an-old-shop-closes
  title: 老字號 結業
  english: An old shop closes down
  level: 3
  topic: opinions
  note: 人情味 is the warmth between people who know each other, and is what everyone says they miss about old shops. 針冇兩頭利 means that you can't have it both ways.
  segments:
    - speaker: A
      words: 街口 間 冰室 做 到[dou3] 月底 就 結業 ， 六 十 年 老字號 ， 真係 唏噓 。
      english: The café on the corner closes at the end of the month, after sixty years. It's so sad.
    - speaker: B
      words: 難怪 今朝 大排長龍 啦 。 講 句 唔 好聽 ， 平時 有 咁[gam3] 多 人 幫襯 ， 就 唔使 執笠 啦 。
      english: So that's why there was such a queue this morning. To be blunt, if it had that many customers normally it wouldn't be closing.
    - speaker: A
      words: 唔 關 生意 事 ， 係 成[seng4] 區 要 重建 。 再 咁[gam2] 落去 ， 周圍 都 係 千篇一律 嘅 連鎖店 。
      english: It's not about trade. The whole area's being redeveloped. At this rate there'll be nothing but identical chain shops.
    - speaker: B
      words: 不過 嗰度 啲 唐樓 日久失修 ， 長者 日日 爬 七 層 樓梯 ， 佢哋 恨 搬 好耐 喇 。
      english: But the tenements there are falling apart. The elderly residents climb seven floors a day and have been longing to move.
    - speaker: A
      words: 我 唔 係 反對 發展 ， 但係 點解 唔 可以 翻新 ， 保留 返 個 社區 呢[ne1] ？
      english: I'm not against development, but why not renovate and keep the community together?
    - speaker: B
      words: 保育 都 要 成本 㗎 ， 邊個 承擔 呢[ne1] ？ 針冇兩頭利 呀[aa3] 。
      english: Conservation costs money too, and who's going to bear it? You can't have it both ways.
    - speaker: A
      words: 有啲 價值 冇得 用 錢 衡量 。 老闆 記得 每 個 街坊 嘅 口味 ， 呢[ni1] 種 人情味 ， 商場 邊度 有 ？
      english: Some things can't be measured in money. The owner remembers what every regular likes. Where do you find that warmth in a shopping centre?
    - speaker: B
      words: 呢[ni1] 層 我 唔 否認 。 與其 等 到[dou3] 消失 先 嚟 懷念 ， 不如 平時 多 啲 支持 小店 。
      english: I don't deny that. Rather than mourning small shops once they've gone, we should support them while they're here.
    - speaker: A
      words: 咁[gam2] 今日 唔好 去 趁墟 喇 ， 去 隔籬 街 間 冇 人 排隊 嘅 粥 舖 啦 。
      english: Then let's not join the crowd today. Let's go to the congee shop in the next street, where nobody's queuing.

- id: dialogue-will-ai-take-our-jobs
  title: 人工智能 搶 飯碗 ？
  english: Will AI take our jobs?
  level: 3
  topic: opinions
  note: Your 飯碗, "rice bowl", is your livelihood. 我又唔係咁睇 disagrees without sounding sharp, thanks to the 又.
  segments:
    - speaker: A
      words: 我 做 一 日 嘅 翻譯 ， 人工智能 十 秒 就 搞掂 。 我 個 飯碗 遲早 不保 。
      english: AI does in ten seconds what takes me a day to translate. Sooner or later I'll be out of a job.
    - speaker: B
      words: 我 又 唔 係 咁[gam2] 睇 。 當年 發明 計數機 ， 會計師 都 冇 畀 人 淘汰 啦 。
      english: I don't quite see it that way. When calculators were invented, accountants didn't die out.
    - speaker: A
      words: 兩 樣[joeng6] 嘢 唔 可以 相提並論 。 今次 佢 取代 嘅 係 思考 同 創作 喎 。
      english: You can't compare the two. This time it's replacing thinking and creativity.
    - speaker: B
      words: 佢 效率 係 高 ， 但係 錯 都 錯 得 好 有 自信 ， 始終 要 有 專業 人士 把關 。
      english: It's efficient, granted, but it's confident even when it's wrong. It still needs a professional to check it.
    - speaker: A
      words: 問題 係 以前 要 十 個 人 ， 而家 一 個 就 夠 。 新人 連 入行 累積 經驗 嘅 機會 都 冇 。
      english: The trouble is that one person can now do the work of ten. Newcomers don't even get the chance to start and build up experience.
    - speaker: B
      words: 呢個 的確 係 隱憂 ， 企業 唔 可以 淨係 顧 眼前 利益 ， 唔 做 培訓 。
      english: That is a real worry. Firms can't just chase short-term gains and give up on training.
    - speaker: A
      words: 咁[gam2] 我哋 呢啲 中年人 可以 點 ？ 轉行 又 談何容易 。
      english: So what can middle-aged people like us do? Changing careers is easier said than done.
    - speaker: B
      words: 科技 嘅 趨勢 擋 唔 到[dou2] ， 唯有 當[dong3] 佢 係 工具 ， 做 佢 做 唔 到[dou2] 嘅 嘢 。
      english: You can't hold back technology. All you can do is treat it as a tool and do what it can't.
    - speaker: A
      words: 例如 呢[ne1] ？
      english: Such as?
    - speaker: B
      words: 例如 個 客 話[waa6] 「 你 自由 發揮 」 嗰陣 ， 估 到[dou2] 佢 其實 想 點 。
      english: Such as working out what a client really wants when they say "just use your imagination".

- id: dialogue-caring-for-dad
  title: 邊個 照顧 爸爸 ？
  english: Who will look after Dad?
  level: 3
  topic: family
  note: 孝順, devotion to one's parents, weighs heavily in decisions like this. 老人院 is the everyday word for a care home and 安老院 the polite one.
  segments:
    - speaker: A
      words: 阿哥 ， 爸爸 今個 月 第二 次 唔記得 熄火 。 醫生 評估 過 ， 話[waa6] 係 早期 腦退化 。
      english: Dad's left the cooker on for the second time this month. The doctor's assessed him and says it's early dementia.
    - speaker: B
      words: 我 都 有 心理 準備 。 佢 唔 適合 再 獨居 ， 係咪 時候 物色 間 安老院 呢[ne1] ？
      english: I'd been bracing myself for that. He shouldn't live alone any more. Is it time to look for a care home?
    - speaker: A
      words: 佢 辛苦 一世 湊 大 我哋 ， 送 佢 入去 ， 我 過 唔 到[dou2] 自己 嗰 關 。
      english: He worked hard all his life to bring us up. I couldn't live with myself if we put him in one.
    - speaker: B
      words: 孝順 唔 等於 要 犧牲 晒 自己 。 你 全職 返工 又 要 湊 仔 ， 遲早 會 捱 壞 身體 。
      english: Being a good daughter doesn't mean sacrificing everything. With a full-time job and a son to look after, you'll ruin your health.
    - speaker: A
      words: 但係 去 到[dou3] 陌生 環境 ， 我 怕 佢 病情 惡化 得 仲 快 。
      english: But I'm afraid he'd decline even faster in unfamiliar surroundings.
    - speaker: B
      words: 咁[gam2] 折衷 啦 ： 日頭 去 日間 護理 中心 ， 夜晚 我哋 輪流 陪 ， 開支 我 包 。
      english: "Let's compromise, then: a day care centre in the daytime, and we take turns in the evenings. I'll cover the costs."
    - speaker: A
      words: 錢 係 其次 ， 我 最 需要 嘅 係 有 人 分擔 。 呢[ni1] 半 年 我 真係 好 大 壓力 。
      english: The money's secondary. What I need most is someone to share the load. These six months have been a real strain.
    - speaker: B
      words: 對唔住 ， 我 一直 用 工作 做 藉口 ， 忽略 咗 你 嘅 感受 。
      english: I'm sorry. I kept using work as an excuse and didn't think about how you felt.
    - speaker: A
      words: 算 啦 。 趁 爸爸 仲 清醒 ， 我哋 應該 問 下[haa5] 佢 本人 嘅 意願 。
      english: It's all right. While Dad's mind is still clear, we should ask what he wants himself.
    - speaker: B
      words: 啱 ， 要 尊重 佢 。 星期日 飲茶 嗰陣 ， 由 我 開口 啦 。
      english: Yes, we owe him that respect. I'll bring it up over dim sum on Sunday.

- id: dialogue-doing-without-plastic
  title: 走塑 有冇 用 ？
  english: Does giving up plastic help?
  level: 3
  topic: opinions
  note: "走塑 is built like 走冰 and 走甜 on a drinks order: it means \"without the plastic\"."
  segments:
    - speaker: A
      words: 買 個 外賣 都 自備 飯盒 同 餐具 ， 你 唔 嫌 麻煩 㗎[gaa4] ？
      english: You bring your own box and cutlery even for a takeaway? Isn't it a bother?
    - speaker: B
      words: 慣 咗 就 冇 嘢 。 即棄 塑膠 用 十 分鐘 ， 喺 堆填區 幾 百 年 都 分解 唔 到[dou2] 。
      english: Not once you're used to it. Disposable plastic gets used for ten minutes and then sits in landfill for centuries.
    - speaker: A
      words: 恕我直言 ， 你 慳 嗰 支 飲管 只係 杯水車薪 。 超市 連 條 香蕉 都 包 三 層 啦 。
      english: Forgive my bluntness, but the straw you save is a drop in the ocean. Supermarkets wrap even a banana in three layers.
    - speaker: B
      words: 商家 都 係 迎合 消費者 啫 。 要 夠 多 人 抗拒 過度 包裝 ， 佢哋 先 有 動力 改變 。
      english: Businesses only follow their customers. They'll have a reason to change when enough people reject excess packaging.
    - speaker: A
      words: 但係 環保 產品 普遍 貴 啲 ， 基層 家庭 未必 有得 揀 。
      english: But green products tend to cost more, and poorer families may not have the choice.
    - speaker: B
      words: 所以 重點 唔 係 買 乜 ， 而 係 買 少 啲 。 源頭 減廢 ， 實際 過 回收 好多 。
      english: That's why the point isn't what you buy, but buying less. Cutting waste at source does far more than recycling.
    - speaker: A
      words: 咁[gam2] 講 ， 我 阿婆 一 個 膠袋 用 足 十 年 ， 咪[mai6] 係 環保 先鋒 ？
      english: In that case, wasn't my gran a green pioneer, using one plastic bag for ten years?
    - speaker: B
      words: 絕對 係 。 老一輩 叫 呢啲 做 慳儉 ， 我哋 只不過 換 咗 個 時髦 啲 嘅 名 。
      english: Absolutely. Her generation called it thrift. We've just given it a trendier name.
    - speaker: A
      words: 好 啦 ， 積少成多 ， 我 聽日 開始 帶 水樽 。
      english: All right, every little helps. I'll bring a water bottle from tomorrow.
    - speaker: B
      words: 用 屋企 現成 嗰個 好 喇 ， 唔好 又 走 去 買 個 新 嘅 呀[aa3] 。
      english: Use the one you've already got at home. Don't go and buy a new one.
