import { html } from "./html";

// The app's colours and shapes. Text is sized in rem and spacing in px, so that the largest text
// has the whole width of a small phone.
export const STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --ground: #f5f7f9;
    --card: #ffffff;
    --line: #e3e8ee;
    --text: #1b2430;
    --secondary: #5b6675;
    --primary: #0b63c5;
    --tint: #eaf4ff;
    --spare: #17703c;
    --spare-ground: #d7f2e2;
    --tight: #9a4a08;
    --tight-ground: #ffe8d3;
    /* This is what makes Safari follow the system's text size. */
    font: -apple-system-body;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --ground: #0f1621;
      --card: #182231;
      --line: #2a384c;
      --text: #eaf1f8;
      --secondary: #9fb0c2;
      --primary: #6fb2ff;
      --tint: #14304f;
      --spare: #6fdc9f;
      --spare-ground: #12321f;
      --tight: #ffb173;
      --tight-ground: #3a2a18;
    }
  }
  * {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
    padding: 0;
  }
  body {
    max-width: 42rem;
    margin: auto;
    padding: 24px 16px 40px;
    background: var(--ground);
    color: var(--text);
    font:
      1rem/1.45 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
    container-type: inline-size;
  }
  a {
    color: var(--primary);
    font-weight: 600;
  }
  a:active,
  summary:active {
    opacity: 0.7;
  }
  /* Titles grow less than body text, as the system's own do. */
  h1 {
    font-size: calc(0.75rem + 16px);
    font-weight: 800;
    line-height: 1.25;
  }
  h2 {
    margin: 28px 0 12px;
    font-size: calc(0.6875rem + 6px);
  }
  h3,
  .title {
    font-size: calc(0.875rem + 2px);
    font-weight: 700;
  }
  .quiet {
    color: var(--secondary);
    font-size: 0.875rem;
  }
  .introduction {
    display: grid;
    gap: 8px;
    margin-top: 16px;
    padding: 16px;
    border-radius: 20px;
    background: var(--tint);
  }
  .card {
    padding: 0 16px;
    border-radius: 20px;
    background: var(--card);
    box-shadow: 0 2px 12px rgb(15 22 33 / 6%);
  }
  .card + .card {
    margin-top: 12px;
  }
  p.card,
  summary,
  li {
    padding-block: 16px;
  }
  summary {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 12px;
    align-items: center;
    cursor: pointer;
  }
  summary::-webkit-details-marker {
    display: none;
  }
  summary h3 {
    flex: auto;
  }
  summary .quiet {
    display: inline-block;
    font-weight: 400;
  }
  summary::after {
    content: "";
    width: 0.45em;
    height: 0.45em;
    margin: -0.25em 0.2em 0;
    border: solid var(--secondary);
    border-width: 0 0.125em 0.125em 0;
    rotate: 45deg;
  }
  [open] > summary::after {
    margin-top: 0.25em;
    rotate: 225deg;
  }
  li {
    display: grid;
    gap: 8px;
    justify-items: start;
  }
  li + li,
  details li {
    border-top: 1px solid var(--line);
  }
  dl {
    display: grid;
    gap: 4px;
    width: 100%;
    font-size: 0.875rem;
  }
  dl > div {
    display: flex;
    flex-wrap: wrap;
    column-gap: 12px;
  }
  dt {
    flex: 0 1 5.25em;
    color: var(--secondary);
  }
  dd {
    flex: 1 1 10em;
  }
  time {
    display: inline-block;
  }
  /* A thumb's worth of target around one line of text. */
  dd a {
    display: inline-block;
    margin: -12px 0;
    padding: 12px 0;
  }
  .badges,
  nav {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  .badge {
    padding: 2px 10px;
    border-radius: 16px;
    background: var(--tint);
    color: var(--primary);
    font-size: 0.8125rem;
    font-weight: 700;
  }
  .spare {
    background: var(--spare-ground);
    color: var(--spare);
  }
  .tight {
    background: var(--tight-ground);
    color: var(--tight);
  }
  .button {
    display: flex;
    align-items: center;
    min-height: 44px;
    margin-top: 4px;
    padding: 4px 16px;
    border-radius: 22px;
    background: var(--tint);
    font-size: 0.875rem;
    text-decoration: none;
  }
  .button[aria-current="true"] {
    background: var(--primary);
    color: var(--card);
  }
  nav {
    justify-content: center;
    margin-top: 28px;
  }
  nav .button {
    padding-inline: 12px;
  }
  @container (width < 12em) {
    main {
      hyphens: auto;
    }
    .card,
    .introduction {
      margin-inline: -16px;
    }
  }
</style>`;
