- id: sentence-hello-who-is-calling
  title: 喂 ， 請問 邊位 呀[aa3] ？
  english: Hello, who's calling, please?
  level: 1
  topic: phone
  note: Answer the phone with a rising 喂. 邊位 is politer than 邊個.

- id: sentence-who-are-you-looking-for
  title: 請問 你 搵 邊個 呀[aa3] ？
  english: Who would you like to speak to?
  level: 1
  topic: phone

- id: sentence-he-is-not-here
  title: 佢 而家 唔 喺度 喎 。
  english: I'm afraid he isn't here at the moment.
  level: 1
  topic: phone

- id: sentence-what-is-your-number
  title: 你 電話 幾多 號 呀[aa3] ？
  english: What's your phone number?
  level: 1
  topic: phone
  note: Hong Kong numbers have eight digits, read one by one in two groups of four.

- id: sentence-hold-on-please
  title: 唔該 等 等 ， 我 叫 佢 嚟 聽 。
  english: Hold on, please. I'll get her to come to the phone.
  level: 1
  topic: phone

- id: sentence-wrong-number
  title: 你 打 錯 電話 喇 。
  english: You've got the wrong number.
  level: 1
  topic: phone

- id: sentence-i-cannot-hear-you
  title: 我 聽 唔 清楚 ， 可唔可以 大聲 啲 ？
  english: I can't hear you properly. Could you speak up?
  level: 1
  topic: phone

- id: sentence-i-will-call-you-back
  title: 我 一陣 打 返 畀 你 。
  english: I'll call you back in a bit.
  level: 1
  topic: phone

- id: sentence-is-now-a-good-time
  title: 你 而家 得唔得閒 傾 兩 句 呀[aa3] ？
  english: Have you got a moment for a quick word?
  level: 1
  topic: phone

- id: sentence-may-i-borrow-your-phone
  title: 可唔可以 借 你 個 電話 用 下[haa5] ？
  english: Could I borrow your phone for a moment?
  level: 1
  topic: phone

- id: sentence-call-me-when-you-get-home
  title: 返 到[dou3] 屋企 打 畀 我 啦 。
  english: Give me a ring when you get home.
  level: 1
  topic: phone

- id: sentence-that-is-all-for-now
  title: 係 咁[gam2] 先 啦 ， 遲啲 再 傾 。
  english: That's all for now. Talk to you later.
  level: 1
  topic: phone
  note: 係咁先 is the usual way to wind up a call.

- id: sentence-battery-is-nearly-flat
  title: 我 部 手機 就嚟 冇 電 ， 邊度 可以 叉電 ？
  english: My mobile's nearly flat. Where can I charge it?
  level: 2
  topic: phone
  note: 叉 comes from the English word "charge".

- id: sentence-bad-signal
  title: 呢度 收 得 好 差 ， 頭先 斷 咗 線 。
  english: The signal's bad here. We got cut off just now.
  level: 2
  topic: phone

- id: sentence-buy-a-sim-card
  title: 我 想 買 張 可以 上網 嘅 電話卡 ， 用 七 日 。
  english: I'd like a SIM card with data, for seven days.
  level: 2
  topic: phone

- id: sentence-leave-a-message
  title: 我 可唔可以 留 個 口訊 ？ 麻煩 叫 佢 覆 我 。
  english: Could I leave a message? Please ask him to get back to me.
  level: 2
  topic: phone

- id: sentence-send-me-the-address
  title: 你 傳 個 地址 畀 我 吖 ， 我 自己 過嚟 。
  english: Send me the address and I'll make my own way over.
  level: 2
  topic: phone
  note: In casual speech, many people use the English "send" in place of 傳.

- id: sentence-phone-was-on-silent
  title: 我 較 咗 靜音 ， 所以 睇 唔 到[dou2] 你 個 訊息 。
  english: I had my phone on silent, so I didn't see your message.
  level: 2
  topic: phone

- id: sentence-add-me-to-the-group
  title: 可唔可以 加 我 入 個 群組 呀[aa3] ？
  english: Could you add me to the group chat?
  level: 2
  topic: phone

- id: sentence-do-not-hang-up
  title: 唔好 收線 住 ， 我 仲有 嘢 問 你 。
  english: Don't hang up yet. I've got something else to ask you.
  level: 2
  topic: phone

- id: sentence-nobody-is-answering
  title: 我 打 咗 幾 次 都 冇 人 聽 ， 係咪 個 號碼 錯 咗 ？
  english: I've rung several times and nobody answers. Is the number wrong?
  level: 2
  topic: phone

- id: sentence-cracked-screen
  title: 我 跌 爛 咗 個 螢幕 ， 整 返 要 幾多 錢 ？
  english: I dropped it and smashed the screen. How much would it cost to repair?
  level: 2
  topic: phone

- id: sentence-video-call-home
  title: 我 每 個 禮拜 都 同 屋企人 視像 傾偈 。
  english: I have a video chat with my family every week.
  level: 2
  topic: phone

- id: sentence-put-me-through
  title: 麻煩 幫 我 轉駁 去 客戶服務 部門 ， 我 唔 知 佢哋 嘅 內線 。
  english: Could you put me through to customer services? I don't know their extension.
  level: 3
  topic: phone

- id: sentence-lines-are-busy
  title: 我哋 嘅 線路 非常 繁忙 ， 請[cing2] 耐心 等候 ， 多謝 你 嘅 來電 。
  english: Our lines are very busy. Please continue to hold, and thank you for your call.
  level: 3
  topic: phone

- id: sentence-cancel-my-contract
  title: 我 份 合約 就嚟 到期 ， 如果 月費 冇得 減 ， 我 就 唔 續約 喇 。
  english: My contract is about to expire. If you can't lower the monthly fee, I won't be renewing.
  level: 3
  topic: phone

- id: sentence-unknown-callers
  title: 而家 咁[gam3] 多 電話 騙案 ， 千祈 唔好 向 陌生人 透露 個人 資料 。
  english: With so many phone scams about, never give personal details to a stranger.
  level: 3
  topic: phone
