- id: phrase-waan2-dak1-hoi1-sam1-di1
  title: 玩 得 開心 啲
  english: have a good time
  level: 1
  keyChar: 心
  literal: play more happily
  note: Say it to someone who is off to a party or on holiday.

- id: phrase-m4-hoi1-sam1
  title: 唔 開心
  english: unhappy; upset
  level: 1
  keyChar: 心
  examples:
    - words: 你 做咩 唔 開心 呀[aa3] ？
      english: Why are you upset?

- id: phrase-bei2-sam1-gei1
  title: 畀心機
  level: 2
  keyChar: 心
  literal: to give it thought
  note: It is the usual encouragement for study or work.
  examples:
    - words: 畀心機 練習 ， 你 一定 得 嘅 。
      english: Keep practising. You're sure to get there.

- id: phrase-sam1-gap1
  title: 心急
  level: 2
  keyChar: 心
  literal: an urgent heart
  examples:
    - words: 唔好 咁[gam3] 心急 ， 就嚟 到[dou3] 你 喇 。
      english: Don't be so impatient. It's nearly your turn.

- id: phrase-sam1-seoi2
  title: 心水
  level: 2
  keyChar: 心
  literal: heart water
  examples:
    - words: 睇 咗 咁[gam3] 多 款 ， 有冇 心水 呀[aa3] ？
      english: Now that you've seen all those styles, has any taken your fancy?

- id: phrase-sam1-tung3
  title: 心痛
  level: 2
  keyChar: 心
  note: Use it for seeing someone you love suffer, or for parting with a lot of money.

- id: phrase-sam1-ziu3
  title: 心照
  english: to understand without a word being said
  level: 3
  keyChar: 心
  literal: hearts shine on each other
  examples:
    - words: 咁[gam3] 多 年 朋友 ， 大家 心照 啦 。
      english: We've been friends for so long that it goes without saying.

- id: phrase-sam1-daai6-sam1-sai3
  title: 心大心細
  level: 3
  keyChar: 心
  literal: heart big, heart small
  examples:
    - words: 兩 間 公司 都 請[ceng2] 我 ， 搞 到[dou3] 我 心大心細 。
      english: Both firms have offered me a job, and I'm in two minds.

- id: phrase-sai2-sau2
  title: 洗手
  level: 1
  keyChar: 手

- id: phrase-bong1-sau2
  title: 幫手
  english: to lend a hand
  level: 1
  keyChar: 手
  examples:
    - words: 使唔使 幫手 呀[aa3] ？
      english: Do you need a hand?

- id: phrase-to1-sau2
  title: 拖手
  level: 2
  keyChar: 手
  literal: to tow hands
  examples:
    - words: 佢哋 八 十 歲 ， 出街 仲 會 拖手 。
      english: They're eighty and still hold hands when they go out.

- id: phrase-seon6-sau2
  title: 順手
  english: while you are at it
  level: 2
  keyChar: 手
  literal: with the hand
  examples:
    - words: 你 出去 嗰陣 順手 閂門 吖 。
      english: Close the door on your way out, would you?

- id: phrase-ji6-sau2
  title: 二手
  level: 2
  keyChar: 手

- id: phrase-sau2-gan2
  title: 手緊
  level: 2
  keyChar: 手
  literal: tight-handed
  note: It does not mean stingy.
  examples:
    - words: 我 呢排 有啲 手緊 ， 下次 先 去 啦 。
      english: I'm a bit short at the moment. I'll go next time.

- id: phrase-sau2-ting4-hau2-ting4
  title: 手停口停
  level: 3
  keyChar: 手
  literal: when the hands stop, the mouth stops
  examples:
    - words: 做 散工 手停口停 ， 病 咗 都 唔 敢 請假 。
      english: Casual workers don't eat unless they work, so they daren't take a day off even when they're ill.

- id: phrase-sau2-baan2-hai6-juk6-sau2-bui3-jau6-hai6-juk6
  title: 手板 係 肉 ， 手背 又 係 肉
  english: to care equally for both sides
  level: 3
  keyChar: 手
  literal: the palm is flesh, and so is the back of the hand
  examples:
    - words: 兩 個 都 係 我 個 仔 ， 手板 係 肉 ， 手背 又 係 肉 。
      english: They're both my sons. How could I take sides?

- id: phrase-hoi1-hau2
  title: 開口
  level: 1
  keyChar: 口
  examples:
    - words: 學 廣東話 最 緊要 肯 開口 。
      english: The main thing in learning Cantonese is being willing to speak.

- id: phrase-hai2-mun4-hau2-dang2
  title: 喺 門口 等
  english: to wait at the entrance
  level: 1
  keyChar: 口
  examples:
    - words: 我 喺 門口 等 你 。
      english: I'll wait for you at the entrance.

- id: phrase-mou5-wai6-hau2
  title: 冇 胃口
  english: to have no appetite
  level: 2
  keyChar: 口
  examples:
    - words: 天氣 太 熱 ， 我 冇 胃口 。
      english: It's too hot. I've got no appetite.

- id: phrase-ngaam1-hau2-mei6
  title: 啱 口味
  english: to be to one's taste
  level: 2
  keyChar: 口
  examples:
    - words: 啲 餸 啱 唔 啱 口味 呀[aa3] ？
      english: Is the food to your liking?

- id: phrase-daai3-hau2-zaau3
  title: 戴 口罩
  english: to wear a face mask
  level: 2
  keyChar: 口

- id: phrase-hau2-han4
  title: 口痕
  level: 2
  keyChar: 口
  literal: an itchy mouth
  examples:
    - words: 我 唔 肚餓 ， 口痕 想 食 啲 嘢 啫 。
      english: I'm not hungry. I just fancy something to nibble.

- id: phrase-hau2-bat1-deoi3-sam1
  title: 口不對心
  level: 3
  keyChar: 口
  literal: the mouth does not match the heart
  examples:
    - words: 明明 掛住 人 又 話[waa6] 冇 ， 口不對心 。
      english: You obviously miss her but say you don't. You don't mean a word of it.

- id: phrase-hau2-seoi2-do1-gwo3-caa4
  title: 口水 多 過 茶
  english: to talk far too much
  level: 3
  keyChar: 口
  literal: more saliva than tea
  examples:
    - words: 個 經紀 口水 多 過 茶 ， 講 極 都 未 入 正題 。
      english: That agent could talk the hind legs off a donkey, and he still hasn't got to the point.

- id: phrase-tau4-tung3
  title: 頭痛
  english: to have a headache
  level: 1
  keyChar: 頭
  note: As in English, a problem can be a headache too.
  examples:
    - words: 我 有啲 頭痛 。
      english: I've got a bit of a headache.

- id: phrase-sai2-tau4
  title: 洗頭
  level: 1
  keyChar: 頭
  literal: to wash the head

- id: phrase-zin2-tau4-faat3
  title: 剪 頭髮
  english: to have a haircut
  level: 1
  keyChar: 頭
  examples:
    - words: 我 聽日 去 剪 頭髮 。
      english: I'm getting my hair cut tomorrow.

- id: phrase-tau4-wan4
  title: 頭暈
  level: 2
  keyChar: 頭

- id: phrase-zyun3-tau4
  title: 轉頭
  english: in a moment
  level: 2
  keyChar: 頭
  literal: to turn the head
  examples:
    - words: 我 去 買 杯 咖啡 ， 轉頭 返 。
      english: I'm going for a coffee. Back in a moment.

- id: phrase-jau4-tau4-dou3-mei5
  title: 由 頭 到[dou3] 尾
  english: from start to finish
  level: 2
  keyChar: 頭
  literal: from head to tail
  examples:
    - words: 佢 由 頭 到[dou3] 尾 都 冇 出 過 聲 。
      english: He didn't say a word from start to finish.

- id: phrase-tau4-tau4-pung3-zoek6-hak1
  title: 頭頭碰着黑
  level: 3
  keyChar: 頭
  literal: to bump into darkness at every end
  examples:
    - words: 失業 之後 又 跌 親 ， 真係 頭頭碰着黑 。
      english: First I lost my job and then I had a fall. Nothing's going right.

- id: phrase-mou5-gam3-daai6-go3-tau4-m4-hou2-daai3-gam3-daai6-deng2-mou2
  title: 冇 咁[gam3] 大 個 頭 ， 唔好 戴 咁[gam3] 大 頂[deng2] 帽
  english: don't take on more than you can handle
  level: 3
  keyChar: 頭
  literal: if your head isn't that big, don't wear such a big hat
  note: It is often a warning against borrowing or spending too much.

- id: phrase-ngaan5-fan3
  title: 眼瞓
  level: 1
  keyChar: 眼
  literal: eyes sleeping
  examples:
    - words: 我 好 眼瞓 ， 想 飲 杯 咖啡 。
      english: I'm so sleepy. I could do with a coffee.

- id: phrase-daai3-ngaan5-geng2
  title: 戴 眼鏡
  english: to wear glasses
  level: 1
  keyChar: 眼
  note: Glasses, hats and watches take 戴. Clothes and shoes take 着.

- id: phrase-zaam2-haa5-ngaan5
  title: 眨 下[haa5] 眼
  english: in the blink of an eye
  level: 2
  keyChar: 眼
  examples:
    - words: 眨 下[haa5] 眼 又 到[dou3] 聖誕 。
      english: In the blink of an eye, it's Christmas again.

- id: phrase-ngaan5-hung4
  title: 眼紅
  level: 2
  keyChar: 眼
  literal: red-eyed
  note: Envy is red in Cantonese, not green.
  examples:
    - words: 見 人 升職 ， 佢 就 眼紅 。
      english: He gets envious whenever someone's promoted.

- id: phrase-jau5-ngaan5-gwong1
  title: 有 眼光
  english: to have good taste; to have good judgement
  level: 2
  keyChar: 眼
  examples:
    - words: 揀 呢[ni1] 件 ？ 你 真係 有 眼光 。
      english: You've chosen this one? You do have good taste.

- id: phrase-hak1-ngaan5-hyun1
  title: 黑眼圈
  level: 2
  keyChar: 眼

- id: phrase-mou5-ngaan5-tai2
  title: 冇眼睇
  english: I can't bear to watch; I wash my hands of it
  level: 3
  keyChar: 眼
  literal: no eyes to look
  examples:
    - words: 你哋 鍾意 點 搞 就 點 搞 ， 我 冇眼睇 。
      english: Do it however you like. I wash my hands of it.

- id: phrase-zek3-ngaan5-hoi1-zek3-ngaan5-bai3
  title: 隻眼開隻眼閉
  level: 3
  keyChar: 眼
  literal: one eye open, one eye shut
  examples:
    - words: 只要 唔 係 太 過分 ， 管理員 都 隻眼開隻眼閉 。
      english: As long as you don't go too far, the caretaker turns a blind eye.

- id: phrase-sai2-min6
  title: 洗面
  level: 1
  keyChar: 面

- id: phrase-gin3-min6
  title: 見面
  level: 1
  keyChar: 面
  literal: to see faces
  examples:
    - words: 我哋 好 少 見面 。
      english: We don't see each other much.

- id: phrase-hai2-deoi3-min6
  title: 喺 對面
  english: opposite; across the road
  level: 1
  keyChar: 面
  examples:
    - words: 銀行 就 喺 對面 。
      english: The bank's just across the road.

- id: phrase-min6-suk6
  title: 面熟
  level: 2
  keyChar: 面
  examples:
    - words: 你 好 面熟 ， 我哋 係咪 見 過 ？
      english: You look familiar. Have we met?

- id: phrase-bei2-min2
  title: 畀面
  english: to show respect; to do someone the honour
  level: 2
  keyChar: 面
  literal: to give face
  note: When 面 means dignity, its tone rises.
  examples:
    - words: 老闆 請[ceng2] 食飯 ， 點 都 要 畀面 啦 。
      english: The boss is treating us to dinner, so it's only polite to go.

- id: phrase-mou5-min2
  title: 冇面
  level: 2
  keyChar: 面
  examples:
    - words: 當眾 畀 人 鬧 ， 好 冇面 。
      english: It's humiliating to be told off in public.

- id: phrase-faan2-min2
  title: 反面
  level: 3
  keyChar: 面
  literal: to turn the face over
  note: Read faan2 min6, it means the reverse side.
  examples:
    - words: 佢哋 兩 兄弟 為咗 層 樓 反面 。
      english: The two brothers fell out over a flat.

- id: phrase-min6-mung2-sam1-zeng1
  title: 面懵心精
  level: 3
  keyChar: 面
  literal: a dim face and a shrewd heart
  examples:
    - words: 咪[mai5] 睇 佢 唔 出聲 ， 其實 佢 面懵心精 。
      english: Don't be fooled by his silence. He's sharper than he looks.

- id: phrase-goek3-tung3
  title: 腳 痛
  english: sore feet; a sore leg
  level: 1
  keyChar: 腳
  note: 腳 covers both the foot and the leg.
  examples:
    - words: 行[haang4] 咗 一 日 ， 我 腳 痛 呀[aa3] 。
      english: I've been walking all day and my feet hurt.

- id: phrase-jat1-deoi3-goek3
  title: 一 對 腳
  english: a pair of feet
  level: 1
  keyChar: 腳
  note: One foot is 一隻腳.

- id: phrase-nau2-can1-goek3
  title: 扭 親 腳
  english: to twist an ankle
  level: 2
  keyChar: 腳
  examples:
    - words: 我 落 樓梯 嗰陣 扭 親 腳 。
      english: I twisted my ankle going downstairs.

- id: phrase-faai3-sau2-faai3-goek3
  title: 快手快腳
  level: 2
  keyChar: 腳
  literal: quick hands, quick feet
  examples:
    - words: 大家 快手快腳 ， 做 完 早 啲 走 。
      english: Let's all look lively, and we can leave early.

- id: phrase-m4-gau3-goek3
  title: 唔 夠 腳
  english: to be short of players
  level: 2
  keyChar: 腳
  literal: not enough legs
  note: It is most often said of mahjong, which needs four.
  examples:
    - words: 我哋 打麻雀 唔 夠 腳 ， 你 嚟 唔 嚟 ？
      english: We're a player short for mahjong. Are you in?

- id: phrase-sau2-mong4-goek3-lyun6
  title: 手忙腳亂
  level: 2
  keyChar: 腳
  literal: busy hands, tangled feet

- id: phrase-lam4-gap1-pou5-fat6-goek3
  title: 臨急抱佛腳
  english: to cram at the last minute
  level: 3
  keyChar: 腳
  literal: to clasp the Buddha's feet in a crisis
  examples:
    - words: 平時 唔 溫書 ， 而家 先 臨急抱佛腳 。
      english: You never revise, and now you're cramming at the last minute.

- id: phrase-goek3-daap6-sat6-dei6
  title: 腳踏實地
  level: 3
  keyChar: 腳
  literal: feet planted on solid ground
  examples:
    - words: 與其 諗住 發達 ， 不如 腳踏實地 做嘢 。
      english: Rather than dreaming of riches, keep your feet on the ground and work.

- id: phrase-san1-tai2-gin6-hong1
  title: 身體 健康
  english: good health to you
  level: 1
  keyChar: 身
  note: It is the safest wish at New Year, above all for older people.
  examples:
    - words: 祝 你 身體 健康 ！
      english: I wish you good health!

- id: phrase-kei5-hei2-san1
  title: 企 起身
  english: to stand up
  level: 1
  keyChar: 身

- id: phrase-si3-san1
  title: 試身
  level: 2
  keyChar: 身
  literal: to try on the body
  examples:
    - words: 呢[ni1] 條 裙 可唔可以 試身 ？
      english: Can I try this dress on?

- id: phrase-ngaam1-san1
  title: 啱身
  english: to fit well
  level: 2
  keyChar: 身
  examples:
    - words: 件 褸 好 啱身 ， 唔使 改 。
      english: The coat fits well. It doesn't need altering.

- id: phrase-zau1-san1-tung3
  title: 周身 痛
  english: to ache all over
  level: 2
  keyChar: 身
  examples:
    - words: 尋日 行[haang4] 完 山 ， 今日 周身 痛 。
      english: I went hiking yesterday, and today I ache all over.

- id: phrase-daan1-san1
  title: 單身
  english: single; unmarried
  level: 2
  keyChar: 身

- id: phrase-gwo3-san1
  title: 過身
  level: 3
  keyChar: 身
  note: It is the considerate way to say that someone has died.
  examples:
    - words: 佢 爸爸 舊年 過身 ， 間 舖 由 佢 接手 。
      english: Her father passed away last year, and she took over the shop.

- id: phrase-zau1-san1-dou1-mou5-zoeng1-lei6
  title: 周身 刀 ， 冇 張 利
  english: jack of all trades, master of none
  level: 3
  keyChar: 身
  literal: knives all over, and not one sharp
  examples:
    - words: 我 乜 都 學 過 下[haa5] ， 可惜 周身 刀 ， 冇 張 利 。
      english: I've dabbled in everything, but I'm afraid I'm master of none.
