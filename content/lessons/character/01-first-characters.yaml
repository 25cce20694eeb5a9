- id: character-jat1-one
  title: 一
  english: one
  level: 1
  topic: numbers
  examples:
    - words: 一齊
    - words: 第一

- id: character-ji6-two
  title: 二
  level: 1
  topic: numbers
  note: Use it for counting and in numbers. Before a classifier, "two" is 兩.
  examples:
    - words: 二月
    - words: 第二

- id: character-saam1-three
  title: 三
  level: 1
  topic: numbers
  note: It is a lucky number because it sounds a little like 生, "life".
  examples:
    - words: 三月
    - words: 三文治

- id: character-sei3-four
  title: 四
  level: 1
  topic: numbers
  note: It sounds like 死 sei2, "to die", so many buildings skip the fourth floor.
  examples:
    - words: 四月
    - words: 四圍

- id: character-ng5-five
  title: 五
  level: 1
  topic: numbers
  note: 'The syllable has no vowel: hum the end of "sing" on a low rising tone.'
  examples:
    - words: 五月
    - words: 星期五

- id: character-luk6-six
  title: 六
  level: 1
  topic: numbers
  examples:
    - words: 六月
    - words: 星期六

- id: character-cat1-seven
  title: 七
  level: 1
  topic: numbers
  note: Keep the tone high. Said low, it becomes a swear word.
  examples:
    - words: 七月
    - words: 七彩

- id: character-baat3-eight
  title: 八
  level: 1
  topic: numbers
  note: It is the luckiest number because it sounds like 發 faat3, "to get rich".
  examples:
    - words: 八月
    - words: 八達通

- id: character-gau2-nine
  title: 九
  level: 1
  topic: numbers
  note: Let the tone rise. Said high and level, it becomes a swear word.
  examples:
    - words: 九月
    - words: 九龍

- id: character-sap6-ten
  title: 十
  level: 1
  topic: numbers
  note: Its shape also gives Cantonese its word for a cross, 十字.
  examples:
    - words: 十月
    - words: 十字路口

- id: character-jan4-person
  title: 人
  level: 1
  topic: people
  note: The tone changes to jan2 in a few words, such as 女人.
  examples:
    - words: 人哋
    - words: 屋企人

- id: character-ngo5-i
  title: 我
  level: 1
  topic: people
  examples:
    - words: 我哋
    - words: 自我

- id: character-nei5-you
  title: 你
  level: 1
  topic: people
  examples:
    - words: 你好
    - words: 你哋
