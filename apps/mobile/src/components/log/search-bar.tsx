import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput as NativeTextInput, View } from "react-native";

import { Icon } from "~/components/ui/icon";
import { IconButton } from "~/components/ui/icon-button";
import { HEADER_CLASS_NAME } from "~/components/ui/screen-header";
import { TextInput } from "~/components/ui/text-input";

interface SearchBarProps {
  query: string;
  onChange: (query: string) => void;
  onClose: () => void;
}

/** Replaces the header while the user searches. */
export function SearchBar({ query, onChange, onClose }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<NativeTextInput>(null);

  function clearQuery(): void {
    onChange("");
    inputRef.current?.focus();
  }

  return (
    <View className={HEADER_CLASS_NAME}>
      <IconButton icon={ChevronLeft} label={t("log.search.close")} onPress={onClose} />
      <View className="flex-1 flex-row items-center rounded-full border border-borderStrong bg-muted pl-3.5">
        <Icon icon={Search} size={18} color="foregroundSubtle" />
        <TextInput
          ref={inputRef}
          aria-label={t("log.search.label")}
          placeholder={t("log.search.placeholder")}
          autoFocus
          autoCapitalize="none"
          enterKeyHint="search"
          value={query}
          onChangeText={onChange}
          className="-my-px min-h-11 min-w-0 flex-1 px-2 py-0"
        />
        {query !== "" && (
          <View className="-my-px">
            <IconButton
              icon={X}
              label={t("log.search.clear")}
              variant="ghost"
              onPress={clearQuery}
            />
          </View>
        )}
      </View>
    </View>
  );
}
