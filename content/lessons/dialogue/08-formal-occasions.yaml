- id: dialogue-wedding-banquet
  title: 去飲
  english: At a wedding banquet
  level: 3
  topic: occasions
  note: Going to a wedding banquet is simply 去飲. Guests give money, called 人情, and hosts modestly apologise with 招呼唔到.
  segments:
    - speaker: A
      words: 世伯 ， 恭喜 恭喜 ！ 今日 娶 新抱 ， 你 真係 容光煥發 。
      english: Congratulations! You look radiant on your son's wedding day.
    - speaker: B
      words: 多謝 賞面 ！ 要 你 山長水遠 飛 返嚟 ， 真係 過意不去 。
      english: Thank you for honouring us! I feel bad that you've had to fly all this way.
    - speaker: A
      words: 我 同 新郎 由 細 玩 到[dou3] 大 ， 佢 嘅 終身大事 ， 我 點 可以 缺席 呢[ne1] ？ 少少 人情 ， 不成敬意 。
      english: The groom and I grew up together. How could I miss his big day? Here's a small gift, with my respects.
    - speaker: B
      words: 你 太 客氣 喇 。 今朝 佢哋 跪 喺度 敬茶 ， 我 太太 感動 到[dou3] 個 妝 都 溶 埋 。
      english: You're too kind. When they knelt to serve us tea this morning, my wife was so moved that her make-up ran.
    - speaker: A
      words: 新娘 又 大方 又 斯文 ， 兩 個 真係 天生一對 。
      english: The bride is so gracious and refined. They're made for each other.
    - speaker: B
      words: 係 我 個 仔 有 福氣 。 見 佢 成家立室 ， 我哋 做 父母 嘅 總算 放低 心頭大石 。
      english: My son's the lucky one. Seeing him settled is a great weight off our minds as parents.
    - speaker: A
      words: 祝 一 對 新人 白頭到老 ， 永結同心 ， 亦 祝 你 早日 抱孫 。
      english: May the happy couple grow old together, ever of one heart, and may you soon have a grandchild.
    - speaker: B
      words: 承你貴言 ！ 不過 呢啲 順其自然 啦 ， 我 唔 敢 催 。
      english: May your words come true! But that will happen in its own time. I daren't rush them.
    - speaker: A
      words: 你 去 招呼 其他 賓客 啦 ， 我 自己 入席 得 㗎 喇 。
      english: Do go and see to your other guests. I can find my own seat.
    - speaker: B
      words: 八 點 開席 。 今晚 人 多 ， 招呼唔到 ， 千祈 唔好 見怪 。
      english: Dinner's at eight. With so many here tonight, please forgive us if we neglect you.

- id: dialogue-offering-condolences
  title: 喺 靈堂
  english: Offering condolences
  level: 3
  topic: occasions
  note: People say 走咗 or 過身 rather than 死. At a funeral the family says 有心 instead of 多謝, and nobody says 再見.
  segments:
    - speaker: A
      words: 陳 太[taai2] ， 我 係 陳 老師 以前 嘅 學生 。 請[cing2] 你 節哀順變 。
      english: Mrs Chan, I'm a former pupil of your husband's. Please accept my condolences.
    - speaker: B
      words: 有心 。 佢 退休 咁[gam3] 多 年 ， 估唔到 仲有 咁[gam3] 多 學生 嚟 送 佢 最後 一 程 。
      english: That's kind of you. He retired so long ago that I never expected so many pupils to come and pay their last respects.
    - speaker: A
      words: 收 到[dou2] 佢 過身 嘅 消息 ， 大家 都 好 難過 。
      english: We were all so sad to hear that he had passed away.
    - speaker: B
      words: 佢 走 得 好 安詳 ， 仔女 都 陪 喺 身邊 ， 冇 受 太 多 痛苦 。
      english: He went peacefully, with the children beside him, and didn't suffer much.
    - speaker: A
      words: 當年 我 家境 唔 好 ， 差啲 退學 ， 係 佢 私下 幫 我 交 學費 。 呢[ni1] 份 恩情 ， 我 一世 都 記得 。
      english: My family was poor and I nearly left school, but he quietly paid my fees. I'll remember that kindness all my life.
    - speaker: B
      words: 佢 從來 冇 同 我 提 過 。 佢 份 人 就 係 咁[gam2] ， 做 咗 好事 都 唔 出聲 。
      english: He never mentioned it to me. That was just like him, doing good and saying nothing.
    - speaker: A
      words: 呢度 係 我哋 全 班 嘅 帛金 。 後事 有 咩 要 幫手 ， 即管 吩咐 。
      english: This is a condolence gift from our whole class. If you need any help with the arrangements, you have only to ask.
    - speaker: B
      words: 你哋 嚟 鞠躬 ， 佢 在天之靈 已經 好 安慰 。 聽朝 十 點 出殯 。
      english: Your coming to bow to him is comfort enough for his spirit. The funeral procession leaves at ten tomorrow.
    - speaker: A
      words: 我 一定 到[dou3] 。 師母 ， 你 都 要 保重 身體 。
      english: I'll be there. Please take care of yourself too, Mrs Chan.
    - speaker: B
      words: 有心 。 記得 攞 封 吉儀 ， 我 唔 送 喇 。
      english: You're very kind. Remember to take one of the little envelopes. I won't see you out.

- id: dialogue-eightieth-birthday
  title: 八 十 大壽
  english: An eightieth birthday
  level: 3
  topic: occasions
  note: For an elderly person's birthday, the set wish is 福如東海，壽比南山. Peach-shaped buns, 壽包, stand for long life.
  segments:
    - speaker: A
      words: 姑婆 ， 今日 你 八 十 大壽 ， 我 代表 一 班 後輩 ， 祝 你 福如東海 ， 壽比南山 。
      english: Great-aunt, on your eightieth birthday, I wish you boundless happiness and long life on behalf of all us youngsters.
    - speaker: B
      words: 乖 喇 。 我 都 話[waa6] 簡簡單單 食 餐 飯 就 算 ， 你哋 偏偏 要 擺酒 ， 咁[gam3] 破費 。
      english: Bless you. I said a simple meal would do, but you would insist on a banquet. Such an expense!
    - speaker: A
      words: 難得 四代同堂 ， 梗係 要 隆重 啲 。 呢[ni1] 隻 玉鈪 係 大家 夾份 孝敬 你 嘅 。
      english: It's not often we have four generations together, so it had to be grand. We all clubbed together for this jade bangle.
    - speaker: B
      words: 真係 通透 。 諗 返 當年 喺 工廠 車衣 ， 邊 諗 到[dou2] 會 有 今日 呀[aa3] 。
      english: How beautifully clear it is. When I was sewing clothes in a factory, I never dreamt of a day like this.
    - speaker: A
      words: 你 仲 咁[gam3] 精靈 ， 行路 快 過 我 。 有 咩 養生 秘訣 可以 傳授 下[haa5] ？
      english: You're still so sprightly, and you walk faster than I do. Have you any secrets of good health to pass on?
    - speaker: B
      words: 冇乜 特別 ， 飲食 清淡 ， 知足常樂 ， 唔 啱 聽 嘅 就 詐諦 聽 唔 到[dou2] 。
      english: Nothing special. Eat plainly, be content, and pretend not to hear what you don't like.
    - speaker: A
      words: 真係 金玉良言 。 趁 大家 都 喺度 ， 你 有冇 咩 心願 呀[aa3] ？
      english: Words of wisdom. While everyone's here, do you have a wish?
    - speaker: B
      words: 我 唔 求 你哋 大富大貴 ， 只 求 個個 平安 ， 兄弟姊妹 和和氣氣 。
      english: I don't ask for you to be rich or grand, only that you're all safe and get on with one another.
    - speaker: A
      words: 我哋 會 記住 。 各位 ， 請[cing2] 一齊 舉杯 ， 敬 壽星 一 杯 ！
      english: We'll remember. Everyone, please raise your glasses to our guest of honour!
    - speaker: B
      words: 飲勝 ！ 好 喇 ， 快啲 上[soeng5] 壽包 ， 食 完 我 仲 要 打 多 四 圈 。
      english: Cheers! Now bring on the birthday buns. I've four more rounds of mahjong to play.

- id: dialogue-award-ceremony
  title: 頒獎禮
  english: At an award ceremony
  level: 3
  topic: occasions
  note: Speeches keep Cantonese grammar but borrow formal words, such as 感謝 for 多謝 and 以及 for 同埋. 有請 invites someone on to the stage.
  segments:
    - speaker: A
      words: 各位 嘉賓 ， 跟住 落嚟 要 頒發 嘅 係 年度 傑出 義工 獎 。 有請 得獎者 林 女士 ！
      english: Ladies and gentlemen, next is the award for Outstanding Volunteer of the Year. Please welcome the winner, Ms Lam!
    - speaker: B
      words: 多謝 司儀 。 能夠 獲得 評審 嘅 肯定 ， 我 感到 十分 榮幸 。
      english: Thank you. I'm deeply honoured to have been recognised by the judges.
    - speaker: A
      words: 你 二 十 年 嚟 風雨不改 ， 為[wai6] 獨居 長者 送 飯 。 係 乜嘢 令 你 堅持 到[dou3] 今日 ？
      english: For twenty years, rain or shine, you've delivered meals to elderly people living alone. What has kept you going?
    - speaker: B
      words: 起初 我 以為 係 我 幫 人 ， 後來 先 體會 到[dou2] ， 我 嘅 收穫 遠遠 多 過 付出 。
      english: At first I thought I was the one helping. Later I came to see that I was receiving far more than I gave.
    - speaker: A
      words: 當中 有冇 一 段 特別 難忘 嘅 經歷 ， 可以 同 在座 各位 分享 ？
      english: Is there one especially memorable experience that you could share with us?
    - speaker: B
      words: 有 位[wai2] 伯伯 每 次 都 着[zoek3] 好 西裝 等 我 。 佢 話[waa6] ， 我 係 佢 成[seng4] 個 星期 唯一 嘅 客人 。
      english: One old gentleman always put on a suit to wait for me. He said that I was his only guest all week.
    - speaker: A
      words: 可見 一 句 問候 ， 有時 比 一 餐 飯 更加 珍貴 。 你 有冇 人 想 特別 致謝 ？
      english: So a kind word can be worth more than a meal. Is there anyone you would particularly like to thank?
    - speaker: B
      words: 衷心 感謝 家人 嘅 體諒 ， 以及 每 一 位[wai2] 默默 耕耘 嘅 夥伴 。 呢[ni1] 份 榮譽 屬於 大家 。
      english: My heartfelt thanks to my family for their understanding, and to every colleague working quietly behind the scenes. This honour belongs to us all.
    - speaker: A
      words: 最後 ， 有 咩 想 向 公眾 呼籲 ？
      english: Finally, do you have a message for the public?
    - speaker: B
      words: 關心 唔 需要 驚天動地 。 今晚 返 到[dou3] 屋企 ， 不妨 由 認識 你 嘅 鄰居 開始 。
      english: Caring needn't be anything earth-shattering. When you get home tonight, why not start by getting to know your neighbours?
    - speaker: A
      words: 請[cing2] 大家 再次 以 熱烈 嘅 掌聲 ， 恭喜 林 女士 ！
      english: Please give Ms Lam another warm round of applause!

- id: dialogue-oral-exam-discussion
  title: 小組 討論
  english: A group discussion exam
  level: 3
  topic: opinions
  note: In a formal discussion, acknowledge the last speaker before you disagree, and signpost with 首先, 其次 and 總括而言.
  segments:
    - speaker: A
      words: 今日 嘅 題目 係 學校 應否 禁止 學生 帶 手機 。 我 傾向 贊成 ， 理由 有 兩 點 。
      english: Today's question is whether schools should ban pupils from bringing mobiles. I'm inclined to agree, for two reasons.
    - speaker: A
      words: 首先 ， 手機 令 學生 上堂 分心 ； 其次 ， 小息 人人 低頭 ， 同學 之間 缺乏 交流 。
      english: First, phones distract pupils in class. Second, everyone looks down at break, and classmates hardly talk to each other.
    - speaker: B
      words: 我 認同 你 指出 嘅 現象 ， 不過 全面 禁止 ， 恐怕 治標不治本 。
      english: I recognise the problem that you describe, but I'm afraid a total ban treats the symptom and not the cause.
    - speaker: A
      words: 可唔可以 請[cing2] 你 進一步 說明 ？
      english: Could you expand on that, please?
    - speaker: B
      words: 教育 嘅 目的 係 培養 自制 能力 。 何況 遇到 緊急 情況 ， 家長 亦 需要 聯絡 子女 。
      english: The purpose of education is to develop self-control. Besides, parents need to reach their children in an emergency.
    - speaker: A
      words: 緊急 情況 可以 透過 校務處 處理 。 成年人 尚且 會 沉迷 ， 要求 青少年 自律 ， 係咪 太 理想化 呢[ne1] ？
      english: Emergencies can go through the school office. When even adults get hooked, isn't it idealistic to expect self-discipline of teenagers?
    - speaker: B
      words: 你 嘅 質疑 好 合理 。 或者 可以 按 年級 循序漸進 ： 初中 統一 保管 ， 高中 就 適度 放寬 。
      english: "That's a fair challenge. Perhaps it could go step by step: hold the juniors' phones centrally, and relax the rule somewhat for seniors."
    - speaker: A
      words: 呢個 建議 兼顧 到[dou2] 雙方 嘅 顧慮 。 我 補充 一 點 ， 制定 規則 嗰陣 應該 諮詢 學生 。
      english: That addresses the concerns on both sides. I'd add that pupils should be consulted when the rules are drawn up.
    - speaker: B
      words: 總括而言 ， 我哋 嘅 共識 係 需要 限制 ， 但係 唔 應該 一刀切 。
      english: To sum up, we agree that limits are needed, but not one rule for everyone.

- id: dialogue-radio-interview
  title: 訪問 霓虹燈 師傅
  english: Interviewing a neon sign maker
  level: 3
  topic: occasions
  note: An interviewer says 請教 to ask respectfully, and a guest turns praise aside with 唔敢當 or 過獎.
  segments:
    - speaker: A
      words: 各位 聽眾 ， 歡迎 收聽 。 今 集 請[ceng2] 嚟 霓虹 招牌 嘅 大師 ， 胡 師傅 。
      english: Welcome, listeners. Our guest in this episode is a master of the neon sign, Mr Wu.
    - speaker: B
      words: 唔敢當 ， 我 只係 一 個 靠 手藝 搵食 嘅 工人 。
      english: You flatter me. I'm just a workman who lives by his craft.
    - speaker: A
      words: 想 請教 下[haa5] ， 你 當初 係 點樣 入行 嘅 呢[ne1] ？
      english: May I ask how you first came into the trade?
    - speaker: B
      words: 十 七 歲 做 學徒 ， 頭 三 年 淨係 學 屈 玻璃 管 ， 十 隻 手指 冇 一 隻 未 焫親 過 。
      english: I was apprenticed at seventeen. For three years I did nothing but learn to bend glass tubes, and there isn't a finger I haven't burnt.
    - speaker: A
      words: 八 十 年代 係 呢[ni1] 行[hong4] 嘅 黃金 時期 ， 當時 嘅 景象 係 點 㗎 ？
      english: The eighties were the golden age of your trade. What was it like then?
    - speaker: B
      words: 成[seng4] 條 彌敦道 五光十色 ， 夜晚 光 過 日頭 。 我 抬頭 就 見 到[dou2] 自己 嘅 作品 ， 好 自豪 。
      english: The whole of Nathan Road blazed with colour, brighter by night than by day. I could look up and see my own work, and I was proud.
    - speaker: A
      words: 隨住 招牌 陸續 拆卸 ， 有 人 形容 呢個 係 夕陽 行業 ， 你 點 睇 ？
      english: With the signs coming down one after another, some call it a dying trade. What's your view?
    - speaker: B
      words: 時代 變 ， 冇得 怨 。 反而 近年 多 咗 年輕人 嚟 拜師 ， 將 佢 當[dong3] 藝術 咁[gam2] 做 。
      english: Times change, and it's no use complaining. In fact, more young people have come to learn lately, and they treat it as an art.
    - speaker: A
      words: 節目 嚟 到[dou3] 尾聲 ， 你 對 佢哋 有 咩 寄語 ？
      english: As we come to the end of the programme, what would you say to them?
    - speaker: B
      words: 慢工出細貨 。 玻璃 未 夠 熱 就 夾硬 屈 ， 一定 斷 ， 做人 都 係 一樣 。
      english: Fine work takes time. Force the glass before it's hot enough and it's sure to snap. Life's the same.
