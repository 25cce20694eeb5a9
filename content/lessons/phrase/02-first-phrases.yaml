- id: phrase-hou2-noi6-mou5-gin3
  title: 好耐 冇 見
  english: long time no see
  level: 1
  keyChar: 好
  examples:
    - words: 好耐 冇 見 ， 你 最近 點 呀[aa3] ？
      english: Long time no see. How have you been?

- id: phrase-hou2-aa3
  title: 好 呀[aa3]
  english: yes, let's; OK
  level: 1
  keyChar: 好
  note: It is the everyday way to accept an offer or a suggestion.

- id: phrase-gei2-hou2
  title: 幾 好
  english: pretty good; fine
  level: 1
  keyChar: 好
  note: It is the usual answer when someone asks how you are.
  examples:
    - words: 我 幾 好 ， 你 呢[ne1] ？
      english: I'm fine. How about you?

- id: phrase-hou2-di1
  title: 好 啲
  english: a bit better
  level: 1
  keyChar: 好
  examples:
    - words: 你 今日 好 啲 未 呀[aa3] ？
      english: Are you feeling any better today?

- id: phrase-hou2-waa6
  title: 好話
  level: 2
  keyChar: 好
  literal: well said
  note: It is a slightly old-fashioned reply to praise or thanks, and is often said twice.

- id: phrase-hou2-sam1-nei5-laa1
  title: 好心 你 啦
  english: for goodness' sake
  level: 2
  keyChar: 好
  literal: have a good heart
  note: It opens an exasperated piece of advice.
  examples:
    - words: 好心 你 啦 ， 咁[gam3] 大個 仲 要 阿媽 叫 起身 。
      english: For goodness' sake, you're too old to need Mum to wake you up.

- id: phrase-hou2-tau4-hou2-mei5
  title: 好頭好尾
  level: 3
  keyChar: 好
  literal: good head, good tail
  examples:
    - words: 就算 辭職 ， 都 要 好頭好尾 ， 交代 清楚 先 走 。
      english: You may have resigned, but finish properly and hand everything over before you go.

- id: phrase-hou2-sam1-zoek6-leoi4-pek3
  title: 好心着雷劈
  level: 3
  keyChar: 好
  literal: a kind heart gets struck by lightning
  examples:
    - words: 我 幫 佢 執 枱 ， 佢 反而 鬧 我 ， 真係 好心着雷劈 。
      english: I tidied his desk and got told off for it. No good deed goes unpunished.

- id: phrase-m4-goi1-saai3
  title: 唔該晒
  english: thank you very much
  level: 1
  keyChar: 唔
  note: Say it for help or service. For a gift, say 多謝晒.

- id: phrase-m4-sai2-haak3-hei3
  title: 唔使 客氣
  english: you're welcome; don't mention it
  level: 1
  keyChar: 唔
  literal: no need to be polite
  note: It also invites guests to help themselves.

- id: phrase-m4-goi1-ze3-ze3
  title: 唔該 借借
  english: excuse me, may I get past?
  level: 1
  keyChar: 唔
  literal: please lend a little
  examples:
    - words: 唔該 借借 ， 我 要 落車 。
      english: Excuse me, I need to get off.

- id: phrase-m4-syu1-fuk6
  title: 唔 舒服
  english: unwell
  level: 1
  keyChar: 唔
  literal: not comfortable
  examples:
    - words: 我 有啲 唔 舒服 ， 想 返 屋企 。
      english: I'm not feeling very well. I'd like to go home.

- id: phrase-m4-gwaai3-dak1
  title: 唔怪得
  level: 2
  keyChar: 唔
  literal: it cannot be thought strange
  examples:
    - words: 原來 你 喺 香港 大 ， 唔怪得 咁[gam3] 熟 路 啦 。
      english: So you grew up in Hong Kong. No wonder you know your way around.

- id: phrase-m4-gwaan1-nei5-si6
  title: 唔 關 你 事
  english: it's not your fault; it's none of your business
  level: 2
  keyChar: 唔
  literal: it does not concern your affairs
  note: Your tone of voice decides whether it comforts or rebuffs.
  examples:
    - words: 係 我 自己 唔 小心 ， 唔 關 你 事 。
      english: I was careless. It's not your fault.

- id: phrase-m4-ging1-m4-gok3
  title: 唔經唔覺
  english: before you know it
  level: 3
  keyChar: 唔
  examples:
    - words: 唔經唔覺 ， 我 嚟 咗 香港 十 年 喇 。
      english: The time has flown. I've been in Hong Kong for ten years.

- id: phrase-m4-paa3-jat1-maan6-zeoi3-paa3-maan6-jat1
  title: 唔 怕 一 萬 ， 最 怕 萬一
  english: better safe than sorry
  level: 3
  keyChar: 唔
  literal: fear not the ten thousand, but the one in ten thousand
  examples:
    - words: 買 埋 旅遊 保險 啦 ， 唔 怕 一 萬 ， 最 怕 萬一 。
      english: Get travel insurance too. Better safe than sorry.

- id: phrase-jau5-lok6
  title: 有落
  level: 1
  keyChar: 有
  literal: there is someone getting off
  note: Name the place first, and call it out to the driver.
  examples:
    - words: 唔該 ， 前面 街口 有落 。
      english: Stop at the next corner, please.

- id: phrase-jau5-si4-gaan3
  title: 有 時間
  english: to have time
  level: 1
  keyChar: 有
  examples:
    - words: 有 時間 就 嚟 我 屋企 坐 下[haa5] 啦 。
      english: Come round to my place if you have time.

- id: phrase-jau5-hing3-ceoi3
  title: 有 興趣
  english: to be interested
  level: 1
  keyChar: 有
  note: Put 對 before the thing that interests you.
  examples:
    - words: 我 對 中文 好 有 興趣 。
      english: I'm very interested in Chinese.

- id: phrase-jau5-sam1
  title: 有心
  english: that's kind of you; thoughtful
  level: 2
  keyChar: 有
  literal: to have heart
  note: Say it when someone asks after your health or your family.
  examples:
    - words: 我 阿媽 好 返 好多 喇 ， 有心 。
      english: My mum's much better. It's kind of you to ask.

- id: phrase-jau5-mou5-gaau2-co3
  title: 有冇搞錯
  english: you must be joking
  level: 2
  keyChar: 有
  literal: has there been a mistake?
  note: It is a complaint, not a real question.
  examples:
    - words: 一 杯 咖啡 八 十 蚊 ？ 有冇搞錯 呀[aa3] ！
      english: Eighty dollars for a coffee? You must be joking!

- id: phrase-jau5-paai4
  title: 有排
  level: 2
  keyChar: 有
  examples:
    - words: 前面 仲有 三 十 張 枱 ， 有排 等 。
      english: There are thirty tables ahead of us. We're in for a long wait.

- id: phrase-jau5-tau4-jau5-min2
  title: 有頭有面
  level: 3
  keyChar: 有
  literal: to have a head and a face
  examples:
    - words: 今晚 嘅 嘉賓 全部 都 係 有頭有面 嘅 人物 。
      english: Tonight's guests are all people of standing.

- id: phrase-jau5-wun2-waa6-wun2-jau5-dip2-waa6-dip2
  title: 有 碗 話[waa6] 碗 ， 有 碟[dip2] 話[waa6] 碟[dip2]
  english: to call a spade a spade
  level: 3
  keyChar: 有
  literal: if it is a bowl, say bowl; if it is a plate, say plate
  examples:
    - words: 我 份 人 有 碗 話[waa6] 碗 ， 有 碟[dip2] 話[waa6] 碟[dip2] ， 你 唔好 介意 。
      english: I'm the sort who calls a spade a spade, so please don't take offence.

- id: phrase-mou5-man6-tai4
  title: 冇 問題
  english: no problem
  level: 1
  keyChar: 冇
  examples:
    - words: 聽日 十 點 ？ 冇 問題 。
      english: Ten o'clock tomorrow? No problem.

- id: phrase-mou5-so2-wai6
  title: 冇所謂
  english: I don't mind; it doesn't matter
  level: 1
  keyChar: 冇
  examples:
    - words: 食飯 定 食 麵 ， 我 都 冇所謂 。
      english: Rice or noodles, I don't mind.

- id: phrase-mou5-si6
  title: 冇事
  level: 1
  keyChar: 冇
  literal: no matter
  examples:
    - words: 你 冇事 吖嘛 ？
      english: Are you all right?

- id: phrase-mou5-din6
  title: 冇 電
  english: out of battery
  level: 1
  keyChar: 冇
  literal: no electricity
  examples:
    - words: 我 個 電話 就嚟 冇 電 喇 。
      english: My phone's about to die.

- id: phrase-mou5-baan6-faat3
  title: 冇 辦法
  english: it can't be helped; there's no way
  level: 2
  keyChar: 冇
  note: Among friends, people also say 冇計 mou5 gai2.

- id: phrase-mou5-dak1-ding2
  title: 冇得頂
  english: unbeatable; superb
  level: 2
  keyChar: 冇
  literal: cannot be topped
  examples:
    - words: 冬天 食 煲仔飯 ， 真係 冇得頂 。
      english: You can't beat claypot rice in winter.

- id: phrase-mou5-daai6-mou5-sai3
  title: 冇大冇細
  level: 3
  keyChar: 冇
  literal: no big, no small
  examples:
    - words: 點 可以 直接 嗌 爺爺 個 名 㗎 ？ 冇大冇細 ！
      english: How can you call Grandad by his name? Show some respect!

- id: phrase-mou5-haai4-waan2-kek6-zau2
  title: 冇鞋挽屐走
  level: 3
  keyChar: 冇
  literal: with no shoes, grab your clogs and run
  examples:
    - words: 一 聽 到[dou2] 債主 上門 ， 佢 就 冇鞋挽屐走 。
      english: The moment he heard that his creditor was at the door, he was off like a shot.

- id: phrase-dang2-jat1-zan6
  title: 等 一陣
  english: wait a moment
  level: 1
  keyChar: 一
  examples:
    - words: 唔該 等 一陣 ， 我 即刻 返嚟 。
      english: Just a moment, please. I'll be right back.

- id: phrase-dai6-jat1-ci3
  title: 第一 次
  english: the first time
  level: 1
  keyChar: 一
  examples:
    - words: 我 第一 次 嚟 香港 。
      english: It's my first time in Hong Kong.

- id: phrase-jat1-jan4-jat1-bun3
  title: 一 人 一半
  english: half each
  level: 1
  keyChar: 一
  literal: one person, one half
  examples:
    - words: 得 返 一 個 蛋撻 ， 一 人 一半 啦 。
      english: There's only one egg tart left. Let's have half each.

- id: phrase-jat1-lou6-seon6-fung1
  title: 一路順風
  level: 2
  keyChar: 一
  literal: a following wind all the way
  note: Say it when you see someone off on a long trip.

- id: phrase-jat1-mou4-jat1-joeng6
  title: 一模一樣
  english: exactly alike
  level: 2
  keyChar: 一
  literal: one mould, one look
  examples:
    - words: 你 把 聲 同 你 家姐 一模一樣 。
      english: You sound exactly like your sister.

- id: phrase-jat1-jin4-wai4-ding6
  title: 一言為定
  level: 2
  keyChar: 一
  literal: one word settles it
  examples:
    - words: 輸 咗 嗰個 請[ceng2] 食飯 ， 一言為定 ！
      english: The loser buys dinner. It's a deal!

- id: phrase-jat1-gau6-wan4
  title: 一 嚿 雲
  english: completely lost; in a muddle
  level: 3
  keyChar: 一
  literal: a lump of cloud
  examples:
    - words: 佢 解釋 咗 半 日 ， 我 仲 係 一 嚿 雲 。
      english: He spent ages explaining, and I'm still none the wiser.

- id: phrase-jat1-bou6-tung1-syu1-tai2-dou3-lou5
  title: 一 部 通書 睇 到[dou3] 老
  english: to stick to old ways whatever changes
  level: 3
  keyChar: 一
  literal: to read the same almanac all your life
  note: A new almanac comes out every year, so an old one is no guide.
  examples:
    - words: 時代 唔同 喇 ， 做 生意 唔 可以 一 部 通書 睇 到[dou3] 老 。
      english: Times have changed. You can't run a business by the same old rules for ever.

- id: phrase-do1-ze6-saai3
  title: 多謝晒
  english: thanks so much
  level: 1
  keyChar: 多
  note: Say it for a gift, a treat or a compliment. Shopkeepers say it when you pay.

- id: phrase-gei2-do1-cin2
  title: 幾多 錢
  english: how much is it?
  level: 1
  keyChar: 多
  literal: how much money
  examples:
    - words: 呢個 幾多 錢 呀[aa3] ？
      english: How much is this one?

- id: phrase-do1-di1
  title: 多 啲
  english: a bit more
  level: 1
  keyChar: 多
  note: It follows the verb.
  examples:
    - words: 食 多 啲 菜 啦 。
      english: Have some more vegetables.

- id: phrase-gong2-do1-ci3
  title: 講 多 次
  english: to say it again
  level: 1
  keyChar: 多
  literal: say one more time
  examples:
    - words: 唔該 你 講 多 次 吖 。
      english: Could you say that again, please?

- id: phrase-do1-do1-zi2-gaau3
  title: 多多指教
  level: 2
  keyChar: 多
  literal: please teach me a great deal
  note: Say it when you meet new colleagues or clients.
  examples:
    - words: 我 係 新 嚟 嘅 ， 請[cing2] 多多指教 。
      english: I'm new here. I look forward to working with you.

- id: phrase-do1-si6
  title: 多事
  english: nosy; meddling
  level: 2
  keyChar: 多
  literal: many matters
  examples:
    - words: 人哋 嘅 私事 ， 你 唔好 咁[gam3] 多事 啦 。
      english: It's their private business. Don't be so nosy.

- id: phrase-do1-dak1-nei5-m4-siu2
  title: 多得 你 唔 少
  english: thanks a bunch
  level: 3
  keyChar: 多
  literal: much is owed to you
  note: It is almost always sarcastic.
  examples:
    - words: 你 漏 咗 本 護照 ， 搞 到[dou3] 大家 上[soeng5] 唔 到[dou2] 機 ， 真係 多得 你 唔 少 。
      english: You forgot your passport and made us all miss the flight. Thanks a bunch.

- id: phrase-do1-go3-hoeng1-lou4-do1-zek3-gwai2
  title: 多 個 香爐 多 隻 鬼
  english: one more person means one more rival
  level: 3
  keyChar: 多
  literal: one more incense burner, one more ghost
  note: It is said when a newcomer will want a share or a say.
  examples:
    - words: 唔好 再 搵 人 合作 喇 ， 多 個 香爐 多 隻 鬼 。
      english: Let's not take on another partner. It'll just be one more person wanting a cut.
