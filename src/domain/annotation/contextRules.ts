/** Gives a word a reading when the text on each side that the rule names matches its pattern. */
type ContextRule = {
  jyutping: string;
  /** Regular expression for the end of the preceding text, in traditional characters. */
  after?: string;
  /** Regular expression for the start of the following text, in traditional characters. */
  before?: string;
  /** Set when the character stands for another one. */
  headword?: string;
};

/** Punctuation, a space or an emoji. */
const BOUNDARY = String.raw`[^\u3005-\u3007\u3400-\u9fff\u{20000}-\u{3ffff}\w]`;
const CLAUSE_START = `(^|${BOUNDARY})`;
const PARTICLE = "[呀啊喇啦㗎嘅呢囉喎咩吖咋啫嘛]";
const CLAUSE_END = `${PARTICLE}*($|${BOUNDARY})`;
const QUESTION = "[？?]";
const NUMERAL = "[0-9一二兩三四五六七八九十廿卅百千萬幾半]";
const DETERMINER = `(${NUMERAL}|[呢嗰邊每成各這那某])`;
const NOUN_MARKER = "[個啲嘅的]";
const PRONOUN = "[我你妳佢]哋?";
const ASPECT = "[咗緊住過完晒返埋吓下]";
const AUXILIARY = "(唔|會|要|想|去|識|可以|鍾意|開始)";
const REDUPLICATION = "(..?)\\1";
const CLASSIFIER = "[個日晚朝年世班間條隻本張碗杯架件塊堆座餐疊排把支部份盒袋箱]";
const PERIOD = "(一?個(月|星期|禮拜|週末|學期|世紀)|星期|禮拜|半)";
const COMMON_VERB = "[講話問答叫喊笑做諗睇望聽讀寫食飲行走跑打用搞落]";
const ADJECTIVE =
  "([多少好大細耐快慢早夜遲遠近貴平靚高矮長短難易啱熱凍叻忙攰]|奇怪|犀利|緊要|麻煩|方便|開心|得閒)";
/** Verbs of perceiving and obtaining, after which 到 marks success. */
const ATTAINMENT_VERB =
  "([見睇望聽聞搵揾諗估收買攞拎捉執借賺贏考學做幫遇撞碰摸掂搭儲認查影救釣識慳揀]|體會|感覺|感受|留意|察覺|發現|解決)";
/** Words that start a description of degree, as in 睇到好攰. */
const DEGREE = "(好(?!多|似)|咁(?!多)|瞓|喊|攰|入神|最後|而家|依家|一半)";

const ZOEK_RULES: ContextRule[] = [
  { jyutping: "zoek6", headword: "着", after: "([瞓睡開點燒撻搵估用犯]|[瞓開點][唔得]|[用犯]唔)" },
  { jyutping: "zoek6", headword: "着", after: "[看望說笑哭帶拿坐站走跟等抱想聽唱活愛穿]" },
  { jyutping: "zoek3", headword: "着" },
];

/** The first rule that matches applies. A word that none matches keeps its default reading. */
export const CONTEXT_RULES: Record<string, ContextRule[]> = {
  // Success (見到, 做唔到) against arrival and degree (去到, 熱到).
  到: [
    { jyutping: "dou2", after: "[唔得]" },
    { jyutping: "dou2", after: ATTAINMENT_VERB, before: `(?!${DEGREE})` },
    { jyutping: "dou2", after: "(可以|能夠)[^去嚟返]" },
    { jyutping: "dou3" },
  ],
  // "Tenths" against "very".
  十分之: [{ jyutping: "sap6 fan6 zi1", before: NUMERAL }],
  // A final particle against "this".
  呢: [{ jyutping: "ne1", before: CLAUSE_END }, { jyutping: "ni1" }],
  // "Like this" and "in that case" against "so", which precedes an adjective.
  咁: [
    { jyutping: "gam3", before: ADJECTIVE },
    { jyutping: "gam3", after: "^", before: "$" },
    { jyutping: "gam2", before: `${CLAUSE_END}|${PRONOUN}|[就都又咪嘅先點]|${COMMON_VERB}` },
    { jyutping: "gam2", after: `${REDUPLICATION}|[哋聲]|不[停斷]|猛|${CLAUSE_START}|好(?!似)..` },
    { jyutping: "gam3" },
  ],
  // A position ("on", "under", "last", "next") against a movement or a brief action.
  上: [
    { jyutping: "soeng5", before: "[咗嚟去到得唔返]" },
    { jyutping: "soeng6", before: `${PERIOD}|一?[年次集代屆餐]` },
    { jyutping: "soeng6", after: `[喺在最][^咗緊，。]{0,4}|[手身街山船枱牆樹面]|世界|歷史|社會` },
    { jyutping: "soeng6", before: "[嘅的有]" },
    { jyutping: "soeng5" },
  ],
  下: [
    {
      jyutping: "haa6",
      before: `${PERIOD}|一[次站位班代步]|個站|[嘅的]`,
    },
    { jyutping: "haa6", after: `${CLAUSE_START}|${PRONOUN}|[樹山橋最向]|情況` },
    { jyutping: "haa5" },
  ],
  吓: [
    { jyutping: "haa2", after: CLAUSE_START },
    { jyutping: "haa5", headword: "下" },
  ],
  // A questioning particle against a possessive or an assertion.
  嘅: [{ jyutping: "ge2", before: QUESTION }],
  // "Don't" starts a command; "then obviously" follows a condition.
  咪: [
    { jyutping: "mai1", after: "[支個]", before: CLAUSE_END },
    { jyutping: "mai6", before: "[係就]|[^，。！？]*囉" },
    { jyutping: "mai5", after: `${CLAUSE_START}(你哋?)?|千祈` },
    { jyutping: "mai6" },
  ],
  // "Whole" precedes a quantity; "become" follows a verb.
  成: [
    { jyutping: "sing4", after: `${NUMERAL}|[變整砌切分組換造寫譯當]` },
    { jyutping: "seng4", before: `${NUMERAL}|${CLASSIFIER}|[身頭手地屋村區]` },
    { jyutping: "sing4" },
  ],
  // "When" starts a clause; "treat as" follows a subject.
  當: [{ jyutping: "dong1", after: `${CLAUSE_START}|[但每而正]` }, { jyutping: "dong3" }],
  // "Please" starts a request; "invite" follows a subject.
  請: [
    { jyutping: "ceng2", before: `${ASPECT}|唔[起到請]` },
    { jyutping: "cing2", after: `${CLAUSE_START}|各位|大家|乘客` },
    { jyutping: "ceng2" },
  ],
  // A result or a continuing state against "wear".
  着: ZOEK_RULES,
  著: ZOEK_RULES,
  // Simplified text writes the classifier 隻 as 只, which otherwise means "only".
  只: [{ jyutping: "zek3", headword: "隻", after: DETERMINER }],
  // A noun against the verb, adjective or classifier that it comes from.
  話: [{ jyutping: "waa2", after: "[句啲講]|[咩乜]嘢?", before: CLAUSE_END }, { jyutping: "waa6" }],
  會: [{ jyutping: "wui2", after: `開(${ASPECT}|個)` }],
  畫: [{ jyutping: "waa2", after: `[幅張]|${NOUN_MARKER}` }, { jyutping: "waak6" }],
  數: [
    { jyutping: "sou3", after: `[條筆盤錯]|[計入找]${ASPECT}?|${NOUN_MARKER}` },
    { jyutping: "sou2" },
  ],
  樣: [{ jyutping: "joeng6", after: `${DETERMINER}|[有多]` }, { jyutping: "joeng2" }],
  袋: [
    { jyutping: "doi6", after: DETERMINER },
    { jyutping: "doi6", before: ASPECT },
    { jyutping: "doi2" },
  ],
  盒: [{ jyutping: "hap6", after: `${DETERMINER}|${ASPECT}|[買有]` }, { jyutping: "hap2" }],
  碟: [{ jyutping: "dip2", after: `[隻張]|${NOUN_MARKER}` }],
  頂: [
    { jyutping: "deng2", after: `${DETERMINER}|[個最]` },
    { jyutping: "deng2", before: ".{0,3}帽" },
    { jyutping: "ding2" },
  ],
  隊: [{ jyutping: "deoi2", after: `條|排${ASPECT}` }],
  片: [{ jyutping: "pin3", after: DETERMINER }, { jyutping: "pin2" }],
  被: [{ jyutping: "pei5", after: "[張冚]" }],
  名: [{ jyutping: "ming4", after: NUMERAL }],
  面: [{ jyutping: "min2", after: "[冇畀俾]" }],
  // The object of a separable verb: 瞓咗覺, 放三日假, 考完試.
  覺: [
    { jyutping: "gaau3", after: "[瞓睡].{0,5}" },
    { jyutping: "gaau3", before: "好?瞓" },
  ],
  假: [{ jyutping: "gaa3", after: "[放請].{0,4}|日" }],
  試: [{ jyutping: "si5", after: `考.{0,3}|個` }],
  // A verb against a classifier, an adjective or a position.
  種: [
    { jyutping: "zung2", after: `${DETERMINER}|[有多]` },
    { jyutping: "zung3", after: `${AUXILIARY}|${PRONOUN}|度` },
    { jyutping: "zung3", before: `${ASPECT}|[花菜樹出]` },
  ],
  中: [
    { jyutping: "zung3", before: "[咗過晒]" },
    { jyutping: "zung3", after: "[估打射撞抽猜揀睇講踢]唔?" },
  ],
  掂: [{ jyutping: "dim3", before: "[到下吓住過]" }],
  醒: [{ jyutping: "sing2", after: "[好咁幾夠]" }],
  度: [
    { jyutping: "dok6", before: "[咗下]" },
    { jyutping: "dou2", after: `${NUMERAL}([蚊歲點]|個[字鐘月]|分鐘)` },
  ],
  亂: [{ jyutping: "lyun2", before: `咁|${COMMON_VERB}` }],
  // The suffix of 傻傻哋 against the plural.
  哋: [{ jyutping: "dei2", after: REDUPLICATION }],
  // Unrelated or literary senses.
  正: [
    { jyutping: "zing3", after: "點" },
    { jyutping: "zing3", before: "[想係是喺]|打算|準備|因為" },
    { jyutping: "zeng3" },
  ],
  行: [{ jyutping: "hong4", after: `第${NUMERAL}|[呢嗰每]一?` }, { jyutping: "haang4" }],
  糖: [{ jyutping: "tong4", after: "[加落少走羹克]啲?" }, { jyutping: "tong2" }],
  女: [
    { jyutping: "neoi2", after: `${NOUN_MARKER}|[阿乖叻大細生]` },
    { jyutping: "neoi2", before: CLAUSE_END },
    { jyutping: "neoi5" },
  ],
  零: [
    { jyutping: "leng4", after: "[十廿百千萬個點]", before: `(?!${NUMERAL})` },
    { jyutping: "ling4" },
  ],
  長: [{ jyutping: "coeng4" }],
  重: [{ jyutping: "zung6", headword: "仲", before: "[有未要係喺]" }, { jyutping: "cung5" }],
  為: [{ jyutping: "wai4", after: "[稱視變改分選譽列]|以.{1,4}" }, { jyutping: "wai6" }],
  太: [{ jyutping: "taai2", after: "[陳李張黃何林王梁劉吳]" }],
  朝: [{ jyutping: "ziu1", after: `${DETERMINER}|[由今聽]` }],
};
