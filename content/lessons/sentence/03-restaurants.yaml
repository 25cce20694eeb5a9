- id: sentence-table-for-two
  title: 唔該 ， 兩 位[wai2] 。
  english: A table for two, please.
  level: 1
  topic: restaurants
  note: At the door you will be asked 幾多位, "how many people?".

- id: sentence-how-long-for-a-table
  title: 要 等 幾耐 先 有 位[wai2] 呀[aa3] ？
  english: How long is the wait for a table?
  level: 1
  topic: restaurants

- id: sentence-is-this-seat-taken
  title: 請問 呢度 有冇 人 坐 㗎 ？
  english: Excuse me, is anyone sitting here?
  level: 1
  topic: restaurants

- id: sentence-english-menu
  title: 你哋 有冇 英文 餐牌 呀[aa3] ？
  english: Do you have an English menu?
  level: 1
  topic: restaurants

- id: sentence-ready-to-order
  title: 唔該 ， 我哋 想 叫 嘢食 。
  english: Excuse me, we'd like to order.
  level: 1
  topic: restaurants
  note: Raise a hand and call 唔該. Busy waiters expect it and will not find it rude.

- id: sentence-what-is-good-here
  title: 你哋 有 咩 好食 呀[aa3] ？
  english: What's good here?
  level: 1
  topic: restaurants

- id: sentence-i-will-have-this-one
  title: 我 要 呢個 吖 ， 唔該 。
  english: I'll have this one, please.
  level: 1
  topic: restaurants

- id: sentence-same-as-that-table
  title: 我 想 要 隔籬 枱 嗰 碟 。
  english: I'd like that dish on the next table.
  level: 1
  topic: restaurants

- id: sentence-hot-milk-tea
  title: 一 杯 熱 奶茶 ， 唔該 。
  english: A hot milk tea, please.
  level: 1
  topic: restaurants
  note: Swap 熱 for 凍 to have it iced, which usually costs a few dollars more.

- id: sentence-glass-of-water
  title: 可唔可以 畀 杯 水 我 呀[aa3] ？
  english: Could I have a glass of water?
  level: 1
  topic: restaurants
  note: Water often comes hot or warm. Ask for 凍水 if you want it cold.

- id: sentence-is-this-spicy
  title: 呢個 辣 唔 辣 㗎 ？
  english: Is this spicy?
  level: 1
  topic: restaurants

- id: sentence-not-what-i-ordered
  title: 唔好意思 ， 我 冇 叫 呢個 喎 。
  english: Sorry, I didn't order this.
  level: 1
  topic: restaurants

- id: sentence-really-delicious
  title: 啲 嘢 真係 好 好食 ！
  english: The food is really delicious!
  level: 1
  topic: restaurants

- id: sentence-the-bill-please
  title: 唔該 ， 埋單 ！
  english: The bill, please!
  level: 1
  topic: restaurants
  note: In a cha chaan teng, take the slip from your table and pay at the till by the door.

- id: sentence-eat-in-or-take-away
  title: 喺度 食 定 拎走 呀[aa3] ？
  english: Eat in or take away?
  level: 2
  topic: restaurants
  note: You will hear this at the counter. Signs use 堂食 for eating in and 外賣 for takeaway.

- id: sentence-iced-lemon-tea-less-sugar
  title: 凍檸茶 ， 少甜 走冰 。
  english: An iced lemon tea, less sugar and no ice.
  level: 2
  topic: restaurants
  note: In an order, 少 asks for less of something and 走 leaves it out.

- id: sentence-does-the-set-include-a-drink
  title: 個 套餐 包 唔 包 嘢飲 㗎 ？
  english: Does the set meal come with a drink?
  level: 2
  topic: restaurants

- id: sentence-mind-sharing-a-table
  title: 介唔介意 搭枱 呀[aa3] ？
  english: Do you mind sharing a table?
  level: 2
  topic: restaurants
  note: Sharing with strangers is normal at busy times. Answer 冇所謂 if you don't mind.

- id: sentence-more-water-for-the-tea
  title: 唔該 幫 我哋 加 啲 滾水 落 個 茶壺 度 。
  english: Could you top up our teapot with hot water?
  level: 2
  topic: restaurants
  note: At dim sum, leaving the lid ajar makes the same request without a word.

- id: sentence-har-gow-and-siu-mai
  title: 要 一 籠 蝦餃 、 兩 籠 燒賣 ， 再 加 碟 腸粉 。
  english: One basket of prawn dumplings, two of siu mai and a plate of rice rolls, please.
  level: 2
  topic: restaurants

- id: sentence-could-i-have-a-fork
  title: 我 唔 係 好 識 用 筷子 ， 有冇 叉 呀[aa3] ？
  english: I'm not much good with chopsticks. Do you have a fork?
  level: 2
  topic: restaurants

- id: sentence-food-has-not-come
  title: 我 個 炒飯 仲未 嚟 ， 可唔可以 幫 我 催 下[haa5] ？
  english: My fried rice still hasn't come. Could you chase it up?
  level: 2
  topic: restaurants

- id: sentence-box-up-the-leftovers
  title: 我哋 食 唔 晒 ， 唔該 幫 我 打包 。
  english: We can't finish it all. Could you box it up, please?
  level: 2
  topic: restaurants

- id: sentence-this-meal-is-on-me
  title: 呢[ni1] 餐 我 請[ceng2] ， 唔好 同 我 爭 ！
  english: This one's on me. No arguing!
  level: 2
  topic: restaurants
  note: A friendly fight over the bill is good manners. If you lose, offer to pay next time.

- id: sentence-book-a-private-room
  title: 我 想 訂 間 貴賓 房 ， 請問 有冇 最低消費 ？
  english: I'd like to book a private room. Is there a minimum spend?
  level: 3
  topic: restaurants

- id: sentence-fish-is-overcooked
  title: 條 石斑 好 新鮮 ， 可惜 蒸 得 過 咗 火 。
  english: The grouper is very fresh, but sadly it's been steamed too long.
  level: 3
  topic: restaurants

- id: sentence-full-of-wok-hei
  title: 呢[ni1] 碟 乾炒牛河 夠 晒 鑊氣 ， 又 唔 油膩 ， 果然 名不虛傳 。
  english: These fried beef noodles are properly smoky without being greasy. They live up to their reputation.
  level: 3
  topic: restaurants
  note: 鑊氣, "the breath of the wok", is the seared flavour that only a fierce flame gives.

- id: sentence-toast-with-tea
  title: 我 以茶代酒 ， 敬 大家 一 杯 ， 多謝 你哋 嘅 招待 。
  english: Let me raise a cup of tea in place of wine, and thank you all for your hospitality.
  level: 3
  topic: restaurants
  note: This is the gracious way to join a toast without drinking alcohol.
