- id: classic-human-nature
  title: 人 之 初
  english: At the start of life
  level: 2
  note: Children began their schooling with this rhyme for some seven centuries; it is usually credited to the Song scholar Wang Yinglin. It is Classical Chinese, in which 之 does the work of 嘅 and 不 of 唔, and 近 has its literary reading, gan6.
  segments:
    - words: 人 之 初 ， 性 本善 。
      english: At the start of life, our nature is good.
    - words: 性 相近 ， 習 相遠 。
      english: By nature we are close to one another; habit sets us far apart.
      speechText: 性相近，習商遠。
    - words: 苟 不 教 ， 性 乃 遷 。
      english: If we are not taught, that nature drifts.
    - words: 教 之 道 ， 貴以專 。
      english: In teaching, what counts most is constancy.

- id: classic-two-good-parents
  title: 昔 孟母
  english: Two good parents
  level: 2
  note: Mencius's mother moved house three times to find him good neighbours, and cut the cloth on her loom to show what giving up halfway means. Read 處 as cyu5, "to live", and 燕 as jin1.
  segments:
    - words: 昔 孟母 ， 擇 鄰 處[cyu5] 。
      english: Long ago, the mother of Mencius chose which neighbours to live among.
      speechText: 昔孟母，擇鄰柱。
    - words: 子 不 學 ， 斷機杼 。
      english: When her son would not study, she cut the cloth from her loom.
      speechText: 子不學，段機柱。
    - words: 竇燕山 ， 有 義方 。
      english: Dou of Yanshan had sound principles.
      speechText: 竇煙山，有義方。
    - words: 教 五 子 ， 名[ming4] 俱 揚 。
      english: He taught five sons, and all of them made their names.
      speechText: 教五子，明俱揚。

- id: classic-uncut-jade
  title: 玉[juk6] 不 琢
  english: Uncut jade
  level: 2
  note: Parents still quote 養不教，父之過 and 玉不琢，不成器. Here 過 means a fault, and 為 is read wai4, "to do".
  segments:
    - words: 養 不 教 ， 父之過 。
      english: To rear a child without teaching it is the father's fault.
    - words: 教 不 嚴 ， 師 之 惰 。
      english: To teach without strictness is laziness in the teacher.
    - words: 子 不 學 ， 非 所 宜 。
      english: For a child not to study is not as it should be.
    - words: 幼 不 學 ， 老 何為 ？
      english: If you do not learn when young, what will you do when old?
      speechText: 幼不學，老何圍？
    - words: 玉[juk6] 不 琢 ， 不 成器 。
      english: Jade that is not carved becomes nothing of use.
      speechText: 育不琢，不誠器。
    - words: 人 不 學 ， 不 知 義 。
      english: A person who does not learn cannot know what is right.

- id: classic-warming-the-bed
  title: 為[wai4] 人子
  english: A child's first duties
  level: 2
  note: Huang Xiang warmed his father's bed in winter, and Kong Rong left the bigger pears for his brothers. Read 少 as siu3, "young", and 長 as zoeng2, "elder". 弟 here means to respect one's elders.
  segments:
    - words: 為[wai4] 人子 ， 方 少時 。
      english: As a son or daughter, while you are still young,
      speechText: 圍人子，方笑時。
    - words: 親師友 ， 習 禮儀 。
      english: keep close to teachers and friends, and practise good manners.
    - words: 香九齡 ， 能 溫席 。
      english: At nine, Xiang knew to warm his father's bed.
      speechText: 香九齡，能溫直。
    - words: 孝於親 ， 所當執 。
      english: Devotion to our parents is something we should hold to.
    - words: 融 四 歲 ， 能 讓 梨[lei4] 。
      english: At four, Rong knew to give up the bigger pears.
      speechText: 融四歲，能讓離。
    - words: 弟於長 ， 宜 先 知 。
      english: Respect for our elders is something to learn early.
      speechText: 弟於掌，宜先知。

- id: classic-numbers-and-threes
  title: 一 而 十
  english: Numbers, and things in threes
  level: 2
  note: Good conduct comes first and general knowledge second, beginning with counting. 者 marks a term that is about to be explained, and 而 links one step to the next.
  segments:
    - words: 首孝弟 ， 次見聞 。
      english: First come duty to parents and elders; next, what can be seen and heard.
    - words: 知 某 數[sou3] ， 識 某 文 。
      english: Learn some numbers, and get to know some writing.
      speechText: 知某掃，識某文。
    - words: 一 而 十 ， 十 而 百 。
      english: From one to ten, from ten to a hundred,
    - words: 百 而 千 ， 千 而 萬 。
      english: from a hundred to a thousand, from a thousand to ten thousand.
    - words: 三才 者 ， 天 地 人 。
      english: The three powers are heaven, earth and humankind.
    - words: 三光 者 ， 日月 星[sing1] 。
      english: The three lights are the sun, the moon and the stars.
    - words: 三綱 者 ， 君 臣 義 。
      english: The three bonds are duty between ruler and minister,
    - words: 父子親 ， 夫婦 順 。
      english: love between father and son, and harmony between husband and wife.

- id: classic-seasons-and-elements
  title: 曰 春 夏
  english: Seasons, directions and elements
  level: 2
  note: 曰, "we speak of", introduces each list, and 此, "these", sums it up. Read 應 as jing3, "to answer to", and 行 in 五行 as hang4.
  segments:
    - words: 曰 春 夏 ， 曰 秋 冬 。
      english: We speak of spring and summer, of autumn and winter.
    - words: 此 四時 ， 運 不窮 。
      english: These four seasons turn without end.
    - words: 曰 南 北 ， 曰 西 東 。
      english: We speak of south and north, of west and east.
    - words: 此 四方 ， 應[jing3] 乎 中 。
      english: These four directions all answer to the centre.
    - words: 曰 水 火 ， 木 金 土 。
      english: We speak of water, fire, wood, metal and earth.
    - words: 此 五行 ， 本乎數 。
      english: These five elements have their root in number.
      speechText: 此五恆，本乎掃。
    - words: 曰 仁 義 ， 禮 智 信 。
      english: We speak of kindness, justice, courtesy, wisdom and good faith.
    - words: 此 五常 ， 不容 紊 。
      english: These five constant virtues must never be disordered.

- id: classic-grains-animals-and-feelings
  title: 稻 粱 菽
  english: Grains, animals, feelings and sounds
  level: 3
  note: Musical instruments were classed by the eight materials that they were made of. Read 惡 as wu3, "to hate". 犬 and 豕 are the classical words for 狗 and 豬.
  segments:
    - words: 稻 粱 菽 ， 麥 黍 稷 。
      english: "Rice, fine millet and beans; wheat, sticky millet and common millet:"
      speechText: 稻粱熟，麥黍稷。
    - words: 此 六穀 ， 人 所 食 。
      english: these six grains are what people eat.
    - words: 馬 牛 羊 ， 雞 犬 豕 。
      english: "Horse, ox and sheep; chicken, dog and pig:"
      speechText: 馬牛羊，雞犬齒。
    - words: 此 六畜 ， 人 所 飼 。
      english: these six animals are what people rear.
      speechText: 此六促，人所飼。
    - words: 曰 喜 怒 ， 曰 哀 懼 。
      english: We speak of joy and anger, of sorrow and fear,
    - words: 愛 惡[wu3] 欲 ， 七情 具 。
      english: "of love, hate and desire: that makes all seven feelings."
    - words: 匏 土 革 ， 木 石 金 。
      english: Gourd, clay and hide; wood, stone and metal;
      speechText: 刨土革，木石金。
    - words: 絲 與 竹 ， 乃 八音 。
      english: "silk and bamboo: these give the eight kinds of sound."

- id: classic-family-and-duties
  title: 高曾祖
  english: Nine generations and ten duties
  level: 3
  note: The nine generations run from your great-great-grandfather to your great-great-grandson, and the duties reflect the ranks of the society that wrote them. In family terms 曾 is read zang1.
  segments:
    - words: 高曾祖 ， 父 而 身 。
      english: Great-great-grandfather, great-grandfather, grandfather, father and oneself;
      speechText: 高增祖，父而身。
    - words: 身 而 子 ， 子 而 孫 。
      english: from oneself to son, from son to grandson;
    - words: 自 子孫 ， 至 玄曾 。
      english: "from son and grandson on to great-grandson and great-great-grandson:"
      speechText: 自子孫，至玄增。
    - words: 乃 九族 ， 人 之 倫 。
      english: these are the nine generations, the order of human kinship.
    - words: 父子 恩 ， 夫婦 從 。
      english: Between father and son, affection; between husband and wife, accord;
    - words: 兄 則 友 ， 弟 則 恭 。
      english: from the elder brother, friendship; from the younger, respect;
    - words: 長幼 序 ， 友 與 朋 。
      english: due order between old and young, and fellowship among friends;
      speechText: 掌幼序，友與朋。
    - words: 君 則 敬 ， 臣 則 忠 。
      english: from the ruler, regard; from the minister, loyalty.
    - words: 此 十 義 ， 人 所 同 。
      english: These ten duties are the same for everyone.
