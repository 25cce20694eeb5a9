- id: classic-the-first-rulers
  title: 自 羲農
  english: The first rulers
  level: 3
  note: The history begins with rulers of legend. 唐 and 有虞 here are Yao and Shun, each of whom gave up the throne to a worthy man instead of a son.
  segments:
    - words: 經子 通 ， 讀 諸 史 。
      english: Having mastered the classics and the masters, read the histories.
    - words: 考世系 ， 知 終始 。
      english: Trace the lines of rulers, and learn how each began and ended.
    - words: 自 羲農 ， 至 黃帝 。
      english: "From Fuxi and Shennong to the Yellow Emperor:"
    - words: 號三皇 ， 居 上世 。
      english: these are called the Three Sovereigns, who lived in the earliest age.
      speechText: 號三皇，居尚世。
    - words: 唐 有虞 ， 號二帝 。
      english: Yao of Tang and Shun of Yu are called the Two Emperors.
    - words: 相[soeng1] 揖遜 ， 稱 盛世 。
      english: Each yielded the throne with a bow, and theirs is called a golden age.
      speechText: 商揖遜，清盛世。
    - words: 夏 有 禹 ， 商有湯 。
      english: The Xia had Yu, and the Shang had Tang;
    - words: 周文武 ， 稱 三王 。
      english: "the Zhou had Wen and Wu: they are called the kings of the three dynasties."
      speechText: 周文武，清三王。

- id: classic-xia-shang-and-zhou
  title: 夏 傳 子
  english: Xia, Shang and Zhou
  level: 3
  note: The tyrant 紂 zau6 and the dynasty 周 zau1 are both Zhou in English. Read 載 as zoi2 when it means a year, and 說 as seoi3 when it means to persuade.
  segments:
    - words: 夏 傳 子 ， 家天下 。
      english: The Xia passed the throne from father to son, making the realm one family's own.
      speechText: 夏全子，家天夏。
    - words: 四 百 載[zoi2] ， 遷 夏社 。
      english: After four hundred years, the altars of Xia were removed.
      speechText: 四百宰，遷夏社。
    - words: 湯伐夏 ， 國號 商 。
      english: Tang overthrew the Xia and named his state Shang.
    - words: 六 百 載[zoi2] ， 至 紂 亡 。
      english: It lasted six hundred years, and fell with the tyrant Zhou.
      speechText: 六百宰，至紂亡。
    - words: 周武王 ， 始 誅 紂 。
      english: It was King Wu of Zhou who put the tyrant to death.
    - words: 八 百 載[zoi2] ， 最 長久 。
      english: His line lasted eight hundred years, the longest of all.
      speechText: 八百宰，最長久。
    - words: 周 轍 東 ， 王綱 墜 。
      english: When the Zhou carriages rolled east, royal authority collapsed.
    - words: 逞 干戈 ， 尚 遊說 。
      english: Lords flaunted their weapons, and prized wandering persuaders.
      speechText: 逞干戈，尚遊稅。
    - words: 始 春秋 ， 終 戰國 。
      english: It began with the Spring and Autumn period and ended with the Warring States.
    - words: 五霸 強 ， 七雄 出 。
      english: Five overlords grew strong, and seven great powers arose.

- id: classic-qin-and-han
  title: 嬴秦氏
  english: Qin, Han and the years of division
  level: 3
  note: These lines cover the eight centuries from the First Emperor to the eve of the Sui. A 鼎 is a bronze cauldron, the symbol of the right to rule, and 金陵 is today's Nanjing.
  segments:
    - words: 嬴秦氏 ， 始 兼併 。
      english: The house of Ying, rulers of Qin, first swallowed up all the rest.
    - words: 傳 二世 ， 楚 漢 爭[zang1] 。
      english: It reached only a second reign; then Chu and Han fought for power.
      speechText: 全二世，楚漢增。
    - words: 高祖 興 ， 漢 業 建 。
      english: Gaozu rose, and the Han empire was founded.
      speechText: 高祖卿，漢業建。
    - words: 至 孝平 ， 王莽 篡 。
      english: In the time of Emperor Ping, Wang Mang usurped the throne.
      speechText: 至孝評，王莽篡。
    - words: 光武 興 ， 為[wai4] 東漢 。
      english: Guangwu rose, and his was the Eastern Han.
      speechText: 光武卿，圍東漢。
    - words: 四 百 年 ， 終 於 獻 。
      english: After four hundred years in all, the Han ended with Emperor Xian.
    - words: 魏 蜀 吳 ， 爭[zang1] 漢 鼎 。
      english: Wei, Shu and Wu fought for the throne of Han.
      speechText: 魏蜀吳，增漢鼎。
    - words: 號三國 ， 迄 兩晉 。
      english: They are called the Three Kingdoms, and lasted until the two Jin dynasties.
    - words: 宋齊 繼 ， 梁陳 承 。
      english: Song and Qi came next, and Liang and Chen followed.
    - words: 為[wai4] 南朝 ， 都金陵 。
      english: These were the Southern Dynasties, with their capital at Jinling.
      speechText: 圍南朝，都金陵。
    - words: 北 元魏 ， 分 東 西 。
      english: In the north, the Wei of the Yuan family split into east and west,
    - words: 宇文周 ， 與 高齊 。
      english: giving way to the Zhou of the Yuwen family and the Qi of the Gao.

- id: classic-sui-tang-and-song
  title: 迨 至 隋
  english: Sui, Tang and Song
  level: 3
  note: 傳 counts the reigns through which a throne was handed down. Read 禪 as sin6, "abdication". The Song is called fiery because it took fire as its element.
  segments:
    - words: 迨 至 隋 ， 一土宇 。
      english: Then came the Sui, which made the land one.
      speechText: 代至隋，一土宇。
    - words: 不 再 傳 ， 失 統緒 。
      english: The throne was not handed down a second time, and the line was lost.
      speechText: 不再全，失統緒。
    - words: 唐 高祖 ， 起義師 。
      english: Gaozu of Tang raised an army in a just cause.
    - words: 除隋亂 ， 創 國基 。
      english: He ended the chaos of the Sui and laid the foundations of his state.
    - words: 二 十 傳 ， 三 百 載[zoi2] 。
      english: It passed through twenty reigns in three hundred years.
      speechText: 二十全，三百宰。
    - words: 梁 滅 之 ， 國 乃 改 。
      english: The Liang destroyed it, and so the dynasty changed.
    - words: 梁 唐 晉 ， 及 漢 周 。
      english: The later Liang, Tang and Jin, with the later Han and Zhou,
    - words: 稱 五代 ， 皆 有由 。
      english: are called the Five Dynasties, and each rose and fell for a reason.
      speechText: 清五代，皆有由。
    - words: 炎宋 興 ， 受 周 禪[sin6] 。
      english: The fiery Song arose, receiving the throne that the Zhou gave up.
      speechText: 炎宋卿，受周善。
    - words: 十 八 傳 ， 南 北 混 。
      english: It passed through eighteen reigns, north and south taken together.
      speechText: 十八全，南北混。

- id: classic-yuan-ming-and-qing
  title: 遼 與 金
  english: From the Liao to the Qing
  level: 3
  note: Later editors added these lines as dynasties came and went, so editions differ most here. They take the view of the Qing court, and 戎狄 is an old, disdainful name for frontier peoples. 燕京, read jin1 ging1, is Beijing.
  segments:
    - words: 遼 與 金 ， 皆 稱帝 。
      english: The rulers of the Liao and the Jin both called themselves emperor.
      speechText: 遼與金，皆清帝。
    - words: 元 滅 金 ， 絕 宋 世 。
      english: The Yuan destroyed the Jin and ended the line of Song.
    - words: 蒞 中國 ， 兼 戎狄 。
      english: It ruled over China and the frontier peoples alike.
    - words: 九 十 年 ， 國祚 廢 。
      english: After ninety years its reign was over.
    - words: 太祖 興 ， 國 大明 。
      english: Taizu rose and named his state the Great Ming.
      speechText: 太祖卿，國大明。
    - words: 號洪武 ， 都金陵 。
      english: His reign was called Hongwu, and his capital was Jinling.
    - words: 迨 成祖 ， 遷 燕京 。
      english: Under Chengzu it was moved to Yanjing.
      speechText: 代誠祖，遷煙京。
    - words: 十 七 世 ， 至 崇禎 。
      english: Seventeen reigns led down to Chongzhen.
    - words: 權閹 肆 ， 寇 如 林 。
      english: Powerful eunuchs ran wild, and bandits stood thick as a forest.
    - words: 至 李闖 ， 神器 焚 。
      english: With the rebel Li Zicheng, the throne went up in flames.
    - words: 清太祖 ， 膺 景命 。
      english: Taizu of the Qing received heaven's great mandate.
    - words: 靖 四方 ， 克 大定 。
      english: He pacified the four quarters and brought about a general peace.

- id: classic-how-to-read-history
  title: 讀 史 者
  english: How to read history
  level: 3
  note: The official histories numbered twenty-one when these lines were written. Here 載 is read zoi3, "to record", and 朝 is ziu1, "morning".
  segments:
    - words: 廿 一 史 ， 全 在 茲 。
      english: The twenty-one histories are all here.
    - words: 載[zoi3] 治亂 ， 知 興衰 。
      english: They record order and chaos, and show how states rise and fall.
      speechText: 再治亂，知卿衰。
    - words: 讀 史 者 ， 考實錄 。
      english: Whoever reads history should examine the original records,
    - words: 通 古今 ， 若 親目 。
      english: and so know past and present as if they had seen them.
    - words: 口 而 誦 ， 心 而 惟 。
      english: Recite with your mouth, and reflect with your mind.
    - words: 朝 於 斯 ， 夕 於 斯 。
      english: Be at it in the morning; be at it in the evening.
      speechText: 招於斯，夕於斯。
