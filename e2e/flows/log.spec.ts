import { expect, test } from "../support/fixtures";

test("a swipe deletes a session after confirmation", async ({ device }) => {
  await device.launchApp();
  await device.logFirstSession({ note: "Office verbs" });
  await device.account.waitForRecordCount("studySession", 1);
  await device.openTab("Log");

  await device.swipeLeft(device.getButton(/Office verbs/));
  await device.closeSheetWith("Delete");

  await expect(device.getText("All your study in one place")).toBeVisible();
  await device.account.waitForRecordCount("studySession", 0);
});

test.describe("a search typed in full-width capitals", () => {
  test.beforeEach(async ({ device }) => {
    await device.launchApp({ path: "/log" });
    await device.logFirstSession({ minutes: "5", note: "Office verbs" });
    await device.logSession({ minutes: "5", note: "Travel nouns" });
    await device.logSession({ newMaterialName: "Podcast", minutes: "5", note: "Airport verbs" });
    await device.getButton("Search").click();
    await device.page.keyboard.type("ＶＥＲＢＳ");
  });

  test("ignores case and width", async ({ device }) => {
    await expect(device.getText("Travel nouns")).toBeHidden();
    await expect(device.getText("Airport verbs")).toBeVisible();
  });

  test("combines with the material filter", async ({ device }) => {
    await device.page.getByTestId("Word Book").click();

    await expect(device.getText("Airport verbs")).toBeHidden();
    await expect(device.getText("Travel nouns")).toBeHidden();
    await expect(device.getText("Office verbs")).toBeVisible();
  });
});

test("search finds katakana while a Japanese keyboard is still composing", async ({
  device,
  context,
  page,
}) => {
  await device.launchApp({ path: "/log" });
  await device.logFirstSession({ note: "シャドーイング" });
  await device.logSession({ note: "単語" });
  await device.getButton("Search").click();
  const session = await context.newCDPSession(page);

  for (const text of ["し", "しゃ", "しゃど"]) {
    await session.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }

  await expect(device.getInput("Search")).toHaveValue("しゃど");
  await expect(device.getText("単語")).toBeHidden();
  await expect(device.getText("シャドーイング")).toBeVisible();
});

test("a new filter starts at its newest session", async ({ device, page }) => {
  await device.launchApp({ sessions: 230, path: "/log" });
  const currentYearHeadings = page.getByRole("heading", {
    name: /^(Today|Yesterday|\w+, Jan \d+)$/,
  });
  await expect(currentYearHeadings).not.toHaveCount(0);
  await device.scrollToEnd();
  await expect(currentYearHeadings).toHaveCount(0);

  await page.getByRole("radio", { name: "TOEIC Word Book" }).click();

  await expect(currentYearHeadings).not.toHaveCount(0);
});

test("a recent material is logged again in two taps", async ({ device }) => {
  await device.launchApp();
  await device.logFirstSession({ minutes: "12" });

  await device.getButton("Word Book 12 min").tap();
  await device.getButton("Save").tap();

  await device.account.waitForRecordCount("studySession", 2);
  expect(await device.account.listRecords("studySession")).toMatchObject([
    { minutes: 12 },
    { minutes: 12 },
  ]);
});

test("Log renders no more rows after a form has covered it", async ({ device, page }) => {
  await device.launchApp({ sessions: 200, path: "/log" });
  await page.getByRole("heading", { name: "Yesterday" }).waitFor();

  await device.getButton("Add study").click();
  await device.getButton("Close").click();

  await page.getByRole("heading", { name: "Yesterday" }).waitFor();
  expect(await page.getByRole("button").count()).toBeLessThan(100);
});
