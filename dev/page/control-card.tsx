import type { ComponentProps, ReactNode } from "react";

import { SvgIcon } from "../preview/svg-icon";

interface ControlCardProps {
  icon: ComponentProps<typeof SvgIcon>["name"];
  title: string;
  status?: string;
  children: ReactNode;
}

export function ControlCard({ icon, title, status, children }: ControlCardProps): ReactNode {
  return (
    <section className="dev-card" aria-label={title}>
      <header>
        <SvgIcon name={icon} size={18} />
        <h2>{title}</h2>
        {status && <p>{status}</p>}
      </header>
      {children}
    </section>
  );
}
