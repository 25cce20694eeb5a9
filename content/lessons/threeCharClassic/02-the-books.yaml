- id: classic-the-analects-and-mencius
  title: 凡 訓蒙
  english: First lessons
  level: 3
  note: "Old books had no punctuation, so pupils first learnt where to pause: 句讀, in which 讀 is read dau6. In the title of the Analects, 論 is read leon4."
  segments:
    - words: 凡 訓蒙 ， 須 講究 。
      english: Whoever teaches beginners must take pains over it,
    - words: 詳 訓詁 ， 明 句讀 。
      english: explaining the words in full and making clear where to pause.
      speechText: 詳訓詁，明句逗。
    - words: 為學 者 ， 必 有 初 。
      english: Those who study must have somewhere to begin.
      speechText: 圍學者，必有初。
    - words: 小學終 ， 至 四書 。
      english: When the Elementary Learning is done, they go on to the Four Books.
    - words: 論語 者 ， 二 十 篇 。
      english: The Analects has twenty chapters,
      speechText: 倫語者，二十篇。
    - words: 群 弟子 ， 記 善 言 。
      english: in which the disciples recorded their master's wise words.
    - words: 孟子 者 ， 七 篇 止 。
      english: The Mencius ends after seven chapters.
    - words: 講 道德 ， 說 仁 義 。
      english: It discusses the Way and virtue, and speaks of kindness and justice.

- id: classic-the-mean-and-the-great-learning
  title: 作 中庸
  english: From the Four Books to the classics
  level: 3
  note: The Doctrine of the Mean and the Great Learning complete the Four Books. Zisi was the grandson of Confucius, and Zengzi his disciple. Read 易 as jik6, "to change".
  segments:
    - words: 作 中庸 ， 子思 筆 。
      english: The Doctrine of the Mean came from the brush of Zisi.
    - words: 中 不 偏 ， 庸 不 易[jik6] 。
      english: "\"Central\" means leaning to neither side; \"constant\" means never changing."
      speechText: 中不偏，庸不亦。
    - words: 作大學 ， 乃 曾子 。
      english: The Great Learning was written by Zengzi.
      speechText: 作大學，乃增子。
    - words: 自 修齊 ， 至 平治 。
      english: It leads from ordering oneself and one's family to governing a world at peace.
      speechText: 自修齊，至評治。
    - words: 孝經 通 ， 四書 熟 。
      english: Once you have mastered the Classic of Filial Piety and know the Four Books well,
    - words: 如 六經 ， 始 可 讀 。
      english: only then can you read such works as the Six Classics.

- id: classic-the-six-classics
  title: 詩書易
  english: The Changes and the Documents
  level: 3
  note: "Each classic goes by one character: 詩 is the Odes, 書 the Documents, 易 the Changes and 禮 the Rites. Of the three books of Changes, only the Zhou one has come down whole."
  segments:
    - words: 詩書易 ， 禮 春秋 。
      english: The Odes, the Documents, the Changes, the two books of Rites and the Spring and Autumn Annals
      speechText: 詩書亦，禮春秋。
    - words: 號六經 ， 當[dong1] 講求 。
      english: are called the Six Classics, and should be studied closely.
    - words: 有 連山 ， 有 歸藏 。
      english: There is the Linked Mountains, and there is the Return to the Store;
      speechText: 有連山，有歸床。
    - words: 有 周易 ， 三易 詳 。
      english: "there is the Changes of Zhou: these are the three books of Changes in full."
      speechText: 有周亦，三亦詳。
    - words: 有 典謨 ， 有 訓誥 。
      english: There are canons and counsels, instructions and proclamations,
    - words: 有 誓命 ， 書 之 奧 。
      english: "oaths and commands: these are the depths of the Documents."

- id: classic-rites-and-odes
  title: 我 周公
  english: The Rites and the Odes
  level: 3
  note: Tradition credits the Rites of Zhou to the Duke of Zhou, and the Book of Rites to an uncle and nephew named Dai. Read 著 as zyu3, "to set down", and 樂 as ngok6, "music".
  segments:
    - words: 我 周公 ， 作 周禮 。
      english: Our Duke of Zhou composed the Rites of Zhou.
    - words: 著[zyu3] 六官 ， 存 治體 。
      english: He set down the six ministries and preserved the framework of government.
      speechText: 注六官，存治體。
    - words: 大小戴 ， 註 禮記 。
      english: The elder and younger Dai annotated the Book of Rites.
    - words: 述 聖 言 ， 禮樂 備 。
      english: They passed on the sages' words, so that ritual and music were complete.
      speechText: 述聖言，禮岳備。
    - words: 曰 國風 ， 曰 雅頌 。
      english: We speak of the Airs of the States, the two sets of Court Songs and the Hymns.
    - words: 號四詩 ， 當[dong1] 諷詠 。
      english: They are called the four kinds of ode, and should be chanted aloud.

- id: classic-annals-and-masters
  title: 詩 既 亡
  english: The Annals and the philosophers
  level: 3
  note: After the classics come the 子, or masters, as in 老子 and 莊子. Read 傳 as zyun6, "commentary".
  segments:
    - words: 詩 既 亡 ， 春秋 作 。
      english: When odes were no longer made, the Spring and Autumn Annals was written.
    - words: 寓 褒貶 ， 別 善惡 。
      english: It carries praise and blame, and tells good from evil.
    - words: 三傳 者 ， 有 公羊 。
      english: Of its three commentaries, one is Gongyang's,
    - words: 有 左氏 ， 有 穀梁 。
      english: one is Zuo's and one is Guliang's.
    - words: 經 既 明 ， 方 讀子 。
      english: Only when the classics are understood should you read the masters.
    - words: 撮其要 ， 記 其 事 。
      english: Gather their main points, and remember their facts.
    - words: 五子 者 ， 有 荀揚 。
      english: The five masters are Xunzi and Yang Xiong,
    - words: 文中子 ， 及 老莊 。
      english: Wenzhongzi, and Laozi and Zhuangzi.
