- id: sentence-how-much-is-this
  title: 呢個 幾多 錢 呀[aa3] ？
  english: How much is this?
  level: 1
  topic: prices
  note: In quick speech it shortens to 幾錢呀.

- id: sentence-thirty-five-dollars
  title: 三 十 五 蚊 吖 ， 多謝 。
  english: That's thirty-five dollars, thank you.
  level: 1
  topic: prices
  note: 蚊 is the spoken word for dollars. Price tags write 元.

- id: sentence-too-expensive
  title: 嘩 ， 太 貴 喇 ！
  english: Wow, that's too expensive!
  level: 1
  topic: prices

- id: sentence-can-you-make-it-cheaper
  title: 平 啲 得 唔 得 呀[aa3] ？
  english: Can you make it a bit cheaper?
  level: 1
  topic: prices
  note: Bargain at street stalls, but not in chain shops or restaurants.

- id: sentence-anything-cheaper
  title: 有冇 啲 冇 咁[gam3] 貴 嘅 ？
  english: Do you have anything less expensive?
  level: 1
  topic: prices

- id: sentence-just-looking
  title: 我 睇 下[haa5] 先 ， 唔該 。
  english: I'm just looking, thanks.
  level: 1
  topic: prices

- id: sentence-two-for-a-hundred
  title: 一 百 蚊 兩 件 ， 賣 唔 賣 呀[aa3] ？
  english: Will you take a hundred dollars for two?
  level: 1
  topic: prices

- id: sentence-i-will-take-it
  title: 好 啦 ， 我 就 要 呢[ni1] 件 。
  english: All right, I'll take this one.
  level: 1
  topic: prices

- id: sentence-great-value
  title: 十 蚊 三 個 ， 真係 好 抵 ！
  english: Three for ten dollars is a real bargain!
  level: 1
  topic: prices

- id: sentence-do-i-have-to-pay
  title: 呢個 使唔使 錢 㗎 ？
  english: Is there a charge for this?
  level: 1
  topic: prices

- id: sentence-not-enough-money
  title: 我 帶 唔 夠 錢 ， 一陣 再 返嚟 。
  english: I haven't brought enough money. I'll come back in a bit.
  level: 1
  topic: prices

- id: sentence-no-bag-thanks
  title: 唔使 袋[doi2] 喇 ， 我 自己 有 。
  english: No bag, thanks. I've got my own.
  level: 1
  topic: prices
  note: Most Hong Kong shops have to charge for a plastic bag.

- id: sentence-how-much-altogether
  title: 呢[ni1] 幾 樣[joeng6] 加埋 總共 幾多 ？
  english: How much do these come to altogether?
  level: 2
  topic: prices

- id: sentence-do-you-take-cards
  title: 你哋 收 唔 收 信用卡 㗎 ？
  english: Do you take credit cards?
  level: 2
  topic: prices

- id: sentence-cash-or-octopus-only
  title: 我哋 淨係 收 現金 同 八達通 。
  english: We only take cash and Octopus.
  level: 2
  topic: prices

- id: sentence-eight-dollars-fifty
  title: 菠蘿包 八 個 半 一 個 。
  english: Pineapple buns are eight dollars fifty each.
  level: 2
  topic: prices
  note: 'When cents follow, 個 replaces 蚊: 八個半 is $8.50 and 八個二 is $8.20.'

- id: sentence-how-much-a-catty
  title: 啲 菜心 幾多 錢 一 斤 呀[aa3] ？
  english: How much is a catty of choi sum?
  level: 2
  topic: prices
  note: Markets sell by the catty, which is about 600 grams in Hong Kong and 500 on the mainland.

- id: sentence-twenty-per-cent-off
  title: 今日 全場 八 折 。
  english: Everything is twenty per cent off today.
  level: 2
  topic: prices
  note: 折 counts the tenths that you pay, not what you save. 八折 means paying 80%.

- id: sentence-change-for-five-hundred
  title: 我 冇 散紙 ， 五 百 蚊 紙 找 唔 找 到[dou2] ？
  english: I've nothing smaller. Can you change a five-hundred-dollar note?
  level: 2
  topic: prices

- id: sentence-wrong-change
  title: 你 好似 找 少 咗 廿 蚊 畀 我 。
  english: I think my change is twenty dollars short.
  level: 2
  topic: prices

- id: sentence-service-charge-included
  title: 個 價錢 包 咗 加一 未 㗎 ？
  english: Does the price include the service charge?
  level: 2
  topic: prices
  note: 加一, "add one", is the ten per cent that many restaurants add to the bill.

- id: sentence-where-can-i-get-cash
  title: 我 想 撳錢 ， 邊度 有 櫃員機 呀[aa3] ？
  english: I need to get some cash out. Where's there a cash machine?
  level: 2
  topic: prices

- id: sentence-exchange-rate-today
  title: 我 想 用 英鎊 換 港紙 ， 今日 匯率 係 幾多 ？
  english: I'd like to change pounds into Hong Kong dollars. What's the rate today?
  level: 2
  topic: prices

- id: sentence-concession-for-seniors
  title: 長者 同 學生 有冇 半價 優惠 ？
  english: Is it half price for senior citizens and students?
  level: 2
  topic: prices

- id: sentence-refund-or-exchange
  title: 件 貨 有 瑕疵 ， 我 有 單 喺度 ， 可唔可以 退款 或者 換貨 ？
  english: This item is faulty and I have the receipt. Could I have a refund or an exchange?
  level: 3
  topic: prices

- id: sentence-you-get-what-you-pay-for
  title: 一分錢一分貨 ， 貴 少少 但係 襟用 好多 。
  english: You get what you pay for. It costs a bit more, but it lasts far longer.
  level: 3
  topic: prices

- id: sentence-regular-customer-discount
  title: 我 係 熟客 嚟 㗎 ， 成日 幫襯 你 ， 計 個 齊頭數 啦 。
  english: I'm a regular and I'm always buying from you. Round it down for me!
  level: 3
  topic: prices

- id: sentence-prices-outpace-wages
  title: 物價 年年 升 ， 份 人工 根本 追 唔 上[soeng5] 通脹 。
  english: Prices go up every year, and my pay simply can't keep up with inflation.
  level: 3
  topic: prices
