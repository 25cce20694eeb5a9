- id: word-hai6
  title: 係
  level: 1
  examples:
    - words: 佢 係 我 朋友 。
      english: He's my friend.
- id: word-ngo5
  title: 我
  level: 1
  examples:
    - words: 我 學 緊 廣東話 。
      english: I'm learning Cantonese.
- id: word-aa3-particle
  title: 呀[aa3]
  level: 1
  examples:
    - words: 你 去 邊度 呀[aa3] ？
      english: Where are you going?
- id: word-keoi5
  title: 佢
  level: 1
  examples:
    - words: 佢 今日 唔使 返工 。
      english: She doesn't have to work today.
- id: word-nei5
  title: 你
  level: 1
  examples:
    - words: 你 叫 咩 名 呀[aa3] ？
      english: What's your name?
- id: word-hou2
  title: 好
  level: 1
  examples:
    - words: 今日 好 熱 。
      english: It's very hot today.
- id: word-m4
  title: 唔
  level: 1
  examples:
    - words: 我 唔 明 。
      english: I don't understand.
- id: word-ge3
  title: 嘅
  level: 1
  examples:
    - words: 呢個 係 我 嘅 。
      english: This one's mine.
- id: word-gam2-like-this
  title: 咁[gam2]
  level: 1
  examples:
    - words: 咁[gam2] ， 我哋 聽日 見 啦 。
      english: Well then, see you tomorrow.
- id: word-dou1
  title: 都
  level: 1
  examples:
    - words: 我 都 想 去 。
      english: I'd like to go too.
- id: word-ne1
  title: 呢[ne1]
  level: 1
  examples:
    - words: 我 飲 奶茶 ， 你 呢[ne1] ？
      english: I'm having milk tea. What about you?
- id: word-zau6
  title: 就
  level: 1
  examples:
    - words: 攰 就 早 啲 瞓 啦 。
      english: If you're tired, have an early night.
- id: word-go3
  title: 個
  level: 1
  examples:
    - words: 我 要 三 個 橙 。
      english: I'd like three oranges.
- id: word-jau5
  title: 有
  level: 1
  examples:
    - words: 我 有 一 個 家姐 。
      english: I have an elder sister.
- id: word-jat1
  title: 一
  level: 1
  examples:
    - words: 一 杯 咖啡 ， 唔該 。
      english: One coffee, please.
- id: word-gaa3-particle
  title: 㗎
  level: 1
  examples:
    - words: 呢個 係 咩 嚟 㗎 ？
      english: What's this?
- id: word-di1
  title: 啲
  level: 1
  examples:
    - words: 唔該 講 慢 啲 。
      english: Please speak more slowly.
- id: word-zik1hai6
  title: 即係
  level: 1
  examples:
    - words: 即係 你 唔 嚟 ， 係咪 呀[aa3] ？
      english: In other words you're not coming, is that it?
- id: word-laa1
  title: 啦
  level: 1
  examples:
    - words: 我哋 走 啦 。
      english: Let's go.
- id: word-zo2-particle
  title: 咗
  level: 1
  examples:
    - words: 我 食 咗 早餐 喇 。
      english: I've had breakfast.
- id: word-lo1
  title: 囉
  level: 1
  examples:
    - words: 冇 巴士 ， 咁[gam2] 搭 的士 囉 。
      english: There's no bus, so I suppose we'll take a taxi.
- id: word-laa3
  title: 喇
  level: 1
  examples:
    - words: 落雨 喇 。
      english: It's started to rain.
- id: word-dou2
  title: 到[dou2]
  level: 1
  examples:
    - words: 我 搵 到[dou2] 條 鎖匙 喇 。
      english: I've found the key.
- id: word-waa6
  title: 話[waa6]
  level: 1
  examples:
    - words: 佢 話[waa6] 聽日 唔 得閒 。
      english: She says she's busy tomorrow.
- id: word-jau6-again
  title: 又
  level: 1
  examples:
    - words: 你 又 唔記得 帶 遮 。
      english: You've forgotten your umbrella again.
- id: word-heoi3
  title: 去
  level: 1
  examples:
    - words: 我 想 去 機場 。
      english: I'd like to go to the airport.
- id: word-wui5
  title: 會
  level: 1
  examples:
    - words: 我 今晚 會 打 畀 你 。
      english: I'll ring you tonight.
- id: word-jan4
  title: 人
  level: 1
  examples:
    - words: 呢度 好多 人 。
      english: There are a lot of people here.
- id: word-mou5
  title: 冇
  level: 1
  examples:
    - words: 我 冇 帶 錢 。
      english: I didn't bring any money.
- id: word-jiu3
  title: 要
  level: 1
  examples:
    - words: 我 要 呢個 ， 唔該 。
      english: I'll have this one, please.
- id: word-hai2
  title: 喺
  level: 1
  examples:
    - words: 我 喺 屋企 。
      english: I'm at home.
- id: word-gong2
  title: 講
  level: 1
  examples:
    - words: 你 識 唔 識 講 英文 呀[aa3] ？
      english: Do you speak English?
- id: word-wo3
  title: 喎
  level: 1
  examples:
    - words: 出面 好 凍 喎 。
      english: It's cold outside, you know.
- id: word-tung4
  title: 同
  level: 1
  examples:
    - words: 我 同 朋友 去 飲茶 。
      english: I'm going for dim sum with a friend.
- id: word-daan6hai6
  title: 但係
  level: 1
  examples:
    - words: 我 想 去 ， 但係 冇 時間 。
      english: I'd like to go, but I haven't got time.
- id: word-go2di1
  title: 嗰啲
  level: 1
  examples:
    - words: 嗰啲 係 邊個 㗎 ？
      english: Whose are those?
- id: word-zou6
  title: 做
  level: 1
  examples:
    - words: 你 做 緊 咩 呀[aa3] ？
      english: What are you doing?
- id: word-lai4
  title: 嚟
  level: 1
  examples:
    - words: 你 幾時 嚟 香港 呀[aa3] ？
      english: When are you coming to Hong Kong?
- id: word-zyu6
  title: 住
  level: 1
  examples:
    - words: 你 喺 邊度 住 呀[aa3] ？
      english: Where do you live?
- id: word-tai2
  title: 睇
  level: 1
  examples:
    - words: 我 鍾意 睇 電視 。
      english: I like watching TV.
- id: word-je5
  title: 嘢
  level: 1
  examples:
    - words: 我 出去 買 啲 嘢 。
      english: I'm popping out to buy a few things.
- id: word-gei2
  title: 幾
  level: 1
  examples:
    - words: 呢度 幾 靚 喎 。
      english: It's quite pretty here.
- id: word-ngo5dei6
  title: 我哋
  level: 1
  examples:
    - words: 我哋 係 同事 。
      english: We work together.
- id: word-gok3dak1
  title: 覺得
  level: 1
  examples:
    - words: 你 覺得 點 呀[aa3] ？
      english: What do you think?
- id: word-bei2-give
  title: 畀
  level: 1
  examples:
    - words: 唔該 畀 杯 水 我 。
      english: Could I have a glass of water, please?
- id: word-gam2joeng2
  title: 咁樣
  level: 1
  examples:
    - words: 係咪 咁樣 寫 呀[aa3] ？
      english: Is this how you write it?
- id: word-dak1
  title: 得
  level: 1
  examples:
    - words: 聽日 得 唔 得 呀[aa3] ？
      english: Is tomorrow OK?
- id: word-haa5
  title: 下[haa5]
  level: 1
  examples:
    - words: 我 睇 下[haa5] 先 。
      english: Let me have a look first.
- id: word-zi1-know
  title: 知
  level: 1
  examples:
    - words: 我 唔 知 佢 喺 邊 。
      english: I don't know where he is.
- id: word-aa1
  title: 吖
  level: 1
  examples:
    - words: 好 吖 ， 一齊 去 啦 。
      english: Sure, let's go together.
- id: word-maa3-obvious
  title: 嘛
  level: 1
  examples:
    - words: 我 唔 知 㗎 嘛 。
      english: Well, I didn't know, did I?
- id: word-gwo3
  title: 過
  level: 1
  examples:
    - words: 我 去 過 香港 。
      english: I've been to Hong Kong.
- id: word-mat1je5
  title: 乜嘢
  level: 1
  examples:
    - words: 你 想 飲 乜嘢 呀[aa3] ？
      english: What would you like to drink?
- id: word-gam3
  title: 咁[gam3]
  level: 1
  examples:
    - words: 點解 咁[gam3] 貴 呀[aa3] ？
      english: Why is it so expensive?
- id: word-zan1hai6
  title: 真係
  level: 1
  examples:
    - words: 呢[ni1] 碗 麵 真係 好食 。
      english: These noodles are really good.
- id: word-keoi5dei6
  title: 佢哋
  level: 1
  examples:
    - words: 佢哋 走 咗 喇 。
      english: They've left.
- id: word-faan1
  title: 返
  level: 1
  examples:
    - words: 我 想 返 屋企 。
      english: I want to go home.
- id: word-ho2ji5
  title: 可以
  level: 1
  examples:
    - words: 你 可以 坐 呢度 。
      english: You can sit here.
- id: word-soeng2-want-to
  title: 想
  level: 1
  examples:
    - words: 我 想 食 麵 。
      english: I fancy some noodles.
- id: word-kei4sat6
  title: 其實
  level: 1
  examples:
    - words: 其實 廣東話 唔 係 好 難 。
      english: Actually, Cantonese isn't that hard.
- id: word-go2
  title: 嗰
  level: 1
  examples:
    - words: 嗰 間 餐廳 好 平 。
      english: That restaurant is cheap.
- id: word-jan1wai6
  title: 因為
  level: 1
  examples:
    - words: 因為 落雨 ， 我哋 冇 去 。
      english: We didn't go, because it was raining.
- id: word-ji4gaa1
  title: 而家
  level: 1
  examples:
    - words: 而家 幾 點 呀[aa3] ？
      english: What time is it now?
- id: word-zek3
  title: 隻
  level: 1
  examples:
    - words: 我 養 咗 兩 隻 貓 。
      english: I've got two cats.
- id: word-do1
  title: 多
  level: 1
  examples:
    - words: 飲 多 啲 水 啦 。
      english: Drink more water.
- id: word-ni1go3
  title: 呢個
  level: 1
  examples:
    - words: 呢個 幾多 錢 呀[aa3] ？
      english: How much is this one?
- id: word-hou2do1
  title: 好多
  level: 1
  examples:
    - words: 佢 有 好多 朋友 。
      english: She has a lot of friends.
- id: word-ni1
  title: 呢[ni1]
  level: 1
  examples:
    - words: 呢[ni1] 本 書 好 好睇 。
      english: This book is really good.
- id: word-nam2
  title: 諗
  level: 1
  examples:
    - words: 等 我 諗 下[haa5] 。
      english: Let me think.
- id: word-o4
  title: 哦
  level: 1
  examples:
    - words: 哦 ， 我 明 喇 。
      english: Oh, I get it now.
- id: word-jyu4gwo2
  title: 如果
  level: 1
  examples:
    - words: 如果 落雨 ， 我 就 唔 去 。
      english: If it rains, I won't go.
- id: word-hou2ci5
  title: 好似
  level: 1
  examples:
    - words: 你 好似 好 攰 。
      english: You seem tired.
- id: word-dou3
  title: 到[dou3]
  level: 1
  examples:
    - words: 我 到[dou3] 咗 喇 。
      english: I've arrived.
- id: word-dim2
  title: 點
  level: 1
  examples:
    - words: 呢個 字 點 讀 呀[aa3] ？
      english: How do you pronounce this character?
- id: word-ge2
  title: 嘅[ge2]
  level: 1
  examples:
    - words: 點解 冇 人 嘅[ge2] ？
      english: How come there's nobody here?
- id: word-zi6gei2
  title: 自己
  level: 1
  examples:
    - words: 我 自己 嚟 得 喇 。
      english: I can manage by myself.
- id: word-mai6
  title: 咪[mai6]
  level: 1
  examples:
    - words: 唔 識 咪[mai6] 問 囉 。
      english: If you don't know, just ask.
- id: word-go2go3
  title: 嗰個
  level: 1
  examples:
    - words: 嗰個 係 我 細佬 。
      english: That's my younger brother.
- id: word-zung6
  title: 仲
  level: 1
  examples:
    - words: 我 仲 喺 公司 。
      english: I'm still at the office.
- id: word-aa4
  title: 呀[aa4]
  level: 1
  examples:
    - words: 你 唔 食 辣 呀[aa4] ？
      english: Oh, so you don't eat spicy food?
- id: word-gin3
  title: 見
  level: 1
  examples:
    - words: 好耐 冇 見 ！
      english: Long time no see!
- id: word-me1
  title: 咩
  level: 1
  examples:
    - words: 你 講 咩 呀[aa3] ？
      english: What did you say?
- id: word-sin1
  title: 先
  level: 1
  examples:
    - words: 我 走 先 喇 。
      english: I'll be off now.
- id: word-saai3
  title: 晒
  level: 1
  examples:
    - words: 啲 蛋糕 賣 晒 喇 。
      english: The cakes have all sold out.
- id: word-sik6
  title: 食
  level: 1
  examples:
    - words: 今晚 食 咩 好 呢[ne1] ？
      english: What shall we eat tonight?
- id: word-so2ji5
  title: 所以
  level: 1
  examples:
    - words: 我 病 咗 ， 所以 冇 返工 。
      english: I was ill, so I didn't go to work.
- id: word-gan1zyu6
  title: 跟住
  level: 1
  examples:
    - words: 一路 行[haang4] ， 跟住 轉[zyun3] 左 。
      english: Go straight on, then turn left.
- id: word-man6
  title: 問
  level: 1
  examples:
    - words: 我 想 問 你 一 個 問題 。
      english: I'd like to ask you a question.
- id: word-teng1
  title: 聽
  level: 1
  examples:
    - words: 我 聽 唔 到[dou2] 。
      english: I can't hear.
- id: word-ze1-only
  title: 啫
  level: 1
  examples:
    - words: 我 問 下[haa5] 啫 。
      english: I was only asking.
- id: word-tung4maai4
  title: 同埋
  level: 1
  examples:
    - words: 我 要 一 碗 麵 同埋 一 杯 奶茶 。
      english: I'd like a bowl of noodles and a milk tea.
- id: word-wan2
  title: 搵
  level: 1
  examples:
    - words: 你 搵 邊個 呀[aa3] ？
      english: Who are you looking for?
- id: word-daai6
  title: 大
  level: 1
  examples:
    - words: 你 屋企 好 大 呀[aa3] ！
      english: Your flat's so big!
- id: word-maai5
  title: 買
  level: 1
  examples:
    - words: 喺 邊度 買 飛 呀[aa3] ？
      english: Where do I buy a ticket?
- id: word-ho2nang4
  title: 可能
  level: 1
  examples:
    - words: 我 可能 會 遲 少少 。
      english: I might be a bit late.
- id: word-loeng5
  title: 兩
  level: 1
  examples:
    - words: 兩 位[wai2] ， 唔該 。
      english: A table for two, please.
- id: word-ji5ging1
  title: 已經
  level: 1
  examples:
    - words: 我 已經 畀 咗 錢 喇 。
      english: I've already paid.
- id: word-zung1ji3
  title: 鍾意
  level: 1
  examples:
    - words: 我 好 鍾意 呢度 。
      english: I really like it here.
- id: word-waa3
  title: 嘩
  level: 1
  examples:
    - words: 嘩 ， 好 靚 呀[aa3] ！
      english: Wow, that's beautiful!
- id: word-waan2
  title: 玩
  level: 1
  examples:
    - words: 玩 得 開心 啲 ！
      english: Have a good time!
