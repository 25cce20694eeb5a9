- id: reduplication-maan6-maan2-lai4
  title: 慢慢嚟
  level: 1
  pattern: AAB
  literal: come slowly
  note: The second 慢 rises to maan2.
  examples:
    - words: 唔使 急 ， 慢慢嚟 。
      english: There's no rush. Take your time.

- id: reduplication-jit6-laat6-laat6
  title: 熱辣辣
  level: 1
  pattern: ABB
  note: 辣 means spicy by itself, but here it only stresses the heat.
  examples:
    - words: 啲 蛋撻 熱辣辣 ， 小心 啲 食 。
      english: The egg tarts are piping hot, so be careful.

- id: reduplication-hoi1-hoi1-sam1-sam1
  title: 開開心心
  level: 1
  pattern: AABB
  note: Doubling each half of 開心 makes it warmer. It is common in good wishes.
  examples:
    - words: 最 緊要 大家 開開心心 。
      english: The main thing is that everyone's happy.

- id: reduplication-jat1-bou6-jat1-bou6
  title: 一步一步
  level: 1
  pattern: ABAB
  examples:
    - words: 學 廣東話 要 一步一步 嚟 。
      english: You have to learn Cantonese step by step.

- id: reduplication-maa4-maa2-dei2
  title: 麻麻哋
  level: 1
  pattern: AAB
  note: It is a polite way to say that you did not like something.
  examples:
    - words: 呢[ni1] 間 餐廳 啲 嘢食 麻麻哋 。
      english: The food at this restaurant isn't great.

- id: reduplication-zing6-gai1-gai1
  title: 靜雞雞
  level: 1
  pattern: ABB
  literal: quiet as a chicken
  note: It describes doing something so that nobody notices.
  examples:
    - words: 佢 靜雞雞 走 咗 。
      english: He slipped away without a word.

- id: reduplication-gon1-gon1-zeng6-zeng6
  title: 乾乾淨淨
  level: 1
  pattern: AABB
  examples:
    - words: 間 房 唔 大 ， 不過 乾乾淨淨 。
      english: The room isn't big, but it's nice and clean.

- id: reduplication-hou2-noi6-hou2-noi6
  title: 好耐好耐
  level: 1
  pattern: ABAB
  note: 好耐好耐以前 is how children's stories begin.
  examples:
    - words: 好耐好耐 以前 ， 呢度 係 海 嚟 㗎 。
      english: A long, long time ago, this was all sea.
