- id: article-going-for-yum-cha
  title: 去 飲茶
  english: Going for yum cha
  level: 1
  topic: food
  note: 飲茶 is literally "drink tea", but it means a whole meal of tea and dim sum.
  segments:
    - words: 香港 人 好 鍾意 飲茶 。
      english: Hong Kong people love going for yum cha.
    - words: 飲茶 唔 係 淨係 飲 杯 茶 ， 仲 要 食 點心 。
      english: "It isn't just a cup of tea: you eat dim sum too."
    - words: 星期日 ， 好多 人 會 同 屋企人 一齊 去 。
      english: On Sundays many people go with their families.
    - words: 人 多 嘅 時候 ， 要 喺 門口 等 位[wai2] 。
      english: When it's busy, you wait at the door for a table.
    - words: 你 一 坐低 ， 就 會 有 人 問 你 飲 咩 茶 。
      english: As soon as you sit down, someone asks which tea you'd like.
    - words: 食 之前 ， 好多 人 會 用 熱 茶 洗 下[haa5] 啲 杯 同 碗 。
      english: Before eating, many people rinse their cups and bowls in hot tea.
    - words: 點心 好 細 份 ， 所以 可以 叫 好多 樣[joeng6] ， 大家 分 嚟 食 。
      english: Dim sum portions are small, so you can order lots of things to share.
    - words: 自己 飲 之前 ， 記得 幫 隔籬 嘅 人 加 茶 。
      english: Remember to top up your neighbour's tea before you drink your own.
    - words: 人哋 幫 你 加 茶 ， 你 可以 用 手指 敲 下[haa5] 張 枱 ， 意思 係 「 唔該 」 。
      english: When someone pours for you, you can tap the table with your fingers to say thank you.
    - words: 冇 水 嘅話 ， 打開 茶壺 個 蓋 ， 就 會 有 人 嚟 加 水 。
      english: If the pot runs dry, leave the lid open and someone will come and refill it.
    - words: 飲茶 唔使 趕 ， 最 緊要 係 大家 坐 埋 一齊 傾偈 。
      english: There's no hurry at yum cha. What matters most is sitting together and talking.

- id: article-two-ways-to-say-thank-you
  title: 唔該 定 多謝 ？
  english: Two ways to say thank you
  level: 1
  topic: language
  note: Use 唔該 for a service and 多謝 for a gift or a compliment. Adding 晒 makes either one warmer.
  segments:
    - words: 廣東話 有 「 唔該 」 ， 又 有 「 多謝 」 ， 有 咩 分別 呢[ne1] ？
      english: Cantonese has both m4 goi1 and do1 ze6. What's the difference?
    - words: 人哋 幫 你 做 少少 嘢 ， 你 就 講 「 唔該 」 。
      english: When someone does a little thing for you, you say m4 goi1.
    - words: 譬如 有 人 幫 你 開 門 ， 或者 拎 杯 水 畀 你 。
      english: Someone opens a door for you, say, or brings you a glass of water.
    - words: 人哋 送 禮物 畀 你 ， 你 就 要 講 「 多謝 」 。
      english: When someone gives you a present, you need do1 ze6.
    - words: 朋友 請[ceng2] 你 食飯 ， 或者 話[waa6] 你 靚 ， 都 係 講 「 多謝 」 。
      english: It's also do1 ze6 when a friend buys you dinner or says you look nice.
    - words: 買 嘢 嗰陣 ， 兩 句 都 會 聽 到[dou2] 。
      english: When you go shopping, you'll hear both.
    - words: 老闆 收 你 錢 ， 佢 會 講 「 多謝 」 。
      english: The shopkeeper takes your money and says do1 ze6.
    - words: 佢 將 啲 嘢 交 畀 你 ， 你 就 講 「 唔該 」 。
      english: They hand you your things, and you say m4 goi1.
    - words: 想 叫 人 過嚟 ， 或者 想 人 行[haang4] 開 少少 ， 都 可以 講 「 唔該 」 。
      english: You can also say m4 goi1 to call someone over or ask them to step aside.
    - words: 如果 人哋 幫 咗 你 好多 ， 就 講 「 唔該 晒 」 。
      english: If someone has helped you a lot, say m4 goi1 saai3.
    - words: 講 錯 咗 都 唔緊要 ， 點 都 好 過 唔 出聲 。
      english: It doesn't matter if you pick the wrong one. It's always better than saying nothing.
