- id: reduplication-ngaan5-baak6-baak6
  title: 眼白白
  level: 3
  pattern: ABB
  literal: showing the whites of the eyes
  examples:
    - words: 爭 幾 步 ， 眼白白 睇 住 尾班車 開 走 。
      english: I was a few steps short, and could only watch the last train pull out.

- id: reduplication-ngaan5-gam1-gam1
  title: 眼甘甘
  level: 3
  pattern: ABB
  examples:
    - words: 隻 狗 眼甘甘 望 住 我 手 上面 隻 雞髀 。
      english: The dog couldn't take its eyes off the chicken leg in my hand.

- id: reduplication-hau2-faa1-faa1
  title: 口花花
  english: flirtatious; smooth-talking
  level: 3
  pattern: ABB
  literal: flowery mouth
  note: It is a criticism, usually of a man.
  examples:
    - words: 佢 對 住 女[neoi5] 同事 成日 口花花 ， 好 乞人憎 。
      english: He's forever chatting up the women at work. It's obnoxious.

- id: reduplication-hau2-heng1-heng1
  title: 口輕輕
  level: 3
  pattern: ABB
  literal: light mouth
  examples:
    - words: 做 唔 到[dou2] 就 唔好 口輕輕 應承 人 。
      english: Don't go making promises that you can't keep.

- id: reduplication-hau2-zat6-zat6
  title: 口窒窒
  level: 3
  pattern: ABB
  literal: blocked mouth
  examples:
    - words: 佢 一 講大話 就 口窒窒 ， 好 易 穿煲 。
      english: He stammers whenever he lies, so he's easily caught out.

- id: reduplication-ngaa4-caat3-caat3
  title: 牙擦擦
  level: 3
  pattern: ABB
  literal: teeth rubbing together
  examples:
    - words: 贏 咗 一 局 啫 ， 使唔使 咁[gam3] 牙擦擦 呀[aa3] ？
      english: You've only won one round. Do you have to be so cocky?

- id: reduplication-daam2-cou1-cou1
  title: 膽粗粗
  level: 3
  pattern: ABB
  literal: with a thick gall bladder
  note: The gall bladder is the seat of courage. Use it for trying something without much experience.
  examples:
    - words: 佢 乜 經驗 都 冇 ， 就 膽粗粗 辭職 創業 。
      english: With no experience at all, she took the plunge and quit to start a business.

- id: reduplication-mung2-sing6-sing6
  title: 懵盛盛
  level: 3
  pattern: ABB
  examples:
    - words: 我 懵盛盛 搭 錯 車 ， 去 到[dou3] 總站 先 發覺 。
      english: I absent-mindedly took the wrong bus and didn't notice until the terminus.

- id: reduplication-daai6-naa4-naa4
  title: 大拿拿
  level: 3
  pattern: ABB
  note: It goes just before an amount of money.
  examples:
    - words: 大拿拿 三 萬 蚊 按金 ， 點 可以 唔 攞 收據 ？
      english: A whopping thirty thousand dollars as a deposit, and you didn't get a receipt?

- id: reduplication-saang1-ngau1-ngau1
  title: 生勾勾
  level: 3
  pattern: ABB
  examples:
    - words: 啲 蝦 生勾勾 ， 仲 喺 個 膠袋 度 跳 緊 。
      english: The prawns are alive and kicking, still jumping about in the bag.

- id: reduplication-gu1-ling1-ling1
  title: 孤零零
  level: 3
  pattern: ABB
  note: 零 is normally ling4, but it goes high here.
  examples:
    - words: 啲 仔女 全部 搬 走 晒 ， 剩 返 佢 孤零零 一 個 。
      english: Her children have all moved away, leaving her all on her own.

- id: reduplication-gaa2-sing1-sing1
  title: 假惺惺
  level: 3
  pattern: ABB
  examples:
    - words: 明明 係 你 投訴 我 ， 唔使 假惺惺 嚟 安慰 我 。
      english: You're the one who reported me, so spare me the fake sympathy.

- id: reduplication-saan2-sau1-sau1
  title: 散修修
  level: 3
  pattern: ABB
  examples:
    - words: 份 報告 寫 得 散修修 ， 完全 睇 唔 到[dou2] 重點 。
      english: The report is all over the place. I can't see the point of it at all.

- id: reduplication-caai4-waa1-waa1
  title: 柴娃娃
  level: 3
  pattern: ABB
  note: It describes a group doing something for fun, without much planning.
  examples:
    - words: 我哋 當初 柴娃娃 組 樂隊 ， 估唔到 玩 足 十 年 。
      english: We started the band for a laugh and never thought we'd last ten years.

- id: reduplication-do1-do1-seng1
  title: 多多聲
  level: 3
  pattern: AAB
  note: It ends a comparison made with 過.
  examples:
    - words: 街市 啲 菜 新鮮 過 超市 多多聲 。
      english: The vegetables at the wet market are miles fresher than the supermarket's.

- id: reduplication-haan4-haan2-dei2
  title: 閒閒哋
  level: 3
  pattern: AAB
  note: It goes before a large amount. The second 閒 rises to haan2.
  examples:
    - words: 而家 擺酒 ， 閒閒哋 都 要 幾 十 萬 。
      english: A wedding banquet easily costs a few hundred thousand these days.

- id: reduplication-gaa2-gaa2-dei2
  title: 假假哋
  level: 3
  pattern: AAB
  literal: even if a bit fake
  note: It claims some respect for a status, however modest.
  examples:
    - words: 我 假假哋 都 讀 過 會計 ， 呢[ni1] 條 數[sou3] 難 唔 到[dou2] 我 。
      english: I did study accounting, after all. These figures won't beat me.

- id: reduplication-maang1-maang1-gan2
  title: 掹掹緊
  level: 3
  pattern: AAB
  literal: pulled taut
  note: It is used of money and time.
  examples:
    - words: 供 完 樓 ， 交 埋 學費 ， 個個 月 都 掹掹緊 。
      english: After the mortgage and the school fees, money's tight every month.

- id: reduplication-ngai4-ngai4-fu4
  title: 危危乎
  level: 3
  pattern: AAB
  examples:
    - words: 打 完 風 ， 個 招牌 危危乎 ， 隨時 會 跌 落嚟 。
      english: Since the typhoon that signboard's been hanging by a thread. It could fall at any time.

- id: reduplication-kam4-kam2-ceng1
  title: 擒擒青
  level: 3
  pattern: AAB
  note: The second 擒 rises to kam2.
  examples:
    - words: 唔好 擒擒青 簽約 ， 睇 清楚 啲 條款 先 。
      english: Don't rush into signing. Read the terms properly first.

- id: reduplication-lo1-lo1-lyun1
  title: 囉囉攣
  level: 3
  pattern: AAB
  examples:
    - words: 驗身 報告 一 日 未 出 ， 我 個 心 都 囉囉攣 。
      english: I'll be on tenterhooks until the results of my check-up come back.

- id: reduplication-sei2-sei2-hei3
  title: 死死氣
  level: 3
  pattern: AAB
  literal: with dead breath
  note: People also say 死死地氣.
  examples:
    - words: 佢 拗 唔 過 老婆 ， 唯有 死死氣 認錯 。
      english: He couldn't win the argument with his wife, so he grudgingly admitted he was wrong.

- id: reduplication-zaat3-zaat3-tiu3
  title: 扎扎跳
  level: 3
  pattern: AAB
  examples:
    - words: 個 客 臨時 取消 訂單 ， 老細 激 到[dou3] 扎扎跳 。
      english: The client cancelled the order at the last minute, and the boss was hopping mad.

- id: reduplication-jam1-jam1-siu3
  title: 陰陰笑
  level: 3
  pattern: AAB
  literal: shady smile
  note: People also say 陰陰嘴笑.
  examples:
    - words: 睇 佢 喺度 陰陰笑 ， 肯定 有 古怪 。
      english: Look at him smirking. He must be up to something.

- id: reduplication-zak1-zak1-bok3
  title: 側側膊
  level: 3
  pattern: AAB
  literal: to tilt a shoulder
  note: 'The full saying rhymes: 側側膊，唔多覺, "tilt a shoulder and nobody much notices".'
  examples:
    - words: 咁[gam3] 大 個 漏洞 ， 你 以為 側側膊 就 可以 過關 ？
      english: With a hole that big in it, did you think you could just slip it past them?

- id: reduplication-laan5-laan5-haan4
  title: 懶懶閒
  level: 3
  pattern: AAB
  examples:
    - words: 下[haa6] 個 禮拜 就 截止 ， 你 仲 懶懶閒 ？
      english: The deadline's next week, and you're still taking it easy?

- id: reduplication-zaa3-zaa3-dai3
  title: 詐詐諦
  level: 3
  pattern: AAB
  examples:
    - words: 一 到[dou3] 埋單 ， 佢 就 詐詐諦 去 洗手間 。
      english: Whenever the bill comes, he makes out that he needs the loo.

- id: reduplication-daam6-daam6-juk6
  title: 啖啖肉
  level: 3
  pattern: AAB
  literal: meat in every bite
  note: It also describes easy profits, or a book with no padding.
  examples:
    - words: 呢[ni1] 條 石斑 冇乜 骨 ， 啖啖肉 。
      english: This grouper has hardly any bones. Every bite is meat.

- id: reduplication-mau6-mau6-jin4
  title: 貿貿然
  level: 3
  pattern: AAB
  examples:
    - words: 未 核實 對方 身份 ， 千祈 唔好 貿貿然 過數 。
      english: Whatever you do, don't transfer money before you've checked who you're dealing with.

- id: reduplication-si1-si1-jin4
  title: 施施然
  level: 3
  pattern: AAB
  note: It usually criticises someone who ought to be hurrying.
  examples:
    - words: 個 會[wui2] 開 咗 一半 ， 佢 先 施施然 行[haang4] 入嚟 。
      english: The meeting was half over before he came strolling in.

- id: reduplication-on1-on1-lok6-lok6
  title: 安安樂樂
  level: 3
  pattern: AABB
  examples:
    - words: 捱 咗 幾 十 年 ， 都 係 想 安安樂樂 退休 啫 。
      english: After decades of hard work, all I want is to retire in peace.

- id: reduplication-po4-po4-maa1-maa1
  title: 婆婆媽媽
  level: 3
  pattern: AABB
  literal: like grannies and mothers
  note: Both 婆 are low here, unlike those in 婆婆 po4 po2, "grandmother".
  examples:
    - words: 決定 咗 就 去 做 ， 唔好 再 婆婆媽媽 。
      english: Once you've decided, get on with it and stop dithering.

- id: reduplication-ngam4-ngam4-cam4-cam4
  title: 吟吟沉沉
  level: 3
  pattern: AABB
  examples:
    - words: 我 唔記得 熄 燈 啫 ， 佢 就 吟吟沉沉 講 咗 成[seng4] 晚 。
      english: All I did was leave a light on, and he went on about it all evening.

- id: reduplication-sau1-sau1-maai4-maai4
  title: 收收埋埋
  level: 3
  pattern: AABB
  examples:
    - words: 有 心事 就 講 出嚟 ， 唔好 收收埋埋 。
      english: If something's on your mind, say so. Don't bottle it up.

- id: reduplication-lak1-lak1-kak1-kak1
  title: 甩甩咳咳
  level: 3
  pattern: AABB
  note: "The characters only suggest the sound: each syllable ends in -k."
  examples:
    - words: 我 初初 講 廣東話 甩甩咳咳 ， 而家 流利 好多 喇 。
      english: My Cantonese was very halting at first, but it's much more fluent now.

- id: reduplication-lung1-lung1-laa3-laa3
  title: 窿窿罅罅
  level: 3
  pattern: AABB
  literal: holes and cracks
  examples:
    - words: 年尾 大掃除 ， 窿窿罅罅 都 要 抹 乾淨 。
      english: In the big clean before New Year, every nook and cranny gets wiped.

- id: reduplication-haang4-haang4-kei5-kei5
  title: 行行企企
  level: 3
  pattern: AABB
  literal: walking and standing
  examples:
    - words: 你 以為 做 保安 淨係 行行企企 ？ 責任 好 大 㗎 。
      english: You think security guards just stand around? It's a big responsibility.

- id: reduplication-zi1-zi1-zing2-zing2
  title: 姿姿整整
  level: 3
  pattern: AABB
  examples:
    - words: 落街 買 份 報紙 啫 ， 使乜 姿姿整整 呀[aa3] ？
      english: You're only popping out for a paper. Why all the preening?

- id: reduplication-daai6-daai6-waa6-waa6
  title: 大大話話
  level: 3
  pattern: AABB
  note: It introduces a figure that is larger than you might think. It has nothing to do with 大話, "a lie".
  examples:
    - words: 我哋 做 街坊 大大話話 都 三 十 年 喇 。
      english: We must have been neighbours for a good thirty years.

- id: reduplication-hou2-hou2-tai2-tai2
  title: 好好睇睇
  level: 3
  pattern: AABB
  note: It is about doing things so that nobody loses face.
  examples:
    - words: 得 一 個 女[neoi2] ， 個 婚禮 梗係 要 搞 得 好好睇睇 。
      english: She's our only daughter, so of course the wedding has to be done in style.

- id: reduplication-sing2-sing2-ding6-ding6
  title: 醒醒定定
  level: 3
  pattern: AABB
  literal: alert and steady
  note: An older or more senior person says it before you face a test.
  examples:
    - words: 試用期 呢[ni1] 三 個 月 ， 你 醒醒定定 呀[aa3] 。
      english: Keep your wits about you during these three months of probation.

- id: reduplication-daan1-daan1-daa2-daa2
  title: 單單打打
  level: 3
  pattern: AABB
  examples:
    - words: 有 咩 不滿 就 直接 講 ， 唔使 單單打打 。
      english: If you've got a complaint, come out with it. There's no need for snide remarks.

- id: reduplication-dau1-dau1-zyun3-zyun3
  title: 兜兜轉轉
  level: 3
  pattern: AABB
  literal: circling and turning
  examples:
    - words: 兜兜轉轉 十 幾 年 ， 佢 最後 都 係 做 返 老本行 。
      english: After more than ten years of twists and turns, he ended up back in his old trade.

- id: reduplication-tyun5-tyun5-zuk6-zuk6
  title: 斷斷續續
  level: 3
  pattern: AABB
  literal: breaking and continuing
  examples:
    - words: 我 斷斷續續 學 咗 五 年 書法 。
      english: I've been learning calligraphy on and off for five years.

- id: reduplication-luk6-luk6-zuk6-zuk6
  title: 陸陸續續
  level: 3
  pattern: AABB
  examples:
    - words: 嘉賓 陸陸續續 到場 ， 典禮 就嚟 開始 。
      english: The guests are trickling in, and the ceremony is about to begin.

- id: reduplication-mat6-mat6-maa4-maa4
  title: 密密麻麻
  level: 3
  pattern: AABB
  examples:
    - words: 份 保單 啲 字 密密麻麻 ， 邊個 有 耐性 睇 晒 ？
      english: The insurance policy is a mass of tiny print. Who has the patience to read it all?

- id: reduplication-hau2-hau2-seng1-seng1
  title: 口口聲聲
  level: 3
  pattern: AABB
  note: It implies that the person's actions say otherwise.
  examples:
    - words: 你 口口聲聲 話[waa6] 支持 環保 ， 又 日日 用 即棄 餐具 。
      english: You keep saying you care about the environment, yet you use disposable cutlery every day.

- id: reduplication-m4-seng1-m4-seng1
  title: 唔聲唔聲
  level: 3
  pattern: ABAB
  literal: no sound, no sound
  note: "The full saying rhymes: 唔聲唔聲，嚇你一驚. It is said when a quiet person springs a surprise."
  examples:
    - words: 佢 唔聲唔聲 ， 原來 已經 考 到[dou2] 律師 牌 。
      english: She never said a word, and it turns out she's qualified as a lawyer.

- id: reduplication-zau6-zyu6-zau6-zyu6
  title: 就住就住
  level: 3
  pattern: ABAB
  examples:
    - words: 扭 親 條 腰 之後 ， 做 乜 都 要 就住就住 。
      english: Since I put my back out, I've had to go carefully with everything.

- id: reduplication-zing2-haa5-zing2-haa5
  title: 整下整下
  level: 3
  pattern: ABAB
  note: Other verbs take 下 in the same way for a change that creeps up while you are doing something.
  examples:
    - words: 本來 係 興趣 ， 整下整下 變 咗 正職 。
      english: It began as a hobby, and somehow it turned into my full-time job.

- id: reduplication-gat6-haa5-gat6-haa5
  title: 趷下趷下
  level: 3
  pattern: ABAB
  examples:
    - words: 跑 完 馬拉松 ， 佢 行路 趷下趷下 。
      english: He's been hobbling about since the marathon.

- id: reduplication-sap6-haa5-sap6-haa5
  title: 拾下拾下
  level: 3
  pattern: ABAB
  note: It is fine about yourself, but insulting about the person you are talking to.
  examples:
    - words: 啱啱 入行 嗰陣 我 拾下拾下 ， 全靠 前輩 提點 。
      english: I was clueless when I started out, and relied on the old hands to put me right.

- id: reduplication-jam1-di1-jam1-di1
  title: 陰啲陰啲
  level: 3
  pattern: ABAB
  examples:
    - words: 間 餐廳 陰啲陰啲 咁[gam2] 加價 ， 一 年 貴 咗 兩 成[sing4] 。
      english: That restaurant has been sneaking its prices up. They've risen twenty per cent in a year.
