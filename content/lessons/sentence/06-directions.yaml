- id: sentence-where-is-the-toilet
  title: 請問 廁所 喺 邊度 呀[aa3] ？
  english: Excuse me, where's the toilet?
  level: 1
  topic: directions
  note: Put any place before 喺邊度. In a smart restaurant, 洗手間 is the politer word.

- id: sentence-how-do-i-get-to-the-mtr
  title: 請問 地鐵 站 點 去 呀[aa3] ？
  english: Excuse me, how do I get to the MTR station?
  level: 1
  topic: directions

- id: sentence-is-there-a-bank-nearby
  title: 附近 有冇 銀行 呀[aa3] ？
  english: Is there a bank nearby?
  level: 1
  topic: directions

- id: sentence-is-it-far
  title: 嗰度 遠 唔 遠 㗎 ？
  english: Is it far?
  level: 1
  topic: directions

- id: sentence-how-long-on-foot
  title: 行路 去 要 幾耐 呀[aa3] ？
  english: How long does it take to walk there?
  level: 1
  topic: directions

- id: sentence-go-straight-on
  title: 一直 行[haang4] 就 到[dou3] 㗎 喇 。
  english: Just keep going straight and you'll get there.
  level: 1
  topic: directions

- id: sentence-turn-left-then-right
  title: 前面 轉[zyun3] 左 ， 跟住 再 轉[zyun3] 右 。
  english: Turn left up ahead, then turn right.
  level: 1
  topic: directions

- id: sentence-next-to-the-park
  title: 就 喺 公園 隔籬 。
  english: It's right next to the park.
  level: 1
  topic: directions
  note: 'The position word follows the place: "park next-to".'

- id: sentence-this-way-or-that-way
  title: 係 行[haang4] 呢邊 定 嗰邊 呀[aa3] ？
  english: Is it this way or that way?
  level: 1
  topic: directions

- id: sentence-looking-for-this-place
  title: 我 搵 緊 呢個 地方 ， 你 知 唔 知 喺 邊 ？
  english: I'm looking for this place. Do you know where it is?
  level: 1
  topic: directions

- id: sentence-can-you-take-me-there
  title: 你 可唔可以 帶 我 去 呀[aa3] ？
  english: Could you take me there?
  level: 1
  topic: directions

- id: sentence-write-it-in-chinese
  title: 可唔可以 用 中文 寫 畀 我 呀[aa3] ？
  english: Could you write it down in Chinese for me?
  level: 1
  topic: directions
  note: Many places have quite different English and Chinese names, so the written name is worth having.

- id: sentence-what-street-is-this
  title: 呢[ni1] 條 街 叫 咩 名 呀[aa3] ？
  english: What's this street called?
  level: 1
  topic: directions

- id: sentence-i-am-lost
  title: 我 蕩失路 ， 唔 識 返 酒店 。
  english: I'm lost and don't know the way back to my hotel.
  level: 2
  topic: directions

- id: sentence-show-me-on-the-map
  title: 我哋 而家 喺 地圖 上面 邊個 位置 呀[aa3] ？
  english: Where are we on the map?
  level: 2
  topic: directions

- id: sentence-which-exit
  title: 去 天星 碼頭 應該 行[haang4] 邊個 出口 ？
  english: Which exit should I take for the Star Ferry pier?
  level: 2
  topic: directions
  note: MTR exits are lettered, and people often arrange to meet at one.

- id: sentence-cross-the-footbridge
  title: 過 咗 條 天橋 ， 對面 嗰 棟 大廈 就 係 。
  english: Cross the footbridge and it's the building opposite.
  level: 2
  topic: directions

- id: sentence-cross-at-the-lights
  title: 喺 紅綠燈 嗰度 過 馬路 ， 間 舖頭 喺 你 右手邊 。
  english: Cross the road at the lights and the shop is on your right.
  level: 2
  topic: directions

- id: sentence-which-floor
  title: 間 診所 喺 幾多 樓 ？ 有冇 𨋢 搭 ？
  english: Which floor is the clinic on? Is there a lift?
  level: 2
  topic: directions
  note: 𨋢 comes from the English word "lift". The ground floor is 地下.

- id: sentence-you-have-gone-past-it
  title: 你 行[haang4] 過 咗 頭 喇 ， 要 返轉頭 行[haang4] 兩 個 街口 。
  english: You've gone past it. You need to go back two blocks.
  level: 2
  topic: directions

- id: sentence-cut-through-the-mall
  title: 穿過 個 商場 會 快 啲 ， 仲 唔使 淋雨 。
  english: It's quicker through the shopping centre, and you'll stay out of the rain.
  level: 2
  topic: directions

- id: sentence-follow-the-signs
  title: 搭 扶手電梯 上去 ， 再 跟住 啲 指示牌 行[haang4] 。
  english: Take the escalator up, then follow the signs.
  level: 2
  topic: directions

- id: sentence-i-am-not-from-round-here
  title: 我 都 唔 熟 呢[ni1] 區 ， 你 問 下[haa5] 個 保安 啦 。
  english: I don't know this area either. Try asking the security guard.
  level: 2
  topic: directions

- id: sentence-right-way-to-the-peak
  title: 上[soeng5] 山頂 係咪 行[haang4] 呢個 方向 呀[aa3] ？
  english: Is this the right direction for the Peak?
  level: 2
  topic: directions

- id: sentence-along-the-promenade
  title: 沿住 海濱 長廊 向 東 行[haang4] ， 大約 十 分鐘 就 會 見 到[dou2] 個 入口 。
  english: Head east along the waterfront promenade and you'll see the entrance in about ten minutes.
  level: 3
  topic: directions

- id: sentence-hidden-in-an-alley
  title: 間 舖頭 匿 埋 喺 後巷 ， 連 招牌 都 冇 ， 唔 係 街坊 好 難 搵 到[dou2] 。
  english: The shop is tucked away in a back alley without so much as a sign. Only locals can find it easily.
  level: 3
  topic: directions

- id: sentence-going-round-in-circles
  title: 我 跟住 導航 兜 咗 幾 個 圈 ， 行[haang4] 咗 好多 冤枉路 。
  english: I followed the satnav round in circles and went miles out of my way.
  level: 3
  topic: directions
  note: 冤枉路 is distance that you need not have walked.

- id: sentence-any-landmarks
  title: 我 冇乜 方向感 ， 附近 有冇 啲 易 認 嘅 地標 ？
  english: I haven't much sense of direction. Are there any obvious landmarks nearby?
  level: 3
  topic: directions
