- id: sentence-allergic-to-peanuts
  title: 我 對 花生 敏感 。
  english: I'm allergic to peanuts.
  level: 1
  topic: allergies
  note: Put your own allergen between 對 and 敏感. With a serious allergy, show the characters as well as saying them.

- id: sentence-i-cannot-eat-this
  title: 唔好意思 ， 我 唔 食 得 呢個 。
  english: Sorry, I can't eat this.
  level: 1
  topic: allergies
  note: 唔食得 means that you must not eat it. 唔食 alone can sound like a mere preference.

- id: sentence-what-is-in-this
  title: 請問 呢個 入面 有 啲 咩 呀[aa3] ？
  english: Could you tell me what's in this?
  level: 1
  topic: allergies

- id: sentence-is-there-egg-in-the-noodles
  title: 呢啲 麵 入面 有冇 蛋 㗎 ？
  english: Is there egg in these noodles?
  level: 1
  topic: allergies
  note: The thin yellow noodles served with wontons are normally made with egg and wheat.

- id: sentence-not-even-a-little
  title: 少少 都 唔 得 㗎 。
  english: Not even a tiny bit.
  level: 1
  topic: allergies
  note: Say this if you are told 得少少咋, "there's only a little".

- id: sentence-i-do-not-eat-meat-or-fish
  title: 我 唔 食 肉 ， 魚 同 雞 都 唔 食 。
  english: I don't eat meat, and that includes fish and chicken.
  level: 1
  topic: allergies
  note: 肉 alone often suggests pork, so it helps to spell out the rest.

- id: sentence-i-cannot-drink-milk
  title: 我 唔 飲 得 奶 ， 飲 咗 會 唔 舒服 。
  english: I can't drink milk. It makes me ill.
  level: 1
  topic: allergies

- id: sentence-what-meat-is-this
  title: 呢啲 係 咩 肉 嚟 㗎 ？
  english: What kind of meat is this?
  level: 1
  topic: allergies

- id: sentence-please-ask-for-me
  title: 可唔可以 幫 我 問 清楚 呀[aa3] ？
  english: Could you ask and make sure for me?
  level: 1
  topic: allergies

- id: sentence-which-can-i-eat
  title: 有 邊啲 係 我 可以 食 㗎 ？
  english: Which of these can I eat?
  level: 1
  topic: allergies

- id: sentence-son-cannot-have-prawns
  title: 我 個 仔 一 食 蝦 就 會 嘔 。
  english: My son vomits whenever he eats prawns.
  level: 1
  topic: allergies
  note: Prawn is easy to miss in wontons, siu mai, turnip cake and XO sauce.

- id: sentence-severe-nut-allergy
  title: 我 對 果仁 嚴重 敏感 ， 食 咗 可能 會 冇命 。
  english: I have a severe nut allergy. Eating them could kill me.
  level: 2
  topic: allergies
  note: 果仁 covers nuts in general, and labels often say 堅果. Name peanuts, 花生, separately if you react to them too.

- id: sentence-cooked-in-peanut-oil
  title: 你哋 係咪 用 花生油 煮 嘢食 㗎 ？
  english: Do you cook with peanut oil?
  level: 2
  topic: allergies
  note: Peanut oil is a common cooking oil in Cantonese kitchens.

- id: sentence-no-seafood-at-all
  title: 所有 海鮮 我 都 唔 食 得 ， 包括 蝦米 同 蠔油 。
  english: I can't eat any seafood, including dried shrimp and oyster sauce.
  level: 2
  topic: allergies
  note: Cooks may not think of seasonings as seafood, so name them.

- id: sentence-no-gluten
  title: 我 唔 食 得 麩質 ， 有 麵粉 或者 豉油 嘅 都 唔 得 。
  english: I can't eat gluten, so nothing with wheat flour or soy sauce.
  level: 2
  topic: allergies
  note: Not everyone knows the word 麩質, so name the foods too. Most soy sauce is brewed with wheat.

- id: sentence-leave-out-the-sesame
  title: 千祈 唔好 落 芝麻 ， 麻油 都 唔好 落 。
  english: Whatever you do, don't add any sesame or sesame oil.
  level: 2
  topic: allergies
  note: 落 is the cook's word for adding an ingredient.

- id: sentence-i-am-vegetarian
  title: 我 食齋 嘅 ， 有冇 啲 菜式 係 冇 肉 㗎 ？
  english: I'm vegetarian. Are there any dishes without meat?
  level: 2
  topic: allergies
  note: 食齋 comes from Buddhist cooking, and 食素 is the more modern word. Both are widely understood.

- id: sentence-i-am-vegan
  title: 我 食 純素 ， 蛋 、 奶 同 蜜糖 都 唔 食 。
  english: I'm vegan, so I don't eat eggs, dairy or honey either.
  level: 2
  topic: allergies

- id: sentence-is-the-stock-made-with-meat
  title: 個 湯底 係咪 用 豬骨 煲 㗎 ？
  english: Is the broth made with pork bones?
  level: 2
  topic: allergies

- id: sentence-halal-food
  title: 我 唔 食 豬肉 同 豬油 ， 附近 有冇 清真 餐廳 ？
  english: I don't eat pork or lard. Is there a halal restaurant nearby?
  level: 2
  topic: allergies

- id: sentence-sauce-on-the-side
  title: 啲 醬汁 可唔可以 另外 上[soeng5] ？
  english: Could the sauce be served separately?
  level: 2
  topic: allergies

- id: sentence-allergic-to-penicillin
  title: 醫生 ， 我 對 盤尼西林 敏感 。
  english: Doctor, I'm allergic to penicillin.
  level: 2
  topic: allergies
  note: A doctor or nurse will ask 有冇藥物敏感, "any drug allergies?".

- id: sentence-itchy-rash
  title: 我 食 完 之後 出疹 ， 周身 都 好 痕 。
  english: I came out in a rash after eating, and I'm itchy all over.
  level: 2
  topic: allergies

- id: sentence-throat-is-swelling
  title: 我 敏感 發作 ， 喉嚨 腫 咗 ， 快啲 叫 救護車 ！
  english: I'm having an allergic reaction and my throat is swollen. Call an ambulance, quickly!
  level: 2
  topic: allergies

- id: sentence-adrenaline-pen
  title: 我 個 袋[doi2] 入面 有 支 腎上腺素 針 ， 幫 我 打 落 大髀 外側 。
  english: There's an adrenaline pen in my bag. Inject it into my outer thigh.
  level: 3
  topic: allergies
  note: 腎上腺素 is a medical word, so point to the pen as you say it. Add 快啲叫救護車, "call an ambulance quickly", because the pen does not replace emergency care.

- id: sentence-use-a-clean-wok
  title: 麻煩 師傅 洗 乾淨 隻 鑊 同 砧板 先 ， 我 掂[dim3] 到[dou2] 少少 都 會 有 反應 。
  english: Please ask the chef to wash the wok and chopping board first. I react to the slightest trace.
  level: 3
  topic: allergies

- id: sentence-lactose-intolerant
  title: 我 有 乳糖不耐症 ， 杯 咖啡 可唔可以 轉[zyun3] 燕麥奶 ？
  english: I'm lactose intolerant. Could I have oat milk in the coffee instead?
  level: 3
  topic: allergies

- id: sentence-check-the-ingredients-label
  title: 為[wai6] 安全 起見 ， 我 想 睇 下[haa5] 包裝 上面 嘅 成分 標籤 。
  english: To be on the safe side, I'd like to see the ingredients label on the packet.
  level: 3
  topic: allergies
