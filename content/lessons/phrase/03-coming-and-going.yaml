- id: phrase-hoi1-mun4
  title: 開門
  level: 1
  keyChar: 開
  examples:
    - words: 銀行 幾 點 開門 呀[aa3] ？
      english: What time does the bank open?

- id: phrase-hoi1-dang1
  title: 開 燈
  english: to turn on the light
  level: 1
  keyChar: 開
  literal: to open the light
  note: 開 switches on any appliance. To switch one off, say 熄 or 閂.

- id: phrase-hoi1-wui2
  title: 開會
  level: 1
  keyChar: 開
  examples:
    - words: 我 三 點 要 開會 。
      english: I've got a meeting at three.

- id: phrase-hoi1-faan6
  title: 開飯
  level: 2
  keyChar: 開
  literal: to open the rice
  examples:
    - words: 開飯 喇 ， 快啲 去 洗手 ！
      english: Dinner's ready! Go and wash your hands.

- id: phrase-hoi1-wu6-hau2
  title: 開 戶口
  english: to open an account
  level: 2
  keyChar: 開
  examples:
    - words: 開 戶口 要 帶 住址 證明 。
      english: You need to bring proof of address to open an account.

- id: phrase-hoi1-waan4-siu3
  title: 開玩笑
  level: 2
  keyChar: 開
  examples:
    - words: 健康 嘅 嘢 唔 可以 攞 嚟 開玩笑 。
      english: Your health is no joking matter.

- id: phrase-hoi1-je6-ce1
  title: 開夜車
  level: 3
  keyChar: 開
  literal: to drive the night train
  examples:
    - words: 為咗 趕 論文 ， 我 晚晚 都 要 開夜車 。
      english: I'm burning the midnight oil every night to finish my thesis.

- id: phrase-hoi1-mun4-gin3-saan1
  title: 開門見山
  level: 3
  keyChar: 開
  literal: to open the door and see the mountain
  examples:
    - words: 我 開門見山 啦 ， 呢個 報價 我哋 接受 唔 到[dou2] 。
      english: "I'll come straight to the point: we can't accept this quote."

- id: phrase-faan1-gung1
  title: 返工
  level: 1
  keyChar: 返
  literal: to return to work
  note: Use 返 for places where you belong, even on your first day.
  examples:
    - words: 你 幾 點 返工 呀[aa3] ？
      english: What time do you start work?

- id: phrase-faan1-hok6
  title: 返學
  level: 1
  keyChar: 返
  literal: to return to school

- id: phrase-faan1-uk1-kei2
  title: 返 屋企
  english: to go home
  level: 1
  keyChar: 返
  examples:
    - words: 好 夜 喇 ， 我 要 返 屋企 喇 。
      english: It's late. I've got to go home.

- id: phrase-bei2-faan1
  title: 畀 返
  english: to give back
  level: 1
  keyChar: 返
  note: After a verb, 返 means "back".
  examples:
    - words: 我 聽日 畀 返 你 。
      english: I'll give it back to you tomorrow.

- id: phrase-hou2-faan1
  title: 好 返
  english: to get better; to recover
  level: 2
  keyChar: 返
  examples:
    - words: 你 啲 感冒 好 返 未 呀[aa3] ？
      english: Have you got over your cold yet?

- id: phrase-faan1-hoeng1-haa2
  title: 返 鄉下
  english: to visit one's ancestral home
  level: 2
  keyChar: 返
  note: 鄉下 is the place that your family came from, even if it is a city and you never lived there.
  examples:
    - words: 清明 我 要 陪 阿爸 返 鄉下 。
      english: At Ching Ming I'm going back to our home village with Dad.

- id: phrase-faan1-zyun3-tau4
  title: 返轉頭
  english: to turn back; to go back
  level: 3
  keyChar: 返
  examples:
    - words: 簽 咗 合約 就 冇得 返轉頭 㗎 喇 。
      english: Once you've signed the contract, there's no going back.

- id: phrase-haam4-jyu2-faan1-saang1
  title: 鹹魚 返生
  english: to make an unlikely comeback
  level: 3
  keyChar: 返
  literal: the salted fish comes back to life
  examples:
    - words: 間 廠 差啲 執笠 ， 靠 一 張 訂單 鹹魚 返生 。
      english: The factory nearly went bust, but a single order brought it back from the dead.

- id: phrase-ceot1-gaai1
  title: 出街
  level: 1
  keyChar: 出
  literal: to go out to the street
  examples:
    - words: 落雨 呀[aa3] ， 我 唔 想 出街 。
      english: It's raining. I don't want to go out.

- id: phrase-ceot1-heoi3-sik6
  title: 出去 食
  english: to eat out
  level: 1
  keyChar: 出
  examples:
    - words: 今晚 唔 煮 喇 ， 出去 食 啦 。
      english: Let's not cook tonight. Let's eat out.

- id: phrase-ceot1-nin2
  title: 出年
  level: 1
  keyChar: 出
  note: It means the same as 下年. The tone of 年 rises.

- id: phrase-ceot1-loeng4
  title: 出糧
  level: 2
  keyChar: 出
  literal: to hand out grain
  examples:
    - words: 等 我 月尾 出糧 再 請[ceng2] 你 食飯 。
      english: I'll buy you dinner when I get paid at the end of the month.

- id: phrase-ceot1-faat3
  title: 出發
  level: 2
  keyChar: 出
  examples:
    - words: 人 齊 就 出發 。
      english: We'll set off as soon as everyone's here.

- id: phrase-ceot1-hon6
  title: 出汗
  level: 2
  keyChar: 出

- id: phrase-ceot1-jan4-tau4-dei6
  title: 出人頭地
  level: 3
  keyChar: 出
  literal: to stand a head above others
  examples:
    - words: 邊個 父母 唔 想 仔女 出人頭地 呢[ne1] ？
      english: What parent doesn't want their children to get on in life?

- id: phrase-ceot1-ji5-faan2-ji5
  title: 出爾反爾
  level: 3
  keyChar: 出
  examples:
    - words: 業主 應承 咗 唔 加租 ， 而家 又 出爾反爾 。
      english: The landlord promised not to raise the rent, and now he's gone back on his word.

- id: phrase-jap6-lai4-co5
  title: 入嚟 坐
  english: come in and sit down
  level: 1
  keyChar: 入
  note: Hosts and restaurant staff both greet you with it.
  examples:
    - words: 唔好 企 喺 門口 ， 入嚟 坐 啦 。
      english: Don't stand in the doorway. Come in and sit down.

- id: phrase-jap6-cin2
  title: 入錢
  level: 1
  keyChar: 入
  examples:
    - words: 我 去 銀行 入錢 。
      english: I'm going to the bank to pay some money in.

- id: phrase-jap6-coeng4
  title: 入場
  english: to go into a venue; admission
  level: 2
  keyChar: 入
  examples:
    - words: 六 歲 以下 免費 入場 。
      english: Admission is free for under-sixes.

- id: phrase-jap6-jau2
  title: 入油
  level: 2
  keyChar: 入
  literal: to put in oil
  note: The tone of 油 rises.

- id: phrase-jap6-ji1-jyun2
  title: 入 醫院
  english: to go into hospital
  level: 2
  keyChar: 入
  note: It is often shortened to 入院. To be discharged is 出院.

- id: phrase-jap6-fo2
  title: 入伙
  level: 2
  keyChar: 入
  examples:
    - words: 你 新 屋 幾時 入伙 呀[aa3] ？
      english: When are you moving into your new flat?

- id: phrase-jap6-hoeng1-ceoi4-zuk6
  title: 入鄉隨俗
  level: 3
  keyChar: 入
  literal: enter a village and follow its customs
  examples:
    - words: 入鄉隨俗 ， 我 都 學 人 用 茶 洗 碗筷 。
      english: "When in Rome: I've taken to rinsing my bowl and chopsticks in tea like everyone else."

- id: phrase-jap6-uk1-giu3-jan4-jap6-miu2-baai3-san4
  title: 入 屋 叫 人 ， 入 廟 拜神
  english: mind your manners wherever you go
  level: 3
  keyChar: 入
  literal: greet the people in a house, and worship the gods in a temple
  note: Parents say it to teach children to greet every older person by title when they visit.

- id: phrase-soeng5-ce1
  title: 上車
  english: to get on a vehicle
  level: 1
  keyChar: 上
  note: It also means to buy your first flat.
  examples:
    - words: 快啲 上車 啦 ！
      english: Quick, get on!

- id: phrase-soeng5-tong4
  title: 上堂
  english: to go to a class
  level: 1
  keyChar: 上
  examples:
    - words: 我 星期六 要 上堂 。
      english: I have a class on Saturday.

- id: phrase-soeng5-mong5
  title: 上網
  level: 1
  keyChar: 上
  literal: to get on the net
  examples:
    - words: 呢度 可唔可以 上網 呀[aa3] ？
      english: Can I get online here?

- id: phrase-soeng6-go3-lai5-baai3
  title: 上[soeng6] 個 禮拜
  english: last week
  level: 1
  keyChar: 上
  literal: the week above
  note: Time runs downwards, so 上 is "last" and 下 is "next".

- id: phrase-soeng5-saan1-deng2
  title: 上[soeng5] 山頂
  english: to go up the Peak
  level: 2
  keyChar: 上
  examples:
    - words: 我哋 搭 纜車 上[soeng5] 山頂 睇 夜景 。
      english: We're taking the tram up the Peak to see the city at night.

- id: phrase-soeng5-jan5
  title: 上癮
  level: 2
  keyChar: 上
  examples:
    - words: 呢個 遊戲 好 易 玩 到[dou3] 上癮 。
      english: It's easy to get hooked on this game.

- id: phrase-soeng5-gwai2-dou6
  title: 上軌道
  english: to get on track; to run smoothly
  level: 3
  keyChar: 上
  examples:
    - words: 捱 咗 兩 年 ， 盤 生意 總算 上軌道 。
      english: After two hard years, the business is finally on track.

- id: phrase-soeng5-dak1-saan1-do1-zung1-jyu6-fu2
  title: 上得山多終遇虎
  level: 3
  keyChar: 上
  literal: climb the hills often enough and you will meet a tiger
  examples:
    - words: 佢 成日 亂[lyun2] 泊車 ， 今次 畀 人 抄牌 ， 上得山多終遇虎 啦 。
      english: He parks wherever he likes, and this time he got a ticket. His luck was bound to run out.

- id: phrase-lok6-ce1
  title: 落車
  english: to get off a vehicle
  level: 1
  keyChar: 落
  examples:
    - words: 我哋 下[haa6] 個 站 落車 。
      english: We get off at the next stop.

- id: phrase-lok6-jyu5
  title: 落雨
  level: 1
  keyChar: 落
  literal: rain falls
  note: Heavy rain is 落大雨.

- id: phrase-lok6-gaai1
  title: 落街
  english: to pop out
  level: 1
  keyChar: 落
  literal: to go down to the street
  note: Most people live high up, so going out begins with going down.
  examples:
    - words: 我 落街 買 啲 嘢 。
      english: I'm popping out to buy a few things.

- id: phrase-lok6-daan1
  title: 落單
  level: 2
  keyChar: 落
  examples:
    - words: 唔該 ， 可以 落單 未 呀[aa3] ？
      english: Excuse me, can we order now?

- id: phrase-lok6-tong4
  title: 落 糖[tong4]
  english: to add sugar
  level: 2
  keyChar: 落
  note: 落 is the verb for adding any seasoning.
  examples:
    - words: 你 飲 咖啡 使唔使 落 糖[tong4] ？
      english: Do you take sugar in your coffee?

- id: phrase-lok6-lik6
  title: 落力
  level: 2
  keyChar: 落
  examples:
    - words: 雖然 輸 咗 ， 但係 大家 都 好 落力 。
      english: We lost, but everyone gave it their all.

- id: phrase-lok6-deng6
  title: 落訂
  level: 3
  keyChar: 落
  examples:
    - words: 你 今日 落訂 ， 我 就 幫 你 留 起 個 單位 。
      english: Pay the deposit today and I'll hold the flat for you.

- id: phrase-lok6-jyu5-sau1-caai4
  title: 落雨 收 柴
  english: to finish in a slapdash rush
  level: 3
  keyChar: 落
  literal: to gather in the firewood when it rains
  examples:
    - words: 套 劇 開頭 好 精彩 ， 可惜 結局 落雨 收 柴 。
      english: The series began brilliantly. It's a shame that the ending was so rushed.

- id: phrase-haang4-lou6
  title: 行路
  level: 1
  keyChar: 行
  examples:
    - words: 行路 去 要 幾耐 呀[aa3] ？
      english: How long does it take to walk there?

- id: phrase-haang4-gaai1
  title: 行街
  english: to go round the shops
  level: 1
  keyChar: 行
  literal: to walk the streets
  note: You do not have to buy anything. In a cha chaan teng, waiters also use it for a takeaway order.

- id: phrase-haang4-saan1
  title: 行山
  level: 1
  keyChar: 行
  literal: to walk the hills
  examples:
    - words: 天氣 好 就 去 行山 。
      english: If the weather's good, we'll go hiking.

- id: phrase-zik6-haang4
  title: 直行
  level: 1
  keyChar: 行
  examples:
    - words: 直行 ， 跟住 轉[zyun3] 左 。
      english: Go straight on, then turn left.

- id: phrase-haang4-hoi1
  title: 行開
  english: to step away; to move aside
  level: 2
  keyChar: 行
  note: On its own it is a blunt "go away".
  examples:
    - words: 佢 啱啱 行開 咗 ， 你 遲啲 再 打 嚟 吖 。
      english: She's just stepped out. Could you ring back later?

- id: phrase-haang4-faa1-si5
  title: 行[haang4] 花市
  english: to visit the New Year flower market
  level: 2
  keyChar: 行
  note: Families go in the last few days before the Lunar New Year, often late at night.

- id: phrase-haang4-wan6
  title: 行運
  level: 3
  keyChar: 行
  examples:
    - words: 又 升職 又 抽 中[zung3] 大獎 ， 你 今年 真係 行運 。
      english: A promotion and first prize in the draw. This really is your lucky year.

- id: phrase-haang4-dak1-zeng3-kei5-dak1-zeng3
  title: 行[haang4] 得 正[zeng3] ， 企 得 正[zeng3]
  english: to have nothing to hide
  level: 3
  keyChar: 行
  literal: to walk straight and stand straight
  examples:
    - words: 我 行[haang4] 得 正[zeng3] ， 企 得 正[zeng3] ， 唔 怕 人 查 。
      english: I've got nothing to hide. Let them investigate.

- id: phrase-gwo3-maa5-lou6
  title: 過 馬路
  english: to cross the road
  level: 1
  keyChar: 過
  examples:
    - words: 過 馬路 要 小心 。
      english: Be careful when you cross the road.

- id: phrase-heoi3-gwo3
  title: 去 過
  english: to have been to
  level: 1
  keyChar: 過
  note: After a verb, 過 says that you have done it at some time.
  examples:
    - words: 我 去 過 香港 兩 次 。
      english: I've been to Hong Kong twice.

- id: phrase-gwo3-hoi2
  title: 過海
  level: 2
  keyChar: 過
  literal: to cross the sea
  note: It means going between Hong Kong Island and Kowloon. A trip to Macau is 過大海.
  examples:
    - words: 司機 ， 過海 去 灣仔 吖 。
      english: Across the harbour to Wan Chai, please, driver.

- id: phrase-gwo3-kei4
  title: 過期
  level: 2
  keyChar: 過
  examples:
    - words: 盒 豆腐 過期 喇 ， 唔好 食 。
      english: That tofu's past its date. Don't eat it.

- id: phrase-gwo3-gwaan1
  title: 過關
  english: to cross a border; to get through
  level: 2
  keyChar: 過
  note: Use it for passing immigration, a test or a level in a game.

- id: phrase-gwo3-zoeng2
  title: 過獎
  level: 2
  keyChar: 過
  literal: too much praise
  note: It is a modest answer to a compliment.
  examples:
    - words: 過獎 喇 ， 我 識 少少 咋 。
      english: You flatter me. I only know a little.

- id: phrase-gwo3-ji3-m4-heoi3
  title: 過意唔去
  level: 3
  keyChar: 過
  examples:
    - words: 要 你 專登 走 一 轉[zyun3] ， 真係 過意唔去 。
      english: I feel awful for making you come all this way.

- id: phrase-gwo3-kiu4-cau1-baan2
  title: 過橋抽板
  level: 3
  keyChar: 過
  literal: to cross the bridge and pull up the planks
  examples:
    - words: 幫 佢 傾 掂 單 生意 ， 佢 就 過橋抽板 。
      english: We landed the deal for him, and then he dropped us.
