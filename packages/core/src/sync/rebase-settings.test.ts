import { setDailyGoal, setExamTarget, updatePreferences } from "../actions";
import { createTestDevice, listServerChanges, startPausedSync } from "../client/tests/test-device";
import { selectProfile } from "../settings";
import { buildExamTarget } from "../tests";

const EXAM_TARGET = buildExamTarget();

async function createReinstalledDevice() {
  const previous = createTestDevice();
  previous.store.dispatch(setExamTarget, EXAM_TARGET);
  previous.store.dispatch(updatePreferences, { reminderTime: "07:30" });
  await previous.sync.syncNow();
  return createTestDevice({ api: previous.api, tokenStore: previous.tokenStore });
}

describe("after a reinstall", () => {
  test("a goal that is set before the first download keeps the exam target", async () => {
    const device = await createReinstalledDevice();
    device.store.dispatch(setDailyGoal, { dailyGoalMinutes: 45 });

    await device.sync.syncNow();

    expect(listServerChanges(device, "profile").at(-1)?.data).toMatchObject({
      dailyGoalMinutes: 45,
      examTarget: EXAM_TARGET,
    });
  });

  test("a language that is set during the first download keeps the reminder time", async () => {
    const device = await createReinstalledDevice();
    const finishSync = await startPausedSync(device);
    device.store.dispatch(updatePreferences, { language: "ja" });

    await finishSync();

    expect(listServerChanges(device, "preferences").at(-1)?.data).toMatchObject({
      language: "ja",
      reminderTime: "07:30",
    });
  });

  test("settings that are not edited are downloaded unchanged", async () => {
    const device = await createReinstalledDevice();

    await device.sync.syncNow();

    expect(selectProfile(device.store.getState().tables)).toMatchObject({
      dailyGoalMinutes: 30,
      examTarget: EXAM_TARGET,
    });
  });
});
