- id: slang-wai-sik
  title: 為食
  level: 1
  topic: food
  literal: for the sake of eating
  note: It is usually affectionate. Someone who is always nibbling is a 為食貓, a greedy cat.
  register: slang
  examples:
    - words: 你 咁[gam3] 為食 ， 啱啱 先 食 完 飯 咋 ！
      english: You're so greedy! You've only just had dinner.

- id: slang-ji-tou
  title: 醫肚
  level: 1
  topic: food
  literal: to cure the belly
  note: Use it when you are hungry and anything will do.
  register: slang
  examples:
    - words: 好 肚餓 ， 搵 個 地方 醫肚 先 。
      english: I'm starving. Let's find somewhere to grab a bite first.

- id: slang-sou-gaai
  title: 掃街
  english: to graze on street food
  level: 1
  topic: food
  literal: to sweep the street
  note: Use it for going from stall to stall and eating as you walk.
  register: slang
  examples:
    - words: 今晚 唔 食飯 ， 去 旺角 掃街 啦 ！
      english: Let's skip dinner and do the snack stalls in Mong Kok!

- id: slang-zau-ceng
  title: 走青
  level: 1
  topic: food
  literal: to drop the green
  note: Say it straight after ordering noodles or congee.
  register: slang
  examples:
    - words: 一 碗 魚蛋 粉 ， 走青 ， 唔該 。
      english: A bowl of fish ball noodles with no spring onion, please.

- id: slang-jam-sing
  title: 飲勝
  level: 1
  topic: food
  literal: to drink to victory
  note: Call it out for a hearty toast at a banquet. The plainer toast is 飲杯.
  register: slang
  examples:
    - words: 今日 咁[gam3] 開心 ， 大家 飲勝 ！
      english: What a happy day. Cheers, everyone!

- id: slang-caa-zau
  title: 茶走
  level: 2
  topic: food
  literal: tea, without
  note: Order it in a cha chaan teng. The sugar and evaporated milk are left out, and condensed milk does the job of both.
  register: slang
  examples:
    - words: 一 杯 茶走 ， 一 份 西多士 。
      english: One tea with condensed milk and one French toast.

- id: slang-fei-saa-zau-naai
  title: 飛沙走奶
  level: 2
  topic: food
  literal: flying sand and running milk
  note: This is playful waiters' code. The "sand" is the sugar, and both 飛 and 走 mean leaving something out.
  register: slang
  examples:
    - words: 我 減 緊 肥 ， 咖啡 飛沙走奶 。
      english: I'm on a diet, so make the coffee black with no sugar.

- id: slang-gaa-dai
  title: 加底
  level: 2
  topic: food
  literal: to add to the base
  note: The 底 is whatever lies under the topping. A bigger helping costs a few dollars more.
  register: slang
  examples:
    - words: 叉燒 飯 加底 ， 我 今日 好 餓 。
      english: Barbecued pork with extra rice. I'm really hungry today.

- id: slang-caau-dai
  title: 炒底
  level: 2
  topic: food
  literal: to fry the base
  note: Add it to an order for a rice plate in a cha chaan teng, and expect a small surcharge.
  register: slang
  examples:
    - words: 豬扒 飯 炒底 要 加 幾多 錢 ？
      english: How much extra is it to have the pork chop on fried rice?

- id: slang-pek-zau
  title: 劈酒
  level: 2
  topic: food
  literal: to chop alcohol
  note: Use it for a night of heavy, competitive drinking, not for a quiet glass.
  register: slang
  examples:
    - words: 佢哋 尋晚 劈酒 劈 到[dou3] 天光 。
      english: They were knocking it back until dawn.

- id: slang-tyun-pin
  title: 斷片
  level: 2
  topic: food
  literal: the film snaps
  note: It means remembering nothing of the night before, like a reel breaking in the cinema.
  register: slang
  examples:
    - words: 我 飲 到[dou3] 斷片 ， 唔 知 點 返 屋企 。
      english: I drank till I blacked out. I've no idea how I got home.

- id: slang-taan-sai-gaai
  title: 嘆世界
  level: 2
  topic: food
  literal: to savour the world
  note: 嘆 is to enjoy at leisure, whether it is tea, air conditioning or retirement.
  register: slang
  examples:
    - words: 啲 仔女 大 晒 ， 佢 可以 嘆世界 喇 。
      english: Now that the children have grown up, she can put her feet up and enjoy life.

- id: slang-sik-cat-gam-sik
  title: 食七咁食
  level: 3
  topic: food
  literal: to eat as if at a funeral feast
  note: The "seven" is the mourning rites held every seventh day. It is a rough tease, so keep it away from elders and celebrations.
  register: slang
  examples:
    - words: 佢 一 去 自助餐 就 食七咁食 。
      english: Put him at a buffet and he eats like there's no tomorrow.

- id: slang-tai-sung-sik-faan
  title: 睇餸食飯
  level: 3
  topic: food
  literal: to eat your rice with an eye on the dishes
  note: Use it of budgets at home or at work, much like "cut your coat according to your cloth".
  register: slang
  examples:
    - words: 今年 收入 少 咗 ， 唯有 睇餸食飯 。
      english: We're earning less this year, so we'll have to make do with what we have.
