import { act, screen } from "@testing-library/react-native";

import {
  EMAIL,
  encodeTables,
  enterCode,
  linkEmailOnServer,
  requestCode,
} from "../support/accounts";
import { buildLog } from "../support/build-log";
import { advanceTime, pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";

function renderEmailStep() {
  return renderApp({ url: "/register-email" });
}

async function renderCodeStep() {
  const app = await renderEmailStep();
  await requestCode();
  return app;
}

describe("the address step", () => {
  test.each([" Learner@Example.com ", "ｌｅａｒｎｅｒ＠ｅｘａｍｐｌｅ。ｃｏｍ"])(
    "sends the code for %p to the normalized address",
    async (typedEmail) => {
      const { fakeApi } = await renderEmailStep();

      await requestCode(typedEmail);

      expect(fakeApi.server.accounts[0].pendingCode.email).toBe("learner@example.com");
    },
  );

  test("explains an invalid address and keeps it", async () => {
    await renderEmailStep();

    await requestCode("learner@");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Enter an address such as name@example.com.",
    );
    expect(screen.getByLabelText("Email address")).toHaveDisplayValue("learner@");
  });

  test("is busy during the request", async () => {
    const { fakeApi } = await renderEmailStep();
    fakeApi.pauseResponses();

    await requestCode();

    expect(screen.getByRole("button", { name: "Send code" })).toBeBusy();
  });

  test("says that it needs a connection", async () => {
    const { connectivity } = await renderEmailStep();

    await act(async () => connectivity.setOnline(false));

    expect(screen.getByText("Offline – connect to continue.")).toBeVisible();
  });

  test.each([
    ["network_error", /^Couldn’t connect/],
    [{ status: 429, code: "rate_limited", retryAfterSeconds: 12 }, /Try again in 12 s\.$/],
    [{ status: 429, code: "rate_limited", retryAfterSeconds: 1501 }, /Try again in 26 min\.$/],
    [{ status: 503, code: "mail_unavailable" }, /^We couldn’t send the email/],
    [{ status: 500, code: "server_error" }, /^Something went wrong on our side/],
  ])("explains the failure %j", async (failure, expectedMessage) => {
    const { fakeApi } = await renderEmailStep();
    fakeApi.setFailure(failure);

    await requestCode();

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });
});

describe("the code step", () => {
  test.each(["012345", "０１２３４５", " 012 345 "])("links the address with %p", async (code) => {
    const { getStoredState } = await renderCodeStep();

    await enterCode(code);

    expect(getStoredState().account.email).toBe(EMAIL);
  });

  test("closes with a confirmation", async () => {
    const { fakeApi } = await renderCodeStep();

    await enterCode(fakeApi.getLastCode());

    expect(screen).toHavePathname("/");
    expect(screen.getByText("Email registered")).toBeOnTheScreen();
  });

  test("explains a wrong code", async () => {
    await renderCodeStep();

    await enterCode("999999");

    expect(screen.getByRole("alert")).toHaveTextContent("That code is wrong or has expired.");
  });

  test("a code that is pasted after a wrong one replaces it", async () => {
    const { fakeApi, getStoredState } = await renderCodeStep();
    await enterCode("999999");

    await enterCode(`999999${fakeApi.getLastCode()}`);

    expect(getStoredState().account.email).toBe(EMAIL);
  });

  test("a space after a full code does not clear it", async () => {
    await renderCodeStep();
    await enterCode("999999");

    await enterCode("999999 ");

    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("999999");
  });

  test("asks for all six digits", async () => {
    await renderCodeStep();
    await enterCode("0123");

    await pressButton("Verify");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter the 6 digits from the email.");
  });

  test("Verify retries the same code after a lost connection", async () => {
    const { fakeApi, getStoredState } = await renderCodeStep();
    fakeApi.setFailure("network_error");
    await enterCode(fakeApi.getLastCode());
    fakeApi.setFailure(null);

    await pressButton("Verify");

    expect(getStoredState().account.email).toBe(EMAIL);
  });

  test("counts down to the resend", async () => {
    await renderCodeStep();

    await advanceTime(29_000);

    expect(screen.getByText("Resend code in 1 s")).toBeVisible();
  });

  test("returning with the same address reuses the code that was just sent", async () => {
    const { fakeApi } = await renderCodeStep();
    await pressButton("Use another address");

    await pressButton("Send code");

    expect(screen.getByText("Check your email")).toBeVisible();
    expect(fakeApi.server.codes).toHaveLength(1);
  });
});

describe("Resend code", () => {
  async function resendAfterWrongCode() {
    const app = await renderCodeStep();
    await enterCode("999999");
    await advanceTime(30_000);
    await pressButton("Resend code");
    return app;
  }

  test("requests another code", async () => {
    const { fakeApi } = await resendAfterWrongCode();

    expect(fakeApi.server.codes).toHaveLength(2);
  });

  test("empties the field", async () => {
    await resendAfterWrongCode();

    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  });

  test("restarts the countdown", async () => {
    await resendAfterWrongCode();

    expect(screen.getByText("Resend code in 30 s")).toBeVisible();
  });
});

test("an address that has another account restores it with the same code", async () => {
  const { fakeApi } = await renderCodeStep();
  fakeApi.server.createAccount({
    email: EMAIL,
    changes: encodeTables(buildLog([{ minutes: 12 }])),
  });
  await enterCode(fakeApi.getLastCode());
  expect(screen.getByText("This address already has a log")).toBeVisible();

  await pressButton("Restore");
  await pressButton("Replace and restore");
  await pressButton("Continue");

  expect(screen.getByText("18 min to your daily goal")).toBeVisible();
});

describe("changing the address", () => {
  async function requestChange() {
    const app = await renderApp({ url: "/settings" });
    await linkEmailOnServer(app.fakeApi);
    await pressButton(/^Change email/);
    await requestCode("new@example.com");
    return app;
  }

  test("keeps the old one until the code is accepted", async () => {
    const { getStoredState } = await requestChange();

    await enterCode("999999");

    expect(getStoredState().account.email).toBe(EMAIL);
  });

  test("shows the new one in Settings", async () => {
    const { fakeApi } = await requestChange();

    await enterCode(fakeApi.getLastCode());

    expect(screen.getByRole("button", { name: "Change email" })).toHaveTextContent(
      /new@example\.com/,
    );
  });
});

test("Change email starts empty right after a registration", async () => {
  const { fakeApi } = await renderApp({ url: "/settings" });
  await pressButton(/^Register email/);
  await requestCode();
  await enterCode(fakeApi.getLastCode());

  await pressButton(/^Change email/);

  expect(screen.getByLabelText("Email address")).toHaveDisplayValue("");
});
