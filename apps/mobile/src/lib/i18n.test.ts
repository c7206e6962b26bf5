import * as english from "~/locales/en";
import * as japanese from "~/locales/ja";

import { createI18n } from "./i18n";

function listKeys(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string" ? `${prefix}${key}` : listKeys(value, `${prefix}${key}.`),
  );
}

test("Japanese has every English message but the singular forms", () => {
  const expectedKeys = listKeys(english).filter((key) => !key.endsWith("_one"));

  expect(listKeys(japanese).sort()).toEqual(expectedKeys.sort());
});

test.each(["TOEIC L&R", "{{duration}}", "$t(common.save)", "$& <b>"])(
  "the name %p stays as typed in a message",
  (material) => {
    const { t } = createI18n("en");

    expect(t("celebration.session", { duration: "5 min", material })).toBe(`5 min of ${material}`);
  },
);
