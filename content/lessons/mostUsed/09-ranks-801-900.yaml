- id: word-syut3waa6
  title: 說話
  level: 3
  examples:
    - words: 我 仲 記得 你 嗰 句 說話 。
      english: I still remember what you said.
- id: word-fong3hok6
  title: 放學
  level: 3
  examples:
    - words: 我 三 點 要 去 接 個 仔 放學 。
      english: I have to pick my son up from school at three.
- id: word-deoi1
  title: 堆
  level: 3
  examples:
    - words: 仲有 一 大 堆 衫 未 洗 。
      english: There's still a big pile of washing to do.
- id: word-bat1jip6
  title: 畢業
  level: 3
  examples:
    - words: 你 畢業 之後 想 做 咩 呀[aa3] ？
      english: What do you want to do after you graduate?
- id: word-ji5hau6
  title: 以後
  level: 3
  examples:
    - words: 以後 有 咩 事 就 搵 我 啦 。
      english: From now on, come to me if you need anything.
- id: word-joek3
  title: 約
  level: 3
  examples:
    - words: 我哋 約 幾 點 好 呀[aa3] ？
      english: What time shall we meet?
- id: word-sai3mui2
  title: 細妹
  level: 1
  examples:
    - words: 我 細妹 細 我 三 年 。
      english: My sister's three years younger than me.
- id: word-hou6
  title: 號
  level: 1
  examples:
    - words: 今日 幾多 號 呀[aa3] ？
      english: What's the date today?
- id: word-lou5gung1
  title: 老公
  level: 1
  examples:
    - words: 我 老公 係 香港人 。
      english: My husband's from Hong Kong.
- id: word-sau2-classifier
  title: 首
  level: 3
  examples:
    - words: 呢[ni1] 首 歌 係 邊個 唱 㗎 ？
      english: Who sings this song?
- id: word-lai5mat6
  title: 禮物
  level: 3
  examples:
    - words: 送 咩 禮物 畀 佢 好 呢[ne1] ？
      english: What present should I get her?
- id: word-san4
  title: 神
  level: 3
  examples:
    - words: 你 信 唔 信 有 神 㗎 ？
      english: Do you believe there's a god?
- id: word-gui6
  title: 攰
  level: 1
  examples:
    - words: 我 攰 到[dou3] 唔 想 郁 。
      english: I'm too tired to move.
- id: word-dong1si4
  title: 當時
  level: 3
  examples:
    - words: 當時 我 唔 喺 香港 。
      english: I wasn't in Hong Kong at the time.
- id: word-juk6
  title: 肉
  level: 1
  examples:
    - words: 我 唔 食 肉 嘅 。
      english: I don't eat meat.
- id: word-je4je2
  title: 爺爺
  level: 1
  examples:
    - words: 我 爺爺 朝早 鍾意 去 飲茶 。
      english: My grandpa likes going for dim sum in the morning.
- id: word-sau2sin1
  title: 首先
  level: 3
  examples:
    - words: 首先 ， 多謝 大家 今日 過嚟 。
      english: First of all, thank you all for coming today.
- id: word-gwaan1jyu1
  title: 關於
  level: 3
  examples:
    - words: 呢[ni1] 本 書 係 關於 香港 嘅 。
      english: This book is about Hong Kong.
- id: word-sing1kei4
  title: 星期
  level: 1
  examples:
    - words: 我 一 個 星期 返 五 日 工 。
      english: I work five days a week.
- id: word-jat1bun3
  title: 一半
  level: 3
  examples:
    - words: 我哋 一 人 一半 啦 。
      english: Let's go halves.
- id: word-haa6ci3
  title: 下次
  level: 1
  examples:
    - words: 下次 再 嚟 玩 呀[aa3] 。
      english: Come and see us again.
- id: word-jat6zi2
  title: 日子
  level: 3
  examples:
    - words: 今日 係 你 嘅 大 日子 吖嘛 。
      english: It's your big day, after all.
- id: word-sou3hok6
  title: 數學
  level: 3
  examples:
    - words: 我 數學 好 差 。
      english: I'm terrible at maths.
- id: word-jau4-swim
  title: 游
  level: 3
  examples:
    - words: 唔好 游 得 太 遠 呀[aa3] 。
      english: Don't swim out too far.
- id: word-co5dai1
  title: 坐低
  level: 3
  examples:
    - words: 坐低 慢慢 講 。
      english: Sit down and tell me all about it.
- id: word-bat1
  title: 筆
  level: 1
  examples:
    - words: 呢[ni1] 支 筆 寫 唔 到[dou2] 。
      english: This pen doesn't work.
- id: word-syu1-lose
  title: 輸
  level: 3
  examples:
    - words: 邊個 輸 就 邊個 洗 牌[paai2] 。
      english: Whoever loses shuffles the cards.
- id: word-zung1gaan1
  title: 中間
  level: 3
  examples:
    - words: 企 喺 中間 嗰個 係 我 。
      english: The one standing in the middle is me.
- id: word-daan6gou1
  title: 蛋糕
  level: 1
  examples:
    - words: 我 訂 咗 個 生日 蛋糕 。
      english: I've ordered a birthday cake.
- id: word-ceot1meng2
  title: 出名
  level: 3
  examples:
    - words: 呢[ni1] 間 嘅 奶茶 好 出名 。
      english: This place is famous for its milk tea.
- id: word-hau2hot3
  title: 口渴
  level: 1
  examples:
    - words: 好 口渴 ， 有冇 水 呀[aa3] ？
      english: I'm so thirsty. Is there any water?
- id: word-lou5dau6
  title: 老豆
  level: 3
  examples:
    - words: 我 老豆 下年 退休 。
      english: My dad retires next year.
- id: word-ning4jyun2
  title: 寧願
  level: 3
  examples:
    - words: 我 寧願 行路 都 唔 想 迫 巴士 。
      english: I'd rather walk than squeeze onto a bus.
- id: word-faan4
  title: 煩
  level: 3
  examples:
    - words: 唔好 煩 我 啦 。
      english: Stop bothering me.
- id: word-teoi1
  title: 推
  level: 3
  examples:
    - words: 大 力 啲 推 就 開 到[dou2] 㗎 喇 。
      english: Push harder and it'll open.
- id: word-laan6
  title: 爛
  level: 3
  examples:
    - words: 我 打 爛 咗 隻 杯 。
      english: I've broken a glass.
- id: word-sek3
  title: 錫
  level: 3
  examples:
    - words: 婆婆 最 錫 我 。
      english: Grandma dotes on me.
- id: word-dak1dou2
  title: 得到
  level: 3
  examples:
    - words: 佢 終於 得到 呢個 機會 。
      english: She's finally been given the chance.
- id: word-gei2noi6
  title: 幾耐
  level: 1
  examples:
    - words: 仲 要 等 幾耐 呀[aa3] ？
      english: How much longer do we have to wait?
- id: word-faat3
  title: 發
  level: 3
  examples:
    - words: 學校 發 咗 封 信 畀 家長 。
      english: The school has sent a letter out to parents.
- id: word-baak6sik1
  title: 白色
  level: 1
  examples:
    - words: 我 想 要 白色 嗰 件 。
      english: I'd like the white one.
- id: word-coeng1
  title: 窗
  level: 3
  examples:
    - words: 開 個 窗 好 唔 好 呀[aa3] ？
      english: Shall we open a window?
- id: word-dai6si4
  title: 第時
  level: 3
  examples:
    - words: 第時 有 機會 再 見 啦 。
      english: I hope we get to meet again some day.
- id: word-cin4min6
  title: 前面
  level: 1
  examples:
    - words: 前面 有落 ， 唔該 ！
      english: Stop just ahead, please!
- id: word-nei1
  title: 匿
  level: 3
  examples:
    - words: 隻 貓 匿 埋 咗 。
      english: The cat's gone into hiding.
- id: word-dung1tin1
  title: 冬天
  level: 1
  examples:
    - words: 香港 冬天 凍 唔 凍 㗎 ？
      english: Does it get cold in Hong Kong in winter?
- id: word-cai3
  title: 砌
  level: 3
  examples:
    - words: 呢[ni1] 張 枱 係 我 自己 砌 嘅 。
      english: I put this table together myself.
- id: word-tau1
  title: 偷
  level: 3
  examples:
    - words: 我 架 單車 畀 人 偷 咗 。
      english: My bike's been stolen.
- id: word-zi2jau5
  title: 只有
  level: 3
  examples:
    - words: 呢[ni1] 件 事 只有 你 同 我 知 。
      english: Only you and I know about this.
- id: word-zang1
  title: 憎
  level: 3
  examples:
    - words: 我 最 憎 等 人 。
      english: I hate being kept waiting.
- id: word-sing4si5
  title: 城市
  level: 3
  examples:
    - words: 你 最 鍾意 邊個 城市 呀[aa3] ？
      english: Which city do you like best?
- id: word-maan6-slow
  title: 慢
  level: 1
  examples:
    - words: 我 隻 錶 慢 咗 五 分鐘 。
      english: My watch is five minutes slow.
- id: word-dou3si4
  title: 到時
  level: 3
  examples:
    - words: 好 ， 到時 見 ！
      english: OK, see you then!
- id: word-fu6gan6
  title: 附近
  level: 1
  examples:
    - words: 我 喺 附近 住 。
      english: I live nearby.
- id: word-ji1jyun2
  title: 醫院
  level: 1
  examples:
    - words: 唔該 車 我 去 醫院 。
      english: Please drive me to the hospital.
- id: word-naai5caa4
  title: 奶茶
  level: 1
  examples:
    - words: 熱 奶茶 少甜 ， 唔該 。
      english: A hot milk tea with less sugar, please.
- id: word-ngan4hong4
  title: 銀行
  level: 1
  examples:
    - words: 銀行 星期六 開 唔 開 㗎 ？
      english: Is the bank open on Saturdays?
- id: word-kaau3
  title: 靠
  level: 3
  examples:
    - words: 今次 靠 晒 你 喇 。
      english: We're all counting on you this time.
- id: word-ji5zai2
  title: 耳仔
  level: 3
  examples:
    - words: 搭 飛機 嗰陣 我 對 耳仔 好 痛 。
      english: My ears really hurt when I fly.
- id: word-naam4jan2
  title: 男人
  level: 1
  examples:
    - words: 門口 嗰個 男人 係 邊個 呀[aa3] ？
      english: Who's that man at the door?
- id: word-saa1taan1
  title: 沙灘
  level: 3
  examples:
    - words: 呢個 沙灘 好 乾淨 。
      english: This beach is very clean.
- id: word-wan1syu1
  title: 溫書
  level: 3
  examples:
    - words: 我 今晚 要 留 喺 屋企 溫書 。
      english: I have to stay in and revise tonight.
- id: word-ngaa4
  title: 牙
  level: 3
  examples:
    - words: 我 有 隻 牙 好 痛 。
      english: One of my teeth really hurts.
- id: word-hou2mei6
  title: 好味
  level: 1
  examples:
    - words: 你 煮 嘅 麵 真係 好味 。
      english: Your noodles are really tasty.
- id: word-haa6tin1
  title: 夏天
  level: 1
  examples:
    - words: 香港 夏天 又 熱 又 濕 。
      english: Summer in Hong Kong is hot and humid.
- id: word-hou2siu3
  title: 好笑
  level: 3
  examples:
    - words: 有 咩 咁[gam3] 好笑 呀[aa3] ？
      english: What's so funny?
- id: word-sing4wai4
  title: 成為
  level: 3
  examples:
    - words: 佢 希望 成為 一 個 好 醫生 。
      english: She hopes to become a good doctor.
- id: word-ho2m4ho2ji5
  title: 可唔可以
  level: 1
  examples:
    - words: 可唔可以 寫 畀 我 睇 呀[aa3] ？
      english: Could you write it down for me?
- id: word-zing6-quiet
  title: 靜
  level: 3
  examples:
    - words: 唔該 大家 靜 啲 。
      english: Quiet, please, everyone.
- id: word-dei6haa2
  title: 地下
  level: 3
  examples:
    - words: 地下 好 濕 ， 小心 啲 行[haang4] 。
      english: The floor's wet, so watch your step.
- id: word-baan6
  title: 扮
  level: 3
  examples:
    - words: 唔好 扮 唔 知 啦 。
      english: Don't pretend you don't know.
- id: word-dang3
  title: 櫈
  level: 1
  examples:
    - words: 唔該 加 多 張 櫈 。
      english: Could we have another chair, please?
- id: word-fu3
  title: 褲
  level: 1
  examples:
    - words: 呢[ni1] 條 褲 有冇 黑色 呀[aa3] ？
      english: Do these trousers come in black?
- id: word-paai4-licence
  title: 牌
  level: 3
  examples:
    - words: 我 啱啱 考 到[dou2] 牌 。
      english: I've just passed my driving test.
- id: word-zip3sau6
  title: 接受
  level: 3
  examples:
    - words: 呢個 價錢 我 可以 接受 。
      english: I can accept that price.
- id: word-cit3
  title: 切
  level: 3
  examples:
    - words: 可以 切 蛋糕 喇 。
      english: It's time to cut the cake.
- id: word-zi1gaan1
  title: 之間
  level: 3
  examples:
    - words: 朋友 之間 唔使 咁[gam3] 客氣 。
      english: There's no need to be so polite between friends.
- id: word-jyut6lai4jyut6
  title: 越嚟越
  level: 3
  examples:
    - words: 你 啲 廣東話 越嚟越 好 。
      english: Your Cantonese is getting better and better.
- id: word-leoi6ci5
  title: 類似
  level: 3
  examples:
    - words: 有冇 類似 嘅 款 呀[aa3] ？
      english: Do you have anything in a similar style?
- id: word-gwaan3
  title: 慣
  level: 3
  examples:
    - words: 我 唔 慣 咁[gam3] 早 起身 。
      english: I'm not used to getting up this early.
- id: word-jau4kei4si6
  title: 尤其是
  level: 3
  examples:
    - words: 呢度 好多 人 ， 尤其是 星期六 。
      english: It gets busy here, especially on Saturdays.
- id: word-caang2
  title: 橙
  level: 1
  examples:
    - words: 啲 橙 甜 唔 甜 㗎 ？
      english: Are the oranges sweet?
- id: word-nang4gau3
  title: 能夠
  level: 3
  examples:
    - words: 能夠 識 到[dou2] 大家 ， 我 好 開心 。
      english: I'm so glad I've been able to get to know you all.
- id: word-zou1
  title: 租
  level: 3
  examples:
    - words: 我 想 喺 附近 租 間 房 。
      english: I'd like to rent a room nearby.
- id: word-git3fan1
  title: 結婚
  level: 3
  examples:
    - words: 我哋 下年 結婚 。
      english: We're getting married next year.
- id: word-mou4dyun1dyun1
  title: 無端端
  level: 3
  examples:
    - words: 做咩 無端端 送 花 畀 我 呀[aa3] ？
      english: Why the flowers all of a sudden?
- id: word-sik1-colour
  title: 色
  level: 3
  examples:
    - words: 呢[ni1] 隻 色 好 襯 你 。
      english: This colour really suits you.
- id: word-ci5fu4
  title: 似乎
  level: 3
  examples:
    - words: 佢 似乎 唔 係 好 開心 。
      english: He doesn't seem very happy.
- id: word-caai2
  title: 踩
  level: 3
  examples:
    - words: 對唔住 ， 踩 親 你 。
      english: Sorry, I trod on your foot.
- id: word-daat3
  title: 笪
  level: 3
  examples:
    - words: 搵 笪 地方 坐 下[haa5] 先 啦 。
      english: Let's find somewhere to sit down.
- id: word-naam4
  title: 男
  level: 1
  examples:
    - words: 我哋 公司 得 兩 個 男 同事 。
      english: There are only two men in our office.
- id: word-lau4haa6
  title: 樓下
  level: 3
  examples:
    - words: 樓下 有 間 茶餐廳 。
      english: There's a cha chaan teng downstairs.
- id: word-aan3zau3
  title: 晏晝
  level: 1
  examples:
    - words: 我 晏晝 三 點 過嚟 。
      english: I'll come over at three in the afternoon.
- id: word-ceot1gaai1
  title: 出街
  level: 3
  examples:
    - words: 咁[gam3] 熱 ， 唔 想 出街 。
      english: It's so hot that I don't feel like going out.
- id: word-lei4hoi1
  title: 離開
  level: 3
  examples:
    - words: 我 要 離開 香港 一 排[paai2] 。
      english: I have to leave Hong Kong for a while.
- id: word-jam6ho4
  title: 任何
  level: 3
  examples:
    - words: 有 任何 問題 都 可以 問 我 。
      english: If you have any questions at all, just ask me.
- id: word-haa6min6
  title: 下面
  level: 1
  examples:
    - words: 喺 下面 簽 個 名 吖 。
      english: Please sign at the bottom.
- id: word-zou6me1
  title: 做咩
  level: 1
  examples:
    - words: 你 做咩 唔 出聲 呀[aa3] ？
      english: Why aren't you saying anything?
- id: word-zeon2
  title: 准
  level: 3
  examples:
    - words: 地鐵 入面 唔 准 食 嘢 。
      english: You're not allowed to eat on the MTR.
- id: word-gu2lai6
  title: 鼓勵
  level: 3
  examples:
    - words: 老師 成日 鼓勵 我哋 講 多 啲 。
      english: Our teacher always encourages us to speak more.
