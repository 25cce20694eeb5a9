import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/src/components/ui/Chip";
import { useLayout } from "@/src/hooks/ui/useLayout";

export function RolePlayChip({ itemId }: { itemId: string }): ReactNode {
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  return (
    <View style={!isCompact && styles.trailing}>
      <Chip
        text="Role-play"
        icon="user-friends"
        onPress={() => navigation.navigate("RolePlay", { itemId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { marginLeft: "auto" },
});
