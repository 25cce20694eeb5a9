- symbol: aa
  hint: Like the a in "father".
  examples:
    - { hanzi: 花, jyutping: faa1, english: flower }
    - { hanzi: 茶, jyutping: caa4, english: tea }
    - { hanzi: 馬, jyutping: maa5, english: horse }

- symbol: aai
  hint: Like a long, slow "eye".
  examples:
    - { hanzi: 買, jyutping: maai5, english: to buy }
    - { hanzi: 快, jyutping: faai3, english: fast }
    - { hanzi: 街, jyutping: gaai1, english: street }

- symbol: aau
  hint: Like the ow in "cow", drawn out.
  examples:
    - { hanzi: 包, jyutping: baau1, english: bun }
    - { hanzi: 貓, jyutping: maau1, english: cat }
    - { hanzi: 炒, jyutping: caau2, english: to stir-fry }

- symbol: aam
  hint: Like "arm", with no r sound.
  examples:
    - { hanzi: 衫, jyutping: saam1, english: clothes }
    - { hanzi: 藍色, jyutping: laam4 sik1, english: blue }
    - { hanzi: 鹹, jyutping: haam4, english: salty }

- symbol: aan
  hint: Like the arn in "barn", with no r sound.
  examples:
    - { hanzi: 山, jyutping: saan1, english: mountain }
    - { hanzi: 飯, jyutping: faan6, english: cooked rice }
    - { hanzi: 慢, jyutping: maan6, english: slow }

- symbol: aang
  hint: The a of "father", then the ng of "sing".
  examples:
    - { hanzi: 冷, jyutping: laang5, english: cold }
    - { hanzi: 橙, jyutping: caang2, english: orange }
    - { hanzi: 硬, jyutping: ngaang6, english: hard }

- symbol: aap
  hint: Like the arp in "harp". Close your lips and hold the p in.
  examples:
    - { hanzi: 塔, jyutping: taap3, english: tower }
    - { hanzi: 搭車, jyutping: daap3 ce1, english: to take a bus or train }
    - { hanzi: 垃圾, jyutping: laap6 saap3, english: rubbish }

- symbol: aat
  hint: Like "art". Put your tongue in place and hold the t in.
  examples:
    - { hanzi: 八, jyutping: baat3, english: eight }
    - { hanzi: 辣, jyutping: laat6, english: spicy }
    - { hanzi: 法國, jyutping: faat3 gwok3, english: France }

- symbol: aak
  hint: Like "ark". Stop the air and hold the k in.
  examples:
    - { hanzi: 百, jyutping: baak3, english: hundred }
    - { hanzi: 白色, jyutping: baak6 sik1, english: white }
    - { hanzi: 客, jyutping: haak3, english: guest }

- symbol: ai
  hint: Like the i in "kite", short and quick.
  examples:
    - { hanzi: 雞, jyutping: gai1, english: chicken }
    - { hanzi: 米, jyutping: mai5, english: uncooked rice }
    - { hanzi: 細, jyutping: sai3, english: small }

- symbol: au
  hint: Like the ou in "out", short and quick.
  examples:
    - { hanzi: 九, jyutping: gau2, english: nine }
    - { hanzi: 手, jyutping: sau2, english: hand }
    - { hanzi: 牛, jyutping: ngau4, english: cow }

- symbol: am
  hint: Like the um in "hum".
  examples:
    - { hanzi: 金, jyutping: gam1, english: gold }
    - { hanzi: 心, jyutping: sam1, english: heart }
    - { hanzi: 飲茶, jyutping: jam2 caa4, english: to have dim sum }

- symbol: an
  hint: Like the un in "fun".
  examples:
    - { hanzi: 新, jyutping: san1, english: new }
    - { hanzi: 問, jyutping: man6, english: to ask }
    - { hanzi: 人, jyutping: jan4, english: person }

- symbol: ang
  hint: Like the ung in "sung".
  examples:
    - { hanzi: 等, jyutping: dang2, english: to wait }
    - { hanzi: 燈, jyutping: dang1, english: lamp }
    - { hanzi: 朋友, jyutping: pang4 jau5, english: friend }

- symbol: ap
  hint: Like "up". Close your lips and hold the p in.
  examples:
    - { hanzi: 吸, jyutping: kap1, english: to breathe in }
    - { hanzi: 十, jyutping: sap6, english: ten }
    - { hanzi: 入, jyutping: jap6, english: to enter }

- symbol: at
  hint: Like the ut in "cut", with the t held in.
  examples:
    - { hanzi: 日, jyutping: jat6, english: day }
    - { hanzi: 七, jyutping: cat1, english: seven }
    - { hanzi: 一, jyutping: jat1, english: one }

- symbol: ak
  hint: Like the uck in "duck", with the k held in.
  examples:
    - { hanzi: 北, jyutping: bak1, english: north }
    - { hanzi: 得, jyutping: dak1, english: all right }
    - { hanzi: 特別, jyutping: dak6 bit6, english: special }

- symbol: e
  hint: Like "air", with no r sound.
  examples:
    - { hanzi: 寫, jyutping: se2, english: to write }
    - { hanzi: 借, jyutping: ze3, english: to borrow; to lend }
    - { hanzi: 蛇, jyutping: se4, english: snake }

- symbol: ei
  hint: Like the ay in "day".
  examples:
    - { hanzi: 四, jyutping: sei3, english: four }
    - { hanzi: 你, jyutping: nei5, english: you }
    - { hanzi: 飛機, jyutping: fei1 gei1, english: aeroplane }

- symbol: eng
  hint: The vowel of "air", then the ng of "sing".
  examples:
    - { hanzi: 鏡, jyutping: geng3, english: mirror }
    - { hanzi: 餅, jyutping: beng2, english: biscuit; cake }
    - { hanzi: 頸, jyutping: geng2, english: neck }

- symbol: ek
  hint: Like the eck in "neck" but longer, with the k held in.
  examples:
    - { hanzi: 石, jyutping: sek6, english: stone }
    - { hanzi: 踢, jyutping: tek3, english: to kick }
    - { hanzi: 尺, jyutping: cek3, english: ruler }

- symbol: i
  hint: Like the ee in "see".
  examples:
    - { hanzi: 詩, jyutping: si1, english: poem }
    - { hanzi: 二, jyutping: ji6, english: two }
    - { hanzi: 紙, jyutping: zi2, english: paper }

- symbol: iu
  hint: The ee of "see" gliding into the oo of "too".
  examples:
    - { hanzi: 小, jyutping: siu2, english: small }
    - { hanzi: 笑, jyutping: siu3, english: to laugh }
    - { hanzi: 橋, jyutping: kiu4, english: bridge }

- symbol: im
  hint: Like the eem in "seem".
  examples:
    - { hanzi: 尖, jyutping: zim1, english: pointed }
    - { hanzi: 甜, jyutping: tim4, english: sweet }
    - { hanzi: 鹽, jyutping: jim4, english: salt }

- symbol: in
  hint: Like the een in "seen".
  examples:
    - { hanzi: 千, jyutping: cin1, english: thousand }
    - { hanzi: 天, jyutping: tin1, english: sky }
    - { hanzi: 電, jyutping: din6, english: electricity }

- symbol: ing
  hint: Like the ing in "sing", with the vowel nearer to "say".
  examples:
    - { hanzi: 星, jyutping: sing1, english: star }
    - { hanzi: 冰, jyutping: bing1, english: ice }
    - { hanzi: 英國, jyutping: jing1 gwok3, english: Britain }

- symbol: ip
  hint: Like the eep in "keep", with the p held in.
  examples:
    - { hanzi: 頁, jyutping: jip6, english: page }
    - { hanzi: 接, jyutping: zip3, english: to pick someone up }
    - { hanzi: 貼, jyutping: tip3, english: to stick on }

- symbol: it
  hint: Like "eat", with the t held in.
  examples:
    - { hanzi: 熱, jyutping: jit6, english: hot }
    - { hanzi: 鐵, jyutping: tit3, english: iron }
    - { hanzi: 節日, jyutping: zit3 jat6, english: festival }

- symbol: ik
  hint: Between "sick" and "sake", with the k held in.
  examples:
    - { hanzi: 力, jyutping: lik6, english: strength }
    - { hanzi: 食飯, jyutping: sik6 faan6, english: to have a meal }
    - { hanzi: 色, jyutping: sik1, english: colour }

- symbol: o
  hint: Like the aw in "saw".
  examples:
    - { hanzi: 我, jyutping: ngo5, english: I; me }
    - { hanzi: 多, jyutping: do1, english: many }
    - { hanzi: 火, jyutping: fo2, english: fire }

- symbol: oi
  hint: Like the oy in "boy".
  examples:
    - { hanzi: 海, jyutping: hoi2, english: sea }
    - { hanzi: 開, jyutping: hoi1, english: to open }
    - { hanzi: 菜, jyutping: coi3, english: vegetables }

- symbol: ou
  hint: Like the o in "go", with rounded lips from the start.
  examples:
    - { hanzi: 高, jyutping: gou1, english: tall }
    - { hanzi: 早, jyutping: zou2, english: early }
    - { hanzi: 路, jyutping: lou6, english: road }

- symbol: on
  hint: Like the awn in "lawn".
  examples:
    - { hanzi: 安, jyutping: on1, english: peaceful }
    - { hanzi: 汗, jyutping: hon6, english: sweat }
    - { hanzi: 乾淨, jyutping: gon1 zeng6, english: clean }

- symbol: ong
  hint: The aw of "saw", then the ng of "song".
  examples:
    - { hanzi: 講, jyutping: gong2, english: to speak }
    - { hanzi: 湯, jyutping: tong1, english: soup }
    - { hanzi: 忙, jyutping: mong4, english: busy }

- symbol: ot
  hint: Like "ought", with the t held in.
  examples:
    - { hanzi: 渴, jyutping: hot3, english: thirsty }
    - { hanzi: 割, jyutping: got3, english: to cut }
    - { hanzi: 喝采, jyutping: hot3 coi2, english: to cheer }

- symbol: ok
  hint: Like the awk in "hawk", with the k held in.
  examples:
    - { hanzi: 學, jyutping: hok6, english: to learn }
    - { hanzi: 國家, jyutping: gwok3 gaa1, english: country }
    - { hanzi: 落雨, jyutping: lok6 jyu5, english: to rain }

- symbol: u
  hint: Like the oo in "fool", with tightly rounded lips.
  examples:
    - { hanzi: 苦, jyutping: fu2, english: bitter }
    - { hanzi: 褲, jyutping: fu3, english: trousers }
    - { hanzi: 湖, jyutping: wu4, english: lake }

- symbol: ui
  hint: Like the ooey in "gooey", said as one syllable.
  examples:
    - { hanzi: 杯, jyutping: bui1, english: cup }
    - { hanzi: 每, jyutping: mui5, english: every }
    - { hanzi: 灰色, jyutping: fui1 sik1, english: grey }

- symbol: un
  hint: Like the oon in "moon".
  examples:
    - { hanzi: 碗, jyutping: wun2, english: bowl }
    - { hanzi: 半, jyutping: bun3, english: half }
    - { hanzi: 門口, jyutping: mun4 hau2, english: doorway }

- symbol: ung
  hint: The oo of "book", then the ng of "sing".
  examples:
    - { hanzi: 風, jyutping: fung1, english: wind }
    - { hanzi: 凍, jyutping: dung3, english: cold }
    - { hanzi: 紅色, jyutping: hung4 sik1, english: red }

- symbol: ut
  hint: Like the oot in "boot", with the t held in.
  examples:
    - { hanzi: 闊, jyutping: fut3, english: wide }
    - { hanzi: 生活, jyutping: sang1 wut6, english: life }
    - { hanzi: 週末, jyutping: zau1 mut6, english: weekend }

- symbol: uk
  hint: Like the ook in "book", with the k held in.
  examples:
    - { hanzi: 六, jyutping: luk6, english: six }
    - { hanzi: 屋, jyutping: uk1, english: house }
    - { hanzi: 粥, jyutping: zuk1, english: congee }

- symbol: oe
  hint: Like the ur in "fur", with rounded lips and no r sound.
  examples:
    - { hanzi: 靴, jyutping: hoe1, english: boot }
    - { hanzi: 鋸扒, jyutping: goe3 paa2, english: to eat steak }

- symbol: oeng
  hint: The ur of "fur" with rounded lips, then the ng of "sing".
  examples:
    - { hanzi: 想, jyutping: soeng2, english: to want }
    - { hanzi: 香港, jyutping: hoeng1 gong2, english: Hong Kong }
    - { hanzi: 羊, jyutping: joeng4, english: sheep }

- symbol: oek
  hint: Like "irk" with rounded lips, and the k held in.
  examples:
    - { hanzi: 腳, jyutping: goek3, english: foot; leg }
    - { hanzi: 藥, jyutping: joek6, english: medicine }
    - { hanzi: 約, jyutping: joek3, english: to arrange to meet }

- symbol: eoi
  hint: Start with a short "er" and glide to "ee", with your lips rounded throughout.
  examples:
    - { hanzi: 水, jyutping: seoi2, english: water }
    - { hanzi: 去, jyutping: heoi3, english: to go }
    - { hanzi: 佢, jyutping: keoi5, english: he; she }

- symbol: eon
  hint: Like the on in "lemon", with rounded lips.
  examples:
    - { hanzi: 春, jyutping: ceon1, english: spring }
    - { hanzi: 信, jyutping: seon3, english: letter }
    - { hanzi: 倫敦, jyutping: leon4 deon1, english: London }

- symbol: eot
  hint: Like the ot in "carrot" with rounded lips, and the t held in.
  examples:
    - { hanzi: 出, jyutping: ceot1, english: to go out }
    - { hanzi: 律師, jyutping: leot6 si1, english: lawyer }
    - { hanzi: 恤衫, jyutping: seot1 saam1, english: shirt }

- symbol: yu
  hint: Say "ee" with rounded lips, as in French "tu".
  examples:
    - { hanzi: 書, jyutping: syu1, english: book }
    - { hanzi: 豬, jyutping: zyu1, english: pig }
    - { hanzi: 住, jyutping: zyu6, english: to live }

- symbol: yun
  hint: Say "ee" with rounded lips, then n, as in French "une".
  examples:
    - { hanzi: 酸, jyutping: syun1, english: sour }
    - { hanzi: 短, jyutping: dyun2, english: short }
    - { hanzi: 船, jyutping: syun4, english: boat }

- symbol: yut
  hint: Say "ee" with rounded lips, then hold the t in.
  examples:
    - { hanzi: 雪, jyutping: syut3, english: snow }
    - { hanzi: 月, jyutping: jyut6, english: month; moon }
    - { hanzi: 血, jyutping: hyut3, english: blood }

- symbol: m
  hint: A hum with your lips closed, like "mm". It is a whole syllable.
  examples:
    - { hanzi: 唔, jyutping: m4, english: not }
    - { hanzi: 唔該, jyutping: m4 goi1, english: please; thank you }
    - { hanzi: 唔好, jyutping: m4 hou2, english: don't }

- symbol: ng
  hint: Hum the ng of "sing". It is a whole syllable.
  examples:
    - { hanzi: 五, jyutping: ng5, english: five }
    - { hanzi: 下午, jyutping: haa6 ng5, english: afternoon }
    - { hanzi: 誤會, jyutping: ng6 wui6, english: to misunderstand }
