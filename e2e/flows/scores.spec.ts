import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";

async function addScore(device: Device, score: string, dayName = "Today") {
  await device.getButton("Add score").click();
  await device.getInput("Score").fill(score);
  await device.page.getByRole("radio", { name: dayName }).click();
  await device.getButton("Save").click();
}

async function setExamTarget(device: Device) {
  await device.getButton(/^Set an exam target/).click();
  await device.getInput("Target score").fill("800");
  await device.getButton("Exam date: Pick a date").click();
  await device.page.getByRole("radio", { name: "Sunday, January 31" }).click();
  await device.getButton("Save").click();
}

test("TOEIC scores 550 and 620 are two points in date order", async ({ device, page }) => {
  await device.launchApp({ path: "/scores" });
  await addScore(device, "620", "Today");
  await device.closeSheetWith("Continue");

  await addScore(device, "550", "Yesterday");

  const graph = page.getByRole("img", {
    name: "Graph of TOEIC L&R scores. Jan 20, 2038: 550; Jan 21, 2038: 620",
  });
  await expect(graph.locator("circle")).toHaveCount(2);
  const earlierLabel = await graph.getByText("550").last().boundingBox();
  const laterLabel = await graph.getByText("620").last().boundingBox();
  expect(earlierLabel!.x).toBeLessThan(laterLabel!.x);
});

test("a TOEIC score of 1000 is rejected", async ({ device, page }) => {
  await device.launchApp({ path: "/scores" });

  await addScore(device, "1000");

  await expect(page.getByRole("alert")).toHaveText("Enter a score from 10 to 990, in steps of 5.");
});

test("a score shows its change and the time studied since the previous one", async ({
  device,
  page,
}) => {
  await device.launchApp();
  await device.logFirstSession();
  await device.restartApp("2038-01-22T12:00:00+09:00");
  await device.logSession({ minutes: "25" });
  await page.goto("/scores");
  await addScore(device, "550", "Yesterday");
  await device.closeSheetWith("Continue");

  await addScore(device, "620", "Today");
  await device.closeSheetWith("Continue");

  await expect(device.getButton(/25 min studied since last test/)).toContainText("+70");
});

test("an exam target counts down and reaches the server", async ({ device }) => {
  await device.launchApp({ path: "/scores" });

  await setExamTarget(device);

  await expect(device.getText("10 days to your exam")).toBeVisible();
  await expect
    .poll(() => device.account.listRecords("profile"))
    .toMatchObject([
      { examTarget: { testType: "TOEIC L&R", examDate: "2038-01-31", targetScore: 800 } },
    ]);
});

test("a score recorded from Home after the exam has the exam's date", async ({ device }) => {
  await device.launchApp({ path: "/scores" });
  await setExamTarget(device);
  await device.restartApp("2038-02-17T12:00:00+09:00");
  await device.getButton(/Record your TOEIC L&R score/).click();
  await device.getInput("Score").fill("805");

  await device.getButton("Save").click();

  await expect(device.getText("Set an exam target")).toBeVisible();
  await expect
    .poll(() => device.account.listRecords("scoreRecord"))
    .toMatchObject([{ score: 805, takenOn: "2038-01-31" }]);
});
