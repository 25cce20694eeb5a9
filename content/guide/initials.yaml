- symbol: b
  hint: Like the p in "spin", with no puff of air.
  examples:
    - { hanzi: 八, jyutping: baat3, english: eight }
    - { hanzi: 巴士, jyutping: baa1 si2, english: bus }
    - { hanzi: 杯, jyutping: bui1, english: cup }

- symbol: p
  hint: Like the p in "pin", with a strong puff of air.
  examples:
    - { hanzi: 怕, jyutping: paa3, english: to fear }
    - { hanzi: 朋友, jyutping: pang4 jau5, english: friend }
    - { hanzi: 蘋果, jyutping: ping4 gwo2, english: apple }

- symbol: m
  hint: Like the m in "mum".
  examples:
    - { hanzi: 買, jyutping: maai5, english: to buy }
    - { hanzi: 貓, jyutping: maau1, english: cat }
    - { hanzi: 米, jyutping: mai5, english: uncooked rice }

- symbol: f
  hint: Like the f in "far".
  examples:
    - { hanzi: 花, jyutping: faa1, english: flower }
    - { hanzi: 飯, jyutping: faan6, english: cooked rice }
    - { hanzi: 飛機, jyutping: fei1 gei1, english: aeroplane }

- symbol: d
  hint: Like the t in "stop", with no puff of air.
  examples:
    - { hanzi: 多, jyutping: do1, english: many }
    - { hanzi: 電話, jyutping: din6 waa2, english: telephone }
    - { hanzi: 凍, jyutping: dung3, english: cold }

- symbol: t
  hint: Like the t in "top", with a strong puff of air.
  examples:
    - { hanzi: 天, jyutping: tin1, english: sky }
    - { hanzi: 睇, jyutping: tai2, english: to look }
    - { hanzi: 湯, jyutping: tong1, english: soup }

- symbol: n
  hint: Like the n in "no". Many Hong Kongers say l instead.
  examples:
    - { hanzi: 你, jyutping: nei5, english: you }
    - { hanzi: 男人, jyutping: naam4 jan2, english: man }
    - { hanzi: 暖, jyutping: nyun5, english: warm }

- symbol: l
  hint: Like the l in "light".
  examples:
    - { hanzi: 六, jyutping: luk6, english: six }
    - { hanzi: 老師, jyutping: lou5 si1, english: teacher }
    - { hanzi: 路, jyutping: lou6, english: road }

- symbol: g
  hint: Like the k in "skin", with no puff of air.
  examples:
    - { hanzi: 九, jyutping: gau2, english: nine }
    - { hanzi: 雞, jyutping: gai1, english: chicken }
    - { hanzi: 今日, jyutping: gam1 jat6, english: today }

- symbol: k
  hint: Like the k in "kin", with a strong puff of air.
  examples:
    - { hanzi: 佢, jyutping: keoi5, english: he; she }
    - { hanzi: 橋, jyutping: kiu4, english: bridge }
    - { hanzi: 傾偈, jyutping: king1 gai2, english: to chat }

- symbol: ng
  hint: Like the ng in "singer", with no hard g after it.
  examples:
    - { hanzi: 我, jyutping: ngo5, english: I; me }
    - { hanzi: 牛, jyutping: ngau4, english: cow }
    - { hanzi: 眼, jyutping: ngaan5, english: eye }

- symbol: h
  hint: Like the h in "hat".
  examples:
    - { hanzi: 海, jyutping: hoi2, english: sea }
    - { hanzi: 香港, jyutping: hoeng1 gong2, english: Hong Kong }
    - { hanzi: 學, jyutping: hok6, english: to learn }

- symbol: gw
  hint: Like the qu in "squash", with no puff of air.
  examples:
    - { hanzi: 貴, jyutping: gwai3, english: expensive }
    - { hanzi: 瓜, jyutping: gwaa1, english: melon }
    - { hanzi: 廣東話, jyutping: gwong2 dung1 waa2, english: Cantonese }

- symbol: kw
  hint: Like the qu in "queen", with a strong puff of air.
  examples:
    - { hanzi: 裙, jyutping: kwan4, english: skirt }
    - { hanzi: 誇張, jyutping: kwaa1 zoeng1, english: exaggerated }
    - { hanzi: 規矩, jyutping: kwai1 geoi2, english: rules }

- symbol: w
  hint: Like the w in "wet".
  examples:
    - { hanzi: 碗, jyutping: wun2, english: bowl }
    - { hanzi: 雲, jyutping: wan4, english: cloud }
    - { hanzi: 黃色, jyutping: wong4 sik1, english: yellow }

- symbol: z
  hint: Like the ds in "kids", with no puff of air.
  examples:
    - { hanzi: 早, jyutping: zou2, english: early }
    - { hanzi: 字, jyutping: zi6, english: written character }
    - { hanzi: 中文, jyutping: zung1 man2, english: Chinese }

- symbol: c
  hint: Like the ts in "cats", with a strong puff of air.
  examples:
    - { hanzi: 茶, jyutping: caa4, english: tea }
    - { hanzi: 七, jyutping: cat1, english: seven }
    - { hanzi: 菜, jyutping: coi3, english: vegetables }

- symbol: s
  hint: Like the s in "see".
  examples:
    - { hanzi: 水, jyutping: seoi2, english: water }
    - { hanzi: 書, jyutping: syu1, english: book }
    - { hanzi: 十, jyutping: sap6, english: ten }

- symbol: j
  hint: Like the y in "yes", never the j in "jam".
  examples:
    - { hanzi: 有, jyutping: jau5, english: to have }
    - { hanzi: 一, jyutping: jat1, english: one }
    - { hanzi: 熱, jyutping: jit6, english: hot }
