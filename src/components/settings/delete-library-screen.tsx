import { Stack, useNavigation } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/button";
import { IconCircle } from "@/components/ui/icon-circle";
import { RowGroup } from "@/components/ui/row-group";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useContentLayout } from "@/hooks/use-content-layout";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { showToast } from "@/lib/toasts";
import { libraryAccountIdAtom } from "@/store/accounts";
import { deleteAllLibraryData } from "@/store/library-actions";

import { ExportRow } from "./export-row";

const CONFIRMATION_WORD = "DELETE";

/** The space between the caret and the keyboard, which keeps the button visible while typing. */
const KEYBOARD_OFFSET_POINTS = 96;

export function DeleteLibraryScreen(): ReactNode {
  const navigation = useNavigation();
  const writeLibrary = useLibraryWrite();
  const { sideInset } = useContentLayout();
  const isLibraryInCloud = useAtomValue(libraryAccountIdAtom) !== null;
  const [confirmationText, setConfirmationText] = useState("");
  const isConfirmed = confirmationText.trim().toUpperCase() === CONFIRMATION_WORD;

  function deleteLibrary(): void {
    // A second tap during the closing transition must not close the screen below.
    if (!navigation.isFocused()) return;
    const isDeleted = writeLibrary((store) => {
      deleteAllLibraryData(store);
      return [];
    });
    if (!isDeleted) return;
    showToast("Library deleted");
    navigation.goBack();
  }

  return (
    <>
      <Stack.Screen options={{ title: "Delete library" }} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET_POINTS}
        contentInsetAdjustmentBehavior="automatic"
        contentContainerStyle={{ paddingHorizontal: sideInset, paddingBottom: 32 }}
        keyboardShouldPersistTaps="handled"
      >
        <View className="items-center gap-2 px-6 pt-5">
          <IconCircle icon="delete" color="destructive" fill="destructive" />
          <Text role="heading" variant="title" className="text-center">
            This can’t be undone
          </Text>
          <Text color="secondary" className="max-w-96 text-center">
            {isLibraryInCloud
              ? "Your library will be deleted from iCloud and from every device on your account."
              : "Your library will be deleted from this device."}
          </Text>
          <Text variant="metadata" color="muted" className="max-w-96 text-center">
            That includes every title, rating and watched episode, and your Not interested list.
            Your settings are kept.
          </Text>
        </View>
        <RowGroup footer="You can restore it later with Import.">
          <ExportRow label="Export a copy first" />
        </RowGroup>
        <View className="gap-3 px-4 pt-6">
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={confirmationText}
            onChangeText={setConfirmationText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <Button
            label="Delete everything"
            variant="destructive"
            isDisabled={!isConfirmed}
            onPress={deleteLibrary}
          />
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}
