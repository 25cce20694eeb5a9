- id: phrase-sik6-faan6
  title: 食飯
  level: 1
  keyChar: 食
  literal: to eat rice
  note: It covers any lunch or dinner, whether or not there is rice.
  examples:
    - words: 今晚 一齊 食飯 ， 好 唔 好 呀[aa3] ？
      english: Shall we have dinner together tonight?

- id: phrase-sik6-zou2-caan1
  title: 食 早餐
  english: to have breakfast
  level: 1
  keyChar: 食
  examples:
    - words: 我 今日 冇 時間 食 早餐 。
      english: I didn't have time for breakfast today.

- id: phrase-sik6-joek6
  title: 食藥
  level: 1
  keyChar: 食
  literal: to eat medicine
  examples:
    - words: 食 完 飯 記得 食藥 呀[aa3] 。
      english: Remember to take your medicine after you've eaten.

- id: phrase-maan6-maan2-sik6
  title: 慢慢 食
  english: enjoy your meal
  level: 1
  keyChar: 食
  literal: eat slowly
  note: Waiters say it as they serve you. Say it yourself if you leave the table before the others.

- id: phrase-sik6-siu1-je2
  title: 食 宵夜
  english: to have a late-night snack
  level: 2
  keyChar: 食
  note: 宵夜 is a fourth meal, often noodles, congee or a sweet soup.
  examples:
    - words: 睇 完 戲 去 食 宵夜 啦 。
      english: Let's get a late bite after the film.

- id: phrase-sik6-zaai1
  title: 食齋
  level: 2
  keyChar: 食
  note: It suggests Buddhist cooking. For a vegetarian diet in general, people also say 食素.
  examples:
    - words: 嫲嫲 逢 初一 十 五 都 食齋 。
      english: Grandma goes without meat on the first and fifteenth of every lunar month.

- id: phrase-sik6-sai1-bak1-fung1
  title: 食 西北風
  english: to go hungry; to have nothing to live on
  level: 3
  keyChar: 食
  literal: to eat the north-west wind
  examples:
    - words: 唔 返工 ， 唔通 食 西北風 咩 ？
      english: If I don't go to work, what am I meant to live on, fresh air?

- id: phrase-sik6-dak1-haam4-jyu2-dai2-dak1-hot3
  title: 食 得 鹹魚 抵 得 渴
  english: you must live with what you choose
  level: 3
  keyChar: 食
  literal: if you eat salted fish, you must bear the thirst
  examples:
    - words: 做 呢[ni1] 行[hong4] 預 咗 要 捱夜 ， 食 得 鹹魚 抵 得 渴 啦 。
      english: Late nights come with this job. You knew what you were signing up for.

- id: phrase-jam2-caa4
  title: 飲茶
  english: to go for dim sum
  level: 1
  keyChar: 飲
  literal: to drink tea
  note: The meal is named after the tea, but people go for the food and the company.
  examples:
    - words: 星期日 我 同 屋企人 去 飲茶 。
      english: On Sunday I'm going for dim sum with my family.

- id: phrase-jam2-seoi2
  title: 飲 水
  english: to drink water
  level: 1
  keyChar: 飲
  examples:
    - words: 天氣 咁[gam3] 熱 ， 記得 飲 水 呀[aa3] 。
      english: It's so hot. Remember to drink some water.

- id: phrase-jam2-je5
  title: 飲 嘢
  english: to have a drink
  level: 1
  keyChar: 飲
  literal: to drink things
  note: The drink may be anything from a lemon tea to a beer.
  examples:
    - words: 放工 去 唔 去 飲 嘢 呀[aa3] ？
      english: Fancy a drink after work?

- id: phrase-jam2-bui1
  title: 飲杯
  level: 1
  keyChar: 飲
  literal: drink a glass
  note: Say it as you raise your glass. Nobody expects you to empty it.

- id: phrase-jam2-tong1
  title: 飲 湯
  english: to have soup
  level: 2
  keyChar: 飲
  literal: to drink soup
  note: Soup is drunk, never eaten. A parent who asks you home for soup is saying that they miss you.
  examples:
    - words: 阿媽 叫 你 得閒 返嚟 飲 湯 。
      english: Mum says to come home for some soup when you have time.

- id: phrase-heoi3-jam2
  title: 去飲
  level: 2
  keyChar: 飲
  literal: to go drinking
  note: It does not mean going to a bar. Guests bring a gift of money, called 人情.
  examples:
    - words: 你 着[zoek3] 到[dou3] 咁[gam3] 靚 ， 去飲 呀[aa4] ？
      english: You're all dressed up. Off to a wedding?

- id: phrase-dak1-haan4-jam2-caa4
  title: 得閒 飲茶
  english: let's catch up some time
  level: 2
  keyChar: 飲
  literal: drink tea when we are free
  note: It is a friendly way to say goodbye, and no date needs to be fixed.
  examples:
    - words: 我 走 先 喇 ， 得閒 飲茶 ！
      english: I'm off. Let's catch up some time!

- id: phrase-jam2-seoi2-si1-jyun4
  title: 飲水思源
  english: to remember those who helped you
  level: 3
  keyChar: 飲
  literal: when you drink water, think of its source
  examples:
    - words: 做人 要 飲水思源 ， 唔好 唔記得 師傅 點 教 你 。
      english: Remember who got you here. Don't forget what your master taught you.
