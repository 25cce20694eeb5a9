- id: sentence-i-want-to-go-to-the-airport
  title: 唔該 ， 我 想 去 機場 。
  english: I'd like to go to the airport, please.
  level: 1
  topic: transport

- id: sentence-take-me-here
  title: 唔該 車 我 去 呢度 。
  english: Please take me here.
  level: 1
  topic: transport
  note: Say it while showing the driver the address in Chinese. 車 is also a verb, "to drive someone".

- id: sentence-which-bus-should-i-take
  title: 我 應該 搭 幾多 號 巴士 呀[aa3] ？
  english: Which number bus should I take?
  level: 1
  topic: transport

- id: sentence-does-this-go-to-mong-kok
  title: 呢[ni1] 架 車 去 唔 去 旺角 㗎 ？
  english: Does this bus go to Mong Kok?
  level: 1
  topic: transport

- id: sentence-where-can-i-get-a-taxi
  title: 邊度 有 的士 搭 呀[aa3] ？
  english: Where can I get a taxi?
  level: 1
  topic: transport

- id: sentence-stop-here-please
  title: 喺 呢度 停 得 㗎 喇 。
  english: Just here is fine.
  level: 1
  topic: transport

- id: sentence-minibus-stop-ahead
  title: 前面 有落 ， 唔該 ！
  english: Stop just ahead, please!
  level: 1
  topic: transport
  note: On a minibus you call out your stop followed by 有落. The driver often raises a hand to show that you were heard.

- id: sentence-how-many-more-stops
  title: 仲有 幾多 個 站 呀[aa3] ？
  english: How many more stops is it?
  level: 1
  topic: transport

- id: sentence-tell-me-when-we-arrive
  title: 到[dou3] 咗 可唔可以 叫 我 一 聲 ？
  english: Could you give me a shout when we get there?
  level: 1
  topic: transport

- id: sentence-when-is-the-next-ferry
  title: 下[haa6] 一 班 船 幾 點 開 呀[aa3] ？
  english: What time does the next ferry leave?
  level: 1
  topic: transport
  note: 班 is the classifier for a scheduled service, whether a boat, a bus or a flight.

- id: sentence-do-i-need-to-change
  title: 搭 地鐵 去 使唔使 轉車 呀[aa3] ？
  english: Do I have to change if I go by MTR?
  level: 1
  topic: transport

- id: sentence-i-took-the-wrong-bus
  title: 我 好似 搭 錯 咗 車 。
  english: I think I've got on the wrong bus.
  level: 1
  topic: transport

- id: sentence-let-me-off
  title: 唔該 借借 ， 我 要 落車 ！
  english: Excuse me, I need to get off!
  level: 2
  topic: transport
  note: 唔該借借 is how you ask people to let you through.

- id: sentence-top-up-my-octopus
  title: 唔該 幫 我 張 八達通 增值 一 百 蚊 。
  english: Please top up my Octopus card with a hundred dollars.
  level: 2
  topic: transport
  note: You can top up at MTR stations and convenience stores.

- id: sentence-return-ticket-to-macau
  title: 我 要 兩 張 去 澳門 嘅 來回 飛 。
  english: I'd like two return tickets to Macau.
  level: 2
  topic: transport
  note: 飛 here means a ticket. A single is 單程.

- id: sentence-which-platform
  title: 去 中環 係 喺 邊個 月台 上車 呀[aa3] ？
  english: Which platform is it for Central?
  level: 2
  topic: transport

- id: sentence-when-is-the-last-train
  title: 尾班車 係 幾 點 ？ 仲 趕 唔 趕 得 切 ？
  english: When's the last train? Can I still make it?
  level: 2
  topic: transport

- id: sentence-do-you-cross-the-harbour
  title: 司機 ， 過 唔 過 海 呀[aa3] ？
  english: Driver, will you cross the harbour?
  level: 2
  topic: transport
  note: 過海 means going between Hong Kong Island and Kowloon. The tunnel toll is added to the fare.

- id: sentence-open-the-boot
  title: 我 有 兩 件 行李 ， 唔該 開 一 開 車尾箱 。
  english: I've got two pieces of luggage. Could you open the boot?
  level: 2
  topic: transport

- id: sentence-card-does-not-work-at-the-gate
  title: 我 張 卡 拍 唔 到[dou2] ， 出 唔 到[dou2] 閘 。
  english: My card won't scan and I can't get out through the gate.
  level: 2
  topic: transport

- id: sentence-please-take-my-seat
  title: 婆婆 ， 你 坐 啦 ， 我 下[haa6] 個 站 就 落 喇 。
  english: Do have my seat. I'm getting off at the next stop.
  level: 2
  topic: transport
  note: 婆婆 is a kindly way to address an elderly woman. For an elderly man, say 伯伯.

- id: sentence-window-seat
  title: 有冇 窗口 位[wai2] ？ 冇 嘅話 路口位 都 得 。
  english: Is there a window seat? If not, an aisle seat is fine.
  level: 2
  topic: transport

- id: sentence-stuck-in-traffic
  title: 隧道 口 好 塞車 ， 有冇 第二 條 路 行[haang4] 呀[aa3] ？
  english: The traffic's bad at the tunnel entrance. Is there another way?
  level: 2
  topic: transport

- id: sentence-tram-pay-when-you-get-off
  title: 搭 電車 係 後門 上[soeng5] ， 落車 先 畀錢 。
  english: On the tram you board at the back and pay as you get off.
  level: 2
  topic: transport

- id: sentence-please-use-the-meter
  title: 司機 大佬 ， 麻煩 你 跟 咪錶 收費 ， 同埋 畀 返 張 收據 我 。
  english: Driver, please charge by the meter and give me a receipt.
  level: 3
  topic: transport

- id: sentence-flight-cancelled
  title: 我 班 機 因為 打風 取消 咗 ， 可唔可以 安排 我 改 搭 最 早 嘅 航班 ？
  english: My flight was cancelled because of the typhoon. Could you put me on the earliest one available?
  level: 3
  topic: transport

- id: sentence-signal-failure
  title: 由於 訊號 故障 ， 列車 服務 受阻 ， 請[cing2] 乘客 預留 充足 時間 。
  english: Owing to a signal failure, train services are disrupted. Passengers should allow plenty of time.
  level: 3
  topic: transport
  note: 'Announcements use formal words: 由於 for 因為, and 列車 for 車.'

- id: sentence-avoid-the-rush-hour
  title: 繁忙時間 迫 到[dou3] 好似 沙甸魚 咁[gam2] ， 我 寧願 早 啲 出門口 。
  english: We're packed in like sardines at rush hour, so I'd rather leave home early.
  level: 3
  topic: transport
