import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { AppRoot } from "~/app-root";

import { createDevServices } from "./dev-services";
import { readLaunchOptions } from "./launch-options";
import { loadPreviewFonts } from "./preview-fonts";
import { suppressClickAfterDrag } from "./preview-gestures";

if (Platform.OS === "web") {
  loadPreviewFonts();
  suppressClickAfterDrag();
  // react-native-web lacks the function that moves a phone's screen reader.
  AccessibilityInfo.sendAccessibilityEvent = () => {};
}

const services = createDevServices(readLaunchOptions());

function DevApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(DevApp);
