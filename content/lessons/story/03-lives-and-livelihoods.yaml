- id: story-guess-who-this-is
  title: 估 下[haa5] 我 係 邊個
  english: Guess who this is
  level: 3
  note: 估下我係邊個 is the opening line of a common telephone scam. 將計就計 means to turn someone's trick against them.
  segments:
    - words: 八 十 二 歲 嘅 何 婆婆 獨居 多 年 ， 屋企 個 電話 難得 響 一 次 。
      english: Mrs Ho, who was eighty-two, had lived alone for years, and her telephone seldom rang.
    - words: 嗰 日 晏晝 ， 有 把 陌生 嘅 男人 聲 問 佢 ： 「 嫲嫲 ， 估 下[haa5] 我 係 邊個 ？ 」
      english: That afternoon an unfamiliar male voice asked, "Granny, guess who this is?"
    - words: 佢 把 聲 即刻 震 晒 ： 「 係咪 阿傑 呀[aa3] ？ 你 終於 記得 嫲嫲 喇[laa4] ？ 」
      english: Her voice began to quaver. "Is that Kit? So you've remembered your granny at last?"
    - words: 對方 話[waa6] 自己 同 人 打交 畀 警察 拘留 ， 急 住 要 十 萬 蚊 保釋 。
      english: The caller said that he'd been detained after a fight and urgently needed a hundred thousand dollars for bail.
    - words: 何 婆婆 喊 到[dou3] 上氣唔接下氣 ， 話[waa6] 就算 攞 埋 棺材本 都 要 救 佢 。
      english: Sobbing until she could hardly breathe, she said she'd save him if it took her life savings.
    - words: 其實 佢 一世 都 冇 結 過 婚 ， 邊度 會 有 孫 吖 ？
      english: In fact she had never married, so how could she have a grandson?
    - words: 佢 退休 之前 喺 電台 做 咗 四 十 年 廣播劇 ， 最 擅長 就 係 演 苦命 嘅 女人 。
      english: Before retiring she'd spent forty years in radio drama, specialising in long-suffering women.
    - words: 難得 有 聽眾 送上門 ， 佢 決定 將計就計 。
      english: With an audience delivered to her door for once, she decided to play along.
    - words: 佢 一邊 扮 搵 存摺 ， 一邊 用 手機 傳 訊息 叫 鄰居 報警 。
      english: While pretending to hunt for her bank book, she texted a neighbour to call the police.
    - words: 為咗 拖延 時間 ， 佢 仲 一 人 分飾 三 個 角色 。
      english: To play for time, she took on three parts at once.
    - words: 一時 係 孤寒 嘅 爺爺 ， 死 都 唔 肯 畀 錢 ； 一時 係 好心 嘅 工人 ， 喺 旁邊 勸交 。
      english: One moment she was the miserly grandfather refusing to pay; the next, the kindly maid trying to keep the peace.
    - words: 個 騙徒 聽 到[dou3] 入 晒 戲 ， 竟然 幫口 ： 「 爺爺 ， 你 唔 可以 咁樣 同 嫲嫲 講嘢 㗎 ！ 」
      english: The swindler got so caught up in it that he joined in. "Grandpa, you can't talk to Granny like that!"
    - words: 一 個 鐘 之後 ， 佢 冒充 律師 上門 收 錢 ， 當場 畀 埋伏 喺 後樓梯 嘅 探員 拘捕 。
      english: An hour later he came for the money posing as a solicitor, and was arrested on the spot by detectives waiting on the back stairs.
    - words: 佢 戴 住 手銬 ， 仲 伸 個 頭 入 屋 度 望 ： 「 另外 嗰 兩 個 呢[ne1] ？ 」
      english: Even in handcuffs, he craned his neck to see into the flat. "Where are the other two?"
    - words: 何 婆婆 用 爺爺 把 聲 答 ： 「 衰仔 ， 有手有腳 ， 搵 份 正經 工 做 啦 ！ 」
      english: Mrs Ho answered in Grandpa's voice. "You young wretch! You're fit and able. Get an honest job!"
    - words: 事後 警方 讚 佢 機警 ， 不過 再三 提醒 佢 ， 下次 直接 收線 就 得 喇 。
      english: Afterwards the police praised her quick wits, but urged her repeatedly just to hang up next time.
    - words: 佢 把 口 就 應承 ， 心 入面 就 有啲 失落 。
      english: She promised that she would, but inside she felt a little flat.
    - words: 一 個 月 之後 ， 電話 又 響 ， 今次 係 社區 中心 請[ceng2] 佢 錄 防騙 宣傳 聲帶 。
      english: A month later the phone rang again. This time it was the community centre, asking her to record an anti-scam announcement.
    - words: 對方 好 抱歉 咁[gam2] 話[waa6] ， 經費 有限 ， 請[ceng2] 唔 起 其他 演員 。
      english: The caller said apologetically that funds were tight and they couldn't afford any other actors.
    - words: 何 婆婆 清 一 清 喉嚨 ： 「 邊個 話[waa6] 要 其他 演員 呀[aa3] ？ 」
      english: Mrs Ho cleared her throat. "Who said anything about needing other actors?"

- id: story-the-tactful-interpreter
  title: 太 識 做 嘅 傳譯員
  english: The tactful interpreter
  level: 3
  note: 識做 describes someone who knows the tactful thing to do. A 笑面虎, or smiling tiger, is friendly on the surface and dangerous underneath.
  segments:
    - words: 我 入行 做 傳譯 第一 日 ， 師父 就 教 我 ： 人哋 講 乜 ， 你 就 譯 乜 。
      english: "On my first day as an interpreter, my mentor told me: whatever they say, that's what you translate."
    - words: 呢[ni1] 條 原則 ， 我 遇到 雷 老闆 之後 就 放棄 咗 。
      english: I abandoned that principle when I met Mr Lui.
    - words: 佢 做 玩具 出口 起家 ， 脾氣 出 晒 名 火爆 。
      english: He'd made his money exporting toys, and his temper was notorious.
    - words: 佢 最 大 嘅 客戶 係 個 德國 人 ， 把 口 一樣 唔 留情 。
      english: His biggest client was a German whose tongue was every bit as merciless.
    - words: 第一 次 談判 ， 雷 老闆 睇 完 份 合約 就 話[waa6] ： 「 呢個 價 ？ 佢 不如 去 搶 ！ 」
      english: At their first negotiation Mr Lui read the contract and said, "At this price? Why doesn't he just rob me?"
    - words: 我 譯 做 ： 「 雷 先生 認為 ， 價錢 方面 仲有 商量 嘅 餘地 。 」
      english: I rendered it as, "Mr Lui feels there is still room for discussion on the price."
    - words: 德國 人 話[waa6] 啲 樣辦 係 垃圾 ， 我 就 話[waa6] 佢 對 品質 有 好 高 嘅 期望 。
      english: The German called the samples rubbish, and I said that he had high hopes for the quality.
    - words: 至於 點解 兩 個 都 咁[gam3] 大聲 ， 我 解釋 話[waa6] 係 文化 差異 。
      english: As for why they were both shouting, I put it down to cultural differences.
    - words: 單 生意 就 咁樣 傾 成[sing4] 咗 ， 一 合作 就 係 八 年 。
      english: And so the deal was done, and they worked together for eight years.
    - words: 奇怪 嘅 係 ， 兩 個 人 始終 好 生疏 ， 合約 都 只 肯 逐 年 簽 。
      english: Oddly, they always stayed distant, and would only ever sign for a year at a time.
    - words: 舊年 續約 前夕 ， 我 急性 盲腸炎 入 咗 醫院 ， 公司 臨時 搵 咗 個 實習生 頂替 。
      english: On the eve of last year's renewal I went into hospital with acute appendicitis, and the firm got an intern to stand in.
    - words: 我 麻醉 一 醒 ， 就 聽講 佢 一字不漏 ， 全部 照 譯 。
      english: I came round from the anaesthetic to hear that she had translated every last word.
    - words: 據說 雙方 拍 枱 對 鬧 咗 三 個 鐘 ， 連 保安 都 驚動 埋 。
      english: Apparently they'd banged the table and traded abuse for three hours, until even security turned up.
    - words: 我 瞓 喺 病床 度 ， 連 辭職信 都 打 好 咗 。
      english: Lying in my hospital bed, I typed up my resignation.
    - words: 點知 第二 朝 ， 兩 個 人 攬頭攬頸 ， 成[seng4] 身 酒 味 咁[gam2] 嚟 探病 。
      english: But next morning the two of them came to visit, arms round each other's shoulders and reeking of drink.
    - words: 雷 老闆 話[waa6] ： 「 我 一直 以為 佢 係 笑面虎 ， 點 鬧 都 咁[gam3] 客氣 ， 實 有 陰謀 。 」
      english: Mr Lui said, "I always took him for a smiling tiger. However I insulted him he stayed polite, so he had to be plotting something."
    - words: 「 原來 佢 同 我 一樣 咁[gam3] 冇 禮貌 ， 呢[ni1] 種 人 先至 信得過 ！ 」
      english: "\"It turns out he's just as rude as I am. That's the kind of man you can trust!\""
    - words: 佢哋 啱啱 簽 咗 一 份 十 年 嘅 合約 。
      english: They had just signed a ten-year contract.
    - words: 臨走 ， 德國 人 指 住 我 講 咗 一 句 ， 雷 老闆 問 我 佢 講 乜 。
      english: On the way out the German pointed at me and said something, and Mr Lui asked what it was.
    - words: 我 猶豫 咗 一 秒 ： 「 佢 話[waa6] 我 自作聰明 ， 嘥 咗 你哋 八 年 時間 。 」
      english: I hesitated for a second. "He says I'm too clever by half, and I've wasted eight years of your time."
    - words: 雷 老闆 拍 下[haa5] 我 膊頭 ： 「 呢[ni1] 句 譯 得 最 好 。 」
      english: Mr Lui patted my shoulder. "That's the best translation you've ever done."

- id: story-the-haunted-flat
  title: 猛鬼 單位
  english: The haunted flat
  level: 3
  note: "經紀 is an estate agent, and 睇樓 is to view a flat. 寧可信其有 is half of a saying: better to believe that something exists than that it doesn't."
  segments:
    - words: 我 做 地產 經紀 咁[gam3] 耐 ， 最 難 賣 嘅 係 西環 一 個 唐樓 單位 。
      english: In all my years as an estate agent, the hardest thing to sell was a flat in an old walk-up in Western.
    - words: 間隔 實用 ， 又 望 到[dou2] 海 ， 業主 已經 移民 ， 叫價 比 市價 低 兩 成[sing4] 。
      english: It had a practical layout and a sea view, and the owner, who had emigrated, was asking twenty per cent below the market.
    - words: 問題 係 ， 成[seng4] 條 街 都 傳 嗰度 有 鬼 。
      english: The trouble was that the whole street said it was haunted.
    - words: 每 次 帶 客 睇樓 ， 盞 燈 就 會 無端端 閃 ， 牆 入面 仲 隱約 有 女人 唱 粵曲 。
      english: At every viewing the light would flicker for no reason, and a woman could faintly be heard singing opera inside the wall.
    - words: 啲 客 口 講 唔 迷信 ， 但係 寧可信其有 ， 個個 都 走夾唔唞 。
      english: Clients all claimed not to be superstitious, but they took no chances and ran for their lives.
    - words: 唯獨 個 租客 梁 伯 若無其事 ， 一 住 就 住 咗 廿 幾 年 。
      english: Only the tenant, old Mr Leung, was unperturbed. He'd lived there for over twenty years.
    - words: 有 一 次 我 漏 低 咗 把 遮 ， 折返 上去 攞 。
      english: Once I left my umbrella behind and went back up for it.
    - words: 道 門 冇 閂 實 ， 我 見 到[dou2] 梁 伯 企 喺 櫈 上面 ， 幫 隻 「 鬼 」 換 電芯 。
      english: The door was ajar, and I saw Mr Leung standing on a stool, changing the ghost's batteries.
    - words: 原來 佢 後生 嗰陣 喺 片場 做 道具 ， 呢啲 機關 對 佢 嚟講 易過借火 。
      english: He'd been a props man at a film studio in his youth, and tricks like these were child's play to him.
    - words: 佢 冇 否認 ， 只係 攬 住 部 錄音機 ， 話[waa6] 唱 嗰個 係 佢 過咗身 嘅 太太 。
      english: He didn't deny it. He just hugged the tape recorder and said that the singer was his late wife.
    - words: 「 層 樓 一 賣 ， 我 就 要 搬 ， 我 呢[ni1] 把 年紀 ， 邊個 仲 肯 租 畀 我 吖 ？ 」
      english: "\"Once it's sold I'll have to move, and who'd let to a man of my age?\""
    - words: 揭穿 佢 ， 我 就 有 佣金 落袋 ； 唔 揭穿 ， 又 對唔住 業主 。
      english: If I exposed him, I'd pocket my commission. If I didn't, I'd be failing the owner.
    - words: 我 掙扎 咗 幾 晚 ， 最後 同 佢 講 ： 「 隻 鬼 要 退休 ， 其餘 嘅 交 畀 我 。 」
      english: I wrestled with it for several nights, and finally told him, "The ghost has to retire. Leave the rest to me."
    - words: 我 重新 寫 過 個 廣告 ， 專 搵 買 嚟 收租 嘅 投資者 。
      english: I rewrote the advertisement to target investors who were buying to let.
    - words: 「 連 租約 出售 ， 租客 廿 三 年 從未 欠租 ， 精通 水電 維修 。 」
      english: "\"For sale with sitting tenant. No arrears in twenty-three years. Expert at plumbing and electrical repairs.\""
    - words: 終於 有 位[wai2] 女士 有 興趣 ， 我 將 鬧鬼 嘅 來龍去脈 一五一十 講 晒 畀 佢 聽 。
      english: At last a lady showed interest, and I told her the whole story of the haunting from start to finish.
    - words: 佢 聽 完 唔單止 冇 嬲 ， 仲 要求 梁 伯 即場 示範 一 次 。
      english: Far from being cross, she asked Mr Leung for a demonstration on the spot.
    - words: 睇 完 之後 ， 佢 冇 還價 就 落訂 ， 仲 遞 咗 張 卡片 畀 梁 伯 。
      english: When it was over she put down a deposit without haggling, and handed Mr Leung her card.
    - words: 原來 佢 係 開 鬼屋 嘅 ， 請[ceng2] 咗 幾 個 設計師 ， 都 嚇 唔 到[dou2] 人 。
      english: She ran a haunted-house attraction, and none of the designers she'd hired could frighten anybody.
    - words: 而家 梁 伯 照舊 每 個 月 交租 畀 佢 ， 佢 就 每 個 月 出糧 畀 梁 伯 。
      english: Now Mr Leung pays her rent every month, and every month she pays him a salary.
    - words: 計 落 ， 梁 伯 仲有 錢 賺 。
      english: When you add it up, Mr Leung comes out ahead.

- id: story-the-understudy
  title: 後備 花旦
  english: The understudy
  level: 3
  note: The 花旦 is the leading lady of a Cantonese opera troupe, and 虎度門 is the entrance from the wings, where an actor becomes the character.
  segments:
    - words: 阿蓮 喺 戲班 做 咗 十 八 年 後備 ， 一 次 主角 都 未 做 過 。
      english: Lin had been the troupe's understudy for eighteen years without once playing the lead.
    - words: 因為 當家 花旦 英姐 係 鐵打 嘅 ， 發 高燒 都 照樣 上台 。
      english: That was because Ying, the leading lady, was made of iron, and went on even with a high fever.
    - words: 英姐 對 佢 特別 嚴厲 ， 一 個 眼神 唔 啱 ， 都 可以 當眾 鬧 足 半 日 。
      english: Ying was especially hard on her, and could scold her for hours in front of everyone over one wrong glance.
    - words: 阿蓮 捱 到[dou3] 四 十 歲 ， 終於 心灰意冷 ， 決定 做 埋 呢[ni1] 台 神功戲 就 轉行 。
      english: At forty Lin finally lost heart, and decided that after this temple festival she'd find another trade.
    - words: 佢 去 同 英姐 辭行 ， 英姐 對 住 塊 鏡 畫[waak6] 眉 ， 淨係 講 咗 句 ： 「 隨便 你 。 」
      english: When she went to say goodbye, Ying carried on painting her eyebrows in the mirror and said only, "Please yourself."
    - words: 最後 一 晚 ， 戲棚 坐 到[dou3] 爆滿 。
      english: On the last night the bamboo theatre was packed.
    - words: 開場 前 一 個 鐘 ， 英姐 忽然 指 住 自己 個 喉嚨 ， 一 粒 聲 都 出 唔 到[dou2] 。
      english: An hour before curtain up, Ying suddenly pointed at her throat. She couldn't make a sound.
    - words: 班主 急 到[dou3] 氹氹轉 ， 唯有 將 套 戲服 塞 畀 阿蓮 。
      english: The manager was beside himself, and had no choice but to thrust the costume at Lin.
    - words: 鑼鼓 一 響 ， 阿蓮 踏 出 虎度門 ， 對 腳 軟 到[dou3] 好似 唔 係 自己 嘅 。
      english: The gongs and drums struck up, and Lin stepped out of the wings on legs that hardly felt like her own.
    - words: 但係 一 開口 ， 十 八 年 嚟 畀 人 鬧 過 嘅 每 一 個 細節 ， 都 自然 咁[gam2] 做 咗 出嚟 。
      english: But once she began to sing, every detail she'd been scolded about in eighteen years came of its own accord.
    - words: 台下 本來 嘈 住 要 退票 嘅 觀眾 ， 漸漸 靜 咗 落嚟 。
      english: The audience, who had been clamouring for their money back, gradually fell quiet.
    - words: 唱 到[dou3] 結局 最 緊要 嗰 段 ， 佢 望 到[dou2] 前排[cin4paai4] 有 人 抹 眼淚 ， 個 腦 突然 一 片[pin3] 空白 。
      english: At the climax of the last scene she saw someone in the front row wiping away tears, and her mind went blank.
    - words: 樂師 將 同一 句 過門 拉 咗 兩 次 ， 全場 都 等 緊 佢 。
      english: The musicians played the same lead-in twice. The whole house was waiting.
    - words: 就 喺 呢個 關頭 ， 布幕 後面 有 人 提 咗 佢 頭 四 個 字 。
      english: At that critical moment, someone behind the curtain gave her the first four words.
    - words: 把 聲 字正腔圓 ， 中氣 十足 。
      english: The voice was perfectly clear, and full of power.
    - words: 阿蓮 接 住 唱 落去 ， 落幕 嗰陣 ， 掌聲 差啲 震 冧[lam3] 個 戲棚 。
      english: Lin picked up the line and sang on, and when the curtain fell the applause nearly brought the theatre down.
    - words: 佢 妝 都 未 落 ， 就 衝 入 後台 ： 「 你 唔 係 失聲 咩 ？ 」
      english: Still in her make-up, she rushed backstage. "I thought you'd lost your voice!"
    - words: 英姐 慢條斯理 咁[gam2] 飲 咗 啖 茶 ， 又 指 下[haa5] 自己 個 喉嚨 。
      english: Ying took a leisurely sip of tea and pointed at her throat again.
    - words: 然後 佢 攞 起 支 眉筆 ， 喺 紙巾 上面 寫 ： 「 醫生 話[waa6] ， 起碼 要 休養 半 年 。 」
      english: Then she picked up an eyebrow pencil and wrote on a tissue, "Doctor says at least six months' rest."
    - words: 阿蓮 揸 住 張 紙巾 ， 喊 到[dou3] 個 妝 都 溶 晒 。
      english: Clutching the tissue, Lin cried until her make-up ran.
    - words: 佢 行[haang4] 到[dou3] 門口 ， 背後 傳 嚟 一 句 ： 「 第 三 場 轉身 慢 咗 半拍 ， 聽朝 七 點 返嚟 練 過 。 」
      english: As she reached the door, a voice came from behind her. "Your turn in scene three was half a beat late. Be here at seven tomorrow to practise."

- id: story-the-letter-writer
  title: 寫信佬
  english: The letter writer
  level: 3
  note: Street letter writers once wrote and read letters for people who could not. 報喜不報憂 means to pass on the good news and keep back the bad.
  segments:
    - words: 六 十 年代 ， 我 阿爺 喺 油麻地 擺檔 ， 專門 幫 唔 識字 嘅 人 寫 信 。
      english: In the sixties my grandfather had a stall in Yau Ma Tei, writing letters for people who couldn't read.
    - words: 有 個 熟客 叫 阿彩 ， 喺 紗廠 做 女工 ， 每 個 月 都 寄 錢 返 鄉下 畀 阿媽 。
      english: One regular, Choi, worked in a cotton mill and sent money home to her mother every month.
    - words: 佢 瘦 到[dou3] 皮包骨 ， 瞓 嘅 係 走廊 一 個 床位 ， 但係 一向 報喜不報憂 。
      english: She was all skin and bone and slept in a bunk in a corridor, but she only ever sent good news.
    - words: 「 你 寫 我 餐餐 有 肉 食 ， 老闆 又 加 咗 我 人工 。 」
      english: "\"Write that I have meat at every meal, and the boss has given me another rise.\""
    - words: 鄉下 嘅 回信 亦都 千篇一律 ： 身體 健康 ， 唔使 掛心 ， 千祈 唔好 嘥 錢 返嚟 。
      english: "The replies never varied either: I'm in good health, don't worry, and whatever you do don't waste money coming back."
    - words: 佢 阿媽 一樣 唔 識字 ， 啲 信 係 村 入面 一 位[wai2] 教書 先生 代筆 嘅 。
      english: Her mother couldn't read either, and those letters were written for her by the village schoolmaster.
    - words: 有 一 次 ， 阿爺 讀 到[dou3] 信 尾 ， 發現 角落 多 咗 一 行[hong4] 好 細 嘅 字 。
      english: One day Grandfather reached the end of a letter and found an extra line of tiny writing in the corner.
    - words: 大意 係 ： 「 讀 信 嘅 先生 ， 老人家 病 得 好 重[cung5] ， 佢 唔 准 我 寫 ， 請[cing2] 你 斟酌 。 」
      english: "The gist was, \"To the gentleman who reads this: the old lady is gravely ill and forbids me to say so. I leave it to your judgement.\""
    - words: 做 呢[ni1] 行[hong4] 有 規矩 ： 客人 講 乜 就 寫 乜 ， 唔 可以 多事 。
      english: "The trade had its rule: you wrote what the customer said, and you didn't meddle."
    - words: 何況 人哋 做 阿媽 嘅 一片苦心 ， 佢 一 個 外人 ， 憑 乜嘢 拆穿 ？
      english: Besides, a mother was doing this out of love. What right had an outsider to give her away?
    - words: 阿彩 見 佢 唔 出聲 ， 就 追問 ： 「 係咪 仲有 嘢 呀[aa3] ？ 」
      english: Seeing him fall silent, Choi pressed him. "Is there something else?"
    - words: 阿爺 除 低 眼鏡 ， 講 咗 佢 成世 唯一 一 個 大話 。
      english: Grandfather took off his glasses and told the only lie of his life.
    - words: 「 你 阿媽 話[waa6] ， 門口 棵 荔枝 今年 特別 甜 ， 叫 你 返去 食 ， 遲 咗 就 冇 㗎 喇 。 」
      english: "\"Your mother says the lychees by the door are especially sweet this year. She wants you to come and have some, before it's too late.\""
    - words: 阿彩 呆 咗 一陣 ， 當晚 就 問 工友 借 錢 買 咗 火車 飛 。
      english: Choi stood still for a moment. That night she borrowed from her workmates and bought a train ticket.
    - words: 兩 個 月 後 佢 返嚟 ， 頭 上面 戴 住 一 朵 白 花 。
      english: Two months later she came back with a white mourning flower in her hair.
    - words: 佢 話[waa6] 趕 得 切 ， 陪 咗 阿媽 最後 四 十 日 。
      english: She said she'd been in time, and had spent her mother's last forty days with her.
    - words: 阿爺 想 道歉 ， 阿彩 就 搶 先 講 ： 「 先生 ， 我 屋企 從來 都 冇 荔枝 樹 。 」
      english: Grandfather began to apologise, but Choi spoke first. "Sir, we've never had a lychee tree."
    - words: 「 你 咁[gam3] 老實 嘅 人 都 要 講 大話 ， 我 就 知 出 咗 事 。 」
      english: "\"When a man as honest as you had to lie, I knew something was wrong.\""
    - words: 自此 之後 ， 每 年 夏天 都 有 人 送 一 籮 荔枝 嚟 我哋 屋企 。
      english: Every summer after that, a basket of lychees was delivered to our home.
    - words: 阿爺 走 咗 廿 年 ， 啲 荔枝 到[dou3] 今日 都 冇 斷 過 。
      english: Grandfather has been gone for twenty years, and the lychees have never stopped.

- id: story-the-gold-watch
  title: 阿爸 隻 金 錶
  english: Father's gold watch
  level: 3
  note: 當 is read dong3 when it means to pawn, and 贖 is to redeem. The valuer behind a pawnshop's high counter is nicknamed 二叔公.
  segments:
    - words: 嗰 年 我 生意 失敗 ， 欠 落 一 身 債 ， 親戚 朋友 見 到[dou2] 我 都 避之則吉 。
      english: The year my business failed I was deep in debt, and friends and relations all gave me a wide berth.
    - words: 我 身上 唯一 值錢 嘅 ， 就 係 阿爸 留低 嘅 一 隻 金 錶 。
      english: The only thing of value I had was a gold watch that my father had left me.
    - words: 佢 做 咗 一世 苦力 ， 臨終 嗰陣 話[waa6] ， 呢[ni1] 隻 錶 係 佢 畢生 嘅 積蓄 ， 走投無路 先 好 用 。
      english: He'd been a labourer all his life. On his deathbed he said that the watch was his life's savings, to be used only as a last resort.
    - words: 我 喺 灣仔 一 間 當舖 門外 徘徊 咗 成[seng4] 個 鐘 ， 先 有 勇氣 行[haang4] 入去 。
      english: I hovered outside a pawnshop in Wan Chai for a whole hour before I found the courage to go in.
    - words: 個 櫃枱 高 過 我 個 頭 ， 我 舉 起 隻 錶 ， 忍唔住 將 佢 嘅 來歷 講 咗 一 次 。
      english: The counter was higher than my head. As I held up the watch, I couldn't help telling its story.
    - words: 二叔公 用 放大鏡 睇 咗 好耐 ， 又 望 咗 我 好耐 。
      english: The pawnbroker took a long look at it through his glass, and then a long look at me.
    - words: 「 好 錶 ， 三 萬 。 你 老豆 嘅 心血 ， 你 一定 要 返嚟 贖 。 」
      english: "\"A fine watch. Thirty thousand. Your father sweated for this, so make sure you come back for it.\""
    - words: 我 用 嗰 筆 錢 買 咗 架 二手 貨車 ， 由 幫 人 搬運 做 起 。
      english: With the money I bought a second-hand van and started again, doing removals.
    - words: 每 次 攰 到[dou3] 想 放棄 ， 我 就 諗起 阿爸 隻 錶 仲 鎖 喺 人哋 個 夾萬 度 。
      english: Whenever I was tired enough to give up, I thought of Father's watch locked in someone else's safe.
    - words: 我 按時 返去 交 利息 ， 捱 咗 兩 年 ， 終於 贖 返 佢 。
      english: I paid the interest on time, and after two hard years I finally redeemed it.
    - words: 十 幾 年 後 ， 我 間 物流 公司 總算 上[soeng5] 咗 軌道 ， 就 想 幫 隻 錶 買 份 保險 。
      english: A dozen years on, with my logistics firm on track at last, I decided to insure the watch.
    - words: 鑑定 嘅 專家 睇 咗 唔 夠 十 秒 ： 「 先生 ， 係 冒牌貨 ， 最多 值 兩 百 蚊 。 」
      english: The valuer looked at it for less than ten seconds. "It's a fake, sir. Two hundred dollars at most."
    - words: 「 手工 咁[gam3] 粗糙 ， 學徒 都 唔 會 睇 錯 。 」
      english: "\"The workmanship's so crude that it wouldn't fool an apprentice.\""
    - words: 可憐 阿爸 畀 人 呃 咗 ， 到[dou3] 死 都 唔 知 。
      english: Poor Father had been cheated, and had died without knowing.
    - words: 我 即刻 趕 去 灣仔 ， 二叔公 已經 八 十 幾 歲 ， 仲 坐 喺 原本 個 位[wai2] 。
      english: I hurried to Wan Chai. The pawnbroker was over eighty by now, and still in the same seat.
    - words: 我 問 佢 ， 當年 係咪 一時 走眼 。
      english: I asked whether his eye had failed him that day.
    - words: 佢 好 唔 高興 ： 「 我 做 咗 六 十 年 ， 未 試 過 走眼 。 」
      english: He was most put out. "In sixty years my eye has never failed me."
    - words: 「 嗰 三 萬 係 我 自己 荷包 出 嘅 ， 冇 入 舖頭 數[sou3] 。 」
      english: "\"That thirty thousand came out of my own pocket. It never went through the books.\""
    - words: 「 如果 我 話[waa6] 你 知 係 假 嘅 ， 你 嗰 日 行[haang4] 出去 ， 仲 剩 返 啲 乜 ？ 」
      english: "\"If I'd told you it was a fake, what would you have had left when you walked out of here?\""
    - words: 我 忍 住 眼淚 問 ： 「 萬一 我 唔 返嚟 呢[ne1] ？ 」
      english: Holding back tears, I asked, "What if I hadn't come back?"
    - words: 佢 拎 返 起 份 報紙 ： 「 都 話[waa6] 咗 囉 ， 我 未 試 過 走眼 。 」
      english: He picked up his newspaper again. "I've told you. My eye has never failed me."

- id: story-the-food-critic
  title: 食家 條 脷
  english: The critic's tongue
  level: 3
  note: Cantonese calls the tongue 脷, and 鑊氣 is the smoky taste that a very hot wok gives. 紙包唔住火 means that the truth will out.
  segments:
    - words: 李 先生 係 全 城 最 有 影響力 嘅 食家 ， 一 篇 專欄 就 可以 決定 一 間 餐廳 嘅 生死 。
      english: Mr Lee was the most influential food critic in town. One column could make or break a restaurant.
    - words: 冇 人 知道 ， 兩 年 前 一 場 大病 之後 ， 佢 已經 完全 失去 咗 味覺 。
      english: Nobody knew that a serious illness two years earlier had left him with no sense of taste at all.
    - words: 鮑魚 同 擦膠 ， 對 佢 嚟講 分別 唔 大 。
      english: To him there was little to choose between abalone and a rubber.
    - words: 為咗 保住 個 飯碗 ， 佢 每 次 試 菜 都 打包 一 份 ， 話[waa6] 係 慰勞 司機 阿全 。
      english: To keep his livelihood, he took a portion away from every tasting, supposedly as a treat for his driver, Chuen.
    - words: 然後 喺 車 上面 扮 到[dou3] 漫不經心 咁[gam2] 問 ： 「 點 呀[aa3] ？ 等 我 考 下[haa5] 你 。 」
      english: Then in the car he'd ask, as casually as he could, "Well? Let me test you."
    - words: 阿全 喺 大牌檔 長大 ， 書 讀 得 唔 多 ， 不過 好 嘴尖 。
      english: Chuen had grown up at a street food stall. He'd had little schooling, but he had a very sharp palate.
    - words: 「 碟 牛河 唔 夠 鑊氣 ， 個 師傅 今日 有 心事 。 」
      english: "\"These beef noodles haven't had enough fire. The chef's got something on his mind today.\""
    - words: 李 先生 將 呢啲 說話 潤飾 下[haa5] 就 交稿 ， 讀者 都 讚 佢 越 寫 越 有 人情味 。
      english: Mr Lee would polish these remarks and file them, and readers said that his writing had never had so much heart.
    - words: 不過 紙包唔住火 。
      english: But the truth will out.
    - words: 喺 一 個 直播 嘅 頒獎禮 上面 ， 主持 突然 請[ceng2] 佢 蒙 住 眼 試 一 碗 湯 ， 即席 評論 。
      english: At an awards ceremony shown live, the host suddenly asked him to taste a soup blindfold and review it on the spot.
    - words: 佢 騎虎難下 ， 唯有 硬着頭皮 講 ： 「 層次 豐富 ， 火候 十足 。 」
      english: With no way out, he steeled himself and said, "Richly layered, and simmered to perfection."
    - words: 全場 鴉雀無聲 ， 因為 嗰 碗 係 畀 佢 漱口 嘅 暖水 。
      english: You could have heard a pin drop. That bowl was the warm water for rinsing his mouth first.
    - words: 主持 想 打圓場 ， 話[waa6] 李 先生 真係 幽默 。
      english: The host tried to smooth things over by saying what a wit Mr Lee was.
    - words: 佢 只要 跟住 笑 一 笑 ， 就 可以 過關 。
      english: He had only to laugh along and he'd have got away with it.
    - words: 但係 佢 除 低 眼罩 ， 見 到[dou2] 阿全 企 喺 門口 ， 手 上面 仲 幫 佢 拎 住 件 大褸 。
      english: But when he took off the blindfold he saw Chuen by the door, still holding his overcoat for him.
    - words: 佢 對 住 鏡頭 坦白 承認 ： 「 呢[ni1] 兩 年 嘅 文章 ， 字 係 我 嘅 ， 條 脷 係 佢 嘅 。 」
      english: He faced the camera and confessed. "For the past two years the words have been mine, but the tongue has been his."
    - words: 返 屋企 途中 ， 佢 估計 自己 已經 身敗名裂 ， 就 問 阿全 有冇 嬲 佢 。
      english: On the way home, assuming that he was ruined, he asked whether Chuen was angry.
    - words: 阿全 話[waa6] ： 「 嬲 呀[aa3] ， 兩 年 嚟 我 食 親 都 係 凍 嘅 ， 有 幾 間 其實 畀 我哋 冤枉 咗 。 」
      english: Chuen said, "I am. For two years everything I ate was cold. We've been unfair to a few of those places."
    - words: 於是 佢哋 逐 間 上門 道歉 ， 坐低 重新 食 過 。
      english: So they went to each one in turn to apologise, and sat down to eat again.
    - words: 個 專欄 而家 由 兩 個 人 聯名 發表 ， 改 咗 名 叫 《 趁熱 食 》 。
      english: "The column now appears under both their names, with a new title: Eat It While It's Hot."

- id: story-the-first-chapter
  title: 自傳 嘅 第一 章
  english: The first chapter
  level: 3
  note: A 槍手 is a ghostwriter. 白手興家 means to build a fortune from nothing, and 走鬼 is a hawker's dash from the authorities.
  segments:
    - words: 我 係 個 槍手 ， 專 幫 有錢人 寫 自傳 。
      english: I'm a ghostwriter, and I specialise in the memoirs of the rich.
    - words: 呢[ni1] 類 書 大同小異 ， 離 唔 開 出身 貧窮 、 刻苦 奮鬥 、 白手興家 。
      english: "These books are much of a muchness: born poor, worked hard, built a fortune from nothing."
    - words: 連鎖 快餐 集團 嘅 創辦人 周 主席 ， 本來 都 唔 例外 。
      english: Chairman Chow, the founder of a fast-food chain, seemed no exception.
    - words: 佢 靠 一 架 木頭車 賣 魚蛋 起家 嘅 故事 ， 傳媒 已經 報道 過 無數 次 。
      english: The media had told countless times how he started out selling fish balls from a wooden cart.
    - words: 奇怪 嘅 係 ， 其他 章節 佢 睇 都 唔 睇 ， 第一 章 就 叫 我 改 咗 九 次 。
      english: The odd thing was that he never glanced at the other chapters, yet had me rewrite the first nine times.
    - words: 我 終於 忍唔住 問 ： 「 主席 ， 架 車 究竟 係 邊度 嚟 㗎 ？ 」
      english: Finally I had to ask. "Chairman, where exactly did the cart come from?"
    - words: 佢 沉默 咗 好耐 ， 然後 叫 秘書 出去 。
      english: He was silent for a long time, and then he sent his secretary out.
    - words: 原來 架 車 同 個 咖喱 秘方 ， 都 係 屬於 佢 嘅 拍檔 阿炳 。
      english: The cart and the secret curry recipe had both belonged to his partner, Bing.
    - words: 有 一 晚 走鬼 ， 阿炳 留低 擋 住 啲 差人 ， 叫 佢 推 車 走 先 。
      english: One night in a raid, Bing stayed to hold up the police and told him to run on with the cart.
    - words: 佢 一 推 就 推 咗 去 另 一 區 ， 從此 冇 再 返 過 轉頭 。
      english: He pushed it all the way to another district, and never went back.
    - words: 「 五 十 年 嚟 ， 我 捐 過 學校 ， 起 過 醫院 ， 但係 一 粒 魚蛋 都 食 唔 落 。 」
      english: "\"In fifty years I've endowed schools and built hospitals, but I haven't been able to swallow a single fish ball.\""
    - words: 我 花 咗 三 個 禮拜 ， 喺 屯門 一 間 老人院 搵 到[dou2] 阿炳 。
      english: It took me three weeks to trace Bing to a care home in Tuen Mun.
    - words: 主席 帶 住 一 張 冇 填 銀碼 嘅 支票 ， 喺 佢 面前 深深 鞠躬 。
      english: The chairman brought a blank cheque, and bowed deeply before him.
    - words: 我 以為 會 見 到[dou2] 一笑泯恩仇 嘅 場面 ， 連 標題 都 諗 定 咗 。
      english: I was expecting old wrongs to melt away in a smile. I even had the heading ready.
    - words: 點知 阿炳 冷冷 咁[gam2] 話[waa6] ： 「 我 喺 街口 等 咗 你 三 個 月 ， 我 唔 會 原諒 你 。 」
      english: But Bing said coldly, "I waited for you on that corner for three months. I'm not going to forgive you."
    - words: 「 張 支票 我 照 收 ， 因為 係 我 應得 嘅 ， 唔 係 畀 你 買 安樂 。 」
      english: "\"I'll take the cheque because I'm owed it, not so that you can buy peace of mind.\""
    - words: 「 仲有 ， 你 啲 咖喱 漏 咗 一 樣[joeng6] 材料 ， 難食 咗 五 十 年 。 」
      english: "\"And another thing. You left an ingredient out of the curry, and it's been horrible for fifty years.\""
    - words: 主席 連忙 問 係 乜嘢 ， 阿炳 瞇埋 眼 ： 「 今日 攰 喇 ， 下[haa6] 個 禮拜 先 講 。 」
      english: The chairman eagerly asked what it was. Bing closed his eyes. "I'm tired today. Ask me next week."
    - words: 本 自傳 舊年 出版 ， 第一 句 係 ： 「 我 嘅 事業 ， 係 由 偷 一 架 車 開始 嘅 。 」
      english: The memoir came out last year. Its first line is, "My career began with the theft of a cart."
    - words: 到[dou3] 而家 ， 主席 仍然 逢 星期三 去 屯門 捱 鬧 ， 風雨不改 。
      english: To this day the chairman goes to Tuen Mun every Wednesday, rain or shine, to be told off.
    - words: 我 私底下 問 過 阿炳 ， 到底 漏 咗 乜 。
      english: I once asked Bing in private what the missing ingredient was.
    - words: 佢 望 下[haa5] 門口 ， 壓低 把 聲 ： 「 乜 都 冇 漏 。 」
      english: He glanced at the door and lowered his voice. "There isn't one."
