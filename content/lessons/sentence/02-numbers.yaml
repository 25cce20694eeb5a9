- id: sentence-numbers-one-to-five
  title: 一 、 二 、 三 、 四 、 五 。
  english: One, two, three, four, five.
  level: 1
  topic: numbers
  note: 'Learn them as a tune: 一 and 三 are high, 二 is low, 四 is in the middle and 五 rises from low. 五 has no vowel, so hum the end of "sing".'
  examples:
    - words: 一 、 二 、 三 ， 笑 ！
      english: One, two, three, smile!
    - words: 五 、 四 、 三 、 二 、 一 ， 開始 ！
      english: Five, four, three, two, one, go!

- id: sentence-numbers-six-to-ten
  title: 六 、 七 、 八 、 九 、 十 。
  english: Six, seven, eight, nine, ten.
  level: 1
  topic: numbers
  note: 六 and 十 are low, 七 is high, 八 is in the middle and 九 rises high. All but 九 stop short, with no puff of air after the k, t or p.
  examples:
    - words: 二 、 四 、 六 、 八 、 十 。
      english: Two, four, six, eight, ten.
    - words: 一 、 三 、 五 、 七 、 九 。
      english: One, three, five, seven, nine.
    - words: 我 識 由 一 數[sou2] 到[dou3] 十 。
      english: I can count from one to ten.

- id: sentence-numbers-zero
  title: 三 、 二 、 一 、 零 ！
  english: Three, two, one, zero!
  level: 1
  topic: numbers
  note: 零 does the work of "zero", "nought", "nil" and "oh". Let it fall to the bottom of your voice.
  examples:
    - words: 而家 二 比 零 。
      english: It's two-nil at the moment.
    - words: 我 由 零 開始 學 。
      english: I'm learning from scratch.

- id: sentence-numbers-eleven-to-nineteen
  title: 十 一 、 十 二 、 十 三 。
  english: Eleven, twelve, thirteen.
  level: 1
  topic: numbers
  note: There are no new words for 11 to 19. Say 十 and then the digit, so that eleven is "ten one".
  examples:
    - words: 十 四 、 十 五 、 十 六 。
      english: Fourteen, fifteen, sixteen.
    - words: 十 七 、 十 八 、 十 九 。
      english: Seventeen, eighteen, nineteen.
    - words: 我哋 有 十 一 個 人 。
      english: There are eleven of us.

- id: sentence-numbers-tens
  title: 二 十 、 三 十 、 四 十 。
  english: Twenty, thirty, forty.
  level: 1
  topic: numbers
  note: 'A digit before 十 counts the tens, so twenty is "two ten". The order matters: 四十 is 40, but 十四 is 14.'
  examples:
    - words: 五 十 、 六 十 、 七 十 。
      english: Fifty, sixty, seventy.
    - words: 八 十 、 九 十 、 一 百 。
      english: Eighty, ninety, a hundred.
    - words: 係 十 四 定 四 十 呀[aa3] ？
      english: Is that fourteen or forty?

- id: sentence-numbers-up-to-ninety-nine
  title: 二 十 一 、 二 十 二 、 二 十 三 。
  english: Twenty-one, twenty-two, twenty-three.
  level: 1
  topic: numbers
  note: Say the tens and then the last digit, so that 21 is "two ten one". Every number up to 99 works this way.
  examples:
    - words: 一 碗 麵 四 十 五 蚊 。
      english: A bowl of noodles is forty-five dollars.
    - words: 係 六 十 七 ， 唔 係 七 十 六 。
      english: It's sixty-seven, not seventy-six.
    - words: 九 十 八 、 九 十 九 、 一 百 ！
      english: Ninety-eight, ninety-nine, a hundred!

- id: sentence-numbers-short-twenty
  title: 廿 四 、 廿 五 、 廿 六 。
  english: Twenty-four, twenty-five, twenty-six.
  level: 1
  topic: numbers
  note: In everyday speech, 二十 usually shortens to 廿 when another word follows. Twenty on its own is still 二十.
  examples:
    - words: 一 杯 奶茶 廿 二 蚊 。
      english: A cup of milk tea is twenty-two dollars.
    - words: 我 等 咗 廿 分鐘 。
      english: I waited for twenty minutes.

- id: sentence-numbers-short-thirty
  title: 卅 一 、 卅 二 、 卅 三 。
  english: Thirty-one, thirty-two, thirty-three.
  level: 1
  topic: numbers
  note: When another word follows, 三十 often runs together as 卅 saa1 aa6. The higher tens do the same in quick speech, so 四十五 can sound like sei3 aa6 ng5.
  examples:
    - words: 個 早餐 卅 八 蚊 。
      english: The breakfast is thirty-eight dollars.
    - words: 今日 卅 四 度 ， 好 熱 呀[aa3] ！
      english: It's thirty-four degrees today. It's so hot!

- id: sentence-numbers-two-words-for-two
  title: 二 號 枱 要 兩 杯 茶 。
  english: Table two wants two cups of tea.
  level: 1
  topic: numbers
  note: '二 says which one, and 兩 says how many. A longer number that ends in two keeps 二: 十二個, never 十兩個.'
  examples:
    - words: 二 樓 有 兩 間 餐廳 。
      english: There are two restaurants on the second floor.
    - words: 我 二月 嚟 ， 住 兩 個 月 。
      english: I'm coming in February and staying for two months.
    - words: 我 要 十 二 個 ， 唔 係 兩 個 。
      english: I want twelve, not two.

- id: sentence-numbers-hundreds
  title: 一 百 、 二 百 、 三 百 。
  english: One hundred, two hundred, three hundred.
  level: 1
  topic: numbers
  note: Say the hundreds and then the rest, with no "and", and with 一十 for a single ten, as in 一百一十八. For 200 you will hear both 二百 and 兩百.
  examples:
    - words: 一 年 有 三 百 六 十 五 日 。
      english: There are 365 days in a year.
    - words: 呢[ni1] 本 書 一 百 一 十 八 蚊 。
      english: This book is 118 dollars.

- id: sentence-numbers-thousands
  title: 一 千 、 兩 千 、 三 千 。
  english: One thousand, two thousand, three thousand.
  level: 1
  topic: numbers
  note: 'Go from large to small, naming each unit: 千, then 百, then 十. For 2,000, 兩千 and 二千 are both right.'
  examples:
    - words: 間 房 一 千 二 百 蚊 一 晚 。
      english: The room is 1,200 dollars a night.
    - words: 部 電腦 六 千 九 百 八 十 蚊 。
      english: The computer is 6,980 dollars.

- id: sentence-numbers-ten-thousands
  title: 一 萬 、 十 萬 、 一 百 萬 。
  english: Ten thousand, a hundred thousand, a million.
  level: 1
  topic: numbers
  note: Large numbers are counted in 萬, ten thousands, so 10,000 is never 十千. Put 萬 before the last four digits, so that 250,000 is 二十五萬.
  examples:
    - words: 佢 人工 兩 萬 五 千 蚊 一 個 月 。
      english: She earns 25,000 dollars a month.
    - words: 呢[ni1] 架 車 要 三 十 萬 。
      english: This car costs 300,000 dollars.
    - words: 嗰 層 樓 賣 六 百 萬 。
      english: That flat is selling for six million.

- id: sentence-numbers-zero-in-the-middle
  title: 一 百 零 五 蚊 。
  english: A hundred and five dollars.
  level: 1
  topic: numbers
  note: Say 零 where a number has a zero between other digits. Say it only once, even for several zeros in a row.
  examples:
    - words: 一 千 零 八 蚊 。
      english: A thousand and eight dollars.
    - words: 一 千 零 八 十 蚊 。
      english: A thousand and eighty dollars.

- id: sentence-numbers-ordinals
  title: 第一 、 第二 、 第 三 。
  english: First, second, third.
  level: 1
  topic: numbers
  note: Put 第 before any number to give its place in an order. "Second" is always 第二, which can also mean "another".
  examples:
    - words: 我哋 喺 第 四 個 站 落車 。
      english: We get off at the fourth stop.
    - words: 今次 係 我 第 五 次 嚟 。
      english: This is my fifth visit.

- id: sentence-numbers-half
  title: 我 要 半 碗 飯 。
  english: I'd like half a bowl of rice.
  level: 1
  topic: numbers
  note: 半 before a classifier is "half a", and after one it is "and a half". A half on its own is 一半.
  examples:
    - words: 要 等 半 個 鐘 。
      english: There's a half-hour wait.
    - words: 要 等 兩 個 半 鐘 。
      english: There's a wait of two and a half hours.
    - words: 本 書 我 睇 咗 一半 。
      english: I've read half of the book.

- id: sentence-numbers-phone-digits
  title: 我 電話 係 九 八 七 六 ， 五 四 三 二 。
  english: My phone number is 9876 5432.
  level: 1
  topic: numbers
  note: When you read out digits, two is always 二, and a repeated digit is said twice, with no word for "double". Years are read the same way.
  examples:
    - words: 最後 四 個 字 係 二 二 零 八 。
      english: The last four digits are double two, oh, eight.
    - words: 我 二 零 一 六 年 嚟 香港 。
      english: I came to Hong Kong in 2016.

- id: sentence-numbers-floors
  title: 我 住 十 八 樓 。
  english: I live on the eighteenth floor.
  level: 1
  topic: numbers
  note: Put the number straight before 樓, without 第. The ground floor is 地下 and 一樓 is usually the one above, but some old buildings call that 二樓.
  examples:
    - words: 唔該 幫 我 撳 廿 三 樓 。
      english: Could you press twenty-three for me, please?
    - words: 廁所 喺 地下 定 一 樓 呀[aa3] ？
      english: Is the toilet on the ground floor or the first floor?

- id: sentence-numbers-bus-routes
  title: 我 搭 一 零 一 號 巴士 。
  english: I take the number 101 bus.
  level: 1
  topic: numbers
  note: Read a three-digit route one digit at a time, and a shorter one as an ordinary number. With three digits, people often leave out 號 and 巴士.
  examples:
    - words: 十 五 號 巴士 喺 邊度 搭 呀[aa3] ？
      english: Where do I catch the number 15 bus?
    - words: 架 九 七 三 嚟 喇 ！
      english: Here comes the 973!

- id: sentence-numbers-ages
  title: 我 今年 廿 八 歲 。
  english: I'm twenty-eight years old.
  level: 1
  topic: numbers
  note: An age is a number and 歲, with no need for 係. People often add 今年, "this year".
  examples:
    - words: 我 個 女[neoi2] 兩 歲 半 。
      english: My daughter is two and a half.
    - words: 我 嫲嫲 就嚟 九 十 歲 喇 。
      english: My grandma is nearly ninety.

- id: sentence-numbers-two-or-three
  title: 買 兩 三 個 就 夠 喇 。
  english: Just buy two or three. That'll be enough.
  level: 1
  topic: numbers
  note: For a rough number, say two neighbouring digits together, with no word for "or". The smaller one comes first.
  examples:
    - words: 行[haang4] 五 六 分鐘 就 到[dou3] 。
      english: It's only five or six minutes' walk.
    - words: 搭 的士 要 七 八 十 蚊 。
      english: A taxi costs seventy or eighty dollars.

- id: sentence-numbers-ten-and-a-few
  title: 前面 有 十 幾 個 人 。
  english: There are a dozen or so people ahead.
  level: 1
  topic: numbers
  note: 幾 stands in for a digit that you don't know. So 十幾 is anything from 11 to 19, and 幾十 is several tens.
  examples:
    - words: 呢[ni1] 件 衫 幾 十 蚊 咋 。
      english: This top cost only a few dozen dollars.
    - words: 佢 四 十 幾 歲 。
      english: He's in his forties.

- id: sentence-numbers-clipped
  title: 呢[ni1] 條 褲 百 五 蚊 。
  english: These trousers are 150 dollars.
  level: 2
  topic: numbers
  note: A round number often drops its last unit, and an opening 一 can go too. So 百五 is 150, 兩千三 is 2,300 and 萬八 is 18,000.
  examples:
    - words: 張 機票 兩 千 三 。
      english: The plane ticket is 2,300 dollars.
    - words: 我 每 個 月 交 萬 八 蚊 租 。
      english: I pay 18,000 dollars a month in rent.
    - words: 係 三 百 二 ， 唔 係 三 百 零 二 。
      english: It's 320, not 302.

- id: sentence-numbers-a-bit-over
  title: 一 個 人 百 零[leng4] 蚊 。
  english: It's a hundred-odd dollars a head.
  level: 2
  topic: numbers
  note: After a round number, with no digit to follow, 零 is read leng4 and means "a bit over". For "or so", put 度 dou2 or 左右 after the whole amount.
  examples:
    - words: 佢 得 廿 零[leng4] 歲 咋 。
      english: She's only in her early twenties.
    - words: 搭 船 要 四 十 分鐘 度[dou2] 。
      english: The ferry takes forty minutes or so.

- id: sentence-numbers-cents
  title: 找 返 五 毫子 畀 你 。
  english: Here's your fifty cents change.
  level: 2
  topic: numbers
  note: Small change is counted in 毫 or 毫子, which is ten cents. So 五毫 is fifty cents, not five.
  examples:
    - words: 你 有冇 兩 毫子 呀[aa3] ？
      english: Have you got twenty cents?
    - words: 車費 加 咗 八 毫 。
      english: The fare has gone up by eighty cents.

- id: sentence-numbers-one-dollar-fifty
  title: 影印 個 半 一 張 。
  english: Photocopies are one dollar fifty a sheet.
  level: 2
  topic: numbers
  note: 'In a price with cents, 個 on its own is one dollar: 個半 is $1.50 and 個八 is $1.80. Before 鐘 or 月, 個半 is simply "one and a half".'
  examples:
    - words: 啲 雞蛋 個 八 一 隻 。
      english: The eggs are one dollar eighty each.
    - words: 我哋 排 咗 個 半 鐘 。
      english: We queued for an hour and a half.

- id: sentence-numbers-tenths
  title: 我 部 手機 得 返 兩 成[sing4] 電 。
  english: My mobile's down to twenty per cent.
  level: 2
  topic: numbers
  note: In conversation, a round percentage is often counted in 成, tenths. Add 半 for another five per cent.
  examples:
    - words: 我 聽 得 明 七 八 成[sing4] 。
      english: I can understand seventy or eighty per cent.
    - words: 業主 想 加 一 成[sing4] 半 租 。
      english: The landlord wants to put the rent up by fifteen per cent.

- id: sentence-numbers-percentages-and-fractions
  title: 租金 上升 咗 百分之 三 點 五 。
  english: Rents have risen by 3.5 per cent.
  level: 3
  topic: numbers
  note: 'A fraction names the whole first: 三分之二 is "of three parts, two". The news gives percentages the same way, but in conversation most people put the English "percent" after the number.'
  examples:
    - words: 合格率 達到 百分之 九 十 二 ， 成績 十分之 理想 。
      english: The pass rate reached 92 per cent, which is a very good result.
    - words: 超過 三 分之 二 嘅 員工 贊成 。
      english: More than two thirds of the staff are in favour.

- id: sentence-numbers-hundred-millions
  title: 呢[ni1] 項 工程 耗資 十 二 億 。
  english: This project cost 1.2 billion dollars.
  level: 3
  topic: numbers
  note: After 萬, the next new unit is 億, a hundred million. Ten million is 一千萬 and a billion is 十億.
  examples:
    - words: 今 期 頭獎 有 三 千 八 百 萬 。
      english: The jackpot for this draw is 38 million dollars.
    - words: 嗰 間 豪宅 以 兩 億 五 千 萬 成交 。
      english: That luxury home sold for 250 million dollars.
