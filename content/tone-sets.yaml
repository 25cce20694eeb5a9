- syllable: si
  words:
    - { hanzi: 詩, jyutping: si1, english: poem }
    - { hanzi: 史, jyutping: si2, english: history }
    - { hanzi: 試, jyutping: si3, english: to try }
    - { hanzi: 時, jyutping: si4, english: time }
    - { hanzi: 市, jyutping: si5, english: market }
    - { hanzi: 事, jyutping: si6, english: matter; affair }

- syllable: fu
  words:
    - { hanzi: 夫, jyutping: fu1, english: husband }
    - { hanzi: 苦, jyutping: fu2, english: bitter }
    - { hanzi: 褲, jyutping: fu3, english: trousers }
    - { hanzi: 扶, jyutping: fu4, english: to support }
    - { hanzi: 婦, jyutping: fu5, english: woman }
    - { hanzi: 父, jyutping: fu6, english: father }

- syllable: ji
  words:
    - { hanzi: 衣, jyutping: ji1, english: clothing }
    - { hanzi: 椅, jyutping: ji2, english: chair }
    - { hanzi: 意, jyutping: ji3, english: meaning }
    - { hanzi: 兒, jyutping: ji4, english: child }
    - { hanzi: 耳, jyutping: ji5, english: ear }
    - { hanzi: 二, jyutping: ji6, english: two }

- syllable: jau
  words:
    - { hanzi: 休, jyutping: jau1, english: to rest }
    - { hanzi: 幼, jyutping: jau3, english: thin; fine }
    - { hanzi: 油, jyutping: jau4, english: oil }
    - { hanzi: 有, jyutping: jau5, english: to have }
    - { hanzi: 右, jyutping: jau6, english: right (side) }

- syllable: fan
  words:
    - { hanzi: 婚, jyutping: fan1, english: marriage }
    - { hanzi: 粉, jyutping: fan2, english: powder }
    - { hanzi: 瞓, jyutping: fan3, english: to sleep }
    - { hanzi: 墳, jyutping: fan4, english: grave }
    - { hanzi: 憤, jyutping: fan5, english: anger }
    - { hanzi: 份, jyutping: fan6, english: portion }

- syllable: se
  words:
    - { hanzi: 些, jyutping: se1, english: some }
    - { hanzi: 寫, jyutping: se2, english: to write }
    - { hanzi: 卸, jyutping: se3, english: to unload }
    - { hanzi: 蛇, jyutping: se4, english: snake }
    - { hanzi: 社, jyutping: se5, english: society }
    - { hanzi: 射, jyutping: se6, english: to shoot }

- syllable: wai
  words:
    - { hanzi: 威, jyutping: wai1, english: impressive }
    - { hanzi: 毀, jyutping: wai2, english: to destroy }
    - { hanzi: 餵, jyutping: wai3, english: to feed }
    - { hanzi: 圍, jyutping: wai4, english: to surround }
    - { hanzi: 偉, jyutping: wai5, english: great }
    - { hanzi: 胃, jyutping: wai6, english: stomach }

- syllable: seoi
  words:
    - { hanzi: 需, jyutping: seoi1, english: to need }
    - { hanzi: 水, jyutping: seoi2, english: water }
    - { hanzi: 歲, jyutping: seoi3, english: years old }
    - { hanzi: 誰, jyutping: seoi4, english: who }
    - { hanzi: 緒, jyutping: seoi5, english: mood }
    - { hanzi: 睡, jyutping: seoi6, english: to sleep }

- syllable: jan
  words:
    - { hanzi: 因, jyutping: jan1, english: cause }
    - { hanzi: 忍, jyutping: jan2, english: to endure }
    - { hanzi: 印, jyutping: jan3, english: to print }
    - { hanzi: 人, jyutping: jan4, english: person }
    - { hanzi: 引, jyutping: jan5, english: to attract }
    - { hanzi: 孕, jyutping: jan6, english: pregnancy }

- syllable: jyun
  words:
    - { hanzi: 冤, jyutping: jyun1, english: injustice }
    - { hanzi: 丸, jyutping: jyun2, english: pill }
    - { hanzi: 怨, jyutping: jyun3, english: to complain }
    - { hanzi: 圓, jyutping: jyun4, english: round }
    - { hanzi: 遠, jyutping: jyun5, english: far }
    - { hanzi: 願, jyutping: jyun6, english: wish }

- syllable: jim
  words:
    - { hanzi: 掩, jyutping: jim2, english: to cover }
    - { hanzi: 厭, jyutping: jim3, english: fed up }
    - { hanzi: 鹽, jyutping: jim4, english: salt }
    - { hanzi: 染, jyutping: jim5, english: to dye }
    - { hanzi: 驗, jyutping: jim6, english: to examine }

- syllable: jyu
  words:
    - { hanzi: 於, jyutping: jyu1, english: at; in }
    - { hanzi: 瘀, jyutping: jyu2, english: bruised }
    - { hanzi: 如, jyutping: jyu4, english: if }
    - { hanzi: 雨, jyutping: jyu5, english: rain }
    - { hanzi: 遇, jyutping: jyu6, english: to come across }

- syllable: soeng
  words:
    - { hanzi: 雙, jyutping: soeng1, english: pair }
    - { hanzi: 想, jyutping: soeng2, english: to want }
    - { hanzi: 常, jyutping: soeng4, english: often }
    - { hanzi: 尚, jyutping: soeng6, english: still; yet }

- syllable: joeng
  words:
    - { hanzi: 央, jyutping: joeng1, english: centre }
    - { hanzi: 羊, jyutping: joeng4, english: sheep }
    - { hanzi: 養, jyutping: joeng5, english: to raise }
    - { hanzi: 讓, jyutping: joeng6, english: to give way }

- syllable: jung
  words:
    - { hanzi: 翁, jyutping: jung1, english: old man }
    - { hanzi: 擁, jyutping: jung2, english: to embrace }
    - { hanzi: 溶, jyutping: jung4, english: to melt }
    - { hanzi: 勇, jyutping: jung5, english: brave }
    - { hanzi: 用, jyutping: jung6, english: to use }

- syllable: jin
  words:
    - { hanzi: 煙, jyutping: jin1, english: smoke }
    - { hanzi: 演, jyutping: jin2, english: to perform }
    - { hanzi: 宴, jyutping: jin3, english: banquet }
    - { hanzi: 言, jyutping: jin4, english: speech }
    - { hanzi: 現, jyutping: jin6, english: present; now }

- syllable: jing
  words:
    - { hanzi: 英, jyutping: jing1, english: British }
    - { hanzi: 影, jyutping: jing2, english: to photograph }
    - { hanzi: 形, jyutping: jing4, english: shape }
    - { hanzi: 認, jyutping: jing6, english: to admit }

- syllable: jiu
  words:
    - { hanzi: 腰, jyutping: jiu1, english: waist }
    - { hanzi: 搖, jyutping: jiu4, english: to shake }
    - { hanzi: 耀, jyutping: jiu6, english: to shine }

- syllable: je
  words:
    - { hanzi: 爺, jyutping: je4, english: grandfather }
    - { hanzi: 嘢, jyutping: je5, english: thing }
    - { hanzi: 夜, jyutping: je6, english: late at night }

- syllable: jat
  words:
    - { hanzi: 一, jyutping: jat1, english: one }
    - { hanzi: 日, jyutping: jat6, english: day }

- syllable: jik
  words:
    - { hanzi: 益, jyutping: jik1, english: benefit }
    - { hanzi: 翼, jyutping: jik6, english: wing }

- syllable: joek
  words:
    - { hanzi: 約, jyutping: joek3, english: to arrange to meet }
    - { hanzi: 藥, jyutping: joek6, english: medicine }

- syllable: maai
  words:
    - { hanzi: 埋, jyutping: maai4, english: to bury }
    - { hanzi: 買, jyutping: maai5, english: to buy }
    - { hanzi: 賣, jyutping: maai6, english: to sell }

- syllable: maa
  words:
    - { hanzi: 媽, jyutping: maa1, english: mum }
    - { hanzi: 麻, jyutping: maa4, english: hemp }
    - { hanzi: 馬, jyutping: maa5, english: horse }
    - { hanzi: 罵, jyutping: maa6, english: to scold }

- syllable: maan
  words:
    - { hanzi: 蠻, jyutping: maan4, english: unruly }
    - { hanzi: 晚, jyutping: maan5, english: evening }
    - { hanzi: 慢, jyutping: maan6, english: slow }

- syllable: mai
  words:
    - { hanzi: 迷, jyutping: mai4, english: fan; enthusiast }
    - { hanzi: 米, jyutping: mai5, english: uncooked rice }

- syllable: man
  words:
    - { hanzi: 蚊, jyutping: man1, english: dollar; mosquito }
    - { hanzi: 民, jyutping: man4, english: the people }
    - { hanzi: 敏, jyutping: man5, english: quick; sensitive }
    - { hanzi: 問, jyutping: man6, english: to ask }

- syllable: mei
  words:
    - { hanzi: 眉, jyutping: mei4, english: eyebrow }
    - { hanzi: 美, jyutping: mei5, english: beautiful }
    - { hanzi: 未, jyutping: mei6, english: not yet }

- syllable: min
  words:
    - { hanzi: 棉, jyutping: min4, english: cotton }
    - { hanzi: 免, jyutping: min5, english: to exempt }
    - { hanzi: 麵, jyutping: min6, english: noodles }

- syllable: mou
  words:
    - { hanzi: 毛, jyutping: mou4, english: fur }
    - { hanzi: 冇, jyutping: mou5, english: to not have }
    - { hanzi: 霧, jyutping: mou6, english: fog }

- syllable: mong
  words:
    - { hanzi: 忙, jyutping: mong4, english: busy }
    - { hanzi: 網, jyutping: mong5, english: net }
    - { hanzi: 望, jyutping: mong6, english: to look at }

- syllable: mun
  words:
    - { hanzi: 門, jyutping: mun4, english: door }
    - { hanzi: 滿, jyutping: mun5, english: full }
    - { hanzi: 悶, jyutping: mun6, english: bored }

- syllable: miu
  words:
    - { hanzi: 描, jyutping: miu4, english: to trace }
    - { hanzi: 秒, jyutping: miu5, english: second (of time) }
    - { hanzi: 妙, jyutping: miu6, english: wonderful }

- syllable: lou
  words:
    - { hanzi: 爐, jyutping: lou4, english: stove }
    - { hanzi: 老, jyutping: lou5, english: old }
    - { hanzi: 路, jyutping: lou6, english: road }

- syllable: lei
  words:
    - { hanzi: 離, jyutping: lei4, english: to leave }
    - { hanzi: 理, jyutping: lei5, english: to take notice }
    - { hanzi: 脷, jyutping: lei6, english: tongue }

- syllable: leoi
  words:
    - { hanzi: 雷, jyutping: leoi4, english: thunder }
    - { hanzi: 旅, jyutping: leoi5, english: travel }
    - { hanzi: 淚, jyutping: leoi6, english: tears }

- syllable: loeng
  words:
    - { hanzi: 糧, jyutping: loeng4, english: wages }
    - { hanzi: 亮, jyutping: loeng6, english: bright }

- syllable: laam
  words:
    - { hanzi: 藍, jyutping: laam4, english: blue }
    - { hanzi: 艦, jyutping: laam6, english: warship }

- syllable: laan
  words:
    - { hanzi: 蘭, jyutping: laan4, english: orchid }
    - { hanzi: 懶, jyutping: laan5, english: lazy }
    - { hanzi: 爛, jyutping: laan6, english: broken }

- syllable: lau
  words:
    - { hanzi: 褸, jyutping: lau1, english: coat }
    - { hanzi: 流, jyutping: lau4, english: to flow }
    - { hanzi: 柳, jyutping: lau5, english: willow }
    - { hanzi: 漏, jyutping: lau6, english: to leak }

- syllable: ng
  words:
    - { hanzi: 吳, jyutping: ng4, english: Ng (a surname) }
    - { hanzi: 五, jyutping: ng5, english: five }
    - { hanzi: 誤, jyutping: ng6, english: mistake }

- syllable: ngo
  words:
    - { hanzi: 俄, jyutping: ngo4, english: Russia }
    - { hanzi: 我, jyutping: ngo5, english: I; me }
    - { hanzi: 餓, jyutping: ngo6, english: hungry }

- syllable: ngaan
  words:
    - { hanzi: 顏, jyutping: ngaan4, english: colour }
    - { hanzi: 眼, jyutping: ngaan5, english: eye }
    - { hanzi: 雁, jyutping: ngaan6, english: wild goose }

- syllable: ngai
  words:
    - { hanzi: 危, jyutping: ngai4, english: danger }
    - { hanzi: 蟻, jyutping: ngai5, english: ant }
    - { hanzi: 藝, jyutping: ngai6, english: art }

- syllable: ngau
  words:
    - { hanzi: 牛, jyutping: ngau4, english: cow }
    - { hanzi: 藕, jyutping: ngau5, english: lotus root }

- syllable: wan
  words:
    - { hanzi: 溫, jyutping: wan1, english: warm }
    - { hanzi: 搵, jyutping: wan2, english: to look for }
    - { hanzi: 雲, jyutping: wan4, english: cloud }
    - { hanzi: 允, jyutping: wan5, english: to allow }
    - { hanzi: 運, jyutping: wan6, english: luck }

- syllable: waan
  words:
    - { hanzi: 灣, jyutping: waan1, english: bay }
    - { hanzi: 環, jyutping: waan4, english: ring; loop }
    - { hanzi: 挽, jyutping: waan5, english: to carry by the handle }
    - { hanzi: 幻, jyutping: waan6, english: illusion }

- syllable: wu
  words:
    - { hanzi: 烏, jyutping: wu1, english: black }
    - { hanzi: 湖, jyutping: wu4, english: lake }
    - { hanzi: 護, jyutping: wu6, english: to protect }

- syllable: wun
  words:
    - { hanzi: 碗, jyutping: wun2, english: bowl }
    - { hanzi: 換, jyutping: wun6, english: to exchange }

- syllable: wong
  words:
    - { hanzi: 汪, jyutping: wong1, english: Wong (a surname) }
    - { hanzi: 黃, jyutping: wong4, english: yellow }
    - { hanzi: 往, jyutping: wong5, english: towards }
    - { hanzi: 旺, jyutping: wong6, english: bustling }

- syllable: ci
  words:
    - { hanzi: 黐, jyutping: ci1, english: to stick }
    - { hanzi: 齒, jyutping: ci2, english: tooth }
    - { hanzi: 次, jyutping: ci3, english: time; occasion }
    - { hanzi: 遲, jyutping: ci4, english: late }
    - { hanzi: 似, jyutping: ci5, english: to resemble }

- syllable: co
  words:
    - { hanzi: 初, jyutping: co1, english: beginning }
    - { hanzi: 楚, jyutping: co2, english: clear }
    - { hanzi: 錯, jyutping: co3, english: wrong }
    - { hanzi: 鋤, jyutping: co4, english: hoe }

- syllable: cou
  words:
    - { hanzi: 粗, jyutping: cou1, english: thick; coarse }
    - { hanzi: 草, jyutping: cou2, english: grass }
    - { hanzi: 醋, jyutping: cou3, english: vinegar }
    - { hanzi: 嘈, jyutping: cou4, english: noisy }

- syllable: coi
  words:
    - { hanzi: 彩, jyutping: coi2, english: colourful }
    - { hanzi: 菜, jyutping: coi3, english: vegetables }
    - { hanzi: 財, jyutping: coi4, english: wealth }

- syllable: cin
  words:
    - { hanzi: 千, jyutping: cin1, english: thousand }
    - { hanzi: 淺, jyutping: cin2, english: shallow }
    - { hanzi: 前, jyutping: cin4, english: front }

- syllable: cing
  words:
    - { hanzi: 清, jyutping: cing1, english: clear }
    - { hanzi: 情, jyutping: cing4, english: feeling }

- syllable: coeng
  words:
    - { hanzi: 窗, jyutping: coeng1, english: window }
    - { hanzi: 搶, jyutping: coeng2, english: to snatch }
    - { hanzi: 唱, jyutping: coeng3, english: to sing }
    - { hanzi: 牆, jyutping: coeng4, english: wall }

- syllable: cau
  words:
    - { hanzi: 秋, jyutping: cau1, english: autumn }
    - { hanzi: 醜, jyutping: cau2, english: ugly }
    - { hanzi: 臭, jyutping: cau3, english: smelly }
    - { hanzi: 囚, jyutping: cau4, english: prisoner }

- syllable: ce
  words:
    - { hanzi: 奢, jyutping: ce1, english: extravagant }
    - { hanzi: 扯, jyutping: ce2, english: to pull }
    - { hanzi: 邪, jyutping: ce4, english: evil }

- syllable: cyun
  words:
    - { hanzi: 村, jyutping: cyun1, english: village }
    - { hanzi: 喘, jyutping: cyun2, english: to pant }
    - { hanzi: 寸, jyutping: cyun3, english: inch }
    - { hanzi: 全, jyutping: cyun4, english: whole }

- syllable: ceoi
  words:
    - { hanzi: 吹, jyutping: ceoi1, english: to blow }
    - { hanzi: 取, jyutping: ceoi2, english: to take }
    - { hanzi: 脆, jyutping: ceoi3, english: crispy }
    - { hanzi: 除, jyutping: ceoi4, english: to take off }

- syllable: tou
  words:
    - { hanzi: 土, jyutping: tou2, english: soil }
    - { hanzi: 兔, jyutping: tou3, english: rabbit }
    - { hanzi: 圖, jyutping: tou4, english: picture }
    - { hanzi: 肚, jyutping: tou5, english: belly }

- syllable: tai
  words:
    - { hanzi: 梯, jyutping: tai1, english: ladder }
    - { hanzi: 睇, jyutping: tai2, english: to look }
    - { hanzi: 剃, jyutping: tai3, english: to shave }
    - { hanzi: 題, jyutping: tai4, english: topic }

- syllable: tin
  words:
    - { hanzi: 天, jyutping: tin1, english: sky }
    - { hanzi: 田, jyutping: tin4, english: field }

- syllable: tong
  words:
    - { hanzi: 湯, jyutping: tong1, english: soup }
    - { hanzi: 躺, jyutping: tong2, english: to lie down }
    - { hanzi: 燙, jyutping: tong3, english: to iron }
    - { hanzi: 堂, jyutping: tong4, english: lesson }

- syllable: tung
  words:
    - { hanzi: 通, jyutping: tung1, english: to go through }
    - { hanzi: 桶, jyutping: tung2, english: bucket }
    - { hanzi: 痛, jyutping: tung3, english: painful }
    - { hanzi: 同, jyutping: tung4, english: and; with }

- syllable: teoi
  words:
    - { hanzi: 推, jyutping: teoi1, english: to push }
    - { hanzi: 腿, jyutping: teoi2, english: leg }
    - { hanzi: 退, jyutping: teoi3, english: to move back }

- syllable: keoi
  words:
    - { hanzi: 區, jyutping: keoi1, english: district }
    - { hanzi: 渠, jyutping: keoi4, english: drain }
    - { hanzi: 佢, jyutping: keoi5, english: he; she }

- syllable: kei
  words:
    - { hanzi: 旗, jyutping: kei4, english: flag }
    - { hanzi: 企, jyutping: kei5, english: to stand }

- syllable: hau
  words:
    - { hanzi: 口, jyutping: hau2, english: mouth }
    - { hanzi: 喉, jyutping: hau4, english: throat }
    - { hanzi: 厚, jyutping: hau5, english: thick }
    - { hanzi: 後, jyutping: hau6, english: behind }

- syllable: hoi
  words:
    - { hanzi: 開, jyutping: hoi1, english: to open }
    - { hanzi: 海, jyutping: hoi2, english: sea }
    - { hanzi: 害, jyutping: hoi6, english: to harm }

- syllable: hei
  words:
    - { hanzi: 希, jyutping: hei1, english: hope }
    - { hanzi: 起, jyutping: hei2, english: to rise }
    - { hanzi: 戲, jyutping: hei3, english: film }

- syllable: hon
  words:
    - { hanzi: 漢, jyutping: hon3, english: Han Chinese }
    - { hanzi: 寒, jyutping: hon4, english: cold }
    - { hanzi: 旱, jyutping: hon5, english: drought }
    - { hanzi: 汗, jyutping: hon6, english: sweat }

- syllable: haai
  words:
    - { hanzi: 鞋, jyutping: haai4, english: shoe }
    - { hanzi: 蟹, jyutping: haai5, english: crab }

- syllable: hung
  words:
    - { hanzi: 胸, jyutping: hung1, english: chest }
    - { hanzi: 孔, jyutping: hung2, english: hole }
    - { hanzi: 控, jyutping: hung3, english: to control }
    - { hanzi: 紅, jyutping: hung4, english: red }

- syllable: hoeng
  words:
    - { hanzi: 香, jyutping: hoeng1, english: fragrant }
    - { hanzi: 響, jyutping: hoeng2, english: to ring }
    - { hanzi: 向, jyutping: hoeng3, english: towards }

- syllable: fo
  words:
    - { hanzi: 科, jyutping: fo1, english: school subject }
    - { hanzi: 火, jyutping: fo2, english: fire }
    - { hanzi: 貨, jyutping: fo3, english: goods }

- syllable: faan
  words:
    - { hanzi: 翻, jyutping: faan1, english: to turn over }
    - { hanzi: 反, jyutping: faan2, english: to oppose }
    - { hanzi: 煩, jyutping: faan4, english: annoying }
    - { hanzi: 飯, jyutping: faan6, english: cooked rice }

- syllable: fong
  words:
    - { hanzi: 方, jyutping: fong1, english: square }
    - { hanzi: 訪, jyutping: fong2, english: to visit }
    - { hanzi: 放, jyutping: fong3, english: to put }
    - { hanzi: 防, jyutping: fong4, english: to guard against }

- syllable: fei
  words:
    - { hanzi: 飛, jyutping: fei1, english: to fly }
    - { hanzi: 匪, jyutping: fei2, english: bandit }
    - { hanzi: 肥, jyutping: fei4, english: fat }

- syllable: sau
  words:
    - { hanzi: 收, jyutping: sau1, english: to receive }
    - { hanzi: 手, jyutping: sau2, english: hand }
    - { hanzi: 瘦, jyutping: sau3, english: thin }
    - { hanzi: 愁, jyutping: sau4, english: sorrow }
    - { hanzi: 壽, jyutping: sau6, english: long life }

- syllable: syu
  words:
    - { hanzi: 書, jyutping: syu1, english: book }
    - { hanzi: 鼠, jyutping: syu2, english: mouse; rat }
    - { hanzi: 殊, jyutping: syu4, english: special }
    - { hanzi: 樹, jyutping: syu6, english: tree }

- syllable: siu
  words:
    - { hanzi: 燒, jyutping: siu1, english: to roast }
    - { hanzi: 小, jyutping: siu2, english: small }
    - { hanzi: 笑, jyutping: siu3, english: to laugh }
    - { hanzi: 兆, jyutping: siu6, english: trillion }

- syllable: sing
  words:
    - { hanzi: 星, jyutping: sing1, english: star }
    - { hanzi: 聖, jyutping: sing3, english: holy }
    - { hanzi: 乘, jyutping: sing4, english: to multiply }

- syllable: sin
  words:
    - { hanzi: 先, jyutping: sin1, english: first }
    - { hanzi: 線, jyutping: sin3, english: thread; line }
    - { hanzi: 善, jyutping: sin6, english: kind }

- syllable: san
  words:
    - { hanzi: 新, jyutping: san1, english: new }
    - { hanzi: 神, jyutping: san4, english: god }
    - { hanzi: 慎, jyutping: san6, english: cautious }

- syllable: sai
  words:
    - { hanzi: 西, jyutping: sai1, english: west }
    - { hanzi: 洗, jyutping: sai2, english: to wash }
    - { hanzi: 細, jyutping: sai3, english: small }
    - { hanzi: 誓, jyutping: sai6, english: oath }

- syllable: syun
  words:
    - { hanzi: 酸, jyutping: syun1, english: sour }
    - { hanzi: 選, jyutping: syun2, english: to choose }
    - { hanzi: 蒜, jyutping: syun3, english: garlic }
    - { hanzi: 船, jyutping: syun4, english: boat }

- syllable: sap
  words:
    - { hanzi: 濕, jyutping: sap1, english: wet }
    - { hanzi: 十, jyutping: sap6, english: ten }

- syllable: sik
  words:
    - { hanzi: 色, jyutping: sik1, english: colour }
    - { hanzi: 食, jyutping: sik6, english: to eat }

- syllable: suk
  words:
    - { hanzi: 叔, jyutping: suk1, english: uncle }
    - { hanzi: 熟, jyutping: suk6, english: cooked; ripe }

- syllable: zi
  words:
    - { hanzi: 知, jyutping: zi1, english: to know }
    - { hanzi: 紙, jyutping: zi2, english: paper }
    - { hanzi: 志, jyutping: zi3, english: ambition }
    - { hanzi: 字, jyutping: zi6, english: written character }

- syllable: zyu
  words:
    - { hanzi: 豬, jyutping: zyu1, english: pig }
    - { hanzi: 煮, jyutping: zyu2, english: to cook }
    - { hanzi: 注, jyutping: zyu3, english: to pour in }
    - { hanzi: 住, jyutping: zyu6, english: to live }

- syllable: zou
  words:
    - { hanzi: 租, jyutping: zou1, english: to rent }
    - { hanzi: 早, jyutping: zou2, english: early }
    - { hanzi: 灶, jyutping: zou3, english: kitchen stove }
    - { hanzi: 做, jyutping: zou6, english: to do }

- syllable: zau
  words:
    - { hanzi: 週, jyutping: zau1, english: week }
    - { hanzi: 酒, jyutping: zau2, english: alcohol }
    - { hanzi: 奏, jyutping: zau3, english: to play music }
    - { hanzi: 袖, jyutping: zau6, english: sleeve }

- syllable: zeoi
  words:
    - { hanzi: 追, jyutping: zeoi1, english: to chase }
    - { hanzi: 嘴, jyutping: zeoi2, english: mouth }
    - { hanzi: 最, jyutping: zeoi3, english: most }
    - { hanzi: 罪, jyutping: zeoi6, english: crime }

- syllable: ze
  words:
    - { hanzi: 遮, jyutping: ze1, english: umbrella }
    - { hanzi: 者, jyutping: ze2, english: one who }
    - { hanzi: 借, jyutping: ze3, english: to borrow; to lend }
    - { hanzi: 謝, jyutping: ze6, english: to thank }

- syllable: zoeng
  words:
    - { hanzi: 章, jyutping: zoeng1, english: chapter }
    - { hanzi: 獎, jyutping: zoeng2, english: prize }
    - { hanzi: 醬, jyutping: zoeng3, english: sauce }
    - { hanzi: 象, jyutping: zoeng6, english: elephant }

- syllable: zin
  words:
    - { hanzi: 煎, jyutping: zin1, english: to pan-fry }
    - { hanzi: 剪, jyutping: zin2, english: to cut with scissors }
    - { hanzi: 箭, jyutping: zin3, english: arrow }
    - { hanzi: 賤, jyutping: zin6, english: lowly }

- syllable: dung
  words:
    - { hanzi: 冬, jyutping: dung1, english: winter }
    - { hanzi: 懂, jyutping: dung2, english: to understand }
    - { hanzi: 凍, jyutping: dung3, english: cold }
    - { hanzi: 洞, jyutping: dung6, english: cave }

- syllable: dai
  words:
    - { hanzi: 低, jyutping: dai1, english: low }
    - { hanzi: 底, jyutping: dai2, english: bottom }
    - { hanzi: 帝, jyutping: dai3, english: emperor }
    - { hanzi: 遞, jyutping: dai6, english: to pass; to hand }

- syllable: dang
  words:
    - { hanzi: 燈, jyutping: dang1, english: lamp }
    - { hanzi: 等, jyutping: dang2, english: to wait }
    - { hanzi: 櫈, jyutping: dang3, english: stool; chair }
    - { hanzi: 鄧, jyutping: dang6, english: Tang (a surname) }

- syllable: daai
  words:
    - { hanzi: 戴, jyutping: daai3, english: to wear (a hat or glasses) }
    - { hanzi: 大, jyutping: daai6, english: big }

- syllable: din
  words:
    - { hanzi: 癲, jyutping: din1, english: crazy }
    - { hanzi: 典, jyutping: din2, english: classic }
    - { hanzi: 電, jyutping: din6, english: electricity }

- syllable: bou
  words:
    - { hanzi: 煲, jyutping: bou1, english: pot }
    - { hanzi: 寶, jyutping: bou2, english: treasure }
    - { hanzi: 布, jyutping: bou3, english: cloth }
    - { hanzi: 步, jyutping: bou6, english: step }

- syllable: bei
  words:
    - { hanzi: 悲, jyutping: bei1, english: sad }
    - { hanzi: 比, jyutping: bei2, english: to compare }
    - { hanzi: 臂, jyutping: bei3, english: arm }
    - { hanzi: 鼻, jyutping: bei6, english: nose }

- syllable: bun
  words:
    - { hanzi: 搬, jyutping: bun1, english: to move house }
    - { hanzi: 本, jyutping: bun2, english: (classifier for books) }
    - { hanzi: 半, jyutping: bun3, english: half }
    - { hanzi: 叛, jyutping: bun6, english: to betray }

- syllable: baau
  words:
    - { hanzi: 包, jyutping: baau1, english: bun }
    - { hanzi: 飽, jyutping: baau2, english: full (after eating) }
    - { hanzi: 爆, jyutping: baau3, english: to burst }

- syllable: baak
  words:
    - { hanzi: 百, jyutping: baak3, english: hundred }
    - { hanzi: 白, jyutping: baak6, english: white }

- syllable: gau
  words:
    - { hanzi: 九, jyutping: gau2, english: nine }
    - { hanzi: 夠, jyutping: gau3, english: enough }
    - { hanzi: 舊, jyutping: gau6, english: old }

- syllable: gei
  words:
    - { hanzi: 機, jyutping: gei1, english: machine }
    - { hanzi: 己, jyutping: gei2, english: self }
    - { hanzi: 記, jyutping: gei3, english: to remember }
    - { hanzi: 技, jyutping: gei6, english: skill }

- syllable: ging
  words:
    - { hanzi: 經, jyutping: ging1, english: to pass through }
    - { hanzi: 景, jyutping: ging2, english: scenery }
    - { hanzi: 敬, jyutping: ging3, english: to respect }

- syllable: geoi
  words:
    - { hanzi: 居, jyutping: geoi1, english: to reside }
    - { hanzi: 舉, jyutping: geoi2, english: to lift }
    - { hanzi: 句, jyutping: geoi3, english: sentence }
    - { hanzi: 巨, jyutping: geoi6, english: huge }

- syllable: gwai
  words:
    - { hanzi: 龜, jyutping: gwai1, english: tortoise }
    - { hanzi: 鬼, jyutping: gwai2, english: ghost }
    - { hanzi: 貴, jyutping: gwai3, english: expensive }
    - { hanzi: 櫃, jyutping: gwai6, english: cupboard }
