- id: character-dan6-double
  title: 燉
  level: 3
  topic: menus
  examples:
    - words: 燉湯
    - words: 燉奶

- id: character-man1-braise
  title: 炆
  level: 3
  topic: menus
  examples:
    - words: 炆牛腩
    - words: 炆冬菇

- id: character-lou5-simmer
  title: 滷
  level: 3
  topic: menus
  examples:
    - words: 滷水
    - words: 滷味

- id: character-coek3-blanch
  title: 灼
  level: 3
  topic: menus
  examples:
    - words: 白灼
    - words: 灼傷

- id: character-laap6-cured
  title: 臘
  level: 3
  topic: menus
  note: It also names the twelfth lunar month, the traditional time for curing meat.
  examples:
    - words: 臘味
    - words: 燒臘

- id: character-lou1-toss
  title: 撈[lou1]
  english: to toss; to mix
  level: 3
  topic: menus
  note: It is laau4 when it means "to fish out of water".
  examples:
    - words: 撈麵
    - words: 撈飯

- id: character-zaai1-vegetarian
  title: 齋
  level: 3
  topic: menus
  examples:
    - words: 食齋
    - words: 羅漢齋

- id: character-sou3-vegetarian
  title: 素
  level: 3
  topic: menus
  examples:
    - words: 素食
    - words: 質素

- id: character-hou4-oyster
  title: 蠔
  level: 3
  topic: menus
  examples:
    - words: 蠔油
    - words: 生蠔

- id: character-gu1-mushroom
  title: 菇
  level: 3
  topic: menus
  examples:
    - words: 冬菇
    - words: 蘑菇

- id: character-ke2-tomato
  title: 茄
  level: 3
  topic: menus
  note: 鮮茄 on a menu is fresh tomato. Market stalls call aubergines 矮瓜.
  examples:
    - words: 番茄
    - words: 茄子

- id: character-syu4-potato
  title: 薯
  level: 3
  topic: menus
  note: The tone changes to syu2 in 番薯, "sweet potato".
  examples:
    - words: 薯條
    - words: 薯仔

- id: character-goeng1-ginger
  title: 薑
  level: 3
  topic: menus
  examples:
    - words: 薑汁
    - words: 子薑

- id: character-syun3-garlic
  title: 蒜
  level: 3
  topic: menus
  examples:
    - words: 蒜頭
    - words: 蒜蓉

- id: character-ziu1-pepper
  title: 椒
  level: 3
  topic: menus
  examples:
    - words: 胡椒
    - words: 青椒

- id: character-si6-fermented
  title: 豉
  level: 3
  topic: menus
  note: 豉汁 on a menu is black bean sauce.
  examples:
    - words: 豉油
    - words: 豆豉

- id: character-jung4-paste
  title: 蓉
  level: 3
  topic: menus
  examples:
    - words: 蓮蓉
    - words: 薯蓉

- id: character-sou1-flaky
  title: 酥
  level: 3
  topic: menus
  examples:
    - words: 酥皮
    - words: 叉燒酥

- id: character-si1-silk
  title: 絲
  level: 3
  topic: menus
  examples:
    - words: 肉絲
    - words: 粉絲

- id: character-jim4-strict
  title: 嚴
  level: 3
  topic: signs
  examples:
    - words: 嚴禁
    - words: 嚴重

- id: character-fat6-punish
  title: 罰
  level: 3
  topic: signs
  examples:
    - words: 罰款
    - words: 懲罰

- id: character-wai4-break
  title: 違
  level: 3
  topic: signs
  examples:
    - words: 違例
    - words: 違法

- id: character-seoi1-must
  title: 須
  level: 3
  topic: signs
  note: It sounds the same as 需, "to need".
  examples:
    - words: 必須
    - words: 須知

- id: character-zaam6-temporary
  title: 暫
  level: 3
  topic: signs
  examples:
    - words: 暫時
    - words: 暫停

- id: character-bai3-shut
  title: 閉
  level: 3
  topic: signs
  examples:
    - words: 關閉
    - words: 閉路電視

- id: character-sau1-repair
  title: 修
  english: to repair
  level: 3
  topic: signs
  examples:
    - words: 維修
    - words: 裝修

- id: character-fong4-guard
  title: 防
  level: 3
  topic: signs
  examples:
    - words: 消防
    - words: 預防

- id: character-waat6-smooth
  title: 滑
  level: 3
  topic: signs
  note: On a sign it warns of a slippery floor. On a menu it promises a silky texture.
  examples:
    - words: 地滑
    - words: 滑蛋

- id: character-tai1-stairs
  title: 梯
  level: 3
  topic: signs
  examples:
    - words: 電梯
    - words: 扶手電梯

- id: character-cang4-layer
  title: 層
  english: layer; storey
  level: 3
  topic: signs
  examples:
    - words: 高層
    - words: 上層

- id: character-haa6-large
  title: 廈
  level: 3
  topic: signs
  examples:
    - words: 大廈
    - words: 廈門

- id: character-zaap6-gate
  title: 閘
  english: gate; barrier
  level: 3
  topic: signs
  examples:
    - words: 入閘
    - words: 閘機

- id: character-sing4-ride
  title: 乘
  level: 3
  topic: signs
  note: Notices use it where people say 搭.
  examples:
    - words: 乘搭
    - words: 轉乘

- id: character-wong5-towards
  title: 往
  level: 3
  topic: signs
  note: On a platform or a bus, it comes before the destination.
  examples:
    - words: 前往
    - words: 以往

- id: character-paak3-park
  title: 泊
  english: to park
  level: 3
  topic: signs
  note: This reading comes from the English word "park". In 湖泊, "lake", it is bok6.
  speechText: 拍
  examples:
    - words: 泊車
    - words: 泊位

- id: character-zyun1-special
  title: 專
  english: special; reserved for
  level: 3
  topic: signs
  examples:
    - words: 專用
    - words: 專業

- id: character-si1-private
  title: 私
  level: 3
  topic: signs
  examples:
    - words: 私人
    - words: 私家車

- id: character-cyu3-place
  title: 處
  level: 3
  topic: signs
  note: It is cyu2 or cyu5 when it means "to deal with", as in 處理.
  examples:
    - words: 詢問處
    - words: 好處

- id: character-jau4-post
  title: 郵
  level: 3
  topic: signs
  examples:
    - words: 郵票
    - words: 電郵

- id: character-mou6-duty
  title: 務
  level: 3
  topic: signs
  examples:
    - words: 服務
    - words: 家務

- id: character-sau6-sell
  title: 售
  level: 3
  topic: signs
  note: Signs use it where people say 賣.
  examples:
    - words: 售票機
    - words: 出售

- id: character-jau1-excellent
  title: 優
  level: 3
  topic: signs
  examples:
    - words: 優惠
    - words: 優先

- id: character-haan6-limit
  title: 限
  level: 3
  topic: signs
  note: 有限公司 after a firm's name means "Limited".
  examples:
    - words: 限制
    - words: 期限

- id: character-sing3-surname
  title: 姓
  english: surname
  level: 3
  topic: forms
  examples:
    - words: 姓名
    - words: 姓氏

- id: character-sing3-sex
  title: 性
  english: sex; nature
  level: 3
  topic: forms
  examples:
    - words: 性別
    - words: 性格

- id: character-zi2-address
  title: 址
  level: 3
  topic: forms
  note: Chinese addresses run from the district down to the flat.
  examples:
    - words: 地址
    - words: 網址

- id: character-maa5-number
  title: 碼
  level: 3
  topic: forms
  examples:
    - words: 密碼
    - words: 尺碼

- id: character-zing3-certificate
  title: 證
  level: 3
  topic: forms
  examples:
    - words: 簽證
    - words: 證件

- id: character-cim1-sign
  title: 簽
  level: 3
  topic: forms
  examples:
    - words: 簽名
    - words: 簽約

- id: character-tin4-fill
  title: 填
  level: 3
  topic: forms
  examples:
    - words: 填表
    - words: 填海

- id: character-biu2-form
  title: 表
  english: form; chart; to show
  level: 3
  topic: forms
  examples:
    - words: 表格
    - words: 代表

- id: character-san1-state
  title: 申
  level: 3
  topic: forms
  examples:
    - words: 申請
    - words: 申報

- id: character-baan6-handle
  title: 辦
  level: 3
  topic: forms
  examples:
    - words: 辦法
    - words: 舉辦

- id: character-lei5-reason
  title: 理
  english: reason; to manage
  level: 3
  topic: forms
  examples:
    - words: 經理
    - words: 理由

- id: character-zi1-resources
  title: 資
  level: 3
  topic: forms
  examples:
    - words: 資料
    - words: 投資

- id: character-wu6-household
  title: 戶
  english: household; account
  level: 3
  topic: forms
  examples:
    - words: 戶口
    - words: 客戶

- id: character-fun2-sum
  title: 款
  english: sum of money; style
  level: 3
  topic: forms
  examples:
    - words: 付款
    - words: 存款

- id: character-seoi3-tax
  title: 稅
  level: 3
  topic: forms
  examples:
    - words: 交稅
    - words: 免稅

- id: character-zou1-rent
  title: 租
  level: 3
  topic: forms
  examples:
    - words: 租金
    - words: 出租

- id: character-joek3-appointment
  title: 約
  english: appointment; agreement; roughly
  level: 3
  topic: forms
  examples:
    - words: 預約
    - words: 合約

- id: character-bou2-protect
  title: 保
  level: 3
  topic: forms
  examples:
    - words: 保安
    - words: 保證

- id: character-bou3-report
  title: 報
  english: to report; newspaper
  level: 3
  topic: forms
  examples:
    - words: 報紙
    - words: 報名

- id: character-mong5-net
  title: 網
  level: 3
  topic: forms
  examples:
    - words: 上網
    - words: 網站

- id: character-si6-in
  title: 是
  level: 3
  topic: formal writing
  note: It is the written partner of 係.
  examples:
    - words: 於是
    - words: 是但

- id: character-zoi6-at
  title: 在
  level: 3
  topic: formal writing
  note: It is the written partner of 喺.
  examples:
    - words: 實在
    - words: 存在

- id: character-taa1-he
  title: 他
  level: 3
  topic: formal writing
  note: It is the written partner of 佢. "She" is 她, with the same sound.
  examples:
    - words: 其他
    - words: 結他

- id: character-liu5-finish
  title: 了
  level: 3
  topic: formal writing
  note: In writing it does the jobs of 咗 and 喇.
  examples:
    - words: 了解
    - words: 不得了

- id: character-mut6-not
  title: 沒
  level: 3
  topic: formal writing
  note: 沒有 is the written partner of 冇.
  examples:
    - words: 沒收
    - words: 沉沒

- id: character-mou4-without
  title: 無
  level: 3
  topic: formal writing
  examples:
    - words: 無論
    - words: 無聊

- id: character-loi4-come
  title: 來
  level: 3
  topic: formal writing
  note: It is the written partner of 嚟.
  examples:
    - words: 原來
    - words: 將來

- id: character-hon3-look
  title: 看[hon3]
  level: 3
  topic: formal writing
  note: It is the written partner of 睇. It is hon1 when it means "to watch over", as in 看更.
  examples:
    - words: 看法
    - words: 觀看

- id: character-syut3-say
  title: 說
  level: 3
  topic: formal writing
  note: It is the written partner of 講. It is seoi3 in 遊說, "to talk someone round".
  examples:
    - words: 小說
    - words: 說明

- id: character-ci2-this
  title: 此
  level: 3
  topic: formal writing
  note: 此路不通 on a sign means "no through road".
  examples:
    - words: 因此
    - words: 彼此

- id: character-kap6-and
  title: 及
  level: 3
  topic: formal writing
  note: Notices use it where people say 同埋.
  examples:
    - words: 以及
    - words: 及格

- id: character-waak6-or
  title: 或
  level: 3
  topic: formal writing
  examples:
    - words: 或者
    - words: 抑或

- id: character-ze2-one
  title: 者
  level: 3
  topic: formal writing
  examples:
    - words: 長者
    - words: 作者

- id: character-zi1-of
  title: 之
  english: of; it (in set words)
  level: 3
  topic: formal writing
  examples:
    - words: 之後
    - words: 總之

- id: character-jyu1-at
  title: 於
  level: 3
  topic: formal writing
  examples:
    - words: 終於
    - words: 關於

- id: character-zi3-to
  title: 至
  english: to; until; most
  level: 3
  topic: formal writing
  note: In opening hours it joins the first and last day or time.
  examples:
    - words: 甚至
    - words: 冬至

- id: character-fei1-not
  title: 非
  level: 3
  topic: formal writing
  examples:
    - words: 非常
    - words: 除非

- id: character-bun2-root
  title: 本
  english: root; this (shop or firm); (classifier for books)
  level: 3
  topic: formal writing
  note: It is a tree, 木, with a stroke marking the root. 本店 on a notice is "this shop".
  examples:
    - words: 本地
    - words: 日本

- id: character-si6-matter
  title: 事
  english: matter; affair
  level: 3
  topic: news
  examples:
    - words: 事情
    - words: 故事

- id: character-cing4-feeling
  title: 情
  level: 3
  topic: news
  examples:
    - words: 心情
    - words: 情況

- id: character-gam2-feel
  title: 感
  level: 3
  topic: news
  examples:
    - words: 感冒
    - words: 敏感

- id: character-ging1-go
  title: 經
  english: to go through; to manage
  level: 3
  topic: news
  examples:
    - words: 經濟
    - words: 經驗

- id: character-zing3-government
  title: 政
  level: 3
  topic: news
  examples:
    - words: 政府
    - words: 政策

- id: character-faat3-law
  title: 法
  level: 3
  topic: news
  examples:
    - words: 法律
    - words: 方法

- id: character-man4-people
  title: 民
  level: 3
  topic: news
  examples:
    - words: 市民
    - words: 移民

- id: character-se5-society
  title: 社
  level: 3
  topic: news
  examples:
    - words: 社區
    - words: 旅行社

- id: character-sai3-world
  title: 世
  english: world; lifetime; generation
  level: 3
  topic: news
  examples:
    - words: 世界
    - words: 出世

- id: character-faa3-change
  title: 化
  level: 3
  topic: news
  examples:
    - words: 變化
    - words: 化妝

- id: character-sing4-become
  title: 成[sing4]
  english: to become; to succeed
  level: 3
  topic: news
  note: It is seng4 when it means "whole", as in 成日.
  examples:
    - words: 成功
    - words: 完成

- id: character-dong1-ought
  title: 當[dong1]
  english: ought; when; to serve as
  level: 3
  topic: news
  note: It is dong3 when it means "to treat as" or "to pawn".
  examples:
    - words: 當然
    - words: 當時

- id: character-jing1-should
  title: 應[jing1]
  level: 3
  topic: news
  note: It is jing3 when it means "to respond", as in 反應.
  examples:
    - words: 應該
    - words: 應承

- id: character-soeng1-each
  title: 相[soeng1]
  level: 3
  topic: news
  note: It is soeng2 when it means "photo", and soeng3 in 真相, "the truth".
  examples:
    - words: 相信
    - words: 互相

- id: character-cyun4-pass
  title: 傳
  english: to pass on
  level: 3
  topic: news
  note: It is zyun6 or zyun2 when it means "biography".
  speechText: 全
  examples:
    - words: 傳統
    - words: 宣傳

- id: character-sou3-number
  title: 數[sou3]
  english: number; figure
  level: 3
  topic: news
  note: It is sou2 when it means "to count".
  examples:
    - words: 數學
    - words: 數據

- id: character-loeng6-amount
  title: 量[loeng6]
  level: 3
  topic: news
  note: It is loeng4 when it means "to measure", and in 商量, "to talk over".
  examples:
    - words: 數量
    - words: 盡量

- id: character-sat6-real
  title: 實
  english: real; solid
  level: 3
  topic: news
  examples:
    - words: 其實
    - words: 事實

- id: character-jin6-present
  title: 現
  level: 3
  topic: news
  examples:
    - words: 出現
    - words: 現場

- id: character-git3-tie
  title: 結
  english: to tie; to conclude
  level: 3
  topic: news
  note: Its left side is a narrow form of 糸, "silk", which marks threads and ties.
  examples:
    - words: 結婚
    - words: 結果

- id: character-hap6-join
  title: 合
  level: 3
  topic: news
  examples:
    - words: 合作
    - words: 適合

- id: character-tung1-pass
  title: 通
  english: to pass through; common
  level: 3
  topic: news
  examples:
    - words: 交通
    - words: 普通

- id: character-wan6-transport
  title: 運
  level: 3
  topic: news
  examples:
    - words: 運輸
    - words: 好運

- id: character-lei6-benefit
  title: 利
  english: benefit; profit
  level: 3
  topic: news
  note: It is lai6 in 利是, the red packet of lucky money.
  examples:
    - words: 利息
    - words: 順利

- id: character-fuk1-good
  title: 福
  level: 3
  topic: news
  note: At New Year it is often hung upside down, because 倒, "upside down", sounds like 到, "to arrive".
  examples:
    - words: 幸福
    - words: 祝福

- id: character-hei2-joy
  title: 喜
  level: 3
  topic: news
  note: At weddings you will see two of them joined side by side, for double happiness.
  examples:
    - words: 恭喜
    - words: 驚喜
