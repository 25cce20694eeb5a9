- id: sentence-what-do-you-do
  title: 你 做 邊 行[hong4] 㗎 ？
  english: What line of work are you in?
  level: 1
  topic: work
  note: 行 is hong4 here, a trade, rather than haang4, to walk.

- id: sentence-i-am-a-teacher
  title: 我 係 老師 ， 教 英文 嘅 。
  english: I'm a teacher. I teach English.
  level: 1
  topic: work

- id: sentence-i-work-at-a-bank
  title: 我 喺 銀行 做嘢 。
  english: I work at a bank.
  level: 1
  topic: work

- id: sentence-what-time-do-you-finish
  title: 你 今日 幾 點 放工 呀[aa3] ？
  english: What time do you finish work today?
  level: 1
  topic: work

- id: sentence-my-first-day
  title: 我 係 新 嚟 嘅 ， 今日 第一 日 返工 。
  english: I'm new. Today's my first day.
  level: 1
  topic: work

- id: sentence-boss-is-in-a-meeting
  title: 老細 去 咗 開會 ， 未 返嚟 。
  english: The boss has gone to a meeting and isn't back yet.
  level: 1
  topic: work

- id: sentence-very-busy-lately
  title: 我 最近 好 忙 ， 好多 嘢 做 。
  english: I've been very busy lately, with lots to do.
  level: 1
  topic: work

- id: sentence-need-a-hand
  title: 使唔使 我 幫手 呀[aa3] ？
  english: Do you need a hand?
  level: 1
  topic: work

- id: sentence-when-do-you-need-it
  title: 呢[ni1] 份 嘢 你 幾時 要 呀[aa3] ？
  english: When do you need this by?
  level: 1
  topic: work

- id: sentence-show-me-how
  title: 我 唔 識 用 呢[ni1] 部 機 ， 你 教 下[haa5] 我 吖 。
  english: I don't know how to use this machine. Would you show me?
  level: 1
  topic: work

- id: sentence-thanks-for-your-hard-work
  title: 搞掂 喇 ， 辛苦 晒 大家 ！
  english: All done. Thanks for your hard work, everyone!
  level: 1
  topic: work
  note: 辛苦晒 recognises someone's effort. It suits colleagues, couriers and tradespeople alike.

- id: sentence-here-on-business
  title: 我 今次 嚟 出差 ， 順便 見 幾 個 客 。
  english: I'm here on business, and seeing a few clients while I'm at it.
  level: 2
  topic: work

- id: sentence-here-is-my-card
  title: 呢[ni1] 張 係 我 嘅 卡片 ， 有 需要 隨時 搵 我 。
  english: Here's my card. Get in touch any time you need to.
  level: 2
  topic: work
  note: Offer and accept business cards with both hands.

- id: sentence-calling-in-sick
  title: 經理 ， 我 今日 想 請[ceng2] 一 日 病假 。
  english: I'd like to take today off sick.
  level: 2
  topic: work
  note: Managers are often addressed by their title, alone or after the surname.

- id: sentence-working-late
  title: 我 今晚 要 加班 趕 份 報告 ， 你哋 食 先 啦 。
  english: I have to work late tonight to finish a report. Go ahead and eat without me.
  level: 2
  topic: work

- id: sentence-i-will-email-you
  title: 我 轉頭 將 啲 資料 電郵 畀 你 。
  english: I'll email you the details shortly.
  level: 2
  topic: work

- id: sentence-job-interview
  title: 我 聽日 去 見工 ， 可唔可以 幫 我 睇 下[haa5] 份 履歷 ？
  english: I've got a job interview tomorrow. Could you look over my CV?
  level: 2
  topic: work

- id: sentence-working-from-home
  title: 我哋 星期五 可以 喺 屋企 做嘢 ， 唔使 返 寫字樓 。
  english: On Fridays we can work from home instead of going to the office.
  level: 2
  topic: work

- id: sentence-i-work-shifts
  title: 我 做 護士 ， 要 輪班 ， 有時 仲 要 返 通宵 。
  english: I'm a nurse, so I work shifts, and sometimes nights too.
  level: 2
  topic: work

- id: sentence-printer-is-jammed
  title: 部 影印機 又 卡 紙 ， 啲 文件 印 唔 到[dou2] 。
  english: The photocopier has jammed again, so I can't print the documents.
  level: 2
  topic: work

- id: sentence-payday
  title: 聽日 出糧 ， 收工 去 食 餐 好 嘅 ！
  english: It's payday tomorrow. Let's have a proper meal out after work!
  level: 2
  topic: work

- id: sentence-i-have-resigned
  title: 我 決定 辭職 ， 試 下[haa5] 自己 創業 。
  english: I've decided to resign and try starting my own business.
  level: 2
  topic: work

- id: sentence-i-will-follow-up
  title: 呢[ni1] 件 事 由 我 負責 ， 我 會 盡快 跟進 。
  english: I'm responsible for this, and I'll follow it up as soon as I can.
  level: 2
  topic: work

- id: sentence-salary-and-benefits
  title: 我 想 了解 下[haa5] 呢個 職位 嘅 薪酬 、 福利 同 晉升 機會 。
  english: I'd like to know more about the salary, benefits and promotion prospects for this post.
  level: 3
  topic: work

- id: sentence-i-have-reservations
  title: 我 原則上 同意 呢個 方案 ， 不過 對 個 預算 有 保留 。
  english: I agree with the proposal in principle, but I have reservations about the budget.
  level: 3
  topic: work

- id: sentence-extend-the-deadline
  title: 以 目前 嘅 人手 同 進度 ， 恐怕 好 難 如期 完成 。
  english: With our current staffing and progress, I'm afraid it will be hard to finish on schedule.
  level: 3
  topic: work

- id: sentence-pleasure-doing-business
  title: 如果 雙方 對 合約 條款 冇 異議 ， 就 祝 我哋 合作 愉快 ！
  english: If neither side objects to the terms of the contract, here's to a happy partnership!
  level: 3
  topic: work
