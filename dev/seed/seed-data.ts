import {
  buyAvatar,
  equipAvatar,
  equipTitle,
  saveMaterial,
  setDailyGoal,
  setMaterialArchived,
  unlockTitles,
} from "@fukuro/core/actions";
import type { Action } from "@fukuro/core/actions";
import { countDaysBetween, type LocalDate } from "@fukuro/core/dates";
import { MAX_NAME_LENGTH } from "@fukuro/core/input";
import {
  applyChanges,
  compareStrings,
  createInitialTables,
  groupBy,
  type Tables,
} from "@fukuro/core/records";
import { AVATAR_IDS, type AvatarId } from "@fukuro/core/rewards";

import { MATERIAL_TEMPLATES } from "./content";
import { createExamTargetCommit, createScoreCommits } from "./score-history";
import { createSeedContext, type SeedOptions } from "./seed-context";
import { planStudyDays } from "./study-days";
import { createStudyCommits, type DatedCommit } from "./study-history";

/** Not purchased, so that tests and the benchmark can buy them. */
const UNPURCHASED_AVATAR_IDS: readonly AvatarId[] = [
  "cat",
  "rabbit",
  "frog",
  "penguin",
  "bear",
  "panda",
  "koala",
];

const REWARD_INTERVAL_DAYS = 30;

/** A learner's whole account, built through the app's own actions. */
export function createSeedData(options: SeedOptions): Tables {
  const context = createSeedContext(options);
  const { today, getText, getActionContext } = context;
  let tables = createInitialTables(options);

  function runAction<Input, Result>(
    action: Action<Input, Result>,
    input: NoInfer<Input>,
    date: LocalDate,
    sequenceIndex?: number,
  ): Result {
    const { changes, result } = action(tables, input, getActionContext(date, sequenceIndex));
    tables = applyChanges(tables, changes);
    return result;
  }

  const days = planStudyDays(context);
  const materials = MATERIAL_TEMPLATES.map((template, index) => {
    const input = { name: getText(template.name, MAX_NAME_LENGTH), type: template.type };
    const { id } = runAction(saveMaterial, input, days[0]?.date ?? today, index);
    return { ...template, id };
  });

  const commits = [
    ...createStudyCommits(tables, days, materials, context),
    ...createScoreCommits(tables, context),
    createExamTargetCommit(tables, context),
  ];
  const avatarIds = AVATAR_IDS.filter((id) => !UNPURCHASED_AVATAR_IDS.includes(id));
  for (const { date, changes } of mergeCommits(commits, today)) {
    tables = applyChanges(tables, changes);
    runAction(unlockTitles, undefined, date);
    for (const avatarId of avatarIds) runAction(buyAvatar, { avatarId }, date);
  }

  for (const { id } of materials.filter(({ isArchived }) => isArchived)) {
    runAction(setMaterialArchived, { id, archived: true }, today);
  }
  runAction(setDailyGoal, { dailyGoalMinutes: 60 }, today);
  runAction(equipAvatar, { avatarId: "shiba" }, today);
  // A log of fewer than 30 days does not own the second title, and keeps the first.
  runAction(equipTitle, { titleId: "first-step" }, today);
  runAction(equipTitle, { titleId: "steady-learner" }, today);
  return tables;
}

/** One commit for each interval, oldest first, so that titles and purchases spread over the log. */
function mergeCommits(commits: readonly DatedCommit[], today: LocalDate): DatedCommit[] {
  const sortedCommits = [...commits].sort((left, right) => compareStrings(left.date, right.date));
  const commitsByInterval = groupBy(sortedCommits, ({ date }) =>
    Math.floor(countDaysBetween(date, today) / REWARD_INTERVAL_DAYS),
  );
  return Array.from(commitsByInterval.values(), (group) => ({
    date: group.at(-1)?.date ?? today,
    changes: group.flatMap(({ changes }) => changes),
  }));
}
