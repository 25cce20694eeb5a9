- id: dialogue-job-interview
  title: 見工
  english: A job interview
  level: 3
  topic: work
  note: In formal talk, 貴公司 is a respectful "your company". 見工 is the everyday word for a job interview, and 面試 the formal one.
  segments:
    - speaker: A
      words: 我 睇 過 你 份 履歷 。 可唔可以 講 下[haa5] 點解 想 離開 現時 嘅 崗位 ？
      english: I've read your CV. Could you tell me why you want to leave your present post?
    - speaker: B
      words: 我 做 咗 五 年 市場 推廣 ， 學 到[dou2] 唔少 ， 但係 公司 規模 有限 ， 晉升 空間 唔 大 。
      english: I've learnt a lot in five years of marketing, but it's a small company with little room for promotion.
    - speaker: A
      words: 咁[gam2] 我哋 有 咩 吸引 你 呢[ne1] ？
      english: And what attracts you to us?
    - speaker: B
      words: 貴公司 近年 積極 開拓 東南亞 業務 ， 而 呢[ni1] 方面 正正 係 我 嘅 強項 。
      english: You've been expanding into South-East Asia in recent years, and that's exactly where my strength lies.
    - speaker: A
      words: 你 認為 自己 最 大 嘅 缺點 係 乜嘢 ？ 唔好 答 我 太 追求 完美 。
      english: What do you consider your greatest weakness? Don't tell me you're a perfectionist.
    - speaker: B
      words: 坦白 講 ， 我 以前 唔 擅長 拒絕 人 ， 乜 都 攬上身 ， 試 過 因此 拖慢 進度 。
      english: Frankly, I used to be bad at saying no. I took everything on, and once it held up a project.
    - speaker: A
      words: 後來 你 點樣 改善 ？
      english: How did you put that right?
    - speaker: B
      words: 我 學 識 分 輕重 ， 亦 會 盡早 同 上司 溝通 ， 唔 會 等 到[dou3] 限期 先 講 。
      english: I learnt to prioritise, and to talk to my manager early instead of waiting for the deadline.
    - speaker: A
      words: 好 。 待遇 方面 ， 你 有 咩 期望 ？ 最 快 幾時 可以 上任 ？
      english: Good. What are your expectations on pay, and how soon could you start?
    - speaker: B
      words: 希望 月薪 三 萬 五 左右 。 根據 合約 ， 我 要 畀 一 個 月 通知 。
      english: I'm hoping for about thirty-five thousand a month. My contract requires a month's notice.
    - speaker: A
      words: 明白 。 我哋 仲 要 見 幾 位[wai2] 應徵者 ， 兩 個 星期 之內 會 答覆 你 。
      english: Understood. We have a few more candidates to see, and you'll hear within two weeks.

- id: dialogue-asking-for-a-rise
  title: 傾 加 人工
  english: Asking for a pay rise
  level: 3
  topic: work
  note: 成 counts in tenths, so 一成 is ten per cent. 開門見山, "open the door and see the mountain", warns that you are coming straight to the point.
  segments:
    - speaker: A
      words: 老細 ， 阻 你 幾 分鐘 。 我 開門見山 啦 ， 我 想 傾 下[haa5] 調整 人工 。
      english: "Could I have a few minutes? I'll come straight to the point: I'd like to discuss my salary."
    - speaker: B
      words: 你 都 知 今年 市道 麻麻 ， 公司 冇 裁員 已經 算 唔錯 。
      english: You know business has been slow this year. We've done well to avoid redundancies.
    - speaker: A
      words: 我 理解 。 不過 自從 阿強 辭職 ， 我 一 個 人 孭 兩 個 人 嘅 工作量 ， 營業額 仲 升 咗 兩 成[sing4] 。
      english: I understand. But since Keung resigned I've carried two people's workload, and turnover is still up twenty per cent.
    - speaker: B
      words: 你 嘅 表現 的確 有目共睹 。 你 心目中 係 咩 數目 ？
      english: Your performance is certainly plain to see. What figure do you have in mind?
    - speaker: A
      words: 我 參考 過 同行 嘅 水平 ， 加 一 成[sing4] 半 應該 好 合理 。
      english: I've looked at the going rate in the industry, and fifteen per cent seems reasonable.
    - speaker: B
      words: 呢個 幅度 我 好 難 向 董事 交代 。 不如 年尾 喺 花紅 度 補償 返 你 ？
      english: I'd struggle to justify that much to the directors. Suppose we make it up to you in the year-end bonus?
    - speaker: A
      words: 花紅 始終 冇 保障 。 唔 瞞 你 講 ， 有 行家 想 挖角 ， 只係 我 唔捨得 呢個 團隊 。
      english: A bonus is never guaranteed. To be honest, a competitor has approached me, but I'd be sorry to leave this team.
    - speaker: B
      words: 咁[gam2] 啦 ， 大家 各 讓 一 步 ： 下[haa6] 個 月 起 加 一 成[sing4] ， 半 年 後 再 檢討 。
      english: "Let's meet halfway, then: ten per cent from next month, and a review in six months."
    - speaker: A
      words: 可以 接受 。 方便 嘅話 ， 麻煩 你 出 封 信 ， 白紙黑字 確認 返 。
      english: I can accept that. If you don't mind, please confirm it in writing.
    - speaker: B
      words: 你 同 啲 客 講價 都 係 咁[gam3] 硬淨 ， 我 就 放心 喇 。
      english: If you bargain this hard with clients, I've nothing to worry about.

- id: dialogue-project-behind-schedule
  title: 項目 趕唔切
  english: The project is behind schedule
  level: 3
  topic: work
  note: 孭鑊, "to carry the wok on your back", is to take the blame. 我有少少保留 is a polite way to disagree in a meeting.
  segments:
    - speaker: A
      words: 個 系統 原定 月底 推出 ， 而家 進展 成[sing4] 點 ？
      english: The system was due to launch at the end of the month. Where do we stand?
    - speaker: B
      words: 唔 係 太 樂觀 。 測試 嗰陣 發現 付款 功能 有 漏洞 ， 保守 估計 要 延遲 三 個 禮拜 。
      english: It's not looking good. Testing found a flaw in the payment feature, and a cautious estimate is three weeks' delay.
    - speaker: A
      words: 宣傳 都 出 晒 街 喇 。 全 組 加班 頂硬上 ， 追 唔 追 得 返 ？
      english: The publicity's already out. If the whole team grits its teeth and works overtime, can we catch up?
    - speaker: B
      words: 呢[ni1] 點 我 有 少少 保留 。 同事 已經 捱 咗 兩 個 月 ， 再 迫 只 會 忙中有錯 。
      english: I have my doubts about that. They've been slogging for two months, and more pressure will only cause mistakes.
    - speaker: A
      words: 咁[gam2] 你 有 咩 具體 建議 ？
      english: So what exactly do you propose?
    - speaker: B
      words: 分 兩 個 階段 ： 核心 功能 如期 推出 ， 付款 嗰 部分 穩定 咗 先 開放 。
      english: "Two phases: launch the core features on schedule, and open up payments once they're stable."
    - speaker: A
      words: 客戶 會 唔 會 覺得 我哋 貨不對辦 ？
      english: Won't the client feel they're not getting what they ordered?
    - speaker: B
      words: 事先 解釋 清楚 ， 總 好 過 事後 泄漏 資料 。 到時 賠償 事 小 ， 聲譽 受損 事 大 。
      english: Explaining beforehand beats a data leak afterwards. Compensation would be the least of it, next to the damage to our reputation.
    - speaker: A
      words: 有 道理 。 你 今日 之內 草擬 個 方案 ， 我 親自 同 佢哋 講 。
      english: That makes sense. Draft a plan by the end of today and I'll speak to them myself.
    - speaker: B
      words: 萬一 高層 追究 責任 呢[ne1] ？
      english: What if senior management wants someone to blame?
    - speaker: A
      words: 係 我 拍板 嘅 ， 要 孭鑊 都 係 我 孭 。 你哋 專心 做嘢 。
      english: It's my decision, so I'll carry the can. You concentrate on the work.

- id: dialogue-negotiating-with-a-factory
  title: 喺 東莞 傾 生意
  english: Doing business in Dongguan
  level: 3
  topic: work
  note: Bargaining in business leans on the relationship. 一分錢一分貨 defends a price, and 長做長有 promises steady orders in return for a lower one.
  segments:
    - speaker: A
      words: 李 廠長 ， 啲 樣辦 手工 冇得彈 ， 不過 個 單價 比 舊年 貴 咗 唔少 喎 。
      english: Mr Lee, the workmanship on the samples is faultless, but the unit price is well up on last year.
    - speaker: B
      words: 冇 辦法 ， 原料 同 運輸 成本 都 升 咗 。 一分錢一分貨 吖嘛 。
      english: It can't be helped. Materials and transport have both gone up. You get what you pay for.
    - speaker: A
      words: 佛山 有 間 廠 報價 低 你 一 成[sing4] ， 我 返去 好 難 說服 啲 股東 。
      english: A factory in Foshan has quoted ten per cent less. I'll have trouble persuading the shareholders.
    - speaker: B
      words: 平 梗係 有得 平 ， 但係 我 唔 會 偷工減料 。 合作 八 年 ， 我 有 邊 批 貨 出 過 事 ？
      english: It can always be done cheaper, but I won't cut corners. In eight years together, has one batch of mine gone wrong?
    - speaker: A
      words: 就 係 信得過 你 ， 我 先 專程 上嚟 。 如果 訂單 加 到[dou3] 兩 萬 件 ， 有冇 得 商量 ？
      english: It's because I trust you that I've come up specially. If we raise the order to twenty thousand, is there room to talk?
    - speaker: B
      words: 咁[gam2] 每 件 減 兩 蚊 ， 條件 係 預先 畀 三 成[sing4] 訂金 。 再 低 就 蝕本 喇 。
      english: Then two yuan off each, provided you pay a thirty per cent deposit. Any lower and I make a loss.
    - speaker: A
      words: 訂金 冇 問題 ， 但係 九月 之前 一定 要 交貨 ， 我哋 要 趕 聖誕 旺季 。
      english: The deposit's fine, but we must have delivery before September to catch the Christmas season.
    - speaker: B
      words: 我 開 多 條 生產線 畀 你 ， 保證 準時 。
      english: I'll open an extra production line for you, and I guarantee it'll be on time.
    - speaker: A
      words: 爽快 ！ 大家 長做長有 ， 合作 愉快 。
      english: That's what I like to hear! Here's to a long and happy partnership.
    - speaker: B
      words: 公事 講 完 ， 今晚 我 做東 ， 帶 你 試 下[haa5] 正宗 嘅 燒鵝 瀨粉 。
      english: That's business done. Tonight you're my guest for some proper roast goose noodles.

- id: dialogue-handling-a-complaint
  title: 處理 投訴
  english: Handling a complaint
  level: 3
  topic: work
  note: Customer service uses set formulas such as 非常抱歉. 三番四次 complains that something keeps on happening.
  segments:
    - speaker: A
      words: 客戶 服務 熱線 ， 我 姓 何 ， 請問 有 咩 可以 幫 到[dou2] 你 ？
      english: Customer services, Ms Ho speaking. How may I help you?
    - speaker: B
      words: 我 三 個 月 前 已經 取消 咗 寬頻 合約 ， 你哋 竟然 仲 繼續 扣 我 錢 。
      english: I cancelled my broadband contract three months ago, and yet you're still taking my money.
    - speaker: A
      words: 非常 抱歉 。 等 我 核對 下[haa5] 紀錄 …… 系統 顯示 你 嘅 申請 仍然 處理 緊 。
      english: I'm very sorry. Let me check our records... The system shows that your request is still being processed.
    - speaker: B
      words: 上台 就 五 分鐘 ， 終止 就 要 三 個 月 ？ 三番四次 咁[gam2] 拖 ， 太 離譜 喇 啩 ？
      english: Five minutes to sign up and three months to leave? Putting me off time and again is a bit much, isn't it?
    - speaker: A
      words: 我 完全 明白 你 嘅 不滿 ， 今次 的確 係 我哋 疏忽 。
      english: I quite understand your frustration. This was indeed our oversight.
    - speaker: B
      words: 我 唔 係 針對 你 ， 但係 之前 每 個 同事 都 話[waa6] 會 跟進 ， 結果 石沉大海 。
      english: It's nothing personal, but each of your colleagues promised to follow it up and I never heard another word.
    - speaker: A
      words: 我 而家 即時 幫 你 終止 服務 ， 多 收 嘅 費用 會 喺 七 個 工作天 之內 全數 退還 。
      english: I'm ending the service right now, and the overcharge will be refunded in full within seven working days.
    - speaker: B
      words: 口講無憑 ， 我 要 書面 確認 ， 否則 我 會 搵 消委會 。
      english: Words aren't enough. I want it in writing, or I'll go to the Consumer Council.
    - speaker: A
      words: 應該 嘅 。 我 會 連同 檔案 編號 同 我 嘅 直線 電話 ， 一併 電郵 畀 你 。
      english: Of course. I'll email it to you along with a case number and my direct line.
    - speaker: B
      words: 總算 有 人 肯 負責 。 唔該 你 ， 何 小姐 。
      english: At last someone's taking responsibility. Thank you, Ms Ho.

- id: dialogue-quitting-to-open-a-cafe
  title: 辭職 創業
  english: Leaving to start a business
  level: 3
  topic: work
  note: 唔係我潑你冷水 is how a friend introduces doubts. 打工 is working for someone else, as against being your own boss.
  segments:
    - speaker: A
      words: 我 遞 咗 信 喇 ， 打算 喺 深水埗 開 間 咖啡店 。
      english: I've handed in my notice. I'm going to open a coffee shop in Sham Shui Po.
    - speaker: B
      words: 吓 ？ 唔 係 我 想 潑冷水 ， 嗰頭 競爭 咁[gam3] 激烈 ， 你 放棄 份 筍工 ， 會 唔 會 太 衝動 呀[aa3] ？
      english: What? I don't want to pour cold water on it, but competition's fierce there. Isn't it rash to give up such a cushy job?
    - speaker: A
      words: 我 籌備 咗 兩 年 㗎 喇 。 打工 雖然 穩陣 ， 但係 我 唔 想 老 咗 先 嚟 遺憾 。
      english: I've been preparing for two years. A salary is safe, but I don't want regrets when I'm old.
    - speaker: B
      words: 理想 還 理想 ， 現實 還 現實 。 資金 喺 邊度 嚟 呀[aa3] ？
      english: Dreams are one thing and reality's another. Where's the money coming from?
    - speaker: A
      words: 一半 係 我 嘅 積蓄 ， 一半 係 拍檔 投資 ， 冇 問 銀行 借 過 一 毫子 。
      english: Half is my savings and half is my partner's investment. We haven't borrowed a cent from the bank.
    - speaker: B
      words: 做 飲食 最 怕 啱啱 上軌道 ， 業主 就 加租 ， 變 咗 幫 佢 打工 。
      english: The danger in catering is that just as you get going, the landlord puts up the rent and you end up working for him.
    - speaker: A
      words: 所以 我 簽 咗 三 年 租約 ， 仲 定 咗 條 底線 ： 十 八 個 月 都 未 收支平衡 就 執笠 。
      english: "That's why I've signed a three-year lease. I've set a limit too: if we don't break even in eighteen months, we close."
    - speaker: B
      words: 連 最 壞 打算 都 做 埋 ， 睇嚟 你 唔 係 三分鐘熱度 喎 。
      english: You've even planned for the worst. So it isn't just a passing fancy.
    - speaker: A
      words: 開張 嗰 日 ， 記得 嚟 捧場 呀[aa3] 。
      english: Make sure you come and support us on opening day.
    - speaker: B
      words: 一定 到[dou3] ， 仲 會 送 花籃 添 。 不過 我 堅持 畀 錢 ， 唔 准 請[ceng2] 我 。
      english: I'll be there, with a flower basket too. But I insist on paying. No free drinks.
