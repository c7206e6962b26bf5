import { getCalendars } from "expo-localization";

import { getDeviceDefaults } from "./device-locale";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: () => [] }));

afterEach(() => Intl.DateTimeFormat.prototype.resolvedOptions.mockRestore());

test.each([
  ["the operating system's zone", "Asia/Tokyo", "Europe/Paris", "Asia/Tokyo"],
  ["Intl's default if Intl rejects the system's", "Asia/Unknown", "Europe/Paris", "Europe/Paris"],
  ["UTC if Intl rejects both", "Asia/Unknown", "Asia/Unknown", "UTC"],
])("the device's time zone is %s", (_description, systemZone, defaultZone, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: systemZone }]);
  jest
    .spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions")
    .mockReturnValue({ timeZone: defaultZone });

  expect(getDeviceDefaults().timeZone).toBe(expected);
});
