import type { MaterialType } from "@fukuro/core/records";
import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import CirclePlay from "lucide-react-native/icons/circle-play";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Shapes from "lucide-react-native/icons/shapes";
import Smartphone from "lucide-react-native/icons/smartphone";

import type { Tone } from "~/styles/tokens";

export const MATERIAL_APPEARANCE: Record<MaterialType, { icon: LucideIcon; tone: Tone }> = {
  textbook: { icon: BookOpen, tone: "accent" },
  app: { icon: Smartphone, tone: "info" },
  video: { icon: CirclePlay, tone: "danger" },
  school: { icon: GraduationCap, tone: "success" },
  other: { icon: Shapes, tone: "coin" },
};
