import "@react-native-segmented-control/segmented-control";

// The library implements these props, but its declarations omit them.
declare module "@react-native-segmented-control/segmented-control" {
  interface SegmentedControlProps {
    testIDS?: string[];
    accessibilityHintSeperator?: string;
  }
}
