- id: character-caau2-stir
  title: 炒
  english: to stir-fry
  level: 2
  topic: menus
  note: Most cooking methods have 火, "fire", on the left or as four dots below.
  examples:
    - words: 炒蛋
    - words: 小炒

- id: character-zing1-steam
  title: 蒸
  level: 2
  topic: menus
  examples:
    - words: 蒸魚
    - words: 蒸籠

- id: character-zin1-pan
  title: 煎
  level: 2
  topic: menus
  examples:
    - words: 煎蛋
    - words: 煎釀三寶

- id: character-zaa3-deep
  title: 炸
  english: to deep-fry; to explode
  level: 2
  topic: menus
  examples:
    - words: 炸雞
    - words: 炸兩

- id: character-siu1-roast
  title: 燒
  level: 2
  topic: menus
  examples:
    - words: 叉燒
    - words: 燒味

- id: character-guk6-bake
  title: 焗
  english: to bake; stuffy
  level: 2
  topic: menus
  examples:
    - words: 焗飯
    - words: 焗爐

- id: character-bou1-pot
  title: 煲
  english: pot; to simmer
  level: 2
  topic: menus
  note: At the end of a dish's name it means that it comes in a clay pot.
  examples:
    - words: 煲仔飯
    - words: 煲湯

- id: character-zyu2-cook
  title: 煮
  english: to cook; to boil
  level: 2
  topic: menus
  examples:
    - words: 煮飯
    - words: 煮食

- id: character-zuk1-congee
  title: 粥
  level: 2
  topic: menus
  note: The middle part is 米, "rice".
  examples:
    - words: 白粥
    - words: 艇仔粥

- id: character-fan2-rice
  title: 粉
  level: 2
  topic: menus
  note: On a menu, 粉 is usually made from rice and 麵 from wheat.
  examples:
    - words: 河粉
    - words: 腸粉

- id: character-mai5-rice
  title: 米
  level: 2
  topic: menus
  examples:
    - words: 米線
    - words: 粟米

- id: character-ho4-river
  title: 河
  level: 2
  topic: menus
  note: On a menu it is ho2 and means flat rice noodles, as in 乾炒牛河.
  examples:
    - words: 河流
    - words: 河邊

- id: character-coeng2-sausage
  title: 腸[coeng2]
  level: 2
  topic: menus
  note: In medical words such as 腸胃 it keeps its basic tone, coeng4.
  examples:
    - words: 腸仔
    - words: 臘腸

- id: character-gaau2-dumpling
  title: 餃
  level: 2
  topic: menus
  examples:
    - words: 蝦餃
    - words: 餃子

- id: character-beng2-biscuit
  title: 餅
  level: 2
  topic: menus
  examples:
    - words: 餅乾
    - words: 老婆餅

- id: character-gou1-cake
  title: 糕
  level: 2
  topic: menus
  examples:
    - words: 雪糕
    - words: 蘿蔔糕

- id: character-haa1-prawn
  title: 蝦
  level: 2
  topic: menus
  note: Its left side, 虫, marks insects and shellfish.
  examples:
    - words: 龍蝦
    - words: 蝦米

- id: character-haai5-crab
  title: 蟹
  level: 2
  topic: menus
  examples:
    - words: 大閘蟹
    - words: 蟹柳

- id: character-aap3-duck
  title: 鴨
  level: 2
  topic: menus
  note: The tone often changes to aap2 at the end of a word, as in 燒鴨.
  examples:
    - words: 鴨脷洲
    - words: 鴨蛋

- id: character-ngo4-goose
  title: 鵝
  level: 2
  topic: menus
  note: The tone changes to ngo2 in 燒鵝, "roast goose".
  examples:
    - words: 鵝肝
    - words: 鵝掌

- id: character-joeng4-sheep
  title: 羊
  level: 2
  topic: menus
  note: The two strokes on top are its horns.
  examples:
    - words: 羊肉
    - words: 羊腩煲

- id: character-paa2-steak
  title: 扒[paa2]
  level: 2
  topic: menus
  note: It is paa4 when it means "to paddle", as in 扒龍舟.
  examples:
    - words: 牛扒
    - words: 雞扒

- id: character-naam5-brisket
  title: 腩
  level: 2
  topic: menus
  note: Its left side looks like 月 but is a form of 肉. It marks parts of the body.
  examples:
    - words: 魚腩
    - words: 肚腩

- id: character-gwat1-bone
  title: 骨
  level: 2
  topic: menus
  examples:
    - words: 排骨
    - words: 骨頭

- id: character-jik6-wing
  title: 翼
  level: 2
  topic: menus
  examples:
    - words: 雞翼
    - words: 機翼

- id: character-jyun2-small
  title: 丸[jyun2]
  level: 2
  topic: menus
  examples:
    - words: 牛丸
    - words: 藥丸

- id: character-dau6-bean
  title: 豆[dau6]
  level: 2
  topic: menus
  note: At the end of a word it is usually dau2, as in 紅豆.
  examples:
    - words: 豆腐
    - words: 豆漿

- id: character-gwaa1-melon
  title: 瓜
  level: 2
  topic: menus
  examples:
    - words: 青瓜
    - words: 冬瓜

- id: character-gwo2-fruit
  title: 果
  level: 2
  topic: menus
  examples:
    - words: 生果
    - words: 蘋果

- id: character-caang2-orange
  title: 橙
  level: 2
  topic: menus
  examples:
    - words: 橙汁
    - words: 橙色

- id: character-ning4-lemon
  title: 檸[ning4]
  level: 2
  topic: menus
  note: When it stands for 檸檬 in an order it is ning2, as in 凍檸茶.
  examples:
    - words: 檸檬
    - words: 檸檬茶

- id: character-fe1-coffee
  title: 啡
  level: 2
  topic: menus
  examples:
    - words: 咖啡
    - words: 齋啡

- id: character-zap1-sauce
  title: 汁
  level: 2
  topic: menus
  examples:
    - words: 果汁
    - words: 茄汁

- id: character-jau4-oil
  title: 油
  english: oil; sauce
  level: 2
  topic: menus
  note: It is jau2 when it means "paint".
  examples:
    - words: 豉油
    - words: 油菜

- id: character-jim4-salt
  title: 鹽
  level: 2
  topic: menus
  examples:
    - words: 椒鹽
    - words: 鹽焗雞

- id: character-zoeng3-thick
  title: 醬
  level: 2
  topic: menus
  examples:
    - words: 花生醬
    - words: 果醬

- id: character-cung1-spring
  title: 蔥
  english: spring onion; onion
  level: 2
  topic: menus
  examples:
    - words: 洋蔥
    - words: 薑蔥

- id: character-haam4-salty
  title: 鹹
  level: 2
  topic: menus
  examples:
    - words: 鹹魚
    - words: 鹹蛋

- id: character-syun1-sour
  title: 酸
  level: 2
  topic: menus
  examples:
    - words: 酸辣湯
    - words: 酸菜

- id: character-fu2-bitter
  title: 苦
  english: bitter; hardship
  level: 2
  topic: menus
  examples:
    - words: 苦瓜
    - words: 辛苦

- id: character-mei6-taste
  title: 味
  level: 2
  topic: menus
  note: It is mei2 in 燒味, "roast meats".
  examples:
    - words: 口味
    - words: 味精

- id: character-sin1-fresh
  title: 鮮
  level: 2
  topic: menus
  note: It is a fish, 魚, beside a sheep, 羊.
  examples:
    - words: 新鮮
    - words: 海鮮

- id: character-bing1-ice
  title: 冰
  level: 2
  topic: menus
  note: The two dots on the left mean "ice", as in 凍 and 冷.
  examples:
    - words: 走冰
    - words: 冰室

- id: character-wun2-bowl
  title: 碗
  level: 2
  topic: menus
  examples:
    - words: 飯碗
    - words: 碗仔翅

- id: character-dip6-plate
  title: 碟
  english: plate; dish
  level: 2
  topic: menus
  note: On its own as a noun it is dip2.
  examples:
    - words: 碟頭飯
    - words: 碗碟

- id: character-gaa1-add
  title: 加
  level: 2
  topic: menus
  examples:
    - words: 加底
    - words: 加油

- id: character-zau2-leave
  title: 走
  english: to leave; to leave out
  level: 2
  topic: menus
  note: In an order it means "without". In written Chinese it means "to walk".
  examples:
    - words: 走甜
    - words: 走廊

- id: character-tou3-set
  title: 套
  english: set; cover
  level: 2
  topic: menus
  note: As a classifier it counts films, suits and anything that comes as a set.
  examples:
    - words: 套餐
    - words: 外套

- id: character-jyun4-dollar
  title: 元
  english: dollar (in writing); first
  level: 2
  topic: shopping
  note: It is printed on price tags, but people say 蚊.
  examples:
    - words: 美元
    - words: 元朗

- id: character-gaa3-price
  title: 價
  level: 2
  topic: shopping
  examples:
    - words: 價錢
    - words: 特價

- id: character-zit3-discount
  title: 折
  english: discount; to break
  level: 2
  topic: shopping
  note: "The number before it is the share that you pay: 八折 is twenty per cent off."
  examples:
    - words: 折扣
    - words: 骨折

- id: character-gaam2-reduce
  title: 減
  level: 2
  topic: shopping
  examples:
    - words: 減價
    - words: 減肥

- id: character-sung3-give
  title: 送
  level: 2
  topic: shopping
  note: 買一送一 is "buy one, get one free".
  examples:
    - words: 送貨
    - words: 送禮

- id: character-min5-free
  title: 免
  english: free of; to avoid
  level: 2
  topic: shopping
  examples:
    - words: 免費
    - words: 避免

- id: character-fai3-fee
  title: 費
  level: 2
  topic: shopping
  examples:
    - words: 收費
    - words: 浪費

- id: character-sau1-receive
  title: 收
  english: to receive; to collect
  level: 2
  topic: shopping
  examples:
    - words: 收據
    - words: 收銀處

- id: character-zaau2-give
  title: 找
  english: to give change; to look for
  level: 2
  topic: shopping
  note: In written Chinese it means "to look for", where people say 搵.
  examples:
    - words: 找錢
    - words: 找換店

- id: character-wun6-change
  title: 換
  level: 2
  topic: shopping
  examples:
    - words: 換錢
    - words: 交換

- id: character-ngan4-silver
  title: 銀
  level: 2
  topic: shopping
  note: It is ngan2 when it means "coin", as in 散銀.
  examples:
    - words: 銀行
    - words: 銀包

- id: character-gam1-gold
  title: 金
  english: gold; money; metal
  level: 2
  topic: shopping
  note: On the left of a character it marks metals, as in 銀 and 鐵.
  examples:
    - words: 現金
    - words: 金鐘

- id: character-kaat1-card
  title: 卡
  level: 2
  topic: shopping
  note: It is kaa1 in 卡通 and when it means a train carriage.
  speechText: 咭
  examples:
    - words: 信用卡
    - words: 卡片

- id: character-dim3-shop
  title: 店
  level: 2
  topic: shopping
  examples:
    - words: 商店
    - words: 書店

- id: character-pou3-shop
  title: 舖[pou3]
  level: 2
  topic: shopping
  note: On its own, and at the end of many words, it is pou2.
  examples:
    - words: 舖頭
    - words: 店舖

- id: character-si5-market
  title: 市
  level: 2
  topic: shopping
  examples:
    - words: 超市
    - words: 城市

- id: character-coeng4-open
  title: 場
  english: open space; venue
  level: 2
  topic: shopping
  note: As a classifier it counts matches, showings and spells of rain.
  examples:
    - words: 商場
    - words: 廣場

- id: character-fo3-goods
  title: 貨
  level: 2
  topic: shopping
  examples:
    - words: 退貨
    - words: 貨車

- id: character-ban2-product
  title: 品
  level: 2
  topic: shopping
  examples:
    - words: 產品
    - words: 日用品

- id: character-ciu1-exceed
  title: 超
  level: 2
  topic: shopping
  examples:
    - words: 超級市場
    - words: 超過

- id: character-dak6-special
  title: 特
  level: 2
  topic: shopping
  examples:
    - words: 特別
    - words: 特登

- id: character-bin6-convenient
  title: 便[bin6]
  level: 2
  topic: shopping
  note: It is bin2 in 隨便, "as you like", and pin4 in 便宜, "cheap".
  examples:
    - words: 方便
    - words: 便利店

- id: character-saam1-clothes
  title: 衫
  level: 2
  topic: shopping
  note: Its left side is a narrow form of 衣, "clothing".
  examples:
    - words: 恤衫
    - words: 冷衫

- id: character-fu3-trousers
  title: 褲
  level: 2
  topic: shopping
  examples:
    - words: 牛仔褲
    - words: 短褲

- id: character-haai4-shoe
  title: 鞋
  level: 2
  topic: shopping
  note: The tone changes to haai2 in 拖鞋, "slippers".
  examples:
    - words: 波鞋
    - words: 皮鞋

- id: character-doi2-bag
  title: 袋[doi2]
  level: 2
  topic: shopping
  note: It is doi6 as a classifier and when it means "to pocket".
  examples:
    - words: 膠袋
    - words: 手袋

- id: character-zi2-paper
  title: 紙
  level: 2
  topic: shopping
  examples:
    - words: 紙巾
    - words: 散紙
