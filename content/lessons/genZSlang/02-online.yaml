- id: gen-z-daa-kaat
  title: 打卡
  english: to take a photo at a spot and post it
  level: 1
  topic: online
  literal: to punch a time card
  note: It once meant only clocking in at work. A photogenic spot is a 打卡位.
  register: slang
  examples:
    - words: 好多 人 嚟 呢度 打卡 。
      english: Lots of people come here to get a photo for their feed.

- id: gen-z-ngaak-lai
  title: 呃like
  level: 1
  topic: online
  literal: to con likes
  note: It is light-hearted, and people happily say it of their own posts.
  register: slang
  examples:
    - words: 佢 又 用 隻 貓 啲 相 呃like 。
      english: She's fishing for likes with pictures of her cat again.

- id: gen-z-soeng-gei-sik-sin
  title: 相機食先
  level: 1
  topic: online
  literal: the camera eats first
  note: Say it to stop your friends' chopsticks until you have photographed the food.
  register: slang
  examples:
    - words: 唔好 郁 住 ， 相機食先 ！
      english: Don't touch it yet. The camera eats first!

- id: gen-z-ji-duk-bat-wui
  title: 已讀不回
  level: 1
  topic: online
  literal: already read, no reply
  note: It keeps its written Chinese form even in speech.
  register: slang
  examples:
    - words: 點解 你 成日 已讀不回 㗎 ？
      english: Why do you always leave me on read?

- id: gen-z-miu-wui
  title: 秒回
  level: 1
  topic: online
  literal: to reply in a second
  note: 秒 before a verb means "in an instant". People also say 秒覆.
  register: slang
  examples:
    - words: 我 一 問 佢 ， 佢 就 秒回 。
      english: I asked her and she replied in a flash.

- id: gen-z-kek-tau
  title: 劇透
  level: 1
  topic: online
  literal: to leak the drama
  note: Say 唔好劇透 before a friend starts on a film that you haven't seen.
  register: slang
  examples:
    - words: 我 仲未 睇 ， 唔好 劇透 呀[aa3] ！
      english: I haven't seen it yet. No spoilers!

- id: gen-z-pi-tou
  title: P圖
  level: 1
  topic: online
  literal: to Photoshop a picture
  note: It covers any retouching app. The older Cantonese word is 執相.
  register: slang
  examples:
    - words: 呢[ni1] 張 相 冇 P圖 㗎 。
      english: This photo hasn't been edited, you know.

- id: gen-z-laam-tik
  title: 藍剔
  level: 2
  topic: online
  literal: blue tick
  note: 'It comes from WhatsApp''s ticks, and works as a verb too: 佢藍剔我.'
  register: slang
  examples:
    - words: 個 訊息 藍剔 咗 兩 日 ， 佢 都 未 覆 。
      english: The message has had blue ticks for two days and he still hasn't replied.

- id: gen-z-cim-seoi
  title: 潛水
  english: to lurk; to go quiet
  level: 2
  topic: online
  literal: to dive underwater
  note: Use it of someone who reads a group chat without posting, or who drops out of sight.
  register: slang
  examples:
    - words: 你 喺 個 群組 潛水 咁[gam3] 耐 ， 出 句 聲 啦 。
      english: You've been lurking in the group for ages. Say something!

- id: gen-z-sai-baan
  title: 洗版
  level: 2
  topic: online
  literal: to wash the board
  note: Use it when one topic, or one person, fills the whole screen.
  register: slang
  examples:
    - words: 今日 啲 日落 相 洗版 喎 。
      english: My feed is nothing but sunset photos today.

- id: gen-z-ziu-pin
  title: 照騙
  level: 2
  topic: online
  literal: photo fraud
  note: It is a pun on 照片, "photograph". Use it of profiles, menus and hotel listings.
  register: slang
  examples:
    - words: 間 房 同 網上 完全 唔同 ， 根本 係 照騙 。
      english: The room's nothing like it was online. Those photos were a con.

- id: gen-z-sik-faa-sang
  title: 食花生
  english: to sit back and watch the drama
  level: 2
  topic: online
  literal: to eat peanuts
  note: It is the Hong Kong version of getting out the popcorn. The onlookers are 花生友.
  register: slang
  examples:
    - words: 佢哋 喺 網上 鬧交 ， 我 淨係 食花生 。
      english: They're having a row online and I'm just here with the popcorn.

- id: gen-z-baa-daa
  title: 巴打
  level: 2
  topic: online
  literal: from the English word "brother"
  note: Forum users address each other this way. A woman is 絲打, from "sister".
  register: slang
  examples:
    - words: 有冇 巴打 知 邊度 整 電腦 平 ？
      english: Do any of you guys know a cheap place to get a computer fixed?

- id: gen-z-laan-jan-baau
  title: 懶人包
  level: 2
  topic: online
  literal: a lazy person's pack
  note: Ask for one when a story has grown too long to follow.
  register: slang
  examples:
    - words: 件 事 太 複雜 ， 有冇 懶人包 ？
      english: This is all too complicated. Is there a short version?

- id: gen-z-hak-lik-si
  title: 黑歷史
  level: 2
  topic: online
  literal: black history
  note: Use it of old photos, posts and haircuts that you wish would vanish.
  register: slang
  examples:
    - words: 中學 啲 相 全部 都 係 我 嘅 黑歷史 。
      english: All my secondary school photos are best left buried.

- id: gen-z-hei-dai
  title: 起底
  level: 3
  topic: online
  literal: to lift the bottom
  note: It can mean harmless research, but publishing someone's private details to harm them is a crime in Hong Kong.
  register: slang
  examples:
    - words: 條 片[pin2] 瘋傳 之後 ， 事主 即刻 畀 網民 起底 。
      english: Once the clip went viral, people online dug up everything about the person in it.

- id: gen-z-lei-san
  title: 利申
  level: 3
  topic: online
  literal: interest declared
  note: It is short for 利益申報. Put it before or after an opinion to say where you stand.
  register: slang
  examples:
    - words: 呢[ni1] 間 咖啡店 值得 一 試 。 利申 ： 老闆 係 我 表哥 。
      english: 'This café is worth a try. Full disclosure: the owner''s my cousin.'

- id: gen-z-daai-tau-kwai
  title: 戴頭盔
  english: to hedge; to add a disclaimer
  level: 3
  topic: online
  literal: to put on a helmet
  note: Use it of covering yourself against criticism before you give an opinion.
  register: slang
  examples:
    - words: 我 戴頭盔 先 ， 以下 純粹 係 個人 意見 。
      english: 'Let me cover myself first: what follows is purely my own opinion.'

- id: gen-z-wui-daai
  title: 回帶
  level: 3
  topic: online
  literal: to rewind the tape
  note: It is the standard retort to someone who shares something that everybody saw long ago.
  register: slang
  examples:
    - words: 呢[ni1] 單 係 三 年 前 嘅 新聞 ， 唔好 再 回帶 啦 。
      english: That story is three years old. Stop dredging it up.
