- id: slang-gu-hon
  title: 孤寒
  level: 1
  topic: money
  literal: lonely and cold
  note: It is a criticism, and a miser is a 孤寒鬼. To praise someone as thrifty, say 慳.
  register: slang
  examples:
    - words: 佢 好 孤寒 ， 從來 唔 請[ceng2] 人 食飯 。
      english: He's so stingy. He never treats anyone to a meal.

- id: slang-luk-kaat
  title: 碌卡
  level: 1
  topic: money
  literal: to roll the card
  note: It recalls the old machines that rolled over a card to copy it. You can say it in any shop.
  register: slang
  examples:
    - words: 我 唔 夠 錢 ， 可唔可以 碌卡 呀[aa3] ？
      english: I haven't enough cash. Can I put it on my card?

- id: slang-gaap-cin
  title: 夾錢
  level: 1
  topic: money
  literal: to squeeze money together
  note: Use it for splitting a bill or buying a joint present.
  register: slang
  examples:
    - words: 我哋 夾錢 買 個 蛋糕 畀 佢 啦 。
      english: Let's all chip in and get her a cake.

- id: slang-seon-je
  title: 筍嘢
  level: 1
  topic: money
  literal: bamboo-shoot stuff
  note: '筍 marks anything unusually good for the price or effort: 筍工 is a plum job and 筍盤 a bargain flat.'
  register: slang
  examples:
    - words: 咁[gam3] 平 ？ 真係 筍嘢 喎 ！
      english: That cheap? What a steal!

- id: slang-jat-gau-seoi
  title: 一 嚿 水
  english: a hundred dollars
  level: 1
  topic: money
  literal: a lump of water
  note: '水 is slang for money. Change the number for other hundreds: 三嚿水 is $300.'
  register: slang
  examples:
    - words: 呢[ni1] 件 衫 一 嚿 水 咋 。
      english: This top was only a hundred dollars.

- id: slang-jat-pei-je
  title: 一 皮 嘢
  english: ten thousand dollars
  level: 2
  topic: money
  literal: one skin of stuff
  note: You will hear it in casual talk of wages, rents and big purchases.
  register: slang
  examples:
    - words: 部 新 電話 要 成[seng4] 一 皮 嘢 。
      english: The new phone costs a whole ten grand.

- id: slang-gam-ngau
  title: 金牛
  level: 2
  topic: money
  literal: golden ox
  note: The note is golden in colour, and the $500 note is a 大牛. Many small shops refuse the larger one.
  register: slang
  examples:
    - words: 我 得 張 金牛 ， 你 收 唔 收 ？
      english: I've only got a thousand-dollar note. Will you take it?

- id: slang-zoek-sou
  title: 着數
  level: 2
  topic: money
  literal: the sum comes out right
  note: It covers discounts, freebies and any advantage. 攞着數 is to take advantage of someone.
  register: slang
  examples:
    - words: 做 會員 有 咩 着數 呀[aa3] ？
      english: What do I get out of becoming a member?

- id: slang-sit-dai
  title: 蝕底
  level: 2
  topic: money
  literal: to wear away the base
  note: It is the opposite of 着數. Someone who is 唔怕蝕底 is admired for doing more than their share.
  register: slang
  examples:
    - words: 我 食 得 少 ， 夾錢 好 蝕底 。
      english: I don't eat much, so I lose out when we split the bill.

- id: slang-seoi-jyu
  title: 水魚
  english: a sucker; an easy mark
  level: 2
  topic: money
  literal: soft-shelled turtle
  note: Use it of a customer who is easily overcharged.
  register: slang
  examples:
    - words: 收 我 咁[gam3] 貴 ， 當[dong3] 我 係 水魚 呀[aa4] ？
      english: Charging me that much? Do you take me for a mug?

- id: slang-wan-ban
  title: 搵笨
  level: 2
  topic: money
  literal: to look for a fool
  note: 'Use it of an unfair deal. The victim can go in the middle: 搵我笨.'
  register: slang
  examples:
    - words: 一 碟 菜 得 三 條 ， 真係 搵笨 ！
      english: Three stalks of greens on the plate? What a rip-off!

- id: slang-daai-ceot-hyut
  title: 大出血
  english: to spend a fortune; to slash prices
  level: 2
  topic: money
  literal: heavy bleeding
  note: A shopper says it after a painful bill, and a shop says it of a big sale.
  register: slang
  examples:
    - words: 呢個 月 三 個 朋友 生日 ， 又 要 大出血 。
      english: Three friends have birthdays this month. It's going to cost me a fortune again.

- id: slang-wui-seoi
  title: 回水
  level: 2
  topic: money
  literal: to return the water
  note: Disappointed crowds chant it. At a service desk, ask for 退錢 instead.
  register: slang
  examples:
    - words: 唱 得 咁[gam3] 難聽 ， 回水 呀[aa3] ！
      english: That singing is dreadful. We want our money back!

- id: slang-zap-lap
  title: 執笠
  level: 2
  topic: money
  literal: to pack up the baskets
  note: Use it only of closing for good. Closing for the night is 閂門 or 收舖.
  register: slang
  examples:
    - words: 樓下 間 書店 捱 唔 住 貴 租 ， 執笠 喇 。
      english: The bookshop downstairs couldn't survive the high rent and has gone bust.

- id: slang-suk-seoi
  title: 縮水
  english: to shrink in size or value
  level: 2
  topic: money
  literal: to shrink in the wash
  note: Use it of portions, savings and flats that turn out smaller than they were.
  register: slang
  examples:
    - words: 個 漢堡包 加 咗 價 ， 仲 縮水 添 。
      english: The burger has gone up in price and shrunk as well.

- id: slang-zau-sou
  title: 走數
  level: 2
  topic: money
  literal: to run from the bill
  note: It began with money, but now covers any promise or lost bet that is not honoured.
  register: slang
  examples:
    - words: 你 話[waa6] 過 請[ceng2] 食飯 㗎 ， 唔好 走數 呀[aa3] ！
      english: You said you'd buy dinner. Don't wriggle out of it!

- id: slang-daap-seoi
  title: 疊水
  level: 3
  topic: money
  literal: stacked water
  note: It is a casual, slightly envious way to call someone rich.
  register: slang
  examples:
    - words: 佢 外父 好 疊水 ， 有 成[seng4] 十 層 樓 收租 。
      english: His father-in-law is loaded. He collects rent on a good ten flats.

- id: slang-bong-seoi
  title: 磅水
  level: 3
  topic: money
  literal: to weigh the water
  note: It is a blunt or joking demand for money that is owed.
  register: slang
  examples:
    - words: 你 打賭 輸 咗 ， 快啲 磅水 ！
      english: You lost the bet, so cough up!

- id: slang-dok-seoi
  title: 度水
  level: 3
  topic: money
  literal: to measure the water
  note: Use it of borrowing from friends or family, never from a bank.
  register: slang
  examples:
    - words: 佢 突然 咁[gam3] 熱情 ， 肯定 又 想 度水 。
      english: He's being suspiciously nice. He must be after another loan.

- id: slang-gon-tong
  title: 乾塘
  level: 3
  topic: money
  literal: the pond has dried up
  note: Since water is money, a dry pond is an empty account. It describes a passing shortage.
  register: slang
  examples:
    - words: 交 完 稅 即刻 乾塘 。
      english: The moment I'd paid my tax, I was cleaned out.

- id: slang-daa-fu-tau
  title: 打斧頭
  level: 3
  topic: money
  literal: to forge an axe head
  note: Use it of someone who runs an errand and reports a higher price than they paid.
  register: slang
  examples:
    - words: 張 單 喺度 ， 我 一 毫子 都 冇 打斧頭 。
      english: Here's the receipt. I haven't skimmed a cent.

- id: slang-hoi-sin-gaa
  title: 海鮮價
  level: 3
  topic: money
  literal: seafood price
  note: Live seafood is priced by the day, so this describes any price that swings with demand.
  register: slang
  examples:
    - words: 旺季 啲 機票 係 海鮮價 ， 日日 唔同 。
      english: In high season, air fares are all over the place and change every day.

- id: slang-zyu-lung-jap-seoi
  title: 豬籠入水
  level: 3
  topic: money
  literal: water entering a pig basket
  note: The open bamboo basket lets in water everywhere. It is a favourite New Year wish for people in business.
  register: slang
  examples:
    - words: 祝 你 新 舖 生意興隆 ， 豬籠入水 ！
      english: May your new shop thrive and the money come pouring in!

- id: slang-daai-zaap-haai
  title: 大閘蟹
  english: an investor stuck with fallen shares
  level: 3
  topic: money
  literal: hairy crab
  note: These crabs are sold tightly tied up, just like someone who can't sell without a loss.
  register: slang
  examples:
    - words: 我 高位 入 貨 ， 而家 做 咗 大閘蟹 。
      english: I bought at the peak and now I'm stuck with the shares.
