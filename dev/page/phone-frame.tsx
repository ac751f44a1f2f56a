import { useAtom } from "jotai";
import type { ReactNode } from "react";

import { airplaneModeAtom } from "../preview/network";
import type { Phone } from "./phones";
import { Toggle } from "./toggle";

/** A screen of 393 by 852 points and its bezel. */
export const FRAME_SIZE = { width: 417, height: 876 };

interface PhoneFrameProps {
  phone: Phone;
  scale: number;
  isRunning: boolean;
}

export function PhoneFrame({ phone, scale, isRunning }: PhoneFrameProps): ReactNode {
  const [isAirplaneMode, setIsAirplaneMode] = useAtom(airplaneModeAtom(phone.deviceId));
  return (
    <section className="phone" aria-label={phone.label} style={{ width: FRAME_SIZE.width * scale }}>
      <div style={{ height: FRAME_SIZE.height * scale }}>
        <div className="phone-bezel" style={{ ...FRAME_SIZE, transform: `scale(${scale})` }}>
          {isRunning && (
            <iframe name={phone.deviceId} title={phone.label} src={phone.initialPath} />
          )}
        </div>
      </div>
      <footer>
        <h2>{phone.label}</h2>
        <Toggle label="Airplane mode" isOn={isAirplaneMode} onChange={setIsAirplaneMode} />
      </footer>
    </section>
  );
}
