- id: story-two-cups-of-milk-tea
  title: 兩 杯 奶茶
  english: Two cups of milk tea
  level: 1
  note: 日日 and 次次 double a word to mean "every". 原來 introduces something that you have only just found out.
  segments:
    - words: 我 喺 一 間 茶餐廳 做嘢 。
      english: I work in a cha chaan teng.
    - words: 有 個 伯伯 ， 日日 三 點 都 會 嚟 。
      english: There's an old man who comes in at three every day.
    - words: 佢 次次 都 一 個 人 坐 ， 但係 叫 兩 杯 奶茶 。
      english: He always sits alone, but he orders two cups of milk tea.
    - words: 佢 飲 完 一 杯 就 走 ， 另外 嗰 杯 郁 都 唔 郁 。
      english: He drinks one and leaves, without even touching the other.
    - words: 有 一 日 我 問 佢 ： 「 伯伯 ， 你 等 緊 人 呀[aa4] ？ 」
      english: One day I asked him, "Are you waiting for someone?"
    - words: 佢 話[waa6] ： 「 嗰 杯 係 我 老婆 嘅 。 」
      english: He said, "That one's my wife's."
    - words: 「 佢 舊年 走 咗 ， 以前 佢 最 鍾意 你哋 啲 奶茶 。 」
      english: "\"She passed away last year. She used to love your milk tea.\""
    - words: 我 聽 完 ， 唔 知 講 咩 好 。
      english: I didn't know what to say.
    - words: 有 個 星期六 ， 出面 落雨 ， 舖頭 好多 人 。
      english: One Saturday it was raining, and the place was packed.
    - words: 一 個 婆婆 搵 唔 到[dou2] 位[wai2] ， 就 坐 咗 喺 伯伯 隔籬 。
      english: An old lady couldn't find a seat, so she sat down next to him.
    - words: 佢 以為 杯 奶茶 係 佢 嘅 ， 拎 起 就 飲 。
      english: Thinking the tea was hers, she picked it up and drank.
    - words: 我 想 出聲 ， 但係 已經 太 遲 。
      english: I went to say something, but it was too late.
    - words: 婆婆 仲 話[waa6] ： 「 嘩 ， 咁[gam3] 甜 㗎 ！ 」
      english: And then she said, "Ooh, that's far too sweet!"
    - words: 伯伯 望 住 佢 好耐 ， 突然 笑 咗 出嚟 。
      english: The old man looked at her for a long time, then suddenly laughed.
    - words: 「 我 同 我 老婆 講 咗 四 十 年 ， 佢 都 唔 信 。 」
      english: "\"I told my wife that for forty years, and she never believed me.\""
    - words: 嗰 日 ， 佢哋 兩 個 傾 到[dou3] 六 點 先 走 。
      english: That day the two of them talked until six.
    - words: 而家 伯伯 仲 係 日日 叫 兩 杯 奶茶 。
      english: The old man still orders two cups of milk tea every day.
    - words: 不過 有 一 杯 要 少 甜 ， 而且 兩 杯 都 飲 晒 。
      english: But one is with less sugar, and both get finished.

- id: story-the-wrong-number
  title: 打 錯 電話
  english: The wrong number
  level: 1
  note: 錯 after a verb means doing it wrongly, so 打錯 is to dial the wrong number. Parents call a son 阿仔.
  segments:
    - words: 我 啱啱 嚟 香港 嗰陣 ， 一 個 朋友 都 冇 。
      english: When I first came to Hong Kong, I didn't have a single friend.
    - words: 有 一 晚 ， 有 個 婆婆 打電話 畀 我 。
      english: One evening an old lady rang me.
    - words: 佢 問 ： 「 阿 仔 ， 食 咗 飯 未 呀[aa3] ？ 」
      english: She asked, "Have you eaten yet, son?"
    - words: 我 話[waa6] ： 「 唔好意思 ， 你 打 錯 喇 。 」
      english: I said, "Sorry, you've got the wrong number."
    - words: 第二 個 禮拜 ， 佢 又 打 嚟 。
      english: The next week she rang again.
    - words: 「 天氣 凍 喇 ， 記得 着[zoek3] 多 件 衫 呀[aa3] 。 」
      english: "\"It's turning cold. Remember to put on an extra layer.\""
    - words: 嗰 日 我 病 咗 ， 好 想 有 人 同 我 講嘢 。
      english: I was ill that day, and I badly wanted someone to talk to.
    - words: 所以 我 淨係 答 咗 一 句 ： 「 知道 喇 。 」
      english: So all I said was, "I will."
    - words: 之後 ， 佢 每 個 星期日 都 打 畀 我 。
      english: After that she rang me every Sunday.
    - words: 佢 教 我 煮 魚 ， 又 叫 我 唔好 咁[gam3] 夜 瞓 。
      english: She taught me to cook fish and told me not to stay up so late.
    - words: 我 好 開心 ， 但係 又 覺得 自己 呃 緊 佢 。
      english: I was happy, but I also felt I was deceiving her.
    - words: 過 咗 半 年 ， 我 終於 同 佢 講 ： 「 對唔住 ， 其實 我 唔 係 你 個 仔 。 」
      english: After six months I finally told her, "I'm sorry. I'm not really your son."
    - words: 佢 笑 住 話[waa6] ： 「 我 梗係 知 啦 ， 你 啲 廣東話 咁[gam3] 差 。 」
      english: She laughed. "Of course I know. Your Cantonese is terrible."
    - words: 「 咁[gam2] 你 點解 仲 打 嚟 呀[aa3] ？ 」
      english: "\"Then why do you keep ringing?\""
    - words: 「 我 個 仔 好 忙 ， 成日 唔 聽 電話 ， 你 就 次次 都 聽 。 」
      english: "\"My son's very busy and hardly ever picks up. You answer every time.\""
    - words: 我 好耐 都 講 唔 到[dou2] 嘢 。
      english: For a long while I couldn't speak.
    - words: 跟住 佢 問 ： 「 聽日 得唔得閒 呀[aa3] ？ 我 買 咗 條 魚 ， 一 個 人 食 唔 晒 。 」
      english: Then she asked, "Are you free tomorrow? I've bought a fish, and it's too much for one."
    - words: 而家 有 人 問 我 喺 香港 有冇 屋企人 ， 我 會 話[waa6] 有 。
      english: These days, when people ask if I have family in Hong Kong, I say yes.
