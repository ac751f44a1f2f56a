export interface Phone {
  deviceId: string;
  label: string;
  initialPath: string;
}

export const PHONES = [
  { deviceId: "phone-a", label: "iPhone A", initialPath: "/" },
  { deviceId: "phone-b", label: "iPhone B", initialPath: "/library" },
] as const satisfies Phone[];
