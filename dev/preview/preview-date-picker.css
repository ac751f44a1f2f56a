.date-picker.rdp-root {
  --rdp-accent-color: var(--color-accent);
  --rdp-day-width: min(12.2vw, 56px);
  --rdp-day_button-width: 38px;
  --rdp-day_button-height: 38px;
  --rdp-disabled-opacity: 0.3;
  align-self: center;
  padding-block: 4px 8px;
  color: var(--color-foreground);
  color-scheme: dark;
  font: 17px var(--font-sans);
}

.date-picker .rdp-month_caption {
  padding-left: 12px;
  font-weight: 500;
}

.date-picker .rdp-selected .rdp-day_button {
  background: var(--color-accent);
  color: var(--color-on-accent);
}
