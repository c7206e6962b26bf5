import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";

import { Button } from "./button";

interface ExpandButtonProps {
  label: string;
  onPress: () => void;
}

/** Ends a collapsed list, and shows more of its rows. */
export function ExpandButton(props: ExpandButtonProps): ReactElement {
  return <Button icon={ChevronDown} variant="ghost" shape="pill" {...props} />;
}
