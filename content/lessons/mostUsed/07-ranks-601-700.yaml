- id: word-mou4liu4
  title: 無聊
  level: 2
  examples:
    - words: 冇 嘢 做 ， 好 無聊 呀[aa3] 。
      english: There's nothing to do. I'm so bored.
- id: word-zong6
  title: 撞
  level: 2
  examples:
    - words: 我 喺 街 撞 到[dou2] 個 舊 同學 。
      english: I bumped into an old classmate in the street.
- id: word-uk1kei2jan4
  title: 屋企人
  level: 1
  examples:
    - words: 我 啲 屋企人 都 喺 英國 。
      english: My family are all in Britain.
- id: word-dak1ji3
  title: 得意
  level: 2
  examples:
    - words: 隻 貓 好 得意 呀[aa3] ！
      english: That cat's so cute!
- id: word-fei4
  title: 肥
  level: 2
  examples:
    - words: 我 好似 肥 咗 。
      english: I think I've put on weight.
- id: word-zung1man2
  title: 中文
  level: 1
  examples:
    - words: 我 唔 識 睇 中文 。
      english: I can't read Chinese.
- id: word-mei5
  title: 尾
  level: 2
  examples:
    - words: 我 呢個 月 尾 放假 。
      english: I'm off at the end of this month.
- id: word-deoi3jyu1
  title: 對於
  level: 2
  examples:
    - words: 對於 呢[ni1] 件 事 ， 你 點 睇 呀[aa3] ？
      english: What's your view on this?
- id: word-sai2-wash
  title: 洗
  level: 2
  examples:
    - words: 你 煮飯 ， 我 洗 碗 。
      english: You cook and I'll wash up.
- id: word-ceot1seng1
  title: 出聲
  level: 2
  examples:
    - words: 要 幫手 就 出聲 啦 。
      english: Just say if you need a hand.
- id: word-fan1bit6
  title: 分別
  level: 2
  examples:
    - words: 我 聽 唔 出 有 咩 分別 。
      english: I can't hear any difference.
- id: word-ngaan4sik1
  title: 顏色
  level: 1
  examples:
    - words: 你 鍾唔鍾意 呢個 顏色 呀[aa3] ？
      english: Do you like this colour?
- id: word-teng1gong2
  title: 聽講
  level: 2
  examples:
    - words: 聽講 你 就嚟 結婚 喎 。
      english: I hear you're getting married soon.
- id: word-king1gai2
  title: 傾偈
  level: 2
  examples:
    - words: 同 你 傾偈 好 開心 。
      english: It's been lovely chatting with you.
- id: word-dei6
  title: 地
  level: 2
  examples:
    - words: 啲 玩具 成[seng4] 地 都 係 。
      english: There are toys all over the floor.
- id: word-ngoi6gwok3
  title: 外國
  level: 2
  examples:
    - words: 佢 喺 外國 大 嘅 。
      english: She grew up abroad.
- id: word-hak1
  title: 黑
  level: 2
  examples:
    - words: 六 點 天 就 黑 喇 。
      english: It's dark by six.
- id: word-jyun4bun2
  title: 原本
  level: 2
  examples:
    - words: 我 原本 想 搭 巴士 嘅 。
      english: I was originally going to take the bus.
- id: word-bo1
  title: 波
  level: 2
  examples:
    - words: 今晚 一齊 睇 波 吖 。
      english: Let's watch the match together tonight.
- id: word-min6-face
  title: 面
  level: 2
  examples:
    - words: 我 去 洗 個 面 先 。
      english: I'll just go and wash my face.
- id: word-paa4
  title: 爬
  level: 2
  examples:
    - words: 隻 貓 爬 咗 上[soeng5] 樹 。
      english: The cat has climbed up a tree.
- id: word-ze3
  title: 借
  level: 2
  examples:
    - words: 借 支 筆 嚟 用 下[haa5] 吖 。
      english: Can I borrow a pen for a second?
- id: word-fong1bin6
  title: 方便
  level: 2
  examples:
    - words: 住 呢度 去 邊 都 好 方便 。
      english: Living here, it's easy to get anywhere.
- id: word-jan2
  title: 忍
  level: 2
  examples:
    - words: 我 忍 唔 住 笑 咗 出嚟 。
      english: I couldn't help laughing.
- id: word-se5wui2
  title: 社會
  level: 2
  examples:
    - words: 而家 個 社會 變 得 好 快 。
      english: Society is changing fast these days.
- id: word-tau4faat3
  title: 頭髮
  level: 2
  examples:
    - words: 你 剪 咗 頭髮 呀[aa4] ？
      english: Oh, have you had your hair cut?
- id: word-sin1saang1
  title: 先生
  level: 1
  examples:
    - words: 先生 ， 請問 幾多 位[wai2] 呀[aa3] ？
      english: A table for how many, sir?
- id: word-fong3gaa3
  title: 放假
  level: 2
  examples:
    - words: 你 幾時 放假 呀[aa3] ？
      english: When's your time off?
- id: word-sat6zoi6
  title: 實在
  level: 2
  examples:
    - words: 我 實在 食 唔 落 喇 。
      english: I really can't eat any more.
- id: word-gaa2
  title: 假
  level: 2
  examples:
    - words: 呢啲 花 係 假 㗎 。
      english: These flowers are fake.
- id: word-gwong1
  title: 光
  level: 2
  examples:
    - words: 呢[ni1] 間 房 好 光 。
      english: This room's very bright.
- id: word-lou5sai3
  title: 老細
  level: 2
  examples:
    - words: 老細 今日 唔 喺度 。
      english: The boss isn't in today.
- id: word-paai4-row
  title: 排
  level: 2
  examples:
    - words: 條 隊[deoi2] 好 長[coeng4] ， 我哋 排 咗 半 個 鐘 。
      english: The queue was so long that we waited half an hour.
- id: word-tong4
  title: 堂
  level: 2
  examples:
    - words: 我 今日 有 三 堂 。
      english: I've got three lessons today.
- id: word-nou5lik6
  title: 努力
  level: 2
  examples:
    - words: 我 會 繼續 努力 。
      english: I'll keep working hard.
- id: word-maan5
  title: 晚
  level: 1
  examples:
    - words: 我 想 住 三 晚 。
      english: I'd like to stay for three nights.
- id: word-kei4zung1
  title: 其中
  level: 2
  examples:
    - words: 呢個 係 其中 一 個 原因 。
      english: That's one of the reasons.
- id: word-dai1
  title: 低
  level: 2
  examples:
    - words: 寫 低 你 個 電話 吖 。
      english: Write your number down for me.
- id: word-zi2-point
  title: 指
  level: 2
  examples:
    - words: 你 指 畀 我 睇 吖 。
      english: Point it out to me.
- id: word-maau1
  title: 貓
  level: 1
  examples:
    - words: 隻 貓 喺 床 度 瞓 緊 。
      english: The cat's asleep on the bed.
- id: word-oi3
  title: 愛
  level: 2
  examples:
    - words: 我 愛 你 。
      english: I love you.
- id: word-daai6hok6
  title: 大學
  level: 2
  examples:
    - words: 你 大學 讀 咩 㗎 ？
      english: What did you study at university?
- id: word-zoeng1loi4
  title: 將來
  level: 2
  examples:
    - words: 我 將來 想 開 間 餐廳 。
      english: I'd like to open a restaurant one day.
- id: word-cung5
  title: 重[cung5]
  level: 2
  examples:
    - words: 你 個 袋[doi2] 好 重[cung5] 呀[aa3] ！
      english: Your bag's so heavy!
- id: word-maa4faan4
  title: 麻煩
  level: 2
  examples:
    - words: 麻煩 你 等 一 等 。
      english: Would you mind waiting a moment?
- id: word-gau3-save
  title: 救
  level: 2
  examples:
    - words: 好彩 有 人 救 咗 佢 。
      english: Luckily someone rescued him.
- id: word-lyun6
  title: 亂
  level: 2
  examples:
    - words: 我 間 房 好 亂 。
      english: My room's a mess.
- id: word-fan3gaau3
  title: 瞓覺
  level: 1
  examples:
    - words: 夠鐘 瞓覺 喇 。
      english: It's time for bed.
- id: word-hau6loi4
  title: 後來
  level: 2
  examples:
    - words: 後來 佢哋 搬 咗 去 外國 。
      english: Later on they moved abroad.
- id: word-zi1ngoi6
  title: 之外
  level: 2
  examples:
    - words: 除咗 英文 之外 ， 你 仲 識 講 咩 呀[aa3] ？
      english: What do you speak besides English?
- id: word-dei6kau4
  title: 地球
  level: 2
  examples:
    - words: 地球 越嚟越 熱 。
      english: The Earth is getting hotter and hotter.
- id: word-aai3
  title: 嗌
  level: 2
  examples:
    - words: 你哋 嗌 咗 嘢食 未 呀[aa3] ？
      english: Have you ordered any food yet?
- id: word-jau5zan6si4
  title: 有陣時
  level: 2
  examples:
    - words: 我 有陣時 會 自己 煮飯 。
      english: I sometimes cook for myself.
- id: word-faai3-classifier
  title: 塊
  level: 2
  examples:
    - words: 你 塊 面 好 紅 喎 。
      english: Your face has gone very red.
- id: word-fong2
  title: 房
  level: 1
  examples:
    - words: 今晚 仲 有冇 房 呀[aa3] ？
      english: Do you have any rooms left for tonight?
- id: word-paa3
  title: 怕
  level: 2
  examples:
    - words: 我 好 怕 凍 。
      english: I really feel the cold.
- id: word-gau6-classifier
  title: 嚿
  level: 2
  examples:
    - words: 食 多 嚿 雞 啦 。
      english: Have another piece of chicken.
- id: word-dim2syun3
  title: 點算
  level: 2
  examples:
    - words: 冇 車 返 屋企 ， 點算 呀[aa3] ？
      english: There's no bus home. What are we going to do?
- id: word-bong1sau2
  title: 幫手
  level: 1
  examples:
    - words: 使唔使 幫手 呀[aa3] ？
      english: Do you need a hand?
- id: word-gaau1
  title: 交
  level: 2
  examples:
    - words: 聽日 要 交 租 喇 。
      english: The rent's due tomorrow.
- id: word-bin3sing4
  title: 變成
  level: 2
  examples:
    - words: 間 舖頭 變成 咗 餐廳 。
      english: The shop has been turned into a restaurant.
- id: word-zik6
  title: 直
  level: 2
  examples:
    - words: 直 行[haang4] ， 過 咗 銀行 就 係 。
      english: Go straight on and it's just past the bank.
- id: word-daai6jan4
  title: 大人
  level: 1
  examples:
    - words: 兩 個 大人 ， 一 個 小朋友 。
      english: Two adults and one child.
- id: word-gwaan1
  title: 關
  level: 2
  examples:
    - words: 唔 關 你 事 。
      english: It's nothing to do with you.
- id: word-zou2caan1
  title: 早餐
  level: 1
  examples:
    - words: 你 早餐 食 咗 咩 呀[aa3] ？
      english: What did you have for breakfast?
- id: word-sing4zik1
  title: 成績
  level: 2
  examples:
    - words: 佢 啲 成績 一直 都 好 好 。
      english: She's always had good marks.
- id: word-zip3
  title: 接
  level: 2
  examples:
    - words: 我 去 機場 接 你 。
      english: I'll pick you up from the airport.
- id: word-laai1
  title: 拉
  level: 2
  examples:
    - words: 呢[ni1] 道 門 要 拉 ， 唔 係 推 。
      english: You have to pull this door, not push it.
- id: word-siu2hok6
  title: 小學
  level: 2
  examples:
    - words: 我 個 女[neoi2] 讀 緊 小學 。
      english: My daughter's at primary school.
- id: word-gaau2co3
  title: 搞錯
  level: 2
  examples:
    - words: 有冇 搞錯 呀[aa3] ， 又 加價 ？
      english: You must be joking. The price has gone up again?
- id: word-gang3
  title: 更
  level: 2
  examples:
    - words: 有冇 更 好 嘅 辦法 呀[aa3] ？
      english: Is there a better way?
- id: word-haau2leoi6
  title: 考慮
  level: 2
  examples:
    - words: 我 要 考慮 下[haa5] 先 。
      english: I'll have to think it over.
- id: word-caa4-check
  title: 查
  level: 2
  examples:
    - words: 等 我 查 下[haa5] 字典 。
      english: Let me look it up in the dictionary.
- id: word-ziu3
  title: 照
  level: 2
  examples:
    - words: 落雨 都 照 去 。
      english: We're going anyway, even if it rains.
- id: word-wing5jyun5
  title: 永遠
  level: 2
  examples:
    - words: 我 永遠 都 會 記得 今日 。
      english: I'll always remember today.
- id: word-jyun4jan1
  title: 原因
  level: 2
  examples:
    - words: 我 都 唔 知 係 咩 原因 。
      english: I don't know the reason either.
- id: word-coeng4-classifier
  title: 場
  level: 2
  examples:
    - words: 下[haa6] 一 場 幾 點 呀[aa3] ？
      english: What time's the next showing?
- id: word-coeng3
  title: 唱
  level: 2
  examples:
    - words: 你 識 唔 識 唱 呢[ni1] 首 歌 呀[aa3] ？
      english: Can you sing this song?
- id: word-jung4ji6
  title: 容易
  level: 2
  examples:
    - words: 呢[ni1] 兩 個 字 好 容易 搞錯 。
      english: It's easy to mix up these two characters.
- id: word-zyu2jiu3
  title: 主要
  level: 2
  examples:
    - words: 我 返工 主要 講 英文 。
      english: I mainly speak English at work.
- id: word-dai2-bottom
  title: 底
  level: 2
  examples:
    - words: 對 鞋 喺 張 枱 底 。
      english: The shoes are under the table.
- id: word-ding2
  title: 頂[ding2]
  level: 2
  examples:
    - words: 太 辣 喇 ， 我 頂[ding2] 唔 住 。
      english: It's too spicy. I can't take it.
- id: word-suk6
  title: 熟
  level: 2
  examples:
    - words: 我 同 佢 唔 係 好 熟 。
      english: I don't know him very well.
- id: word-waai6
  title: 壞
  level: 2
  examples:
    - words: 部 冷氣 壞 咗 。
      english: The air conditioning's broken.
- id: word-siu2-small
  title: 小
  level: 2
  examples:
    - words: 小 問題 嚟 啫 。
      english: It's only a minor problem.
- id: word-ci1sin3
  title: 黐線
  level: 2
  examples:
    - words: 黐線 ， 一 杯 咖啡 八 十 蚊 ！
      english: Eighty dollars for a coffee? That's mad!
- id: word-bou6-step
  title: 步
  level: 2
  examples:
    - words: 行[haang4] 多 兩 步 就 到[dou3] 。
      english: It's only a few steps further.
- id: word-nang4lik6
  title: 能力
  level: 2
  examples:
    - words: 佢 有 能力 做 好 呢[ni1] 份 工 。
      english: She's capable of doing this job well.
- id: word-sou3zi6
  title: 數字
  level: 2
  examples:
    - words: 八 係 個 好 數字 。
      english: Eight is a lucky number.
- id: word-dau3
  title: 鬥
  level: 2
  examples:
    - words: 我哋 鬥 快 跑 過去 吖 ！
      english: I'll race you there!
- id: word-coi3
  title: 菜
  level: 1
  examples:
    - words: 食 多 啲 菜 啦 。
      english: Eat more vegetables.
- id: word-jik6
  title: 亦
  level: 2
  examples:
    - words: 我 唔 知 ， 亦 唔 想 知 。
      english: I don't know, and I don't want to know either.
- id: word-ging1gwo3
  title: 經過
  level: 2
  examples:
    - words: 我 日日 都 經過 呢度 。
      english: I pass by here every day.
- id: word-bun1
  title: 搬
  level: 2
  examples:
    - words: 我 啱啱 搬 嚟 呢度 。
      english: I've just moved here.
- id: word-hoi2bin1
  title: 海邊
  level: 2
  examples:
    - words: 食 完 飯 去 海邊 行[haang4] 下[haa5] 吖 。
      english: Let's have a stroll by the sea after dinner.
- id: word-pou2tung1
  title: 普通
  level: 2
  examples:
    - words: 呢度 啲 嘢食 好 普通 。
      english: The food here is nothing special.
- id: word-soeng5lai4
  title: 上嚟
  level: 2
  examples:
    - words: 上嚟 坐 下[haa5] 吖 。
      english: Come up for a bit.
- id: word-gei3-post
  title: 寄
  level: 2
  examples:
    - words: 我 想 寄 呢[ni1] 封 信 去 英國 。
      english: I'd like to post this letter to Britain.
- id: word-jing2hoeng2
  title: 影響
  level: 2
  examples:
    - words: 瞓 得 唔 夠 會 影響 健康 。
      english: Not getting enough sleep affects your health.
- id: word-mun4
  title: 門
  level: 1
  examples:
    - words: 唔該 閂 門 。
      english: Please shut the door.
