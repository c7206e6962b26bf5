import type { AvatarId } from "@fukuro/core/rewards";
import type { ComponentType } from "react";
import type { SvgProps } from "react-native-svg";

import Bear from "../../../assets/avatars/bear.svg";
import Capybara from "../../../assets/avatars/capybara.svg";
import Cat from "../../../assets/avatars/cat.svg";
import Chick from "../../../assets/avatars/chick.svg";
import Dragon from "../../../assets/avatars/dragon.svg";
import Fox from "../../../assets/avatars/fox.svg";
import Frog from "../../../assets/avatars/frog.svg";
import Koala from "../../../assets/avatars/koala.svg";
import Lion from "../../../assets/avatars/lion.svg";
import Otter from "../../../assets/avatars/otter.svg";
import Owl from "../../../assets/avatars/owl.svg";
import Panda from "../../../assets/avatars/panda.svg";
import Penguin from "../../../assets/avatars/penguin.svg";
import Rabbit from "../../../assets/avatars/rabbit.svg";
import RedPanda from "../../../assets/avatars/red-panda.svg";
import Shiba from "../../../assets/avatars/shiba.svg";
import Tanuki from "../../../assets/avatars/tanuki.svg";
import Tiger from "../../../assets/avatars/tiger.svg";

export const AVATAR_IMAGES: Record<AvatarId, ComponentType<SvgProps>> = {
  owl: Owl,
  chick: Chick,
  cat: Cat,
  shiba: Shiba,
  rabbit: Rabbit,
  frog: Frog,
  penguin: Penguin,
  bear: Bear,
  panda: Panda,
  koala: Koala,
  fox: Fox,
  otter: Otter,
  capybara: Capybara,
  tanuki: Tanuki,
  "red-panda": RedPanda,
  tiger: Tiger,
  lion: Lion,
  dragon: Dragon,
};
