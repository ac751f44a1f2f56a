import "./dev-page.css";
import {
  MutationCache,
  QueryClient,
  QueryClientProvider,
  useMutation,
} from "@tanstack/react-query";
import { clamp } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { loadFonts } from "../preview/fonts";
import { ConditionControls } from "./condition-controls";
import { ControlCard } from "./control-card";
import { FRAME_SIZE, PhoneFrame } from "./phone-frame";
import { PHONES } from "./phones";
import { resetEverything } from "./stand-in-controls";

/** The space that the controls, captions and margins take from the window. */
const RESERVED_SIZE = { width: 450, height: 92 };
const MIN_PHONE_SCALE = 0.6;

function usePhoneScale(): number {
  const { width, height } = useWindowDimensions();
  const horizontalScale = (width - RESERVED_SIZE.width) / (PHONES.length * FRAME_SIZE.width);
  const verticalScale = (height - RESERVED_SIZE.height) / FRAME_SIZE.height;
  return clamp(Math.min(horizontalScale, verticalScale), MIN_PHONE_SCALE, 1);
}

function DevPage(): ReactNode {
  const scale = usePhoneScale();
  const reset = useMutation({ mutationFn: resetEverything });
  const [firstPhone] = PHONES;

  return (
    <main className="dev-page">
      <aside>
        <hgroup>
          <h1>Cuemark</h1>
          <p>
            Two phones on one iCloud account. A change reaches the other within 30 seconds.{" "}
            <a href="/" target="_blank">
              Open the app alone
            </a>
          </p>
        </hgroup>
        <ControlCard icon="video_library" title="Library" status={`Loads on ${firstPhone.label}`}>
          <div className="dev-row">
            <a
              className="dev-button"
              data-variant="primary"
              href="/?library=sample"
              target={firstPhone.deviceId}
            >
              Sample library
            </a>
            <a className="dev-button" href="/library?library=large" target={firstPhone.deviceId}>
              5,000 titles
            </a>
            <button
              className="dev-button"
              data-variant="destructive"
              onClick={() => reset.mutate()}
            >
              Reset
            </button>
          </div>
        </ControlCard>
        <ConditionControls />
      </aside>
      {PHONES.map((phone) => (
        <PhoneFrame key={phone.deviceId} phone={phone} scale={scale} isRunning={!reset.isPending} />
      ))}
    </main>
  );
}

export async function loadDevPage(): Promise<ReactElement> {
  await loadFonts();
  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
  });
  return (
    <QueryClientProvider client={queryClient}>
      <DevPage />
    </QueryClientProvider>
  );
}
