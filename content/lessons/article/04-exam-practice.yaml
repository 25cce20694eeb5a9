- id: article-exam-a-word-of-welcome
  title: 歡迎辭
  english: A speech of welcome
  level: 3
  topic: exam practice
  note: Keep n and l apart. Use n in 女士 neoi5, 年 nin4, 努力 nou5, 能力 nang4, 耐性 noi6 and 困難 naan4, and l in 來賓 loi4, 蒞臨 lei6 lam4, 理念 lei5 and 旅程 leoi5. 努力, 能力 and 理念 each need both.
  segments:
    - words: 各位 來賓 ， 各位 女士 、 先生 ， 歡迎 蒞臨 本 年度 嘅 畢業 典禮 。
      english: Honoured guests, ladies and gentlemen, welcome to this year's graduation ceremony.
    - words: 我 謹 代表 學院 全體 同事 ， 向 每 一 位[wai2] 畢業生 致以 衷心 嘅 祝賀 。
      english: On behalf of everyone at the college, I offer each graduate our heartfelt congratulations.
    - words: 過去 兩 年 ， 你哋 日間 工作 ， 晚上 進修 ， 克服 咗 唔少 困難 。
      english: For the past two years you have worked by day and studied by night, overcoming many difficulties.
    - words: 今日 嘅 成果 ， 全靠 你哋 嘅 努力 同 耐性 。
      english: Today's achievement is due entirely to your effort and perseverance.
    - words: 本 學院 成立 以來 ， 一直 秉持 終身 學習 嘅 理念 。
      english: Since its foundation, this college has held to the ideal of lifelong learning.
    - words: 我哋 深信 ， 無論 男女老幼 ， 人人 都 有 能力 不斷 進步 。
      english: We firmly believe that everyone, man or woman, young or old, is able to keep improving.
    - words: 我 亦 要 藉 呢個 機會 ， 感謝 各位 導師 嘅 悉心 栽培 。
      english: I also take this opportunity to thank our tutors for their devoted teaching.
    - words: 家人 嘅 體諒 同 鼓勵 ， 同樣 功不可沒 。
      english: The understanding and encouragement of your families deserve equal credit.
    - words: 畢業 並非 終點 ， 而 係 另 一 段 旅程 嘅 開端 。
      english: Graduation is not the end, but the beginning of another journey.
    - words: 最後 ， 祝 各位 前程 萬里 ， 生活 愉快 ， 多謝 大家 。
      english: Finally, I wish you all a bright future and every happiness. Thank you.

- id: article-exam-the-weather-report
  title: 天氣 報告
  english: The weather report
  level: 3
  topic: exam practice
  note: Close each clipped ending in the right place. Use the lips for p in 級 kap1 and 及 kap6, the tongue tip for t in 熱 jit6, 烈 lit6 and 密切 mat6 cit3, and the back of the tongue for k in 北 bak1, 測 cak1 and 速 cuk1. 惡劣 ok3 lyut3 has k and then t.
  segments:
    - words: 以下 係 最新 嘅 天氣 報告 。
      english: Here is the latest weather report.
    - words: 一 股 強烈 熱帶 風暴 ， 目前 集結 喺 本港 東南 大約 八 百 公里 。
      english: A severe tropical storm is now centred about eight hundred kilometres south-east of Hong Kong.
    - words: 預測 佢 會 向 西北 移動 ， 時速 大約 十 六 公里 ， 並且 逐步 增強 。
      english: It is forecast to move north-west at about sixteen kilometres an hour and to strengthen gradually.
    - words: 受 外圍 下沉 氣流 影響 ， 今日 天氣 酷熱 ， 最高 氣溫 三 十 四 度 。
      english: Under the sinking air at its edge, today will be very hot, with a high of thirty-four degrees.
    - words: 相對 濕度 介乎 百分之 六 十 至 八 十 。
      english: Relative humidity will be between sixty and eighty per cent.
    - words: 稍後 局部 地區 有 驟雨 及 雷暴 。
      english: There will be isolated showers and thunderstorms later.
    - words: 展望 未來 兩 三 日 ， 天氣 將會 急劇 轉壞 ， 離岸 風力 達 七 級 。
      english: Over the next two or three days the weather will worsen sharply, with winds reaching force seven offshore.
    - words: 海面 有 大浪 及 湧浪 ， 市民 應該 遠離 岸邊 ， 停止 一切 水上 活動 。
      english: Seas will be rough with swells, and the public should keep away from the shore and stop all water sports.
    - words: 低窪 地區 嘅 居民 ， 請[cing2] 及早 採取 預防 措施 。
      english: Residents of low-lying areas should take precautions in good time.
    - words: 惡劣 天氣 期間 ， 渡輪 服務 可能 暫停 ， 請[cing2] 密切 留意 最新 消息 。
      english: Ferry services may be suspended during the bad weather, so please follow the latest announcements closely.

- id: article-exam-the-joy-of-reading
  title: 閱讀 嘅 樂趣
  english: The joy of reading
  level: 3
  topic: exam practice
  note: "Round your lips for gw and kw before o: 廣闊 gwong2, 國家 gwok3, 過程 gwo3, 時光 gwong1, 效果 gwo2 and 擴闊 kwong3. Leave them unrounded in 講 gong2, 角度 gok3 and 個人 go3, or the pairs will sound alike."
  segments:
    - words: 今日 我 想 同 大家 講 一 講 閱讀 嘅 樂趣 。
      english: Today I should like to talk to you about the joy of reading.
    - words: 個人 嘅 經歷 有限 ， 書本 入面 嘅 天地 卻 無比 廣闊 。
      english: One person's experience is limited, but the world within books is boundless.
    - words: 透過 文字 ， 我哋 可以 足不出戶 ， 遊歷 唔同 嘅 國家 。
      english: Through the written word we can travel to other countries without leaving home.
    - words: 我哋 亦 可以 跨越 時空 ， 同 古代 嘅 智者 對話 。
      english: We can also cross the centuries and converse with the wise of long ago.
    - words: 閱讀 嘅 過程 ， 令 人 學 識 由 他人 嘅 角度 思考 。
      english: The act of reading teaches us to think from another person's point of view.
    - words: 眼光 擴闊 咗 ， 胸襟 自然 更加 寬廣 。
      english: As our outlook widens, we naturally grow more generous in spirit.
    - words: 現代 資訊 氾濫 ， 好多 人 習慣 咗 匆匆 瀏覽 ， 難以 專注 。
      english: Flooded with information, many people today skim in haste and find it hard to concentrate.
    - words: 其實 只要 每日 抽 出 十 五 分鐘 ， 日積月累 ， 效果 已經 相當 可觀 。
      english: Yet just fifteen minutes a day will, over time, have a considerable effect.
    - words: 題材 不必 高深 ， 小說 、 散文 、 遊記 ， 都 各 有 價值 。
      english: The subject need not be profound. Novels, essays and travel writing all have their worth.
    - words: 但願 各位 都 能夠 放慢 腳步 ， 享受 一 段 寧靜 嘅 閱讀 時光 。
      english: I hope that you can all slow down and enjoy some quiet time with a book.

- id: article-exam-road-safety
  title: 道路 安全
  english: Road safety
  level: 3
  topic: exam practice
  note: Sound the initial ng in 我 ngo5, 危險 ngai4, 意外 ngoi6, 眼 ngaan5, 顏色 ngaan4 and 偶然 ngau5, which all have low tones. Do not add it to 安全 on1 or 愛惜 oi3. 五 and 誤 are ng alone, said with the lips open.
  segments:
    - words: 各位 市民 ， 道路 安全 同 我哋 每 一 個 人 息息相關 。
      english: Members of the public, road safety closely concerns every one of us.
    - words: 好多 交通 意外 表面 上[soeng6] 係 偶然 ， 實際上 係 源於 一時 疏忽 。
      english: Many traffic accidents look like chance but really stem from a moment's carelessness.
    - words: 有啲 行人 橫過 馬路 嘅 時候 ， 雙眼 仍然 離 唔 開 手機 屏幕 。
      english: Some pedestrians cannot take their eyes off their phone screens even while crossing the road.
    - words: 呢[ni1] 種 行為 極之 危險 ， 隨時 造成 無法 挽回 嘅 後果 。
      english: This is extremely dangerous, and may at any moment have irreversible consequences.
    - words: 夜間 外出 ， 宜 穿着 顏色 鮮明 嘅 衣物 ， 等 司機 容易 察覺 。
      english: When out at night, wear brightly coloured clothing so that drivers can see you easily.
    - words: 駕駛者 必須 遵守 車速 限制 ， 同 前面 嘅 車輛 保持 距離 。
      english: Drivers must observe speed limits and keep their distance from the vehicle ahead.
    - words: 酒精 同 疲勞 都 會 妨礙 判斷 ， 導致 錯誤 嘅 決定 。
      english: Both alcohol and tiredness impair judgement and lead to wrong decisions.
    - words: 乘客 亦 有 責任 扣 好 安全帶 ， 切勿 騷擾 司機 。
      english: Passengers too have a duty to fasten their seat belts and never to distract the driver.
    - words: 寧願 遲 五 分鐘 ， 都 唔好 冒 一 秒 嘅 風險 。
      english: It is better to be five minutes late than to take one second's risk.
    - words: 愛惜 生命 ， 互相 禮讓 ， 大家 先至 可以 平安 返 到[dou3] 屋企 。
      english: Only by valuing life and giving way to each other can we all get home safely.

- id: article-exam-healthy-living
  title: 健康 之 道
  english: The way to good health
  level: 3
  topic: exam practice
  note: Keep final n, ng and m distinct. Compare 身 san1 with 生活 sang1 and 心 sam1, and 簡單 daan1 with 生冷 laang5. 健康 gin6 hong1 has n and then ng, and 恆心 hang4 sam1 has ng and then m.
  segments:
    - words: 健康 係 人生 最 寶貴 嘅 財富 ， 可惜 往往 要 失去 之後 ， 先 有 人 識得 珍惜 。
      english: Health is life's most precious asset, but often we value it only once it is lost.
    - words: 都市人 生活 節奏 緊張 ， 身心 長期 承受 沉重 嘅 壓力 。
      english: City dwellers live at a hectic pace, with body and mind under heavy strain for long periods.
    - words: 要 改善 呢[ni1] 種 狀況 ， 方法 其實 十分 簡單 。
      english: The way to improve matters is really very simple.
    - words: 第一 ， 飲食 要 均衡 ， 多 食 新鮮 蔬果 ， 少 食 油膩 同 生冷 嘅 食物 。
      english: First, eat a balanced diet, with more fresh fruit and vegetables and less greasy, raw or chilled food.
    - words: 第二 ， 要 養成 運動 嘅 習慣 ， 即使 係 急步 行[haang4] ， 都 能夠 增強 心肺 功能 。
      english: Second, make a habit of exercise. Even a brisk walk strengthens the heart and lungs.
    - words: 第 三 ， 要 有 充足 嘅 睡眠 ， 令 精神 得以 恢復 。
      english: Third, get enough sleep to restore your energy.
    - words: 此外 ， 情緒 健康 同樣 不容 忽視 。
      english: Emotional health, moreover, must not be neglected either.
    - words: 遇到 煩惱 ， 不妨 向 親人 或者 朋友 傾訴 ， 必要 時 尋求 專業 協助 。
      english: When you are troubled, confide in family or friends, and seek professional help if you need it.
    - words: 定期 檢查 身體 ， 亦 有助 及早 發現 潛在 嘅 疾病 。
      english: Regular check-ups also help to detect hidden illness early.
    - words: 道理 人人 都 明白 ， 成敗 嘅 關鍵 ， 在於 有冇 恆心 。
      english: Everyone understands the principles. Success depends on whether we persevere.

- id: article-exam-protecting-the-environment
  title: 珍惜 資源
  english: Valuing our resources
  level: 3
  topic: exam practice
  note: Separate the two rising tones. Tone 2 climbs to the top in 紙 zi2, 水 seoi2 and 減少 gaam2 siu2, while tone 5 stops halfway in 市民 si5, 社會 se5 and 每日 mui5. 可以, 所有 and 子女 each have tone 2 followed by tone 5.
  segments:
    - words: 隨住 社會 日益 富裕 ， 我哋 每日 棄置 嘅 廢物 亦 與日俱增 。
      english: As society grows richer, the waste that we throw away each day keeps growing too.
    - words: 其中 唔少 係 仍然 可以 食用 嘅 食物 ， 以及 只 用 過 一 次 嘅 包裝 。
      english: Much of it is food that could still be eaten, and packaging used only once.
    - words: 堆填區 嘅 容量 有限 ， 地球 嘅 資源 更加 唔 係 取之不盡 。
      english: Landfill space is limited, and the earth's resources are far from inexhaustible.
    - words: 要 解決 問題 ， 最 有效 嘅 途徑 係 由 源頭 減少 浪費 。
      english: The most effective solution is to cut waste at its source.
    - words: 市民 購物 之前 ， 應該 先 考慮 自己 是否 真正 需要 。
      english: Before buying something, people should consider whether they really need it.
    - words: 外出 用膳 可以 自備 餐具 ， 按 食量 點菜 。
      english: When eating out, we can bring our own cutlery and order only what we can finish.
    - words: 廢紙 、 金屬 同 玻璃 ， 經過 分類 回收 ， 都 可以 循環 再造 。
      english: Waste paper, metal and glass can all be recycled once they are sorted and collected.
    - words: 節約 用水 用電 ， 既 保護 環境 ， 又 減少 家庭 開支 。
      english: Saving water and electricity both protects the environment and cuts household bills.
    - words: 父母 以身作則 ， 子女 耳濡目染 ， 自然 會 建立 良好 嘅 習慣 。
      english: When parents set an example, children absorb it and naturally form good habits.
    - words: 只要 所有 人 都 肯 踏 出 一 小 步 ， 就 可以 為[wai6] 下一代 留低 美好 嘅 家園 。
      english: If everyone is willing to take one small step, we can leave a fine home to the next generation.

- id: article-exam-technology-and-life
  title: 科技 與 生活
  english: Technology and daily life
  level: 3
  topic: exam practice
  note: Hold the three level tones apart, and let tone 4 fall below them. Tone 3 is in the middle in 世界 sai3 gaai3, and tone 6 is low in 便利 bin6 lei6. 進步 zeon3 bou6 steps down, 重要 zung6 jiu3 steps up, and 科技 fo1 gei6 drops from top to low.
  segments:
    - words: 過去 幾 十 年 ， 科技 嘅 進步 徹底 改變 咗 世界 嘅 面貌 。
      english: In recent decades, advances in technology have utterly changed the face of the world.
    - words: 一 部 智能 電話 ， 已經 可以 處理 通訊 、 付款 同 娛樂 等 各 項 事務 。
      english: A single smartphone can now handle communication, payment, entertainment and much else.
    - words: 即使 相隔 千里 ， 親友 之間 亦 可以 隨時 見面 交談 。
      english: Even a thousand miles apart, friends and family can see and talk to each other at any time.
    - words: 然而 ， 便利 嘅 背後 亦 有 代價 。
      english: Convenience, however, comes at a price.
    - words: 個人 資料 一旦 外泄 ， 就 可能 被[bei6] 不法之徒 利用 。
      english: Once personal data is leaked, criminals may exploit it.
    - words: 網上 嘅 消息 真假 難 辨 ， 謠言 往往 比 事實 傳播 得 更 快 。
      english: Online it is hard to tell true from false, and rumours often spread faster than facts.
    - words: 過度 依賴 電子 產品 ， 亦 會 令 人際 關係 變 得 疏離 。
      english: Relying too much on devices can also make relationships grow distant.
    - words: 面對 人工智能 嘅 迅速 發展 ， 獨立 思考 顯得 格外 重要 。
      english: With artificial intelligence developing so rapidly, independent thought matters all the more.
    - words: 科技 本身 並無 善惡 ， 一切 視乎 我哋 點樣 運用 。
      english: Technology is neither good nor evil in itself. Everything depends on how we use it.
    - words: 我哋 應該 做 工具 嘅 主人 ， 而 唔 係 佢 嘅 奴隸 。
      english: We should be the masters of our tools, not their slaves.

- id: article-exam-managing-money
  title: 理財 有 道
  english: Managing money wisely
  level: 3
  topic: exam practice
  note: Several characters change their reading with their meaning. Compare 銀行 hong4 with 實行 hang4, 長遠 coeng4 with 增長 zoeng2, 重視 zung6 with 重新 cung4, 應該 jing1 with 應付 jing3, and 容易 ji6 with 交易 jik6.
  segments:
    - words: 年輕人 初 踏入 社會 ， 就 應該 重視 理財 。
      english: Young people should take money management seriously as soon as they start work.
    - words: 第一 步 係 記錄 收入 同 支出 ， 分清 「 需要 」 同 「 想要 」 。
      english: The first step is to record income and spending, and to separate needs from wants.
    - words: 訂立 預算 並 唔 困難 ， 難 在 持之以恆 咁[gam2] 實行 。
      english: Drawing up a budget is not hard. What is hard is keeping to it.
    - words: 每 月 收 到[dou2] 薪金 ， 最好 先 將 一 部分 存入 銀行 。
      english: When your salary arrives each month, it is best to put part of it in the bank first.
    - words: 有 咗 儲備 ， 先至 能夠 應付 失業 或者 患病 等 突發 情況 。
      english: Only with savings can you cope with emergencies such as unemployment or illness.
    - words: 電子 交易 雖然 方便 ， 但係 亦 容易 令 人 不知不覺 過度 消費 。
      english: Electronic payment is convenient, but it also makes it easy to overspend without noticing.
    - words: 信用卡 嘅 利率 相當 高 ， 欠款 務必 準時 償還 。
      english: Credit card interest rates are high, so debts must be repaid on time.
    - words: 長遠 而言 ， 適當 嘅 投資 有助 財富 增長 ， 但係 回報 越 高 ， 風險 通常 越 大 。
      english: In the long run sensible investment helps wealth to grow, but higher returns usually mean greater risk.
    - words: 每逢 人生 進入 新 嘅 階段 ， 都 要 重新 檢討 ， 調整 計劃 。
      english: At each new stage of life, review your plans afresh and adjust them.
    - words: 總括而言 ， 量入為出 ， 未雨綢繆 ， 就 係 理財 嘅 基本 原則 。
      english: In short, the basic principles are to live within your means and to save for a rainy day.

- id: article-exam-music-and-growing-up
  title: 音樂 與 成長
  english: Music and growing up
  level: 3
  topic: exam practice
  note: "Watch the characters with two readings: 音樂 ngok6 and 快樂 lok6, 愛好 hou3 and 良好 hou2, 曲調 diu6 and 協調 tiu4, 傳記 zyun6 and 流傳 cyun4, 興趣 hing3 and 興奮 hing1, and 勉強 koeng5 and 堅強 koeng4."
  segments:
    - words: 音樂 係 人類 共通 嘅 語言 ， 能夠 為[wai6] 我哋 帶來 快樂 同 安慰 。
      english: Music is the common language of humankind, and brings us joy and comfort.
    - words: 一 段 優美 嘅 曲調 ， 可以 流傳 幾 百 年 而 歷久不衰 。
      english: A beautiful melody can be handed down for centuries without fading.
    - words: 對 兒童 嚟講 ， 學習 樂器 係 一 種 良好 嘅 鍛煉 。
      english: For children, learning an instrument is excellent training.
    - words: 演奏 需要 手 、 眼 、 耳 互相 協調 ， 合奏 更加 講求 默契 。
      english: Playing calls for hand, eye and ear to work together, and playing in a group demands mutual understanding.
    - words: 第一 次 登台 嘅 緊張 同 興奮 ， 往往 令 人 畢生 難忘 。
      english: The nerves and excitement of a first performance often stay with us for life.
    - words: 翻開 音樂家 嘅 傳記 ， 我哋 會 發現 ， 天分 以外 ， 更 需要 堅強 嘅 意志 。
      english: The biographies of musicians show that, beyond talent, a strong will is needed even more.
    - words: 貝多芬 晚年 幾乎 完全 失聰 ， 仍然 創作 出 不朽 嘅 樂章 。
      english: Beethoven was almost wholly deaf in his later years, yet still composed immortal works.
    - words: 可惜 部分 家長 只 着重 考試 同 證書 ， 勉強 子女 操練 。
      english: Sadly, some parents care only for exams and certificates, and force their children to practise.
    - words: 結果 適得其反 ， 扼殺 咗 小朋友 原有 嘅 興趣 。
      english: This has the opposite effect, and stifles the interest that the child once had.
    - words: 唯有 發自 內心 嘅 愛好 ， 先至 可以 陪伴 一 個 人 成長 。
      english: Only a love that comes from the heart can stay with a person as they grow.

- id: article-exam-the-art-of-listening
  title: 聆聽 嘅 藝術
  english: The art of listening
  level: 3
  topic: exam practice
  note: Formal compounds take the literary reading, while the word alone keeps its spoken one. Compare 聆聽 ting3 with 聽 teng1, 心聲 sing1 with 聲 seng1, 名言 ming4 with 名 meng2, 驚訝 ging1 with 驚 geng1, and 親近 gan6 with 近 kan5.
  segments:
    - words: 有 一 句 名言 話[waa6] ， 人 有 兩 隻 耳仔 、 一 個 口 ， 就 係 要 多 聽 少 講 。
      english: A famous saying has it that we have two ears and one mouth so that we may listen more and talk less.
    - words: 可惜 喺 現實 之中 ， 人人 都 急於 發言 ， 肯 耐心 聆聽 嘅 人 寥寥可數 。
      english: In reality, alas, everyone is eager to speak, and very few are willing to listen patiently.
    - words: 我 曾經 擔任 義工 ， 定期 探訪 一 位[wai2] 獨居 長者 。
      english: I was once a volunteer, paying regular visits to an elderly man who lived alone.
    - words: 起初 我 好 驚 冷場 ， 於是 滔滔不絕 ， 佢 卻 連 我 個 名 都 記 唔 住 。
      english: At first I so feared silence that I talked without pause, yet he could not even remember my name.
    - words: 有 一 次 我 喉嚨 發炎 ， 冇 晒 聲 ， 只好 坐 近 啲 ， 靜靜 咁[gam2] 陪 住 佢 。
      english: Once I had a sore throat and lost my voice, so I could only sit closer and quietly keep him company.
    - words: 令 我 驚訝 嘅 係 ， 佢 竟然 主動 講起 年輕 時 嘅 往事 。
      english: To my surprise, he began of his own accord to talk about his youth.
    - words: 嗰個 下午 我 一言不發 ， 彼此 反而 比 以往 更加 親近 。
      english: I said not a word that afternoon, yet we grew closer than ever before.
    - words: 我 終於 領悟 到[dou2] ， 對方 需要 嘅 未必 係 意見 ， 而 係 尊重 。
      english: At last I understood that what people need is not always advice, but respect.
    - words: 真正 嘅 溝通 ， 要 放下 成見 ， 唔 打斷 ， 亦 唔 輕易 批判 。
      english: True communication means setting prejudice aside, not interrupting and not rushing to judge.
    - words: 只有 咁樣 ， 我哋 先至 聽 得 到[dou2] 別人 嘅 心聲 。
      english: Only then can we hear what is in another person's heart.
