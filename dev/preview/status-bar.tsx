import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { isDeviceOnlineAtom } from "./network";

const SIGNAL_BAR_HEIGHTS = [4, 6.5, 9, 12];

export function StatusBar(): ReactNode {
  const isOnline = useAtomValue(isDeviceOnlineAtom);
  return (
    <div className="status-bar" aria-hidden>
      9:41
      <svg width="78" height="14" fill="currentColor">
        {isOnline ? (
          <>
            {SIGNAL_BAR_HEIGHTS.map((height, index) => (
              <rect key={height} x={index * 5} y={13 - height} width="3.2" height={height} rx="1" />
            ))}
            <path
              d="M26.6 5.4a10.5 10.5 0 0 1 14.8 0M29.4 8.4a6.5 6.5 0 0 1 9.2 0"
              fill="none"
              stroke="currentColor"
              strokeWidth="2.2"
            />
            <path d="m34 13.2-2.6-2.6a3.7 3.7 0 0 1 5.2 0z" />
          </>
        ) : (
          <path d="M42 5.8h-4.2L34 0h-1.5l1.9 5.8h-4.1L29.2 4.4H28L28.8 7 28 9.6h1.2l1.1-1.4h4.1L32.5 14H34l3.8-5.8H42a1.2 1.2 0 0 0 0-2.4z" />
        )}
        <rect
          x="50.5"
          y="1"
          width="24"
          height="12"
          rx="4"
          fill="none"
          stroke="currentColor"
          opacity="0.4"
        />
        <rect x="52" y="2.5" width="21" height="9" rx="2.5" />
        <path d="M76 5a2.2 2.2 0 0 1 0 4z" opacity="0.4" />
      </svg>
    </div>
  );
}
