import { router } from "expo-router";
import Library from "lucide-react-native/icons/library";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { IconButton } from "~/components/ui/icon-button";
import { TabHeader } from "~/components/ui/screen-header";

import { SearchBar } from "./search-bar";

interface LogHeaderProps {
  canSearch: boolean;
  query: string;
  onQueryChange: (query: string) => void;
}

export function LogHeader({ canSearch, query, onQueryChange }: LogHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);

  function closeSearch(): void {
    setIsSearching(false);
    onQueryChange("");
  }

  if (isSearching) {
    return <SearchBar query={query} onChange={onQueryChange} onClose={closeSearch} />;
  }

  return (
    <TabHeader title={t("shell.tabs.log")}>
      {canSearch && (
        <IconButton
          icon={Search}
          label={t("log.search.label")}
          onPress={() => setIsSearching(true)}
        />
      )}
      <Button
        label={t("materials.title")}
        icon={Library}
        variant="secondary"
        shape="pill"
        onPress={() => router.navigate("/materials")}
      />
    </TabHeader>
  );
}
