import type { Language, MaterialType } from "@fukuro/core/records";
import type { ScoreInput } from "@fukuro/core/scores";

export type LocalizedText = Readonly<Record<Language, string>>;

export interface MaterialTemplate {
  readonly name: LocalizedText;
  readonly type: MaterialType;
  /** Its relative share of the sessions. */
  readonly weight: number;
  readonly minuteOptions: readonly number[];
  readonly notes: readonly LocalizedText[];
  /** Studied only at the start of the log. */
  readonly isArchived?: boolean;
}

export interface ScoreTemplate extends Pick<ScoreInput, "testType" | "score"> {
  readonly scoreScale?: ScoreInput["scoreScale"];
  readonly daysAgo: number;
  readonly customName?: LocalizedText;
  readonly note?: LocalizedText;
}

export const MATERIAL_TEMPLATES: readonly MaterialTemplate[] = [
  {
    name: { en: "TOEIC Word Book", ja: "TOEIC単語帳" },
    type: "textbook",
    weight: 6,
    minuteOptions: [20, 25, 30, 30, 30, 40],
    notes: [
      { en: "Words 101–200, meetings", ja: "101〜200番、会議の単語" },
      { en: "Words 201–300, shipping and orders", ja: "201〜300番、配送と注文" },
      { en: "Words 301–400, hiring", ja: "301〜400番、採用の単語" },
      { en: "Words 401–500, office verbs", ja: "401〜500番、オフィスの動詞" },
      { en: "Words 501–600, travel nouns", ja: "501〜600番、旅行の名詞" },
      { en: "Words 601–700, finance", ja: "601〜700番、経理の単語" },
      { en: "The words I keep missing", ja: "よく間違える単語" },
    ],
  },
  {
    name: { en: "Shadowing", ja: "シャドーイング" },
    type: "app",
    weight: 7,
    minuteOptions: [10, 10, 15, 15, 20],
    notes: [
      { en: "Airport announcements", ja: "空港のアナウンス" },
      { en: "Voicemail messages", ja: "留守番電話のメッセージ" },
      { en: "Weather report at full speed", ja: "天気予報を等速で" },
      { en: "Ordering at a restaurant", ja: "レストランでの注文" },
      { en: "Linking and weak forms", ja: "音のつながりと弱形" },
      { en: "A factory tour", ja: "工場見学の案内" },
    ],
  },
  {
    name: { en: "Science talks", ja: "科学トーク" },
    type: "video",
    weight: 2,
    minuteOptions: [20, 35, 45],
    notes: [
      { en: "Sleep episode, no subtitles", ja: "睡眠の回、字幕なし" },
      { en: "How memory works", ja: "記憶のしくみ" },
      { en: "The deep sea, with subtitles", ja: "深海の回、英語字幕あり" },
    ],
  },
  {
    name: { en: "Online lesson", ja: "オンライン英会話" },
    type: "school",
    weight: 2,
    minuteOptions: [25, 50, 50],
    notes: [
      { en: "Declining a request politely", ja: "依頼を丁寧に断る表現" },
      { en: "Small talk before a meeting", ja: "会議前の雑談" },
      { en: "Describing a sales chart", ja: "売上グラフの説明" },
    ],
  },
  {
    name: { en: "Grammar Drills", ja: "文法ドリル" },
    type: "textbook",
    weight: 2,
    minuteOptions: [20, 30, 30],
    notes: [
      { en: "Unit 12, present perfect", ja: "第12課、現在完了" },
      { en: "Unit 25, relative clauses", ja: "第25課、関係詞" },
      { en: "Unit 38, conditionals", ja: "第38課、仮定法" },
    ],
  },
  {
    name: { en: "News podcast", ja: "英語ニュース" },
    type: "other",
    weight: 1,
    minuteOptions: [10, 20, 25],
    notes: [
      { en: "Two episodes on the train", ja: "電車で2本" },
      { en: "The business roundup", ja: "経済ニュースのまとめ" },
    ],
  },
  {
    name: { en: "Pronunciation Basics", ja: "発音の基礎" },
    type: "video",
    weight: 3,
    minuteOptions: [10, 15],
    notes: [
      { en: "R and L", ja: "RとLの違い" },
      { en: "Short vowels", ja: "短母音" },
    ],
    isArchived: true,
  },
];

export const SCORE_TEMPLATES: readonly ScoreTemplate[] = [
  { testType: "TOEIC L&R", score: 550, daysAgo: 312 },
  { testType: "EIKEN", score: 1980, daysAgo: 235, note: { en: "Passed Grade 2", ja: "2級に合格" } },
  {
    testType: "TOEIC L&R",
    score: 620,
    daysAgo: 214,
    note: { en: "Ran out of time in Part 7", ja: "Part 7で時間切れ" },
  },
  { testType: "IELTS", score: 5, daysAgo: 180 },
  { testType: "TOEIC L&R", score: 655, daysAgo: 137 },
  { testType: "IELTS", score: 5.5, daysAgo: 75 },
  { testType: "TOEIC L&R", score: 715, daysAgo: 46 },
];

/** Added with the longest text, because only a custom test has a name that can be long. */
export const CUSTOM_SCORE_TEMPLATE: ScoreTemplate = {
  testType: "other",
  score: 9999.99,
  daysAgo: 20,
  customName: { en: "Company speaking assessment", ja: "社内スピーキングテスト" },
  note: { en: "An interview and a short presentation", ja: "面接と短いプレゼンテーション" },
};
