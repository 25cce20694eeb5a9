- id: word-tin1hung1
  title: 天空
  level: 2
  examples:
    - words: 落 完 雨 ， 個 天空 特別 藍 。
      english: The sky is especially blue after the rain.
- id: word-zin2
  title: 剪
  level: 2
  examples:
    - words: 我 想 剪 短 少少 。
      english: I'd like it cut a little shorter.
- id: word-bat1ting4
  title: 不停
  level: 2
  examples:
    - words: 隔籬 隻 狗 不停 咁[gam2] 吠 。
      english: The dog next door barks non-stop.
- id: word-bei2-than
  title: 比
  level: 2
  examples:
    - words: 今日 比 尋日 凍 。
      english: It's colder today than yesterday.
- id: word-ceot1min6
  title: 出面
  level: 1
  examples:
    - words: 我 喺 出面 等 你 。
      english: I'll wait for you outside.
- id: word-gei1wui6
  title: 機會
  level: 2
  examples:
    - words: 我 好 少 有 機會 講 廣東話 。
      english: I rarely get the chance to speak Cantonese.
- id: word-gam1nin2
  title: 今年
  level: 1
  examples:
    - words: 今年 夏天 特別 熱 。
      english: It's especially hot this summer.
- id: word-mui5jat6
  title: 每日
  level: 1
  examples:
    - words: 我 每日 學 十 個 字 。
      english: I learn ten characters a day.
- id: word-dyun2
  title: 短
  level: 2
  examples:
    - words: 條 褲 短 咗 少少 。
      english: The trousers are a bit too short.
- id: word-siu2sam1
  title: 小心
  level: 1
  examples:
    - words: 小心 睇 路 呀[aa3] 。
      english: Mind where you're going.
- id: word-wai6
  title: 為[wai6]
  level: 2
  examples:
    - words: 我 都 係 為[wai6] 你 好 啫 。
      english: I only want what's best for you.
- id: word-seon3sam1
  title: 信心
  level: 2
  examples:
    - words: 我 對 你 有 信心 。
      english: I've got faith in you.
- id: word-soeng2-photo
  title: 相
  level: 2
  examples:
    - words: 呢[ni1] 張 相 喺 邊度 影 㗎 ？
      english: Where was this photo taken?
- id: word-zeoi3gan6
  title: 最近
  level: 2
  examples:
    - words: 你 最近 忙 唔 忙 呀[aa3] ？
      english: Have you been busy lately?
- id: word-hoi2
  title: 海
  level: 2
  examples:
    - words: 我哋 搭船 過 海 啦 。
      english: Let's take the ferry across the harbour.
- id: word-tin1
  title: 天
  level: 2
  examples:
    - words: 個 天 好 黑 ， 就嚟 落雨 喇 。
      english: The sky's so dark. It's about to rain.
- id: word-joeng2
  title: 樣[joeng2]
  level: 2
  examples:
    - words: 你 個 樣[joeng2] 一啲 都 冇 變 。
      english: You haven't changed a bit.
- id: word-jing1man2
  title: 英文
  level: 1
  examples:
    - words: 有冇 英文 餐牌 呀[aa3] ？
      english: Do you have an English menu?
- id: word-hou2noi6
  title: 好耐
  level: 1
  examples:
    - words: 你 係咪 等 咗 好耐 呀[aa3] ？
      english: Have you been waiting long?
- id: word-faan2ji4
  title: 反而
  level: 2
  examples:
    - words: 搭 的士 反而 仲 慢 。
      english: It's actually slower by taxi.
- id: word-baai2
  title: 擺
  level: 2
  examples:
    - words: 啲 嘢 擺 喺 邊 好 呀[aa3] ？
      english: Where shall I put these things?
- id: word-gau2-dog
  title: 狗
  level: 1
  examples:
    - words: 你 隻 狗 叫 咩 名 呀[aa3] ？
      english: What's your dog called?
- id: word-nap1
  title: 粒
  level: 2
  examples:
    - words: 食 粒 糖[tong2] 吖 。
      english: Have a sweet.
- id: word-gau3ging2
  title: 究竟
  level: 2
  examples:
    - words: 你 究竟 想 點 呀[aa3] ？
      english: What exactly do you want?
- id: word-fong1faat3
  title: 方法
  level: 2
  examples:
    - words: 呢個 方法 好 簡單 。
      english: This method is very simple.
- id: word-gau6-old
  title: 舊
  level: 2
  examples:
    - words: 部 電話 舊 啲 ， 但係 仲 用 得 。
      english: The phone's a bit old, but it still works.
- id: word-maa5
  title: 馬
  level: 2
  examples:
    - words: 你 有冇 騎 過 馬 呀[aa3] ？
      english: Have you ever ridden a horse?
- id: word-jaa6
  title: 廿
  level: 1
  examples:
    - words: 我 今年 廿 五 歲 。
      english: I'm twenty-five this year.
- id: word-soeng6ci3
  title: 上次
  level: 2
  examples:
    - words: 上次 你 請[ceng2] ， 今次 到[dou3] 我 。
      english: You paid last time, so it's my turn.
- id: word-dak1haan4
  title: 得閒
  level: 1
  examples:
    - words: 得閒 飲茶 ！
      english: Let's catch up over dim sum some time!
- id: word-mun4hau2
  title: 門口
  level: 1
  examples:
    - words: 我哋 喺 門口 等 啦 。
      english: Let's meet at the entrance.
- id: word-maa1mi4
  title: 媽咪
  level: 2
  examples:
    - words: 媽咪 ， 我 肚餓 呀[aa3] 。
      english: Mummy, I'm hungry.
- id: word-saang1jat6
  title: 生日
  level: 1
  examples:
    - words: 生日 快樂 ！
      english: Happy birthday!
- id: word-aa3maa1
  title: 阿媽
  level: 2
  examples:
    - words: 阿媽 叫 我 返去 食飯 。
      english: Mum wants me home for dinner.
- id: word-ci5
  title: 似
  level: 2
  examples:
    - words: 你 似 爸爸 定 似 媽媽 呀[aa3] ？
      english: Do you take after your dad or your mum?
- id: word-gung1zai2
  title: 公仔
  level: 2
  examples:
    - words: 個 女[neoi2] 要 攬 住 公仔 先 肯 瞓 。
      english: My daughter won't sleep unless she's cuddling her soft toy.
- id: word-zi2-paper
  title: 紙
  level: 2
  examples:
    - words: 畀 張 紙 我 吖 。
      english: Pass me a piece of paper, will you?
- id: word-daai6seng1
  title: 大聲
  level: 2
  examples:
    - words: 可唔可以 大聲 啲 呀[aa3] ？
      english: Could you speak up?
- id: word-haau2si5
  title: 考試
  level: 2
  examples:
    - words: 我 下[haa6] 個 星期 考試 。
      english: I've got exams next week.
- id: word-hau6
  title: 後
  level: 2
  examples:
    - words: 十 分鐘 後 見 。
      english: See you in ten minutes.
- id: word-baan6faat3
  title: 辦法
  level: 2
  examples:
    - words: 我哋 一齊 諗 辦法 啦 。
      english: Let's work something out together.
- id: word-jan4gung1
  title: 人工
  level: 2
  examples:
    - words: 份 工 人工 高 唔 高 呀[aa3] ？
      english: Does the job pay well?
- id: word-tung4si6
  title: 同事
  level: 1
  examples:
    - words: 我 啲 同事 好 好人 。
      english: My colleagues are really nice.
- id: word-ding6hai6
  title: 定係
  level: 1
  examples:
    - words: 喺度 食 定係 拎走 呀[aa3] ？
      english: Eat in or take away?
- id: word-gung1zok3
  title: 工作
  level: 2
  examples:
    - words: 祝 你 工作 順利 。
      english: I hope work goes well for you.
- id: word-gwaa3-particle
  title: 啩
  level: 2
  examples:
    - words: 吓 ？ 唔 係 啩 ？
      english: What? Surely not!
- id: word-so2jau5
  title: 所有
  level: 2
  examples:
    - words: 所有 嘢 都 準備 好 喇 。
      english: Everything's ready.
- id: word-kan5
  title: 近
  level: 1
  examples:
    - words: 我 屋企 好 近 地鐵 站 。
      english: I live very near the MTR station.
- id: word-sang1wut6
  title: 生活
  level: 2
  examples:
    - words: 你 慣 唔 慣 香港 嘅 生活 呀[aa3] ？
      english: Have you got used to life in Hong Kong?
- id: word-kyut3ding6
  title: 決定
  level: 2
  examples:
    - words: 你 決定 咗 未 呀[aa3] ？
      english: Have you decided yet?
- id: word-hang2ding6
  title: 肯定
  level: 2
  examples:
    - words: 你 肯定 係 呢[ni1] 條 路 ？
      english: Are you sure it's this way?
- id: word-gaau2siu3
  title: 搞笑
  level: 2
  examples:
    - words: 佢 講嘢 好 搞笑 。
      english: He says the funniest things.
- id: word-faai3di1
  title: 快啲
  level: 1
  examples:
    - words: 快啲 啦 ， 架 車 就嚟 開 喇 ！
      english: Hurry up, the bus is about to leave!
- id: word-dip6
  title: 碟
  level: 2
  examples:
    - words: 叫 多 碟 菜 吖 。
      english: Let's order another plate of greens.
- id: word-go1
  title: 歌
  level: 2
  examples:
    - words: 你 鍾意 聽 咩 歌 呀[aa3] ？
      english: What sort of music do you like?
- id: word-taai3joeng4
  title: 太陽
  level: 2
  examples:
    - words: 太陽 出 咗 嚟 喇 。
      english: The sun's come out.
- id: word-ci4
  title: 遲
  level: 2
  examples:
    - words: 班 機 遲 咗 兩 個 鐘 。
      english: The flight was two hours late.
- id: word-jyut6-the-more
  title: 越
  level: 2
  examples:
    - words: 越 快 越 好 。
      english: The sooner the better.
- id: word-gam1ci3
  title: 今次
  level: 2
  examples:
    - words: 今次 我 會 小心 啲 。
      english: I'll be more careful this time.
- id: word-lai6jyu4
  title: 例如
  level: 2
  examples:
    - words: 我 鍾意 食 甜 嘢 ， 例如 蛋糕 。
      english: I like sweet things, such as cake.
- id: word-ci2zung1
  title: 始終
  level: 2
  examples:
    - words: 始終 都 係 屋企 最 舒服 。
      english: There's no place like home, after all.
- id: word-wai6zo2
  title: 為咗
  level: 2
  examples:
    - words: 為咗 健康 ， 我 日日 行路 返工 。
      english: I walk to work every day for my health.
- id: word-can1
  title: 親
  level: 2
  examples:
    - words: 小心 ， 唔好 跌 親 。
      english: Careful you don't fall and hurt yourself.
- id: word-lou5
  title: 老
  level: 2
  examples:
    - words: 隻 狗 老 喇 ， 行[haang4] 得 好 慢 。
      english: The dog's old now and walks very slowly.
- id: word-coeng3go1
  title: 唱歌
  level: 2
  examples:
    - words: 佢 唱歌 好 好聽 。
      english: She sings beautifully.
- id: word-kei4gwaai3
  title: 奇怪
  level: 2
  examples:
    - words: 奇怪 ， 條 鎖匙 去 咗 邊 呢[ne1] ？
      english: That's odd. Where has the key gone?
- id: word-ging2jin4
  title: 竟然
  level: 2
  examples:
    - words: 佢 竟然 唔記得 我 生日 ！
      english: He actually forgot my birthday!
- id: word-din6si6
  title: 電視
  level: 1
  examples:
    - words: 部 電視 太 大聲 喇 。
      english: The TV's too loud.
- id: word-zeon2bei6
  title: 準備
  level: 2
  examples:
    - words: 準備 好 未 呀[aa3] ？
      english: Are you ready?
- id: word-cou4
  title: 嘈
  level: 2
  examples:
    - words: 呢度 太 嘈 ， 出去 講 啦 。
      english: It's too noisy here. Let's talk outside.
- id: word-mai5
  title: 咪[mai5]
  level: 2
  examples:
    - words: 咪[mai5] 玩 啦 ！
      english: Stop messing about!
- id: word-dai6
  title: 第
  level: 1
  examples:
    - words: 我 第 三 次 嚟 香港 喇 。
      english: This is my third visit to Hong Kong.
- id: word-gwo3heoi3
  title: 過去
  level: 2
  examples:
    - words: 我哋 過去 睇 下[haa5] 。
      english: Let's go over and have a look.
- id: word-soeng1seon3
  title: 相信
  level: 2
  examples:
    - words: 我 相信 你 做 得 到[dou2] 。
      english: I believe you can do it.
- id: word-jat1zik6
  title: 一直
  level: 2
  examples:
    - words: 我 一直 都 想 學 揸車 。
      english: I've always wanted to learn to drive.
- id: word-pui4
  title: 陪
  level: 2
  examples:
    - words: 我 陪 你 去 啦 。
      english: I'll go with you.
- id: word-dai2-good-value
  title: 抵
  level: 2
  examples:
    - words: 三 十 蚊 一 個 餐 ， 好 抵 呀[aa3] 。
      english: Thirty dollars for a set meal is a bargain.
- id: word-syu1fuk6
  title: 舒服
  level: 1
  examples:
    - words: 我 有啲 唔 舒服 。
      english: I'm not feeling very well.
- id: word-so4
  title: 傻
  level: 2
  examples:
    - words: 唔好 傻 啦 ， 梗係 我 畀 。
      english: Don't be silly. Of course I'm paying.
- id: word-faan1heoi3
  title: 返去
  level: 2
  examples:
    - words: 夜 喇 ， 我 要 返去 喇 。
      english: It's late. I'd better be getting back.
- id: word-jat1bin1
  title: 一邊
  level: 2
  examples:
    - words: 佢 一邊 食飯 一邊 睇 電話 。
      english: He looks at his phone while he eats.
- id: word-cong4
  title: 床
  level: 2
  examples:
    - words: 呢[ni1] 張 床 好 舒服 。
      english: This bed's very comfortable.
- id: word-gaai3siu6
  title: 介紹
  level: 2
  examples:
    - words: 有 咩 好 介紹 呀[aa3] ？
      english: What do you recommend?
- id: word-zan1
  title: 真
  level: 2
  examples:
    - words: 真 定 假 呀[aa3] ？
      english: Are you serious?
- id: word-doi2
  title: 袋[doi2]
  level: 1
  examples:
    - words: 要 唔 要 袋[doi2] 呀[aa3] ？
      english: Do you need a bag?
- id: word-ziu1zou2
  title: 朝早
  level: 1
  examples:
    - words: 我 朝早 通常 飲 咖啡 。
      english: I usually have coffee in the morning.
- id: word-jiu1kau4
  title: 要求
  level: 2
  examples:
    - words: 我 老細 要求 好 高 。
      english: My boss is very demanding.
- id: word-gong2zan1
  title: 講真
  level: 2
  examples:
    - words: 講真 ， 我 唔 係 好 想 去 。
      english: To be honest, I don't really want to go.
- id: word-cing1co2
  title: 清楚
  level: 2
  examples:
    - words: 我 聽 得 唔 係 好 清楚 。
      english: I didn't quite catch that.
- id: word-faa1
  title: 花
  level: 2
  examples:
    - words: 啲 花 好 香 。
      english: The flowers smell lovely.
- id: word-gung1fo3
  title: 功課
  level: 2
  examples:
    - words: 做 完 功課 未 呀[aa3] ？
      english: Have you finished your homework?
- id: word-lou6
  title: 路
  level: 1
  examples:
    - words: 我 唔 識 路 。
      english: I don't know the way.
- id: word-bou3zi2
  title: 報紙
  level: 2
  examples:
    - words: 爺爺 日日 都 睇 報紙 。
      english: Grandpa reads the paper every day.
- id: word-goi2
  title: 改
  level: 2
  examples:
    - words: 可唔可以 改 時間 呀[aa3] ？
      english: Can we change the time?
- id: word-dyun6
  title: 段
  level: 2
  examples:
    - words: 呢[ni1] 段 路 成日 塞車 。
      english: This stretch of road is always jammed.
- id: word-hau2
  title: 口
  level: 2
  examples:
    - words: 我 個 口 好 乾 。
      english: My mouth's very dry.
- id: word-gok3
  title: 覺
  level: 2
  examples:
    - words: 有 咩 唔同 ？ 我 唔 覺 喎 。
      english: What's different? I can't say I've noticed.
- id: word-saan1-hill
  title: 山
  level: 2
  examples:
    - words: 香港 其實 有 好多 山 。
      english: Hong Kong actually has a lot of hills.
- id: word-sing1
  title: 升
  level: 2
  examples:
    - words: 下[haa6] 個 星期 氣溫 會 升 到[dou3] 三 十 度 。
      english: The temperature will rise to thirty degrees next week.
- id: word-faat3gok3
  title: 發覺
  level: 2
  examples:
    - words: 落 咗 車 我 先 發覺 唔見 咗 把 遮 。
      english: I didn't realise I'd lost my umbrella until I got off.
