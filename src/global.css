@import "tailwindcss";
@import "uniwind";

@theme static {
  --font-sans: "DM Sans";
  --font-serif: "DM Serif Display";

  --color-background: #000000;
  --color-card: #171310;
  --color-raised: #1e1a17;
  --color-overlay: #2e2925;
  --color-border: #ffffff0f;
  --color-separator: #ffffff1a;

  --color-foreground: #ede7dd;
  --color-secondary: #d5cdc0;
  --color-muted: #a0978a;

  --color-accent: #fba952;
  --color-on-accent: #090706;
  --color-watchlist: #2fb5d8;
  --color-watched: #59c886;
  --color-destructive: #f4706f;

  /* Darker variants that keep 4.5:1 contrast under foreground text. */
  --color-watchlist-solid: #12657d;
  --color-watched-solid: #1f6b41;
  --color-destructive-solid: #b92a2a;
}
