import { type ReactNode, useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";

import { PAGE_PADDING } from "../../src/theme";
import type { CommandGroups } from "./panelCommands";

const styles = StyleSheet.create({
  // The handle is narrower than the page padding, so it covers no control.
  handle: {
    position: "absolute",
    right: 0,
    top: "30%",
    width: PAGE_PADDING - 2,
    paddingVertical: 16,
    backgroundColor: "#3454D1",
  },
  panel: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: "62%",
    backgroundColor: "#1B1F2E",
  },
  content: { gap: 8, padding: 12, paddingBottom: 40 },
  group: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  button: { padding: 12, backgroundColor: "#3454D1" },
  text: { color: "#FFFFFF", fontSize: 13 },
  handleText: { color: "#FFFFFF", fontSize: 10, textAlign: "center" },
});

export const DevPanel = ({ commandGroups }: { commandGroups: CommandGroups }): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const runCommand = (command: () => void): void => {
    setIsOpen(false);
    command();
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text style={styles.handleText}>{"D\nE\nV"}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          {Object.entries(commandGroups).map(([title, commands]) => (
            <View key={title} style={styles.group}>
              <Text style={[styles.text, { width: "100%" }]}>{title}</Text>
              {Object.entries(commands).map(([label, command]) => (
                <Pressable
                  key={label}
                  role="button"
                  onPress={() => runCommand(command)}
                  style={styles.button}
                >
                  <Text style={styles.text}>{label}</Text>
                </Pressable>
              ))}
            </View>
          ))}
        </ScrollView>
      )}
    </>
  );
};
