import "./modal.css";
import { atom, getDefaultStore, useAtomValue } from "jotai";
import type { ComponentProps, ReactElement, ReactNode } from "react";

// The app has its own jotai store, so the default store holds only the preview's state.
const modalAtom = atom<ReactElement | null>(null);

export function openModal(modal: ReactElement): void {
  getDefaultStore().set(modalAtom, modal);
}

export function closeModal(): void {
  getDefaultStore().set(modalAtom, null);
}

/** Renders the element last passed to `openModal`. */
export function ModalHost(): ReactNode {
  return useAtomValue(modalAtom);
}

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  // `showModal` focuses the first button, which would then look selected.
  dialog?.focus();
}

export function Modal(props: ComponentProps<"dialog">): ReactNode {
  return <dialog ref={showDialog} onClose={closeModal} {...props} />;
}
