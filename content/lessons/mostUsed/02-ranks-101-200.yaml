- id: word-dim2gaai2
  title: 點解
  level: 1
  examples:
    - words: 你 點解 學 廣東話 呀[aa3] ？
      english: Why are you learning Cantonese?
- id: word-bat1gwo3
  title: 不過
  level: 1
  examples:
    - words: 間 房 細 ， 不過 好 乾淨 。
      english: The room's small, but it's very clean.
- id: word-maai4
  title: 埋
  level: 1
  examples:
    - words: 食 埋 呢[ni1] 件 啦 。
      english: Go on, have this last piece.
- id: word-zeoi3
  title: 最
  level: 1
  examples:
    - words: 我 最 鍾意 食 魚 。
      english: Fish is my favourite food.
- id: word-seng4jat6
  title: 成日
  level: 1
  examples:
    - words: 佢 成日 唔 聽 電話 。
      english: He never picks up his phone.
- id: word-zi1hau6
  title: 之後
  level: 1
  examples:
    - words: 放工 之後 你 去 邊 呀[aa3] ？
      english: Where are you going after work?
- id: word-jat1cai4
  title: 一齊
  level: 1
  examples:
    - words: 一齊 食飯 吖 。
      english: Come and eat with us.
- id: word-pei3jyu4
  title: 譬如
  level: 1
  examples:
    - words: 搵 日 去 飲茶 吖 ， 譬如 星期六 。
      english: Let's go for dim sum one day. Saturday, say.
- id: word-giu3
  title: 叫
  level: 1
  examples:
    - words: 我 幫 你 叫 的士 。
      english: I'll call you a taxi.
- id: word-mei6-not-yet
  title: 未
  level: 1
  examples:
    - words: 你 食 咗 飯 未 呀[aa3] ？
      english: Have you eaten yet?
- id: word-gan2
  title: 緊
  level: 1
  examples:
    - words: 我 等 緊 巴士 。
      english: I'm waiting for the bus.
- id: word-ci3
  title: 次
  level: 1
  examples:
    - words: 唔該 講 多 一 次 。
      english: Please say that once more.
- id: word-dou6
  title: 度
  level: 1
  examples:
    - words: 你 部 電話 喺 我 度 。
      english: I've got your phone here.
- id: word-jau5mou5
  title: 有冇
  level: 1
  examples:
    - words: 附近 有冇 銀行 呀[aa3] ？
      english: Is there a bank nearby?
- id: word-ni1di1
  title: 呢啲
  level: 1
  examples:
    - words: 呢啲 點 賣 呀[aa3] ？
      english: How much are these?
- id: word-sik1-know
  title: 識
  level: 1
  examples:
    - words: 我 唔 識 游水 。
      english: I can't swim.
- id: word-zoi3
  title: 再
  level: 1
  examples:
    - words: 得閒 再 傾 啦 。
      english: Let's talk again some time.
- id: word-hai2dou6
  title: 喺度
  level: 1
  examples:
    - words: 我 喺度 等 你 。
      english: I'll wait for you here.
- id: word-maa4maa1
  title: 媽媽
  level: 1
  examples:
    - words: 我 媽媽 係 老師 。
      english: My mum's a teacher.
- id: word-go2zan6si4
  title: 嗰陣時
  level: 1
  examples:
    - words: 嗰陣時 我 仲 好 細 。
      english: I was still very young then.
- id: word-ceot1lai4
  title: 出嚟
  level: 1
  examples:
    - words: 今晚 出嚟 食飯 吖 。
      english: Come out for dinner tonight.
- id: word-nin4
  title: 年
  level: 1
  examples:
    - words: 我 喺 香港 住 咗 三 年 。
      english: I've lived in Hong Kong for three years.
- id: word-jing1goi1
  title: 應該
  level: 1
  examples:
    - words: 佢 應該 就嚟 到[dou3] 。
      english: She should be here soon.
- id: word-waak6ze2
  title: 或者
  level: 1
  examples:
    - words: 你 可以 搭 巴士 或者 地鐵 。
      english: You can take the bus or the MTR.
- id: word-mat1
  title: 乜
  level: 1
  examples:
    - words: 我 乜 都 食 。
      english: I eat anything.
- id: word-jung6
  title: 用
  level: 1
  examples:
    - words: 呢個 點 用 㗎 ？
      english: How do you use this?
- id: word-si4hau6
  title: 時候
  level: 1
  examples:
    - words: 係 時候 走 喇 。
      english: It's time to go.
- id: word-tiu4
  title: 條
  level: 1
  examples:
    - words: 呢[ni1] 條 褲 太 長[coeng4] 。
      english: These trousers are too long.
- id: word-jyun4
  title: 完
  level: 1
  examples:
    - words: 我 做 完 喇 。
      english: I've finished.
- id: word-uk1kei2
  title: 屋企
  level: 1
  examples:
    - words: 得閒 嚟 我 屋企 坐 下[haa5] 。
      english: Come round to my place some time.
- id: word-deoi3
  title: 對
  level: 1
  examples:
    - words: 佢 對 我 好 好 。
      english: She's very good to me.
- id: word-gaan1
  title: 間
  level: 1
  examples:
    - words: 呢[ni1] 間 酒店 唔錯 。
      english: This hotel's pretty good.
- id: word-man1
  title: 蚊
  level: 1
  examples:
    - words: 十 蚊 一 個 。
      english: They're ten dollars each.
- id: word-jat6
  title: 日
  level: 1
  examples:
    - words: 我 會 留 五 日 。
      english: I'll be staying for five days.
- id: word-ceot1
  title: 出
  level: 1
  examples:
    - words: 佢 啱啱 出 咗 去 。
      english: He's just gone out.
- id: word-seng4
  title: 成[seng4]
  level: 1
  examples:
    - words: 我 等 咗 成[seng4] 個 鐘 。
      english: I waited a whole hour.
- id: word-cin2
  title: 錢
  level: 1
  examples:
    - words: 我 唔 夠 錢 。
      english: I haven't got enough money.
- id: word-hoi1sam1
  title: 開心
  level: 1
  examples:
    - words: 見 到[dou2] 你 真係 開心 。
      english: It's so good to see you.
- id: word-wai2-hello
  title: 喂
  level: 1
  examples:
    - words: 喂 ， 邊位 呀[aa3] ？
      english: Hello, who's calling?
- id: word-haang4
  title: 行[haang4]
  level: 1
  examples:
    - words: 行[haang4] 五 分鐘 就 到[dou3] 。
      english: It's only a five-minute walk.
- id: word-nei5dei6
  title: 你哋
  level: 1
  examples:
    - words: 你哋 幾 點 開門 呀[aa3] ？
      english: What time do you open?
- id: word-geng1
  title: 驚
  level: 1
  examples:
    - words: 我 好 驚 狗 。
      english: I'm really scared of dogs.
- id: word-go2dou6
  title: 嗰度
  level: 1
  examples:
    - words: 廁所 喺 嗰度 。
      english: The toilet's over there.
- id: word-saam1-three
  title: 三
  level: 1
  examples:
    - words: 我哋 三 點 見 。
      english: See you at three.
- id: word-m4sai2
  title: 唔使
  level: 1
  examples:
    - words: 唔使 等 我 喇 。
      english: There's no need to wait for me.
- id: word-m4hou2
  title: 唔好
  level: 1
  examples:
    - words: 唔好 行[haang4] 咁[gam3] 快 啦 。
      english: Don't walk so fast.
- id: word-mong6
  title: 望
  level: 1
  examples:
    - words: 望 住 呢度 ， 笑 ！
      english: Look this way and smile!
- id: word-bong1
  title: 幫
  level: 1
  examples:
    - words: 你 可唔可以 幫 下[haa5] 我 呀[aa3] ？
      english: Could you give me a hand?
- id: word-zi1dou3
  title: 知道
  level: 1
  examples:
    - words: 好 ， 我 知道 喇 。
      english: OK, got it.
- id: word-jap6min6
  title: 入面
  level: 1
  examples:
    - words: 入面 仲有 位[wai2] 。
      english: There are still seats inside.
- id: word-siu3
  title: 笑
  level: 1
  examples:
    - words: 你 笑 咩 呀[aa3] ？
      english: What are you laughing at?
- id: word-bin1
  title: 邊
  level: 1
  examples:
    - words: 你 邊 日 得閒 呀[aa3] ？
      english: Which day are you free?
- id: word-hoi1
  title: 開
  level: 1
  examples:
    - words: 唔該 開 冷氣 吖 。
      english: Please turn the air conditioning on.
- id: word-zaa3
  title: 咋
  level: 1
  examples:
    - words: 我 得 廿 蚊 咋 。
      english: I've only got twenty dollars.
- id: word-duk6
  title: 讀
  level: 1
  examples:
    - words: 佢 喺 香港 讀 大學 。
      english: She's at university in Hong Kong.
- id: word-daai6gaa1
  title: 大家
  level: 1
  examples:
    - words: 大家 好 ！
      english: Hello, everyone!
- id: word-zau2
  title: 走
  level: 1
  examples:
    - words: 我 要 走 喇 。
      english: I have to go now.
- id: word-aa3-prefix
  title: 阿
  level: 1
  examples:
    - words: 叫 我 阿 陳[can2] 得 喇 。
      english: Just call me Ah Chan.
- id: word-sei2
  title: 死
  level: 1
  examples:
    - words: 今日 熱 到[dou3] 死 。
      english: It's boiling today.
- id: word-baa4baa1
  title: 爸爸
  level: 1
  examples:
    - words: 我 爸爸 好 高 。
      english: My dad's very tall.
- id: word-lo2
  title: 攞
  level: 1
  examples:
    - words: 我 返去 攞 遮 。
      english: I'm going back for my umbrella.
- id: word-jau5di1
  title: 有啲
  level: 1
  examples:
    - words: 我 有啲 肚餓 。
      english: I'm a bit hungry.
- id: word-lou5si1
  title: 老師
  level: 1
  examples:
    - words: 老師 ， 我 有 個 問題 。
      english: Excuse me, Miss, I have a question.
- id: word-bin1go3
  title: 邊個
  level: 1
  examples:
    - words: 佢 係 邊個 呀[aa3] ？
      english: Who's she?
- id: word-jyun4loi4
  title: 原來
  level: 1
  examples:
    - words: 原來 你 喺度 ！
      english: So this is where you are!
- id: word-zoeng1-classifier
  title: 張
  level: 1
  examples:
    - words: 我 想 買 兩 張 飛 。
      english: I'd like to buy two tickets.
- id: word-daan6
  title: 但
  level: 1
  examples:
    - words: 佢 好 攰 ， 但 又 唔 想 瞓 。
      english: He's tired, but he doesn't want to sleep.
- id: word-leng3
  title: 靚
  level: 1
  examples:
    - words: 你 件 衫 好 靚 。
      english: That's a lovely top.
- id: word-jat1ding6
  title: 一定
  level: 1
  examples:
    - words: 我 一定 會 嚟 。
      english: I'll definitely come.
- id: word-soeng5
  title: 上[soeng5]
  level: 1
  examples:
    - words: 快啲 上[soeng5] 車 啦 ！
      english: Quick, get in!
- id: word-si6
  title: 事
  level: 1
  examples:
    - words: 有 咩 事 呀[aa3] ？
      english: What's the matter?
- id: word-co5
  title: 坐
  level: 1
  examples:
    - words: 我 想 坐 前面 。
      english: I'd like to sit at the front.
- id: word-dim2joeng2
  title: 點樣
  level: 1
  examples:
    - words: 點樣 去 地鐵 站 呀[aa3] ？
      english: How do I get to the MTR station?
- id: word-ling1
  title: 拎
  level: 1
  examples:
    - words: 我 幫 你 拎 啦 。
      english: Let me carry that for you.
- id: word-m4tung4
  title: 唔同
  level: 1
  examples:
    - words: 呢[ni1] 兩 個 有 咩 唔同 呀[aa3] ？
      english: What's the difference between these two?
- id: word-gang2hai6
  title: 梗係
  level: 1
  examples:
    - words: 梗係 得 啦 ！
      english: Of course you can!
- id: word-ngaam1
  title: 啱
  level: 1
  examples:
    - words: 我 講 得 啱 唔 啱 呀[aa3] ？
      english: Did I say it right?
- id: word-sap6
  title: 十
  level: 1
  examples:
    - words: 等 我 十 分鐘 。
      english: Give me ten minutes.
- id: word-gam1jat6
  title: 今日
  level: 1
  examples:
    - words: 今日 星期 幾 呀[aa3] ？
      english: What day is it today?
- id: word-aai1
  title: 唉
  level: 1
  examples:
    - words: 唉 ， 又 塞車 。
      english: Oh dear, another traffic jam.
- id: word-m4goi1
  title: 唔該
  level: 1
  examples:
    - words: 唔該 ， 我 想 要 杯 茶 。
      english: Excuse me, I'd like a cup of tea.
- id: word-hoi1ci2
  title: 開始
  level: 1
  examples:
    - words: 套 戲 幾 點 開始 呀[aa3] ？
      english: What time does the film start?
- id: word-faai3-fast
  title: 快
  level: 1
  examples:
    - words: 搭 地鐵 最 快 。
      english: The MTR is quickest.
- id: word-kei4taa1
  title: 其他
  level: 1
  examples:
    - words: 有冇 其他 顏色 呀[aa3] ？
      english: Do you have any other colours?
- id: word-do1ze6
  title: 多謝
  level: 1
  examples:
    - words: 多謝 你 份 禮物 。
      english: Thank you for the present.
- id: word-daai3-bring
  title: 帶
  level: 1
  examples:
    - words: 我 帶 你 去 啦 。
      english: I'll take you there.
- id: word-tung4hok6
  title: 同學
  level: 1
  examples:
    - words: 佢 係 我 小學 同學 。
      english: We were classmates at primary school.
- id: word-naa4
  title: 嗱
  level: 1
  examples:
    - words: 嗱 ， 呢個 畀 你 。
      english: Here, this is for you.
- id: word-joeng6
  title: 樣[joeng6]
  level: 1
  examples:
    - words: 我 想 問 你 一 樣[joeng6] 嘢 。
      english: There's one thing I'd like to ask you.
- id: word-taai3
  title: 太
  level: 1
  examples:
    - words: 太 貴 喇 ！
      english: That's too expensive!
- id: word-gaau2
  title: 搞
  level: 1
  examples:
    - words: 你 喺度 搞 咩 呀[aa3] ？
      english: What are you up to?
- id: word-nei5hou2
  title: 你好
  level: 1
  examples:
    - words: 你好 ， 我 係 新 嚟 嘅 。
      english: Hello, I'm new here.
- id: word-dang2
  title: 等
  level: 1
  examples:
    - words: 唔該 等 一陣 。
      english: Just a moment, please.
- id: word-gou1
  title: 高
  level: 1
  examples:
    - words: 佢 高 過 我 。
      english: He's taller than me.
- id: word-zou2san4
  title: 早晨
  level: 1
  examples:
    - words: 早晨 ， 咁[gam3] 早 返工 呀[aa4] ？
      english: Morning! Off to work this early?
- id: word-baan1
  title: 班
  level: 1
  examples:
    - words: 下[haa6] 一 班 船 幾 點 開 呀[aa3] ？
      english: What time does the next ferry leave?
- id: word-faan1lai4
  title: 返嚟
  level: 1
  examples:
    - words: 我 好 快 返嚟 。
      english: I'll be right back.
- id: word-siu2-few
  title: 少
  level: 1
  examples:
    - words: 我 好 少 飲 咖啡 。
      english: I hardly ever drink coffee.
- id: word-jan4dei6
  title: 人哋
  level: 1
  examples:
    - words: 唔好 嘈 住 人哋 。
      english: Don't disturb other people.
- id: word-baai1baai3
  title: 拜拜
  level: 1
  examples:
    - words: 拜拜 ， 聽日 見 ！
      english: Bye, see you tomorrow!
