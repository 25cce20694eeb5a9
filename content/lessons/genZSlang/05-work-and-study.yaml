- id: gen-z-nou-sai
  title: 腦細
  level: 1
  topic: work and study
  literal: small brain
  note: It is a pun on 老細, "boss", since many people pronounce n as l. Keep it out of work emails.
  register: slang
  examples:
    - words: 腦細 又 叫 我 星期六 返工 。
      english: My genius of a boss wants me in on Saturday again.

- id: gen-z-teoi
  title: 頹
  level: 1
  topic: work and study
  literal: decayed
  note: Use it of a mood, an outfit or a piece of work. Before a verb it means doing the bare minimum.
  register: slang
  examples:
    - words: 我 今日 好 頹 ， 乜 都 唔 想 做 。
      english: I feel so flat today. I don't want to do a thing.

- id: gen-z-baan-gung
  title: 扮工
  level: 2
  topic: work and study
  literal: to fake work
  note: It sounds exactly like 辦公, "to do office work", so the office becomes the 扮工室.
  register: slang
  examples:
    - words: 星期五 下晝 個個 都 喺度 扮工 。
      english: On Friday afternoons everyone's just looking busy.

- id: gen-z-tong-ping
  title: 躺平
  level: 2
  topic: work and study
  literal: to lie flat
  note: It came from the mainland internet, and means giving up on ambition and doing only enough to get by.
  register: slang
  examples:
    - words: 點 努力 都 買 唔 起 樓 ， 不如 躺平 。
      english: However hard I work I can't afford a flat, so I may as well stop trying.

- id: gen-z-se-cuk
  title: 社畜
  level: 2
  topic: work and study
  literal: company livestock
  note: It was borrowed from Japanese. Say it of yourself, not of someone else.
  register: slang
  examples:
    - words: 做 社畜 嘅 ， 放假 都 要 覆 電郵 。
      english: We wage slaves answer emails even on holiday.

- id: gen-z-lo-ci
  title: 裸辭
  level: 2
  topic: work and study
  literal: to resign naked
  note: Friends say it with a mixture of worry and admiration.
  register: slang
  examples:
    - words: 佢 裸辭 之後 去 咗 歐洲 三 個 月 。
      english: She quit with nothing lined up and spent three months in Europe.

- id: gen-z-teoi-faan
  title: 頹飯
  level: 2
  topic: work and study
  literal: dispirited rice
  note: Students use it, half fondly, of the cheapest plate on campus.
  register: slang
  examples:
    - words: 月尾 冇 錢 ， 日日 喺 飯堂 食 頹飯 。
      english: I'm broke at the end of the month, so it's sad canteen rice every day.

- id: gen-z-soeng-zong
  title: 上莊
  level: 3
  topic: work and study
  literal: to take the dealer's seat
  note: It is a rite of passage at university. Your fellow committee members are your 莊員.
  register: slang
  examples:
    - words: 上莊 雖然 犧牲 咗 成績 ， 但係 識 到[dou2] 一 班 好 朋友 。
      english: Being on the committee cost me my grades, but I made a great group of friends.

- id: gen-z-tin-dei-tong
  title: 天地堂
  level: 3
  topic: work and study
  literal: heaven-and-earth lessons
  note: Students use it of a timetable with one early class, one late class and hours to kill between.
  register: slang
  examples:
    - words: 今個 學期 有 兩 日 天地堂 ， 中間 要 等 成[seng4] 六 個 鐘 。
      english: This term I've two days with a class at each end and six hours of hanging about between.

- id: gen-z-baau-gon
  title: 爆肝
  level: 3
  topic: work and study
  literal: to burst the liver
  note: Lack of sleep is traditionally said to harm the liver. Use it of work, study or gaming.
  register: slang
  examples:
    - words: 為咗 趕 畢業 論文 ， 我 連續 爆肝 三 晚 。
      english: I pulled three brutal all-nighters in a row to finish my dissertation.
