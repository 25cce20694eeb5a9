- id: classic-even-sages-study
  title: 昔 仲尼
  english: Even sages study
  level: 3
  note: 仲尼 is Confucius, who is said to have learnt from Xiang Tuo, a boy of seven. Zhao Pu was chief minister to the first Song emperors. 彼 means "he" or "they".
  segments:
    - words: 昔 仲尼 ， 師 項橐 。
      english: Long ago, Confucius took the boy Xiang Tuo as his teacher.
      speechText: 昔仲尼，師項托。
    - words: 古 聖賢 ， 尚 勤 學 。
      english: Even the sages of old studied hard.
    - words: 趙中令 ， 讀 魯論 。
      english: Chief Minister Zhao kept reading the Analects.
      speechText: 趙中令，讀魯倫。
    - words: 彼 既 仕 ， 學 且 勤 。
      english: Though already in office, he studied, and studied diligently.
    - words: 披 蒲編 ， 削 竹簡 。
      english: One man wrote on plaited rushes; another pared slips of bamboo.
    - words: 彼 無 書 ， 且 知 勉 。
      english: They had no books, yet they knew how to strive.

- id: classic-fireflies-and-snow
  title: 頭 懸梁
  english: By fireflies and snow
  level: 3
  note: Each half-line recalls a famous student. 懸梁刺股 and 囊螢映雪 are still idioms for studying against the odds.
  segments:
    - words: 頭 懸梁 ， 錐 刺股 。
      english: One tied his hair to a roof beam; another jabbed his thigh with an awl.
      speechText: 頭懸梁，錐次股。
    - words: 彼 不 教 ， 自 勤苦 。
      english: "Nobody made them: they toiled of their own accord."
    - words: 如 囊螢 ， 如 映雪 。
      english: One read by a bag of fireflies, another by the gleam of snow.
    - words: 家 雖 貧 ， 學 不 輟 。
      english: Though their families were poor, they never stopped studying.
    - words: 如 負薪 ， 如 掛角 。
      english: One read as he carried firewood; another hung his books on an ox's horn.
    - words: 身 雖 勞 ， 猶 苦卓 。
      english: Though their bodies were weary, they still strove and excelled.

- id: classic-never-too-late
  title: 蘇老泉
  english: Never too late
  level: 3
  note: 蘇老泉 is Su Xun, father of the poet Su Dongpo. Liang Hao's success at eighty-two is a legend, as he really came top while young. 爾 is the classical word for "you".
  segments:
    - words: 蘇老泉 ， 二 十 七 。
      english: Su Laoquan was twenty-seven
    - words: 始 發憤 ， 讀 書籍 。
      english: before he roused himself and took to his books.
    - words: 彼 既 老 ， 猶 悔 遲 。
      english: When he was old, he still regretted starting late.
    - words: 爾 小生 ， 宜 早 思 。
      english: You young pupils should think of this early.
      speechText: 爾小笙，宜早思。
    - words: 若 梁灝 ， 八 十 二 。
      english: Or take Liang Hao, who at eighty-two
    - words: 對大廷 ， 魁多士 。
      english: answered in the great hall of the palace and came first of all the scholars.
      speechText: 對大廷，魁多事。
    - words: 彼 既 成[sing4] ， 眾 稱 異 。
      english: When he had succeeded, everyone called it a marvel.
      speechText: 彼既誠，眾清異。
    - words: 爾 小生 ， 宜 立志 。
      english: You young pupils should set yourselves a goal.
      speechText: 爾小笙，宜立志。

- id: classic-gifted-children
  title: 瑩 八 歲
  english: Gifted children
  level: 3
  note: The prodigies are Zu Ying, Li Bi, Cai Wenji, Xie Daoyun and Liu Yan. The text was written for schoolboys, and holds up the two clever girls to spur them on.
  segments:
    - words: 瑩 八 歲 ， 能 詠 詩 。
      english: At eight, Ying could recite the Odes.
    - words: 泌 七 歲 ， 能 賦 棋[kei4] 。
      english: At seven, Bi could make up a verse about the game of go.
      speechText: 泌七歲，能賦其。
    - words: 彼 穎悟 ， 人 稱 奇 。
      english: They were quick and clever, and people called them wonders.
      speechText: 彼穎悟，人清奇。
    - words: 爾 幼 學 ， 當[dong1] 效 之 。
      english: You young learners should follow their example.
    - words: 蔡文姬 ， 能 辨 琴 。
      english: Cai Wenji could tell the strings of a zither by ear.
    - words: 謝道韞 ， 能 詠 吟 。
      english: Xie Daoyun could compose poetry.
    - words: 彼 女子 ， 且 聰敏 。
      english: They were girls, and they were bright and quick.
    - words: 爾 男子 ， 當[dong1] 自警 。
      english: You boys should take heed.
    - words: 唐 劉晏 ， 方 七 歲 。
      english: Liu Yan of the Tang was only seven
    - words: 舉神童 ， 作 正字 。
      english: when he was named a prodigy and made a corrector of texts.
      speechText: 舉神童，作政字。
    - words: 彼 雖 幼 ， 身 已 仕 。
      english: Young as he was, he already held office.
    - words: 爾 幼 學 ， 勉 而 致 。
      english: You young learners can get there by effort.
    - words: 有為 者 ， 亦 若是 。
      english: Anyone with the will to act can do the same.
      speechText: 有圍者，亦若是。

- id: classic-diligence-is-rewarded
  title: 勤 有 功
  english: Diligence is rewarded
  level: 2
  note: The closing words, 勤有功，戲無益, are still quoted to Hong Kong children who would rather play. Read 行 as hang4, "to put into practice".
  segments:
    - words: 犬 守夜 ， 雞 司晨 。
      english: The dog keeps watch at night; the cock announces the dawn.
    - words: 苟 不 學 ， 曷 為[wai4] 人 ？
      english: If you do not learn, how can you be called a person?
      speechText: 苟不學，曷圍人？
    - words: 蠶 吐 絲 ， 蜂 釀 蜜 。
      english: The silkworm spins silk; the bee makes honey.
    - words: 人 不 學 ， 不如物 。
      english: A person who does not learn is less than these creatures.
    - words: 幼 而 學 ， 壯 而 行[hang4] 。
      english: Learn when you are young, and act on it when you are grown.
      speechText: 幼而學，壯而恆。
    - words: 上[soeng6] 致君 ， 下[haa6] 澤 民 。
      english: Serve the ruler above, and benefit the people below.
      speechText: 尚致君，夏澤民。
    - words: 揚 名聲 ， 顯 父母 。
      english: Make a good name, and bring honour to your parents.
      speechText: 揚明聲，顯父母。
    - words: 光 於 前 ， 裕 於 後 。
      english: Shed glory on those before you, and enrich those who come after.
    - words: 人 遺 子 ， 金 滿 籯 。
      english: Others leave their children chests full of gold.
      speechText: 人遺子，金滿型。
    - words: 我 教 子 ， 惟 一 經 。
      english: I teach my children just this one book.
    - words: 勤 有 功 ， 戲無益 。
      english: Diligence is rewarded; idle play brings nothing.
    - words: 戒之哉 ， 宜 勉力 。
      english: Be warned, then, and do your very best.
