- id: dialogue-checking-in
  title: 住 酒店
  english: Checking in at a hotel
  level: 1
  topic: travel
  note: "Nights are counted with 晚 and no classifier: 三晚. 包唔包 asks whether something is included in the price."
  segments:
    - speaker: A
      words: 你好 ， 請問 有冇 訂 房 呀[aa3] ？
      english: Hello. Do you have a booking?
    - speaker: B
      words: 有 ， 我 訂 咗 一 間 房 ， 住 三 晚 。
      english: Yes, I've booked a room for three nights.
    - speaker: A
      words: 唔該 畀 本 護照 我 睇 下[haa5] 。
      english: May I see your passport, please?
    - speaker: B
      words: 好 。 請問 包 唔 包 早餐 㗎 ？
      english: Of course. Is breakfast included?
    - speaker: A
      words: 包 嘅 ， 朝早 七 點 到[dou3] 十 點 ， 喺 一 樓 餐廳 。
      english: It is, from seven to ten in the restaurant on the first floor.
    - speaker: B
      words: 間 房 望 唔 望 到[dou2] 海 㗎 ？
      english: Can you see the harbour from the room?
    - speaker: A
      words: 望 到[dou2] 少少 。 你 間 房 喺 十 八 樓 ， 三 號 房 。
      english: A little of it. You're on the eighteenth floor, in room three.
    - speaker: B
      words: 我 而家 可以 上去 未 呀[aa3] ？
      english: Can I go up now?
    - speaker: A
      words: 可以 㗎 喇 。 有 咩 需要 ， 打電話 落嚟 就 得 。
      english: Yes, it's ready. If you need anything, just ring down.
    - speaker: B
      words: 好 ， 唔該晒 。
      english: Lovely, thank you very much.

- id: dialogue-octopus-top-up
  title: 八達通 冇 錢
  english: Topping up an Octopus card
  level: 1
  topic: shopping
  note: Signs call topping up 增值, and people also say 入錢. Convenience shops and MTR stations will both do it.
  segments:
    - speaker: A
      words: 一 支 水 ， 八 蚊 吖 。
      english: One bottle of water. That's eight dollars, please.
    - speaker: B
      words: 用 八達通 得 唔 得 呀[aa3] ？
      english: Can I pay by Octopus?
    - speaker: A
      words: 得 ， 拍 呢度 。 咦 ， 你 張 卡 冇 錢 喎 。
      english: Yes, tap here. Oh, there's no money on your card.
    - speaker: B
      words: 哎呀 ！ 呢度 可唔可以 增值 㗎 ？
      english: Oh no! Can I top up here?
    - speaker: A
      words: 可以 。 你 想 入 幾多 呀[aa3] ？
      english: You can. How much do you want to put on?
    - speaker: B
      words: 一 百 蚊 吖 。 唔好意思 ， 我 得 張 五 百 蚊 紙 。
      english: A hundred, please. Sorry, I've only got a five-hundred-dollar note.
    - speaker: A
      words: 唔緊要 。 擺 喺 上面 ， 唔好 郁 住 。
      english: That's fine. Put it on top and don't move it yet.
    - speaker: B
      words: 得 未 呀[aa3] ？
      english: Is it done?
    - speaker: A
      words: 得 喇 ， 畀 返 四 百 蚊 你 。 支 水 要 再 拍 一 次 。
      english: All done, and here's four hundred back. Tap once more for the water.
    - speaker: B
      words: 好 ， 唔該 ！
      english: OK, thanks!

- id: dialogue-on-the-minibus
  title: 小巴 有落
  english: Getting off the minibus
  level: 1
  topic: travel
  note: A minibus stops only when someone asks. Call out the place and then 有落; the driver often answers by raising a hand.
  segments:
    - speaker: A
      words: 我 第一 次 搭 小巴 ， 有啲 緊張 。
      english: It's my first time on a minibus. I'm a bit nervous.
    - speaker: B
      words: 唔使 驚 。 想 落 車 就 嗌 「 有落 」 。
      english: Don't worry. When you want to get off, call out "jau5 lok6".
    - speaker: A
      words: 冇得 撳 鐘 咩 ？
      english: Isn't there a bell to press?
    - speaker: B
      words: 呢[ni1] 架 冇 呀[aa3] 。 就嚟 到[dou3] 喇 ， 你 試 下[haa5] 啦 。
      english: Not on this one. We're nearly there, so have a go.
    - speaker: A
      words: 唔該 …… 有落 ……
      english: Excuse me... stopping, please...
    - speaker: B
      words: 咁[gam3] 細聲 ， 司機 點 聽 到[dou2] 呀[aa3] ？ 大聲 啲 ！
      english: How's the driver going to hear that? Louder!
    - speaker: A
      words: 唔該 ！ 前面 學校 有落 ！
      english: Stop at the school ahead, please!
    - speaker: B
      words: 好 好 ！ 成[seng4] 架 車 都 聽 到[dou2] 喇 。
      english: Very good! The whole bus heard that.
    - speaker: A
      words: 真係 停 咗 喎 ！
      english: It's actually stopped!
    - speaker: B
      words: 梗係 啦 。 快啲 落 車 啦 ！
      english: Of course it has. Quick, off you get!

- id: dialogue-first-dim-sum
  title: 第一 次 飲茶
  english: Dim sum for the first time
  level: 1
  topic: food
  note: 飲茶 means the whole dim sum meal. Leave the lid of the teapot ajar and the staff will refill it.
  segments:
    - speaker: A
      words: 你 有冇 飲 過 茶 呀[aa3] ？
      english: Have you ever been for dim sum?
    - speaker: B
      words: 未 呀[aa3] ， 今日 第一 次 。 有 咩 好食 呀[aa3] ？
      english: Not yet, today's my first time. What's good?
    - speaker: A
      words: 呢度 啲 蝦餃 同 燒賣 最 出名 。
      english: This place is best known for its har gow and siu mai.
    - speaker: B
      words: 咁[gam2] 兩 樣[joeng6] 都 要 啦 。 嗰個 白色 嘅 係 咩 嚟 㗎 ？
      english: Let's have both, then. What's that white thing?
    - speaker: A
      words: 叉燒包 ， 入面 有 肉 ， 有 少少 甜 。
      english: A char siu bun. It's got meat inside, and it's slightly sweet.
    - speaker: B
      words: 我 都 想 試 下[haa5] 。 咦 ， 冇 茶 喇 喎 。
      english: I'd like to try that too. Oh, we're out of tea.
    - speaker: A
      words: 打開 個 蓋 ， 就 會 有 人 嚟 加 水 㗎 喇 。
      english: Open the lid and someone will come and add water.
    - speaker: B
      words: 唔使 出聲 㗎[gaa4] ？ 咁[gam3] 方便 ！
      english: You don't have to say anything? How handy!
    - speaker: A
      words: 係 呀[aa3] 。 啲 嘢食 嚟 喇 ， 小心 熱 呀[aa3] ！
      english: That's right. Here comes the food. Careful, it's hot!
    - speaker: B
      words: 嘩 ， 真係 好 好食 ！
      english: Wow, it's really delicious!

- id: dialogue-buying-a-top
  title: 買 衫
  english: Buying a top
  level: 1
  topic: shopping
  note: "Put 啲 after an adjective to ask for a bit more of it: 大啲 is bigger and 平啲 is cheaper. Haggle at stalls, but not in chain shops."
  segments:
    - speaker: A
      words: 你好 ， 想 搵 啲 咩 呀[aa3] ？
      english: Hello, what are you looking for?
    - speaker: B
      words: 呢[ni1] 件 衫 有冇 其他 顏色 呀[aa3] ？
      english: Does this top come in other colours?
    - speaker: A
      words: 有 黑色 、 白色 同 紅色 。
      english: There's black, white and red.
    - speaker: B
      words: 我 可唔可以 試 下[haa5] 黑色 嗰 件 呀[aa3] ？
      english: Could I try the black one?
    - speaker: A
      words: 可以 。 點 呀[aa3] ， 啱 唔 啱 着[zoek3] 呀[aa3] ？
      english: Of course. Well, does it fit?
    - speaker: B
      words: 細 咗 少少 。 有冇 大 啲 嘅 呀[aa3] ？
      english: It's a bit too small. Have you got a bigger one?
    - speaker: A
      words: 有 ， 呢[ni1] 件 應該 啱 。 一 百 二 十 蚊 。
      english: Yes, this one should fit. It's a hundred and twenty dollars.
    - speaker: B
      words: 有啲 貴 喎 。 平 啲 得 唔 得 呀[aa3] ？
      english: That's a bit dear. Could you make it cheaper?
    - speaker: A
      words: 你 買 兩 件 ， 我 計 你 二 百 蚊 啦 。
      english: Take two and I'll call it two hundred.
    - speaker: B
      words: 好 啦 ， 一 件 黑色 ， 一 件 白色 。
      english: All right, one black and one white.

- id: dialogue-taking-a-photo
  title: 幫 我哋 影 張 相
  english: Could you take our photo?
  level: 1
  topic: travel
  note: "幫我 before a verb is the everyday way to ask a favour. 多 after a verb asks for one more: 影多張."
  segments:
    - speaker: A
      words: 唔好意思 ， 可唔可以 幫 我哋 影 張 相 呀[aa3] ？
      english: Excuse me, could you take a photo of us?
    - speaker: B
      words: 可以 呀[aa3] 。 撳 邊度 呀[aa3] ？
      english: Sure. Where do I press?
    - speaker: A
      words: 撳 中間 呢個 。 我哋 想 影 埋 後面 隻 船 。
      english: This one in the middle. We'd like the boat behind us in it too.
    - speaker: B
      words: 好 。 你哋 企 埋 啲 吖 。
      english: OK. Stand a bit closer together.
    - speaker: A
      words: 咁樣 得 唔 得 ？
      english: Like this?
    - speaker: B
      words: 得 喇 。 笑 下[haa5] ， 一 、 二 、 三 ！
      english: That's it. Smile! One, two, three!
    - speaker: A
      words: 哎呀 ， 我 冇 望 鏡頭 添 。 影 多 張 得 唔 得 ？
      english: Oh dear, I wasn't looking at the camera. Could you take another?
    - speaker: B
      words: 冇 問題 。 嗱 ， 你 睇 下[haa5] 鍾唔鍾意 。
      english: No problem. Here, see if you like it.
    - speaker: A
      words: 好 靚 呀[aa3] ！ 唔該晒 你 。
      english: It's lovely! Thank you so much.
    - speaker: B
      words: 唔使 客氣 ， 玩 得 開心 啲 ！
      english: You're welcome. Enjoy yourselves!

- id: dialogue-i-dont-eat-meat
  title: 我 唔 食 肉
  english: I don't eat meat
  level: 1
  topic: food
  note: 唔食 is what you choose not to eat; 唔食得 is what you cannot eat. Ask about the soup, which is often made with meat.
  segments:
    - speaker: A
      words: 唔該 ， 呢個 麵 入面 有冇 肉 㗎 ？
      english: Excuse me, is there any meat in these noodles?
    - speaker: B
      words: 有 少少 㗎 。
      english: There's a little.
    - speaker: A
      words: 我 唔 食 肉 嘅 。 有 咩 可以 揀 呀[aa3] ？
      english: I don't eat meat. What can I have?
    - speaker: B
      words: 魚 食 唔 食 呀[aa3] ？
      english: Do you eat fish?
    - speaker: A
      words: 魚 都 唔 食 ， 不過 我 食 蛋 。
      english: Not fish either, but I do eat eggs.
    - speaker: B
      words: 咁[gam2] 幫 你 用 蛋 同 菜 炒 個 飯 ， 好 唔 好 ？
      english: Then how about we fry you some rice with egg and vegetables?
    - speaker: A
      words: 好 呀[aa3] 。 仲有 ， 我 唔 食 得 辣 。
      english: Yes, please. And I can't eat anything spicy.
    - speaker: B
      words: 得 ， 唔 落 辣 。 喺度 食 定 拎走 呀[aa3] ？
      english: Fine, no chilli. Eat in or take away?
    - speaker: A
      words: 拎走 ， 唔該 。 要 等 幾耐 呀[aa3] ？
      english: Take away, please. How long will it be?
    - speaker: B
      words: 五 分鐘 就 得 ， 你 坐 一陣 先 。
      english: Just five minutes. Have a seat for now.

- id: dialogue-asking-the-way
  title: 蕩失路
  english: Lost in the city
  level: 1
  topic: travel
  note: "For places, say the landmark first and the position after it: 公園後面 is \"behind the park\"."
  segments:
    - speaker: A
      words: 伯伯 ， 唔好意思 ， 我 蕩失路 呀[aa3] 。 你 知 唔 知 呢[ni1] 間 酒店 喺 邊 呀[aa3] ？
      english: Excuse me, sir, I'm lost. Do you know where this hotel is?
    - speaker: B
      words: 等 我 睇 下[haa5] 。 哎呀 ， 你 行[haang4] 錯 路 喇 。
      english: Let me see. Oh dear, you've come the wrong way.
    - speaker: A
      words: 唔 係 呢[ni1] 條 街 咩 ？
      english: Isn't it this street?
    - speaker: B
      words: 唔 係 ， 喺 嗰邊 ， 公園 後面 。
      english: No, it's over there, behind the park.
    - speaker: A
      words: 遠 唔 遠 㗎 ？ 使唔使 搭 巴士 呀[aa3] ？
      english: Is it far? Do I need to take a bus?
    - speaker: B
      words: 唔使 ， 行路 十 分鐘 就 到[dou3] 。
      english: No, it's only a ten-minute walk.
    - speaker: A
      words: 我 驚 我 又 搵 唔 到[dou2] 。
      english: I'm afraid I'll miss it again.
    - speaker: B
      words: 我 都 係 去 公園 ， 你 跟 我 行[haang4] 啦 。
      english: I'm going to the park myself. Come with me.
    - speaker: A
      words: 你 真係 好人 ， 唔該晒 ！
      english: That's so kind of you. Thank you very much!

- id: dialogue-ferry-to-cheung-chau
  title: 搭 船 去 長洲
  english: The ferry to Cheung Chau
  level: 1
  topic: travel
  note: 飛 is the spoken word for a ticket, and 班 counts departures. 個半鐘 is an hour and a half, but 半個鐘 is half an hour.
  segments:
    - speaker: A
      words: 請問 下[haa6] 一 班 去 長洲 嘅 船 幾 點 開 呀[aa3] ？
      english: Excuse me, when does the next ferry to Cheung Chau leave?
    - speaker: B
      words: 十 點 有 班 慢 船 ， 十 點 半 有 班 快 船 。
      english: There's a slow ferry at ten and a fast one at half past.
    - speaker: A
      words: 有 咩 分別 呀[aa3] ？
      english: What's the difference?
    - speaker: B
      words: 慢 船 要 差唔多 一 個 鐘 ， 快 船 四 十 分鐘 ， 不過 貴 啲 。
      english: The slow one takes nearly an hour. The fast one takes forty minutes but costs more.
    - speaker: A
      words: 我 唔 趕時間 。 慢 船 有冇 得 坐 出面 㗎 ？
      english: I'm in no hurry. Can you sit outside on the slow one?
    - speaker: B
      words: 有 ， 喺 上面 ， 要 加 少少 錢 。
      english: Yes, upstairs, for a little extra.
    - speaker: A
      words: 好 ， 要 兩 張 飛 。 夜晚 仲 有冇 船 返嚟 㗎 ？
      english: Good, two tickets, please. Are there still ferries back in the evening?
    - speaker: B
      words: 有 ， 好 夜 都 有 。 快啲 入去 啦 ， 就嚟 開 船 喇 ！
      english: Yes, even late at night. Hurry through, it's about to leave!
    - speaker: A
      words: 唔該晒 ！
      english: Thanks very much!
