import { partition } from "es-toolkit";
import type { AlertButton } from "react-native";

import { closeModal, Modal, openModal } from "./modal";

/** The longest label that fits in half of the alert's width. */
const MAX_ROW_LABEL_LENGTH = 13;

export function showAlert(
  title: string,
  message?: string,
  buttons: AlertButton[] = [{ text: "OK" }],
): void {
  const isRow =
    buttons.length === 2 && buttons.every(({ text = "" }) => text.length <= MAX_ROW_LABEL_LENGTH);
  // iOS puts the cancel button first in a row and last in a column.
  const [cancelButtons, otherButtons] = partition(buttons, ({ style }) => style === "cancel");
  const orderedButtons = isRow
    ? [...cancelButtons, ...otherButtons]
    : [...otherButtons, ...cancelButtons];

  openModal(
    <Modal className="modal alert" role="alertdialog" aria-label={title}>
      <h2>{title}</h2>
      {message && <p>{message}</p>}
      <div className="alert-buttons" data-row={isRow}>
        {orderedButtons.map((button) => (
          <button
            key={button.text}
            data-destructive={button.style === "destructive"}
            data-preferred={button.isPreferred}
            onClick={() => {
              closeModal();
              button.onPress?.();
            }}
          >
            {button.text}
          </button>
        ))}
      </div>
    </Modal>,
  );
}
