- id: classic-human-nature
  title: 人 之 初
  english: At the start of life
  level: 2
  note: Children began their schooling with this rhyme for some seven centuries; it is usually credited to the Song scholar Wang Yinglin. It is Classical Chinese, in which 之 does the work of 嘅 and 不 of 唔, and 近 has its literary reading, gan6.
  segments:
    - words: 人 之 初 ， 性 本 善 。
      english: At the start of life, our nature is good.
    - words: 性 相近 ， 習 相遠 。
      english: By nature we are close to one another; habit sets us far apart.
      speechText: 性商覲，習商遠。
    - words: 苟 不 教 ， 性 乃 遷 。
      english: If we are not taught, that nature drifts.
    - words: 教 之 道 ， 貴以專 。
      english: In teaching, what counts most is constancy.
