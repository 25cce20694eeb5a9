- id: sentence-i-have-a-booking
  title: 你好 ， 我 訂 咗 房 。
  english: Hello, I've booked a room.
  level: 1
  topic: hotel

- id: sentence-any-rooms-tonight
  title: 今晚 仲 有冇 房 呀[aa3] ？
  english: Do you have any rooms left for tonight?
  level: 1
  topic: hotel

- id: sentence-how-much-a-night
  title: 幾多 錢 一 晚 呀[aa3] ？
  english: How much is it per night?
  level: 1
  topic: hotel

- id: sentence-two-people-three-nights
  title: 我哋 兩 個 人 ， 住 三 晚 。
  english: There are two of us, staying three nights.
  level: 1
  topic: hotel

- id: sentence-is-breakfast-included
  title: 包 唔 包 早餐 㗎 ？
  english: Is breakfast included?
  level: 1
  topic: hotel

- id: sentence-can-i-see-the-room
  title: 我 可唔可以 睇 下[haa5] 間 房 先 ？
  english: Could I see the room first?
  level: 1
  topic: hotel

- id: sentence-room-with-two-beds
  title: 我 想 要 間 有 兩 張 床 嘅 房 。
  english: I'd like a room with two beds.
  level: 1
  topic: hotel

- id: sentence-air-conditioning-is-broken
  title: 我 間 房 部 冷氣 壞 咗 。
  english: The air conditioning in my room isn't working.
  level: 1
  topic: hotel

- id: sentence-room-is-too-noisy
  title: 呢度 太 嘈 ， 我 想 換 房 。
  english: It's too noisy here. I'd like to change rooms.
  level: 1
  topic: hotel

- id: sentence-no-hot-water
  title: 冇 熱水 沖涼 呀[aa3] 。
  english: There's no hot water for the shower.
  level: 1
  topic: hotel

- id: sentence-key-left-in-the-room
  title: 我 留 咗 條 鎖匙 喺 房 入面 。
  english: I've left my key in the room.
  level: 1
  topic: hotel

- id: sentence-stay-one-more-night
  title: 我 想 住 多 一 晚 。
  english: I'd like to stay one more night.
  level: 1
  topic: hotel

- id: sentence-call-me-a-taxi
  title: 唔該 幫 我 叫 架 的士 。
  english: Please call me a taxi.
  level: 1
  topic: hotel

- id: sentence-wifi-password
  title: 請問 上網 個 密碼 係 咩 ？
  english: What's the Wi-Fi password, please?
  level: 2
  topic: hotel
  note: The English word "Wi-Fi" is understood everywhere too.

- id: sentence-what-time-is-check-out
  title: 最 遲 幾 點 要 退房 呀[aa3] ？
  english: What's the latest I can check out?
  level: 2
  topic: hotel
  note: Many people simply use the English "check in" and "check out".

- id: sentence-leave-my-luggage
  title: 我 可唔可以 擺低 啲 行李 ， 下晝 先 返嚟 攞 ？
  english: Can I leave my luggage here and pick it up this afternoon?
  level: 2
  topic: hotel

- id: sentence-extra-towel-and-pillow
  title: 麻煩 畀 多 條 毛巾 同 一 個 枕頭 我 。
  english: Could I have another towel and a pillow, please?
  level: 2
  topic: hotel

- id: sentence-borrow-an-adaptor
  title: 我 個 插頭 唔 啱 用 ， 有冇 轉插 可以 借 ？
  english: My plug doesn't fit. Do you have an adaptor I could borrow?
  level: 2
  topic: hotel
  note: Hong Kong uses the same three-pin plugs as Britain.

- id: sentence-toilet-is-blocked
  title: 個 廁所 塞 咗 ， 可唔可以 搵 人 上嚟 整 ？
  english: The toilet's blocked. Could you send someone up to fix it?
  level: 2
  topic: hotel

- id: sentence-no-need-to-clean-today
  title: 今日 唔使 執房 ， 幫 我 倒 垃圾 就 得 喇 。
  english: There's no need to make up the room today. Just empty the bin, please.
  level: 2
  topic: hotel

- id: sentence-wake-up-call
  title: 聽朝 六 點 可唔可以 打電話 叫醒 我 ？
  english: Could you give me a wake-up call at six tomorrow?
  level: 2
  topic: hotel

- id: sentence-passport-and-deposit
  title: 麻煩 你 畀 本 護照 我 登記 ， 再 喺 呢度 簽名 。
  english: May I have your passport to check you in? Then please sign here.
  level: 2
  topic: hotel

- id: sentence-when-is-the-deposit-returned
  title: 啲 按金 幾時 會 退 返 畀 我 ？
  english: When will I get the deposit back?
  level: 2
  topic: hotel

- id: sentence-airport-shuttle
  title: 酒店 有冇 免費 穿梭巴士 去 機場 ？
  english: Does the hotel run a free shuttle bus to the airport?
  level: 2
  topic: hotel

- id: sentence-booked-a-sea-view
  title: 我 明明 訂 咗 海景 房 ， 點解 打開 窗簾 係 對 住 幅 牆 嘅[ge2] ？
  english: I definitely booked a sea view, so why do the curtains open onto a wall?
  level: 3
  topic: hotel

- id: sentence-unexplained-charge
  title: 張 賬單 有 一 項 收費 我 唔 係 好 明 ， 麻煩 你 核對 一 下[haa5] 。
  english: There's a charge on the bill that I don't quite understand. Would you check it, please?
  level: 3
  topic: hotel

- id: sentence-free-upgrade
  title: 為咗 表示 歉意 ， 我哋 會 免費 幫 你 升級 做 套房 。
  english: By way of apology, we'll upgrade you to a suite free of charge.
  level: 3
  topic: hotel

- id: sentence-home-from-home
  title: 你哋 招呼 得 咁[gam3] 周到 ， 真係 令 人 賓至如歸 。
  english: You've looked after us so well that it has felt like a home from home.
  level: 3
  topic: hotel
