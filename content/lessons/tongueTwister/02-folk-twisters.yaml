- id: twister-chicken-or-turtle
  title: 雞 貴 定 龜 貴
  english: Chicken or turtle?
  level: 1
  note: This playground favourite, told with all sorts of prices, trains g against gw. 雞 gai1 and 龜 gwai1 differ only in the rounding of the lips, and 龜 gwai1 and 貴 gwai3 only in tone.
  segments:
    - words: 一 蚊 一 斤 雞 ， 一 蚊 一 斤 龜 。
      english: A dollar a catty for chicken, a dollar a catty for turtle.
    - words: 佢 話[waa6] 雞 貴 過 龜 ， 我 話[waa6] 龜 貴 過 雞 。
      english: He says chicken's dearer than turtle; I say turtle's dearer than chicken.
    - words: 咁[gam2] 究竟 係 雞 貴 定係 龜 貴 ？
      english: So which is really dearer, chicken or turtle?

- id: twister-the-melon-and-the-flowers
  title: 大媽 個 瓜 ， 細媽 紮 花
  english: The melon and the flowers
  level: 2
  note: This folk rhyme trains the long, open aa in 媽 maa1, 瓜 gwaa1 and 花 faa1. Keep all three high and level, and round your lips only for 瓜.
  segments:
    - words: 大媽 執 到[dou2] 個 瓜 ， 細媽 拎 住 紮 花 。
      english: Big Auntie found a melon; Little Auntie held a bunch of flowers.
    - words: 大媽 讚 細媽 紮 花 ， 細媽 要 大媽 個 瓜 。
      english: Big Auntie praised Little Auntie's flowers; Little Auntie wanted Big Auntie's melon.

- id: twister-national-anthems
  title: 各 個 國家
  english: Every country's anthem
  level: 2
  note: This famous twister, said to sound like a clucking hen, trains g against gw before o. Round your lips for 國 gwok3, and not for 各 gok3, 個 go3 or 歌 go1.
  segments:
    - words: 各 個 國家 有 各 個 國家 嘅 國歌 。
      english: Every country has its own national anthem.

- id: twister-the-emergency-button
  title: 入 實驗室 撳 緊急 掣
  english: The emergency button
  level: 2
  note: Hong Kong's best-known twister trains the endings p, t, m and n, mostly after a short a. Your lips close for 入 jap6, 驗 jim6, 撳 gam6 and 急 gap1, and stay open for 實 sat6, 室 sat1 and 緊 gan2.
  segments:
    - words: 入 實驗室 ， 撳 緊急 掣 。
      english: Go into the laboratory and press the emergency button.

- id: twister-bed-leg-and-wall
  title: 床腳 撞 牆角
  english: The bed leg and the corner
  level: 2
  note: "This folk twister trains o against oe. 床腳 is cong4 goek3 and 牆角 is coeng4 gok3: the same consonants and tones, with the two vowels swapped."
  segments:
    - words: 床腳 撞 牆角 ， 牆角 撞 床腳 。
      english: The bed leg hits the corner; the corner hits the bed leg.
    - words: 你 話[waa6] 床腳 撞 牆角 ， 定 牆角 撞 床腳 ？
      english: Would you say the bed leg hit the corner, or the corner hit the bed leg?

- id: twister-chicken-and-turtle-soup
  title: 雞 龜 骨 滾 羹
  english: Chicken and turtle bone soup
  level: 2
  note: "The challenge is to say these five syllables three times quickly. They train g against gw: the first and last have plain g, and the middle three have rounded lips."
  segments:
    - words: 雞 龜 骨 滾 羹 。
      english: Boil chicken and turtle bones into a thick soup.

- id: twister-the-crazy-spider
  title: 黐線 蜘蛛
  english: The crazy spider
  level: 2
  note: This folk twister trains c, z and s, and i against yu. Puff air for 黐 ci1 but not for 蜘 zi1, and push your lips forward for 蛛 zyu1, 住 zyu6 and 樹 syu6.
  segments:
    - words: 黐線 蜘蛛 條 蜘蛛 絲 ， 黐 住 支 樹枝 。
      english: The crazy spider's thread is stuck to a twig.

- id: twister-nine-tones-of-fan
  title: 分 粉 瞓 墳 憤 份
  english: The nine tones of fan
  level: 2
  note: This classroom drill takes fan through the six tones, then changes n to t for the three clipped ones. Make tone 4 fall and tone 6 stay level. Only 發 faat3 has a long vowel.
  segments:
    - words: 分 、 粉 、 瞓 。
      english: To divide, powder, to sleep.
      speechText: 芬、粉、訓。
    - words: 墳 、 憤 、 份 。
      english: Grave, anger, portion.
    - words: 忽 、 發 、 佛 。
      english: Sudden, to send out, Buddha.

- id: twister-gold-and-silver-melons
  title: 金 瓜瓜 ， 銀 瓜瓜
  english: Gold melons, silver melons
  level: 2
  note: This nursery twister is known across China and is in written Chinese. Read in Cantonese, it trains gw in 瓜 gwaa1 and 怪 gwaai3 against plain w in 娃 waa1.
  segments:
    - words: 金 瓜瓜 ， 銀 瓜瓜 ， 瓜棚 上面 結 滿 瓜 。
      english: Gold melons, silver melons, the trellis is covered in melons.
    - words: 瓜瓜 落 下來 ， 打着 小 娃娃 。
      english: A melon tumbles down and hits the little baby.
    - words: 娃娃 叫 媽媽 ， 媽媽 抱 娃娃 。
      english: Baby calls for Mummy; Mummy cuddles Baby.
    - words: 娃娃 怪 瓜瓜 ， 瓜瓜 笑 娃娃 。
      english: Baby blames the melon; the melon laughs at Baby.

- id: twister-winter-melons
  title: 東門 東 家 ， 南門 董 家
  english: Two families' winter melons
  level: 2
  note: This folk twister trains the ending ung in four tones. Keep level 東 and 冬 dung1 apart from rising 董 dung2, and puff air only for 同 tung4.
  segments:
    - words: 東門 東 家 ， 南門 董 家 。
      english: One family lives by the East Gate, and one by the South Gate.
    - words: 東 董 兩 家 ， 同 種[zung3] 冬瓜 。
      english: Both families grow winter melons.
      speechText: 東董兩家，同眾冬瓜。
    - words: 有 人 話[waa6] 東門 東 家 嘅 冬瓜 大 。
      english: Some say the East Gate family's melons are big.
    - words: 點知 南門 董 家 嘅 冬瓜 ， 大 過 東門 東 家 嘅 大 冬瓜 。
      english: But the South Gate family's melons are bigger than the East Gate family's big melons.

- id: twister-the-postman
  title: 郵差 叔叔
  english: The postman
  level: 3
  note: This notorious twister trains s against c, and u against eo. 叔 suk1, 送 sung3, 熟 suk6 and 速 cuk1 end at the back of the mouth, while 信 seon3, 純 seon4, 迅 seon3 and 出 ceot1 end behind the teeth.
  segments:
    - words: 郵差 叔叔 送 信 純熟 ， 迅速 送 出 。
      english: The postman is a practised hand, and delivers the letters swiftly.

- id: twister-digging-for-kumquats
  title: 掘 柑 掘 桔 掘 金桔
  english: Digging for kumquats
  level: 3
  note: This folk twister switches between gw and g on nearly every syllable. 骨 gwat1 and 桔 gat1 differ only in lip rounding, and 掘 gwat6 and 骨 gwat1 only in tone.
  segments:
    - words: 掘 柑 掘 桔 掘 金桔 。
      english: Dig mandarins, dig tangerines, dig kumquats.
    - words: 掘 雞 掘 骨 掘 龜 骨 。
      english: Dig chickens, dig bones, dig turtle bones.
    - words: 掘 完 雞 骨 掘 金桔 。
      english: When you've dug the chicken bones, dig kumquats.
    - words: 掘 完 龜 骨 掘 雞 骨 。
      english: When you've dug the turtle bones, dig chicken bones.

- id: twister-the-white-stone-pagoda
  title: 白 石 塔
  english: The white stone pagoda
  level: 3
  note: This old twister is known across China, and in Cantonese almost every syllable is clipped. End 白 baak6 and 石 sek6 with k, 塔 taap3 and 搭 daap3 with p, and 滑 waat6 with t. Puff air for 塔 but not for 搭, which here means to build.
  segments:
    - words: 白 石 塔 ， 白 石 搭 。
      english: A white stone pagoda, built of white stone.
    - words: 白 石 搭 白 塔 ， 白 塔 白 石 搭 。
      english: White stone builds a white pagoda; the white pagoda is built of white stone.
    - words: 搭 好 白 石 塔 ， 白 塔 白 又 滑 。
      english: When the white stone pagoda is built, the white pagoda is white and smooth.

- id: twister-the-lion-hill-temple
  title: 獅子山 上[soeng6] 獅山寺
  english: The temple on Lion Hill
  level: 3
  note: This folk twister in written Chinese trains s against z on the vowel i. Keep high 獅 si1 apart from low 是 si6. In speech 寺 rises to zi2, so it sounds just like 子.
  segments:
    - words: 獅子山 上[soeng6] 獅山寺 ， 山寺 門 前 四 獅子 。
      english: On Lion Hill stands Lion Hill Temple, with four lions before its gate.
      speechText: 獅子山上獅山子，山子門前四獅子。
    - words: 山寺 是 禪寺 ， 獅子 是 石獅 。
      english: The temple is a Zen temple, and the lions are stone lions.
      speechText: 山子是蟬子，獅子是石獅。
    - words: 獅子 看守 獅山寺 ， 禪寺 保護 石 獅子 。
      english: The lions guard Lion Hill Temple, and the Zen temple shelters the stone lions.
      speechText: 獅子看守獅山子，蟬子保護石獅子。

- id: twister-the-round-moon
  title: 圓圓 叫 圓月
  english: Yuen Yuen and the round moon
  level: 3
  note: "These opening lines of a folk twister train the vowel yu: say \"ee\" with your lips pushed forward. Keep the low tones of 圓 jyun4, 遠 jyun5 and 月 jyut6 apart."
  segments:
    - words: 圓圓 遠遠 叫 圓月 ， 叫 來 圓月 來 賞 月 。
      english: From far away Yuen Yuen calls Yuen Yuet, calls Yuen Yuet to come and admire the moon.
      speechText: 圓圓遠遠叫圓月，叫來圓月來賞越。
    - words: 圓圓 說 ： 「 月 月 圓 。 」
      english: Yuen Yuen says, "It's round every month."
    - words: 圓月 說 ： 「 圓 圓 月 。 」
      english: Yuen Yuet says, "A round, round moon."

- id: twister-the-old-rhyme-book
  title: 東 董 凍 篤
  english: Tone drills from an old rhyme book
  level: 3
  note: These sets are chapter headings in 分韻撮要, a Cantonese rhyme book of the Qing dynasty. Each gives tones 1, 2 and 3 and then the matching clipped syllable, in which ng becomes k and m becomes p.
  segments:
    - words: 東 、 董 、 凍 、 篤 。
      english: East, to oversee, cold, to poke.
    - words: 登 、 等 、 櫈 、 德 。
      english: To ascend, to wait, stool, virtue.
      speechText: 登、等、凳、德。
    - words: 剛 、 講 、 降[gong3] 、 角 。
      english: Firm, to speak, to descend, corner.
      speechText: 剛、講、鋼、各。
    - words: 金 、 錦 、 禁 、 急 。
      english: Gold, brocade, to forbid, urgent.

- id: twister-the-four-ancient-tones
  title: 天子 聖哲
  english: The four ancient tones
  level: 3
  note: Asked by a sixth-century emperor what the four tones were, the scholar Zhou She replied 天子聖哲, a compliment with one syllable in each. In Cantonese it still gives tones 1, 2 and 3 and a clipped syllable. The second line names the four tones, and trains tones 4, 5, 3 and 6.
  segments:
    - words: 天子 聖哲 。
      english: The Son of Heaven is holy and wise.
    - words: 平[ping4] 、 上[soeng5] 、 去 、 入 。
      english: Level, rising, departing, entering.
      speechText: 評，上去，入。
