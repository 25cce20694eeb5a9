- id: sentence-how-many-in-your-family
  title: 你 屋企 有 幾多 個 人 呀[aa3] ？
  english: How many people are there in your family?
  level: 1
  topic: family
  note: 屋企 means both "home" and "family".

- id: sentence-these-are-my-parents
  title: 呢[ni1] 兩 位[wai2] 係 我 爸爸 媽媽 。
  english: These are my mum and dad.
  level: 1
  topic: family
  note: With close family, 我 alone means "my". There is no need for 嘅.

- id: sentence-older-brother-younger-sister
  title: 我 有 一 個 哥哥 同 一 個 細妹 。
  english: I have an older brother and a younger sister.
  level: 1
  topic: family
  note: 'The word always shows who is older: 哥哥 and 家姐 are older than you, 細佬 and 細妹 younger.'

- id: sentence-are-you-married
  title: 你 結 咗 婚 未 呀[aa3] ？
  english: Are you married?
  level: 1
  topic: family

- id: sentence-my-husband-is-from-hong-kong
  title: 我 老公 係 香港人 。
  english: My husband is from Hong Kong.
  level: 1
  topic: family
  note: 老公 and 老婆 are the everyday words. 先生 and 太太 are more formal.

- id: sentence-how-old-is-your-son
  title: 你 個 仔 今年 幾多 歲 呀[aa3] ？
  english: How old is your son now?
  level: 1
  topic: family

- id: sentence-i-live-with-my-family
  title: 我 同 屋企人 一齊 住 。
  english: I live with my family.
  level: 1
  topic: family

- id: sentence-she-looks-like-you
  title: 你 個 女[neoi2] 好 似 你 ， 好 得意 呀[aa3] ！
  english: Your daughter looks just like you. She's so cute!
  level: 1
  topic: family

- id: sentence-home-for-dinner
  title: 阿媽 ， 我 今晚 返嚟 食飯 。
  english: Mum, I'll be home for dinner tonight.
  level: 1
  topic: family

- id: sentence-dim-sum-with-grandma
  title: 我哋 星期日 陪 嫲嫲 去 飲茶 。
  english: We take Grandma for dim sum on Sundays.
  level: 1
  topic: family
  note: 嫲嫲 and 爺爺 are your father's parents. Your mother's are 婆婆 and 公公.

- id: sentence-how-are-your-parents
  title: 你 爸爸 媽媽 身體 好 嗎 ？
  english: Are your parents keeping well?
  level: 1
  topic: family

- id: sentence-any-brothers-or-sisters
  title: 你 有冇 兄弟姊妹 ？ 你 排 第 幾 ？
  english: Do you have brothers and sisters? Where do you come in the family?
  level: 2
  topic: family

- id: sentence-i-am-an-only-child
  title: 我 係 獨生女 ， 不過 同 啲 表姐 好 親 。
  english: I'm an only child, but I'm very close to my older female cousins.
  level: 2
  topic: family
  note: 獨生女 is an only daughter. An only son is 獨生子.

- id: sentence-this-is-my-girlfriend
  title: 我 想 帶 女朋友 返 屋企 見 家長 。
  english: I want to take my girlfriend home to meet my parents.
  level: 2
  topic: family

- id: sentence-hello-auntie-and-uncle
  title: 世伯 、 伯母 ， 打攪 晒 ， 少少 生果 請[ceng2] 你哋 食 。
  english: Thank you both for having me. I've brought you a little fruit.
  level: 2
  topic: family
  note: 世伯 and 伯母 are polite ways to address the father and mother of a friend or partner.

- id: sentence-sister-had-a-baby
  title: 我 家姐 啱啱 生 咗 對 孖仔 ， 我 做 咗 舅父 喇 ！
  english: My sister has just had twin boys. I'm an uncle!
  level: 2
  topic: family
  note: 舅父 is your mother's brother. Each kind of uncle has his own name.

- id: sentence-grandparents-mind-the-children
  title: 我哋 返工 嗰陣 ， 公公 婆婆 幫手 湊 孫 。
  english: While we're at work, Grandpa and Grandma look after the grandchildren.
  level: 2
  topic: family

- id: sentence-dad-has-retired
  title: 我 老豆 退休 之後 ， 朝朝 都 去 晨運 。
  english: Since my dad retired, he's gone out to exercise every morning.
  level: 2
  topic: family

- id: sentence-sharing-the-housework
  title: 我哋 兩公婆 分工 做 家務 ， 佢 煮飯 ， 我 洗碗 。
  english: 'The two of us share the housework: he cooks and I wash up.'
  level: 2
  topic: family

- id: sentence-relatives-in-canada
  title: 我 有 好多 親戚 移民 咗 去 加拿大 。
  english: A lot of my relatives have emigrated to Canada.
  level: 2
  topic: family

- id: sentence-brother-moved-out
  title: 我 細佬 仲 係 單身 ， 舊年 搬 咗 出去 自己 住 。
  english: My younger brother is still single. He moved out last year to live on his own.
  level: 2
  topic: family

- id: sentence-learning-for-grandma
  title: 我 喺 外國 出世 ， 學 廣東話 係 想 同 阿婆 傾偈 。
  english: I was born abroad, and I'm learning Cantonese so that I can chat with my gran.
  level: 2
  topic: family

- id: sentence-family-home-town
  title: 我 鄉下 喺 台山 ， 爺爺 後生 嗰陣 落嚟 香港 。
  english: My family is from Taishan. Grandpa came down to Hong Kong as a young man.
  level: 2
  topic: family
  note: Your 鄉下 is where your ancestors came from, even if you have never been there.

- id: sentence-getting-on-with-mother-in-law
  title: 我 同 奶奶 相處 得 唔錯 ， 不過 始終 相見好 ， 同住難 。
  english: I get on well with my mother-in-law, but visiting is one thing and living together is another.
  level: 3
  topic: family
  note: 奶奶 is a husband's mother. A wife's mother is 外母.

- id: sentence-raising-children-is-hard
  title: 自己 做 咗 父母 ， 先 體會 到[dou2] 養 大 仔女 有 幾 辛苦 。
  english: Only when you become a parent do you appreciate how hard it is to raise children.
  level: 3
  topic: family

- id: sentence-giving-money-to-parents
  title: 佢 好 孝順 ， 就算 手緊 都 堅持 每 個 月 畀 家用 。
  english: She's a devoted daughter. Even when money's tight, she insists on giving her parents something every month.
  level: 3
  topic: family
  note: Many working adults give their parents 家用, a monthly contribution, even after moving out.

- id: sentence-harmony-at-home
  title: 家和萬事興 ， 一家人 何必 為[wai6] 啲 小事 嗌交 呢[ne1] ？
  english: A family at peace prospers. Why fall out over such little things?
  level: 3
  topic: family
