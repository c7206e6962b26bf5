import { saveScore, setExamTarget } from "@fukuro/core/actions";
import { addDays } from "@fukuro/core/dates";
import { MAX_NAME_LENGTH } from "@fukuro/core/input";
import type { ExamTarget, Tables } from "@fukuro/core/records";
import { MAX_SCORE_NOTE_LENGTH } from "@fukuro/core/scores";

import { CUSTOM_SCORE_TEMPLATE, SCORE_TEMPLATES } from "./content";
import { EDGE_CASE_SCORE_TEMPLATES } from "./edge-case-scores";
import type { SeedContext } from "./seed-context";
import type { DatedCommit } from "./study-history";

const DAYS_TO_EXAM = 52;

export function createScoreCommits(
  baseTables: Tables,
  { today, hasLongestText, hasEdgeCaseScores, getText, getActionContext }: SeedContext,
): DatedCommit[] {
  const templates = [
    ...SCORE_TEMPLATES,
    ...(hasLongestText ? [CUSTOM_SCORE_TEMPLATE] : []),
    ...(hasEdgeCaseScores ? EDGE_CASE_SCORE_TEMPLATES : []),
  ];
  return templates.map(({ testType, scoreScale = null, score, daysAgo, customName, note }) => {
    const date = addDays(today, -daysAgo);
    const input = {
      testType,
      scoreScale,
      customName: customName ? getText(customName, MAX_NAME_LENGTH) : null,
      score,
      takenOn: date,
      note: note ? getText(note, MAX_SCORE_NOTE_LENGTH) : "",
    };
    return { date, changes: saveScore(baseTables, input, getActionContext(date)).changes };
  });
}

export function createExamTargetCommit(
  baseTables: Tables,
  { today, getActionContext }: SeedContext,
): DatedCommit {
  const target: ExamTarget = {
    testType: "TOEIC L&R",
    scoreScale: null,
    customName: null,
    examDate: addDays(today, DAYS_TO_EXAM),
    targetScore: 800,
  };
  const { changes } = setExamTarget(baseTables, target, getActionContext(today));
  return { date: today, changes };
}
